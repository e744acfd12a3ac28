import type { WordList } from '../wordList';

/** Everyday words that are one letter from a food, listed so that they are never repaired into it. */
export const OTHER_WORDS: readonly WordList[] = [
  {
    id: 'everyday',
    role: 'other',
    names: {
      en: `ample, appeal, applet, apply, bagged, barely, beach, beads, beams, bears, beats, berth, block,
        booth, bottled, break, breed, broad, brother, cashed, cashier, cheat, cheers, cheery, cherish, clean,
        crease, create, dares, deans, drape, dread, dream, flock, floor, froth, gaelic, gates, graph, great,
        grope, hears, heat, herbal, honest, hour, jeans, leaks, leaky, leans, lentic, looks, manga, mates,
        means, meets, merry, mile, milky, mill, money, parley, past, peace, pearly, perch, phoney, plumb,
        plump, poach, praising, prone, prude, rates, reach, reason, scream, season, seeks, sheet, shock,
        silk, silky, sleek, smelt, space, spell, spent, spilt, spite, stack, stuck, sweat, tango, teach,
        tears, tread, treat, union, wears, weeks, what, wheal, wheel, whet, whew, years`,
      nl: `bieden, bijten, binnen, boden, bomen, boning, boren, boven, brand, breed, broer, daden,
        druipen, duiven, eerst, elke, erven, gieten, halver, hamer, haven, heren, kansen, kapel, keren,
        kerken, kerst, kiezen, koning, kramen, kranten, kruien, kruimen, kruisen, later, leren, lijnen,
        linnen, linten, lonen, namen, nieten, persen, pruik, renten, rozig, ruim, ruimen, sluiten, speelt,
        spel, speld, spuiten, stapel, tarief, tonen, veren, versen, waarden, welke, wonen, woning, zonen`,
    },
  },
];
