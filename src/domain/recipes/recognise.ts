import { isNutrient } from '../labels/sections/nutritionTables';
import { TABLE_ROW_NAMES } from '../labels/sections/tableWords';
import { opensClause } from '../quantities/findQuantities';
import { namesFood, type Item } from './items';
import type { Line } from './layout';

/** Of a recipe's ingredients, at least this share has a quantity. */
const MEASURED_FROM = 1 / 3;

/** A recipe has a "70% chocolate" or two at most. */
const MAX_SHARES = 3;
const OPENS_WITH_FIGURE = /(?:^|[^\d][,:;] )[^\p{L}\d]*[\d¼-¾⅐-⅞](?![\d.,]* ?%)/u;

/** Spares most labels a second reading. */
export const mayBeRecipe = (text: string): boolean =>
  /[\r\n]/.test(text) || (!text.includes('%') && OPENS_WITH_FIGURE.test(text));

const FOREIGN_FROM = 1 / 4;

const isForeign = ({ name }: Item): boolean => name.some(({ term }) => term?.language === 'foreign');

const isLedByQuantity = ({ measures: [first], name, line }: Item): boolean =>
  !!first &&
  line.start + first.start < ((name.find(namesFood) ?? name[0])?.start ?? 0) &&
  opensClause(line.text, first.start);

/** "Milk: 200 ml". A pack's front and a table's row look the same, so one of these proves nothing. */
const endsInQuantity = ({ measures, line }: Item): boolean =>
  measures.length > 0 && !/[a-z\d]/.test(line.text.slice(measures.at(-1)?.end)) && !/[,.] /.test(line.text);

/** Whether the lines are a recipe's, in Dutch or English, and no label, nutrition table or pack's front. */
export function isRecipe(layout: readonly Line[], items: readonly Item[], statesServings: boolean): boolean {
  const lines = layout.flatMap(({ role, text }) => (role === 'ingredient' ? text : []));
  const listText = lines.join('\n');
  const rows = lines.filter(
    (text) => /\d ?m?g\b/.test(text) && TABLE_ROW_NAMES.has(/[a-z]{3,}/.exec(text)?.[0] ?? ''),
  );
  if (rows.length > 1 || /\bper 100/.test(listText) || (listText.match(/\d ?%/g)?.length ?? 0) > MAX_SHARES)
    return false;
  if (items.filter(isForeign).length >= items.length * FOREIGN_FROM) return false;
  const listed = items.filter(({ isAlternative, isInBrackets }) => !isAlternative && !isInBrackets);
  const led = listed.filter(isLedByQuantity);
  const measured = listed.filter((item) => led.includes(item) || endsInQuantity(item));
  const foods = measured.filter(({ name }) => !name.some(isNutrient));
  if (foods.length === 0 || measured.length < listed.length * MEASURED_FROM) return false;
  const opensText = led[0] === listed[0] && led[0]?.line.start === layout[0]?.start;
  return statesServings || opensText || led.length > 1 || foods.length > 1;
}
