import type { WordList } from '../wordList';

/** Everyday words that are one letter from a food, listed so that they are never repaired into it. */
export const OTHER_WORDS: readonly WordList[] = [
  {
    id: 'everyday',
    role: 'other',
    names: {
      en: `ample, anion, appeal, appellation, apply, bagged, baileys, barely, beach, beads, bears, beats,
        block, booth, bottled, break, breed, breeding, broad, brother, bulgarian, candidate, cheat, cheers,
        cheery, china, clean, create, currents, dream, flock, floor, froth, gates, graph, great, hears, heat,
        herbal, honest, hour, leaks, looks, macaron, manga, marina, mates, means, meets, merry, mile, milka,
        milky, mill, money, past, peace, pearly, perch, plump, poach, praising, primrose, rates, reach,
        reason, roommate, scream, season, sheet, shock, silk, silky, space, spell, spent, spilt, stack,
        stuck, sweat, tango, teach, tears, treat, union, update, validate, wears, weeks, what, wheel, years`,
      nl: `bieden, bijten, binnen, boden, bomen, boning, boren, boven, brand, breed, broer, daden,
        druipen, duiven, eerst, elke, erven, gieten, halver, hamer, haven, heren, kansen, kanten, kapel,
        keren, kerken, kerst, kiezen, koning, kramen, kranten, kruien, kruimen, kruisen, later, leren,
        lijnen, linnen, linten, lonen, namen, nieten, persen, pruik, renten, rozig, ruim, ruimen, sluiten,
        speelt, spel, speld, spuiten, stapel, tarief, tonen, veren, versen, waarden, welke, wonen, woning,
        zonen`,
    },
  },
];
