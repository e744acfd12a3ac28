import Papa from 'papaparse';
import { CATALOGUE, TRIGGERS, type Food } from '../../src/domain/foods/catalogue';
import {
  CLEARINGS,
  LOW_AS_ONE_NAME,
  LOW_WHEN_GREEN,
  WHEAT_UNLESS,
  YIELDS_TO,
} from '../../src/domain/foods/clearings';
import { type Chances } from '../../src/domain/foods/contents';
import { familyOf, MAY_HIDE_ONION } from '../../src/domain/foods/families';
import { heldBy, usualTriggers } from '../../src/domain/foods/holdings';
import { SOURCES } from '../../src/domain/foods/sources';
import { weightOf } from '../../src/domain/foods/weights';
import { canBeSmall } from '../../src/domain/labels/ingredients/amounts';
import { LABEL_LISTS } from '../../src/domain/labels/labelDictionary';
import {
  COLOURINGS,
  CURDLED,
  LOW_BY_NAME,
  SPLIT_BY_LACTASE,
} from '../../src/domain/labels/matches/vocabulary';
import { MEAL_WORD_LISTS } from '../../src/domain/meals/mealDictionary';
import type { MealWordList } from '../../src/domain/meals/words/mealWord';
import { SHARED_LISTS } from '../../src/domain/words/sharedTerms';
import type { Role, WordList } from '../../src/domain/words/term';

const COLUMNS = [
  'kind',
  'id',
  'English',
  'Dutch',
  'other names',
  'aisle',
  'counts as',
  'groups',
  'class',
  'weight',
  'weight as main',
  'weight when small',
  'low portion (g)',
  'low portion',
  'low in',
  'usual portion (g)',
  'portion sources',
  'grams per measure',
  'holds',
  'note',
  'Dutch note',
  'source',
  'address',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number>>;

const WORD_KINDS: Partial<Record<Role, string>> = {
  plain: 'free ingredient',
  dish: 'open recipe',
  form: 'form of a food',
  descriptor: 'description',
};

const listed = (ids: readonly string[]): string => [...new Set(ids)].join(', ');
const namesIn = (...lists: (string | undefined)[]): string =>
  listed(lists.flatMap((names) => names?.split(/,\s*/) ?? []));
const percentages = (chances: Partial<Chances>): string =>
  listed(Object.entries(chances).map(([content, chance]) => `${content} ${Math.round(chance * 100)}%`));

function triggerColumns(food: Food): Row {
  const { countsAs, reason, record } = food;
  const family = familyOf(countsAs);
  const source = record.source && SOURCES[record.source];
  const notes = [
    reason?.en,
    family && `Its tolerance can be set with the family ${family}.`,
    MAY_HIDE_ONION.includes(countsAs) && 'Takes the strictest tolerance of fructans, onion and garlic.',
  ];
  return {
    kind: 'trigger',
    'counts as': countsAs,
    groups: listed(food.groups),
    class: food.class,
    weight: food.weight,
    'weight as main': weightOf(food, 'main'),
    'weight when small': weightOf(food, canBeSmall(food, []) ? 'small' : 'usual'),
    note: notes.filter(Boolean).join(' '),
    'Dutch note': reason?.nl,
    source: source?.title,
    address: source?.url ?? '',
  };
}

function portionColumns({ lowPortion, hasNoLowPortion, measures }: Food): Row {
  const cited = lowPortion?.sources.map((key) =>
    [SOURCES[key].title, SOURCES[key].url ?? []].flat().join(' '),
  );
  return {
    'low portion (g)': hasNoLowPortion ? 'none' : lowPortion?.grams,
    'low portion': Object.values(lowPortion?.measure ?? {}).join(' / '),
    'low in': listed(lowPortion?.groups ?? []),
    'usual portion (g)': lowPortion?.usual,
    'portion sources': cited?.join('; '),
    'grams per measure': listed(Object.entries(measures).map((measure) => measure.join(' '))),
  };
}

function foodRow(food: Food): Row {
  const { id, type, aisle, record } = food;
  return {
    kind: type === 'plain' ? 'free' : type,
    id,
    English: namesIn(record.en),
    Dutch: namesIn(record.nl),
    'other names': namesIn(record.variants, record.foreign),
    aisle,
    'counts as': listed(usualTriggers(food).map((trigger) => trigger.id)),
    holds: percentages(heldBy(food)),
    ...portionColumns(food),
    ...(food.groups.length > 0 && triggerColumns(food)),
  };
}

const wordRow = ({ id, role, en, nl, shared, foreign }: WordList): Row => ({
  kind: WORD_KINDS[role] ?? 'other word',
  id,
  English: namesIn(en),
  Dutch: namesIn(nl),
  'other names': namesIn(shared, foreign),
});

function clearedRows(): Row[] {
  const row = (id: string, where: string, sources: readonly string[] = []): Row[] =>
    sources.length > 0 ? [{ kind: 'cleared', id, note: `${where}: ${listed(sources)}.` }] : [];
  return [
    ...Object.entries(CLEARINGS).flatMap(([id, { inName, inNote, inRecipe }]) => [
      ...row(id, 'No trigger right before it in a name', inName),
      ...row(id, 'No trigger in a source note after it', inNote),
      ...row(id, 'No trigger in its sub-list', inRecipe),
      ...row(id, 'No trigger in a product of this name', LOW_BY_NAME.includes(id) ? inRecipe : []),
    ]),
    ...Object.entries(YIELDS_TO).flatMap(([id, sources]) =>
      row(id, 'No trigger itself when made of', sources),
    ),
    ...Object.entries(COLOURINGS).flatMap(([id, trace]) =>
      row(id, 'Named as a colour, it counts as', [trace]),
    ),
    ...row('lactase', 'No trigger in the same list', SPLIT_BY_LACTASE),
    ...row('rennet', 'With salt, no trigger in the same list', CURDLED),
    ...row('green-part', 'No trigger as the green part', LOW_WHEN_GREEN),
    ...row('oil', 'No trigger when it reads as one name', LOW_AS_ONE_NAME),
    ...row(
      'lactose-free',
      'No trigger when said to be so',
      TRIGGERS.filter(({ groups }) => groups[0] === 'lactose').map(({ id }) => id),
    ),
    ...row('gluten-free', 'No wheat when said to be so', Object.keys(WHEAT_UNLESS)),
  ];
}

/** The words of typed meals, which are not kept by language. */
const mealRow = ({ word, names }: MealWordList): Row => ({
  kind: `meal ${word.role}`,
  'other names': namesIn(names),
  holds: percentages(word.holds),
});

/** The whole lexicon as CSV: the catalogue by aisle, then the sources that are cleared, then every other word. */
export function lexiconSheet(): string {
  const rows = [
    ...CATALOGUE.map(foodRow),
    ...clearedRows(),
    ...[...SHARED_LISTS, ...LABEL_LISTS].map(wordRow),
    ...MEAL_WORD_LISTS.map(mealRow),
  ];
  // Without the byte order mark, Excel misreads the accents.
  return `\ufeff${Papa.unparse(rows, { columns: [...COLUMNS], escapeFormulae: true })}\r\n`;
}
