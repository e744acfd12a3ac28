import { isFood, type MealWord, type NameWord } from '../words/mealWord';
import {
  clearedByMaking,
  cutOfMeat,
  freeFromRange,
  fruitBake,
  insteadOfGarlic,
  madeForDish,
  madeOfAnother,
  pasteInDutch,
  plantForDairy,
  wrappedWithoutWheat,
} from './madeOf';
import { mayBeImitated, onlyQualifies, usuallyWheat } from './notCertain';
import {
  breadForDish,
  glazeOfHoney,
  medicineOrFood,
  notDrunk,
  onlyDescribes,
  onlyMeasures,
  onlyPurpose,
  sourceOfOil,
  tasteOfFruit,
} from './notEaten';

const FOOD_RULES = [
  medicineOrFood,
  onlyDescribes,
  onlyMeasures,
  onlyPurpose,
  insteadOfGarlic,
  sourceOfOil,
  clearedByMaking,
  madeOfAnother,
  pasteInDutch,
  plantForDairy,
  madeForDish,
  breadForDish,
  wrappedWithoutWheat,
  notDrunk,
  tasteOfFruit,
  glazeOfHoney,
  onlyQualifies,
  usuallyWheat,
  mayBeImitated,
];

const OTHER_RULES = [fruitBake, cutOfMeat, freeFromRange];

/** What each word of a phrase means beside the others. The first rule that applies to a word decides. */
export function sensesIn(phrase: readonly NameWord[]): (MealWord | undefined)[] {
  return phrase.map(({ sense }, at) => {
    if (!sense) return undefined;
    for (const rule of isFood(sense) ? FOOD_RULES : OTHER_RULES) {
      const changed = rule(sense, phrase, at);
      if (changed) return changed;
    }
    return sense;
  });
}
