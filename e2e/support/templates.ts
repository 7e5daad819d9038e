import type { Page } from '@playwright/test';

import { getTexts, openHome, tapButton } from './projects';

/** Opens the Templates tab from the empty home screen. */
export async function openGallery(page: Page) {
  await openHome(page);
  await tapButton(page, getTexts().projects.browseTemplates);
  await page.getByRole('searchbox').waitFor();
}

export function getPlanImage(page: Page, floorName: string) {
  return page
    .getByRole('img', { name: getTexts().templates.planOf.replace('{{floor}}', floorName) })
    .locator('img');
}
