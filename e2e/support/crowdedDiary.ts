import type { Backup } from '../../src/domain/backup/backupFile';
import { dayOf } from '../../src/domain/diary/days';
import { NOTE_TAGS, SYMPTOM_TAGS, UNRATED } from '../../src/domain/diary/entries';
import { FODMAP_GROUPS } from '../../src/domain/fodmapGroups';
import { TRIGGERS } from '../../src/domain/foods/catalogue';
import type { Language } from '../../src/domain/language';
import { aMeal, aNote, aRemedy, aSymptom } from '../../src/testing/builders';
import { aTestedFood } from '../../src/testing/foodTests';
import { daysAgo } from '../../src/testing/onionDiary';
import { fullDiary } from './insights';

const REMEDIES = [
  'Movicolon',
  'Peppermint oil',
  'Sarotex',
  'Symprove',
  'Iberogast',
  'A long name '.repeat(5).trim(),
];
const SNACKS = ['Lasagne', 'Pizza', 'Cappuccino', 'Hummus', 'Curry'];

/** Ninety days with as much as a first page can be asked to hold: long names, ten tests, many remedies, exceptions and tags. */
export function crowdedDiary(
  language: Language,
): Pick<Backup, 'entries' | 'foodTests' | 'tolerances' | 'foodTolerances'> {
  const foods = TRIGGERS.filter(({ groups }) => groups.length > 0)
    .sort((a, b) => b.name[language].length - a.name[language].length)
    .slice(0, 30);
  const tested = foods
    .slice(0, 10)
    .map(({ id }, index) =>
      aTestedFood({ firstDay: dayOf(daysAgo(88 - 8 * index, 12)), foodId: id, reacts: index % 2 === 0 }),
    );
  const extras = Array.from({ length: 89 }, (_, index) => [
    ...SNACKS.map((mealName, hour) => aMeal({ ...daysAgo(index + 1, 9 + 2 * hour), mealName })),
    ...REMEDIES.filter((_, at) => index < 70 - 10 * at).map((name) => aRemedy(name, daysAgo(index + 1, 7))),
    aSymptom({
      ...daysAgo(index + 1, 7),
      ...UNRATED,
      stoolForm: index > 80 ? 1 : null,
      symptomTags: SYMPTOM_TAGS,
    }),
    ...(index % 9 === 0 ? [aNote({ ...daysAgo(index + 1, 8), tags: NOTE_TAGS })] : []),
  ]);
  const updatedAt = daysAgo(3, 12).at;
  return {
    entries: [
      ...[...fullDiary(89, language), ...extras.flat()].map((entry) =>
        entry.type === 'meal'
          ? { ...entry, mealName: `${entry.mealName} `.repeat(12).slice(0, 80).trim() }
          : entry,
      ),
      ...tested.flatMap(({ entries }) => entries),
    ],
    foodTests: tested.map(({ test }) => test),
    tolerances: FODMAP_GROUPS.map((group) => ({ group, level: 'limited', updatedAt })),
    foodTolerances: foods.map(({ id }) => ({ foodId: id, level: 'tolerates', updatedAt })),
  };
}
