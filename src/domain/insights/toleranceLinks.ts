import type { Pattern } from '../patterns/findings';
import { foodSubject, groupsOver, groupSubject, type ToleranceSubject } from '../tolerances/subjects';
import { foodsBehind } from './patternTiers';

const MOST_FOODS = 3;

/** The tolerances that a pattern bears on, its own first. Coffee, alcohol, fat and spice have none. */
export function toleranceLinks(pattern: Pattern): ToleranceSubject[] {
  if (pattern.kind === 'food') {
    const family: ToleranceSubject = { kind: 'family', key: pattern.key };
    return [family, groupSubject(groupsOver(family)[0]!)];
  }
  const foods = foodsBehind(pattern)
    .slice(0, MOST_FOODS)
    .map(({ food }) => foodSubject(food.id));
  return pattern.kind === 'group' ? [groupSubject(pattern.key), ...foods] : foods;
}
