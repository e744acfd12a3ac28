import type { DishRecipe } from '../dish';

export const BREAD_AND_SWEETS: readonly DishRecipe[] = [
  {
    holds: ['wheat'],
    mayHold: [],
    names: {
      en: `sandwich, toastie, grilled cheese, panini, sub, BLT, club sandwich, sarnie, butty,
        croque monsieur, eggs benedict, PBJ`,
      nl: 'sandwich, tosti, uitsmijter, panini, pistolet, kadetje, smos, smoske, croque monsieur, croque',
    },
  },
  {
    holds: ['wheat'],
    mayHold: [],
    names: {
      en: `croissant, brioche, scone, crumpet, pretzel, shortbread, digestive, danish, pain au chocolat,
        churros, gingerbread, speculoos, Oreo, hobnob, cornbread`,
      nl: `croissant, brioche, speculaas, speculoos, kruidnoten, pepernoten, stroopwafel, sprits, krakeling,
        bokkenpootje, eierkoek, kletskop, churros, soepstengel, Oreo, Liga, evergreen, maïsbrood`,
    },
  },
  {
    holds: ['wheat'],
    mayHold: ['milk'],
    names: {
      en: `cake, cupcake, muffin, brownie, doughnut, donut, pie, waffle, sponge, flapjack, cinnamon roll,
        cinnamon bun, éclair`,
      nl: `cake, cupcake, muffin, brownie, donut, taart, gebak, gebakje, vlaai, wafel, kaneelbroodje,
        soesje, moorkop, bossche bol, oliebol, oliebollen`,
    },
  },
  {
    holds: ['wheat', 'milk'],
    mayHold: [],
    names: {
      en: 'pancake, crêpe, French toast, Yorkshire pudding, bread pudding, trifle',
      nl: `pannenkoek, pannekoek, poffertjes, flensje, crêpe, wentelteefje, tompouce, tompoes,
        griesmeelpudding, griesmeelpap, brinta`,
    },
  },
  {
    holds: ['wheat', 'apple'],
    mayHold: [],
    names: {
      en: 'apple pie, apple crumble, strudel',
      nl: 'appeltaart, appelflap, appelgebak, appelbol, apfelstrudel, appelbeignet',
    },
  },
  {
    holds: ['wheat', 'raisin'],
    mayHold: [],
    names: {
      en: 'hot cross bun, teacake, fruitcake, mince pie, malt loaf',
      nl: 'krentenbol, krentenbollen, kerststol, paasstol, mueslibol',
    },
  },
  {
    holds: ['wheat', 'fresh-cheese'],
    mayHold: [],
    names: { en: 'cheesecake, tiramisu', nl: 'cheesecake, tiramisu, kwarktaart, monchoutaart' },
  },
  {
    holds: ['rye'],
    mayHold: ['glucose-fructose-syrup', 'honey'],
    names: { en: 'ryvita', nl: 'ontbijtkoek, peperkoek, kruidkoek, taaitaai' },
  },
  {
    holds: ['wheat', 'almond'],
    mayHold: [],
    names: { en: 'frangipane, bakewell, baklava', nl: 'gevulde koek, banketstaaf, baklava' },
  },
  {
    holds: ['wheat'],
    mayHold: [],
    names: { en: 'weetabix, shredded wheat, bran flakes, Cheerios, Shreddies, Special K', nl: 'weetabix' },
  },
  {
    holds: ['oats'],
    mayHold: ['milk'],
    names: { en: 'porridge, overnight oats', nl: 'pap, havermoutpap, haverpap' },
  },
  {
    holds: ['oats'],
    mayHold: ['wheat', 'raisin', 'honey'],
    names: {
      en: 'muesli, granola, cereal bar, granola bar',
      nl: 'muesli, granola, cruesli, mueslireep, granenreep',
    },
  },
  {
    holds: ['milk'],
    mayHold: [],
    names: {
      en: `cappuccino, latte, flat white, macchiato, mocha, cortado, hot chocolate, chocolate milk,
        milkshake, chai latte, lassi, frappuccino`,
      nl: `cappuccino, latte, latte macchiato, koffie verkeerd, chocolademelk, chocomel, warme chocolade,
        milkshake, fristi, optimel, yakult`,
    },
  },
  {
    holds: ['milk'],
    mayHold: [],
    names: {
      en: 'pudding, rice pudding, panna cotta, crème brûlée, flan, mousse',
      nl: 'pudding, rijstepap, rijstpudding, panna cotta, crème brûlée, mousse',
    },
  },
  {
    holds: ['milk-powder', 'hazelnut'],
    mayHold: [],
    names: { en: 'Nutella, chocolate spread', nl: 'Nutella, chocopasta, chocoladepasta' },
  },
  {
    holds: [],
    mayHold: ['milk-chocolate'],
    names: {
      en: 'chocolate bar, bonbon, Snickers, Twix, KitKat, Mars bar, Maltesers, Magnum',
      nl: 'hagelslag, bonbon, chocoladereep, chocolaatje, paaseitje, Snickers, Twix, KitKat, Magnum',
    },
  },
  {
    holds: [],
    mayHold: ['whey-protein'],
    names: { en: 'protein shake, protein bar', nl: 'eiwitshake, proteïneshake, eiwitreep, proteïnereep' },
  },
  {
    holds: [],
    mayHold: ['malted-barley'],
    names: { en: 'beer, lager, ale, stout, IPA', nl: 'bier, biertje, pils, pilsje, witbier, radler' },
  },
  {
    holds: [],
    mayHold: ['apple', 'pear'],
    names: { en: 'fruit salad', nl: 'fruitsalade, fruithapje, multivitaminesap' },
  },
  {
    holds: [],
    mayHold: ['sorbitol', 'xylitol'],
    names: {
      en: 'sugar-free gum, sugar-free sweets, sugar-free mints',
      nl: 'suikervrije kauwgom, suikervrij snoep, suikervrije drop',
    },
  },
  { holds: [], mayHold: ['cashew', 'almond'], names: { en: 'mixed nuts', nl: 'gemengde noten, notenmix' } },
  { holds: ['raisin'], mayHold: ['cashew', 'almond'], names: { en: 'trail mix', nl: 'studentenhaver' } },
];
