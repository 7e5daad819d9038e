import { renderSvg } from '@test/plan-pictures/renderPicture';

import { findWalls, getPicturedPoint, startFromPicture } from '../../e2e/support/picturePlan';
import { test } from '../../e2e/support/planEditor';
import {
  createProject,
  getButton,
  getTexts,
  openHome,
  selectOption,
  setInitialDeviceState,
  simulateDevice,
  tapButton,
} from '../../e2e/support/projects';
import { savePictureStep, savePictureSteps } from './pictureSteps';
import { saveScreenshot, saveTransientScreenshot } from './saveScreenshot';

const LANDSCAPE_SVG = `<rect width="800" height="600" fill="skyblue"/><circle cx="620" cy="140" r="70" fill="gold"/>
  <path d="M0 420Q200 250 420 400T800 360V600H0Z" fill="seagreen"/>`;

test('picture: steps', async ({ page, editor }) => {
  const { common, importer, picturePlan } = getTexts();
  await createProject(page);
  await savePictureSteps(page);
  await tapButton(page, common.actions.close);
  await saveScreenshot(page, 'picture-discard');
  await tapButton(page, common.actions.cancel);
  await simulateDevice(page, { isStorageFull: true });
  await tapButton(page, picturePlan.rooms.openPlan);
  await page.getByText(common.storageFull.title).waitFor();
  await saveScreenshot(page, 'picture-storage-full');
  await simulateDevice(page, { isStorageFull: false });
  await tapButton(page, common.actions.retry);
  await page.getByText(picturePlan.scale.notice).waitFor();
  await editor.getView();
  await saveScreenshot(page, 'picture-estimate');
  await tapButton(page, importer.trace.setScale);
  await savePictureStep(page, 'scale-later');
});

test('picture: scale', async ({ page, editor, touch }) => {
  const { common, importer, picturePlan } = getTexts();
  const { scale } = picturePlan;
  await setInitialDeviceState(page, { hasSoftwareKeyboard: true });
  await openHome(page);
  await startFromPicture(page);
  await findWalls(page);
  await touch.tapPoint(await getPicturedPoint(page, [8, 3], 'walls'));
  await touch.tapPoint(await getPicturedPoint(page, [1.9, 0], 'walls'));
  await savePictureStep(page, 'corrected');
  await tapButton(page, common.actions.next);
  await editor.getField(scale.roomLength).fill('0');
  await tapButton(page, importer.trace.setScale);
  await editor.getField(scale.roomLength).focus();
  await savePictureStep(page, 'scale-keyboard');
  await editor.getField(scale.roomLength).blur();
  await selectOption(page, scale.methods.area);
  await savePictureStep(page, 'scale-area');
  await selectOption(page, scale.methods.length);
  await savePictureStep(page, 'scale-length');
  await touch.tapPoint(await getPicturedPoint(page, [0, -0.5]));
  await touch.tapPoint(await getPicturedPoint(page, [10, -0.5]));
  await editor.submitField(importer.trace.distance, '10');
  await getButton(page, common.actions.next).waitFor();
  await savePictureStep(page, 'scale-set');
});

test('picture: no plan', async ({ page, touch }) => {
  const { crop } = getTexts().picturePlan;
  await openHome(page);
  await startFromPicture(page, await renderSvg(LANDSCAPE_SVG));
  await touch.dragPointer(await getPicturedPoint(page, [-2, 8.75]), await getPicturedPoint(page, [0, 7.5]));
  await tapButton(page, crop.recognize);
  await saveTransientScreenshot(page, 'picture-progress');
  await page.getByText(crop.noPlan).waitFor();
  await savePictureStep(page, 'no-plan');
  await tapButton(page, crop.trace);
  await page.getByText(getTexts().importer.hints.firstMark).waitFor();
  await saveScreenshot(page, 'picture-traced');
});
