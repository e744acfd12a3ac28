import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../labels/readLabel';
import { assess } from '../scoring/assess';
import { levelsOf, type ToleranceLevels } from '../scoring/tolerances';
import { changeBack, changeTo, NOTHING_CHOSEN, withChange, type ChosenTolerances } from './changes';
import {
  ALL_GROUPS,
  allExceptions,
  exceptionsIn,
  foodSubject,
  groupSubject,
  levelOf,
  relatedSubjects,
  subjectId,
  subjectsBehind,
  type ToleranceSubject,
} from './subjects';
import { verdictHolders } from './verdictHolders';

const ONIONS: ToleranceSubject = { kind: 'family', key: 'onion-garlic' };
const levelsIn = ({ tolerances, foodTolerances }: ChosenTolerances) => levelsOf(tolerances, foodTolerances);
const onionsAvoided = withChange(NOTHING_CHOSEN, changeTo(ONIONS, 'avoid', 1));

test('a family is one exception while its foods agree, and each food otherwise', () => {
  assert.deepEqual(exceptionsIn('fructans', levelsIn(onionsAvoided)), [ONIONS]);
  assert.deepEqual(exceptionsIn('lactose', levelsIn(onionsAvoided)), []);
  const levels = levelsIn(withChange(onionsAvoided, changeTo(foodSubject('leek'), 'unknown', 2)));
  assert.equal(levelOf(ONIONS, levels), null);
  assert.deepEqual(
    exceptionsIn('fructans', levels).map(({ key }) => key),
    ['onion', 'shallot', 'garlic', 'spring-onion'],
  );
});

test('setting all groups keeps the exceptions, and going back restores the dates', () => {
  const before = withChange(onionsAvoided, changeTo(groupSubject('GOS'), 'limited', 2));
  const after = withChange(before, changeTo(ALL_GROUPS, 'tolerates', 3));
  assert.equal(levelOf(ALL_GROUPS, levelsIn(after)), 'tolerates');
  assert.equal(levelOf(ONIONS, levelsIn(after)), 'avoid');
  assert.deepEqual(withChange(after, changeBack(ALL_GROUPS, before)), before);
});

test('a food is offered with its family and each of its groups', () => {
  const related = (id: string) => relatedSubjects(foodSubject(id)).map(subjectId);
  assert.deepEqual(related('rye'), ['food:rye', 'family:wheat', 'group:fructans']);
  assert.deepEqual(related('apple'), ['food:apple', 'group:fructose', 'group:sorbitol']);
});

test('adjusting a result starts at the exception that decides it', () => {
  const levels = levelsIn(onionsAvoided);
  const { subject, subjects } = subjectsBehind(
    assess(readLabel('rice, onion, milk'), levels).matches,
    levels,
  );
  assert.deepEqual(subject, ONIONS);
  assert.deepEqual(subjects.map(subjectId), ['group:lactose', 'group:fructans', 'family:onion-garlic']);
});

function holders(text: string, subject: ToleranceSubject, levels: Partial<ToleranceLevels>) {
  const assessment = assess(readLabel(text), { ...levelsOf([]), ...levels });
  return verdictHolders(assessment, subject).map(({ foodId, group }) => `${foodId}:${group}`);
}

test('a verdict is held by another food, by the same food’s other group, or by an exception', () => {
  assert.deepEqual(holders('milk, onion, honey', groupSubject('lactose'), { lactose: 'tolerates' }), [
    'onion:fructans',
  ]);
  assert.deepEqual(holders('apple', groupSubject('fructose'), { fructose: 'tolerates' }), ['apple:sorbitol']);
  assert.deepEqual(
    holders('wheat, onion', groupSubject('fructans'), { fructans: 'tolerates', foods: { onion: 'avoid' } }),
    ['onion:fructans'],
  );
});

test('another food is named when it only tips the balance, and none when it is up to the subject', () => {
  assert.deepEqual(holders('milk, honey', groupSubject('lactose'), { lactose: 'limited' }), [
    'honey:fructose',
  ]);
  assert.deepEqual(holders('onion, cream', groupSubject('fructans'), {}), []);
  assert.deepEqual(holders('onion, cream', foodSubject('onion'), {}), []);
});

test('every food with a level is listed once, a free one too', () => {
  const levels = levelsOf(
    [],
    ['carrot', 'apple'].map((foodId) => ({ foodId, level: 'avoid' })),
  );
  assert.deepEqual(
    allExceptions(levels).map(({ key }) => key),
    ['apple', 'carrot'],
  );
});
