import type { Piece } from './piece';

const isENumber = ({ text }: Piece): boolean => /^e\d/.test(text);

/** The words as printed, in lower case, without percentage, allergen marks or an E-number before a name. */
export function printedToken(text: string, words: readonly Piece[]): string {
  const first =
    words.length > 1 && isENumber(words[0] as Piece) && !words.every(isENumber) ? words[1] : words[0];
  const printed = text.slice(first?.start, words[words.length - 1]?.end).toLowerCase();
  if (!/[^a-z ]| {2}/.test(printed)) return printed;
  return printed
    .replace(/[_*]|\d+(?:[.,]\d+)?\s*%/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}
