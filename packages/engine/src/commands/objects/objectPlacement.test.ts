import { catalogItems } from '@atrio/catalog';

import { addTestObject } from '@test/builders/objects';
import { buildDoor, buildRectangleProject, buildWindow, unwrapProject } from '@test/builders/projects';

import { findHostWall } from '../../geometry/object-placement/hostWalls';
import { getPlacementVolume } from '../../geometry/object-placement/placementObstacles';
import { getObjectBounds, SERVICE_SYMBOL_SIZE } from '../../geometry/objects/objectGeometry';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { createSpace, getObjectVolume, isInSpace, overlapsAny } from '../../geometry/objects/volume';
import { duplicateElements, rotateElement } from '../elements/elementCommands';
import { moveWall } from '../walls/wallMoveCommands';
import { mirrorObject, replaceObject, resizeObject, updateObject } from './objectCommands';

/** Its inner faces are at x = 0.1 and 5.9, and at y = 0.1 and 4.9. */
const room = buildRectangleProject({ width: 6, depth: 5 });

const placeItem = (project, catalogId, position, fields = {}) =>
  addTestObject(project, catalogId, position, { snapTolerance: 0.3, ...fields });
const getLastObject = (project) => project.objects.at(-1);
const getLastBounds = (project) => getObjectBounds(getLastObject(project));
const updateLastObject = (project, changes) =>
  unwrapProject(updateObject(project, getLastObject(project).id, changes));
const duplicateLastObject = (project) =>
  unwrapProject(duplicateElements(project, [{ kind: 'object', id: getLastObject(project).id }]));
const resizeLastObject = (project, length) =>
  resizeObject(project, getLastObject(project).id, { dimension: 'width', length, keepsProportions: false });

function countOverlaps({ objects }) {
  const volumes = objects.map(getObjectVolume);
  return volumes.filter((volume, index) => overlapsAny(volume, volumes.slice(0, index))).length;
}

describe('a new item', () => {
  it('appears at the requested point if that is free', () => {
    expect(getLastObject(placeItem(room, 'armchair', [3, 2.5]))).toMatchObject({ x: 3, y: 2.5 });
  });

  it('takes the nearest free space beside a table', () => {
    const project = placeItem(placeItem(room, 'dining-table', [3, 2.5]), 'armchair', [3, 2.4]);
    expect(getLastBounds(project).maxY).toBeCloseTo(2.05);
  });

  it('overlaps none of the eleven that were added at the same point', () => {
    const project = Array.from({ length: 12 }).reduce((next) => placeItem(next, 'armchair', [5, 4]), room);
    expect(countOverlaps(project)).toBe(0);
    expect(getRoomObjects(project, project.rooms[0])).toHaveLength(12);
  });

  it('stands on a rug', () => {
    expect(getLastObject(placeItem(placeItem(room, 'rug-round', [3, 2.5]), 'armchair', [3, 2.5])).y).toBe(
      2.5,
    );
  });

  it('hangs on the nearest wall if it is a picture', () => {
    expect(getLastBounds(placeItem(room, 'picture-abstract', [3, 3])).maxY).toBeCloseTo(4.9);
  });

  it('stands in front of a socket', () => {
    const project = placeItem(placeItem(room, 'socket-double', [3, 4.8]), 'sofa-three-seat', [3, 4.4]);
    expect(getLastObject(project).x).toBe(3);
  });

  it('leaves the plan symbol of a socket uncovered if it is a switch', () => {
    const { objects } = placeItem(placeItem(room, 'socket-double', [3, 4.8]), 'switch-single', [3, 4.8]);
    expect(Math.abs(objects[1].x - objects[0].x)).toBeCloseTo(SERVICE_SYMBOL_SIZE);
  });

  it('is inside the room for every indoor item that is added in a corner', () => {
    const indoorItems = catalogItems.slice(
      0,
      catalogItems.findIndex(({ category }) => category === 'vegetation'),
    );
    const misplacedItems = indoorItems
      .filter(({ traits }) => !traits.isBuiltIn)
      .filter(({ id }) => {
        const volume = getPlacementVolume(getLastObject(placeItem(room, id, [5.8, 4.8])));
        return volume && !isInSpace(volume, createSpace(room.rooms));
      });
    expect(misplacedItems.map(({ id }) => id)).toEqual([]);
  });
});

describe('a duplicate', () => {
  it('of a cabinet in a corner lands beyond the sink beside it', () => {
    const kitchen = placeItem(placeItem(room, 'kitchen-sink', [1, 4.6]), 'kitchen-base', [0.4, 4.6]);
    expect(getLastBounds(duplicateLastObject(kitchen))).toMatchObject({
      minX: expect.closeTo(1.3),
      maxY: expect.closeTo(4.9),
    });
  });

  it('of a picture stays on a wall when its own is full', () => {
    const project = Array.from({ length: 5 }).reduce(
      duplicateLastObject,
      placeItem(room, 'picture-triptych', [3, 4.8]),
    );
    expect(project.objects.filter((object) => !findHostWall(project, object))).toEqual([]);
    expect(countOverlaps(project)).toBe(0);
  });
});

