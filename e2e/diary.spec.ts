import type { Page } from '@playwright/test';
import { aNote } from '../src/testing/builders';
import { momentAt } from '../src/testing/moments';
import { button } from './support/app';
import { add, addMore, expectRows, rows, startDiary } from './support/diary';
import { expect, test } from './support/test';

const EMPTY = 'Log your first meal or how you feel';
const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });
const slider = (page: Page, name: string) => page.getByRole('slider', { name });
const save = (page: Page) => button(page, 'Save').click();

test('acceptance 8: a symptom entry appears, is edited, and is deleted', async ({ page }) => {
  await startDiary(page);
  await expect(page.getByText(EMPTY)).toBeVisible();
  await add(page, 'Symptom');
  await slider(page, 'Bloating').fill('6');
  await save(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(rows(page)).toContainText('Bloating 6');

  await rows(page).click();
  await expect(slider(page, 'Bloating')).toHaveValue('6');
  await slider(page, 'Bloating').fill('3');
  await save(page);
  await expect(rows(page)).toContainText('Bloating 3');

  await rows(page).click();
  await button(page, 'Delete').click();
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});

test('sliders work by key and by pointer', async ({ page }) => {
  await startDiary(page);
  await add(page, 'Symptom');
  await expect(slider(page, 'Pain')).toHaveAttribute('aria-valuetext', 'Not rated');
  await slider(page, 'Pain').press('ArrowRight');
  await slider(page, 'Pain').press('ArrowRight');
  await slider(page, 'Gas').click();
  await expect(slider(page, 'Pain')).toHaveAttribute('aria-valuetext', '2 out of 10');
  await expect(slider(page, 'Gas')).toHaveValue('5');
  await expect(slider(page, 'Urgency')).toHaveAttribute('aria-valuetext', '0 out of 10');
  expect((await slider(page, 'Gas').boundingBox())?.height).toBeGreaterThanOrEqual(48);
});

test('a swipe deletes an entry, and can be undone', async ({ page }) => {
  await startDiary(page, { data: { entries: [aNote({ ...momentAt('2027-01-13T09:00'), text: 'First' })] } });
  await rows(page).hover({ position: { x: 320, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(60, (await rows(page).boundingBox())!.y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText(EMPTY)).toBeVisible();
  await button(page, 'Undo').click();
  await expectRows(page, '09:00, Note, First');
});

test('the timeline scrolls to a new entry on a long day', async ({ page }) => {
  const entries = Array.from({ length: 30 }, (_, minute) => aNote(momentAt(`2027-01-13T07:${10 + minute}`)));
  await startDiary(page, { data: { entries } });
  await add(page, 'Feeling fine');
  await expect(button(page, /, Feeling fine$/)).toBeInViewport();

  await button(page, 'Previous day').click();
  await button(page, 'Today').click();
  await addMore(page, 'Stress');
  await save(page);
  await expect(button(page, /, Stress/)).toBeInViewport();
});

test('the timeline keeps its layout under the form, or it could come back blank', async ({ page }) => {
  await startDiary(page, { data: { entries: [aNote(momentAt('2027-01-13T08:00'))] } });
  const layout = () =>
    page
      .getByTestId('timeline')
      .evaluate((list) => [...list.innerHTML.matchAll(/["\s]height: [\d.]+px/g)].join());
  await rows(page).waitFor();
  await addMore(page, 'Stress');
  await save(page);
  await expect(rows(page)).toHaveCount(2);
  const before = await layout();
  await addMore(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Later', { delay: 50 });
  expect(await layout()).toBe(before);
});

test("the browser's date and time inputs refuse what is still to come, and reach an earlier day", async ({
  page,
}) => {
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

  await field(page, 'Go to a date').fill('2026-03-29');
  await expect(page.getByRole('heading', { name: 'Sunday 29 March 2026' })).toBeVisible();
});
