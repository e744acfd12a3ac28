import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote, aStress, aSymptom } from '../../testing/builders';
import { momentAt } from '../../testing/moments';
import { NO_SYMPTOMS, UNRATED, type EntryType } from './entries';
import {
  dishAnswersOf,
  draftOfEntries,
  eatenAgain,
  entriesOfDraft,
  entryDraftSchema,
  hasInputForOtherType,
  newDraft,
  type EntryDraft,
} from './entryDraft';
import { answered, BLANK_MEAL, factsOf, type MealDraft } from './mealDraft';
import { groupMeals } from './meals';

const now = momentAt('2027-01-13T10:15');
const draft = (type: EntryType, fields: Partial<EntryDraft> = {}) => ({ ...newDraft(type, now), ...fields });
const meal = (mealName: string, fields: Partial<MealDraft> = {}) => ({ ...BLANK_MEAL, mealName, ...fields });
const withGarlic = (food: MealDraft) => answered(food, factsOf(food, []), { 'onion-garlic': true });

const problems = (value: EntryDraft, storedAt?: number) =>
  entryDraftSchema(() => now.at, storedAt)
    .safeParse(value)
    .error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? [];

test('the future is refused, except for the time that an entry already had', () => {
  const moment = { ...now, at: now.at + 1 };
  assert.deepEqual(problems(draft('stress')), []);
  assert.deepEqual(problems(draft('stress', { moment })), ['moment future']);
  assert.deepEqual(problems(draft('stress', { moment }), moment.at), []);
});

test('a note needs text, of at most 1,000 characters', () => {
  assert.deepEqual(problems(draft('note', { text: ' \n' })), ['text textMissing']);
  assert.deepEqual(problems(draft('note', { text: 'a'.repeat(1000) })), []);
  assert.deepEqual(problems(draft('stress', { text: 'a'.repeat(1001) })), ['text textTooLong']);
});

test('a symptom entry needs ratings, a stool form or a note', () => {
  assert.deepEqual(problems(draft('symptom')), ['ratings nothingRated']);
  for (const fields of [{ ratings: NO_SYMPTOMS }, { stoolForm: 4 }, { text: 'Nausea' }]) {
    assert.deepEqual(problems(draft('symptom', fields)), []);
  }
});

test('each food needs a name; one that was never filled in is dropped', () => {
  assert.deepEqual(problems(draft('meal')), ['meals.0 nameMissing']);
  assert.deepEqual(problems(draft('meal', { meals: [meal('Rice'), BLANK_MEAL] })), []);
  assert.deepEqual(problems(draft('meal', { meals: [meal('Rice'), meal(' ', { scanId: 'scan' })] })), [
    'meals.1 nameMissing',
  ]);
  assert.deepEqual(problems(draft('meal', { meals: [meal('a'.repeat(201))] })), ['meals.0 nameTooLong']);
});

test('an entry comes out of the form as it went in', () => {
  const tokyo = momentAt('2027-01-11T08:30:12.345+09:00');
  const entries = [
    aMeal({
      ...tokyo,
      scanId: 'gone',
      groups: ['GOS'],
      doubtfulGroups: ['GOS'],
      foodIds: ['retired'],
      text: 'Out',
    }),
    aMeal({ ...tokyo, mealName: 'uiensoep', portion: 'large' }),
    aSymptom({ ...tokyo, ...UNRATED, stoolForm: 6 }),
    aSymptom({ ...tokyo, ...UNRATED, pain: 3 }),
    aStress({ ...tokyo, stressLevel: 0 }),
    aNote(tokyo),
  ];
  for (const entry of entries) {
    assert.deepEqual(entriesOfDraft(draftOfEntries([entry])!, [entry.id], []), [entry]);
    assert.equal(hasInputForOtherType(draftOfEntries([entry])!), false);
  }
});

test('several foods become one meal, with the note on the first', () => {
  const dinner = draft('meal', {
    meals: [meal(' Rice '), BLANK_MEAL, meal('Qwzx')],
    text: 'At home',
  });
  const entries = entriesOfDraft(dinner, ['a', 'b', 'c'], []).filter((entry) => entry.type === 'meal');
  assert.deepEqual(
    entries.map(({ id, mealId, at, mealName, text }) => [id, mealId, at, mealName, text]),
    [
      ['a', 'a', now.at, 'Rice', 'At home'],
      ['b', 'a', now.at, 'Qwzx', ''],
    ],
  );
});

test('a meal is moved and eaten again with all its foods, and only the move keeps its note', () => {
  const foods = [
    aMeal({ mealId: 'm', text: 'Out' }),
    aMeal({ mealId: 'm', mealName: 'Tea', portion: 'small' }),
  ];
  const ids = foods.map(({ id }) => id);
  assert.deepEqual(
    entriesOfDraft({ ...draftOfEntries(foods)!, moment: now }, ids, []),
    foods.map((food) => ({ ...food, ...now })),
  );
  assert.deepEqual(
    eatenAgain(groupMeals(foods)[0]!, now, ['a', 'b'], []),
    foods.map((food, index) => ({ ...food, ...now, id: 'ab'[index], mealId: 'a', text: '' })),
  );
});

test('only corrected dishes without a scan are remembered', () => {
  const meals = [meal('uiensoep'), withGarlic(meal('Qwzx')), withGarlic(meal('Sauce', { scanId: 'scan' }))];
  assert.deepEqual(dishAnswersOf(draft('meal', { meals })), [
    { mealName: 'Qwzx', answers: { 'onion-garlic': true }, appliesToEarlier: false },
  ]);
  assert.deepEqual(dishAnswersOf(draft('note', { meals })), []);
  assert.equal(hasInputForOtherType(draft('note', { meals })), true);
});

test('a note needs no text when it has a tag, and keeps its tags through an edit', () => {
  const note = aNote({ text: '', tags: ['period'] });
  const draft = draftOfEntries([note])!;
  assert.ok(entryDraftSchema(Date.now).safeParse(draft).success);
  assert.deepEqual(entriesOfDraft(draft, [note.id], []), [note]);
  assert.ok(hasInputForOtherType({ ...draft, type: 'stress' }));
});
