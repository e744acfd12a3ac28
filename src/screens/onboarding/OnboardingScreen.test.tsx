import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { launchApp, renderApp, setDiskFull, tap } from '../../testing/renderApp';

async function reachDisclaimer() {
  await renderApp({ onboarded: false });
  for (let slide = 0; slide < 3; slide += 1) await tap('Next');
}

test('leads through the disclaimer and tolerances to Scan, once', async () => {
  await reachDisclaimer();
  expect(screen.queryByRole('button', { name: 'Skip for now' })).toBeNull();
  await tap('I understand');
  await tap(/^Lactose/);
  await tap(/^I avoid it/, 'radio');
  await tap('Done');
  await tap('Start scanning');
  expect(await screen.findByRole('tab', { name: 'Scan', selected: true })).toBeTruthy();

  screen.unmount();
  await launchApp();
  await tap('Profile', 'tab');
  expect(await screen.findByText('1 of 6 groups set')).toBeTruthy();
});

test('an acceptance that cannot be stored is shown, and does not count', async () => {
  await reachDisclaimer();
  await setDiskFull(true);
  await tap('I understand');
  expect(await screen.findByText(/couldn't be saved/)).toBeTruthy();
  expect(screen.getByText('Before you start')).toBeTruthy();
});

test("starts in the first of the phone's languages that the app speaks", async () => {
  jest.mocked(useLocales).mockReturnValue([{ languageCode: 'fy' }, { languageCode: 'nl' }] as never);
  await renderApp({ onboarded: false });
  expect(screen.getByText('Een oordeel dat bij jou past')).toBeTruthy();
  await tap('English', 'radio');
  expect(await screen.findByText('A verdict that fits you')).toBeTruthy();
});
