import { findSolidDefects, getSolidVertices, getSolidVolume } from '@test/assertions/solids';
import { buildAtticHouse, getAtticId, getAtticWall, setPitch } from '@test/builders/attics';
import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { addOpening } from '../../commands/openings/openingCommands';
import { addRoof, coverFloor, updateRoof } from '../../commands/roofs/roofCommands';
import { addWall, type WallInput } from '../../commands/walls/wallCommands';
import type { Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { sumBy, toRadians } from '../../foundation/math/scalar';
import { getFloor } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { BUILDING_SYSTEMS } from '../../model/schemas/wallSchema';
import { getFloorSolids } from '../building/floorSolids';
import { getRoofHeightAt } from '../headroom/roofUndersides';
import type { Solid } from '../solids/solid';
import { getWallSolids } from '../wall-solids/wallSolids';

function addPartition(project: Project, fields: Partial<WallInput> = {}): Project {
  return unwrapProject(
    addWall(project, { floorId: getAtticId(project), start: [4, 0], end: [4, 8], thickness: 0.1, ...fields }),
  );
}

function getSolidsAt(project: Project, point: Point): Solid[] {
  const { id, floorId } = getAtticWall(project, point);
  return getFloorSolids(project, floorId).filter(({ elementId }) => elementId === id);
}

function getVolumeAt(project: Project, point: Point): number {
  return sumBy(getSolidsAt(project, point), getSolidVolume);
}

/** Returns how far the walls of the highest floor reach past the underside of its roof. */
function getMaxPenetration(project: Project): number {
  const { id, elevation } = getFloor(project, getAtticId(project));
  return getSolidVertices(getWallSolids(project, id)).reduce(
    (max, [x, y, z]) => Math.max(max, z - elevation - getRoofHeightAt(project, id, [x, y])),
    -Infinity,
  );
}

describe('walls under a roof', () => {
  it('builds an attic partition up to the ridge as one solid', () => {
    const solids = getSolidsAt(addPartition(buildAtticHouse()), [4, 4]);
    expect(solids.map(getSolidVolume)).toEqual([expect.closeTo((8 * 1 + (8 * 4) / 2) * 0.1, 2)]);
  });

  it('trims a low partition at the eaves without raising it', () => {
    const project = addPartition(buildAtticHouse(), { height: 2 });
    expect(getVolumeAt(project, [4, 4])).toBeCloseTo((8 * 2 - 1) * 0.1, 2);
  });

  it('trims a partition on a floor with low outer walls that is no attic', () => {
    const house = buildRectangleProject({ width: 10, depth: 8 });
    const lowHouse = { ...house, walls: house.walls.map((wall) => ({ ...wall, height: 1 })) };
    const project = addPartition(
      unwrapProject(coverFloor(lowHouse, { floorId: GROUND_FLOOR_ID, type: 'gable', pitch: 45 })),
    );
    expect(getVolumeAt(project, [4, 4])).toBeCloseTo((8 * 2.7 - 1.7 ** 2) * 0.1, 2);
  });

  it('leaves the wall that a lower roof leans against at its height', () => {
    const house = buildRectangleProject({ width: 10, depth: 8 });
    const outline = createRectangle([5, -1], 4, 2);
    const project = unwrapProject(
      addRoof(house, { floorId: GROUND_FLOOR_ID, type: 'modern', outline, baseHeight: 2 }),
    );
    expect(getVolumeAt(project, [5, 0])).toBeCloseTo(getVolumeAt(house, [5, 0]), 6);
  });

  it('follows a change of pitch', () => {
    const project = setPitch(addPartition(buildAtticHouse()), 20);
    expect(getVolumeAt(project, [4, 4])).toBeCloseTo((8 + 16 * Math.tan(toRadians(20))) * 0.1, 2);
  });

  it('closes a knee wall against the roof on its inner face', () => {
    const elevations = getSolidVertices(getSolidsAt(buildAtticHouse(), [5, 0])).map(([, , z]) => z);
    expect(Math.max(...elevations)).toBeCloseTo(2.7 + 1.1, 2);
  });

  it('cuts a window through a gable', () => {
    const house = buildAtticHouse();
    const wallId = getAtticWall(house, [0, 4]).id;
    const project = unwrapProject(
      addOpening(house, { wallId, kind: 'window', offset: 3, width: 2, sill: 0.9, height: 1.5 }),
    );
    expect(getVolumeAt(house, [0, 4]) - getVolumeAt(project, [0, 4])).toBeCloseTo(2 * 1.5 * 0.2, 6);
  });

  describe.each(['gable', 'hip', 'mansard', 'modern'] as const)('of type %s', (type) => {
    const house = buildAtticHouse();
    const project = addPartition(
      addPartition(unwrapProject(updateRoof(house, house.roofs[0].id, { type })), {
        start: [1, 0],
        end: [7, 8],
      }),
      { start: [0, 4], end: [4, 4] },
    );

    it('ends every wall at the underside', () => {
      expect(getMaxPenetration(project)).toBeCloseTo(0, 2);
    });

    it('keeps every solid closed', () => {
      expect(findSolidDefects(getWallSolids(project, getAtticId(project)))).toEqual([]);
    });
  });

  describe.each(BUILDING_SYSTEMS)('in the %s system', (buildingSystem) => {
    const house = addPartition(buildAtticHouse(), { buildingSystem, thickness: 0.2 });
    const project = unwrapProject(
      addOpening(house, { wallId: getAtticWall(house, [4, 4]).id, kind: 'door', offset: 2 }),
    );

    it('ends at the underside', () => {
      expect(getMaxPenetration(project)).toBeCloseTo(0, 2);
    });

    it('keeps every solid closed', () => {
      expect(findSolidDefects(getSolidsAt(project, [4, 4]))).toEqual([]);
    });
  });
});
