import { dishes, words, type MealWordList } from './mealWord';

/** What Dutch, Flemish and British people cook at home, and the shapes that recipes come in. */
export const HOME_COOKING: readonly MealWordList[] = [
  ...dishes('meal', [
    [
      { onion: 35, lactose: 50, fatty: 35 },
      'stamppot, stampot, stamp, stoemp, boerenkool, colcannon, bubble and squeak, rumbledethumps',
    ],
    [{ onion: 15, lactose: 62 }, 'mash, mashed potato, aardappelpuree, pommes duchesse'],
    [{ onion: 75, fructose: 97, sorbitol: 97 }, 'hete bliksem'],
    [
      { onion: 35, mannitol: 22, GOS: 12, otherFructans: 12, fatty: 22, wheat: 15 },
      'AVG, aardappelen vlees groente, aardappels groente vlees, Hollandse pot, meat and two veg, daghap',
    ],
    [
      { onion: 78, lactose: 35, fatty: 35, wheat: 20 },
      `ovenschotel, schotel, sheet pan, skillet, hash, plaatgerecht, bakplaat, pannetje, ovengerecht,
      eenpansgerecht, filosoof, 🥘, tian, strata, pan haggerty, boulangère, hasselback`,
    ],
    [
      { onion: 60, lactose: 82, fatty: 70 },
      'gratin, dauphinoise, dauphinois, tartiflette, witlofschotel, witloof met hesp, hespenrolletje',
    ],
    [{ onion: 20, lactose: 92, wheat: 75, mannitol: 99, fatty: 60 }, 'cauliflower cheese'],
    [{ onion: 97, lactose: 75, wheat: 55, fatty: 65 }, 'moussaka, pastitsio'],
    [{ onion: 90, fatty: 50, wheat: 35 }, 'parmigiana, melanzane'],
    [
      { onion: 95, lactose: 50, wheat: 30, GOS: 35, fatty: 45 },
      'cottage pie, shepherd’s pie, shepherd pie, cumberland pie, hachis parmentier',
    ],
    [{ onion: 65, lactose: 92, wheat: 60, fatty: 45 }, 'fish pie, vispannetje, visschotel'],
    [
      { onion: 90, wheat: 97, fatty: 85 },
      `pot pie, steak and ale pie, steak and kidney, pork pie, meat pie, pasty, pastie, pasties, steak bake,
      wellington, empanada, börek, burek, spanakopita, pastilla, pastei, croûte, nut roast, nut loaf,
      homity pie, coulibiac, bridie, gözleme, pirog`,
    ],
    [{ onion: 72, wheat: 96, lactose: 65, fatty: 78 }, 'quiche, hartige taart, plaattaart, lorraine'],
    [{ onion: 55, wheat: 97, lactose: 90, fatty: 85 }, 'toad in the hole'],
    [{ wheat: 97, lactose: 80, fatty: 40 }, 'Yorkshire pudding, Yorkshires, Yorkie'],
    [{ onion: 72, wheat: 55, lactose: 55, fatty: 78 }, 'bangers and mash, sausage and mash'],
    [
      { onion: 72, wheat: 62, lactose: 30, fatty: 60, mannitol: 25, GOS: 25, otherFructans: 25 },
      'roast dinner, Sunday roast, Sunday lunch, Sunday dinner, Christmas dinner, kerstdiner, kerstmaal',
    ],
    [
      { onion: 50, wheat: 88, GOS: 75, otherFructans: 65, mannitol: 55, fatty: 95 },
      'full English, fry up, cooked breakfast, English breakfast, full Scottish, full Irish, Engels ontbijt',
    ],
    [{ onion: 95, wheat: 85 }, 'stuffing'],
    [{ onion: 95, fatty: 70, GOS: 25 }, 'haggis, faggot'],
    [
      { onion: 78, wheat: 55, fatty: 80 },
      `gourmet, gourmetten, barbecue, BBQ, braai, mixed grill, steengrill, teppanyaki, tapas, mezze, meze,
      antipasti, pinchos`,
    ],
    [{ onion: 55, wheat: 75, lactose: 15, fatty: 96 }, 'fondue, kaasfondue, raclette, 🫕'],
    [
      { onion: 88, wheat: 25, mannitol: 30, spicy: 30 },
      `stir fry, stir fried, stirfries, roerbak, roerbakschotel, roergebakken, wok, wokken, gewokt, gewokte,
      wokschotel, tjap tjoy, chop suey, teriyaki, yakitori, bulgogi, black bean sauce`,
    ],
    [
      { onion: 85, wheat: 40, fatty: 60, fructose: 20 },
      `sweet and sour, zoetzuur, zoetzure, koe loe yuk, babi pangang, foe yong hai, fu yung, char siu,
      crispy duck, orange chicken, lemon chicken, moo shu, pekingeend, tonkatsu`,
    ],
    [
      { onion: 92, spicy: 80, fatty: 45 },
      `kung pao, gong bao, mapo tofu, general tso, bang bang, larb, salt and pepper squid,
      salt and pepper chicken, salt and chilli, dan dan, tteokbokki, som tam`,
    ],
    [{ onion: 88, fatty: 60, spicy: 35 }, 'saté, sateh, satay, gado gado'],
    [{ onion: 65, fatty: 20 }, 'brochette, sjasliek, papillote, rollade'],
    [
      { onion: 75, wheat: 70, fatty: 60 },
      `patty, rissole, latke, arancini, potato cake, aardappelkoekje, maïskoekje, groentekoekje,
      groenteschijf, kaasschijf, okonomiyaki, tikki`,
    ],
    [{ onion: 50, fatty: 65 }, 'rösti, hash brown, wedges, patatas bravas, aardappelpartjes'],
    [{ onion: 15, lactose: 10 }, 'jacket potato, jacket, baked potato, gepofte aardappel, kumpir'],
    [
      { onion: 50 },
      'courgetti, zoodles, zucchini noodles, courgette noodles, courgettenoedels, courgette spaghetti',
    ],
    [
      { onion: 55, mannitol: 99 },
      'cauliflower rice, cauliflower pizza, bloemkoolrijst, bloemkoolpizza, bloemkoolbodem',
    ],
    [{ onion: 45, wheat: 30 }, 'starter, appetiser, appetizer, side, voorgerecht, bijgerecht, amuse'],
  ]),
  // Sweet beside apple, and savoury beside chicken.
  ...words('dish', { kind: 'meal', taste: 'either' }, [
    [{ onion: 68, wheat: 94, lactose: 30, fatty: 70 }, 'pie, 🥧'],
    [{ onion: 78, wheat: 25, lactose: 25, fatty: 35 }, 'traybake, bake'],
    [{ onion: 60, wheat: 80, fatty: 70 }, 'fritter, beignet'],
    [{ onion: 55 }, 'skewer, spies, spiezen, parcel, pakketje, roulade, balls, bites, dish, gerecht'],
    [{ onion: 20, lactose: 50 }, 'puree'],
  ]),
  ...dishes('meat', [
    [
      { onion: 78, wheat: 65, fatty: 55 },
      `meatball, meatloaf, gehaktbal, bal gehakt, balletje, gehaktbrood, boulet, boulette, vleesbrood,
      frikadel, albondigas, kofta, köfte, kefta, cevapcici, keftedes, gehaktstaaf, vleesballetje,
      soepballetje, kipballetje, köttbullar, polpette, kibbeh, bifteki, tartaartje`,
    ],
    [
      { onion: 45, wheat: 45, fatty: 75 },
      `sausage, banger, chipolata, worst, braadworst, saucijs, slavink, rundervink, blinde vink, vogelnestje,
      boomstam, pens, pensen, bloedworst, black pudding, white pudding, pigs in blankets, bratwurst, boerewors,
      balkenbrij`,
    ],
    [{ onion: 30, fatty: 80 }, 'rookworst, knakworst, frankfurter, knakkie, cervela, saveloy'],
    [{ onion: 95, fatty: 75, spicy: 50 }, 'chorizo, merguez, nduja, sucuk'],
    [
      { onion: 25, wheat: 95, fatty: 72 },
      'schnitzel, escalope, milanese, cordon bleu, kipkrokant, goujon, katsu',
    ],
    [{ onion: 98, wheat: 95, fatty: 80 }, 'chicken kiev, chicken kyiv, kiev, kyiv'],
    [{ onion: 75, fatty: 78, spicy: 25 }, 'ribs, spare rib, ribbetje, wings, kippenvleugel, kipkluifje'],
    [
      { onion: 62, fatty: 45 },
      'filet americain, filet american, americain, préparé, martino, tartare, ossenworst',
    ],
    [{ onion: 60, fatty: 75 }, 'pâté, terrine, rillettes, leverworst, leverpastei, smeerworst, confit'],
    [{ onion: 30 }, 'carpaccio, vitello tonnato, saltimbocca, tagliata, piccata'],
  ]),
  ...dishes('fish', [
    [{ onion: 60, wheat: 75, fatty: 45 }, 'fishcake, crab cake, viskoekje, visburger, garnaalkroket'],
    [{ onion: 8, wheat: 96, fatty: 60 }, 'fish finger, fish stick, visstick'],
    [{ onion: 88, mannitol: 45 }, 'moules, marinière, mosselen, mosselpan, paling in ’t groen'],
    [{ onion: 90, spicy: 40 }, 'ceviche, pil pil, al ajillo'],
    [
      { onion: 20, fatty: 50 },
      'prawn cocktail, garnalencocktail, garnaalcocktail, tomaat garnaal, tomate crevette',
    ],
    [{ onion: 12 }, 'sashimi, gravadlax, gravlax, tataki'],
  ]),
  ...dishes('egg', [
    [{ onion: 22, lactose: 18 }, 'omelette, omelet'],
    [{ onion: 3, lactose: 25 }, 'scrambled egg, scrambled, roerei'],
    [
      { onion: 75, lactose: 25 },
      'frittata, Spanish omelette, tortilla de patatas, boerenomelet, Spaanse tortilla',
    ],
    [
      { onion: 8, wheat: 95, fatty: 55 },
      'uitsmijter, eggs benedict, eggs florentine, eggs royale, egg and soldiers',
    ],
    [{ onion: 45, wheat: 95, fatty: 88 }, 'scotch egg, eierbal'],
  ]),
  ...dishes('salad', [
    [{ onion: 42 }, 'salad, salade, slaatje, rauwkost, 🥗'],
    [{ onion: 62, GOS: 30 }, 'maaltijdsalade, Buddha bowl, grain bowl, power bowl, niçoise, cobb'],
    [{ onion: 88 }, 'Greek salad, Griekse salade, horiatiki, kachumber'],
    [{ onion: 85, wheat: 82, fatty: 50 }, 'Caesar, panzanella, fattoush'],
    [{ onion: 80, wheat: 96 }, 'tabbouleh, tabouleh, taboulé'],
    [
      { onion: 62, fatty: 55 },
      'coleslaw, slaw, potato salad, koolsalade, aardappelsalade, huzarensalade, rundvleessalade, coronation',
    ],
    [
      { onion: 42, fatty: 45 },
      'tuna salad, egg salad, tonijnsalade, tonijnsla, eiersalade, kipsalade, krabsalade, krabsla, zalmsalade',
    ],
    [{ onion: 10 }, 'caprese, tricolore, green salad, groene salade'],
    [{ onion: 15, fructose: 95, sorbitol: 95, mannitol: 90 }, 'Waldorf'],
  ]),
];
