import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../labels/readLabel';
import { assess } from './assess';
import { levelsOf, type ToleranceLevel, type ToleranceLevels } from './tolerances';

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
  const { score, matches } = judge('rice, milk, onion');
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
  assert.deepEqual(scoreAndVerdict('rice, milk powder', { lactose: 'avoid' }), [0.7, 'unsuitable']);
});

test('a food of several groups is scored once, by the strictest', () => {
  const { matches } = judge('rice, apple', { fructose: 'tolerates', sorbitol: 'avoid' });
  assert.deepEqual(
    matches.map(({ group, groups, contribution }) => [group, groups, contribution]),
    [['sorbitol', ['fructose', 'sorbitol'], 0.6]],
  );
});

test('a potent food counts in any amount, and a guess has its full weight', () => {
  assert.equal(judge('water, salt, rice, garlic 0.1%').score, judge('garlic 90%').score);
  assert.equal(judge('garlc').score, judge('garlic').score);
});

test('the amount picks the rule', () => {
  const rules = (text: string) =>
    judge(text, { lactose: 'avoid', GOS: 'avoid' }).matches.map((match) => [
      match.ruleId,
      match.contribution,
    ]);
  assert.deepEqual(rules('milk, rice'), [['milk:lactose:main', 0.8]]);
  assert.deepEqual(rules('rice, milk'), [['milk:lactose', 0.6]]);
  assert.deepEqual(rules('rice, milk 1%'), [['milk:lactose:small', 0.05]]);
  assert.deepEqual(rules('almonds'), [['almond:GOS:main', 0.4]]);
  assert.deepEqual(rules('milk protein'), [['milk-protein:lactose:main', 0.1]]);
});

function deciding(text: string, levels: Partial<ToleranceLevels>) {
  return judge(text, levels).matches.map(({ level, decidedBy }) => [level, decidedBy]);
}

test('a food’s own tolerance replaces that of its groups, and speaks for no other food', () => {
  assert.deepEqual(deciding('wheat, onion', { fructans: 'avoid', foods: { wheat: 'tolerates' } }), [
    ['avoid', { group: 'fructans' }],
    ['tolerates', { foodId: 'wheat' }],
  ]);
  assert.deepEqual(scoreAndVerdict('apple', { sorbitol: 'avoid', foods: { apple: 'tolerates' } }), [
    0.16,
    'suitable',
  ]);
});

test('what may hide onion or garlic takes the strictest of fructans, onion and garlic', () => {
  const stock = (fructans: ToleranceLevel, foods: ToleranceLevels['foods']) =>
    deciding('rice, stock', { fructans, foods })[0];
  assert.deepEqual(stock('tolerates', { garlic: 'avoid' }), ['avoid', { foodId: 'garlic' }]);
  assert.deepEqual(stock('avoid', { onion: 'limited', garlic: 'limited' }), ['avoid', { group: 'fructans' }]);
  assert.deepEqual(stock('avoid', { stock: 'tolerates', onion: 'limited' }), [
    'limited',
    { foodId: 'onion' },
  ]);
});

test('a text that is no list can warn, and is otherwise unknown with nothing scored', () => {
  const foreign = 'Zutaten: Kartoffeln, Salz, Knoblauch';
  assert.equal(judge(foreign).verdict, 'unsuitable');
  const { verdict, score, matches } = judge(foreign, { fructans: 'tolerates' });
  assert.deepEqual([verdict, score, matches], ['unknown', 0, []]);
  assert.equal(judge('blorf oats zindle wug').verdict, 'unknown');
  assert.equal(judge('rice').verdict, 'suitable');
});

test('an uncertain result names its causes', () => {
  const causes = (text: string) => judge(text).uncertaintyCauses;
  assert.deepEqual(causes('brown rice, blorf'), ['lowConfidence', 'unknownWord']);
  assert.deepEqual(causes('rice, 0nion, cream'), ['guessedSpelling', 'doubtfulFood']);
  assert.deepEqual(causes('Onion rice. Ingredients: rice'), ['beforeHeading']);
  assert.deepEqual(causes('rice, '.repeat(600)), ['textCut']);
  assert.deepEqual([judge('rice, milk').uncertain, judge('rice, cream').uncertain], [false, true]);
});

