import { act, screen } from '@testing-library/react-native';
import { UNRATED } from '../../domain/diary/entries';
import { momentNow } from '../../stores/clock';
import { aNote, aSymptom } from '../../testing/builders';
import { renderApp, tap } from '../../testing/renderApp';
import { toneOf } from './entryLooks';
import { storedRows } from '../../testing/storedRows';

const stored = () => storedRows('entries');

beforeEach(() => jest.useFakeTimers({ advanceTimers: true, now: new Date(2027, 0, 13, 10) }));
afterEach(() => jest.useRealTimers());

test('a stool rates no symptom, and a normal one is not shown as a complaint', async () => {
  await renderApp();
  await tap('Diary', 'tab');
  await tap('Add to diary');
  await tap(/^Stool 4/);
  await tap(/, Stool, Smooth and soft$/);
  await screen.findByText('Edit stool');
  expect(await stored()).toMatchObject([{ ...UNRATED, stoolForm: 4 }]);

  const tones = [2, 3, 5, 6].map((stoolForm) => toneOf(aSymptom({ ...UNRATED, stoolForm })));
  expect(tones).toEqual(['symptom', 'muted', 'muted', 'symptom']);
});

test('a tag that the day has is taken off again, and what else its notes say stays', async () => {
  const notes = [
    aNote({ ...momentNow(), text: '', tags: ['period'] }),
    aNote({ ...momentNow(), text: 'Cramps', tags: ['period'] }),
    aNote({ ...momentNow(), text: '', tags: ['poor-sleep', 'period'] }),
  ];
  await renderApp({ data: { entries: notes } });
  await tap('Add to diary');
  await tap('More');
  await screen.findByRole('checkbox', { name: 'Period', checked: true });
  await tap('Period', 'checkbox');
  await screen.findByText('Removed: period');
  expect(await stored()).toMatchObject([{ text: 'Cramps', tags: [] }, { tags: ['poor-sleep'] }]);
  await tap('Undo');
  expect(await stored()).toEqual(notes);
});

test('an Undo waits while the sheet or a form is open', async () => {
  await renderApp({ data: { entries: [aNote(momentNow())] } });
  await tap('Diary', 'tab');
  await tap(/A note/);
  await tap('Delete');
  await tap('Add to diary');
  expect(screen.queryByText('Undo')).toBeNull();
  await act(async () => jest.advanceTimersByTime(60_000));
  await tap('More');
  await tap('Stress');
  await screen.findByText('New entry');
  expect(screen.queryByText('Undo')).toBeNull();
  await tap('Back');
  await tap('Undo');
  expect(await stored()).toHaveLength(1);
});

test('the small hours of an earlier day follow its evening, and the morning after is today again', async () => {
  jest.setSystemTime(new Date(2027, 0, 13, 3));
  await renderApp();
  await tap('Diary', 'tab');
  await tap('Previous day');
  await tap('Previous day');
  await tap('Add to diary');
  await tap('Feeling fine at 03:00');
  await screen.findByRole('heading', { name: 'Yesterday' });

  jest.setSystemTime(new Date(2027, 0, 13, 7));
  await tap('Add to diary');
  await tap('Feeling fine');
  const times = (await stored()).map(({ at }) => new Date(at).toString().slice(8, 21));
  expect(times.sort()).toEqual(['12 2027 03:00', '13 2027 07:00']);
});
