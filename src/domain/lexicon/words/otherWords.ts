import type { WordList } from '../wordList';

/** Everyday words that are one letter from a food, listed so that they are never repaired into it. */
export const OTHER_WORDS: readonly WordList[] = [
  {
    id: 'everyday',
    role: 'other',
    names: {
      en: `ample, anion, appeal, appellation, apply, bagged, baileys, barely, beach, beads, bears, beats,
        block, booth, bottled, break, breed, breeding, bring, broad, brook, broom, brother, bulgarian,
        candidate, cheat, cheers, cheery, china, clean, create, current, currents, dream, flock, floor,
        froth, gates, graph, great, handled, hears, heat, herbal, honest, hoping, hour, insulin, leach,
        leaks, looks, macaron, manga, marina, mates, means, meet, meets, merry, mile, milka, milky, mill,
        model, money, moral, pantry, past, peace, pearly, penny, perch, plump, poach, praising, primrose,
        rates, reach, reading, reason, roommate, safer, scream, season, shallow, shock, silk, silky, space,
        spell, spent, spilt, stack, stuck, sultan, sweat, tango, teach, tears, tracker, treat, union,
        update, validate, wears, weeks, what, wheel, whisk, years`,
      nl: `beten, bieden, bijten, binnen, boden, bomen, boning, boren, boven, brand, breed, broer, broos,
        daden, dozijn, druipen, duiven, eerst, elke, erven, geest, gieten, griep, grijs, halver, hamer,
        haven, heren, immers, kansen, kanten, kapel, keren, kerken, kerst, kiezen, koning, kramen, krant,
        kranten, kruien, kruimen, kruisen, later, leren, lijnen, linnen, linten, lonen, meren, namen,
        nieten, persen, pruik, renten, robijn, rozig, ruim, ruimen, sluiten, speelt, spel, speld, spoelt,
        spuiten, stapel, strooi, tarief, tonen, u, veren, versen, waarden, welke, weren, wonen, woning,
        zonen`,
    },
  },
];
