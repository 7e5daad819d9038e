import { GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildRoundedHouse } from '@test/builders/wallShapes';

import { groupItems } from '../../foundation/math/collections';
import { getDotProduct3 } from '../../foundation/math/vector3';
import { getFaceNormal } from '../solids/faces';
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

test('the hidden faces of a joint are shaded like the sides that they touch', () => {
  const uprightFaces = getWallSolids(buildRoundedHouse(), GROUND_FLOOR_ID)
    .flatMap(({ faces }) => faces)
    .filter((face) => Math.abs(getFaceNormal(face)[2]) < 0.5);
  const cosines = getSharedVertices().flatMap(([{ position, normal }]) =>
    uprightFaces.flatMap((face) => {
      const index = face.vertices.findIndex((vertex) =>
        vertex.every((value, axis) => value === position[axis]),
      );
      return index < 0 ? [] : getDotProduct3(face.normals?.[index] ?? getFaceNormal(face), normal);
    }),
  );

  expect(Math.min(...cosines)).toBeGreaterThan(0.99);
});
