import { foods, products, type FoodEntry } from '../food';
import { REASONS } from '../reasons';

export const SWEETS: readonly FoodEntry[] = [
  ...foods('cocoa', [
    {
      id: 'cocoa',
      en: 'cocoa, cacao, cocoa bean, cacao bean, cocoa butter, cacao butter',
      nl: 'cacao, cacaobonen, cacaoboon, cacaoboter',
    },
  ]),
  ...products('cocoa', [
    {
      id: 'milk-chocolate',
      en: 'milk chocolate, white chocolate, Dairy Milk, Cadbury, Galaxy, Lindt, Milka, Toblerone',
      nl: 'melkchocolade, melkchocola, witte chocolade, witte chocola, Chocolonely, Tony’s Chocolonely',
      variants: 'Côte d’Or',
      groups: ['lactose'],
      class: 'amount',
      weight: 50,
      reason: {
        en: 'Made with milk powder, which contains lactose.',
        nl: 'Gemaakt met melkpoeder, dat lactose bevat.',
      },
      source: 'ADILAC',
      holds: { fatty: 50 },
      lowPortion: { grams: 10, usual: 25, en: '2 squares', nl: '2 blokjes', sources: ['SFK', 'CUH'] },
    },
    {
      id: 'dark-chocolate',
      en: 'dark chocolate',
      nl: 'pure chocolade, pure chocola, chocolade puur, zwarte chocolade',
      holds: { fatty: 40 },
      lowPortion: {
        grams: 28,
        usual: 25,
        groups: ['lactose'],
        en: '5 squares',
        nl: '5 blokjes',
        sources: ['NA'],
      },
    },
    {
      id: 'chocolate',
      en: 'chocolate, choc, chocolate chip',
      nl: 'chocolade, chocola, choco, chocolaatje',
      variants: '🍫',
      holds: { lactose: 58, fatty: 45 },
    },
  ]),
  ...products('sweet', [
    { id: 'caramel', en: 'caramel, butterscotch, honeycomb, toffee', nl: 'karamel, caramel, toffee' },
    { id: 'icing', en: 'icing, frosting, lemon curd', nl: 'glazuur' },
    {
      id: 'liquorice',
      en: 'liquorice, licorice',
      nl: 'drop, salmiak, zoethout, zoethoutwortel',
      holds: { wheat: 40, sorbitol: 15 },
    },
  ]),
  ...products('iceCream', [
    {
      id: 'ice-cream',
      en: 'ice cream, gelato',
      nl: 'roomijs, softijs, schepijs, melkijs',
      groups: ['lactose'],
      class: 'amount',
      weight: 60,
      reason: REASONS.madeWithMilk,
      source: 'CUH',
      holds: { fatty: 45 },
      lowPortion: {
        grams: 14,
        usual: 100,
        en: 'a quarter of a scoop',
        nl: 'een kwart bolletje',
        sources: ['SFK', 'CNF', 'LIST'],
      },
    },
  ]),
];
