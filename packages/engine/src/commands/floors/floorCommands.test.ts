import {
  buildEmptyProject,
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';

import { createRectangle } from '../../foundation/math/polygon';
import { getFloorGeometry } from '../../geometry/floors/floorGeometry';
import { getFloorEntities } from '../../model/queries/entities';
import { addElevator } from '../elevators/elevatorCommands';
import { addRoof, coverFloor } from '../roofs/roofCommands';
import { addStair } from '../stairs/stairCommands';
import { updateWall } from '../walls/wallCommands';
import { addFloor, deleteFloor, updateFloor } from './floorCommands';

describe('addFloor', () => {
  it.each([
    { position: 'above', index: 1, elevation: 2.7 },
    { position: 'basement', index: -1, elevation: -2.7 },
  ] as const)('adds floor $index for position $position', ({ position, ...expected }) => {
    expect(unwrapProject(addFloor(buildEmptyProject(), { position })).floors[1]).toMatchObject(expected);
  });

  it('copies the outer walls without the partitions', () => {
    const { floors, walls } = unwrapProject(
      addFloor(buildGardenHouse(), { position: 'above', copiesOuterWalls: true }),
    );
    expect(getFloorEntities(walls, floors[1].id)).toHaveLength(4);
  });

  it('copies only the outer part of a wall that continues indoors', () => {
    const annexWalls = [buildWall([4, 0], [6, 0]), buildWall([6, 0], [6, 2]), buildWall([6, 2], [4, 2])];
    const original = buildProjectWithWalls([...buildRectangleProject().walls, ...annexWalls]);
    const project = unwrapProject(addFloor(original, { position: 'above', copiesOuterWalls: true }));
    expect(getFloorGeometry(project, project.floors[1].id).rooms[0].room.polygon).toHaveLength(6);
  });

  it('rejects floor 101', () => {
    expect(addFloor(buildEmptyProject(100), { position: 'above' })).toMatchObject({
      error: { code: 'countLimitExceeded' },
    });
  });
});

describe('updateFloor', () => {
  it('moves the floors above when the height changes', () => {
    const { floors } = unwrapProject(updateFloor(buildEmptyProject(3), GROUND_FLOOR_ID, { height: 3 }));
    expect(floors.map((floor) => floor.elevation)).toEqual([0, 3, 5.7]);
  });

  it('applies the height only to the walls that had the previous one', () => {
    const project = unwrapProject(updateWall(buildRectangleProject(), 'wall-0', { height: 1 }));
    const { walls } = unwrapProject(updateFloor(project, GROUND_FLOOR_ID, { height: 3 }));
    expect(walls.map((wall) => wall.height)).toEqual([1, 3, 3, 3]);
  });

  it('deepens a basement without moving the ground floor', () => {
    const project = unwrapProject(addFloor(buildEmptyProject(), { position: 'basement' }));
    const { floors } = unwrapProject(updateFloor(project, project.floors[1].id, { height: 3.2 }));
    expect(floors.map((floor) => floor.elevation)).toEqual([0, -3.2]);
  });

  it('moves all floors when an elevation changes', () => {
    const { floors } = unwrapProject(updateFloor(buildEmptyProject(2), GROUND_FLOOR_ID, { elevation: 0.5 }));
    expect(floors.map((floor) => floor.elevation)).toEqual([0.5, 3.2]);
  });

  it('rejects a height that leaves no space under the slab', () => {
    expect(updateFloor(buildEmptyProject(), GROUND_FLOOR_ID, { height: 0.2 })).toMatchObject({
      error: { field: 'height' },
    });
  });
});

describe('deleteFloor', () => {
  it('leaves no stair, elevator or roof that refers to the floor', () => {
    let project = buildRectangleProject({ width: 8, depth: 8, floorCount: 2 });
    project = unwrapProject(addStair(project, { floorId: GROUND_FLOOR_ID, shape: 'straight', x: 1, y: 1 }));
    project = unwrapProject(addElevator(project, { x: 5, y: 5 }));
    project = unwrapProject(coverFloor(project, { floorId: UPPER_FLOOR_ID, type: 'hip' }));
    expect(unwrapProject(deleteFloor(project, UPPER_FLOOR_ID))).toMatchObject({
      stairs: [],
      elevators: [],
      roofs: [{ floorId: GROUND_FLOOR_ID }],
    });
  });

  it('restores the roof that an added floor raised', () => {
    const house = unwrapProject(
      coverFloor(buildRectangleProject(), { floorId: GROUND_FLOOR_ID, type: 'hip' }),
    );
    const raised = unwrapProject(addFloor(house, { position: 'above', copiesOuterWalls: true }));
    expect(unwrapProject(deleteFloor(raised, raised.roofs[0].floorId)).roofs).toEqual(house.roofs);
  });

  it('deletes a roof that covers no room of the floor below', () => {
    const outline = createRectangle([20, 20], 4, 4);
    const project = unwrapProject(
      addRoof(buildRectangleProject({ floorCount: 2 }), { floorId: UPPER_FLOOR_ID, type: 'hip', outline }),
    );
    expect(unwrapProject(deleteFloor(project, UPPER_FLOOR_ID)).roofs).toEqual([]);
  });

  it('keeps an elevator that still connects two floors', () => {
    const project = unwrapProject(addElevator(buildEmptyProject(3), { x: 0, y: 0 }));
    expect(unwrapProject(deleteFloor(project, UPPER_FLOOR_ID)).elevators).toMatchObject([
      { floorIds: ['floor-0', 'floor-2'] },
    ]);
  });

  it('lowers the floors above', () => {
    expect(unwrapProject(deleteFloor(buildEmptyProject(3), UPPER_FLOOR_ID)).floors[1]).toMatchObject({
      index: 1,
      elevation: 2.7,
    });
  });

  it('rejects the only floor', () => {
    expect(deleteFloor(buildEmptyProject(), GROUND_FLOOR_ID)).toMatchObject({ error: { code: 'lastFloor' } });
  });
});
