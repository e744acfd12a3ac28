import type { Food } from '../foods/catalogue';
import type { Language } from '../language';

export type Role =
  /** A trigger food. */
  | 'trigger'
  /** Wheat, unless another source is named with it: flour, pasta. */
  | 'generic'
  /** An ingredient that is no trigger. */
  | 'plain'
  /** A part or preparation of a food: powder, juice. */
  | 'form'
  /** Something with an open recipe: lasagne, sauce, vegetables. */
  | 'dish'
  | 'descriptor'
  | 'and'
  | 'glue'
  | 'heading'
  | 'cue'
  /** A real word that explains no ingredient. */
  | 'other';

export type TermLanguage = Language | 'foreign' | 'shared';

export interface Meaning {
  /** What rules call it: the id of a trigger, the kind of any other food, or the id of a word list. */
  id: string;
  role: Role;
  /** The record that has this name. */
  food: Food | null;
  /** The trigger food that it counts as. */
  trigger: Food | null;
}

/** One name in a dictionary. */
export interface Term extends Meaning {
  /** The name without case, accents, spaces or hyphens, so that "melk poeder" is "melkpoeder". */
  key: string;
  language: TermLanguage;
  /** Whether it names an ingredient or a part of one, and does not just describe or link them. */
  isNoun: boolean;
  /** A brand or other proper name, which counts only as it is spelled. */
  isBrand: boolean;
}

/** Words that are no food and are read alike, comma-separated. Spaces, hyphens and regular plurals do not matter. */
export interface WordList extends Partial<Record<TermLanguage, string>> {
  id: string;
  role: Role;
}

export type Terms = Map<string, Term>;

/** Comma-separated words, written as keys. */
export const wordSet = (words: string): ReadonlySet<string> => new Set(words.split(/,\s*/));

export function keysOf(names: string): string[] {
  // Accents come apart here, and go with the spaces below. Emoji stay.
  return names
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/ı/g, 'i')
    .replace(/&/g, 'and')
    .replace(/[^a-z0-9,\u00e0-\u024f\u2600-\u27bf\ud800-\udfff]+/g, '')
    .split(',');
}

const NOUN_ROLES: ReadonlySet<Role> = new Set(['trigger', 'generic', 'plain', 'form', 'dish']);
/** Of a plain food only one word is taken for a brand: "Brussels sprouts" is none. */
const BRAND = { plain: /^\s*[A-Z]\S*$/, product: /^\s*[A-Z]/, dish: /^\s*[A-Z]/ };

export function addTerms(terms: Terms, meaning: Meaning, names: string, language: TermLanguage): void {
  const { id, role, food, trigger } = meaning;
  const isNoun = NOUN_ROLES.has(role);
  const printed = food && /[A-Z]/.test(names) ? names.split(',') : [];
  keysOf(names).forEach((key, at) => {
    const known = terms.get(key);
    const isBrand = !!food && printed.length > 0 && BRAND[food.type].test(printed[at] ?? '');
    if (!known) terms.set(key, { id, role, food, trigger, key, language, isNoun, isBrand });
    else if (known.language !== language) known.language = 'shared';
  });
}

export const TERM_LANGUAGES = ['en', 'nl', 'shared', 'foreign'] as const;

export function termsOfLists(lists: readonly WordList[]): Terms {
  const terms: Terms = new Map();
  for (const list of lists) {
    const meaning = { id: list.id, role: list.role, food: null, trigger: null };
    for (const language of TERM_LANGUAGES) {
      const names = list[language];
      if (names) addTerms(terms, meaning, names, language);
    }
  }
  return terms;
}

/** A word or sign of a text. The parts of a compound word share its `start` and `end`. */
export interface Word {
  /** Only a 'word' is looked up, and a phrase may run across a 'hyphen'. */
  type: string;
  /** Without case or accents. */
  text: string;
  start: number;
  end: number;
  /** Null for a sign or an unknown word. */
  term: Term | null;
  isGuess: boolean;
}

/** Whether one of the words is in the set, in the form in which the dictionary lists it. */
export const hasWordOf = (set: ReadonlySet<string>, words: readonly Word[]): boolean =>
  words.some(({ term }) => term !== null && set.has(term.key));
