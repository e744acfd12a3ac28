import { readCourse, readFindings } from '../../actions/insights/readInsights';
import { runInSlices } from '../../actions/runInSlices';
import type { Day } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';
import { type Course, courseOf } from '../../domain/insights/course';
import { exampleDiary } from '../../domain/patterns/exampleDiary';
import type { DiaryFindings } from '../../domain/patterns/findings';
import { findPatternsInSlices } from '../../domain/patterns/findPatterns';
import { useCurrentDay } from '../useClock';
import { useQueryInView, type QueryInView } from '../useQueryInView';
import { useVoice } from '../useVoice';

/** Whose diary is shown. The example is made in memory, and never reaches the database. */
export type DiarySource = 'own' | 'example';

export interface FindingsProps {
  findings: DiaryFindings;
  source: DiarySource;
}

/** The last answer stays on show while a change, or a new day, is worked into it. */
function useInsight<Data extends object>(
  name: string,
  source: DiarySource,
  ofOwn: (today: Day, signal: AbortSignal) => Promise<Data>,
  ofExample: (entries: DiaryEntry[], lastDay: Day) => Data | Promise<Data>,
): QueryInView<Data> {
  const today = useCurrentDay();
  const { language } = useVoice();
  return useQueryInView<Data & { today: Day }>({
    queryKey: source === 'own' ? ['diary', name] : ['example', name, today, language],
    queryFn: async ({ signal }) => {
      // The example's days are whole, so it ends yesterday.
      const insight =
        source === 'own' ? ofOwn(today, signal) : ofExample(exampleDiary(today - 1, language), today - 1);
      return { ...(await insight), today };
    },
    staleTime: ({ state }) => (state.data?.today === today ? Infinity : 0),
    gcTime: Infinity,
  });
}

export const useCourse = (source: DiarySource): QueryInView<Course> =>
  useInsight('course', source, readCourse, courseOf);

export const useFindings = (source: DiarySource): QueryInView<DiaryFindings> =>
  useInsight('findings', source, readFindings, (entries) => runInSlices(findPatternsInSlices(entries)));
