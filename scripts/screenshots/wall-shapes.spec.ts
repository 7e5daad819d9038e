import { buildFourRoomHouse, buildRoundedHouse } from '@test/builders/wallShapes';

import { deferFrames } from '../../e2e/support/deferredFrames';
import { test } from '../../e2e/support/planEditor';
import { getTexts, importProject, selectOption, tapButton } from '../../e2e/support/projects';
import { openViewer } from '../../e2e/support/viewer';
import { startHandleDrag } from '../../e2e/support/wallShapes';
import { saveScene } from './saveScene';
import { saveScreenshot } from './saveScreenshot';

test('wall shapes: plan', async ({ page, editor, touch }) => {
  const { walls, wallShapes } = getTexts();
  await importProject(page, buildFourRoomHouse());
  await editor.selectElementAt([1, 0]);
  await editor.getView();
  await saveScreenshot(page, 'wall-stretch');
  await tapButton(page, wallShapes.pier.open);
  await saveScreenshot(page, 'wall-pier');
  await tapButton(page, wallShapes.pier.add);
  await startHandleDrag({ page, editor, touch }, 'bay', [2, 0], [0, -1]);
  await saveScreenshot(page, 'wall-bay-drag');
  await touch.releasePointer();
  await editor.selectElementAt([7, 0]);
  await startHandleDrag({ page, editor, touch }, 'bend', [6, 0], [0, -1.3]);
  await saveScreenshot(page, 'wall-bend-drag');
  await touch.releasePointer();
  await editor.submitField(wallShapes.curve.radius, '1');
  await editor.getView();
  await saveScreenshot(page, 'wall-curve-refused-radius');
  await editor.activateTool('window');
  await editor.tapPoints([6, -1.3]);
  await saveScreenshot(page, 'wall-curve-window');
  await editor.activateTool('wall');
  await selectOption(page, walls.modes.curved);
  await editor.startDrag([4, 1], [8, 1]);
  await saveScreenshot(page, 'wall-tool-curved');
});

test('wall shapes: 3D', async ({ page, editor }) => {
  await importProject(page, buildRoundedHouse());
  await editor.getView();
  await saveScreenshot(page, 'wall-curve-plan');
  await deferFrames(page);
  await openViewer(page);
  await saveScene(page, 'wall-curve');
  await tapButton(page, getTexts().editor.floors.ground);
  await saveScene(page, 'wall-curve-floor');
});
