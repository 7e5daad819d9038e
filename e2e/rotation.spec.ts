import type { Route } from '@playwright/test';
import sharp from 'sharp';

import { openExportScreen, startExport } from './support/exportScreen';
import { expect, test } from './support/planEditor';
import {
  captureSharedFile,
  getButton,
  importProject,
  rotateScreen,
  setInitialDeviceState,
  tapButton,
} from './support/projects';
import { getElementPoint, openViewer } from './support/viewer';

const EAST_WALL_POINT = [10, 0.6] as const;
/** The byte offsets of the width and height in a BMP file, which is the first frame of the stand-in's video. */
const BMP_SIZE_OFFSETS = [18, 22];

// Chromium may render in software, so the canvas has few pixels.
test.use({ deviceScaleFactor: 0.4 });

test.beforeEach(({ page }) => importProject(page, 'test/fixtures/garden-house.json'));

test('a length is typed across a rotation, and its wall stays visible beside the panel', async ({
  page,
  editor,
}) => {
  await editor.tapPoints(EAST_WALL_POINT);
  await editor.getField('Height').fill('2');

  await rotateScreen(page);
  await expect(async () => {
    const panel = (await page.getByTestId('sheet').boundingBox())!;
    const [wallPosition] = await editor.toScreenPoints(EAST_WALL_POINT);
    expect(wallPosition.x).toBeLessThan(panel.x);
    expect(wallPosition.y).toBeLessThan(panel.y + panel.height);
  }).toPass();
  await expect(editor.getField('Height')).toBeInViewport();
  await expect(getButton(page, 'Undo')).toBeDisabled();

  // The browser selects the text of a focused field only after `fill` has returned.
  await page.keyboard.press('End');
  await page.keyboard.type('.4\n');
  await expect(editor.getField('Height')).toHaveValue('2.40');
});

test("a floor's name is typed above the keyboard across a rotation", async ({ page, editor }) => {
  await setInitialDeviceState(page, { hasSoftwareKeyboard: true });
  await page.reload();
  await editor.activateTool('wall');
  await page.getByRole('button', { name: 'floor settings' }).tap();
  await editor.getField('Name').fill('Garden level');

  await rotateScreen(page);
  await expect.poll(async () => (await editor.getField('Name').boundingBox())!.x).toBeGreaterThan(400);

  await expect(editor.getField('Name')).toBeFocused();
  await expect(editor.getField('Name')).toHaveValue('Garden level');
});

test('a side panel becomes a bottom sheet that a drag closes', async ({ page, editor, touch }) => {
  await rotateScreen(page);
  await expect.poll(async () => (await editor.getView()).width).toBeGreaterThan(20);
  await editor.tapPoints(EAST_WALL_POINT);
  const heading = page.getByRole('heading', { name: 'Stretch of wall' });
  await expect(heading).toBeVisible();

  await rotateScreen(page);
  await expect.poll(async () => (await getElementPoint(heading)).y).toBeGreaterThan(400);
  const { x, y } = await getElementPoint(heading);
  await touch.pressPointer({ x, y });
  await touch.movePointer({ x, y: y + 300 });
  await touch.releasePointer();

  await expect(heading).toBeHidden();
});

test('an export finishes after a rotation, and the preview keeps its page', async ({ page }) => {
  await openExportScreen(page);
  await tapButton(page, 'Next sheet');
  const secondPage = page.getByRole('img', { name: 'Roof and site plan' });
  await expect(secondPage).toBeInViewport({ ratio: 0.9 });
  const textureRequest = new Promise<Route>((resolve) => page.route(/slate.*\.jpg/, resolve));
  await startExport(page, 'glb');
  const heldRoute = await textureRequest;

  await rotateScreen(page);
  await expect
    .poll(async () => (await page.getByRole('progressbar', { name: /GLB/ }).boundingBox())!.x)
    .toBeGreaterThan(300);
  const { name } = await captureSharedFile(page, () => heldRoute.continue());

  expect(name).toBe('Garden house.glb');
  await expect(secondPage).toBeInViewport({ ratio: 0.9 });
});

test('a photo and a video are wide in landscape, and the recording outlasts a rotation', async ({ page }) => {
  await rotateScreen(page);
  await openViewer(page);
  const photo = await captureSharedFile(page, () => tapButton(page, 'Photo'));
  const { width, height } = await sharp(photo.bytes).metadata();
  expect(width / height).toBeCloseTo(844 / 390, 1);

  await tapButton(page, 'Video');
  await expect(page.getByRole('timer')).toBeVisible();
  await rotateScreen(page);
  const video = await captureSharedFile(page, () => tapButton(page, 'Stop'));
  expect(BMP_SIZE_OFFSETS.map((offset) => video.bytes.readInt32LE(offset))).toEqual([160, 90]);
});
