import { catalogItems } from '@atrio/catalog';

import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import { buildOpenPlan, EAST_POINT, getRoomAt, WEST_POINT } from '@test/builders/openPlans';
import {
  buildDoor,
  buildRectangleProject,
  buildTwoRoomProject,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { addFloor } from '../../commands/floors/floorCommands';
import { addObject } from '../../commands/objects/objectCommands';
import { updateRoom } from '../../commands/rooms/roomCommands';
import { addStair } from '../../commands/stairs/stairCommands';
import { computeBom } from '../../features/budget/computeBom';
import { furnishRoom } from '../../features/furnishing/furnishRoom';
import { getBounds } from '../../foundation/math/bounds';
import { getValueRange, type Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { getLabelPosition } from '../../foundation/math/polygon';
import { roundCoordinate } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import { getFloorSolids } from '../building/floorSolids';
import { getStairGeometry } from '../stairs/stairGeometry';
import { getTerrainHeight } from '../terrain/terrainHeight';
import { getStepFlights } from './levelSteps';

function setLevel(project: Project, point: Point, level: number, floorId = GROUND_FLOOR_ID): Project {
  return unwrapProject(updateRoom(project, getRoomAt(project, point, floorId).id, { level }));
}

function getTreadLevels(project: Project): number[][] {
  return getStepFlights(project, GROUND_FLOOR_ID).map(({ treads }) =>
    treads.map(({ level }) => roundCoordinate(level)),
  );
}

function getElevationRange(project: Project, id: string): Interval {
  const solids = getFloorSolids(project, GROUND_FLOOR_ID).filter(({ elementId }) => elementId === id);
  return getValueRange(getSolidVertices(solids).map(([, , z]) => roundCoordinate(z)));
}

const twoRooms = { ...buildTwoRoomProject(), openings: [buildDoor({ wallId: 'wall-4', offset: 2 })] };

describe('steps between levels', () => {
  it.each([
    [0.15, []],
    [0.36, [0.18]],
    [0.45, [0.3, 0.15]],
    [-0.45, [-0.15, -0.3]],
  ])('divide a change of %d m at a door into equal risers', (level, expectedLevels) => {
    expect(getTreadLevels(setLevel(twoRooms, EAST_POINT, level))).toEqual([expectedLevels]);
  });

  it('stand in the lower room', () => {
    const project = setLevel(twoRooms, EAST_POINT, 0.45);
    const [{ treads }] = getStepFlights(project, GROUND_FLOOR_ID);
    expect(getRoomAt(project, getLabelPosition(treads[1].region))).toBe(getRoomAt(project, WEST_POINT));
  });

  it('lead up to the outside door of a raised room', () => {
    const project = setLevel({ ...buildRectangleProject(), openings: [buildDoor()] }, WEST_POINT, 0.36);
    const [{ treads }] = getStepFlights(project, GROUND_FLOOR_ID);
    expect(getBounds(treads[0].region.polygon)).toMatchObject({
      minY: expect.closeTo(-0.38),
      maxY: expect.closeTo(-0.1),
    });
  });

  it('are not needed between two rooms at one level', () => {
    expect(getTreadLevels(setLevel(setLevel(twoRooms, EAST_POINT, -0.45), WEST_POINT, -0.45))).toEqual([]);
  });

  it('are priced by the length of their risers along a divider', () => {
    const line = computeBom(setLevel(buildOpenPlan(), EAST_POINT, -0.45)).find(({ key }) =>
      key.includes('level-step'),
    );
    expect(line?.quantity).toBeCloseTo(3 * 5.8, 2);
  });
});

describe.each([0.45, -0.45])('a room at a level of %d m', (level) => {
  it('has closed solids', () => {
    expect(findSolidDefects(getFloorSolids(setLevel(twoRooms, EAST_POINT, level), GROUND_FLOOR_ID))).toEqual(
      [],
    );
  });

  it('shares the level of a door with its neighbor', () => {
    const project = setLevel(setLevel(twoRooms, EAST_POINT, level), WEST_POINT, level);
    expect(getElevationRange(project, 'door').start).toBeCloseTo(level, 6);
  });

  it('carries its furniture', () => {
    const project = unwrapProject(
      addObject(twoRooms, { floorId: GROUND_FLOOR_ID, catalogId: 'linen-tower', x: 6, y: 3 }),
    );
    expect(setLevel(project, EAST_POINT, level).objects[0].z).toBe(level);
  });

  it('leaves its lamp on the ceiling', () => {
    const { id: catalogId } = catalogItems.find(({ mounting }) => mounting.type === 'ceiling')!;
    const project = unwrapProject(addObject(twoRooms, { floorId: GROUND_FLOOR_ID, catalogId, x: 6, y: 3 }));
    expect(setLevel(project, EAST_POINT, level).objects[0].z).toBe(project.objects[0].z);
  });

  it('is furnished on its own floor', () => {
    const project = setLevel(twoRooms, EAST_POINT, level);
    const { objects } = unwrapProject(
      furnishRoom(project, getRoomAt(project, EAST_POINT).id, { type: 'bedroom' }),
    );
    expect(Math.min(...objects.map(({ z }) => z))).toBe(level);
  });

  it('is where its stair starts', () => {
    const project = unwrapProject(
      addStair(setLevel(buildOpenPlan(2), EAST_POINT, level), {
        floorId: GROUND_FLOOR_ID,
        shape: 'straight',
        x: 7,
        y: 1,
      }),
    );
    const { builtRiser, treads } = getStairGeometry(project, project.stairs[0]);
    expect(builtRiser * treads.length).toBeCloseTo(2.7 - level, 6);
  });
});

describe('a sunken room', () => {
  it('is dug into the ground', () => {
    expect(getTerrainHeight(setLevel(twoRooms, EAST_POINT, -0.45), EAST_POINT)).toBeCloseTo(-0.65, 6);
  });

  it('lowers the top of a partition under it', () => {
    const result = addFloor(twoRooms, { position: 'above', copiesOuterWalls: true });
    const house = unwrapProject(result);
    const project = setLevel(house, EAST_POINT, -0.3, house.floors[1].id);
    expect(getElevationRange(project, 'wall-4').end).toBeCloseTo(2.2, 6);
  });
});

it('rejects a level beyond 1.5 m', () => {
  expect(updateRoom(twoRooms, twoRooms.rooms[0].id, { level: 2 })).toMatchObject({
    error: { field: 'level', max: 1.5 },
  });
});
