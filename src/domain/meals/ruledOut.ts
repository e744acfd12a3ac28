import { CONTENTS, groupOf, type Chances, type Content } from '../foods/contents';
import { KINDS, type FoodKind } from '../foods/kinds';
import { senseOf } from './mealDictionary';
import { isJoiner, phrasesOf } from './phrases';
import { isFood, type NameWord } from './words/mealWord';

/** What is left of a guess that the name rules out. */
export const LEFT = 0.03;
/** "Zonder ui" leaves the garlic open, and "zonder knoflook" the onion. */
const LEFT_OF_ONION_OR_GARLIC = 0.2;

/** What a food can be free of and keep its name. */
const SUBSTANCES = new Map(
  Object.entries({
    wheat: 'gluten wheat tarwe grain',
    lactose: 'lactose lacto dairy zuivel koemelk',
    coffee: 'caffeine cafeine',
    alcohol: 'alcohol booze',
    fatty: 'fat vet',
  }).flatMap(([content, keys]) => keys.split(' ').map((key) => [key, content as Content])),
);

/** By id, what takes the place of milk in the word beside it: oat latte, soy yoghurt. */
const MILK_SUBSTITUTES = ['almond', 'coconut', 'soy', 'soybean', 'oats', 'rice'];

interface Exclusion {
  contents: readonly Content[];
  left: number;
  /** It lowers every guess, but of the foods that are named outright only these: "glutenvrij brood". */
  reaches: readonly NameWord[];
  /** "Pizza instead of pasta" still holds wheat. */
  spares?: NameWord;
  /** Who avoids gluten does so in the whole meal, but lean ham says nothing of the chips beside it. */
  isLocal?: boolean;
}

const roleOf = (word: NameWord | undefined): string | undefined => word?.sense?.role;
const substanceOf = (word: NameWord | undefined): Content | undefined =>
  SUBSTANCES.get(word?.term?.key ?? '');
/** By the word alone: its phrase may have made it less sure, but it is no guess about a recipe. */
const namesOutright = (word: NameWord | undefined, content: Content): boolean =>
  !!word?.term && senseOf(word.term)?.holds[content] === 1;
const certainIn = (word: NameWord | undefined): Content[] =>
  CONTENTS.filter((content) => word?.sense?.holds[content] === 1 || substanceOf(word) === content);

/**
 * The words that "free from" speaks of: its own phrase if that names a food, and otherwise the nearest one that
 * holds the content, as in "ice cream, vanilla, lactose free".
 */
function reachOf(words: readonly NameWord[], cue: NameWord, contents: readonly Content[]): NameWord[] {
  const phrases = phrasesOf(words);
  const at = phrases.findIndex((phrase) => phrase.includes(cue));
  const own = phrases[at] ?? [];
  const foodsOf = (phrase: NameWord[]): NameWord[] =>
    phrase.filter((word) => isFood(word.sense) && !substanceOf(word));
  const holds = (phrase: NameWord[]): boolean =>
    foodsOf(phrase).some(({ sense }) => contents.some((content) => sense?.holds[content]));
  // "Gluten-free lemon and basil penne".
  const runsOn =
    own[0] === cue &&
    contents.includes('wheat') &&
    !holds(own) &&
    words[words.indexOf(own.at(-1)!) + 1]?.isSign === false &&
    foodsOf(own).every(({ sense }) => sense?.food?.type === 'plain' && sense.food.aisle !== 'grains');
  if (foodsOf(own).length > 0) return runsOn ? own.concat(phrases[at + 1] ?? []) : own;
  return phrases.slice(0, at).findLast(holds) ?? phrases.slice(at).find(holds) ?? [];
}

const LISTED_KINDS: readonly FoodKind[] = ['vegetable', 'potato', 'pulse', 'dairy', 'cheese'];

/** What can go on a list of things left out: "zonder ui en prei", but not "zonder suiker en een appel". */
function canBeListed(word: NameWord | undefined): word is NameWord {
  const { role, kind = 'additive' } = word?.sense ?? {};
  if (substanceOf(word)) return true;
  return (
    role === 'ingredient' &&
    kind !== 'medicine' &&
    (LISTED_KINDS.includes(kind) || KINDS[kind].course === 'seasoning')
  );
}

