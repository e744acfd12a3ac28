import { BREAD_AND_BREAKFAST } from './breadAndBreakfast';
import { DRINKS } from './drinks';
import { FAST_FOOD } from './fastFood';
import { HOME_COOKING } from './homeCooking';
import type { MealWordList } from './mealWord';
import { PASTA_AND_RICE } from './pastaAndRice';
import { PLAIN_INGREDIENTS } from './plainIngredients';
import { SAUCES } from './sauces';
import { SMALL_WORDS } from './smallWords';
import { SOUPS_AND_STEWS } from './soupsAndStews';
import { STYLES } from './styles';
import { SWEETS } from './sweets';

export const MEAL_WORD_LISTS: readonly MealWordList[] = [
  ...SMALL_WORDS,
  ...STYLES,
  ...PLAIN_INGREDIENTS,
  ...SAUCES,
  ...SOUPS_AND_STEWS,
  ...HOME_COOKING,
  ...PASTA_AND_RICE,
  ...FAST_FOOD,
  ...BREAD_AND_BREAKFAST,
  ...SWEETS,
  ...DRINKS,
];
