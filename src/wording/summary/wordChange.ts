import { SYMPTOM_TAGS, SYMPTOMS } from '../../domain/diary/entries';
import { scaleOf } from '../../domain/insights/dailySeries';
import { changesBetween, leadingStoolChange, type Change } from '../../domain/summary/changes';
import type { Comparison, Part, Stools } from '../../domain/summary/parts';
import type { Summary } from '../../domain/summary/summarise';
import type { Row, Table, WordedRemedy } from '../../domain/summary/wordedSummary';
import { wordMeasure } from '../insights/wordChart';
import type { Voice } from '../voice';
import { NO_FIGURE, sentences, wordDay, wordDays, wordFigure } from './phrases';

export const percentage = (share: number): string => `${Math.round(share * 100)}%`;

export function wordChange(
  { measure, before, after }: Change,
  voice: Voice,
): WordedRemedy['changes'][number] {
  const figure = (value: number): string =>
    measure === 'score' || measure === 'perWeek' ? wordFigure(value, voice) : percentage(value);
  return { measure: voice.t(`summary.measures.${measure}`), before: figure(before), after: figure(after) };
}

/** One measure from the first part to the second, and on to the third if there is one. */
function wordCourse(change: Change, { dietChanges, parts }: Comparison, voice: Voice): string {
  const { t } = voice;
  const { before, after } = wordChange(change, voice);
  const [date, nextDate] = dietChanges.map((day) => wordDay(day, voice));
  const start = t(`summary.lead.${change.measure}`, { value: before });
  if (!date) return t('summary.lead.firstAndLast', { start, after, days: parts[0]!.keptDays });
  const [next] = parts[2] ? changesBetween(parts[0]!, parts[2], [change.measure]) : [];
  return sentences(
    t('summary.lead.diet', { start, after, date }),
    next !== undefined &&
      t('summary.lead.nextDiet', { latest: wordChange(next, voice).after, date: nextDate }),
  ).join(' ');
}

/** How it went, the main thing first: the stools when they changed most, and otherwise the symptoms. */
export function wordLeads({ comparison, whole }: Summary, voice: Voice): string[] {
  const { symptoms } = whole.means;
  const start = voice.t('summary.lead.score', { value: wordFigure(symptoms, voice) });
  const overall = symptoms !== null && voice.t('summary.lead.overall', { start, count: whole.ratedDays });
  if (!comparison) return sentences(overall);

  const [earlier, later] = comparison.parts as [Part, Part];
  const word = (change: Change | null | undefined): string | null =>
    change ? wordCourse(change, comparison, voice) : null;
  const [score] = changesBetween(earlier, later, ['score']);
  const [days] = changesBetween(earlier, later, ['symptomDays']);
  return sentences(
    word(leadingStoolChange(earlier, later)),
    days !== undefined && days.size > (score?.size ?? 0) && word(days),
    word(score) ?? overall,
  );
}

/** The stools and the symptoms without a score, over the whole range. */
export function wordHabits({ stools, stoolRate, taggedDays }: Part, voice: Voice): string {
  const { t } = voice;
  return sentences(
    stools
      ? t('summary.inShort.stools', {
          logged: stools.count,
          hard: percentage(stools.hard),
          loose: percentage(stools.loose),
        })
      : t('summary.inShort.noStools'),
    stools &&
      stoolRate &&
      t('summary.inShort.stoolRate', { perWeek: wordFigure(stoolRate.perWeek, voice), days: stoolRate.days }),
    ...SYMPTOM_TAGS.filter((tag) => taggedDays[tag] > 0).map((tag) =>
      t(`summary.inShort.tagged.${tag}`, { days: t('remedies.days', { count: taggedDays[tag] }) }),
    ),
  ).join(' ');
}

/** A column for each part that is compared, or one for the whole range. What was never logged has no row. */
export function wordParts({ comparison, whole, skipsTestDays }: Summary, voice: Voice): Table {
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
  const daysRow = (name: string, countOf: (part: Part) => number): Row => ({
    ...row(name, (part) => `${countOf(part)}/${part.keptDays}`),
    detail: t('summary.parts.days'),
  });

  const rows = [
    { ...meanRow(t('summary.parts.score'), 'symptoms'), emphasised: true },
    ...[...SYMPTOMS, 'stress' as const].map((measure) => meanRow(wordMeasure(measure, voice), measure)),
    row(t('summary.measures.perWeek'), ({ stoolRate }) => wordFigure(stoolRate?.perWeek ?? null, voice)),
    {
      ...stoolRow(t('summary.parts.hard'), ({ hard }) => percentage(hard)),
      detail: t('summary.diary.stoolForm', { form: '1–2' }),
    },
    {
      ...stoolRow(t('summary.parts.loose'), ({ loose }) => percentage(loose)),
      detail: t('summary.diary.stoolForm', { form: '6–7' }),
    },
    ...SYMPTOM_TAGS.filter((tag) => whole.taggedDays[tag] > 0).map((tag) =>
      daysRow(t(`diary.symptomTags.${tag}`), ({ taggedDays }) => taggedDays[tag]),
    ),
    daysRow(t('diary.row.symptoms'), ({ daysWithSymptoms }) => daysWithSymptoms),
    ...(whole.ratedDays > whole.daysWithSymptoms
      ? [daysRow(t('summary.parts.rated'), ({ ratedDays }) => ratedDays)]
      : []),
  ];
  const kind = !comparison ? 'whole' : comparison.dietChanges.length > 0 ? 'diet' : 'firstAndLast';
  return {
    title: t(`summary.parts.title.${kind}`),
    note: comparison && skipsTestDays ? t('summary.parts.withoutTests') : undefined,
    columns: [
      { title: t('summary.parts.average') },
      ...parts.map((part) => ({ title: wordDays(part, voice), figures: true })),
    ],
    rows: rows.filter(({ cells }) => cells.slice(1).some((cell) => cell !== NO_FIGURE)),
  };
}
