import { PORTIONS } from '../domain/diary/entries';
import { FRUCTAN_CONTENTS, type Content } from '../domain/foods/contents';
import { foodTestResult } from '../domain/foodTests/result';
import type { PatternSubject } from '../domain/patterns/subjects';
import { findPatterns } from '../domain/patterns/findPatterns';
import { type MenuItem, type Person, simulateDiary } from '../domain/patterns/simulation/simulateDiary';
import { FIRST_SIMULATED_DAY, simulatedDiary, simulatedPerson, type World } from './simulatedPeople';

export interface Calibration {
  /** The share of diaries without a trigger in which anything stands out. */
  falseAlarms: number;
  /** The share of true triggers that stand out, themselves or as their group. */
  found: number;
  /** The share of true triggers in what stands out. Dishes that hold a trigger count for neither side. */
  right: number;
}

function blamedBy(subject: PatternSubject, menu: readonly MenuItem[]): readonly Content[] {
  if (subject.kind === 'meal') return menu.find(({ mealName }) => mealName === subject.key)?.holds ?? [];
  return subject.key === 'fructans' ? FRUCTAN_CONTENTS : [subject.key];
}

/** Of `count` diaries, half have no trigger, a quarter one and a quarter two. */
export function calibrate(world: World, days: number, count: number, seed: number): Calibration {
  const tally = { quiet: 0, alarmed: 0, triggers: 0, found: 0, wrong: 0 };
  for (let index = 0; index < count; index += 1) {
    const { entries, menu, triggers } = simulatedDiary({
      seed: seed * 1_000_000 + index,
      days,
      triggers: Math.max(0, (index % 4) - 1),
      world,
    });
    const standing = findPatterns(entries).patterns.filter(({ standsOut }) => standsOut);
    const named = standing
      .filter(({ kind }) => kind !== 'meal')
      .flatMap((pattern) => blamedBy(pattern, menu));
    tally.triggers += triggers.length;
    tally.quiet += Number(triggers.length === 0);
    tally.alarmed += Number(triggers.length === 0 && standing.length > 0);
    tally.found += triggers.filter((trigger) => named.includes(trigger)).length;
    tally.wrong += standing.filter(
      (pattern) => !triggers.some((trigger) => blamedBy(pattern, menu).includes(trigger)),
    ).length;
  }
  return {
    falseAlarms: tally.alarmed / tally.quiet,
    found: tally.found / tally.triggers,
    right: tally.found / Math.max(1, tally.found + tally.wrong),
  };
}

const TEST_FOODS: [Content, string][] = [
  ['onion-garlic', 'Fried onion'],
  ['wheat', 'Pasta'],
  ['lactose', 'Glass of milk'],
  ['fructose', 'Mango'],
  ['GOS', 'Kidney beans'],
];
const TEST_DAYS = { firstWithout: 14, portions: [18, 19, 21], all: 23 };

/**
 * The shares of food tests that end in each clear result. Two weeks of diary come first, one meal in ten is a slip,
 * the last portion is a day late, and every second person has another trigger.
 */
export function calibrateFoodTests(
  world: World,
  isTrigger: boolean,
  count: number,
  seed: number,
): Record<'reaction' | 'noReaction', number> {
  const results = Array.from({ length: count }, (_, index) => {
    const [key, mealName] = TEST_FOODS[index % TEST_FOODS.length]!;
    const other: Content[] = index % 2 ? [TEST_FOODS[(index + 2) % TEST_FOODS.length]![0]] : [];
    const { person, random } = simulatedPerson({
      seed: seed * 1_000_000 + index,
      triggers: isTrigger ? [key, ...other] : other,
      world,
    });
    const eats: Person['eats'] = (plates, day) => {
      const portion = PORTIONS[TEST_DAYS.portions.indexOf(day)];
      const kept = (person.eats?.(plates, day) ?? plates).filter(
        ({ holds }) => day < TEST_DAYS.firstWithout || !holds.includes(key) || random.chance(0.1),
      );
      return portion ? [...kept, { id: portion, mealName, holds: [key], hour: 12, portion }] : kept;
    };
    const entries = simulateDiary({ ...person, eats }, FIRST_SIMULATED_DAY, TEST_DAYS.all, random);
    const firstDay = FIRST_SIMULATED_DAY + TEST_DAYS.firstWithout;
    return foodTestResult(entries, {
      tested: { kind: 'content', key },
      firstDay,
      portionIds: PORTIONS,
      stoppedEarly: false,
    }).result;
  });
  const shareOf = (wanted: string): number => results.filter((result) => result === wanted).length / count;
  return { reaction: shareOf('reaction'), noReaction: shareOf('noReaction') };
}
