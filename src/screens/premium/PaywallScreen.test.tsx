import { screen } from '@testing-library/react-native';
import { billing } from '../../services/billing/billing';
import { switchLocalBilling } from '../../services/billing/localBilling';
import { checkEntitlement } from '../../stores/entitlement';
import { aScan } from '../../testing/builders';
import { launchApp, openScreen, renderApp, setDiskFull, tap } from '../../testing/renderApp';

jest.mock('../../config/backend', () => ({ BACKEND_URL: null }));

const HOUR = 3_600_000;
const realNow = Date.now;
const moveClock = (ms: number) => jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ms);
const HEADLINE = 'A second look, and a calmer moment';

afterEach(() => void (Date.now = realNow));

async function openPaywall() {
  await renderApp();
  await tap('Profile', 'tab');
  await tap('Subscription. Free version');
}

test('buying starts the one trial, which ends; buying again has no end date', async () => {
  await openPaywall();
  expect(await screen.findByText('7 days free, then €3.99 a month')).toBeTruthy();
  expect(screen.getByText(/No money is charged.*no server, so Premium gives no AI/)).toBeTruthy();
  await tap('Start free trial');
  await screen.findByRole('button', { name: /^Subscription. Premium trial until/ });

  moveClock(-48 * HOUR);
  expect((await billing.getEntitlement()).premium).toBe(false);
  moveClock(166 * HOUR);
  expect((await billing.getEntitlement()).premium).toBe(true);
  moveClock(170 * HOUR);
  await tap(/^Breathing exercise/);
  expect(await screen.findByText('€3.99 a month')).toBeTruthy();
  moveClock(HOUR);
  expect((await billing.getEntitlement()).premium).toBe(false);
  await tap('Subscribe');
  // The purchase carries on to what was asked for.
  await screen.findByRole('button', { name: 'Start' });
  await tap('Back');
  await screen.findByRole('button', { name: 'Subscription. Premium is active' });

  moveClock(10_000 * HOUR);
  expect(await billing.restore()).toEqual({ premium: true, trialEndsAt: null, source: 'local' });
});

test('a refused purchase and an empty restore stay on the paywall with a message', async () => {
  await openPaywall();
  await switchLocalBilling({ fault: 'refuses' });
  await tap('Start free trial');
  expect(await screen.findByText(/purchase didn't go through/)).toBeTruthy();
  await tap('Restore purchase');
  expect(await screen.findByText(/no active subscription/)).toBeTruthy();

  expect(screen.getByText(HEADLINE)).toBeTruthy();
  expect((await billing.getEntitlement()).premium).toBe(false);
});

test('a store that cannot be reached gives a retry', async () => {
  await renderApp();
  await switchLocalBilling({ fault: 'unreachable' });
  await openScreen('Paywall');
  await screen.findByText(/store couldn't be reached/);
  await switchLocalBilling({ fault: null });
  await tap('Try again');
  expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeTruthy();
});

test('an unreachable status is honoured for 72 hours, through a restart', async () => {
  await renderApp();
  await switchLocalBilling({ subscribed: true });
  screen.unmount();
  await launchApp();
  await switchLocalBilling({ fault: 'unreachable' });

  moveClock(71 * HOUR);
  screen.unmount();
  await launchApp();
  await tap('Profile', 'tab');
  await tap(/^Breathing exercise/);
  await screen.findByRole('button', { name: 'Start' });

  moveClock(73 * HOUR);
  await tap('Start');
  expect(await screen.findByText(HEADLINE)).toBeTruthy();
});

test('an ended subscription is not revived by an outage, nor a running one lost to a full disk', async () => {
  await renderApp();
  screen.unmount();
  await switchLocalBilling({ subscribed: true });
  await checkEntitlement();
  await setDiskFull(true);
  expect((await checkEntitlement()).premium).toBe(true);

  await setDiskFull(false);
  await switchLocalBilling({ subscribed: false });
  await checkEntitlement();
  await switchLocalBilling({ fault: 'unreachable' });
  expect((await checkEntitlement()).premium).toBe(false);
});

test('a build without a server says so, for AI and for signing in', async () => {
  const scan = aScan();
  await renderApp({ data: { scans: [scan] } });
  await switchLocalBilling({ subscribed: true });
  await openScreen('ScanResult', { scanId: scan.id });
  await tap('AI analysis');
  expect(
    await screen.findByText('AI not available now. This version of the app has no server.'),
  ).toBeTruthy();

  await openScreen('Account');
  expect(await screen.findByText("Signing in isn't available")).toBeTruthy();
});
