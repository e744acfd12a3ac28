import { write } from '../../db/connection';
import type { Database } from '../../db/database';
import { deleteEntries, selectEntriesBetween, upsertEntries } from '../../db/entries';
import { deletePlan, selectLatestPlan, upsertPlan } from '../../db/plans';
import { replaceChosenTolerances, selectChosenTolerances } from '../../db/tolerances';
import { dayOf, type Day } from '../../domain/diary/days';
import type { Moment, NoteEntry } from '../../domain/diary/entries';
import type { TestOutcome } from '../../domain/foodTests/outcome';
import { dietChanges } from '../../domain/insights/progress';
import {
  type Challenge,
  ended,
  newPlan,
  paused,
  type Plan,
  resumed,
  testing,
  withSkipped,
} from '../../domain/plan/plan';
import { earlierTolerances, leavingOut, ownDiet } from '../../domain/plan/tolerances';
import type { ChosenTolerances } from '../../domain/tolerances/changes';
import { i18n } from '../../i18n/i18n';
import { newId } from '../../services/ids';
import { momentNow } from '../../stores/clock';
import { dismissMessage } from '../../stores/overlays';
import { queryClient, refresh } from '../../stores/queryClient';
import { loadTolerances } from '../../stores/tolerances';
import { momentToAddOn } from '../diary/dayContext';
import { offerUndo } from '../feedback';
import { PLAN_KEY } from './readPlan';

type Revert = (db: Database) => Promise<void>;

/** What a change reaches besides the plan, so that nothing else is read or drawn again. */
type Reach = 'plan' | 'tolerances' | 'diary';

async function save<Result>(reach: Reach, job: (db: Database) => Promise<Result>): Promise<Result> {
  const [result, plan] = await write(async (db) => [await job(db), await selectLatestPlan(db)] as const);
  if (reach !== 'plan') await loadTolerances();
  queryClient.setQueryData(PLAN_KEY, plan);
  void (reach === 'diary'
    ? refresh('diary')
    : queryClient.invalidateQueries({ queryKey: ['diary', 'summary'] }));
  return result;
}

/** A change without a message takes away the last undo, which would overwrite it. */
async function saveWithUndo(
  reach: Reach,
  message: string | null,
  job: (db: Database) => Promise<Revert | null>,
): Promise<void> {
  const revert = await save(reach, job);
  if (revert && message) offerUndo(message, () => save(reach, revert));
  else if (revert) dismissMessage();
}

/** Avoids all six groups, and marks the first day as a change of diet. Does nothing while another plan runs. */
export async function startPlan(firstDay: Day, weeks: Plan['weeks']): Promise<void> {
  const startedAt = momentNow().at;
  const note: NoteEntry = {
    id: newId(),
    ...(await momentToAddOn(firstDay)),
    type: 'note',
    tags: ['diet-change'],
    remedy: null,
    text: '',
  };
  await saveWithUndo('diary', i18n.t('plan.done.started'), async (db) => {
    if ((await selectLatestPlan(db))?.end === null) return null;
    const chosen = await selectChosenTolerances(db);
    const { strict, setAside } = leavingOut(chosen, startedAt);
    const plan = newPlan({ id: newId(), startedAt, firstDay, weeks, setAside });
    await upsertPlan(db, plan);
    await replaceChosenTolerances(db, strict);
    if (dietChanges(await selectEntriesBetween(db, firstDay, firstDay)).length === 0)
      await upsertEntries(db, [note]);
    return async (later) => {
      await deletePlan(later, plan.id);
      await replaceChosenTolerances(later, chosen);
      await deleteEntries(later, [note.id]);
    };
  });
}

/** Decides on what is stored now, so a second tap finds nothing left to do. */
function changeRunningPlan(
  message: string | null,
  change: (plan: Plan, now: Moment) => Plan,
  tolerancesAfter?: (plan: Plan, chosen: ChosenTolerances) => ChosenTolerances,
): Promise<void> {
  return saveWithUndo(tolerancesAfter ? 'tolerances' : 'plan', message, async (db) => {
    const plan = await selectLatestPlan(db);
    if (!plan || plan.end) return null;
    const chosen = await selectChosenTolerances(db);
    await upsertPlan(db, change(plan, momentNow()));
    if (tolerancesAfter) await replaceChosenTolerances(db, tolerancesAfter(plan, chosen));
    return async (later) => {
      await upsertPlan(later, plan);
      if (tolerancesAfter) await replaceChosenTolerances(later, chosen);
    };
  });
}

export const setWeeks = (weeks: Plan['weeks']): Promise<void> =>
  changeRunningPlan(null, (plan) => ({ ...plan, weeks }));

export const dismissWarningOfLength = (): Promise<void> =>
  changeRunningPlan(null, (plan) => ({ ...plan, warnedOfLength: true }));

export const pausePlan = (): Promise<void> =>
  changeRunningPlan(null, (plan, now) => paused(plan, dayOf(now)));

export const resumePlan = (): Promise<void> =>
  changeRunningPlan(null, (plan, now) => resumed(plan, dayOf(now)));

export const beginTesting = (): Promise<void> =>
  changeRunningPlan(i18n.t('plan.done.testing'), (plan, now) => testing(plan, dayOf(now)));

export const skipChallenge = (challenge: Challenge): Promise<void> =>
  changeRunningPlan(i18n.t('plan.done.skipped'), (plan) => withSkipped(plan, challenge));

export const stopPlan = (): Promise<void> =>
  changeRunningPlan(
    i18n.t('plan.done.stopped'),
    (plan, now) => ended(plan, 'stopped', now),
    earlierTolerances,
  );

export const applyResults = (outcomes: readonly TestOutcome[]): Promise<void> =>
  changeRunningPlan(
    i18n.t('plan.done.applied'),
    (plan, now) => ended(plan, 'ownDiet', now),
    (plan, chosen) => ownDiet(plan, chosen, outcomes, momentNow().at),
  );