test('what was not read only matters where it could raise the verdict', () => {
  const causes = (text: string) => judge(text).uncertaintyCauses;
  assert.deepEqual(causes('rice, salt, oil, blorf, sauce,'), ['looksCut', 'unknownWord', 'unnamedContents']);
  assert.deepEqual(causes('rice, milk, salt, blorf, sauce,'), ['looksCut']);
  assert.deepEqual(causes('rice, onion, salt, blorf, sauce,'), []);
});

test('the banner is for doubt that matters', () => {
  const matters = ['onion, blorf, zindle', 'rice, salt,', 'rice, salt, oil, blorf', 'rice, 0nion', 'almonds'];
  const quiet = ['onion, spices', 'rice, spices', 'rice, broccoli', 'onion, 0nion, cream'];
  for (const text of [...matters, ...quiet]) {
    const { uncertain, banner } = judge(text);
    assert.deepEqual([uncertain, banner], [true, matters.includes(text)], text);
  }
});

const rulesOf = (text: string, levels: Partial<ToleranceLevels> = {}) =>
  judge(text, levels).matches.map(({ ruleId }) => ruleId);

test('a family counts once, by the member that gives the highest score', () => {
  assert.deepEqual(
    scoreAndVerdict('sorbitol, xylitol, mannitol, maltitol', {
      sorbitol: 'tolerates',
      mannitol: 'tolerates',
    }),
    [0.21, 'suitable'],
  );
  assert.deepEqual(rulesOf('rice, onion, leek', { fructans: 'tolerates', foods: { leek: 'avoid' } }), [
    'leek:fructans',
    'onion:fructans:again',
  ]);
  for (const pair of ['wheat, spelt', 'inulin (FOS)', 'whey, yoghurt', 'garlic, stock'])
    assert.deepEqual(
      judge(`rice, ${pair}`).matches.map(({ amount }) => amount),
      ['usual', 'again'],
      pair,
    );
  assert.deepEqual(rulesOf('rice, apple, pear'), ['apple:fructose', 'pear:fructose']);
});

test('of equal members a certain one counts, and a guess beside it gives no banner', () => {
  assert.deepEqual(rulesOf('rice, 0nion, garlic'), ['garlic:fructans', 'onion:fructans:again']);
  assert.equal(judge('rice, 0nion, leek', { fructans: 'avoid' }).banner, false);
});

test('the word "uncertain" shows only where the doubt could change the verdict', () => {
  const cases: [string, Partial<ToleranceLevels>, boolean][] = [
    ['garlic, spices, cream', { fructans: 'avoid' }, false],
    ['rice, spices', { fructans: 'avoid' }, true],
    ['rice, milk, spices', { fructans: 'avoid' }, true],
    ['rice, spices', { fructans: 'tolerates' }, false],
    ['rice, cream', { lactose: 'limited' }, true],
    ['rice, cream', { lactose: 'tolerates' }, false],
    ['rice, malt extract', { fructans: 'avoid' }, false],
    ['rice, broccoli', {}, true],
    ['rice, broccoli', { sorbitol: 'tolerates' }, false],
    ['rice, 0nion', {}, true],
  ];
  for (const [text, levels, expected] of cases) {
    const { uncertain, tag } = judge(text, levels);
    assert.deepEqual([uncertain, tag], [true, expected], `${text} ${JSON.stringify(levels)}`);
  }
});

test('a free food counts only for someone who limits or avoids it', () => {
  assert.deepEqual(scoreAndVerdict('carrots, rice', { foods: { carrot: 'avoid' } }), [0.8, 'unsuitable']);
  assert.deepEqual(rulesOf('rijst, wortelen, peen', { foods: { carrot: 'limited' } }), ['carrot']);
  assert.deepEqual(
    rulesOf('rice, stock (water, carrot 1%), carrot', { foods: { carrot: 'avoid' } })[0],
    'carrot',
  );
  assert.deepEqual(rulesOf('carrots, rice', { foods: { carrot: 'tolerates' } }), []);
  assert.deepEqual(rulesOf('rice, peanut oil, oil (peanut)', { foods: { peanut: 'avoid' } }), []);
});
