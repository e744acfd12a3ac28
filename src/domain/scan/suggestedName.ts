import type { LabelMark, LabelReading } from '../labels/labelReading';
import { foldText } from '../text/foldText';

const MOST_INGREDIENTS = 3;
/** Shorter is a word such as "Organic". */
const SHORTEST_TITLE = 8;
const LONGEST_TITLE = 60;
const LONGEST_INGREDIENT = 32;

/** The word that opens a list, also as recognition garbles it. */
const HEADING = /\b[il1]?n[gc]r\S{2,6}nt\p{L}{0,3}/giu;
/** Words and the signs between them: no figures, colons or specks. */
const PLAIN_WORDS = /^\p{L}{2}[\p{L}\s'’&-]*$/u;
/** In nearly everything, so they tell no product from another. */
const BLAND = /^(water|suiker|sugar|(zee)?zout|(sea )?salt)$/;

/** The text with a sign in the place of each character that has one of these marks. */
function masked(
  text: string,
  marks: readonly LabelMark[],
  signs: Partial<Record<LabelMark['kind'], string>>,
): string {
  return marks.reduce((rest, { kind, start, end }) => {
    const sign = signs[kind];
    return sign ? rest.slice(0, start) + sign.repeat(end - start) + rest.slice(end) : rest;
  }, text);
}

const tidied = (text: string): string =>
  text
    .replace(/\d+(?:[.,]\s?\d+)?\s*%|[_*]/g, '')
    .replace(/-\s*\n\s*/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** What stands above the word "Ingredients", or else its last line, when that reads as a name. */
export function printedTitle({ title: lines, isList }: LabelReading): string | null {
  const before = isList ? lines : '';
  const title = [before, before.slice(before.lastIndexOf('\n') + 1)]
    .map((each) => tidied(each).replace(/^\(?[A-Z]{2}\b\W*|[\s.:,-]+$/g, ''))
    .find((each) => each.length <= LONGEST_TITLE && /^\p{Lu}/u.test(each) && PLAIN_WORDS.test(each));
  if (!title || title.length < SHORTEST_TITLE) return null;
  return title === title.toUpperCase() ? title.toLowerCase() : title;
}

/** "tomatoes, onion, carrot": without sub-lists, shares, or what was not understood. */
export function firstIngredients({ text, marks, isList }: LabelReading): string | null {
  if (!isList) return null;
  const legible = masked(text, marks, { leftOut: ',', unknown: '?' });
  let list = legible.slice(Math.max(0, legible.search(HEADING))).replace(HEADING, ',');
  // Inner brackets first.
  for (let depth = 0; depth < 3; depth += 1) list = list.replace(/[([{][^()[\]{}]*[)\]}]/g, '');
  const parts = list.includes(',') ? [list] : list.split('\n');
  const names = parts
    .flatMap((part) =>
      tidied(part)
        .toLowerCase()
        .split(/[,;:.([]/),
    )
    .map((name) => name.trim());
  const plain = [
    ...new Set(names.filter((name) => name.length <= LONGEST_INGREDIENT && PLAIN_WORDS.test(name))),
  ];
  const telling = plain.filter((name) => !BLAND.test(foldText(name)));
  return (telling.length >= MOST_INGREDIENTS ? telling : plain).slice(0, MOST_INGREDIENTS).join(', ') || null;
}

/** What a product without a name goes by. It follows the list, and so is never stored. */
export const suggestedName = (reading: LabelReading): string | null =>
  printedTitle(reading) ?? firstIngredients(reading);
