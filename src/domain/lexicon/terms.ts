import { LANGUAGES, type Language } from '../language';
import type { DishRecipe } from './dish';
import { BREAD_AND_SWEETS } from './dishes/breadAndSweets';
import { SAVOURY_DISHES } from './dishes/savouryDishes';
import type { Food } from './food';
import { foodById, FOODS } from './foods';
import type { Role } from './wordList';
import { ADDITIVES } from './words/additives';
import { CONNECTIVES } from './words/connectives';
import { DESCRIPTIONS } from './words/descriptions';
import { FOREIGN_FOOD_NAMES, FOREIGN_WORDS } from './words/foreignWords';
import { GENERIC_WORDS } from './words/genericWords';
import { LOOK_ALIKES } from './words/lookAlikes';
import { OTHER_WORDS } from './words/otherWords';
import { PLAIN_FOODS } from './words/plainFoods';
import { STATEMENT_CUES } from './words/statementCues';

export type TermLanguage = Language | 'foreign' | 'shared';

export interface Meaning {
  /** The id of the food or word list. */
  id: string;
  role: Role;
  food: Food | null;
  dish: DishRecipe | null;
}

/** One name of the lexicon. */
export interface Term extends Meaning {
  /** The name without case, accents, spaces or hyphens, so that "melk poeder" is "melkpoeder". */
  key: string;
  language: TermLanguage;
  /** Whether it names an ingredient or a part of one, and does not just describe or link them. */
  isNoun: boolean;
}

export function keysOf(names: string): string[] {
  // Accents come apart here, and go with the spaces below.
  return names
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/ı/g, 'i')
    .replace(/[^a-z0-9,\u00e0-\u024f]+/g, '')
    .split(',');
}

/** Calls `visit` for every list of names in the lexicon, trigger foods first. */
export function visitNames(visit: (meaning: Meaning, names: string, language: TermLanguage) => void): void {
  const visitBoth = (meaning: Meaning, names: Record<Language, string>): void =>
    LANGUAGES.forEach((language) => visit(meaning, names[language], language));

  for (const food of FOODS) {
    const meaning: Meaning = { id: food.id, role: 'food', food, dish: null };
    visitBoth(meaning, food.names);
    const foreignNames = FOREIGN_FOOD_NAMES[food.id];
    if (foreignNames) visit(meaning, foreignNames, 'foreign');
  }
  for (const { id, role, names } of [
    ...GENERIC_WORDS,
    ...LOOK_ALIKES,
    ...PLAIN_FOODS,
    ...ADDITIVES,
    ...DESCRIPTIONS,
    ...CONNECTIVES,
    ...STATEMENT_CUES,
    ...OTHER_WORDS,
  ]) {
    visitBoth({ id, role, food: role === 'generic' ? (foodById('wheat') ?? null) : null, dish: null }, names);
  }
  for (const dish of [...BREAD_AND_SWEETS, ...SAVOURY_DISHES]) {
    visitBoth({ id: 'dish', role: 'dish', food: null, dish }, dish.names);
  }
  for (const { id, role, names } of FOREIGN_WORDS)
    visit({ id, role, food: null, dish: null }, names, 'foreign');
}

const NAME_START_LENGTH = 4;

const NOUN_ROLES: ReadonlySet<Role> = new Set(['food', 'generic', 'plain', 'form', 'vague', 'dish']);

let index: Map<string, Term> | undefined;
const longestByStart = new Map<string, number>();

/** Every name by its key. Built on first use, so that it costs nothing at start-up. */
export function termIndex(): ReadonlyMap<string, Term> {
  if (index) return index;
  const terms = new Map<string, Term>();
  visitNames(({ id, role, food, dish }, names, language) => {
    const isNoun = NOUN_ROLES.has(role);
    keysOf(names).forEach((key) => {
      const known = terms.get(key);
      if (!known) terms.set(key, { id, role, food, dish, key, language, isNoun });
      else if (known.language !== language) known.language = 'shared';
      const start = key.slice(0, NAME_START_LENGTH);
      if (key.length > (longestByStart.get(start) ?? 0)) longestByStart.set(start, key.length);
    });
  });
  return (index = terms);
}

/** Groups terms for a search by some part of their key. */
export function groupTerms<Part, Name extends { key: string }>(
  terms: readonly Name[],
  partOf: (key: string) => Part,
): Map<Part, Name[]> {
  const groups = new Map<Part, Name[]>();
  terms.forEach((term) => {
    const part = partOf(term.key);
    const group = groups.get(part);
    if (group) group.push(term);
    else groups.set(part, [term]);
  });
  return groups;
}

export const HEAD_LENGTH = 2;

let termsByHead: Map<string, Term[]> | undefined;

/** The names that start with these `HEAD_LENGTH` letters. */
export function termsWithHead(head: string): readonly Term[] | undefined {
  termsByHead ??= groupTerms([...termIndex().values()], (key) => key.slice(0, HEAD_LENGTH));
  return termsByHead.get(head);
}

/**
 * The length of the longest name that starts as this key does, so that a search for phrases can stop early.
 * Undefined for a key that is too short to tell.
 */
export function longestNameLike(key: string): number | undefined {
  if (key.length < NAME_START_LENGTH) return undefined;
  if (!index) termIndex();
  return longestByStart.get(key.slice(0, NAME_START_LENGTH)) ?? 0;
}

interface Ending {
  ending: string;
  stem: string;
}

/** Plurals, Dutch diminutives and inflections by their last letter, each with what it stands in for. */
const ENDINGS: Readonly<Record<string, readonly Ending[]>> = {
  s: [
    { ending: 's', stem: '' },
    { ending: 'es', stem: '' },
    { ending: 'ies', stem: 'y' },
    { ending: 'jes', stem: '' },
    { ending: 'tjes', stem: '' },
  ],
  n: [{ ending: 'en', stem: '' }],
  e: [
    { ending: 'je', stem: '' },
    { ending: 'tje', stem: '' },
    { ending: 'e', stem: '' },
  ],
};

/** The term for a key, or for its stem. */
export function findTerm(key: string): Term | undefined {
  const terms = index ?? termIndex();
  const exact = terms.get(key);
  if (exact || key.length < 4) return exact;
  const endings = ENDINGS[key.charAt(key.length - 1)];
  if (!endings) return undefined;
  for (let at = 0; at < endings.length; at++) {
    const { ending, stem } = endings[at] as Ending;
    if (!key.endsWith(ending) || key.length - ending.length < 3) continue;
    const term = terms.get(key.slice(0, -ending.length) + stem);
    if (!term || (ending === 'en' && term.language === 'en')) continue;
    if (ending === 'e' ? term.role === 'descriptor' : term.isNoun || term.role === 'other') return term;
  }
  return undefined;
}
