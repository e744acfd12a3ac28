import type { Term } from './term';

const MIN_STEM_LENGTH = 3;

interface Ending {
  /** Matches the end of the word, and `stem` replaces that. */
  ending: RegExp;
  stem: string;
  /** Which words take it. */
  fits: (term: Term) => boolean;
}

const isCountable = ({ isNoun, role }: Term): boolean => isNoun || role === 'other';
const isDutch = (term: Term): boolean => isCountable(term) && term.language !== 'en';
const isAdjective = ({ role }: Term): boolean => role === 'descriptor';

const DIMINUTIVES: readonly Ending[] = [
  { ending: /jes?$/, stem: '', fits: isCountable },
  { ending: /[tp]jes?$/, stem: '', fits: isCountable },
  // "balletje", "slaatje"
  { ending: /(.)\1e(?:tj|k)es?$/, stem: '$1', fits: isDutch },
  { ending: /([aou])\1tjes?$/, stem: '$1', fits: isCountable },
  // Flemish: "pintke", "koekske"
  { ending: /[es]?kes?$/, stem: '', fits: isDutch },
];

/** Plurals, diminutives and the -e of Dutch adjectives, by their last letter. */
const ENDINGS: Readonly<Record<string, readonly Ending[]>> = {
  s: [
    { ending: /s$/, stem: '', fits: isCountable },
    { ending: /es$/, stem: '', fits: isCountable },
    { ending: /ies$/, stem: 'y', fits: isCountable },
  ],
  n: [
    { ending: /en$/, stem: '', fits: isDutch },
    // "kroketten", "tomaten"
    { ending: /(.)\1en$/, stem: '$1', fits: isDutch },
    { ending: /([aeou])([^aeiou])en$/, stem: '$1$1$2', fits: isDutch },
  ],
  e: [{ ending: /e$/, stem: '', fits: isAdjective }],
};

const MAY_BE_DIMINUTIVE = /[jk]es?$/;

function endingsOf(word: string): readonly Ending[] | undefined {
  const endings = ENDINGS[word.charAt(word.length - 1)];
  return endings && MAY_BE_DIMINUTIVE.test(word) ? [...endings, ...DIMINUTIVES] : endings;
}

/** The term of which a word is an inflected form. */
export function findInflected(word: string, terms: ReadonlyMap<string, Term>): Term | undefined {
  const endings = word.length > MIN_STEM_LENGTH ? endingsOf(word) : undefined;
  if (!endings) return undefined;
  for (let at = 0; at < endings.length; at++) {
    const { ending, stem, fits } = endings[at] as Ending;
    const key = word.replace(ending, stem);
    const term = key !== word && key.length >= MIN_STEM_LENGTH ? terms.get(key) : undefined;
    if (term && fits(term)) return term;
  }
  return undefined;
}

/** What the word could be a plural or a diminutive of. */
export const stemsOf = (word: string): string[] =>
  (endingsOf(word) ?? [])
    .filter(({ ending, fits }) => fits !== isAdjective && ending.test(word))
    .map(({ ending, stem }) => word.replace(ending, stem));

export const isInflectionOf = (word: string, key: string): boolean =>
  word[0] === key[0] && word.length > key.length && stemsOf(word).includes(key);
