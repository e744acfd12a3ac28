import type { FodmapGroup } from '../fodmapGroups';

export const ENTRY_TYPES = ['meal', 'symptom', 'stress', 'note'] as const;
export const PORTIONS = ['small', 'normal', 'large'] as const;
export const SYMPTOMS = ['bloating', 'pain', 'gas', 'urgency'] as const;
/** The Bristol scale, from hard to watery. */
export const STOOL_FORMS = [1, 2, 3, 4, 5, 6, 7] as const;
export const MAX_LEVEL = 10;
export const MAX_ENTRY_TEXT_LENGTH = 1000;

export type EntryType = (typeof ENTRY_TYPES)[number];
export type Portion = (typeof PORTIONS)[number];
export type Symptom = (typeof SYMPTOMS)[number];
export type StoolForm = (typeof STOOL_FORMS)[number];

/** An instant with the clock it was logged on, so that travel moves it to no other day or hour. */
export interface Moment {
  /** Milliseconds since the epoch. */
  at: number;
  /** Minutes east of UTC: 60 in Amsterdam in winter. */
  utcOffsetMinutes: number;
}

interface EntryBase extends Moment {
  id: string;
  text: string;
}

/** What a meal is known to hold. */
export interface MealGroups {
  /** Null when nothing is known, which differs from known to hold none. */
  groups: readonly FodmapGroup[] | null;
  /** Those of `groups` that rest on doubtful matches alone. */
  doubtfulGroups: readonly FodmapGroup[];
}

export interface MealEntry extends EntryBase, MealGroups {
  type: 'meal';
  mealName: string;
  portion: Portion;
  scanId: string | null;
  /** Lexicon ids of the trigger foods behind `groups`, as far as known. */
  foodIds: readonly string[];
}

/** Each symptom is 0 to 10. All four are null in an entry with only a stool form or a note. */
export interface SymptomEntry extends EntryBase, Record<Symptom, number | null> {
  type: 'symptom';
  stoolForm: number | null;
}

export interface StressEntry extends EntryBase {
  type: 'stress';
  stressLevel: number;
}

export interface NoteEntry extends EntryBase {
  type: 'note';
}

export type DiaryEntry = MealEntry | SymptomEntry | StressEntry | NoteEntry;

export const NO_SYMPTOMS = { bloating: 0, pain: 0, gas: 0, urgency: 0 } as const;
export const UNRATED = { bloating: null, pain: null, gas: null, urgency: null } as const;

export function feelingFine(id: string, moment: Moment): SymptomEntry {
  return { id, ...moment, type: 'symptom', ...NO_SYMPTOMS, stoolForm: null, text: '' };
}

/** From 0 to 40, or null when no symptom was rated. */
export function symptomTotal({
  bloating,
  pain,
  gas,
  urgency,
}: Record<Symptom, number | null>): number | null {
  if (bloating === null && pain === null && gas === null && urgency === null) return null;
  return (bloating ?? 0) + (pain ?? 0) + (gas ?? 0) + (urgency ?? 0);
}
