import { fireEvent, screen } from '@testing-library/react-native';
import { aScan } from '../../testing/builders';
import { openScreen, renderApp, setDiskFull, tap } from '../../testing/renderApp';
import { storedRows } from '../../testing/storedRows';

const LONG = 'rice, '.repeat(600);
const CUT = /was cut at 3000 characters/;

const type = async (text: string) => fireEvent.changeText(await screen.findByLabelText('Ingredients'), text);

async function openEditor(params: { photo?: { text: string; runsToEdge: boolean } } = {}) {
  await renderApp();
  openScreen('ListEditor', params);
}

test('a double tap stores one scan, whose result takes the place of the editor', async () => {
  await openEditor();
  await type('milk, sugar');
  fireEvent.changeText(screen.getByLabelText('Product name (optional)'), ' Custard ');
  fireEvent.press(screen.getByText('Analyse'));
  fireEvent.press(screen.getByText('Analyse'));
  await screen.findByTestId('verdict');
  expect(await storedRows('scans')).toMatchObject([{ productName: 'Custard', source: 'manual' }]);
  await tap('Back');
  expect(await screen.findByLabelText('Type a barcode or a food')).toBeTruthy();
});

test('an empty list is asked for, and not stored', async () => {
  await openEditor();
  await type(' \n');
  await tap('Analyse');
  expect(screen.getByText('Type or paste the ingredient list first.')).toBeTruthy();
  expect(await storedRows('scans')).toEqual([]);
});

test('neither a failed write nor going back by mistake loses the text', async () => {
  await openEditor();
  await type('leek');
  await setDiskFull(true);
  await tap('Analyse');
  await screen.findByText(/couldn't be saved/);
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Ingredients')).toHaveTextContent('leek');
});

test('pasted text is cut and says so, until it is replaced by a shorter list', async () => {
  await openEditor();
  await type(LONG);
  expect(screen.getByText('3000 of 3000 characters')).toBeTruthy();
  await type(LONG.slice(0, 2990));
  expect(screen.getByText(CUT)).toBeTruthy();
  await type('rice');
  expect(screen.queryByText(CUT)).toBeNull();
});

test('recognised text is cut, says so, and is stored as cut', async () => {
  await openEditor({ photo: { text: LONG, runsToEdge: false } });
  await screen.findByText(CUT);
  await tap('Analyse');
  expect(await storedRows('scans')).toMatchObject([
    { textWasCut: true, ingredientsText: LONG.slice(0, 3000) },
  ]);
});

test("a scan's list is prefilled with its barcode, and correcting it returns to that scan", async () => {
  const scan = aScan({ barcode: '00036000291452', productName: 'Crackers' });
  await renderApp({ data: { scans: [scan] } });
  openScreen('ScanResult', { scanId: scan.id });
  openScreen('ListEditor', { scanId: scan.id });
  expect(await screen.findByLabelText('Ingredients')).toHaveTextContent('rice, salt');
  expect(screen.getByText(/^Barcode 036000291452\./)).toBeTruthy();
  await type('rice, garlic');
  await tap('Analyse');
  expect(await screen.findByRole('button', { name: /^garlic, Fructans/ })).toBeTruthy();
  expect(await storedRows('scans')).toMatchObject([{ id: scan.id, productName: 'Crackers' }]);
  await tap('Back');
  expect(await screen.findByLabelText('Type a barcode or a food')).toBeTruthy();
});
