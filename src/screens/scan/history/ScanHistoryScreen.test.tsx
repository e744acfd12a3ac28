import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { readHistoryPage, type HistoryPage, type HistoryPlace } from '../../../actions/scan/readHistory';
import { replaceUserData } from '../../../db/allData';
import { write } from '../../../db/connection';
import * as reader from '../../../domain/labels/readLabel';
import type { Scan } from '../../../domain/scan/scan';
import { searchesFor } from '../../../domain/scan/search';
import type { Verdict } from '../../../domain/scoring/assessment';
import { levelsOf } from '../../../domain/scoring/tolerances';
import { setTolerance } from '../../../actions/tolerances/setTolerance';
import { aBackup, aScan } from '../../../testing/builders';
import { openScreen, renderApp, setDiskFull, tap } from '../../../testing/renderApp';
import { storedRows } from '../../../testing/storedRows';

const row = (name: RegExp) => screen.findByRole('button', { name });
async function deleteByScreenReader(name: RegExp) {
  const card = await row(name);
  await act(() => fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));
}

test('only the rows in view are scored, and they follow a change of tolerance', async () => {
  const scans = Array.from({ length: 300 }, (_, age) =>
    aScan({ createdAt: 1000 - age, productName: `Soup ${age}`, ingredientsText: `garlic, water ${age}%` }),
  );
  await renderApp({ data: { scans } });
  const readLabel = jest.spyOn(reader, 'readLabel');
  openScreen('ScanHistory');
  await row(/^Soup 0, Probably not suitable/);
  expect(readLabel.mock.calls.length).toBeGreaterThan(0);
  expect(readLabel.mock.calls.length).toBeLessThan(40);

  await act(() => setTolerance({ kind: 'group', key: 'fructans' }, 'tolerates'));
  expect(await row(/^Soup 0, Suitable/)).toBeTruthy();
});

test("a screen reader's action deletes the last scan, and undo brings it back", async () => {
  await renderApp({ data: { scans: [aScan({ productName: 'Rice cakes' })] } });
  openScreen('ScanHistory');
  await deleteByScreenReader(/^Rice cakes, Suitable, Today/);
  expect(await screen.findByText('No scans yet')).toBeTruthy();
  await tap('Undo');
  expect(await row(/^Rice cakes/)).toBeTruthy();
});

