import { findSolidDefects, getSolidVolume } from '@test/assertions/solids';

import { createRectangle } from '../../foundation/math/polygon';
import { type HalfSpace, clipFaces } from './clipFaces';
import { createPrism } from './primitives';
import type { Solid } from './solid';

/** A 4 × 4 × 1 m plate with a 2 × 2 m hole. */
const FRAME = createPrism({
  outline: { polygon: createRectangle([0, 0], 4, 4), holes: [createRectangle([0, 0], 2, 2)] },
  bottom: 0,
  top: 1,
  materialId: 'brick',
});

describe('clipFaces', () => {
  it.each<[string, HalfSpace, number]>([
    ['beside the hole', ([x]) => 1.5 - x, 10],
    ['through the hole', ([x]) => -x, 6],
    ['along a side of the hole', ([x]) => 1 - x, 8],
    ['through the corners', ([x, y]) => x - y, 6],
  ])('closes a solid that is cut %s', (_, getValue, expectedVolume) => {
    const solid: Solid = { elementId: 'frame', layer: 'walls', faces: clipFaces(FRAME, getValue, 'cap') };
    expect(findSolidDefects([solid])).toEqual([]);
    expect(getSolidVolume(solid)).toBeCloseTo(expectedVolume, 9);
  });

  it('returns the same faces if the plane only touches them', () => {
    expect(clipFaces(FRAME, ([x]) => 2 - x, 'cap')).toBe(FRAME);
  });

  it('returns no faces for a solid outside the half-space', () => {
    expect(clipFaces(FRAME, ([x]) => x - 2, 'cap')).toEqual([]);
  });
});
