import type { WordList } from '../wordList';

/** Everyday words that are one letter from a food, listed so that they are never repaired into it. */
export const OTHER_WORDS: readonly WordList[] = [
  {
    id: 'everyday',
    role: 'other',
    names: {
      en: `ample, anion, appeal, appellation, applet, apply, arley, bagged, baileys, barely, barney,
        beach, beads, beams, bears, beats, berth, block, booth, bottled, break, breed, breeding, broad,
        brother, bulgarian, candidate, cashed, cashier, cheat, cheers, cheery, cherish, china, clean, crease,
        create, currents, dares, deans, drape, dread, dream, flock, floor, froth, gaelic, gates, graph,
        great, grope, hears, heat, herbal, honest, hour, jeans, leaks, leaky, leans, lentic, looks, macaron,
        manga, marina, mates, means, meets, merry, mile, milka, milky, mill, money, parley, past, peace,
        pearly, perch, phoney, plumb, plump, poach, praising, primrose, prone, prude, rates, reach, reason,
        roommate, scream, season, seeks, sheet, shock, silk, silky, sleek, space, spell, spent, spilt, spite,
        stack, stuck, sweat, tango, teach, tears, tread, treat, union, update, validate, wears, weeks, what,
        wheal, wheel, whet, whew, years`,
      nl: `bieden, bijten, binnen, boden, bomen, boning, boren, boven, brand, breed, broer, daden,
        druipen, duiven, eerst, elke, erven, gieten, halver, hamer, haven, heren, kansen, kanten, kapel,
        keren, kerken, kerst, kiezen, koning, kramen, kranten, kruien, kruimen, kruisen, later, leren,
        lijnen, linnen, linten, lonen, namen, nieten, persen, pruik, renten, rozig, ruim, ruimen, sluiten,
        speelt, spel, speld, spuiten, stapel, tarief, tonen, veren, versen, waarden, welke, wonen, woning,
        zonen`,
    },
  },
];
