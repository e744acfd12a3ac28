import Papa from 'papaparse';
import { canBeSmall, weightOf } from '../../src/domain/labels/amounts';
import { familyOf, MAY_HIDE_ONION } from '../../src/domain/lexicon/families';
import type { Food } from '../../src/domain/lexicon/food';
import { FOODS } from '../../src/domain/lexicon/foods';
import { MEAL_WORD_LISTS } from '../../src/domain/lexicon/meals/mealWordLists';
import type { MealWordList } from '../../src/domain/lexicon/meals/mealWord';
import { LOW_IN_SMALL_PORTIONS, LOW_IN_USUAL_PORTIONS } from '../../src/domain/lexicon/portions';
import * as relations from '../../src/domain/lexicon/relations';
import { SOURCES } from '../../src/domain/lexicon/sources';
import { keysOf, visitNames, type Meaning, type TermLanguage } from '../../src/domain/lexicon/terms';
import type { Role } from '../../src/domain/lexicon/wordList';

const COLUMNS = [
  'kind',
  'id',
  'English',
  'Dutch',
  'other names',
  'groups',
  'class',
  'weight',
  'weight as main',
  'weight when small',
  'note',
  'Dutch note',
  'source',
  'address',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number>>;
type Names = Partial<Record<TermLanguage, string>>;

const NAME_COLUMNS = { en: 'English', nl: 'Dutch', foreign: 'other names' } as const;

const KINDS: Partial<Record<Role, string>> = {
  generic: 'wheat unless another source is named',
  vague: 'open recipe',
  dish: 'dish',
  form: 'form of a food',
  descriptor: 'description',
};

const listed = (ids: readonly string[]): string => [...new Set(ids)].join(', ');
const namesIn = (names: string | undefined): string[] => names?.split(/,\s*/) ?? [];

const nameColumns = (names: Names): Row => ({
  English: listed(namesIn(names.en)),
  Dutch: listed(namesIn(names.nl)),
  'other names': listed(namesIn(names.foreign)),
});

function triggerRow(food: Food, names: Names): Row {
  const family = familyOf(food.id);
  const notes = [
    food.reason.en,
    family && `Its tolerance can be set with the family ${family}.`,
    MAY_HIDE_ONION.includes(food.id) && 'Takes the strictest tolerance of fructans, onion and garlic.',
  ];
  return {
    kind: 'trigger',
    id: food.id,
    ...nameColumns(names),
    groups: listed(food.groups),
    class: food.class,
    weight: food.weight,
    'weight as main': weightOf(food, 'main'),
    'weight when small': weightOf(food, canBeSmall(food, []) ? 'small' : 'usual'),
    note: notes.filter(Boolean).join(' '),
    'Dutch note': food.reason.nl,
    source: SOURCES[food.source].title,
    address: SOURCES[food.source].url ?? '',
  };
}

function portionNote(name: string): string {
  const [key = ''] = keysOf(name);
  if (LOW_IN_SMALL_PORTIONS.has(key)) return 'Portion limit: no sure green above 2%.';
  return LOW_IN_USUAL_PORTIONS.has(key) ? 'Portion limit: no sure green as a main ingredient.' : '';
}

/** A row for each name, since each one makes a green by itself. */
const freeRows = (id: string, names: Names): Row[] =>
  (['en', 'nl'] as const).flatMap((language) =>
    namesIn(names[language]).map((name) => ({
      kind: 'free',
      id,
      [NAME_COLUMNS[language]]: name,
      note: portionNote(name),
    })),
  );

function wordRow({ id, role, dish }: Meaning, names: Names): Row {
  const note = dish ? `Holds: ${listed(dish.holds) || 'no trigger'}.` : '';
  return { kind: KINDS[role] ?? 'other word', id, ...nameColumns(names), note };
}

function clearedRows(): Row[] {
  const row = (id: string, where: string, sources: readonly string[] = []): Row[] =>
    sources.length > 0 ? [{ kind: 'cleared', id, note: `${where}: ${listed(sources)}.` }] : [];
  return [
    ...Object.entries(relations.CLEARINGS).flatMap(([id, { inName, inNote, inRecipe }]) => [
      ...row(id, 'No trigger right before it in a name', inName),
      ...row(id, 'No trigger in a source note after it', inNote),
      ...row(id, 'No trigger in its sub-list', inRecipe),
      ...row(id, 'No trigger in a product of this name', relations.LOW_BY_NAME.includes(id) ? inRecipe : []),
    ]),
    ...Object.entries(relations.YIELDS_TO).flatMap(([id, sources]) =>
      row(id, 'No trigger itself when made of', sources),
    ),
    ...Object.entries(relations.COLOURINGS).flatMap(([id, trace]) =>
      row(id, 'Named as a colour, it counts as', [trace]),
    ),
    ...row('lactase', 'No trigger in the same list', relations.SPLIT_BY_LACTASE),
    ...row('rennet', 'With salt, no trigger in the same list', relations.CURDLED),
    ...row('green-part', 'No trigger as the green part', relations.LOW_WHEN_GREEN),
    ...row('oil', 'No trigger when it reads as one name', relations.LOW_AS_ONE_NAME),
    ...row(
      'lactose-free',
      'No trigger when said to be so',
      FOODS.filter(({ groups }) => groups[0] === 'lactose').map(({ id }) => id),
    ),
    ...row('gluten-free', 'No wheat when said to be so', ['flour', 'pasta', 'bakery']),
  ];
}

/** The words of typed meals, which are not kept by language. `@id` stands for the names of that row. */
const mealRow = ({ word, names }: MealWordList): Row => ({
  kind: `meal ${word.role}`,
  'other names': listed(namesIn(names)),
  note: listed(
    Object.entries(word.holds).map(([content, chance]) => `${content} ${Math.round(chance * 100)}%`),
  ),
});

/** The whole lexicon as CSV: the triggers, then what makes the greens, then every other word. */
export function lexiconSheet(): string {
  const entries = new Map<Meaning, Names>();
  visitNames((meaning, names, language) =>
    entries.set(meaning, { ...entries.get(meaning), [language]: names }),
  );
  const triggers: Row[] = [];
  const free: Row[] = [];
  const words: Row[] = [];
  for (const [meaning, names] of entries) {
    if (meaning.role === 'food' && meaning.food) triggers.push(triggerRow(meaning.food, names));
    else if (meaning.role === 'plain') free.push(...freeRows(meaning.id, names));
    else words.push(wordRow(meaning, names));
  }
  const rows = [...triggers, ...clearedRows(), ...free, ...words, ...MEAL_WORD_LISTS.map(mealRow)];
  // Without the byte order mark, Excel misreads the accents.
  return `\ufeff${Papa.unparse(rows, { columns: [...COLUMNS], escapeFormulae: true })}\r\n`;
}
