import { mealGroupsOf } from '../labels/mealGroupsOf';
import { readLabel } from '../labels/readLabel';
import { readMealName } from '../labels/readMealName';
import type { Scan } from '../scan/scan';
import { foldText } from '../text/foldText';
import type { MealContents, MealEntry, Portion, RememberedDish } from './entries';
import { additionsBetween, contentsOf, corrected, UNKNOWN_CONTENTS, type Correction } from './mealContents';

/** One food or dish in the form. */
export interface MealDraft {
  mealName: string;
  portion: Portion;
  scanId: string | null;
  /** What a scan or a stored meal holds, under the name it came with. */
  known: RememberedDish | null;
  corrections: readonly Correction[];
}

export const BLANK_MEAL: MealDraft = {
  mealName: '',
  portion: 'normal',
  scanId: null,
  known: null,
  corrections: [],
};

export const tidyName = (name: string): string => name.replace(/\s+/g, ' ').trim();

export const isSameDish = (a: string, b: string): boolean => foldText(a) === foldText(b);

const dishNamed = (dishes: readonly RememberedDish[], name: string): RememberedDish | undefined =>
  dishes.find((dish) => isSameDish(dish.mealName, name));

export function isBlank({ mealName, scanId, corrections }: MealDraft): boolean {
  return tidyName(mealName) === '' && scanId === null && corrections.length === 0;
}

/** The stored meal as it is: today's lexicon, its scan and its dish have no say. */
export function draftOfMeal(meal: MealEntry): MealDraft {
  const { mealName, portion, scanId } = meal;
  return { mealName, portion, scanId, known: { mealName, ...contentsOf(meal) }, corrections: [] };
}

/** An earlier meal, eaten again. What the user has said about that dish since then counts. */
export function draftToRepeat(meal: MealEntry, dishes: readonly RememberedDish[]): MealDraft {
  const draft = draftOfMeal(meal);
  if (meal.scanId !== null) return draft;
  return meal.groups === null || dishNamed(dishes, meal.mealName) ? { ...draft, known: null } : draft;
}

/** `scanName` names the meal unless the user has done so. */
export function linkedTo(draft: MealDraft, scan: Scan, scanName: string): MealDraft {
  const mealName = tidyName(draft.mealName) === '' ? scanName : draft.mealName;
  const contents = mealGroupsOf(
    readLabel(scan.ingredientsText, { wasCut: scan.textWasCut, productName: scan.productName }),
  );
  return {
    ...draft,
    mealName,
    scanId: scan.id,
    known: { mealName: scanName, ...contents },
    corrections: [],
  };
}

/** A name that came from the scan goes with it; one that the user gave stays. */
export function unlinked({ mealName, portion }: MealDraft, scanName: string | null): MealDraft {
  return { ...BLANK_MEAL, portion, mealName: mealName === scanName ? '' : mealName };
}

/** "No groups" was said of the old name, and must not hide what the new one holds. */
export function renamed(draft: MealDraft, mealName: string): MealDraft {
  const outdated = draft.scanId === null && !isSameDish(draft.mealName, mealName);
  const corrections = outdated ? draft.corrections.filter(({ kind }) => kind !== 'none') : draft.corrections;
  return { ...draft, mealName, corrections };
}

/** What the meal holds before any chip is tapped: by its scan or stored meal, else its remembered dish, else its name. */
export function uncorrectedContents(
  { mealName, scanId, known }: MealDraft,
  dishes: readonly RememberedDish[],
): MealContents {
  if (known && (scanId !== null || isSameDish(known.mealName, mealName))) return known;
  const dish = dishNamed(dishes, mealName);
  if (dish) return dish;
  if (tidyName(mealName) === '') return UNKNOWN_CONTENTS;
  // Mending a stored meal's name keeps the garlic that a chip once added to it.
  return corrected(
    readMealName(mealName),
    known ? additionsBetween(readMealName(known.mealName), known) : [],
  );
}

export type MealFields = RememberedDish & Pick<MealEntry, 'portion' | 'scanId'>;

export function mealFieldsOf(draft: MealDraft, dishes: readonly RememberedDish[]): MealFields {
  const { mealName, portion, scanId } = draft;
  const contents = corrected(uncorrectedContents(draft, dishes), draft.corrections);
  return { mealName: tidyName(mealName), portion, scanId, ...contentsOf(contents) };
}

/** Corrections to a scanned product stay with that meal: its name is no dish. */
export function teachesDish({ scanId, corrections }: MealDraft): boolean {
  return scanId === null && corrections.length > 0;
}
