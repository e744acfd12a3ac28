import type { WordList } from '../term';

/** Everyday words that are one letter from a food, listed so that they are never repaired into it. */
export const EVERYDAY_WORDS: readonly WordList[] = [
  {
    id: 'everyday',
    role: 'other',
    en: `ample, anion, appeal, appellation, apply, arrange, bagged, bake, bo, barely, beach, beads, bears, bespoke, beat, beats,
      block, booth, bottled, break, breed, breeding, bring, broad, brook, broom, brother, brush,
      bulgarian, candidate, cheat, cheers, cheery, china, clean, combine, cover, create, current,
      currents, degrees, drain, dream, empty, flock, floor, froth, gates, goes, graph, great, grill,
      handled, hears, heat, herbal, honest, hoping, hour, insulin, leach, leaks, leave, looks, macaron,
      manga, marina, Mars, mates, means, meet, meets, melt, merry, microwave, mile, milky, mill, minutes,
      model, money, moral, need, pantry, past, peace, pearly, penny, perch, place, plump, poach, praising,
      preheat, primrose, rates, reach, reading, reason, remove, rinse, roommate, safer, scream, season,
      shallow, shock, silk, silky, simmer, soak, space, spell, spent, spilt, stack, stuck, sultan, sweat,
      tango, teach, tears, toss, tracker, transfer, treat, trumpet, union, until, update, validate, wears, weeks, well, what,
      wheel, whisk, years`,
    nl: `bakken, bestrijk, bestrooi, beten, bieden, bijten, binnen, boden, bomen, boning, boren, boven,
      braad, brand, breed, breng, broer, broos, combineer, daden, dezelfde, doe, dozijn, druipen, duiven,
      eerst, elke, erven, garneer, geest, giet, gieten, graden, griep, grijs, halver, hamer, haven,
      hebben, heeft, heren, ideaal, immers, jouw, kansen, kanten, kapel, keren, kerken, kerst, kiezen,
      klop, koken, koning, kramen, krant, kranten, kruien, kruimen, kruisen, kunt, laat, later, leren,
      lijnen, linnen, linten, lonen, meng, meren, namen, nieten, nodig, persen, pruik, renten, robijn,
      roer, rozig, ruim, ruimen, schep, sluiten, snijd, speelt, spel, speld, spoel, spoelt, spuiten,
      stapel, strooi, tarief, toevoegen, tonen, u, verdeel, veren, versen, verwarm, verwijder, waarden,
      welke, weren, wij, wonen, woning, zelf, zet, zonen`,
  },
];
