import { updateTraceImage } from '@atrio/engine';
import { applyCommands, buildFlat, buildHouseWithTwoDesigns } from '@test/builders/renovations';
import { buildTracedProject, PLAN_IMAGE } from '@test/builders/tracedProjects';
import sharp from 'sharp';

import { openBudget } from '../../e2e/support/budget';
import { deferFrames } from '../../e2e/support/deferredFrames';
import { getDefaultDesignName, openDesigns } from '../../e2e/support/designs';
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
  const { designs, editor: editorTexts } = getTexts();
  const project = buildFlat();
  await importFile(page, project);
  await page.getByText(/m² · /).first().waitFor();
  await saveScreenshot(page, 'renovation-card');
  await openProjectMenu(page, project.name);
  await saveScreenshot(page, 'renovation-project-menu');
  await tapButton(page, designs.add);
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

test('changes in 3D', async ({ page }) => {
  const { common, designs } = getTexts();
  await deferFrames(page);
  await importProject(page, buildHouseWithTwoDesigns());
  await openViewer(page);
  await tapButton(page, 'Ground');
  await openDesigns(page, getDefaultDesignName('B'));
  await page.getByRole('switch', { name: designs.showChanges }).tap();
  await getButton(page, common.actions.close).last().tap();
  await saveScene(page, 'renovation-3d');
});

test('finishing a traced plan as the home today', async ({ page }) => {
  const { designs, importer } = getTexts();
  const project = applyCommands(buildTracedProject(buildFlat()), (traced) =>
    updateTraceImage(traced, traced.floors[0].id, { isCalibrated: true }),
  );
  const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  await importProject(
    page,
    Object.assign(project, { traceImages: [{ ...PLAN_IMAGE, base64: picture.toString('base64') }] }),
  );
  await tapButton(page, importer.trace.adjust);
  await saveScreenshot(page, 'renovation-traced');
  await tapButton(page, designs.renovation.confirm);
  await expect(page.getByText(designs.renovation.started)).toBeVisible();
});
