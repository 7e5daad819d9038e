import { findSolidDefects, getSolidVolume } from '@test/assertions/solids';
import { findReversedTriangles } from '@test/assertions/triangles';

import { subtractShapes } from '../../foundation/math/clipping';
import type { Point3 } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { createBeam, createCylinder, createExtrusion, createPrism } from './primitives';
import type { Solid } from './solid';

const materialId = 'brick';
const [frame] = subtractShapes([createRectangle([0, 0], 4, 4)], [createRectangle([0, 0], 2, 2)]);
const concaveQuad: Point3[] = [
  [0, 0, 0],
  [1, 0, 1],
  [2, 0, 0],
  [1, 0, 3],
];

describe.each([
  {
    name: 'prism with a hole',
    faces: createPrism({ outline: frame, bottom: 0, top: 2, materialId }),
    volume: 24,
  },
  {
    name: 'prism with a sloped top',
    faces: createPrism({ outline: frame.polygon, bottom: 0, top: ([x]) => 3 + x, materialId }),
    volume: 48,
  },
  {
    name: 'concave extrusion',
    faces: createExtrusion({ profile: concaveQuad, offset: [0, 2, 0], materialId }),
    volume: 4,
  },
  {
    name: 'sloped beam',
    faces: createBeam({ start: [0, 0, 0], end: [3, 0, 4], width: 0.2, height: 0.5, materialId }),
    volume: 0.5,
  },
  {
    name: 'vertical cylinder',
    faces: createCylinder({ start: [0, 0, 2], end: [0, 0, 0], radius: 1, segmentCount: 12, materialId }),
    volume: 6,
  },
])('a $name', ({ faces, volume }) => {
  const solid: Solid = { elementId: 'element', layer: 'walls', faces };

  it('is closed', () => {
    expect(findSolidDefects([solid])).toEqual([]);
  });

  it('has the expected volume', () => {
    expect(getSolidVolume(solid)).toBeCloseTo(volume, 6);
  });

  it('has no reversed triangle', () => {
    expect(findReversedTriangles([solid])).toEqual([]);
  });
});
