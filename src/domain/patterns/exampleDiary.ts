import type { Day } from '../diary/days';
import type { DiaryEntry } from '../diary/entries';
import type { Content } from '../foods/contents';
import type { Language } from '../language';
import { seededRandom } from './simulation/seededRandom';
import { type MenuItem, peakingAfter, simulateDiary } from './simulation/simulateDiary';

const EXAMPLE_DAYS = 28;
const EXAMPLE_SEED = 2;

type Recipe = Record<Language, string> & { holds: Content[] };

const recipe = (en: string, nl: string, ...holds: Content[]): Recipe => ({ en, nl, holds });

const BREAKFASTS = [
  recipe('Porridge with milk', 'Havermout met melk', 'lactose'),
  recipe('Yoghurt with strawberries', 'Yoghurt met aardbeien', 'lactose'),
  recipe('Scrambled eggs', 'Roerei'),
  recipe('Toast with peanut butter', 'Toast met pindakaas', 'wheat'),
];
const LUNCHES = [
  recipe('Cheese sandwich', 'Boterham met kaas', 'wheat'),
  recipe('Onion soup', 'Uiensoep', 'onion-garlic'),
  recipe('Rice cakes with tuna', 'Rijstwafels met tonijn'),
  recipe('Mushroom omelette', 'Omelet met champignons', 'mannitol'),
  recipe('Chicken salad with apple', 'Kipsalade met appel', 'fructose', 'sorbitol'),
];
const DINNERS = [
  recipe('Spaghetti with garlic', 'Spaghetti met knoflook', 'wheat', 'onion-garlic'),
  recipe('Curry with onion', 'Curry met ui', 'onion-garlic'),
  recipe('Salmon with rice', 'Zalm met rijst'),
  recipe('Chicken with potatoes', 'Kip met aardappelen'),
  recipe('Cauliflower bake', 'Bloemkoolschotel', 'mannitol'),
];

/** Four made-up weeks up to `lastDay`, of someone who reacts to onion and garlic. The same on every call. */
export function exampleDiary(lastDay: Day, language: Language): DiaryEntry[] {
  const dishes = (recipes: readonly Recipe[]): MenuItem[] =>
    recipes.map(({ holds, ...names }) => ({ mealName: names[language], holds }));
  return simulateDiary(
    {
      mealTimes: [
        { hour: 7.75, dishes: dishes(BREAKFASTS) },
        { hour: 12.5, dishes: dishes(LUNCHES) },
        { hour: 18, dishes: dishes(DINNERS) },
      ],
      leftovers: 0,
      reactionTo: ({ holds }) => (holds.includes('onion-garlic') ? 10 : 0),
      course: peakingAfter(4),
      usualTotal: 4,
      spells: { size: 1, days: 2 },
      rhythm: (_day, hour) => hour / 12,
      pointsPerStressLevel: 0.7,
      noise: 1.5,
      checkInHours: (random) => [10, 16, 21.5].map((hour) => hour + random.between(-0.75, 0.75)),
      chanceToLogSymptoms: () => 0.9,
      chanceToLogMeal: 0.95,
      chanceToAnswer: 1,
    },
    lastDay - EXAMPLE_DAYS + 1,
    EXAMPLE_DAYS,
    seededRandom(EXAMPLE_SEED),
  );
}
