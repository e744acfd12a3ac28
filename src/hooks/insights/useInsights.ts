import { dailyMeans, type DailyMean } from '../../domain/diary/dailyMeans';
import type { Day } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';
import { exampleDiary } from '../../domain/patterns/exampleDiary';
import { findPatternsInSlices } from '../../domain/patterns/findPatterns';
import type { DiaryFindings } from '../../domain/patterns/findings';
import { useFormats } from '../../i18n/useFormats';
import { useToday } from '../diary/useToday';
import { readWholeDiary } from './readWholeDiary';
import { runInSlices } from './runInSlices';
import { useQueryInView, type QueryInView } from './useQueryInView';

export const CHART_LENGTHS = [14, 30] as const;

const CACHED_MS = 3_600_000;

/** Whose diary is shown. The example is made in memory, and never reaches the database. */
export type DiarySource = 'own' | 'example';

export interface Insights {
  findings: DiaryFindings;
  /** The longest chart's days, oldest first. */
  days: DailyMean[];
}

async function insightsOf(entries: DiaryEntry[], lastDay: Day, signal: AbortSignal): Promise<Insights> {
  const findings = await runInSlices(findPatternsInSlices(entries), signal);
  return { findings, days: dailyMeans(entries, lastDay - Math.max(...CHART_LENGTHS) + 1, lastDay) };
}

export function useInsights(source: DiarySource): QueryInView<Insights> {
  const today = useToday();
  const { language } = useFormats();
  return useQueryInView({
    queryKey: source === 'own' ? ['diary', 'insights', today] : ['exampleInsights', today, language],
    queryFn: async ({ signal }) =>
      source === 'own'
        ? insightsOf(await readWholeDiary(signal), today, signal)
        : // The example's days are whole, so it ends yesterday.
          insightsOf(exampleDiary(today - 1, language), today - 1, signal),
    gcTime: CACHED_MS,
  });
}
