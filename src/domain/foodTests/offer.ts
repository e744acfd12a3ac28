import type { Scan } from '../scan/scan';
import { readingOf } from '../scan/scanLists';
import type { Sliced } from '../patterns/slices';
import { assess } from '../scoring/assess';
import type { Assessment, Verdict } from '../scoring/assessment';
import type { FoodTolerance, ToleranceLevels } from '../scoring/tolerances';
import { foodSubject, groupSubject, membersOf, type ToleranceSubject } from '../tolerances/subjects';
import type { Conclusion } from './conclusion';
import { groupTestedBy } from './testFoods';

/** The level that fits a result. "Tolerates" takes a normal portion that went well. An unclear result offers none. */
export function levelOffered(result: Conclusion): FoodTolerance['level'] | null {
  if (result.result === 'unclear') return null;
  if (result.result === 'reaction' && result.fromPortion === 'small') return 'avoid';
  return result.wentWell === 'normal' || result.wentWell === 'large' ? 'tolerates' : 'limited';
}

/** What a test can speak for, the widest first. A food's own level would hide that of its group, so then only the food. */
export function subjectsOffered(foodId: string, levels: ToleranceLevels): ToleranceSubject[] {
  const group = groupTestedBy(foodId);
  return [...(group && !levels.foods[foodId] ? [groupSubject(group)] : []), foodSubject(foodId)];
}

export function speaksFor(foodId: string, subject: ToleranceSubject): boolean {
  if (subject.kind === 'group') return groupTestedBy(foodId) === subject.key;
  return membersOf(subject).foodIds.includes(foodId);
}

export interface ChangedVerdict {
  scan: Scan;
  was: Verdict;
  now: Assessment;
}

export function* changedVerdicts(
  scans: readonly Scan[],
  before: ToleranceLevels,
  after: ToleranceLevels,
): Sliced<ChangedVerdict[]> {
  const changed: ChangedVerdict[] = [];
  for (const scan of scans) {
    const reading = readingOf(scan);
    const [was, now] = [assess(reading, before).verdict, assess(reading, after)];
    if (was !== now.verdict) changed.push({ scan, was, now });
    yield;
  }
  return changed;
}
