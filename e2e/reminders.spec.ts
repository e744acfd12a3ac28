import { version } from '../package.json';
import { button, openTab, startApp } from './support/app';
import { expect, test } from './support/test';

test('the browser build names its version, and says that it has no reminders', async ({ page }) => {
  await startApp(page);
  await openTab(page, 'Profile');
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await button(page, 'Reminders. Not in the browser').click();
  await expect(page.getByText('Only the phone app has reminders.')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});
