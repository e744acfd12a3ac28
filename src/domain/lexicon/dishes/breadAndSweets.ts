import type { DishRecipe } from '../dish';

export const BREAD_AND_SWEETS: readonly DishRecipe[] = [
  {
    holds: ['wheat'],
    names: {
      en: `sandwich, toastie, grilled cheese, panini, sub, BLT, club sandwich, sarnie, butty,
        croque monsieur, eggs benedict, PBJ, croissant, brioche, scone, crumpet, pretzel, shortbread,
        digestive, danish, pain au chocolat, churros, gingerbread, speculoos, Oreo, hobnob, cornbread,
        cake, cupcake, muffin, brownie, doughnut, donut, pie, waffle, sponge, flapjack, cinnamon roll,
        cinnamon bun, éclair, weetabix, shredded wheat, bran flakes, Cheerios, Shreddies, Special K`,
      nl: `sandwich, tosti, uitsmijter, panini, pistolet, kadetje, smos, smoske, croque monsieur, croque,
        croissant, brioche, speculaas, speculoos, kruidnoten, pepernoten, stroopwafel, sprits,
        krakeling, bokkenpootje, eierkoek, kletskop, churros, soepstengel, Oreo, Liga, evergreen,
        maïsbrood, cake, cupcake, muffin, brownie, donut, taart, gebak, gebakje, vlaai, wafel,
        kaneelbroodje, soesje, moorkop, bossche bol, oliebol, oliebollen, weetabix`,
    },
  },
  {
    holds: ['wheat', 'milk'],
    names: {
      en: 'pancake, crêpe, French toast, Yorkshire pudding, bread pudding, trifle',
      nl: `pannenkoek, pannekoek, poffertjes, flensje, crêpe, wentelteefje, tompouce, tompoes,
        griesmeelpudding, griesmeelpap, brinta`,
    },
  },
  {
    holds: ['wheat', 'apple'],
    names: {
      en: 'apple pie, apple crumble, strudel',
      nl: 'appeltaart, appelflap, appelgebak, appelbol, apfelstrudel, appelbeignet',
    },
  },
  {
    holds: ['wheat', 'raisin'],
    names: {
      en: 'hot cross bun, teacake, fruitcake, mince pie, malt loaf',
      nl: 'krentenbol, krentenbollen, kerststol, paasstol, mueslibol',
    },
  },
  {
    holds: ['wheat', 'fresh-cheese'],
    names: { en: 'cheesecake, tiramisu', nl: 'cheesecake, tiramisu, kwarktaart, monchoutaart' },
  },
  { holds: ['rye'], names: { en: 'ryvita', nl: 'ontbijtkoek, peperkoek, kruidkoek, taaitaai' } },
  {
    holds: ['wheat', 'almond'],
    names: { en: 'frangipane, bakewell, baklava', nl: 'gevulde koek, banketstaaf, baklava' },
  },
  {
    holds: ['oats'],
    names: {
      en: 'porridge, overnight oats, muesli, granola, cereal bar, granola bar',
      nl: 'pap, havermoutpap, haverpap, muesli, granola, cruesli, mueslireep, granenreep',
    },
  },
  {
    holds: ['milk'],
    names: {
      en: `cappuccino, latte, flat white, macchiato, mocha, cortado, hot chocolate, chocolate milk,
        milkshake, chai latte, lassi, frappuccino, pudding, rice pudding, panna cotta, crème brûlée,
        flan, mousse`,
      nl: `cappuccino, latte, latte macchiato, koffie verkeerd, chocolademelk, chocomel, warme chocolade,
        milkshake, fristi, optimel, yakult, pudding, rijstepap, rijstpudding, panna cotta,
        crème brûlée, mousse`,
    },
  },
  {
    holds: ['milk-powder', 'hazelnut'],
    names: { en: 'Nutella, chocolate spread', nl: 'Nutella, chocopasta, chocoladepasta' },
  },
  {
    holds: [],
    names: {
      en: `chocolate bar, bonbon, Snickers, Twix, KitKat, Mars bar, Maltesers, Magnum, protein shake,
        protein bar, beer, lager, ale, stout, IPA, fruit salad, sugar-free gum, sugar-free sweets,
        sugar-free mints, mixed nuts`,
      nl: `hagelslag, bonbon, chocoladereep, chocolaatje, paaseitje, Snickers, Twix, KitKat, Magnum,
        eiwitshake, proteïneshake, eiwitreep, proteïnereep, bier, biertje, pils, pilsje, witbier,
        radler, fruitsalade, fruithapje, multivitaminesap, suikervrije kauwgom, suikervrij snoep,
        suikervrije drop, gemengde noten, notenmix`,
    },
  },
  { holds: ['raisin'], names: { en: 'trail mix', nl: 'studentenhaver' } },
];
