import type { Food } from '../foods/catalogue';
import type { Percentages } from '../foods/contents';
import type { FoodKind } from '../foods/kinds';

// What people add to a food when they make a meal of it: onion to mince, milk to cornflakes. It is no part of the
// food, so it counts in the diary and never on a label. Model-labelled.

const onion = (percentage: number): Percentages => ({ 'onion-garlic': percentage });

const BY_KIND: Partial<Record<FoodKind, Percentages>> = {
  meat: onion(42),
  fish: onion(22),
  egg: onion(5),
  tofu: onion(50),
  vegetable: onion(20),
  potato: onion(20),
  pulse: onion(55),
  pasta: onion(62),
  noodles: { ...onion(68), spicy: 20 },
  cheese: { ...onion(22), lactose: 12 },
  herb: onion(28),
  soySauce: onion(45),
  cereal: { lactose: 68 },
  coffee: { lactose: 15 },
};

/** The foods that differ from their kind, by id. */
export const BY_FOOD: readonly (readonly [Percentages, string])[] = [
  [{}, 'black-coffee, soy, soy-flour, hydrolysed-soy, pea-protein, lupin, garlic-oil'],
  [{ lactose: 12 }, 'tea'],
  [{ lactose: 40 }, 'muesli'],
  [onion(4), 'hard-cheese, plain-pasta, fries, oven-chips, buckwheat, mayonnaise'],
  [onion(6), 'cucumber, carrot, lettuce, rocket, radish, cress, gherkin'],
  [onion(12), 'ham, cold-cuts, surimi, rice, chive, pepper, infused-oil, lemon, lime'],
  [onion(16), 'tomato, olive, avocado, corn, paprika, crisps, tortilla-chips'],
  [onion(22), 'steak, bacon, pork-belly, soybean'],
  [onion(30), 'chicken, chicken-slices, turkey, coriander, rosemary, lemongrass, truffle, mustard'],
  [
    onion(36),
    `mushroom, oyster-mushroom, cauliflower, sweet-potato, butternut-squash, pumpkin, aubergine, courgette, spinach,
    kale, cabbage, savoy-cabbage, pak-choi, sweet-pepper, mixed-vegetables, quinoa, polenta, millet, coconut-milk`,
  ],
  [onion(42), 'prawn, crab, squid'],
  [onion(45), 'flatbread, chilli-pepper, fish-sauce'],
  [onion(55), 'couscous, bulgur, herring, meat-substitute'],
  [onion(68), 'mince, mussel'],
];

const BY_ID = new Map(BY_FOOD.flatMap(([added, ids]) => ids.split(/,\s*/).map((id) => [id, added])));

/** A dish's record has all that its recipes hold. */
export const usuallyAddedTo = ({ id, kind, type }: Food): Percentages =>
  (type !== 'dish' && (BY_ID.get(id) ?? BY_KIND[kind])) || {};
