import { cached } from '../cached';
import { CATALOGUE, foodById, namesOf, triggerOf } from '../foods/catalogue';
import { LANGUAGES, type Language } from '../language';
import { readMealName } from '../meals/readMealName';
import { foldText } from '../text/foldText';
import {
  complete,
  indexed,
  isSlip,
  type Completed,
  type Completion,
  type Indexed,
} from '../words/completion';

const MOST_FOODS = 6;
/** One food has many names, so more names are sought than foods shown. */
const MOST_NAMES = 30;

type FoodName = Completion & { foodId: string };

/** The shown name comes first, then the others in the user's language, then those in the other. */
const namesFor = cached(
  (language: Language): Indexed<FoodName>[] =>
    CATALOGUE.filter(triggerOf).flatMap((food) =>
      LANGUAGES.flatMap((each) =>
        namesOf(food, each).map((name, at) =>
          indexed({ foodId: food.countsAs, name, rank: each === language ? Math.min(at, 1) : 2 }),
        ),
      ),
    ),
  LANGUAGES.length,
);

/**
 * For a word that is whole already: "kool" ends "bloemkool" and "water" may yet become "watermeloen", but "rijst"
 * is no "bleekselderijstengel".
 */
function namedBy(word: string, found: readonly Completed<FoodName>[]): Completed<FoodName>[] {
  const typed = foldText(word).replace(/\s/g, '');
  return found.filter(({ key, item }) => key.endsWith(typed) || (item.rank === 0 && key.startsWith(typed)));
}

/** The lexicon's foods for what is typed so far. Typing slips and single words count only when nothing else does. */
export function foodsNamedLike(typed: string, language: Language): string[] {
  const completions = (text: string): Completed<FoodName>[] => complete(text, namesFor(language), MOST_NAMES);
  const idsOf = (found: readonly Completed<FoodName>[]): string[] => found.map(({ item }) => item.foodId);
  const { foodIds: named, isUnderstood } = readMealName(typed);
  const foodIds = named.filter((id) => foodById(id)?.groups.length);
  const close = completions(typed);
  const lastWord = typed.trim().split(/\s+/).at(-1) ?? '';
  const attempts =
    isUnderstood && foodIds.length === 0
      ? [typed, lastWord].map((word) => idsOf(namedBy(word, completions(word))))
      : [
          [...foodIds, ...idsOf(close.filter((each) => !isSlip(each)))],
          idsOf(close),
          idsOf(completions(lastWord).filter((each) => !isSlip(each))),
        ];
  return [...new Set(attempts.find((ids) => ids.length > 0))].slice(0, MOST_FOODS);
}
