import { dishes, type FoodEntry } from '../food';

export const MEAT_AND_FISH: readonly FoodEntry[] = [
  ...dishes('meat', [
    {
      id: 'meatball',
      en: `meatball, meatloaf, albondigas, kofta, köfte, kefta, cevapcici, keftedes, köttbullar,
        polpette, kibbeh, bifteki`,
      nl: `gehaktbal, bal gehakt, balletje, gehaktbrood, boulet, boulette, vleesbrood, frikadel,
        gehaktstaaf, vleesballetje, soepballetje, kipballetje, tartaartje`,
      holds: { 'onion-garlic': 78, wheat: 65, fatty: 55 },
    },
    {
      id: 'sausage',
      en: `sausage, banger, chipolata, black pudding, white pudding, pigs in blankets, bratwurst,
        boerewors`,
      nl: `worst, braadworst, saucijs, slavink, rundervink, blinde vink, vogelnestje, boomstam, pens,
        pensen, bloedworst, balkenbrij`,
      holds: { 'onion-garlic': 45, wheat: 45, fatty: 75 },
      isBought: true,
    },
    {
      id: 'smoked-sausage',
      en: 'smoked sausage, frankfurter, saveloy',
      nl: 'rookworst, knakworst, knakkie, cervela',
      holds: { 'onion-garlic': 30, fatty: 80 },
      isBought: true,
    },
    {
      id: 'chorizo',
      en: 'chorizo, merguez, nduja, sucuk',
      holds: { 'onion-garlic': 95, fatty: 75, spicy: 50 },
      isBought: true,
    },
    {
      id: 'schnitzel',
      en: 'schnitzel, escalope, milanese, cordon bleu, goujon, katsu',
      nl: 'kipkrokant',
      holds: { 'onion-garlic': 25, wheat: 95, fatty: 72 },
    },
    {
      id: 'chicken-parmesan',
      en: 'chicken parmesan, chicken parm, chicken parmigiana, veal parmesan, eggplant parmesan',
      holds: { 'onion-garlic': 75, wheat: 88, fatty: 65 },
    },
    {
      id: 'chicken-marsala',
      en: 'chicken marsala, veal marsala, Swiss steak, Salisbury steak',
      holds: { 'onion-garlic': 70, wheat: 82, mannitol: 55, fatty: 40 },
    },
    {
      id: 'chicken-kiev',
      en: 'chicken kiev, chicken kyiv, kiev, kyiv',
      holds: { 'onion-garlic': 98, wheat: 95, fatty: 80 },
    },
    {
      id: 'ribs',
      en: 'ribs, spare rib, wings',
      nl: 'ribbetje, kippenvleugel, kipkluifje',
      holds: { 'onion-garlic': 65, fatty: 78, spicy: 25 },
    },
    {
      id: 'steak-tartare',
      en: 'steak tartare, tartare',
      nl: 'filet americain, americain, préparé, martino, ossenworst',
      variants: 'filet american',
      holds: { 'onion-garlic': 62, fatty: 45 },
    },
    {
      id: 'pate',
      en: 'pâté, terrine, rillettes, confit',
      nl: 'leverworst, leverpastei, smeerworst',
      holds: { 'onion-garlic': 60, fatty: 75 },
      isBought: true,
    },
    {
      id: 'carpaccio',
      en: 'carpaccio, vitello tonnato, saltimbocca, tagliata, piccata',
      holds: { 'onion-garlic': 30 },
    },
  ]),
  ...dishes('fish', [
    {
      id: 'fishcake',
      en: 'fishcake, crab cake',
      nl: 'viskoekje, visburger, garnaalkroket',
      holds: { 'onion-garlic': 60, wheat: 75, fatty: 45 },
    },
    {
      id: 'fish-finger',
      en: 'fish finger, fish stick',
      nl: 'visstick',
      holds: { 'onion-garlic': 8, wheat: 96, fatty: 60 },
      isBought: true,
    },
    {
      id: 'moules',
      en: 'moules, marinière',
      nl: 'mosselpan, paling in ’t groen',
      holds: { 'onion-garlic': 88, mannitol: 45 },
    },
    { id: 'ceviche', en: 'ceviche, pil pil, al ajillo', holds: { 'onion-garlic': 90, spicy: 40 } },
    { id: 'scampi', en: 'shrimp scampi', holds: { 'onion-garlic': 95, wheat: 45, fatty: 60 } },
    {
      id: 'prawn-cocktail',
      en: 'prawn cocktail, shrimp cocktail, seafood cocktail, cocktail sauce',
      nl: 'garnalencocktail, garnaalcocktail, tomaat garnaal, tomate crevette, cocktailsaus',
      holds: { 'onion-garlic': 20, fatty: 50 },
    },
    { id: 'sashimi', en: 'sashimi, gravadlax, gravlax, tataki', holds: { 'onion-garlic': 12 } },
  ]),
];
