import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote, aSymptom } from '../../../testing/builders';
import { simulatedMoment as at } from '../../../testing/simulatedPeople';
import { type DiaryEntry, type MealEntry, UNRATED } from '../../diary/entries';
import { findPatterns } from '../findPatterns';
import { seededRandom } from '../simulation/seededRandom';
import { symptomsOfTotal } from '../simulation/simulateDiary';

const standingOut = (entries: readonly DiaryEntry[]) =>
  findPatterns(entries)
    .patterns.filter(({ standsOut }) => standsOut)
    .map(({ key }) => key)
    .sort();
const patternIn = (entries: readonly DiaryEntry[], key: string) =>
  findPatterns(entries).patterns.find((one) => one.key === key);
const suspectIn = (entries: readonly DiaryEntry[], key: string) =>
  findPatterns(entries).suspects.find((one) => one.key === key)!;
const rated = (day: number, hour: number, total: number) =>
  aSymptom({ ...at(day, hour), ...symptomsOfTotal(total) });

const ONION = ['fructans', 'onion-garlic'];

interface OnionDays {
  plan?: string;
  delays?: number[];
  noise?: number;
  totals?: [good: number, bad: number];
  onion?: (day: number) => Partial<MealEntry>[];
  other?: Partial<MealEntry>;
}

/** A lunch a day: onion and a bad afternoon for each "o" in the plan, else rice and a good one. */
function onionDays({
  plan = 'o.o.o.o.o.',
  delays = [3],
  noise = 0,
  totals = [3, 22],
  onion = (day) => [{ mealName: `Onion ${day}` }],
  other = { mealName: 'Rice' },
}: OnionDays = {}): DiaryEntry[] {
  const random = seededRandom(1);
  return [...plan].flatMap((mark, day) => [
    ...(mark === 'o' ? onion(day) : [other]).map((meal) => aMeal({ ...at(day, 12), ...meal })),
    ...delays.map((delay) =>
      rated(day, 12 + delay, totals[Number(mark === 'o')]! + noise * random.gaussian()),
    ),
  ]);
}

test('onion stands out in ten days of bad onion days and good others, however they are logged', () => {
  const soup = () => [{ mealName: 'Onion soup' }];
  for (const plan of ['o.o.o.o.o.', 'o..oo.o..o', '.o..o...o.', 'oo.oo.oo.o'])
    for (const delays of [[3], [8], [20], [3, 8]])
      for (const noise of [0, 1.5])
        for (const more of [{}, { onion: soup }, { other: { mealName: 'Chicken' } }])
          assert.deepEqual(
            standingOut(onionDays({ plan, delays, noise, ...more })),
            ONION,
            `${plan} ${delays} ${noise} ${Object.keys(more)}`,
          );
});

test('seven onion lunches stand out from harmless sandwiches, though both hold fructans', () => {
  const lunches = ['Onion soup', 'Omelette with onion', 'Uiensoep', 'Salad with red onion'];
  const entries = onionDays({
    plan: 'o..o.o...o..o.o...o..',
    delays: [-3, 7],
    noise: 1.5,
    totals: [3, 3],
    onion: (day) => [{ mealName: lunches[day % 4] }],
    other: { mealName: 'Cheese sandwich' },
  }).map((entry, place, all) => {
    const lunch = all[place - 2];
    return lunch?.type === 'meal' && lunches.includes(lunch.mealName)
      ? { ...entry, bloating: 7, pain: 4, gas: 5 }
      : entry;
  });
  assert.deepEqual(standingOut(entries), ONION);
  const { suspects } = findPatterns(entries);
  assert.deepEqual(
    suspects.filter(({ worthTesting }) => worthTesting).map(({ key }) => key),
    ['onion-garlic', 'fructans'],
  );
});

test('onion is the suspect for someone who cooks without it, and has not said so', () => {
  const dishes = ['Curry', 'Stew', 'Lasagne', 'Risotto', 'Chili', 'Goulash', 'Paella'];
  const plan = '.o....o..o.....o...o....o...';
  const entries = onionDays({ plan, delays: [5], noise: 2, totals: [4, 14] }).map((entry, place) =>
    entry.type === 'meal' && entry.mealName === 'Rice'
      ? { ...entry, mealName: `${dishes[place % 7]} ${place}` }
      : entry,
  );
  assert.ok(suspectIn(entries, 'onion-garlic').probability > 0.5);
});

