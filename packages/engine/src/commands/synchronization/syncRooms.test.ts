import { getRoomAreasByName } from '@test/assertions/plans';
import {
  buildGardenHouse,
  buildRectangleProject,
  buildTwoRoomProject,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import type { Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { deleteElement } from '../elements/elementCommands';
import { updateRoom } from '../rooms/roomCommands';
import { addWall } from '../walls/wallCommands';
import { moveWall } from '../walls/wallMoveCommands';
import { syncRooms } from './syncRooms';

function drawWall(project: Project, start: Point, end: Point) {
  return unwrapProject(addWall(project, { floorId: GROUND_FLOOR_ID, start, end }));
}

describe('room identity', () => {
  it('follows a partition that moves across most of the neighboring room', () => {
    const project = unwrapProject(moveWall(buildTwoRoomProject(1), 'wall-4', [6, 0]));
    expect(getRoomAreasByName(project)).toEqual({ West: 39.44, East: 4.64 });
  });

  it('stays with the larger part of a split', () => {
    const project = drawWall(buildTwoRoomProject(), [3, 2], [8, 2]);
    expect(findRoomAt(project, GROUND_FLOOR_ID, [5, 4])?.id).toBe('east');
  });

  it('passes the finishes to the smaller part of a split', () => {
    const tiled = unwrapProject(updateRoom(buildTwoRoomProject(), 'east', { floorMaterialId: 'terrazzo' }));
    const project = drawWall(tiled, [3, 2], [8, 2]);
    expect(findRoomAt(project, GROUND_FLOOR_ID, [5, 1])).toMatchObject({
      name: '',
      floorMaterialId: 'terrazzo',
    });
  });

  it('stays with the larger room of a merge', () => {
    expect(
      getRoomAreasByName(unwrapProject(deleteElement(buildTwoRoomProject(), { kind: 'wall', id: 'wall-4' }))),
    ).toEqual({
      East: 45.24,
    });
  });

  it('returns when a deleted outer wall is drawn again', () => {
    const original = buildTwoRoomProject();
    const project = drawWall(
      unwrapProject(deleteElement(original, { kind: 'wall', id: 'wall-0' })),
      [8, 0],
      [0, 0],
    );
    expect(project.rooms).toEqual(original.rooms);
  });

  it('returns to both of two equal rooms when their partition is drawn again', () => {
    const original = buildTwoRoomProject(4);
    const project = drawWall(
      unwrapProject(deleteElement(original, { kind: 'wall', id: 'wall-4' })),
      [4, 0],
      [4, 6],
    );
    expect(project.rooms).toEqual(expect.arrayContaining(original.rooms));
  });
});

describe('syncRooms', () => {
  it('returns the same project when its rooms match its walls', () => {
    const project = buildGardenHouse();
    expect(syncRooms(project)).toBe(project);
  });

  it('corrects an inexact stored polygon and keeps its name', () => {
    const project = buildTwoRoomProject();
    const rooms = [{ ...project.rooms[0], name: 'Study', polygon: createRectangle([1.6, 3], 3.3, 6) }];
    expect(getRoomAreasByName(syncRooms({ ...project, rooms }))).toEqual({ Study: 16.24, '': 27.84 });
  });

  it('keeps a stored room that no walls enclose as a detached room', () => {
    const project = buildTwoRoomProject();
    expect(syncRooms({ ...project, walls: [] })).toMatchObject({ rooms: [], detachedRooms: project.rooms });
  });
});

it('removes a room that an edit adds on top of another without changing a wall', () => {
  const project = buildRectangleProject();
  const [room] = project.rooms;
  const editedProject = { ...project, rooms: [room, { ...room, id: 'pasted-room' }] };

  expect(syncRooms(editedProject, project).rooms).toEqual([room]);
});
