import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote, aRemedy, aStress, aSymptom } from '../../testing/builders';
import { aTestedFood } from '../../testing/foodTests';
import { BAD, daysAgo, onionDiary } from '../../testing/onionDiary';
import { dayOf } from '../diary/days';
import { UNRATED, type DiaryEntry } from '../diary/entries';
import { nameOfMeal } from '../diary/meals';
import { outcomeOf, type TestOutcome } from '../foodTests/outcome';
import { runToEnd } from '../patterns/slices';
import { rangeEnding } from './dayRange';
import { summarise, type Summary } from './summarise';
import { topPatternsOf } from './topPatterns';

const TODAY = dayOf(daysAgo(0, 12));
const lastDays = (length: number, entries: DiaryEntry[], tests: TestOutcome[] = [], last = TODAY) =>
  runToEnd(summarise(entries, tests, rangeEnding(last, length)));

const daily = (from: number, to: number, entryOf: (back: number) => DiaryEntry) =>
  Array.from({ length: from - to + 1 }, (_, index) => entryOf(from - index));
const rated = (from: number, to: number, pain: number) =>
  daily(from, to, (back) => aSymptom({ ...daysAgo(back, 20), pain }));
const newDiet = (back: number) => aNote({ ...daysAgo(back, 8), tags: ['diet-change'] });
const stool = (back: number, stoolForm: number) => aSymptom({ ...daysAgo(back, 8), ...UNRATED, stoolForm });

const parts = ({ comparison }: Summary) =>
  comparison?.parts.map(({ first, last, means }) => `${TODAY - first}-${TODAY - last}: ${means.symptoms}`);
const peaks = (summary: Summary) =>
  summary.peaks.map(({ total, meals }) => `${total}: ${meals.map(nameOfMeal).join(' | ')}`);

test('a change of diet divides the range, and so does the latest one after it', () => {
  const entries = [...rated(40, 31, 9), ...rated(30, 11, 3), ...rated(10, 0, 5), newDiet(30)];
  assert.deepEqual(parts(lastDays(60, entries))?.[0], '40-31: 9');
  assert.deepEqual(parts(lastDays(60, [...entries, newDiet(20), newDiet(10)])), [
    '40-31: 9',
    '30-11: 3',
    '10-0: 5',
  ]);
});

test('without a change that has days on both sides, the first and last days are compared', () => {
  const entries = [...rated(59, 46, 9), ...rated(45, 14, 6), ...rated(13, 0, 3)];
  for (const changes of [[], [newDiet(58)], [newDiet(1)], [newDiet(95)]])
    assert.deepEqual(parts(lastDays(90, [...entries, ...changes])), ['59-46: 9', '13-0: 3']);
  assert.deepEqual(parts(lastDays(7, entries)), ['6-4: 3', '2-0: 3']);
  assert.equal(lastDays(14, rated(4, 0, 3)).comparison, null);
});

test('a day counts once, however often it was rated', () => {
  const bad = [9, 12, 15].map((hour) => aSymptom({ ...daysAgo(1, hour), pain: 8 }));
  assert.equal(lastDays(7, [...bad, ...rated(0, 0, 2)]).whole.means.symptoms, 5);
});

test('a test with a portion in the range is listed, and its reaction is no change', () => {
  const tested = aTestedFood({ firstDay: TODAY - 7, reacts: true });
  const entries = [...rated(13, 8, 1), ...tested.entries];
  const outcome = runToEnd(outcomeOf(tested.test, entries));
  const summary = lastDays(14, entries, [outcome]);
  assert.deepEqual(summary.tests, [outcome]);
  assert.equal(summary.comparison?.parts[1]?.last, TODAY - 4);
  assert.deepEqual(lastDays(7, entries, [outcome], TODAY - 4).tests, []);
});

test('a change of diet that is ticked day after day keeps its date in a shorter range', () => {
  const entries = [...rated(40, 0, 3), ...[16, 12, 8].map(newDiet)];
  assert.deepEqual(lastDays(30, entries).dietChanges, [TODAY - 16]);
  assert.deepEqual(lastDays(14, entries).dietChanges, []);
});

