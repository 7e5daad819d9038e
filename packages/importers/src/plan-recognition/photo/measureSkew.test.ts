import {
  getDirection,
  getPolygonEdges,
  getVectorAngle,
  normalizeDegrees,
  type Point,
  runTask,
} from '@atrio/engine';
import { PHOTO_SIZE, renderPhoto } from '@test/plan-pictures/photos';
import { renderSvg } from '@test/plan-pictures/renderPicture';

import { measureSkew } from './measureSkew';

it('returns sides that are parallel to the lines of a rotated picture', async () => {
  const corners = runTask(measureSkew(await renderPhoto({ roll: 6 })))!;

  const pixels = corners.map(([x, y]): Point => [x * PHOTO_SIZE.width, y * PHOTO_SIZE.height]);
  const angles = getPolygonEdges(pixels).map((side) =>
    normalizeDegrees(getVectorAngle(getDirection(...side))),
  );
  expect(angles).toEqual([6, 96, 186, 276].map((angle) => expect.closeTo(angle, 0)));
});

it('returns null for a straight picture', async () => {
  expect(runTask(measureSkew(await renderPhoto({})))).toBeNull();
});

it('returns null for a blank picture', async () => {
  expect(runTask(measureSkew(await renderSvg('')))).toBeNull();
});
