import type { TFunction } from 'i18next';
import {
  MAX_LEVEL,
  SYMPTOMS,
  symptomTotal,
  type DiaryEntry,
  type StoolForm,
  type SymptomEntry,
} from '../../domain/diary/entries';
import { contentsOf, isRecipeOpen } from '../../domain/diary/mealContents';
import { wordLikelyContents } from './wordContents';

export interface EntryDescription {
  title: string;
  details: string[];
  tags: string[];
  figure: { value: number; most: number } | null;
}

function describeSymptoms(t: TFunction, entry: SymptomEntry): Partial<EntryDescription> {
  const total = symptomTotal(entry);
  const form = entry.stoolForm && t(`diary.stoolForms.${entry.stoolForm as StoolForm}`);
  if (total === null) return form ? { title: t('diary.row.stool'), details: [form] } : {};

  const stool = form ? [t('diary.row.stoolForm', { form: form.toLowerCase() })] : [];
  if (total === 0) return { title: t('diary.row.fine'), details: stool };
  const felt = SYMPTOMS.filter((symptom) => entry[symptom]).map(
    (symptom) => `${t(`diary.symptoms.${symptom}`)}\u00a0${entry[symptom]}`,
  );
  return {
    title: t('diary.row.symptoms'),
    details: [felt.join(' · '), ...stool],
    figure: { value: total, most: MAX_LEVEL * SYMPTOMS.length },
  };
}

/** What the timeline says of an entry, its time and note aside. */
export function describeEntry(t: TFunction, entry: DiaryEntry): EntryDescription {
  const plain = { title: t(`diary.types.${entry.type}`), details: [], tags: [], figure: null };
  if (entry.type === 'note') {
    return { ...plain, title: entry.tags.map((tag) => t(`diary.tags.${tag}`)).join(' · ') || plain.title };
  }
  if (entry.type === 'stress') return { ...plain, figure: { value: entry.stressLevel, most: MAX_LEVEL } };
  if (entry.type === 'symptom') return { ...plain, ...describeSymptoms(t, entry) };

  const { mealName, portion } = entry;
  const { chances } = contentsOf(entry);
  const tags = wordLikelyContents(t, chances);
  const facts = [
    ...(portion === 'normal' ? [] : [t(`diary.row.${portion}`)]),
    ...(tags.length === 0 && isRecipeOpen(chances) ? [t('diary.row.unknown')] : []),
  ];
  return {
    ...plain,
    title: mealName,
    details: facts.length > 0 ? [facts.join(' · ')] : [],
    tags,
  };
}
