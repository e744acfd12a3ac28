import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '../../domain/diary/days';
import { NOTE_TAGS, UNRATED, type DiaryEntry } from '../../domain/diary/entries';
import { CONTENTS } from '../../domain/foods/contents';
import { runToEnd } from '../../domain/patterns/slices';
import { rangeEnding } from '../../domain/summary/dayRange';
import { summaryPage } from '../../domain/summary/page/summaryPage';
import { summarise } from '../../domain/summary/summarise';
import { FORMATS } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { aMeal, aNote, aRemedy, aSymptom } from '../../testing/builders';
import { constipatedDiary } from '../../testing/constipatedDiary';
import { daysAgo, onionDiary } from '../../testing/onionDiary';
import { wordDiary } from './wordDiary';
import { wordSummary } from './wordSummary';

const voice = { t: i18n.getFixedT('en'), ...FORMATS.en };
const tolerances = { tolerances: [], foodTolerances: [] };

function worded(entries: DiaryEntry[], withNotes = true, days = 90) {
  const summary = runToEnd(summarise(entries, [], rangeEnding(dayOf(daysAgo(0, 12)), days)));
  const words = wordSummary(summary, { tolerances, withNotes }, voice);
  return { ...words, page: summaryPage(words, runToEnd(wordDiary(summary, withNotes, voice))) };
}

test('a diary that falls from 9.2 to 3.4 after a change of diet leads with that', () => {
  const entries = Array.from({ length: 90 }, (_, back) =>
    aSymptom({
      ...daysAgo(back, 20),
      pain: back >= 75 ? 9 + Number(back % 5 === 1) : 3 + Number(back % 5 < 2),
    }),
  );
  const { lead, chart } = worded([...entries, aNote({ ...daysAgo(74, 8), tags: ['diet-change'] })]);
  assert.match(lead!, /averaged 9\.2 before the change of diet on \d+ \w+, and 3\.4 after it\.$/);
  assert.equal(chart.marks[0]?.from, 15);
  assert.match(worded(entries).lead!, /9\.2 in the first 14 diary days, and 3\.4 in the last 14/);
});

test('says what stands out, and how the stools were', () => {
  const stools = [1, 4, 6, 7].map((stoolForm, index) =>
    aSymptom({ ...daysAgo(2 + 2 * index, 7), ...UNRATED, stoolForm }),
  );
  const [foods, habits] = worded([...onionDiary(), ...stools]).inShort;
  assert.match(foods!, /^Stands out in the diary: onion and garlic\./);
  assert.equal(
    habits,
    'Stools: 4 logged, 25% hard and 50% loose. There were 3.5 a week, in the 8 days that they were tracked.',
  );
});

test('a group that stands out through onion does not name its wheat', () => {
  const sandwiches = [2, 4].map((back) => aMeal({ ...daysAgo(back, 8), mealName: 'Bread' }));
  const { rows } = worded([...onionDiary({ days: 20 }), ...sandwiches]).patterns;
  assert.equal(rows.find(({ cells }) => cells[0] === 'Fructans')?.detail, 'through onion and garlic');
});

test('a crowded peak keeps the meal that stands out, and shows a guess as one', () => {
  const snacks = Array.from({ length: 12 }, (_, index) =>
    aMeal({ ...daysAgo(1, 13 + index / 10), mealName: `Lasagne ${index} from the shop on the corner` }),
  );
  const [, , meals] = worded([...onionDiary({ days: 20 }), ...snacks]).peaks.rows[0]!.cells;
  assert.match(
    meals!,
    /^12:00\sOnion soup \(onion or garlic\) · .*Lasagne 11 .*\?.* · \d+ more in the diary$/,
  );
});

test('without notes, only a change of diet is left of the tags', () => {
  const nights = Array.from({ length: 40 }, (_, back) => [
    aMeal({ ...daysAgo(back, 12), mealName: 'Rice' }),
    aSymptom({ ...daysAgo(back, 18), pain: back % 4 === 0 ? 9 : back % 2 }),
    ...(back % 4 === 0 ? [aNote({ ...daysAgo(back, 8), text: '', tags: ['poor-sleep'] })] : []),
  ]).flat();
  const entries = [...nights, aNote({ ...daysAgo(21, 8), text: 'secret', tags: NOTE_TAGS })];

  const { page } = worded(entries);
  assert.match(page, /More symptoms with poor sleep.*Medication without a name.*1 day, /s);
  assert.match(page, /Poor sleep\nPeriod\nMedication\nChange of diet/);
  const without = worded(entries, false).page;
  assert.doesNotMatch(without, /secret|sleep|period|medication/i);
  assert.match(without, /before the change of diet/);
});

