import { buildFaultyHouse } from '@test/builders/reviewCases';

import { startArSession, waitForSimulatedFrame } from '../../e2e/support/augmentedReality';
import { getTotal, openBudget } from '../../e2e/support/budget';
import { openExportScreen } from '../../e2e/support/exportScreen';
import { test } from '../../e2e/support/planEditor';
import {
  getTexts,
  importProject,
  openHome,
  setInitialDeviceState,
  tapButton,
} from '../../e2e/support/projects';
import { openGallery } from '../../e2e/support/templates';
import { openViewer, waitUntilIdle } from '../../e2e/support/viewer';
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
  const { budget, common, editor: editorTexts, review } = getTexts();
  await importProject(page, { ...buildFaultyHouse(), name: LONGEST_NAME });
  await editor.activateTool('wall');
  await saveScreenshot(page, 'large-text-editor');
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
  await saveScreenshot(page, 'large-text-export');
  await tapButton(page, common.actions.back);
  await openBudget(page);
  await getTotal(page).waitFor();
  await saveScreenshot(page, 'large-text-budget');
  await tapButton(page, budget.priceList.title);
  await saveScreenshot(page, 'large-text-price-list');
});

test('large text: viewer and augmented reality', async ({ page }) => {
  const { ar, viewer } = getTexts();
  await openViewer(page, 'garden-house');
  await saveScreenshot(page, 'large-text-viewer');
  await tapButton(page, viewer.tools.sun);
  await waitUntilIdle(page);
  await saveScreenshot(page, 'large-text-environment');

  await page.goto('/project/template-garden-house/ar');
  await page.getByText(ar.introduction.title).waitFor();
  await saveScreenshot(page, 'large-text-ar-introduction');
  await startArSession(page);
  await waitForSimulatedFrame(page);
  await saveScreenshot(page, 'large-text-ar');
});
