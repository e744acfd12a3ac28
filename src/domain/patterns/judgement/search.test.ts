import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '../../statistics';
import type { Helping } from '../exposures';
import { runToEnd } from '../slices';
import { CONTENT_SUBJECTS } from '../subjects';
import type { Candidate } from './candidates';
import { searchSets } from './search';

interface Search {
  /** For a content, the number of meals in which it is a guess. */
  guessed?: Record<string, number>;
  room?: number;
  /** The log posterior of these sets, where it is not the sum of their gains. */
  exceptions?: Record<string, number>;
}

/** Searches contents and dishes that each add their gain to the log posterior. */
function search(gains: Record<string, number>, { guessed = {}, room = 12, exceptions = {} }: Search = {}) {
  const keys = Object.keys(gains);
  const candidates = keys.map((key): Candidate => ({
    subject: CONTENT_SUBJECTS.find((subject) => subject.key === key) ?? { kind: 'meal', key },
    helpings: Array.from({ length: guessed[key] ?? 0 }, () => ({ chance: 0.5 }) as Helping),
    share: 1,
  }));
  const nameOf = (set: number[]) => set.map((place) => keys[place]).join('+');
  let scored = 0;
  const finalists = runToEnd(
    searchSets(candidates, room, (set) => {
      scored += 1;
      const logPosterior = exceptions[nameOf(set)] ?? sum(set.map((place) => gains[keys[place]!]!));
      return { set, logPosterior, tables: [], logAtDelay: 0 };
    }),
  );
  return { sets: finalists.map(({ set }) => nameOf(set)), scored };
}

test('the empty set comes first, and then those within six nats of the best, as many as there is room for', () => {
  const gains = { lactose: 20, coffee: -5, spicy: -7 };
  assert.deepEqual(search(gains).sets, ['', 'lactose', 'lactose+coffee']);
  assert.deepEqual(search(gains, { room: 1 }).sets, ['', 'lactose']);
});

test('a trigger is dropped again when later ones explain more without it', () => {
  const exceptions = { 'Pizza+GOS': 31, 'Pizza+lactose': 30, 'Pizza+GOS+lactose': 32, 'GOS+lactose': 40 };
  assert.deepEqual(search({ Pizza: 20, GOS: 1, lactose: 1 }, { exceptions }).sets, ['', 'GOS+lactose']);
});

test('a food and its group are never in one set', () => {
  assert.deepEqual(search({ fructans: 10, wheat: 12 }).sets, ['', 'wheat', 'fructans']);
});

test('the search ends after ten steps, however many sets are equally likely', () => {
  const gains = Object.fromEntries([...'ABCDEFGHIJ'].map((dish) => [dish, 0]));
  assert.ok(search(gains).scored <= 1 + 10 * 10);
});

test('a guessed content challenges alone, beside the leading contents and in the place of each, without dishes', () => {
  const { sets } = search({ lactose: 20, coffee: 20, Stew: 20, GOS: -8 }, { guessed: { GOS: 4 } });
  assert.deepEqual(sets, [
    '',
    'lactose+coffee+Stew',
    'GOS',
    'lactose+coffee+GOS',
    'coffee+GOS',
    'lactose+GOS',
  ]);
});

test('only the two contents that are guessed most challenge, and fructans leave that to their foods', () => {
  const guessed = { fructans: 9, GOS: 2, wheat: 4, lactose: 3 };
  const { sets } = search({ fructans: -8, GOS: -8, wheat: -8, lactose: -8 }, { guessed });
  assert.deepEqual(sets, ['', 'wheat', 'lactose']);
});

test('a content that is certain, or more than nine nats behind, does not challenge', () => {
  assert.deepEqual(search({ GOS: -8, wheat: -10 }, { guessed: { wheat: 4 } }).sets, ['']);
});
