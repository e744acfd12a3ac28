import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dailyMeans } from '../../domain/diary/dailyMeans';
import { DAY } from '../../domain/diary/days';
import type { Pattern } from '../../domain/patterns/findings';
import { findPatterns } from '../../domain/patterns/findPatterns';
import { FORMATS } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { onionDiary, typedMeal } from '../../testing/onionDiary';
import { patternWording } from './patternWording';
import { wordChart } from './wordChart';
import { wordEvidence } from './wordEvidence';
import { wordProgress } from './wordProgress';

const voice = { t: i18n.getFixedT('en'), ...FORMATS.en };

const progress = (score: number, before: number, ratedDays = 7) => ({
  score,
  ratedDays,
  earlier: { score: before, ratedDays: 7, when: 'weekBefore' as const },
});

test('the lead figure names its measure, and says when it rests on some days only', () => {
  assert.deepEqual(wordProgress(progress(6, 6, 3), 'gas', voice), {
    figure: '6.0',
    unit: 'out of 10\nGas, 3 of the last 7 days',
    change: { direction: 'same', text: 'About the same as the week before (7 days)' },
  });
  assert.deepEqual(wordProgress(progress(0.2, 1, 5), 'stools', voice), {
    figure: '1',
    unit: 'of 5 days with a stool\nHard or loose, last 7 days',
    change: { direction: 'lower', text: 'Less often than the week before' },
  });
});

test('a change adds up with the figures as shown, and a small one is none', () => {
  const change = (score: number, before: number) =>
    wordProgress(progress(score, before), 'symptoms', voice).change!.text;
  assert.equal(change(3.44, 9.16), '5.8 lower than the week before');
  assert.equal(change(5, 4), '1.0 higher than the week before');
  assert.equal(change(4.9, 4), 'About the same as the week before');
});

test('marks are lettered in order, and cut to the days of the chart', () => {
  const first = Date.UTC(2027, 0, 1) / DAY;
  const mark = (from: number, to: number) => ({ first: first + from, last: first + to, label: 'Test' });
  const marks = [mark(5, 5), mark(-2, 2), mark(-5, -1), mark(7, 9), mark(6, 9)];
  assert.deepEqual(wordChart(dailyMeans([], first, first + 6), voice, { marks }).marks, [
    { from: 0, to: 2, letter: 'A', text: 'Test, 30 Dec – 3 Jan' },
    { from: 5, to: 5, letter: 'B', text: 'Test, 6 Jan' },
    { from: 6, to: 6, letter: 'C', text: 'Test, 7 Jan – 10 Jan' },
  ]);
});

test('a tag on day after day is one span, so that its letters do not collide', () => {
  const first = Date.UTC(2027, 0, 1) / DAY;
  const marks = [2, 3, 4, 5, 20].map((day) => ({ first: first + day, last: first + day, label: 'Diet' }));
  assert.deepEqual(wordChart(dailyMeans([], first, first + 29), voice, { marks }).marks, [
    { from: 2, to: 5, letter: 'A', text: 'Diet, 3 Jan – 6 Jan' },
    { from: 20, to: 20, letter: 'B', text: 'Diet, 21 Jan' },
  ]);
});

test('a reaction names the symptoms that rose, and no others', () => {
  const reaction = (...signs: string[]) =>
    patternWording(voice).reaction({
      reaction: { rises: signs.map((sign) => ({ sign })) },
    } as unknown as Pattern);
  assert.match(reaction('urgency', 'looseStools'), /more urgency and loose stools /);
  assert.match(
    reaction('gas', 'pain', 'bloating', 'looseStools'),
    /more gas, pain, bloating,? and loose stools /,
  );
  assert.match(reaction('badMoments'), /a bad moment more often/);
});

test('the evidence parts the portions, and tells guessed meals from known ones', () => {
  const findings = findPatterns(
    onionDiary({
      days: 14,
      onionMeal: (back) => (back > 6 ? typedMeal('Onion soup') : { mealName: 'Lasagne', portion: 'large' }),
    }),
  );
  const onion = findings.patterns.find(({ key }) => key === 'onion-garlic')!;
  const { bars, dishes } = wordEvidence(onion, findings, voice);
  assert.deepEqual(
    bars.map(({ label }) => label),
    ['After these meals (7)', 'Normal portion (4)', 'Large portion (3)', 'After other meals (7)'],
  );
  assert.deepEqual(dishes, [
    { name: 'Onion soup', figure: '4 meals' },
    { name: 'Lasagne', figure: '3 meals, all guessed' },
  ]);
});

test('a group is "mostly from" its named foods only when most of its meals name them', () => {
  const sources = (namedUpTo: number) => {
    const entries = onionDiary({ onionMeal: (back) => typedMeal(back <= namedUpTo ? 'Onion' : 'Lasagne') });
    return patternWording(voice).sources(
      findPatterns(entries).patterns.find(({ key }) => key === 'fructans')!,
    );
  };
  assert.equal(sources(5), 'Mostly from onion.');
  assert.equal(sources(3), 'Most often in “Lasagne” and “Onion”.');
});

test('a dish that is named as its content is listed once', () => {
  const [coffee, dish, latte] = [
    { kind: 'content', key: 'coffee' },
    { kind: 'meal', key: 'coffee' },
    { kind: 'meal', key: 'Latte' },
  ] as Pattern[];
  assert.deepEqual(patternWording(voice).distinct([coffee!, dish!, latte!]), [coffee, latte]);
});
