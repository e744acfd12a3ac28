import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config';

test('by default: loopback, a SQLite file, no model and no browser origin', () => {
  const { host, database, model, allowedOrigins } = readConfig(
    { TRUSTED_PROXIES: '0', MODEL_URL: '', DATABASE_URL: '' },
    false,
  );
  assert.deepEqual([host, 'file' in database, model, allowedOrigins], ['127.0.0.1', true, null, []]);
});

test('production does not start until its proxies are counted', () => {
  for (const TRUSTED_PROXIES of [undefined, '', ' ']) {
    assert.throws(() => readConfig({ TRUSTED_PROXIES }, false), /TRUSTED_PROXIES is not set/);
  }
});

test('development stays on loopback, whatever is set', () => {
  const { host, port } = readConfig({ HOST: '0.0.0.0', PORT: '80' }, true);
  assert.deepEqual([host, port], ['127.0.0.1', 8787]);
});

test('addresses are taken with or without a closing slash', () => {
  const config = readConfig(
    {
      TRUSTED_PROXIES: '1',
      MODEL_URL: 'http://127.0.0.1:8080/v1/',
      ALLOWED_ORIGINS: 'https://a.example/, https://b.example',
    },
    false,
  );
  assert.equal(config.model?.url, 'http://127.0.0.1:8080/v1');
  assert.deepEqual(config.allowedOrigins, ['https://a.example', 'https://b.example']);
});

test('a wrong setting is named, and its value is not repeated', () => {
  assert.throws(
    () => readConfig({ DATABASE_URL: 'mysql://user:secret@db/x', PORT: 'eighty' }, false),
    ({ message }: Error) => /DATABASE_URL/.test(message) && /PORT/.test(message) && !/secret/.test(message),
  );
});
