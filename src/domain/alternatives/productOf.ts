import { foodById, type Food } from '../foods/catalogue';
import { familyOf } from '../foods/families';
import { KINDS, type FoodKind } from '../foods/kinds';
import type { LabelReading } from '../labels/labelReading';
import { nameWords } from '../meals/nameWords';
import { foldText } from '../text/foldText';
import { printedTitle } from '../scan/suggestedName';

/** Plain foods that are sold in flavours, so that "Yoghurt strawberry" is yoghurt. */
const SOLD_IN_FLAVOURS: readonly FoodKind[] = ['dairy', 'plantMilk', 'pasta', 'noodles', 'cereal', 'tea'];

/** How surely a food in a name is the product, and not its flavour. */
function prominence({ id, type, kind }: Food): number {
  // "Wholemeal" and "bruin" mean bread only in a diary.
  if (id === 'slice-of-bread' || (type === 'plain' && !SOLD_IN_FLAVOURS.includes(kind))) return 0;
  if (id === 'milk') return 1;
  if (kind === 'cocoa') return 2;
  return type === 'plain' ? 3 : 4;
}

/** What a name says that a product is: its last food before any "with", flavours aside. */
export function productNamed(name: string): Food | null {
  const words = nameWords(name);
  const end = words.findIndex(({ sense, text }, at) => at > 0 && (sense?.role === 'with' || text === 'in'));
  const foods = words
    .slice(0, end < 0 ? undefined : end)
    .flatMap(({ term, isGuess }) => (isGuess ? [] : (term?.food ?? [])));
  const most = Math.max(1, ...foods.map(prominence));
  return foods.findLast((food) => prominence(food) === most) ?? null;
}

/** An everyday product as its list shows it: its trigger, a telling word, and the kinds that it may hold. */
const USUAL_LISTS: readonly {
  id: string;
  of: readonly string[];
  says: RegExp;
  kinds: readonly FoodKind[];
}[] = [
  { id: 'soy-drink', of: ['soybean'], says: /^[^,]*water/, kinds: ['pulse', 'cocoa'] },
  { id: 'yoghurt', of: ['milk', 'yoghurt'], says: /cultu|yogh?urt/, kinds: ['dairy', 'fruit', 'cocoa'] },
  {
    id: 'chocolate',
    of: ['milk', 'milk-powder'],
    says: /cocoa butter|cacaoboter/,
    kinds: ['cocoa', 'dairy', 'nut', 'pulse'],
  },
  {
    id: 'bread',
    of: ['wheat', 'spelt', 'rye'],
    says: /^(?!.*\bhop)(?=.*water).*(yeast|gist)\b(?! extract)/,
    kinds: ['grain', 'bread', 'nut', 'pulse'],
  },
  { id: 'pasta', of: ['wheat'], says: /durum|harde tarwe/, kinds: ['grain', 'pasta', 'egg'] },
];

/** Most products that the user teaches have no name. */
function productListed({ text, foods, freeFoods = [] }: LabelReading): Food | undefined {
  const folded = foldText(text).replace(/\s+/g, ' ');
  const listed = [...foods, ...freeFoods].flatMap(({ formId }) => foodById(formId) ?? []);
  const telling = listed.filter(({ kind }) => kind !== 'water' && KINDS[kind].course !== 'seasoning');
  const isCheese = /rennet|stremsel/.test(folded);
  if (isCheese) return undefined;
  const usual = USUAL_LISTS.find(
    ({ of, says, kinds }) =>
      foods.some(({ foodId }) => of.includes(foodId)) &&
      telling.every(({ kind }) => kinds.includes(kind)) &&
      says.test(folded),
  );
  if (usual) return foodById(usual.id);

  // A pack of one food is that food.
  const main = foodById(foods.find(({ amount }) => amount === 'main')?.formId ?? '');
  const isAlone = telling.every(({ countsAs }) => countsAs === main?.countsAs);
  return main && isAlone && !familyOf(main.countsAs) ? main : undefined;
}

/** The catalogue's record of what a pack is, where its name or its list tells. */
export function productOf(name: string | null, reading: LabelReading): Food | null {
  return productNamed(name ?? printedTitle(reading) ?? '') ?? productListed(reading) ?? null;
}

/** Whether someone who wanted the first might buy the second. */
export const canStandIn = (wanted: Food, other: Food): boolean =>
  wanted === other ||
  (wanted.swaps.length > 0 && wanted.swaps === other.swaps) ||
  wanted.swaps.some(({ foodId }) => foodId === other.id);
