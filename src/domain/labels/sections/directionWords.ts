// Ingredient lists have no verbs, articles or pronouns, so these words tell running text from a list. They
// are compared as printed. Each is also a name in the dictionary, so that none is repaired into a food.

/** Words of advice: the foods named with them are not in the product. */
export const ADVICE_WORDS = `add, alternative, arrange, bake, beat, blend, boil, bring, brush, chop, combine, cook, cover, cut, dip, drain, drizzle, empty, fry,
  garnish, goes, grill, handled, heat, leave, melt, microwave, mix, need, place, pour, preheat, remove, rinse,
  roast, season, serve, simmer, soak, spread, sprinkle, stir, substitute, toss, transfer, whisk, alternatief, bak, bakken, bestrijk, bestrooi, braad, breng,
  combineer, dezelfde, doe, fruit, garneer, giet, ideaal, klop, koken, kook, laat, leg, meng, nodig, roer, schep,
  smelt, snijd, snipper, spoel, strooi, strooien, toevoegen, verdeel, verhit, verwarm, verwijder, voeg, zet`;

export const SENTENCE_WORDS = `a, an, are, be, been, can, degrees, for, has, have, into, is, it, ml, min, minute, minutes, not, our, over, that,
  the, then, this, to, until, we, well, will, you, your, als, bij, dan, dat, de, deze, die, dit, door, een, er, geen, graden, hebben, heeft,
  het, je, jouw, kunt, minuten, naar, niet, om, ons, onze, ook, te, u, uw, voor, wij, worden, wordt, zelf, zijn`;
