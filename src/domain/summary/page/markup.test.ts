import assert from 'node:assert/strict';
import { test } from 'node:test';
import { markup } from './markup';

test('text stays text, in an element and in an attribute', () => {
  const text = `<b>"a" & 'b'`;
  const escaped = '&#60;b&#62;&#34;a&#34; &#38; &#39;b&#39;';
  assert.equal(markup`<p title="${text}">${[text]}</p>`.html, `<p title="${escaped}">${escaped}</p>`);
});

test('markup nests, a zero shows, and an absent part leaves nothing', () => {
  assert.equal(markup`<p>${[markup`<br>`, 0, null, false, undefined]}</p>`.html, '<p><br>0</p>');
});
