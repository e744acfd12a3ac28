import type { FodmapGroup } from '../fodmapGroups';
import type { Language } from '../language';
import type { Percentages } from './contents';
import type { FoodKind, Taste } from './kinds';
import type { SourceKey } from './sources';
import type { Swap } from './swaps';

/** Potent foods count in small amounts, amount foods as a main ingredient; doubtful ones depend on form or portion. */
export type FoodClass = 'potent' | 'amount' | 'doubtful' | 'free';

/** The most of a food that is usually low in FODMAPs, in one meal. An estimate from public sources, model-labelled. */
export interface LowPortion {
  /** Millilitres for a drink. Pasta, couscous, bulgur and pulses are weighed cooked. */
  grams: number;
  /** The grams that people usually eat of it. */
  usual: number;
  /** The groups that a larger portion has too much of. */
  groups: readonly FodmapGroup[];
  /** The same amount in a household measure. */
  measure: Record<Language, string> | null;
  sources: readonly SourceKey[];
}

/** `en` and `nl` give the household measure. Only a free food names the groups. */
export type LowPortionRecord = Pick<LowPortion, 'grams' | 'usual' | 'sources'> &
  Partial<Pick<LowPortion, 'groups'> & Record<Language, string>>;

/** Grams per household measure, from USDA Standard Reference, RIVM's Portie-online and general knowledge. */
export interface Measures {
  /** A medium one: a clove of garlic, a stick of celery. */
  piece?: number;
  slice?: number;
  /** Of 240 ml. */
  cup?: number;
  /** Drained. */
  tin?: number;
  /** What one gram of the dry food weighs when it is cooked. */
  cooked?: number;
}

/** A food or a dish, as the files in `aisles/` and `dishes/` hold it. */
export interface FoodRecord {
  /** Stored in diaries, tests and tolerances: never change one. */
  id: string;
  /** Comma-separated names, of which the first is shown. Case, accents, spaces and regular plurals are implied. */
  en: string;
  /** Left out where Dutch has only the English names. */
  nl?: string;
  /** Misspellings, stems and emoji, which are read but never offered. */
  variants?: string;
  /** Its names in neighbouring languages, so that a foreign list is not called suitable. */
  foreign?: string;

  /** A trigger food has these five. Only its main groups count, so that tolerating fructans changes bread. */
  groups?: readonly FodmapGroup[];
  class?: FoodClass;
  /** In hundredths. */
  weight?: number;
  reason?: Record<Language, string>;
  source?: SourceKey;
  /** The trigger food whose groups, weight and tolerance it shares: pasta is a form of wheat. */
  formOf?: string;

  /** What its groups don't say: its fat or coffee, or what its recipes hold. */
  holds?: Percentages;
  /** The trigger foods in nearly every recipe. Onion, wheat and milk go without saying. */
  madeOf?: readonly string[];
  /** For a dish that is hardly ever made at home. */
  isBought?: boolean;
  /** Where it differs from that of its kind. */
  taste?: Taste;
  /** 'none' where the sources give none, or one under 5 g. A form has its own, and a potent food never has one. */
  lowPortion?: LowPortionRecord | 'none';
  measures?: Measures;
  swaps?: readonly Swap[];
}

/** A plain food holds what it holds. A product's recipe differs by brand, and a dish's by cook. */
export type FoodType = 'plain' | 'product' | 'dish';

export interface FoodEntry {
  type: FoodType;
  kind: FoodKind;
  record: FoodRecord;
}

const entriesOf =
  (type: FoodType) =>
  (kind: FoodKind, records: readonly FoodRecord[]): FoodEntry[] =>
    records.map((record) => ({ type, kind, record }));

export const foods = entriesOf('plain');
export const products = entriesOf('product');
export const dishes = entriesOf('dish');
