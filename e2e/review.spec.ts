import type { Page } from '@playwright/test';

import { buildGridProject } from '../test/builders/grids';
import { buildFaultyHouse } from '../test/builders/reviewCases';
import { expect, test } from './support/planEditor';
import { createProject, getButton, importProject, tapButton } from './support/projects';

async function openReview(page: Page) {
  await page.getByRole('button', { name: /^Review/ }).tap();
}

test('acceptance 7: Fix gives a closed room a door', async ({ page, editor }) => {
  await createProject(page);
  await editor.drawRectangle(6, 4);
  await tapButton(page, 'Review, 1 thing to check');
  await expect(getButton(page, 'Error: Room has no way in')).toBeVisible();

  await tapButton(page, 'Fix: Room has no way in');
  await expect(page.getByText('No problems found')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Not checked' })).toContainText('Daylight in 1 room');

  await tapButton(page, 'Back');
  await expect(getButton(page, 'Review')).toBeVisible();
  await editor.selectElementAt([3, 0]);
  await expect(editor.getField('Width')).toHaveValue('0.90');
});

test('Undo in the toast reverts a fix', async ({ page }) => {
  await importProject(page, buildFaultyHouse());
  await openReview(page);
  await tapButton(page, 'Fix: Pantry has no way in');
  await expect(page.getByText('Door added to Pantry')).toBeVisible();
  await expect(page.getByText('3 things to check')).toBeVisible();

  await tapButton(page, 'Undo');
  await expect(getButton(page, 'Error: Pantry has no way in')).toBeVisible();
});

test('tapping an issue centers the plan on its element', async ({ page, editor }) => {
  await importProject(page, buildFaultyHouse());
  await openReview(page);
  await tapButton(page, 'Warning: Bedroom has no window');

  await expect(editor.getField('Name')).toHaveValue('Bedroom');
  expect((await editor.getView()).centerX).toBeCloseTo(8, 0);
});

test('tapping an issue opens its floor', async ({ page, editor }) => {
  await importProject(page, buildFaultyHouse());
  await openReview(page);
  await tapButton(page, 'Warning: Bedroom has no window');
  await editor.getField('Name').waitFor();
  await editor.closeSheet();

  await expect(page.getByRole('button', { name: /Floor 1.*floor settings/ })).toBeVisible();
});

test('a long list loads further issues while it scrolls', async ({ page }) => {
  await importProject(page, { ...buildGridProject(60), openings: [] });
  await tapButton(page, 'Review, 25 things to check');

  const rows = page.getByRole('button', { name: /^Error: Room( \d+)? has no way in$/ });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(rows.getByText('25', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});
