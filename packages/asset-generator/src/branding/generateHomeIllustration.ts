import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getGroundFloor, getSunDirection, parseProjectFile } from '@atrio/engine';
import sharp from 'sharp';

import { ASSET_DIRECTORY } from '../assetDirectory';
import { openProjectRenderer } from '../rendering/projectRenderer';

const IMAGE_SIZE = { width: 840, height: 660 };
const SUPERSAMPLING_FACTOR = 2;

/** Renders the garden house from above for the empty home screen. */
export async function generateHomeIllustration(): Promise<void> {
  const [project] = parseProjectFile(
    await readFile(path.join(ASSET_DIRECTORY, 'templates/garden-house.json'), 'utf8'),
  );
  const renderer = await openProjectRenderer();
  const image = await renderer.renderImage({
    project,
    width: IMAGE_SIZE.width * SUPERSAMPLING_FACTOR,
    height: IMAGE_SIZE.height * SUPERSAMPLING_FACTOR,
    display: { floorId: getGroundFloor(project).id },
    framing: { heading: 112, pitch: -54, fieldOfView: 28, fillRatio: 0.86 },
    environment: { sunDirection: getSunDirection({ azimuth: 215, altitude: 68 }, 0) },
    isTransparent: true,
  });
  await renderer.close();
  await sharp(image).resize(IMAGE_SIZE).toFile(path.join(ASSET_DIRECTORY, 'branding/empty-home.png'));
}
