import { buildTestItem } from '@test/catalog/buildTestItem';
import { addBox, FINISHES } from '../kit';
import { findFloatingParts } from './floatingParts';

function buildCubes(positions, familyOverrides = {}) {
  return buildTestItem(
    (model) =>
      positions.forEach((position) => addBox(model, { size: [1, 1, 1], position, material: FINISHES.oak })),
    familyOverrides,
  );
}

const [BOTTOM, MIDDLE, TOP] = [0, 1, 2].map((z) => [0, 0, z]);

describe('findFloatingParts', () => {
  it('accepts a part that reaches the floor through other parts', () => {
    expect(findFloatingParts(buildCubes([TOP, MIDDLE, BOTTOM]))).toEqual([]);
  });

  it('reports a part with a gap below it', () => {
    expect(findFloatingParts(buildCubes([TOP, BOTTOM]))).toHaveLength(1);
  });

  it('accepts separate parts that touch the wall of a wall-mounted item', () => {
    expect(
      findFloatingParts(buildCubes([TOP, BOTTOM], { mounting: { type: 'wall', elevation: 1 } })),
    ).toEqual([]);
  });
});
