import { MIN_EXPOSURES, type DiaryFindings } from '../patterns/findings';

export type NothingReason = 'noSymptoms' | 'fewFollowUps' | 'fewGoodMoments' | 'nothingToCompare' | 'chance';

/** "Nothing stands out" reassures, so it is said only of a diary in which something could have. */
export function whyNothingStandsOut(findings: DiaryFindings): NothingReason {
  if (findings.baseline === 0) return 'noSymptoms';
  if (findings.mealCounts.followedUp < MIN_EXPOSURES) return 'fewFollowUps';
  if (findings.tooFewGoodMoments) return 'fewGoodMoments';
  const comparable = findings.patterns.some(
    ({ judged, evidence }) => judged && evidence.otherMeals.count > 0,
  );
  return comparable ? 'chance' : 'nothingToCompare';
}
