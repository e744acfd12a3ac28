import { wordSet } from './term';

// How Dutch and English words are built, and how they are misread.

/** The short names that can be part of a compound. Others turn up inside too many words. */
export const SHORT_PARTS = wordSet(
  'ui, ei, kan, met, van, and, oil, fat, rye, oat, soy, fig, egg, ijs, wok, jus, pap',
);

/** What Dutch puts between the parts of a compound, or after them, by first letter. */
export const COMPOUND_LINKS: Readonly<Record<string, readonly string[]>> = {
  s: ['', 's'],
  n: ['', 'n'],
  e: ['', 'e', 'en'],
  j: ['', 'je', 'jes'],
  t: ['', 'tje', 'tjes'],
};

/** A word that is also the plural ending of the word before it: "ui en" is not "uien". */
export const LIKE_AN_ENDING = wordSet('en');

/** After a number these measure the next word, and are no part of it. */
export const MEASURES = wordSet('g, gr, gram, kg, ml, cl, l, oz, lb');

/** Trigger names under five letters that no unrelated word holds. */
export const TELLING_SHORT_NAMES = wordSet('melk, milk, uien, whey, soja, prei');

/** Short names that only tell at the end of a word: "tropeaui", but not a word cut short, such as "bosfrui". */
export const TELLING_ENDINGS: ReadonlyMap<string, RegExp> = new Map([['ui', /^[a-z]{3,}[^cqrsz]ui$/]]);

/** Names that mean wheat at the end of an unknown word: "patisseriebloem", "quichedeeg". */
export const TELLING_HEADS = wordSet('bloem, deeg, brood, pasta, noedels');

/** Trigger names that labels seldom print and everyday words come close to. Nothing is guessed to be one. */
export const NEVER_GUESSED = wordSet(`emmer, durum, farro, graham, maida, besan, chana, humus, kamut, morel,
  morellen, kroten, kwets, kriek, nashi, santen, paneer, penne, panko, matzo, matze, dough, gries, kruim, koekje,
  koekjes, bagel, broden, bolletje, pastry, sultana, krent, peulen, zwammen, bramble, stock, broth, gravy, fond`);

/** What text recognition prints, and what stood there. */
export const LOOK_ALIKE_LETTERS = { l: 'i', i: 'l', rn: 'm', m: 'rn', ii: 'u' };
/** Longer words have these repaired as any other slip. */
export const SHORT_LOOK_ALIKE_LETTERS = { ...LOOK_ALIKE_LETTERS, c: 'e', t: 'l' };
export const LOOK_ALIKE_SIGNS: Readonly<Record<string, string>> = {
  0: 'o',
  3: 'e',
  4: 'a',
  5: 's',
  8: 'b',
  9: 'g',
  '@': 'a',
  $: 's',
};

/** "Glucose/fructose syrup" and "glucose - fructosestroop" name one syrup, and no pure fructose. */
export const PAIRED_NAME = { first: 'glucose', afterSlash: /^fructose/, afterDash: /^fructoses/ };
