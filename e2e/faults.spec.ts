import type { Locator, Page } from '@playwright/test';
import { SQLITE } from '../server/src/testing/databases';
import { STAND_IN_SUMMARY } from '../server/src/testing/standInModel';
import { World } from '../server/src/testing/world';
import { writeBackup, type Backup } from '../src/domain/backup/backupFile';
import { DAY } from '../src/domain/diary/days';
import { aMeal, aNote, aScan, aSymptom } from '../src/testing/builders';
import { onionDiary } from '../src/testing/onionDiary';
import { aUsedPhone } from '../src/testing/usedPhone';
import { button, chooseFile, openTab, startApp, verdictBadge } from './support/app';
import { exportedData } from './support/data';
import { add, expectRows, rows, startDiary } from './support/diary';
import { field, typeIngredients } from './support/scanning';
import { integrityOf, killDuring, limitStorage } from './support/storage';
import { BUILT_IN_BACKEND, expect, test } from './support/test';

const present = aUsedPhone({ entries: 2000, scans: 20 });
const other = aUsedPhone({ entries: 6000, scans: 40 });
const contents = (backup: Backup) => writeBackup({ ...backup, exportedAt: 0, language: null });

async function askToRestore(page: Page, backup: Backup) {
  await openTab(page, 'Profile');
  await button(page, /^Restore from a file/).click();
  await chooseFile(page, button(page, 'Choose a file'), writeBackup(backup));
  await button(page, 'Restore').click();
}

async function expectStored(page: Page, backup: Backup) {
  expect(contents(await exportedData(page)) === contents(backup)).toBe(true);
}

test('closing the app during a migration, a save or a restore leaves the data whole', async ({ page }) => {
  await killDuring(page, ['db', 3], () => page.goto('/'));
  await startApp(page, { data: present });
  await killDuring(page, ['db', 2], () => add(page, 'Feeling fine'));
  for (const moment of [
    ['journal', 30],
    ['db', 20],
  ] as const) {
    await askToRestore(page, other);
    await killDuring(page, moment, () => button(page, 'Replace and restore').click());
  }
  await expectStored(page, present);
  expect(await integrityOf(page)).toBe('ok');
});

