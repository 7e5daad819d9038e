import { createRectangle, getVectorAngle } from '@atrio/engine';
import { buildMask, buildStripLoop, completeStage } from '@test/plan-pictures/stageInputs';

import { createStrip, type Strip } from '../math/strip';
import { areFacesStraight, findFaces } from './findFaces';

/** Returns the distinct angles of the faces of `strips`, modulo 90°. */
function findFaceAngles(strips: Strip[]): number[] {
  const angles = completeStage(findFaces(buildMask(strips))).map(
    ({ direction }) => (getVectorAngle(direction) + 360) % 90,
  );
  return [...new Set(angles.map((angle) => Number(angle.toFixed(6))))];
}

describe('findFaces', () => {
  it.each([0, 3, 20])('squares the faces of a room that is rotated by %d°', (rotation) => {
    const angles = findFaceAngles(buildStripLoop(createRectangle([200, 200], 250, 180, rotation)));
    expect(angles).toEqual([expect.closeTo(rotation, 1)]);
  });

  it('keeps the angle of an oblique wall', () => {
    const angles = findFaceAngles([
      createStrip([50, 50], [350, 50], 10),
      createStrip([100, 100], [273, 200], 10),
    ]);
    expect(angles).toEqual([0, expect.closeTo(30, 0)]);
  });
});

describe('areFacesStraight', () => {
  it.each([
    { name: 'a room', lengths: [300, 200, 300, 200, 10, 10], expected: true },
    { name: 'a ragged shape', lengths: [60, ...Array(30).fill(10)], expected: false },
  ])('is $expected for $name', ({ lengths, expected }) => {
    expect(areFacesStraight(lengths.map((length) => createStrip([0, 0], [length, 0], 0)))).toBe(expected);
  });
});
