import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { read } from '../../db/connection';
import { selectEntriesBetween } from '../../db/entries';
import { dateOfDay } from '../../domain/diary/days';
import type { DayRange } from '../../domain/summary/dayRange';
import { summaryPage } from '../../domain/summary/page/summaryPage';
import { summarise, type Summary } from '../../domain/summary/summarise';
import type { WordedSummary } from '../../domain/summary/wordedSummary';
import { useFormats } from '../../i18n/useFormats';
import { sharePdf } from '../../services/printing/sharePdf';
import { showMessage } from '../../stores/overlays';
import { useTolerances } from '../../stores/tolerances';
import { runInSlices } from '../insights/runInSlices';
import { useQueryInView, type QueryInView } from '../insights/useQueryInView';
import type { Voice } from './wording/voice';
import { wordDiary } from './wording/wordDiary';
import { wordSummary } from './wording/wordSummary';

interface ConsultationSummary {
  /** Its data is null for a range without entries. */
  query: Omit<QueryInView<Summary>, 'data'> & { data: WordedSummary | null | undefined };
  /** Null until there is something to share for this very range. */
  share: (() => Promise<void>) | null;
}

async function shareSummary(summary: Summary, worded: WordedSummary, voice: Voice): Promise<void> {
  const { t, date } = voice;
  const dates = [summary.range.first, summary.range.last].map((day) => date(dateOfDay(day), 'yyyy-MM-dd'));
  try {
    const diary = await runInSlices(wordDiary(summary, voice));
    await sharePdf(`${[t('summary.fileName'), ...dates].join('_')}.pdf`, summaryPage(worded, diary));
  } catch {
    showMessage({ text: t('summary.shareFailed') });
  }
}

export function useSummary({ first, last }: DayRange, withNotes: boolean): ConsultationSummary {
  const { t } = useTranslation();
  const formats = useFormats();
  const voice = useMemo(() => ({ t, ...formats }), [t, formats]);
  const tolerances = useTolerances((state) => state.chosen);
  const query = useQueryInView<Summary>({
    queryKey: ['diary', 'summary', first, last],
    queryFn: async ({ signal }) =>
      runInSlices(
        summarise(await read((db) => selectEntriesBetween(db, first, last)), { first, last }),
        signal,
      ),
    placeholderData: keepPreviousData,
  });
  const summary = query.data;
  const worded = useMemo(
    () =>
      summary &&
      (summary.daysWithEntries > 0 ? wordSummary(summary, { tolerances, withNotes }, voice) : null),
    [summary, tolerances, withNotes, voice],
  );
  const isCurrent = summary?.range.first === first && summary.range.last === last;

  return {
    query: { ...query, data: worded },
    share: isCurrent && worded ? () => shareSummary(summary, worded, voice) : null,
  };
}
