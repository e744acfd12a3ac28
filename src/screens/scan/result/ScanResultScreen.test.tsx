import { fireEvent, screen, within } from '@testing-library/react-native';
import type { UserData } from '../../../db/allData';
import { read } from '../../../db/connection';
import { selectChosenTolerances } from '../../../db/tolerances';
import { HOUR } from '../../../domain/diary/days';
import { productRecordOf } from '../../../domain/patterns/productRecord';
import { runToEnd } from '../../../domain/patterns/slices';
import type { Scan } from '../../../domain/scan/scan';
import { stringsIn } from '../../../i18n/strings';
import { aMeal, aScan, aSymptom } from '../../../testing/builders';
import { launchApp, openScreen, renderApp, setDiskFull, tap } from '../../../testing/renderApp';
import { storedRows } from '../../../testing/storedRows';

const AVOIDS_LACTOSE = [{ group: 'lactose', level: 'avoid', updatedAt: 1000 }] as const;

async function openResult(fields: Partial<Scan>, tolerances: UserData['tolerances'] = []) {
  const scan = aScan(fields);
  await renderApp({ data: { scans: [scan], tolerances } });
  openScreen('ScanResult', { scanId: scan.id });
  await screen.findByTestId('verdict');
  return scan;
}

const verdictCard = () => within(screen.getByTestId('verdict', { includeHiddenElements: true }));
const verdictShown = (name: string) => verdictCard().findByText(name, { includeHiddenElements: true });

test('each level shows the verdict it would give, and a choice is saved and can be undone', async () => {
  await openResult({ ingredientsText: 'milk, sugar' }, [...AVOIDS_LACTOSE]);
  await tap('Adjust tolerance');
  await tap(/^I tolerate it.*becomes: Suitable$/, 'radio');
  await verdictShown('Suitable');
  expect((await read(selectChosenTolerances)).tolerances).toMatchObject([
    { group: 'lactose', level: 'tolerates' },
  ]);

  await tap('Undo');
  expect(await screen.findByRole('radio', { name: /^I avoid it/, checked: true })).toBeTruthy();
  expect((await read(selectChosenTolerances)).tolerances).toEqual(AVOIDS_LACTOSE);
});

