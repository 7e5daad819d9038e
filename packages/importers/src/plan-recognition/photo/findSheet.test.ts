import { getDistance } from '@atrio/engine';
import { buildApartment } from '@test/plan-pictures/homes';
import { PHOTO_SIZE, projectRectangle, renderPhoto } from '@test/plan-pictures/photos';
import { renderPlanPicture, renderSvg } from '@test/plan-pictures/renderPicture';

import { findSheet, isPhoto } from './findSheet';

const CAMERA = { tilt: 25, pan: 10, roll: 5 };

describe('findSheet', () => {
  it('finds the corners of a tilted sheet on a dark table', async () => {
    const expectedCorners = projectRectangle(520, 380, CAMERA);

    const corners = findSheet(await renderPhoto(CAMERA, 'saddlebrown'))!;

    const errors = corners.map(([x, y], index) =>
      getDistance([x * PHOTO_SIZE.width, y * PHOTO_SIZE.height], expectedCorners[index]),
    );
    expect(Math.max(...errors)).toBeLessThan(20);
  });

  it.each(['solid', 'blueprint', 'doubleLine'] as const)(
    'finds no sheet in a %s plan that fills its picture',
    async (style) => {
      expect(findSheet((await renderPlanPicture(buildApartment(), { style })).image)).toBeNull();
    },
  );

  it('does not take the inside of a tightly cropped room for a sheet', async () => {
    const image = await renderSvg(
      '<rect width="800" height="600" fill="white" stroke="black" stroke-width="50"/>',
    );

    expect(findSheet(image)).toBeNull();
  });
});

describe('isPhoto', () => {
  it('is true for gray paper', async () => {
    expect(isPhoto(await renderPhoto(CAMERA))).toBe(true);
  });

  it('is false for white paper', async () => {
    expect(isPhoto((await renderPlanPicture(buildApartment())).image)).toBe(false);
  });
});
