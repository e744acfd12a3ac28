import { screen } from '@testing-library/react-native';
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
  await screen.findByRole('checkbox', { name: 'Period', checked: true });
  await tap('Period', 'checkbox');
  await screen.findByText('Removed: period');
  expect(await stored()).toMatchObject([{ text: 'Cramps', tags: [] }, { tags: ['poor-sleep'] }]);
  await tap('Undo');
  expect(await stored()).toEqual(notes);
});
