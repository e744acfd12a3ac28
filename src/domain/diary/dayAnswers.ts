import { remediesNamed } from '../remedies/remedy';
import { movedTo, type Clock, type DayContext } from './clocks';
import { COMMON_TIMES, loggedIn, loggedOfDay, type DayQuestions, type PartQuestions } from './dayQuestions';
import { MINUTE, minuteOfDay } from './days';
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
import { newDraft, remedyDraft, type EntryDraft } from './entryDraft';
import { BLANK_MEAL, draftToRepeat, tidyName, type MealDraft } from './mealDraft';
import { areAmong, areLogged, menuOf } from './menus';
import { dateOfTime, endOfPart } from './partsOfDay';

/** How long after a late meal or rating a check-in is suggested. */
const MINUTES_TO_CHECK_IN = 60;

export interface PartAnswers {
  /** One of the part's `clocks`. All its times are on that clock. */
  clock: Moment;
  /** Ids of usual meals. */
  picked: readonly string[];
  mealMinute: number;
  typed: string;
  /** Null until it is chosen: what is typed then goes with the meal. */
  typedMinute: number | null;
  /** Null is no answer, which is not the same as fine. */
  belly: 'fine' | 'symptoms' | null;
  ratings: Ratings;
  /** Besides those that are logged. */
  stools: readonly StoolForm[];
  /** Null until it is chosen. */
  checkInMinute: number | null;
}

export interface DayAnswers {
  /** One for each part that is asked about. */
  parts: readonly PartAnswers[];
  tags: readonly NoteTag[];
  noStool: boolean;
  /** The names of the user's own remedies that were ticked. */
  remedies: readonly string[];
  /** Counts only with the tag `medication`. */
  typedRemedy: string;
}

export type PartProblem = 'future' | 'nameTooLong' | 'pickedIsLogged' | 'typedIsLogged' | 'sliderUnmoved';

export function blankAnswers({ parts }: DayQuestions): DayAnswers {
  const food = { picked: [], typed: '', typedMinute: null };
  const belly = { belly: null, ratings: UNRATED, stools: [], checkInMinute: null };
  return {
    parts: parts.map(({ mealMinute, clocks }) => ({ ...food, ...belly, mealMinute, clock: clocks[0]! })),
    tags: [],
    noStool: false,
    remedies: [],
    typedRemedy: '',
  };
}

export const hasCheckIn = ({ belly, stools }: PartAnswers): boolean => belly !== null || stools.length > 0;

export const isAnswered = (answers: PartAnswers): boolean =>
  answers.picked.length > 0 || tidyName(answers.typed) !== '' || hasCheckIn(answers);

export const hasAnswers = ({ parts, tags, noStool, remedies }: DayAnswers): boolean =>
  noStool || tags.length > 0 || remedies.length > 0 || parts.some(isAnswered);

export const hasStools = ({ parts }: DayAnswers): boolean => parts.some(({ stools }) => stools.length > 0);

export const typedRemedyOf = ({ tags, typedRemedy }: DayAnswers): string =>
  tags.includes('medication') ? tidyName(typedRemedy) : '';

/** A part of the day as it is filled in. */
export interface AnsweredPart {
  questions: PartQuestions;
  answers: PartAnswers;
}

/** An evening runs on past midnight. */
function momentOf({ questions: { day, part }, answers }: AnsweredPart, minute: number, clock: Clock): Moment {
  return movedTo(answers.clock, clock, part === 'evening' ? dateOfTime(day, minute) : day, minute);
}

/** What was ticked or typed for one time. */
interface Helping {
  source: 'picked' | 'typed';
  moment: Moment;
  foods: MealDraft[];
}

function helpingsOf(part: AnsweredPart, clock: Clock, dishes: readonly RememberedDish[] = []): Helping[] {
  const { picked, mealMinute, typed, typedMinute } = part.answers;
  const ticked = part.questions.usual
    .filter(({ id }) => picked.includes(id))
    .map(({ foods, ownMinute }): Helping => ({
      source: 'picked',
      moment: momentOf(part, ownMinute ?? mealMinute, clock),
      foods: foods.map((food) => draftToRepeat(food, dishes)),
    }));
  if (tidyName(typed) === '') return ticked;
  const moment = momentOf(part, typedMinute ?? mealMinute, clock);
  return [...ticked, { source: 'typed', moment, foods: [{ ...BLANK_MEAL, mealName: typed }] }];
}

/** Unless the user chose a time: the common one, or a later one that follows all of the part's food and ratings. */
export function checkInOf(part: AnsweredPart, deviceClock: Clock): Moment {
  const { questions, answers } = part;
  if (answers.checkInMinute !== null) return momentOf(part, answers.checkInMinute, deviceClock);

  const common = momentOf(part, COMMON_TIMES[questions.part].checkIn, deviceClock);
  const lastAt = Math.max(
    ...questions.logged.filter((entry) => entry.type === 'meal' || isRating(entry)).map(({ at }) => at),
    ...helpingsOf(part, deviceClock).map(({ moment }) => moment.at),
  );
  const afterLast = (): number => {
    const minute = minuteOfDay({ ...common, at: lastAt });
    return lastAt + Math.min(MINUTES_TO_CHECK_IN, endOfPart(minute) - minute) * MINUTE;
  };
  const wanted = lastAt < common.at ? common.at : afterLast();
  return { ...common, at: Math.max(lastAt, Math.min(wanted, questions.askedAt)) };
}

