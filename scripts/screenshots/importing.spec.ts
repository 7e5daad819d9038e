import { serializeProjectBundle } from '@atrio/engine';
import { buildCabinXml, zipHomeXml } from '@test/builders/sweetHomes';
import { buildTracedProject, PLAN_IMAGE } from '@test/builders/tracedProjects';
import { zipSync } from 'fflate';

import {
  choosePicture,
  getRoomCorners,
  importHome,
  markSouthWall,
  PICTURED_ROOM,
} from '../../e2e/support/importing';
import { test } from '../../e2e/support/planEditor';
import { createProject, getButton, getTexts, importProject, tapButton } from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

test('trace: calibration and adjustment', async ({ page, editor }) => {
  const { common, importer } = getTexts();
  const { trace } = importer;
  async function saveCanvas(name: string) {
    await editor.getView();
    await saveScreenshot(page, name);
  }

  await createProject(page);
  await choosePicture(page);
  await page.getByText(trace.notCalibrated).waitFor();
  await saveCanvas('trace-new-picture');
  await tapButton(page, common.actions.done);
  await saveCanvas('trace-no-scale');
  await tapButton(page, trace.setScale);
  await markSouthWall(page, editor);
  await saveCanvas('trace-marks');
  await editor.submitField(trace.distance, '0');
  await saveCanvas('trace-invalid-distance');
  await editor.submitField(trace.distance, String(PICTURED_ROOM.width));
  await saveCanvas('trace-calibrated');
  await tapButton(page, trace.modes.rotate);
  await editor.dragPointer([8, 4], [8, 5]);
  await saveCanvas('trace-rotate');
  await tapButton(page, common.actions.undo);
  await tapButton(page, trace.modes.fade);
  await saveCanvas('trace-fade');
  await tapButton(page, trace.hide);
  await saveCanvas('trace-hidden');
  await tapButton(page, trace.show);
  await tapButton(page, common.actions.done);
  const corners = getRoomCorners(1);
  await editor.tapPoints(...corners, corners[0]);
  await saveCanvas('trace-walls');
  await page.getByText(getTexts().editor.floors.ground).tap();
  await getButton(page, trace.replace).hover({ trial: true });
  await saveScreenshot(page, 'trace-floor-sheet');
});

test('trace: unreadable image', async ({ page }) => {
  const text = serializeProjectBundle({ project: buildTracedProject(), images: [PLAN_IMAGE] });
  await importProject(page, JSON.parse(text));
  await page.getByText(getTexts().importer.trace.loadFailed).waitFor();
  await saveScreenshot(page, 'trace-unreadable');
});

test('Sweet Home 3D import', async ({ page }) => {
  const { common, importer } = getTexts();
  await importHome(page, zipSync({ Home: new Uint8Array(8) }));
  await getButton(page, common.actions.close).hover({ trial: true });
  await page.getByText(getTexts().projects.empty.title).waitFor();
  await saveScreenshot(page, 'import-failure');
  await tapButton(page, common.actions.close);
  await importHome(page, zipHomeXml(buildCabinXml()));
  const reasonRow = page.getByRole('button', { name: importer.skipReasons.notEnclosed });
  await reasonRow.waitFor();
  await saveScreenshot(page, 'import-summary');
  await reasonRow.tap();
  await saveScreenshot(page, 'import-skipped-items');
  await page.getByRole('button', { name: importer.adjustmentReasons.catalogSubstituted }).tap();
  await page.getByText('→').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'import-replaced-furniture');
});
