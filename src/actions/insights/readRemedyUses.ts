import { read } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import { selectFoodTests } from '../../db/foodTests';
import { dayOf, type Day } from '../../domain/diary/days';
import { portionsOf } from '../../domain/foodTests/testDays';
import { LONGEST_RANGE, rangeEnding } from '../../domain/summary/dayRange';
import { keptDaysOf, LEAD_IN_DAYS, withoutTestDays } from '../../domain/summary/keptDays';
import { remedyUsesOf } from '../../domain/summary/remedyUses';
import type { Summary } from '../../domain/summary/summarise';
import { runInSlices } from '../runInSlices';

/** The remedies as the longest summary has them, so that Insights and the PDF give the same figures. */
export async function readRemedyUses(
  today: Day,
  signal: AbortSignal,
): Promise<Pick<Summary, 'range' | 'remedies'>> {
  const range = rangeEnding(today, LONGEST_RANGE);
  const entries = await read((db) => selectEntriesBetween(db, range.first - LEAD_IN_DAYS, today));
  const portionDays = (await read(selectFoodTests)).flatMap((test) => portionsOf(test, entries)).map(dayOf);
  const usualDays = withoutTestDays(keptDaysOf(entries, range), portionDays);
  return { range, remedies: await runInSlices(remedyUsesOf(entries, usualDays, range), signal) };
}
