import { PORTIONS } from '../diary/entries';
import { foodById } from '../foods/catalogue';
import { isGuess } from '../foods/contents';
import { contentOf } from '../foods/holdings';
import type { Eaten } from './exposures';
import type { Exposure, MeanAfter, PatternEvidence } from './findings';
import { forEachInSlices, type Sliced } from './slices';
import type { PatternSubject } from './subjects';

/** The meals that have an outcome, and the sum of those. A mean or a lift is then one division of whole numbers. */
export type Tally = Record<'count' | 'sum', number>;

export const meanOf = ({ count, sum }: Tally): MeanAfter => ({
  count,
  meanAfter: count > 0 ? sum / count : null,
});

function bearsOn({ kind, key }: PatternSubject, foodId: string): boolean {
  const groups = foodById(foodId)?.groups ?? [];
  return kind === 'meal' || groups.some((group) => group === key || contentOf(foodId, group) === key);
}

const mostFirst = <Item extends { count: number }>(items: Iterable<Item>): Item[] =>
  [...items].sort((a, b) => b.count - a.count);

/** `outcomes` has an item for every meal, and `all` is their tally. */
export function* gatherEvidence(
  { subject, helpings }: Eaten,
  outcomes: readonly Pick<Exposure, 'meal' | 'outcome'>[],
  all: Tally,
): Sliced<{ after: Tally; evidence: PatternEvidence }> {
  const after = { count: 0, sum: 0 };
  const portions = { small: { ...after }, normal: { ...after }, large: { ...after } };
  const foods = new Map<string, number>();
  const countFood = (foodId: string): unknown => foods.set(foodId, (foods.get(foodId) ?? 0) + 1);
  const dishes = new Map<string, { name: string; count: number; guessed: number }>();
  const meals: Exposure[] = [];
  yield* forEachInSlices(helpings, ({ place, chance, serving: { food, contents, dish } }) => {
    const { meal, outcome } = outcomes[place]!;
    const guessed = isGuess(chance);
    meals.push({ meal, outcome, food, chances: contents.chances, guessed });
    contents.foodIds.forEach(countFood);
    let named = dishes.get(dish.name);
    if (!named) dishes.set(dish.name, (named = { name: dish.name, count: 0, guessed: 0 }));
    named.count += 1;
    if (guessed) named.guessed += 1;
    if (outcome === null) return;
    after.count += 1;
    after.sum += outcome;
    portions[food.portion].count += 1;
    portions[food.portion].sum += outcome;
  });
  const guessedMeals = [...dishes.values()].reduce((total, { guessed }) => total + guessed, 0);
  dishes.delete('');
  const evidence: PatternEvidence = {
    meals: meals.reverse(),
    guessedMeals,
    byPortion: Object.fromEntries(
      PORTIONS.map((portion) => [portion, meanOf(portions[portion])]),
    ) as PatternEvidence['byPortion'],
    otherMeals: meanOf({ count: all.count - after.count, sum: all.sum - after.sum }),
    foods: mostFirst([...foods].map(([foodId, count]) => ({ foodId, count }))).filter(({ foodId }) =>
      bearsOn(subject, foodId),
    ),
    dishes: mostFirst(dishes.values()),
  };
  return { after, evidence };
}
