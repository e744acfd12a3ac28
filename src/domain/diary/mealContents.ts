import type { FodmapGroup } from '../fodmapGroups';
import { foodById } from '../foods/catalogue';
import {
  CONTENTS,
  FODMAP_CONTENTS,
  FRUCTAN_CONTENTS,
  isGuess,
  LIKELY,
  type Chances,
  type Content,
} from '../foods/contents';
import { contentOf } from '../foods/holdings';
import { combined, either, MOST_GUESS } from '../meals/chances';
import { readMealName, type MealContents } from '../meals/readMealName';
import type { ListedContents, MealEntry } from './entries';

/** All that says what a food holds. */
export type FoodFacts = Pick<MealEntry, 'mealName' | 'scanId' | 'answers' | 'isHomemade' | 'cooksWithOnion'> &
  ListedContents;

/** Groups without a scan come from the first release, which stored what it read in a name. */
const READ_EARLIER = 0.8;
/** When a list has fructans and does not say from what, no source is ruled out. */
const ANY_SOURCE = 0.2;

/** A doubtful match still makes the meal an exposure, as a guess. */
function listedChance({ scanId, doubtfulGroups }: FoodFacts, group: FodmapGroup): number {
  if (doubtfulGroups.includes(group)) return LIKELY;
  return scanId === null ? READ_EARLIER : 1;
}

const fructanFoodsOf = ({ foodIds }: FoodFacts): string[] =>
  foodIds.filter((id) => foodById(id)?.groups.includes('fructans'));

function listedFructans(food: FoodFacts, named: Chances): Partial<Chances> {
  const chance = listedChance(food, 'fructans');
  const sources = fructanFoodsOf(food);
  const holds: Partial<Record<Content, number>> = {};
  for (const id of sources) {
    const content = contentOf(id, 'fructans');
    holds[content] = Math.max(holds[content] ?? 0, foodById(id)?.class === 'doubtful' ? LIKELY : chance);
  }
  if (sources.length > 0) return holds;
  // Each source's chance by the name, given that there is one.
  for (const each of FRUCTAN_CONTENTS) holds[each] = either(named[each], ANY_SOURCE);
  const any = FRUCTAN_CONTENTS.map((each) => holds[each] ?? 0).reduce(either);
  for (const each of FRUCTAN_CONTENTS) {
    const prior = holds[each] ?? 0;
    holds[each] = prior === 1 ? chance : either(0, Math.min(MOST_GUESS, (chance * prior) / any));
  }
  return holds;
}

/** False for a food whose contents the user ruled out, and for one that the catalogue no longer has. */
function mayBeIn(chances: Chances, foodId: string): boolean {
  const groups = foodById(foodId)?.groups;
  return groups?.length === 0 || !!groups?.some((group) => chances[contentOf(foodId, group)] > 0);
}

const hasWholeList = ({ scanId, groups }: FoodFacts): boolean => scanId !== null && groups !== null;

function withList(food: FoodFacts, named: Chances): Partial<Chances> {
  const groups = food.groups ?? food.foodIds.flatMap((id) => foodById(id)?.groups ?? []);
  const listed: Partial<Chances> = Object.assign(
    {},
    ...groups.map((group) =>
      group === 'fructans' ? listedFructans(food, named) : { [group]: listedChance(food, group) },
    ),
  );
  const holds: Partial<Record<Content, number>> = { ...named };
  for (const each of FODMAP_CONTENTS)
    holds[each] = Math.max(listed[each] ?? 0, hasWholeList(food) ? 0 : named[each]);
  return holds;
}

/** What the user said, or else whether the onion that its name suggests would be the cook's own doing. */
export function countsAsHomemade({ mealName, scanId, isHomemade }: FoodFacts): boolean {
  const { chances, onionBesidesCook } = readMealName(mealName);
  return scanId === null && (isHomemade ?? onionBesidesCook < Math.min(LIKELY, chances['onion-garlic']));
}

/** Even a kitchen without onion has a stock cube or a spice mix, so this stays a guess. */
const IN_KITCHEN_WITHOUT = 0.02;

/** What the name says, in the kitchen that the food came from. */
function namedContents({ mealName, scanId, isHomemade, cooksWithOnion }: FoodFacts): MealContents {
  const named = readMealName(mealName);
  const usual = named.chances['onion-garlic'];
  if (cooksWithOnion !== false || scanId !== null || isHomemade === false || !isGuess(usual)) return named;
  const left = Math.max(IN_KITCHEN_WITHOUT, isHomemade ? 0 : named.onionBesidesCook);
  return { ...named, chances: combined([{ ...named.chances, 'onion-garlic': Math.min(usual, left) }]) };
}

/** What a stored food holds: by the user's answers, else by its scan's list, else by its name and their kitchen. */
export function contentsOf(food: FoodFacts): MealContents {
  const named = namedContents(food);
  const { groups, answers } = food;
  if (groups === null && food.foodIds.length === 0 && Object.keys(answers).length === 0) return named;

  const holds = { ...withList(food, named.chances) };
  for (const each of CONTENTS) if (answers[each] !== undefined) holds[each] = Number(answers[each]);
  const chances = combined([holds]);
  const hasUnnamedFructans =
    groups?.includes('fructans') &&
    fructanFoodsOf(food).length === 0 &&
    FRUCTAN_CONTENTS.every((each) => answers[each] === undefined);
  const foodIds = hasWholeList(food) ? food.foodIds : [...new Set([...food.foodIds, ...named.foodIds])];
  return {
    chances: hasUnnamedFructans
      ? { ...chances, fructans: Math.max(chances.fructans, listedChance(food, 'fructans')) }
      : chances,
    foodIds: foodIds.filter((id) => mayBeIn(chances, id)),
    kind: named.kind,
  };
}

export const likelyContents = (chances: Chances): Content[] =>
  CONTENTS.filter((each) => chances[each] >= LIKELY);

/** Below this, a guess of onion is not worth a question. */
const WORTH_ASKING = 0.25;

/** Whether the meal may well hold onion or garlic, and nothing has said so yet. */
export const isRecipeOpen = ({ 'onion-garlic': chance }: Chances): boolean =>
  chance >= WORTH_ASKING && chance < 1;
