import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import { buildRectangleOutline } from '@test/builders/outlines';
import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import {
  addPlotWithSetbacks,
  addTerrainFeatures,
  buildCourtyardHouse,
  buildWingedHouse,
} from '@test/builders/sites';

import { getBounds } from '../../foundation/math/bounds';
import { getTerrainHeight } from '../terrain/terrainHeight';
import { getBoundaryClearances } from './boundaryClearances';
import { getPlotCoverage } from './plotBuildings';
import { getBuildableRegions } from './plotGeometry';
import { createPlotSolids } from './plotSolids';

const OUTLINE = buildRectangleOutline(-4, -6, 16, 19);

describe('getBuildableRegions', () => {
  it.each([
    ['counter-clockwise', OUTLINE, { minX: -3, minY: -1, maxX: 13, maxY: 17 }],
    ['clockwise', [...OUTLINE].reverse(), { minX: -3, minY: -4, maxX: 13, maxY: 14 }],
  ])('moves each side of a %s plot in by its setback', (_, polygon, expectedBounds) => {
    const [plot] = addPlotWithSetbacks(buildEmptyProject(), polygon, [5, 3, 2, 1]).plots;

    expect(getBounds(getBuildableRegions(plot)[0].polygon)).toEqual(expectedBounds);
  });

  it('is empty if opposite setbacks overlap', () => {
    const [plot] = addPlotWithSetbacks(buildEmptyProject(), OUTLINE, [0, 11, 0, 11]).plots;

    expect(getBuildableRegions(plot)).toEqual([]);
  });
});

describe('getPlotCoverage', () => {
  it.each([
    ['a house to its outer faces', buildGardenHouse, 10.2 * 8.2],
    ['two floors once', buildWingedHouse, 8.2 * 8.2 + 5 * 6.2],
    ['a house without its open courtyard', buildCourtyardHouse, 14.2 ** 2 - 5.8 ** 2],
  ])('counts %s', (_, buildHouse, builtArea) => {
    const project = addPlotWithSetbacks(buildHouse(), OUTLINE);

    expect(getPlotCoverage(project, project.plots[0])).toEqual({
      area: 500,
      builtArea: expect.closeTo(builtArea),
      coveragePercent: expect.closeTo(builtArea / 5),
    });
  });
});

describe('getBoundaryClearances', () => {
  it('measures from the outer faces to each side', () => {
    const project = addPlotWithSetbacks(buildGardenHouse(), OUTLINE);

    expect(getBoundaryClearances(project, project.plots[0]).map(({ distance }) => distance)).toEqual(
      [5.9, 5.9, 10.9, 3.9].map((distance) => expect.closeTo(distance)),
    );
  });
});

describe('createPlotSolids', () => {
  const slope = { kind: 'slope', polygon: OUTLINE, depthOrHeight: 5 };
  const project = addPlotWithSetbacks(addTerrainFeatures(buildGardenHouse(), slope), OUTLINE);

  it('returns closed solids', () => {
    expect(findSolidDefects(createPlotSolids(project))).toEqual([]);
  });

  it('follows the ground', () => {
    const heights = getSolidVertices(createPlotSolids(project)).map(
      ([x, y, z]) => z - getTerrainHeight(project, [x, y]),
    );

    expect([Math.min(...heights), Math.max(...heights)]).toEqual([
      expect.closeTo(-0.2, 1),
      expect.closeTo(0.85, 1),
    ]);
  });
});
