import { cached } from '../cached';
import { canBeTested, foodById } from '../foods/catalogue';
import { LANGUAGES, type Language } from '../language';
import { foodIndex } from '../looseFood/suggestions';
import { readMealName } from '../meals/readMealName';
import { complete, isSlip } from '../words/completion';

const MOST_FOODS = 6;
/** One food has many names, so more names are sought than foods shown. */
const MOST_NAMES = 30;

const namesFor = cached(
  (language: Language) =>
    foodIndex(language).filter(({ item }) => item.kind === 'catalogue' && canBeTested(item.food)),
  LANGUAGES.length,
);

/** The foods to test for what is typed so far. Typing slips and single words count only when nothing else does. */
export function foodsNamedLike(typed: string, language: Language): string[] {
  const completions = (text: string, allowsSlip: boolean): string[] =>
    complete(text, namesFor(language), MOST_NAMES)
      .filter((name) => allowsSlip || !isSlip(name))
      .flatMap(({ item }) => (item.kind === 'catalogue' ? item.food.countsAs : []));
  const { foodIds, isUnderstood } = readMealName(typed);
  const named = foodIds
    .flatMap((id) => foodById(id) ?? [])
    .filter(canBeTested)
    .map(({ id }) => id);
  const lastWord = typed.trim().split(/\s+/).at(-1) ?? '';
  const attempts = [
    [...named, ...completions(typed, false)],
    ...(isUnderstood ? [] : [completions(typed, true), completions(lastWord, false)]),
  ];
  return [...new Set(attempts.find((ids) => ids.length > 0))].slice(0, MOST_FOODS);
}
