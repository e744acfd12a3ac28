import assert from 'node:assert/strict';
import { test } from 'node:test';
import { credentialsSchema } from './schemas';

test('an address is the same account however it is typed or pasted', () => {
  for (const typed of [
    " A.O'Neil@Example.com ",
    '\u202aa.o’neil@example.com\u202c',
    "ａ.o'neil@example.com\u200b",
  ])
    assert.equal(credentialsSchema.shape.email.parse(typed), "a.o'neil@example.com");
});
