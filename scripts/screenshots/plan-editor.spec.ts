import { buildGardenHouse } from '@test/builders/projects';

import { expect, test } from '../../e2e/support/planEditor';
import {
  createProject,
  getTexts,
  importProject,
  simulateDevice,
  tapButton,
} from '../../e2e/support/projects';
import { LONGEST_NAME } from './longestName';
import { saveScreenshot } from './saveScreenshot';

test('editor: drawing', async ({ page, editor, touch }) => {
  const texts = getTexts().editor;
  await createProject(page);
  await editor.getView();
  await saveScreenshot(page, 'editor-empty');
  await editor.drawRectangle(6, 4);
  await editor.tapPoints([6, 4], [6, 8]);
  await editor.startDrag([6, 8], [0, 8]);
  await saveScreenshot(page, 'editor-wall-drag');
  await touch.releasePointer();
  await editor.activateTool('door');
  await editor.startDrag([1, 0], [2, 0]);
  await saveScreenshot(page, 'editor-door-drag');
  await touch.releasePointer();
  await editor.activateTool('room');
  await editor.startDrag([6, 4], [9, 0]);
  await saveScreenshot(page, 'editor-room-drag');
  await touch.releasePointer();
  await editor.activateTool('measure');
  await editor.dragPointer([0, 0], [6, 8]);
  await saveScreenshot(page, 'editor-measure');
  await editor.activateTool('parallelWall');
  await editor.tapPoints([2, 8]);
  await editor.submitField(texts.fields.distance, '2');
  await editor.getView();
  await saveScreenshot(page, 'editor-parallel-wall');
  await simulateDevice(page, { isStorageFull: true });
  await tapButton(page, texts.parallelWall.add);
  await editor.closeSheet();
  await expect(page.getByText(getTexts().common.saveStatus.failed)).toBeVisible();
  await saveScreenshot(page, 'editor-storage-full');
});

test('editor: sheets', async ({ page, editor }) => {
  const { editor: texts, common } = getTexts();

  async function saveModalScreenshot(name) {
    const closeButton = page.getByRole('button', { name: common.actions.close }).last();
    await closeButton.hover({ trial: true });
    await saveScreenshot(page, name);
    await closeButton.tap();
  }

  await page.goto('/project/template-garden-house');
  await editor.getView();
  await saveScreenshot(page, 'editor-template');
  await tapButton(page, texts.allTools);
  await saveModalScreenshot('editor-all-tools');
  await tapButton(page, texts.floors.addChip);
  await saveModalScreenshot('editor-add-floor');
  await page.getByRole('button', { name: texts.floors.edit.replace('{{name}}', '') }).tap();
  await saveModalScreenshot('editor-floor');
  for (const [name, point] of [
    ['length', [5, -1]],
    ['room', [4.9, 2.6]],
    ['window', [8, 8]],
    ['door', [5.2, 0]],
    ['wall', [0, 1.5]],
  ]) {
    await editor.selectElementAt(point);
    await editor.getView();
    await saveScreenshot(page, `editor-${name}-sheet`);
  }
  await tapButton(page, texts.materials.showAllLabel.replace('{{label}}', texts.wall.material));
  await saveModalScreenshot('editor-materials');
  await page.getByRole('button', { name: texts.wall.outside }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'editor-wall-sides');
  await tapButton(page, common.actions.more);
  await page.getByRole('button', { name: texts.wall.buildingSystem }).tap();
  await saveModalScreenshot('editor-building-systems');

  await editor.selectElementAt([0, 1.5]);
  await editor.getView();
  await editor.submitField(texts.fields.thickness, '0.3');
  await saveScreenshot(page, 'editor-template-copy');
});

test('editor: several floors', async ({ page, editor }) => {
  const { floors } = getTexts().editor;
  await page.goto('/project/template-hillside-house');
  await editor.getView();
  await saveScreenshot(page, 'editor-floors');
  await page.getByRole('button', { name: floors.edit.replace('{{name}}', '') }).tap();
  await tapButton(page, floors.delete);
  await saveScreenshot(page, 'editor-delete-floor');
});

test('editor: CAD palette, imperial units and a long name', async ({ page, editor }) => {
  await importProject(page, { ...buildGardenHouse(), name: LONGEST_NAME, palette: 'cad', unit: 'imperial' });
  await editor.getView();
  await saveScreenshot(page, 'editor-cad');
  await editor.tapPoints([5, 8]);
  await editor.getView();
  await editor.submitField(getTexts().editor.fields.thickness, '90');
  await saveScreenshot(page, 'editor-rejected-value');
  await editor.submitField(getTexts().editor.fields.thickness, '7 7/8');
  await editor.submitField(getTexts().editor.fields.height, '96');
  await saveScreenshot(page, 'editor-suggested-unit');
  await editor.activateTool('object');
  await saveScreenshot(page, 'catalog-imperial');
});
