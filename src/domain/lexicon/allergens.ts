import { wordSet } from './wordList';

/** These say that the product holds an allergen, and not that it may. */
export const DECLARING_CUES =
  wordSet(`contain, contains, allergen, allergens, allergyadvice, bevat, allergeen,
  allergenen, allergeneninformatie, allergieinformatie`);

export const LAXATIVE = wordSet('laxative, laxerend');

const allergen = (names: string, sources: string): Record<'names' | 'sources', ReadonlySet<string>> => ({
  names: wordSet(names),
  sources: wordSet(sources),
});

/** Each allergen's names, with the other names and the ids of what accounts for it in a list. */
export const DECLARED = [
  allergen(
    'wheat, gluten, barley, rye, tarwe, gerst, rogge',
    `flour, pasta, bakery, spelt, kamut, oats, sourdough, malted-barley, malt-extract, soy-sauce, wheatsyrup,
    tarwestroop, tarwesiroop`,
  ),
  allergen(
    'milk, lactose, melk',
    `buttermilk, yoghurt, custard, ice-cream, milk-chocolate, condensed-milk, milk-powder, whey, cream, fresh-cheese,
    quark, whey-protein, milk-protein, butter, cheese, casein, whey-isolate`,
  ),
  allergen(
    'soy, soya, soja',
    'soybean, soy-flour, soy-drink, hydrolysed-soy, soy-sauce, tofu, lecithin, e322',
  ),
  allergen('celery, selderij, selder', 'celery-seasoning, celeriac, celeryseed, knolselderij, knolselder'),
  allergen(
    'egg, ei, eieren',
    'eier, eigeel, eiwit, kippenei, scharrelei, dooier, yolk, albumen, mayonnaise, mayonaise',
  ),
];
