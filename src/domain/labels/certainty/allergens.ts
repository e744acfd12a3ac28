import { wordSet } from '../../words/term';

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
    `flour, pasta, noodles, bread, biscuit, spelt, kamut, oats, sourdough, malted-barley, malt-extract, soySauce, wheatsyrup,
    tarwestroop, tarwesiroop`,
  ),
  allergen(
    'milk, dairy, lactose, melk, koemelk, zuivel',
    `buttermilk, yoghurt, custard, ice-cream, milk-chocolate, condensed-milk, milk-powder, whey, cream, fresh-cheese,
    quark, whey-protein, milk-protein, butter, cheese, casein, whey-isolate`,
  ),
  allergen(
    'soy, soya, soja',
    'soybean, soy-flour, soy-drink, hydrolysed-soy, soySauce, tofu, lecithin, e322',
  ),
  allergen('cashew, cashews, cashewnut, cashewnoot, cashewnoten', 'nut, noten'),
  allergen('pistachio, pistachios, pistachionut, pistache, pistachenoot, pistachenoten', 'nut, noten'),
  allergen('lupin, lupine', 'lupin'),
  allergen('celery, selderij, selder', 'celery-seasoning, celeriac, celeryseed, knolselderij, knolselder'),
  allergen(
    'egg, ei, eieren',
    'eier, eigeel, eiwit, kippenei, scharrelei, dooier, yolk, albumen, mayonnaise, mayonaise',
  ),
];
