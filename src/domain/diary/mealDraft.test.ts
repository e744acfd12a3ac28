import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aScan } from '../../testing/builders';
import type { Content } from '../foods/contents';
import { dishTaught, mealsAnswered, mealsCorrected } from './dishAnswers';
import type { RememberedDish } from './entries';
import { contentsOf, likelyContents } from './mealContents';
import {
  answersGiven,
  BLANK_MEAL,
  completedWith,
  draftOfMeal,
  draftToRepeat,
  factsOf,
  linkedTo,
  mayHideOnion,
  unlinked,
  withOrigin,
  type MealDraft,
} from './mealDraft';
import * as taps from './mealDraft';

const answered = (draft: MealDraft, dishes: RememberedDish[], content: Content, holds?: boolean) =>
  taps.answered(draft, factsOf(draft, dishes), { [content]: holds });
const toggled = (draft: MealDraft, chip: Content) => taps.toggled(draft, factsOf(draft, []), chip);
const holdingNone = (draft: MealDraft) => taps.holdingNone(draft, factsOf(draft, []), true);
const named = (mealName: string, draft: MealDraft = BLANK_MEAL) => ({ ...draft, mealName });
const chancesOf = (draft: MealDraft, dishes: RememberedDish[] = []) =>
  contentsOf(factsOf(draft, dishes)).chances;
const likely = (draft: MealDraft, dishes: RememberedDish[] = []) => likelyContents(chancesOf(draft, dishes));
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
  for (const name of [
    'Chicken stews',
    'chiken stew',
    'Chikcen stew',
    'Chickenstew',
    'Big chicken stew with rice',
  ]) {
    assert.deepEqual(factsOf(named(name, draftOfMeal(stew)), []).answers, stew.answers, name);
  }
  assert.deepEqual(likely(named('Chicken stew, no onion', draftOfMeal(stew))), ['lactose']);
  const soup = answered(named('Soup'), [], 'onion-garlic', false);
  assert.deepEqual(likely(named('Soup with rice', soup)), []);
  assert.deepEqual(likely(named('Soup with garlic', soup)), ['onion-garlic']);
  const none = holdingNone(named('Yoghurt'));
  assert.deepEqual(likely(named('Yoghurt with cake', none)), ['wheat', 'fatty']);
});

test('another word is another dish, however few letters differ', () => {
  for (const [before, after] of [
    ['Tomato soup', 'Potato soup'],
    ['Tomato soup from Janneke', 'Potato soup from Janneke'],
    ['Beef salad', 'Beet salad'],
    ['Ham sandwich', 'Jam sandwich'],
    ['Pea salad', 'Pear salad'],
    ['Broodje kip met sla', 'Broodje vis met sla'],
  ] as const) {
    const stored = draftOfMeal(aMeal({ mealName: before, answers: { spicy: true } }));
    assert.deepEqual(factsOf(named(after, stored), []).answers, {}, after);
  }
});

test('a remembered dish counts for a typed name and a repeat, but not for a stored meal', () => {
  assert.deepEqual(likely(named(' CHICKEN  stew'), noOnion), []);
  assert.deepEqual(likely(draftToRepeat(stew, noOnion), noOnion), []);
  assert.deepEqual(likely(draftToRepeat(stew, [])), ['onion-garlic', 'lactose']);
  assert.deepEqual(likely(draftOfMeal(stew), noOnion), ['onion-garlic', 'lactose']);
});

test('a chip answers for its own content only', () => {
  const off = toggled(named('Sandwich'), 'wheat');
  assert.deepEqual(answersGiven(off), { wheat: false });
  assert.deepEqual(answersGiven(toggled(off, 'wheat')), { wheat: true });
});

test('a chip that is tapped on and off again has had no answer, but a remembered yes can become a no', () => {
  const on = toggled(named('Chicken stew'), 'coffee');
  assert.deepEqual(factsOf(toggled(on, 'coffee'), []).answers, {});
  assert.deepEqual(answersGiven(toggled(draftOfMeal(stew), 'lactose')), { lactose: false });
});

test('the onion of an open recipe can be denied, by its chip or by "None of these"', () => {
  const salad = toggled(toggled(named('Salad'), 'onion-garlic'), 'onion-garlic');
  assert.deepEqual(answersGiven(salad), { 'onion-garlic': false });
  assert.deepEqual(likely(holdingNone(draftOfMeal(stew))), []);
});

test('a dish stays bought when it is repeated or its name is mended, but not under another name', () => {
  const bought = withOrigin(named('Chicken stew'), factsOf(named('Chicken stew'), []), false);
  const repeated = draftToRepeat({ ...stew, isHomemade: false }, noOnion);
  assert.deepEqual(
    [named('Stew'), repeated, named('Chicken stews', bought), named('Soup', bought)].map(
      (draft) => factsOf(draft, noOnion).isHomemade,
    ),
    [null, false, false, null],
  );
});

test('only an open recipe without a list may hide onion', () => {
  const asks = ['Stew', 'Qwzx', 'Onion soup', 'Apple', 'Stew zonder ui en knoflook'].map((name) =>
    mayHideOnion(named(name)),
  );
  assert.deepEqual(asks, [true, true, false, false, false]);
  assert.equal(mayHideOnion(linkedTo(named('Stew'), aScan(), 'Rice')), false);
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

test('a correction reaches the meals that an earlier one reached, and can take it back', () => {
  const meals = [stew, aMeal({ answers: { 'onion-garlic': false } }), aMeal({ scanId: 'scan' })];
  const answersAfter = (holds: boolean | undefined) =>
    mealsCorrected(meals, { 'onion-garlic': holds }).map(({ answers }) => answers);
  assert.deepEqual(answersAfter(false), [{ 'onion-garlic': false, lactose: true }]);
  assert.deepEqual(answersAfter(undefined), [{ lactose: true }, {}]);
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
