import type { Food } from '../foods/catalogue';
import type { FoodKind } from '../foods/kinds';
import { TINNED } from './formSaid';
import type { Portion } from './totalOf';

const CUP_ML = 240;

/** In grams, for a food that has no figure of its own. Anything else weighs as much as water. */
const CUP_OF_KIND: Partial<Record<FoodKind, number>> = {
  vegetable: 130,
  potato: 140,
  fruit: 150,
  pulse: 170,
  nut: 130,
  grain: 180,
  flour: 125,
  pasta: 100,
  noodles: 100,
  bread: 60,
  biscuit: 100,
  cocoa: 170,
  iceCream: 140,
};

/** In grams. A tin of pulses is drained, and keeps 60% of its weight. */
const TIN = 400;
const DRAINED = 0.6;
const HANDFUL = { dry: 25, fresh: 80 };
/** A lighter piece is a stick or a spear, of which a head has many. */
const WHOLE_FROM = 100;

const COOKED = /\b(?:pre-?)?(?:cooked|boiled|leftover|(?:voor)?gekookte?)\b/;
const DRY =
  /\b(?:(?<!patted |spun )dry|uncooked|droge|ongekookte?|dehydrated)\b|dried|gedroogd|powder|poeder/;
const IN_SLICES = /^[^,(]*\b(?:slices|plakjes)\b/;
/** "6 broccoli florets" are no six heads. */
const IN_PARTS =
  /^[^,(]*(?:\b(?:florets?|leaf|leaves|wedges?|rings?|chunks?|cubes?|hearts?|zest|peel|baby|mini)\b|roosjes|blad|partjes|blokjes|harten|rasp)/;

const isDried = ({ id }: Food): boolean => /dried|powder|flour|^(?:raisin|date|prune)$/.test(id);

/** In grams: the kinds of a food that are far from its medium size. */
const VARIETIES: Partial<Record<string, readonly (readonly [RegExp, number])[]>> = {
  tomato: [
    [/cherry|grape|kers|snoep|tomaatje/, 17],
    [/plum|roma|pruim/, 62],
  ],
  date: [[/medjo/, 24]],
  mushroom: [[/port[ao]bell/, 84]],
};

const pieceOf = ({ id, measures }: Food, said: string): number | undefined =>
  VARIETIES[id]?.find(([name]) => name.test(said))?.[1] ?? measures.piece;

function gramsPerUnit(food: Food, { unit, isTinned }: Portion, said: string): number | undefined {
  const { kind, measures } = food;
  const drained = kind === 'pulse' ? DRAINED : 1;
  switch (unit) {
    case 'gram':
      return isTinned && !/g drained|drained weight|uitlekgewicht|g uitgelekt/.test(said) ? drained : 1;
    case 'ml':
      return (measures.cup ?? CUP_OF_KIND[kind] ?? CUP_ML) / CUP_ML;
    case 'piece':
      if (IN_SLICES.test(said)) return measures.slice;
      return IN_PARTS.test(said) ? undefined : pieceOf(food, said);
    case 'whole':
      return (measures.piece ?? 0) >= WHOLE_FROM ? measures.piece : undefined;
    case 'slice':
      return measures.slice;
    case 'tin':
      return measures.tin ?? TIN * drained;
    case 'handful':
      return kind === 'nut' || isDried(food) ? HANDFUL.dry : HANDFUL.fresh;
    default:
      return undefined;
  }
}

/** Pasta, grains and lentils are weighed dry unless the cook says otherwise, and other pulses as they are eaten. */
function isWeighedDry({ kind, countsAs }: Food, said: string): boolean {
  if (COOKED.test(said.split(',', 1)[0] ?? '') || (kind === 'pulse' && TINNED.test(said) && !DRY.test(said)))
    return false;
  return kind !== 'pulse' || countsAs === 'lentil' || DRY.test(said);
}

/** What so much of a food weighs as it is eaten, or null. `said` is the folded text that names it. */
export function gramsOf(
  food: Food,
  portions: readonly Portion[],
  said: string,
  place: 'recipe' | 'plate',
): number | null {
  // Drying concentrates fruit and vegetables by a factor that the low portion knows nothing of.
  const isFresh = (food.kind === 'fruit' || food.kind === 'vegetable') && !isDried(food);
  const isConcentrated = isFresh && food.lowPortion !== null && DRY.test(said);
  if (portions.length === 0 || isConcentrated) return null;
  const grams = portions.reduce((sum, each) => sum + each.count * (gramsPerUnit(food, each, said) ?? NaN), 0);
  if (Number.isNaN(grams)) return null;
  const { cooked } = food.measures;
  return cooked && (place === 'recipe' ? isWeighedDry(food, said) : DRY.test(said)) ? grams * cooked : grams;
}
