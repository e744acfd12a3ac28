import { contentsOf } from '../../diary/mealContents';
import { LIKELY } from '../../meals/contents';
import { readMealName } from '../../meals/readMealName';
import type { MealEntry } from '../../diary/entries';
import { FODMAP_GROUPS, type FodmapGroup } from '../../fodmapGroups';
import type { DishOf } from '../exposures';
import { MIN_EXPOSURES, type PatternSubject } from '../findings';
import { forEachInSlices, type Sliced } from '../slices';
import { memoised } from './memoised';
import { type Sitting, sizeOf } from './occasions';
import type { Dose } from './reactions';

/** The odds that a group is a trigger before the diary is seen, and also that any dish by itself is. */
export const PRIOR_ODDS = 0.1;
/** A meal about which nothing is known is taken to hold a group with at most this chance. */
const MOST_GUESSED_SHARE = 0.3;

/** A group or a dish that might bring on symptoms. */
export interface Suspect {
  subject: PatternSubject;
  /** The sittings at which it was eaten. */
  eatenAt: Set<Sitting>;
  doses: Dose[];
  priorOdds: number;
}

interface Counts {
  known: number;
  holding: number;
}

const certainlyHolds = (meal: MealEntry, group: FodmapGroup): boolean =>
  contentsOf(meal).chances[group] > LIKELY;
const isUnknown = ({ groups, answers, mealName }: MealEntry): boolean =>
  groups === null && Object.keys(answers).length === 0 && !readMealName(mealName).isUnderstood;

function* groupSuspect(key: FodmapGroup, sittings: readonly Sitting[], dishOf: DishOf): Sliced<Suspect> {
  const overall: Counts = { known: 0, holding: 0 };
  const countsOf = memoised((_dish: string): Counts => ({ known: 0, holding: 0 }));
  yield* forEachInSlices(
    sittings.flatMap(({ meals }) => meals),
    (meal) => {
      if (isUnknown(meal)) return;
      for (const counts of [overall, countsOf(dishOf(meal))]) {
        counts.known += 1;
        if (certainlyHolds(meal, key)) counts.holding += 1;
      }
    },
  );
  // An unknown meal is not free of the group: it is like its namesakes, or else like meals in general.
  const guess = Math.min(MOST_GUESSED_SHARE, overall.holding / Math.max(1, overall.known));
  const chanceIn = (meal: MealEntry): number => {
    if (!isUnknown(meal)) return Number(certainlyHolds(meal, key));
    const { known, holding } = countsOf(dishOf(meal));
    return known > 0 ? holding / known : guess;
  };

  const suspect: Suspect = {
    subject: { kind: 'group', key },
    eatenAt: new Set(),
    doses: [],
    priorOdds: PRIOR_ODDS,
  };
  yield* forEachInSlices(sittings, (sitting) => {
    let amount = 0;
    for (const meal of sitting.meals) {
      const chance = chanceIn(meal);
      amount = Math.max(amount, chance * sizeOf(meal));
      if (chance > 0.5) suspect.eatenAt.add(sitting);
    }
    if (amount > 0) suspect.doses.push({ reach: sitting.reach, amount });
  });
  return suspect;
}

function* dishSuspects(sittings: readonly Sitting[], dishOf: DishOf): Sliced<Suspect[]> {
  const dishes = new Map<string, Suspect>();
  yield* forEachInSlices(sittings, (sitting) => {
    for (const meal of sitting.meals) {
      const key = dishOf(meal);
      const dish: Suspect = dishes.get(key) ?? {
        subject: { kind: 'meal', key },
        eatenAt: new Set(),
        doses: [],
        priorOdds: 0,
      };
      if (key === '' || dish.eatenAt.has(sitting)) continue;
      dish.eatenAt.add(sitting);
      dish.doses.push({ reach: sitting.reach, amount: sizeOf(meal) });
      dishes.set(key, dish);
    }
  });
  const regulars = [...dishes.values()].filter(({ eatenAt }) => eatenAt.size >= MIN_EXPOSURES);
  // The dishes share one prior, so a longer menu gives no more false alarms.
  const priorOdds = PRIOR_ODDS / Math.max(regulars.length, FODMAP_GROUPS.length);
  return regulars.map((dish) => ({ ...dish, priorOdds }));
}

export function* listSuspects(sittings: readonly Sitting[], dishOf: DishOf): Sliced<Suspect[]> {
  const groups: Suspect[] = [];
  for (const group of FODMAP_GROUPS) groups.push(yield* groupSuspect(group, sittings, dishOf));
  return [...groups.filter(({ eatenAt }) => eatenAt.size > 0), ...(yield* dishSuspects(sittings, dishOf))];
}
