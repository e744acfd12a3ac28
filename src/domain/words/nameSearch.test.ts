import assert from 'node:assert/strict';
import { test } from 'node:test';
import { complete, indexed } from './completion';

const NAMES = ['rode ui', 'broccoli', 'Crème fraîche', 'omega 3', '7up'].map((name) =>
  indexed({ name, rank: 0 }),
);
const found = (typed: string) => complete(typed, NAMES, 9).map(({ item }) => item.name);

test('a name is found through one slip at any place', () => {
  for (const word of ['broc', 'brocc', 'broccoli'])
    for (let at = 0; at < word.length; at++) {
      const [before, after] = [word.slice(0, at), word.slice(at + 1)];
      const swapped = before + after.slice(0, 1) + word[at] + after.slice(1);
      for (const typed of [`${before}x${after}`, `${before}x${word[at]}${after}`, swapped])
        assert.deepEqual(found(typed), ['broccoli'], typed);
    }
});

test('digits find a name, and never a place in the list', () => {
  assert.deepEqual(['7u', 'omega 3', '0123', 'fraich'].map(found), [
    ['7up'],
    ['omega 3'],
    [],
    ['Crème fraîche'],
  ]);
});
