import { parseBarcode, withoutFiller } from '../barcodes/barcode';
import { CATALOGUE, namesOf } from '../foods/catalogue';
import { LANGUAGES } from '../language';
import { foldText } from '../text/foldText';
import type { Scan } from './scan';

export const MAX_SEARCH_LENGTH = 100;

/** Fewer digits are searched for as they were typed, since they may be a share or a weight. */
const PART_OF_A_BARCODE = /^\d{6,}$/;
/** A line's end, or a hyphen with the space that a line's end left. */
const WORD_BREAK = /[ _*]*(?:[-‐–\u00ad][ _*]*\r?\n|\r?\n|[-‐–] |\u00ad)[ _*]*/g;

/** A phone's keyboard types a curly apostrophe where a label may have a straight one. */
const wordsOf = (text: string): string[] =>
  foldText(text)
    .replace(/[‘’]/g, "'")
    .split(/[ ,;()]+/)
    .filter(Boolean);

/**
 * Each word once, since a search reads this for every scan: as printed, without the signs around it, and joined
 * across a break. A space at either end lets a search ask for whole words.
 */
export function searchTextOf({
  productName,
  barcode,
  ingredientsText,
}: Pick<Scan, 'productName' | 'barcode' | 'ingredientsText'>): string {
  const joined = ingredientsText.replace(WORD_BREAK, '');
  const words = wordsOf(
    [productName, barcode, ingredientsText, joined !== ingredientsText ? joined : ''].join(' '),
  );
  const bare = words.flatMap((word) => (/[^a-z\d]/.test(word) ? (word.match(/\p{L}{2,}/gu) ?? []) : []));
  return ` ${[...new Set([...words, ...bare])].join(' ')} `;
}

/** A piece of text that a scan's search text must hold, or several of which one will do. */
export type Term = string | readonly string[];

export interface Search {
  terms: readonly Term[];
  /** A scan that has all of these too is left out. */
  except?: readonly Term[];
}

/** The word itself, and the words that start with another form of the food that it names: "uien" for "ui". */
function formsOf(word: string): string[] {
  const names = CATALOGUE.filter(({ record }) => record.en.includes(word) || record.nl?.includes(word))
    .flatMap((food) => LANGUAGES.map((language) => namesOf(food, language)))
    .find((list) => list.includes(word));
  const forms = (names ?? []).filter((name) => name !== word && name.includes(word) && !name.includes(' '));
  const shortest = forms.filter((form) => !forms.some((other) => other !== form && form.startsWith(other)));
  return [` ${word} `, ...shortest.map((form) => ` ${form}`)];
}

function barcodeTermOf(typed: string): Term | null {
  const barcode = parseBarcode(typed);
  const digits = withoutFiller(typed);
  const part = PART_OF_A_BARCODE.test(digits) ? [digits] : [];
  const terms = 'key' in barcode ? [barcode.key, barcode.twinKey ?? [], part].flat() : part;
  return terms.length > 0 ? terms : null;
}

/** What a keyboard or pasting adds: quotes, long dashes, a closing full stop, and marks that don't show. */
const withoutTypingMarks = (typed: string): string =>
  typed
    .replace(/\p{Cf}/gu, '')
    .replace(/[`´]/g, "'")
    .replace(/["“”„\u2010-\u2015]|\.+(?=\s|$)/g, ' ');

/** What was typed, as searches that find no scan twice: whole words first, then their starts, then any part. */
export function searchesFor(typed: string): Search[] {
  const text = typed.slice(0, MAX_SEARCH_LENGTH);
  const barcode = barcodeTermOf(text);
  const words = wordsOf(withoutTypingMarks(text));
  if (barcode || words.length === 0) return [{ terms: barcode ? [barcode] : [] }];

  const whole = words.map(formsOf);
  const starts = words.map((word, at) => [
    ` ${word}`,
    ...(whole[at] ?? []).filter((form) => !form.startsWith(` ${word}`)),
  ]);
  // The plain words come first, because they rule most scans out at little cost.
  return [
    { terms: [...words, ...whole] },
    { terms: [...words, ...starts], except: whole },
    { terms: words, except: starts },
  ];
}
