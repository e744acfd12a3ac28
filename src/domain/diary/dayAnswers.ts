import type { DayContext } from './clocks';
import { isLogged, loggedIn, momentIn, type DayQuestions, type PartQuestions } from './dayQuestions';
import type { Day } from './days';
import { isSameDish } from './dishAnswers';
import {
  isRating,
  MAX_MEAL_NAME_LENGTH,
  NO_SYMPTOMS,
  symptomTotal,
  UNRATED,
  type Moment,
  type NoteTag,
  type Ratings,
  type RememberedDish,
  type StoolForm,
} from './entries';
import { newDraft, type EntryDraft } from './entryDraft';
import { BLANK_MEAL, draftToRepeat, tidyName, type MealDraft } from './mealDraft';
import { tagsOn } from './tags';

export interface PartAnswers {
  /** Ids of usual meals. */
  picked: readonly string[];
  typed: string;
  mealMinute: number;
  /** Null is no answer, which is not the same as fine. */
  belly: 'fine' | 'symptoms' | null;
  ratings: Ratings;
  stools: readonly StoolForm[];
}

export interface DayAnswers {
  /** One for each part that is asked about. */
  parts: readonly PartAnswers[];
  tags: readonly NoteTag[];
}

export type PartProblem = 'future' | 'nameTooLong' | 'alreadyLogged' | 'sliderUnmoved';

export function blankAnswers({ parts }: DayQuestions): DayAnswers {
  const blank = { picked: [], typed: '', belly: null, ratings: UNRATED, stools: [] };
  return { parts: parts.map(({ mealMinute }) => ({ ...blank, mealMinute })), tags: [] };
}

export const hasAnswers = ({ parts, tags }: DayAnswers): boolean =>
  tags.length > 0 ||
  parts.some(
    ({ picked, typed, belly, stools }) => picked.length + stools.length > 0 || belly || tidyName(typed),
  );

/** Whether anything goes with the part's breakfast, lunch or dinner, which then needs its time. */
export const hasMainMeal = ({ usual }: PartQuestions, { picked, typed }: PartAnswers): boolean =>
  tidyName(typed) !== '' || usual.some(({ id, ownMinute }) => ownMinute === null && picked.includes(id));

export function problemsOf(
  context: DayContext,
  day: Day,
  questions: PartQuestions,
  answers: PartAnswers,
): PartProblem[] {
  const name = tidyName(answers.typed);
  const mealMoment = momentIn(context, day, questions.part, answers.mealMinute);
  const problems: (PartProblem | false)[] = [
    name.length > MAX_MEAL_NAME_LENGTH && 'nameTooLong',
    isLogged(context.entries, name, mealMoment) && 'alreadyLogged',
    hasMainMeal(questions, answers) && mealMoment.at > context.now.at && 'future',
    answers.belly === 'symptoms' && symptomTotal(answers.ratings) === null && 'sliderUnmoved',
  ];
  return problems.filter((problem) => problem !== false);
}

function mealDrafts(context: DayContext, moment: Moment, foods: readonly MealDraft[]): EntryDraft[] {
  const meals = foods.filter(
    ({ mealName }, index) =>
      foods.findIndex((food) => isSameDish(food.mealName, mealName)) === index &&
      !isLogged(context.entries, mealName, moment),
  );
  return meals.length > 0 ? [{ ...newDraft('meal', moment), meals }] : [];
}

function draftsOfPart(
  context: DayContext,
  day: Day,
  { part, usual, checkInMinute }: PartQuestions,
  { picked, typed, mealMinute, belly, ratings, stools }: PartAnswers,
  dishes: readonly RememberedDish[],
): EntryDraft[] {
  const at = (minute: number): Moment => momentIn(context, day, part, minute);
  const foodsByMinute = new Map<number, MealDraft[]>();
  const serve = (minute: number, foods: MealDraft[]): unknown =>
    foodsByMinute.set(minute, [...(foodsByMinute.get(minute) ?? []), ...foods]);
  for (const { foods, ownMinute } of usual.filter(({ id }) => picked.includes(id))) {
    serve(
      ownMinute ?? mealMinute,
      foods.map((food) => draftToRepeat(food, dishes)),
    );
  }
  if (tidyName(typed)) serve(mealMinute, [{ ...BLANK_MEAL, mealName: typed }]);

  const checkIn = newDraft('symptom', at(checkInMinute));
  const isNewRating = belly !== null && !loggedIn(context.entries, day, part).some(isRating);
  return [
    ...[...foodsByMinute].flatMap(([minute, foods]) => mealDrafts(context, at(minute), foods)),
    ...(isNewRating ? [{ ...checkIn, ratings: belly === 'fine' ? NO_SYMPTOMS : ratings }] : []),
    ...stools.map((stoolForm) => ({ ...checkIn, stoolForm })),
  ];
}

/** The ordinary entries that the answers come to, without what the diary has by now. */
export function draftsOfAnswers(
  context: DayContext,
  { day, parts }: DayQuestions,
  answers: DayAnswers,
  dishes: readonly RememberedDish[],
): EntryDraft[] {
  const drafts = parts.flatMap((part, index) =>
    draftsOfPart(context, day, part, answers.parts[index]!, dishes),
  );
  const tags = answers.tags.filter((tag) => !tagsOn(context.entries, day).includes(tag));
  const { part, checkInMinute } = parts.at(-1)!;
  const note = { ...newDraft('note', momentIn(context, day, part, checkInMinute)), tags };
  return tags.length > 0 ? [...drafts, note] : drafts;
}
