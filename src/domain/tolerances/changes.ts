import type { FoodTolerance, Tolerance, ToleranceLevel } from '../scoring/tolerances';
import { membersOf, type ToleranceSubject } from './subjects';

/** The levels that the user chose, with their dates. */
export interface ChosenTolerances {
  tolerances: readonly Tolerance[];
  foodTolerances: readonly FoodTolerance[];
}

/** Replaces all that was chosen for the subject with these rows. */
export interface ToleranceChange extends ChosenTolerances {
  subject: ToleranceSubject;
}

export const NOTHING_CHOSEN: ChosenTolerances = { tolerances: [], foodTolerances: [] };

/** For a food or a family, unknown removes the exception. */
export function changeTo(
  subject: ToleranceSubject,
  level: ToleranceLevel,
  updatedAt: number,
): ToleranceChange {
  const { groups, foodIds } = membersOf(subject);
  return {
    subject,
    tolerances: groups.map((group) => ({ group, level, updatedAt })),
    foodTolerances: level === 'unknown' ? [] : foodIds.map((foodId) => ({ foodId, level, updatedAt })),
  };
}

function rowsWhere(chosen: ChosenTolerances, subject: ToleranceSubject, isMember: boolean): ChosenTolerances {
  const { groups, foodIds } = membersOf(subject);
  return {
    tolerances: chosen.tolerances.filter(({ group }) => groups.includes(group) === isMember),
    foodTolerances: chosen.foodTolerances.filter(({ foodId }) => foodIds.includes(foodId) === isMember),
  };
}

/** The change that puts the subject back as it is now, dates and all. */
export function changeBack(subject: ToleranceSubject, chosen: ChosenTolerances): ToleranceChange {
  return { subject, ...rowsWhere(chosen, subject, true) };
}

export function withChange(chosen: ChosenTolerances, change: ToleranceChange): ChosenTolerances {
  const kept = rowsWhere(chosen, change.subject, false);
  return {
    tolerances: [...kept.tolerances, ...change.tolerances],
    foodTolerances: [...kept.foodTolerances, ...change.foodTolerances],
  };
}
