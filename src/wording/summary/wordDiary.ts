import { clockText, dateOfDay, minuteOfDay } from '../../domain/diary/days';
import {
  SYMPTOMS,
  symptomTotal,
  type MealEntry,
  type Moment,
  type SymptomEntry,
} from '../../domain/diary/entries';
import { contentsOf, isRecipeOpen } from '../../domain/diary/mealContents';
import { groupMeals } from '../../domain/diary/meals';
import { tagsOn } from '../../domain/diary/tags';
import type { Sliced } from '../../domain/patterns/slices';
import { isShared } from '../../domain/summary/privacy';
import type { Summary } from '../../domain/summary/summarise';
import type { Row, Table } from '../../domain/summary/wordedSummary';
import { symptomNames } from '../diary/symptomNames';
import type { Voice } from '../voice';
import { sentences, wordHeld } from './phrases';

const timed = (moment: Moment, words: string): string[] =>
  words ? [`${clockText(minuteOfDay(moment))} · ${words}`] : [];

function wordFood(food: MealEntry, voice: Voice): string {
  const portion = food.portion === 'normal' ? '' : `, ${voice.t(`diary.row.${food.portion}`).toLowerCase()}`;
  const { chances } = contentsOf(food);
  const held = wordHeld(chances, voice) || (isRecipeOpen(chances) ? '?' : '');
  return `${food.mealName}${portion}${held && ` (${held})`}`;
}

function wordRating(entry: SymptomEntry, { t }: Voice): string {
  const total = symptomTotal(entry);
  return sentences(
    total !== null && `${total} (${SYMPTOMS.map((symptom) => entry[symptom] ?? 0).join('/')})`,
    entry.stoolForm !== null && t('summary.diary.stoolForm', { form: entry.stoolForm }),
  ).join(', ');
}

function wordCells({ day, entries }: Summary['diary'][number], withNotes: boolean, voice: Voice): string[] {
  const { t } = voice;
  if (entries.length === 0) return [t('summary.diary.nothing'), '', ''];
  return [
    groupMeals(entries).flatMap((meal) =>
      timed(meal, meal.foods.map((food) => wordFood(food, voice)).join(' + ')),
    ),
    entries.flatMap((entry) => (entry.type === 'symptom' ? timed(entry, wordRating(entry, voice)) : [])),
    [
      ...entries.flatMap((entry) =>
        entry.type === 'stress' ? timed(entry, t('summary.diary.stress', { level: entry.stressLevel })) : [],
      ),
      ...tagsOn(entries, day)
        .filter((tag) => isShared(tag, withNotes))
        .map((tag) => t(`diary.tags.${tag}`)),
    ],
  ].map((lines) => lines.join('\n'));
}

/** The table that ends the PDF. It holds no note text: notes have their own section, or are left out. */
export function* wordDiary({ diary }: Summary, withNotes: boolean, voice: Voice): Sliced<Table> {
  const { t, date } = voice;
  const rows: Row[] = [];
  for (const logged of diary) {
    rows.push({ cells: [date(dateOfDay(logged.day), 'EEE d MMM'), ...wordCells(logged, withNotes, voice)] });
    yield;
  }
  return {
    title: t('summary.diary.title'),
    note: t('summary.diary.note'),
    columns: [
      t('insights.chart.day'),
      t('summary.diary.meals'),
      t('summary.diary.symptoms', { symptoms: symptomNames(voice).join(' / ') }),
      t('summary.diary.other'),
    ].map((title) => ({ title })),
    rows,
  };
}
