import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { aMeal, aNote, aScan, aSymptom } from '../../testing/builders';
import { momentAt } from '../../testing/moments';
import { openScreen, renderApp, setDiskFull, tap } from '../../testing/renderApp';
import { storedRows } from '../../testing/storedRows';

const stored = () => storedRows('entries');
const tokyo = momentAt('2025-01-11T08:30:12+09:00');
const later = () => act(() => new Promise((resolve) => setTimeout(resolve, 550)));

afterEach(() => jest.restoreAllMocks());

/** Answers the picker as each platform does, and gives the date that it opened on. No date cancels it. */
async function pick(field: RegExp, date?: Date): Promise<number> {
  const event = { nativeEvent: { timestamp: date?.getTime() ?? 0, utcOffset: 0 } };
  if (Platform.OS === 'android') {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
    await tap(field);
    const [options] = open.mock.lastCall!;
    await act(async () => (date ? options.onValueChange?.(event, date) : options.onDismiss?.()));
    return options.value.getTime();
  }
  await tap(field);
  const opened = screen.getByTestId('ios-picker').props.date;
  // The wheel reports every value that it passes.
  fireEvent(screen.getByTestId('ios-picker'), 'change', { nativeEvent: { timestamp: 1e12, utcOffset: 0 } });
  if (date) fireEvent(screen.getByTestId('ios-picker'), 'change', event);
  await tap(date ? 'Done' : 'Cancel');
  return opened;
}

test("the pickers show and change the time on the entry's own clock", async () => {
  const note = aNote({ ...tokyo, utcOffsetMinutes: 555, at: tokyo.at - 15 * 60_000 });
  await renderApp({ data: { entries: [note] } });
  await openScreen('Entry', { entryId: note.id });
  const time = await pick(/^Time: 08:30/, new Date('2024-10-04T21:45Z'));
  const date = await pick(/^Date: Sat 11 Jan 2025/, new Date(2025, 0, 9, 0, 5));
  expect(new Date(time).toISOString()).toMatch(/T08:30/);
  expect(new Date(date).toDateString()).toBe('Sat Jan 11 2025');
  await tap('Save');
  expect(await stored()).toEqual([{ ...note, ...momentAt('2025-01-09T21:45+09:15') }]);
});

test('a cancelled picker and an edit to another field leave the instant and the groups alone', async () => {
  const meal = aMeal({ ...tokyo, scanId: 'deleted', groups: ['GOS'], foodIds: ['beans'] });
  await renderApp({ data: { entries: [meal] } });
  await openScreen('Entry', { entryId: meal.id });
  await pick(/^Time/);
  await pick(/^Date/);
  await tap('Large', 'radio');
  await tap('Save');
  expect(await stored()).toEqual([{ ...meal, portion: 'large' }]);
});

test('a date that is still to come is refused', async () => {
  await renderApp();
  await openScreen('Entry', { type: 'stress' });
  await pick(/^Date: Today/, new Date(Date.now() + 2 * 86_400_000));
  await tap('Save');
  expect(await screen.findByText(/still to come/)).toBeTruthy();
  expect(await stored()).toEqual([]);
});

test('a slider follows a finger and a screen reader, and stays within its scale', async () => {
  await renderApp();
  await openScreen('Entry', { type: 'symptom' });
  const adjust = async (name: string, actionName: string) => {
    const slider = await screen.findByRole('adjustable', { name });
    await act(async () => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));
  };
  await adjust('Pain', 'decrement');
  await adjust('Gas', 'increment');
  await act(async () => fireEvent(screen.getByTestId('track Bloating'), 'valueChange', 9.9999));
  await adjust('Bloating', 'increment');
  expect(screen.getByRole('adjustable', { name: 'Gas' })).toHaveAccessibilityValue({ text: '1 out of 10' });
  await tap('Save');
  expect(await stored()).toMatchObject([{ bloating: 10, pain: 0, gas: 1, urgency: 0, stoolForm: null }]);
});

test('a failed save keeps what was typed, and the retry stores it once', async () => {
  await renderApp();
  await openScreen('Entry', { type: 'meal' });
  const name = await screen.findByPlaceholderText(/onion soup/);
  await act(async () => fireEvent.changeText(name, 'Qwzx'));
  await tap('Onion or garlic', 'checkbox');
  await setDiskFull(true);
  await tap('Save');
  expect(await screen.findByText(/couldn't be saved/)).toBeTruthy();
  expect(screen.getByDisplayValue('Qwzx')).toBeTruthy();

  await setDiskFull(false);
  await later();
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  expect(await screen.findByRole('tab', { name: 'Diary', selected: true })).toBeTruthy();
  expect(await stored()).toMatchObject([{ mealName: 'Qwzx', answers: { 'onion-garlic': true } }]);
  expect(await storedRows('dishes')).toHaveLength(1);

  await tap('Undo');
  expect([await stored(), await storedRows('dishes')]).toEqual([[], []]);
});

test('a failed deletion keeps the entry, and a failed undo can be tried again', async () => {
  const entry = aSymptom(tokyo);
  await renderApp({ data: { entries: [entry] } });
  await openScreen('Entry', { entryId: entry.id });
  await screen.findByText('Edit symptoms');
  await setDiskFull(true);
  await tap('Delete');
  expect(await screen.findByText(/couldn't be saved/)).toBeTruthy();
  expect(await stored()).toEqual([entry]);

  await setDiskFull(false);
  await later();
  await tap('Delete');
  await setDiskFull(true);
  await tap('Undo');
  await screen.findByText(/couldn't be saved/);
  await setDiskFull(false);
  await later();
  await tap('Try again');
  expect(await stored()).toEqual([entry]);
});

test('a failed quick entry is shown, and leaves the sheet open', async () => {
  await renderApp();
  await tap('Add to diary');
  await setDiskFull(true);
  await tap('Feeling fine');
  expect(await screen.findByText(/couldn't be saved/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Feeling fine' })).toBeTruthy();
});

test('scans without a name get different ones, so that they never count as one dish', async () => {
  const scans = ['milk, sugar', 'wheat flour, water, yeast, sugar, salt, rapeseed oil'].map(
    (ingredientsText) => aScan({ ingredientsText }),
  );
  await renderApp({ data: { scans } });
  for (const { id } of scans) {
    await openScreen('Entry', { type: 'meal', scanId: id });
    await tap('Save');
  }
  expect(await stored()).toMatchObject([
    { mealName: 'Product with milk, sugar', scanId: scans[0]!.id, groups: ['lactose'] },
    { mealName: 'Product with wheat flour, yeast, rapeseed oil', groups: ['fructans'] },
  ]);
});

test('an entry that no longer exists says so', async () => {
  await renderApp();
  await openScreen('Entry', { entryId: 'gone' });
  expect(await screen.findByText('This entry has been deleted')).toBeTruthy();
});

test('coming back from the background on a later day opens that day', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener').mockImplementation(() => ({ remove: jest.fn() }));
  await renderApp();
  await tap('Diary', 'tab');
  await tap('Previous day');
  await screen.findByText('Yesterday');

  const advanced = { advanceTimers: true, now: Date.now() + 3 * 86_400_000 };
  jest.useFakeTimers(advanced);
  await act(async () =>
    listen.mock.calls.forEach(([type, listener]) => type === 'change' && listener('active')),
  );
  expect(screen.getByRole('heading', { name: 'Today' })).toBeTruthy();
  expect(
    screen.getByRole('radio', { name: new RegExp(`day ${new Date().getDate()} `), checked: true }),
  ).toBeTruthy();
  screen.unmount();
  jest.useRealTimers();
});
