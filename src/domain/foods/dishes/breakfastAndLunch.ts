import { dishes, type FoodEntry } from '../food';

export const BREAKFAST_AND_LUNCH: readonly FoodEntry[] = [
  ...dishes('bread', [
    {
      id: 'sandwich',
      en: 'sandwich, sarnie, butty, butties, roll, sub, panini',
      nl: 'belegd broodje',
      variants: 'sarny, 🥪',
      holds: { wheat: 97, 'onion-garlic': 12 },
    },
    {
      id: 'toastie',
      en: 'toastie, grilled cheese, BLT, club sandwich, tuna melt, melt, Reuben',
      nl: 'tosti, croque',
      variants: 'toasty',
      holds: { wheat: 97, 'onion-garlic': 5, fatty: 35 },
    },
    {
      id: 'croque-monsieur',
      en: 'croque monsieur, croque madame, rarebit',
      holds: { wheat: 97, 'onion-garlic': 10, lactose: 55, fatty: 60 },
    },
    {
      id: 'salad-roll',
      en: 'salad roll',
      nl: 'broodje gezond, smos, smoske',
      holds: { wheat: 97, 'onion-garlic': 15 },
    },
    { id: 'peanut-butter-sandwich', en: 'PB&J, PBJ', holds: { wheat: 97 } },
    { id: 'meal-deal', en: 'meal deal', holds: { wheat: 95, 'onion-garlic': 45, fatty: 55 }, isBought: true },
    { id: 'ploughman', en: 'ploughman', holds: { wheat: 95, 'onion-garlic': 75, fatty: 60, fructose: 40 } },
    {
      id: 'bruschetta',
      en: 'bruschetta, crostini, banh mi, pan con tomate',
      holds: { wheat: 97, 'onion-garlic': 82 },
    },
  ]),
  ...dishes('egg', [
    {
      id: 'fried-egg',
      en: 'fried egg',
      nl: 'spiegelei, gebakken ei, gebakken eitje',
      variants: '🍳',
      holds: { fatty: 30 },
    },
    { id: 'omelette', en: 'omelette', nl: 'omelet', holds: { 'onion-garlic': 22, lactose: 18 } },
    {
      id: 'scrambled-egg',
      en: 'scrambled egg',
      nl: 'roerei',
      variants: 'scrambled',
      holds: { 'onion-garlic': 3, lactose: 25 },
    },
    {
      id: 'frittata',
      en: 'frittata, Spanish omelette, tortilla de patatas',
      nl: 'boerenomelet, Spaanse tortilla',
      holds: { 'onion-garlic': 75, lactose: 25 },
    },
    {
      id: 'eggs-benedict',
      en: 'eggs benedict, eggs florentine, eggs royale, egg and soldiers',
      nl: 'uitsmijter',
      holds: { 'onion-garlic': 8, wheat: 95, fatty: 55 },
    },
    {
      id: 'scotch-egg',
      en: 'scotch egg',
      nl: 'eierbal',
      holds: { 'onion-garlic': 45, wheat: 95, fatty: 88 },
      isBought: true,
    },
  ]),
  ...dishes('cereal', [
    {
      id: 'porridge',
      en: 'porridge, overnight oats, Ready Brek, bircher',
      nl: 'pap, havermoutpap',
      holds: { GOS: 35, lactose: 62 },
      madeOf: ['oats'],
    },
    {
      id: 'cereal-bar',
      en: 'cereal bar, granola bar, energy bar, Nature Valley, Belvita',
      nl: 'mueslireep, granenreep, notenreep, Liga, Evergreen, Grany',
      holds: { wheat: 55, GOS: 25, 'other-fructans': 45, fructose: 30, sorbitol: 15 },
      madeOf: ['oats'],
      isBought: true,
    },
    {
      id: 'energy-ball',
      en: 'energy ball, Nakd, bliss ball',
      nl: 'dadelreep',
      holds: { 'other-fructans': 92, GOS: 55 },
      madeOf: ['date'],
    },
    {
      id: 'protein-bar',
      en: 'protein bar, Barebells',
      nl: 'eiwitreep, proteïnereep',
      holds: { lactose: 50, sorbitol: 50, 'other-fructans': 30 },
      isBought: true,
    },
  ]),
];
