import type { FodmapGroup } from '../fodmapGroups';
import type { Language } from '../language';
import { AISLES, type Aisle } from './aisles';
import type { Percentages } from './contents';
import type { FoodClass, FoodEntry, FoodRecord, FoodType, LowPortion, Measures } from './food';
import { KINDS, type FoodKind, type Taste } from './kinds';
import { swapsOfKind, type Swap } from './swaps';

/** A record, with what it leaves out filled in. */
export interface Food {
  id: string;
  /** The id under which it is scored, stored and tested: its own, or that of the food that it is a form of. */
  countsAs: string;
  type: FoodType;
  kind: FoodKind;
  aisle: Aisle;
  taste: Taste;
  /** To stand inside a sentence. */
  name: Record<Language, string>;
  /** None for a free food, and for a dish or product whose recipe varies. */
  groups: readonly FodmapGroup[];
  class: FoodClass;
  weight: number;
  reason: Record<Language, string> | null;
  holds: Percentages;
  madeOf: readonly string[];
  isBought: boolean;
  /** Null where none is known, and where none is needed. */
  lowPortion: LowPortion | null;
  /** Whether even a little is known to count. */
  hasNoLowPortion: boolean;
  measures: Measures;
  swaps: readonly Swap[];
  record: FoodRecord;
}

/** A free food weighs only for someone who gave it a tolerance, and then as wheat or milk does. */
const FREE_WEIGHT = 60;

/** A food of this weight or less is a trace or a mere possibility. */
export const TRACE_WEIGHT = 10;

const ENTRIES = Object.entries(AISLES) as [Aisle, readonly FoodEntry[]][];
const RECORDS = new Map(ENTRIES.flatMap(([, entries]) => entries.map(({ record }) => [record.id, record])));

const firstName = (names: string): string => names.split(',', 1)[0] ?? names;

function lowPortionOf({ lowPortion }: FoodRecord, base: FoodRecord): LowPortion | null {
  if (!lowPortion || lowPortion === 'none') return null;
  const { grams, usual, groups = base.groups ?? [], en, nl, sources } = lowPortion;
  return { grams, usual, groups, measure: en && nl ? { en, nl } : null, sources };
}

function foodOf({ type, kind, record }: FoodEntry, aisle: Aisle): Food {
  const base = RECORDS.get(record.formOf ?? record.id) ?? record;
  return {
    id: record.id,
    countsAs: base.id,
    type,
    kind,
    aisle,
    taste: record.taste ?? KINDS[kind].taste,
    name: { en: firstName(record.en), nl: firstName(record.nl ?? record.en) },
    groups: base.groups ?? [],
    class: base.class ?? 'free',
    weight: base.weight ?? FREE_WEIGHT,
    reason: base.reason ?? null,
    holds: { ...base.holds, ...record.holds },
    madeOf: record.madeOf ?? [],
    isBought: type === 'product' || !!record.isBought,
    lowPortion: lowPortionOf(record, base),
    hasNoLowPortion: base.class === 'potent' || record.lowPortion === 'none',
    measures: record.measures ?? {},
    swaps: record.swaps ?? swapsOfKind(kind, type === 'dish') ?? (type === 'plain' ? base.swaps : null) ?? [],
    record,
  };
}

export const CATALOGUE: readonly Food[] = ENTRIES.flatMap(([aisle, entries]) =>
  entries.map((entry) => foodOf(entry, aisle)),
);

/** The foods with FODMAP groups of their own. */
export const TRIGGERS = CATALOGUE.filter(({ record }) => record.groups);

const BY_ID = new Map(CATALOGUE.map((food) => [food.id, food]));

export const foodById = (id: string): Food | undefined => BY_ID.get(id);

/** The trigger food that a food is, or is a form of. */
export const triggerOf = ({ groups, countsAs }: Food): Food | null =>
  (groups.length > 0 && BY_ID.get(countsAs)) || null;

/** The names that are offered to someone who types, the shown one first. */
export const namesOf = ({ record }: Food, language: Language): string[] =>
  (record[language] ?? record.en).split(/,\s*/);

/** Its low portion is a cautious one: measurements found almost no limit. Only a weighed amount counts. */
const HARDLY_LIMITED = 'tomato';

/** Whether it is a free food of which people usually eat more than is low: broccoli, courgette. */
export const hasPortionLimit = ({ id, groups, lowPortion }: Food): boolean =>
  id !== HARDLY_LIMITED && groups.length === 0 && lowPortion !== null && lowPortion.grams < lowPortion.usual;

/** A meal's name seldom shows these, so a test could not tell the days with them from those without. */
const IN_ANY_MEAL: readonly FoodKind[] = ['water', 'salt', 'oil', 'sugar', 'vinegar', 'herb', 'spice'];

/** A trigger food, or any other plain food but coffee. */
export const canBeTested = ({ groups, type, kind }: Food): boolean =>
  groups.length > 0 || (type === 'plain' && kind !== 'coffee' && !IN_ANY_MEAL.includes(kind));
