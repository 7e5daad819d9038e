import type { Page } from '@playwright/test';

import { buildRectangleProject } from '../test/builders/projects';
import { getLine, openBudget } from './support/budget';
import { expect, type PlanEditor, test } from './support/planEditor';
import { getButton, importProject, tapButton, waitUntilSaved } from './support/projects';
import { captureScene, openViewer } from './support/viewer';

function getSofaTile(page: Page) {
  return getButton(page, '3-seat sofa, 2.30 × 0.91 m');
}

async function placeSofa(page: Page, editor: PlanEditor) {
  await editor.activateTool('object');
  await page.getByRole('searchbox').fill('sofá');
  await expect(page.getByRole('heading', { name: /\d+ results/ })).toBeVisible();
  await getSofaTile(page).tap();
}

test.beforeEach(async ({ page }) => {
  await importProject(page, buildRectangleProject({ width: 6, depth: 5 }));
});

test('a sofa that is dragged to a wall snaps with its back to it', async ({ page, editor }) => {
  await placeSofa(page, editor);
  await editor.dragPointer([3, 2.5], [5.3, 2.5]);
  await tapButton(page, 'More');

  await expect(editor.getField('X')).toHaveValue('5.445');
  await expect(editor.getField('Rotation')).toHaveValue('270');
});

test('a placed sofa is in the budget', async ({ page, editor }) => {
  await placeSofa(page, editor);
  await editor.getField('Width').waitFor();
  await openBudget(page);

  await expect(getLine(page, '3-seat sofa')).toBeVisible();
});

test('a placed sofa is in 3D', async ({ page, editor }) => {
  const editorUrl = page.url();
  await openViewer(page);
  const emptyScene = await captureScene(page);
  await page.goto(editorUrl);
  await placeSofa(page, editor);
  await editor.getField('Width').waitFor();
  await waitUntilSaved(page);
  await openViewer(page);

  expect(await captureScene(page)).not.toBe(emptyScene);
});

test('a placed item is among the recent items after a restart', async ({ page, editor }) => {
  await placeSofa(page, editor);
  await expect(editor.getField('Width')).toHaveValue('2.30');
  await page.reload();

  await editor.activateTool('object');
  await tapButton(page, 'Recent');
  await expect(page.getByRole('heading', { name: 'Recently placed' })).toBeVisible();
  await expect(getSofaTile(page)).toBeVisible();
});

test('Replace puts another item in the position of the selected one', async ({ page, editor }) => {
  await placeSofa(page, editor);
  await tapButton(page, 'More');
  await editor.submitField('X', '2');
  await tapButton(page, 'Replace');
  await page.getByRole('button', { name: /^Loveseat/ }).tap();

  await expect(page.getByRole('heading', { name: 'Loveseat' })).toBeVisible();
  await expect(editor.getField('X')).toHaveValue('2.00');
});