test('leads with the stools when they changed most, and gives each remedy one row', () => {
  const { lead, inShort, remedies, page } = worded(constipatedDiary('en'));
  assert.match(
    lead!,
    /^The share of hard stools was 100% in the first 14 diary days, and \d+% in the last 14\.$/,
  );
  assert.match(inShort.at(-1)!, /Nausea on 4 days\. “No stool” noted on \d+ days\.$/);
  assert.deepEqual(
    remedies.map(({ name, changes }) => [name, changes.map(({ measure }) => measure)]),
    [
      ['Psyllium', ['Days with symptoms logged', 'Score on rated days', 'Hard stools', 'Stools a week']],
      ['Buscopan (hyoscine)', []],
    ],
  );
  assert.match(remedies[0]!.taken, /^On 20 of 21 days since /);
  assert.doesNotMatch(page, /symptoms with medication/);
  assert.match(
    worded(constipatedDiary('en'), true, 14).remedies[0]!.taken,
    /^On 12 of 13 days, .*, and before that too$/,
  );
});

test('for someone who rates only when it hurts, it leads with how often that was', () => {
  const entries = Array.from({ length: 28 }, (_, back) => [
    aMeal({ ...daysAgo(back, 12), mealName: 'Rice' }),
    ...(back >= 14 && back % 2 === 0 ? [aSymptom({ ...daysAgo(back, 20), pain: 8 })] : []),
  ]).flat();
  const { lead, inShort } = worded(entries);
  assert.match(lead!, /symptoms logged was 50% in the first 14 diary days, and 0% in the last 14/);
  assert.equal(inShort[0], 'The symptom score (0–40) averaged 8.0 on the 7 rated days.');
});

test('without notes no remedy is named anywhere, and the figures stay the same', () => {
  const names = [
    'Imodium 2 mg',
    'Koffie met paracetamol 500mg',
    'Toast and peppermint oil',
    'Fluoxetine 20mg',
  ];
  const medicines = Array.from({ length: 20 }, (_, back) => [
    aRemedy('Lithium', daysAgo(back + 1, 6)),
    ...names.map((mealName) => aMeal({ ...daysAgo(back + 1, 7), mealName })),
  ]);
  const entries = [
    ...onionDiary({ days: 20, onionMeal: () => ({ mealName: 'Onion soup, Biktarvy' }) }),
    ...medicines.flat(),
  ];
  const named = /imodium|paracetamol|500mg|peppermint oil|fluoxetine|lithium|biktarvy|remedy/gi;
  const [full, bare] = [worded(entries), worded(entries, false)];
  assert.equal(new Set(full.page.toLowerCase().match(named)).size, 8);
  assert.equal(JSON.stringify(Object.values(bare)).match(named), null);
  const figures = ({ patterns }: typeof full) => patterns.rows.map(({ cells }) => cells.slice(1));
  assert.deepEqual(figures(bare), figures(full));
});

test('without notes, a dish that is a pattern loses its unknown words too', () => {
  const { patterns, page } = worded(
    onionDiary({
      onionMeal: () => ({
        mealName: 'Onion soup, Biktarvy',
        answers: Object.fromEntries(CONTENTS.map((content) => [content, false])),
      }),
    }),
    false,
  );
  assert.match(patterns.rows.map(({ cells }) => cells[0]).join(), /Onion soup, …/);
  assert.doesNotMatch(page, /biktarvy/i);
});

test('stress that was never logged has no chart and no caption', () => {
  assert.deepEqual(
    worded(constipatedDiary('en')).chart.panels.map(({ title }) => title),
    ['Symptoms'],
  );
});

test('a diary with stools and no ratings gets a chart of the stools', () => {
  const { panels } = worded([aSymptom({ ...daysAgo(2, 7), ...UNRATED, stoolForm: 2 })]).chart;
  assert.deepEqual(
    panels.map(({ title }) => title),
    ['Stool'],
  );
});

test('what stands out by the stools alone comes with the figure that shows it', () => {
  const entries = onionDiary({ days: 20 }).map((entry) =>
    entry.type === 'symptom' ? { ...entry, ...UNRATED, stoolForm: entry.pain ? 7 : 4 } : entry,
  );
  assert.match(
    worded(entries).patterns.rows[0]!.detail!,
    /^loose stool after \d+–\d+ h: 100% instead of 0%$/,
  );
});
