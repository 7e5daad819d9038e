import { addBox, addPolygon, createModel, FINISHES } from '../kit';
import { separateCoplanarFaces } from './coplanarFaces';
import { getPartBounds } from './partGeometry';

const GAP = 0.001;

function getTopHeights(...boxes) {
  const model = createModel('boxes');
  for (const box of boxes) addBox(model, { ...box, material: FINISHES.black });
  return separateCoplanarFaces(model.parts, GAP).map((part) => Number(getPartBounds(part).max.z.toFixed(4)));
}

it('raises each overlapping face above the earlier ones', () => {
  expect(getTopHeights({ size: [3, 3, 1] }, { size: [2, 2, 1] }, { size: [1, 1, 1] })).toEqual([
    1, 1.001, 1.002,
  ]);
});

it('leaves faces that only touch in one plane', () => {
  expect(getTopHeights({ size: [1, 1, 1] }, { size: [1, 1, 1], position: [1, 0, 0] })).toEqual([1, 1]);
});

it('raises a face that lies on the floor', () => {
  expect(getTopHeights({ size: [1, 1, 1], position: [0, 0, -1] })).toEqual([GAP]);
});

it('moves the two sides of a flat polygon apart', () => {
  const model = createModel('sheet');
  addPolygon(model, {
    points: [
      [0, 0, 1],
      [1, 0, 1],
      [0, 1, 1],
    ],
    material: FINISHES.black,
  });
  const { min, max } = getPartBounds(separateCoplanarFaces(model.parts, GAP)[0]);

  expect(max.z - min.z).toBeCloseTo(2 * GAP, 6);
});
