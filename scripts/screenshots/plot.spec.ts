import { buildSlopingPlot } from '@test/builders/slopingPlot';

import { deferFrames } from '../../e2e/support/deferredFrames';
import { expect, test } from '../../e2e/support/planEditor';
import {
  getTexts,
  importProject,
  openProjectScreen,
  selectOption,
  tapButton,
} from '../../e2e/support/projects';
import { openViewer } from '../../e2e/support/viewer';
import { saveScene } from './saveScene';
import { saveScreenshot } from './saveScreenshot';

test('plot, slope and path sheets', async ({ page, editor }) => {
  const { common, plot, projects, review, site } = getTexts();
  await importProject(page, { ...buildSlopingPlot(7), northAngle: 15 });
  await expect(page.getByText(projects.import.success_one)).toBeHidden();
  await tapButton(page, getTexts().editor.canvas.fitToView);

  await editor.selectElementAt([15, -2]);
  await editor.getView();
  await saveScreenshot(page, 'paving-sheet');
  await editor.closeSheet();

  await editor.selectElementAt([2, -5.5]);
  await editor.getView();
  await saveScreenshot(page, 'slope-sheet');
  await tapButton(page, common.actions.more);
  await page.getByRole('radiogroup', { name: site.terrain.kind }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'slope-sheet-more');
  await editor.closeSheet();

  await editor.selectElementAt([5, 16]);
  await editor.getView();
  await saveScreenshot(page, 'plot-sheet');
  await editor.submitField(plot.commonSetback, '8');
  await editor.closeSheet();

  await editor.activateTool('terrain');
  await selectOption(page, site.terrain.kinds.plot);
  await editor.getView();
  await saveScreenshot(page, 'plot-tool');

  await openProjectScreen(page, 'review');
  await expect(page.getByText(review.issues.beyondSetback.title)).toBeVisible();
  await saveScreenshot(page, 'review-setback');
});

test('sloping plot in 3D', async ({ page }) => {
  await deferFrames(page);
  await importProject(page, buildSlopingPlot(20));
  await openViewer(page);
  await saveScene(page, 'sloping-plot');
});
