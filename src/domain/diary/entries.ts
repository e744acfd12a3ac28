import { z } from 'zod';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { CONTENTS } from '../foods/contents';
import { idSchema } from '../id';
import { instantSchema } from '../instant';
import { MAX_PRODUCT_NAME_LENGTH } from '../scan/scanLists';

export const ENTRY_TYPES = ['meal', 'symptom', 'stress', 'note'] as const;
export const PORTIONS = ['small', 'normal', 'large'] as const;
/** Each has a slider and a column, and counts in the total. Types, totals and maxima all follow from this list. */
export const SYMPTOMS = ['bloating', 'pain', 'gas', 'urgency'] as const;
/** These are ticked and not rated, so they stay outside the total. `no-stool` holds for its whole day. */
export const SYMPTOM_TAGS = ['nausea', 'tiredness', 'no-stool'] as const;
/** The Bristol scale, from hard to watery. */
export const STOOL_FORMS = [1, 2, 3, 4, 5, 6, 7] as const;
/** What else moves a gut. A tag holds for the whole day of its note. */
export const NOTE_TAGS = ['poor-sleep', 'period', 'medication', 'diet-change'] as const;
export const MAX_LEVEL = 10;
export const HIGHEST_SCORE = SYMPTOMS.length * MAX_LEVEL;
export const MAX_REMEDY_NAME_LENGTH = 60;
export const MAX_ENTRY_TEXT_LENGTH = 1000;
/** A product's name must fit. */
export const MAX_MEAL_NAME_LENGTH = MAX_PRODUCT_NAME_LENGTH;

export type EntryType = (typeof ENTRY_TYPES)[number];
export type Portion = (typeof PORTIONS)[number];
export type Symptom = (typeof SYMPTOMS)[number];
export type SymptomTag = (typeof SYMPTOM_TAGS)[number];
export type StoolForm = (typeof STOOL_FORMS)[number];
export type NoteTag = (typeof NOTE_TAGS)[number];
/** Null is unrated. */
export type Ratings = Record<Symptom, number | null>;

export function forEverySymptom<Value>(valueOf: (symptom: Symptom) => Value): Record<Symptom, Value> {
  return Object.fromEntries(SYMPTOMS.map((symptom) => [symptom, valueOf(symptom)])) as Record<Symptom, Value>;
}

export const levelSchema = z.int().min(0).max(MAX_LEVEL);
export const ratingsSchema = z.object(forEverySymptom(() => levelSchema.nullable()));
export const stoolFormSchema = z.int().min(1).max(STOOL_FORMS.length);
const isSet = (items: readonly string[]): boolean => items.length < 2 || new Set(items).size === items.length;
export const tagsSchema = z.array(z.enum(NOTE_TAGS)).refine(isSet).readonly();
export const symptomTagsSchema = z.array(z.enum(SYMPTOM_TAGS)).refine(isSet).readonly();
const groupsSchema = z.array(z.enum(FODMAP_GROUPS)).refine(isSet).readonly();

/** An instant with the clock it was logged on, so that travel moves it to no other day or hour. */
const momentSchema = z.object({
  /** Milliseconds since the epoch. */
  at: instantSchema,
  /** Minutes east of UTC: 60 in Amsterdam in winter. */
  utcOffsetMinutes: z.int().min(-1440).max(1440),
});

/** What a linked scan's list says that a meal holds. It stays when that scan is deleted. */
const listedContentsSchema = z.object({
  /** Null when no whole list is known. The meal may then hold more than `foodIds`. */
  groups: groupsSchema.nullable(),
  /** The groups that rest on doubtful matches alone. */
  doubtfulGroups: groupsSchema,
  /** Lexicon ids of the trigger foods, as far as known. */
  foodIds: z.array(z.string()).readonly(),
});

