import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { aMeal, aSymptom } from '../../testing/builders';
import { inWords, onDay } from '../../testing/foodTests';
import { type Portion, PORTIONS, type SymptomEntry, UNRATED } from '../diary/entries';
import { seededRandom } from '../patterns/simulation/seededRandom';
import { chartDays, looseStoolsOf, worstOf } from './chart';
import { CLEAR, conclude } from './conclusion';
import { levelOffered } from './offer';

const FIRST = 20_500;
const [SMALL, NORMAL, LARGE, AFTER] = [4, 5, 6, 7];
const ALL_DAYS = [0, 1, 2, 3, SMALL, NORMAL, LARGE, AFTER];

/** The total is spread evenly over the symptoms. */
const rated = (day: number, hour: number, total: number) =>
  aSymptom({
    ...onDay(FIRST + day, hour),
    bloating: (total + 3) >> 2,
    pain: (total + 2) >> 2,
    gas: (total + 1) >> 2,
    urgency: total >> 2,
  });
const only = (day: number, hour: number, fields: Partial<SymptomEntry>) =>
  aSymptom({ ...onDay(FIRST + day, hour), ...UNRATED, ...fields });
const onEach = (hour: number, total: number) => [SMALL, NORMAL, LARGE].map((day) => rated(day, hour, total));
const loose = (...days: number[]) => days.map((day) => only(day, 15, { stoolForm: 7 }));

/** Check-ins morning and evening at the `usual` total, and `more`. `food` and `alongside` are the model's word. */
function observe(
  more: SymptomEntry[],
  {
    food = 0.25,
    alongside = 0,
    usual = 0,
    ratedDays = ALL_DAYS,
    hours = [12, 12, 12],
    sizes = PORTIONS as readonly Portion[],
    slips = [] as number[],
    stopped = false,
  } = {},
) {
  const portions = sizes.map((portion, step) =>
    aMeal({ ...onDay(FIRST + SMALL + step, hours[step]!), portion }),
  );
  const entries = [...ratedDays.flatMap((day) => [rated(day, 9, usual), rated(day, 21, usual)]), ...more];
  const days = chartDays(
    entries,
    FIRST,
    portions,
    slips.map((day) => FIRST + day),
  );
  return {
    days,
    portions,
    stoppedForSymptoms: stopped,
    wasDisturbed: false,
    probabilities: { food, alongside },
  };
}
const concluded = (...scene: Parameters<typeof observe>) => conclude(observe(...scene));
const said = (...scene: Parameters<typeof observe>) => inWords(concluded(...scene));
const CLEARS = { food: 0 };
const BLAMES = { food: 1 };

