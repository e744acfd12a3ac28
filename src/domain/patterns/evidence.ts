import { PORTIONS, type Symptom, SYMPTOMS } from '../diary/entries';
import { foodById } from '../foods/catalogue';
import { isGuess } from '../foods/contents';
import { contentOf } from '../foods/holdings';
import type { Eaten } from './exposures';
import type { Exposure, MealOutcome, MeanAfter, PatternEvidence, PatternSubject } from './findings';
import { forEachInSlices, type Sliced } from './slices';

/** A symptom rises when it gains this many points, and this share of what the clearest one gains. */
const LEAST_RISE = { points: 0.5, shareOfClearest: 0.6 };
/** Loose stools rise when they follow this share more of the meals. */
const LEAST_LOOSE_RISE = 0.15;

/** Whole numbers, from which a mean or a lift is one division. */
export type Tally = Record<'count' | 'sum' | Symptom | 'stools' | 'loose', number>;

/** It keeps its sums in variables, because this runs for every meal of every pattern. */
export function tallyOf(outcomes: readonly MealOutcome[]): Tally {
  let [sum, bloating, pain, gas, urgency, stools, loose] = [0, 0, 0, 0, 0, 0, 0];
  for (let index = 0; index < outcomes.length; index += 1) {
    const { outcome, peak, looseStool } = outcomes[index]!;
    sum += outcome;
    bloating += peak.bloating ?? 0;
    pain += peak.pain ?? 0;
    gas += peak.gas ?? 0;
    urgency += peak.urgency ?? 0;
    if (looseStool !== null) stools += 1;
    if (looseStool) loose += 1;
  }
  return { count: outcomes.length, sum, bloating, pain, gas, urgency, stools, loose };
}

const meanAfter = ({ count, sum }: Pick<Tally, 'count' | 'sum'>): MeanAfter => ({
  count,
  meanAfter: count > 0 ? sum / count : null,
});

/** Without other meals or stools a figure is not a number, and so no rise. */
function risesOf(these: Tally, all: Tally): PatternEvidence['rises'] {
  const compare = (part: keyof Tally, whole: keyof Tally): { after: number; otherwise: number } => ({
    after: these[part] / these[whole],
    otherwise: (all[part] - these[part]) / (all[whole] - these[whole]),
  });
  const gain = ({ after, otherwise }: ReturnType<typeof compare>): number => after - otherwise;
  const symptoms = SYMPTOMS.map((sign) => ({ sign, ...compare(sign, 'count') })).sort(
    (a, b) => gain(b) - gain(a),
  );
  const least = Math.max(LEAST_RISE.points, LEAST_RISE.shareOfClearest * gain(symptoms[0]!));
  const stools = { sign: 'looseStools', ...compare('loose', 'stools') } as const;
  return [
    ...symptoms.filter((symptom) => gain(symptom) >= least),
    ...(gain(stools) >= LEAST_LOOSE_RISE ? [stools] : []),
  ];
}

function bearsOn({ kind, key }: PatternSubject, foodId: string): boolean {
  const groups = foodById(foodId)?.groups ?? [];
  return kind === 'meal' || groups.some((group) => group === key || contentOf(foodId, group) === key);
}

const mostFirst = <Item extends { count: number }>(items: Iterable<Item>): Item[] =>
  [...items].sort((a, b) => b.count - a.count);

export function* gatherEvidence(
  { subject, helpings }: Eaten,
  outcomes: readonly MealOutcome[],
  all: Tally,
): Sliced<{ after: Tally; evidence: PatternEvidence }> {
  const portions = { small: { count: 0, sum: 0 }, normal: { count: 0, sum: 0 }, large: { count: 0, sum: 0 } };
  const foods = new Map<string, number>();
  const countFood = (foodId: string): unknown => foods.set(foodId, (foods.get(foodId) ?? 0) + 1);
  const dishes = new Map<string, { name: string; count: number; guessed: number }>();
  const meals: Exposure[] = [];
  const delays: number[] = [];
  yield* forEachInSlices(helpings, ({ place, chance, serving: { food, contents, dish } }) => {
    const { meal, outcome, peak, delayHours, looseStool } = outcomes[place]!;
    const guessed = isGuess(chance);
    meals.push({ meal, outcome, peak, delayHours, looseStool, food, chances: contents.chances, guessed });
    const ofPortion = portions[food.portion];
    ofPortion.count += 1;
    ofPortion.sum += outcome;
    if (outcome > 0) delays.push(delayHours);
    contents.foodIds.forEach(countFood);
    let named = dishes.get(dish.name);
    if (!named) dishes.set(dish.name, (named = { name: dish.name, count: 0, guessed: 0 }));
    named.count += 1;
    if (guessed) named.guessed += 1;
  });
  const after = tallyOf(meals);
  yield;
  const guessedMeals = [...dishes.values()].reduce((total, { guessed }) => total + guessed, 0);
  dishes.delete('');
  const middleDelay = Float64Array.from(delays).sort()[(delays.length - 1) >> 1];
  const evidence: PatternEvidence = {
    meals: meals.reverse(),
    guessedMeals,
    byPortion: Object.fromEntries(
      PORTIONS.map((portion) => [portion, meanAfter(portions[portion])]),
    ) as PatternEvidence['byPortion'],
    otherMeals: meanAfter({ count: all.count - after.count, sum: all.sum - after.sum }),
    rises: risesOf(after, all),
    usualDelayHours: middleDelay === undefined ? null : Math.round(middleDelay),
    foods: mostFirst([...foods].map(([foodId, count]) => ({ foodId, count }))).filter(({ foodId }) =>
      bearsOn(subject, foodId),
    ),
    dishes: mostFirst(dishes.values()),
  };
  return { after, evidence };
}
