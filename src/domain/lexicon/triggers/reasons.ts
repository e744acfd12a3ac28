/** Reasons that several foods share. */
export const REASONS = {
  fructans: { en: 'A normal portion holds fructans.', nl: 'Een gewone portie bevat fructanen.' },
  fructose: { en: 'Holds more fructose than glucose.', nl: 'Bevat meer fructose dan glucose.' },
  sorbitol: { en: 'Naturally holds sorbitol.', nl: 'Bevat van nature sorbitol.' },
  mannitol: { en: 'Naturally holds mannitol.', nl: 'Bevat van nature mannitol.' },
  fructansAndFructose: { en: 'Holds fructans and extra fructose.', nl: 'Bevat fructanen en extra fructose.' },
  fructoseAndSorbitol: {
    en: 'Holds extra fructose and sorbitol, also as juice or purée.',
    nl: 'Bevat extra fructose en sorbitol, ook als sap of moes.',
  },
  someFructose: {
    en: 'A few hold little extra fructose, a bowlful more.',
    nl: 'Een paar bevatten weinig extra fructose, een schaaltje vol meer.',
  },
  driedFruit: {
    en: 'Dried fruit holds fructans in a small volume.',
    nl: 'In gedroogd fruit zitten de fructanen dicht op elkaar.',
  },
  grain: {
    en: 'A grain with fructans, which count mostly when it is a main ingredient.',
    nl: 'Een graan met fructanen, die vooral meetellen als het een hoofdingrediënt is.',
  },
  pulse: {
    en: 'A pulse with GOS; canned and rinsed ones hold less.',
    nl: 'Een peulvrucht met GOS; uit blik en afgespoeld bevat die minder.',
  },
  richNut: {
    en: 'One of the few nuts that are rich in GOS and fructans.',
    nl: 'Een van de weinige noten die rijk zijn aan GOS en fructanen.',
  },
  mildNut: {
    en: 'A small handful holds little GOS, a large one more.',
    nl: 'Een klein handje bevat weinig GOS, een grote hand meer.',
  },
  souredMilk: {
    en: 'Souring uses up only part of the lactose in milk.',
    nl: 'Bij het verzuren verdwijnt maar een deel van de lactose uit de melk.',
  },
  madeWithMilk: {
    en: 'Made mostly of milk, so it holds lactose.',
    nl: 'Bestaat vooral uit melk en bevat dus lactose.',
  },
  fructoseSweetener: {
    en: 'A sweetener with more fructose than glucose.',
    nl: 'Een zoetmaker met meer fructose dan glucose.',
  },
  polyol: {
    en: 'An added polyol, which the gut absorbs slowly.',
    nl: 'Een toegevoegde polyol, die de darm langzaam opneemt.',
  },
  likeSorbitol: {
    en: 'A polyol that acts much like sorbitol, and is counted with it.',
    nl: 'Een polyol die ongeveer werkt als sorbitol en daarbij wordt geteld.',
  },
} as const;