test('urgency after every night of beer points at alcohol, and never at the medicine for it', () => {
  const random = seededRandom(2);
  const entries = [...'..b...b..b..b.....b..b...b..'].flatMap((mark, day) => [
    aMeal({ ...at(day, 8), mealName: random.oneOf(['Toast', 'Boiled eggs']) }),
    aMeal({ ...at(day, 18), mealName: random.oneOf(['Pasta', 'Salmon with rice', 'Potatoes']) }),
    rated(day, 21, 3 + 1.5 * random.gaussian()),
    { ...rated(day + 1, 8, 3 + 1.5 * random.gaussian()), ...(mark === 'b' && { urgency: 7 + (day % 4) }) },
    ...(mark === 'b'
      ? [aMeal({ ...at(day, 22), mealName: 'Beer' }), aMeal({ ...at(day + 1, 9), mealName: 'Imodium' })]
      : []),
  ]);
  assert.deepEqual(standingOut(entries), ['alcohol']);
  assert.equal(patternIn(entries, 'Imodium'), undefined);
  assert.deepEqual(
    patternIn(entries, 'alcohol')?.reaction?.rises.map(({ sign }) => sign),
    ['urgency'],
  );
});

test('a note or a rating after a break of 185 days changes nothing', () => {
  assert.deepEqual(standingOut([...onionDays(), aNote(at(195, 9))]), ONION);
  assert.deepEqual(standingOut([...onionDays(), rated(195, 9, 4)]), ONION);
});

test('what was eaten before the last 180 rated days is not judged, and so not chance', () => {
  const since = (days: number) => [
    ...onionDays(),
    ...Array.from({ length: days }, (_, day) => rated(20 + 2 * day, 15, 3)),
  ];
  assert.deepEqual(standingOut(since(170)), ONION);
  const { judged, standsOut, possibleLink } = patternIn(since(180), 'onion-garlic')!;
  assert.deepEqual([judged, standsOut, possibleLink], [false, false, true]);
});

test('three meals on two days are not enough to be judged or tested', () => {
  const entries = [...onionDays({ plan: '.o....o...' }), aMeal({ ...at(1, 11), mealName: 'Onion' })];
  const { judged, standsOut } = patternIn(entries, 'onion-garlic')!;
  assert.deepEqual(
    [judged, standsOut, findPatterns(entries).suspects[0]?.worthTesting],
    [false, false, false],
  );
});

test('nothing stands out without a contrast, or for fewer symptoms', () => {
  assert.deepEqual(standingOut(onionDays({ totals: [9, 9] })), []);
  assert.deepEqual(standingOut(onionDays({ plan: 'oooooooooo', noise: 3 })), []);
  const plan = 'o..o.oo...o.'.repeat(10);
  assert.equal(patternIn(onionDays({ plan, totals: [12, 8], noise: 1 }), 'onion-garlic')?.standsOut, false);
});

test('one terrible day is not enough, however often it is logged', () => {
  const entries = onionDays({ plan: 'o....o....o....o....o', totals: [1, 1] });
  const attack = [17, 17.2, 17.4, 17.6, 17.8, 18, 18.2].map((hour) => rated(5, hour, 38));
  assert.deepEqual(standingOut([...entries, attack[0]!]), []);
  assert.deepEqual(standingOut([...entries, ...attack]), []);
});

test('loose stools alone make a trigger stand out', () => {
  const plan = 'o..o.oo...o..o.o....o';
  const stools = [...plan].map((mark, day) =>
    aSymptom({ ...at(day, 16), ...UNRATED, stoolForm: mark === 'o' ? 6 + (day % 2) : 3 + (day % 2) }),
  );
  const entries = [...onionDays({ plan, totals: [3, 3], noise: 1 }), ...stools];
  assert.deepEqual(standingOut(entries), ONION);
  assert.deepEqual(patternIn(entries, 'onion-garlic')?.reaction?.rises.at(-1), {
    sign: 'looseStools',
    after: 1,
    otherwise: 0,
  });
});

test('contents that always come together both stand out and name each other, but not their own dish or kin', () => {
  const apples = onionDays({ onion: () => [{ mealName: 'Apple' }] });
  assert.deepEqual(standingOut(apples), ['fructose', 'sorbitol']);
  assert.deepEqual(patternIn(apples, 'fructose')?.inseparableFrom, [{ kind: 'group', key: 'sorbitol' }]);
  const soups = onionDays({ onion: () => [{ mealName: 'Onion soup' }, { mealName: 'Water' }] });
  assert.deepEqual(standingOut(soups), ONION);
  assert.deepEqual(patternIn(soups, 'onion-garlic')?.inseparableFrom, [{ kind: 'meal', key: 'Water' }]);
});

test('two attacks that happen to follow a food are not enough, however calm the other days are', () => {
  const entries = onionDays({ plan: 'o.....'.repeat(5), delays: [-3, 4, 9], totals: [0, 0] });
  assert.deepEqual(
    standingOut([
      ...entries,
      rated(6, 16.5, 20),
      rated(18, 16.5, 20),
      rated(9, 21.5, 20),
      rated(15, 16.5, 20),
    ]),
    [],
  );
});

test('only meals that probably hold a content and have an outcome count towards its three days', () => {
  const twice = onionDays({ plan: '.o....o...', other: { mealName: 'Xyzzy' } });
  const unfollowed = aMeal({ ...at(9, 20), mealName: 'Onion' });
  const { probability, worthTesting } = suspectIn([...twice, unfollowed], 'onion-garlic');
  assert.deepEqual([probability > 0.2, worthTesting], [true, false]);
});

