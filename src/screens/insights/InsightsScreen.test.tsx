import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { write } from '../../db/connection';
import { upsertEntries } from '../../db/entries';
import { dayOf } from '../../domain/diary/days';
import { UNRATED } from '../../domain/diary/entries';
import { listedIn } from '../../domain/diary/listedContents';
import { nextStep } from '../../domain/insights/nextStep';
import * as finder from '../../domain/patterns/findPatterns';
import { stringsIn } from '../../i18n/strings';
import { refresh } from '../../stores/queryClient';
import { aMeal, aNote, aScan, aStress, aSymptom } from '../../testing/builders';
import { daysAgo, onionDiary, typedMeal } from '../../testing/onionDiary';
import { flyTo } from '../../testing/phoneZone';
import { launchApp, renderApp, tap } from '../../testing/renderApp';
import { storedRows } from '../../testing/storedRows';

jest.mock('../../domain/patterns/findPatterns', () => {
  const actual = jest.requireActual('../../domain/patterns/findPatterns');
  return { ...actual, findPatternsInSlices: jest.fn(actual.findPatternsInSlices) };
});

const settle = (ms = 100) => act(() => new Promise<void>((resolve) => setTimeout(resolve, ms)));

/** A tap within half a second of the last counts as a double tap. */
async function tapLater(name: string) {
  await settle(550);
  await tap(name);
}

const button = (name: string | RegExp) => screen.findByRole('button', { name });

type Element = ReturnType<typeof screen.getByText>;

/** What a screen reader reads together with this text. */
const rowOf = (text: Element): Element =>
  String(text.type) === 'View' && text.props.accessible ? text : rowOf(text.parent!);

async function openInsights(...start: Parameters<typeof renderApp>) {
  await renderApp(...start);
  await tap('Insights', 'tab');
}

// The diaries are on the UTC clock.
beforeAll(() => flyTo('UTC'));

test('draws the chart, and opens a pattern to its meals', async () => {
  await openInsights({ data: { entries: onionDiary() } });
  const chart = await screen.findByRole('img', { name: /^Symptoms, daily average/ });
  await act(async () => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } }));
  expect(screen.UNSAFE_queryAllByType('RNSVGCircle' as never)).toHaveLength(10);

  await tap(/^Onion and garlic, Stands out, Possible link, 5 meals/);
  expect(await screen.findAllByRole('button', { name: /^Onion soup\..*Symptom score 24/ })).toHaveLength(5);
});

test('looks for patterns only while in view, and only after a change', async () => {
  const searches = jest.mocked(finder.findPatternsInSlices).mockClear();
  await openInsights({ data: { entries: onionDiary() } });
  await screen.findByText('Based on 10 meals.');
  await tap('Profile', 'tab');
  await tap('Insights', 'tab');
  await settle();
  expect(searches).toHaveBeenCalledTimes(1);

  await tap('Profile', 'tab');
  await write((db) => upsertEntries(db, [aMeal(daysAgo(30, 12))]));
  await act(() => refresh('diary'));
  await settle();
  expect(searches).toHaveBeenCalledTimes(1);

  await tap('Insights', 'tab');
  expect(await screen.findByText(/ 10 of 11 meals/)).toBeTruthy();
});

test('shows the chart before the findings', async () => {
  jest.mocked(finder.findPatternsInSlices).mockImplementationOnce(function* () {
    for (;;) yield;
  });
  await openInsights({ data: { entries: onionDiary() } });
  await screen.findByRole('img', { name: /^Symptoms, daily average/ });
  expect(screen.queryByText('What stands out?')).toBeNull();
  await tap('Profile', 'tab');
});

test('one check-in a day leads to the reminders', async () => {
  const entries = Array.from({ length: 10 }, (_, day) => [
    aMeal({ ...daysAgo(day + 1, 12), mealName: 'Rice' }),
    aSymptom({ ...daysAgo(day + 1, 21), pain: day % 4 }),
  ]).flat();
  await openInsights({ data: { entries } });
  await screen.findByText('Add a second check-in a day');
  await tap('Set reminders');
  expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeTruthy();
});