test('a scan that cannot be deleted stays, with a message', async () => {
  await renderApp({ data: { scans: [aScan({ productName: 'Rice cakes' })] } });
  openScreen('ScanHistory');
  await setDiskFull(true);
  await deleteByScreenReader(/^Rice cakes/);
  await waitFor(() => expect(screen.getByText(/couldn't be saved/)).toBeTruthy());
  expect(await row(/^Rice cakes/)).toBeTruthy();
});

test('two rows deleted in a row both come back, also after a failed undo', async () => {
  await renderApp({ data: { scans: ['Soup', 'Rice', 'Jam'].map((productName) => aScan({ productName })) } });
  openScreen('ScanHistory');
  await deleteByScreenReader(/^Soup/);
  await screen.findByText('Scan deleted');
  await deleteByScreenReader(/^Rice/);
  await screen.findByText('2 items deleted');
  await setDiskFull(true);
  await tap('Undo');
  await setDiskFull(false);
  await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
  await tap('Try again');
  expect(await row(/^Soup/)).toBeTruthy();
  expect(await row(/^Rice/)).toBeTruthy();
});

const SOUP = { barcode: '09529999999993', productName: 'Soup', ingredientsText: 'water, garlic' };
const rowNames = () =>
  screen
    .queryAllByRole('button', { name: /, (Suitable|Probably)/ })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);

test('a verdict narrows History to one row a product, however far back, and deleting that row takes all its scans', async () => {
  const recent = Array.from({ length: 100 }, (_, index) => aScan({ productName: `Rice ${index}` }));
  await renderApp({
    data: { scans: [...recent, aScan({ ...SOUP, createdAt: 1 }), aScan({ ...SOUP, createdAt: 2 })] },
  });
  openScreen('ScanHistory');
  await tap('Probably not suitable', 'checkbox');
  await waitFor(() => expect(rowNames()).toEqual(['Soup']));

  await deleteByScreenReader(/^Soup/);
  await screen.findByText('All 2 scans of this product deleted');
  await screen.findByText('No products match');
  await tap('Undo');
  expect(await row(/^Soup/)).toBeTruthy();
  expect(await storedRows('scans')).toHaveLength(102);
});

const storeOnly = (scans: Scan[]) => write((db) => replaceUserData(db, aBackup({ scans })));

async function everyPage(typed: string, verdict: Verdict | null = null, signal?: AbortSignal) {
  const found: Scan[] = [];
  for (let place: HistoryPlace | null = { search: 0, after: null }; place;) {
    const narrowing = { verdict, starred: false };
    const page: HistoryPage = await readHistoryPage(
      searchesFor(typed),
      narrowing,
      levelsOf([]),
      place,
      signal,
    );
    found.push(...page.scans);
    place = page.next;
  }
  return found;
}

test('narrowing to a verdict reads on through every product, and stops when it is abandoned', async () => {
  const soups = Array.from({ length: 120 }, (_, index) =>
    aScan({ productName: `Soup ${index}`, ingredientsText: 'water, garlic' }),
  );
  const rice = aScan({ createdAt: 1, ingredientsText: 'rice' });
  await storeOnly([...soups, rice]);
  expect(await everyPage('', 'suitable')).toEqual([rice]);

  const leaving = new AbortController();
  const search = everyPage('', 'suitable', leaving.signal);
  leaving.abort();
  await expect(search).rejects.toThrow('Cancelled');
});

test('a search lists whole words first, across pages, and each scan once', async () => {
  const sweets = Array.from({ length: 45 }, () => aScan({ ingredientsText: 'suiker' }));
  const soups = Array.from({ length: 45 }, () => aScan({ createdAt: 1, ingredientsText: 'ui, suiker' }));
  await storeOnly([...sweets, ...soups]);
  expect(await everyPage('ui')).toEqual([...sweets, ...soups].reverse());
});

test('a product goes by its first ingredients until a tap renames it, and its star keeps it on the shelf', async () => {
  const scans = [1, 2].map((createdAt) =>
    aScan({ createdAt, ingredientsText: 'Ingredients: rice (95%), salt' }),
  );
  await renderApp({ data: { scans: [...scans, aScan(SOUP)] } });
  openScreen('ScanHistory');
  await tap('Starred', 'checkbox');
  await screen.findByText('No starred products yet');

  openScreen('ScanResult', { scanId: scans[0]!.id });
  await tap('Star this product', 'switch');
  await tap('Rice, salt. Rename');
  fireEvent.changeText(screen.getByLabelText('Product name'), ' Crackers ');
  await tap('Save');
  await screen.findByRole('button', { name: 'Crackers. Rename' });
  await tap('Back');
  await waitFor(() => expect(rowNames()).toEqual(['Crackers']));
  await tap('Undo');
  expect(await row(/^Rice, salt, Suitable.*Starred$/)).toBeTruthy();
});

test('without scans, History leads to Scan', async () => {
  await renderApp();
  await tap('Scan history');
  await screen.findByText('No scans yet');
  await tap('Scan a product');
  expect(await screen.findByRole('tab', { name: 'Scan', selected: true })).toBeTruthy();
});

test('History is searched by name, ingredient and barcode', async () => {
  const scans = [
    aScan({ createdAt: 3000, productName: 'Crème brûlée', ingredientsText: 'milk, sugar' }),
    aScan({ createdAt: 2000, productName: 'Rice cakes', ingredientsText: 'rice 99%, salt' }),
    aScan({ createdAt: 1000, barcode: '09529999999993', status: 'notFound', ingredientsText: '' }),
  ];
  const [dessert, rice, unknown] = [/^Crème/, /^Rice/, /^Barcode 9529999999993, Ingredient list needed/];
  const search = (typed: string) =>
    fireEvent.changeText(screen.getByLabelText('Search by name, barcode or ingredient'), typed);
  const expectRows = (...names: RegExp[]) =>
    waitFor(() => {
      const rows = within(screen.getByTestId('history')).queryAllByRole('button');
      expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual(
        names.map((name) => expect.stringMatching(name)),
      );
    });
  await renderApp({ data: { scans } });
  openScreen('ScanHistory');
  await expectRows(dessert, rice, unknown);
  for (const [typed, found] of [
    ['CREME', dessert],
    ['%', rice],
    ['9 529999 999993', unknown],
  ] as const) {
    search(typed);
    await expectRows(found);
  }
  search('_');
  await screen.findByText('No scans match your search');
  await tap('Clear search');
  for (const name of [dessert, rice, unknown]) expect(await row(name)).toBeTruthy();
});
