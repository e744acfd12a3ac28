import { useMemo } from 'react';
import { dailyMeans, type DailyMean } from '../../domain/diary/dailyMeans';
import { exampleDiary } from '../../domain/patterns/exampleDiary';
import { findPatternsInSlices } from '../../domain/patterns/findPatterns';
import type { DiaryFindings } from '../../domain/patterns/findings';
import { useFormats } from '../../i18n/useFormats';
import { useToday } from '../diary/useToday';
import { readWholeDiary } from './readWholeDiary';
import { runInSlices } from './runInSlices';
import { useQueryInView, type QueryInView } from './useQueryInView';

export const CHART_LENGTHS = [14, 30] as const;

/** Whose diary is shown. The example is made in memory, and never reaches the database. */
export type DiarySource = 'own' | 'example';

export interface Insights {
  findings: DiaryFindings;
  /** The longest chart's days, oldest first. */
  days: DailyMean[];
}

export function useInsights(source: DiarySource): QueryInView<Insights> {
  const today = useToday();
  const { language } = useFormats();
  // The example's days are whole, so it ends yesterday.
  const lastDay = source === 'own' ? today : today - 1;
  const { data, ...query } = useQueryInView({
    queryKey: source === 'own' ? ['diary', 'insights'] : ['exampleInsights', lastDay, language],
    queryFn: async ({ signal }) => {
      const entries = source === 'own' ? await readWholeDiary(signal) : exampleDiary(lastDay, language);
      return { entries, findings: await runInSlices(findPatternsInSlices(entries), signal) };
    },
    gcTime: Infinity,
  });
  const insights = useMemo(
    () =>
      data && {
        findings: data.findings,
        days: dailyMeans(data.entries, lastDay - Math.max(...CHART_LENGTHS) + 1, lastDay),
      },
    [data, lastDay],
  );
  return { ...query, data: insights };
}
