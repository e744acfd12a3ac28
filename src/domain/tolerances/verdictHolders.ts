import type { Assessment, TriggerMatch } from '../scoring/assessment';
import { fewestReaching, thresholdOf } from '../scoring/verdictDriver';
import { membersOf, type ToleranceSubject } from './subjects';

/** The matches that keep a verdict up and that the subject's level has no say in. None when it is up to the subject. */
export function verdictHolders({ verdict, matches }: Assessment, subject: ToleranceSubject): TriggerMatch[] {
  if (verdict !== 'caution' && verdict !== 'unsuitable') return [];
  const { groups, foodIds } = membersOf(subject);
  const isOwn = ({ decidedBy, foodId }: TriggerMatch): boolean =>
    'foodId' in decidedBy
      ? foodIds.includes(decidedBy.foodId)
      : groups.includes(decidedBy.group) || foodIds.includes(foodId);
  const own = matches.filter(isOwn);
  const others = matches.filter((match) => !isOwn(match));
  const threshold = thresholdOf(verdict);
  return (
    fewestReaching(others, threshold) ??
    (fewestReaching([...own, ...others], threshold) ?? []).slice(own.length)
  );
}