describe('a sofa in a corner', () => {
  const project = placeItem(room, 'sofa-three-seat', [4.8, 4.5]);

  it('grows away from the side wall', () => {
    expect(getLastBounds(unwrapProject(resizeLastObject(project, 3.2)))).toMatchObject({
      minX: expect.closeTo(2.7),
      maxX: expect.closeTo(5.9),
      maxY: expect.closeTo(4.9),
    });
  });

  it('refuses a width that exceeds the room', () => {
    expect(resizeLastObject(project, 5.9)).toMatchObject({ error: { code: 'objectDoesNotFit' } });
  });

  it.each([30, 90])('stays inside the room when it turns by %d°', (rotation) => {
    expect(getLastBounds(updateLastObject(project, { rotation })).maxY).toBeCloseTo(4.9);
  });

  it('stays inside the room when it turns as a selection', () => {
    const result = rotateElement(project, { kind: 'object', id: getLastObject(project).id }, 90);
    expect(getLastBounds(unwrapProject(result)).maxY).toBeCloseTo(4.9);
  });

  it('is replaced by a wider one inside the room', () => {
    const result = replaceObject(project, getLastObject(project).id, 'sofa-u-shaped');
    expect(getLastBounds(unwrapProject(result)).maxX).toBeCloseTo(5.9);
  });
});

it('stops a dragged table at a wall', () => {
  expect(
    getLastBounds(updateLastObject(placeItem(room, 'dining-table', [3, 2.5]), { x: 5.7 })).maxX,
  ).toBeCloseTo(5.9);
});

describe('moving the side wall of an L kitchen', () => {
  const northUnits = [5.6, 5, 4.4].reduce((next, x) => placeItem(next, 'kitchen-base', [x, 4.6]), room);
  const kitchen = placeItem(northUnits, 'kitchen-base', [5.6, 3.97], { rotation: 270 });

  it.each([-0.8, 0.5])('by %d m moves both legs with it', (distance) => {
    const { objects } = unwrapProject(moveWall(kitchen, 'wall-1', [distance, 0]));
    expect(objects).toMatchObject(
      kitchen.objects.map(({ x, y }) => ({ x: expect.closeTo(x + distance), y })),
    );
  });
});

it('pushes a freestanding table with a wall that would pass it', () => {
  const project = unwrapProject(moveWall(placeItem(room, 'dining-table', [4.5, 2.5]), 'wall-1', [-2, 0]));
  expect(getLastBounds(project).maxX).toBeCloseTo(3.9);
});

describe('a corner cabinet', () => {
  it.each([
    { position: [0.5, 4.5], rotation: 0 },
    { position: [5.5, 4.5], rotation: 270 },
    { position: [5.5, 0.5], rotation: 180 },
    { position: [0.5, 0.5], rotation: 90 },
  ])('opens into the room at $position', ({ position, rotation }) => {
    expect(getLastObject(placeItem(room, 'kitchen-base-corner', position)).rotation).toBe(rotation);
  });

  it.each([-0.5, 0.5])(
    'takes the row on its second wall along when its own wall moves by %d m',
    (distance) => {
      const kitchen = [1.33, 1.93].reduce(
        (project, x) => placeItem(project, 'kitchen-base', [x, 0.45]),
        placeItem(room, 'kitchen-base-corner', [0.6, 0.6]),
      );
      const { objects } = unwrapProject(moveWall(kitchen, 'wall-3', [distance, 0]));
      expect(objects).toMatchObject(kitchen.objects.map(({ x }) => ({ x: expect.closeTo(x + distance) })));
    },
  );

  it('takes the other wall when it is mirrored', () => {
    expect(
      getLastObject(placeItem(room, 'kitchen-base-corner', [5.5, 4.5], { isMirrored: true })).rotation,
    ).toBe(0);
  });
});

describe('on a wall with a door and a window', () => {
  const project = {
    ...room,
    openings: [buildDoor({ offset: 1, width: 0.9 }), buildWindow({ offset: 4, width: 1.2 })],
  };

  it('a picture that is dragged over the doorway hangs beside it', () => {
    const dragged = updateLastObject(placeItem(project, 'picture-abstract', [3, 0.2]), { x: 1.7 });
    expect(getLastBounds(dragged).minX).toBeCloseTo(1.98);
  });

  it('a curtain hangs over the window', () => {
    expect(getLastObject(placeItem(project, 'curtains', [4.6, 0.2])).x).toBe(4.6);
  });
});

describe('a small item', () => {
  it.each([
    ['vanity', 0.86],
    ['vanity-floating', 0.86],
    ['washbasin-console', 0.85],
    ['wall-shelf-brackets', 1.418],
    ['bookcase-tall', 1.03],
    ['plain-box', 0.6],
  ])('stands on a %s at %d m', (catalogId, height) => {
    const project = placeItem(placeItem(room, catalogId, [3, 4.7]), 'soap-set', [3.1, 4.8]);
    expect(getLastObject(project).z).toBeCloseTo(height);
  });

  it('stays on the worktop under a shelf', () => {
    const kitchen = placeItem(placeItem(room, 'kitchen-base', [3, 4.6]), 'wall-shelf-brackets', [3, 4.8]);
    expect(getLastObject(placeItem(kitchen, 'kettle', [3, 4.75])).z).toBeCloseTo(0.9);
  });
});

describe('mirrorObject', () => {
  const project = addTestObject(
    addTestObject(room, 'desk', [3, 2], { rotation: 90 }),
    'table-lamp',
    [3, 2.4],
  );
  const mirrored = unwrapProject(mirrorObject(project, project.objects[0].id));

  it('keeps the pose', () => {
    expect(mirrored.objects[0]).toMatchObject({ x: 3, y: 2, rotation: 90, isMirrored: true });
  });

  it('moves a lamp to the other end of the tabletop', () => {
    expect(getLastObject(mirrored)).toMatchObject({ x: 3, y: 1.6 });
  });
});
