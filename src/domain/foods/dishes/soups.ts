import { dishes, type FoodEntry } from '../food';

export const SOUPS: readonly FoodEntry[] = [
  ...dishes('soup', [
    {
      id: 'soup',
      en: `soup, soupe, potage, consommé, velouté, gazpacho, salmorejo, ajo blanco, caldo, chorba,
        mercimek, avgolemono, brodo, zuppa, sopa, rasam`,
      nl: 'soep, maaltijdsoep',
      variants: '🍲',
      holds: { 'onion-garlic': 88, lactose: 15, mannitol: 15, wheat: 15 },
    },
    {
      id: 'cup-a-soup',
      en: 'cup a soup, instant soup',
      nl: 'Royco, drinkbouillon',
      holds: { 'onion-garlic': 90, wheat: 55, lactose: 40 },
      isBought: true,
    },
    {
      id: 'chowder',
      en: 'chowder, bisque, cullen skink',
      nl: 'crèmesoep, mosterdsoep',
      holds: { 'onion-garlic': 90, lactose: 75, fatty: 40, wheat: 35 },
    },
    { id: 'vichyssoise', en: 'vichyssoise', holds: { 'onion-garlic': 98, lactose: 70 } },
    {
      id: 'pea-soup',
      en: 'pea soup, split pea soup',
      nl: 'erwtensoep, snert',
      holds: { 'onion-garlic': 97, GOS: 98, 'other-fructans': 90, mannitol: 45, fatty: 35 },
      madeOf: ['split-pea'],
    },
    {
      id: 'minestrone',
      en: 'minestrone, ribollita, harira, pasta e fagioli, scotch broth',
      holds: { 'onion-garlic': 96, GOS: 80, wheat: 65, mannitol: 50, 'other-fructans': 60 },
      madeOf: ['beans'],
    },
    {
      id: 'vegetable-soup',
      en: 'vegetable soup, cock a leekie, cawl',
      nl: 'groentesoep',
      holds: { 'onion-garlic': 93, mannitol: 45, wheat: 35 },
    },
    {
      id: 'borscht',
      en: 'borscht',
      nl: 'borsjt',
      holds: { 'onion-garlic': 95, 'other-fructans': 95, GOS: 80 },
      madeOf: ['beetroot'],
    },
    {
      id: 'tom-yum',
      en: 'tom yum, tom yam, tom kha, tom kha kai, laksa, mulligatawny',
      holds: { 'onion-garlic': 92, spicy: 70, mannitol: 35 },
    },
    {
      id: 'soto',
      en: 'bouillabaisse, pozole, posole',
      nl: 'soto, saoto, soto ajam',
      holds: { 'onion-garlic': 95, spicy: 25 },
    },
    { id: 'gumbo', en: 'gumbo', holds: { 'onion-garlic': 95, wheat: 70, spicy: 35 } },
    { id: 'miso-soup', en: 'miso soup', nl: 'misosoep', holds: { 'onion-garlic': 60, GOS: 20 } },
  ]),
];
