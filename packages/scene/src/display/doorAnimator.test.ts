import { buildGardenHouse, GROUND_FLOOR_ID } from '@test/builders/projects';

import { buildFloorParts } from '../meshes/floorMeshes';
import { DoorAnimator } from './doorAnimator';

const FRAME_SECONDS = 1 / 64;

it('updates the shadows three times in the 32 frames of a swing, the last time at its end', async () => {
  const parts = await buildFloorParts(buildGardenHouse(), GROUND_FLOOR_ID, async () => {});
  const updatedFrames = [];
  let frameNumber = 1;
  const animator = new DoorAnimator(parts, () => updatedFrames.push(frameNumber));

  while (animator.advanceDoors([5.2, -1, 1.6], FRAME_SECONDS)) frameNumber++;

  expect(updatedFrames).toEqual([11, 22, 32]);
});
