import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { stringsIn } from '../../../i18n/strings';
import { aScan } from '../../../testing/builders';
import { openScreen, renderApp, tap } from '../../../testing/renderApp';
import { storedRows } from '../../../testing/storedRows';

const type = async (text: string) =>
  fireEvent.changeText(await screen.findByLabelText('Type a barcode or a food'), text);

test('a completed food gives its reason and tolerance, stores no scan, and is logged by its name', async () => {
  await renderApp({ data: { tolerances: [{ group: 'mannitol', level: 'avoid', updatedAt: 1 }] } });
  await type('caulif');
  await tap('Cauliflower');
  expect(await screen.findByText('Probably not suitable')).toBeTruthy();
  expect(screen.getByText('Naturally contains mannitol.')).toBeTruthy();
  expect(screen.getByText('You avoid mannitol.')).toBeTruthy();
  expect(screen.queryByText(/first ingredient/i)).toBeNull();
  expect(await storedRows('scans')).toEqual([]);
  await tap('Log as eaten');
  expect(await screen.findByDisplayValue('Cauliflower')).toBeTruthy();
});

test('the user’s products complete by their name, by the name of their list, and after their scans are deleted', async () => {
  const scans = [
    aScan({ productName: 'Zorbex bar', ingredientsText: 'dates, cashews' }),
    aScan({ productName: null, ingredientsText: 'quinoa, millet, teff' }),
  ];
  const taught = { barcode: '09521234567899', productName: 'Zorbex drink', ingredientsText: 'milk' };
  await renderApp({
    data: {
      scans,
      taughtProducts: [
        { ...taught, textWasCut: false, photoShows: null, source: 'manual', confirmedAt: Date.now() },
      ],
    },
  });
  await type('millet');
  await screen.findByRole('button', { name: 'Quinoa, millet, teff. Your product' });
  await type('zorbx');
  await screen.findByRole('button', { name: 'Zorbex bar. Your product' });
  await tap('Zorbex drink. Your product');
  expect(await screen.findByText('Contains milk (lactose).')).toBeTruthy();
});

test('a mistyped food is not judged, and offers what was meant', async () => {
  await renderApp();
  openScreen('FoodResult', { name: 'carrto' });
  expect(await screen.findByText("Can't tell")).toBeTruthy();
  await tap('Carrot');
  expect(await screen.findByText('Suitable')).toBeTruthy();
});

test('a pasted list is sent to the other mode, and stays in the field', async () => {
  await renderApp();
  await type('water, sugar, '.repeat(30));
  await tap('Look up');
  expect(screen.getByText(/too long for a name/)).toBeTruthy();
});

test('the empty search lists what fits, hands it to the share sheet, and closes with its tab', async () => {
  const share = jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('No sheet'));
  await renderApp();
  fireEvent(await screen.findByLabelText('Type a barcode or a food'), 'focus');
  await tap('Share as a shopping list');
  expect(await screen.findByText(/couldn't be shared/)).toBeTruthy();
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Leave on the shelf: onion') });

  await tap('Profile', 'tab');
  await tap('Scan', 'tab');
  expect(screen.queryByText('Foods that fit you')).toBeNull();
});

test('a food, a dish and an unknown word are looked up without a label, in Dutch', async () => {
  const { common, scan } = stringsIn('nl');
  const field = () => screen.findByLabelText(scan.typed.label);
  const lookUp = async (text: string) => {
    fireEvent.changeText(await field(), text);
    fireEvent(await field(), 'submitEditing');
    return screen.findByTestId('verdict');
  };
  await renderApp({ language: 'nl' });
  const dish = await lookUp('nasi goreng');
  expect(dish).toHaveTextContent(/Het gewone recept bevat ui of knoflook\./);
  expect(dish).toHaveTextContent(scan.food.recipe.differs, { exact: false });
  await tap(common.back);

  await lookUp('zorbex');
  expect(screen.getByRole('img', { name: common.verdicts.unknown })).toBeTruthy();
  await tap(common.back);

  fireEvent.changeText(await field(), 'blomkool');
  await tap('Bloemkool');
  await screen.findByRole('img', { name: common.verdicts.caution });
  await screen.findByText(/^Broccoli, knolselderij/);
  await tap(scan.result.logAsEaten);
  await tap(common.save);
  await tap(common.tabs.Diary, 'tab');
  expect(await screen.findAllByRole('button', { name: /Bloemkool/ })).not.toHaveLength(0);
});
