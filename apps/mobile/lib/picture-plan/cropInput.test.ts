import { subtractVectors } from '@atrio/engine';
import { PHOTO_SIZE, projectRectangle } from '@test/plan-pictures/photos';

import { dragCropHandle, findCropHandle, getCropHandles } from './cropInput';
import { getFullQuad } from './perspective';

it('moves only the dragged corner', () => {
  const quad = getFullQuad(PHOTO_SIZE);

  expect(dragCropHandle(quad, findCropHandle(quad, [5, 5], 30)!, [40, 20], PHOTO_SIZE)).toEqual([
    [40, 20],
    ...quad.slice(1),
  ]);
});

it('keeps a dragged side parallel to itself on a tilted sheet', () => {
  const camera = { tilt: 30, pan: 10 };
  const quad = projectRectangle(500, 300, camera);
  const rightSide = getCropHandles(quad).find(({ kind, index }) => kind === 'side' && index === 1)!;

  const halfQuad = dragCropHandle(
    quad,
    rightSide,
    subtractVectors([400, 300], rightSide.position),
    PHOTO_SIZE,
  )!;

  const centerLine = projectRectangle(0, 300, camera).slice(1, 3);
  expect(halfQuad.slice(1, 3)).toEqual(centerLine.map((pixel) => pixel.map(Math.round)));
});
