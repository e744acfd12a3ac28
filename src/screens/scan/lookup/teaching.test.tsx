import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveEnteredList } from '../../../actions/scan/enterList';
import { scanBarcode } from '../../../actions/scan/scanBarcode';
import { forgetProduct } from '../../../actions/scan/taughtProducts';
import { removeScan, saveAiResult } from '../../../actions/scan/scans';
import { renameProduct } from '../../../actions/scan/shelf';
import { read } from '../../../db/connection';
import { selectScan } from '../../../db/scans';
import type { AiResult } from '../../../domain/api/schemas';
import { parseBarcode, type Barcode } from '../../../domain/barcodes/barcode';
import type { Scan, TaughtProduct } from '../../../domain/scan/scan';
import { listedIn } from '../../../domain/diary/listedContents';
import { bundledLookup } from '../../../services/products/bundledProducts';
import { useOverlays } from '../../../stores/overlays';
import { aMeal, aScan } from '../../../testing/builders';
import { setOnline } from '../../../testing/networkStandIn';
import { launchApp, openScreen, renderApp, setDiskFull, tap } from '../../../testing/renderApp';
import { storedRows } from '../../../testing/storedRows';

const KEY = '09529999999993';
const SHOP_KEY = '02112345002507';
const DAY = 86_400_000;
const LIST = {
  productName: 'Crackers',
  ingredientsText: 'rice, salt',
  textWasCut: false,
  photoShows: 'whole',
  source: 'ocr',
} as const;
const AI_RESULT: AiResult = { createdAt: 1, verdict: 'suitable', summary: 'Plain.', perIngredient: [] };

const taught = (fields: Partial<TaughtProduct> = {}) => ({
  ...LIST,
  barcode: KEY,
  confirmedAt: 1000,
  ...fields,
});
const aTaughtScan = (fields: Partial<Scan> = {}) => aScan({ ...LIST, barcode: KEY, ...fields });
const storedScans = () => storedRows('scans');
const storedProducts = () => storedRows('taughtProducts');
const enter = (scan: Scan, text: string, productName = 'Crackers') =>
  act(() =>
    saveEnteredList({
      text,
      wasCut: false,
      photoShows: scan.photoShows,
      productName,
      source: 'manual',
      scan,
      reason: 'correction',
    }),
  );

const find = jest.spyOn(bundledLookup, 'find');
beforeEach(() => find.mockReset().mockResolvedValue({ productName: 'Listed', ingredientsText: 'garlic' }));

test('a taught list comes before the lookup, until the product is forgotten', async () => {
  await renderApp({ data: { taughtProducts: [taught({ confirmedAt: Date.now() })] } });
  openScreen('ScanResult', { scanId: await act(() => scanBarcode({ key: KEY, kind: 'product' })) });
  expect(find).not.toHaveBeenCalled();
  await tap(/^From your photo, checked/);
  await tap(/^Forget this product/);
  expect(await storedProducts()).toEqual([]);

  await act(() => scanBarcode({ key: KEY, kind: 'product' }));
  expect(await storedScans()).toMatchObject([LIST, { productName: 'Listed', source: 'barcode' }]);
});

test('forgetting can be undone, and deleting a scan forgets nothing', async () => {
  const scan = aTaughtScan();
  await renderApp({ data: { scans: [scan], taughtProducts: [taught()] } });
  openScreen('ScanResult', { scanId: scan.id });
  await tap(/^From your photo/);
  await tap(/^Forget this product/);
  await tap('Undo');
  await tap('Delete scan');
  expect(await storedScans()).toEqual([]);
  expect(await storedProducts()).toEqual([taught()]);
});

