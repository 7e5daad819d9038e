import { buildRectangleOutline, OUTLINES } from '@test/builders/outlines';
import { buildEmptyProject, buildGardenHouse, buildRectangleProject } from '@test/builders/projects';
import { addTerrainFeatures, BASEMENT_FLOOR_ID, buildBasementHouse } from '@test/builders/sites';

import { getPolygonArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { getEarthworks } from './earthworks';
import { getTerrainSolid } from './terrainSolid';

const SLOPE = { kind: 'slope', polygon: buildRectangleOutline(-10, -10, 20, 20) };

function buildFeature(kind) {
  return addTerrainFeatures(buildEmptyProject(), { kind, polygon: OUTLINES.rectangle, depthOrHeight: 2 });
}

describe('getEarthworks', () => {
  it.each([
    ['excavation', 12 * 7 * 2],
    ['basement', 12 * 7 * 2],
    ['accessRamp', 12 * 7],
  ])('cuts a 12 × 7 × 2 m %s of %d m³', (kind, expectedVolume) => {
    expect(getEarthworks(buildFeature(kind))).toMatchObject([
      { source: kind, cutVolume: expect.closeTo(expectedVolume), fillVolume: 0 },
    ]);
  });

  it.each([
    [0, 0.45],
    [0.3, 0.15],
  ])(
    'digs a room that is sunk by 0.45 m in a floor at %d m to a depth of %d m',
    (elevation, expectedDepth) => {
      const house = buildRectangleProject({ width: 6, depth: 4 });
      const project = {
        ...house,
        floors: [{ ...house.floors[0], elevation }],
        rooms: [{ ...house.rooms[0], level: -0.45 }],
      };

      expect(getEarthworks(project)).toMatchObject([
        { cutVolume: expect.closeTo(5.8 * 3.8 * expectedDepth) },
      ]);
    },
  );

  it('fills a mound with the volume under its mesh, within 2%', () => {
    const project = buildFeature('mound');
    const lawnFaces = getTerrainSolid(project).faces.filter(({ materialId }) => materialId === 'grass');
    const meshVolume = sumBy(
      lawnFaces,
      ({ vertices }) => (getPolygonArea(vertices) * sumBy(vertices, (vertex) => vertex[2])) / 3,
    );

    expect(Math.abs(getEarthworks(project)[0].fillVolume / meshVolume - 1)).toBeLessThan(0.02);
  });

  it('counts the overlap of two cuts once', () => {
    const project = addTerrainFeatures(buildFeature('basement'), {
      kind: 'excavation',
      polygon: buildRectangleOutline(6, 0, 18, 7),
    });

    expect(sumBy(getEarthworks(project), ({ cutVolume }) => cutVolume)).toBeCloseTo(12 * 7 * 2 + 6 * 7);
  });

  it('cuts a basement floor to its outer faces and the underside of its slab', () => {
    expect(getEarthworks(buildBasementHouse())).toMatchObject([
      { source: 'basementFloor', floorId: BASEMENT_FLOOR_ID, cutVolume: expect.closeTo(10.2 * 8.2 * 2.9) },
    ]);
  });

  it('moves no earth for a house on flat ground', () => {
    expect(getEarthworks(buildGardenHouse())).toEqual([]);
  });

  it('moves no earth for a bare slope', () => {
    expect(getEarthworks(addTerrainFeatures(buildEmptyProject(), SLOPE))).toEqual([]);
  });

  it('balances cut and fill for a house on a new slope', () => {
    const [grading] = getEarthworks(addTerrainFeatures(buildGardenHouse(), SLOPE));

    expect(grading.cutVolume).toBeCloseTo(grading.fillVolume, 1);
  });

  it('cuts more than the wedge under a house to level it on a slope', () => {
    const [grading] = getEarthworks(addTerrainFeatures(buildGardenHouse(), { ...SLOPE, datum: null }));

    expect(grading.cutVolume).toBeGreaterThan(10.2 * 8.2 * ((2 * 14) / 30));
  });
});
