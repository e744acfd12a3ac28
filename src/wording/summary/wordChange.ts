import { SYMPTOMS } from '../../domain/diary/entries';
import { scaleOf } from '../../domain/insights/dailySeries';
import type { Comparison, Part, Stools } from '../../domain/summary/parts';
import { isShared } from '../../domain/summary/privacy';
import type { Summary } from '../../domain/summary/summarise';
import type { Row, Table } from '../../domain/summary/wordedSummary';
import { wordMeasure } from '../insights/wordChart';
import type { Voice } from '../voice';
import { NO_FIGURE, sentences, wordDay, wordDays, wordFigure } from './phrases';

const percentage = (share: number): string => `${Math.round(share * 100)}%`;

function wordComparison({ dietChanges, parts }: Comparison, voice: Voice): string {
  const { t } = voice;
  const [before, after, latest] = parts.map(({ means }) => wordFigure(means.symptoms, voice));
  const [change, nextChange] = dietChanges.map((day) => wordDay(day, voice));
  if (!change) return t('summary.lead.firstAndLast', { before, after, days: parts[0]!.ratedDays });
  return sentences(
    t('summary.lead.diet', { before, after, date: change }),
    nextChange !== undefined && t('summary.lead.nextDiet', { latest, date: nextChange }),
  ).join(' ');
}

export function wordLead({ comparison, whole }: Summary, voice: Voice): string | null {
  if (comparison) return wordComparison(comparison, voice);
  const { symptoms } = whole.means;
  return symptoms === null ? null : voice.t('summary.lead.mean', { mean: wordFigure(symptoms, voice) });
}

/** Stools and medication over the whole range. */
export function wordHabits({ stools, medicationDays }: Part, withNotes: boolean, voice: Voice): string {
  const { t } = voice;
  return sentences(
    stools
      ? t('summary.inShort.stools', {
          logged: stools.count,
          perWeek: wordFigure(stools.perWeek, voice),
          hard: percentage(stools.hard),
          loose: percentage(stools.loose),
        })
      : t('summary.inShort.noStools'),
    isShared('medication', withNotes) &&
      (medicationDays > 0
        ? t('summary.inShort.medication', { count: medicationDays })
        : t('summary.inShort.noMedication')),
  ).join(' ');
}

/** A column for each part that is compared, or one for the whole range. What was never logged has no row. */
export function wordParts({ comparison, whole, tests }: Summary, withNotes: boolean, voice: Voice): Table {
  const { t } = voice;
  const parts = comparison?.parts ?? [whole];
  const row = (name: string, cellOf: (part: Part) => string): Row => ({
    cells: [name, ...parts.map(cellOf)],
  });
  const meanRow = (name: string, measure: keyof Part['means']): Row => ({
    ...row(name, ({ means }) => wordFigure(means[measure], voice)),
    detail: `0–${scaleOf(measure).top}`,
  });
  const stoolRow = (name: string, cellOf: (stools: Stools) => string): Row =>
    row(name, ({ stools }) => (stools ? cellOf(stools) : NO_FIGURE));

  const rows = [
    { ...meanRow(t('summary.parts.score'), 'symptoms'), emphasised: true },
    ...[...SYMPTOMS, 'stress' as const].map((measure) => meanRow(wordMeasure(measure, voice), measure)),
    stoolRow(t('summary.parts.stools'), ({ perWeek }) => wordFigure(perWeek, voice)),
    {
      ...stoolRow(t('summary.parts.hard'), ({ hard }) => percentage(hard)),
      detail: t('summary.diary.stoolForm', { form: '1–2' }),
    },
    {
      ...stoolRow(t('summary.parts.loose'), ({ loose }) => percentage(loose)),
      detail: t('summary.diary.stoolForm', { form: '6–7' }),
    },
    ...(isShared('medication', withNotes) && whole.medicationDays > 0
      ? [row(t('summary.parts.medication'), ({ medicationDays }) => String(medicationDays))]
      : []),
    row(t('summary.parts.ratedDays'), ({ ratedDays }) => String(ratedDays)),
  ];
  const kind = !comparison ? 'whole' : comparison.dietChanges.length > 0 ? 'diet' : 'firstAndLast';
  return {
    title: t(`summary.parts.title.${kind}`),
    note: comparison && tests.length > 0 ? t('summary.parts.withoutTests') : undefined,
    columns: [
      { title: t('summary.parts.average') },
      ...parts.map((part) => ({ title: wordDays(part, voice), figures: true })),
    ],
    rows: rows.filter(({ cells }) => cells.slice(1).some((cell) => cell !== NO_FIGURE)),
  };
}
