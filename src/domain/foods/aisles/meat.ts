import { foods, products, type FoodEntry } from '../food';

export const MEAT: readonly FoodEntry[] = [
  ...foods('meat', [
    {
      id: 'chicken',
      en: 'chicken, poultry, poussin',
      nl: 'kip, kippen, kipdij, kippendij, kippenpoot, kippenpoten, kippenbout, haantje, gevogelte',
      variants: '🍗, drumstick, poulet, pollo, kippe',
    },
    { id: 'turkey', en: 'turkey', nl: 'kalkoen' },
    { id: 'duck', en: 'duck, goose', nl: 'eend, gans', holds: { fatty: 30 } },
    {
      id: 'beef',
      en: 'beef, brisket, oxtail, bison, stew meat',
      nl: 'rundvlees, rund, riblap, schenkel, sucade, soepvlees',
      variants: 'bovine, runder',
      holds: { fatty: 30 },
    },
    {
      id: 'steak',
      en: 'steak, sirloin, ribeye, rump, tenderloin',
      nl: 'biefstuk, bief, entrecote, ossenhaas, tournedos, bavette, tartaar',
      variants: '🥩',
      holds: { fatty: 30 },
    },
    { id: 'veal', en: 'veal', nl: 'kalfsvlees, kalf', variants: 'kalfs', holds: { fatty: 30 } },
    {
      id: 'pork',
      en: 'pork',
      nl: 'varkensvlees, varken, varkenshaas, hamlap, karbonade, kinnebak, krabbetjes, procureur, zwoerd',
      variants: 'porcine, varkens',
      holds: { fatty: 30 },
    },
    { id: 'pork-belly', en: 'pork belly', nl: 'speklap, buikspek', holds: { fatty: 68 } },
    {
      id: 'lamb',
      en: 'lamb, mutton',
      nl: 'lamsvlees, lam, lamsbout',
      variants: 'lams',
      holds: { fatty: 30 },
    },
    {
      id: 'game',
      en: 'game, venison, rabbit, pheasant, partridge, quail, guinea fowl, kangaroo',
      nl: 'wildbraad, hert, ree, konijn, fazant, kwartel, parelhoen, wild zwijn',
      holds: { fatty: 30 },
    },
    {
      id: 'offal',
      en: 'liver, kidney, tripe, sweetbread',
      nl: 'lever, niertjes, bloed',
      holds: { fatty: 30 },
    },
    {
      id: 'mince',
      en: 'mince, minced beef, ground beef',
      nl: 'gehakt, rundergehakt, kipgehakt',
      holds: { fatty: 40 },
    },
    {
      id: 'meat',
      en: 'meat, cutlet, joint',
      nl: 'vlees, kotelet, gebraad',
      variants: `🍖, carne, lapje, haas,
        wang`,
      holds: { fatty: 30 },
    },
  ]),
  ...products('meat', [
    { id: 'chicken-slices', en: 'chicken slices', nl: 'kipfilet, kippenwit' },
    {
      id: 'ham',
      en: 'ham, gammon, Parma ham, prosciutto, serrano',
      nl: 'ham, achterham, beenham, schouderham, coppa, hesp',
    },
    {
      id: 'bacon',
      en: 'bacon, rasher, lardon, pancetta',
      nl: 'spek, spekjes, spekje, bacon, katenspek, ontbijtspek, rookspek',
      variants: '🥓',
      holds: { fatty: 68 },
    },
    {
      id: 'cold-cuts',
      en: 'cold cuts, corned beef, pastrami',
      nl: 'vleeswaren, rosbief, rookvlees, fricandeau',
    },
    { id: 'jerky', en: 'jerky, biltong', nl: 'gedroogd vlees', holds: { 'onion-garlic': 45 } },
    {
      id: 'salami',
      en: 'salami, pepperoni, mortadella, fuet',
      nl: 'cervelaat, boterhamworst, grillworst, metworst',
      holds: { 'onion-garlic': 55, fatty: 65 },
    },
    {
      id: 'meat-substitute',
      en: 'meat substitute, Quorn, mycoprotein, jackfruit',
      nl: 'vleesvervanger, kipstuckjes, mycoproteïne',
    },
  ]),
];
