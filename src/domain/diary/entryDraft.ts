import { z } from 'zod';
import type { DishAnswer } from './dishAnswers';
import {
  ENTRY_TYPES,
  forEverySymptom,
  levelSchema,
  MAX_ENTRY_TEXT_LENGTH,
  MAX_MEAL_NAME_LENGTH,
  MAX_REMEDY_NAME_LENGTH,
  ratingsSchema,
  stoolFormSchema,
  symptomTagsSchema,
  symptomTotal,
  tagsSchema,
  UNRATED,
  type DiaryEntry,
  type RememberedDish,
  type EntryType,
  type MealEntry,
  type Moment,
} from './entries';
import {
  answersGiven,
  BLANK_MEAL,
  draftOfMeal,
  draftToRepeat,
  factsOf,
  isBlank,
  tidyName,
  type MealDraft,
} from './mealDraft';
import { groupMeals, noteOfMeal, type Meal } from './meals';

const MIDDLE_LEVEL = 5;

/** The message of each refusal: a key that the screen translates. */
export type DraftProblem =
  'future' | 'nameMissing' | 'nameTooLong' | 'nothingRated' | 'textMissing' | 'textTooLong';

/** Holds the fields of every type, so that switching type loses nothing. */
const draftFields = z.object({
  type: z.enum(ENTRY_TYPES),
  moment: z.object({ at: z.number(), utcOffsetMinutes: z.number() }),
  /** Of the stored meal that is being edited. */
  mealId: z.string().nullable(),
  meals: z.array(z.custom<MealDraft>()).min(1),
  ratings: ratingsSchema,
  symptomTags: symptomTagsSchema,
  stoolForm: stoolFormSchema.nullable(),
  stressLevel: levelSchema,
  tags: tagsSchema,
  /** Counts only with the tag `medication`. */
  remedy: z.string(),
  text: z.string(),
});

export type EntryDraft = z.infer<typeof draftFields>;

const tellsOfSymptoms = ({ ratings, symptomTags, stoolForm }: EntryDraft): boolean =>
  symptomTotal(ratings) !== null || symptomTags.length > 0 || stoolForm !== null;

const remedyOf = ({ type, tags, remedy }: EntryDraft): string =>
  type === 'note' && tags.includes('medication') ? tidyName(remedy) : '';

/** The form's rules. A stored entry's time, `storedAt`, passes even when the phone's clock was put back since. */
export function entryDraftSchema(now: () => number, storedAt?: number): typeof draftFields {
  return draftFields.superRefine((draft, context) => {
    const { type, moment, meals, tags, text } = draft;
    const refuse = (message: DraftProblem, ...path: (string | number)[]): void =>
      context.addIssue({ code: 'custom', message, path });
    const written = text.trim();

    if (moment.at > now() && moment.at !== storedAt) refuse('future', 'moment');
    if (written.length > MAX_ENTRY_TEXT_LENGTH) refuse('textTooLong', 'text');
    if (type === 'note' && !written && tags.length === 0) refuse('textMissing', 'text');
    if (type === 'symptom' && !tellsOfSymptoms(draft) && !written) refuse('nothingRated', 'ratings');
    if (remedyOf(draft).length > MAX_REMEDY_NAME_LENGTH) refuse('nameTooLong', 'remedy');
    if (type !== 'meal') return;
    meals.forEach((meal, index) => {
      const name = tidyName(meal.mealName);
      if (name.length > MAX_MEAL_NAME_LENGTH) refuse('nameTooLong', 'meals', index);
      if (!name && (!isBlank(meal) || meals.every(isBlank))) refuse('nameMissing', 'meals', index);
    });
  });
}

export function newDraft(type: EntryType, moment: Moment, meal: MealDraft = BLANK_MEAL): EntryDraft {
  return {
    type,
    moment,
    mealId: null,
    meals: [meal],
    ratings: UNRATED,
    symptomTags: [],
    stoolForm: null,
    stressLevel: MIDDLE_LEVEL,
    tags: [],
    remedy: '',
    text: '',
  };
}

