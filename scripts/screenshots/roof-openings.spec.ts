import { resolveRoofOpeningStyle } from '@atrio/catalog';

import { buildAtticHouse } from '@test/builders/attics';
import { DORMER_ID } from '@test/builders/roofOpenings';

import { expect, test } from '../../e2e/support/planEditor';
import { getTexts, importProject, selectOption } from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

test('roof windows and dormers', async ({ page, editor }) => {
  const texts = getTexts();
  await importProject(page, buildAtticHouse());
  await editor.activateTool('window');
  await selectOption(page, texts.site.roofOpening.hosts.roof);
  await expect(page.getByText(texts.projects.import.success_one)).toBeHidden();
  await editor.tapPoints([3, 6.5]);
  await editor.tapPoints([7, 6.5]);
  const dormerName = Object.values(resolveRoofOpeningStyle(DORMER_ID).shortName).join('|');
  await page.getByRole('radio', { name: new RegExp(dormerName) }).tap();
  await editor.tapPoints([3, 1]);
  await editor.getView();
  await saveScreenshot(page, 'roof-opening-tool');

  await editor.tapPoints([3, 1.5]);
  await expect(editor.getField(texts.editor.fields.width)).toBeVisible();
  await editor.getView();
  await saveScreenshot(page, 'roof-opening-sheet');

  await editor.submitField(texts.editor.fields.height, '5');
  await expect(page.getByText(texts.common.commandErrors.roofOpeningDoesNotFit)).toBeVisible();
  await saveScreenshot(page, 'roof-opening-too-high');
});
