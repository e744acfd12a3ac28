import type { FoodClass } from '../lexicon/food';
import { TRACE_WEIGHT } from '../lexicon/foods';
import { addTo } from './addTo';
import type { Mention } from './findFoods';
import type { Ingredient } from './ingredients';

const RANK: Record<FoodClass, number> = { doubtful: 0, amount: 1, potent: 2 };

/** Whether the other mentions already say all that this one does. Only its own name stands in for a potent food. */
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
  if (food.weight <= TRACE_WEIGHT) return food.id;
  const forms = words.filter(({ term }) => term?.role === 'form' || term?.role === 'generic');
  return [food.id, ...forms.map(({ term }) => term?.key)].join();
}

const isSure = ({ doubt }: Mention): boolean => doubt !== 'guessedSpelling';

function withoutShownHeadings(mentions: readonly Mention[]): Mention[] {
  const below = new Map<Ingredient, Mention[]>();
  for (const mention of mentions) {
    for (let heading = mention.ingredient.parent; heading; heading = heading.parent) {
      addTo(below, heading, mention);
    }
  }
  return mentions.filter((mention) => {
    const subList = below.get(mention.ingredient);
    if (!subList) return true;
    return !isShownBy(mention, isSure(mention) ? subList.filter(isSure) : subList);
  });
}

/** Outside the list, a section in another language only adds what is too weighty to lose. */
function isWorthKeeping({ food, name }: Mention): boolean {
  if (food.class === 'potent') return true;
  if (name.isGuess || name.term?.language === 'foreign') return false;
  if (name.zone === 'title') return true;

  return name.zone === 'otherSection'
    ? food.weight > TRACE_WEIGHT
    : food.class === 'amount' && name.term?.id !== 'pasta';
}

/** The mentions that are scored, in the label's order: no token twice, and no heading beside its own sub-list. */
export function countOnce(mentions: readonly Mention[]): Mention[] {
  const isFirm = ({ name, doubt }: Mention): boolean => name.zone === 'list' && doubt !== 'guessedSpelling';
  const candidates = withoutShownHeadings(mentions);
  const counted = new Map<string, Mention>();
  const count = (mention: Mention): void => {
    const key = tokenKey(mention);
    if (!counted.has(key)) counted.set(key, mention);
  };

  candidates.filter(isFirm).forEach(count);
  const foods = new Set([...counted.values()].map((mention) => mention.food));
  for (const mention of candidates) {
    if (mention.name.zone !== 'list' || foods.has(mention.food)) continue;
    foods.add(mention.food);
    count(mention);
  }
  for (const mention of candidates) {
    if (mention.name.zone === 'list' || foods.has(mention.food) || !isWorthKeeping(mention)) continue;
    foods.add(mention.food);
    if (!isShownBy(mention, [...counted.values()])) count(mention);
  }
  return [...counted.values()].sort((a, b) => a.name.start - b.name.start);
}
