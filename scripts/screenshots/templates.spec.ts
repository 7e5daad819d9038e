import type { Page } from '@playwright/test';

import { expect, test } from '../../e2e/support/fixtures';
import { getTexts, simulateDevice, tapButton } from '../../e2e/support/projects';
import { getPlanImage, openGallery } from '../../e2e/support/templates';
import { saveScreenshot } from './saveScreenshot';

/**
 * Keeps the loading of a template pending, and returns a function that makes it fail. A template is part of the
 * bundle and needs no request, so the loaded project becomes a thenable that its promise waits for.
 */
async function holdTemplateLoading(page: Page) {
  const controller = await page.evaluateHandle(() => new AbortController());
  await controller.evaluate(({ signal }) => {
    Object.defineProperty(Object.prototype, 'then', {
      get() {
        if (this.sourceTemplateId) return (_resolve, reject) => signal.addEventListener('abort', reject);
      },
    });
  });
  return () => controller.evaluate((abortController) => abortController.abort());
}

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

test('preview whose plans do not load', async ({ page }) => {
  const { templates } = getTexts();
  await openGallery(page);
  const failLoading = await holdTemplateLoading(page);
  await page.getByRole('button', { name: /^(Garden house|Casa con jardín)$/ }).tap();
  await page.getByText(templates.readOnlyNotice).scrollIntoViewIfNeeded();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'templates-preview-loading');

  await failLoading();
  await expect(page.getByText(templates.planError)).toBeVisible();
  await saveScreenshot(page, 'templates-preview-error');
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

test('preview with copies', async ({ page }) => {
  const { templates } = getTexts();
  for (const label of [templates.saveCopy, templates.saveAnotherCopy]) {
    await page.goto('/template/garden-house');
    await tapButton(page, label);
    await page.getByText(templates.copySaved).waitFor();
  }
  await page.goto('/template/garden-house');
  await page
    .getByRole('button', { name: /\(2\)$/ })
    .locator('img')
    .waitFor({ state: 'attached' });
  await saveScreenshot(page, 'templates-preview-copies');
});
