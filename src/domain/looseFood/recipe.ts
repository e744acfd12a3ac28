import type { FodmapGroup } from '../fodmapGroups';
import { TRIGGERS, type Food } from '../foods/catalogue';
import { CONTENT_FACTS, FODMAP_CONTENTS, LIKELY, type Chances, type Content } from '../foods/contents';
import { ONION_AND_GARLIC } from '../foods/families';
import { contentsOfFood } from '../foods/holdings';
import { weightOf, type Amount } from '../foods/weights';
import type { Doubt, FoundFood } from '../labels/labelReading';

/** In hundredths, as on a label: an amount food as the main ingredient, as a usual one, and a doubtful food. */
const AMOUNT = { always: 80, usual: 60, some: 30 };
/** A potent food, and a savoury sauce that may hide one. */
const POTENT = { always: 100, usual: 100, some: 40 };

/** The foods whose own tolerance applies to a content of any recipe. */
const USUAL_SOURCES: Partial<Record<Content, readonly string[]>> = {
  'onion-garlic': ONION_AND_GARLIC,
  wheat: ['wheat'],
  lactose: ['milk'],
};

/** It stands for any fruit, so it does not say which one a recipe holds. */
const UNNAMED_FRUIT = 'fruit-juice';

export const IN_SOME_RECIPES = 0.3;
const IN_NEARLY_ALL = 0.9;

/** Onion comes last, so that a sentence can end in "onion or garlic". */
const IN_ORDER = [
  ...FODMAP_CONTENTS.filter((content) => content !== 'onion-garlic'),
  'onion-garlic',
] as const;

/** Something that a dish's name does not show, but its recipes hold. */
export interface RecipePart {
  content: (typeof FODMAP_CONTENTS)[number];
  group: FodmapGroup;
  isUsual: boolean;
  /** It is scored as the one of these that the user tolerates least. */
  candidates: readonly FoundFood[];
}

const NO_PLACE = { position: 1, inSubList: false, percentage: null, potent: false };

/** A food that has no place on a label. */
export function foundFood(food: Food, token: string, amount: Amount, doubt: Doubt | null): FoundFood {
  const { id: formId, countsAs: foodId, groups } = food;
  return { foodId, formId, token, groups, amount, weight: weightOf(food, amount), doubt, ...NO_PLACE };
}

/** What a dish's recipes hold besides the foods in its name. `madeOf` has the foods that its record names. */
export function recipeOf(
  dish: string,
  chances: Chances,
  named: readonly Food[],
  madeOf: readonly string[],
): RecipePart[] {
  const shownForSure = named.filter((food) => food.class !== 'doubtful').flatMap(contentsOfFood);
  return IN_ORDER.flatMap((content) => {
    const { group } = CONTENT_FACTS[content];
    const chance = chances[content];
    const isUsual = chance >= LIKELY;
    const shown = isUsual ? shownForSure : named.flatMap(contentsOfFood);
    if (chance < IN_SOME_RECIPES || shown.includes(content)) return [];
    const weights = content === 'onion-garlic' ? POTENT : AMOUNT;
    const weight = weights[chance >= IN_NEARLY_ALL ? 'always' : isUsual ? 'usual' : 'some'];
    const asPart = (foodId: string, weight: number): FoundFood => ({
      foodId,
      formId: foodId,
      token: dish,
      groups: [group],
      amount: 'usual',
      weight,
      doubt: 'doubtfulFood',
      ...NO_PLACE,
    });
    const holders = TRIGGERS.filter((food) => contentsOfFood(food).includes(content));
    const own = holders.filter(({ id }) => madeOf.includes(id) && id !== UNNAMED_FRUIT).map(({ id }) => id);
    const sources = content === 'onion-garlic' || own.length === 0 ? USUAL_SOURCES[content] : own;
    if (sources) return { content, group, isUsual, candidates: sources.map((id) => asPart(id, weight)) };

    // Which food it is varies, so one that the user singled out counts as being in some recipes.
    const possible = holders.filter(
      (food) => isUsual && food.class !== 'doubtful' && food.groups[0] === group,
    );
    const candidates = [
      asPart(`recipe:${content}`, weight),
      ...possible.map(({ id }) => asPart(id, weights.some)),
    ];
    return { content, group, isUsual, candidates };
  });
}
