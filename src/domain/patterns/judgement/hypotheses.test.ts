import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aSymptom } from '../../../testing/builders';
import { simulatedMoment as at } from '../../../testing/simulatedPeople';
import type { DiaryEntry, MealEntry } from '../../diary/entries';
import { sum } from '../../statistics';
import { seededRandom } from '../simulation/seededRandom';
import { runToEnd } from '../slices';
import { buildTimeline } from '../timeline';
import { baselineOf } from './baseline';
import { isDish, listCandidates, shortlist } from './candidates';
import { correctedLog, designOf, hypothesisOf, tableOf } from './hypotheses';
import { DELAYS, loadOf } from './loads';
import { robustFit } from './robustFit';
import { waysOf } from './series';

const AFTER_FOUR_HOURS = DELAYS.indexOf(4);
const assertClose = (actual: number, expected: number) =>
  assert.ok(Math.abs(actual - expected) < 1e-6, `${actual} is not ${expected}`);
const times = <Item>(count: number, items: Item[]) => Array.from({ length: count }, () => items).flat();
const dishes = (count: number) => Array.from({ length: count }, (_, index) => `Rice ${index}`);

/** A lunch a day, with a rating before it and, raised by `rise`, one four hours after it. */
function lunches(meals: (string | Partial<MealEntry>)[], rise: (day: number) => number = () => 0) {
  const random = seededRandom(1);
  return meals.flatMap((meal, day) => [
    aSymptom({ ...at(day, 9), bloating: 3 + random.gaussian() }),
    aMeal({ ...at(day, 12), ...(typeof meal === 'string' ? { mealName: meal } : meal) }),
    aSymptom({ ...at(day, 16), bloating: 3 + random.gaussian() + rise(day) }),
  ]);
}

function modelOf(entries: DiaryEntry[]) {
  const timeline = runToEnd(buildTimeline(entries));
  const candidates = runToEnd(listCandidates(timeline.meals));
  const baseline = runToEnd(baselineOf(runToEnd(waysOf(timeline))[0]!.series[0]!, timeline.meals));
  const named = (key: string) => candidates.find(({ subject }) => subject.key === key)!;
  const evidenceFor = (keys: string[], rounds: number) =>
    robustFit(tableOf(designOf(baseline, AFTER_FOUR_HOURS, keys.map(named))), [...keys.keys()], rounds)
      .logEvidence;
  return { candidates, baseline, named, evidenceFor };
}

test('a meal loads the ratings after it by its chance and portion, on a curve that peaks and is spent', () => {
  const ratings = [11, 14, 16, 20, 27].map((hour) => aSymptom(at(0, hour)));
  const loadAfter = (meal: Partial<MealEntry>, chance = 1) => {
    const { named, baseline } = modelOf([aMeal({ ...at(0, 12), mealName: 'Onion', ...meal }), ...ratings]);
    const helpings = named('onion-garlic').helpings.map((helping) => ({ ...helping, chance }));
    return [...loadOf(helpings, baseline.series.lags[AFTER_FOUR_HOURS]!)];
  };
  const [before, rising, peak, fading, spent] = loadAfter({});
  assert.deepEqual([before, rising!.toFixed(2), peak, fading!.toFixed(2), spent], [0, '0.46', 1, '0.29', 0]);
  assert.deepEqual(
    [loadAfter({ portion: 'small' })[2], loadAfter({ portion: 'large' }, 0.5)[2]],
    [0.6, 0.75],
  );
});

test('a content counts from a small chance, and a dish from its third meal', () => {
  const { named } = modelOf(lunches([...times(3, ['Xyzzy']), ...times(2, ['Rice'])]));
  assert.deepEqual(
    ['lactose', 'coffee', 'Xyzzy', 'Rice'].map((key) => named(key)?.helpings.length),
    [3, undefined, 3, undefined],
  );
});

test('onion has twice the prior of another content, and the dishes of any menu have less than one together', () => {
  const menuOf = (count: number) => modelOf(lunches(times(3, ['Onion', 'Milk', ...dishes(count - 2)])));
  const dishShares = (count: number) =>
    sum(menuOf(count).candidates.flatMap((one) => (isDish(one) ? one.share : [])));
  const { named } = menuOf(3);
  assertClose(named('onion-garlic').share, 2 * named('lactose').share);
  assertClose(dishShares(40), 0.6 * named('lactose').share);
  assertClose(dishShares(3), dishShares(12) / 4);
});

test('the shortlist has five dishes, and ranks them and the delays by the ratings that follow', () => {
  const { candidates, baseline } = modelOf(lunches(times(4, dishes(9)), (day) => (day % 9 === 8 ? 7 : 0)));
  const [listed, delays] = shortlist(candidates, [baseline]);
  const keys = listed.filter(isDish).map(({ subject }) => subject!.key);
  assert.deepEqual([keys.length, keys[0], delays[0]], [5, 'Rice 8', AFTER_FOUR_HOURS]);
});