test("a correction reaches the barcode's other scans, and drops their AI results", async () => {
  const scans = [1, 2, 3].map((createdAt) => aTaughtScan({ createdAt, aiResult: AI_RESULT }));
  const unrelated = aTaughtScan({ createdAt: 4, barcode: null, aiResult: AI_RESULT });
  await renderApp({ data: { scans: [...scans, unrelated], taughtProducts: [taught()] } });
  await enter(scans[0]!, 'rice, onion');

  const corrected = { ingredientsText: 'rice, onion', aiResult: null };
  expect(await storedScans()).toMatchObject([corrected, corrected, corrected, unrelated]);
  expect((await storedProducts())[0]!.confirmedAt).toBeGreaterThan(1000);
});

test('a new name keeps the AI result, and is not a check of the pack', async () => {
  const scan = aTaughtScan();
  await renderApp({ data: { scans: [scan], taughtProducts: [taught()] } });
  await act(() => saveAiResult(scan.ingredientsText, AI_RESULT));
  await enter(scan, scan.ingredientsText, 'Rice crackers');
  expect(await storedScans()).toMatchObject([{ productName: 'Rice crackers', aiResult: AI_RESULT }]);
  expect(await storedProducts()).toEqual([taught({ productName: 'Rice crackers' })]);
});

test('an AI result goes to every scan of its text, also a later one, and to no other', async () => {
  const scans = [aTaughtScan({ createdAt: 1 }), aTaughtScan({ createdAt: 2, barcode: null })];
  const other = aScan({ createdAt: 3, ingredientsText: 'rice, sugar' });
  await renderApp({ data: { scans: [...scans, other], taughtProducts: [taught()] } });
  await act(() => saveAiResult(LIST.ingredientsText, AI_RESULT));
  openScreen('ScanResult', { scanId: await act(() => scanBarcode({ key: KEY, kind: 'product' })) });
  expect(await screen.findByText(AI_RESULT.summary)).toBeTruthy();
  expect((await storedScans()).map(({ aiResult }) => aiResult)).toEqual([
    AI_RESULT,
    AI_RESULT,
    null,
    AI_RESULT,
  ]);
});

describe('a product that was eaten 200 days ago', () => {
  const OLD = { ingredientsText: 'rice, onion' };
  const NEW = { ingredientsText: 'rice, carrot' };
  const at = Date.now() - 200 * DAY;
  const product = taught({ ...OLD, confirmedAt: at });
  const old = aTaughtScan({ ...OLD, createdAt: at });
  const meal = aMeal({ at, scanId: old.id, ...listedIn(old) });
  const start = (scan = old, taughtProducts = [product]) =>
    renderApp({ data: { scans: [scan], taughtProducts, entries: [meal] } });
  const rescan = () => act(() => scanBarcode({ key: KEY, kind: 'product' }));

  async function typeNewList() {
    fireEvent.changeText(await screen.findByLabelText('Ingredients'), NEW.ingredientsText);
    await tap('Analyse');
  }

  async function changeRecipe(scanId: string) {
    openScreen('ScanResult', { scanId });
    await tap('It has changed');
    await tap('Type or paste the ingredients');
    await typeNewList();
    await screen.findByText(/No FODMAP triggers/);
  }

  test.each([
    ['a new scan', rescan],
    ['the old scan', async () => old.id],
  ])('"It has changed" on %s counts from now, and can be undone', async (_, scanId) => {
    await start();
    await changeRecipe(await scanId());
    expect(await storedScans()).toMatchObject([old, NEW]);
    expect(await storedProducts()).toMatchObject([NEW]);
    expect(await storedRows('entries')).toEqual([meal]);
    await tap('Undo');
    expect(await storedScans()).toMatchObject([old, OLD]);
    expect(await storedProducts()).toEqual([product]);
  });

  test.each([
    [/^The recipe has changed/, [OLD, NEW], ['onion', 'rice']],
    [/^The old list had a mistake/, [NEW], ['rice', 'carrot']],
  ])('an edit without a barcode asks why first: %s', async (answer, scans, foodIds) => {
    await start({ ...old, barcode: null }, []);
    openScreen('ListEditor', { scanId: old.id });
    await typeNewList();
    expect(await storedScans()).toMatchObject([OLD]);
    await tap(answer);
    expect(await storedScans()).toMatchObject(scans);
    expect(await storedRows('entries')).toMatchObject([{ scanId: old.id, foodIds }]);
  });

  test('that meal is repeated with the new recipe', async () => {
    await start();
    await changeRecipe(old.id);
    await tap('Back');
    await tap(/^Add/);
    await tap(/Lunch/);
    const scanId = (await storedScans())[1]!.id;
    expect(await storedRows('entries')).toMatchObject([meal, { scanId, foodIds: ['rice', 'carrot'] }]);
  });

  test('teaching it again after it was forgotten asks too', async () => {
    find.mockResolvedValue(null);
    await start(old, []);
    openScreen('ListEditor', { scanId: await rescan() });
    await typeNewList();
    await tap(/^The recipe has changed/);
    expect(await storedScans()).toMatchObject([old, NEW]);
  });

  test('the old recipe and the new one stay apart through corrections and undoing', async () => {
    await start();
    await changeRecipe(old.id);
    await enter((await storedScans())[1]!, 'rice, carrot, salt');
    await act(() => removeScan(old));
    await tap('Undo');
    const [current] = await storedProducts();
    await act(() => forgetProduct(current!));
    await act(async () => useOverlays.getState().message!.action!.run());
    expect((await storedScans())[0]).toEqual(old);

    await enter(old, 'rice, leek');
    expect(await storedProducts()).toEqual([current]);
    openScreen('ScanResult', { scanId: old.id });
    expect(await screen.findByText(/^An earlier list for this barcode/)).toBeTruthy();
  });
});

