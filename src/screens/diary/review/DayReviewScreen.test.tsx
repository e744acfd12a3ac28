import { act, fireEvent, screen } from '@testing-library/react-native';
import { dayOf } from '../../../domain/diary/days';
import { momentNow } from '../../../stores/clock';
import { openScreen, renderApp, setDiskFull, tap } from '../../../testing/renderApp';
import { storedRows } from '../../../testing/storedRows';

const stored = () => storedRows('entries');

async function openEarlierDay() {
  await renderApp();
  await openScreen('DayReview', { day: dayOf(momentNow()) - 2 });
  const breakfast = await screen.findByPlaceholderText(/toast/);
  await act(async () => fireEvent.changeText(breakfast, 'Toast'));
}

test('a failed save keeps the answers, and the retry stores them once', async () => {
  await openEarlierDay();
  await tap('Poor sleep', 'checkbox');
  await setDiskFull(true);
  await tap('Save');
  expect(await screen.findByText(/couldn't be saved/)).toBeTruthy();
  expect(screen.getByDisplayValue('Toast')).toBeTruthy();

  await setDiskFull(false);
  await act(() => new Promise((resolve) => setTimeout(resolve, 550)));
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await screen.findByText('Added 2 entries to your diary');
  expect(await stored()).toMatchObject([{ mealName: 'Toast' }, { tags: ['poor-sleep'] }]);
});

test('symptoms without a rating are refused, and leaving asks first', async () => {
  await openEarlierDay();
  await act(async () => fireEvent.press(screen.getAllByRole('checkbox', { name: 'Symptoms' })[0]!));
  expect(screen.queryByText(/Move a slider/)).toBeNull();
  await tap('Save');
  expect(screen.getByText(/Move a slider/)).toBeTruthy();
  await tap('Back');
  expect(await screen.findByText('Discard your changes?')).toBeTruthy();
  expect(await stored()).toEqual([]);
});