test('the likeliest suspect is put as a question, and leads to a test', async () => {
  const milkEveryThirdDay = (rise: number) =>
    Array.from({ length: 10 }, (_, day) => [
      aMeal({ ...daysAgo(day + 1, 12), mealName: day % 3 ? 'Water' : 'Milk' }),
      aSymptom({ ...daysAgo(day + 1, 9), pain: (day * 7) % 5 }),
      aSymptom({
        ...daysAgo(day + 1, 17),
        pain: (day * 3) % 5,
        gas: day % 3 ? 0 : Math.floor(rise + day / 12),
      }),
    ]).flat();
  // How weak a reaction must be to stay a question depends on where the weekend falls.
  const entries = Array.from({ length: 32 }, (_, step) => milkEveryThirdDay(step / 4)).find(
    (diary) => nextStep(finder.findPatterns(diary)).step === 'suspect',
  );
  await openInsights({ data: { entries } });
  await screen.findByText('Could it be lactose?');
  await tap('Find out with a test');
  expect(await screen.findByRole('heading', { name: 'Test a food' })).toBeTruthy();
});

test('ten days with scanned onion meals list fructans as a possible link', async () => {
  const { modes, typed, editor } = stringsIn('en').scan;
  const scan = aScan({ productName: 'Ready meal', ingredientsText: 'rice, onion, salt' });
  const scanned = { mealName: 'Ready meal', scanId: scan.id, ...listedIn(scan) };
  const entries = onionDiary({ onionMeal: (back) => (back > 1 ? scanned : null) });
  await renderApp({ data: { scans: [scan], entries } });

  await tap(modes.list, 'radio');
  await tap(typed.list);
  fireEvent.changeText(await screen.findByLabelText(editor.text), 'water, onions, salt');
  fireEvent.changeText(screen.getByLabelText(editor.name), 'Tin from the shop');
  await tap(editor.analyse);
  await tap('Log as eaten');
  fireEvent(await button(/^Date/), 'change', dayOf(daysAgo(1, 12)));
  fireEvent(await button(/^Time/), 'change', 12 * 60);
  await tap('Save');
  await tap('Insights', 'tab');

  await tap(/^Fructans,.*Stands out, Possible link, 5 meals, lift 3\.8×/);
  expect(await button(/^Tin from the shop/)).toBeTruthy();
});

test('the evidence leads to the tolerance sheet, and to a meal and back', async () => {
  await openInsights({ data: { entries: onionDiary() } });
  await screen.findByText(/Talk it over with a dietitian/);
  await tap(/^Onion and garlic,/);
  expect(rowOf(await screen.findByText('After these meals (5)'))).toHaveTextContent(/\)24\.0$/);
  expect(rowOf(screen.getByText('After other meals (5)'))).toHaveTextContent(/\)1\.0$/);
  expect(screen.getByText(/^What rises, \d+ to \d+ hours later/)).toBeTruthy();
  expect(rowOf(screen.getByText(/^8\.0 instead of 0\.\d/))).toHaveTextContent(/Bloating/);

  await tap('Onion and garlic. Same as fructans');
  await tap(/^A little is fine/, 'radio');
  await tap('Done');
  await button('Onion and garlic. A little is fine');

  await tap(/^Onion soup\. Yesterday, 12:00/);
  expect(await screen.findByLabelText('What did you eat or drink?')).toHaveDisplayValue('Onion soup');
  await tap('Save');
  expect(await screen.findByRole('heading', { name: 'The meals' })).toBeTruthy();
});

test('the chart leaves gaps, and its figures can be read as text', async () => {
  const entries = [
    aSymptom({ ...daysAgo(20, 9), pain: 9 }),
    aSymptom({ ...daysAgo(4, 9), pain: 2 }),
    aSymptom({ ...daysAgo(4, 18), pain: 5 }),
    aSymptom(daysAgo(3, 9)),
    aSymptom({ ...daysAgo(1, 9), gas: 7 }),
    aStress({ ...daysAgo(1, 9), stressLevel: 8 }),
    aSymptom({ ...daysAgo(1, 10), ...UNRATED, stoolForm: 6 }),
    aNote({ ...daysAgo(16, 9), tags: ['diet-change'] }),
  ];
  await openInsights({ data: { entries } });
  const symptoms = await screen.findByRole('img', { name: /^Symptoms, daily average/ });
  await act(async () => fireEvent(symptoms, 'layout', { nativeEvent: { layout: { width: 300 } } }));
  expect(symptoms).toHaveAccessibleName(/Logged on 3 of 14 days, 3\.5 on average/);
  expect(symptoms.findAllByType('RNSVGCircle' as never).length).toBe(3);
  const drawnSteps = symptoms
    .findAllByType(Path)
    .flatMap(({ props }: Element) => (props.stroke === 'transparent' ? [] : (props.d?.match(/L/g) ?? [])));
  expect(drawnSteps).toHaveLength(1);

  await tap('30 days', 'radio');
  expect(symptoms).toHaveAccessibleName(/Logged on 4 of 30 days/);
  await tap('Show as a list');
  const days = () => screen.getAllByRole('listitem');
  expect(days()).toHaveLength(30);
  expect(days()[1]).toHaveAccessibleName(/Symptoms 7\.0, Stress 8\.0$/);
  expect(days()[3]).toHaveAccessibleName(/Symptoms 0\.0, Stress not logged$/);
  expect(screen.getByText(/^A Change of diet, /)).toBeTruthy();

  await tap('Pain', 'radio');
  expect(days()[4]).toHaveAccessibleName(/Pain 3\.5,/);
  await tap(/^Stool/, 'radio');
  expect(screen.getByRole('img', { name: /^Stool/ }).findAllByType('RNSVGCircle' as never).length).toBe(1);
});

