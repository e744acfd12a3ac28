import type { Food } from '../../foods/catalogue';
import { asChances, type Chances, type Content, type Percentages } from '../../foods/contents';
import type { FoodKind, Taste } from '../../foods/kinds';
import { WRONG_LETTER_FROM } from '../../words/slips';
import type { Word } from '../../words/term';

export type MealRole =
  /** Made from a recipe, which may hold more than its name says. */
  | 'dish'
  /** One food or product. */
  | 'ingredient'
  /** A cuisine, a way of cooking or a seasoning: Thai, creamy, fried. */
  | 'style'
  /** Counts only when no food is named: dinner, snack. */
  | 'occasion'
  /** Rules its contents out: vegan, decaf. */
  | 'diet'
  | 'without'
  | 'insteadOf'
  /** Rules out the word before it: -vrij. */
  | 'free'
  | 'with'
  | 'and'
  /** Says nothing about the contents. */
  | 'filler';

/** What an entry looks like in the diary. */
export type MealKind = FoodKind | 'medicine';

interface Traits {
  kind?: MealKind;
  taste?: Taste;
  /** What the rest of the meal then lacks: oat milk in a porridge. */
  frees?: readonly Content[];
  /** Set for a word that says where the meal was made: homemade, takeaway, canned. */
  isHomemade?: boolean;
}

/** What a word means in the name of a meal. */
export interface MealWord extends Traits {
  role: MealRole;
  holds: Partial<Chances>;
  /** Its record, if the catalogue has it. */
  food?: Food;
}

export const isFood = (sense: MealWord | undefined): boolean =>
  sense?.role === 'dish' || sense?.role === 'ingredient';

export interface NameWord extends Word {
  /** Undefined for a word that is not known. */
  sense: MealWord | undefined;
  /** Whether it is a comma or another sign between foods, which is read as "and". */
  isSign: boolean;
}

/** A short repair may well be another word, so it leaves the recipe open. */
export const isUnknown = ({ text, sense, isGuess }: NameWord): boolean =>
  !sense || (isGuess && text.length < WRONG_LETTER_FROM);

/** Names are comma-separated, in any language. Spaces, hyphens and endings do not matter. */
type Row = readonly [holds: Percentages, names: string];

export interface MealWordList {
  word: MealWord;
  names: string;
}

export const words = (role: MealRole, traits: Traits, rows: readonly Row[]): MealWordList[] =>
  rows.map(([holds, names]) => ({ word: { role, ...traits, holds: asChances(holds) }, names }));
