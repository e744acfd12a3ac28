import { ADDITIVES } from './aisles/additives';
import { BREAD } from './aisles/bread';
import { DAIRY } from './aisles/dairy';
import { DRINKS } from './aisles/drinks';
import { FISH } from './aisles/fish';
import { FRUIT } from './aisles/fruit';
import { GRAINS } from './aisles/grains';
import { HERBS_AND_SPICES } from './aisles/herbsAndSpices';
import { MEAT } from './aisles/meat';
import { NUTS_AND_SEEDS } from './aisles/nutsAndSeeds';
import { PULSES } from './aisles/pulses';
import { SAUCES } from './aisles/sauces';
import { SNACKS } from './aisles/snacks';
import { SWEETENERS } from './aisles/sweeteners';
import { SWEETS } from './aisles/sweets';
import { VEGETABLES } from './aisles/vegetables';
import { BAKING } from './dishes/baking';
import { BREAKFAST_AND_LUNCH } from './dishes/breakfastAndLunch';
import { DESSERTS } from './dishes/desserts';
import { FAST_FOOD } from './dishes/fastFood';
import { MAINS } from './dishes/mains';
import { MEAT_AND_FISH } from './dishes/meatAndFish';
import { MIXED_DRINKS } from './dishes/mixedDrinks';
import { PASTA_AND_RICE } from './dishes/pastaAndRice';
import { SALADS } from './dishes/salads';
import { SAUCES_AND_DIPS } from './dishes/saucesAndDips';
import { SOUPS } from './dishes/soups';
import { STEWS_AND_CURRIES } from './dishes/stewsAndCurries';

/** Every record, in the order of a walk through a shop. */
export const AISLES = {
  vegetables: VEGETABLES,
  fruit: FRUIT,
  pulses: PULSES,
  nutsAndSeeds: NUTS_AND_SEEDS,
  grains: GRAINS,
  bread: [...BREAD, ...BAKING],
  dairy: DAIRY,
  meat: MEAT,
  fish: FISH,
  herbsAndSpices: HERBS_AND_SPICES,
  sauces: [...SAUCES, ...SAUCES_AND_DIPS],
  sweeteners: SWEETENERS,
  sweets: [...SWEETS, ...DESSERTS],
  snacks: SNACKS,
  drinks: [...DRINKS, ...MIXED_DRINKS],
  additives: ADDITIVES,
  meals: [
    ...BREAKFAST_AND_LUNCH,
    ...FAST_FOOD,
    ...MAINS,
    ...MEAT_AND_FISH,
    ...PASTA_AND_RICE,
    ...SALADS,
    ...SOUPS,
    ...STEWS_AND_CURRIES,
  ],
};

export type Aisle = keyof typeof AISLES;
