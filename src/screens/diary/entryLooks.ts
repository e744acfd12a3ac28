import type { IconName } from '../../components/Icon';
import {
  isFine,
  isNormalStool,
  isStoolOnly,
  type DiaryEntry,
  type EntryType,
  type NoteTag,
} from '../../domain/diary/entries';
import { contentsOfMeal, type Meal } from '../../domain/diary/meals';
import type { TimelineItem } from '../../domain/diary/timeline';
import type { MealKind } from '../../domain/meals/words/mealWord';
import type { ColorName } from '../../theme/tokens';

export const ENTRY_LOOKS: Record<EntryType, { icon: IconName; tone: ColorName }> = {
  meal: { icon: 'restaurant', tone: 'ink' },
  symptom: { icon: 'waves', tone: 'symptom' },
  stress: { icon: 'bolt', tone: 'stress' },
  note: { icon: 'notes', tone: 'muted' },
};

export const FINE_ICON: IconName = 'sentiment-satisfied-alt';
export const REMEDY_ICON: IconName = 'medication';
export const REVIEW_ICON: IconName = 'checklist';

const TAG_ICONS: Record<NoteTag, IconName> = {
  'poor-sleep': 'bed',
  period: 'water-drop',
  medication: REMEDY_ICON,
  'diet-change': 'swap-horiz',
};

const FOOD_ICONS: Partial<Record<MealKind, IconName>> = {
  soup: 'soup-kitchen',
  pasta: 'dinner-dining',
  noodles: 'ramen-dining',
  rice: 'rice-bowl',
  grain: 'rice-bowl',
  pizza: 'local-pizza',
  fastFood: 'lunch-dining',
  salad: 'spa',
  bread: 'breakfast-dining',
  cereal: 'rice-bowl',
  egg: 'egg-alt',
  meat: 'kebab-dining',
  fish: 'set-meal',
  vegetable: 'grass',
  potato: 'grass',
  pulse: 'grass',
  fruit: 'eco',
  dairy: 'local-drink',
  cake: 'cake',
  biscuit: 'cookie',
  cocoa: 'cookie',
  sweet: 'cookie',
  iceCream: 'icecream',
  snack: 'tapas',
  nut: 'tapas',
  coffee: 'coffee',
  tea: 'emoji-food-beverage',
  beer: 'sports-bar',
  wine: 'wine-bar',
  spirit: 'wine-bar',
  water: 'local-drink',
  plantMilk: 'local-drink',
  drink: 'local-drink',
  medicine: 'medication',
};

export const mealIcon = (meal: Meal): IconName =>
  FOOD_ICONS[contentsOfMeal(meal).kind] ?? ENTRY_LOOKS.meal.icon;

export function iconOf(item: TimelineItem): IconName {
  if (item.type === 'meal') return mealIcon(item);
  if (item.type === 'note' && item.tags[0]) return TAG_ICONS[item.tags[0]];
  if (item.type === 'symptom' && isStoolOnly(item)) return 'wc';
  if (item.type === 'symptom' && item.symptomTags.includes('no-stool')) return 'wc';
  if (item.type === 'symptom' && isFine(item)) return FINE_ICON;
  return ENTRY_LOOKS[item.type].icon;
}

/** A normal stool is no complaint, so it has the colour of a note. */
export function toneOf(entry: DiaryEntry): ColorName {
  const isNoComplaint = entry.type === 'symptom' && isStoolOnly(entry) && isNormalStool(entry.stoolForm);
  return ENTRY_LOOKS[isNoComplaint ? 'note' : entry.type].tone;
}
