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
  known: null,
  tapped: [],
  appliesToEarlier: false,
};

export const tidyName = (name: string): string => name.replace(/\s+/g, ' ').trim();

export const isBlank = ({ mealName, scanId }: MealDraft): boolean =>
  tidyName(mealName) === '' && scanId === null;

/** The stored meal as it is: what its dish has been taught since has no say. */
export function draftOfMeal(meal: MealEntry): MealDraft {
  const { mealName, portion, scanId, answers, groups, doubtfulGroups, foodIds } = meal;
  return {
    ...BLANK_MEAL,
    mealName,
    portion,
    scanId,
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
  { mealName: typed, scanId, known }: MealDraft,
  dishes: readonly RememberedDish[],
): FoodFacts {
  const mealName = tidyName(typed);
  if (known && (scanId !== null || isSameDish(known.mealName, mealName)))
    return { ...known, mealName, scanId };
  const remembered = dishNamed(dishes, mealName)?.answers;
  if (!known || !isStillThatDish(known.mealName, mealName))
    return { ...NOT_LISTED, mealName, scanId, answers: remembered ?? {} };
  return { ...known, mealName, scanId, answers: { ...remembered, ...carriedOver(known, mealName) } };
}

/** Whether "Onion or garlic in it?" is worth asking: the recipe is open, and no list says. */
export function asksAboutOnion({ mealName, scanId }: Pick<MealDraft, 'mealName' | 'scanId'>): boolean {
  return scanId === null && isRecipeOpen(readMealName(mealName).chances);
}

/** Those that have a chip. The question takes the place of onion's. */
export const chipsOf = (draft: MealDraft): readonly Content[] =>
  asksAboutOnion(draft) ? CONTENTS.filter((each) => each !== 'onion-garlic') : CONTENTS;

/** Records answers. An undefined one leaves that content to be guessed again. */
function withAnswers(draft: MealDraft, { scanId: _, ...facts }: FoodFacts, given: Answers): MealDraft {
  const answers = mergedAnswers(facts.answers, given);
  const tapped = CONTENTS.filter((each) => each in given || draft.tapped.includes(each));
  return { ...draft, known: { ...facts, answers }, tapped };
}

/** "None of these" speaks for the chips, and not for the question. */
export function holdingNone(
  draft: MealDraft,
  dishes: readonly RememberedDish[],
  holdsNone: boolean,
): MealDraft {
  const given = chipsOf(draft).map((each) => [each, holdsNone ? false : undefined]);
  return withAnswers(draft, factsOf(draft, dishes), Object.fromEntries(given));
}

/** An answer about one content, which says nothing of the others. */
export function answered(
  draft: MealDraft,
  dishes: readonly RememberedDish[],
  content: Content,
  holds: boolean | undefined,
): MealDraft {
  return withAnswers(draft, factsOf(draft, dishes), { [content]: holds });
}

/** A tap on a chip. One that was off, and is tapped on and off again, has had no answer. */
export function toggled(draft: MealDraft, dishes: readonly RememberedDish[], chip: Content): MealDraft {
  const facts = factsOf(draft, dishes);
  if (contentsOf(facts).chances[chip] < LIKELY) return answered(draft, dishes, chip, true);
  const wasOff = draft.tapped.includes(chip) && contentsOf({ ...facts, answers: {} }).chances[chip] < LIKELY;
  return answered(draft, dishes, chip, wasOff ? undefined : false);
}

/** What the user said in this form of the food as it is now named. Of a scanned product no dish learns. */
export function answersGiven(draft: MealDraft): Answers {
  const { mealName, scanId, known, tapped } = draft;
  if (scanId !== null || !known || !isStillThatDish(known.mealName, mealName)) return {};
  const { answers } = factsOf(draft, []);
  return Object.fromEntries(tapped.map((each) => [each, answers[each]]));
}
