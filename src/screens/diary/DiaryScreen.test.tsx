import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ClockPicker } from '../../components/clock/ClockPicker';
import type { UserData } from '../../db/allData';
import { deviceClock } from '../../i18n/deviceClock';
import { stringsIn } from '../../i18n/strings';
import { showToday } from '../../stores/diaryDay';
import { aMeal, aNote, aScan } from '../../testing/builders';
import { dayOn, momentAt } from '../../testing/moments';
import { flyTo } from '../../testing/phoneZone';
import { launchApp, renderApp, tap } from '../../testing/renderApp';

type Element = ReturnType<typeof screen.getByRole>;
type Name = string | RegExp;

const EMPTY = 'Log your first meal or how you feel';
const QUESTION = "How did it go after last night's meal?";
const MEAL_NAME = 'What did you eat or drink?';
const dinner = aMeal({ ...momentAt('2027-01-12T18:30'), mealName: 'Curry', groups: ['fructans'] });

afterEach(() => {
  jest.useRealTimers();
  flyTo();
});

/** Opens the Diary with the clock running from `now`, by default on a Wednesday. */
async function startDiary(data: Partial<UserData> = {}, now = '2027-01-13T10:15', zone = 'Europe/Amsterdam') {
  const { at } = momentAt(now);
  jest.useFakeTimers({ advanceTimers: true, now: at });
  deviceClock(at);
  flyTo(zone);
  showToday();
  await renderApp({ data });
  await tap('Diary', 'tab');
}

/** Pauses before each button, so that none is taken for a double tap. */
async function press(...names: Name[]) {
  for (const name of names) {
    await act(async () => jest.advanceTimersByTime(550));
    await tap(name);
  }
}

const add = (...names: Name[]) => press('Add to diary', ...names);

async function skipMinutes(minutes: number) {
  jest.setSystemTime(Date.now() + (minutes - 1) * 60_000);
  await act(async () => jest.advanceTimersByTime(60_000));
}

async function restart() {
  screen.unmount();
  await launchApp();
  await tap('Diary', 'tab');
}

async function type(label: string, text: string) {
  const field = (await screen.findAllByLabelText(label)).find(({ props }) => props.onChangeText)!;
  await act(async () => fireEvent.changeText(field, text));
}

async function rate(symptom: string, level: number) {
  const track = await screen.findByTestId(`track ${symptom}`);
  await act(async () => fireEvent(track, 'valueChange', level));
}

async function pick(label: string, value: number) {
  await screen.findByRole('button', { name: new RegExp(`^${label}`) });
  const picker = screen.UNSAFE_getAllByType(ClockPicker).find(({ props }) => props.label === label)!;
  await act(async () => picker.props.onChange(value));
}

const pickDate = (date: string) => pick('Date', dayOn(date));
const pickTime = (hour: number, minute = 0) => pick('Time', hour * 60 + minute);
const expectDay = (name: string) => screen.findByRole('heading', { name });
const expectChosen = (name: Name) => screen.findByRole('radio', { name, checked: true });

/** A query by role skips a view that is not itself accessible. */
const alerts = () => screen.UNSAFE_queryAllByProps({ role: 'alert' });
const expectAlert = (text: RegExp) => waitFor(() => within(alerts()[0]!).getByText(text));

/** The list reuses its rows in any order. */
const placeOf = (row: Element): number => row.props.index ?? placeOf(row.parent!);

/** Waits until a screen reader would say these of the entries, from the top down. */
const expectRows = (...labels: Name[]) =>
  waitFor(() =>
    expect(
      within(screen.getByTestId('timeline'))
        .queryAllByRole('button', { name: /^\d\d:\d\d,/ })
        .sort((a, b) => placeOf(a) - placeOf(b))
        .map(({ props }) => props.accessibilityLabel ?? props['aria-label']),
    ).toEqual(labels.map((label) => (typeof label === 'string' ? label : expect.stringMatching(label)))),
  );

