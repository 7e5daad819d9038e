import { getRoomAreasByName } from '@test/assertions/plans';
import { getNamedRoom } from '@test/builders/lockedLengths';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildDoor,
  buildProjectWithWalls,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWall,
  buildWindow,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { buildStair } from '@test/builders/structures';

import { addRoomTemplate } from '../../features/room-templates/addRoomTemplate';
import { getBounds } from '../../foundation/math/bounds';
import type { ElementRef } from '../../model/queries/elementRef';
import type { Project } from '../../model/schemas/projectSchema';
import { moveElement, rotateElement } from '../elements/elementCommands';
import { moveElementToFloor } from '../elements/moveElementToFloor';
import { addFloor } from '../floors/floorCommands';
import { setRoomEdgeLength } from './setRoomEdgeLength';

const WEST_ROOM: ElementRef = { kind: 'room', id: 'west' };

/** Returns a 5 × 8 m room with a 3 × 5 m garage on its east wall, `wall-1`. */
function buildHouseWithGarage(): { project: Project; garage: ElementRef } {
  const project = unwrapProject(
    addRoomTemplate(buildRectangleProject({ width: 5, depth: 8 }), {
      floorId: GROUND_FLOOR_ID,
      outline: buildRectangleOutline(5, 0, 8, 5),
      name: 'Garage',
    }),
  );
  return { project, garage: { kind: 'room', id: getNamedRoom(project, 'Garage').id } };
}

function buildConnectedRooms(doorOffset: number): Project {
  return { ...buildTwoRoomProject(), openings: [buildDoor({ wallId: 'wall-4', offset: doorOffset })] };
}

describe('sliding a room along a shared wall', () => {
  it('leaves a door in place that still connects the rooms', () => {
    const project = buildConnectedRooms(3);
    expect(unwrapProject(moveElement(project, WEST_ROOM, [0, 1.5])).openings).toEqual(project.openings);
  });

  it('brings a door that would lead outside', () => {
    expect(unwrapProject(moveElement(buildConnectedRooms(0.5), WEST_ROOM, [0, 1.5])).openings).toMatchObject([
      { id: 'door', wallId: 'wall-4', offset: 2 },
    ]);
  });

  it('moves its window aside from the window of the neighbor', () => {
    const { project, garage } = buildHouseWithGarage();
    const openings = [
      buildWindow({ id: 'neighbor', wallId: 'wall-1', offset: 5.2 }),
      buildWindow({ id: 'moved', wallId: 'wall-1', offset: 2.2 }),
    ];
    expect(unwrapProject(moveElement({ ...project, openings }, garage, [0, 2.5])).openings).toMatchObject([
      { id: 'neighbor', offset: 5.2 },
      { id: 'moved', offset: 4 },
    ]);
  });
});

describe('moving a room', () => {
  it('is rejected if its window has no space in the wall that it joins', () => {
    const openings = [
      buildWindow({ id: 'moved', wallId: 'wall-3' }),
      buildWindow({ id: 'wide', wallId: 'wall-1', offset: 0.5, width: 5 }),
    ];
    expect(moveElement({ ...buildTwoRoomProject(), openings }, WEST_ROOM, [8, 0])).toMatchObject({
      error: { code: 'blockedByOpening' },
    });
  });

  it('brings its stair', () => {
    const project = {
      ...buildRectangleProject({ width: 6, depth: 8, floorCount: 2 }),
      stairs: [buildStair({ x: 3, y: 3 })],
    };
    const room: ElementRef = { kind: 'room', id: project.rooms[0].id };
    expect(unwrapProject(moveElement(project, room, [10, 0])).stairs).toMatchObject([{ x: 13, y: 3 }]);
  });

  it('does not duplicate a shared door on another floor', () => {
    const project = unwrapProject(addFloor(buildConnectedRooms(3), { position: 'above' }));
    expect(unwrapProject(moveElementToFloor(project, WEST_ROOM, project.floors[1].id)).openings).toHaveLength(
      1,
    );
  });
});

describe('rotating an attached room', () => {
  it.each([90, 15])('by %d° takes no area from its neighbor', (degrees) => {
    const { project, garage } = buildHouseWithGarage();
    expect(getRoomAreasByName(unwrapProject(rotateElement(project, garage, degrees)))).toEqual(
      getRoomAreasByName(project),
    );
  });

  it('keeps it attached', () => {
    const { project, garage } = buildHouseWithGarage();
    const { polygon } = getNamedRoom(unwrapProject(rotateElement(project, garage, 90)), 'Garage');
    expect(getBounds(polygon).minX).toBeCloseTo(5.1);
  });
});

it('keeps a window that passes the end of its wall in place when its room moves', () => {
  const project = { ...buildRectangleProject(), openings: [buildWindow({ offset: 3.2 })] };
  const room: ElementRef = { kind: 'room', id: project.rooms[0].id };
  expect(unwrapProject(moveElement(project, room, [5, 0])).openings).toEqual(project.openings);
});

it('rejects the move of a room that only the end of another wall closes', () => {
  const { walls } = buildRectangleProject();
  const project = buildProjectWithWalls([
    ...walls.slice(1),
    buildWall([0, 0], [1.9, 0]),
    buildWall([2.1, 0], [4, 0]),
    buildWall([2, -2], [2, 0.1]),
  ]);
  expect(moveElement(project, { kind: 'room', id: project.rooms[0].id }, [10, 0])).toMatchObject({
    error: { code: 'blockedByRooms' },
  });
});

it('rejects a move against a thicker wall that would shorten a locked length', () => {
  const { walls } = buildRectangleProject();
  const house = buildProjectWithWalls([...walls, buildWall([6, -2], [6, 5], { thickness: 0.6 })]);
  const room: ElementRef = { kind: 'room', id: house.rooms[0].id };
  const project = unwrapProject(setRoomEdgeLength(house, room.id, 0, 3.8));
  expect(moveElement(project, room, [2, 0])).toMatchObject({ error: { code: 'blockedByRooms' } });
});
