import { getSignedArea, sumBy } from '@atrio/engine';

import { createModel, createRectangle } from '../../kit';
import { addMarkedSurface, createMarkings, LINE_PAINT, TURF } from './markedSurface';
import { closePath } from './shapes';

function getPlanArea({ positions, indices }) {
  const points = indices.map((index) => positions.slice(index * 3, index * 3 + 2));
  const triangles = Array.from({ length: points.length / 3 }, (_, index) =>
    points.slice(index * 3, index * 3 + 3),
  );
  return sumBy(triangles, getSignedArea);
}

function buildCourtParts() {
  const model = createModel('court');
  const shapes = createMarkings([closePath(createRectangle({ size: [8, 4] }))], 0.1);
  addMarkedSurface(model, {
    outline: createRectangle({ size: [10, 6] }),
    material: TURF,
    layers: [{ shapes, material: LINE_PAINT }],
  });
  return model.parts;
}

describe('addMarkedSurface', () => {
  it('covers the outline exactly once, so markings cannot z-fight with the surface', () => {
    expect(sumBy(buildCourtParts(), getPlanArea)).toBeCloseTo(10 * 6);
  });

  it('paints the length of a line times its width', () => {
    const markings = buildCourtParts().filter((part) => part.finish === LINE_PAINT);
    expect(sumBy(markings, getPlanArea)).toBeCloseTo(24 * 0.1);
  });
});
