import { CONTENTS, LIKELY, type Answers, type Content } from '../foods/contents';
import { readMealName } from '../meals/readMealName';
import type { Scan } from '../scan/scan';
import { dishNamed, isSameDish, mergedAnswers } from './dishAnswers';
import type { ListedContents, MealEntry, Portion, RememberedDish } from './entries';
import { listedIn, NOT_LISTED } from './listedContents';
import { contentsOf, isRecipeOpen, type FoodFacts } from './mealContents';
import { isStillThatDish } from './renaming';

/** One food or dish in the form. */
export interface MealDraft {
  mealName: string;
  portion: Portion;
  scanId: string | null;
  isHomemade: boolean | null;
  /** What a scan, a stored meal or the user's taps say, with the name that it was said of. */
  known: (RememberedDish & ListedContents) | null;
  /** What the user answered in this form, which the dish is to remember. */
  tapped: readonly Content[];
  appliesToEarlier: boolean;
}

export const BLANK_MEAL: MealDraft = {
  mealName: '',
  portion: 'normal',
  scanId: null,
  isHomemade: null,
  known: null,
  tapped: [],
  appliesToEarlier: false,
};

export const tidyName = (name: string): string => name.replace(/\s+/g, ' ').trim();

export const isBlank = ({ mealName, scanId }: MealDraft): boolean =>
  tidyName(mealName) === '' && scanId === null;

/** The stored meal as it is: what its dish has been taught since has no say. */
export function draftOfMeal(meal: MealEntry): MealDraft {
  const { mealName, portion, scanId, isHomemade, answers, groups, doubtfulGroups, foodIds } = meal;
  return {
    ...BLANK_MEAL,
    mealName,
    portion,
    scanId,
    isHomemade,
    known: { mealName, answers, groups, doubtfulGroups, foodIds },
  };
}

/** An earlier meal, eaten again. What the user has said about that dish since then counts. */
export function draftToRepeat(meal: MealEntry, dishes: readonly RememberedDish[]): MealDraft {
  const draft = draftOfMeal(meal);
  return meal.scanId === null && dishNamed(dishes, meal.mealName) ? { ...draft, known: null } : draft;
}

/** A suggestion gives the name and what it holds. A portion that the user chose stays. */
export function completedWith({ portion }: MealDraft, suggestion: MealDraft): MealDraft {
  return portion === BLANK_MEAL.portion ? suggestion : { ...suggestion, portion };
}

/** `scanName` names the meal unless the user has done so. */
export function linkedTo({ mealName: typed, portion }: MealDraft, scan: Scan, scanName: string): MealDraft {
  const mealName = tidyName(typed) === '' ? scanName : typed;
  return {
    ...BLANK_MEAL,
    mealName,
    portion,
    scanId: scan.id,
    known: { mealName, answers: {}, ...listedIn(scan) },
  };
}

/** A name that came from the scan goes with it; one that the user gave stays. */
export function unlinked({ mealName, portion }: MealDraft, scanName: string | null): MealDraft {
  return { ...BLANK_MEAL, portion, mealName: mealName === scanName ? '' : mealName };
}

/** An answer to the old name gives way to what the new one adds or rules out. */
function carriedOver({ mealName: before, answers }: RememberedDish, after: string): Answers {
  const [old, now] = [readMealName(before).chances, readMealName(after).chances];
  const isAdded = (each: Content): boolean =>
    (now[each] === 1 && old[each] < 1) || (now[each] >= LIKELY && old[each] < LIKELY);
  const isRuledOut = (each: Content): boolean => old[each] >= LIKELY && now[each] < LIKELY;
  return Object.fromEntries(
    Object.entries(answers).filter(([each, holds]) => !(holds ? isRuledOut : isAdded)(each as Content)),
  );
}

/** What is known of the food: by its scan or stored meal, else by its remembered dish. */
export function factsOf(
  { mealName: typed, scanId, isHomemade, known }: MealDraft,
  dishes: readonly RememberedDish[],
): FoodFacts {
  const mealName = tidyName(typed);
  const own = { mealName, scanId, isHomemade };
  if (known && (scanId !== null || isSameDish(known.mealName, mealName))) return { ...known, ...own };
  const remembered = dishNamed(dishes, mealName)?.answers;
  if (!known || !isStillThatDish(known.mealName, mealName))
    return { ...NOT_LISTED, ...own, isHomemade: known ? null : isHomemade, answers: remembered ?? {} };
  return { ...known, ...own, answers: { ...remembered, ...carriedOver(known, mealName) } };
}

/** Whether the recipe is open, and no list says. */
export function mayHideOnion({ mealName, scanId }: MealDraft): boolean {
  return scanId === null && isRecipeOpen(readMealName(mealName).chances);
}

/** For such a dish the kitchen decides whether it counts as an onion meal. */
export const isUsuallyCookedWithOnion = (draft: MealDraft): boolean =>
  mayHideOnion(draft) && readMealName(draft.mealName).chances['onion-garlic'] >= LIKELY;

/** Records answers, which say nothing of the other contents. An undefined one leaves its content to be guessed again. */
export function answered(draft: MealDraft, facts: FoodFacts, given: Answers): MealDraft {
  const { mealName, groups, doubtfulGroups, foodIds } = facts;
  const answers = mergedAnswers(facts.answers, given);
  const tapped = CONTENTS.filter((each) => each in given || draft.tapped.includes(each));
  return { ...draft, known: { mealName, answers, groups, doubtfulGroups, foodIds }, tapped };
}

/** Like an answer, it is said of the food as it is now named. */
export const withOrigin = (draft: MealDraft, facts: FoodFacts, isHomemade: boolean): MealDraft => ({
  ...answered(draft, facts, {}),
  isHomemade,
});

export function holdingNone(draft: MealDraft, facts: FoodFacts, holdsNone: boolean): MealDraft {
  return answered(
    draft,
    facts,
    Object.fromEntries(CONTENTS.map((each) => [each, holdsNone ? false : undefined])),
  );
}

/**
 * A tap on a chip. One that was off, and is tapped on and off again, has had no answer. The onion of an open recipe
 * is the exception, since that is the way to say that it had none.
 */
export function toggled(draft: MealDraft, facts: FoodFacts, chip: Content): MealDraft {
  if (contentsOf(facts).chances[chip] < LIKELY) return answered(draft, facts, { [chip]: true });
  const wasOff = draft.tapped.includes(chip) && contentsOf({ ...facts, answers: {} }).chances[chip] < LIKELY;
  const isOpen = chip === 'onion-garlic' && mayHideOnion(draft);
  return answered(draft, facts, { [chip]: wasOff && !isOpen ? undefined : false });
}

/** What the user said in this form of the food as it is now named. Of a scanned product no dish learns. */
export function answersGiven(draft: MealDraft): Answers {
  const { mealName, scanId, known, tapped } = draft;
  if (scanId !== null || !known || !isStillThatDish(known.mealName, mealName)) return {};
  const { answers } = factsOf(draft, []);
  return Object.fromEntries(tapped.map((each) => [each, answers[each]]));
}
