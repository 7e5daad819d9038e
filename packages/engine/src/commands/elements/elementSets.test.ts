import {
  buildDoor,
  buildRectangleProject,
  buildTwoRoomProject,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { getRegionArea } from '../../foundation/math/polygon';
import { createRotation, createTranslation } from '../../foundation/math/transform';
import { getFloorElements } from '../../geometry/elements/elementQueries';
import { toElementRefs } from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import { chainCommands } from '../entities/editResult';
import { addObject } from '../objects/objectCommands';
import { splitWall } from '../walls/wallCommands';
import { duplicateElements, transformElements } from './elementCommands';

const WEST_ROOM = { kind: 'room', id: 'west' };
const EAST_ROOM = { kind: 'room', id: 'east' };
const SOUTH_WALL = { kind: 'wall', id: 'wall-0' };
const DOOR = { kind: 'opening', id: 'door' };

const house = unwrapProject(
  addObject(
    { ...buildTwoRoomProject(), openings: [buildDoor()] },
    { floorId: GROUND_FLOOR_ID, catalogId: 'unknown', x: 1.5, y: 3 },
  ),
);
const OBJECT = { kind: 'object', id: house.objects[0].id };

function moveElements(project, elements, delta) {
  return unwrapProject(transformElements(project, elements, createTranslation(delta)));
}

describe('transformElements', () => {
  it('moves two collinear walls once', () => {
    const { project, createdId } = splitWall(buildRectangleProject(), 'wall-0');
    const moved = moveElements(project, [SOUTH_WALL, { kind: 'wall', id: createdId }], [0, -1]);
    expect(['wall-0', createdId].map((id) => findEntity(moved, 'walls', id).y1)).toEqual([-1, -1]);
  });

  it('keeps a room rectangular when two walls of one corner move diagonally', () => {
    const project = buildRectangleProject();
    const moved = moveElements(project, toElementRefs('wall', project.walls.slice(1, 3)), [1, 2]);
    expect(getRegionArea(moved.rooms[0])).toBeCloseTo(4.8 * 4.8);
  });

  it('moves an object once when its room is in the set', () => {
    expect(moveElements(house, [WEST_ROOM, OBJECT], [-5, 0]).objects[0].x).toBe(-3.5);
  });

  it('does not slide an opening when its room is in the set', () => {
    expect(moveElements(house, [WEST_ROOM, DOOR], [-5, 0]).openings).toMatchObject([
      { id: 'door', offset: 1 },
    ]);
  });

  it('leaves no wall behind when both rooms of a partition move', () => {
    const { walls } = moveElements(house, [WEST_ROOM, EAST_ROOM], [0, 20]);
    expect(walls.map(({ y1 }) => y1 >= 20)).toEqual([true, true, true, true, true]);
  });

  it('restores a floor after a rotation and its inverse', () => {
    const elements = getFloorElements(house, GROUND_FLOOR_ID);
    const result = chainCommands(transformElements(house, elements, createRotation(90, [1, 1])), (next) =>
      transformElements(next, elements, createRotation(-90, [1, 1])),
    );
    const restored = unwrapProject(result);
    expect({ ...restored, walls: new Set(restored.walls) }).toEqual({
      ...house,
      walls: new Set(house.walls),
    });
  });

  it('rejects a set with an unknown element', () => {
    expect(
      transformElements(house, [WEST_ROOM, { kind: 'wall', id: 'unknown' }], createTranslation([1, 0])),
    ).toMatchObject({ error: { code: 'elementNotFound' } });
  });
});

describe('duplicateElements', () => {
  it('returns the ids of the copies in the order of the elements', () => {
    const { project, createdIds } = duplicateElements(house, [EAST_ROOM, WEST_ROOM]);
    expect(createdIds.map((id) => findEntity(project, 'rooms', id).name)).toEqual(['East', 'West']);
  });

  it('copies a partition once for the rooms on both sides', () => {
    expect(unwrapProject(duplicateElements(house, [WEST_ROOM, EAST_ROOM])).walls).toHaveLength(10);
  });

  it('copies an object once when its room is in the set', () => {
    expect(unwrapProject(duplicateElements(house, [WEST_ROOM, OBJECT])).objects).toHaveLength(2);
  });

  it('puts the copy of an opening in the copy of its wall', () => {
    const { project, createdIds } = duplicateElements(house, [SOUTH_WALL, DOOR]);
    expect(project.openings.slice(1)).toMatchObject([{ wallId: createdIds[0], id: createdIds[1] }]);
  });

  it('leaves the rooms unchanged when it copies several walls', () => {
    expect(
      unwrapProject(duplicateElements(house, toElementRefs('wall', house.walls.slice(3)))).rooms,
    ).toEqual(house.rooms);
  });
});
