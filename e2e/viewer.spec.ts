import { buildTownHouse } from '../test/builders/townHouse';
import { expect, test } from './support/fixtures';
import {
  captureSharedFile,
  getButton,
  importProject,
  selectOption,
  simulateDevice,
  tapButton,
} from './support/projects';
import {
  captureScene,
  getElementPoint,
  getSceneView,
  JOYSTICK_POINTER_ID,
  openViewer,
  pushJoystickForward,
} from './support/viewer';

// Chromium may render in software, so the canvas has few pixels.
test.use({ deviceScaleFactor: 0.4 });

test.beforeEach(async ({ page }) => {
  await importProject(page, buildTownHouse());
  await openViewer(page);
});

test('walks in at the front door and up the stair', async ({ page, touch }) => {
  await selectOption(page, 'Walk');
  await expect(page.getByText('Outside')).toBeVisible();

  await pushJoystickForward(page, touch);

  await expect(page.getByText('Ground · Hall')).toBeVisible();
  await expect(page.getByText('Floor 1 · Studio')).toBeVisible();
});

test('takes the elevator down', async ({ page, touch }) => {
  await selectOption(page, 'Walk');
  // The elevator is straight ahead of the top of the stair.
  await pushJoystickForward(page, touch);
  await getButton(page, 'Ground').waitFor();
  await touch.releasePointer(JOYSTICK_POINTER_ID);

  await tapButton(page, 'Ground');

  await expect(page.getByText('Ground · Hall')).toBeVisible();
});

test('Centre the view undoes a pinch', async ({ page, touch }) => {
  const framedImage = await captureScene(page);
  await touch.pinchPointers(await getElementPoint(getSceneView(page)), 80, 240);
  expect(await captureScene(page)).not.toBe(framedImage);

  await tapButton(page, 'Centre the view');

  expect(await captureScene(page)).toBe(framedImage);
});

test('accepts the joystick and a look drag at the same time', async ({ page, touch }) => {
  await selectOption(page, 'Walk');
  const originalImage = await captureScene(page);
  const joystickCenter = await getElementPoint(getButton(page, 'Joystick'));

  await touch.pressPointer(joystickCenter, JOYSTICK_POINTER_ID);
  await touch.pressPointer({ x: 280, y: 300 });
  await touch.movePointer({ x: 280, y: 380 });
  expect(await captureScene(page)).not.toBe(originalImage);

  await touch.movePointer({ ...joystickCenter, y: joystickCenter.y - 50 }, JOYSTICK_POINTER_ID);
  await expect(page.getByText('Ground · Hall')).toBeVisible();
});

test('acceptance 10: denied location uses the default coordinates, with a notice', async ({ page }) => {
  await simulateDevice(page, { location: 'denied' });

  await tapButton(page, 'Sun');
  await tapButton(page, 'Change');
  await tapButton(page, 'Use my location');

  await expect(page.getByText('Location access is off. Using latitude 40, longitude 0')).toBeVisible();
});

test('changes the material of a tapped wall in place', async ({ page, touch }) => {
  await selectOption(page, 'Walk');
  const originalImage = await captureScene(page);

  await touch.tapPoint(await getElementPoint(getSceneView(page), 0.85, 0.45));
  await selectOption(page, 'Brick');
  await tapButton(page, 'Close');

  await expect.poll(() => captureScene(page)).not.toBe(originalImage);
});

test('saves a photo to the library', async ({ page }) => {
  const photo = await captureSharedFile(page, () => tapButton(page, 'Photo'));

  expect(photo.name).toBe('photo.jpg');
});

test('saves a video to the library', async ({ page }) => {
  await tapButton(page, 'Video');
  await expect(page.getByRole('timer')).toBeVisible();
  const video = await captureSharedFile(page, () => tapButton(page, 'Stop'));
  // A blank frame has only a few distinct byte values.
  expect(new Set(video.bytes).size).toBeGreaterThan(200);
  await expect(page.getByText('Video saved to your library')).toBeVisible();
});
