import type { Page } from '@playwright/test';

import { drawDeferredFrame } from '../../e2e/support/deferredFrames';
import { waitUntilIdle } from '../../e2e/support/viewer';
import { saveScreenshot, waitUntilSettled } from './saveScreenshot';

export async function saveAnimatedScene(page: Page, name: string) {
  await drawDeferredFrame(page);
  await saveScreenshot(page, `viewer-${name}`);
}

/** Saves the viewer once its camera has stopped. The test must call `deferFrames` first. */
export async function saveScene(page: Page, name: string) {
  await waitUntilSettled(page);
  await waitUntilIdle(page);
  await saveAnimatedScene(page, name);
}

export async function saveViewsSheet(page: Page, name: string) {
  await page.locator('img[src^="data:image/jpeg"]').first().waitFor({ state: 'attached' });
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await saveScene(page, name);
}
