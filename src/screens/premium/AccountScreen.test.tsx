import { act, fireEvent, screen } from '@testing-library/react-native';
import { readAccount, storeSession } from '../../actions/premium/account';
import { deleteServerAccount } from '../../actions/premium/accountRemoval';
import { installFakeBackend, type FakeResult } from '../../testing/fakeBackend';
import { openScreen, renderApp, tap } from '../../testing/renderApp';
import { secrets } from '../../testing/secureStoreStandIn';

jest.mock('../../config/backend', () => ({ BACKEND_URL: 'https://backend.test' }));

async function openAccount({ signedIn = false } = {}) {
  await renderApp();
  if (signedIn) await storeSession({ token: 'token', userId: 'user-1', email: 'anna@example.com' });
  await openScreen('Account');
  return installFakeBackend();
}

async function fillIn(email: string, password: string) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
}

beforeEach(() => secrets.clear());

test('registers with a tidied address, and keeps the token in the secure store', async () => {
  const backend = await openAccount();
  await fillIn(' Anna@Example.com ', 'long enough');
  await tap('Create account');
  await tap('Profile', 'tab');

  expect(await screen.findByText('anna@example.com')).toBeTruthy();
  expect(backend.requests).toMatchObject([
    { call: 'POST /auth/register', body: { email: 'anna@example.com', password: 'long enough' } },
  ]);
  expect([...secrets.values()]).toEqual(['fresh-token']);
});

test('names what is wrong beside each field, and sends nothing', async () => {
  const backend = await openAccount();
  await fillIn('anna', 'short');
  await tap('Create account');
  expect(await screen.findByText(/an address such as/)).toBeTruthy();
  expect(screen.getByText('A password has 8 to 200 characters.')).toBeTruthy();
  expect(backend.calls()).toEqual([]);
});

test.each<[FakeResult, RegExp, number]>([
  [401, /password is wrong/, 1],
  ['timeout', /took too long/, 1],
  ['offline', /Check your connection/, 2],
])('a sign-in that ends in %s says so and keeps what was typed', async (result, message, tries) => {
  const backend = await openAccount();
  backend.results['POST /auth/login'] = result;
  await tap('Sign in', 'radio');
  await fillIn('anna@example.com', 'long enough');
  await tap('Sign in');

  expect(await screen.findByText(message, {}, { timeout: 10_000 })).toBeTruthy();
  expect(screen.getByDisplayValue('long enough')).toBeTruthy();
  expect(backend.calls()).toHaveLength(tries);
});

test('signing out does not wait for the server', async () => {
  const backend = await openAccount({ signedIn: true });
  backend.results['POST /auth/logout'] = new Promise(() => {});
  await tap('Sign out');

  expect(await screen.findByDisplayValue('anna@example.com')).toBeTruthy();
  expect(backend.requests[0]?.config.headers.Authorization).toBe('Bearer token');
  expect(secrets.size).toBe(0);
});

test('a token left from an earlier install signs nobody in', async () => {
  secrets.set('sessionToken', 'left behind');
  await openAccount();
  expect(await screen.findByLabelText('Email address')).toBeTruthy();
  expect(await deleteServerAccount()).toBe('noAccount');
});

test.each<[FakeResult, string, boolean | undefined]>([
  [200, 'deleted', undefined],
  [401, 'signInNeeded', false],
  ['offline', 'unconfirmed', true],
  ['wifiLoginPage', 'unconfirmed', true],
])('deleting the account on %s gives %s', async (result, outcome, stillSignedIn) => {
  const backend = await openAccount({ signedIn: true });
  backend.results['DELETE /me'] = result;
  expect(await act(deleteServerAccount)).toBe(outcome);
  expect((await readAccount())?.signedIn).toBe(stillSignedIn);
  expect(secrets.size).toBe(stillSignedIn ? 1 : 0);
});
