import {
  getPose,
  holdModelRequests,
  isSessionRunning,
  movePhone,
  openArScreen,
  placeModel,
  setAppVisibility,
  startArSession,
  waitForSimulatedFrame,
} from './support/augmentedReality';
import { expect, test } from './support/fixtures';
import {
  createProject,
  getButton,
  openProjectScreen,
  selectOption,
  simulateDevice,
  tapButton,
} from './support/projects';

test('finds the ground, then places, turns, moves and resets the house', async ({ page, touch }) => {
  await openArScreen(page, { arTracking: 'noPlane' });

  await test.step('names Google Play Services for AR before the start', async () => {
    await tapButton(page, 'Continue');
    await expect(page.getByText(/Google Play Services for AR.*diagnostics/)).toBeVisible();
  });

  await test.step('displays guidance until a plane is found', async () => {
    await tapButton(page, 'Start');
    await expect(page.getByText('Looking for the ground')).toBeVisible();
    await simulateDevice(page, { arTracking: 'normal' });
    await expect(getButton(page, 'Place here')).toBeEnabled();
  });

  await test.step('places the house at 1:1 on a tap', async () => {
    await touch.tapPoint({ x: 200, y: 400 });
    await expect.poll(() => getPose(page)).toMatchObject({ scale: 1, rotation: 0 });
    await expect(page.getByLabel('Scale 1:1')).toBeVisible();
  });

  await test.step('turns it counter-clockwise with a twist', async () => {
    await touch.pressPointer({ x: 100, y: 400 }, 0);
    await touch.pressPointer({ x: 300, y: 400 }, 1);
    await touch.movePointer({ x: 300, y: 200 }, 1);
    await touch.releasePointer(1);
    await touch.releasePointer(0);
    const { rotation } = (await getPose(page))!;
    expect(rotation).toBeGreaterThan(30);
    expect(rotation).toBeLessThan(46);
  });

  await test.step('moves it with a drag', async () => {
    const { offset } = (await getPose(page))!;
    await touch.dragPointer({ x: 100, y: 500 }, { x: 300, y: 500 });
    expect((await getPose(page))!.offset[0]).toBeGreaterThan(offset[0] + 1);
  });

  await test.step('moves it to a new reticle position', async () => {
    await tapButton(page, 'Move');
    await movePhone(page, { x: 20 });
    await expect.poll(async () => (await getPose(page))!.offset[0]).toBeGreaterThan(15);
    await placeModel(page);
    expect((await getPose(page))!.anchor[0]).toBeCloseTo(20);
  });

  await test.step('removes it on Reset', async () => {
    await tapButton(page, 'Reset');
    await expect.poll(() => getPose(page)).toBeNull();
  });

  await test.step('stops the camera on exit', async () => {
    await tapButton(page, 'Exit AR');
    await expect.poll(() => isSessionRunning(page)).toBe(false);
  });
});

test("draws iOS's model file as a 1:50 tabletop model", async ({ page }) => {
  const capturePicture = async () => {
    await waitForSimulatedFrame(page);
    const canvas = page.getByTestId('simulated-view').locator('canvas');
    return canvas.evaluate((element: HTMLCanvasElement) => element.toDataURL());
  };
  await openArScreen(page, { arPlatform: 'ios', phonePose: { x: 0, z: 0, height: 0.4, yaw: 0, pitch: -40 } });
  await startArSession(page);
  const emptyPicture = await capturePicture();
  await selectOption(page, 'Tabletop');
  await placeModel(page);

  await expect(page.getByLabel('Scale 1:50')).toBeVisible();
  expect(await getPose(page)).toMatchObject({ scale: 0.02 });
  expect((await capturePicture()) === emptyPicture).toBe(false);
});

test('recovers from each problem of a session', async ({ page }) => {
  await openArScreen(page, { isStorageFull: true });

  await test.step('a canceled preparation', async () => {
    const releaseRequests = await holdModelRequests(page);
    await tapButton(page, 'Continue');
    await tapButton(page, 'Start');
    await expect(page.getByRole('progressbar', { name: 'Preparing the model' })).toBeVisible();
    await tapButton(page, 'Cancel');
    releaseRequests();
  });

  await test.step('a full disk', async () => {
    await tapButton(page, 'Start');
    await expect(page.getByText('Not enough space')).toBeVisible();
    await simulateDevice(page, { isStorageFull: false });
    await tapButton(page, 'Retry');
    await expect(getButton(page, 'Place here')).toBeEnabled();
  });

  for (const [arTracking, title, buttonName] of [
    ['lost', 'Tracking lost', null],
    ['insufficientLight', 'Too dark', null],
    ['excessiveMotion', 'Slow down', null],
    ['interrupted', 'AR was interrupted', 'Resume'],
    ['failed', 'AR stopped working', 'Retry'],
  ] as const) {
    await test.step(title, async () => {
      await simulateDevice(page, { arTracking });
      await expect(page.getByText(title)).toBeVisible();
      await simulateDevice(page, { arTracking: 'normal' });
      if (buttonName) await tapButton(page, buttonName);
      await expect(getButton(page, 'Place here')).toBeEnabled();
    });
  }

  await test.step('the background, where the camera stops', async () => {
    await setAppVisibility(page, 'hidden');
    expect(await isSessionRunning(page)).toBe(false);
    await setAppVisibility(page, 'visible');
    await tapButton(page, 'Resume');
    await expect(getButton(page, 'Place here')).toBeEnabled();
  });
});

test('offers the system settings for a denied camera, and checks again on return', async ({ page }) => {
  await openArScreen(page, { cameraPermission: 'denied' });
  await tapButton(page, 'Continue');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await Promise.all([
    page.waitForEvent('console', (message) => message.text().includes('opens the system settings')),
    tapButton(page, 'Open system settings'),
  ]);

  await setAppVisibility(page, 'hidden');
  await simulateDevice(page, { cameraPermission: 'granted' });
  await setAppVisibility(page, 'visible');
  await expect(getButton(page, 'Start')).toBeVisible();
});

test('offers Back on a device without AR', async ({ page }) => {
  await openArScreen(page, { arPlatform: 'unsupported' });
  await expect(page.getByText('AR not supported on this device')).toBeVisible();
  await getButton(page, 'Back').last().tap();
  await expect(page).not.toHaveURL(/\/ar$/);
});

test('leads from an empty project back to the plan', async ({ page }) => {
  await createProject(page);
  const planUrl = page.url();
  await openProjectScreen(page, 'ar');
  await expect(page.getByText('Nothing to place yet')).toBeVisible();
  await tapButton(page, 'Back to the plan');
  await expect(page).toHaveURL(planUrl);
});
