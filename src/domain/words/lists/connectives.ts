import type { WordList } from '../term';

/** The small words between ingredients. */
export const CONNECTIVES: readonly WordList[] = [
  {
    id: 'and',
    role: 'and',
    en: 'and, or, plus, with',
    nl: 'en, met, plus',
  },
  {
    id: 'from',
    role: 'glue',
    en: 'containing, derived from, from, made from',
    nl: 'afkomstig van, bevattende, op basis van, uit, van',
  },
  {
    id: 'glue',
    role: 'glue',
    en: `a, about, after, all, also, amount, an, approx, are, as, at, b, bag, be, been, being, big,
      bottle, bowl, bunch, by, c, can, cl, consist, consisting, contains less than, contains one or more,
      cup, d, dash, dl, drop of, during, e, each, else, except, few, five, following,
      following ingredients, for, found, four, g, glass, gr, gram, handful, has, have, here, hint, his, i,
      identical, if, ii, iii, in, include, includes, including, inhibit, into, is, it, its, IU, iv, just,
      k, kg, knob, l, lb, less, little, lots, make, max, maximum, may, may contain one or more, mcg, mg,
      min, minimum, minute, ml, months, more, mug, my, natural ingredients, not, nothing, of, on, once, one,
      one or more, only, organic ingredients, other, other ingredients, our, out, over, oz, pack, packet,
      per, percent, pinch, pint, plate, portion, pot, ppm, processing, reconstitute, same, serving, side,
      some, splash, spoon, spoonful, sprig, stabilise, stabilize, sufficient, tablespoon, tbsp, teaspoon,
      than, that, the, their, them, then, these, they, this, those, three, tin, to, to taste, tsp, two,
      under, use, using, variety, vary, very, way, we, when, which, will, within, x, you, your`,
    nl: `aan, al, alleen, als, andere, b v, be, beetje, beetjes, behalve, beker, bevatten, bij,
      bijvoorbeeld, blik, blikje, bord, bordje, bosje, bussel, busseltje, ca, circa, daarna, dag,
      dagelijks, dagen, dan, dat, de, deze, die, dit, door, drie, dus, een, eetlepel, eetlepels, enkel,
      er, eventueel, fles, flesje, gedurende, glaasje, glas, hand, handje, handvol, het, in, inclusief,
      is, je, keuze, kilo, klont, klontje, koffielepel, koffielepels, kom, kommetje, kop, kopje, krop,
      laten, lepel, liter, max, maximaal, mee, meer, mespunt, mespuntje, mijn, min, minder, minimaal,
      minste, minuten, mok, na, naar, naar smaak, niet, nl, nog, nummer, nummers, o a, of, om, onder,
      ongeveer, ons, onze, ook, op, overige, paar, pak, pakje, per, percentage, percentages, portie, pot,
      potje, rol, schaaltje, scheut, scheutje, snee, sneetje, sneetjes, snuf, snufje, snuifje, soms,
      takje, takjes, te, ten, tenminste, theelepel, theelepels, tot, tussen, twee, uitsluitend, uw,
      van nature, veel, via, vier, vijf, volume, volumes, voor, waar, waarbij, waarin, waaronder, waarvan,
      wat, weinig, wel, worden, wordt, zak, zakje, zeer, zich, zijn, zoals`,
  },
  {
    // This includes what is left of the word when a photo cuts off its start.
    id: 'heading',
    role: 'heading',
    en: 'gredients, ingredient, ingredients, redients',
    nl: 'grediënten, ingrediënt, ingrediënten, ingredients, rediënten, samenstelling',
  },
];
