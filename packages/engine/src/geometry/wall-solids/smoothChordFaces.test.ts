import { GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildRoundedHouse } from '@test/builders/wallShapes';

import { groupItems } from '../../foundation/math/collections';
import { getWallSolids } from './wallSolids';

/** Returns the top vertices that the side faces of two chords share. */
function getSharedVertices() {
  const vertices = getWallSolids(buildRoundedHouse(), GROUND_FLOOR_ID)
    .flatMap(({ faces }) => faces)
    .flatMap(({ vertices, normals, textureDistances }) =>
      textureDistances
        ? vertices.map((position, index) => ({
            position,
            normal: normals![index],
            distance: textureDistances[index],
          }))
        : [],
    )
    .filter(({ position }) => position[2] > 2.5);
  const groups = groupItems(vertices, ({ position }) => position.map((value) => value.toFixed(4)).join());
  const pairs = [...groups.values()].filter((group) => group.length === 2);
  expect(pairs.length).toBeGreaterThan(40);
  return pairs;
}

test('adjacent chords have the same normal at their joint', () => {
  for (const [first, second] of getSharedVertices())
    expect(first.normal).toEqual(second.normal.map((value) => expect.closeTo(value, 5)));
});

test('the texture continues across the joint of two chords', () => {
  for (const [first, second] of getSharedVertices()) expect(first.distance).toBeCloseTo(second.distance, 5);
});
