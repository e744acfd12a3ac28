import { write } from '../../db/connection';
import type { Database } from '../../db/database';
import { deleteEntries, selectEntriesById, upsertEntries } from '../../db/entries';
import { deleteFoodTests, selectFoodTest, selectFoodTests, upsertFoodTests } from '../../db/foodTests';
import { upsertSettings } from '../../db/settings';
import { dayOf, minuteOfDay, type Day } from '../../domain/diary/days';
import type { MealEntry, Moment } from '../../domain/diary/entries';
import { amountsOf, type Amounts, type Ending, type FoodTest } from '../../domain/foodTests/foodTest';
import {
  answeredWithout,
  goneOn,
  newTest,
  portionEntry,
  shifted,
  standingOf,
  withDayKept,
  withPortion,
  type Standing,
} from '../../domain/foodTests/standing';
import { firstDayFor, stepOn } from '../../domain/foodTests/testDays';
import { i18n } from '../../i18n/i18n';
import { newId } from '../../services/ids';
import { momentNow } from '../../stores/clock';
import { dismissMessage } from '../../stores/overlays';
import { queryClient, refresh } from '../../stores/queryClient';
import { momentToAddOn } from '../diary/dayContext';
import { offerUndo, offerUndoOfDeletion, type Undo } from '../feedback';
import { syncReminders } from '../reminders/reminders';
import { FOOD_TESTS_KEY, OPEN_TEST_KEY, selectDaysBeforeTest, selectOpenTest } from './readFoodTests';

interface Change {
  /** Null deletes it. */
  test: FoodTest | null;
  /** What goes into the diary with it. */
  foods?: MealEntry[];
}

/** The card and the list show the change at once, and don't wait for the diary's other readers. */
async function save<Result>(job: (db: Database) => Promise<Result>): Promise<Result> {
  const [result, open, tests] = await write(
    async (db) => [await job(db), await selectOpenTest(db), await selectFoodTests(db)] as const,
  );
  queryClient.setQueryData(OPEN_TEST_KEY, open);
  queryClient.setQueryData(FOOD_TESTS_KEY, tests);
  void refresh('diary');
  void syncReminders();
  return result;
}

async function store(db: Database, before: FoodTest, { test, foods = [] }: Change): Promise<Undo> {
  const ids = foods.map(({ id }) => id);
  const replaced = await selectEntriesById(db, ids);
  await (test ? upsertFoodTests(db, [test]) : deleteFoodTests(db, [before.id]));
  await upsertEntries(db, foods);
  return () =>
    save(async (later) => {
      await upsertFoodTests(later, [before]);
      await deleteEntries(later, ids);
      await upsertEntries(later, replaced);
    });
}

/** Decides on what is stored now, not on what the card showed: midnight may have passed since. */
async function changeOpenTest(
  message: string | null,
  plan: (standing: Standing) => Change | null,
): Promise<void> {
  const undo = await save(async (db) => {
    const open = await selectOpenTest(db);
    const change = open && plan(standingOf(open.test, open.entries, momentNow()));
    return change && store(db, open.test, change);
  });
  if (undo && message) offerUndo(message, undo);
  else if (undo) dismissMessage();
}

/** False when another test still runs. One that only waits to be read gives way. */
export async function startFoodTest(foodId: string, amounts: Amounts = {}): Promise<boolean> {
  // An undo that is still on offer could bring back a second running test.
  dismissMessage();
  const now = momentNow();
  return save(async (db) => {
    const open = await selectOpenTest(db);
    if (open && standingOf(open.test, open.entries, now).step.kind !== 'over') return false;
    const firstDay = firstDayFor(
      foodId,
      await selectDaysBeforeTest(db, dayOf(now)),
      dayOf(now),
      await selectFoodTests(db),
    );
    const finished = open ? [{ ...open.test, ending: 'finished' as const }] : [];
    await upsertFoodTests(db, [...finished, newTest(newId(), foodId, firstDay, now, amountsOf(amounts))]);
    await upsertSettings(db, { warnedAboutTests: true });
    return true;
  });
}

export const keepDay = (day: Day): Promise<void> =>
  changeOpenTest(i18n.t('foodTests.card.kept'), ({ test }) => ({ test: withDayKept(test, day) }));

export const answerThatMealWasWithout = ({ mealId }: MealEntry): Promise<void> =>
  changeOpenTest(i18n.t('foodTests.choices.mealCorrected'), (standing) => ({
    test: standing.test,
    foods: answeredWithout(standing, mealId),
  }));

/** A meal that is there already, or a new one with this name, becomes the portion that is due. */
function addPortion(moment: Moment, meal: MealEntry | string): Promise<void> {
  return changeOpenTest(i18n.t('foodTests.card.portionLogged'), ({ test, portions }) => {
    const step = stepOn(test, portions, moment);
    if (step.kind !== 'portion') return null;
    const eaten = typeof meal === 'string' ? portionEntry(newId(), meal, moment) : meal;
    return { test: withPortion(test, eaten.mealId), foods: [{ ...eaten, portion: step.portion }] };
  });
}

export const logPortion = (name: string): Promise<void> => addPortion(momentNow(), name);

export const countAsPortion = (food: MealEntry): Promise<void> => addPortion(food, food);

/** At the time of day of the portion before it. */
export async function logForgottenPortion(name: string, day: Day, previous: Moment): Promise<void> {
  await addPortion(await momentToAddOn(day, minuteOfDay(previous)), name);
}

export const shiftTest = (firstDay: Day, message: string): Promise<void> =>
  changeOpenTest(message, (standing) => ({ test: shifted(standing, firstDay) }));

export const goOnWithTest = (): Promise<void> =>
  changeOpenTest(i18n.t('foodTests.choices.goneOn'), (standing) => ({ test: goneOn(standing) }));

/** Without a portion there is nothing to keep of a test. Its days stay in the diary. */
export async function endTest(ending: Ending): Promise<void> {
  // Its result opens while this is stored, and turns back into a running test if that fails.
  queryClient.setQueryData<FoodTest[]>(FOOD_TESTS_KEY, (tests) =>
    tests?.map((test) => (test.ending === null ? { ...test, ending } : test)),
  );
  try {
    await changeOpenTest(
      ending === 'finished' ? null : i18n.t('foodTests.choices.stopped'),
      ({ test, portions }) => ({ test: portions.length > 0 ? { ...test, ending } : null }),
    );
  } catch (error) {
    void refresh('diary');
    throw error;
  }
}

export async function removeFoodTest(id: string): Promise<void> {
  const undo = await save(async (db) => {
    const test = await selectFoodTest(db, id);
    return test && store(db, test, { test: null });
  });
  if (undo) offerUndoOfDeletion(i18n.t('foodTests.list.deleted'), undo);
}
