import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { aMeal, aSymptom } from '../../testing/builders';
import { aFoodTest, aTestedFood, onDay } from '../../testing/foodTests';
import { aPlan } from '../../testing/plans';
import type { DiaryEntry, SymptomEntry } from '../diary/entries';
import { FODMAP_GROUPS } from '../fodmapGroups';
import { outcomeOf } from '../foodTests/outcome';
import { runToEnd } from '../patterns/slices';
import { levelsOf } from '../scoring/tolerances';
import { changeTo, type ChosenTolerances, withChange } from '../tolerances/changes';
import { groupSubject } from '../tolerances/subjects';
import { challengeOf, checklistOf, countDone, foodsFor, isPartOf, nextChallenge } from './checklist';
import { effectOf, periodsOf } from './periods';
import {
  areWeeksOver,
  CHALLENGES,
  daysFrom,
  ended,
  needsWarningOfLength,
  paused,
  resumed,
  testing,
  weekOf,
} from './plan';
import { earlierTolerances, foodsAt, leavingOut, ownDiet } from './tolerances';

const FIRST = 20_500;
const PLAN = aPlan({ firstDay: FIRST });
const tested = (foodId: string, more = {}) => {
  const { test: foodTest, entries } = aTestedFood({ firstDay: FIRST + 30, foodId, ...more });
  return runToEnd(outcomeOf(foodTest, entries));
};
const REACTS = { reacts: true };
const UNCLEAR = { portions: 1 };

describe('leaving out', () => {
  test('counts its weeks without the days of a pause', () => {
    assert.deepEqual(
      [-1, 0, 6, 7, 27].map((day) => weekOf(PLAN, FIRST + day)),
      [1, 1, 1, 2, 4],
    );
    const away = paused(paused(PLAN, FIRST + 10), FIRST + 12);
    assert.deepEqual([weekOf(away, FIRST + 90), away.pauses.length], [2, 1]);
    assert.deepEqual(
      [32, 33].map((day) => areWeeksOver(resumed(away, FIRST + 15), FIRST + day)),
      [false, true],
    );
  });

  test('warns once past six weeks, and not during the tests', () => {
    assert.deepEqual(
      [41, 42].map((day) => needsWarningOfLength(PLAN, FIRST + day)),
      [false, true],
    );
    for (const plan of [{ ...PLAN, warnedOfLength: true }, testing(PLAN, FIRST + 45)])
      assert.ok(!needsWarningOfLength(plan, FIRST + 50));
  });
});

describe('the figures', () => {
  const rated = (first: number, last: number, fields: Partial<SymptomEntry>) =>
    daysFrom(first, last).map((day) => aSymptom({ ...onDay(FIRST + day, 20), ...fields }));
  const effect = (...entries: DiaryEntry[][]) =>
    effectOf(periodsOf(PLAN, entries.flat(), [], FIRST + 27)).kind;
  const before = rated(-14, -1, { pain: 10 });

  test('it helped when the last two weeks were 30% and a point better than the two before the start', () => {
    assert.equal(effect(before, rated(0, 13, { pain: 10 }), rated(14, 27, { pain: 7 })), 'fewerSymptoms');
    assert.equal(
      effect(rated(-30, -15, { pain: 10, gas: 10 }), before, rated(0, 27, { pain: 8 })),
      'noFewer',
    );
    assert.equal(effect(rated(-14, -8, { pain: 2 }), rated(-7, 27, { pain: 1 })), 'noFewer');
  });

  test('firmer stools count, unless the symptoms got worse', () => {
    const loose = rated(-14, -1, { pain: 2, stoolForm: 6 });
    assert.deepEqual(
      [2, 5].map((pain) => effect(loose, rated(0, 27, { pain, stoolForm: 4 }))),
      ['betterStools', 'noFewer'],
    );
  });

  test("the diary can't tell without a baseline, and counts the days of someone who rates only when it hurts", () => {
    assert.equal(effect(rated(-2, -1, { pain: 10 }), rated(0, 27, { pain: 1 })), 'unknown');
    assert.equal(
      effect(
        before,
        rated(20, 23, { pain: 10 }),
        daysFrom(0, 27).map((day) => aMeal(onDay(FIRST + day, 8))),
      ),
      'fewerDays',
    );
  });

  test('each phase has its dates, and counts no pause or provoked day', () => {
    const plan = ended(
      testing({ ...PLAN, pauses: [{ from: FIRST + 25, until: FIRST + 27 }] }, FIRST + 28),
      'ownDiet',
      onDay(FIRST + 40, 9),
    );
    const entries = [
      ...before,
      ...rated(0, 45, { pain: 2 }),
      ...rated(25, 26, { pain: 9 }),
      ...rated(32, 33, { pain: 9 }),
    ];
    assert.deepEqual(
      periodsOf(plan, entries, [FIRST + 32], FIRST + 45).map(({ kind, first, last, figures }) =>
        [kind, first - FIRST, last - FIRST, figures.means.symptoms].join(' '),
      ),
      ['baseline -14 -1 10', 'leavingOut 0 27 2', 'testing 28 39 2', 'ownDiet 40 45 2'],
    );
  });
});

