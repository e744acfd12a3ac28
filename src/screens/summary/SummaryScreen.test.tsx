import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { onionDiary } from '../../testing/onionDiary';
import { launchApp, openScreen, renderApp, tap } from '../../testing/renderApp';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(async () => {
  jest.mocked(shareAsync).mockClear();
  await renderApp({
    data: { entries: onionDiary(), tolerances: [{ group: 'lactose', level: 'avoid', updatedAt: 1 }] },
  });
  await openScreen('Summary');
  await screen.findByText('I avoid it');
});

test('prints A4 with margins, and shares that file under a name that says what it is', async () => {
  const printed = new File(Paths.cache, 'random-name.pdf');
  jest.mocked(printToFileAsync).mockImplementationOnce(async () => {
    printed.write('%PDF');
    return { uri: printed.uri, numberOfPages: 2 };
  });
  await tap('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));

  const { html, ...paper } = jest.mocked(printToFileAsync).mock.lastCall![0]!;
  expect(html).toContain('<svg');
  expect(html).toContain('I avoid it');
  expect(paper).toMatchObject({ width: 595, height: 842 });
  // Each platform gets its margins once, in the way that it reads them.
  expect(paper.margins?.left).toBe(Platform.OS === 'ios' ? 36 : undefined);
  expect(/@page[^}]*margin: 36pt/.test(html!)).toBe(Platform.OS === 'android');
  expect(html!.includes('font-size: 9.375pt')).toBe(Platform.OS === 'ios');

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/\/Shared\/food-diary_\d{4}-\d\d-\d\d_\d{4}-\d\d-\d\d\.pdf$/);
  expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(await new File(uri).text()).toBe('%PDF');
  expect(printed.exists).toBe(false);
});

test('a PDF that cannot be made is reported, and nothing is shared', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No space left on device'));
  await tap('Share PDF');
  expect(await screen.findByText(/The PDF couldn't be made/)).toBeTruthy();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('notes that were left out stay out after a restart', async () => {
  await tap(/^Include my notes/, 'checkbox');
  screen.unmount();
  await launchApp();
  await openScreen('Summary');
  expect(await screen.findByRole('checkbox', { name: /^Include my notes.*left out/ })).not.toBeChecked();
});
