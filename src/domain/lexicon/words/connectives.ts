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
      en: `a, about, after, all, also, an, approx, are, as, at, b, bag, be, been, big, bottle, bowl, by,
        c, can, cl, contains less than, contains one or more, cup, d, dl, e, each, few, five, following,
        following ingredients, for, four, g, glass, gr, gram, handful, has, have, i, ii, iii, in, include,
        including, into, is, it, its, iv, k, kg, l, less, little, lots, max, maximum,
        may contain one or more, mg, min, minimum, ml, more, mug, my, natural ingredients, not, of, on, one,
        one or more, only, organic ingredients, other, other ingredients, our, oz, pack, packet, per,
        percent, plate, portion, pot, serving, side, some, spoon, spoonful, tablespoon, tbsp, teaspoon, than,
        that, the, these, this, three, tin, to, tsp, two, very, we, which, will, x, you, your`,
      nl: `aan, als, andere, be, beetje, beker, bevatten, bij, blik, blikje, bord, bordje, ca, circa, dan,
        dat, de, deze, die, dit, door, drie, een, eetlepel, fles, flesje, glaasje, glas, hand, handje, het,
        in, is, kom, kommetje, kop, kopje, lepel, max, maximaal, meer, mijn, min, minder, minimaal, minste,
        mok, na, niet, nl, o a, of, om, ongeveer, ook, op, overige, paar, pak, pakje, per, portie, pot,
        potje, schaaltje, snee, sneetje, sneetjes, te, ten, tenminste, theelepel, tot, twee, veel, via, vier,
        vijf, voor, waar, waarin, waaronder, waarvan, wat, weinig, wel, worden, wordt, zak, zakje, zijn`,
    },
  },
  {
    id: 'heading',
    role: 'heading',
    names: { en: 'ingredient, ingredients', nl: 'ingrediënt, ingrediënten, ingredients, samenstelling' },
  },
];
