/** Reasons that several foods share. */
export const REASONS = {
  fructans: { en: 'A normal portion contains fructans.', nl: 'Een gewone portie bevat fructanen.' },
  fructose: { en: 'Contains more fructose than glucose.', nl: 'Bevat meer fructose dan glucose.' },
  sorbitol: { en: 'Naturally contains sorbitol.', nl: 'Bevat van nature sorbitol.' },
  mannitol: { en: 'Naturally contains mannitol.', nl: 'Bevat van nature mannitol.' },
  fructansAndFructose: {
    en: 'Contains fructans and excess fructose.',
    nl: 'Bevat fructanen en extra fructose.',
  },
  fructoseAndSorbitol: {
    en: 'Contains excess fructose and sorbitol, also as juice or purée.',
    nl: 'Bevat extra fructose en sorbitol, ook als sap of moes.',
  },
  someFructose: {
    en: 'A small portion contains little excess fructose, a large one more.',
    nl: 'Een kleine portie bevat weinig extra fructose, een grote meer.',
  },
  driedFruit: {
    en: 'Drying concentrates the fructans in fruit.',
    nl: 'Door het drogen zijn de fructanen geconcentreerd.',
  },
  grain: {
    en: 'A grain with fructans, which count mostly when it is a main ingredient.',
    nl: 'Een graan met fructanen, die vooral meetellen als het een hoofdingrediënt is.',
  },
  pulse: {
    en: 'A pulse with GOS; canned and rinsed ones contain less.',
    nl: 'Een peulvrucht met GOS; uit blik en afgespoeld zit er minder in.',
  },
  richNut: {
    en: 'One of the few nuts that are rich in GOS and fructans.',
    nl: 'Een van de weinige noten die rijk zijn aan GOS en fructanen.',
  },
  mildNut: {
    en: 'A small handful contains little GOS, a large one more.',
    nl: 'Een klein handje bevat weinig GOS, een grotere portie meer.',
  },
  souredMilk: {
    en: 'Souring uses up only part of the lactose in milk.',
    nl: 'Bij het verzuren verdwijnt maar een deel van de lactose uit de melk.',
  },
  madeWithMilk: {
    en: 'Made mostly of milk, so it contains lactose.',
    nl: 'Bestaat vooral uit melk en bevat dus lactose.',
  },
  fructoseSweetener: {
    en: 'A sweetener with more fructose than glucose.',
    nl: 'Een zoetmaker met meer fructose dan glucose.',
  },
  colouring: {
    en: 'Used as a colour, so there is very little of it.',
    nl: 'Gebruikt als kleurstof, dus er zit maar heel weinig van in.',
  },
  polyol: {
    en: 'An added polyol, which the gut absorbs slowly.',
    nl: 'Een toegevoegde polyol, die de darm langzaam opneemt.',
  },
  likeSorbitol: {
    en: 'A polyol that acts much like sorbitol, and is counted with it.',
    nl: 'Een polyol die ongeveer werkt als sorbitol en daarom als sorbitol meetelt.',
  },
} as const;
