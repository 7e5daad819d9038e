import { OUTLINES } from '@test/builders/outlines';
import { buildHillsideHouse, buildRoofedHouse } from '@test/builders/sites';

import { expect, test } from '../../e2e/support/planEditor';
import { getTexts, importProject, tapButton } from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

test('roof tool and sheet', async ({ page, editor }) => {
  const { roof } = getTexts().site;
  await importProject(page, buildRoofedHouse(OUTLINES.L, { type: 'gable' }));
  await editor.activateTool('roof');
  await expect(page.getByText(getTexts().projects.import.success_one)).toBeHidden();
  await editor.getView();
  await saveScreenshot(page, 'roof-tool');

  await editor.tapPoints([2, 7]);
  await expect(editor.getField(roof.pitch)).toBeVisible();
  await editor.getView();
  await saveScreenshot(page, 'roof-sheet');

  await tapButton(page, getTexts().common.actions.more);
  await page.getByRole('switch', { name: roof.followsWalls }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'roof-sheet-drainage');
});

test('terrain tool and sheet in imperial units', async ({ page, editor }) => {
  const { terrain } = getTexts().site;
  await importProject(page, { ...buildHillsideHouse(), unit: 'imperial' });
  await editor.activateTool('terrain');
  await editor.getView();
  await saveScreenshot(page, 'terrain-tool');

  await editor.selectElementAt([2.5, -4]);
  await expect(editor.getField(terrain.depth)).toBeVisible();
  await editor.getView();
  await saveScreenshot(page, 'terrain-sheet');

  await page.getByRole('radiogroup', { name: terrain.surface }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'terrain-sheet-surface');
});
