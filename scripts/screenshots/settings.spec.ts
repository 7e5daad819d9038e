import { expect, test } from '../../e2e/support/fixtures';
import { getTexts, openHome, simulateDevice, tapButton } from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

test('settings', async ({ page }) => {
  const { settings } = getTexts();
  await openHome(page);
  await simulateDevice(page, { location: 'denied' });
  await tapButton(page, settings.title);
  await expect(page.getByText(settings.location.denied)).toBeVisible();
  await saveScreenshot(page, 'settings');

  await page.getByText(settings.privacy).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-location');
});

test('template copy on a full disk', async ({ page }) => {
  const { common, projects } = getTexts();
  await page.goto('/project/template-garden-house/settings');
  const imperialOption = page.getByRole('radio', { name: common.unitSystems.imperial });
  await imperialOption.waitFor();
  await saveScreenshot(page, 'settings-project');
  await simulateDevice(page, { isStorageFull: true });
  await imperialOption.tap();
  await expect(page.getByText(projects.saveFailure.storageFull)).toBeVisible();
  await saveScreenshot(page, 'settings-save-failed');
});
