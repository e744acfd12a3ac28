import { CLEARINGS, LOW_AS_ONE_NAME, LOW_WHEN_GREEN, PASTE_SOURCES, YIELDS_TO } from '../../foods/clearings';
import type { Term } from '../../words/term';
import type { Ingredient } from '../ingredients/groupIngredients';
import type { Piece } from '../tokens/piece';
import { RECIPE_STAPLES } from '../vocabulary';
import { BEFORE_PRODUCT, ENDS_A_CLAIM, PLAIN_SOURCES, SHARED_ENDINGS } from './vocabulary';

/** How many words away a neighbour can still change a word's meaning. It limits the harm of lost commas. */
const REACH = 4;
const MAX_NOTE_LENGTH = 12;

const idOf = (word: Piece | undefined): string => word?.term?.id ?? '';
const isLink = (word: Piece | undefined): boolean => idOf(word) === 'from' || idOf(word) === 'contains';
const isForm = ({ term }: Piece): boolean => term?.role === 'form' || term?.id === 'flour';
const isSkipped = ({ term }: Piece): boolean => term?.role === 'descriptor' || term?.role === 'glue';

/** The nearest word in a direction that is more than a description. */
function neighbour(words: readonly Piece[], at: number, step: 1 | -1): Piece | undefined {
  for (let next = at + step; next >= 0 && Math.abs(next - at) <= REACH; next += step) {
    const word = words[next];
    if (!word || word.term?.role !== 'descriptor') return word;
  }
  return undefined;
}

/** The word that says what the words before `end` are: "cheese" in "grated cheese powder". */
export function headOf(words: readonly Piece[], end: number = words.length): Term | null {
  for (let at = end - 1; at >= Math.max(0, end - REACH); at--) {
    const word = words[at] as Piece;
    if (!isSkipped(word) && !isLink(word) && word.term?.role !== 'form') return word.term;
  }
  return null;
}

/** The ending that an ingredient shares with those after it: "zetmeel" in "tarwe-, mais- en rijstzetmeel". */
function sharedEnding(ingredient: Ingredient): Piece | undefined {
  let last: Ingredient | null = ingredient;
  for (let count = 0; last?.tie && count < REACH; count++) last = last.next;
  if (last === ingredient) return undefined;
  const ending = last?.words.find((word, at) => at > 0 && (CLEARINGS[idOf(word)]?.inName || isForm(word)));
  return ingredient.tie === 'hyphen' || SHARED_ENDINGS.includes(idOf(ending)) ? ending : undefined;
}

/** "wheat starch", "sojaolie". An English plural is a food of its own that lost its comma: "almonds oil". */
function isSourceInName(ingredient: Ingredient, at: number, term: Term): boolean {
  const { words } = ingredient;
  if (term.language === 'en' && words[at]?.text.endsWith('s')) return false;
  const after = words[at + 1];
  const next = (after && BEFORE_PRODUCT.has(after.text) ? words[at + 2] : after) ?? sharedEnding(ingredient);
  return !!next && !!CLEARINGS[idOf(next)]?.inName?.includes(term.id);
}

function clearsNote(head: Term | null, term: Term, isBare: boolean): boolean {
  if (!head) return false;
  const clearing = CLEARINGS[head.id];
  if (clearing?.inRecipe?.includes(term.id)) return true;
  return (
    isBare && ((head.role === 'trigger' && head.id === term.id) || !!clearing?.inNote?.includes(term.id))
  );
}

const isOtherIngredient = (word: Piece): boolean =>
  word.term?.role === 'plain' && !PLAIN_SOURCES.includes(idOf(word));
const isStaple = (sibling: Ingredient): boolean =>
  sibling.words.some((word) => RECIPE_STAPLES.includes(idOf(word)));

/** Whether a word's brackets only name sources, and hold no recipe or the rest of a list that lost a sign. */
function standsInNote({ words, siblings }: Ingredient, at: number): boolean {
  return (
    siblings.length <= MAX_NOTE_LENGTH &&
    !words.slice(0, at).some(isOtherIngredient) &&
    !siblings.some(isStaple)
  );
}

