/**
 * What a measure counts. A `whole` is a head or a bulb, a `pack` any other container than a tin, and `vague`
 * whatever has no weight to go by: a bunch, a few, a centimetre.
 */
export type Unit = 'gram' | 'ml' | 'piece' | 'whole' | 'slice' | 'tin' | 'handful' | 'pack' | 'vague';

/** A unit, how many of it, and the names for that. Plurals in -s and -es are implied. */
const NAMES: readonly (readonly [Unit, number, string])[] = [
  ['gram', 0.5, 'pinch snuf snufje snuifje mespunt mespuntje'],
  ['gram', 1, 'g gr gm gram gramme grammen'],
  ['gram', 28.35, 'oz ounce'],
  ['gram', 50, 'opscheplepel'],
  ['gram', 100, 'ons'],
  ['gram', 453.6, 'lb pound'],
  ['gram', 500, 'pond'],
  ['gram', 1000, 'kg kilo kilogram'],
  ['ml', 1, 'ml cc millilitre milliliter dash drop druppel druppeltje'],
  ['ml', 5, 'tsp teaspoon teaspoonful tl theel theelepel theelepeltje kl koffiel koffielepel'],
  ['ml', 10, 'cl centilitre centiliter dsp dessertspoon dessertlepel'],
  ['ml', 15, 'tbsp tbs tbl tblsp tablespoon tablespoonful spoon spoonful el eetl eetlepel lepel'],
  ['ml', 15, 'splash drizzle scheutje'],
  ['ml', 30, 'floz fluidounce dollop scheut'],
  ['ml', 45, 'jigger shot'],
  ['ml', 100, 'dl decilitre deciliter'],
  ['ml', 150, 'kopje glaasje schaaltje'],
  ['ml', 200, 'glass glas glazen kop koppen'],
  ['ml', 240, 'cup c mug beker mok'],
  // The British pint, which is the larger.
  ['ml', 568, 'pint'],
  ['ml', 946, 'quart qt'],
  ['ml', 1000, 'l ltr litre liter'],
  ['ml', 3785, 'gallon'],
  ['piece', 1, 'piece pc stuk stuks st stalk stick rib spear ear stengel clove teen tenen teentje'],
  ['whole', 1, 'head bulb krop stronk struik bol knol'],
  ['slice', 1, 'slice snee sneetje sneden plak plakken plakje'],
  ['tin', 1, 'tin can blik blikken blikje'],
  ['handful', 1, 'handful hand handen handje handvol handjevol'],
  ['pack', 1, 'pack package packet pkg bag box jar bottle carton container tub pot punnet envelope sachet'],
  ['pack', 1, 'bar block tube pak pakken pakje zak zakken zakje potten potje fles flesje bak bakje reep'],
  ['vague', 1, 'bunch sprig knob scoop bowl plate basket sheet few little bit couple lot inch cm mm'],
  ['vague', 1, 'bos bosje tak takje klont klontje bolletje kom bord vel vellen stukje paar beetje'],
];

export const UNIT_NAMES = new Map(
  NAMES.flatMap(([unit, size, names]) => names.split(' ').map((name) => [name, { unit, size }] as const)),
);

/** These mean one of them when no number is given: "pinch of salt", "blik tomaten". */
export const STANDS_FOR_ONE =
  /^(?:pinch|snu|mespunt|dash|splash|drizzle|dollop|scheut|hand[fjv]|glas|glaasje|cup$|kom$|bowl|bord$|plate$|kopje|schaaltje|beker|mug|slice$|snee|plakje$|tin$|can$|blik|bunch|bosje|sprig|takje|knob|klont|t[a-z]+spoon$|[a-z]+lepel$)/;

const sized = (factor: number, words: string): [string, number][] =>
  words.split(' ').map((word) => [word, factor]);

/** What a word between the number and the unit does to the amount. */
export const SIZES = new Map([
  ...sized(0.7, 'small klein kleine'),
  ...sized(1, 'medium sized size extra level scant packed middelgrote middelgroot afgestreken'),
  ...sized(1.4, 'large big thick heaped heaping generous groot grote dikke flinke gehoopte'),
]);
