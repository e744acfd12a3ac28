import { z } from 'zod';
import type { DishAnswer } from './dishAnswers';
import {
  ENTRY_TYPES,
  levelSchema,
  MAX_ENTRY_TEXT_LENGTH,
  MAX_MEAL_NAME_LENGTH,
  stoolFormSchema,
  symptomTotal,
  tagsSchema,
  UNRATED,
  type DiaryEntry,
  type RememberedDish,
  type EntryType,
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

const rating = levelSchema.nullable();

/** Holds the fields of every type, so that switching type loses nothing. */
const draftFields = z.object({
  type: z.enum(ENTRY_TYPES),
  moment: z.object({ at: z.number(), utcOffsetMinutes: z.number() }),
  /** Of the stored meal that is being edited. */
  mealId: z.string().nullable(),
  meals: z.array(z.custom<MealDraft>()).min(1),
  ratings: z.object({ bloating: rating, pain: rating, gas: rating, urgency: rating }),
  stoolForm: stoolFormSchema.nullable(),
  stressLevel: levelSchema,
  tags: tagsSchema,
  text: z.string(),
});

export type EntryDraft = z.infer<typeof draftFields>;

/** The form's rules. A stored entry's time, `storedAt`, passes even when the phone's clock was put back since. */
export function entryDraftSchema(now: () => number, storedAt?: number): typeof draftFields {
  return draftFields.superRefine(({ type, moment, meals, ratings, stoolForm, tags, text }, context) => {
    const refuse = (message: DraftProblem, ...path: (string | number)[]): void =>
      context.addIssue({ code: 'custom', message, path });
    const written = text.trim();

    if (moment.at > now() && moment.at !== storedAt) refuse('future', 'moment');
    if (written.length > MAX_ENTRY_TEXT_LENGTH) refuse('textTooLong', 'text');
    if (type === 'note' && !written && tags.length === 0) refuse('textMissing', 'text');
    if (type === 'symptom' && symptomTotal(ratings) === null && stoolForm === null && !written) {
      refuse('nothingRated', 'ratings');
    }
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
    stoolForm: null,
    stressLevel: MIDDLE_LEVEL,
    tags: [],
    text: '',
  };
}

/** Of one entry, or of the foods of one meal. */
export function draftOfEntries(entries: readonly DiaryEntry[]): EntryDraft | null {
  const [entry] = entries;
  if (!entry) return null;
  const { type, at, utcOffsetMinutes, text } = entry;
  const draft = { ...newDraft(type, { at, utcOffsetMinutes }), text };
  if (entry.type === 'stress') return { ...draft, stressLevel: entry.stressLevel };
  if (entry.type === 'note') return { ...draft, tags: entry.tags };
  if (entry.type === 'symptom') {
    const { bloating, pain, gas, urgency, stoolForm } = entry;
    return { ...draft, ratings: { bloating, pain, gas, urgency }, stoolForm };
  }
  const [meal] = groupMeals(entries);
  return meal
    ? { ...draft, mealId: meal.id, meals: meal.foods.map(draftOfMeal), text: noteOfMeal(meal) }
    : null;
}

/** Whether saving would drop something that was entered before the type was switched. */
export function hasInputForOtherType(draft: EntryDraft): boolean {
  const { type, meals, ratings, stoolForm, stressLevel, tags } = draft;
  return (
    (type !== 'meal' && !meals.every(isBlank)) ||
    (type !== 'symptom' && (symptomTotal(ratings) !== null || stoolForm !== null)) ||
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
  const { type, moment, ratings, stoolForm, stressLevel, tags } = draft;
  const base = { id: ids[0]!, ...moment, text: draft.text.trim() };
  if (type === 'symptom') return [{ ...base, type, ...ratings, stoolForm }];
  if (type === 'stress') return [{ ...base, type, stressLevel }];
  if (type === 'note') return [{ ...base, type, tags }];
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

/** The foods of an earlier meal as a new one. `ids` are sorted, and as many as it has foods. */
export function eatenAgain(
  { foods }: Meal,
  moment: Moment,
  ids: readonly string[],
  dishes: readonly RememberedDish[],
): DiaryEntry[] {
  const meals = foods.map((food) => draftToRepeat(food, dishes));
  return entriesOfDraft({ ...newDraft('meal', moment), meals }, ids, dishes);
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
