import type { FodmapGroup } from '../fodmapGroups';
import type { FoundFood } from '../labels/labelReading';
import { ONION_AND_GARLIC } from '../lexicon/families';
import type { Food } from '../lexicon/food';
import { FOODS } from '../lexicon/foods';
import { constituentOf } from '../meals/chances';
import { LIKELY, type Chances } from '../meals/contents';

/** In hundredths, as on a label: an amount food as the main ingredient, as a usual one, and a doubtful food. */
const AMOUNT = { always: 80, usual: 60, some: 30 };
/** A potent food, and a savoury sauce that may hide one. */
const POTENT = { always: 100, usual: 100, some: 40 };

/** What a recipe can hold, and the foods whose own tolerance then applies. */
export const RECIPE_PARTS = [
  { content: 'wheat', group: 'fructans', foodIds: ['wheat'], weights: AMOUNT },
  { content: 'lactose', group: 'lactose', foodIds: ['milk'], weights: AMOUNT },
  { content: 'fructose', group: 'fructose', foodIds: [], weights: AMOUNT },
  { content: 'sorbitol', group: 'sorbitol', foodIds: [], weights: AMOUNT },
  { content: 'mannitol', group: 'mannitol', foodIds: [], weights: AMOUNT },
  { content: 'other-fructans', group: 'fructans', foodIds: [], weights: AMOUNT },
  { content: 'GOS', group: 'GOS', foodIds: [], weights: AMOUNT },
  { content: 'onion-garlic', group: 'fructans', foodIds: ONION_AND_GARLIC, weights: POTENT },
] as const;

const IN_SOME_RECIPES = 0.3;
const IN_NEARLY_ALL = 0.9;

/** Something that a dish's name does not show, but its recipes hold. */
export interface RecipePart {
  content: (typeof RECIPE_PARTS)[number]['content'];
  group: FodmapGroup;
  isUsual: boolean;
  /** It is scored as the one of these that the user tolerates least. */
  candidates: readonly FoundFood[];
}

export function foundInDish(
  food: Pick<Food, 'id' | 'groups' | 'weight'>,
  dish: string,
  isSure: boolean,
): FoundFood {
  const { id: foodId, groups, weight } = food;
  const place = { amount: 'usual', position: 1, inSubList: false, percentage: null } as const;
  return {
    foodId,
    token: dish,
    groups,
    weight,
    potent: false,
    doubt: isSure ? null : 'doubtfulFood',
    ...place,
  };
}

const contentsOf = (foods: readonly Food[]): string[] =>
  foods.flatMap(({ id, groups }) => groups.map((group) => constituentOf(id, group)));

/** What a dish's recipes hold besides the foods in its name. */
export function recipeOf(dish: string, chances: Chances, named: readonly Food[]): RecipePart[] {
  const shownForSure = contentsOf(named.filter((food) => food.class !== 'doubtful'));
  return RECIPE_PARTS.flatMap(({ content, group, foodIds, weights }) => {
    const chance = chances[content];
    const isUsual = chance >= LIKELY;
    if (chance < IN_SOME_RECIPES || (isUsual ? shownForSure : contentsOf(named)).includes(content)) return [];
    const weight = weights[chance >= IN_NEARLY_ALL ? 'always' : isUsual ? 'usual' : 'some'];
    const asPart = (id: string, weight: number): FoundFood =>
      foundInDish({ id, groups: [group], weight }, dish, false);
    if (foodIds.length > 0)
      return [{ content, group, isUsual, candidates: foodIds.map((id) => asPart(id, weight)) }];

    // Which food it is varies, so one that the user singled out counts as being in some recipes.
    const sources = isUsual
      ? FOODS.filter((food) => food.class !== 'doubtful' && contentsOf([food])[0] === content)
      : [];
    const candidates = [
      asPart(`recipe:${content}`, weight),
      ...sources.map(({ id }) => asPart(id, weights.some)),
    ];
    return [{ content, group, isUsual, candidates }];
  });
}
