import { buildFlat, buildHouseWithTwoDesigns } from '@test/builders/renovations';

import { openBudget } from '../../e2e/support/budget';
import { deferFrames } from '../../e2e/support/deferredFrames';
import { getDefaultDesignName, openDesigns, switchDesign } from '../../e2e/support/designs';
import { expect, test } from '../../e2e/support/planEditor';
import {
  getButton,
  getTexts,
  importFile,
  importProject,
  openProjectMenu,
  tapButton,
} from '../../e2e/support/projects';
import { openViewer } from '../../e2e/support/viewer';
import { saveScene } from './saveScene';
import { saveScreenshot } from './saveScreenshot';

test('starting a renovation', async ({ page, editor }) => {
  const { designs, projects, editor: editorTexts } = getTexts();
  const project = buildFlat();
  await importFile(page, project);
  await page.getByText(/m² · /).first().waitFor();
  await saveScreenshot(page, 'renovation-card');
  await openProjectMenu(page, project.name);
  await saveScreenshot(page, 'renovation-project-menu');
  await tapButton(page, projects.open);
  await tapButton(page, editorTexts.topBar.settings);
  await tapButton(page, designs.renovation.start);
  await saveScreenshot(page, 'renovation-start');
  await tapButton(page, designs.renovation.confirm);
  await editor.selectElementAt([5, 1]);
  await page.getByRole('switch', { name: designs.redo.walls }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'renovation-redo');
  await openBudget(page);
  await expect(page.getByText(designs.work.emptyTitle)).toBeVisible();
  await saveScreenshot(page, 'renovation-no-work');
});

test('designs, their work and their comparison', async ({ page, editor }) => {
  const { common, designs, projects } = getTexts();
  const [first, second] = ['A', 'B'].map(getDefaultDesignName);
  await importProject(page, buildHouseWithTwoDesigns());
  await expect(page.getByText(projects.import.success_one)).toBeHidden();
  await openDesigns(page, second);
  await page.getByRole('switch', { name: designs.showChanges }).tap();
  await saveScreenshot(page, 'renovation-designs');
  await tapButton(page, designs.options.replace('{{name}}', first));
  await saveScreenshot(page, 'renovation-design-menu');
  await tapButton(page, common.actions.rename);
  await saveScreenshot(page, 'renovation-rename');
  await tapButton(page, common.actions.cancel);
  await tapButton(page, designs.work.open);
  await saveScreenshot(page, 'renovation-work');
  await getButton(page, common.actions.close).last().tap();
  await editor.getView();
  await saveScreenshot(page, 'renovation-plan');

  await switchDesign(page, second, first);
  await openBudget(page);
  await saveScreenshot(page, 'renovation-budget');
  await page.getByRole('tab', { name: designs.compare.title }).tap();
  await page.getByText(designs.compare.differences).waitFor();
  await saveScreenshot(page, 'renovation-compare');
});

test('changes in 3D', async ({ page }) => {
  const { common, designs } = getTexts();
  await deferFrames(page);
  await importProject(page, buildHouseWithTwoDesigns());
  await openViewer(page);
  await page
    .getByRole('radiogroup', { name: getTexts().viewer.floors.label })
    .getByRole('radio')
    .last()
    .tap();
  await openDesigns(page, getDefaultDesignName('B'));
  await page.getByRole('switch', { name: designs.showChanges }).tap();
  await getButton(page, common.actions.close).last().tap();
  await saveScene(page, 'renovation-3d');
});
