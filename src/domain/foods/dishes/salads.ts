import { dishes, type FoodEntry } from '../food';

export const SALADS: readonly FoodEntry[] = [
  ...dishes('salad', [
    {
      id: 'salad',
      en: 'salad',
      nl: 'salade, slaatje, rauwkost',
      variants: '🥗',
      holds: { 'onion-garlic': 48 },
    },
    {
      id: 'buddha-bowl',
      en: 'Buddha bowl, grain bowl, power bowl, niçoise, cobb',
      nl: 'maaltijdsalade',
      holds: { 'onion-garlic': 62, GOS: 30 },
    },
    {
      id: 'greek-salad',
      en: 'Greek salad, horiatiki, kachumber',
      nl: 'Griekse salade',
      holds: { 'onion-garlic': 88 },
    },
    {
      id: 'caesar-salad',
      en: 'Caesar salad, Caesar, panzanella, fattoush',
      nl: 'caesarsalade',
      variants: 'ceasar',
      holds: { 'onion-garlic': 85, wheat: 82, fatty: 50 },
    },
    {
      id: 'pasta-salad',
      en: 'pasta salad, macaroni salad',
      nl: 'pastasalade',
      holds: { 'onion-garlic': 70, wheat: 97 },
    },
    { id: 'tabbouleh', en: 'tabbouleh', nl: 'tabouleh, taboulé', holds: { 'onion-garlic': 80, wheat: 96 } },
    {
      id: 'coleslaw',
      en: 'coleslaw, slaw, potato salad, coronation',
      nl: 'koolsalade, aardappelsalade, huzarensalade, rundvleessalade',
      holds: { 'onion-garlic': 68, fatty: 55 },
    },
    {
      id: 'tuna-salad',
      en: 'tuna salad, egg salad',
      nl: 'tonijnsalade, tonijnsla, eiersalade, kipsalade, krabsalade, krabsla, zalmsalade',
      holds: { 'onion-garlic': 42, fatty: 45 },
    },
    {
      id: 'caprese',
      en: 'caprese, tricolore, green salad',
      nl: 'groene salade',
      holds: { 'onion-garlic': 10 },
    },
    {
      id: 'waldorf',
      en: 'Waldorf',
      holds: { 'onion-garlic': 15, fructose: 95, sorbitol: 95, mannitol: 90 },
      madeOf: ['apple', 'celery'],
    },
  ]),
];
