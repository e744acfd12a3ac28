import { dateOfDay } from '../../domain/diary/days';
import { summaryPage } from '../../domain/summary/page/summaryPage';
import type { Summary } from '../../domain/summary/summarise';
import type { WordedSummary } from '../../domain/summary/wordedSummary';
import { sharePdf } from '../../services/printing/sharePdf';
import { showMessage } from '../../stores/overlays';
import { wordDiary } from '../../wording/summary/wordDiary';
import type { Voice } from '../../wording/voice';
import { runInSlices } from '../runInSlices';

export async function shareSummary(
  summary: Summary,
  worded: WordedSummary,
  withNotes: boolean,
  voice: Voice,
): Promise<void> {
  const { t, date } = voice;
  const dates = [summary.range.first, summary.range.last].map((day) => date(dateOfDay(day), 'yyyy-MM-dd'));
  try {
    const diary = await runInSlices(wordDiary(summary, withNotes, voice));
    await sharePdf(`${[t('summary.fileName'), ...dates].join('_')}.pdf`, summaryPage(worded, diary));
  } catch {
    showMessage({ text: t('summary.shareFailed') });
  }
}
