import type { Aisle } from '../foods/aisles';
import { foodById, hasPortionLimit, type Food } from '../foods/catalogue';
import { FACTOR } from '../scoring/assess';
import type { ToleranceLevel, ToleranceLevels } from '../scoring/tolerances';
import { EVERYDAY_FOODS } from './everydayFoods';

/** The catalogue's aisles, with the small ones joined. */
const SECTIONS = {
  vegetables: ['vegetables'],
  fruit: ['fruit'],
  grains: ['grains', 'bread'],
  protein: ['meat', 'fish', 'pulses'],
  dairy: ['dairy'],
  nuts: ['nutsAndSeeds'],
  cupboard: ['herbsAndSpices', 'sauces', 'sweeteners', 'sweets'],
} satisfies Record<string, Aisle[]>;

export type ShopSection = keyof typeof SECTIONS;

/** A low portion under this share of a usual one, such as a slice of mushroom, is no reason to buy a food. */
const WORTH_BUYING_FROM = 1 / 4;

/** What a shopper must look for on a label, since a little counts. */
const HIDDEN_IN_PACKS = ['onion', 'garlic', 'inulin', 'sorbitol', 'mannitol'];

export interface FittingFoods {
  section: ShopSection;
  suitable: Food[];
  /** Each of these has a low portion. */
  upToAPortion: Food[];
}

/** Null for a food that no tolerance touches. */
function levelFor(food: Food, levels: ToleranceLevels): ToleranceLevel | null {
  const groups = (hasPortionLimit(food) && food.lowPortion?.groups) || food.groups;
  const [strictest = null] = groups.map((group) => levels[group]).sort((a, b) => FACTOR[b] - FACTOR[a]);
  return levels.foods[food.countsAs] ?? strictest;
}

/** Null for a food of which the user tolerates a little, with no portion to name: it is neither urged nor barred. */
function fitOf(food: Food, levels: ToleranceLevels): 'suitable' | 'upToAPortion' | 'leave' | null {
  const level = levelFor(food, levels);
  if (level === null || level === 'tolerates') return 'suitable';
  const { lowPortion, countsAs } = food;
  const hasPortion = lowPortion && lowPortion.grams >= lowPortion.usual * WORTH_BUYING_FROM;
  if (hasPortion && !levels.foods[countsAs]) return 'upToAPortion';
  return level === 'limited' ? null : 'leave';
}

export function foodsThatFit(levels: ToleranceLevels): FittingFoods[] {
  return (Object.entries(SECTIONS) as [ShopSection, Aisle[]][]).map(([section, aisles]) => {
    const foods = EVERYDAY_FOODS.filter(({ aisle }) => aisles.includes(aisle));
    return {
      section,
      suitable: foods.filter((food) => fitOf(food, levels) === 'suitable'),
      upToAPortion: foods.filter((food) => fitOf(food, levels) === 'upToAPortion'),
    };
  });
}

export function foodsToLeave(levels: ToleranceLevels): { loose: Food[]; inPacks: Food[] } {
  const isLeft = (food: Food): boolean => fitOf(food, levels) === 'leave';
  return {
    loose: EVERYDAY_FOODS.filter(isLeft),
    inPacks: HIDDEN_IN_PACKS.flatMap((id) => foodById(id) ?? []).filter(isLeft),
  };
}
