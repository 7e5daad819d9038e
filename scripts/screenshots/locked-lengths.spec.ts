import { buildProjectWithWalls, buildWall, buildWallLoop } from '@test/builders/projects';

import { expect, test } from '../../e2e/support/planEditor';
import { getTexts, importProject } from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

test('editor: locked lengths', async ({ page, editor }) => {
  const { editor: texts, locks } = getTexts();
  const outerWalls = buildWallLoop([
    [0, 0],
    [9, 0],
    [9, 3],
    [7, 3],
    [7, 5],
    [0, 5],
  ]);
  await importProject(page, buildProjectWithWalls([...outerWalls, buildWall([4, 0], [4, 5])]));
  await editor.selectElementAt([2, 2.5]);
  await editor.submitField(texts.room.insideWidth, '4');
  await editor.submitField(texts.room.insideDepth, '5');
  await editor.getView();
  await saveScreenshot(page, 'locks-rectangle');
  await editor.closeSheet();
  await editor.selectElementAt([6, 2]);
  await editor.getView();
  await saveScreenshot(page, 'locks-other-shape');
  await page.getByRole('button', { name: new RegExp(`^${locks.lengths}`) }).tap();
  for (const length of ['5', '3', '2']) await editor.submitField(texts.lengthDialog.roomEdge, length);
  await editor.getView();
  await saveScreenshot(page, 'locks-sequence');
  await editor.submitField(texts.lengthDialog.roomEdge, '204 cm');
  await expect(page.getByText(locks.releaseAndApply_one)).toBeVisible();
  await saveScreenshot(page, 'locks-conflict');
});

test('editor: the overall size of a room with angled walls', async ({ page, editor }) => {
  const { locks, walls } = getTexts();
  await importProject(
    page,
    buildProjectWithWalls(
      buildWallLoop([
        [0, 0],
        [6, 0],
        [5, 4],
        [1, 4],
      ]),
    ),
  );
  await editor.selectElementAt([3, 2]);
  await page.getByRole('button', { name: new RegExp(`^${locks.lengths}`) }).tap();
  await expect(editor.getField(walls.overallLength)).toBeVisible();
  await editor.getView();
  await saveScreenshot(page, 'locks-overall-size');
});
