import { buildOpenPlanHouse } from '@test/builders/openPlans';
import { buildTwoRoomProject } from '@test/builders/projects';

import { deferFrames } from '../../e2e/support/deferredFrames';
import { test } from '../../e2e/support/planEditor';
import {
  createProject,
  getTexts,
  importProject,
  selectOption,
  setInitialDeviceState,
  tapButton,
} from '../../e2e/support/projects';
import {
  getElementPoint,
  getSceneView,
  JOYSTICK_POINTER_ID,
  openViewer,
  pushJoystickForward,
} from '../../e2e/support/viewer';
import { saveScene } from './saveScene';
import { saveScreenshot } from './saveScreenshot';

test('open plan: drawing', async ({ page, editor, touch }) => {
  const { walls } = getTexts();
  await setInitialDeviceState(page, { hasSoftwareKeyboard: true });
  await createProject(page);
  await editor.activateTool('wall');
  await saveScreenshot(page, 'wall-tool');
  await editor.tapPoints([0, 0]);
  await saveScreenshot(page, 'wall-tool-chain');
  for (const direction of ['right', 'up', 'left', 'down'] as const) {
    await editor.getField(walls.length.label).fill('8');
    await editor.getView();
    if (direction === 'left') await saveScreenshot(page, 'wall-tool-length');
    await tapButton(page, walls.length.directions[direction]);
  }
  await page.getByRole('button', { name: walls.size.open.replace('{{size}}', '') }).tap();
  await saveScreenshot(page, 'wall-tool-size');
  await page.getByRole('radio', { name: walls.size.presets.half }).tap();
  await editor.dragPointer([3, 0], [3, 3]);
  await saveScreenshot(page, 'wall-tool-half-wall');
  await selectOption(page, walls.modes.divider);
  await editor.startDrag([3, 3], [3, 8]);
  await saveScreenshot(page, 'divider-drag');
  await touch.releasePointer();
  await editor.selectElementAt([3, 6]);
  await editor.getView();
  await saveScreenshot(page, 'divider-sheet');
});

test('open plan: furnished', async ({ page, editor, touch }) => {
  const { editor: texts, viewer } = getTexts();
  await importProject(page, buildOpenPlanHouse());
  await editor.getView();
  await saveScreenshot(page, 'divider-plan');
  await deferFrames(page);
  await openViewer(page);
  await saveScene(page, 'open-plan');
  await tapButton(page, texts.floors.ground);
  await saveScene(page, 'open-plan-floor');
  await selectOption(page, viewer.modes.walk);
  await pushJoystickForward(page, touch);
  await page.getByText(`· ${texts.roomTypes.livingRoom}`).waitFor();
  await touch.releasePointer(JOYSTICK_POINTER_ID);
  const scene = getSceneView(page);
  await touch.dragPointer(await getElementPoint(scene, 0.85, 0.4), await getElementPoint(scene, 0.15, 0.4));
  await saveScene(page, 'open-plan-interior');
});

test('unused space', async ({ page, editor }) => {
  const { common, editor: texts } = getTexts();
  await importProject(page, buildTwoRoomProject());
  await editor.selectElementAt([1.5, 3]);
  await tapButton(page, common.actions.more);
  await page.getByRole('switch', { name: texts.room.void }).tap();
  await saveScreenshot(page, 'unused-space-sheet');
});
