import type { WordList } from '../wordList';

/** The small words between ingredients. */
export const CONNECTIVES: readonly WordList[] = [
  {
    id: 'and',
    role: 'and',
    names: { en: 'and, or, plus, with', nl: 'en, met, plus' },
  },
  {
    id: 'from',
    role: 'glue',
    names: {
      en: 'containing, derived from, from, made from',
      nl: 'afkomstig van, bevattende, op basis van, uit, van',
    },
  },
  {
    id: 'glue',
    role: 'glue',
    names: {
      en: `a, about, after, all, also, amount, an, approx, are, as, at, b, bag, be, been, being, big, bottle,
        bowl, by, c, can, cl, consist, consisting, contains less than, contains one or more, cup, d, dash,
        dl, e, each, else, except, f, few, five, following, following ingredients, for, found, four, g,
        glass, gr, gram, h, handful, has, have, here, hint, his, i, identical, if, ii, iii, in, include,
        includes, including, inhibit, into, is, it, its, iv, j, just, k, kg, l, less, little, lots, m, make,
        max, maximum, may, may contain one or more, mg, min, minimum, ml, months, more, mug, my, n,
        natural ingredients, not, nothing, o, of, on, once, one, one or more, only, organic ingredients,
        other, other ingredients, our, out, over, oz, p, pack, packet, per, percent, plate, portion, pot,
        processing, q, r, reconstitute, s, same, serving, side, some, spoon, spoonful, stabilise, stabilize,
        sufficient, t, tablespoon, tbsp, teaspoon, than, that, the, their, them, then, these, they, this,
        three, tin, to, tsp, two, use, using, v, variety, vary, very, w, way, we, when, which, will, within,
        x, you, your, z`,
      nl: `aan, al, alleen, als, andere, b v, be, beetje, behalve, beker, bevatten, bij, bijvoorbeeld, blik,
        blikje, bord, bordje, ca, circa, daarna, dag, dagelijks, dagen, dan, dat, de, deze, die, dit, door,
        drie, dus, een, eetlepel, enkel, er, eventueel, f, fles, flesje, gedurende, glaasje, glas, h, hand,
        handje, het, in, inclusief, is, j, je, keuze, kilo, kom, kommetje, kop, kopje, laten, lepel, liter,
        m, max, maximaal, mee, meer, mijn, min, minder, minimaal, minste, minuten, mok, n, na, naar, niet,
        nl, nog, nummer, nummers, o, o a, of, om, onder, ongeveer, ons, onze, ook, op, overige, p, paar, pak,
        pakje, per, percentage, percentages, portie, pot, potje, q, r, s, schaaltje, snee, sneetje, sneetjes,
        soms, t, te, ten, tenminste, theelepel, tot, tussen, twee, u, uitsluitend, uw, v, van nature, veel,
        via, vier, vijf, volume, volumes, voor, w, waar, waarbij, waarin, waaronder, waarvan, wat, weinig,
        wel, worden, wordt, z, zak, zakje, zeer, zich, zijn, zoals`,
    },
  },
  {
    id: 'heading',
    role: 'heading',
    names: { en: 'ingredient, ingredients', nl: 'ingrediënt, ingrediënten, ingredients, samenstelling' },
  },
];
