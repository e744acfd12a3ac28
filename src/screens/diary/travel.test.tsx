import { screen } from '@testing-library/react-native';
import { nativePicker } from '../../components/clock/clockValues';
import { deviceClock } from '../../i18n/deviceClock';
import { FORMATS } from '../../i18n/formats';
import { aMeal, aScan } from '../../testing/builders';
import { clockIn, dayOn, momentAt } from '../../testing/moments';
import { flyTo } from '../../testing/phoneZone';
import { openScreen, renderApp, tap } from '../../testing/renderApp';
import { storedRows } from '../../testing/storedRows';

/** Still the 12th in most of the world. */
const LANDED = momentAt('2027-01-13T00:20+14:00');

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true, now: LANDED.at });
  deviceClock(LANDED.at);
  flyTo('Pacific/Kiritimati');
});

afterEach(() => {
  jest.useRealTimers();
  flyTo();
});

test('after a flight, today and the hour of a new entry are those of the new zone', async () => {
  await renderApp();
  await tap('Diary', 'tab');
  await screen.findByRole('radio', { name: /^Wednesday 13 January/, checked: true });
  await tap('Add to diary');
  await tap('Feeling fine');
  await screen.findByRole('button', { name: '00:20, Feeling fine' });
  expect(await storedRows('entries')).toMatchObject([{ utcOffsetMinutes: 14 * 60 }]);
});

test('so are the dates and times of scans, and the days of the calendar', async () => {
  await renderApp({ data: { scans: [aScan({ createdAt: LANDED.at })] } });
  await openScreen('ScanHistory');
  await screen.findByText(/Today.*00:20/);
  expect(FORMATS.en.date(LANDED.at)).toBe('13 Jan 2027');

  const day = dayOn('2027-01-13');
  const { options, valueOf } = nativePicker({ mode: 'day', label: '', value: day, onChange: () => {} });
  expect(options.value).toEqual(new Date('2027-01-13T12:00+14:00'));
  expect(valueOf(new Date(LANDED.at))).toBe(day);

  for (const zone of ['Asia/Kathmandu', 'America/St_Johns', 'Europe/Amsterdam', 'UTC']) {
    flyTo(zone);
    for (const at of [LANDED.at + 59_999, Date.parse('2026-07-01T00:00Z'), Date.parse('2026-12-31T23:30Z')]) {
      expect(deviceClock(at)).toBe(clockIn(zone)(at) + 0);
    }
  }
});

test('a meal repeated on an earlier day takes the clock of that day', async () => {
  const entries = [
    aMeal({ ...momentAt('2027-01-10T09:00'), mealName: 'Rice' }),
    aMeal({ ...momentAt('2027-01-12T07:00'), mealName: 'Toast' }),
  ];
  await renderApp({ data: { entries } });
  await tap('Diary', 'tab');
  await tap('Previous day');
  await tap('Add to diary');
  await tap('Log Rice at 09:00');
  await screen.findByText('Logged: Rice');
  expect((await storedRows('entries')).at(-1)).toMatchObject(momentAt('2027-01-12T09:00'));
});
