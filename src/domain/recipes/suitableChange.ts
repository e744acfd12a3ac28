import { foodById } from '../foods/catalogue';
import { LOW_WHEN_GREEN } from '../foods/clearings';
import { familyOf } from '../foods/families';
import type { Findings, FoundFood } from '../labels/labelReading';
import { assess } from '../scoring/assess';
import { weighed } from '../scoring/portions';
import type { ToleranceLevels } from '../scoring/tolerances';

export type Change =
  /** `grams` is for the whole recipe. */
  | { kind: 'less'; food: FoundFood; grams: number }
  | { kind: 'greenPart' | 'without'; foods: readonly FoundFood[] };

/** With less than this share of it left, a cook may as well leave it out. */
const WORTH_KEEPING = 1 / 4;

const roundedDown = (grams: number): number => (grams < 100 ? grams : grams - (grams % 10));

const isAllium = ({ foodId }: FoundFood): boolean => familyOf(foodId) === 'onion-garlic';

/** The one change that would make a recipe suitable, if there is one. Onion and garlic go together. */
export function suitableChange(reading: Findings, servings: number, levels: ToleranceLevels): Change | null {
  const { verdict, matches } = assess(reading, levels);
  if (verdict === 'suitable' || reading.wasCut || reading.looksCut) return null;
  const helps = (change: (food: FoundFood) => FoundFood | []): boolean => {
    const [foods = [], limitedFoods, freeFoods] = [
      reading.foods,
      reading.limitedFoods,
      reading.freeFoods,
    ].map((each) => each?.flatMap(change));
    return assess({ ...reading, foods, limitedFoods, freeFoods }, levels).verdict === 'suitable';
  };

  for (const match of matches) {
    const form = foodById(match.formId);
    const low = form?.lowPortion?.grams ?? 0;
    const canBeLess =
      form && match.serving && low < match.serving.grams && low >= match.serving.grams * WORTH_KEEPING;
    if (
      canBeLess &&
      helps((food) => (food.formId === form.id && food.serving ? weighed(food, form, low) : food))
    )
      return { kind: 'less', food: match, grams: roundedDown(low * servings) };
    const foods = isAllium(match) ? matches.filter(isAllium) : [match];
    if (helps((food) => (foods.some(({ formId }) => formId === food.formId) ? [] : food)))
      return {
        kind: foods.every(({ foodId }) => LOW_WHEN_GREEN.includes(foodId)) ? 'greenPart' : 'without',
        foods,
      };
  }
  return null;
}
