import { numericQuantity } from 'numeric-quantity';

const counted = (words: string): [string, number][] => words.split(' ').map((word, at) => [word, at + 1]);

const COUNTING = [
  'one two three four five six seven eight nine ten eleven twelve',
  'een twee drie vier vijf zes zeven acht negen tien elf twaalf',
];

const NUMBER_WORDS = new Map([
  ...COUNTING.flatMap(counted),
  ...Object.entries({
    a: 1,
    an: 1,
    dozen: 12,
    dozijn: 12,
    fifteen: 15,
    vijftien: 15,
    twenty: 20,
    twintig: 20,
  }),
  ...Object.entries({ half: 0.5, halve: 0.5, anderhalf: 1.5, anderhalve: 1.5, driekwart: 0.75 }),
  ...Object.entries({
    third: 1 / 3,
    thirds: 1 / 3,
    derde: 1 / 3,
    quarter: 0.25,
    quarters: 0.25,
    kwart: 0.25,
  }),
]);

// V8 unrolls a repeat of up to three, which makes an expression far slower to compile.
const FRACTION = '(?:[¼-¾⅐-⅞]|\\d{1,4} ?[/⁄] ?\\d{1,4}(?!\\d))';
const FIGURE = `\\d{1,4}(?: (?:and|&|en) | {1,4}|-|(?=\\D))${FRACTION}|${FRACTION}|\\d{1,5}(?:[.,]\\d{1,4})?|\\.\\d{1,4}`;
const WORD = `(?:${[...NUMBER_WORDS.keys()].join('|')})\\b`;
const AND_A_HALF = / (?:and a half|en een hal(?:f|ve))/;
const TIMES = ' (?:dozen|dozijn|half|halve|thirds?|derde|quarters?|kwart)\\b';

/** A regular expression for a number as cooks write it: 1½, 1 1/2, 0,5, three quarters, anderhalve. */
export const NUMBER = `(?:${FIGURE}|${WORD})(?:${AND_A_HALF.source}|(?: a)?${TIMES})?`;

export const WHOLE_NUMBER = `\\d+|(?:${COUNTING.join(' ').replaceAll(' ', '|')})\\b`;

/** Both languages mark thousands and decimals, each with the other's sign, so the digits decide. */
const withDecimalPoint = (figure: string): string =>
  figure.replace(/^([1-9]\d?)[.,](\d{3})$/, '$1$2').replace(',', '.');

/** The value of a text that `NUMBER` matches. */
export function valueOf(number: string): number {
  if (/^\d+$/.test(number)) return Number(number);
  if (AND_A_HALF.test(number)) return valueOf(number.replace(AND_A_HALF, '')) + 0.5;
  const plain = number.replace(/ (?:and|&|en) |-/, ' ');
  if (!/[a-z]/.test(plain)) return numericQuantity(withDecimalPoint(plain));
  return plain
    .split(' ')
    .reduce((product, part) => product * (NUMBER_WORDS.get(part) ?? numericQuantity(part)), 1);
}