export const remedyDraft = (remedy: string, moment: Moment): EntryDraft => ({
  ...newDraft('note', moment),
  tags: ['medication'],
  remedy,
});

/** Of one entry, or of the foods of one meal. */
export function draftOfEntries(entries: readonly DiaryEntry[]): EntryDraft | null {
  const [entry] = entries;
  if (!entry) return null;
  const { type, at, utcOffsetMinutes, text } = entry;
  const draft = { ...newDraft(type, { at, utcOffsetMinutes }), text };
  if (entry.type === 'stress') return { ...draft, stressLevel: entry.stressLevel };
  if (entry.type === 'note') return { ...draft, tags: entry.tags, remedy: entry.remedy ?? '' };
  if (entry.type === 'symptom') {
    const { symptomTags, stoolForm } = entry;
    return { ...draft, ratings: forEverySymptom((symptom) => entry[symptom]), symptomTags, stoolForm };
  }
  const [meal] = groupMeals(entries);
  return meal
    ? { ...draft, mealId: meal.id, meals: meal.foods.map(draftOfMeal), text: noteOfMeal(meal) }
    : null;
}

/** Whether saving would drop something that was entered before the type was switched. */
export function hasInputForOtherType(draft: EntryDraft): boolean {
  const { type, meals, stressLevel, tags } = draft;
  return (
    (type !== 'meal' && !meals.every(isBlank)) ||
    (type !== 'symptom' && tellsOfSymptoms(draft)) ||
    (type !== 'stress' && stressLevel !== MIDDLE_LEVEL) ||
    (type !== 'note' && tags.length > 0)
  );
}

const mealsToSave = ({ type, meals }: EntryDraft): MealDraft[] =>
  type === 'meal' ? meals.filter((meal) => !isBlank(meal)) : [];

/**
 * One entry, or one for each food. Entries at the same instant are listed by id, so the first food gets the
 * first of `ids`, which needs as many as the draft has meals.
 */
export function entriesOfDraft(
  draft: EntryDraft,
  ids: readonly string[],
  dishes: readonly RememberedDish[],
): DiaryEntry[] {
  const { type, moment, ratings, symptomTags, stoolForm, stressLevel, tags } = draft;
  const base = { id: ids[0]!, ...moment, text: draft.text.trim() };
  if (type === 'symptom') return [{ ...base, type, ...ratings, symptomTags, stoolForm }];
  if (type === 'stress') return [{ ...base, type, stressLevel }];
  if (type === 'note') return [{ ...base, type, tags, remedy: remedyOf(draft) || null }];
  return mealsToSave(draft).map((meal, index) => ({
    ...base,
    ...factsOf(meal, dishes),
    type,
    mealId: draft.mealId ?? base.id,
    portion: meal.portion,
    id: ids[index]!,
    text: index === 0 ? base.text : '',
  }));
}

export function draftEatenAgain(
  foods: readonly MealEntry[],
  moment: Moment,
  dishes: readonly RememberedDish[],
): EntryDraft {
  return { ...newDraft('meal', moment), meals: foods.map((food) => draftToRepeat(food, dishes)) };
}

/** The foods of an earlier meal as a new one. `ids` are sorted, and as many as it has foods. */
export function eatenAgain(
  { foods }: Meal,
  moment: Moment,
  ids: readonly string[],
  dishes: readonly RememberedDish[],
): DiaryEntry[] {
  return entriesOfDraft(draftEatenAgain(foods, moment, dishes), ids, dishes);
}

/** What the user said of each dish in the form. */
export function dishAnswersOf(draft: EntryDraft): DishAnswer[] {
  return mealsToSave(draft)
    .map((meal) => ({
      mealName: tidyName(meal.mealName),
      answers: answersGiven(meal),
      appliesToEarlier: meal.appliesToEarlier,
    }))
    .filter(({ answers }) => Object.keys(answers).length > 0);
}
