import { buildRectangleOutline, OUTLINES } from '@test/builders/outlines';
import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { addTerrainFeatures } from '@test/builders/sites';

import { computeBom } from '../../features/budget/computeBom';
import { getPolygonArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { getEarthworks } from './earthworks';
import { getTerrainHeight } from './terrainHeight';
import { getTerrainSolid } from './terrainSolid';

const STEEP_SLOPE = { kind: 'slope', polygon: buildRectangleOutline(-10, -11, 20, 19), depthOrHeight: 6 };
const PATH = { kind: 'paving', polygon: buildRectangleOutline(4, -10, 6, 0) };

function getPavedArea(project) {
  return computeBom(project).find(({ itemId }) => itemId === 'pavers').quantity;
}

describe('paving', () => {
  it.each([-9.9, -7, -5, -3, -0.5])('lies on the graded ground at y = %d', (y) => {
    const project = addTerrainFeatures(buildGardenHouse(), STEEP_SLOPE);

    const height = getTerrainHeight(addTerrainFeatures(project, PATH), [5, y]);

    expect(height - getTerrainHeight(project, [5, y])).toBeCloseTo(0.02, 1);
  });

  it('covers a concave outline', () => {
    const project = addTerrainFeatures(buildEmptyProject(), STEEP_SLOPE, { ...PATH, polygon: OUTLINES.U });

    const faces = getTerrainSolid(project).faces.filter(({ materialId }) => materialId === 'pavers');

    expect(sumBy(faces, ({ vertices }) => getPolygonArea(vertices))).toBeCloseTo(
      getPolygonArea(OUTLINES.U),
      1,
    );
  });

  it('is priced by its area along the slope', () => {
    const project = addTerrainFeatures(buildEmptyProject(), STEEP_SLOPE, PATH);

    expect(getPavedArea(project)).toBeCloseTo(2 * Math.hypot(10, 2));
  });

  it('is not priced under a building', () => {
    expect(getPavedArea(addTerrainFeatures(buildGardenHouse(), PATH))).toBeCloseTo(2 * 9.9);
  });

  it('is priced once where two paths cross', () => {
    const crossPath = { ...PATH, polygon: buildRectangleOutline(0, -5, 10, -4) };

    expect(getPavedArea(addTerrainFeatures(buildEmptyProject(), PATH, crossPath))).toBe(20 + 10 - 2);
  });

  it('moves no earth', () => {
    expect(getEarthworks(addTerrainFeatures(buildEmptyProject(), STEEP_SLOPE, PATH))).toEqual([]);
  });
});
