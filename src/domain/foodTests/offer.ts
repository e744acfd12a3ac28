import type { Scan } from '../scan/scan';
import { readingOf } from '../scan/scanLists';
import type { Sliced } from '../patterns/slices';
import { assess } from '../scoring/assess';
import type { Assessment, Verdict } from '../scoring/assessment';
import type { ToleranceLevel, ToleranceLevels } from '../scoring/tolerances';
import { foodSubject, groupSubject, membersOf, type ToleranceSubject } from '../tolerances/subjects';
import type { FoodTestResult } from './result';
import { groupTestedBy } from './testFoods';

/** The level that fits a result. An unclear one offers none. */
export function levelOffered(result: FoodTestResult): ToleranceLevel | null {
  if (result.result === 'reaction') return result.fromPortion === 'small' ? 'avoid' : 'limited';
  return result.result === 'noReaction' ? 'tolerates' : null;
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
