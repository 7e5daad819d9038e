import { Box3, Vector3 } from 'three';

import {
  addBeam,
  addBox,
  addCushion,
  addCylinder,
  addFrontProfile,
  addLoft,
  addPrism,
  addRod,
  addRoundedBox,
  addSideProfile,
  addSphere,
  addTorus,
  createModel,
  createRectangle,
  FINISHES,
  liftOutline,
  mirrorX,
} from '.';

const material = FINISHES.white;
const SQUARE = createRectangle({ size: [2, 2] });
const RIGHT_TRIANGLE = [
  [0, 0],
  [2, 0],
  [0, 3],
];

function buildParts(addParts) {
  const model = createModel('test');
  addParts(model);
  return model.parts;
}

/** Positive only if the part is closed and its triangles face outwards. */
function getSignedVolume({ positions, indices }) {
  let volume = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const [a, b, c] = indices
      .slice(offset, offset + 3)
      .map((index) => new Vector3().fromArray(positions, index * 3));
    volume += a.dot(b.cross(c)) / 6;
  }
  return volume;
}

function getRoundedBounds({ positions }) {
  const { min, max } = new Box3().setFromArray(positions);
  return [min, max].map((corner) => corner.toArray().map((coordinate) => Number(coordinate.toFixed(6)) + 0));
}

describe('solid primitives', () => {
  it.each([
    ['box', addBox, { size: [1, 2, 3] }, 6],
    ['cylinder', addCylinder, { radius: 1, height: 2, segments: 128 }, 2 * Math.PI],
    ['cone', addCylinder, { radius: 1, topRadius: 0, height: 3, segments: 128 }, Math.PI],
    ['sphere', addSphere, { radius: 1, segments: 64 }, (4 * Math.PI) / 3],
    ['torus', addTorus, { radius: 1, tubeRadius: 0.25, segments: 48, tubeSegments: 32 }, Math.PI ** 2 / 8],
    ['rod', addRod, { start: [0, 0, 4], end: [3, 0, 0], radius: 0.5, segments: 128 }, 1.25 * Math.PI],
    ['beam', addBeam, { start: [0, 0, 0], end: [0, 3, 4], width: 0.5, height: 2 }, 5],
    [
      'prism with a hole',
      addPrism,
      { outline: SQUARE, holes: [createRectangle({ size: [1, 1] })], height: 2 },
      6,
    ],
    ['prism with a clockwise outline', addPrism, { outline: [...SQUARE].reverse(), height: 1 }, 4],
    [
      'loft with descending sections',
      addLoft,
      { sections: [liftOutline(SQUARE, 2), liftOutline(SQUARE, 0)] },
      8,
    ],
  ])('encloses the volume of a %s with outward faces', (_name, addPrimitive, options, expectedVolume) => {
    const [part] = buildParts((model) => addPrimitive(model, { ...options, position: [5, 6, 7], material }));
    expect(getSignedVolume(part)).toBeCloseTo(expectedVolume, 1);
  });

  it.each([
    ['box', addBox, {}],
    ['beveled box', addBox, { bevel: 0.1 }],
    ['rounded box', addRoundedBox, { radius: 0.2 }],
    ['rounded box whose radius exceeds its size', addRoundedBox, { radius: 9 }],
    ['cushion', addCushion, {}],
  ])('fits a %s to its size, with position at the center of its base', (_name, addPrimitive, options) => {
    const [part] = buildParts((model) => addPrimitive(model, { ...options, size: [2, 4, 1], material }));
    expect(getRoundedBounds(part)).toEqual([
      [-1, -2, 0],
      [1, 2, 1],
    ]);
  });

  it('builds a beveled box from 44 triangles', () => {
    const [part] = buildParts((model) => addBox(model, { size: [1, 1, 1], bevel: 0.1, material }));
    expect(part.indices).toHaveLength(44 * 3);
  });

  it('extrudes a front profile along y', () => {
    const [part] = buildParts((model) =>
      addFrontProfile(model, { outline: RIGHT_TRIANGLE, depth: 1, material }),
    );
    expect(getRoundedBounds(part)).toEqual([
      [0, -0.5, 0],
      [2, 0.5, 3],
    ]);
  });

  it('extrudes a side profile along x', () => {
    const [part] = buildParts((model) =>
      addSideProfile(model, { outline: RIGHT_TRIANGLE, width: 1, material }),
    );
    expect(getRoundedBounds(part)).toEqual([
      [-0.5, 0, 0],
      [0.5, 2, 3],
    ]);
  });

  it('keeps the faces of a mirrored part pointing outwards', () => {
    const [, mirrored] = buildParts((model) =>
      mirrorX(model, () => addBox(model, { size: [1, 2, 3], position: [4, 0, 0], material })),
    );
    expect(getSignedVolume(mirrored)).toBeCloseTo(6);
  });
});
