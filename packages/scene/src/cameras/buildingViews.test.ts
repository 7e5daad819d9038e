import { buildGardenHouse } from '@test/builders/projects';
import { Box3, PerspectiveCamera, Vector3 } from 'three';

import { applyCameraPose } from '../display/cameraPose';
import { getBoxCorners } from '../meshes/geometryBounds';
import { getCoverPose } from './buildingViews';

const CARD_ASPECT = 16 / 9;

it.each([
  { shape: 'tall', size: new Vector3(6, 20, 6) },
  { shape: 'long', size: new Vector3(40, 3, 6) },
])('fits a $shape building into its cover', ({ size }) => {
  const bounds = new Box3(new Vector3(), size);
  const camera = new PerspectiveCamera();
  applyCameraPose(camera, getCoverPose(buildGardenHouse(), bounds, CARD_ASPECT), CARD_ASPECT);
  const offsets = getBoxCorners(bounds)
    .map((corner) => corner.project(camera))
    .flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]);

  expect(Math.max(...offsets)).toBeCloseTo(0.86, 1);
});