describe('when the model would clear the food', () => {
  test('steep symptoms after two portions are a reaction, from the moment of eating', () => {
    for (const [hour, total] of [
      [12, 26],
      [12.2, 8],
      [13, 14],
      [23.5, 20],
    ] as const)
      assert.equal(said(onEach(hour, total), CLEARS), 'reaction small');
    assert.equal(said(onEach(13, 17).slice(1), { ...CLEARS, usual: 9 }), 'reaction normal');
  });

  test('so are strong symptoms after the last portion, when all was mild until then', () => {
    assert.equal(said([rated(LARGE, 14, 24)], CLEARS), 'reaction large');
    assert.equal(said([rated(NORMAL, 14, 24)], CLEARS), 'unclear unsteady');
  });

  test('so is a loose stool after each portion, and two keep it from being cleared', () => {
    assert.equal(said(loose(SMALL, NORMAL, LARGE), CLEARS), 'reaction small');
    assert.equal(said(loose(NORMAL, LARGE), CLEARS), 'unclear unsteady');
    assert.equal(said(loose(1, SMALL, NORMAL, LARGE), CLEARS), 'noReaction');
  });

  test('another trigger that was eaten on those days leaves it open', () => {
    assert.equal(said(onEach(13, 26), { ...CLEARS, alongside: 0.9 }), 'unclear otherCause');
  });

  test('one strong or steep moment, or a mild rise after every portion, keeps it from being cleared', () => {
    assert.equal(said([rated(AFTER, 23, 18), rated(1, 15, 15)], CLEARS), 'unclear unsteady');
    assert.equal(said([only(NORMAL, 15, { pain: 7 })], { ...CLEARS, usual: 6 }), 'unclear unsteady');
    assert.equal(said([rated(LARGE, 15, 7)], CLEARS), 'unclear unsteady');
    assert.equal(said(onEach(15, 5), CLEARS), 'unclear unsteady');
  });

  test('the days without must have been rated and calm', () => {
    assert.equal(said([], { ...CLEARS, ratedDays: ALL_DAYS.slice(3) }), 'unclear fewCheckIns');
    assert.equal(said(onEach(16, 28), { ...CLEARS, ratedDays: [] }), 'unclear fewCheckIns');
    assert.equal(said([], { ...CLEARS, usual: 14 }), 'unclear unsettled');
    assert.equal(said([rated(2, 15, 24)], CLEARS), 'unclear unsettled');
  });

  test('a last check-in right after the large portion is too early', () => {
    const until = (hour: number) =>
      said([rated(LARGE, hour, 0)], { ...CLEARS, ratedDays: ALL_DAYS.slice(0, LARGE) });
    assert.deepEqual([until(13), until(14)], ['unclear fewCheckIns', 'noReaction']);
  });

  test('portions that were logged after their symptoms ask for the right time', () => {
    assert.equal(said(onEach(16, 22), { ...CLEARS, hours: [22, 22, 22] }), 'unclear beganBefore');
    assert.equal(said(onEach(16, 13), { ...CLEARS, hours: [22, 22, 22] }), 'unclear beganBefore');
  });

  test('a stop after a rise is a reaction, also with no rated day before', () => {
    const stop = { ...CLEARS, sizes: ['small'] as const, stopped: true };
    assert.equal(said([rated(SMALL, 12.5, 20)], stop), 'reaction small');
    assert.equal(said([rated(SMALL, 12.5, 20)], { ...stop, ratedDays: [] }), 'reaction small');
    assert.equal(said([rated(SMALL, 12.5, 5)], { ...stop, ratedDays: [] }), 'unclear fewCheckIns');
    assert.equal(said([], { ...CLEARS, stopped: true }), 'unclear smallDifference');
  });
});

describe('when the model would blame the food', () => {
  test('two calm check-ins a day clear it', () => {
    assert.equal(said([], BLAMES), 'noReaction');
    const days = [2, 3, 3, 1, 1, 2, 2, 1].flatMap((total, day) => [
      rated(day, 9, total),
      rated(day, 20, total),
    ]);
    assert.equal(said(days, { ...BLAMES, ratedDays: [] }), 'noReaction');
  });

  test('a reaction needs four points more than usual, and more than any day without', () => {
    assert.equal(said(onEach(15, 8), { ...BLAMES, usual: 4 }), 'reaction small');
    assert.equal(said(onEach(15, 7), { ...BLAMES, usual: 4 }), 'unclear smallDifference');
    assert.equal(said([rated(1, 15, 8), ...onEach(15, 8)], BLAMES), 'unclear smallDifference');
  });

  test('a few points more on top of bad days are no rise', () => {
    assert.equal(said(onEach(15, 26), { ...BLAMES, usual: 20 }), 'unclear unsettled');
  });

  test('a day with a slip is not held against it', () => {
    assert.equal(said([rated(1, 15, 24), ...onEach(15, 8)], { ...BLAMES, slips: [1] }), 'reaction small');
  });

  test('it says whether the total, the stools or one symptom rose', () => {
    const sign = (more: SymptomEntry[]) => {
      const result = concluded(more, { ...BLAMES, usual: 3 });
      return result.result === 'reaction' && result.rise.sign;
    };
    assert.deepEqual([onEach(15, 12), loose(NORMAL), [only(LARGE, 15, { urgency: 5 })]].map(sign), [
      'total',
      'looseStools',
      'urgency',
    ]);
  });

  test('symptoms belong to the latest portion before them', () => {
    assert.equal(said([rated(NORMAL, 15, 20)], { ...BLAMES, hours: [19, 12, 12] }), 'reaction normal');
    assert.equal(said([rated(NORMAL, 7, 20)], { ...BLAMES, hours: [19, 12, 12] }), 'reaction small');
    assert.equal(said([rated(AFTER, 15, 20)], BLAMES), 'reaction large');
  });

  test('a slight rise that the next portion did not bring back is not where it began', () => {
    assert.equal(said([rated(SMALL, 15, 4), rated(LARGE, 15, 20)], BLAMES), 'reaction large');
    assert.equal(said([rated(SMALL, 15, 16), rated(LARGE, 15, 20)], BLAMES), 'reaction small');
  });
});