test('a running test is named, and its portion days are no part of the change', () => {
  const tested = aTestedFood({ firstDay: TODAY - 6, reacts: true });
  const meals = tested.entries.filter(({ type }) => type === 'meal');
  const entries = [...rated(20, 11, 8), newDiet(10), ...rated(10, 3, 0), ...rated(2, 0, 9), ...meals];
  const open = { ...tested.test, ending: null };
  const summary = runToEnd(summarise(entries, [], rangeEnding(TODAY, 30), open));
  assert.deepEqual(parts(summary), ['20-11: 8', '10-3: 0']);
  assert.deepEqual(summary.runningTest?.portionDays, [TODAY - 2, TODAY - 1, TODAY]);
  assert.equal(runToEnd(summarise(entries, [], rangeEnding(TODAY - 7, 14), open)).runningTest, null);
});

const noStool = (back: number) => aSymptom({ ...daysAgo(back, 22), ...UNRATED, symptomTags: ['no-stool'] });
const stoolsEvery = (step: number, from: number, to: number) =>
  daily(from, to, (back) => stool(back, 2)).filter((_, index) => index % step === 0);

test('stools a week count the days on which they were being logged', () => {
  const rate = (stools: DiaryEntry[], length = 30) =>
    lastDays(length, [...rated(59, 0, 1), ...stools]).whole.stoolRate;
  assert.deepEqual(rate(stoolsEvery(1, 6, 0)), { perWeek: 7, days: 7 });
  assert.deepEqual(rate([...stoolsEvery(1, 29, 20), ...stoolsEvery(1, 9, 0)]), { perWeek: 7, days: 20 });
  assert.deepEqual(rate(stoolsEvery(4, 27, 0)), { perWeek: 1.75, days: 28 });
  assert.deepEqual(rate(stoolsEvery(4, 40, 0), 28), { perWeek: 1.75, days: 28 });
  assert.deepEqual(rate([...daily(6, 1, noStool), stool(0, 1)]), { perWeek: 1, days: 7 });
  assert.equal(rate([stool(25, 7), stool(3, 7)]), null);
});

test('a diary that was opened only for its stools gives their forms, and no rate', () => {
  const { whole } = lastDays(
    30,
    [1, 2, 3, 4, 5, 5, 6, 7].map((form, index) => stool(3 * index, form)),
  );
  assert.deepEqual([whole.stools, whole.stoolRate], [{ count: 8, hard: 0.25, loose: 0.25 }, null]);
});

test('tags count by the day and not in the score, and a stool that came after all overrules "no stool"', () => {
  const sick = (hour: number) => aSymptom({ ...daysAgo(3, hour), ...UNRATED, symptomTags: ['nausea'] });
  const { whole } = lastDays(7, [noStool(2), noStool(1), stool(1, 1), sick(9), sick(15), ...rated(3, 3, 4)]);
  assert.deepEqual(whole.taggedDays, { nausea: 1, tiredness: 0, 'no-stool': 1 });
  assert.equal(whole.means.symptoms, 4);
});

test('a daily remedy is compared with the two weeks before it, and one for bad moments is only counted', () => {
  const doses = [
    ...daily(19, 10, (back) => aRemedy('Peppermint oil', daysAgo(back, 8))),
    ...[25, 22, 3].map((back) => aRemedy('Buscopan', daysAgo(back, 21))),
  ];
  const entries = [
    ...rated(50, 34, 1),
    ...rated(33, 20, 9),
    ...rated(19, 10, 6),
    ...rated(9, 0, 2),
    ...doses,
  ];
  const [peppermint, buscopan] = lastDays(60, entries).remedies;
  assert.deepEqual(peppermint?.changes[1], { measure: 'score', before: 9, after: 6, size: 1 / 3 });
  assert.equal(peppermint?.isOngoing, false);
  assert.deepEqual([buscopan?.days.length, buscopan?.changes], [3, []]);
});