test("saving the lookup's list unchanged teaches nothing", async () => {
  const scan = aTaughtScan({ source: 'barcode' });
  await renderApp({ data: { scans: [scan] } });
  await enter(scan, scan.ingredientsText);
  expect(await storedProducts()).toEqual([]);
  expect(await storedScans()).toEqual([scan]);
});

test("another product under a shop's code leaves the earlier one's scans alone", async () => {
  const earlier = aTaughtScan({ barcode: SHOP_KEY, createdAt: 1 });
  await renderApp({ data: { scans: [earlier], taughtProducts: [taught({ barcode: SHOP_KEY })] } });
  const scanId = await act(() => scanBarcode({ key: SHOP_KEY, kind: 'inShop' }));
  openScreen('ScanResult', { scanId });
  await tap("No, it's something else");
  expect(await screen.findByRole('button', { name: 'Type the list' })).toBeTruthy();
  await enter((await read((db) => selectScan(db, scanId)))!, 'potato, onion', '');

  const salad = { productName: null, ingredientsText: 'potato, onion' };
  expect(await storedScans()).toMatchObject([earlier, salad]);
  expect(await storedProducts()).toMatchObject([salad]);
});

test.each([
  [179, false],
  [180, true],
])('after %i days, a look at the pack is suggested: %s', async (days, suggested) => {
  const scan = aTaughtScan();
  await renderApp({
    data: { scans: [scan], taughtProducts: [taught({ confirmedAt: Date.now() - days * DAY })] },
  });
  openScreen('ScanResult', { scanId: scan.id });
  await screen.findByText(/^From your photo/);
  expect(screen.queryByText('Worth a look at the pack') !== null).toBe(suggested);
});

