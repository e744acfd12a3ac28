import type { Day } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import type { FodmapGroup } from '../fodmapGroups';
import type { Language } from '../language';
import { seededRandom } from './simulation/seededRandom';
import { type Dish, simulateDiary } from './simulation/simulateDiary';

const EXAMPLE_DAYS = 28;
const EXAMPLE_SEED = 2;

type Recipe = Record<Language, string> & { groups: FodmapGroup[]; foodIds: string[] };

const recipe = (en: string, nl: string, groups: FodmapGroup[] = [], foodIds: string[] = []): Recipe => ({
  en,
  nl,
  groups,
  foodIds,
});

const BREAKFASTS = [
  recipe('Porridge with milk', 'Havermout met melk', ['lactose'], ['milk']),
  recipe('Yoghurt with strawberries', 'Yoghurt met aardbeien', ['lactose'], ['yoghurt']),
  recipe('Scrambled eggs', 'Roerei'),
  recipe('Rice cakes with peanut butter', 'Rijstwafels met pindakaas'),
];
const LUNCHES = [
  recipe('Cheese sandwich', 'Boterham met kaas', ['fructans'], ['wheat']),
  recipe('Onion soup', 'Uiensoep', ['fructans'], ['onion']),
  recipe('Tuna salad', 'Tonijnsalade'),
  recipe('Mushroom omelette', 'Omelet met champignons', ['mannitol'], ['mushroom']),
  recipe('Chicken salad with apple', 'Kipsalade met appel', ['fructose', 'sorbitol'], ['apple']),
];
const DINNERS = [
  recipe('Spaghetti with garlic', 'Spaghetti met knoflook', ['fructans'], ['wheat', 'garlic']),
  recipe('Curry with onion', 'Curry met ui', ['fructans'], ['onion']),
  recipe('Salmon with rice', 'Zalm met rijst'),
  recipe('Chicken with potatoes', 'Kip met aardappelen'),
  recipe('Cauliflower bake', 'Bloemkoolschotel', ['mannitol'], ['cauliflower']),
];

/** Four made-up weeks up to `lastDay`, of someone who reacts to fructans. The same on every call. */
export function exampleDiary(lastDay: Day, language: Language): DiaryEntry[] {
  const dishes = (recipes: readonly Recipe[]): Dish[] =>
    recipes.map(({ groups, foodIds, ...names }) => ({ mealName: names[language], groups, foodIds }));
  return simulateDiary(
    {
      mealTimes: [
        { hour: 7.75, dishes: dishes(BREAKFASTS) },
        { hour: 12.5, dishes: dishes(LUNCHES) },
        { hour: 18, dishes: dishes(DINNERS) },
      ],
      leftovers: 0,
      reactionTo: ({ groups }) => (groups?.includes('fructans') ? 10 : 0),
      peakHours: 4,
      usualTotal: 4,
      spells: { size: 1, days: 2 },
      rhythm: (_day, hour) => hour / 12,
      pointsPerStressLevel: 0.7,
      noise: 1.5,
      checkInHours: (random) => [10, 16, 21.5].map((hour) => hour + random.between(-0.75, 0.75)),
      chanceToLogSymptoms: () => 0.9,
      chanceToLogMeal: 0.95,
      chanceToKnowGroups: 1,
    },
    lastDay - EXAMPLE_DAYS + 1,
    EXAMPLE_DAYS,
    seededRandom(EXAMPLE_SEED),
  );
}