export function problemsOf({ entries, now, deviceClock }: DayContext, part: AnsweredPart): PartProblem[] {
  const { questions, answers } = part;
  const helpings = helpingsOf(part, deviceClock);
  const moments = helpings.map(({ moment }) => moment);
  if (hasCheckIn(answers)) moments.push(checkInOf(part, deviceClock));
  const doubled = helpings.filter(({ foods, moment }) => areLogged(entries, foods, moment));
  // Until it is given a time of its own, it may be the meal that was logged elsewhere in this part.
  const mayBeLogged =
    answers.typedMinute === null && questions.menusEaten.includes(menuOf([{ mealName: answers.typed }]));

  const problems: (PartProblem | false)[] = [
    tidyName(answers.typed).length > MAX_MEAL_NAME_LENGTH && 'nameTooLong',
    doubled.some(({ source }) => source === 'picked') && 'pickedIsLogged',
    (mayBeLogged || doubled.some(({ source }) => source === 'typed')) && 'typedIsLogged',
    moments.some(({ at }) => at > now.at) && 'future',
    answers.belly === 'symptoms' && symptomTotal(answers.ratings) === null && 'sliderUnmoved',
  ];
  return problems.filter((problem) => problem !== false);
}

/** What is had at one time is one meal, with each food once. */
function mealDrafts(helpings: readonly Helping[]): EntryDraft[] {
  const drafts = new Map<number, EntryDraft>();
  for (const { moment, foods } of helpings) {
    const earlier = drafts.get(moment.at)?.meals ?? [];
    const meals = [...earlier, ...foods.filter((food) => !areAmong([food], earlier))];
    drafts.set(moment.at, { ...newDraft('meal', moment), meals });
  }
  return [...drafts.values()];
}

function draftsOfPart(
  { entries, deviceClock }: DayContext,
  part: AnsweredPart,
  dishes: readonly RememberedDish[],
): EntryDraft[] {
  const { questions, answers } = part;
  const helpings = helpingsOf(part, deviceClock, dishes);
  // A reminder's form can open on top of this one, and store the same.
  const loggedMeanwhile = loggedIn(entries, questions.day, questions.part)
    .filter(({ id }) => !questions.logged.some((shown) => shown.id === id))
    .filter((entry) => entry.type === 'symptom');
  const ratings = answers.belly === 'fine' ? NO_SYMPTOMS : answers.ratings;
  const isNewRating =
    answers.belly !== null && !loggedMeanwhile.some((entry) => symptomTotal(entry) === symptomTotal(ratings));
  const newStools = [...answers.stools];
  for (const { stoolForm } of loggedMeanwhile) {
    const index = newStools.findIndex((form) => form === stoolForm);
    if (index >= 0) newStools.splice(index, 1);
  }

  const checkIn = newDraft('symptom', checkInOf(part, deviceClock));
  return [
    ...mealDrafts(helpings.filter(({ foods, moment }) => !areLogged(entries, foods, moment))),
    ...(isNewRating ? [{ ...checkIn, ratings }] : []),
    ...newStools.map((stoolForm) => ({ ...checkIn, stoolForm })),
  ];
}

function draftsOfWholeDay(context: DayContext, questions: DayQuestions, answers: DayAnswers): EntryDraft[] {
  const { loggedTags, loggedRemedies, knowsOfStools } = loggedOfDay(context.entries, questions.day);
  // These hold for the date of their entry, so that does not follow a check-in past midnight.
  const { day, part, clocks, askedAt } = questions.parts.at(-1)!;
  const late = movedTo(clocks[0]!, context.deviceClock, day, COMMON_TIMES[part].checkIn);
  const moment = { ...late, at: Math.min(late.at, askedAt) };

  const typed = typedRemedyOf(answers);
  const drafts = [...new Set([...answers.remedies, typed])]
    .filter((name) => name !== '' && remediesNamed(name).some(({ key }) => !loggedRemedies.includes(key)))
    .map((name) => remedyDraft(name, moment));
  const tags = answers.tags.filter((tag) => !loggedTags.includes(tag) && !(tag === 'medication' && typed));
  if (tags.length > 0) drafts.push({ ...newDraft('note', moment), tags });
  if (answers.noStool && !knowsOfStools && !hasStools(answers))
    drafts.push({ ...newDraft('symptom', moment), symptomTags: ['no-stool'] });
  return drafts;
}

export const answeredParts = ({ parts }: DayQuestions, answers: DayAnswers): AnsweredPart[] =>
  parts.map((questions, index) => ({ questions, answers: answers.parts[index]! }));

/** The ordinary entries that the answers come to, without what was logged while the form was open. */
export function draftsOfAnswers(
  context: DayContext,
  questions: DayQuestions,
  answers: DayAnswers,
  dishes: readonly RememberedDish[],
): EntryDraft[] {
  const drafts = answeredParts(questions, answers).flatMap((part) => draftsOfPart(context, part, dishes));
  return [...drafts, ...draftsOfWholeDay(context, questions, answers)];
}
