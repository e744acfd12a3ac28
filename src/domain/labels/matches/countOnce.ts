import { TRACE_WEIGHT } from '../../foods/catalogue';
import type { FoodClass } from '../../foods/food';
import { AMOUNTS } from '../../foods/weights';
import type { Ingredient } from '../ingredients/groupIngredients';
import type { Mention } from './findTriggers';
import { FALSE_FRIENDS } from './vocabulary';

const RANK: Record<FoodClass, number> = { free: 0, doubtful: 0, amount: 1, potent: 2 };

/** Whether other mentions cover all the groups of this one. A potent food is covered only by another mention of itself. */
function isShownBy({ food }: Mention, others: readonly Mention[]): boolean {
  if (others.some((other) => other.food === food)) return true;
  const peers = others.filter((other) => RANK[other.food.class] >= RANK[food.class]);
  return (
    food.class !== 'potent' &&
    food.groups.every((group) => peers.some((peer) => peer.food.groups.includes(group)))
  );
}

/** "Organic onions" is the same token as "onion", and "onion powder" another. A trace counts once in any form. */
function tokenKey({ food, words }: Mention): string {
  let key = food.id;
  if (food.weight <= TRACE_WEIGHT) return key;
  for (const { term } of words) if (term?.role === 'form' || term?.role === 'generic') key += `,${term.key}`;
  return key;
}

const isSure = ({ doubt }: Mention): boolean => doubt !== 'guessedSpelling';

/** The mentions in the sub-list of the one at `at`, which follow those of its own ingredient. */
function subListOf(mentions: readonly Mention[], at: number): Mention[] {
  const heading = (mentions[at] as Mention).ingredient;
  const below: Mention[] = [];
  for (let next = at + 1; next < mentions.length; next++) {
    const mention = mentions[next] as Mention;
    if (isWithin(mention.ingredient.parent, heading)) below.push(mention);
    else if (mention.ingredient !== heading && mention.ingredient.zone === heading.zone) break;
  }
  return below;
}

const isWithin = (ingredient: Ingredient | null, heading: Ingredient): boolean =>
  ingredient !== null && (ingredient === heading || isWithin(ingredient.parent, heading));

const isMoreThan = (one: Mention, other: Mention): boolean =>
  AMOUNTS.indexOf(one.amount) > AMOUNTS.indexOf(other.amount);

/** Drops the "custard" of "custard (milk)", whose sub-list shows the same group, unless it has the larger amount. */
const withoutShownHeadings = (mentions: readonly Mention[]): Mention[] =>
  mentions.filter((mention, at) => {
    if (mention.ingredient.children.length === 0) return true;
    const subList = subListOf(mentions, at).filter(
      (below) =>
        (isSure(below) || !isSure(mention)) &&
        !((below.food === mention.food || below.amount === 'small') && isMoreThan(mention, below)),
    );
    return subList.length === 0 || !isShownBy(mention, subList);
  });

/** Whether a trigger from the title, or from a section in another language, weighs enough to be counted. */
function isWorthKeeping({ food, name }: Mention): boolean {
  if (food.class === 'potent') return true;
  if (name.isGuess || name.term?.language === 'foreign') return false;
  if (name.zone === 'title') return true;

  return name.zone === 'otherSection'
    ? food.weight > TRACE_WEIGHT
    : food.class === 'amount' && !FALSE_FRIENDS.includes(name.term?.id ?? '');
}

const isFirm = ({ name, doubt }: Mention): boolean => name.zone === 'list' && doubt !== 'guessedSpelling';

function count(counted: Map<string, Mention>, mention: Mention): void {
  const key = tokenKey(mention);
  const earlier = counted.get(key);
  if (!earlier || isMoreThan(mention, earlier)) counted.set(key, mention);
}

/** The mentions that are scored, in the label's order: no token twice, and no heading beside its own sub-list. */
export function countOnce(mentions: readonly Mention[]): Mention[] {
  const candidates = withoutShownHeadings(mentions);
  const counted = new Map<string, Mention>();
  for (const mention of candidates) if (isFirm(mention)) count(counted, mention);
  // A guessed mention is dropped when the same food was read for sure in more than a small amount.
  const foods = new Set(
    [...counted.values()].filter(({ amount }) => amount !== 'small').map(({ food }) => food),
  );
  for (const mention of candidates) {
    if (mention.name.zone !== 'list' || isFirm(mention) || foods.has(mention.food)) continue;
    foods.add(mention.food);
    count(counted, mention);
  }
  for (const mention of candidates) {
    if (mention.name.zone === 'list' || foods.has(mention.food) || !isWorthKeeping(mention)) continue;
    foods.add(mention.food);
    if (!isShownBy(mention, [...counted.values()])) count(counted, mention);
  }
  return [...counted.values()].sort((a, b) => a.name.start - b.name.start);
}
