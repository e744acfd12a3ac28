import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../labels/readLabel';
import { assess } from './assess';
import { levelsOf, type ToleranceLevels } from './tolerances';

const judge = (text: string, levels: Partial<ToleranceLevels> = {}) =>
  assess(readLabel(text), { ...levelsOf([]), ...levels });

function scoreAndVerdict(text: string, levels: Partial<ToleranceLevels>) {
  const { score, verdict } = judge(text, levels);
  return [score, verdict];
}

test('the score is weight times the factor of the tolerance', () => {
  assert.deepEqual(scoreAndVerdict('onion', { fructans: 'tolerates' }), [0.2, 'suitable']);
  assert.deepEqual(scoreAndVerdict('onion', { fructans: 'limited' }), [0.6, 'caution']);
  assert.deepEqual(scoreAndVerdict('onion', {}), [0.8, 'unsuitable']);
  assert.deepEqual(scoreAndVerdict('onion', { fructans: 'avoid' }), [1, 'unsuitable']);
});

test('matches add up to at most 1, highest first', () => {
  const { score, matches } = judge('milk, onion');
  assert.equal(score, 1);
  assert.deepEqual(
    matches.map(({ ruleId, contribution }) => [ruleId, contribution]),
    [
      ['onion:fructans', 0.8],
      ['milk:lactose', 0.48],
    ],
  );
});

test('exactly 0.3 is caution and exactly 0.7 unsuitable', () => {
  assert.deepEqual(scoreAndVerdict('onion, spelt', { fructans: 'tolerates' }), [0.3, 'caution']);
  assert.deepEqual(scoreAndVerdict('milk, milk protein', { lactose: 'avoid' }), [0.7, 'unsuitable']);
});

test('a food of several groups is scored once, by the strictest', () => {
  const { matches } = judge('apple', { fructose: 'tolerates', sorbitol: 'avoid' });
  assert.deepEqual(
    matches.map(({ group, groups, contribution }) => [group, groups, contribution]),
    [['sorbitol', ['fructose', 'sorbitol'], 0.6]],
  );
});

test('place and percentage do not change the score, and a guess has its full weight', () => {
  assert.equal(judge('water, salt, rice, garlic 0.1%').score, judge('garlic 90%').score);
  assert.equal(judge('garlc').score, judge('garlic').score);
});

test('a text without a list is unknown, not suitable', () => {
  assert.equal(judge('blorf zindle').verdict, 'unknown');
  assert.equal(judge('rice').verdict, 'suitable');
});

test('an uncertain result names its causes', () => {
  const causes = (text: string) => judge(text).uncertaintyCauses;
  assert.deepEqual(causes('rice, milk, salt, blorf, zindle'), []);
  assert.deepEqual(causes('rice, blorf'), ['lowConfidence']);
  assert.deepEqual(causes('rice, 0nion, cream'), ['guessedSpelling', 'doubtfulFood']);
  assert.deepEqual(causes('Onion rice. Ingredients: rice'), ['beforeHeading']);
  assert.deepEqual(causes('rice, '.repeat(600)), ['textCut']);
  assert.deepEqual([judge('rice, milk').uncertain, judge('rice, cream').uncertain], [false, true]);
});
