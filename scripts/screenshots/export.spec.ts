import { buildPlacedObject } from '@test/builders/objects';
import { buildRectangleProject } from '@test/builders/projects';

import { holdModelRequests } from '../../e2e/support/augmentedReality';
import { exportFile, openExportScreen, startExport } from '../../e2e/support/exportScreen';
import { expect, test } from '../../e2e/support/fixtures';
import { getButton, getTexts, importProject, simulateDevice, tapButton } from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

test('export', async ({ page }) => {
  const { common, export: texts } = getTexts();
  const sheetImages = page.getByLabel(texts.preview.label).getByRole('img');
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
