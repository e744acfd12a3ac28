import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aSymptom } from '../../testing/builders';
import { FIRST_SIMULATED_DAY, simulatedMoment as at } from '../../testing/simulatedPeople';
import type { Helping } from '../patterns/exposures';
import { seededRandom } from '../patterns/simulation/seededRandom';
import { runToEnd } from '../patterns/slices';
import { buildTimeline } from '../patterns/timeline';
import { testProbabilities } from './resultProbability';

const LUNCHES: Record<string, string> = { p: 'Onion', o: 'Onion', c: 'Espresso', '.': 'Banana' };

/**
 * A test of onion in the last eight days of the plan. A day's lunch is a portion ("p"), other onion ("o") or coffee
 * ("c"), and a capital makes the afternoon worse by `rise`.
 */
function probabilities(plan: string, rise = 8, bounds = [0.001, 0.01, 0.1, 0.5, 0.9, 0.99]) {
  const random = seededRandom(4);
  const entries = [...plan].flatMap((mark, day) => [
    aMeal({ ...at(day, 12), mealName: LUNCHES[mark.toLowerCase()] }),
    ...[9, 16, 21].map((hour) =>
      aSymptom({
        ...at(day, hour),
        bloating: 3 + random.gaussian() + (hour > 12 && /[A-Z]/.test(mark) ? rise : 0),
      }),
    ),
  ]);
  const timeline = runToEnd(buildTimeline(entries));
  const helpings = (mark: string) =>
    timeline.meals.flatMap(({ servings }, place): Helping | [] =>
      plan[place]!.toLowerCase() === mark ? { place, serving: servings[0]!, chance: 1 } : [],
    );
  const firstDay = FIRST_SIMULATED_DAY + plan.length - 8;
  return runToEnd(
    testProbabilities(
      timeline,
      {
        firstDay,
        content: 'onion-garlic',
        portions: helpings('p'),
        others: helpings('o'),
      },
      bounds,
    ),
  );
}

test('two reactions in three portions are convincing, since a trigger does not bring one every time', () => {
  assert.ok(probabilities('....PpP.').food > 0.95);
});

test('the week before moves the odds, and at most fivefold', () => {
  const oddsAfter = (week: string) => {
    const { food } = probabilities(`${week}....PPP.`, 2);
    return food / (1 - food);
  };
  assert.ok(oddsAfter('O.O..O.') > 2 * oddsAfter('o.o..o.'));
  assert.ok(probabilities('O.O..O.....ppp.').food < 0.01);
});

test('a suspicion of the food is no rival to its own portions', () => {
  assert.ok(probabilities('O.O..O.....PPP.').food > 0.99);
});

test('another trigger is alongside only when it was eaten on the days of the portions', () => {
  assert.ok(probabilities('C.C..C.....ppp.').alongside < 0.1);
});

test('slips with symptoms count for the food, which starts at even odds', () => {
  assert.ok(probabilities('O.O..O..O.OppP.', 4).food > 0.8);
});
