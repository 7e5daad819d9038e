import { addTestDimension } from '@test/builders/annotations';
import { buildPlacedObject } from '@test/builders/objects';
import {
  buildDoor,
  buildRectangleProject,
  buildTwoRoomProject,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { getDistance } from '../../foundation/math/vector';
import { findDetachedEnds } from '../../geometry/measuring/dimensionGeometry';
import { addDivider } from '../dividers/dividerCommands';
import { deleteElement, duplicateElements, moveElement, rotateElement } from '../elements/elementCommands';
import { moveElementToFloor } from '../elements/moveElementToFloor';
import { addFloor } from '../floors/floorCommands';
import { updateObject } from '../objects/objectCommands';
import { addOpening, updateOpening } from '../openings/openingCommands';
import { bendWall } from '../walls/curveCommands';
import { addBay, addPier, openUpStretch } from '../walls/stretchCommands';
import { addWall, splitWall, updateWall } from '../walls/wallCommands';
import { moveCorner, moveWall } from '../walls/wallMoveCommands';

const [SOUTH_WALL, NORTH_WALL, PARTITION] = ['wall-0', 'wall-2', 'wall-4'];
const EAST_ROOM = { kind: 'room', id: 'east' };
/** An unknown item measures 0.6 × 0.6 m. */
const BOX = buildPlacedObject('box', { x: 6, y: 3 });

const house = { ...buildTwoRoomProject(), openings: [buildDoor()], objects: [BOX] };
const roomWidth = addTestDimension(house, [3.1, 4.5], [7.9, 4.5]);
const outerLength = addTestDimension(house, [-0.1, -0.1], [8.1, -0.1]);
const cornerToJamb = addTestDimension(house, [0.1, 0.1], [1, 0.1]);
const wallToBox = addTestDimension(house, [3.1, 3], [5.7, 3]);

/** Returns the ends of the last dimension in `result`, after checking that both are attached. */
function getAttachedEnds(result) {
  const project = unwrapProject(result);
  const dimension = project.dimensions.at(-1);
  expect(findDetachedEnds(project, dimension)).toEqual([]);
  return [...dimension.start, ...dimension.end];
}

describe('a dimension between wall faces', () => {
  it('follows a moved wall', () => {
    expect(getAttachedEnds(moveWall(roomWidth, PARTITION, [1, 0]))).toEqual([4.1, 4.5, 7.9, 4.5]);
  });

  it('follows a thicker wall', () => {
    expect(getAttachedEnds(updateWall(roomWidth, PARTITION, { thickness: 0.4 }))).toEqual([
      3.2, 4.5, 7.9, 4.5,
    ]);
  });

  it('stays where it is when the walls become longer', () => {
    expect(getAttachedEnds(moveWall(roomWidth, NORTH_WALL, [0, 2]))).toEqual([3.1, 4.5, 7.9, 4.5]);
  });

  it('follows its own part of a split wall', () => {
    const split = unwrapProject(splitWall(roomWidth, PARTITION, 2));
    const northPart = split.walls.find(({ x1, y1 }) => x1 === 3 && y1 === 2);

    expect(getAttachedEnds(updateWall(split, northPart.id, { thickness: 0.4 }))).toEqual([
      3.2, 4.5, 7.9, 4.5,
    ]);
  });

  it('follows a wall that becomes slanted', () => {
    const [startX, ...rest] = getAttachedEnds(moveCorner(roomWidth, PARTITION, 'end', [5, 6]));

    expect(startX).toBeCloseTo(4.605, 3);
    expect(rest).toEqual([4.5, 7.9, 4.5]);
  });

  it('follows its wall into a bay', () => {
    expect(getAttachedEnds(addBay(roomWidth, PARTITION, { start: 3, end: 5 }, 1))).toEqual([
      2.1, 4.5, 7.9, 4.5,
    ]);
  });

  it('ends at the divider that replaces its wall', () => {
    expect(getAttachedEnds(openUpStretch(roomWidth, { kind: 'wall', id: PARTITION }))).toEqual([
      3, 4.5, 7.9, 4.5,
    ]);
  });

  it('moves with its room', () => {
    expect(getAttachedEnds(moveElement(roomWidth, EAST_ROOM, [5, 2]))).toEqual([8.1, 6.5, 12.9, 6.5]);
  });

  it('rotates with its room', () => {
    const moved = unwrapProject(moveElement(roomWidth, EAST_ROOM, [10, 0]));

    expect(getAttachedEnds(rotateElement(moved, EAST_ROOM, 90))).toEqual([14, 0.6, 14, 5.4]);
  });

  it('ends at the thicker wall that its moved room joins', () => {
    const thickWall = { floorId: GROUND_FLOOR_ID, start: [13, -2], end: [13, 8], thickness: 0.5 };
    const project = unwrapProject(addWall(roomWidth, thickWall));

    expect(getAttachedEnds(moveElement(project, EAST_ROOM, [5, 0]))).toEqual([8.1, 4.5, 12.75, 4.5]);
  });

  it('is copied with its room', () => {
    expect(getAttachedEnds(duplicateElements(roomWidth, [EAST_ROOM]))).toEqual([8.1, 4.5, 12.9, 4.5]);
  });

  it('moves to another floor with its room', () => {
    const { project, createdId } = addFloor(roomWidth, { position: 'above' });

    expect(getAttachedEnds(moveElementToFloor(project, EAST_ROOM, createdId))).toEqual([3.1, 4.5, 7.9, 4.5]);
  });

  it('has a detached end where its wall is deleted', () => {
    const project = unwrapProject(deleteElement(roomWidth, { kind: 'wall', id: PARTITION }));

    expect(findDetachedEnds(project, project.dimensions[0])).toEqual(['start']);
  });

  it('keeps its identity through an edit elsewhere', () => {
    expect(unwrapProject(updateObject(roomWidth, BOX.id, { x: 5 })).dimensions).toBe(roomWidth.dimensions);
  });
});

describe('a dimension to the free end of a wall that crosses another', () => {
  const { project: crossed, createdId: wallId } = addWall(house, {
    floorId: GROUND_FLOOR_ID,
    start: [1, 2],
    end: [4.5, 2],
  });

  it.each([
    ['middle', 2],
    ['corner', 2.1],
  ])('stays at the %s of that end when its stretch is deleted', (_, y) => {
    const project = addTestDimension(crossed, [0.1, y], [1, y]);
    const result = deleteElement(project, { kind: 'wall', id: wallId, stretchIndex: 0 });

    expect(unwrapProject(result).dimensions).toEqual(project.dimensions);
  });

  it('follows that end when it is moved', () => {
    const project = addTestDimension(crossed, [0.1, 2], [1, 2]);

    expect(getAttachedEnds(moveCorner(project, wallId, 'start', [2, 2]))).toEqual([0.1, 2, 2, 2]);
  });
});

it('does not straighten a slightly slanted dimension whose faces stay in place', () => {
  const project = addTestDimension(house, [3.1, 5.5], [7.9, 5.52]);

  expect(getAttachedEnds(deleteElement(project, { kind: 'wall', id: NORTH_WALL }))).toEqual([
    3.1, 5.5, 7.9, 5.52,
  ]);
});

describe('a dimension that narrowly misses its faces', () => {
  it.each([
    ['in front of', 3.12, 4.12],
    ['inside', 3.04, 4.04],
  ])('keeps its end %s a moved wall', (_, startX, expectedX) => {
    const project = addTestDimension(house, [startX, 4.5], [7.89, 4.5]);
    expect(getAttachedEnds(moveWall(project, PARTITION, [1, 0]))).toEqual([expectedX, 4.5, 7.89, 4.5]);
  });

  it('is detached at a gap of more than 0.1 m', () => {
    const project = addTestDimension(house, [3.25, 4.5], [7.89, 4.5]);
    expect(findDetachedEnds(project, project.dimensions[0])).toEqual(['start']);
  });
});

describe('a dimension to a wall that is bent', () => {
  const EAST_WALL = { kind: 'wall', id: 'wall-1' };
  const bent = unwrapProject(bendWall(roomWidth, EAST_WALL, Math.PI));

  it('ends on the curved face', () => {
    expect(getAttachedEnds(bendWall(roomWidth, EAST_WALL, Math.PI))).toEqual([
      3.1,
      4.5,
      expect.closeTo(10.48),
      4.5,
    ]);
  });

  it('follows a second bend', () => {
    expect(getAttachedEnds(bendWall(bent, EAST_WALL, Math.PI / 2))).toEqual([
      3.1,
      4.5,
      expect.closeTo(8.86),
      4.5,
    ]);
  });

  it('follows a bend to the other side', () => {
    expect(getAttachedEnds(bendWall(bent, EAST_WALL, -Math.PI))).toEqual([
      3.1,
      4.5,
      expect.closeTo(5.29),
      4.5,
    ]);
  });

  it('returns to the straightened wall', () => {
    expect(getAttachedEnds(bendWall(bent, EAST_WALL, 0))).toEqual([3.1, 4.5, 7.9, 4.5]);
  });

  it('follows a thicker curve', () => {
    expect(getAttachedEnds(updateWall(bent, EAST_WALL.id, { thickness: 0.4 }))).toEqual([
      3.1,
      4.5,
      expect.closeTo(10.36),
      4.5,
    ]);
  });

  it('stays on the face when a door divides the curve anew', () => {
    const door = { ...buildDoor(), wallId: EAST_WALL.id, offset: 0.1 };

    expect(getAttachedEnds(addOpening(bent, door))).toEqual([3.1, 4.5, expect.closeTo(10.48), 4.5]);
  });

  it('follows the corner at the end of the curve', () => {
    const project = addTestDimension(house, [3.1, 0.1], [7.9, 0.1]);

    expect(getAttachedEnds(bendWall(project, EAST_WALL, Math.PI / 2))).toEqual([
      3.1,
      0.1,
      expect.closeTo(7.96),
      0.1,
    ]);
  });
});

describe('a dimension to a wall that gets a pier', () => {
  function addPartitionPier(project, cornerDistance) {
    return addPier(
      project,
      { kind: 'wall', id: PARTITION },
      { side: 'right', width: 1, depth: 0.4, cornerDistance },
    );
  }

  it('ends on the front of the pier that covers its end', () => {
    expect(getAttachedEnds(addPartitionPier(roomWidth, 4))).toEqual([3.5, 4.5, 7.9, 4.5]);
  });

  it('ends on a pier that fills its corner', () => {
    const project = addTestDimension(house, [3.1, 0.1], [7.9, 0.1]);

    expect(getAttachedEnds(addPartitionPier(project, 0))).toEqual([3.5, 0.1, 7.9, 0.1]);
  });

  it('stays on the wall beside the pier', () => {
    expect(getAttachedEnds(addPartitionPier(roomWidth, 3.4))).toEqual([3.1, 4.5, 7.9, 4.5]);
  });

  it('ends on a pier that slides over its end', () => {
    const { project, createdId } = addPartitionPier(roomWidth, 1);

    expect(getAttachedEnds(moveWall(project, createdId, [0, 3]))).toEqual([3.5, 4.5, 7.9, 4.5]);
  });

  it('is detached on the covered part of the face', () => {
    const project = addTestDimension(unwrapProject(addPartitionPier(house, 4)), [3.1, 4.5], [7.9, 4.5]);

    expect(findDetachedEnds(project, project.dimensions[0])).toEqual(['start']);
  });
});

describe('a dimension between corners', () => {
  it('follows the wall that it runs along', () => {
    expect(getAttachedEnds(moveWall(outerLength, SOUTH_WALL, [0, 1]))).toEqual([-0.1, 0.9, 8.1, 0.9]);
  });

  it('slants with that wall', () => {
    const [, startY, , endY] = getAttachedEnds(moveCorner(outerLength, SOUTH_WALL, 'end', [8, -2]));

    expect(endY - startY).toBeCloseTo(-2.05);
  });

  it('follows the outside of a moved room', () => {
    const project = addTestDimension(buildRectangleProject(), [-0.1, -0.1], [4.1, -0.1]);
    const room = { kind: 'room', id: project.rooms[0].id };

    expect(getAttachedEnds(moveElement(project, room, [1, 2]))).toEqual([0.9, 1.9, 5.1, 1.9]);
  });
});

describe('a dimension to a jamb', () => {
  it('follows a moved door', () => {
    expect(getAttachedEnds(updateOpening(cornerToJamb, 'door', { offset: 1.5 }))).toEqual([
      0.1, 0.1, 1.5, 0.1,
    ]);
  });

  it("follows the door's wall", () => {
    expect(getAttachedEnds(moveWall(cornerToJamb, SOUTH_WALL, [0, -1]))).toEqual([0.1, -0.9, 1, -0.9]);
  });

  it('is detached from a deleted door, although it still lies on the wall', () => {
    const project = unwrapProject(deleteElement(cornerToJamb, { kind: 'opening', id: 'door' }));

    expect(findDetachedEnds(project, project.dimensions[0])).toEqual(['end']);
  });
});

describe('a dimension to an object', () => {
  it('stays perpendicular to the wall when the object moves', () => {
    expect(getAttachedEnds(updateObject(wallToBox, BOX.id, { x: 5, y: 5 }))).toEqual([3.1, 5, 4.7, 5]);
  });

  it('measures to the side that faces the wall after a rotation', () => {
    expect(getAttachedEnds(updateObject(wallToBox, BOX.id, { rotation: 180 }))).toEqual([3.1, 3, 5.7, 3]);
  });

  it('opens again after the object has touched the wall', () => {
    const touching = unwrapProject(updateObject(wallToBox, BOX.id, { x: 3.4 }));
    const [{ start, end }] = unwrapProject(updateObject(touching, BOX.id, { x: 5, y: 4 })).dimensions;

    expect(getDistance(start, end)).toBeCloseTo(1.6);
  });

  it('leaves the wall with an object whose width it measures', () => {
    const project = addTestDimension({ ...house, objects: [{ ...BOX, x: 3.4 }] }, [3.1, 3], [3.7, 3]);

    expect(getAttachedEnds(updateObject(project, BOX.id, { x: 5 }))).toEqual([4.7, 3, 5.3, 3]);
  });
});

it('keeps a dimension on a moved divider', () => {
  const { project, createdId } = addDivider(house, { floorId: GROUND_FLOOR_ID, start: [5, 0], end: [5, 6] });
  const measured = addTestDimension(project, [3.1, 1], [5, 1]);

  expect(getAttachedEnds(moveElement(measured, { kind: 'divider', id: createdId }, [-1, 0]))).toEqual([
    3.1, 1, 4, 1,
  ]);
});
