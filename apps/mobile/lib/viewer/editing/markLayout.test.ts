import { placeMarkLabels } from './markLayout';

const LABEL_SIZE = { width: 60, height: 20 };

function placeLabels(...lines) {
  return placeMarkLabels(
    lines.map(([x1, y1, x2, y2]) => [
      [x1, y1],
      [x2, y2],
    ]),
    LABEL_SIZE,
    400,
  );
}

it('centers a label on its line', () => {
  expect(placeLabels([100, 300, 200, 300])).toEqual([[150, 300]]);
});

it('keeps the label of a short line off the object', () => {
  expect(placeLabels([100, 300, 105, 300])).toEqual([[134, 300]]);
});

it('keeps a label inside the view', () => {
  expect(placeLabels([10, 300, 0, 300])).toEqual([[34, 300]]);
});

it('moves a label below one that it would cover', () => {
  expect(placeLabels([10, 300, 0, 300], [20, 300, 30, 300])[1]).toEqual([54, 324]);
});
