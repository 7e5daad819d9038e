import { getVisibleChipIndices } from './visibleChips';

it.each([
  ['every chip when all fit', 400, [0, 1, 2, 3, 4]],
  ['the neighbors that fit whole', 300, [2, 3, 4]],
  ['the active chip when none fits', 50, [3]],
])('displays %s', (_name, availableWidth, expectedIndices) => {
  expect(getVisibleChipIndices([80, 80, 80, 80, 80], 3, availableWidth)).toEqual(expectedIndices);
});
