import { getWallLength, MAX_IMAGE_SIDE, parseFileContent, runTask } from '@atrio/engine';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  choosePicture,
  getRoomCorners,
  INITIAL_SCALE,
  markSouthWall,
  PICTURE,
  PICTURED_ROOM,
} from './support/importing';
import { expect, type PlanEditor, test } from './support/planEditor';
import {
  captureSharedFile,
  createProject,
  getButton,
  getTexts,
  importProject,
  openProjectMenu,
  simulateDevice,
  tapButton,
  waitUntilSaved,
} from './support/projects';

const EXIF_ROTATE_CLOCKWISE = 6;

async function shareProject(page: Page) {
  await tapButton(page, 'Back');
  await openProjectMenu(page, 'My house');
  const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share as JSON'));
  return { bytes, ...runTask(parseFileContent(bytes.toString())).bundles[0] };
}

/** Asserts that the canvas shows the picture's dark walls at the corners of the calibrated room. */
async function expectPicturedWalls(page: Page, editor: PlanEditor) {
  await expect(async () => {
    const corners = await editor.toScreenPoints(...getRoomCorners(1));
    const screenshot = sharp(await page.screenshot({ scale: 'css' }));
    const { data, info } = await screenshot.grayscale().raw().toBuffer({ resolveWithObject: true });
    const brightnesses = corners.map(({ x, y }) => data[Math.floor(y) * info.width + Math.floor(x)]);
    expect(Math.max(...brightnesses)).toBeLessThan(150);
  }).toPass();
}

async function calibratePicture(page: Page, editor: PlanEditor) {
  await choosePicture(page);
  await markSouthWall(page, editor);
  await editor.getField('Real distance').fill('643 cm');
  await tapButton(page, 'Set scale');
  await tapButton(page, 'Done');
}

test.beforeEach(({ page }) => createProject(page));

test('a typed distance applies to a mark that is corrected before Set scale', async ({ page, editor }) => {
  const [start, end] = getRoomCorners(INITIAL_SCALE);
  const [, wrongEnd] = getRoomCorners(0.9 * INITIAL_SCALE);
  await choosePicture(page);
  await page.getByText(getTexts().importer.hints.firstMark).waitFor();
  await editor.tapPoints(start, wrongEnd);
  await editor.getField('Real distance').fill('6.43');
  await editor.dragPointer(wrongEnd, end);
  await tapButton(page, 'Set scale');

  const { project } = await shareProject(page);
  expect(project.floors[0].traceImage!.width).toBeCloseTo(PICTURE.width, 1);
});

test('traces a room of a calibrated picture to within 1% of its size', async ({ page, editor }) => {
  await calibratePicture(page, editor);
  await expectPicturedWalls(page, editor);
  const corners = getRoomCorners(1);
  await editor.tapPoints(...corners, corners[0]);

  const { project } = await shareProject(page);
  const { width, depth } = PICTURED_ROOM;
  const expectedLengths = [width, depth, width, depth, PICTURE.width];
  const lengths = [...project.walls.map(getWallLength), project.floors[0].traceImage!.width];
  const errors = expectedLengths.map((expectedLength, index) =>
    Math.abs(lengths[index] / expectedLength - 1),
  );
  expect(Math.max(...errors)).toBeLessThan(0.01);
  expect(project.rooms).toHaveLength(1);
});

test('shows the picture after a JSON export, a deletion and an import', async ({ page, editor }) => {
  await calibratePicture(page, editor);
  const { bytes } = await shareProject(page);
  await openProjectMenu(page, 'My house');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete');
  await expect(page.getByText('No projects yet')).toBeVisible();

  await importProject(page, JSON.parse(bytes.toString()));

  await expectPicturedWalls(page, editor);
});

test('restores a removed picture with Undo after it was autosaved', async ({ page, editor }) => {
  await calibratePicture(page, editor);
  await tapButton(page, 'Adjust picture');
  await tapButton(page, 'Remove');
  await expect(getButton(page, 'Start from a picture')).toBeVisible();
  await waitUntilSaved(page);

  await getButton(page, 'Undo').first().tap();

  await expectPicturedWalls(page, editor);
});

test('stores a 48-megapixel photo scaled down, upright and without metadata', async ({ page }) => {
  const photo = sharp({ create: { width: 8000, height: 6000, channels: 3, background: 'white' } })
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } });
  await choosePicture(page, await photo.jpeg().toBuffer());
  await getButton(page, 'Done').waitFor();

  const { images } = await shareProject(page);

  const { width, height, exif } = await sharp(Buffer.from(images[0].base64, 'base64')).metadata();
  expect({ width, height, exif }).toEqual({
    width: MAX_IMAGE_SIDE * 0.75,
    height: MAX_IMAGE_SIDE,
    exif: undefined,
  });
});

test('reports a full disk and adds no picture', async ({ page }) => {
  await simulateDevice(page, { isStorageFull: true });

  await choosePicture(page);

  await expect(page.getByText('Not enough space')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});
