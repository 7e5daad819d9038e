import { getBounds, getPolygonArea } from '@atrio/engine';
import { buildTestItem } from '@test/catalog/buildTestItem';
import { addBasin } from '../families/indoor/parts/plumbing';
import { addBox, createRectangle, FINISHES } from '../kit';
import { createPlanSymbol } from './createPlanSymbol';

const TABLE_TOP = { size: [2, 1, 0.05], position: [0, 0, 0.7], material: FINISHES.oak };
const BOX_BOUNDS = { minX: -0.2, minY: -0.2, maxX: 0.2, maxY: 0.2 };

function createBoxAt(z) {
  return { size: [0.4, 0.4, 0.2], position: [0, 0, z], material: FINISHES.red };
}

function drawBoxes(boxes, familyOverrides = {}) {
  return createPlanSymbol(
    buildTestItem((model) => boxes.forEach((box) => addBox(model, box)), familyOverrides),
  );
}

describe('createPlanSymbol', () => {
  it('joins overlapping parts into one silhouette', () => {
    const { regions } = drawBoxes([TABLE_TOP, { ...TABLE_TOP, rotation: [0, 0, 90] }]);

    expect(regions.map(({ polygon }) => getPolygonArea(polygon))).toEqual([expect.closeTo(3, 2)]);
  });

  it('outlines a part that lies on another', () => {
    expect(getBounds(drawBoxes([TABLE_TOP, createBoxAt(0.75)]).detailLines.flat())).toEqual(BOX_BOUNDS);
  });

  it('does not outline a part with a background finish', () => {
    const box = { ...createBoxAt(0.75), material: { ...FINISHES.red, isBackground: true } };

    expect(drawBoxes([TABLE_TOP, box]).detailLines).toEqual([]);
  });

  it('hides a part that is below an opaque part', () => {
    expect(drawBoxes([TABLE_TOP, createBoxAt(0)]).detailLines).toEqual([]);
  });

  it('outlines a part that is below glass', () => {
    const { detailLines } = drawBoxes([{ ...TABLE_TOP, material: FINISHES.glass }, createBoxAt(0)]);

    expect(getBounds(detailLines.flat())).toEqual(BOX_BOUNDS);
  });

  it('outlines a kitchen part that is below a wall cabinet', () => {
    const { detailLines } = drawBoxes([{ ...TABLE_TOP, position: [0, 0, 1.5] }, createBoxAt(0)], {
      category: 'kitchen',
    });

    expect(getBounds(detailLines.flat())).toEqual(BOX_BOUNDS);
  });

  it('outlines the inner edge of a rim', () => {
    const basin = {
      outline: createRectangle({ size: [0.6, 0.6] }),
      rimWidth: 0.1,
      height: 0.2,
      material: FINISHES.ceramic,
    };
    const { detailLines } = createPlanSymbol(buildTestItem((model) => addBasin(model, basin)));

    expect(getBounds(detailLines.flat())).toEqual(BOX_BOUNDS);
  });

  it('draws the planMarks of the family in place of its edges', () => {
    expect(drawBoxes([TABLE_TOP], { planMarks: 'diagonals' }).detailLines).toHaveLength(2);
  });
});
