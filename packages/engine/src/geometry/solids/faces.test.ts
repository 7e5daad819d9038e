import { getBoundsCorners } from '../../foundation/math/bounds';
import { toPoint3 } from '../../foundation/math/vector3';
import { getFaceRings, reverseFace, triangulateFace } from './faces';

function buildSquare(min: number, max: number) {
  return getBoundsCorners({ minX: min, minY: min, maxX: max, maxY: max }).map((point) => toPoint3(point, 0));
}

function getTriangleCorners(face) {
  return triangulateFace(face).map((index) => getFaceRings(face).flat()[index]);
}

it('reverses the stored triangles of a face with a hole', () => {
  const frame = { materialId: 'oak', vertices: buildSquare(0, 3), holes: [buildSquare(1, 2).reverse()] };
  const face = { ...frame, triangles: triangulateFace(frame) };

  expect(getTriangleCorners(reverseFace(face))).toEqual(getTriangleCorners(face).reverse());
});