test('"Still the same" renews the date, and a failed save is shown', async () => {
  const scan = aTaughtScan();
  await renderApp({ data: { scans: [scan], taughtProducts: [taught()] } });
  openScreen('ScanResult', { scanId: scan.id });
  await setDiskFull(true);
  await tap('Still the same');
  expect(await screen.findByText(/couldn't be saved/)).toBeTruthy();

  await setDiskFull(false);
  await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
  await tap('Still the same');
  expect((await storedProducts())[0]!.confirmedAt).toBeGreaterThan(Date.now() - DAY);
  await waitFor(() => expect(screen.queryByText('Worth a look at the pack')).toBeNull());
});

describe('nothing is lost or misreported', () => {
  const type = async (text: string) =>
    fireEvent.changeText(await screen.findByLabelText('Ingredients'), text);
  const scanned = async (key = KEY) => {
    const id = await act(() => scanBarcode({ key, kind: 'product' }));
    return (await read((db) => selectScan(db, id)))!;
  };

  test.each(['.', 'Ten minste houdbaar tot: zie deksel. Koel bewaren.'])(
    '"%s" replaces no list',
    async (text) => {
      const scan = aTaughtScan();
      await renderApp({ data: { scans: [scan], taughtProducts: [taught()] } });
      openScreen('ListEditor', { scanId: scan.id });
      await type(text);
      expect(screen.queryByText(/remembers this list/)).toBeNull();
      await tap('Analyse');
      expect(await screen.findByText(/the list you had is kept/)).toBeTruthy();
      expect(await storedScans()).toEqual([scan]);
      expect(await storedProducts()).toEqual([taught()]);
    },
  );

  test("a text that is no list is not taught, and leaves a forgotten product's scans alone", async () => {
    find.mockResolvedValue(null);
    const earlier = aTaughtScan({ createdAt: 1 });
    await renderApp({ data: { scans: [earlier] } });
    await enter(await scanned(), '.', '');
    expect(await storedScans()).toMatchObject([earlier, { ingredientsText: '.' }]);
    expect(await storedProducts()).toEqual([]);
  });

  test('a replacement is undone in the product and all its scans, also one made since', async () => {
    const scans = [1, 2].map((createdAt) => aTaughtScan({ createdAt, aiResult: AI_RESULT }));
    await renderApp({ data: { scans, taughtProducts: [taught()] } });
    await enter(scans[0]!, 'potato, onion');
    expect(screen.getByText('List replaced in 2 scans of this product')).toBeTruthy();
    await scanned();
    await tap('Undo');
    expect(await storedScans()).toMatchObject([...scans, LIST]);
    expect(await storedProducts()).toEqual([taught()]);
  });

  test('a replacement in a scan without a barcode is undone too', async () => {
    const scan = aScan();
    await renderApp({ data: { scans: [scan] } });
    await enter(scan, 'potato, onion');
    await tap('Undo');
    expect(await storedScans()).toEqual([scan]);
  });

  test('a forgotten product that is taught again keeps its name', async () => {
    find.mockResolvedValue(null);
    await renderApp({ data: { scans: [aTaughtScan({ createdAt: 1 })] } });
    await enter(await scanned(), 'rice, water', '');
    const named = { productName: 'Crackers', ingredientsText: 'rice, water' };
    expect(await storedScans()).toMatchObject([named, named]);
    expect(await storedProducts()).toMatchObject([named]);
  });

  test("renaming or correcting an old scan of a shop's code leaves the product that has it now", async () => {
    const old = aTaughtScan({ barcode: SHOP_KEY });
    const salad = taught({ barcode: SHOP_KEY, productName: 'Salad', ingredientsText: 'potato, onion' });
    await renderApp({ data: { scans: [old], taughtProducts: [salad] } });
    await enter(old, old.ingredientsText, 'Rice');
    await enter(old, 'rice, sugar', 'Rice');
    expect(await storedScans()).toMatchObject([{ productName: 'Rice', ingredientsText: 'rice, sugar' }]);
    expect(await storedProducts()).toEqual([salad]);
  });

  test("Analyse on a forgotten product's unchanged list remembers it, as it says", async () => {
    const scan = aTaughtScan();
    await renderApp({ data: { scans: [scan] } });
    openScreen('ListEditor', { scanId: scan.id });
    await screen.findByText(/remembers this list/);
    await tap('Analyse');
    expect(await storedProducts()).toMatchObject([LIST]);
  });

  test('a renamed sample stays a sample, keeps that name, and no list is said to have changed', async () => {
    await renderApp();
    await scanned();
    const scan = await scanned();
    await enter(scan, scan.ingredientsText, 'Mine');
    expect(useOverlays.getState().message).toBeNull();
    await scanned();
    expect(await storedScans()).toMatchObject(Array(3).fill({ productName: 'Mine', source: 'barcode' }));
    expect(await storedProducts()).toEqual([]);
  });

  test('eight typed digits find the product that the camera read as an EAN-8', async () => {
    await renderApp({ data: { taughtProducts: [taught({ barcode: '00000001234565' })] } });
    await act(() => scanBarcode(parseBarcode('01234565') as Barcode));
    expect(await storedScans()).toMatchObject([{ ...LIST, barcode: '00000001234565' }]);
  });
});

test('a tap on the name renames the remembered product, and remembers no forgotten one', async () => {
  const [known, forgotten] = [aTaughtScan({ createdAt: 1 }), aTaughtScan({ barcode: '00036000291452' })];
  await renderApp({ data: { scans: [known, forgotten], taughtProducts: [taught()] } });
  for (const scan of [known, forgotten]) await act(() => renameProduct(scan, 'Thins'));
  expect(await storedScans()).toEqual([known, forgotten].map((scan) => ({ ...scan, productName: 'Thins' })));
  expect(await storedProducts()).toEqual([taught({ productName: 'Thins' })]);
});

describe('from a typed barcode', () => {
  const heading = (name: string) => screen.findByRole('heading', { name });
  const badge = (name: string) => screen.findByRole('img', { name });

  async function typeBarcode(digits: string) {
    fireEvent.changeText(await screen.findByLabelText('Type a barcode or a food'), digits);
    await tap('Look up');
  }

  async function typeList(text: string, name?: string) {
    fireEvent.changeText(await screen.findByLabelText('Ingredients'), text);
    if (name) fireEvent.changeText(screen.getByLabelText('Product name (optional)'), name);
    await tap('Analyse');
    await screen.findByTestId('verdict');
  }

  afterEach(() => act(() => setOnline(true)));

  test('a taught product answers offline after a restart, can be corrected, and can be forgotten', async () => {
    await renderApp();
    find.mockResolvedValue(null);
    await typeBarcode('9529999999993');
    await tap('Type the list');
    await typeList('rice, salt', 'Crackers');
    screen.unmount();
    setOnline(false);
    await launchApp();
    await typeBarcode('9529999999993');
    await heading('Crackers');
    await badge('Suitable');

    await tap(/^Entered by you, checked/);
    await tap('Correct name or list');
    await typeList('rice, garlic, salt');
    await badge('Probably not suitable');
    await screen.findByText('List replaced in 2 scans of this product');

    await tap(/^Entered by you/);
    await tap(/^Forget this product/);
    await screen.findByRole('button', { name: /^Your text, not remembered/ });
    await tap('Back');
    await tap('Scan history');
    expect(await screen.findAllByRole('button', { name: /^Crackers, Probably not suitable/ })).toHaveLength(
      2,
    );
    await tap('Back');
    await typeBarcode('9529999999993');
    expect(await heading('Lookup pending')).toBeTruthy();
  });

  test("a shop's own code is explained, and its list is reused only after asking", async () => {
    await renderApp();
    await typeBarcode('2112345002507');
    await heading("A shop's own barcode");
    await tap('Back');
    await typeBarcode('2112345002507');
    await tap('Type the list');
    await typeList('potato, onion', 'Potato salad');
    await tap('Back');
    await typeBarcode('2112345002507');
    await heading('Is this still Potato salad?');
    expect(screen.queryByTestId('verdict')).toBeNull();
    await tap('Yes, use this list');
    expect(await badge('Probably not suitable')).toBeTruthy();
  });
});
