import { read } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import { selectFoodTests } from '../../db/foodTests';
import type { Day } from '../../domain/diary/days';
import { findingsBesideTests } from '../../domain/foodTests/findingsBesideTests';
import { type Course, courseOf } from '../../domain/insights/course';
import { DAYS_BEHIND_PROGRESS } from '../../domain/insights/progress';
import type { DiaryFindings } from '../../domain/patterns/findings';
import { findPatternsInSlices } from '../../domain/patterns/findPatterns';
import { readOutcomes } from '../foodTests/readFoodTests';
import { runInSlices } from '../runInSlices';
import { readWholeDiary } from './readWholeDiary';

/**
 * No time zone is further ahead. A later entry was logged on a wrong clock, and waits for its day: as the
 * diary's end, it would push every real day out of the period that is judged.
 */
const MOST_DAYS_AHEAD = 2;

export async function readCourse(today: Day): Promise<Course> {
  return courseOf(await read((db) => selectEntriesBetween(db, today - DAYS_BEHIND_PROGRESS, today)), today);
}

export async function readFindings(today: Day, signal: AbortSignal): Promise<DiaryFindings> {
  const diary = await readWholeDiary(today + MOST_DAYS_AHEAD, signal);
  const findings = await runInSlices(findPatternsInSlices(diary), signal);
  return findingsBesideTests(findings, await read(selectFoodTests), await readOutcomes(() => true, signal));
}