describe('logging', () => {
  test('feeling fine and eating again take two taps, save once, and survive a restart', async () => {
    const porridge = aMeal({
      ...momentAt('2027-01-11T08:00'),
      mealName: 'Porridge',
      portion: 'large',
      answers: { lactose: true },
    });
    await startDiary({ entries: [porridge] });
    await add('Log Porridge again');
    await expectRows(/Porridge/);
    await add();
    const fine = await screen.findByRole('button', { name: 'Feeling fine' });
    await act(async () => [fireEvent.press(fine), fireEvent.press(fine)]);
    await screen.findByText('Logged: feeling fine');

    await restart();
    await expectRows(/^10:1\d, Porridge, Large portion, Lactose$/, /^10:1\d, Feeling fine$/);
  });

  test('"Log as eaten" takes two taps without a name too, and the meal outlives its scan', async () => {
    const openScan = async () => {
      await tap('Scan', 'tab');
      await press(/history/i, /milk, sugar/i);
    };
    await startDiary({ scans: [aScan({ ingredientsText: 'milk, sugar' })] });
    await press('Previous day');
    await openScan();
    await press('Log as eaten', 'Save');
    await expectDay('Today');
    await expectRows(/Product with milk, sugar, Lactose$/);

    await openScan();
    await press('Delete scan');
    await screen.findByText('No scans yet');
    await press('Back');
    await tap('Diary', 'tab');
    await press(/, Product with milk/);
    await screen.findByText('Deleted. This meal keeps what its list said.');
    await type(MEAL_NAME, 'Dessert');
    await press('Save');
    await expectRows(/Dessert, Lactose$/);
  });

  test('several foods and a scan are logged at one time, and undone together', async () => {
    await startDiary({ scans: [aScan({ productName: 'Custard', ingredientsText: 'milk' })] });
    await add('Meal');
    for (const name of ['Qwzx', 'Mistake', 'Xzwq']) {
      await type(MEAL_NAME, name);
      await press('Add another food');
    }
    await press('Remove Mistake', 'Link a scan', /^Custard/, 'Qwzx, Normal');
    await tap('Small', 'radio');
    await pickTime(8, 5);
    await press('Save');
    await expectRows(/^08:05, Qwzx, Xzwq, Custard, Qwzx: small portion, .*Lactose$/);
    await press('Undo');
    await screen.findByText(EMPTY);
  });

  test('a stool form alone is not a zero', async () => {
    await startDiary();
    await add('Symptom');
    await rate('Pain', 2);
    await tap('No symptoms', 'checkbox');
    await tap('No symptoms', 'checkbox');
    await press('Save');
    await expectAlert(/Move a slider/);
    await press(/^Stool form/);
    await tap('6 · Mushy', 'radio');
    expect(alerts().length).toBe(0);
    await press('Save');
    await expectRows(/, Stool, Mushy$/);

    await press(/, Stool, Mushy$/);
    await tap('No symptoms', 'checkbox');
    await press('Save');
    await expectRows(/, Feeling fine, Stool: mushy$/);
  });

  test('an edit that moves an entry to another day can be undone', async () => {
    await startDiary({ entries: [aNote({ ...momentAt('2027-01-13T09:00'), text: 'First' })] });
    await press('09:00, Note, First');
    await pickDate('2027-01-02');
    await type('Note', 'Second');
    await press('Save');
    await expectDay('Saturday 2 January');
    await expectRows('09:00, Note, Second');
    await press('Undo');
    await expectDay('Today');
    await expectRows('09:00, Note, First');
  });

  test('typed input is never dropped without a question', async () => {
    await startDiary();
    await add('Symptom');
    await tap('Stress', 'radio');
    await press('Back');
    await screen.findByText(EMPTY);

    await add('Symptom');
    await tap('Meal', 'radio');
    await type(MEAL_NAME, 'Pancakes');
    await tap('Stress', 'radio');
    await press('Save');
    await screen.findByText('Save only “Stress”?');
    await press('Keep editing');
    await tap('Meal', 'radio');
    await press('Back', 'Keep editing');
    expect(screen.getByDisplayValue('Pancakes')).toBeTruthy();
    await press('Back', 'Discard');
    await screen.findByText(EMPTY);
  });

  test('a note over 1,000 characters is counted and refused, not cut', async () => {
    await startDiary();
    await add('More', 'Note');
    await type('Note', 'a'.repeat(1001));
    await screen.findByText('1001 of 1000 characters');
    await expectAlert(/Shorten the note to 1000 characters\./);
    await type('Note', 'a'.repeat(1000));
    await press('Save');
    await expectRows(/, Note, a{1000}$/);
  });

  test('a first evening is typed, and a tag takes one tap or is hidden', async () => {
    const { dayReview, diary } = stringsIn('en');
    const expectTagged = (name: string) => screen.findByRole('checkbox', { name, checked: true });
    await startDiary({}, '2027-01-13T21:00');
    await press(dayReview.open);
    await type(dayReview.meal.morning, 'Toast');
    await tap('07:00', 'radio');
    await tap('Poor sleep', 'checkbox');
    await press('Save');
    await expectRows(/^07:00, Toast/, '21:00, Poor sleep');

    await add('More');
    await expectTagged('Poor sleep');
    const hidePeriod = diary.tagChoice.hide.replace('{{tag}}', 'Period');
    await press(dayReview.title, diary.tagChoice.open, hidePeriod, 'Done', 'Back');
    await add('More');
    await tap(diary.tags['diet-change'], 'checkbox');
    await expectRows(/Toast/, /Poor sleep/, new RegExp(diary.tags['diet-change']));

    await restart();
    await add('More');
    await expectTagged(diary.tags['diet-change']);
    expect(screen.queryByRole('checkbox', { name: 'Period' })).toBeNull();
  });
});

