import { findSolidDefects, getSolidVolume } from '@test/assertions/solids';
import {
  buildDoor,
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { appendWalls } from '@test/builders/reviewCases';
import { buildStackedOutdoorRooms } from '@test/builders/sites';
import { buildHall, buildStair } from '@test/builders/structures';

import { addElevator } from '../../commands/elevators/elevatorCommands';
import { setFacadeFinish } from '../../commands/walls/wallFinishCommands';
import type { Point } from '../../foundation/math/point';
import { createRectangle, isPointInRegion } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { toPlanPoint } from '../../foundation/math/vector3';
import type { Project } from '../../model/schemas/projectSchema';
import { getFaceNormal } from '../solids/faces';
import { generateSlabSolids } from './slabSolids';

function getTopMaterialIds(project: Project, floorId: string, point: Point) {
  return [...generateSlabSolids(project, floorId)]
    .flat()
    .flatMap((solid) => solid.faces)
    .filter((face) => getFaceNormal(face)[2] > 0.5)
    .filter(({ vertices, holes = [] }) =>
      isPointInRegion(point, {
        polygon: vertices.map(toPlanPoint),
        holes: holes.map((hole) => hole.map(toPlanPoint)),
      }),
    )
    .map((face) => face.materialId);
}

function buildWallOverStair() {
  const partition = buildWall([0, 13.5], [20, 13.5], { id: 'partition', floorId: UPPER_FLOOR_ID });
  return appendWalls(buildHall({ stairs: [buildStair()] }), partition);
}

describe('generateSlabSolids', () => {
  it('returns closed solids', () => {
    expect(findSolidDefects([...generateSlabSolids(buildGardenHouse(), GROUND_FLOOR_ID)].flat())).toEqual([]);
  });

  it('fills the footprint to the outer faces exactly once', () => {
    expect(
      sumBy([...generateSlabSolids(buildGardenHouse(), GROUND_FLOOR_ID)].flat(), getSolidVolume),
    ).toBeCloseTo(10.2 * 8.2 * 0.2, 6);
  });

  it('shows the floor material of a room', () => {
    expect(getTopMaterialIds(buildGardenHouse(), GROUND_FLOOR_ID, [8, 4])).toEqual(['porcelain-tile']);
  });

  it('continues the floor of the larger room through a doorway', () => {
    expect(getTopMaterialIds(buildGardenHouse(), GROUND_FLOOR_ID, [6.03, 4.3])).toEqual(['oak-boards']);
  });

  it('continues the facade finish over the slab edge', () => {
    const project = unwrapProject(
      setFacadeFinish(buildRectangleProject({ floorCount: 2 }), UPPER_FLOOR_ID, 'cedar'),
    );
    const faces = [...generateSlabSolids(project, UPPER_FLOOR_ID)].flat().flatMap((solid) => solid.faces);
    const southEdge = faces.filter((face) => face.vertices.every(([, y]) => y === -0.1));
    expect(southEdge).toMatchObject([{ materialId: 'cedar' }]);
  });

  it('has a void for an elevator', () => {
    const project = unwrapProject(addElevator(buildRectangleProject({ floorCount: 2 }), { x: 2, y: 1.5 }));
    expect(getTopMaterialIds(project, UPPER_FLOOR_ID, [2, 1.5])).toEqual([]);
  });

  it('has no threshold in a doorway that a stair rises through', () => {
    const project = { ...buildWallOverStair(), openings: [buildDoor({ wallId: 'partition', offset: 9.55 })] };
    expect(getTopMaterialIds(project, UPPER_FLOOR_ID, [10, 13.5])).toEqual([]);
  });

  it('supports a solid wall that crosses a stair void', () => {
    expect(getTopMaterialIds(buildWallOverStair(), UPPER_FLOOR_ID, [10, 13.5])).toHaveLength(1);
  });

  it('leaves a two-story courtyard open', () => {
    expect(getTopMaterialIds(buildStackedOutdoorRooms(), UPPER_FLOOR_ID, [2, 1.5])).toEqual([]);
  });

  it('gives a floor to a balcony with a door above a terrace', () => {
    const project = { ...buildStackedOutdoorRooms(), openings: [buildDoor({ wallId: 'wall-4' })] };
    expect(getTopMaterialIds(project, UPPER_FLOOR_ID, [2, 1.5])).toEqual(['oak-boards']);
  });
});

it('shows no facade finish in the ceiling under a floor that is set back', () => {
  const lowerWalls = buildWallLoop(createRectangle([0, 0], 10, 10));
  const upperWalls = buildWallLoop(createRectangle([0, 0], 4, 4), { floorId: UPPER_FLOOR_ID });
  const tower = buildProjectWithWalls([...lowerWalls, ...upperWalls], 2);
  const project = unwrapProject(setFacadeFinish(tower, UPPER_FLOOR_ID, 'cedar'));
  const facesSeenFromBelow = [...generateSlabSolids(project, UPPER_FLOOR_ID)]
    .flat()
    .flatMap((solid) => solid.faces)
    .filter((face) => getFaceNormal(face)[2] < -0.5);

  expect(facesSeenFromBelow.map((face) => face.materialId)).not.toContain('cedar');
});