test('a remedy gets no credit for making someone open the diary on good days too', () => {
  const badDays = rated(27, 0, 6).filter((_, index) => index % 3 === 0);
  const [remedy] = lastDays(28, [
    ...badDays,
    ...daily(13, 0, (back) => aRemedy('Psyllium', daysAgo(back, 8))),
  ]).remedies;
  assert.deepEqual(remedy?.changes, [{ measure: 'score', before: 6, after: 6, size: 0 }]);
});

test('the gates and the baseline are those of the range', () => {
  const entries = [...onionDiary(), aSymptom({ ...daysAgo(20, 9), ...BAD })];
  const fortnight = lastDays(14, entries);
  assert.equal(fortnight.findings.baseline, (5 * 24 + 5 * 1) / 20);
  assert.deepEqual(
    fortnight.topPatterns.map(({ key, exposures }) => `${key} ${exposures}`),
    ['onion-garlic 5', 'fructans 5'],
  );

  const week = lastDays(7, entries);
  assert.equal(week.findings.loggedDays, 6);
  assert.deepEqual(week.topPatterns, []);
});

test('a possible link that scores no worse than other meals gives way', () => {
  const [onion] = lastDays(14, onionDiary()).topPatterns;
  const link = (others: number) => ({
    ...onion!,
    standsOut: false,
    evidence: { ...onion!.evidence, otherMeals: { count: 5, meanAfter: others } },
  });
  assert.deepEqual(
    [23, 23.5, 24, 25].map((others) => topPatternsOf([link(others)]).length),
    [1, 0, 0, 0],
  );
});

test('each peak has one row, with every meal of the hours before it', () => {
  const dinner = ['Rice', 'Chicken', 'Salad'].map((mealName) =>
    aMeal({ ...daysAgo(6, 18), mealId: 'dinner', mealName }),
  );
  const summary = lastDays(14, [
    aMeal({ ...daysAgo(9, 12), mealName: 'Mild' }),
    aSymptom({ ...daysAgo(9, 16), pain: 2 }),
    aMeal({ ...daysAgo(6, 12), mealName: 'Onion soup' }),
    ...dinner,
    aMeal({ ...daysAgo(6, 21), mealName: 'Too late' }),
    aSymptom({ ...daysAgo(6, 22), pain: 9 }),
    aSymptom({ ...daysAgo(5, 8), pain: 7 }),
    aMeal({ ...daysAgo(3, 12), mealName: 'Fine' }),
    aSymptom(daysAgo(3, 16)),
    aMeal({ ...daysAgo(1, 12), mealName: 'No follow-up' }),
  ]);
  assert.deepEqual(peaks(summary), ['9: Onion soup | Rice, Chicken, Salad', '2: Mild']);
});

test('the last evening keeps its outcome, and the next day counts for nothing else', () => {
  const entries = [
    aSymptom({ ...daysAgo(3, 9), pain: 1 }),
    aMeal({ ...daysAgo(3, 21), mealName: 'Curry' }),
    aMeal({ ...daysAgo(2, 5), mealName: 'Toast' }),
    aSymptom({ ...daysAgo(2, 8), ...BAD, text: 'Later' }),
  ];
  const summary = lastDays(7, entries, [], TODAY - 3);
  assert.deepEqual(peaks(summary), ['24: Curry']);
  assert.deepEqual(summary.findings.mealCounts, { total: 1, followedUp: 1 });
  assert.deepEqual([summary.findings.baseline, summary.whole.means.symptoms, summary.notes], [1, 1, []]);
});

test('notes are the text of any entry, oldest first', () => {
  const { notes } = lastDays(7, [
    aNote({ ...daysAgo(1, 9), text: 'second' }),
    aMeal({ ...daysAgo(2, 9), text: 'first' }),
    aStress({ ...daysAgo(3, 9), text: ' ' }),
  ]);
  assert.deepEqual(
    notes.map(({ text }) => text),
    ['first', 'second'],
  );
});
