import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { storeSession } from '../../actions/premium/account';
import { saveEnteredList } from '../../actions/scan/enterList';
import { removeScan } from '../../actions/scan/scans';
import { read } from '../../db/connection';
import { selectScan } from '../../db/scans';
import type { Language } from '../../domain/language';
import { switchLocalBilling } from '../../services/billing/localBilling';
import { aScan } from '../../testing/builders';
import { FAKE_ANALYSIS, installFakeBackend, type FakeResult } from '../../testing/fakeBackend';
import { openScreen, renderApp, setDiskFull, tap } from '../../testing/renderApp';
import { secrets } from '../../testing/secureStoreStandIn';

jest.mock('../../config/backend', () => ({ BACKEND_URL: 'https://backend.test' }));

const ANALYSE = 'POST /ai/analyse';
const scan = aScan({
  ingredientsText: 'garlic, zorbex fibre',
  productName: 'Dip',
  barcode: '09520000000004',
});
const storedScan = () => read((db) => selectScan(db, scan.id));
const ruleVerdict = () => within(screen.getByTestId('verdict')).getByText('Probably not suitable');

async function openResult({ signedIn = true, language = 'en' as Language } = {}) {
  await renderApp({ data: { scans: [scan] }, language });
  await switchLocalBilling({ subscribed: true });
  if (signedIn) await storeSession({ token: 'token', userId: 'user-1', email: 'anna@example.com' });
  await openScreen('ScanResult', { scanId: scan.id });
  return installFakeBackend();
}

async function analyse() {
  await tap('AI analysis');
  await tap('Send');
}

test('sends only the text, with the language in a header, and stores the advice with the scan', async () => {
  const backend = await openResult({ language: 'nl' });
  await tap('AI-analyse');
  await screen.findByText('Deze ingrediëntenlijst versturen?');
  expect(backend.calls()).toEqual([]);
  await tap('Versturen');
  await screen.findByText(FAKE_ANALYSIS.summary);

  expect(backend.calls()).toEqual(['PUT /me/entitlement', ANALYSE]);
  const { body, config } = backend.requests[1]!;
  expect(body).toEqual({ ingredientsText: scan.ingredientsText });
  expect(config.headers).toMatchObject({ 'Accept-Language': 'nl', Authorization: 'Bearer token' });
  expect(config.timeout).toBe(10_000);
  expect((await storedScan())?.aiResult).toEqual({ ...FAKE_ANALYSIS, createdAt: expect.any(Number) });
});