describe('the checklist', () => {
  test('every food that is offered counts for its challenge, and a food with several groups for none', () => {
    for (const challenge of CHALLENGES)
      for (const foodId of foodsFor(challenge)) assert.equal(challengeOf(foodId), challenge);
    assert.deepEqual(['date', 'apple', 'stock'].map(challengeOf), ['otherFructans', undefined, undefined]);
  });

  test('takes tests in any order, and keeps a result through an unclear retest', () => {
    const outcomes = [tested('yoghurt', UNCLEAR), tested('onion', REACTS), tested('milk')];
    const checklist = checklistOf(
      { ...PLAN, skipped: ['fructose', 'onion'] },
      outcomes,
      aFoodTest({ firstDay: FIRST, foodId: 'apricot' }),
    );
    assert.equal(
      checklist.map(({ state }) => state).join(' '),
      'tested skipped running open open open tested open open',
    );
    assert.deepEqual(
      [checklist[0]!.outcome, countDone(checklist), nextChallenge(checklist)],
      [outcomes[2], 3, 'mannitol'],
    );
  });

  test('holds no test from before or after the plan', () => {
    const plan = ended(PLAN, 'stopped', onDay(FIRST + 40, 9));
    assert.deepEqual(
      [-1, 0, 40, 41].map((day) => isPartOf(plan, aFoodTest({ firstDay: FIRST + day }))),
      [false, true, true, false],
    );
  });
});

describe('the tolerances', () => {
  const earlier: ChosenTolerances = {
    tolerances: [{ group: 'GOS', level: 'limited', updatedAt: 1 }],
    foodTolerances: [
      { foodId: 'honey', level: 'tolerates', updatedAt: 1 },
      { foodId: 'milk', level: 'avoid', updatedAt: 1 },
    ],
  };
  const { strict, setAside } = leavingOut(earlier, PLAN.startedAt);
  const plan = { ...PLAN, setAside };
  const levels = ({ tolerances, foodTolerances }: ChosenTolerances) => levelsOf(tolerances, foodTolerances);
  const dietAfter = (...outcomes: ReturnType<typeof tested>[]) => levels(ownDiet(plan, strict, outcomes, 2));

  test('leaving out avoids every group, and lets no exception through', () => {
    assert.ok(FODMAP_GROUPS.every((group) => levels(strict)[group] === 'avoid'));
    assert.deepEqual(levels(strict).foods, { milk: 'avoid' });
  });

  test('stopping brings back the earlier ones, but for what the user has set since', () => {
    assert.deepEqual(earlierTolerances(plan, strict), earlier);
    assert.equal(
      levels(earlierTolerances(plan, withChange(strict, changeTo(groupSubject('GOS'), 'tolerates', 2)))).GOS,
      'tolerates',
    );
  });

  test('the latest clear result counts, and what has none is as it was before', () => {
    const diet = dietAfter(
      tested('milk', UNCLEAR),
      tested('milk'),
      tested('milk', REACTS),
      tested('onion', REACTS),
      tested('wheat'),
    );
    assert.deepEqual(
      [diet.lactose, diet.GOS, diet.mannitol, diet.fructans],
      ['tolerates', 'limited', 'unknown', 'unknown'],
    );
    assert.deepEqual(diet.foods, { honey: 'tolerates', onion: 'avoid', wheat: 'tolerates' });
    const back = foodsAt('tolerates', diet);
    assert.deepEqual(
      ['yoghurt', 'wheat', 'rye', 'onion'].map((id) => back.includes(id)),
      [true, true, false, false],
    );
  });

  test('fructans take the strictest of their four results, and only when there are four', () => {
    const three = ['wheat', 'garlic', 'raisin'].map((foodId) => tested(foodId));
    assert.deepEqual(
      [{}, REACTS, UNCLEAR].map((onion) => dietAfter(tested('onion', onion), ...three).fructans),
      ['tolerates', 'avoid', 'unknown'],
    );
  });
});
