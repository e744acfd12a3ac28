import type { Page } from '@playwright/test';
import { aMeal, aNote } from '../src/testing/builders';
import { momentAt } from '../src/testing/moments';
import { button, openTab } from './support/app';
import { add, addMore, expectRows, rows, startDiary } from './support/diary';
import { expect, test } from './support/test';

const shownDay = (page: Page, name: string) => expect(page.getByRole('heading', { name })).toBeVisible();
const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });
const dinner = aMeal({ ...momentAt('2027-01-12T18:30'), mealName: 'Curry', groups: ['fructans'] });
const QUESTION = "How did it go after last night's meal?";

test('the stepper, the week and the calendar reach any day up to today', async ({ page }) => {
  await startDiary(page, { data: { entries: [aNote(momentAt('2027-01-10T23:59')), dinner] } });
  await expect(button(page, 'Next day')).toBeDisabled();
  await expect(page.getByRole('radio', { name: /^Thursday 14/ })).toBeDisabled();
  await page.getByRole('radio', { name: 'Monday 11 January, nothing logged' }).click();
  await button(page, 'Previous day').click();
  await expect(page.getByRole('radio', { name: 'Sunday 10 January, 1 entry' })).toBeChecked();
  await expectRows(page, '23:59, Note, A note');
  await field(page, 'Go to a date').fill('2026-03-29');
  await shownDay(page, 'Sunday 29 March 2026');
  await button(page, 'Today').click();
  await shownDay(page, 'Today');
});

test('adding on an earlier day stays on that day, but not from another tab', async ({ page }) => {
  await startDiary(page, { data: { entries: [dinner] } });
  await page.getByRole('radio', { name: /^Monday/ }).click();
  await add(page, 'Log Curry at 18:30');
  await addMore(page, 'Stress');
  await button(page, 'Save').click();
  await add(page, /^Feeling fine at/);
  await shownDay(page, 'Monday 11 January');
  await expect(rows(page)).toHaveCount(3);
  await expect(button(page, /^18:30, Curry/)).toBeVisible();

  await openTab(page, 'Profile');
  await add(page, 'Feeling fine');
  await openTab(page, 'Diary');
  await shownDay(page, 'Today');
  await expectRows(page, /Feeling fine$/);
});

test("03:00 on an earlier day follows that day's dinner, and the form asks which night", async ({ page }) => {
  await startDiary(page, { data: { entries: [dinner] } });
  await button(page, 'Previous day').click();
  await addMore(page, 'Stress');
  await page.getByLabel('Time', { exact: true }).fill('03:00');
  await expect(page.getByRole('radio', { name: 'Tue to Wed' })).toBeChecked();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2027-01-13');
  await page.getByRole('radio', { name: 'Mon to Tue' }).click();
  await button(page, 'Save').click();
  await expectRows(page, /^03:00, Stress/, /^18:30, Curry/);
});

test('a time or a date that is still to come is refused', async ({ page }) => {
  await startDiary(page);
  await addMore(page, 'Stress');
  await field(page, 'Date').fill('2027-01-14');
  await expect(page.getByRole('alert')).toContainText('That time is still to come');
  await field(page, 'Date').fill('2027-01-12');
  await field(page, 'Time').fill('22:00');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await field(page, 'Date').fill('2027-01-13');
  await button(page, 'Save').click();
  await expect(page.getByText('Not saved yet.')).toBeVisible();
  await field(page, 'Time').fill('00:00');
  await page.clock.fastForward(1000);
  await button(page, 'Save').click();
  await expectRows(page, '00:00, Stress, 5 out of 10');
});

test('midnight turns the Diary to the new day, and leaves an open form on the old one', async ({ page }) => {
  await startDiary(page, { now: '2027-01-17T23:50:00+01:00' });
  await addMore(page, 'Stress');
  await page.clock.fastForward('15:00');
  await button(page, 'Save').click();
  await shownDay(page, 'Yesterday');
  await expectRows(page, /^23:5\d, Stress/);

  await page.clock.fastForward('24:00:00');
  await shownDay(page, 'Today');
  await expect(page.getByRole('radio', { name: /^Tuesday 19 January/ })).toBeChecked();
  await add(page, 'Feeling fine');
  await expectRows(page, /^00:0\d, Feeling fine$/);
});

test("last night's meal is asked about until a preset time answers it", async ({ page }) => {
  await startDiary(page, { data: { entries: [dinner] } });
  await expect(page.getByText('Curry, at 18:30')).toBeVisible();
  await button(page, 'Fine').click();
  await expectRows(page, '07:30, Feeling fine');
  await expect(page.getByText(QUESTION)).toBeHidden();
  await button(page, 'Undo').click();

  await page.getByRole('radio', { name: /^Evening/ }).click();
  await button(page, 'Had symptoms').click();
  await page.getByRole('slider', { name: 'Pain' }).fill('4');
  await button(page, 'Save').click();
  await expectRows(page, /^18:30, Curry/, /^22:30, Symptoms, 4 out of 40/);
});

test('the question stays away once it is dismissed', async ({ page }) => {
  await startDiary(page, { data: { entries: [dinner] } });
  await button(page, "Don't ask again today").click();
  await expect(page.getByText(QUESTION)).toBeHidden();
  await page.reload();
  await openTab(page, 'Diary');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await expect(page.getByText(QUESTION)).toBeHidden();
});

test.describe('travelling', () => {
  // A zone that the browser context sets can't be changed afterwards.
  test.use({ timezoneId: async ({}, use) => use(undefined) });

  test('an entry keeps its day and hour, also when edited from across the date line', async ({ page }) => {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await startDiary(page, { now: '2027-01-14T08:10:00+09:00' });
    await add(page, 'Feeling fine');
    await expectRows(page, /^08:1\d, Feeling fine$/);

    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
    await page.clock.fastForward('07:00:00');
    await expect(page.getByRole('radio', { name: /^Wednesday 13 January/ })).toBeChecked();
    await add(page, 'Feeling fine');
    await expectRows(page, /^20:1\d, Feeling fine$/);

    await button(page, 'Next day').click();
    await rows(page).click();
    await expect(page.getByRole('radio', { name: 'Where you were UTC+9' })).toBeChecked();
    await page.getByRole('slider', { name: 'Gas' }).fill('2');
    await button(page, 'Save').click();
    await shownDay(page, 'Thursday 14 January');
    await expectRows(page, /^08:1\d, UTC\+9, Symptoms/);
  });

  test("yesterday's dinner, logged after a flight, takes the clock of yesterday's lunch", async ({
    page,
  }) => {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Bangkok' });
    const lunch = aMeal({ ...momentAt('2027-01-12T12:30'), mealName: 'Soup' });
    await startDiary(page, { now: '2027-01-13T09:00:00+07:00', data: { entries: [lunch] } });
    await add(page, 'Meal');
    await page.getByRole('textbox', { name: 'What did you eat' }).fill('Rice');
    await field(page, 'Date').fill('2027-01-12');
    await field(page, 'Time').fill('18:00');
    await expect(page.getByRole('radio', { name: 'Where you were UTC+1' })).toBeChecked();
    await button(page, 'Save').click();
    await expectRows(page, /^12:30, UTC\+1, Soup/, /^18:00, UTC\+1, Rice/);

    await button(page, /^18:00/).click();
    await page.getByRole('radio', { name: 'Where you are UTC+7' }).click();
    await button(page, 'Save').click();
    await expectRows(page, /^18:00, Rice/, /^12:30, UTC\+1, Soup/);
  });
});
