import type { Backup } from '../domain/backup/backupFile';
import { aBackup, aMeal, aNote, aScan, aStress, aSymptom } from './builders';
import { aFoodTest } from './foodTests';
import { aPlan } from './plans';

const HOUR = 3_600_000;
const AWKWARD_TEXT = `Crème "brûlée", 100% <b>bold</b>'); DROP TABLE entries; -- \\ \n 🧅 _%`;
const MEALS = [
  { mealName: 'Onion soup', groups: ['fructans'], foodIds: ['onion'] },
  { mealName: 'Rice with carrot', groups: [] },
  { mealName: 'Lunch at work', answers: { wheat: true, lactose: false } },
  { mealName: 'Yoghurt with honey', groups: ['fructose', 'lactose'], foodIds: ['yoghurt', 'honey'] },
  { mealName: 'Porridge', groups: ['GOS'], doubtfulGroups: ['GOS'] },
] as const;
const LISTS = [
  'wheat flour, water, yeast, salt',
  'tomaat 80%, ui, knoflook, zout',
  'milk, sugar, blorf',
  AWKWARD_TEXT,
];

/** Everything a user can store, eight entries a day up to `now`, in the order of an export. */
export function aUsedPhone({
  entries,
  scans,
  now = Date.now(),
}: {
  entries: number;
  scans: number;
  now?: number;
}): Backup {
  const entryAt = (index: number) => {
    const moment = { at: now - (entries - index) * 3 * HOUR };
    if (index % 8 === 6) return aStress({ ...moment, stressLevel: index % 11 });
    if (index % 8 === 7) return aNote({ ...moment, text: AWKWARD_TEXT, tags: ['poor-sleep', 'medication'] });
    if (index % 2 === 0) return aMeal({ ...moment, ...MEALS[((index * index) % 7) % MEALS.length] });
    return aSymptom({ ...moment, bloating: index % 7, pain: index % 3, stoolForm: index % 5 || null });
  };
  const aiResult = {
    createdAt: now,
    verdict: 'caution' as const,
    summary: AWKWARD_TEXT,
    perIngredient: [{ token: 'ui', note: 'A note' }],
  };

  return aBackup({
    exportedAt: now,
    tolerances: [
      { group: 'fructans', level: 'limited', updatedAt: now - HOUR },
      { group: 'lactose', level: 'avoid', updatedAt: now },
    ],
    foodTolerances: [{ foodId: 'honey', level: 'tolerates', updatedAt: now }],
    scans: Array.from({ length: scans }, (_, index) =>
      aScan({
        createdAt: now - (scans - index) * HOUR,
        productName: index % 5 ? `Product ${index}` : null,
        ingredientsText: LISTS[index % LISTS.length],
        aiResult: index % 50 ? null : aiResult,
        servings: index % 7 ? null : 4,
      }),
    ),
    taughtProducts: [
      {
        barcode: '09521234567899',
        productName: '007',
        ingredientsText: AWKWARD_TEXT,
        textWasCut: true,
        photoShows: 'part',
        source: 'ocr',
        confirmedAt: now,
      },
    ],
    stars: [{ productKey: '09521234567899' }],
    entries: Array.from({ length: entries }, (_, index) => entryAt(index)),
    foodTests: [
      aFoodTest({
        firstDay: 20_000,
        amounts: { small: '½ "ui"', large: '<b>2</b> tbsp' },
        daysKept: [20_000, 20_002],
        portionMealIds: ['deleted'],
        passedOver: ['travel'],
        ending: 'symptoms',
      }),
    ],
    plans: [
      aPlan({
        firstDay: 19_950,
        setAside: {
          tolerances: [{ group: 'GOS', level: 'limited', updatedAt: now - HOUR }],
          foodTolerances: [{ foodId: 'honey', level: 'tolerates', updatedAt: now }],
        },
        pauses: [{ from: 19_960, until: 19_963 }],
        warnedOfLength: true,
        testingFrom: 19_998,
        skipped: ['GOS'],
        end: { kind: 'stopped', day: 20_010, at: 20_010 * 24 * HOUR },
      }),
    ],
    dishes: [{ mealName: 'Curry', answers: { 'onion-garlic': true, spicy: false } }],
  });
}