/** What the user said a dish holds, offered again when that name is typed. */
export const rememberedDishSchema = z.object({
  mealName: z.string().min(1).max(MAX_MEAL_NAME_LENGTH),
  answers: z.partialRecord(z.enum(CONTENTS), z.boolean()).readonly(),
});

const entryBase = z.object({
  id: idSchema,
  ...momentSchema.shape,
  text: z.string().max(MAX_ENTRY_TEXT_LENGTH),
});

/** One food of a meal. What its answers and its list leave open is read from its name, by `contentsOf`. */
const mealEntrySchema = entryBase.extend({
  type: z.literal('meal'),
  /** Foods that were saved together share it. */
  mealId: idSchema,
  ...rememberedDishSchema.shape,
  ...listedContentsSchema.shape,
  portion: z.enum(PORTIONS),
  scanId: idSchema.nullable(),
  /** False for what was bought ready or eaten out. Null unless the user said which. */
  isHomemade: z.boolean().nullable(),
});

/** Every symptom is null in an entry with only a stool form, tags or a note. */
const symptomEntrySchema = entryBase.extend({
  type: z.literal('symptom'),
  ...ratingsSchema.shape,
  symptomTags: symptomTagsSchema,
  stoolForm: stoolFormSchema.nullable(),
});

const stressEntrySchema = entryBase.extend({ type: z.literal('stress'), stressLevel: levelSchema });

const noteEntrySchema = entryBase.extend({
  type: z.literal('note'),
  tags: tagsSchema,
  /** The name of what was taken, on a note with the tag `medication`. */
  remedy: z.string().min(1).max(MAX_REMEDY_NAME_LENGTH).nullable(),
});

export const diaryEntrySchema = z.discriminatedUnion('type', [
  mealEntrySchema,
  symptomEntrySchema,
  stressEntrySchema,
  noteEntrySchema,
]);

export type Moment = z.infer<typeof momentSchema>;
export type ListedContents = z.infer<typeof listedContentsSchema>;
export type RememberedDish = z.infer<typeof rememberedDishSchema>;
export type MealEntry = z.infer<typeof mealEntrySchema> & {
  /** The kitchen's answer for the meal's day. It is added when a meal is read, and is not stored with it. */
  cooksWithOnion?: boolean;
};
export type SymptomEntry = z.infer<typeof symptomEntrySchema>;
export type StressEntry = z.infer<typeof stressEntrySchema>;
export type NoteEntry = z.infer<typeof noteEntrySchema>;
export type DiaryEntry = MealEntry | SymptomEntry | StressEntry | NoteEntry;

export const NO_SYMPTOMS = forEverySymptom(() => 0);
export const UNRATED = forEverySymptom(() => null);

/** Whether all that an entry or a draft says of the belly is a stool form. */
export const isStoolOnly = (said: Ratings & Pick<SymptomEntry, 'stoolForm' | 'symptomTags'>): boolean =>
  said.stoolForm !== null && symptomTotal(said) === null && said.symptomTags.length === 0;

export const isFine = (entry: SymptomEntry): boolean =>
  symptomTotal(entry) === 0 && entry.symptomTags.length === 0;

export const isNormalStool = (form: number | null): boolean => form !== null && form >= 3 && form <= 5;

export function feelingFine(id: string, moment: Moment): SymptomEntry {
  return { id, ...moment, type: 'symptom', ...NO_SYMPTOMS, symptomTags: [], stoolForm: null, text: '' };
}

/** From 0 to `HIGHEST_SCORE`, or null when no symptom was rated. */
export function symptomTotal(ratings: Ratings): number | null {
  let total: number | null = null;
  for (const symptom of SYMPTOMS) {
    const level = ratings[symptom];
    if (level !== null) total = (total ?? 0) + level;
  }
  return total;
}

/** Whether the entry has a symptom total. */
export const isRating = (entry: DiaryEntry): entry is SymptomEntry =>
  entry.type === 'symptom' && symptomTotal(entry) !== null;
