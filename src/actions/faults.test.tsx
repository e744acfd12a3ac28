import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { replaceUserData, selectUserData } from '../db/allData';
import { read } from '../db/connection';
import { switchLocalBilling } from '../services/billing/localBilling';
import { showDiaryDay, useDiaryDay } from '../stores/diaryDay';
import { checkEntitlement } from '../stores/entitlement';
import { useOverlays } from '../stores/overlays';
import { useTolerances } from '../stores/tolerances';
import { aBackup, aScan } from '../testing/builders';
import { installFakeBackend, type FakeResult } from '../testing/fakeBackend';
import { openScreen, renderApp, setDiskFull, tap } from '../testing/renderApp';
import { secrets } from '../testing/secureStoreStandIn';
import { aUsedPhone } from '../testing/usedPhone';
import { removeEntry } from './diary/changeDiary';
import { readAccount, signIn, storeSession } from './premium/account';
import { replaceStoredData } from './profile/replaceStoredData';
import { wipePhone } from './profile/wipePhone';
import { removeScan, saveAiResult } from './scan/scans';
import { forgetProduct } from './scan/taughtProducts';
import { setTolerance } from './tolerances/setTolerance';

jest.mock('../config/backend', () => ({ BACKEND_URL: 'https://backend.test' }));
jest.mock('../services/files/files', () => ({ deleteTemporaryFiles: () => undefined }));

const HOUR = 3_600_000;
const phone = aUsedPhone({ entries: 8, scans: 2 });
const stored = async () => ({ ...phone, ...(await read(selectUserData)) });
const EMPTY = aBackup({ exportedAt: phone.exportedAt });

afterEach(() => void jest.spyOn(Date, 'now').mockRestore());

test.each([
  ['an entry', () => removeEntry(phone.entries[0]!.id)],
  ['a scan', () => removeScan(phone.scans[0]!)],
  ['a product', () => forgetProduct(phone.taughtProducts[0]!)],
])('undoing the removal of %s on a full disk stays on offer', async (_, remove) => {
  await renderApp({ data: phone });
  await act(remove);
  await setDiskFull(true);
  await tap('Undo');
  await screen.findByText(/couldn't be saved/);
  await setDiskFull(false);
  await act(async () => useOverlays.getState().message?.action?.run());
  expect(await stored()).toEqual(phone);
});

test('undo brings a scan back as it was stored, not as it was last shown', async () => {
  const [, scan] = phone.scans;
  const aiResult = phone.scans[0]!.aiResult!;
  await renderApp({ data: phone });
  await act(() => saveAiResult(scan!.ingredientsText, aiResult));
  await act(() => removeScan(scan!));
  await tap('Undo');
  expect((await stored()).scans[1]).toEqual({ ...scan, aiResult });
});

test('a tolerance that is stored just after one that failed is the one shown', async () => {
  await renderApp();
  await act(() =>
    Promise.allSettled([
      setDiskFull(true),
      setTolerance({ kind: 'group', key: 'GOS' }, 'avoid'),
      setDiskFull(false),
      setTolerance({ kind: 'group', key: 'lactose' }, 'avoid'),
    ]),
  );
  expect(useTolerances.getState().chosen.tolerances).toMatchObject([{ group: 'lactose' }]);
});

test('a restore takes the undo away before it writes, and turns the Diary to today', async () => {
  await renderApp({ data: phone });
  await act(() => removeScan(phone.scans[0]!));
  act(() => showDiaryDay(1));
  await act(() =>
    replaceStoredData((db) => {
      expect(useOverlays.getState().message).toBeNull();
      return replaceUserData(db, EMPTY);
    }),
  );
  expect(useDiaryDay.getState().pinnedDay).toBeNull();
  expect(await stored()).toEqual(EMPTY);
});

test('a sign-in and an AI answer that arrive after "Delete all data" leave nothing behind', async () => {
  const scan = aScan();
  await renderApp({ data: { scans: [scan] } });
  await switchLocalBilling({ subscribed: true });
  await storeSession({ token: 'token', userId: 'user-1', email: 'anna@example.com' });
  const backend = installFakeBackend();
  let answer = (_: FakeResult) => {};
  const held = new Promise<FakeResult>((resolve) => (answer = resolve));
  backend.results['POST /ai/analyse'] = backend.results['POST /auth/login'] = held;

  await openScreen('ScanResult', { scanId: scan.id });
  await tap('AI analysis');
  await tap('Send');
  await waitFor(() => expect(backend.calls()).toContain('POST /ai/analyse'));
  const signingIn = signIn('login', { email: 'anna@example.com', password: 'long enough' });
  await act(wipePhone);
  await act(() => (answer(200), signingIn));
  expect([await stored(), await readAccount(), secrets.size]).toEqual([EMPTY, null, 0]);
});

test('putting the clock back does not revive the 72 hours', async () => {
  await renderApp();
  screen.unmount();
  await switchLocalBilling({ subscribed: true });
  await checkEntitlement();
  await switchLocalBilling({ fault: 'unreachable' });
  const start = Date.now();
  const premiumAfter = async (hours: number) => {
    jest.spyOn(Date, 'now').mockReturnValue(start + hours * HOUR);
    return (await checkEntitlement()).premium;
  };
  const answers = [
    await premiumAfter(-1),
    await premiumAfter(1),
    await premiumAfter(73),
    await premiumAfter(1),
  ];
  expect(answers).toEqual([false, true, false, false]);
});

test('a second touch on the same spot does nothing on the next screen, and a later one does', async () => {
  const touch = async (name: string | RegExp, timestamp: number) => {
    const control = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(control, { nativeEvent: { timestamp, pageX: 100, pageY: 700 } }));
  };
  await renderApp({ data: phone });
  await openScreen('ScanResult', { scanId: phone.scans[0]!.id });
  await touch('Delete scan', 1000);
  await touch('Undo', 1200);
  expect((await stored()).scans).toHaveLength(1);
  await touch('Undo', 2000);
  expect(await stored()).toEqual(phone);
});
