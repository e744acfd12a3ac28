import type { FodmapGroup } from '../fodmapGroups';
import { TRACE_WEIGHT } from '../foods/catalogue';
import { MODERATE_WEIGHT } from '../foods/weights';
import type { FoundFood } from '../labels/labelReading';
import { areOneFamily } from './families';

/** In low portions, of several foods together. */
const TOO_MUCH_FROM = 1.5;

type FactorOf = (food: FoundFood) => number;

const lowPortionsOf = ({ serving }: FoundFood): number => serving?.lowPortions ?? 0;

/** Fructans and GOS share one limit. A food of two groups adds to its first. */
const stackOf = ({ groups: [group] }: FoundFood): FodmapGroup | undefined =>
  group === 'GOS' ? 'fructans' : group;

/** The weighed foods that add up with this one, itself included. */
export const stackedWith = <Food extends FoundFood>(food: Food, all: readonly Food[]): Food[] =>
  all.filter((other) => lowPortionsOf(other) && stackOf(other) === stackOf(food));

const isTooMuch = (stack: readonly FoundFood[]): boolean =>
  stack.reduce((sum, food) => sum + lowPortionsOf(food), 0) > TOO_MUCH_FROM;

/**
 * The largest food stands for its stack. The least tolerated foods are added up first, so that bread which the user
 * tolerates neither hides a stack of pulses nor makes one.
 */
function carrierOf(
  stack: readonly FoundFood[],
  all: readonly FoundFood[],
  factorOf: FactorOf,
): FoundFood | undefined {
  const factors = stack.map(factorOf).sort((a, b) => b - a);
  const from = (factor: number): FoundFood[] => stack.filter((food) => factorOf(food) >= factor);
  const factor = factors.find((each) => isTooMuch(from(each)));
  if (factor === undefined) return undefined;
  // Beside a relative that counts in full, a food would count only "again".
  const candidates = from(factor).filter(
    (food) =>
      !all.some((other) => !lowPortionsOf(other) && other.weight > TRACE_WEIGHT && areOneFamily(food, other)),
  );
  if (candidates.some(({ amount }) => amount !== 'small')) return undefined;
  return candidates.sort((a, b) => factorOf(a) - factorOf(b) || lowPortionsOf(b) - lowPortionsOf(a))[0];
}

/** The foods to score once the weighed ones of each group are added up. A limited food counts only in excess. */
export function withStacking(
  foods: readonly FoundFood[],
  limited: readonly FoundFood[],
  factorOf: FactorOf,
): FoundFood[] {
  const all = [...foods, ...limited];
  const stacks = all
    .filter(lowPortionsOf)
    .map((food) => stackedWith(food, all))
    .filter(isTooMuch);
  const carriers = stacks.map((stack) => carrierOf(stack, all, factorOf));
  return all
    .filter((food) => food.amount !== 'small' || !limited.includes(food) || stacks.flat().includes(food))
    .map((food) =>
      carriers.includes(food) ? { ...food, amount: 'moderate', weight: MODERATE_WEIGHT } : food,
    );
}
