import { findMaterial } from '@atrio/catalog';
import { buildGardenHouse } from '@test/builders/projects';

import { getPriceField, openBudget } from '../../e2e/support/budget';
import { expect, test } from '../../e2e/support/planEditor';
import {
  getLanguage,
  getTexts,
  importProject,
  openHome,
  selectOption,
  setInitialDeviceState,
  tapButton,
} from '../../e2e/support/projects';
import { openGallery } from '../../e2e/support/templates';
import { LONGEST_NAME } from './longestName';
import { saveScreenshot, waitUntilSettled } from './saveScreenshot';

test.beforeEach(({ page }) => setInitialDeviceState(page, { hasSoftwareKeyboard: true }));

function formatDecimal(value: number) {
  return value.toLocaleString(getLanguage());
}

async function saveFocusedField(field, name: string, text: string) {
  await field.waitFor();
  await waitUntilSettled(field.page());
  await field.fill(text);
  await saveScreenshot(field.page(), `keyboard-${name}`);
  await expect.soft(field).toBeInViewport({ ratio: 0.9 });
  await field.blur();
}

test('keyboard: home screens', async ({ page }) => {
  const { common, projects } = getTexts();
  await openHome(page);
  await tapButton(page, projects.newProject);
  await saveFocusedField(page.getByRole('textbox'), 'new-project', LONGEST_NAME);
  await tapButton(page, common.actions.cancel);
  await openGallery(page);
  await saveFocusedField(page.getByRole('searchbox'), 'gallery', 'villa');
});

test('keyboard: project screens', async ({ page, editor }) => {
  const { budget, common, editor: editorTexts } = getTexts();
  await importProject(page, buildGardenHouse());
  await tapButton(page, editorTexts.topBar.settings);
  await saveFocusedField(page.getByRole('textbox'), 'project-name', LONGEST_NAME);
  await tapButton(page, common.actions.back);

  await editor.selectElementAt([0, 1.5]);
  await editor.getView();
  const thicknessField = editor.getField(editorTexts.fields.thickness);
  await thicknessField.focus();
  await editor.getView();
  await saveFocusedField(thicknessField, 'properties', formatDecimal(0.3));
  await editor.activateTool('object');
  await saveFocusedField(page.getByRole('searchbox'), 'catalog', 'sofa');
  await editor.closeSheet();
  await openBudget(page);
  await saveFocusedField(getPriceField(page, findMaterial('brick')!.name[getLanguage()]), 'price', '50');
  await tapButton(page, budget.currency.change.replace('{{currency}}', 'USD'));
  await selectOption(page, 'Euro');
  await saveFocusedField(page.getByRole('dialog').getByRole('textbox'), 'exchange-rate', formatDecimal(0.92));
  await tapButton(page, common.actions.cancel);
  await tapButton(page, budget.priceList.title);
  await saveFocusedField(page.getByRole('searchbox'), 'price-list', 'zzz');
});
