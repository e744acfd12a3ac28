import type { Language } from '../language';

export type Role =
  /** A trigger food. */
  | 'food'
  /** Wheat, unless another source is named with it: flour, pasta. */
  | 'generic'
  /** An ingredient that is no trigger. */
  | 'plain'
  /** A part or preparation of a food: powder, juice. */
  | 'form'
  /** Something with an open recipe: sauce, soup. */
  | 'vague'
  /** A dish whose usual recipe is known. */
  | 'dish'
  | 'descriptor'
  | 'and'
  | 'glue'
  | 'heading'
  | 'cue'
  /** A real word that explains no ingredient. */
  | 'other';

/** Words that are read alike. Spaces and hyphens in a name do not matter, and regular plurals are implied. */
export interface WordList {
  id: string;
  role: Role;
  /** Comma-separated. */
  names: Record<Language, string>;
}

/** Comma-separated words, written as the reader holds them: without case, accents or spaces. */
export const wordSet = (words: string): ReadonlySet<string> => new Set(words.split(/,\s*/));
