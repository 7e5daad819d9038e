import { deferFrames } from '../../e2e/support/deferredFrames';
import { test } from '../../e2e/support/planEditor';
import { getTexts, importProject, selectOption, tapButton } from '../../e2e/support/projects';
import {
  countGlCalls,
  getElementPoint,
  getSceneView,
  openViewer,
  waitUntilIdle,
} from '../../e2e/support/viewer';
import { buildFittedKitchen } from '../../test/builders/kitchens';
import { saveScene, saveViewsSheet } from './saveScene';
import { saveScreenshot } from './saveScreenshot';

// Chromium may render in software.
test.use({ deviceScaleFactor: 1 });
test.beforeEach(({ page }) => deferFrames(page));

test('editing in a floor’s view', async ({ page, touch }) => {
  const { common, editor, sceneEditing } = getTexts();
  const getScenePoint = (x: number, y: number) => getElementPoint(getSceneView(page), x, y);
  await openViewer(page, 'garden-house');
  await tapButton(page, editor.floors.ground);
  await saveScene(page, 'floor-cutaway');

  const sofaPoint = await getScenePoint(0.72, 0.585);
  await touch.tapPoint(sofaPoint);
  await saveScene(page, 'object-selected');
  await touch.dragPointer(sofaPoint, await getScenePoint(0.6, 0.53));
  await saveScene(page, 'object-dragged');

  await tapButton(page, sceneEditing.tools.material);
  await page.getByRole('radio').last().tap();
  await saveScene(page, 'object-material');
  await tapButton(page, common.actions.close);
  await tapButton(page, sceneEditing.details);
  await saveScene(page, 'object-sheet');
  await tapButton(page, common.actions.close);
  await waitUntilIdle(page);

  await touch.tapPoint(await getScenePoint(0.61, 0.295));
  await saveScene(page, 'window-sheet');
});

test('room views', async ({ page, touch }) => {
  const { sceneEditing } = getTexts();
  await openViewer(page, 'garden-house');
  await tapButton(page, sceneEditing.views.title);
  await saveViewsSheet(page, 'views-inside');
  await page.getByText(/m²/).first().tap();
  await saveScene(page, 'room-inside');
  await touch.tapPoint(await getElementPoint(getSceneView(page), 0.5, 0.53));
  await saveScene(page, 'room-inside-selected');

  await tapButton(page, sceneEditing.views.title);
  await selectOption(page, sceneEditing.views.above);
  await saveViewsSheet(page, 'views-above');
  await page.getByText(/m²/).first().tap();
  await saveScene(page, 'room-above');
});

test('a kitchen from the plan’s See in 3D', async ({ page, editor, touch }) => {
  await countGlCalls(page);
  await importProject(page, buildFittedKitchen());
  await editor.selectElementAt([2, 1.5]);
  await saveScreenshot(page, 'room-see-in-3d');
  await tapButton(page, getTexts().sceneEditing.seeRoom);
  await getSceneView(page).waitFor();
  await saveScene(page, 'kitchen');
  await touch.tapPoint(await getElementPoint(getSceneView(page), 0.25, 0.56));
  await saveScene(page, 'kitchen-unit');
});
