import { type Point, runTask } from '@atrio/engine';
import { measureSkew } from '@atrio/importers';
import { type Camera, PHOTO_SIZE, projectRectangle, renderPhoto } from '@test/plan-pictures/photos';

import {
  constrainQuad,
  getFullQuad,
  getQuadFractions,
  getQuadPoint,
  getRectifiedSize,
  type Quad,
} from './perspective';

const CAMERAS: Camera[] = [{ roll: 4 }, { tilt: 35, roll: 2 }, { tilt: 20, pan: -15, roll: 6 }];

it.each([...CAMERAS, { tilt: 30, pan: 20, focalLength: 1400 }])(
  'recovers the proportions of a rectangle from camera %j',
  (camera) => {
    const { width, height } = getRectifiedSize(projectRectangle(450, 300, camera), PHOTO_SIZE);

    expect(width / height).toBeCloseTo(1.5);
  },
);

it.each(CAMERAS)(
  'recovers the proportions within 2%% from the lines of an uncropped photo of camera %j',
  async (camera) => {
    const fullQuad = getFullQuad(PHOTO_SIZE);
    const quad = runTask(measureSkew(await renderPhoto(camera)))!.map((corner) =>
      getQuadPoint(fullQuad, corner),
    );

    const { width, height } = getRectifiedSize(quad, PHOTO_SIZE);
    const [[left, top], , [right, bottom]] = projectRectangle(300, 300, camera).map((pixel) =>
      getQuadFractions(quad, pixel),
    );
    expect(Math.abs((width * (right - left)) / (height * (bottom - top)) - 1)).toBeLessThan(0.02);
  },
);

it('maps a point of a quad back to its fractions', () => {
  const quad = projectRectangle(450, 300, CAMERAS[2]);

  expect(getQuadFractions(quad, getQuadPoint(quad, [0.2, 0.7]))).toEqual([
    expect.closeTo(0.2, 6),
    expect.closeTo(0.7, 6),
  ]);
});

describe('constrainQuad', () => {
  const moveFirstCorner = (corner: Point): Quad => [corner, ...getFullQuad(PHOTO_SIZE).slice(1)];

  it('keeps a corner inside the picture', () => {
    expect(constrainQuad(moveFirstCorner([-50, 20]), PHOTO_SIZE)).toEqual(moveFirstCorner([0, 20]));
  });

  it.each<[string, Point]>([
    ['concave', [600, 400]],
    ['collapsed', [800, 0]],
    ['undefined', [NaN, 0]],
  ])('rejects a %s quad', (_name, corner) => {
    expect(constrainQuad(moveFirstCorner(corner), PHOTO_SIZE)).toBeNull();
  });
});