test('someone who rates only when it hurts sees their trigger, and how silence was read', async () => {
  const entries = onionDiary({ days: 18 }).filter((entry) => entry.type !== 'symptom' || entry.pain);
  await openInsights({ data: { entries } });
  expect(await button(/^Onion and garlic,/)).toHaveAccessibleName(/Stands out/);
  expect(screen.getByText(/hours without a complaint count as calm/)).toBeTruthy();
});

test('dishes whose onion is unknown are answered right there', async () => {
  const dishes = ['Tuna salad', 'Chicken salad', 'Omelette', 'Fried rice', 'Vegetable soup', 'Pasta salad'];
  const entries = Array.from({ length: 18 }, (_, day) => [
    aSymptom(daysAgo(day + 1, 9)),
    aMeal({ ...daysAgo(day + 1, 12), mealName: dishes[day % dishes.length] }),
    aSymptom({ ...daysAgo(day + 1, 17), pain: (day * day) % 5 }),
  ]).flat();
  const question = async () =>
    (await screen.findByText(/^Is there onion or garlic in your/)).children.join('');
  await openInsights({ data: { entries } });
  await screen.findByText('Do you cook with onion or garlic?');
  await tapLater('Yes');
  const passed = await question();
  await tapLater('Not sure');
  await waitFor(() => expect(screen.queryByText(passed)).not.toBeOnTheScreen());
  expect(await question()).not.toBe(passed);
  screen.unmount();
  await launchApp();
  await tap('Insights', 'tab');
  const answered = await question();
  expect(answered).not.toBe(passed);

  await tapLater('No');
  await waitFor(() => expect(screen.queryByText(answered)).not.toBeOnTheScreen());
  await tapLater('Undo');
  expect(await screen.findByText(answered)).toBeTruthy();
});

test('groups that always come together are said to be inseparable', async () => {
  await openInsights({ data: { entries: onionDiary({ onionMeal: () => typedMeal('Apple') }) } });
  expect(await button(/^Fructose, Stands out/)).toHaveTextContent(
    /comes with .*sorbitol.*can't tell them apart/,
  );
});

test('symptoms that follow stress and not food are told so', async () => {
  const entries = Array.from({ length: 28 }, (_, day) => {
    const stressLevel = (day * 4) % 9;
    return [
      aMeal({ ...daysAgo(day + 1, 12), ...typedMeal(day % 2 ? 'Onion soup' : 'Rice') }),
      aStress({ ...daysAgo(day + 1, 14), stressLevel }),
      aSymptom({ ...daysAgo(day + 1, 17), pain: stressLevel, gas: day % 3 }),
    ];
  }).flat();
  await openInsights({ data: { entries } });
  await screen.findByText('No food stands out so far');
  expect(screen.getByText('More symptoms with more stress')).toBeTruthy();
  expect(screen.getByText(/^Not enough meals to tell: fructose, lactose, GOS/)).toBeTruthy();
});

test('the example changes nothing, and leads to nothing of the user', async () => {
  await openInsights();
  await screen.findByText(/0 of 7 days so far/);
  await tap('See an example');
  await tap(/^Fructans,/);
  await screen.findByRole('heading', { name: 'The meals' });
  await screen.findAllByRole('group', { name: /Symptom score \d+ afterwards/ });
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');

  await tap('Back');
  await tap('Back');
  await screen.findByText(/0 of 7 days so far/);
  for (const table of ['entries', 'dishes', 'tolerances'] as const)
    expect(await storedRows(table)).toEqual([]);
});

test('a diary of several pages is counted whole', async () => {
  await openInsights({ data: { entries: onionDiary({ days: 300 }) } });
  expect(await screen.findByText(/[Bb]ased on (\d+ of )?300 meals/)).toBeTruthy();
});
