import { UNRATED, type DiaryEntry } from '../domain/diary/entries';
import type { Language } from '../domain/language';
import { aMeal, aRemedy, aSymptom } from './builders';
import { daysAgo } from './onionDiary';

const MENUS = {
  en: [
    ['Porridge', 'Toast with egg'],
    ['Cheese sandwich', 'Tuna salad', 'Tomato soup'],
    ['Salmon and rice', 'Chicken curry', 'Spaghetti bolognese', 'Omelette', 'Steak and potatoes'],
  ],
  nl: [
    ['Havermout', 'Toast met ei'],
    ['Boterham met kaas', 'Tonijnsalade', 'Tomatensoep'],
    ['Zalm met rijst', 'Kip kerrie', 'Spaghetti bolognese', 'Omelet', 'Biefstuk met aardappels'],
  ],
};
const BAD_DAYS = [35, 33, 32, 30, 29, 27, 26, 24, 23, 19, 15, 9, 4];
const STOOLS: Record<number, number> = {
  34: 1,
  31: 2,
  28: 1,
  25: 1,
  22: 2,
  20: 2,
  18: 2,
  16: 3,
  14: 3,
  13: 4,
  11: 3,
  10: 4,
  8: 2,
  7: 3,
  5: 4,
  3: 3,
  2: 4,
  1: 4,
};

/** Five weeks of someone who rates only when it hurts, takes Buscopan for the worst, and began psyllium 21 days ago. */
export function constipatedDiary(language: Language): DiaryEntry[] {
  return Array.from({ length: 35 }, (_, index) => 35 - index).flatMap((back) => {
    const day: DiaryEntry[] = MENUS[language].map((names, meal) =>
      aMeal({ ...daysAgo(back, 8 + 5 * meal), mealName: names[back % names.length] }),
    );
    const stoolForm = STOOLS[back];
    if (stoolForm) day.push(aSymptom({ ...daysAgo(back, 9), ...UNRATED, stoolForm }));
    else day.push(aSymptom({ ...daysAgo(back, 22), ...UNRATED, symptomTags: ['no-stool'] }));
    if (back <= 21 && back !== 9)
      day.push(aRemedy(language === 'nl' ? 'Psylliumvezels' : 'Psyllium', daysAgo(back, 7)));
    if (!BAD_DAYS.includes(back)) return day;
    const isWorst = back % 5 === 4 && back > 4;
    day.push(
      aSymptom({
        ...daysAgo(back, 15 + (back % 7)),
        bloating: 5 + (back % 3),
        pain: isWorst ? 7 : 4,
        symptomTags: isWorst ? ['nausea'] : [],
      }),
    );
    return isWorst ? [...day, aRemedy('Buscopan', daysAgo(back, 21))] : day;
  });
}
