import { create } from 'zustand';
import { read, write } from '../db/connection';
import { deleteTolerance, selectTolerances, upsertTolerances } from '../db/tolerances';
import type { FodmapGroup } from '../domain/fodmapGroups';
import { levelsOf, type Tolerance, type ToleranceLevels } from '../domain/scoring/tolerances';

interface ToleranceState {
  /** The levels that the user chose, with their dates. */
  chosen: readonly Tolerance[];
  levels: ToleranceLevels;
}

const stateOf = (chosen: readonly Tolerance[]): ToleranceState => ({ chosen, levels: levelsOf(chosen) });

export const useTolerances = create<ToleranceState>(() => stateOf([]));

let stored: readonly Tolerance[] = [];
let savesUnderWay = 0;

export async function loadTolerances(): Promise<void> {
  stored = await read(selectTolerances);
  useTolerances.setState(stateOf(stored));
}

/** Shows the change at once, and takes it back if it can't be stored. Without a tolerance the group is unset. */
export async function saveTolerance(group: FodmapGroup, tolerance: Tolerance | undefined): Promise<void> {
  const changed = (tolerances: readonly Tolerance[]): Tolerance[] =>
    tolerances.filter((each) => each.group !== group).concat(tolerance ?? []);

  useTolerances.setState(({ chosen }) => stateOf(changed(chosen)));
  savesUnderWay += 1;
  try {
    await write((db) => (tolerance ? upsertTolerances(db, [tolerance]) : deleteTolerance(db, group)));
    stored = changed(stored);
  } finally {
    savesUnderWay -= 1;
    // Only the last save knows what is stored: one before it may have failed, and this one not.
    if (savesUnderWay === 0 && JSON.stringify(useTolerances.getState().chosen) !== JSON.stringify(stored))
      useTolerances.setState(stateOf(stored));
  }
}
