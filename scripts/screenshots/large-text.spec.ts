import { buildFaultyHouse } from '@test/builders/reviewCases';

import { getTotal, openBudget } from '../../e2e/support/budget';
import { openExportScreen } from '../../e2e/support/exportScreen';
import { test } from '../../e2e/support/planEditor';
import {
  getTexts,
  importFile,
  openHome,
  openProject,
  openProjectMenu,
  setInitialDeviceState,
  tapButton,
} from '../../e2e/support/projects';
import { openGallery } from '../../e2e/support/templates';
import { LONGEST_NAME } from './longestName';
import { saveScreenshot } from './saveScreenshot';

test.beforeEach(({ page }) => setInitialDeviceState(page, { fontScale: 1.3 }));

test('large text: home screens', async ({ page }) => {
  const { common, projects, settings, templates } = getTexts();
  await openHome(page);
  await page.getByText(projects.empty.title).waitFor();
  await saveScreenshot(page, 'large-text-home-empty');
  await tapButton(page, projects.newProject);
  await saveScreenshot(page, 'large-text-new-project');
  await tapButton(page, common.actions.cancel);
  await tapButton(page, settings.title);
  await saveScreenshot(page, 'large-text-settings');
  await tapButton(page, common.actions.back);
  await openGallery(page);
  await saveScreenshot(page, 'large-text-gallery');
  await page.getByRole('button', { name: /^(Garden house|Casa con jardín)$/ }).tap();
  await page.getByText(templates.walkThrough).waitFor();
  await saveScreenshot(page, 'large-text-template');
});

test('large text: project screens', async ({ page, editor }) => {
  const { budget, common, editor: editorTexts, projects, review } = getTexts();
  await importFile(page, { ...buildFaultyHouse(), name: LONGEST_NAME });
  await page.getByLabel(projects.card.planOf.replace('{{name}}', LONGEST_NAME)).waitFor();
  await saveScreenshot(page, 'large-text-projects');
  await openProjectMenu(page, LONGEST_NAME);
  await tapButton(page, common.actions.delete);
  await saveScreenshot(page, 'large-text-delete');
  await tapButton(page, common.actions.cancel);

  await openProject(page, LONGEST_NAME);
  await editor.activateTool('wall');
  await saveScreenshot(page, 'large-text-editor');
  await editor.activateTool('door');
  await editor.getView();
  await saveScreenshot(page, 'large-text-door-tool');
  await editor.selectElementAt([0, 1.5]);
  await editor.getView();
  await saveScreenshot(page, 'large-text-properties');
  await editor.activateTool('object');
  await saveScreenshot(page, 'large-text-catalog');
  await editor.closeSheet();

  await page.getByRole('button', { name: editorTexts.topBar.review }).tap();
  await page.getByText(review.fix.action, { exact: true }).first().waitFor();
  await saveScreenshot(page, 'large-text-review');
  await tapButton(page, common.actions.back);
  await openExportScreen(page);
  await page.getByLabel(getTexts().export.preview.label).getByRole('img').first().waitFor();
  await saveScreenshot(page, 'large-text-export');
  await tapButton(page, common.actions.back);
  await openBudget(page);
  await getTotal(page).waitFor();
  await saveScreenshot(page, 'large-text-budget');
  await tapButton(page, budget.priceList.title);
  await saveScreenshot(page, 'large-text-price-list');
});
