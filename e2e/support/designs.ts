import { expect, type Page } from '@playwright/test';

import { getButton, getTexts, selectOption } from './projects';

export function getDefaultDesignName(letter: string) {
  return getTexts().designs.defaultName.replace('{{letter}}', letter);
}

export function getDesignChip(page: Page, name: string) {
  return getButton(page, getTexts().designs.chip.replace('{{name}}', name));
}

export async function openDesigns(page: Page, activeName: string) {
  await getDesignChip(page, activeName).tap();
  await page.getByRole('radio', { name: activeName, exact: true }).hover({ trial: true });
}

export async function switchDesign(page: Page, activeName: string, name: string) {
  await openDesigns(page, activeName);
  await selectOption(page, name);
  await expect(getDesignChip(page, name)).toBeVisible();
}
