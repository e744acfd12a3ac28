import type { Measure } from './findQuantities';
import type { Unit } from './units';

/** A part of what a line asks for. */
export interface Portion {
  count: number;
  unit: Unit;
  /** Whether it is the size of a tin, liquid included. */
  isTinned: boolean;
}

const ADDS = /(?:\b(?:plus|and|en)|\+)(?: (?:an|another|extra|additional|nog))* *$/;
const POUNDS_AND_OUNCES = /(?:lb|pound)s?\.? \d+ ?o/;
const UP_TO = /^ ?(?:-|to|tot) ?$/;
/** "1 cup juice (from 2 lb apples)" says where it came from. */
const NAMES_SOURCE = /\b(?:from|uit)\b/;
const EACH_BEFORE = /\b(?:a|each|elk)\b[^a-z]*$/;
const EACH_AFTER = /^[^a-z]*(?:each|apiece|elk|per stuk)\b/;

const isExact = ({ unit }: Pick<Portion, 'unit'>): boolean => unit === 'gram' || unit === 'ml';

/** How many times a size counts: twice in "2 x 400 g" and "2 tins (400 g)", once in "2 carrots (200 g)". */
function timesOf(line: string, { count, unit }: Portion, gap: string, size: Measure, next?: Measure): number {
  const isAdjacent = !/[a-wyz]/.test(gap);
  if (EACH_BEFORE.test(gap) || EACH_AFTER.test(line.slice(size.end))) return count;
  if (unit === 'piece' && isAdjacent && next) return count;
  // In "½ tin (200 g)" the weight may be that of the half.
  return unit === 'tin' || unit === 'pack' || (unit === 'piece' && isAdjacent) ? Math.max(count, 1) : 1;
}

/** What the measures of one food come to. Of two ways to say the same, a weight is the better. */
export function totalOf(line: string, measures: readonly Measure[]): Portion[] {
  const isTinned = measures.some(({ unit }) => unit === 'tin');
  const parts: Portion[] = [];
  measures.forEach((measure, at) => {
    const { count, unit } = measure;
    const last = parts.at(-1);
    const gap = line.slice(measures[at - 1]?.end, measure.start);
    const goesOn = at === 1 && POUNDS_AND_OUNCES.test(line.slice(measures[0]?.start, measure.end));
    if (!last || goesOn || ADDS.test(gap)) parts.push({ count, unit, isTinned });
    else if (!isExact(measure) || NAMES_SOURCE.test(gap)) return;
    else if (!isExact(last))
      Object.assign(last, { unit, count: count * timesOf(line, last, gap, measure, measures[at + 1]) });
    else if (last.unit === unit && UP_TO.test(gap)) last.count = Math.max(last.count, count);
    else if (last.unit === 'ml' && unit === 'gram') Object.assign(last, { unit, count });
  });
  return parts;
}
