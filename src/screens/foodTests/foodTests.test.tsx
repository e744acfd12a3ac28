import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { logPortion, startFoodTest } from '../../actions/foodTests/changeFoodTest';
import { removeEntry } from '../../actions/diary/changeDiary';
import { switchReminders } from '../../actions/reminders/reminders';
import { read } from '../../db/connection';
import { selectFoodTests } from '../../db/foodTests';
import type { DiaryEntry } from '../../domain/diary/entries';
import { deviceClock } from '../../i18n/deviceClock';
import { useTolerances } from '../../stores/tolerances';
import { aMeal, aScan, aSymptom } from '../../testing/builders';
import { aFoodTest, aPlainDay, aTestedFood, onDay } from '../../testing/foodTests';
import { dayOn } from '../../testing/moments';
import { phone, resetPhone, tapNotification } from '../../testing/notificationsStandIn';
import { flyTo } from '../../testing/phoneZone';
import { openScreen, renderApp, setDiskFull, tap } from '../../testing/renderApp';
import { storedRows } from '../../testing/storedRows';

const TODAY = dayOn('2027-01-13');
const NOW = onDay(TODAY, 19);

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true, now: NOW.at });
  flyTo('Europe/Amsterdam');
  deviceClock(0);
  resetPhone();
});

afterEach(() => {
  jest.useRealTimers();
  flyTo();
});

const storedTests = () => read(selectFoodTests);
const storedMeals = async (name: string) =>
  (await storedRows('entries')).filter((entry) => entry.type === 'meal' && entry.mealName === name);

/** With `portions` eaten, and the next one due `daysLate` days ago. */
const running = (portions: number, daysLate = 0) =>
  aTestedFood({ firstDay: TODAY - 4 - portions - daysLate, portions });

async function openDiary({ test, entries }: ReturnType<typeof aTestedFood>, ...more: DiaryEntry[]) {
  await renderApp({ data: { foodTests: [test], entries: [...entries, ...more] } });
  await tap('Diary', 'tab');
  await screen.findByTestId('test-card');
}

describe('starting', () => {
  test('warns once, counts the days that the diary shows, and runs one test at a time', async () => {
    await renderApp({ data: { entries: [...aPlainDay(TODAY - 2), ...aPlainDay(TODAY - 1)] } });
    await openScreen('StartFoodTest', {});
    await screen.findByText(/^Plan tests with a dietitian/);
    fireEvent.changeText(screen.getByLabelText('Food to test'), ' APPEL ');
    await tap('Apple', 'radio');
    screen.getByText('Four days without apple. Your diary already shows 2 of them.');
    for (const [size, typed] of Object.entries({ Small: '½', Normal: ' 1,5', Large: 'two  big ones ' }))
      fireEvent.changeText(screen.getByLabelText(`${size} portion`), typed);
    await tap('pieces');
    await tap('Start the test');
    await screen.findByText('Day 3 of 8');
    expect((await storedTests())[0]!.amounts).toEqual({
      small: '½ piece',
      normal: '1,5 pieces',
      large: 'two big ones',
    });

    await openScreen('StartFoodTest', { foodIds: ['milk'] });
    await screen.findByText('One test at a time');
    await act(async () => expect(await startFoodTest('milk')).toBe(false));
    await tap('Go to your diary');
    await tap('Start over or stop');
    await tap('Stop the test');
    expect(await storedTests()).toEqual([]);
    await openScreen('StartFoodTest', { foodIds: ['milk'] });
    await screen.findByText('The result can count for all lactose.');
    expect(screen.queryByText(/^Plan tests with a dietitian/)).toBeNull();
  });

  test('a test that only waits to be read keeps its result when the next one starts', async () => {
    const { test: over, entries } = aTestedFood({ firstDay: TODAY - 9 });
    await openDiary({ test: { ...over, ending: null }, entries });
    await act(() => startFoodTest('milk'));
    expect(await storedTests()).toMatchObject([{ foodId: 'milk', ending: null }, { ending: 'finished' }]);
  });
});

