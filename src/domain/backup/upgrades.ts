import { answersOfDish, withMealAnswers } from './firstReleaseMeals';
import type { TableName } from './userTables';

/** Part of a file that has not been checked yet. */
export type Unchecked = Record<string, unknown>;

/** What the next version of the file holds that this one lacks. */
export interface Upgrade {
  /** New tables and settings, with the value that an older file gets. */
  parts?: Unchecked;
  /** Tables whose rows need another table. */
  across?: (file: Unchecked) => Unchecked;
  /** The new or changed fields of a table's row. */
  rows?: Partial<Record<TableName, (row: Unchecked) => Unchecked>>;
}

/** The first leads from version 1 to 2, and so on. A released one never changes. */
export const UPGRADES: readonly Upgrade[] = [
  {
    parts: { foodTolerances: [], foodTests: [], stars: [], summaryOmitsNotes: null, hiddenTags: null },
    across: ({ entries, dishes }) => ({ entries: withMealAnswers(entries, dishes) }),
    rows: {
      entries: (row) => {
        if (row.type === 'note') return { tags: [] };
        return row.type === 'meal'
          ? { mealId: `meal-${Date.parse(String(row.at))}`, answers: row.answers ?? {} }
          : {};
      },
      dishes: (row) => ({ answers: answersOfDish(row) }),
    },
  },
  {
    parts: { plans: [], kitchen: null },
    rows: {
      scans: () => ({ photoShows: null, servings: null }),
      taughtProducts: () => ({ photoShows: null }),
      foodTests: () => ({ amounts: {} }),
      entries: ({ type }) => {
        if (type === 'meal') return { isHomemade: null };
        if (type === 'note') return { remedy: null };
        return type === 'symptom' ? { symptomTags: [] } : {};
      },
    },
  },
];

const isObject = (value: unknown): value is Unchecked => typeof value === 'object' && value !== null;

export function upgradeParts(file: Unchecked, upgrades: readonly Upgrade[]): Unchecked {
  return upgrades.reduce((older, { parts, across }) => ({ ...older, ...parts, ...across?.(older) }), file);
}

export function upgradeRow(name: TableName, row: unknown, upgrades: readonly Upgrade[]): unknown {
  if (!isObject(row)) return row;
  return upgrades.reduce((older, { rows }) => ({ ...older, ...rows?.[name]?.(older) }), row);
}
