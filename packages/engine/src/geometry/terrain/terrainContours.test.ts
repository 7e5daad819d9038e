import { buildRectangleOutline, OUTLINES } from '@test/builders/outlines';
import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { addTerrainFeatures, buildHillsideHouse } from '@test/builders/sites';

import { isPointInBounds } from '../../foundation/math/bounds';
import { getTerrainContours } from './terrainContours';
import { getTerrainHeight } from './terrainHeight';

function buildMound() {
  return addTerrainFeatures(buildEmptyProject(), {
    kind: 'mound',
    polygon: OUTLINES.rectangle,
    depthOrHeight: 1.1,
  });
}

describe('getTerrainContours', () => {
  it('has none on flat ground', () => {
    expect(getTerrainContours(buildGardenHouse())).toEqual([]);
  });

  it.each([
    ['metric', [0.25, 0.5, 0.75, 1]],
    ['imperial', [0.3048, 0.6096, 0.9144]],
  ])('traces a mound at round %s elevations', (unitSystem, expectedElevations) => {
    expect(getTerrainContours(buildMound(), unitSystem).map(({ elevation }) => elevation)).toEqual(
      expectedElevations,
    );
  });

  it('closes a contour around a mound', () => {
    const [{ points }] = getTerrainContours(buildMound());

    expect(points.at(-1)).toEqual(points[0]);
  });

  it('lies at its elevation', () => {
    const project = addTerrainFeatures(buildMound(), {
      kind: 'slope',
      polygon: buildRectangleOutline(0, 0, 20, 20),
    });

    const errors = getTerrainContours(project).flatMap(({ points, elevation }) =>
      points.map((point) => Math.abs(getTerrainHeight(project, point) - elevation)),
    );

    expect(Math.max(...errors)).toBeCloseTo(0);
  });

  it('crosses a new slope from side to side at every level', () => {
    const slope = { kind: 'slope', polygon: buildRectangleOutline(0, 0, 20, 20), depthOrHeight: 0.8 };

    const contours = getTerrainContours(addTerrainFeatures(buildEmptyProject(), slope));

    expect(
      contours.map(({ elevation, points }) => [elevation, Math.abs(points[0][0] - points.at(-1)[0])]),
    ).toEqual([-0.25, 0, 0.25].map((elevation) => [elevation, expect.closeTo(20)]));
  });

  it('stops at a building', () => {
    const points = getTerrainContours(buildHillsideHouse()).flatMap((contour) => contour.points);

    expect(points.filter((point) => isPointInBounds(point, { minX: 0, minY: 0, maxX: 10, maxY: 8 }))).toEqual(
      [],
    );
  });
});
