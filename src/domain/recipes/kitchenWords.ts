import { labelDictionary } from '../labels/labelDictionary';
import { isUnknown, type Piece } from '../labels/tokens/piece';
import { wordSet, type Term } from '../words/term';

/** What recipes say of cutting, cooking and buying, and labels don't. None of it can hide a food. */
const KITCHEN_WORDS = wordSet(
  `according, additional, any, available, batch, below, best, bite, boiling, bought, brand, brushing, bulb, but, choice,
  common, crusty, curly, decorating, deep, degrees, firmly, depending, diagonal, diameter, drizzling, dusting, eg, ends, enough, equivalent,
  fingerling, flaky, frying, good, greasing, homemade, inch, inches, julienne, least, like, lukewarm, matchsticks,
  miniature, necessary, new, nonstick, note, notes, nutritional, off, omit, possible, prefer, quality, recipe, reserve,
  roasting, rolling, round, rounds, season, shop, size, sized, spray, sprigs, sprinkling, spun, such, superfine, temp,
  temperature, tips, too, torn, tough, used, well, wide, afgespoeld, bakken, believen, bestrooien, bestuiven, bijv, blokken,
  dun, dunne, erbij, evt, fijngehakt, fijngesneden, garneren, gebruikte, ik, indien, ingevet, invetten, kruimige, kwarten, lauwwarm,
  lengte, liefst, optie, recept, repen, ringen, ringetjes, stukken, vastkokende, vetten, voorkeur, wens`,
);

/** "Coarsely", "lengthwise", "deseeded", "gehalveerd" */
const SAYS_HOW =
  /^(?:[a-z]{5,}ly|[a-z]+wise|[a-z]{2,}[^e]ed|(?:af|uit|fijn|grof)?ge[a-z]{2,}(?:[lr]d|[kps]t)e?)$/;

const KITCHEN_TERM: Term = {
  id: 'kitchen',
  role: 'descriptor',
  key: 'kitchen',
  language: 'shared',
  food: null,
  trigger: null,
  isNoun: false,
  isBrand: false,
};

/** Done before the words are looked up, so that "spray" is taken for no slip of a food's name. */
export function markKitchenWords(pieces: readonly Piece[]): void {
  for (const piece of pieces) {
    if (piece.type !== 'word' || !(KITCHEN_WORDS.has(piece.text) || SAYS_HOW.test(piece.text))) continue;
    const known = labelDictionary().find(piece.text);
    if (!known || known.role === 'other' || known.role === 'cue') piece.term = KITCHEN_TERM;
  }
}

/** In "such as Acme" and "stems removed with a knife" the other words are the cook's too. */
export function explainRemark(words: readonly Piece[]): void {
  if (!words.some(({ term, text }) => term === KITCHEN_TERM || text === 'cut')) return;
  for (const word of words)
    if (isUnknown(word) || word.isGuess) Object.assign(word, { term: KITCHEN_TERM, isGuess: false });
}
