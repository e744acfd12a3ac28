import { wordSet } from './wordList';

// Names that the readers know, but that are not offered to someone who types. Written without case or spaces.

/** Each with the name that is offered in its place. */
export const MISSPELLINGS: Readonly<Record<string, string>> = {
  brocolli: 'broccoli',
  brusselsprouts: 'Brussels sprouts',
  bulgar: 'bulgur',
  bulghur: 'bulgur',
  cappuchino: 'cappuccino',
  cardamon: 'cardamom',
  chicorei: 'cichorei',
  chicoreiwortel: 'cichoreiwortel',
  currie: 'curry',
  donner: 'döner',
  fettuccini: 'fettuccine',
  filetamerican: 'filet americain',
  groentenpoeder: 'groentepoeder',
  humous: 'hummus',
  humus: 'hummus',
  kauwgum: 'kauwgom',
  koninginnehapje: 'koninginnenhapje',
  macdonalds: 'McDonald’s',
  margharita: 'margherita',
  paardebloem: 'paardenbloem',
  paddestoel: 'paddenstoel',
  pannekoek: 'pannenkoek',
  pastie: 'pasty',
  portabella: 'portobello',
  rijstewafel: 'rijstwafel',
  sarny: 'sarnie',
  savooikool: 'savooiekool',
  shepherdpie: 'shepherd’s pie',
  spaghet: 'spaghetti',
  spirali: 'spirelli',
  stampot: 'stamppot',
  toasty: 'toastie',
  tumeric: 'turmeric',
  videe: 'vidé',
  yoghourt: 'yoghurt',
  yogourt: 'yoghurt',
};

/** Latin names, and words that only occur in a longer name. */
export const PARTS_OF_NAMES =
  wordSet(`albacares, allium, alliumcepa, borealis, chalcogramma, cichorium, clupea,
  crangon, edulis, encrasicolus, engraulis, gadus, harengus, katsuwonus, litopenaeus, merluccius, monodon, morhua,
  mykiss, mytilus, oncorhynchus, pandalus, pelamis, penaeus, pilchardus, salar, salmo, sardina, scomber, scombrus,
  sinensis, theragra, thunnus, vannamei, vera,
  concarne, sincarne, garlicky, curried, scrambled, stirfried, eier, eiwei, gerste, gewokt, gewokte, kalfs, lams, lijn,
  parmezaanse, rijste, roergebakken, runder, sal, salam, stamp, varkens, zoetzure`);

/** The word lists of what makes or splits a food, and that nobody eats as such. */
export const PROCESSING_LISTS: readonly string[] = ['culture', 'rennet', 'enzyme', 'lactase'];
