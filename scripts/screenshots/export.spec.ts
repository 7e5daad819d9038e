import { buildPlacedObject } from '@test/builders/objects';
import { buildRectangleProject } from '@test/builders/projects';

import { holdModelRequests } from '../../e2e/support/augmentedReality';
import { exportFile, openExportScreen, startExport } from '../../e2e/support/exportScreen';
import { expect, test } from '../../e2e/support/fixtures';
import { getButton, getTexts, importProject, simulateDevice, tapButton } from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

test('export', async ({ page }) => {
  const { common, export: texts } = getTexts();
  const sheetImages = page.getByLabel(texts.preview.label).locator('img');
  await page.goto('/project/template-garden-house/export');
  await sheetImages.first().waitFor();
  await saveScreenshot(page, 'export');

  for (const sheetIndex of [1, 2]) {
    await tapButton(page, texts.preview.next);
    await page
      .getByText(texts.preview.position.replace('{{number}}', `${sheetIndex + 1}`).replace('{{total}}', ''))
      .waitFor();
  }
  await sheetImages.first().waitFor();
  await saveScreenshot(page, 'export-elevation');

  const releaseRequests = await holdModelRequests(page);
  await startExport(page, 'glb');
  await getButton(page, common.actions.cancel).waitFor();
  await saveScreenshot(page, 'export-progress');
  releaseRequests();

  await getButton(page, texts.shareAgain).waitFor();
  await exportFile(page, 'stl');
  await saveScreenshot(page, 'export-success');

  await simulateDevice(page, { isStorageFull: true });
  await startExport(page, 'json');
  await expect(page.getByText(common.storageFull.title)).toBeVisible();
  await saveScreenshot(page, 'export-storage-full');
});

test('export with an unreadable model', async ({ page }) => {
  const { failure, preview } = getTexts().export;
  await importProject(page, { ...buildRectangleProject(), objects: [buildPlacedObject('column-doric')] });
  await page.route(/\.glb/, (route) => route.fulfill({ body: 'not a model' }));
  const releaseRequests = await holdModelRequests(page);
  await openExportScreen(page);
  await saveScreenshot(page, 'export-loading');

  releaseRequests();
  await page.getByText(preview.failed).waitFor();
  await saveScreenshot(page, 'export-preview-error');

  await startExport(page, 'pdf');
  await page.getByText(failure.title).waitFor();
  await saveScreenshot(page, 'export-error');
});

test('export settings', async ({ page, touch }) => {
  const { common, export: texts } = getTexts();
  const openRow = (name: string) => page.getByRole('button', { name }).tap();
  await importProject(page, 'test/fixtures/garden-house.json');
  await openExportScreen(page);

  await openRow(texts.sheetChoice.title);
  await page.getByRole('switch', { name: texts.sheetChoice.kinds.budget }).waitFor();
  await saveScreenshot(page, 'export-sheets');
  await tapButton(page, common.actions.close);

  await openRow(texts.contact.title);
  await page.getByLabel(texts.contact.contactName).fill('Marta Ibáñez');
  await page.getByLabel(texts.contact.address).fill('14 Orchard Lane, Lewes');
  await page.keyboard.press('Enter');
  await saveScreenshot(page, 'export-contact');
  await tapButton(page, common.actions.close);

  await openRow(texts.sectionLines.title);
  const canvas = (await page.getByRole('img', { name: texts.sectionLines.title }).boundingBox())!;
  const center = { x: canvas.x + canvas.width / 2, y: canvas.y + canvas.height / 2 };
  await touch.tapPoint({ x: center.x - 110, y: center.y + 60 });
  await saveScreenshot(page, 'export-section-lines');
  await tapButton(page, common.actions.done);

  await getButton(page, texts.preview.enlarge).first().tap();
  await page.getByRole('heading', { name: texts.preview.title }).waitFor();
  await page.getByRole('img').waitFor();
  await saveScreenshot(page, 'export-full-screen');
  await touch.pinchPointers(center, 80, 240);
  await saveScreenshot(page, 'export-zoomed');
});

test('export for an agent', async ({ page }) => {
  const { audiences, preview } = getTexts().export;
  const pageImage = page.getByLabel(preview.label).locator('img').first();
  await page.goto('/project/template-farmhouse/export');
  await tapButton(page, audiences.names.agent);
  await pageImage.waitFor();
  await saveScreenshot(page, 'export-plan-image');

  await tapButton(page, audiences.names.family);
  await pageImage.waitFor({ timeout: 180_000 });
  await saveScreenshot(page, 'export-brochure');
});
