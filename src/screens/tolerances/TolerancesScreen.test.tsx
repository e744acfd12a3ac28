import { screen, within } from '@testing-library/react-native';
import { read } from '../../db/connection';
import { selectChosenTolerances } from '../../db/tolerances';
import { launchApp, openScreen, renderApp, tap } from '../../testing/renderApp';

const LACTOSE = [{ group: 'lactose', level: 'limited', updatedAt: 1000 }] as const;

test('one choice sets all six groups, and one undo puts them back', async () => {
  await renderApp({ data: { tolerances: [...LACTOSE] } });
  openScreen('Tolerances');
  await tap('Set all six at once');
  await tap(/^I avoid it/, 'radio');
  const { tolerances } = await read(selectChosenTolerances);
  expect(tolerances.map(({ level }) => level)).toEqual(Array(6).fill('avoid'));

  await tap('Undo');
  expect((await read(selectChosenTolerances)).tolerances).toEqual(LACTOSE);
});

test('onion and garlic are set together, stand under their group after a restart, and can follow it again', async () => {
  await renderApp();
  openScreen('Tolerances');
  await tap(/^Fructans/);
  await tap('Onion and garlic', 'radio');
  await tap(/^I avoid it/, 'radio');
  await tap('Done');

  await launchApp();
  openScreen('Tolerances');
  const fructans = within(await screen.findByTestId('tolerances-fructans'));
  expect(fructans.getByRole('button', { name: 'Onion and garlic. I avoid it' })).toBeTruthy();

  await tap('Onion and garlic. I avoid it');
  await tap(/^Same as fructans/, 'radio');
  expect((await read(selectChosenTolerances)).foodTolerances).toEqual([]);
});
