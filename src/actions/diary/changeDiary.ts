import { write } from '../../db/connection';
import type { Database } from '../../db/database';
import { deleteDishesNamed, selectDishesNamed, upsertDishes } from '../../db/dishes';
import {
  deleteEntries,
  selectEntriesBetween,
  selectEntriesById,
  selectEntriesSavedWith,
  selectMealsNamed,
  upsertEntries,
} from '../../db/entries';
import { dayOf, type Day } from '../../domain/diary/days';
import { dishTaught, mealsAnswered, mealsCorrected, type DishAnswer } from '../../domain/diary/dishAnswers';
import {
  feelingFine,
  type DiaryEntry,
  type MealEntry,
  type RememberedDish,
  type Moment,
  type NoteTag,
  type StoolForm,
} from '../../domain/diary/entries';
import {
  dishAnswersOf,
  eatenAgain,
  entriesOfDraft,
  newDraft,
  remedyDraft,
  type EntryDraft,
} from '../../domain/diary/entryDraft';
import { inKitchen } from '../../domain/diary/kitchen';
import { nameOfMeal, type Meal } from '../../domain/diary/meals';
import { toggledTag } from '../../domain/diary/tags';
import type { Answers } from '../../domain/foods/contents';
import { i18n } from '../../i18n/i18n';
import { newId } from '../../services/ids';
import { showDiaryDay } from '../../stores/diaryDay';
import { refresh } from '../../stores/queryClient';
import { useSettings } from '../../stores/settings';
import { offerUndo, offerUndoOfDeletion, type Undo } from '../feedback';
import { showInWeek } from './weeks';

/** Replaces the entries with these ids, and the dishes with these names, by the given ones. */
interface Change {
  ids: readonly string[];
  entries: readonly DiaryEntry[];
  names: readonly string[];
  dishes: readonly RememberedDish[];
  /** The entry that the Diary turns to. */
  shown: DiaryEntry | undefined;
}

type Plan = (db: Database) => Change | Promise<Change>;

const storing = (entries: readonly DiaryEntry[], dishes: readonly RememberedDish[] = []): Change => ({
  ids: entries.map(({ id }) => id),
  entries,
  names: dishes.map(({ mealName }) => mealName),
  dishes,
  shown: entries[0],
});

/** Makes the change in one transaction, turns the Diary to it, and gives a function that takes it back. */
async function apply(plan: Plan): Promise<Undo> {
  const { made, reverse } = await write(async (db) => {
    const change = await plan(db);
    const { ids, entries, names, dishes } = change;
    const before = { entries: await selectEntriesById(db, ids), dishes: [] as RememberedDish[] };
    if (before.entries.length > 0) await deleteEntries(db, ids);
    await upsertEntries(db, entries);
    if (names.length > 0) {
      before.dishes = await selectDishesNamed(db, names);
      await deleteDishesNamed(db, names);
      await upsertDishes(db, dishes);
    }
    // Undoing a change turns to the same entry as it was, and undoing a deletion to what comes back.
    const back =
      entries.length === 0 ? before.entries[0] : before.entries.find(({ id }) => id === change.shown?.id);
    return { made: change, reverse: { ids, names, ...before, shown: back } };
  });
  const { shown } = made;
  if (shown) {
    showInWeek(dayOf(shown), made.ids, inKitchen(made.entries, useSettings.getState().kitchen));
    showDiaryDay(dayOf(shown), shown.id);
  }
  void refresh('diary');
  return () => apply(() => reverse);
}

/** Entries at one instant are listed by id, so sorted ids keep the foods of a meal in their order. */
const idsFor = (foods: readonly unknown[], kept: readonly string[] = []): string[] =>
  foods.map((_, index) => kept[index] ?? newId()).sort();

const idsSavedWith = async (db: Database, id: string): Promise<string[]> =>
  (await selectEntriesSavedWith(db, id)).map((entry) => entry.id);

/** `reach` gives the logged meals of a dish that change with it. */
async function teaching(
  db: Database,
  given: readonly DishAnswer[],
  reach: (logged: MealEntry[], answers: Answers) => MealEntry[],
): Promise<Change> {
  const dishes = await selectDishesNamed(
    db,
    given.map(({ mealName }) => mealName),
  );
  const entries: DiaryEntry[] = [];
  for (const { mealName, answers } of given.filter(({ appliesToEarlier }) => appliesToEarlier)) {
    entries.push(...reach(await selectMealsNamed(db, mealName), answers));
  }
  return {
    ...storing(
      entries,
      given.map((dish) => dishTaught(dishes, dish)),
    ),
    shown: undefined,
  };
}