test('within the bounds of the chart, the model decides', () => {
  const by = (food: number) => concluded([rated(LARGE, 15, 9)], { food, usual: 5 }).result;
  assert.deepEqual(
    [CLEAR.noReaction, CLEAR.noReaction + 0.01, CLEAR.reaction - 0.01, CLEAR.reaction].map(by),
    ['noReaction', 'unclear', 'unclear', 'reaction'],
  );
});

test('a result and its tolerance go by the portions that were really eaten', () => {
  const offer = (...scene: Parameters<typeof observe>) => {
    const result = concluded(...scene);
    return `${'wentWell' in result && result.wentWell} ${levelOffered(result)}`;
  };
  const from = (day: number) => [rated(day, 15, 20)];
  assert.deepEqual(
    [SMALL, NORMAL, LARGE].map((day) => offer(from(day), BLAMES)),
    ['null avoid', 'small limited', 'normal tolerates'],
  );
  assert.equal(offer([]), 'large tolerates');
  assert.equal(offer([], { sizes: ['small', 'small', 'small'] }), 'small limited');
  assert.equal(offer(from(SMALL), { ...BLAMES, sizes: ['large'] }), 'null limited');
  assert.equal(offer(from(LARGE), { ...BLAMES, ratedDays: [0, 1, 2] }), 'null limited');
  assert.equal(offer([], { sizes: ['small', 'normal'] }), 'false null');
});

test('whatever the model says, no result contradicts its chart', () => {
  const random = seededRandom(22);
  const seen = new Set<string>();
  for (let run = 0; run < 2000; run += 1) {
    const more = Array.from({ length: random.between(0, 6) }, () => {
      const [day, hour] = [random.oneOf(ALL_DAYS), random.between(0, 24)];
      return random.chance(0.2)
        ? only(day, hour, { stoolForm: random.oneOf([2, 4, 6, 7]) })
        : rated(day, hour, random.oneOf([0, 2, 5, 9, 14, 20, 33]));
    });
    const observations = observe(more, {
      food: random.oneOf([0, 0.25, 1]),
      usual: random.oneOf([0, 0, 2, 6, 15]),
      ratedDays: ALL_DAYS.filter(() => random.chance(0.8)),
      hours: PORTIONS.map(() => random.between(6, 24)),
      slips: ALL_DAYS.filter(() => random.chance(0.1)),
      stopped: random.chance(0.1),
    });
    const result = conclude(observations);
    const bars = (measure: Parameters<typeof worstOf>[1] | 'looseStools', isWithout: boolean) =>
      observations.days
        .filter(({ phase, slipped }) => (isWithout ? phase === 'without' && !slipped : phase !== 'without'))
        .flatMap((day) =>
          measure === 'looseStools' ? looseStoolsOf(day).length : (worstOf(day.ratings, measure) ?? []),
        );
    seen.add(result.result);
    if (result.result === 'reaction') {
      const { sign, entry, portion } = result.rise;
      assert.ok(Math.max(...bars(sign, false)) > Math.max(0, ...bars(sign, true)), `run ${run}`);
      assert.equal(
        portion,
        observations.portions.findLast(({ at }) => at <= entry.at),
        `run ${run}`,
      );
    } else if (result.result === 'noReaction') {
      assert.ok(Math.max(...bars('total', true), ...bars('total', false)) < 18, `run ${run}`);
      assert.ok(
        observations.days.filter(({ phase, ratings }) => phase === 'without' && ratings[0]).length >= 2,
        `run ${run}`,
      );
    }
  }
  assert.equal(seen.size, 3);
});
