import { readWholeDiary } from '../../actions/insights/readWholeDiary';
import { runInSlices } from '../../actions/runInSlices';
import { dailyMeans, type DailyMean } from '../../domain/diary/dailyMeans';
import type { Day } from '../../domain/diary/days';
import { dietChanges, type Progress, progressOf } from '../../domain/insights/progress';
import { exampleDiary } from '../../domain/patterns/exampleDiary';
import type { DiaryFindings } from '../../domain/patterns/findings';
import { findPatternsInSlices } from '../../domain/patterns/findPatterns';
import { useCurrentDay } from '../useClock';
import { useQueryInView, type QueryInView } from '../useQueryInView';
import { useVoice } from '../useVoice';

export const CHART_LENGTHS = [14, 30] as const;

/**
 * No time zone is further ahead. A later entry was logged on a wrong clock, and waits for its day: as the
 * diary's end, it would push every real day out of the period that is judged.
 */
const MOST_DAYS_AHEAD = 2;

/** Whose diary is shown. The example is made in memory, and never reaches the database. */
export type DiarySource = 'own' | 'example';

export interface Insights {
  findings: DiaryFindings;
  /** The longest chart's days, oldest first. */
  days: DailyMean[];
  progress: Progress | null;
  dietChanges: Day[];
}

export interface FindingsProps {
  findings: DiaryFindings;
  source: DiarySource;
}

export function useInsights(source: DiarySource): QueryInView<Insights> {
  const today = useCurrentDay();
  const { language } = useVoice();
  // The example's days are whole, so it ends yesterday.
  const lastDay = source === 'own' ? today : today - 1;
  return useQueryInView<Insights & { today: Day }>({
    queryKey: source === 'own' ? ['diary', 'insights'] : ['exampleInsights', lastDay, language],
    queryFn: async ({ signal }) => {
      const entries =
        source === 'own'
          ? await readWholeDiary(today + MOST_DAYS_AHEAD, signal)
          : exampleDiary(lastDay, language);
      return {
        today,
        days: dailyMeans(entries, lastDay - Math.max(...CHART_LENGTHS) + 1, lastDay),
        progress: progressOf(entries, lastDay),
        dietChanges: dietChanges(entries),
        findings: await runInSlices(findPatternsInSlices(entries), signal),
      };
    },
    staleTime: ({ state }) => (state.data?.today === today ? Infinity : 0),
    gcTime: Infinity,
  });
}
