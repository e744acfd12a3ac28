import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aSymptom } from '../../../testing/builders';
import { FIRST_SIMULATED_DAY, simulatedMoment as at } from '../../../testing/simulatedPeople';
import type { Helping } from '../exposures';
import { seededRandom } from '../simulation/seededRandom';
import { runToEnd } from '../slices';
import { buildTimeline } from '../timeline';
import { judgeTrial } from './judge';

const LUNCHES: Record<string, string> = { p: 'Onion', o: 'Onion', g: 'Curry', m: 'Milk', '.': 'Banana' };

/**
 * A test of onion in the last eight days of the plan. A day's lunch is a portion ("p"), other onion ("o"), a guess
 * of onion ("g") or milk ("m"), and a capital makes the afternoon worse by `rise`.
 */
function probabilities(plan: string, rise = 8, { side = '', ratedDays = Infinity } = {}) {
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
  return runToEnd(judgeTrial(timeline, meals));
}

test('before any rating of its portions, a food is as likely a trigger as not', () => {
  assert.equal(probabilities('....ppp.', 0, { ratedDays: 4 }).food.toFixed(1), '0.5');
});

test('two reactions in three portions are convincing, since a trigger does not bring one every time', () => {
  assert.ok(probabilities('....PpP.').food > 0.95);
});

test('the week before counts for the food or against it, and no earlier day does', () => {
  const moved = (plan: string) =>
    probabilities(plan, 2).food - probabilities(plan.replace(/o/gi, '.'), 2).food;
  assert.ok(moved('O.O..O.....PPP.') > 0.1);
  assert.ok(moved('o.o..o.....PPP.') < -0.1);
  assert.ok(Math.abs(moved('o.o..o............PPP.')) < 0.05);
});

test('a guess counts for less while the food is left out', () => {
  const fall = (plan: string) => probabilities('...........PPP.', 3).food - probabilities(plan, 3).food;
  assert.ok(fall('.......ggggPPP.') < 0.1);
  assert.ok(fall('.......ooooPPP.') > 0.2);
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
