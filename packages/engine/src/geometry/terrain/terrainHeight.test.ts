import { catalogItems } from '@atrio/catalog';

import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildEmptyProject,
  buildGardenHouse,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { addTerrainFeatures, buildBasementHouse } from '@test/builders/sites';

import { addEntity } from '../../commands/entities/entityWriters';
import { getSlabRegions } from '../slabs/slabRegions';
import { createTerrainHeightField, getTerrainHeight } from './terrainHeight';

const SQUARE = buildRectangleOutline(0, 0, 10, 10);
const HILLSIDE = buildRectangleOutline(-10, -10, 20, 20);

function buildTerrain(...inputs) {
  return addTerrainFeatures(
    buildEmptyProject(),
    ...inputs.map((input) => ({ polygon: SQUARE, depthOrHeight: 2, datum: null, ...input })),
  );
}

describe('getTerrainHeight', () => {
  it.each([
    ['slope', 1],
    ['mound', 2],
    ['excavation', -2],
    ['basement', -2],
    ['accessRamp', -1],
  ])('gives a 2 m %s the elevation %d at its center', (kind, expectedHeight) => {
    expect(getTerrainHeight(buildTerrain({ kind }), [5, 5])).toBeCloseTo(expectedHeight, 1);
  });

  it('is 0 beyond the site', () => {
    expect(getTerrainHeight(buildTerrain({ kind: 'slope' }), [400, 400])).toBe(0);
  });

  it('descends a slope towards its direction', () => {
    expect(getTerrainHeight(buildTerrain({ kind: 'slope', direction: 0 }), [7.5, 5])).toBeCloseTo(0.5);
  });

  it('adds a mound to the slope beneath it', () => {
    expect(getTerrainHeight(buildTerrain({ kind: 'slope' }, { kind: 'mound' }), [5, 5])).toBeCloseTo(3, 1);
  });

  it('drops vertically at the edge of an excavation', () => {
    const project = buildTerrain({ kind: 'excavation' });

    expect([-0.01, 0.01].map((x) => getTerrainHeight(project, [x, 5]))).toEqual([0, -2]);
  });

  it('takes the deeper of two overlapping cuts', () => {
    const project = buildTerrain(
      { kind: 'excavation' },
      { kind: 'basement', polygon: buildRectangleOutline(5, 5, 15, 15), depthOrHeight: 3 },
    );

    expect(getTerrainHeight(project, [7, 7])).toBe(-3);
  });

  it('lies beneath the slab of a basement floor', () => {
    expect(getTerrainHeight(buildBasementHouse(), [5, 4])).toBeCloseTo(-2.9);
  });

  it.each([4, -4])('meets the ground floor of a house on a slope of %d m', (depthOrHeight) => {
    const project = addTerrainFeatures(buildGardenHouse(), {
      kind: 'slope',
      polygon: HILLSIDE,
      depthOrHeight,
      datum: null,
    });

    expect([-0.2, 8.2].map((y) => getTerrainHeight(project, [5, y]))).toEqual([
      expect.closeTo(0, 1),
      expect.closeTo(0, 1),
    ]);
  });

  it('exposes a basement down to its floor on a falling slope', () => {
    const project = addTerrainFeatures(buildBasementHouse(), {
      kind: 'slope',
      polygon: HILLSIDE,
      depthOrHeight: -6,
      datum: null,
    });

    expect(getTerrainHeight(project, [2.5, -0.2])).toBeCloseTo(-2.7, 1);
  });

  it.each([
    ['inside the wall', 0],
    ['at the face of the wall', -0.1],
    ['short of the wall', -0.5],
  ])('leads a ramp that is drawn %s to the sill of the garage door', (_, endY) => {
    const polygon = buildRectangleOutline(0.5, -12, 4.5, endY);

    const project = addTerrainFeatures(buildBasementHouse(), { kind: 'accessRamp', polygon });

    expect(getTerrainHeight(project, [2.5, -0.11])).toBeCloseTo(-2.7);
  });

  describe('at a pool', () => {
    const pool = catalogItems.find((item) => item.category === 'pools' && item.groundCut);
    const placement = { floorId: GROUND_FLOOR_ID, x: 20, y: 20, z: 0, rotation: 30, scale: 1 };
    const buildPool = (fields = {}, project = buildEmptyProject()) =>
      unwrapProject(addEntity(project, 'objects', { ...placement, catalogId: pool.id, ...fields }));

    it('is the bottom of its pit through a hole in the slab of a room', () => {
      const project = buildPool({}, buildRectangleProject({ width: 40, depth: 40 }));

      expect(getSlabRegions(project, GROUND_FLOOR_ID)[0].holes).toHaveLength(1);
      expect(getTerrainHeight(project, [20, 20])).toBeCloseTo(-pool.groundCut.depth, 1);
    });

    it('is the bottom of its pit', () => {
      expect(getTerrainHeight(buildPool(), [20, 20])).toBeCloseTo(-pool.groundCut.depth, 1);
    });

    it('is the bottom of a pit that is far larger than the margin of the site', () => {
      expect(getTerrainHeight(buildPool({ scale: 50 }), [20, 20])).toBeCloseTo(-50 * pool.groundCut.depth, 1);
    });

    it('is the surrounding level with `ignoresPits`', () => {
      expect(createTerrainHeightField(buildPool(), { ignoresPits: true })([20, 20])).toBe(0);
    });

    it('is unchanged if the pool is raised above the ground', () => {
      expect(getTerrainHeight(buildPool({ z: 5 }), [20, 20])).toBe(0);
    });
  });
});
