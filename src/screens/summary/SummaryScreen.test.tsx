import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { dateOfDay, dayOf } from '../../domain/diary/days';
import { aMeal, aNote, aStress, aSymptom } from '../../testing/builders';
import { daysAgo, onionDiary } from '../../testing/onionDiary';
import { launchApp, openScreen, renderApp, tap } from '../../testing/renderApp';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.mocked(shareAsync).mockClear());

async function openOnionSummary() {
  await renderApp({
    data: { entries: onionDiary(), tolerances: [{ group: 'lactose', level: 'avoid', updatedAt: 1 }] },
  });
  await openScreen('Summary');
  await screen.findByText('I avoid it');
}

async function sharePdf() {
  jest.mocked(shareAsync).mockClear();
  const printed = new File(Paths.cache, 'random-name.pdf');
  jest.mocked(printToFileAsync).mockImplementationOnce(async () => {
    printed.write('%PDF');
    return { uri: printed.uri, numberOfPages: 2 };
  });
  await tap('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const { html = '', ...paper } = jest.mocked(printToFileAsync).mock.lastCall![0]!;
  return { printed, html, paper };
}

test('prints A4 with margins, and shares that file under a name that says what it is', async () => {
  await openOnionSummary();
  const { printed, html, paper } = await sharePdf();
  expect(html).toContain('<svg');
  expect(html).toContain('I avoid it');
  expect(paper).toMatchObject({ width: 595, height: 842 });
  // Each platform gets its margins once, in the way that it reads them.
  expect(paper.margins?.left).toBe(Platform.OS === 'ios' ? 36 : undefined);
  expect(/@page[^}]*margin: 36pt/.test(html)).toBe(Platform.OS === 'android');
  expect(html.includes('font-size: 9.375pt')).toBe(Platform.OS === 'ios');

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/\/Shared\/food-diary_\d{4}-\d\d-\d\d_\d{4}-\d\d-\d\d\.pdf$/);
  expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(await new File(uri).text()).toBe('%PDF');
  expect(printed.exists).toBe(false);
});

test('a PDF that cannot be made is reported, and nothing is shared', async () => {
  await openOnionSummary();
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No space left on device'));
  await tap('Share PDF');
  expect(await screen.findByText(/The PDF couldn't be made/)).toBeTruthy();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('notes that were left out stay out after a restart', async () => {
  await openOnionSummary();
  await tap(/^Include my notes/, 'checkbox');
  screen.unmount();
  await launchApp();
  await openScreen('Summary');
  expect(await screen.findByRole('checkbox', { name: /^Include my notes.*left out/ })).not.toBeChecked();
});

test('notes and names stay text, and notes that are left out appear nowhere', async () => {
  const markup = '<img src=x onerror=alert(1)> </head> & $& {{count}} $t(common.back)';
  const entries = [
    ...onionDiary({ onionMeal: () => ({ mealName: '<b>Soup</b>', text: 'secret on a meal' }) }),
    aNote({ ...daysAgo(2, 8), text: `secret ${markup}` }),
    aSymptom({ ...daysAgo(2, 20), text: 'secret on a symptom' }),
    aStress({ ...daysAgo(2, 21), text: 'secret on stress' }),
  ];
  await renderApp({ data: { entries } });
  await openScreen('Summary');
  await screen.findByText(`secret ${markup}`, { exact: false });
  const { html } = await sharePdf();
  expect(html).toContain(
    'secret &#60;img src=x onerror=alert(1)&#62; &#60;/head&#62; &#38; $&#38; {{count}} $t(common.back)',
  );
  expect(html.match(/>secret/g)).toHaveLength(8);
  expect(html).toMatch(/class="[^"]*\bdiary\b.*&#60;b&#62;Soup&#60;\/b&#62;/s);
  expect(html).not.toMatch(/<(img|b)\b/);

  await tap(/^Include my notes/, 'checkbox');
  await waitFor(() => expect(screen.queryAllByText(/secret/).length).toBe(0));
  // Sharing ignores a second tap for a moment.
  await act(() => new Promise((resolve) => setTimeout(resolve, 550)));
  expect((await sharePdf()).html).not.toContain('secret');
});

test('an empty range says so, and another can be picked within 7 to 90 days', async () => {
  const dayAgo = (days: number) => dayOf(daysAgo(days, 12));
  await renderApp({ data: { entries: [aMeal(daysAgo(100, 12))] } });
  await openScreen('Summary');
  await screen.findByText('Nothing logged in this period');
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();

  await act(async () => fireEvent(screen.getByRole('button', { name: /^From/ }), 'change', dayAgo(120)));
  expect(screen.getByRole('button', { name: /^To\b/ })).toHaveTextContent(
    new RegExp(`\\b${format(dateOfDay(dayAgo(31)), 'd MMM')}`),
  );
  await screen.findByText(/covers 7 to 90 days/);
  await screen.findByText(/Entries on 1 of 90 days/);
  expect(screen.getByText(/There are too few days to look for patterns\./)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});
