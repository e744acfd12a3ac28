import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aScan } from '../../testing/builders';
import { dishTaught, mealsAnswered } from './dishAnswers';
import type { RememberedDish } from './entries';
import { contentsOf, likelyConstituents } from './mealContents';
import {
  answered,
  answersGiven,
  asksAboutOnion,
  BLANK_MEAL,
  completedWith,
  draftOfMeal,
  draftToRepeat,
  factsOf,
  linkedTo,
  unlinked,
  type MealDraft,
} from './mealDraft';

const named = (mealName: string, draft: MealDraft = BLANK_MEAL) => ({ ...draft, mealName });
const chancesOf = (draft: MealDraft, dishes: RememberedDish[] = []) =>
  contentsOf(factsOf(draft, dishes)).chances;
const likely = (draft: MealDraft, dishes: RememberedDish[] = []) =>
  likelyConstituents(chancesOf(draft, dishes));
const stew = aMeal({ mealName: 'Chicken stew', answers: { 'onion-garlic': true, lactose: true } });
const noOnion = [{ mealName: 'Chicken stew', answers: { 'onion-garlic': false } }];

test('a meal that is renamed to another food keeps nothing of the old one', () => {
  const fromFirstRelease = aMeal({ mealName: 'Chicken stew', groups: ['fructans'], foodIds: ['onion'] });
  const tapped = answered(named('Chicken stew'), [], 'onion-garlic', true);
  for (const draft of [draftOfMeal(stew), draftOfMeal(fromFirstRelease), tapped]) {
    assert.deepEqual(likely(named('Water', draft)), []);
    assert.deepEqual(answersGiven(named('Water', draft)), {});
  }
});

test('a name that is mended or added to keeps its answers, but a "no" hides nothing new', () => {
  for (const name of ['Chicken stews', 'chiken stew', 'Big chicken stew with rice']) {
    assert.deepEqual(factsOf(named(name, draftOfMeal(stew)), []).answers, stew.answers, name);
  }
  assert.deepEqual(likely(named('Chicken stew, no onion', draftOfMeal(stew))), ['lactose']);
  const soup = answered(named('Soup'), [], 'onion-garlic', false);
  assert.deepEqual(likely(named('Soup with rice', soup)), []);
  assert.deepEqual(likely(named('Soup with garlic', soup)), ['onion-garlic']);
  const none = answered(named('Yoghurt'), [], 'lactose', false);
  assert.deepEqual(likely(named('Yoghurt with cake', none)), ['wheat', 'fatty']);
});

test('a remembered dish counts for a typed name and a repeat, but not for a stored meal', () => {
  assert.deepEqual(likely(named(' CHICKEN  stew'), noOnion), []);
  assert.deepEqual(likely(draftToRepeat(stew, noOnion), noOnion), []);
  assert.deepEqual(likely(draftToRepeat(stew, [])), ['onion-garlic', 'lactose']);
  assert.deepEqual(likely(draftOfMeal(stew), noOnion), ['onion-garlic', 'lactose']);
});

test('unticking the last chip says that the meal holds none, and answering the question alone does not', () => {
  const holdsNone = (draft: MealDraft) => Object.values(chancesOf(draft)).every((chance) => chance === 0);
  const noLentils = answered(named('Lentil soup'), [], 'GOS', false);
  assert.equal(holdsNone(noLentils), false);
  assert.equal(holdsNone(answered(noLentils, [], 'onion-garlic', false)), true);
  assert.equal(holdsNone(answered(named('Onion soup'), [], 'onion-garlic', false)), true);
  assert.equal(holdsNone(answered(named('Soup'), [], 'onion-garlic', false)), false);
});

test('the question is asked only of an open recipe without a list', () => {
  const asks = ['Stew', 'Qwzx', 'Onion soup', 'Apple', 'Stew zonder ui en knoflook'].map((name) =>
    asksAboutOnion(named(name)),
  );
  assert.deepEqual(asks, [true, true, false, false, false]);
  assert.equal(asksAboutOnion(linkedTo(named('Stew'), aScan(), 'Rice')), false);
});

test('a dish learns what was tapped and nothing else, and forgets an answer that is taken back', () => {
  const edited = answered(draftOfMeal(stew), noOnion, 'spicy', true);
  const taught = dishTaught(noOnion, { mealName: 'Chicken stew', answers: answersGiven(edited) });
  assert.deepEqual(taught.answers, { 'onion-garlic': false, spicy: true });

  const unsure = answered(named('Chicken stew'), noOnion, 'onion-garlic', undefined);
  assert.deepEqual(factsOf(unsure, noOnion).answers, {});
  assert.deepEqual(
    dishTaught(noOnion, { mealName: 'Chicken stew', answers: answersGiven(unsure) }).answers,
    {},
  );
});

test('an answer goes to the earlier meals that have no answer or scan of their own', () => {
  const open = aMeal({ answers: { spicy: true } });
  assert.deepEqual(mealsAnswered([stew, open, aMeal({ scanId: 'scan' })], { 'onion-garlic': false }), [
    { ...open, answers: { spicy: true, 'onion-garlic': false } },
  ]);
  assert.deepEqual(mealsAnswered([open], { 'onion-garlic': undefined }), []);
});

test('a scan says what the meal holds under any name, teaches no dish, and takes its own name along', () => {
  const linked = linkedTo(BLANK_MEAL, aScan({ ingredientsText: 'milk, sugar' }), 'Custard');
  assert.deepEqual(likely(named('Chicken stew', linked), noOnion), ['lactose']);
  assert.deepEqual(answersGiven(answered(linked, [], 'wheat', true)), {});
  assert.deepEqual(unlinked(linked, 'Custard'), BLANK_MEAL);
  assert.deepEqual(unlinked(named('Dessert', linked), 'Custard'), named('Dessert'));
});

test('a suggestion keeps a portion that was chosen, and otherwise brings its own', () => {
  const suggestion = draftOfMeal({ ...stew, portion: 'large' });
  assert.equal(completedWith({ ...BLANK_MEAL, portion: 'small' }, suggestion).portion, 'small');
  assert.equal(completedWith(BLANK_MEAL, suggestion).portion, 'large');
});