describe('the card', () => {
  test('is the only prompt, and logs a day without and a check-in in a tap', async () => {
    const lateMeal = aMeal({ ...onDay(TODAY - 1, 21), mealName: 'Kiwi' });
    await openDiary({ test: aFoodTest({ firstDay: TODAY }), entries: [lateMeal] });
    expect(screen.queryByText(/How did it go|How was your day/)).toBeNull();
    await tap('Log a day without');
    expect(await storedTests()).toMatchObject([{ daysKept: [TODAY] }]);
    await tap('Fine');
    await screen.findByText(/^Next check-in from 22:0\d/);
  });

  test("names the time of today's portion, and leads to changing it", async () => {
    await openDiary(running(1, -1));
    await screen.findByText(/^The small portion is logged at 12:00/);
    await tap('Eaten earlier? Change the time');
    await screen.findByText('Edit meal');
    screen.getByDisplayValue('onion');
  });

  test('logs a portion once, whatever the taps, and undo takes it back', async () => {
    await openDiary(running(0));
    await act(() => Promise.all([logPortion('Onion'), logPortion('Onion')]));
    expect(await storedMeals('Onion')).toMatchObject([{ portion: 'small' }]);
    await screen.findByText(/^The small portion is logged/);
    await tap('Undo');
    await screen.findByRole('button', { name: 'Log the small portion' });
    expect([await storedMeals('Onion'), (await storedTests())[0]!.portionMealIds]).toEqual([[], []]);
  });

  test('says so when the disk is full, and keeps asking for the portion', async () => {
    await openDiary(running(1));
    await setDiskFull(true);
    await tap('Log the normal portion');
    await screen.findByText(/couldn't be saved/);
    screen.getByRole('button', { name: 'Log the normal portion' });
  });

  test('shows no result of a stop that could not be stored', async () => {
    await openDiary(running(1));
    await tap('Start over or stop');
    await setDiskFull(true);
    await tap(/^Stop because of symptoms/);
    await screen.findByText(/couldn't be saved/);
    await screen.findByText(/^Under way/);
    expect(await storedTests()).toMatchObject([{ ending: null }]);
  });

  test('takes a meal that the user logged as the portion', async () => {
    await openDiary(running(0), aMeal({ ...onDay(TODAY, 12), mealName: 'Onion soup' }));
    await tap('That was my portion');
    await screen.findByText(/^The small portion is logged/);
    expect(await storedMeals('Onion soup')).toMatchObject([{ portion: 'small' }]);
  });

  test("logs yesterday's forgotten portion on that day", async () => {
    await openDiary(running(1, 1));
    await tap('I did eat it yesterday');
    await screen.findByRole('button', { name: 'Log the large portion' });
    expect(await storedMeals('Onion')).toMatchObject([{ ...onDay(TODAY - 1, 12), portion: 'normal' }]);
  });

  test('starting over keeps all that was logged', async () => {
    const left = running(2, 15);
    await openDiary(left);
    await screen.findByText(/^This test has waited since 29 December/);
    await tap('Start over');
    await screen.findByText('Day 1 of 8');
    expect(await storedRows('entries')).toHaveLength(left.entries.length);
  });

  test('stopping because of symptoms gives a result', async () => {
    await openDiary(running(1), aSymptom({ ...onDay(TODAY - 1, 17), pain: 8, bloating: 8 }));
    await tap('Stop because of symptoms');
    await screen.findByText('You reacted to onion, from the small portion on.');
  });
});

describe('the result', () => {
  test('follows a later edit, and then offers no tolerance', async () => {
    const { test: done, entries } = aTestedFood({ firstDay: TODAY - 20 });
    await renderApp({ data: { foodTests: [done], entries } });
    await openScreen('FoodTestResult', { testId: done.id });
    await screen.findByRole('button', { name: 'Set to “I tolerate it”' });
    await act(() =>
      removeEntry(entries.find((entry) => entry.type === 'meal' && entry.portion === 'large')!.id),
    );
    await screen.findByText('The result is unclear: too few portions were eaten.');
    expect(screen.queryByRole('button', { name: /^Set to/ })).toBeNull();
  });

  test('changes a tolerance only when accepted, and that tolerance shows the test', async () => {
    const { test: done, entries } = aTestedFood({ firstDay: TODAY - 20, foodId: 'milk' });
    const scans = [
      aScan({ productName: 'Custard', ingredientsText: 'milk, sugar' }),
      aScan({ productName: 'Rice' }),
    ];
    const unclearRetest = aFoodTest({ firstDay: TODAY - 5, foodId: 'yoghurt', ending: 'stopped' });
    await renderApp({ data: { foodTests: [done, unclearRetest], entries, scans } });
    await openScreen('FoodTestResult', { testId: done.id });
    await screen.findByText('“I tolerate it” fits this result for lactose.');
    expect(useTolerances.getState().levels.lactose).toBe('unknown');
    await tap('Set to “I tolerate it”');
    await screen.findByText('1 of your products has another verdict');
    screen.getByRole('button', { name: /^Custard, Suitable, Was: / });

    await openScreen('Tolerances');
    await tap(/^Lactose/);
    await screen.findByRole('button', { name: /^Test of milk. No reaction, up to a large portion/ });
  });

  test('deleting a test leaves the diary, and can be undone', async () => {
    const { test: done, entries } = aTestedFood({ firstDay: TODAY - 20, reacts: true });
    await renderApp({ data: { foodTests: [done], entries } });
    await openScreen('FoodTests');
    await tap(/^Onion, A reaction, from the small portion/);
    await tap('Delete this test');
    await screen.findByText('No tests yet');
    expect(await storedRows('entries')).toHaveLength(entries.length);
    await tap('Undo');
    await waitFor(async () => expect(await storedTests()).toEqual([done]));
  });
});

test('reminders follow a test, name no food, and lead to its card', async () => {
  const bodies = () => [...new Set([...phone.scheduled.values()].map(({ content }) => content.body))];
  await renderApp();
  await act(() => switchReminders(true));
  await act(() => startFoodTest('onion'));
  await waitFor(() => expect(bodies()).toEqual(['Tap to see where your test stands.']));
  await act(async () => tapNotification());
  await tap('Start over or stop');
  await tap('Stop the test');
  await waitFor(() => expect(bodies()).toEqual(['Tap to note it in your diary.']));
});

test('during the test of a free food, a product that holds it says so', async () => {
  const scan = aScan({ ingredientsText: 'rice, carrots, salt' });
  await renderApp({ data: { foodTests: [{ ...running(0).test, foodId: 'carrot' }], scans: [scan] } });
  await openScreen('ScanResult', { scanId: scan.id });
  expect(await screen.findByText('Holds carrot, which your test leaves out.')).toBeTruthy();
});
