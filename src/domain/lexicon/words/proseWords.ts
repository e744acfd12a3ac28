// Ingredient lists have no verbs, articles or pronouns, so these words tell running text from a list. They
// are compared as printed, and may have another meaning in the lexicon.

/** Words of advice: the foods named with them are not in the product. */
export const ADVICE_WORDS = `add, alternative, boil, bring, chop, combine, fry, garnish, goes, handled, heat, need,
  pour, preheat, simmer, sprinkle, stir, substitute, whisk, alternatief, bak, breng, combineer, dezelfde, fruit,
  garneer, giet, ideaal, klop, kook, laat, meng, nodig, roer, snijd, snipper, strooi, strooien, toevoegen, verhit,
  verwarm`;

export const SENTENCE_WORDS = `a, an, are, be, been, can, for, has, have, into, is, it, ml, not, our, over, that,
  the, this, to, we, well, will, you, your, als, bij, dat, de, deze, die, dit, door, een, er, geen, hebben, heeft,
  het, je, jouw, kunt, naar, niet, om, ons, onze, ook, te, u, uw, voor, wij, worden, wordt, zelf, zijn`;
