import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aSymptom } from '../../testing/builders';
import { BAD, daysAgo, onionDiary, typedMeal } from '../../testing/onionDiary';
import { contentsOf } from '../diary/mealContents';
import type { DiaryFindings, Pattern } from '../patterns/findings';
import { findPatterns } from '../patterns/findPatterns';
import { subjectId } from '../tolerances/subjects';
import { nextStep } from './nextStep';
import { inTiers, leadFindings, otherLinks, roundedLift, tierOf, unjudgedGroups } from './patternTiers';
import { toleranceLinks } from './toleranceLinks';
import { whyNothingStandsOut } from './whyNothingStandsOut';

const aPattern = (kind: string, key: string, fields: object = {}) =>
  ({
    kind,
    key,
    meanAfter: 10,
    possibleLink: true,
    judged: true,
    standsOut: false,
    reaction: {},
    evidence: {
      meals: [contentsOf(aMeal(typedMeal(key)))],
      otherMeals: { count: 5, meanAfter: 8 },
    },
    ...fields,
  }) as unknown as Pattern;
const standingOut = (kind: string, key: string) => aPattern(kind, key, { standsOut: true });
const keysOf = (patterns: Pattern[]) => patterns.map(({ key }) => key);

test('a lift below the threshold is not shown as reaching it', () => {
  assert.deepEqual([1.24, 1.29, 1.3, 1.36].map(roundedLift), [1.2, 1.2, 1.3, 1.4]);
});

test('what was not judged is neither chance nor cleared, and what stands out leads whatever its lift', () => {
  const tier = (fields: object) => tierOf(aPattern('group', 'GOS', fields), []);
  assert.equal(tier({ standsOut: true, possibleLink: false }), 'standsOut');
  assert.equal(tier({}), 'couldBeChance');
  assert.equal(tier({ meanAfter: 7 }), 'milder');
  assert.equal(tier({ possibleLink: false }), 'noLink');
  assert.equal(tier({ judged: false }), 'notJudged');
  assert.equal(tier({ judged: false, possibleLink: false }), 'notJudged');

  const suspects = [aPattern('group', 'GOS', { judged: false }), aPattern('group', 'lactose')];
  const unjudged = unjudgedGroups({ suspects } as unknown as DiaryFindings);
  assert.deepEqual(unjudged, ['fructose', 'fructans', 'GOS', 'sorbitol', 'mannitol']);
});

test('a dish is explained by the food that stands out, and not by the rest of its group', () => {
  const onion = [standingOut('content', 'onion-garlic'), standingOut('group', 'fructans')];
  assert.equal(tierOf(aPattern('meal', 'Onion soup'), onion), 'explained');
  assert.equal(tierOf(aPattern('meal', 'Bread'), onion), 'couldBeChance');
  assert.equal(tierOf(aPattern('meal', 'Bread'), [standingOut('group', 'fructans')]), 'explained');
});

test('a food leads, with its group and its dishes behind it', () => {
  const found = leadFindings([
    standingOut('meal', 'Onion soup'),
    standingOut('meal', 'Rice'),
    standingOut('group', 'fructans'),
    standingOut('content', 'onion-garlic'),
  ]);
  assert.deepEqual(
    found.map(({ lead, followers }) => keysOf([lead, ...followers])),
    [['onion-garlic', 'fructans', 'Onion soup'], ['Rice']],
  );
});

test('only three other links are put forward, and none that is milder than other meals', () => {
  const dishes = [...'abcde'].map((key) => aPattern('meal', key));
  const groups = [aPattern('group', 'GOS'), aPattern('group', 'lactose', { meanAfter: 7 })];
  assert.deepEqual(keysOf(otherLinks([...groups, ...dishes])), ['GOS', 'a', 'b']);
  assert.deepEqual(
    inTiers([...dishes, ...groups]).map(({ tier, patterns }) => [tier, ...keysOf(patterns)]),
    [
      ['couldBeChance', 'GOS', ...'abcde'],
      ['milder', 'lactose'],
    ],
  );
});

