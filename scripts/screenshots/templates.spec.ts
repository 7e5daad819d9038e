import { expect, test } from '../../e2e/support/fixtures';
import { getTexts, simulateDevice, tapButton } from '../../e2e/support/projects';
import { getPlanImage, openGallery } from '../../e2e/support/templates';
import { saveScreenshot } from './saveScreenshot';

test('gallery and preview', async ({ page }) => {
  const { common, templates } = getTexts();
  await openGallery(page);
  await saveScreenshot(page, 'templates-gallery');

  await page.getByRole('button', { name: templates.seeAll }).first().tap();
  await saveScreenshot(page, 'templates-category');

  await page.getByRole('searchbox').fill('submarine');
  await expect(page.getByText(templates.noResults.title)).toBeVisible();
  await saveScreenshot(page, 'templates-no-results');

  await page.getByRole('searchbox').fill('hillside');
  await page.getByRole('button', { name: /^(Hillside house|Casa en ladera)$/ }).tap();
  await getPlanImage(page, '').waitFor({ state: 'attached' });
  await saveScreenshot(page, 'templates-preview');

  await page.getByText(templates.readOnlyNotice).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'templates-preview-plans');

  await simulateDevice(page, { isStorageFull: true });
  await tapButton(page, templates.saveCopy);
  await expect(page.getByText(common.storageFull.title)).toBeVisible();
  await saveScreenshot(page, 'templates-storage-full');
});

test('unknown template', async ({ page }) => {
  await page.goto('/template/missing');
  await expect(page.getByText(getTexts().templates.notFound.title)).toBeVisible();
  await saveScreenshot(page, 'templates-not-found');
});

test('preview of a site', async ({ page }) => {
  await page.goto('/template/football-stadium');
  await getPlanImage(page, '').waitFor({ state: 'attached' });
  await page.getByText(getTexts().templates.readOnlyNotice).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'templates-preview-site');
});
