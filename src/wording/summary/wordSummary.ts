import { dateOfDay } from '../../domain/diary/days';
import { SYMPTOMS } from '../../domain/diary/entries';
import type { Summary } from '../../domain/summary/summarise';
import type { Table, WordedSummary } from '../../domain/summary/wordedSummary';
import type { ChosenTolerances } from '../../domain/tolerances/changes';
import { wordChart } from '../insights/wordChart';
import { type Voice, shortened } from '../voice';
import { wordGroups, wordMoment } from './wordEntries';
import { wordFindings } from './wordFindings';
import { wordToleranceTable } from './wordToleranceTable';

function wordSymptoms({ ratings, symptomMeans }: Summary, { t, number }: Voice): Table {
  return {
    title: t('summary.symptoms.title'),
    note: ratings > 0 ? t('summary.symptoms.note', { count: ratings }) : t('summary.symptoms.none'),
    rows: SYMPTOMS.flatMap((symptom) => {
      const mean = symptomMeans[symptom];
      return mean === null ? [] : [{ cells: [t(`diary.symptoms.${symptom}`), number(mean, 1)] }];
    }),
  };
}

function wordStoolForms({ stoolForms }: Summary, { t }: Voice): Table {
  const logged = stoolForms.some(({ count }) => count > 0);
  return {
    title: t('summary.stoolForms.title'),
    note: t(logged ? 'summary.stoolForms.note' : 'summary.stoolForms.none'),
    rows: (logged ? stoolForms : []).map(({ form, count }) => ({
      cells: [`${form} · ${t(`diary.stoolForms.${form}`)}`, String(count)],
    })),
  };
}

function wordHighestMeals({ highestMeals }: Summary, voice: Voice): Table {
  const { t } = voice;
  return {
    title: t('summary.highestMeals.title'),
    note: t(highestMeals.length > 0 ? 'summary.highestMeals.note' : 'summary.highestMeals.none'),
    columns: [
      { title: t('diary.types.meal') },
      { title: t('summary.highestMeals.when') },
      { title: t('summary.highestMeals.score'), figures: true },
    ],
    rows: highestMeals.map(({ meal, outcome }) => ({
      cells: [shortened(meal.mealName), wordMoment(meal, voice), String(outcome)],
      detail: wordGroups(meal, voice),
    })),
  };
}

function wordNotes({ notes }: Summary, voice: Voice): Table {
  const { t } = voice;
  return {
    title: t('summary.notes.title'),
    columns: [{ title: t('summary.notes.when') }, { title: t('summary.notes.text') }],
    rows: notes.map((entry) => ({
      cells: [wordMoment(entry, voice), entry.text.trim()],
      detail:
        entry.type === 'meal'
          ? shortened(entry.mealName)
          : entry.type === 'note'
            ? ''
            : t(`diary.types.${entry.type}`),
    })),
  };
}

export function wordSummary(
  summary: Summary,
  { tolerances, withNotes }: { tolerances: ChosenTolerances; withNotes: boolean },
  voice: Voice,
): WordedSummary {
  const { t, date, language } = voice;
  const { first, last } = summary.range;
  return {
    language,
    title: t('summary.title'),
    period: t('summary.period', { first: date(dateOfDay(first)), last: date(dateOfDay(last)) }),
    ...wordFindings(summary, voice),
    chart: wordChart(summary.dailyMeans, voice),
    tolerances: wordToleranceTable(tolerances, voice),
    symptoms: wordSymptoms(summary, voice),
    stoolForms: wordStoolForms(summary, voice),
    highestMeals: wordHighestMeals(summary, voice),
    disclaimer: t('common.disclaimer'),
    notes: withNotes && summary.notes.length > 0 ? wordNotes(summary, voice) : null,
  };
}
