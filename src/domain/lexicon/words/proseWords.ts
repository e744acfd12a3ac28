// Ingredient lists have no verbs, articles or pronouns, so these words tell running text from a list. They
// are compared as printed, and may have another meaning in the lexicon.

/** What only a cooking instruction says. */
export const INSTRUCTION_WORDS = `add, boil, bring, chop, combine, fry, garnish, goes, heat, need, never, pour,
  preheat, served, simmer, sprinkle, stir, whisk, bak, breng, combineer, fruit, garneer, giet, klop, kook, laat, meng,
  nodig, roer, snijd, snipper, strooi, toevoegen, verhit, verwarm`;

export const SENTENCE_WORDS = `a, alternative, an, are, be, been, can, for, great, has, have, into, is, it, mix, ml, not,
  our, over, substitute, that, the, this, to, we, well, will, you, your, alternatief, als, bij, dat, de, deze, dezelfde, die, dit,
  door, een, er, geen, hebben, heeft, het, ideaal, je, jouw, kunt, naar, niet, om, ons, onze, ook, te, u, uw, voor, wij,
  worden, wordt, zelf, zijn`;
