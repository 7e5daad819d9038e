import { getRoomAreasByName } from '@test/assertions/plans';
import { buildGridProject } from '@test/builders/grids';
import {
  buildDoor,
  buildGardenHouse,
  buildRectangleProject,
  buildTwoRoomProject,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { getBounds } from '../../foundation/math/bounds';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import type { ElementRef } from '../../model/queries/elementRef';
import { placedObjectSchema } from '../../model/schemas/placedObjectSchema';
import { deleteElement, duplicateElements, moveElement, rotateElement } from '../elements/elementCommands';
import { addPier } from '../walls/stretchCommands';

const WEST_ROOM: ElementRef = { kind: 'room', id: 'west' };

describe('moving a room', () => {
  it('keeps its name and leaves its neighbor closed', () => {
    const project = unwrapProject(moveElement(buildTwoRoomProject(), WEST_ROOM, [-4, 1]));
    expect(getRoomAreasByName(project)).toEqual({ West: 16.24, East: 27.84 });
  });

  it('divides its wall at the partition behind a corner pier', () => {
    const pier = { side: 'left', width: 0.6, depth: 0.3, cornerDistance: 0 } as const;
    const house = unwrapProject(addPier(buildTwoRoomProject(), { kind: 'wall', id: 'wall-0' }, pier));
    const { walls } = unwrapProject(moveElement(house, WEST_ROOM, [-4, 1]));
    expect(walls.filter(({ y1, y2 }) => y1 === 0 && y2 === 0)).toMatchObject([{ x1: 3, x2: 8 }]);
  });

  it('shares the wall that it is dropped next to', () => {
    const project = unwrapProject(moveElement(buildTwoRoomProject(), WEST_ROOM, [8.2, 0.1]));
    expect(
      project.walls
        .filter((wall) => wall.x1 === wall.x2)
        .map((wall) => wall.x1)
        .sort((a, b) => a - b),
    ).toEqual([3, 8, 11]);
  });

  it('brings its openings', () => {
    const original = { ...buildTwoRoomProject(), openings: [buildDoor({ wallId: 'wall-3' })] };
    const { walls, openings } = unwrapProject(moveElement(original, WEST_ROOM, [-4, 0]));
    expect(openings).toMatchObject([
      { offset: 1, wallId: walls.find((wall) => wall.x1 === -4 && wall.x2 === -4)!.id },
    ]);
  });

  it('brings only the objects inside it', () => {
    const objects = [1, 5].map((x) =>
      placedObjectSchema.parse({
        id: `object-${x}`,
        floorId: GROUND_FLOOR_ID,
        catalogId: 'sofa',
        x,
        y: 1,
        z: 0,
        rotation: 0,
        scale: 1,
      }),
    );
    const project = unwrapProject(moveElement({ ...buildTwoRoomProject(), objects }, WEST_ROOM, [-4, 0]));
    expect(project.objects.map(({ x }) => x)).toEqual([-3, 5]);
  });
});

describe('rotating a room', () => {
  it('turns it around its center', () => {
    const original = buildRectangleProject();
    const { rooms } = unwrapProject(rotateElement(original, { kind: 'room', id: original.rooms[0].id }, 90));
    expect(getBounds(rooms[0].polygon)).toEqual({ minX: 0.6, minY: -0.4, maxX: 3.4, maxY: 3.4 });
  });
});

describe('duplicating a room', () => {
  it('adds the copy on a free side', () => {
    const project = unwrapProject(duplicateElements(buildTwoRoomProject(), [WEST_ROOM]));
    expect(findRoomAt(project, GROUND_FLOOR_ID, [-1.5, 3])?.name).toBe('West');
  });

  it('shares one wall with the original', () => {
    expect(unwrapProject(duplicateElements(buildTwoRoomProject(), [WEST_ROOM])).walls).toHaveLength(8);
  });
});

describe('deleting a room', () => {
  it.each(buildGardenHouse().rooms)('leaves the rooms other than $name unchanged', ({ id }) => {
    const original = buildGardenHouse();
    const project = unwrapProject(deleteElement(original, { kind: 'room', id }));
    expect(project.rooms).toEqual(original.rooms.filter((room) => room.id !== id));
  });

  it('merges a room without an outer wall into a neighbor', () => {
    const original = buildGridProject(24);
    const { id } = findRoomAt(original, GROUND_FLOOR_ID, [6, 6])!;
    const { rooms } = unwrapProject(deleteElement(original, { kind: 'room', id }));
    expect(rooms.map((room) => room.id)).toEqual(
      original.rooms.map((room) => room.id).filter((other) => other !== id),
    );
  });
});
