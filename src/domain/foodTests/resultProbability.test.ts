import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aSymptom } from '../../testing/builders';
import { FIRST_SIMULATED_DAY, simulatedMoment as at } from '../../testing/simulatedPeople';
import type { Helping } from '../patterns/exposures';
import { seededRandom } from '../patterns/simulation/seededRandom';
import { runToEnd } from '../patterns/slices';
import { buildTimeline } from '../patterns/timeline';
import { testProbabilities, weighWeekBefore } from './resultProbability';

const LUNCHES: Record<string, string> = { p: 'Onion', o: 'Onion', g: 'Curry', m: 'Milk', '.': 'Banana' };
const CLOSE_BOUNDS = [0.001, 0.01, 0.1, 0.5, 0.9, 0.99];

/**
 * A test of onion in the last eight days of the plan. A day's lunch is a portion ("p"), other onion ("o"), a guess
 * of onion ("g") or milk ("m"), and a capital makes the afternoon worse by `rise`.
 */
function probabilities(
  plan: string,
  rise = 8,
  { bounds = CLOSE_BOUNDS, side = '', ratedDays = Infinity } = {},
) {
  const random = seededRandom(4);
  const entries = [...plan].flatMap((mark, day) => [
    ...[LUNCHES[mark.toLowerCase()], ...(side && /p/i.test(mark) ? [side] : [])].map((mealName, place) =>
      aMeal({ ...at(day, 12), id: `${day}-${place}`, mealId: `${day}`, mealName }),
    ),
    ...(day < ratedDays ? [9, 16, 21] : []).map((hour) =>
      aSymptom({
        ...at(day, hour),
        bloating: 3 + random.gaussian() + (hour > 12 && /[A-Z]/.test(mark) ? rise : 0),
      }),
    ),
  ]);
  const timeline = runToEnd(buildTimeline(entries));
  const helpings = (mark: string, chance = 1) =>
    timeline.meals.flatMap(({ servings }, place): Helping | [] =>
      plan[place]!.toLowerCase() === mark ? { place, serving: servings[0]!, chance } : [],
    );
  const meals = {
    firstDay: FIRST_SIMULATED_DAY + plan.length - 8,
    content: 'onion-garlic',
    portions: helpings('p'),
    others: [...helpings('o'), ...helpings('g', 0.8)],
  };
  return runToEnd(testProbabilities(timeline, meals, bounds));
}

const byTestAlone = (plan: string, rise: number) => probabilities(plan, rise, { bounds: [] }).food;

test('before any rating of its portions, a food is as likely a trigger as not', () => {
  assert.equal(probabilities('....ppp.', 0, { ratedDays: 4 }).food.toFixed(1), '0.5');
});

test('two reactions in three portions are convincing, since a trigger does not bring one every time', () => {
  assert.ok(probabilities('....PpP.').food > 0.95);
});

test('the week before moves the odds, and no earlier day does', () => {
  const moved = (plan: string) => probabilities(plan, 2).food / byTestAlone(plan, 2);
  assert.ok(moved('O.O..O.....PPP.') > 2);
  assert.ok(moved('o.o..o.....PPP.') < 0.5);
  assert.equal(moved('o.o..o............PPP.').toFixed(6), '1.000000');
  assert.ok(probabilities('O.O..O.....ppp.').food < 0.01);
});

test('the week before counts for less than the test, and moves the odds tenfold at most', () => {
  const odds = (withWeek: number) => (1 / (1 / weighWeekBefore(0.5, withWeek) - 1)).toFixed(1);
  assert.deepEqual([0, 0.5, 0.9, 1].map(odds), ['0.1', '1.0', '4.7', '10.0']);
  assert.deepEqual([weighWeekBefore(0, 0), weighWeekBefore(1, 1)], [0, 1]);
});

test('the week before is not judged when it could not move the probability past a bound', () => {
  const plan = 'O.O..O.....PPP.';
  assert.equal(probabilities(plan, 2, { bounds: [0.0001, 0.9] }).food, byTestAlone(plan, 2));
});

test('a guess counts in full before the test, and for less while the food is left out', () => {
  const fall = (plan: string) => probabilities('...........PPP.', 3).food - probabilities(plan, 3).food;
  assert.ok(fall('g.g..g.....PPP.') > 0.2);
  assert.ok(fall('.......ggggPPP.') < 0.1);
});

test('a suspicion of the food is no rival to its own portions', () => {
  assert.ok(probabilities('O.O..O.....PPP.').food > 0.99);
});

test('another trigger is alongside only when it was probably eaten on the days of the portions', () => {
  assert.ok(probabilities('M.M..M.....PPP.', 8, { side: 'Milk' }).alongside > 0.9);
  assert.ok(probabilities('M.M..M.....ppp.', 8, { side: 'Something' }).alongside < 0.1);
  assert.ok(probabilities('M.M..M.....ppp.').alongside < 0.1);
});

test('slips with symptoms count for the food', () => {
  assert.ok(probabilities('O.O..O..O.OppP.', 4).food > 0.8);
});
