import { create } from 'zustand';
import { read, write } from '../db/connection';
import { selectChosenTolerances, storeToleranceChange } from '../db/tolerances';
import { levelsOf, type ToleranceLevels } from '../domain/scoring/tolerances';
import {
  NOTHING_CHOSEN,
  withChange,
  type ChosenTolerances,
  type ToleranceChange,
} from '../domain/tolerances/changes';

interface ToleranceState {
  chosen: ChosenTolerances;
  levels: ToleranceLevels;
}

const stateOf = (chosen: ChosenTolerances): ToleranceState => ({
  chosen,
  levels: levelsOf(chosen.tolerances, chosen.foodTolerances),
});

export const useTolerances = create<ToleranceState>(() => stateOf(NOTHING_CHOSEN));

let stored = NOTHING_CHOSEN;
let savesUnderWay = 0;

export async function loadTolerances(): Promise<void> {
  stored = await read(selectChosenTolerances);
  useTolerances.setState(stateOf(stored));
}

/** Shows the change at once, and takes it back if it can't be stored. */
export async function saveToleranceChange(change: ToleranceChange): Promise<void> {
  useTolerances.setState(({ chosen }) => stateOf(withChange(chosen, change)));
  savesUnderWay += 1;
  try {
    await write((db) => storeToleranceChange(db, change));
    stored = withChange(stored, change);
  } finally {
    savesUnderWay -= 1;
    // Only the last save knows what is stored: one before it may have failed, and this one not.
    if (savesUnderWay === 0 && JSON.stringify(useTolerances.getState().chosen) !== JSON.stringify(stored))
      useTolerances.setState(stateOf(stored));
  }
}
