import { foods, products, type FoodEntry } from '../food';

export const FISH: readonly FoodEntry[] = [
  ...foods('fish', [
    { id: 'fish', en: 'fish, seafood', nl: 'vis, witvis, zeevruchten, vismeel', variants: '🐟, moot' },
    { id: 'salmon', en: 'salmon', nl: 'zalm' },
    { id: 'tuna', en: 'tuna, albacore, bonito, skipjack', nl: 'tonijn' },
    {
      id: 'cod',
      en: 'cod, haddock, hake, hoki, pollack, pollock, whiting',
      nl: 'kabeljauw, schelvis, heek, koolvis, skrei, wijting',
      variants: 'haddie',
    },
    { id: 'flatfish', en: 'plaice, sole, halibut', nl: 'schol, schollen, tong, sliptong, heilbot, tarbot' },
    { id: 'trout', en: 'trout, sturgeon', nl: 'forel, forellen, snoek' },
    { id: 'sea-bass', en: 'sea bass, bass, barramundi, bream, mullet', nl: 'zeebaars, baars, dorade' },
    { id: 'monkfish', en: 'monkfish, swordfish', nl: 'zeeduivel' },
    { id: 'tilapia', en: 'tilapia, basa, catfish', nl: 'tilapia, pangasius' },
    {
      id: 'sardine',
      en: 'sardine, anchovy, pilchard, sprat',
      nl: 'sardine, sardien, sardientjes, sardellen, ansjovis, ansjovispasta, sprot',
    },
    { id: 'mackerel', en: 'mackerel, kipper', nl: 'makreel, makrelen', holds: { fatty: 45 } },
    {
      id: 'herring',
      en: 'herring, rollmop',
      nl: 'haring, maatje, rolmops, Hollandse nieuwe',
      holds: { fatty: 45 },
    },
    { id: 'eel', en: 'eel', nl: 'paling', holds: { fatty: 45 } },
    { id: 'roe', en: 'roe, caviar', nl: 'kaviaar, kuit' },
    {
      id: 'prawn',
      en: 'prawns, prawn, shrimp, crustacean, shellfish',
      nl: 'garnalen, garnaal, gamba, scampi, schaaldieren, garnalenpasta, trassi',
      variants: '🦐',
    },
    { id: 'crab', en: 'crab, lobster', nl: 'krab, kreeft, langoustine, rivierkreeft', variants: '🦀, 🦞' },
    {
      id: 'mussel',
      en: 'mussel, mollusc',
      nl: 'mosselen, mossel, schelpdieren, weekdieren',
      variants: 'mollusk',
    },
    { id: 'oyster', en: 'oyster, clam, scallop', nl: 'oester, kokkel, coquille', variants: '🦪' },
    { id: 'squid', en: 'squid, octopus', nl: 'inktvis', variants: '🦑' },
  ]),
  ...products('fish', [{ id: 'surimi', en: 'surimi', nl: 'surimi' }]),
];
