import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLabel } from '../domain/labels/readLabel';

/** The ids of the foods found, with "?" after a guess and "^" after one before the heading. */
function foodsIn(text: string): string {
  const signs = { guessedSpelling: '?', beforeHeading: '^', doubtfulFood: '' };
  return readLabel(text)
    .foods.map(({ foodId, doubt }) => foodId + (doubt ? signs[doubt] : ''))
    .join(' ');
}

/** Tests a rule on texts, each with the foods that it must give. */
export function reads(rule: string, cases: Record<string, string>): void {
  test(rule, () => {
    assert.deepEqual(Object.fromEntries(Object.keys(cases).map((text) => [text, foodsIn(text)])), cases);
  });
}
