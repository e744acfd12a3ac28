import { dishes, ingredients, words, type MealWordList } from './mealWord';

export const BREAD_AND_BREAKFAST: readonly MealWordList[] = [
  ...ingredients('bread', [
    [
      { wheat: 100 },
      `@bakery, @rye, @spelt, wholemeal, wholegrain, granary, bloomer, tiger bread, bap, barm, cob, crumpet,
      English muffin, Ryvita, Hovis, Warburtons, Kingsmill, farl, soldiers, snee, sneetje, bruin, bruinbrood, witbrood,
      volkoren, meergranen, tijgerbrood, bam, bammetje, boke, boterham, bo, stuutje, kadet, pistolet, puntje,
      bolletje, kaiserbroodje, waldkorn, casino, cracotte, Wasa, toastje, Turks brood, simit, brioche,
      🍞, 🥖, 🥯`,
    ],
    [{ wheat: 62 }, '@sourdough, sourdough bread, sourdough toast, zuurdesembrood, desembrood'],
    [{ wheat: 100, fatty: 75 }, 'croissant, puff pastry, bladerdeeg, kaasbroodje, 🥐'],
    [{ wheat: 100, onion: 45 }, 'naan, focaccia, flatbread, platbrood, pita, pitta, paratha, chapati, 🫓'],
    [
      { wheat: 98, otherFructans: 98 },
      'krentenbol, mueslibol, hot cross bun, teacake, malt loaf, Soreen, barmbrack, rozijnenbol, kramiek, stol',
    ],
    [
      {},
      `rice cake, corn cake, rice cracker, corn thins, rijstwafel, rijstewafel, maïswafel, rijstcracker,
      corn tortilla, maïstortilla, maïswrap, Snack a Jacks`,
    ],
    [{ GOS: 35, wheat: 25 }, 'oatcake, haverbrood, havermoutkoek, havermoutreep'],
  ]),
  ...dishes('bread', [
    [
      { wheat: 97, onion: 12 },
      'sandwich, sarnie, sarny, butty, butties, roll, sub, panini, belegd broodje, 🥪',
    ],
    [
      { wheat: 97, onion: 5, fatty: 35 },
      'toastie, toasty, grilled cheese, tosti, BLT, croque, club sandwich, tuna melt, melt, Reuben',
    ],
    [{ wheat: 97, onion: 10, lactose: 55, fatty: 60 }, 'croque monsieur, croque madame, rarebit'],
    [{ wheat: 97, onion: 15 }, 'broodje gezond, smos, smoske'],
    [{ wheat: 97 }, 'PB&J, PBJ'],
    [{ wheat: 94, onion: 45 }, 'wrap, tortilla'],
    [{ wheat: 95, onion: 45, fatty: 55 }, 'meal deal'],
    [{ wheat: 95, onion: 75, fatty: 60, fructose: 40 }, 'ploughman'],
    [{ wheat: 97, onion: 82 }, 'bruschetta, crostini, banh mi, pan con tomate'],
  ]),
  ...dishes('cereal', [
    [
      { GOS: 35, lactose: 62 },
      'porridge, oatmeal, overnight oats, Ready Brek, havermout, pap, havermoutpap, bircher',
    ],
    [
      { GOS: 35, wheat: 55, otherFructans: 50, lactose: 40, fructose: 20 },
      'muesli, granola, cruesli, krokante muesli',
    ],
    [
      { wheat: 97, lactose: 72 },
      `Weetabix, Shredded Wheat, bran flakes, All-Bran, Cheerios, Shreddies, Special K, Brinta, Bambix,
      griesmeelpap`,
    ],
    [{ wheat: 58, lactose: 75 }, 'cereal, ontbijtgranen, 🥣'],
    [{ wheat: 8, lactose: 75 }, 'cornflakes, Rice Krispies, Coco Pops, Weetos, Krave, Frosties, Crunchy Nut'],
    [
      { wheat: 55, GOS: 25, otherFructans: 45, fructose: 30, sorbitol: 15 },
      `cereal bar, granola bar, energy bar, Nature Valley, Belvita, mueslireep, granenreep, notenreep, Liga,
      Evergreen, Sultana koek, Grany`,
    ],
    [{ otherFructans: 92, GOS: 55 }, 'Nakd, energy ball, bliss ball, dadelreep'],
    [{ lactose: 50, sorbitol: 50, otherFructans: 30 }, 'protein bar, eiwitreep, proteïnereep, Barebells'],
  ]),
  ...words('ingredient', { kind: 'cereal', replaces: ['lactose'] }, [[{}, '@oats']]),
  ...words('ingredient', { taste: 'sweet' }, [
    [
      { fructose: 25, sorbitol: 15 },
      'jam, marmalade, jelly, confituur, confiture, marmelade, gelei, compote, coulis',
    ],
    [{ lactose: 25 }, 'hagelslag, hagel, vlokken, muisjes, chocoladevlokken, sprinkles'],
    [
      { lactose: 55, fatty: 30 },
      'Nutella, chocolate spread, choco, chocopasta, chocoladepasta, hazelnootpasta',
    ],
    [{ wheat: 85 }, 'Biscoff spread, speculoospasta'],
    [{ fructose: 25 }, 'syrup, stroop, siroop, golden syrup'],
    [{ fructose: 98, sorbitol: 98 }, 'appelstroop, perenstroop, Luikse siroop, Luikse stroop'],
    [
      {},
      `@sugar, sugar, suiker, maple syrup, ahornsiroop, poedersuiker, cinnamon, kaneel, vanilla, vanille,
      caramel, karamel, toffee, butterscotch, cocoa, cacao, icing, frosting, glazuur, lemon curd, @honey,
      @agave, sweetener, zoetje, stracciatella`,
    ],
  ]),
  ...words('ingredient', {}, [
    [{ fatty: 25 }, 'peanut butter, pindakaas, PB, nut butter, notenpasta, amandelpasta'],
    [{ onion: 8 }, 'Marmite, Vegemite, beleg'],
    [{ wheat: 100 }, '@wheat, @flour'],
  ]),
];
