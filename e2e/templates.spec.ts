import type { Page } from '@playwright/test';

import { deferFrames } from './support/deferredFrames';
import { exportFile, openExportScreen } from './support/exportScreen';
import { expect, test } from './support/fixtures';
import { getButton, getTexts, openHome, selectOption, tapButton } from './support/projects';
import { getPlanImage, openGallery } from './support/templates';
import { getElementPoint, getSceneView } from './support/viewer';

async function openPreview(page: Page, name: string) {
  await openGallery(page);
  await page.getByRole('searchbox').fill(name);
  await tapButton(page, name);
}

async function returnToProjects(page: Page, screenCount: number) {
  for (let index = 0; index < screenCount; index++) await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Projects' }).tap();
}

test('a category lists only its templates', async ({ page }) => {
  await openGallery(page);
  await tapButton(page, 'Castles');

  await expect(page.getByText(/^\d+ templates$/)).toBeVisible();
  await expect(getButton(page, 'Garden house')).toBeHidden();
});

test('a search without results offers all templates', async ({ page }) => {
  await openGallery(page);
  await page.getByRole('searchbox').fill('submarine');
  await tapButton(page, 'Show all templates');

  await expect(getButton(page, 'Garden house')).toBeVisible();
});

test('a card shows its area in the default units', async ({ page }) => {
  await openHome(page);
  await tapButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Imperial' }).tap();
  await tapButton(page, 'Back');
  await tapButton(page, 'Browse templates');

  await expect(getButton(page, 'Garden house')).toContainText('803 ft² · 1 floor · 2 bedrooms');
});

test('the preview shows the plan of the selected floor', async ({ page }) => {
  await openPreview(page, 'Hillside house');
  const groundPlan = await getPlanImage(page, 'Ground').getAttribute('src');
  await tapButton(page, 'Basement');

  await expect(getPlanImage(page, 'Basement')).not.toHaveAttribute('src', groundPlan!);
});

test('Save a copy opens one editable project', async ({ page }) => {
  await openPreview(page, 'Adobe house');
  await tapButton(page, 'Save a copy');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await returnToProjects(page, 1);

  await expect(getButton(page, 'Adobe house')).toHaveCount(1);
});

test('walking through and changing the sun create no copy', async ({ page }) => {
  await openPreview(page, 'Garden house');
  await tapButton(page, 'Walk through');
  await expect(getButton(page, getTexts().viewer.movement.joystick)).toBeVisible();
  await tapButton(page, 'Sun');
  await page.getByRole('slider').first().tap();
  await returnToProjects(page, 2);

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('opening the plan and exporting create no copy', async ({ page }) => {
  await openPreview(page, 'Garden house');
  await tapButton(page, 'Open plan');
  await openExportScreen(page);
  await exportFile(page, 'json');
  await returnToProjects(page, 3);

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a new roof in 3D stays in 3D, on a copy with the north angle of the template', async ({
  page,
  touch,
}) => {
  const northField = page.getByRole('textbox', { name: 'North angle' });
  const copyNotice = page.getByText('You are now editing your own copy');
  await deferFrames(page);
  await openPreview(page, 'Garden house');
  for (const name of ['Open plan', '3D', 'Sun', 'Change']) await tapButton(page, name);
  await northField.fill('35');
  await northField.press('Enter');
  for (const name of ['Close', 'Close']) await tapButton(page, name);
  await expect(copyNotice).toBeHidden();

  await touch.tapPoint(await getElementPoint(getSceneView(page), 0.5, 0.46));
  await selectOption(page, 'Zinc');
  await expect(copyNotice).toBeVisible();
  await expect(getSceneView(page)).toBeVisible();

  for (const name of ['Back', 'Back', 'Open my copy']) await tapButton(page, name);
  await openExportScreen(page);
  const { bytes } = await exportFile(page, 'json');
  expect(JSON.parse(bytes.toString())).toMatchObject({ northAngle: 35, roofs: [{ materialId: 'zinc' }] });
});
