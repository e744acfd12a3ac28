import { CLASS_NAMES, MADE_OF_ANYTHING, POLYOL_FUNCTIONS, UNNAMED_SOURCES } from '../lexicon/grammar';
import { TRACE_WEIGHT } from '../lexicon/foods';
import { LOW_IN_SMALL_PORTIONS, LOW_IN_USUAL_PORTIONS, SEASONING_FORMS } from '../lexicon/portions';
import { findTerm, isNoun } from '../lexicon/terms';
import { foldText } from '../text/foldText';
import { amountOf } from './amounts';
import type { Mention } from './findFoods';
import type { Ingredient } from './ingredients';
import type { Gap } from './labelReading';
import { hasWordOf, isUnknown, printedToken, type Piece } from './piece';

/** A word beside a line break, without a hyphen between them. */
const BESIDE_LINE_BREAK = /\p{L}+(?=[ \t]*[\r\n])|(?<=[^-\s][ \t]*[\r\n]\s{0,9})\p{L}+/gu;

/** "Tomato sauce", "marinated chicken", "vegetable extract" or "sweeteners", with no sub-list to say what is in it. */
function hasUnnamedContents({ words, children, parent, tie }: Ingredient, before?: Ingredient): boolean {
  if (children.length > 0) return false;
  const nouns = words.filter(({ term }) => isNoun(term));
  const head = nouns.findLast(({ term }) => term?.role !== 'form')?.term;
  if (!head) {
    const isTied = tie !== null || !!before?.tie;
    return hasWordOf(MADE_OF_ANYTHING, nouns) && !isTied && (!parent || hasWordOf(UNNAMED_SOURCES, words));
  }
  if (head.role === 'vague') return !CLASS_NAMES.has(head.key);
  // In "aspartame (sweetener)" and "sweetener aspartame" it is named.
  if (POLYOL_FUNCTIONS.has(head.key)) return nouns.length === 1 && parent?.children.length !== 1;
  return words.some(({ term }) => term?.id === 'dressed');
}

function exceedsPortion(ingredient: Ingredient): boolean {
  const { words, children } = ingredient;
  const isLowInSmall = hasWordOf(LOW_IN_SMALL_PORTIONS, words);
  if (!isLowInSmall && !hasWordOf(LOW_IN_USUAL_PORTIONS, words)) return false;
  if (hasWordOf(SEASONING_FORMS, words) || children.some((child) => hasWordOf(SEASONING_FORMS, child.words)))
    return false;
  const amount = amountOf(ingredient, words);
  return isLowInSmall ? amount !== 'small' : amount === 'main';
}

/** "Rice / milk" on two lines is harmless as one name, but a comma may be lost at the line's end. */
function hidesTriggerAtLineBreak(printed: string, found: readonly Mention[]): boolean {
  return (printed.match(BESIDE_LINE_BREAK) ?? []).some((word) => {
    const food = findTerm(foldText(word))?.food;
    if (!food || food.weight <= TRACE_WEIGHT) return false;
    return !food.groups.every((group) => found.some((mention) => mention.food.groups.includes(group)));
  });
}

/** The ingredients that give no match and may still hold a trigger. */
export function gapsOf(
  text: string,
  list: readonly Ingredient[],
  mentions: readonly Mention[],
  unmatched: ReadonlySet<Ingredient>,
): Gap[] {
  const matchedWords = new Set<Piece>();
  for (const { words } of mentions) for (const word of words) matchedWords.add(word);
  const hasLines = /[\r\n]/.test(text);

  function kindOf(ingredient: Ingredient, at: number): Gap['kind'] | undefined {
    const { words } = ingredient;
    const open = words.filter((word) => !matchedWords.has(word));
    if (open.some((word) => isUnknown(word) || word.isGuess)) return 'unknownWord';
    if (unmatched.has(ingredient) || (open.length > 0 && hasUnnamedContents(ingredient, list[at - 1])))
      return 'unnamedContents';
    if (exceedsPortion(ingredient)) return 'portionLimit';
    const printed = hasLines ? text.slice(words[0]?.start, words[words.length - 1]?.end) : '';
    return /[\r\n]/.test(printed) && hidesTriggerAtLineBreak(printed, mentions) ? 'joinedLines' : undefined;
  }

  const gaps = new Map<string, Gap>();
  list.forEach((ingredient, at) => {
    const kind = kindOf(ingredient, at);
    if (!kind) return;
    const token = printedToken(text, ingredient.words);
    gaps.set(token, { kind, token });
  });
  return [...gaps.values()];
}
