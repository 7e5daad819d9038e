import { buildRectangleProject } from '../test/builders/projects';
import { deferFrames } from './support/deferredFrames';
import { expect, test } from './support/fixtures';
import { getButton, importProject, tapButton } from './support/projects';
import { countGlCalls, getElementPoint, getSceneView, waitUntilIdle } from './support/viewer';

// Chromium may render in software, so the canvas has few pixels.
test.use({ deviceScaleFactor: 0.4 });

test('furnishes a room in 3D, and finds the same view after a visit to the plan', async ({ page, touch }) => {
  const distances = page.getByTestId('wall-distance');
  await deferFrames(page);
  await countGlCalls(page);
  await importProject(page, buildRectangleProject({ width: 5, depth: 6 }));
  await tapButton(page, '3D');
  await getSceneView(page).waitFor();
  await tapButton(page, 'Ground');
  await waitUntilIdle(page);
  await tapButton(page, 'Add an object');
  await page.getByRole('button', { name: /^3-seat sofa/ }).tap();
  await expect(distances).toHaveCount(4);
  await waitUntilIdle(page);
  const originalDistances = await distances.allTextContents();

  const sofaPoint = await getElementPoint(getSceneView(page));
  const targetPoint = { x: sofaPoint.x + 30, y: sofaPoint.y - 60 };
  await touch.pressPointer(sofaPoint);
  await touch.movePointer(targetPoint);
  await expect(distances).not.toHaveText(originalDistances);
  await touch.pressPointer({ x: 100, y: 250 }, 1);
  await expect(distances).toHaveText(originalDistances);
  await touch.releasePointer(1);
  await touch.releasePointer();

  await touch.dragPointer(sofaPoint, targetPoint);
  await expect(distances).not.toHaveText(originalDistances);
  await tapButton(page, 'Back');
  await expect(page.getByRole('textbox', { name: 'Width' })).toBeVisible();
  await tapButton(page, '3D');
  await expect(getButton(page, 'Add an object')).toBeVisible();
  await expect(getButton(page, 'Ground')).toHaveAttribute('aria-selected', 'true');
  await expect(distances).toHaveCount(4);
  await expect(distances).not.toHaveText(originalDistances);

  await tapButton(page, 'Undo');
  await expect(distances).toHaveText(originalDistances);
});
