import type { TFunction } from 'i18next';
import { isSameDish } from '../../domain/diary/dishAnswers';
import {
  HIGHEST_SCORE,
  MAX_LEVEL,
  SYMPTOMS,
  symptomTotal,
  type StoolForm,
  type SymptomEntry,
} from '../../domain/diary/entries';
import { isRecipeOpen, likelyContents } from '../../domain/diary/mealContents';
import { contentsOfMeal, nameOfMeal, noteOfMeal, type Meal } from '../../domain/diary/meals';
import type { TimelineItem } from '../../domain/diary/timeline';
import { isGuess } from '../../domain/foods/contents';
import type { Voice } from '../voice';
import { wordNoteTags } from './wordNoteTags';
import { wordContent } from './wordContents';

interface ItemDescription {
  title: string;
  details: string[];
  /** What a meal likely holds, unless that is just its name. */
  tags: { label: string; spoken: string; isGuess: boolean }[];
  figure: { value: number; most: number } | null;
  note: string;
}

function describeSymptoms(t: TFunction, entry: SymptomEntry): Partial<ItemDescription> {
  const total = symptomTotal(entry);
  const form = entry.stoolForm && t(`diary.stoolForms.${entry.stoolForm as StoolForm}`);
  const tags = entry.symptomTags.map((tag) => t(`diary.symptomTags.${tag}`));
  const stool = form ? [t('diary.row.stoolForm', { form: form.toLowerCase() })] : [];
  if (!total && tags.length > 0) return { title: tags.join(' · '), details: stool };
  if (total === null) return form ? { title: t('diary.row.stool'), details: [form] } : {};
  if (total === 0) return { title: t('diary.row.fine'), details: stool };

  const felt = SYMPTOMS.filter((symptom) => entry[symptom]).map(
    (symptom) => `${t(`diary.symptoms.${symptom}`)}\u00a0${entry[symptom]}`,
  );
  return {
    title: t('diary.row.symptoms'),
    details: [[...felt, ...tags].join(' · '), ...stool],
    figure: { value: total, most: HIGHEST_SCORE },
  };
}

function describeMeal(t: TFunction, meal: Meal): Partial<ItemDescription> {
  const { chances } = contentsOfMeal(meal);
  const tags = likelyContents(chances).map((each) => {
    const isGuessed = isGuess(chances[each]);
    const content = wordContent(t, each, false);
    const spoken = isGuessed ? t('diary.meal.spokenGuess', { content }) : content;
    return { label: wordContent(t, each, isGuessed), spoken, isGuess: isGuessed };
  });
  const portions = meal.foods.flatMap(({ mealName, portion }) => {
    if (portion === 'normal') return [];
    const size = t(`diary.row.${portion}`);
    return meal.foods.length === 1 ? size : `${mealName}: ${size.toLowerCase()}`;
  });
  const facts = [
    ...portions,
    ...(tags.length === 0 && isRecipeOpen(chances) ? [t('diary.row.unknown')] : []),
  ];
  const title = nameOfMeal(meal);
  return {
    title,
    details: facts.length > 0 ? [facts.join(' · ')] : [],
    tags: tags.filter(({ label }) => !isSameDish(label, title)),
  };
}

/** What the timeline says of an item, its time aside. */
export function describeItem(item: TimelineItem, { t }: Voice): ItemDescription {
  const note = item.type === 'meal' ? noteOfMeal(item) : item.text;
  const plain = { title: t(`diary.types.${item.type}`), details: [], tags: [], figure: null, note };
  switch (item.type) {
    case 'meal':
      return { ...plain, ...describeMeal(t, item) };
    case 'symptom':
      return { ...plain, ...describeSymptoms(t, item) };
    case 'stress':
      return { ...plain, figure: { value: item.stressLevel, most: MAX_LEVEL } };
    case 'note':
      return { ...plain, title: wordNoteTags(item, t).join(' · ') || plain.title };
  }
}
