import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectUserData } from '../db/allData';
import { read } from '../db/connection';
import { selectSettings } from '../db/settings';
import { writeBackup } from '../domain/backup/backupFile';
import { clockText, dayOf, MINUTE, minuteOfDay } from '../domain/diary/days';
import type { Moment } from '../domain/diary/entries';
import { deviceClock } from '../i18n/deviceClock';
import { showToday } from '../stores/diaryDay';
import { TODAY, WRITES, type Write } from '../testing/everyWrite';
import { onDay } from '../testing/foodTests';
import { resetPhone } from '../testing/notificationsStandIn';
import { flyTo } from '../testing/phoneZone';
import { renderApp, setDiskFull } from '../testing/renderApp';
import { aUsedPhone } from '../testing/usedPhone';
import { removeDisk, statesLeftByKill } from '../testing/watchedDisk';

const mockExport = new TextEncoder().encode(writeBackup(aUsedPhone({ entries: 8, scans: 2 })));

jest.mock('expo-sqlite', () => jest.requireActual('../testing/watchedDisk'));
jest.mock('../services/files/files', () => ({
  deleteTemporaryFiles: () => {},
  pickFile: async () => ({ size: mockExport.length, arrayBuffer: async () => mockExport.buffer }),
}));

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true, now: onDay(TODAY, 24).at - 2 * MINUTE });
  flyTo('Europe/Amsterdam');
  deviceClock(0);
  resetPhone();
  showToday();
});
afterEach(() => void jest.useRealTimers());
afterAll(removeDisk);

const stored = () => read(async (db) => ({ ...(await selectUserData(db)), ...(await selectSettings(db)) }));
let touchClock = 0;
async function wait(milliseconds: number) {
  touchClock += milliseconds;
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
const timeOf = (moment: Moment) =>
  `${dayOf(moment) - TODAY + 13} ${clockText(minuteOfDay(moment))} ${moment.utcOffsetMinutes < 0 ? '' : '+'}${moment.utcOffsetMinutes / 60}`;

async function prepare({ data, open }: Write) {
  await renderApp({ data });
  const [name, role = 'button'] = await open();
  await screen.findByRole(role, { name });
  await wait(1000);
  const control = () => screen.queryByRole(role, { name });
  const touch = () => ({ nativeEvent: { timestamp: touchClock, pageX: 1, pageY: 1 } });
  return {
    before: await stored(),
    control,
    press: () => act(async () => fireEvent.press(control()!, touch())),
  };
}

async function timesSince({ entries: before }: Awaited<ReturnType<typeof stored>>) {
  const known = new Set(before.map((entry) => JSON.stringify(entry)));
  const changed = (await stored()).entries.filter((entry) => !known.has(JSON.stringify(entry)));
  return [...new Set(changed.map(timeOf))].join(', ');
}

const CHANGES = [
  ['past midnight', () => wait(4 * MINUTE)],
  ['in Tokyo', () => flyTo('Asia/Tokyo')],
  ['in Denver', () => flyTo('America/Denver')],
] as const;

describe.each(Object.entries(WRITES))('%s', (_, write) => {
  const { times, stores } = write;

  test('fails aloud on a full disk, and is then stored once and whole by a double tap', async () => {
    const { before, control, press } = await prepare(write);
    await setDiskFull(true);
    await press();
    await screen.findByText(/couldn't be (saved|stored)/);
    expect(await stored()).toEqual(before);

    await setDiskFull(false);
    await wait(1000);
    await write.again?.();
    await wait(1000);
    const states = await statesLeftByKill(async () => {
      await press();
      await wait(100);
      if (control()) await press();
    });
    expect(await stored()).toMatchObject(stores);
    expect(states).toBe(2);
    if (times) expect(await timesSince(before)).toBe(times[0]);
  });

  if (!times) return;
  test.each(CHANGES.map(([when, change], index) => [when, change, times[index + 1] ?? times[0]] as const))(
    'gets the right time when it is opened at home and saved %s',
    async (_, change, time) => {
      const { before, press } = await prepare(write);
      await change();
      await wait(100);
      await press();
      expect(await stored()).toMatchObject(stores);
      expect(await timesSince(before)).toBe(time);
    },
  );
});
