import { getRoomAreasByName } from '@test/assertions/plans';
import { DEPTH_EDGE, typeLengths, WIDTH_EDGE } from '@test/builders/lockedLengths';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWall,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { addRoomTemplate } from '../../features/room-templates/addRoomTemplate';
import { getRegionArea } from '../../foundation/math/polygon';
import { rotatePoint } from '../../foundation/math/vector';
import { getRoomEdges } from '../../geometry/rooms/roomEdges';
import { setRoomEdgeLength } from './setRoomEdgeLength';

describe('setRoomEdgeLength', () => {
  it('gives 12 m² for inside lengths of 4 m and 3 m', () => {
    const original = buildRectangleProject();
    const roomId = original.rooms[0].id;
    const widened = unwrapProject(setRoomEdgeLength(original, roomId, 0, 4));
    const project = unwrapProject(setRoomEdgeLength(widened, roomId, 1, 3));
    expect(getRegionArea(project.rooms[0])).toBeCloseTo(12, 9);
  });

  it('moves a partition at the expense of the neighbor', () => {
    const project = unwrapProject(setRoomEdgeLength(buildTwoRoomProject(), 'west', 2, 5));
    expect(getRoomAreasByName(project)).toEqual({ West: 29, East: 15.08 });
  });

  it('sets each editable edge of a room with a free-ended partition', () => {
    const original = buildProjectWithWalls([...buildRectangleProject().walls, buildWall([2, 0], [2, 1.5])]);
    const [room] = original.rooms;
    for (const { index, length } of getRoomEdges(original, room).filter((edge) => edge.isEditable)) {
      const project = unwrapProject(setRoomEdgeLength(original, room.id, index, length + 0.25));
      expect(getRoomEdges(project, project.rooms[0])[index].length).toBeCloseTo(length + 0.25, 6);
    }
  });

  it('is exact at the shallow corners of a 24-sided tower', () => {
    const tower = buildProjectWithWalls(
      buildWallLoop(Array.from({ length: 24 }, (_, index) => rotatePoint([4, 0], 15 * index))),
    );
    const project = unwrapProject(setRoomEdgeLength(tower, tower.rooms[0].id, 5, 1.3));
    expect(getRoomEdges(project, project.rooms[0])[5].length).toBeCloseTo(1.3, 3);
  });

  it('rejects a length that would make the room too small to exist', () => {
    const project = buildRectangleProject();
    expect(setRoomEdgeLength(project, project.rooms[0].id, 0, 0.05)).toMatchObject({
      error: { code: 'blockedByWalls' },
    });
  });

  it('moves the opposite wall when the partition has no space to move', () => {
    const project = unwrapProject(setRoomEdgeLength(buildTwoRoomProject(), 'west', 0, 10));
    expect(getRoomAreasByName(project)).toEqual({ West: 58, East: 27.84 });
  });
});

describe('setRoomEdgeLength in a plan that is drawn room by room', () => {
  function addRoom(project, name, outline) {
    return unwrapProject(addRoomTemplate(project, { floorId: GROUND_FLOOR_ID, outline, name }));
  }

  function resizeKitchen(kitchenOutline, edgeIndex, length) {
    const livingRoom = addRoom(buildEmptyProject(), 'Living', buildRectangleOutline(0, 0, 5.2, 4.2));
    const project = addRoom(livingRoom, 'Kitchen', kitchenOutline);
    const kitchen = project.rooms.find(({ name }) => name === 'Kitchen');
    return getRoomAreasByName(unwrapProject(setRoomEdgeLength(project, kitchen.id, edgeIndex, length)));
  }

  it('keeps the neighbor that shares the east wall', () => {
    const outline = buildRectangleOutline(-3.2, 0, 0, 4.2);
    expect(resizeKitchen(outline, WIDTH_EDGE, 2.5)).toEqual({ Living: 20, Kitchen: 10 });
  });

  it('keeps the neighbor whose wall continues the east wall', () => {
    const outline = buildRectangleOutline(2, 4.2, 5.2, 7.4);
    expect(resizeKitchen(outline, WIDTH_EDGE, 2.5)).toEqual({ Living: 20, Kitchen: 7.5 });
  });

  it.each([1.75, 1.85])('keeps the neighbors when a depth of %d m removes a step in the facade', (depth) => {
    const livingRoom = addRoom(buildEmptyProject(), 'Living', buildRectangleOutline(0, 0, 5.2, 5.2));
    const kitchen = addRoom(livingRoom, 'Kitchen', buildRectangleOutline(5.2, 2, 8.4, 5.2));
    const project = addRoom(kitchen, 'Bath', buildRectangleOutline(5.2, -0.2, 7.4, 2));
    const bath = project.rooms.find(({ name }) => name === 'Bath');

    const resized = unwrapProject(setRoomEdgeLength(project, bath.id, DEPTH_EDGE, depth));

    expect(getRoomAreasByName(resized)).toEqual({ Living: 25, Kitchen: 9, Bath: 2 * depth });
  });

  it('keeps a neighbor of another depth whose wall ends in two T-junctions', () => {
    const livingRoom = addRoom(buildEmptyProject(), 'Living', buildRectangleOutline(0, 0, 5.2, 4.2));
    const bath = addRoom(livingRoom, 'Bath', buildRectangleOutline(3, 4.2, 5.2, 6.4));
    const project = addRoom(bath, 'Kitchen', buildRectangleOutline(0.5, 4.2, 3, 6.47));
    const kitchen = project.rooms.find(({ name }) => name === 'Kitchen');

    const resized = unwrapProject(setRoomEdgeLength(project, kitchen.id, WIDTH_EDGE, 2.6));

    expect(getRoomAreasByName(resized)).toMatchObject({ Living: 20, Bath: 4 });
  });

  it('keeps the neighbor across a step of a few centimeters in the facade', () => {
    const outline = buildRectangleOutline(5.2, -0.04, 8.4, 4.27);
    expect(resizeKitchen(outline, DEPTH_EDGE, 3)).toEqual({ Living: 20, Kitchen: 9 });
  });

  it.each([3, 5])('steps the facade for a depth of %d m beside a neighbor that is locked at 4 m', (depth) => {
    const livingRoom = addRoom(buildEmptyProject(), 'Living', buildRectangleOutline(0, 0, 5.2, 4.2));
    const project = addRoom(livingRoom, 'Kitchen', buildRectangleOutline(5.2, 0, 8.4, 4.2));

    const resized = typeLengths(project, ['Living', DEPTH_EDGE, 4], ['Kitchen', DEPTH_EDGE, depth]);

    expect(getRoomAreasByName(resized)).toEqual({ Living: 20, Kitchen: 3 * depth });
  });

  it('keeps the facade straight beside a neighbor that is not locked', () => {
    const outline = buildRectangleOutline(5.2, 0, 8.4, 4.2);
    expect(resizeKitchen(outline, DEPTH_EDGE, 5)).toEqual({ Living: 25, Kitchen: 15 });
  });
});
