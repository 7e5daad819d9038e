import { CATALOG_CATEGORY_NAMES } from '@atrio/catalog';
import type { Point } from '@atrio/engine';

import { deferFrames } from '../../e2e/support/deferredFrames';
import { test } from '../../e2e/support/planEditor';
import { getLanguage, getTexts, importProject, selectOption, tapButton } from '../../e2e/support/projects';
import { getElementPoint, getSceneView, openViewer } from '../../e2e/support/viewer';
import { buildFittedKitchen, buildKitchenRoom } from '../../test/builders/kitchens';
import { addTestObject } from '../../test/builders/objects';
import { saveScene } from './saveScene';
import { saveScreenshot } from './saveScreenshot';

test('kitchen run', async ({ page, editor, touch }) => {
  const { kitchen, common } = getTexts();
  await importProject(page, buildKitchenRoom());
  await editor.activateTool('object');
  await tapButton(page, CATALOG_CATEGORY_NAMES.kitchen[getLanguage()]);
  await saveScreenshot(page, 'kitchen-catalog');
  await page.getByRole('button', { name: kitchen.draw }).tap();
  await editor.startDrag([4, 1], [0.3, 3.6]);
  await saveScreenshot(page, 'kitchen-drag');
  await touch.releasePointer();
  await editor.getView();
  await saveScreenshot(page, 'kitchen-new');
  await editor.selectElementAt([2.1, 3.3]);
  await selectOption(page, kitchen.unitKinds.sink);
  await saveScreenshot(page, 'kitchen-unit');
  await tapButton(page, common.actions.more);
  await selectOption(page, kitchen.noSplashback);
  await saveScreenshot(page, 'kitchen-more');
});

test('service points and a plain box', async ({ page, editor }) => {
  const points: [string, Point][] = [
    ['socket-worktop', [3.2, 3.6]],
    ['water-point-mixed', [0.2, 2.6]],
    ['drain-point', [0.2, 2.1]],
    ['socket-single', [0.2, 1.5]],
    ['data-point', [0.2, 0.9]],
    ['switch-single', [2.1, 0.2]],
    ['switch-two-way', [2.6, 0.2]],
    ['switch-dimmer', [3.1, 0.2]],
    ['aerial-point', [3.7, 0.2]],
  ];
  await importProject(
    page,
    points.reduce(
      (project, [id, point]) => addTestObject(project, id, point, { snapTolerance: 0.3 }),
      buildFittedKitchen(),
    ),
  );
  await editor.activateTool('object');
  await tapButton(page, CATALOG_CATEGORY_NAMES.services[getLanguage()]);
  await saveScreenshot(page, 'services-catalog');
  await page.getByRole('searchbox').fill('Kiln');
  await tapButton(page, getTexts().objects.catalog.addPlainBox);
  await editor.getView();
  await saveScreenshot(page, 'plain-box');
  await editor.selectElementAt([0.25, 1.5]);
  await saveScreenshot(page, 'service-point');
  await editor.closeSheet();
  await editor.getView();
  await saveScreenshot(page, 'services-plan');
});

test('kitchen run in 3D', async ({ page, touch }) => {
  const { editor, kitchen } = getTexts();
  await deferFrames(page);
  await importProject(page, buildFittedKitchen());
  await openViewer(page);
  await tapButton(page, editor.floors.ground);
  await saveScene(page, 'kitchen');
  await touch.tapPoint(await getElementPoint(getSceneView(page), 0.29, 0.5));
  await selectOption(page, kitchen.unitKinds.oven);
  await saveScene(page, 'kitchen-unit');
});
