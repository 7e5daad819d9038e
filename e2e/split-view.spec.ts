import { expect, test } from './support/planEditor';
import { createProject, getButton, tapButton } from './support/projects';
import { captureScene, countGlCalls, getSceneView } from './support/viewer';

// Chromium may render in software, so the canvas has few pixels.
test.use({
  viewport: { width: 1180, height: 820 },
  safeAreaInsets: { top: 24, bottom: 20 },
  deviceScaleFactor: 0.3,
});

test('on a tablet, the 3D pane follows the edits of the plan beside it', async ({ page, editor }) => {
  await countGlCalls(page);
  await createProject(page);
  await tapButton(page, 'Plan + 3D');
  await expect(page.getByText('Nothing to show yet')).toBeVisible();

  await editor.activateTool('wall');
  await editor.dragPointer([1, 2], [7, 2]);
  await expect(getSceneView(page)).toBeVisible();
  await editor.selectElementAt([3, 2]);
  await expect(editor.getField('Height')).toBeInViewport();
  const originalImage = await captureScene(page);

  await editor.submitField('Height', '1.2');
  await expect.poll(() => captureScene(page)).not.toBe(originalImage);

  await page.setViewportSize({ width: 390, height: 820 });
  await expect(getSceneView(page)).toBeHidden();
  await editor.closeSheet();
  await expect(getButton(page, 'Plan + 3D')).toBeHidden();
});
