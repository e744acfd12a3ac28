import { act, fireEvent, screen } from '@testing-library/react-native';
import { answerForDish, removeEntry } from '../../actions/diary/changeDiary';
import { saveEnteredList } from '../../actions/scan/enterList';
import { listedIn } from '../../domain/diary/listedContents';
import { aMeal, aScan } from '../../testing/builders';
import { momentAt } from '../../testing/moments';
import { openScreen, renderApp, tap } from '../../testing/renderApp';
import { storedRows } from '../../testing/storedRows';

const stored = () => storedRows('entries');
const on = (day: number) => momentAt(`2025-01-${day}T18:00`);
const NO_ONION = { 'onion-garlic': false };

async function type(text: string) {
  const field = await screen.findByPlaceholderText(/onion soup/);
  await act(async () => fireEvent.changeText(field, text));
}

test('an answer is remembered, goes to the other meals when asked, and is undone as one', async () => {
  const entries = [
    aMeal({ ...on(10), mealName: 'stew' }),
    aMeal({ ...on(11), mealName: 'Stew', answers: { 'onion-garlic': true } }),
    aMeal({ ...on(12), mealName: 'Stew' }),
  ];
  await renderApp({ data: { entries } });
  await openScreen('Entry', { type: 'meal', mealName: 'Stew' });
  await tap(/^Onion or garlic/, 'checkbox');
  await tap('Also for the 3 other times', 'checkbox');
  await tap('Save');
  expect((await stored()).map((entry) => entry.type === 'meal' && entry.answers['onion-garlic'])).toEqual([
    false,
    false,
    false,
    false,
  ]);
  expect(await storedRows('dishes')).toEqual([{ mealName: 'Stew', answers: NO_ONION }]);
  await tap('Undo');
  expect([await stored(), await storedRows('dishes')]).toEqual([entries, []]);

  await act(() => answerForDish('Stew', NO_ONION));
  expect(await stored()).toMatchObject([{ answers: NO_ONION }, entries[1]!, { answers: NO_ONION }]);
  await tap('Undo');
  expect([await stored(), await storedRows('dishes')]).toEqual([entries, []]);
});

test('"Chicken stew" renamed to "Water" loses its onion', async () => {
  const stew = aMeal({ ...on(10), mealName: 'Chicken stew', answers: { 'onion-garlic': true } });
  await renderApp({ data: { entries: [stew] } });
  await openScreen('Entry', { entryId: stew.id });
  await type('Water');
  await tap('Save');
  expect(await stored()).toEqual([{ ...stew, mealName: 'Water', answers: {} }]);
});

test('typing offers earlier foods and scanned products, and both keep the chosen portion', async () => {
  const scan = aScan({ productName: 'Tomato soup', ingredientsText: 'tomato, onion' });
  await renderApp({ data: { scans: [scan], entries: [aMeal({ ...on(10), mealName: 'Tomato salad' })] } });
  await openScreen('Entry', { type: 'meal' });
  await tap('Small', 'radio');
  await type('toma');
  await tap('Tomato salad');
  await tap('Add another food');
  await tap('Large', 'radio');
  await type('toma');
  await tap('Scanned: Tomato soup');
  await tap('Save');
  expect((await stored()).slice(1)).toMatchObject([
    { mealName: 'Tomato salad', portion: 'small' },
    { mealName: 'Tomato soup', portion: 'large', scanId: scan.id, foodIds: ['onion', 'tomato'] },
  ]);
});

test('typing offers a product by the name that its list gives it, and an old one behind many that hold the word', async () => {
  const unnamed = aScan({ productName: null, ingredientsText: 'Lentil Crisps\nIngredients: lentils, salt' });
  const old = aScan({ createdAt: 0, productName: 'Lentil soup' });
  const later = Array.from({ length: 60 }, (_, index) =>
    aScan({ productName: `Mix ${index}`, ingredientsText: 'lentils' }),
  );
  await renderApp({ data: { scans: [unnamed, old, ...later] } });
  await openScreen('Entry', { type: 'meal' });
  await type('lentil');
  await screen.findByLabelText('Scanned: Lentil soup');
  await tap('Scanned: Lentil Crisps');
  await tap('Save');
  expect(await stored()).toMatchObject([{ mealName: 'Lentil Crisps', scanId: unnamed.id }]);
});

test('foods saved together are edited, eaten again and deleted as one', async () => {
  const foods = ['Toast', 'Egg', 'Tea', 'Jam'].map((mealName) => aMeal({ ...on(10), mealId: 'm', mealName }));
  const names = async () => (await stored()).map((entry) => entry.type === 'meal' && entry.mealName);
  await renderApp({ data: { entries: foods } });
  await openScreen('Entry', { entryId: foods[1]!.id });
  await tap('Remove Jam');
  await tap('Remove Egg');
  await tap('Save');
  expect(await names()).toEqual(['Toast', 'Tea']);

  await tap('Add to diary');
  await tap(/^Log Toast, Tea/);
  expect(await names()).toEqual(['Toast', 'Tea', 'Toast', 'Tea']);
  await act(() => removeEntry(foods[0]!.id));
  expect(await names()).toEqual(['Toast', 'Tea']);
});

test("a corrected list corrects its logged meal and keeps the user's answers", async () => {
  const scan = aScan({ ingredientsText: 'rice, onion' });
  const meal = aMeal({
    ...on(10),
    scanId: scan.id,
    ...listedIn(scan),
    groups: ['fructans', 'GOS'],
    answers: { spicy: true },
  });
  await renderApp({ data: { scans: [scan], entries: [meal] } });
  const enter = (text: string) =>
    act(() =>
      saveEnteredList({
        scan,
        text,
        productName: 'Renamed',
        wasCut: false,
        source: 'manual',
        reason: 'correction',
      }),
    );
  await enter('rice, onion');
  expect(await stored()).toEqual([meal]);
  await enter('rice, milk');
  expect(await stored()).toEqual([{ ...meal, groups: ['lactose'], foodIds: ['milk', 'rice'] }]);
  await tap('Undo');
  expect(await stored()).toMatchObject([{ groups: ['fructans'], foodIds: ['onion', 'rice'] }]);
});
