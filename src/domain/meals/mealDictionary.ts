import { once } from '../cached';
import type { Food } from '../foods/catalogue';
import { heldBy } from '../foods/holdings';
import { KINDS } from '../foods/kinds';
import { Dictionary } from '../words/dictionary';
import { findInflected } from '../words/inflection';
import { tellsOfTrigger } from '../words/readWord';
import { foodTerms, wordTerms } from '../words/sharedTerms';
import { termsOfLists, type Role, type Term } from '../words/term';
import type { MealRole, MealWord, MealWordList } from './words/mealWord';
import { MEDICINES } from './words/medicines';
import { ORIGINS } from './words/origins';
import { SMALL_WORDS } from './words/smallWords';
import { STYLES } from './words/styles';

/** The words that only a meal's name has. */
export const MEAL_WORD_LISTS: readonly MealWordList[] = [...SMALL_WORDS, ...STYLES, ...ORIGINS, ...MEDICINES];

/** How a meal's word is inflected and compounded. The rest are small words, which are neither. */
const WORD_ROLES: Partial<Record<MealRole, Role>> = {
  ingredient: 'plain',
  occasion: 'form',
  style: 'descriptor',
  diet: 'descriptor',
  free: 'descriptor',
};

const listId = (at: number): string => `meal-${at}`;
const BY_LIST = new Map(MEAL_WORD_LISTS.map(({ word }, at) => [listId(at), word]));

const MIN_TELLING_LENGTH = 4;
/** A name this long is no chance in the middle of a word either. */
const MIN_INNER_LENGTH = 6;

/** "Zwolsesoep" is still a soup, and "zalmdinges" still salmon, but "portable" holds no port. */
function isTelling(term: Term, text: string, word: string): boolean {
  if (tellsOfTrigger(term, text, word)) return true;
  if (!term.food || text.length < MIN_TELLING_LENGTH) return false;
  if (text.length >= MIN_INNER_LENGTH || word.endsWith(text)) return true;
  return word.startsWith(text) && term.language === 'nl' && KINDS[term.food.kind].course !== 'drink';
}

const saysNothing = (word: MealWord | undefined): boolean =>
  word?.role === 'filler' && word.isHomemade === undefined;

const ownTerms = once(() => {
  const terms = termsOfLists(
    MEAL_WORD_LISTS.map(({ word, names }, at) => ({
      id: listId(at),
      role: WORD_ROLES[word.role] ?? (word.isHomemade === undefined ? 'glue' : 'descriptor'),
      en: names,
    })),
  );
  // A filler that labels know too keeps its endings, and its place in a compound.
  for (const [key, { id }] of terms)
    if (saysNothing(BY_LIST.get(id)) && (wordTerms().get(key)?.role ?? 'dish') !== 'dish') terms.delete(key);
  return terms;
});

/** A food's name comes before the same word on a label, where "juice" is a mere form of fruit. */
export const mealDictionary = once(
  () =>
    new Dictionary([wordTerms(), foodTerms(), ownTerms()], {
      isTelling,
      needsCloseSlip: () => true,
      trustsInitial: true,
    }),
);

const INGREDIENT: MealWord = { role: 'ingredient', holds: {} };
export const FILLER: MealWord = { role: 'filler', holds: {} };

const foodWords = new Map<Food, MealWord>();

function wordOfFood(food: Food): MealWord {
  const { type, kind, taste } = food;
  const word = foodWords.get(food) ?? {
    role: type === 'dish' ? 'dish' : 'ingredient',
    kind,
    taste,
    frees: kind === 'plantMilk' ? ['lactose'] : undefined,
    holds: heldBy(food),
    food,
  };
  foodWords.set(food, word);
  return word;
}

/** What a term means in a meal's name. An open recipe that the catalogue lacks stays unknown. */
export function senseOf({ id, key, role, food }: Term): MealWord | undefined {
  if (food) return wordOfFood(food);
  // Labels list some endings by themselves: "lactosevrije".
  const own = BY_LIST.get(id) ?? BY_LIST.get(findInflected(key, ownTerms())?.id ?? '');
  return own ?? (role === 'dish' ? undefined : role === 'plain' ? INGREDIENT : FILLER);
}
