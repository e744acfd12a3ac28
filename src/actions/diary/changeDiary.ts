import { write } from '../../db/connection';
import type { Database } from '../../db/database';
import { deleteDishesNamed, selectDishesNamed, upsertDishes } from '../../db/dishes';
import { deleteEntries, selectEntriesById, upsertEntries } from '../../db/entries';
import { upsertSettings } from '../../db/settings';
import { dayOf, type Day } from '../../domain/diary/days';
import {
  feelingFine,
  type DiaryEntry,
  type RememberedDish,
  type MealEntry,
  type Moment,
} from '../../domain/diary/entries';
import { dishesTaughtBy, entriesOfDraft, newDraft, type EntryDraft } from '../../domain/diary/entryDraft';
import { draftToRepeat } from '../../domain/diary/mealDraft';
import { i18n } from '../../i18n/i18n';
import { newId } from '../../services/ids';
import { showDiaryDay } from '../../stores/diaryDay';
import { refresh } from '../../stores/queryClient';
import { offerUndo, offerUndoOfDeletion } from '../feedback';

/** Replaces the entries with these ids, and the dishes with these names, by the given ones. */
interface Change {
  ids: readonly string[];
  entries: readonly DiaryEntry[];
  names: readonly string[];
  dishes: readonly RememberedDish[];
}

type Plan = (db: Database) => Change | Promise<Change>;

const storing = (entries: readonly DiaryEntry[], dishes: readonly RememberedDish[] = []): Change => ({
  ids: entries.map(({ id }) => id),
  entries,
  names: dishes.map(({ mealName }) => mealName),
  dishes,
});

/** Makes the change in one transaction, turns the Diary to it, and gives a function that takes it back. */
async function apply(plan: Plan): Promise<() => Promise<unknown>> {
  const { shown, reverse } = await write(async (db) => {
    const { ids, entries, names, dishes } = await plan(db);
    const before = { entries: await selectEntriesById(db, ids), dishes: [] as RememberedDish[] };
    if (before.entries.length > 0) await deleteEntries(db, ids);
    await upsertEntries(db, entries);
    if (names.length > 0) {
      before.dishes = await selectDishesNamed(db, names);
      await deleteDishesNamed(db, names);
      await upsertDishes(db, dishes);
    }
    return { shown: entries.at(-1), reverse: { ids, names, ...before } };
  });
  if (shown) showDiaryDay(dayOf(shown), shown.id);
  void refresh('diary');
  return () => apply(() => reverse);
}

/** With `entryId`, the draft replaces that entry. */
export async function saveDraft(draft: EntryDraft, entryId?: string): Promise<void> {
  const fresh = draft.meals.map(() => newId()).sort();
  const names = draft.meals.map(({ mealName }) => mealName);
  const undo = await apply(async (db) => {
    const dishes = await selectDishesNamed(db, names);
    const entries = entriesOfDraft(draft, entryId ? [entryId, ...fresh] : fresh, dishes);
    return storing(entries, dishesTaughtBy(draft, dishes));
  });
  offerUndo(i18n.t(entryId ? 'diary.messages.changed' : 'diary.messages.added'), undo);
}

export async function removeEntry(id: string): Promise<void> {
  offerUndoOfDeletion(i18n.t('diary.messages.deleted'), await apply(() => ({ ...storing([]), ids: [id] })));
}

export async function logFeelingFine(moment: Moment): Promise<void> {
  offerUndo(i18n.t('diary.messages.fine'), await apply(() => storing([feelingFine(newId(), moment)])));
}

export async function repeatMeal(meal: MealEntry, moment: Moment): Promise<void> {
  const undo = await apply(async (db) => {
    const dishes = await selectDishesNamed(db, [meal.mealName]);
    return storing(entriesOfDraft(newDraft('meal', moment, draftToRepeat(meal, dishes)), [newId()], dishes));
  });
  offerUndo(i18n.t('diary.messages.repeated', { name: meal.mealName }), undo);
}

export async function dismissFollowUp(today: Day): Promise<void> {
  await write((db) => upsertSettings(db, { followUpDismissedDay: today }));
  void refresh('diary');
}
