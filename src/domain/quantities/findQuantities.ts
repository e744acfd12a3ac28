import { cached } from '../cached';
import { NUMBER, valueOf } from './numbers';
import { SIZES, STANDS_FOR_ONE, UNIT_NAMES, type Unit } from './units';

export interface Span {
  start: number;
  end: number;
}

/** One number with its unit: "2 tbsp" is 30 of `ml`. */
export interface Measure extends Span {
  count: number;
  unit: Unit;
  /** Whether it is a mere number, which counts pieces. */
  isBare: boolean;
}

/** The measures that stand together: "1 (14 oz) can", "2 x 400 g", "1 cup plus 2 tbsp". */
export interface Quantity extends Span {
  measures: Measure[];
}

const ABOUT = '(?:(?:about|approx|approximately|around|roughly|up to|max|ca|circa|ongeveer|maximaal)\\.? +)?';
const RANGE = '(?: ?-? ?(?:to|tot|or|of|a) | ?- ?)';
const COUNT = new RegExp(`${ABOUT}(${NUMBER})(?:${RANGE}(?!(?:an?|een) )(${NUMBER}))?`, 'y');
/** With a plural in brackets, and the full stop of an abbreviation: "teen(tjes)", "fl. oz.". */
const NEXT_WORD =
  /[ -]{0,3}((?:fluid |fl\.? ?)?[a-z]+)(?:\([a-z]{1,4}\))?\.?(?!-[a-z]{6}|['a-z]| (?:choi|choy|soi)\b)/y;
const WORD_START = /[a-z]+|\.?\d[\d.,]*|[¼-¾⅐-⅞]/g;

/** Names and figures that only look like a count: "half-and-half", "five spice", "2% milk", "20 minutes". */
const NO_COUNT =
  /(?<=half[ -](?:and|&|om)[ -]half)|[ -]*(?:%|°|(?:and|&|om)[ -]half|(?:fat|volle?|spice|percent|procent|min|mins|minutes?|minuten|hours?|uur|degrees|graden|kcal|kj|calories)\b)/y;
const OPENS_CLAUSE = /(?:^|[,;:(+&]|\b(?:and|or|with|plus|of|from|en|met|van) )[^a-z\d]*$/;
const ENDS_LINE = /[ x)]*$/y;
const JOINS_MEASURES = /^[ ()[/×*+~±-]*(?:(?:x|plus|a|van|to|tot)[ (]*)?$/;
const OF_ONE = / +(?:of +|van +)?(?:an?|een) /y;
const TRAILER = /(?: +(?:of(?: an?| the)?|an?|van een|x)(?= ))?/y;

function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

const LOOK_BACK = 12;

/** Whether only a separator or a bullet stands before this place. */
export const opensClause = (line: string, at: number): boolean =>
  OPENS_CLAUSE.test(line.slice(Math.max(0, at - LOOK_BACK), at));

const unitNamed = (word: string): ReturnType<typeof UNIT_NAMES.get> =>
  UNIT_NAMES.get(word) ??
  UNIT_NAMES.get(word.replace(/s$/, '')) ??
  UNIT_NAMES.get(word.replace(/(?<=[hsx])es$/, ''));

const CACHE_SIZE = 5000;

/** Most words open no measure, which is quicker to remember than to find out. */
const mayOpenMeasure = cached(
  (word) => !!matchAt(COUNT, `${word} 1`, 0) || word === 'up' || STANDS_FOR_ONE.test(word) || SIZES.has(word),
  CACHE_SIZE,
);

function measureAt(line: string, start: number, first: string): Measure | null {
  const number = matchAt(COUNT, line, start);
  if (!number && !((STANDS_FOR_ONE.test(first) || SIZES.has(first)) && opensClause(line, start))) return null;
  // Of a range the upper end counts.
  let count = number ? Math.max(valueOf(number[1] ?? ''), number[2] ? valueOf(number[2]) : 0) : 1;
  let end = start + (number?.[0].length ?? 0);
  if (!(count > 0 && count < Infinity) || matchAt(NO_COUNT, line, end)) return null;

  for (let next = matchAt(NEXT_WORD, line, end); next; next = matchAt(NEXT_WORD, line, end)) {
    const word = (next[1] ?? '').replace(/[. ]/g, '');
    const named = unitNamed(word);
    if (named && (number || STANDS_FOR_ONE.test(word)))
      return { start, end: end + next[0].length, count: count * named.size, unit: named.unit, isBare: false };
    const factor = SIZES.get(word);
    if (!factor) break;
    count *= factor;
    end += next[0].length;
  }
  if (!number) return null;
  // "0nion" and "7up" count nothing.
  const standsFree = !/^(?!x\b|x\d)[a-z\d-]/.test(line.slice(end, end + 2));
  const followsName =
    /\d/.test(number[0]) && /[ x]/.test(line.charAt(start - 1)) && matchAt(ENDS_LINE, line, end);
  return standsFree && (opensClause(line, start) || followsName)
    ? { start, end, count, unit: 'piece', isBare: true }
    : null;
}

/** The "can" of "14 oz can", which says what the measure before it is the size of. */
function containerAt(line: string, start: number): Measure | null {
  const next = matchAt(NEXT_WORD, line, start);
  const unit = unitNamed(next?.[1] ?? '')?.unit;
  if (!next || !unit || unit === 'gram' || unit === 'ml') return null;
  return { start, end: start + next[0].length, count: 1, unit, isBare: false };
}

/** Takes in the bracket that the quantity opened, its container, and the "of" before the food. */
function complete(line: string, quantity: Quantity): void {
  const isOpen = /[([][^)\]]*$/.test(line.slice(quantity.start, quantity.end));
  if (isOpen) quantity.end += matchAt(/(?: each)? ?[)\]]/y, line, quantity.end)?.[0].length ?? 0;
  const container = containerAt(line, quantity.end);
  if (container) quantity.measures.push(container);
  const end = container?.end ?? quantity.end;
  quantity.end = end + (matchAt(TRAILER, line, end)?.[0].length ?? 0);
}

/** The quantities in one line of text that has no capitals or accents. */
export function findQuantities(line: string): Quantity[] {
  const quantities: Quantity[] = [];
  for (const { index, 0: word } of line.matchAll(WORD_START)) {
    const last = quantities.at(-1);
    if ((last && index < last.end) || !mayOpenMeasure(word)) continue;
    const measure = measureAt(line, index, word);
    if (!measure) continue;
    const before = last?.measures.at(-1);
    const gap = line.slice(last?.end, index);
    if (last && before?.isBare && gap.length < (matchAt(OF_ONE, line, last.end)?.[0].length ?? 0)) {
      // "Half a cup" is one measure.
      last.measures.splice(-1, 1, { ...measure, start: before.start, count: before.count * measure.count });
      last.end = measure.end;
    } else if (last && JOINS_MEASURES.test(gap)) {
      last.measures.push(measure);
      last.end = measure.end;
    } else quantities.push({ start: index, end: measure.end, measures: [measure] });
  }
  for (const quantity of quantities) complete(line, quantity);
  return quantities;
}

/** The text with spaces in these places, so that the rest stays where it was. */
export const blanked = (text: string, spans: readonly Span[]): string =>
  spans.reduce(
    (rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
    text,
  );