test("after the trial, the paywall says that subscribing doesn't bring AI analysis back", async () => {
  await renderApp();
  await switchLocalBilling({ trialEndsAt: 1, trialIsOver: true });
  await openScreen('Paywall');
  await screen.findByRole('button', { name: 'Subscribe' });
  expect(screen.getByText(/7 days per account. Subscribing doesn't extend that/)).toBeTruthy();
});

test('sends nothing when the user declines', async () => {
  const backend = await openResult();
  await tap('AI analysis');
  await tap('Cancel');
  expect(backend.calls()).toEqual([]);
});

test('one tap leads a new user through the trial, a new account and consent, to the advice', async () => {
  await renderApp({ data: { scans: [scan] } });
  await openScreen('ScanResult', { scanId: scan.id });
  const backend = installFakeBackend();
  await tap('AI analysis');
  await tap('Start free trial');
  fireEvent.changeText(await screen.findByLabelText('Email address'), 'anna@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await tap('Create account');
  await tap('Send');

  await screen.findByText(FAKE_ANALYSIS.summary);
  expect(backend.calls()).toEqual(['POST /auth/register', 'PUT /me/entitlement', ANALYSE]);
});

test('going back from signing in ends the attempt', async () => {
  const backend = await openResult({ signedIn: false });
  await tap('AI analysis');
  await screen.findByLabelText('Email address');
  await tap('Back');
  await screen.findByRole('button', { name: 'AI analysis' });
  expect(screen.queryByText('Send this ingredient list?')).toBeNull();
  expect(backend.calls()).toEqual([]);
});

test.each<[FakeResult, string | RegExp]>([
  [200, FAKE_ANALYSIS.summary],
  [500, /^AI not available now/],
])('a scan that is reopened during its analysis waits for that one, here a %s', async (result, shown) => {
  const backend = await openResult();
  let answer = (_: FakeResult) => {};
  backend.results[ANALYSE] = new Promise((resolve) => (answer = resolve));
  await analyse();
  await waitFor(() => expect(backend.calls()).toContain(ANALYSE));
  await tap('Back');
  await openScreen('ScanResult', { scanId: scan.id });
  await tap('Reading the list…');
  await act(async () => answer(result));

  await screen.findByText(shown);
  expect(backend.calls()).toEqual(['PUT /me/entitlement', ANALYSE]);
});

test.each<[FakeResult, RegExp]>([
  [401, /Sign in again/],
  [403, /doesn't know your subscription. Ask .* for anna@example.com/],
  [429, /today's 20 analyses. You get new ones at \d\d:\d\d/],
  [500, /went wrong on the server/],
  ['timeout', /took too long/],
  ['offline', /Check your connection/],
  ['wifiLoginPage', /couldn't be read/],
])(
  '%s is "AI not available now" with its reason, is not retried and leaves the verdict',
  async (result, reason) => {
    const backend = await openResult();
    backend.results[ANALYSE] = result;
    await analyse();

    expect(await screen.findByText(/^AI not available now/)).toHaveTextContent(reason);
    expect(backend.calls()).toEqual(['PUT /me/entitlement', ANALYSE]);
    expect(ruleVerdict()).toBeTruthy();
    expect(await storedScan()).toEqual(scan);
    expect(secrets.size).toBe(result === 401 ? 0 : 1);
  },
);

test('after a 401 the button leads to signing in, with the address filled in', async () => {
  const backend = await openResult();
  backend.results['PUT /me/entitlement'] = 401;
  await analyse();
  await screen.findByText(/^AI not available now/);
  await waitFor(async () => {
    await tap('Sign in');
    screen.getByDisplayValue('anna@example.com');
  });
  expect(backend.calls()).toEqual(['PUT /me/entitlement']);
});

test('editing the text drops the advice', async () => {
  await openResult();
  await analyse();
  await screen.findByText(FAKE_ANALYSIS.summary);
  expect(ruleVerdict()).toBeTruthy();

  const edited = { text: 'rice', wasCut: false, productName: '', source: 'manual' } as const;
  await act(async () => saveEnteredList({ ...edited, scan: (await storedScan())! }));
  expect(await screen.findByRole('button', { name: 'AI analysis' })).toBeTruthy();
  expect((await storedScan())?.aiResult).toBeNull();
});

test.each([
  ['edited', () => saveEnteredList({ text: 'rice', wasCut: false, productName: '', source: 'manual', scan })],
  ['deleted', () => removeScan(scan)],
])('an answer for a scan that was %s meanwhile is thrown away', async (_, change) => {
  const backend = await openResult();
  let answer = (_: FakeResult) => {};
  backend.results[ANALYSE] = new Promise((resolve) => (answer = resolve));
  await analyse();
  await waitFor(() => expect(backend.calls()).toContain(ANALYSE));
  await act(async () => void (await change()));
  const changed = await storedScan();
  await act(async () => answer(200));

  expect(await storedScan()).toEqual(changed);
  expect(screen.queryByText(FAKE_ANALYSIS.summary)).toBeNull();
});

test('advice that cannot be saved stays in view, and the user is told', async () => {
  const backend = await openResult();
  let answer = (_: FakeResult) => {};
  backend.results[ANALYSE] = new Promise((resolve) => (answer = resolve));
  await analyse();
  await waitFor(() => expect(backend.calls()).toContain(ANALYSE));
  await setDiskFull(true);
  await act(async () => answer(200));

  expect(await screen.findByText(/couldn't be saved/)).toBeTruthy();
  expect(screen.getByText(FAKE_ANALYSIS.summary)).toBeTruthy();
});
