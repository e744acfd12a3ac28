import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aiAnalysisSchema } from '../../../src/domain/api/schemas';
import { checkAnswer } from './answer';

const LABEL = 'Suiker, CRÈME fraîche (12%), knof-\nlook, saffloerolie';
const answer = (changes: object) => ({
  verdict: 'caution',
  summary: 'Let op.',
  perIngredient: [],
  ...changes,
});
const naming = (token: string, group: string | null = 'fructans', note = 'Kan tellen.') =>
  answer({ perIngredient: [{ token, group, note }] });

test('an ingredient is on the label whatever its case, accents or line breaks', () => {
  for (const token of ['suiker', 'creme fraiche', 'Crème fraîche (12%)', 'knoflook']) {
    assert.equal(checkAnswer(naming(token), LABEL).perIngredient[0]?.token, token);
  }
});

test("part of a compound, or another number, counts, and is shown as the label's own word", () => {
  const cases = [
    ['knoflook', 'zout, Knoflookpoeder', 'Knoflookpoeder'],
    ['knoflook', 'knof-\nlookpoeder', 'knoflookpoeder'],
    ['tarwe', 'volkorentarwemeel', 'volkorentarwemeel'],
    ['magere melk', 'magere melkpoeder, zout', 'magere melkpoeder'],
    ['ui', 'suiker, uienpoeder', 'uienpoeder'],
    ['ui', 'bosui', 'bosui'],
    ['ui', 'gebakken uitjes', 'uitjes'],
    ['ui', 'uien', 'uien'],
    ['onions', 'salt, onion', 'onion'],
    ['milk', 'buttermilk', 'buttermilk'],
  ];
  for (const [token, label, shown] of cases) {
    assert.equal(checkAnswer(naming(token!), label!).perIngredient[0]?.token, shown);
  }
  for (const label of ['fruit, kruiden', 'olie uit koolzaad', 'uitgelekt gewicht']) {
    assert.throws(() => checkAnswer(naming('ui'), label), /not on the label/);
  }
});

test('an invented trigger spoils the answer, and an invented remark is dropped', () => {
  for (const token of ['ui', 'garlic', '...']) {
    assert.throws(() => checkAnswer(naming(token), LABEL), /not on the label/);
  }
  assert.deepEqual(checkAnswer(naming('water', null), LABEL).perIngredient, []);
});

test('what passes has the shape that the app expects, and nothing more', () => {
  const checked = checkAnswer({ ...naming('suiker', null), reasoning: 'Hmm.' }, LABEL);
  assert.deepEqual(checked, answer({ perIngredient: [{ token: 'suiker', note: 'Kan tellen.' }] }));
  assert.deepEqual(aiAnalysisSchema.parse(checked), checked);
});

test('unknown verdicts and groups, and a summary over 600 characters, are refused', () => {
  assert.equal(checkAnswer(answer({ summary: 'a'.repeat(600) }), LABEL).summary.length, 600);
  const faults = [
    answer({ verdict: 'fine' }),
    naming('suiker', 'gluten'),
    answer({ summary: 'a'.repeat(601) }),
  ];
  for (const fault of [...faults, answer({ summary: '' }), null, []]) {
    assert.throws(() => checkAnswer(fault, LABEL), /outside the schema/);
  }
});

test('no answer calls a food safe', () => {
  const claims = [answer({ summary: 'This is Safe to eat.' }), naming('suiker', null, 'Een veilige keuze.')];
  for (const claim of claims) assert.throws(() => checkAnswer(claim, LABEL), /safety/);
  assert.ok(checkAnswer(answer({ summary: 'Safflower oil and saffron hold no FODMAPs.' }), LABEL));
});
