import { selectDishesNamed } from '../../db/dishes';
import { draftsOfAnswers, type DayAnswers } from '../../domain/diary/dayAnswers';
import { questionsOfDay, type DayQuestions } from '../../domain/diary/dayQuestions';
import type { Day } from '../../domain/diary/days';
import type { DiaryEntry } from '../../domain/diary/entries';
import { wakingDayOf } from '../../domain/diary/partsOfDay';
import { i18n } from '../../i18n/i18n';
import { momentNow } from '../../stores/clock';
import { showMessage } from '../../stores/overlays';
import { offerUndo } from '../feedback';
import { addDrafts } from './changeDiary';
import { contextOf, readEntriesAround, readLatestMeals, selectEntriesAround } from './dayContext';

export interface DayReview {
  questions: DayQuestions;
  /** Those around the day. */
  entries: readonly DiaryEntry[];
}

/** A day that has not got to its morning stands for the one before, and so does none. */
export async function openDayReview(wanted: Day = Infinity): Promise<DayReview> {
  const day = Math.min(wanted, wakingDayOf(momentNow()));
  const [entries, latestMeals] = await Promise.all([readEntriesAround(day), readLatestMeals()]);
  return { questions: questionsOfDay(contextOf(entries), latestMeals, day), entries };
}

/** One transaction and one undo for the whole day. */
export async function saveDayAnswers(questions: DayQuestions, answers: DayAnswers): Promise<void> {
  const foods = questions.parts.flatMap(({ usual }) => usual).flatMap((meal) => meal.foods);
  const names = foods.map(({ mealName }) => mealName);
  const { count, undo } = await addDrafts(async (db) => {
    const context = contextOf(await selectEntriesAround(db, questions.day));
    return draftsOfAnswers(context, questions, answers, await selectDishesNamed(db, names));
  });
  if (count === 0) showMessage({ text: i18n.t('dayReview.nothingNew') });
  else offerUndo(i18n.t('dayReview.added', { count }), undo);
}
