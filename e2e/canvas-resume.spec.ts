import type { Page } from '@playwright/test';

import { buildRectangleProject } from '../test/builders/projects';
import { setAppVisibility } from './support/augmentedReality';
import { expect, test } from './support/planEditor';
import { getButton, importProject, simulateDevice, tapButton } from './support/projects';
import { captureScene, getSceneView, openViewer } from './support/viewer';

// Chromium may render in software, so the canvas has few pixels.
test.use({ deviceScaleFactor: 0.4 });

test.beforeEach(({ page }) => importProject(page, buildRectangleProject()));

/** The viewer's GL context is replaced meanwhile, as on Android. */
async function openAndLeaveAr(page: Page) {
  await simulateDevice(page, { arPlatform: 'unsupported' });
  await tapButton(page, 'Augmented reality');
  await page.getByText('AR not supported on this device').waitFor();
  await getButton(page, 'Back').last().tap();
  await getSceneView(page).waitFor();
}

test.describe('the 3D view', () => {
  let originalImage: string;

  test.beforeEach(async ({ page }) => {
    await openViewer(page);
    originalImage = await captureScene(page);
  });

  test('follows a drag after a return from AR', async ({ page, touch }) => {
    await openAndLeaveAr(page);
    await expect.poll(() => captureScene(page)).toBe(originalImage);

    await touch.dragPointer({ x: 100, y: 400 }, { x: 250, y: 400 });

    expect(await captureScene(page)).not.toBe(originalImage);
  });

  test('follows a drag after a return from the background', async ({ page, touch }) => {
    await setAppVisibility(page, 'hidden');
    await setAppVisibility(page, 'visible');

    await touch.dragPointer({ x: 100, y: 400 }, { x: 250, y: 400 });

    expect(await captureScene(page)).not.toBe(originalImage);
  });
});

test('the plan follows a pinch after a return from 3D', async ({ editor, page, touch }) => {
  const capturePlan = () => page.screenshot({ clip: { x: 0, y: 250, width: 390, height: 350 } });
  await tapButton(page, '3D');
  await getSceneView(page).waitFor();
  await tapButton(page, 'Back');
  await editor.getView();
  const originalImage = await capturePlan();

  await touch.pinchPointers({ x: 195, y: 400 }, 240, 120);

  await expect.poll(async () => originalImage.equals(await capturePlan())).toBe(false);
});
