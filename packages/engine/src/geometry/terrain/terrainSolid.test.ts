import fc from 'fast-check';

import { findSolidDefects } from '@test/assertions/solids';
import { outlineArbitrary } from '@test/builders/outlines';
import { buildEmptyProject, buildGardenHouse, unwrapProject } from '@test/builders/projects';
import { addTerrainFeatures, buildBasementHouse, buildHillsideHouse } from '@test/builders/sites';

import { updateWall } from '../../commands/walls/wallCommands';
import { getBoundsCorners, isPointInBounds } from '../../foundation/math/bounds';
import { getPolygonArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { toPlanPoint } from '../../foundation/math/vector3';
import { TERRAIN_KINDS } from '../../model/schemas/terrainFeatureSchema';
import { getTerrainBounds } from './terrainBounds';
import { getTerrainHeight } from './terrainHeight';
import { getTerrainSolid } from './terrainSolid';

const RUN_OPTIONS = { seed: 4, numRuns: Number(process.env.TERRAIN_SITE_COUNT ?? 10) };
const MIN_TRIANGLE_AREA = 0.05;

const siteArbitrary = fc
  .array(
    fc.record({
      kind: fc.constantFrom(...TERRAIN_KINDS),
      polygon: outlineArbitrary,
      depthOrHeight: fc.integer({ min: -2, max: 5 }),
    }),
    { minLength: 1, maxLength: 5 },
  )
  .map((inputs) => addTerrainFeatures(buildBasementHouse(), ...inputs));

function getLawnCentroids(project) {
  return getTerrainSolid(project)
    .faces.filter(
      ({ materialId, vertices }) =>
        materialId === 'grass' && getPolygonArea(vertices.map(toPlanPoint)) > MIN_TRIANGLE_AREA,
    )
    .map(({ vertices }) => [0, 1, 2].map((axis) => sumBy(vertices, (vertex) => vertex[axis]) / 3));
}

describe('getTerrainSolid', () => {
  it('is closed for any combination of features', () => {
    const property = fc.property(siteArbitrary, (project) => {
      expect(findSolidDefects([getTerrainSolid(project)])).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('agrees with the height query on every lawn triangle', () => {
    const property = fc.property(siteArbitrary, (project) => {
      const errors = getLawnCentroids(project).map(([x, y, z]) =>
        Math.abs(getTerrainHeight(project, [x, y]) - z),
      );

      expect(Math.max(...errors)).toBeLessThan(1e-6);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('is built for imported polygons that cross themselves or have no area', () => {
    const polygonArbitrary = fc.array(fc.tuple(fc.nat(6), fc.nat(6)), { minLength: 3, maxLength: 7 });
    const featureArbitrary = fc.record({
      id: fc.uuid(),
      kind: fc.constantFrom(...TERRAIN_KINDS),
      polygon: polygonArbitrary,
      depthOrHeight: fc.nat(3),
    });
    const property = fc.property(fc.array(featureArbitrary, { maxLength: 4 }), (terrainFeatures) => {
      expect(findSolidDefects([getTerrainSolid({ ...buildEmptyProject(), terrainFeatures })])).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('has no grass inside a building', () => {
    const footprint = { minX: 0, minY: 0, maxX: 10, maxY: 8 };

    expect(
      getLawnCentroids(buildHillsideHouse()).filter((point) => isPointInBounds(point, footprint)),
    ).toEqual([]);
  });

  it('is at level 0 along its boundary', () => {
    const project = buildHillsideHouse();
    const { minX, minY, maxX, maxY } = getTerrainBounds(project);

    const elevations = getTerrainSolid(project)
      .faces.filter(({ materialId }) => materialId === 'grass')
      .flatMap(({ vertices }) =>
        vertices.filter(([x, y]) => x === minX || x === maxX || y === minY || y === maxY),
      )
      .map((vertex) => vertex[2]);

    expect(new Set(elevations)).toEqual(new Set([0]));
  });

  it('shows paving that is added inside a larger paved area', () => {
    const paving = { kind: 'excavation', depthOrHeight: 0 } as const;
    const project = addTerrainFeatures(
      buildEmptyProject(),
      { ...paving, materialId: 'sand', polygon: getBoundsCorners({ minX: 0, minY: 0, maxX: 10, maxY: 10 }) },
      { ...paving, materialId: 'pavers', polygon: getBoundsCorners({ minX: 2, minY: 2, maxX: 4, maxY: 4 }) },
    );

    expect(getTerrainSolid(project).faces.map(({ materialId }) => materialId)).toContain('pavers');
  });

  it('returns the same object after an edit of a partition', () => {
    const project = buildGardenHouse();
    const solid = getTerrainSolid(project);

    expect(getTerrainSolid(unwrapProject(updateWall(project, 'wall-5', { thickness: 0.15 })))).toBe(solid);
  });
});
