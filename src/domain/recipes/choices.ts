import { LOW_WHEN_GREEN } from '../foods/clearings';
import { familyOf, MAY_HIDE_ONION } from '../foods/families';
import type { Mention } from '../labels/matches/findTriggers';
import { isUnknown } from '../labels/tokens/piece';
import type { Claim } from './cooksNotes';
import { namesFood, type Item } from './items';

const hidesOnion = ({ food }: Mention): boolean => MAY_HIDE_ONION.includes(food.id);
const hasLactose = ({ food }: Mention): boolean => food.groups[0] === 'lactose';
const isWheat = ({ food }: Mention): boolean => familyOf(food.id) === 'wheat';
const isOfDish = ({ name }: Mention): boolean => !name.term?.trigger;

const TAKES_OUT: Record<Claim, (mention: Mention) => boolean> = {
  // A product can be made low. An onion or an apple is what it is.
  lowFodmap: (mention) => [hidesOnion, hasLactose, isWheat, isOfDish].some((is) => is(mention)),
  noOnion: (mention) =>
    hidesOnion(mention) || (isOfDish(mention) && familyOf(mention.food.id) === 'onion-garlic'),
  // In Australia a shallot with a green top is a spring onion.
  greenOnly: ({ food }) => LOW_WHEN_GREEN.includes(food.id) || food.id === 'shallot',
  noLactose: hasLactose,
  noWheat: isWheat,
};

/** A burger bun holds no burger. */
const saysWhatFor = (mention: Mention, { name }: Item): boolean =>
  mention.name.term?.food?.kind === 'fastFood' && name.findLast(namesFood)?.term?.food?.kind === 'bread';

/** Whether the rest of its item shows that a trigger is not there. */
export const isRuledOut = (mention: Mention, item: Item): boolean =>
  saysWhatFor(mention, item) || item.claims.some((claim) => TAKES_OUT[claim](mention));

/** "Chicken or vegetable stock" offers no chicken: both are stock. */
function sharesEnding(item: Item, last: Item): boolean {
  const ending = last.name.findLast(({ term }) => term?.isNoun);
  return (
    item !== last &&
    last.measures === item.measures &&
    !last.isInBrackets &&
    item.claims.length === 0 &&
    ending !== last.name[0] &&
    item.name.filter(({ term }) => term?.isNoun).length === 1 &&
    item.name.findLast(namesFood)?.term?.id !== 'water'
  );
}

/**
 * The items that are not cooked with, where a line offers a choice. The first option without a trigger is taken,
 * or else the first of all.
 */
export function passedOver(items: readonly Item[], hasTrigger: (item: Item) => boolean): Item[] {
  const choices: Item[][] = [];
  for (const item of items) {
    if (item.isAlternative) choices.at(-1)?.push(item);
    else choices.push([item]);
  }
  return choices.flatMap((choice) => {
    const last = choice.at(-1) as Item;
    const options = choice.filter((item) => hasTrigger(item) || !sharesEnding(item, last));
    const isFree = (item: Item): boolean =>
      !hasTrigger(item) && !item.name.some((word) => isUnknown(word) || word.term?.role === 'dish');
    const taken = options.find(isFree) ?? options.find((item) => !sharesEnding(item, last));
    return options.filter((item) => item !== taken);
  });
}