test('spells are as large and as long as the ratings show', () => {
  const spellsOf = (level: (day: number) => number) =>
    modelOf(
      lunches(times(90, ['Rice'])).map((entry, place) =>
        entry.type === 'symptom' ? { ...entry, pain: level(Math.floor(place / 3)) } : entry,
      ),
    ).baseline.spells;
  assert.equal(spellsOf(() => 0).variance, 0.25);
  assert.deepEqual(
    spellsOf((day) => 5 + 4 * Math.sin(day / 5)),
    { variance: 4, days: 12 },
  );
});

test('a second trigger is likelier than a first, the food of a test keeps its odds, and delays are averaged', () => {
  const { named, baseline } = modelOf(lunches(times(5, ['Milk', 'Espresso', 'Rice'])));
  const all = [named('lactose'), named('coffee'), { ...named('Rice'), subject: null }].map((one) => ({
    ...one,
    share: 0.1,
  }));
  const table = [tableOf(designOf(baseline, AFTER_FOUR_HOURS, all))];
  const weightOf = (set: number[], tables = [table], among = all) => {
    const { logPosterior, logAtDelay } = hypothesisOf(set, among, tables, 0.2);
    return Math.exp(logPosterior - logAtDelay);
  };
  assertClose(weightOf([0]), 0.02);
  assertClose(weightOf([0, 1], [table], all.slice(0, 2)), 0.02 * 0.2);
  assertClose(weightOf([0, 1]), 0.02 * 0.12);
  assertClose(weightOf([0, 2]), 0.02 * 0.02);
  assertClose(weightOf([0], [table, table]), 2 * 0.02);
});

test('a reaction shows in all the series of a way or, as likely, in one', () => {
  const fits = (...ratios: number[]) => ratios.map((ratio) => ({ logEvidence: Math.log(ratio) }));
  const quick = { set: [0], tables: [], logPosterior: 5, logAtDelay: 5 };
  assertClose(Math.exp(correctedLog(quick, fits(10, 4), fits(1, 1))), (10 * 4 + (10 + 4) / 2) / 2);
});

const assertBetween = (actual: number, least: number, most: number) =>
  assert.ok(actual > least && actual < most, `${actual} is not between ${least} and ${most}`);

test('one sudden attack is taken for an outlier, at a price in evidence', () => {
  const { evidenceFor } = modelOf(lunches(times(21, ['Rice']), (day) => (day === 5 ? 25 : 0)));
  assertBetween(evidenceFor([], 2) - evidenceFor([], 0), 40, 46);
});

/** Two names that tell nothing, so onion is a guess in both. */
const GUESSED = times(6, ['Xyzzy', 'Plugh', 'Banana']);
function evidenceForOnion(meals: string[], isBad: (day: number) => boolean) {
  const { evidenceFor } = modelOf(lunches(meals, (day) => (isBad(day) ? 7 : 0)));
  return evidenceFor(['onion-garlic'], 1) - evidenceFor([], 1);
}

test('a guessed dish is learnt to hold a trigger always or never', () => {
  assertBetween(
    evidenceForOnion(GUESSED, (day) => GUESSED[day] === 'Xyzzy'),
    20,
    Infinity,
  );
  assertBetween(
    evidenceForOnion(GUESSED, (day) => [0, 4].includes(day % 6)),
    -Infinity,
    1,
  );
});

test('when nothing follows two guessed dishes, the evidence falls by the chance that neither holds the trigger', () => {
  const neither = Math.log(0.6 ** 2);
  assertBetween(
    evidenceForOnion(GUESSED, () => false),
    neither - 0.4,
    neither + 0.4,
  );
});

test('recipes are held against a noticeable reaction, so more harmless meals keep counting against a trigger', () => {
  const harmless = (count: number) => evidenceForOnion(times(count, GUESSED), () => false);
  assertBetween(harmless(4), -Infinity, harmless(1) - 1.5);
});

test('the twenty dishes whose guess matters most are learnt', () => {
  const after = (others: number) => {
    const meals = [...Array.from({ length: others }, (_, index) => `Xyzzy ${index}`), ...GUESSED];
    return evidenceForOnion(meals, (day) => meals[day] === 'Xyzzy');
  };
  assertBetween(after(30), 12, after(18) - 8);
});

test('a rise that nobody would notice is evidence against a trigger, however steady', () => {
  const { evidenceFor } = modelOf(lunches(times(40, ['Milk', 'Rice']), (day) => Number(day % 2 === 0)));
  assertBetween(evidenceFor(['lactose'], 0) - evidenceFor([], 0), -Infinity, -5);
});

test('a small rise after any meal is put down to eating as such', () => {
  const { baseline } = modelOf(lunches(times(9, ['Rice'])));
  const { values, prior } = designOf(baseline, AFTER_FOUR_HOURS, []).terms.at(-1)!;
  assert.deepEqual([values[1], prior], [1, { mean: 0, sd: 0.6 }]);
});
