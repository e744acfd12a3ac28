import { dishes, ingredients, words, type MealWordList } from './mealWord';

export const DRINKS: readonly MealWordList[] = [
  ...dishes('coffee', [
    [
      { coffee: 100, lactose: 15 },
      'coffee, koffie, bakkie, bakkie pleur, bakje troost, Nespresso, Senseo, Nescafé, oploskoffie, ☕',
    ],
    [
      { coffee: 100 },
      `black coffee, espresso, americano, lungo, ristretto, doppio, long black, cold brew, filter coffee,
      zwarte koffie, koffie zwart, filterkoffie`,
    ],
    [
      { coffee: 100, lactose: 95 },
      `cappuccino, cappu, cappuchino, latte, flat white, mocha, frappuccino, frappé, café au lait, café latte,
      caffè latte, latte macchiato, white coffee, koffie verkeerd, lait russe, Wiener melange`,
    ],
    [{ coffee: 100, lactose: 60 }, 'macchiato, cortado, iced coffee, ijskoffie, affogato'],
    [{ coffee: 85, lactose: 65 }, 'Starbucks, Costa'],
    [{ coffee: 100, alcohol: 100 }, 'Irish coffee, espresso martini'],
  ]),
  ...dishes('tea', [
    [{ lactose: 12 }, 'tea, Earl Grey, English breakfast tea'],
    [{ lactose: 35 }, 'cuppa, brew, builder’s tea, Yorkshire tea, PG Tips, chai'],
    [
      {},
      `thee, green tea, mint tea, peppermint tea, herbal tea, ginger tea, black tea, rooibos, matcha, muntthee,
      kruidenthee, gemberthee, Pickwick, @herbal-tea, 🍵, 🫖`,
    ],
    [{ lactose: 92 }, 'chai latte, matcha latte, turmeric latte, golden milk, bubble tea, 🧋'],
  ]),
  ...dishes('beer', [
    [
      { alcohol: 100, wheat: 25 },
      `beer, pint, lager, ale, pale ale, stout, porter, IPA, shandy, Guinness, Carling, Foster’s, Stella,
      Peroni, Corona, Budweiser, Carlsberg, Birra Moretti, Madri, San Miguel, BrewDog, bier, pils,
      pilsener, pintje, speciaalbier, witbier, weizen, tripel, trappist, blondje, bokbier, radler, vaasje,
      fluitje, Heineken, Amstel, Grolsch, Hertog Jan, Bavaria, Jupiler, Maes, Duvel, Leffe, La Chouffe,
      Hoegaarden, Westmalle, Karmeliet, Orval, Chimay, Affligem, Desperados, geuze, kriek, 🍺, 🍻,
      Kronenbourg, Coors, Tennent’s, Asahi, Beck’s, Doom Bar, real ale, craft beer, Brand bier, Palm bier,
      Texels, Skuumkoppe, Cara, Rochefort, Kwak, Delirium, Vedett, Omer`,
    ],
    [
      { alcohol: 100, fructose: 65, sorbitol: 70 },
      'cider, perry, Strongbow, Magners, Kopparberg, Apple Bandit',
    ],
  ]),
  ...dishes('wine', [
    [
      { alcohol: 100 },
      `wine, red wine, white wine, vino, rosé, prosecco, champagne, cava, fizz, bubbly, merlot, malbec,
      rioja, shiraz, cabernet, pinot, pinot grigio, pinot noir, chardonnay, sauvignon, sauvignon blanc,
      riesling, glass of red, glass of white, wijn, rode wijn, witte wijn, bubbels, 🍷, 🥂, 🍾, bottle of red,
      bottle of white, glaasje rood, glaasje wit, glas rood, glas wit, Sancerre, Chablis, Bordeaux,
      Chianti, primitivo, verdejo, crémant`,
    ],
    [
      { alcohol: 100, fructose: 50 },
      `port, porto, sherry, sangria, mulled wine, glühwein, dessert wine, rum, Bacardi, Malibu, baco, mojito,
      piña colada, daiquiri, Pimm’s, cocktail, punch, Breezer, 🍹`,
    ],
    [
      { alcohol: 100 },
      `gin, G&T, gin tonic, vodka, wodka, whisky, whiskey, bourbon, brandy, cognac, tequila, margarita,
      martini, negroni, Aperol, spritz, Campari, vermouth, liqueur, likeur, limoncello, amaretto, Licor,
      Jägermeister, sambuca, ouzo, sake, jenever, Beerenburg, advocaat, hard seltzer, aperitief, apero, 🍸, 🍶,
      🥃, Bloody Mary, Moscow mule, cosmopolitan, caipirinha, Jack Daniel’s, Smirnoff, Cointreau, Kahlúa,
      schnapps, grappa, pastis, Schrobbelèr, Flügel, bessenjenever, @spirit`,
    ],
    [{ alcohol: 100, lactose: 60 }, 'Baileys, eggnog'],
    [{ alcohol: 82 }, 'drinks, night out, shots, borrel, vrijmibo, drankjes'],
  ]),
  ...ingredients('drink', [
    [
      {},
      `water, sparkling water, soda water, spa, spa rood, spa blauw, bruiswater, kraanwater, plat water,
      ice cube, ijsblokje, ijswater, 💧`,
    ],
  ]),
  ...dishes('drink', [
    [
      { fructose: 25 },
      `cola, coke, Coca-Cola, Pepsi, Fanta, Sprite, soda, soft drink, fizzy drink, lemonade, tonic,
      ginger ale, ginger beer, root beer, Irn-Bru, Dr Pepper, cordial, Ribena, Vimto, Robinsons,
      orange squash, iced tea, ice tea, Lucozade, mocktail, fris, frisdrank, limonade, ranja, sinas,
      cassis, ijsthee, Rivella, bitter lemon, Aquarius, sportdrank, drink, drank, ginger shot, gembershot,
      🥤, Tango, Oasis, Capri-Sun, Schweppes, Mountain Dew, Fruit Shoot, Crystal Clear, Roosvicee,
      Karvan Cévitam, Wicky, Fuze Tea, Sisi, Sourcy, aanmaaklimonade, grenadine`,
    ],
    [{}, 'diet coke, coke zero, cola zero, cola light, Pepsi Max'],
    [{ fructose: 25, coffee: 30 }, 'energy drink, energiedrank, Red Bull, Monster'],
    [{ fructose: 20, otherFructans: 45 }, 'kombucha'],
    [{ fructose: 35, sorbitol: 25 }, 'juice, sap, 🧃'],
    [
      { fructose: 25 },
      'orange juice, OJ, jus d’orange, jus orange, verse jus, sinaasappelsap, appelsiensap, Tropicana, Appelsientje',
    ],
    [
      { fructose: 72, sorbitol: 60 },
      'fruit juice, vruchtensap, fruitsap, multivitaminesap, Dubbelfrisss, Innocent',
    ],
    [{ fructose: 50, sorbitol: 30, lactose: 38, otherFructans: 25 }, 'smoothie, smoothie bowl, açaí bowl'],
    [
      { lactose: 94 },
      `milkshake, hot chocolate, hot choc, chocolate milk, Horlicks, Ovaltine, lassi, ayran, Yakult, Actimel,
      chocolademelk, chocomelk, Chocomel, Cécémel, warme chocolade, warme choco, Fristi, Optimel, anijsmelk`,
    ],
    [{ lactose: 55 }, 'shake, protein shake, eiwitshake, proteïneshake, whey shake'],
    [{ GOS: 35, otherFructans: 25 }, 'Huel'],
  ]),
  ...words('ingredient', { kind: 'drink', taste: 'either', frees: ['lactose'] }, [
    [{ GOS: 30 }, 'oat milk, oat drink, Oatly, havermelk, haverdrink, havermoutmelk'],
    [{ GOS: 65, otherFructans: 45 }, 'soy milk, soya milk, soy drink, sojamelk, sojadrink, Alpro'],
    [
      { GOS: 8 },
      `almond milk, rice milk, nut milk, plant milk, amandelmelk, amandeldrink, rijstmelk, rijstdrink, notenmelk,
      plantaardige melk`,
    ],
  ]),
  ...ingredients('medicine', [
    [
      {},
      `medicine, medication, meds, tablet, pill, capsule, painkiller, laxative, antibiotic, probiotic,
      vitamin, multivitamin, supplement, medicijn, medicatie, pil, pijnstiller, laxeermiddel, antibiotica,
      antibioticum, probiotica, vitamine, maagtablet, Imodium, loperamide, Buscopan, mebeverine, Duspatal,
      Duspatalin, Colofac, Colpermin, peppermint oil, pepermuntolie, Tempocol, Iberogast, paracetamol,
      Dafalgan, ibuprofen, Nurofen, naproxen, diclofenac, aspirin, aspirine, omeprazole, omeprazol,
      pantoprazol, Rennie, Gaviscon, Movicol, Movicolon, macrogol, Forlax, Laxido, Dulcolax, bisacodyl,
      senna, Fybogel, Metamucil, psyllium, psylliumvezels, magnesium, lactase, Norit, simeticon,
      amitriptyline, linaclotide, Constella, Symprove, 💊, Pepto-Bismol, Silicolgel, Enterosgel, Wind-eze,
      Andrews, lansoprazole, sertraline, citalopram, metformin, metformine, codeine, cetirizine,
      antihistamine, melatonin, melatonine, iron tablet, ijzertablet, visolie, Motilium, domperidon,
      Spasmomen, Volcolon, Maalox, lactulose, Lemsip, Strepsils`,
    ],
  ]),
];
