import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { findRoomAt, getGroundFloor, getSunDirection, parseProjectFile } from '@atrio/engine';
import sharp from 'sharp';

import { ASSET_DIRECTORY } from '../assetDirectory';
import { openProjectRenderer } from '../rendering/projectRenderer';

const IMAGE_SIZE = { width: 840, height: 660 };
const SUPERSAMPLING_FACTOR = 2;
/** In meters. Without a ceiling, its lamps would appear to float. */
const CEILING_LAMP_MIN_HEIGHT = 2;

/** Renders the garden house from above, without its garden, for the empty home screen. */
export async function generateHomeIllustration(): Promise<void> {
  const [project] = parseProjectFile(
    await readFile(path.join(ASSET_DIRECTORY, 'templates/garden-house.json'), 'utf8'),
  );
  const indoorObjects = project.objects.filter(
    ({ floorId, x, y, z }) => z < CEILING_LAMP_MIN_HEIGHT && findRoomAt(project, floorId, [x, y]),
  );
  const renderer = await openProjectRenderer();
  const image = await renderer.renderImage({
    project: { ...project, objects: indoorObjects },
    width: IMAGE_SIZE.width * SUPERSAMPLING_FACTOR,
    height: IMAGE_SIZE.height * SUPERSAMPLING_FACTOR,
    display: { floorId: getGroundFloor(project).id },
    framing: { heading: 112, pitch: -62, fieldOfView: 28, fillRatio: 0.98 },
    environment: { sunDirection: getSunDirection({ azimuth: 215, altitude: 68 }, 0) },
    isTransparent: true,
  });
  await renderer.close();
  await sharp(image).resize(IMAGE_SIZE).toFile(path.join(ASSET_DIRECTORY, 'branding/empty-home.png'));
}
