import { FODMAP_CONTENTS } from '../../foods/contents';
import { words, type MealWordList } from './mealWord';

/** The words around the foods, and those that rule something out. */
export const SMALL_WORDS: readonly MealWordList[] = [
  ...words('and', {}, [[{}, 'and, en, or, nor, noch, plus, then, daarna, but, maar']]),
  ...words('with', {}, [[{}, 'with, met, w, on, op, over, incl, inclusief']]),
  ...words('without', {}, [
    [{}, 'without, no, minus, not, free from, free of, hold the, zonder, geen, zndr, vrij van, sans, excl'],
  ]),
  ...words('insteadOf', {}, [
    [{}, 'instead of, rather than, in place of, ipv, in plaats van, ter vervanging van'],
  ]),
  ...words('free', {}, [[{}, 'free, less, vrij, vrije, arm, arme, loos, loze']]),
  ...words(
    'diet',
    {
      frees: FODMAP_CONTENTS,
    },
    [
      [
        {},
        `fodmap, low fodmap, low fod, fodmap friendly, fodmap free, fodmap proof, fodmap safe,
        fodmap arm, fodmap vrij, fodmap beperkt, fodmap vriendelijk, zonder fodmap, no fodmap, Fody,
        IBS friendly, PDS proof, PDS vriendelijk`,
      ],
    ],
  ),
  ...words('diet', { frees: ['wheat'] }, [
    [
      {},
      `gf, gv, glutenvrij, gluten free, wheat free, tarwevrij, Schär, flourless, coeliac, keto, paleo,
      low carb, koolhydraatarm, Genius, bunless, crustless, grain free, Udi’s, Glutino, Canyon Bakehouse, BFree, Nutrifree,
      Consenza, Juvela, Glutafin, Promise, Schnitzer, Proceli, Orgran, Kinnikinnick, Tinkyada, Banza, Le Poole`,
    ],
  ]),
  ...words('diet', { frees: ['lactose'] }, [
    [
      {},
      `lf, lactosearm, lv, df, lactosevrij, lactose free, lactofree, low lactose, dairy free, non dairy, zuivelvrij,
      vegan, veganistisch, plant based, plantaardig, Fairlife, Violife, Daiya, So Delicious, Kite Hill`,
    ],
  ]),
  ...words('diet', { frees: ['coffee'], kind: 'coffee' }, [
    [{}, 'decaf, decaff, deca, decafé, decaffeinated, cafeïnevrij, gedecafeïneerd'],
  ]),
  ...words('diet', { frees: ['alcohol'] }, [
    [
      {},
      `nulpuntnul, alcoholvrij, alcohol free, non alcoholic, low alcohol, zero, virgin, nosecco, af,
      Buckler, dealcoholised, dealcoholized`,
    ],
  ]),
  ...words('diet', { frees: ['fatty'] }, [
    [
      {},
      `low fat, reduced fat, half fat, less fat, lower fat, non fat, fat trimmed, fat removed, no visible fat,
      lean, lite, light, mager, halfvol, halfvolle, vetarm`,
    ],
  ]),
  ...words('diet', { frees: ['spicy'] }, [[{}, 'mild, not spicy, niet pittig, niet pikant, niet heet']]),
  ...words('occasion', {}, [
    [
      {
        'onion-garlic': 72,
        wheat: 35,
        lactose: 20,
        GOS: 12,
        mannitol: 18,
        fatty: 25,
        spicy: 10,
        'other-fructans': 8,
      },
      `dinner, supper, evening meal, meal, leftover, meal prep, main, main course, avondeten,
      avondmaal, avondmaaltijd, diner, maaltijd, warm eten, warme maaltijd, warme hap, hoofdgerecht, restje,
      kliekje, overschot, prakje, gegeten, souper, 🍽`,
    ],
    [
      { 'onion-garlic': 30, wheat: 70, lactose: 25, GOS: 6, fructose: 10, sorbitol: 8, fatty: 15 },
      'lunch, packed lunch, picnic, middageten, middagmaal, picknick, twaalfuurtje',
    ],
    [
      { 'onion-garlic': 4, wheat: 65, lactose: 45, fructose: 12, sorbitol: 8, coffee: 30, fatty: 8 },
      'breakfast, brekkie, brekky, ontbijt',
    ],
    [{ 'onion-garlic': 25, wheat: 85, lactose: 45, fructose: 15, coffee: 45, fatty: 40 }, 'brunch'],
    [
      { 'onion-garlic': 8, wheat: 40, lactose: 20, fructose: 18, sorbitol: 14, fatty: 20 },
      'snack, elevenses, tussendoortje, tussendoor, vieruurtje, tienuurtje',
    ],
    [
      {},
      `nothing, fasting, no breakfast, no lunch, no dinner, skipped breakfast, skipped lunch, skipped dinner,
      niks, niets, niks gegeten, niets gegeten, niet gegeten, geen ontbijt, geen lunch, gevast`,
    ],
  ]),
  ...words('filler', {}, [
    [
      {},
      `a, an, the, lacto, fizzy, of, in, at, from, for, to, my, some, bit, few, half, whole, slice, piece,
      bowl, plate, cup, mug, glass, bottle, bag, pack, portion, handful, scoop, spoon, small, large, big,
      little, mini, extra, double, more, another, second, usual, same, again, today, yesterday, last night,
      morning, afternoon, evening, night, late, work, office, home, fresh, new, baby, mushy, plain,
      warm, cold, iced, hot, raw, ripe, free range, organic, next level, speedy, summer, winter, spring,
      autumn, ever, regular, medium, diet, super, family, proper, authentic, indulgent, giant, mega,
      farmhouse, seeded, fruity, nutty, salty, midweek, weeknight, budget, cheat, no cook, twist, minute,
      ingredient, day, table, crème, smashed, mulled, cured, topped, tossed, warming, comforting, cheap,
      juicy`,
    ],
    [
      {},
      `een, de, het, van, uit, bij, na, voor, mijn, wat, paar, beetje, halve, heel, hele, stuk, plak, schijf,
      punt, bak, kom, bord, kop, mok, glas, glazen, fles, zak, pak, hand, handvol, schaal, schep, lepel,
      portie, tas, klein, groot, grote, dubbel, nog, weer, zelfde, gisteren, vandaag, ochtend, middag,
      avond, nacht, werk, kantoor, thuis, lekker, gezond, licht, vers, verse, eigen, naturel, koud, lauw,
      rauw, rijp, bio, biologisch, zomer, zomers, winters, lente, herfst, ouderwets, gewoon, gewone, oud,
      jong, belegen, zwart, rood, rode, wit, witte, groen, geel, gele, à la, luchtig, speciaal, ultiem,
      doordeweeks, minuten, x, g, gr, ml, mg, zelf, maken, plaat, pan, smeuïg, sappig, fruitig, goedkoop,
      supersnel, basis, variatie`,
    ],
    [
      {},
      `eaten, removed, uncooked, unprepared, immature, includes, serving, tbsp, tsp, teaspoon, tablespoon, oz, ounce,
      quarter, sunny side up, over easy, bone in, wrapped, spiralized, spiralised, wilted, chilled, unpeeled`,
    ],
    [{}, 'boiled, steamed, poached, smoked, toasted, gekookt, gestoomd, gepocheerd, gerookt'],
  ]),
];