test('every group and food leads to its tolerance, and a dish to those of its foods', () => {
  const { patterns } = findPatterns(onionDiary({ onionMeal: () => typedMeal('Onion and milk') }));
  const linksOf = (wanted: string) =>
    toleranceLinks(patterns.find(({ key }) => key === wanted)!).map(subjectId);
  assert.deepEqual(linksOf('onion-garlic'), ['family:onion-garlic', 'group:fructans']);
  assert.deepEqual(linksOf('fructans'), ['group:fructans', 'food:onion']);
  assert.deepEqual(linksOf('Onion and milk').sort(), ['food:milk', 'food:onion']);
});

test('a diary that could not have shown a pattern gets its reason, not reassurance', () => {
  const reasonFor = (ratingHour: number, rating: (day: number) => object, name: (day: number) => string) =>
    whyNothingStandsOut(
      findPatterns(
        Array.from({ length: 12 }, (_, day) => [
          aMeal({ ...daysAgo(2 * day, 12), mealName: name(day) }),
          aSymptom({ ...daysAgo(2 * day, ratingHour), ...rating(day) }),
        ]).flat(),
      ),
    );
  const mixed = (day: number) => (day < 6 ? BAD : {});
  const twoDishes = (day: number) => `Dish ${day % 2}`;

  assert.equal(reasonFor(17, mixed, twoDishes), 'chance');
  assert.equal(
    reasonFor(17, () => ({}), twoDishes),
    'noSymptoms',
  );
  assert.equal(reasonFor(13, mixed, twoDishes), 'fewFollowUps');
  assert.equal(
    reasonFor(17, () => BAD, twoDishes),
    'chance',
  );
  assert.equal(
    reasonFor(17, mixed, (day) => `Dish ${day}`),
    'nothingToCompare',
  );
  assert.equal(
    whyNothingStandsOut(findingsWith({ patterns: [aPattern('group', 'GOS', { judged: false })] })),
    'nothingToCompare',
  );
});

function findingsWith(fields: object) {
  return {
    hasSymptoms: true,
    mealCounts: { total: 40, followedUp: 40 },
    checkInsPerDay: 2,
    suspects: [],
    unknownOnion: [],
    patterns: [aPattern('group', 'lactose'), aPattern('content', 'onion-garlic')],
    ...fields,
  } as unknown as DiaryFindings;
}

test('the next step is the one that would help most', () => {
  const step = (fields: object, passed?: string[]) => nextStep(findingsWith(fields), passed).step;
  const unknownOnion = [
    { name: 'Curry', count: 4 },
    { name: 'Soup', count: 2 },
  ];
  const suspect = (kind: string, key: string, worthTesting = true) => [{ kind, key, worthTesting }];

  assert.equal(step({}), 'keepLogging');
  assert.equal(step({ tookSilenceForCalm: true, checkInsPerDay: 1 }), 'keepLogging');
  assert.equal(step({ checkInsPerDay: 1.1 }), 'secondCheckIn');
  assert.equal(step({ checkInsPerDay: 1.1, unknownOnion }), 'onion');
  assert.equal(step({ checkInsPerDay: 1.1, unknownOnion }, ['Curry']), 'secondCheckIn');
  assert.equal(step({ unknownOnion, suspects: suspect('group', 'lactose') }), 'suspect');
  assert.equal(step({ unknownOnion, suspects: suspect('content', 'onion-garlic') }), 'onion');
  assert.equal(step({ suspects: suspect('content', 'onion-garlic') }), 'suspect');
  assert.equal(step({ suspects: suspect('group', 'lactose', false) }), 'keepLogging');
  assert.equal(step({ unknownOnion, mealCounts: { total: 40, followedUp: 2 } }), 'followUps');
  assert.equal(step({ unknownOnion, hasSymptoms: false }), 'keepLogging');
  assert.equal(step({ unknownOnion, patterns: [standingOut('group', 'GOS')] }), 'dietitian');
});