describe('days and times', () => {
  test('the stepper, the week and the calendar reach any day up to today', async () => {
    await startDiary({ entries: [aNote(momentAt('2027-01-10T23:59')), dinner] });
    expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Thursday 14/ })).toBeDisabled();
    await tap('Monday 11 January, nothing logged', 'radio');
    await press('Previous day');
    await expectChosen('Sunday 10 January, 1 entry');
    await expectRows('23:59, Note, A note');
    await pick('Go to a date', dayOn('2026-03-29'));
    await expectDay('Sunday 29 March 2026');
    await press('Today');
    await expectDay('Today');
  });

  test('adding on an earlier day stays on that day, but not from another tab', async () => {
    await startDiary({ entries: [dinner] });
    await tap(/^Monday/, 'radio');
    await add('Log Curry at 18:30');
    await add('More', 'Stress', 'Save');
    await add(/^Feeling fine at/);
    await expectDay('Monday 11 January');
    await expectRows(/^10:1\d/, /^10:1\d/, /^18:30, Curry/);

    await tap('Profile', 'tab');
    await add('Feeling fine');
    await tap('Diary', 'tab');
    await expectDay('Today');
    await expectRows(/Feeling fine$/);
  });

  test("03:00 on an earlier day follows that day's dinner, and the form asks which night", async () => {
    await startDiary({ entries: [dinner] });
    await press('Previous day');
    await add('More', 'Stress');
    await pickTime(3);
    await expectChosen('Tue to Wed');
    expect(screen.getByRole('button', { name: /^Date: Today/ })).toBeTruthy();
    await tap('Mon to Tue', 'radio');
    await press('Save');
    await expectRows(/^03:00, Stress/, /^18:30, Curry/);
  });

  test('midnight turns the Diary to the new day, and leaves an open form on the old one', async () => {
    await startDiary({}, '2027-01-17T23:50');
    await add('More', 'Stress');
    await screen.findByText('New entry');
    await skipMinutes(15);
    await press('Save');
    await expectDay('Yesterday');
    await expectRows(/^23:5\d, Stress/);

    await skipMinutes(24 * 60);
    await expectDay('Today');
    await expectChosen(/^Tuesday 19 January/);
    await add('Feeling fine');
    await expectRows(/^00:0\d, Feeling fine$/);
  });

  test("last night's meal is asked about until a preset time answers it", async () => {
    await startDiary({ entries: [dinner] });
    await screen.findByText('Curry, at 18:30');
    await press('Fine');
    await expectRows('07:30, Feeling fine');
    await waitFor(() => expect(screen.queryAllByText(QUESTION).length).toBe(0));
    await press('Undo');

    await tap(/^Evening/, 'radio');
    await press('Had symptoms');
    await rate('Pain', 4);
    await press('Save');
    await expectRows(/^18:30, Curry/, /^22:30, Symptoms, 4 out of 40/);
  });

  test('the question stays away once it is dismissed', async () => {
    await startDiary({ entries: [dinner] });
    await screen.findByText(QUESTION);
    await press("Don't ask again today");
    await waitFor(() => expect(screen.queryAllByText(QUESTION).length).toBe(0));
    await restart();
    await screen.findByText(/Nothing logged yet/);
    await skipMinutes(1);
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('an entry keeps its day and hour, also when edited from across the date line', async () => {
    await startDiary({}, '2027-01-14T08:10+09:00', 'Asia/Tokyo');
    await add('Feeling fine');
    await expectRows(/^08:1\d, Feeling fine$/);

    flyTo('Pacific/Honolulu');
    await skipMinutes(7 * 60);
    await expectChosen(/^Wednesday 13 January/);
    await add('Feeling fine');
    await expectRows(/^20:1\d, Feeling fine$/);

    await press('Next day', /^08:1\d,/);
    await expectChosen('Where you were UTC+9');
    await rate('Gas', 2);
    await press('Save');
    await expectDay('Thursday 14 January');
    await expectRows(/^08:1\d, UTC\+9, Symptoms/);
  });

  test("yesterday's dinner, logged after a flight, takes the clock of yesterday's lunch", async () => {
    const lunch = aMeal({ ...momentAt('2027-01-12T12:30'), mealName: 'Soup' });
    await startDiary({ entries: [lunch] }, '2027-01-13T09:00+07:00', 'Asia/Bangkok');
    await add('Meal');
    await type(MEAL_NAME, 'Rice');
    await pickDate('2027-01-12');
    await pickTime(18);
    await expectChosen('Where you were UTC+1');
    await press('Save');
    await expectRows(/^12:30, UTC\+1, Soup/, /^18:00, UTC\+1, Rice/);

    await press(/^18:00,/);
    await tap('Where you are UTC+7', 'radio');
    await press('Save');
    await expectRows(/^18:00, Rice/, /^12:30, UTC\+1, Soup/);
  });
});
