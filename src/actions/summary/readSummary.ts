import { read } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import type { DayRange } from '../../domain/summary/dayRange';
import { FOLLOW_UP_DAYS, summarise, type Summary } from '../../domain/summary/summarise';
import { readTestOutcomes } from '../foodTests/readFoodTests';
import { runInSlices } from '../runInSlices';

export async function readSummary(range: DayRange, signal: AbortSignal): Promise<Summary> {
  const entries = await read((db) => selectEntriesBetween(db, range.first, range.last + FOLLOW_UP_DAYS));
  return runInSlices(summarise(entries, await readTestOutcomes(signal), range), signal);
}
