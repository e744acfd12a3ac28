import { dateOfDay } from '../../domain/diary/days';
import { PORTIONS } from '../../domain/diary/entries';
import type { TestOutcome } from '../../domain/foodTests/outcome';
import { challengeOf } from '../../domain/plan/checklist';
import { effectOf, type Period } from '../../domain/plan/periods';
import type { PlanReport } from '../../domain/plan/report';
import type { Row, Table } from '../../domain/summary/wordedSummary';
import { wordResultBriefly, wordTestName } from '../foodTests/wordResult';
import { wordChallenge, wordChecklistItem, wordPeriod } from '../plan/wordPlan';
import { shortened, type Voice } from '../voice';
import { NO_FIGURE, sentences, wordDays } from './phrases';
import { percentage, wordChange } from './wordChange';
import { daysWithFood } from './wordTests';

/** In each column of the tests. The dates stand in the first one too. */
const CHARACTERS_IN_LINE = [26, 38, 46];

export const linesOfPlanTest = ({ cells }: Row): number =>
  Math.max(...cells.map(({ length }, column) => Math.ceil(length / CHARACTERS_IN_LINE[column]!)));

/** Null when the diary has nothing to compare. */
export function wordPlanLead({ plan, periods }: PlanReport, voice: Voice): string | null {
  const { change } = effectOf(periods);
  if (!change) return null;
  const { before, after } = wordChange(change, voice);
  const start = voice.t(`summary.lead.${change.measure}`, { value: before });
  return voice.t('plan.summary.lead', { start, after, date: voice.date(dateOfDay(plan.firstDay)) });
}

/** A row for the baseline and for each phase, also those from before the range. */
export function wordPhases({ periods }: PlanReport, voice: Voice): Table {
  const { t } = voice;
  const forms = periods.some(({ figures }) => figures.stools) ? (['hard', 'loose'] as const) : [];
  const rowOf = (period: Period): Row => {
    const { name, dates, score, basis } = wordPeriod(period, voice);
    const { daysWithSymptoms, keptDays, stools } = period.figures;
    const shares = forms.map((form) => (stools ? percentage(stools[form]) : NO_FIGURE));
    return {
      cells: [name, basis, keptDays > 0 ? `${daysWithSymptoms}/${keptDays}` : NO_FIGURE, ...shares, score],
      detail: dates,
    };
  };
  const figures = [
    ...(['symptomDays', ...forms] as const).map((measure) => t(`summary.measures.${measure}`)),
    t('plan.summary.score'),
  ];
  return {
    title: t('plan.title'),
    note: t('plan.summary.note'),
    columns: [
      { title: t('plan.summary.phase') },
      { title: t('plan.summary.basis') },
      ...figures.map((title) => ({ title, figures: true })),
    ],
    rows: periods.map(rowOf),
  };
}

function testRow(outcome: TestOutcome, voice: Voice): Row {
  const { test, result } = outcome;
  const challenge = challengeOf(test.foodId);
  const name = challenge
    ? wordChecklistItem({ challenge, state: 'tested', outcome }, voice).title
    : wordTestName(test, voice);
  const amounts = PORTIONS.some((size) => test.amounts[size])
    ? PORTIONS.map((size) => test.amounts[size] ?? NO_FIGURE).join(' / ')
    : NO_FIGURE;
  return {
    cells: [
      shortened(name, 40),
      amounts,
      wordResultBriefly({ ...outcome, test: { ...test, amounts: {} } }, voice),
    ],
    detail: wordDays(daysWithFood(outcome), voice),
    emphasised: result.result === 'reaction',
  };
}

/** The tests with their amounts, oldest first, and what was not tested. Null before the first. */
export function wordPlanTests(
  checklist: PlanReport['checklist'],
  outcomes: readonly TestOutcome[],
  voice: Voice,
): Table | null {
  const { t, list } = voice;
  const tests = [...outcomes].reverse();
  if (tests.length === 0) return null;
  const untested = (['skipped', 'open'] as const).map((state) => {
    const names = checklist
      .filter((item) => item.state === state)
      .map(({ challenge }) => wordChallenge(challenge, voice));
    return names.length > 0 && `${t(`plan.checklist.${state}`)}: ${list(names)}.`;
  });
  return {
    title: t('summary.tests.title'),
    note: sentences(t('summary.tests.note'), ...untested).join(' '),
    columns: [t('summary.tests.food'), t('plan.summary.amounts'), t('summary.tests.result')].map((title) => ({
      title,
    })),
    rows: tests.map((outcome) => testRow(outcome, voice)),
  };
}
