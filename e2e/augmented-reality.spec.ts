import {
  getPose,
  openArScreen,
  placeModel,
  startArSession,
  waitForSimulatedFrame,
} from './support/augmentedReality';
import { expect, test } from './support/fixtures';
import { getButton, selectOption } from './support/projects';

test.describe('on the ground', () => {
  test.beforeEach(async ({ page }) => {
    await openArScreen(page);
    await startArSession(page);
    await expect(getButton(page, 'Place here')).toBeEnabled();
  });

  test('a tap places the house at 1:1', async ({ page, touch }) => {
    await touch.tapPoint({ x: 200, y: 400 });

    await expect.poll(() => getPose(page)).toMatchObject({ scale: 1, rotation: 0 });
    await expect(page.getByLabel('Scale 1:1')).toBeVisible();
  });

  test('a twist turns the house counter-clockwise', async ({ page, touch }) => {
    await placeModel(page);

    await touch.pressPointer({ x: 100, y: 400 }, 0);
    await touch.pressPointer({ x: 300, y: 400 }, 1);
    await touch.movePointer({ x: 300, y: 200 }, 1);
    await touch.releasePointer(1);
    await touch.releasePointer(0);

    const { rotation } = (await getPose(page))!;
    expect(rotation).toBeGreaterThan(30);
    expect(rotation).toBeLessThan(46);
  });

  test('a drag moves the house', async ({ page, touch }) => {
    await placeModel(page);
    const { offset } = (await getPose(page))!;

    await touch.dragPointer({ x: 100, y: 500 }, { x: 300, y: 500 });

    expect((await getPose(page))!.offset[0]).toBeGreaterThan(offset[0] + 1);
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
