import { PORTIONS, type Symptom, SYMPTOMS } from '../diary/entries';
import { foodById } from '../lexicon/foods';
import { constituentOf } from '../meals/chances';
import { isGuess } from '../meals/contents';
import type { Eaten } from './exposures';
import type { Exposure, MealOutcome, MeanAfter, PatternEvidence, PatternSubject } from './findings';
import { forEachInSlices, type Sliced } from './slices';

/** A symptom rises when it gains this many points, and this share of what the clearest one gains. */
const LEAST_RISE = { points: 0.5, shareOfClearest: 0.6 };
/** Loose stools rise when they follow this share more of the meals. */
const LEAST_LOOSE_RISE = 0.15;

/** Whole numbers, from which a mean or a lift is one division. */
export type Tally = Record<'count' | 'sum' | Symptom | 'stools' | 'loose', number>;

const emptyTally = (): Tally => ({
  count: 0,
  sum: 0,
  bloating: 0,
  pain: 0,
  gas: 0,
  urgency: 0,
  stools: 0,
  loose: 0,
});

function addTo(tally: Tally, { outcome, peak, looseStool }: MealOutcome): void {
  tally.count += 1;
  tally.sum += outcome;
  tally.bloating += peak.bloating ?? 0;
  tally.pain += peak.pain ?? 0;
  tally.gas += peak.gas ?? 0;
  tally.urgency += peak.urgency ?? 0;
  if (looseStool !== null) tally.stools += 1;
  if (looseStool) tally.loose += 1;
}

export function* tallyOutcomes(outcomes: readonly MealOutcome[]): Sliced<Tally> {
  const tally = emptyTally();
  yield* forEachInSlices(outcomes, (outcome) => addTo(tally, outcome));
  return tally;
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
  return kind === 'meal' || groups.some((group) => group === key || constituentOf(foodId, group) === key);
}

const mostFirst = <Item extends { count: number }>(items: Iterable<Item>): Item[] =>
  [...items].sort((a, b) => b.count - a.count);

export function* gatherEvidence(
  { subject, helpings }: Eaten,
  outcomes: readonly MealOutcome[],
  all: Tally,
): Sliced<{ after: Tally; evidence: PatternEvidence }> {
  const after = emptyTally();
  const portions = { small: { count: 0, sum: 0 }, normal: { count: 0, sum: 0 }, large: { count: 0, sum: 0 } };
  const foods = new Map<string, number>();
  const dishes = new Map<string, { name: string; count: number; guessed: number }>();
  const meals: Exposure[] = [];
  const delays: number[] = [];
  yield* forEachInSlices(helpings, ({ place, chance, serving: { food, contents, dish } }) => {
    const followed = outcomes[place]!;
    const { meal, outcome, peak, delayHours, looseStool } = followed;
    const guessed = isGuess(chance);
    meals.push({ meal, outcome, peak, delayHours, looseStool, food, guessed });
    addTo(after, followed);
    portions[food.portion].count += 1;
    portions[food.portion].sum += outcome;
    if (outcome > 0) delays.push(delayHours);
    for (const foodId of contents.foodIds) foods.set(foodId, (foods.get(foodId) ?? 0) + 1);
    let named = dishes.get(dish.name);
    if (!named) dishes.set(dish.name, (named = { name: dish.name, count: 0, guessed: 0 }));
    named.count += 1;
    named.guessed += Number(guessed);
  });
  dishes.delete('');
  const middleDelay = Float64Array.from(delays).sort()[(delays.length - 1) >> 1];
  const evidence: PatternEvidence = {
    meals: meals.reverse(),
    guessedMeals: meals.filter(({ guessed }) => guessed).length,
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
