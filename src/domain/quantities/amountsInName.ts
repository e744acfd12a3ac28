import type { Food } from '../foods/catalogue';
import { foldInPlace } from '../labels/tokens/tokenize';
import { blanked, findQuantities, type Span } from './findQuantities';
import { gramsOf } from './gramsOf';
import { totalOf } from './totalOf';

const BETWEEN_FOODS = /[,;+&]|\b(?:and|with|on|en|met|op)\b/g;

/** The grams of each food in a folded name such as "40 g oats with 10 almonds", where it gives them. */
export function gramsInName(name: string, foods: readonly (Span & { food: Food })[]): (number | null)[] {
  const quantities = findQuantities(name);
  const breaks =
    foods.length > 1 ? [...blanked(name, quantities).matchAll(BETWEEN_FOODS)].map(({ index }) => index) : [];
  return foods.map(({ food, start }) => {
    const from = breaks.findLast((at) => at < start) ?? 0;
    const to = breaks.find((at) => at > start) ?? name.length;
    const isHere = (span: Span): boolean => from <= span.start && span.start < to;
    if (foods.filter(isHere).length > 1) return null;
    const measures = quantities.filter(isHere).flatMap((quantity) => quantity.measures);
    return gramsOf(food, totalOf(name, measures), name.slice(from, to), 'plate');
  });
}

/** "Sweet potato" for "Sweet potato (75 g)". */
export const withoutAmount = (name: string): string =>
  blanked(name, findQuantities(foldInPlace(name)))
    .replace(/\( *\)|^[ ,]+|[ ,:]+$/g, '')
    .replace(/ +/g, ' ')
    .trim();
