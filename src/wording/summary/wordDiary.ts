import { clockText, dateOfDay, minuteOfDay } from '../../domain/diary/days';
import {
  SYMPTOMS,
  symptomTotal,
  type DiaryEntry,
  type MealEntry,
  type SymptomEntry,
} from '../../domain/diary/entries';
import type { Sliced } from '../../domain/patterns/slices';
import type { Summary } from '../../domain/summary/summarise';
import type { Row, Table } from '../../domain/summary/wordedSummary';
import type { Voice } from '../voice';
import { contentsOf, isRecipeOpen } from '../../domain/diary/mealContents';
import { wordGroups } from './wordEntries';

const COLUMN_TYPES = ['meal', 'symptom', 'stress'] as const;

function wordMeal(meal: MealEntry, voice: Voice): string {
  const portion = meal.portion === 'normal' ? '' : `, ${voice.t(`diary.row.${meal.portion}`).toLowerCase()}`;
  const isOpen = isRecipeOpen(contentsOf(meal).chances);
  return `${meal.mealName}${portion} (${wordGroups(meal, voice) || (isOpen ? '?' : '–')})`;
}

function wordRating(entry: SymptomEntry, { t }: Voice): string {
  const total = symptomTotal(entry);
  return [
    total !== null && `${total} (${SYMPTOMS.map((symptom) => entry[symptom] ?? 0).join('/')})`,
    entry.stoolForm !== null && t('summary.diary.stoolForm', { form: entry.stoolForm }),
  ]
    .filter(Boolean)
    .join(', ');
}

function wordEntry(entry: DiaryEntry, voice: Voice): string {
  if (entry.type === 'meal') return wordMeal(entry, voice);
  if (entry.type === 'symptom') return wordRating(entry, voice);
  return entry.type === 'stress' ? String(entry.stressLevel) : '';
}

/** The table that ends the PDF. It holds no note text: notes have their own section, or are left out. */
export function* wordDiary({ diary }: Summary, voice: Voice): Sliced<Table> {
  const { t, date } = voice;
  const rows: Row[] = [];
  for (const { day, entries } of diary) {
    const cells = COLUMN_TYPES.map((type) =>
      entries
        .filter((entry) => entry.type === type)
        .flatMap((entry) => {
          const words = wordEntry(entry, voice);
          return words ? `${clockText(minuteOfDay(entry))} · ${words}` : [];
        })
        .join('\n'),
    );
    if (entries.length === 0) cells[0] = t('summary.diary.nothing');
    rows.push({ cells: [date(dateOfDay(day), 'EEE d MMM'), ...cells] });
    yield;
  }
  return {
    title: t('summary.diary.title'),
    note: t('summary.diary.note'),
    columns: [
      t('insights.chart.day'),
      t('summary.diary.meals'),
      t('summary.diary.symptoms'),
      t('insights.chart.measures.stress'),
    ].map((title) => ({ title })),
    rows,
  };
}
