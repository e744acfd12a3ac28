import { act, screen, waitFor, within } from '@testing-library/react-native';
import { saveEnteredList } from '../../../actions/scan/enterList';
import { scanBarcode } from '../../../actions/scan/scanBarcode';
import { removeScan } from '../../../actions/scan/scans';
import type { Barcode } from '../../../domain/barcodes/barcode';
import { readLabel } from '../../../domain/labels/readLabel';
import { samplesAmong, type FoundProduct } from '../../../domain/scan/productLookup';
import { assess } from '../../../domain/scoring/assess';
import { levelsOf } from '../../../domain/scoring/tolerances';
import { stringsIn } from '../../../i18n/strings';
import { bundledLookup, bundledProducts } from '../../../services/products/bundledProducts';
import { dismissMessage } from '../../../stores/overlays';
import { aScan } from '../../../testing/builders';
import { runningCamera } from '../../../testing/cameraStandIn';
import { setOnline } from '../../../testing/networkStandIn';
import { launchApp, openScreen, renderApp, setDiskFull, tap } from '../../../testing/renderApp';
import { storedRows } from '../../../testing/storedRows';

const CODE: Barcode = { key: '09529999999993', kind: 'product' };
const SOUP = { productName: 'Soup', ingredientsText: 'water, onion' };
const aPendingScan = () =>
  aScan({ barcode: CODE.key, source: 'barcode', status: 'pending', ingredientsText: '' });

const findBundled = bundledLookup.find;
const find = jest.spyOn(bundledLookup, 'find');
const storedScans = () => storedRows('scans');
const pause = (milliseconds = 50) => act(() => new Promise((resolve) => setTimeout(resolve, milliseconds)));

async function scan(barcode = CODE) {
  const scanId = await act(() => scanBarcode(barcode));
  openScreen('ScanResult', { scanId });
}

/** Makes lookups wait, and gives the function that answers them. */
function holdLookups() {
  let answer: (product: FoundProduct) => void;
  find.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  return async () => {
    answer(SOUP);
    await pause();
  };
}

beforeEach(() => {
  setOnline(true);
  find.mockReset().mockResolvedValue(SOUP);
});

test('offline, twenty reads make one pending scan and ask no lookup', async () => {
  setOnline(false);
  await renderApp();
  const ids = await act(() => Promise.all(Array.from({ length: 20 }, () => scanBarcode(CODE))));
  expect(new Set(ids).size).toBe(1);
  expect(await storedScans()).toMatchObject([{ status: 'pending' }]);
  expect(find).not.toHaveBeenCalled();

  act(() => setOnline(true));
  expect(await screen.findByText('Soup was looked up, and has a verdict.')).toBeTruthy();
  expect(await storedScans()).toMatchObject([{ id: ids[0], status: 'ready', ...SOUP }]);
});

test('a name without ingredients is kept, and the list is asked for', async () => {
  find.mockResolvedValue({ productName: 'Muffin', ingredientsText: ' ' });
  await renderApp();
  await scan();
  expect(await screen.findByText('Only the ingredient list is missing')).toBeTruthy();
  await tap('Type the list');
  expect(await screen.findByDisplayValue('Muffin')).toBeTruthy();
});

test('a lookup that throws leaves the scan pending, and can be asked again', async () => {
  find.mockRejectedValue(new Error('down'));
  await renderApp();
  await scan();
  await pause();
  await tap('Look up again');
  expect(await screen.findByText('Still no answer. The scan stays saved.')).toBeTruthy();
  expect(await storedScans()).toMatchObject([{ status: 'pending' }]);

  find.mockResolvedValue(SOUP);
  await pause(500);
  await tap('Look up again');
  expect(await screen.findByTestId('verdict')).toBeTruthy();
});

