import { MIN_EXPOSURES, type DiaryFindings } from '../patterns/findings';

export type NothingReason = 'noSymptoms' | 'fewFollowUps' | 'nothingToCompare' | 'chance';

/** "Nothing stands out" reassures, so it is said only of a diary in which something could have. */
export function whyNothingStandsOut(findings: DiaryFindings): NothingReason {
  if (!findings.hasSymptoms) return 'noSymptoms';
  if (findings.mealCounts.followedUp < MIN_EXPOSURES) return 'fewFollowUps';
  const comparable = findings.patterns.some(
    ({ judged, evidence }) => judged && evidence.otherMeals.count > 0,
  );
  return comparable ? 'chance' : 'nothingToCompare';
}