test('a tolerance that cannot be stored is taken back, with a message', async () => {
  await openResult({ ingredientsText: 'milk, sugar' }, [...AVOIDS_LACTOSE]);
  await setDiskFull(true);
  await tap('Adjust tolerance');
  await tap(/^I tolerate it/, 'radio');
  expect(await screen.findByText(/couldn't be saved/)).toBeTruthy();
  expect(screen.getByRole('radio', { name: /^I avoid it/, checked: true })).toBeTruthy();
});

test('a trigger shows its group, tolerance, place and contribution, and a tap gives the reason', async () => {
  await openResult({ ingredientsText: 'rice, onion 0.5%' }, [
    { group: 'fructans', level: 'limited', updatedAt: 1 },
  ]);
  await tap(/^onion, Fructans, You tolerate a little, Ingredient 2, 0\.5%, adds 0\.\d\d to the score$/);
  expect(screen.getByText(/^Rich in fructans/)).toBeTruthy();
  await tap('Adjust onion');
  await tap('Fructans', 'radio');
  expect(screen.getByText(/^Onion, garlic, leek, wheat/)).toBeTruthy();
});

test('a green result still names its potent ingredients', async () => {
  await openResult({ ingredientsText: 'rice, garlic' }, [
    { group: 'fructans', level: 'tolerates', updatedAt: 1 },
  ]);
  await verdictShown('Suitable');
  expect(screen.getByText(/Even a small amount of garlic/)).toBeTruthy();
});

test('a food gets its own tolerance from its row, with a preview and undo', async () => {
  await openResult({ ingredientsText: 'wheat flour, water, salt' }, [
    { group: 'fructans', level: 'avoid', updatedAt: 1 },
  ]);
  await tap(/^wheat flour, Fructans/);
  await tap('Adjust wheat');
  await tap(/^I tolerate it.*becomes: Suitable$/, 'radio');
  await verdictShown('Contains wheat, which you tolerate.');
  expect(await read(selectChosenTolerances)).toMatchObject({
    tolerances: [{ group: 'fructans', level: 'avoid' }],
    foodTolerances: [{ foodId: 'wheat', level: 'tolerates' }],
  });

  await tap('Undo');
  expect(await screen.findByRole('radio', { name: /^Same as fructans/, checked: true })).toBeTruthy();
  expect((await read(selectChosenTolerances)).foodTolerances).toEqual([]);
});

test('a change that leaves the verdict as it was names what holds it', async () => {
  await openResult({ ingredientsText: 'milk, onion' }, [...AVOIDS_LACTOSE]);
  await tap('Adjust tolerance');
  expect(screen.queryByText(/stays the same/)).toBeNull();
  await tap(/^I tolerate it/, 'radio');
  expect(await screen.findByText('The verdict stays the same because of onion (fructans).')).toBeTruthy();
});

test('a red with harmless doubt has neither tag nor banner, and shows what is used instead', async () => {
  await openResult({ ingredientsText: 'tomato, onion, spices' });
  expect(screen.queryByText('Uncertain')).toBeNull();
  expect(screen.queryByText('Uncertain result')).toBeNull();
  expect(screen.getByText(/^The green of spring onion, chive/)).toBeTruthy();
});

test("the user's own suitable products of that kind come before the general advice", async () => {
  const [wheat, ...others] = [
    ['White bread', 'wheat flour, water, yeast'],
    ['Rice bread', 'rice flour, water, yeast'],
    ['Fibre bread', 'rice flour, inulin'],
    ['Odd bread', 'rice flour, water, salt, zorbex'],
    ['Crisps', 'potatoes, oil'],
  ].map(([productName, ingredientsText]) => aScan({ productName, ingredientsText }));
  await renderApp({ data: { scans: [wheat!, ...others] } });
  openScreen('ScanResult', { scanId: wheat!.id });
  await screen.findByText('Rice bread');
  expect(screen.getByTestId('swaps')).toHaveTextContent(/^Rice breadYour product\W*Gluten-free bread/);
  await tap(/^Rice bread/);
  await screen.findByText('No FODMAP triggers found.');
});

test('the uncertain banner names each cause', async () => {
  await openResult({ ingredientsText: 'onion, blorf, zindle, quoob', textWasCut: true });
  expect(screen.getByText(/cut at 3000 characters.*Only 25% of the ingredients/)).toBeTruthy();
  expect(screen.getByText('blorf, zindle, quoob')).toBeTruthy();
});

test('the diary speaks of a product once three of its meals have a follow-up', async () => {
  const [scan, earlier, namesake] = ['09520001000010', '09520001000010', '09520001000027'].map((barcode) =>
    aScan({ barcode, productName: 'Crunchy bar', ingredientsText: 'rice, sugar' }),
  );
  const eaten = (daysAgo: number, meal: Parameters<typeof aMeal>[0], bloating?: number) => {
    const at = Date.now() - daysAgo * 48 * HOUR;
    const followUp = aSymptom({ at: at + 3 * HOUR, bloating, pain: 0, gas: 0, urgency: 0 });
    return [aMeal({ at, mealName: 'crunchy bar', ...meal }), ...(bloating === undefined ? [] : [followUp])];
  };
  const twoFollowed = [
    ...eaten(1, { scanId: scan!.id }, 8),
    ...eaten(2, { scanId: earlier!.id }, 6),
    ...eaten(3, { scanId: scan!.id }),
    ...eaten(4, { scanId: namesake!.id }, 1),
    ...eaten(5, { mealName: 'Rice' }, 2),
  ];
  await renderApp({
    data: { scans: [scan!, earlier!, namesake!], entries: [...twoFollowed, ...eaten(6, {}, 4)] },
  });
  openScreen('ScanResult', { scanId: scan!.id });
  await screen.findByText(
    'Eaten 4 times. Your symptoms afterwards scored 6.0 on average, and 1.5 after other meals.',
  );
  await verdictShown('Suitable');

  const mealIds = twoFollowed.flatMap((entry) => (entry.type === 'meal' ? entry.mealId : []));
  expect(runToEnd(productRecordOf(new Set(mealIds.slice(0, 3)), twoFollowed))).toBeNull();
});

test('deleting a scan can be undone', async () => {
  const scan = await openResult({ productName: 'Rice cakes' });
  await tap('Delete scan');
  expect(await storedRows('scans')).toEqual([]);
  await tap('Undo');
  expect(await storedRows('scans')).toEqual([scan]);
});

test('editing the text scores the same scan again', async () => {
  await openResult({ ingredientsText: 'rice, salt' });
  await screen.findByRole('img', { name: 'Suitable' });
  await tap('Ingredient list');
  await tap('Edit text');
  fireEvent.changeText(await screen.findByLabelText('Ingredients'), 'rice, salt, <b>garlic</b>');
  await tap('Analyse');
  await screen.findByRole('img', { name: /^Probably not suitable/ });
  expect(screen.getByText('rice, salt, <b>garlic</b>')).toBeTruthy();
});

test('a green with an unknown word has its banner after an outlined badge', async () => {
  await openResult({ ingredientsText: 'potatoes, sunflower oil, salt, zorbex' });
  expect(screen.getByRole('img', { name: 'Suitable, uncertain' })).toHaveStyle({
    backgroundColor: 'transparent',
  });
  const inOrder = screen.getAllByText(/^(Suitable|Uncertain result)$/).map(({ props }) => props.children);
  expect(inOrder).toEqual(['Suitable', 'Uncertain result']);
});

test('someone who avoids every group but tolerates wheat gets green bread', async () => {
  const bread = aScan({ ingredientsText: 'wheat flour, water, yeast, salt' });
  await renderApp({ data: { scans: [bread] } });
  await tap('Profile', 'tab');
  await tap(/^Your tolerances/);
  await tap(stringsIn('en').tolerances.allGroups.set);
  await tap(/^I avoid it/, 'radio');
  await tap('Done');
  await tap('Back');
  openScreen('ScanResult', { scanId: bread.id });
  await screen.findByText('Contains wheat, which you avoid.');

  await tap(/^wheat flour, Fructans/);
  await tap('Adjust wheat');
  await tap(/^Wheat and its relatives/, 'radio');
  await tap(/^I tolerate it/, 'radio');
  await screen.findByRole('button', { name: 'Undo', disabled: false });
  await tap('Done');
  expect(await verdictCard().findByLabelText('Suitable')).toBeTruthy();

  screen.unmount();
  await launchApp();
  await tap('Profile', 'tab');
  await tap(/^Your tolerances/);
  expect(await screen.findByTestId('tolerances-fructans')).toHaveTextContent(/Wheat and its relatives/);
});