/** With `entryId`, the draft replaces that entry, or the whole meal that it is a food of. */
export async function saveDraft(draft: EntryDraft, entryId?: string): Promise<void> {
  const undo = await apply(async (db) => {
    const replaced = entryId ? await idsSavedWith(db, entryId) : [];
    const dishes = await selectDishesNamed(
      db,
      draft.meals.map(({ mealName }) => mealName),
    );
    const saved = storing(entriesOfDraft(draft, idsFor(draft.meals, replaced), dishes));
    const taught = await teaching(db, dishAnswersOf(draft), (logged, answers) =>
      mealsCorrected(
        logged.filter(({ mealId }) => mealId !== draft.mealId),
        answers,
      ),
    );
    return {
      ...taught,
      ids: [...replaced, ...saved.ids, ...taught.ids],
      entries: [...saved.entries, ...taught.entries],
      shown: saved.shown,
    };
  });
  offerUndo(i18n.t(entryId ? 'diary.messages.changed' : 'diary.messages.added'), undo);
}

/** A food goes with its whole meal. */
export async function removeEntry(id: string): Promise<void> {
  const undo = await apply(async (db) => ({ ...storing([]), ids: await idsSavedWith(db, id) }));
  offerUndoOfDeletion(i18n.t('diary.messages.deleted'), undo);
}

export async function logFeelingFine(moment: Moment): Promise<void> {
  offerUndo(i18n.t('diary.messages.fine'), await apply(() => storing([feelingFine(newId(), moment)])));
}

export async function repeatMeal(meal: Meal, moment: Moment): Promise<void> {
  const undo = await apply(async (db) => {
    const dishes = await selectDishesNamed(
      db,
      meal.foods.map(({ mealName }) => mealName),
    );
    return storing(eatenAgain(meal, moment, idsFor(meal.foods), dishes));
  });
  offerUndo(i18n.t('diary.messages.logged', { name: nameOfMeal(meal) }), undo);
}

/** Remembers what a dish holds, and gives that to its logged meals that have no answer or scan of their own. */
export async function answerForDish(mealName: string, answers: Answers): Promise<void> {
  const undo = await apply((db) =>
    teaching(db, [{ mealName, answers, appliesToEarlier: true }], mealsAnswered),
  );
  offerUndo(i18n.t('diary.meal.remembered', { name: mealName }), undo);
}

/** Stores the drafts that `plan` gives, in its transaction. */
export async function addDrafts(
  plan: (db: Database) => EntryDraft[] | Promise<EntryDraft[]>,
): Promise<{ count: number; undo: Undo }> {
  let drafts: EntryDraft[] = [];
  const undo = await apply(async (db) => {
    drafts = await plan(db);
    const dishes = await selectDishesNamed(
      db,
      drafts.flatMap(({ meals }) => meals).map(({ mealName }) => mealName),
    );
    return storing(drafts.flatMap((draft) => entriesOfDraft(draft, idsFor(draft.meals), dishes)));
  });
  return { count: drafts.length, undo };
}

export async function logStool(stoolForm: StoolForm, moment: Moment): Promise<void> {
  const { undo } = await addDrafts(() => [{ ...newDraft('symptom', moment), stoolForm }]);
  const form = i18n.t(`diary.stoolForms.${stoolForm}`).toLowerCase();
  offerUndo(i18n.t('diary.messages.stool', { form }), undo);
}

export async function logRemedy(name: string, moment: Moment): Promise<void> {
  const { undo } = await addDrafts(() => [remedyDraft(name, moment)]);
  offerUndo(i18n.t('diary.messages.logged', { name }), undo);
}

export async function logTag(tag: NoteTag, moment: Moment): Promise<void> {
  const { undo } = await addDrafts(() => [{ ...newDraft('note', moment), tags: [tag] }]);
  offerUndo(i18n.t('diary.messages.logged', { name: i18n.t(`diary.tags.${tag}`).toLowerCase() }), undo);
}

/** A note that said nothing else goes with its tag. */
export async function removeTag(tag: NoteTag, day: Day): Promise<void> {
  const undo = await apply(async (db) => {
    const notes = (await selectEntriesBetween(db, day, day))
      .filter((entry) => entry.type === 'note')
      .filter(({ tags }) => tags.includes(tag))
      .map((note) => ({ ...note, tags: toggledTag(note.tags, tag) }));
    const kept = notes.filter(({ text, tags }) => text !== '' || tags.length > 0);
    return { ...storing(kept), ids: notes.map(({ id }) => id) };
  });
  offerUndo(i18n.t('diary.messages.untagged', { name: i18n.t(`diary.tags.${tag}`).toLowerCase() }), undo);
}
