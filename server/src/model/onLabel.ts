/** A shorter name stands inside too many other words: "suiker" holds no "ui". */
const MIN_LETTERS_INSIDE_WORD = 4;
const PLURAL = /(?<=..)(en|e?s)$/;
/** "uit" and "uitgelekt" only begin like an onion. */
const DUTCH_OUT = /^uit(?!je)/;

const fold = (word: string): string => word.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

const wordsOf = (text: string): string[] => text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** As whole words, wherever the label happens to break them ("knof-look"). */
function standsWhole(labelWords: readonly string[], wanted: string): boolean {
  return labelWords.some((_, start) => {
    let run = '';
    for (let next = start; next < labelWords.length && run.length < wanted.length; next++) {
      run += labelWords[next];
    }
    return run === wanted;
  });
}

function isPartOf(word: string, part: string): boolean {
  if (word === part || word.replace(PLURAL, '') === part || word === part.replace(PLURAL, '')) return true;
  if (part.length >= MIN_LETTERS_INSIDE_WORD) return word.includes(part);
  const isCompound = part.length > 1 && word.length >= part.length + 3 && !DUTCH_OUT.test(word);
  return isCompound && (word.startsWith(part) || word.endsWith(part));
}

/**
 * The name under which to show an ingredient that the model named, or null when the label lacks it.
 * For part of a word ("knoflook") it is the label's own word ("knoflookpoeder"), so a wrong split shows.
 */
export function nameOnLabel(token: string, label: string): string | null {
  const parts = wordsOf(token).map(fold);
  if (parts.length === 0) return null;
  if (standsWhole(wordsOf(label).map(fold), parts.join(''))) return token;

  const printed = wordsOf(label.replace(/-\s*\n\s*/g, ''));
  const words = printed.map(fold);
  const start = words.findIndex((_, at) => parts.every((part, n) => isPartOf(words[at + n] ?? '', part)));
  return start < 0 ? null : printed.slice(start, start + parts.length).join(' ');
}
