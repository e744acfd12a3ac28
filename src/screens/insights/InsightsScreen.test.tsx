import { act, fireEvent, screen } from '@testing-library/react-native';
import { write } from '../../db/connection';
import { upsertEntries } from '../../db/entries';
import { nextStep } from '../../domain/insights/nextStep';
import * as finder from '../../domain/patterns/findPatterns';
import { refresh } from '../../stores/queryClient';
import { aMeal, aSymptom } from '../../testing/builders';
import { daysAgo, onionDiary } from '../../testing/onionDiary';
import { renderApp, tap } from '../../testing/renderApp';

jest.mock('../../domain/patterns/findPatterns', () => {
  const actual = jest.requireActual('../../domain/patterns/findPatterns');
  return { ...actual, findPatternsInSlices: jest.fn(actual.findPatternsInSlices) };
});

const settle = (ms = 100) => act(() => new Promise<void>((resolve) => setTimeout(resolve, ms)));

test('draws the chart, and opens a pattern to its meals', async () => {
  await renderApp({ data: { entries: onionDiary() } });
  await tap('Insights', 'tab');
  const chart = await screen.findByRole('img', { name: /^Symptoms, daily average/ });
  await act(async () => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } }));
  expect(screen.UNSAFE_queryAllByType('RNSVGCircle' as never)).toHaveLength(10);

  await tap(/^Onion and garlic, Stands out, Possible link, 5 meals/);
  expect(await screen.findAllByRole('button', { name: /^Onion soup\..*Symptom score 24/ })).toHaveLength(5);
});

test('looks for patterns only while in view, and only after a change', async () => {
  const searches = jest.mocked(finder.findPatternsInSlices).mockClear();
  await renderApp({ data: { entries: onionDiary() } });
  await tap('Insights', 'tab');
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
  await renderApp({ data: { entries: onionDiary() } });
  await tap('Insights', 'tab');
  await screen.findByRole('img', { name: /^Symptoms, daily average/ });
  expect(screen.queryByText('What stands out?')).toBeNull();
  await tap('Profile', 'tab');
});

test('one check-in a day leads to the reminders', async () => {
  const entries = Array.from({ length: 10 }, (_, day) => [
    aMeal({ ...daysAgo(day + 1, 12), mealName: 'Rice' }),
    aSymptom({ ...daysAgo(day + 1, 21), pain: day % 4 }),
  ]).flat();
  await renderApp({ data: { entries } });
  await tap('Insights', 'tab');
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
  await renderApp({ data: { entries } });
  await tap('Insights', 'tab');
  await screen.findByText('Could it be lactose?');
  await tap('Find out with a test');
  expect(await screen.findByRole('heading', { name: 'Test a food' })).toBeTruthy();
});
