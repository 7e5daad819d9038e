import { test } from '../../e2e/support/planEditor';
import { getTexts, importProject, selectOption, tapButton } from '../../e2e/support/projects';
import { buildRectangleProject } from '../../test/builders/projects';
import { buildStair } from '../../test/builders/structures';
import { saveScreenshot } from './saveScreenshot';

test('stairs, ramps and elevators', async ({ page, editor }) => {
  const { common, structures } = getTexts();
  await importProject(page, buildRectangleProject({ width: 8, depth: 8 }));

  await editor.activateTool('stair');
  const confirmButton = page.getByRole('dialog').getByRole('button', { name: structures.newFloor.confirm });
  await editor.getView();
  await saveScreenshot(page, 'stair-new-floor');
  await confirmButton.tap();
  await selectOption(page, structures.stair.shapes.L);
  await saveScreenshot(page, 'stair-tool');

  await editor.tapPoints([6.4, 6.4]);
  await editor.getView();
  await saveScreenshot(page, 'stair-properties');
  await editor.submitField(structures.stair.riser, '0.25');
  await editor.submitField(structures.stair.tread, '5');
  await saveScreenshot(page, 'stair-properties-messages');
  await tapButton(page, common.actions.more);
  await selectOption(page, structures.railing.glass);
  await saveScreenshot(page, 'stair-properties-finishes');

  await editor.activateTool('ramp');
  await editor.tapPoints([1, 6], [1, 3.5], [4, 3.5]);
  await saveScreenshot(page, 'ramp-tool');
  await tapButton(page, common.actions.done);
  await editor.getView();
  await saveScreenshot(page, 'ramp-properties');

  await editor.activateTool('elevator');
  await editor.tapPoints([3, 6]);
  await editor.getView();
  await saveScreenshot(page, 'elevator-properties');
});

test('a stair against a wall in an imperial project', async ({ page, editor, touch }) => {
  const stairs = [buildStair({ x: 2, y: 0.1 })];
  await importProject(page, {
    ...buildRectangleProject({ depth: 5, floorCount: 3 }),
    unit: 'imperial',
    stairs,
  });
  await editor.getView();
  const { x, y, width, height } = await editor.canvas.boundingBox();
  await touch.tapPoint({ x: x + width / 2, y: y + height / 2 });
  await editor.getField(getTexts().structures.width).waitFor();
  await editor.getView();
  await saveScreenshot(page, 'stair-properties-imperial');
});
