import type { Page } from '@playwright/test';
import { aMeal, aNote, aScan } from '../src/testing/builders';
import { momentAt } from '../src/testing/moments';
import { button, openTab } from './support/app';
import { add, addMore, expectRows, rows, startDiary } from './support/diary';
import { expect, test } from './support/test';

const EMPTY = 'Log your first meal or how you feel';
const nameField = (page: Page) => page.getByRole('textbox', { name: 'What did you eat or drink?' });
const chip = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const slider = (page: Page, name: string) => page.getByRole('slider', { name });
const save = (page: Page) => button(page, 'Save').click();

async function openFirstScan(page: Page, name: RegExp) {
  await openTab(page, 'Scan');
  await button(page, /history/i).click();
  await button(page, name).click();
}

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

test('feeling fine and eating again take two taps, save once, and survive a restart', async ({ page }) => {
  const porridge = aMeal({
    ...momentAt('2027-01-11T08:00'),
    mealName: 'Porridge',
    portion: 'large',
    answers: { lactose: true },
  });
  await startDiary(page, { data: { entries: [porridge] } });
  await add(page, 'Log Porridge again');
  await expect(rows(page)).toHaveCount(1);
  await button(page, 'Add to diary').click();
  await button(page, 'Feeling fine').evaluate((row: HTMLElement) => [row.click(), row.click()]);
  await expect(page.getByText('Logged: feeling fine')).toBeVisible();

  await page.reload();
  await openTab(page, 'Diary');
  await expectRows(page, /^10:1\d, Porridge, Large portion, Lactose$/, /^10:1\d, Feeling fine$/);
});

test('"Log as eaten" takes two taps without a name too, and the meal outlives its scan', async ({ page }) => {
  await startDiary(page, { data: { scans: [aScan({ ingredientsText: 'milk, sugar' })] } });
  await button(page, 'Previous day').click();
  await openFirstScan(page, /milk, sugar/i);
  await button(page, 'Log as eaten').click();
  await save(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expectRows(page, /Product with milk, sugar, Lactose$/);

  await openFirstScan(page, /milk, sugar/i);
  await button(page, 'Delete scan').click();
  await expect(page.getByText('No scans yet')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Diary');
  await rows(page).click();
  await expect(page.getByText('Deleted. This meal keeps what its list said.')).toBeVisible();
  await nameField(page).fill('Dessert');
  await save(page);
  await expectRows(page, /Dessert, Lactose$/);
});

test('several foods and a scan are logged at one time, and undone together', async ({ page }) => {
  await startDiary(page, { data: { scans: [aScan({ productName: 'Custard', ingredientsText: 'milk' })] } });
  await add(page, 'Meal');
  for (const name of ['Qwzx', 'Mistake', 'Xzwq']) {
    await nameField(page).fill(name);
    await button(page, 'Add another food').click();
  }
  await button(page, 'Remove Mistake').click();
  await button(page, 'Link a scan').click();
  await button(page, /^Custard/).click();
  await button(page, 'Qwzx, Normal').click();
  await page.getByRole('radio', { name: 'Small' }).click();
  await page.getByLabel('Time', { exact: true }).fill('08:05');
  await save(page);
  await expectRows(page, /^08:05, Qwzx, Xzwq, Custard, Qwzx: small portion, .*Lactose$/);
  await button(page, 'Undo').click();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('sliders work by key and by pointer, and a stool form alone is not a zero', async ({ page }) => {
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

  await chip(page, 'No symptoms').click();
  await chip(page, 'No symptoms').click();
  await save(page);
  await expect(page.getByRole('alert')).toContainText('Move a slider');
  await button(page, /^Stool form/).click();
  await page.getByRole('radio', { name: '6 · Mushy' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.clock.fastForward(1000);
  await save(page);
  await expectRows(page, /, Stool, Mushy$/);

  await rows(page).click();
  await chip(page, 'No symptoms').click();
  await save(page);
  await expectRows(page, /, Feeling fine, Stool: mushy$/);
});

test('a swipe and an edit can both be undone', async ({ page }) => {
  await startDiary(page, { data: { entries: [aNote({ ...momentAt('2027-01-13T09:00'), text: 'First' })] } });
  await rows(page).hover({ position: { x: 320, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(60, (await rows(page).boundingBox())!.y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText(EMPTY)).toBeVisible();
  await button(page, 'Undo').click();

  await rows(page).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Second');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-02');
  await save(page);
  await expect(page.getByRole('heading', { name: 'Saturday 2 January' })).toBeVisible();
  await expectRows(page, '09:00, Note, Second');
  await button(page, 'Undo').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expectRows(page, '09:00, Note, First');
});

test('typed input is never dropped without a question', async ({ page }) => {
  await startDiary(page);
  await add(page, 'Symptom');
  await page.getByRole('radio', { name: 'Stress' }).click();
  await button(page, 'Back').click();
  await expect(page.getByText(EMPTY)).toBeVisible();

  await add(page, 'Symptom');
  await page.getByRole('radio', { name: 'Meal' }).click();
  await nameField(page).fill('Pancakes');
  await page.getByRole('radio', { name: 'Stress' }).click();
  await save(page);
  await expect(page.getByText('Save only “Stress”?')).toBeVisible();
  await button(page, 'Keep editing').click();
  await page.getByRole('radio', { name: 'Meal' }).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(nameField(page)).toHaveValue('Pancakes');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('a note over 1,000 characters is counted and refused, not cut', async ({ page }) => {
  await startDiary(page);
  await addMore(page, 'Note');
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.fill('a'.repeat(1001));
  await expect(page.getByText('1001 of 1000 characters')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Shorten the note to 1000 characters.');
  await note.press('Backspace');
  await save(page);
  await expectRows(page, /, Note, a{1000}$/);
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
