import { stringsIn } from '../src/i18n/strings';
import { button, startApp, verdictBadge } from './support/app';
import { test } from './support/camera';
import { knownProduct } from './support/products';
import { field, typeBarcode, typeIngredients } from './support/scanning';
import { expect } from './support/test';

const { scan, common } = stringsIn('en');

test.use({ allowCamera: false });

test('acceptance 1: Scan asks for the camera, and a refusal leaves the settings button and manual entry', async ({
  page,
}) => {
  await page.addInitScript(() => {
    // Told to refuse, Chromium claims that it already has, where a fresh browser says "prompt".
    navigator.permissions.query = async () => ({ state: 'prompt' }) as PermissionStatus;
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (wanted) => {
      Object.assign(window, { cameraAsked: true });
      return open(wanted);
    };
  });
  await startApp(page);
  await expect(page.getByText(scan.camera.denied.title)).toBeVisible();
  expect(await page.evaluate('window.cameraAsked')).toBe(true);
  await expect(field(page, scan.typed.label)).toBeInViewport();
  await button(page, scan.camera.settings).click();
  await expect(page.getByText(scan.camera.settingsByHand)).toBeVisible();

  await typeBarcode(page, knownProduct().barcode);
  await expect(verdictBadge(page)).toContainText(knownProduct().verdict);
  await button(page, common.back).click();
  await typeIngredients(page, 'garlic, salt');
  await expect(verdictBadge(page)).toHaveAccessibleName('Probably not suitable');
});