test('a full disk refuses a restore and a save, loses nothing, and both work once there is room', async ({
  page,
}) => {
  await startApp(page, { data: present });
  // An open file holds on to more room than it needs.
  await page.reload();
  await askToRestore(page, other);
  await limitStorage(page, 0);
  await button(page, 'Replace and restore').click();
  await expect(page.getByRole('alert')).toContainText('free space');
  await button(page, 'Back').click();
  await expectStored(page, present);
  await add(page, 'Feeling fine');
  await expect(page.getByText(/couldn't be saved/)).toBeVisible();

  await limitStorage(page, null);
  await button(page, 'Feeling fine').click({ delay: 500 });
  await expect(page.getByText('Logged: feeling fine')).toBeVisible();
  await askToRestore(page, other);
  await button(page, 'Replace and restore').click();
  await expect(page.getByText('Your data is restored.')).toBeVisible();
  await page.reload();
  await expectStored(page, other);
  expect(await integrityOf(page)).toBe('ok');
});

test('a first launch on a full disk says so, and opens once there is room', async ({ page }) => {
  await page.goto('/metadata.json');
  await limitStorage(page, 1000);
  await page.goto('/');
  await button(page, 'Try again').waitFor();
  await limitStorage(page, null);
  await button(page, 'Try again').click();
  await expect(page.getByText('A verdict that fits you')).toBeVisible();
});

test('a database that never answers gives a retry, not a blank screen', async ({ page }) => {
  await page.clock.install();
  await page.route('**/worker-*.js', (route) => route.fulfill({ contentType: 'text/javascript' }), {
    times: 1,
  });
  await page.goto('/');
  await expect(async () => {
    await page.clock.fastForward(15_000);
    await button(page, 'Try again').click({ timeout: 1000 });
  }).toPass();
  await expect(page.getByText('A verdict that fits you')).toBeVisible();
});

test('a server that is killed during an analysis costs neither the verdict nor the sign-in', async ({
  page,
  appUrl,
}) => {
  const world = await World.create(SQLITE);
  try {
    world.environment.ALLOWED_ORIGINS = appUrl;
    let server = await world.spawn();
    await page.route(`${BUILT_IN_BACKEND}/**`, (route, request) =>
      route.continue({ url: server + new URL(request.url()).pathname }),
    );
    await startApp(page);
    await typeIngredients(page, 'garlic, zorbex fibre');
    const analyse = () => button(page, 'AI analysis').click({ delay: 500 });
    await analyse();
    await button(page, 'Start free trial').click();
    await page.getByLabel('Email address').fill('anna@example.com');
    await page.getByLabel('Password', { exact: true }).fill('long enough');
    await button(page, 'Create account').click();

    const { reply } = world.model;
    world.model.reply = () => (world.crash(), 'silence');
    await button(page, 'Send').click();
    await expect(page.getByText(/AI not available now.*Check your connection/)).toBeVisible();
    await expect(verdictBadge(page)).toContainText('Probably not suitable');

    world.model.reply = reply;
    server = await world.spawn();
    await analyse();
    await expect(page.getByTestId('ai-advice')).toContainText(STAND_IN_SUMMARY);
  } finally {
    await world.end();
  }
});

/** The second half lands on `next` once that is there, which is the worst that a double tap can do. */
async function doubleTap(first: Locator, next: Locator) {
  await first.click();
  await next.hover();
  await first.page().mouse.down({ clickCount: 2 });
  await first.page().mouse.up({ clickCount: 2 });
}

test('the second half of a double tap does nothing on what comes next', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Next').dblclick();
  const accept = button(page, /^I understand/);
  await doubleTap(button(page, 'Next'), accept);
  await doubleTap(accept, button(page, /^Skip/));
  await button(page, /^Skip/).click();

  await openTab(page, 'Diary');
  await doubleTap(button(page, 'Add to diary'), button(page, 'Feeling fine'));
  await button(page, 'More').click();
  await button(page, 'Note').click();
  await field(page, 'Note').fill('Once');
  await doubleTap(button(page, 'Save'), button(page, 'Undo'));
  await doubleTap(rows(page), button(page, /^Delete/));
  await doubleTap(button(page, /^Delete/), button(page, 'Undo'));
  await doubleTap(button(page, 'Undo'), rows(page));

  await openTab(page, 'Profile');
  await button(page, /^Delete all data/).click();
  await doubleTap(button(page, 'Delete all data'), button(page, 'Delete everything'));
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  expect((await exportedData(page)).entries).toMatchObject([{ text: 'Once' }]);
});

test('entries from a wrong clock or year hide no pattern, and break no screen', async ({ page }) => {
  const ends = [Date.parse('0001-01-01'), Date.now() + 400 * DAY, Date.parse('9999-12-31')];
  const strange = { foodIds: ['gone'], groups: [], doubtfulGroups: ['GOS'], scanId: 'gone' } as const;
  const entries = ends.flatMap((at) => [aMeal({ at, ...strange }), aSymptom({ at }), aNote({ at })]);
  const scans = ends.map((createdAt) => aScan({ createdAt, productName: 'Dip', ingredientsText: '' }));
  await startApp(page, { data: { scans, entries: [...onionDiary(), ...entries] } });
  await button(page, 'Scan history').click();
  await expect(button(page, /^Dip/)).toHaveCount(3);
  await button(page, 'Back').click();
  await openTab(page, 'Insights');
  await expect(button(page, /^Fructans,/)).toHaveAccessibleName(/Stands out/);
});

test.describe(() => {
  // Only the test itself may set the zone.
  test.use({ timezoneId: '' });

  test('a new time zone, with the app open or closed, moves no entry', async ({ page }) => {
    const devTools = await page.context().newCDPSession(page);
    const travelTo = (timezoneId: string) => devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    await travelTo('Europe/Amsterdam');
    await startDiary(page, { now: '2027-01-13T07:15:00+01:00' });
    await add(page, 'Feeling fine');
    await expectRows(page, /^07:1\d,/);

    await travelTo('America/Los_Angeles');
    await page.clock.fastForward('01:00');
    await expectRows(page);
    await add(page, 'Feeling fine');
    await expectRows(page, /^22:1\d,/);

    await travelTo('Asia/Tokyo');
    await page.reload();
    await openTab(page, 'Diary');
    await expectRows(page, /^07:1\d,/);
    await button(page, 'Previous day').click();
    await expectRows(page, /^22:1\d,/);
  });
});
