import { CONSTITUENTS, type Constituent, type Holds } from './contents';
import type { NameWord } from './nameWords';

/** What is left of a guess that the name rules out. */
const LEFT = 0.03;
/** "Zonder ui" leaves the garlic open, and "zonder knoflook" the onion. */
const LEFT_OF_ONION_OR_GARLIC = 0.2;

interface Exclusion {
  constituents: readonly Constituent[];
  left: number;
  /** It lowers every guess, but of the foods that are named outright only these: "glutenvrij brood". */
  reaches: readonly NameWord[];
  /** "Pizza instead of pasta" still holds wheat. */
  spares?: NameWord;
}

const roleOf = (word: NameWord | undefined): string | undefined => word?.sense?.role;
const isFood = (word: NameWord): boolean => roleOf(word) === 'dish' || roleOf(word) === 'ingredient';
const isJoiner = (word: NameWord | undefined): boolean => roleOf(word) === 'and' || roleOf(word) === 'with';
const certainIn = (word: NameWord | undefined): Constituent[] =>
  CONSTITUENTS.filter((constituent) => word?.sense?.holds[constituent] === 1);

/** The words between two joiners, and the clause before if they name no food: "pizza, glutenvrij". */
function clauseAround(words: readonly NameWord[], at: number): NameWord[] {
  let to = at;
  while (to < words.length && !isJoiner(words[to])) to++;
  let from = at;
  while (from > 0 && !(isJoiner(words[from - 1]) && words.slice(from, to).some(isFood))) from--;
  return words.slice(from, to);
}

/** What can go on a list of things left out: "zonder ui en prei", but not "zonder suiker en een appel". */
function canBeListed(word: NameWord | undefined): word is NameWord {
  const { role, kind } = word?.sense ?? {};
  return (
    role === 'substance' || (role === 'ingredient' && (!kind || kind === 'vegetable' || kind === 'dairy'))
  );
}

/** The food next to a cue, and those listed with it, going forward (1) or back (-1). */
function listedFrom(words: readonly NameWord[], cueAt: number, step: 1 | -1): NameWord[] {
  let at = cueAt + step;
  while (step === 1 && (roleOf(words[at]) === 'filler' || roleOf(words[at]) === 'style')) at++;
  const first = words[at];
  if (!first || isJoiner(first)) return [];
  const listed = [first];
  for (;;) {
    at += step;
    const isJoined = roleOf(words[at]) === 'and' || words[at]?.key === 'of';
    if (isJoined) at += step;
    const next = words[at];
    if (!canBeListed(next)) return listed;
    // Going back, only its like belongs to the list: "yoghurt, lactose free".
    const isAlike =
      roleOf(first) === 'substance'
        ? roleOf(next) === 'substance'
        : certainIn(next)[0] === certainIn(first)[0];
    if ((step === -1 || !isJoined) && !isAlike) return listed;
    listed.push(next);
  }
}

function leftOutBy(words: readonly NameWord[], at: number): NameWord[] {
  const role = roleOf(words[at]);
  if (role === 'free') return listedFrom(words, at, -1);
  // "Gluten and dairy-free", "gluten- en lactosevrij".
  if (role === 'diet' && roleOf(words[at - 1]) === 'and' && roleOf(words[at - 2]) === 'substance')
    return listedFrom(words, at - 1, -1);
  return role === 'without' || role === 'insteadOf' ? listedFrom(words, at, 1) : [];
}

/** "Rice noodles" and "oat latte", but also "cappuccino haver" and "yoghurt soja". */
function replacedBy(words: readonly NameWord[], at: number): Exclusion[] {
  const [before, after] = [words[at - 1], words[at + 1]];
  const isDairy = before?.sense?.kind === 'dairy' && (!after || isJoiner(after));
  const isMilky = isDairy || before?.sense?.kind === 'coffee' || after?.sense?.kind === 'coffee';
  const constituents = (words[at]?.sense?.replaces ?? []).filter(
    (constituent) => certainIn(after).includes(constituent) || (isMilky && constituent === 'lactose'),
  );
  const replaced = isDairy ? before : after;
  return constituents.length > 0 ? [{ constituents, left: LEFT, reaches: replaced ? [replaced] : [] }] : [];
}

export interface RuledOut {
  /** The words of what was eaten. */
  eaten: NameWord[];
  /** The chances of a word, or of a guess about the whole meal, less what the name rules out. */
  lowered: (holds: Holds, word?: NameWord) => Holds;
}

/** Reads "zonder ui", "rijst ipv pasta", "gluten-free", "decaf" and "oat latte". */
export function ruledOut(words: readonly NameWord[]): RuledOut {
  const leftOut = new Set<NameWord>();
  const exclusions: Exclusion[] = [];
  words.forEach((word, at) => {
    const { role, frees, replaces } = word.sense ?? {};
    if (leftOut.has(word)) return;
    for (const absent of leftOutBy(words, at)) {
      const constituents = certainIn(absent);
      leftOut.add(absent);
      exclusions.push({
        constituents,
        left: constituents.includes('onion-garlic') ? LEFT_OF_ONION_OR_GARLIC : LEFT,
        reaches: roleOf(absent) === 'substance' ? clauseAround(words, at) : [],
        spares: role === 'insteadOf' ? words[at - 1] : undefined,
      });
    }
    if (frees)
      exclusions.push({
        constituents: frees,
        left: LEFT,
        reaches: role === 'diet' ? clauseAround(words, at) : [],
      });
    if (replaces) exclusions.push(...replacedBy(words, at));
  });

  const lowered = (holds: Holds, word?: NameWord): Holds => {
    if (exclusions.length === 0) return holds;
    const rest = { ...holds };
    for (const { constituents, left, reaches, spares } of exclusions) {
      if (word && word === spares) continue;
      for (const constituent of constituents) {
        const chance = rest[constituent];
        if (chance && (chance < 1 || (word && reaches.includes(word)))) rest[constituent] = chance * left;
      }
    }
    return rest;
  };
  return { eaten: words.filter((word) => !leftOut.has(word)), lowered };
}