test('a slow lookup opens the scan without waiting, and fills it in', async () => {
  const answer = holdLookups();
  await renderApp();
  await scan();
  expect(await screen.findByText('Looking it up…')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Photograph the ingredient list' })).toBeTruthy();
  await answer();
  expect(await screen.findByTestId('verdict')).toBeTruthy();
  expect(await screen.findByText('Soup was looked up, and has a verdict.')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
  expect(find).toHaveBeenCalledTimes(1);
});

test('an answer that takes over 5 s leaves the scan pending', async () => {
  const answer = holdLookups();
  await renderApp();
  await scan();
  expect(await screen.findByText(/The lookup didn't answer/, {}, { timeout: 15_000 })).toBeTruthy();
  await answer();
  expect(await storedScans()).toMatchObject([{ status: 'pending' }]);
});

test('an answer never overwrites a list that was entered meanwhile', async () => {
  const answer = holdLookups();
  const pending = aPendingScan();
  await renderApp({ data: { scans: [pending] } });
  await waitFor(() => expect(find).toHaveBeenCalled());
  await act(() =>
    saveEnteredList({ text: 'rice', wasCut: false, productName: 'Mine', source: 'ocr', scan: pending }),
  );
  await answer();
  expect(await storedScans()).toMatchObject([{ productName: 'Mine', ingredientsText: 'rice' }]);
});

test('an answer never revives a deleted scan, and undo queues it again', async () => {
  const answer = holdLookups();
  const pending = aPendingScan();
  await renderApp({ data: { scans: [pending] } });
  await waitFor(() => expect(find).toHaveBeenCalled());
  await act(() => removeScan(pending));
  await answer();
  expect(await storedScans()).toEqual([]);

  await tap('Undo');
  expect(await screen.findByText('Soup was looked up, and has a verdict.')).toBeTruthy();
});

test('news of a lookup waits for an undo to pass', async () => {
  setOnline(false);
  const other = aScan();
  await renderApp({ data: { scans: [aPendingScan(), other] } });
  await act(() => removeScan(other));
  act(() => setOnline(true));
  await waitFor(async () => expect(await storedScans()).toMatchObject([{ status: 'ready' }]));
  await pause();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeTruthy();
  act(dismissMessage);
  expect(await screen.findByText('Soup was looked up, and has a verdict.')).toBeTruthy();
});

test('an answer that cannot be stored stays in the queue', async () => {
  setOnline(false);
  await renderApp({ data: { scans: [aPendingScan()] } });
  await setDiskFull(true);
  act(() => setOnline(true));
  await waitFor(() => expect(find).toHaveBeenCalled());
  await pause();
  expect(await storedScans()).toMatchObject([{ status: 'pending' }]);

  await setDiskFull(false);
  act(() => setOnline(true));
  expect(await screen.findByText('Soup was looked up, and has a verdict.')).toBeTruthy();
});

test.each([true, false])("a shop's code is never looked up or queued (online: %s)", async (online) => {
  setOnline(online);
  await renderApp();
  await scan({ key: '02112345002507', kind: 'inShop' });
  expect(await screen.findByText("A shop's own barcode")).toBeTruthy();
  expect(find).not.toHaveBeenCalled();
});

test('on reconnection, a new scan is stored ahead of a long queue, which is told of once', async () => {
  setOnline(false);
  const scans = Array.from({ length: 500 }, (_, index) => ({
    ...aPendingScan(),
    barcode: String(9_521_000_000_000 + index).padStart(14, '0'),
  }));
  await renderApp({ data: { scans } });
  await pause(500);
  let waitingThen = 0;
  await act(async () => {
    const asked = new Promise<void>((resolve) => find.mockImplementation(async () => (resolve(), SOUP)));
    setOnline(true);
    await asked;
    await scanBarcode(CODE);
    waitingThen = (await storedScans()).filter(({ status }) => status === 'pending').length;
  });
  expect(waitingThen).toBeGreaterThan(400);
  expect(
    await screen.findByText('500 lookups finished, each with a verdict.', {}, { timeout: 30_000 }),
  ).toBeTruthy();
});

test('the queue survives a restart, and resolves at launch', async () => {
  const unknown: Barcode = { key: '00036000291452', kind: 'product' };
  find.mockResolvedValueOnce(SOUP).mockResolvedValue(null);
  setOnline(false);
  await renderApp();
  for (const barcode of [CODE, unknown, CODE]) await act(() => scanBarcode(barcode));
  screen.unmount();
  setOnline(true);
  await launchApp();
  await screen.findByText('2 lookups finished: 1 with a verdict, 1 still without a list.');
  await tap('View');
  await waitFor(() => expect(within(screen.getByTestId('history')).getAllByRole('button')).toHaveLength(2));
});

test('a newcomer can try a sample', async () => {
  const { productName = '', ingredientsText = '' } = samplesAmong(bundledProducts(), 'en')[0]!;
  const { verdict } = assess(readLabel(ingredientsText), levelsOf([]));
  find.mockImplementation(findBundled);
  await renderApp();
  await runningCamera();
  await tap('Try a sample');
  const sheetIntro = await screen.findByText(/to see what a scan shows/);
  await tap(productName);
  const card = within(await screen.findByTestId('verdict'));
  expect(card.getByText(stringsIn('en').common.verdicts[verdict])).toBeTruthy();
  expect(sheetIntro).not.toBeOnTheScreen();
});
