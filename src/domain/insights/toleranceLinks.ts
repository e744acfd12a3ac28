import { FOOD_FAMILIES, type FoodFamily } from '../foods/families';
import type { Pattern } from '../patterns/findings';
import { foodSubject, groupsOver, groupSubject, type ToleranceSubject } from '../tolerances/subjects';
import { foodsBehind } from './patternTiers';

const MOST_FOODS = 3;

const isFamily = (key: string): key is FoodFamily => key in FOOD_FAMILIES;

/** The tolerances that a pattern bears on, its own first. Coffee, alcohol, fat and spice have none. */
export function toleranceLinks(pattern: Pattern): ToleranceSubject[] {
  if (pattern.kind === 'content' && isFamily(pattern.key)) {
    const family: ToleranceSubject = { kind: 'family', key: pattern.key };
    return [family, groupSubject(groupsOver(family)[0]!)];
  }
  const foods = foodsBehind(pattern)
    .slice(0, MOST_FOODS)
    .map(({ food }) => foodSubject(food.id));
  return pattern.kind === 'group' ? [groupSubject(pattern.key), ...foods] : foods;
}
