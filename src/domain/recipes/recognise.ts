import { isNutrient } from '../labels/sections/nutritionTables';
import { TABLE_ROW_NAMES } from '../labels/sections/tableWords';
import { isUnknown } from '../labels/tokens/piece';
import { opensClause } from '../quantities/findQuantities';
import { namesFood, type Item } from './items';
import type { Line } from './layout';

/** Of a recipe's ingredients, at least this share has a quantity. */
const MEASURED_FROM = 1 / 3;

const LEADING_QUANTITY =
  /(?:^|\D[,:;] )[^a-z\d\n]{0,9}(?:[\d¼-¾⅐-⅞](?![\d.,]* ?[%)])|(?:half|halve|one|two|three|een|twee|drie|hand[fjv][a-z]+) )/im;
const TRAILING_QUANTITY = /\d ?[a-z]{0,12}[.)]?[ \t]*$/gim;

/** Spares most labels a second reading. */
export function mayBeRecipe(text: string): boolean {
  if (!/[\r\n]/.test(text)) return !text.includes('%') && LEADING_QUANTITY.test(text);
  return LEADING_QUANTITY.test(text) || (text.match(TRAILING_QUANTITY)?.length ?? 0) > 1;
}

const FOREIGN_FROM = 1 / 4;

const isForeign = ({ name }: Item): boolean => name.some(({ term }) => term?.language === 'foreign');

/** A mere article is found in any sentence. */
const isLedByQuantity = ({ measures: [first], name, line }: Item): boolean =>
  !!first &&
  line.start + first.start < ((name.find(namesFood) ?? name[0])?.start ?? 0) &&
  !(first.isBare && /^(?:an?|een) /.test(line.text.slice(first.start))) &&
  opensClause(line.text, first.start);

/** "Milk: 200 ml". A pack's front and a table's row look the same, so one of these proves nothing. */
const endsInQuantity = ({ measures, line }: Item): boolean =>
  measures.length > 0 && !/[a-z\d]/.test(line.text.slice(measures.at(-1)?.end)) && !/[,.] /.test(line.text);

/** One quantity may be a pack's weight: "300 g ginger nuts". It counts only before a food that has a low portion. */
function asksForPortion({ words }: Item): boolean {
  const [name, another] = words.filter(namesFood);
  return (
    !!name?.term?.food?.lowPortion &&
    !another &&
    words.every((word) => !isUnknown(word) && word.term?.role !== 'cue')
  );
}

/** Whether the lines are a recipe's, in Dutch or English, and no label, nutrition table or pack's front. */
export function isRecipe(layout: readonly Line[], items: readonly Item[], statesServings: boolean): boolean {
  const lines = layout.flatMap(({ role, text }) => (role === 'ingredient' ? text : []));
  const listText = lines.join('\n');
  const rows = lines.filter(
    (text) => /\d ?m?g\b/.test(text) && TABLE_ROW_NAMES.has(/[a-z]{3,}/.exec(text)?.[0] ?? ''),
  );
  if (rows.length > 1 || /\bper 100/.test(listText)) return false;
  if (items.filter(isForeign).length >= items.length * FOREIGN_FROM) return false;
  const listed = items.filter(({ isAlternative, isInBrackets }) => !isAlternative && !isInBrackets);
  const led = listed.filter(isLedByQuantity);
  const measured = listed.filter((item) => led.includes(item) || endsInQuantity(item));
  const foods = measured.filter(({ name }) => !name.some(isNutrient));
  if (foods.length === 0 || measured.length < listed.length * MEASURED_FROM) return false;
  // A label has more shares than quantities, and a recipe a "70% chocolate" or two at most.
  if ((listText.match(/\d ?%/g)?.length ?? 0) * 2 > measured.length) return false;
  // A pack's front has a weight or two on lines of their own, and a copied table has more.
  if (measured.length <= 2 && measured.some(({ line }) => line.isJoined)) return false;
  if (led.length > 1 || foods.length > 1) return true;
  return led.some(asksForPortion) && (statesServings || (layout.length === 1 && led[0] === listed[0]));
}