test('a suspect is worth a test from a fifth, stands out from a half, and has no chance when never eaten', () => {
  const bands = new Set<string>();
  for (let bad = 8; bad <= 16; bad += 1) {
    const entries = onionDays({ totals: [8, bad], noise: 2 });
    const { probability, worthTesting } = suspectIn(entries, 'onion-garlic');
    const { standsOut } = patternIn(entries, 'onion-garlic')!;
    assert.deepEqual([worthTesting, standsOut], [probability >= 0.2, probability >= 0.5]);
    assert.equal(suspectIn(entries, 'wheat').probability, 0);
    bands.add(`${worthTesting} ${standsOut}`);
  }
  assert.equal(bands.size, 3);
});

test('things are inseparable only when each comes with the other, and are named only when they stand out', () => {
  const companionsOf = (key: string, days: OnionDays) => patternIn(onionDays(days), key)?.inseparableFrom;
  const water = { mealName: 'Water' };
  const plan = 'o.o.o.o.o.o.';
  const always = () => [{ mealName: 'Onion' }, water];
  assert.deepEqual(companionsOf('onion-garlic', { plan, onion: always, other: water }), []);
  const atFirst = (day: number) => always().slice(0, day < 6 ? 2 : 1);
  assert.deepEqual(companionsOf('onion-garlic', { plan, onion: atFirst }), []);
  for (let bad = 8; bad <= 16; bad += 1) {
    const { standsOut, inseparableFrom } = patternIn(
      onionDays({ totals: [8, bad], noise: 2, onion: always }),
      'onion-garlic',
    )!;
    assert.equal(inseparableFrom.length, Number(standsOut));
  }
});

test('before any evidence a content has about one chance in twenty-five', () => {
  const coffee = aMeal({ ...at(9, 23), mealName: 'Espresso' });
  const days = Array.from({ length: 10 }, (_, day) => [
    aMeal({ ...at(day, 12), mealName: `Water ${day}` }),
    rated(day, 15, 3),
  ]);
  const entries = [...days.flat(), coffee];
  assert.ok(Math.abs(suspectIn(entries, 'coffee').probability - 0.04) < 0.015);
});

test('a rare reaction still stands out among nothing but zeros', () => {
  const plan = `o${'.'.repeat(19)}`.repeat(3);
  assert.deepEqual(standingOut(onionDays({ plan, totals: [0, 8] })), ONION);
});

test('a tag is named once, and not when a trigger explains its days', () => {
  const plan = 'o..o.o..oo.o...o..o.o..o.o..o.';
  const marked = [...plan].flatMap((mark, day) => (mark === 'o' ? day : []));
  const poorNights = (days: number[]) => days.map((day) => aNote({ ...at(day, 8), tags: ['poor-sleep'] }));
  const days = { plan, totals: [3, 12], noise: 1 } satisfies OnionDays;
  assert.deepEqual(findPatterns([...onionDays(days), ...poorNights(marked.slice(4))]).factors, []);
  const stools = [...plan].map((mark, day) =>
    aSymptom({ ...at(day, 19), ...UNRATED, stoolForm: mark === 'o' ? 6 : 4 }),
  );
  const riceOnly = onionDays({ ...days, onion: () => [{ mealName: 'Rice' }] });
  assert.deepEqual(findPatterns([...riceOnly, ...stools, ...poorNights(marked)]).factors, [
    { factor: 'poor-sleep', symptoms: 'more' },
  ]);
});

test('a group ranks right after the food that explains it, and before the other', () => {
  const foods = (day: number) =>
    ['Bread', 'Onion'].slice(0, day === 0 ? 1 : 2).map((mealName) => ({ mealName }));
  const { suspects } = findPatterns(onionDays({ onion: foods, totals: [3, 12], noise: 1.5 }));
  assert.deepEqual(
    suspects.filter(({ worthTesting }) => worthTesting).map(({ key }) => key),
    ['wheat', 'fructans', 'onion-garlic'],
  );
});

test('inseparable contents stand out together when neither would alone', () => {
  const onion = () => [{ mealName: 'Apple' }];
  const diaries = [12, 12.5, 13, 13.5, 14].map((bad) => onionDays({ onion, totals: [8, bad], noise: 2 }));
  assert.ok(
    diaries.some(
      (one) => suspectIn(one, 'fructose').probability < 0.5 && patternIn(one, 'fructose')!.standsOut,
    ),
  );
});

test('a dish stands out by itself when another that holds the same does no harm', () => {
  const trifle = { mealName: 'Trifle', answers: { lactose: true } };
  const entries = onionDays({
    plan: '..o.o..oo..o.o...o.o',
    onion: () => [trifle],
    other: { ...trifle, mealName: 'Fruit trifle' },
  });
  const { standsOut, inseparableFrom } = patternIn(entries, 'Trifle')!;
  assert.deepEqual([standsOut, inseparableFrom], [true, []]);
});