/** The food next to a cue, and those listed with it, going forward (1) or back (-1). */
function listedFrom(words: readonly NameWord[], cueAt: number, step: 1 | -1): NameWord[] {
  let at = cueAt + step;
  while (step === 1 && ['filler', 'style'].includes(roleOf(words[at]) ?? '') && !substanceOf(words[at])) at++;
  const first = words[at];
  if (!first || isJoiner(first)) return [];
  const listed = [first];
  for (;;) {
    at += step;
    const isJoined = roleOf(words[at]) === 'and' || words[at]?.text === 'of';
    if (isJoined) at += step;
    const next = words[at];
    if (!canBeListed(next)) return listed;
    // Going back, only its like belongs to the list: "yoghurt, lactose free".
    const isAlike = substanceOf(first) ? !!substanceOf(next) : certainIn(next)[0] === certainIn(first)[0];
    if ((step === -1 || !isJoined) && !isAlike) return listed;
    listed.push(next);
  }
}

function leftOutBy(words: readonly NameWord[], at: number): NameWord[] {
  const role = roleOf(words[at]);
  if (role === 'free') return listedFrom(words, at, -1);
  // "Gluten and dairy-free", "gluten- en lactosevrij".
  if (role === 'diet' && roleOf(words[at - 1]) === 'and' && substanceOf(words[at - 2]))
    return listedFrom(words, at - 1, -1);
  return role === 'without' || role === 'insteadOf' ? listedFrom(words, at, 1) : [];
}

/** "Oat latte" and "soy yoghurt", but also "cappuccino haver" and "yoghurt soja". */
function replacedMilk(words: readonly NameWord[], at: number): Exclusion[] {
  const [before, after] = [words[at - 1], words[at + 1]];
  const isDairy = before?.sense?.kind === 'dairy' && (!after || isJoiner(after));
  const isMilky = isDairy || before?.sense?.kind === 'coffee' || after?.sense?.kind === 'coffee';
  if (!isMilky && !certainIn(after).includes('lactose')) return [];
  const replaced = isDairy ? before : after;
  return [{ contents: ['lactose'], left: LEFT, reaches: replaced ? [replaced] : [] }];
}

export interface RuledOut {
  /** The words of what was eaten. */
  eaten: NameWord[];
  /** The chances of a word, or of a guess about the whole meal, less what the name rules out. */
  lowered: (holds: Partial<Chances>, word?: NameWord) => Partial<Chances>;
}

/** Reads "zonder ui", "rijst ipv pasta", "gluten-free", "decaf" and "oat latte". */
export function ruledOut(words: readonly NameWord[]): RuledOut {
  const leftOut = new Set<NameWord>();
  const exclusions: Exclusion[] = [];
  words.forEach((word, at) => {
    const { role, frees, food } = word.sense ?? {};
    if (leftOut.has(word)) return;
    for (const absent of leftOutBy(words, at)) {
      const contents = certainIn(absent);
      leftOut.add(absent);
      exclusions.push({
        contents,
        left: contents.includes('onion-garlic') ? LEFT_OF_ONION_OR_GARLIC : LEFT,
        reaches: substanceOf(absent) ? reachOf(words, word, contents) : [],
        spares: role === 'insteadOf' ? words[at - 1] : undefined,
      });
    }
    if (frees)
      exclusions.push({
        contents: frees,
        left: LEFT,
        isLocal: !frees.some(groupOf),
        reaches:
          role === 'diet'
            ? reachOf(words, word, frees)
            : food?.kind === 'plantMilk'
              ? words.slice(at + 1, at + 2)
              : [],
      });
    if (
      food?.id === 'water' &&
      roleOf(words[at - 1]) === 'with' &&
      words.some(({ sense }) => sense?.kind === 'cereal' || sense?.food?.id === 'hot-chocolate')
    )
      exclusions.push({ contents: ['lactose'], left: LEFT, reaches: [] });
    const isNutMilk = food?.kind === 'nut' && words[at + 1]?.term?.id === 'milk';
    if (isNutMilk || MILK_SUBSTITUTES.includes(food?.id ?? '')) exclusions.push(...replacedMilk(words, at));
  });

  const lowered = (holds: Partial<Chances>, word?: NameWord): Partial<Chances> => {
    if (exclusions.length === 0) return holds;
    const rest = { ...holds };
    for (const { contents, left, reaches, spares, isLocal } of exclusions) {
      if (word && (word === spares || (isLocal && !reaches.includes(word)))) continue;
      for (const content of contents) {
        const chance = rest[content];
        if (chance && (!namesOutright(word, content) || (word && reaches.includes(word))))
          rest[content] = chance * left;
      }
    }
    return rest;
  };
  return { eaten: words.filter((word) => !leftOut.has(word)), lowered };
}