/** "dextrose (wheat)", "boter van melk", "soy sauce (soybeans, wheat)". */
function isSourceInNote(ingredient: Ingredient, at: number, term: Term): boolean {
  const { words, parent } = ingredient;
  if (at === 0 && !parent) return false;
  const isBare = !words.slice(at, at + 2).some(isForm);
  const before = neighbour(words, at, -1);
  if (before && isLink(before) && clearsNote(headOf(words, words.lastIndexOf(before, at)), term, isBare))
    return true;
  if (!parent || (at > REACH && words.slice(0, at).filter((word) => !isSkipped(word)).length > REACH))
    return false;
  const head = headOf(parent.words);
  if (
    clearsNote(head, term, false) ||
    (isBare && clearsNote(head, term, true) && standsInNote(ingredient, at))
  ) {
    return true;
  }
  // "soy sauce (wheat (wheat flour, iron))"
  return (
    head?.trigger === term.trigger && !!parent.parent && clearsNote(headOf(parent.parent.words), term, false)
  );
}

/** "rice flour", "meel van rijst", "noodles (rice, water)", "gluten-free bread". */
function yieldsToSource(ingredient: Ingredient, at: number, term: Term): boolean {
  const sources = term.id === 'pasta' ? PASTE_SOURCES : YIELDS_TO[term.id];
  if (!sources) return false;
  const { words, children } = ingredient;
  const after = neighbour(words, at, 1);
  const firstChild = children.find((child) => child.words.some((word) => word.term?.isNoun));
  const before = neighbour(words, at, -1);
  const named = [
    before,
    // "sesamzaadpasta", "rice flour noodles"
    before && isForm(before) && before === words[at - 1] ? words[at - 2] : undefined,
    isLink(after) ? neighbour(words, words.indexOf(after as Piece, at), 1) : undefined,
    !after || isForm(after) ? firstChild?.words.find((word) => word.term?.isNoun) : undefined,
  ];
  return named.some((word) => sources.includes(idOf(word)));
}

/** Whether "lactose-free" or "gluten-free" is said of the word, before it, after it or in brackets. */
export function isSaidToBe(claim: string, { words, children }: Ingredient, at: number): boolean {
  for (let before = at - 1; before >= Math.max(0, at - REACH); before--) {
    const word = words[before] as Piece;
    if (idOf(word) === claim) return true;
    if (ENDS_A_CLAIM.includes(idOf(word)) || word.term?.trigger?.groups[0] === 'lactose') break;
  }
  if (idOf(words[at + 1]) === claim && at + 2 === words.length) return true;
  return children.some((child) => child.words.length === 1 && idOf(child.words[0]) === claim);
}

/** "Green part of leek", "spring onion (green tops only)". */
function isGreenPart({ words, children }: Ingredient): boolean {
  if (words.length > MAX_NOTE_LENGTH) return false;
  const said = children.length === 1 ? [...words, ...(children[0]?.words ?? [])] : words;
  return (
    said.some((word) => idOf(word) === 'green-part') && said.filter(({ term }) => term?.trigger).length === 1
  );
}

/** "Garlic oil" is one ingredient, unless other signs show that commas were lost around it. */
function isWholeName({ words }: Ingredient, word: Piece): boolean {
  const isSpaced = word.end - word.start > word.text.length;
  if (!isSpaced) return true;
  return word.term?.language === 'en' && words.every((other) => other === word || isSkipped(other));
}

/** The trigger words that their neighbours show to be no trigger here. */
export function clearedWords(ingredients: readonly Ingredient[]): Set<Piece> {
  const cleared = new Set<Piece>();
  for (const ingredient of ingredients) {
    ingredient.words.forEach((word, at) => {
      const { term } = word;
      if (!term?.trigger) return;
      const hasLactose = term.trigger.groups[0] === 'lactose';
      if (
        isSourceInName(ingredient, at, term) ||
        isSourceInNote(ingredient, at, term) ||
        yieldsToSource(ingredient, at, term) ||
        (LOW_AS_ONE_NAME.includes(term.id) && isWholeName(ingredient, word)) ||
        (LOW_WHEN_GREEN.includes(term.id) && isGreenPart(ingredient)) ||
        (hasLactose && isSaidToBe('lactose-free', ingredient, at)) ||
        (term.role === 'generic' && isSaidToBe('gluten-free', ingredient, at))
      ) {
        cleared.add(word);
      }
    });
  }
  return cleared;
}
