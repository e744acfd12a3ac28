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
import { symptomTagsOn } from '../../domain/diary/tags';
import type { Sliced } from '../../domain/patterns/slices';
import { isShared, isSharedEntry, sharedName } from '../../domain/summary/privacy';
import type { Summary } from '../../domain/summary/summarise';
import type { Row, Table } from '../../domain/summary/wordedSummary';
import { symptomNames } from '../diary/symptomNames';
import { wordNoteTags } from '../diary/wordNoteTags';
import type { Voice } from '../voice';
import { sentences, wordHeld } from './phrases';

const timed = (moment: Moment, words: string): string[] =>
  words ? [`${clockText(minuteOfDay(moment))} · ${words}`] : [];

function wordFood(food: MealEntry, withNotes: boolean, voice: Voice): string {
  const portion = food.portion === 'normal' ? '' : `, ${voice.t(`diary.row.${food.portion}`).toLowerCase()}`;
  const { chances } = contentsOf(food);
  const held = wordHeld(chances, voice) || (isRecipeOpen(chances) ? '?' : '');
  return `${sharedName(food.mealName, withNotes)}${portion}${held && ` (${held})`}`;
}

function wordRating(entry: SymptomEntry, { t }: Voice): string {
  const total = symptomTotal(entry);
  return sentences(
    total !== null && `${total} (${SYMPTOMS.map((symptom) => entry[symptom] ?? 0).join('/')})`,
    ...entry.symptomTags.map((tag) => tag !== 'no-stool' && t(`diary.symptomTags.${tag}`).toLowerCase()),
    entry.stoolForm !== null && t('summary.diary.stoolForm', { form: entry.stoolForm }),
  ).join(', ');
}

function wordCells({ day, entries }: Summary['diary'][number], withNotes: boolean, voice: Voice): string[] {
  const { t } = voice;
  if (entries.length === 0) return [t('summary.diary.nothing'), '', ''];
  return [
    groupMeals(entries.filter((entry) => isSharedEntry(entry, withNotes))).flatMap((meal) =>
      timed(meal, meal.foods.map((food) => wordFood(food, withNotes, voice)).join(' + ')),
    ),
    [
      ...entries.flatMap((entry) => (entry.type === 'symptom' ? timed(entry, wordRating(entry, voice)) : [])),
      ...sentences(symptomTagsOn(entries, day).includes('no-stool') && t('diary.symptomTags.no-stool')),
    ],
    [
      ...entries.flatMap((entry) =>
        entry.type === 'stress' ? timed(entry, t('summary.diary.stress', { level: entry.stressLevel })) : [],
      ),
      ...new Set(
        entries
          .filter((entry) => entry.type === 'note')
          .flatMap(({ tags, remedy }) =>
            wordNoteTags({ remedy, tags: tags.filter((tag) => isShared(tag, withNotes)) }, t),
          ),
      ),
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
