import { findCatalogItem } from '@atrio/catalog';

import { addTestObject } from '@test/builders/objects';
import { buildRectangleOutline } from '@test/builders/outlines';
import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { addTerrainFeatures } from '@test/builders/sites';

import { getItemSize, getObjectSize } from '../../geometry/objects/objectGeometry';
import { getTerrainHeight } from '../../geometry/terrain/terrainHeight';
import { deleteElement, duplicateElements, moveElement, rotateElement } from '../elements/elementCommands';
import { updateFloor } from '../floors/floorCommands';
import { updateTerrainFeature } from '../terrain/terrainCommands';
import { updateWall } from '../walls/wallCommands';
import { moveWall } from '../walls/wallMoveCommands';
import { addObject, replaceObject, resetObjectSize, resizeObject, updateObject } from './objectCommands';

const room = buildRectangleProject({ width: 6, depth: 5 });
const MOUND = { kind: 'mound', polygon: buildRectangleOutline(20, 0, 30, 10), depthOrHeight: 2 } as const;

const getLastObject = (project) => project.objects.at(-1);
const getTop = (object) => object.z + getObjectSize(object).height;
const getObjectRef = (project, index) => ({ kind: 'object', id: project.objects.at(index).id }) as const;
const moveObject = (project, index, delta) =>
  unwrapProject(moveElement(project, getObjectRef(project, index), delta));
const buildLampOnTable = () =>
  addTestObject(addTestObject(room, 'dining-table', [2, 2]), 'table-lamp', [2.5, 2]);

describe('the height of a new object', () => {
  it('is the tabletop for a lamp over a table', () => {
    expect(getLastObject(buildLampOnTable()).z).toBeCloseTo(0.75);
  });

  it('is the floor for a chair under a table', () => {
    expect(getLastObject(addTestObject(buildLampOnTable(), 'chair-shell', [2, 2])).z).toBe(0);
  });

  it('is the mounting elevation for a wall unit', () => {
    expect(getLastObject(addTestObject(room, 'kitchen-wall', [2, 2])).z).toBeCloseTo(1.45);
  });

  it('puts a pendant against the slab of the floor above', () => {
    const project = addTestObject(buildRectangleProject({ floorCount: 2 }), 'pendant-dome', [2, 2]);
    expect(getTop(getLastObject(project))).toBeCloseTo(2.5);
  });

  it('is the deck for a chair over a deck', () => {
    const project = addTestObject(addTestObject(room, 'deck-rectangular', [3, -3]), 'chair-shell', [3, -3]);
    expect(getLastObject(project).z).toBeCloseTo(
      findCatalogItem('deck-rectangular').walkableSurfaces[0].height,
    );
  });

  it('is the terrain for an object on a mound', () => {
    const project = addTestObject(addTerrainFeatures(room, MOUND), 'chair-shell', [25, 5]);
    expect(getLastObject(project).z).toBeCloseTo(2, 1);
  });
});

describe('the height after an edit', () => {
  it('drops to the floor when a lamp is moved off its table', () => {
    expect(getLastObject(moveObject(buildLampOnTable(), -1, [2, 0])).z).toBe(0);
  });

  it('drops to the floor when the table is deleted', () => {
    const project = buildLampOnTable();
    expect(getLastObject(unwrapProject(deleteElement(project, getObjectRef(project, 0)))).z).toBe(0);
  });

  it('follows the terrain when an object is moved uphill', () => {
    const project = moveObject(
      addTestObject(addTerrainFeatures(room, MOUND), 'chair-shell', [15, 5]),
      -1,
      [8, 0],
    );
    expect(getLastObject(project).z).toBeGreaterThan(0.5);
    expect(getLastObject(project).z).toBeCloseTo(getTerrainHeight(project, [23, 5]));
  });

  it('lifts a table and its lamp when a mound is added under them', () => {
    const furnished = addTestObject(addTestObject(room, 'dining-table', [25, 5]), 'table-lamp', [25, 5]);
    const heights = addTerrainFeatures(furnished, MOUND).objects.map(({ z }) => z);
    expect(heights).toEqual([expect.closeTo(2, 1), expect.closeTo(2.75, 1)]);
  });

  it('keeps the distance of a raised object above a mound that grows', () => {
    const project = addTerrainFeatures(addTestObject(room, 'chair-shell', [25, 5], { z: 1 }), MOUND);
    const grown = unwrapProject(
      updateTerrainFeature(project, project.terrainFeatures[0].id, { depthOrHeight: 4 }),
    );
    expect(getLastObject(grown).z - getTerrainHeight(grown, [25, 5])).toBeCloseTo(1);
  });

  it('keeps a pendant on a ceiling that rises', () => {
    const project = addTestObject(buildRectangleProject({ floorCount: 2 }), 'pendant-dome', [2, 2]);
    expect(
      getTop(getLastObject(unwrapProject(updateFloor(project, GROUND_FLOOR_ID, { height: 3.2 })))),
    ).toBeCloseTo(3);
  });

  it('keeps a typed height when the object is moved', () => {
    const project = addTestObject(room, 'picture-abstract', [2, 2]);
    const lowered = unwrapProject(updateObject(project, getLastObject(project).id, { z: 0.9 }));
    expect(getLastObject(moveObject(lowered, -1, [1, 0])).z).toBe(0.9);
  });
});

describe('a table with a lamp', () => {
  it('carries the lamp when it moves', () => {
    expect(getLastObject(moveObject(buildLampOnTable(), 0, [2, 1]))).toMatchObject({
      x: 4.5,
      y: 3,
      z: expect.closeTo(0.75),
    });
  });

  it('carries the lamp when it rotates', () => {
    const project = buildLampOnTable();
    const rotated = unwrapProject(rotateElement(project, getObjectRef(project, 0), 90));
    expect(getLastObject(rotated)).toMatchObject({ x: 2, y: 2.5, rotation: 90 });
  });
});

describe('an edit of the wall behind a sideboard', () => {
  const sideboard = addTestObject(room, 'sideboard', [3, 4.6], { snapTolerance: 0.3 });
  const project = addTestObject(addTestObject(sideboard, 'table-lamp', [3, 4.65]), 'stool', [1, 4.5]);
  const getShifts = (result) =>
    unwrapProject(result).objects.map(({ y }, index) => y - project.objects[index].y);

  it('moves the sideboard and its lamp with the wall, but not a freestanding stool', () => {
    expect(getShifts(moveWall(project, 'wall-2', [0, 1]))).toEqual([expect.closeTo(1), expect.closeTo(1), 0]);
  });

  it('keeps the sideboard on the face of a thicker wall', () => {
    expect(getShifts(updateWall(project, 'wall-2', { thickness: 0.4 }))[0]).toBeCloseTo(-0.1);
  });

  it('moves every object once when the whole room moves', () => {
    const result = moveElement(project, { kind: 'room', id: project.rooms[0].id }, [0, 2]);
    expect(getShifts(result)).toEqual(project.objects.map(() => expect.closeTo(2)));
  });
});

describe('resizeObject', () => {
  const project = addTestObject(room, 'sofa-three-seat', [3, 4.4], { snapTolerance: 0.3 });
  const { id } = getLastObject(project);
  const resizeDepth = (length, keepsProportions = false) =>
    resizeObject(project, id, { dimension: 'depth', length, keepsProportions });
  const itemSize = getItemSize('sofa-three-seat');

  it('changes only the given dimension', () => {
    expect(getObjectSize(getLastObject(unwrapProject(resizeDepth(1.2))))).toEqual({
      ...itemSize,
      depth: expect.closeTo(1.2),
    });
  });

  it('scales the other dimensions with keepsProportions', () => {
    const resized = unwrapProject(resizeDepth(2 * itemSize.depth, true));
    expect(getObjectSize(getLastObject(resized)).width).toBeCloseTo(2 * itemSize.width);
  });

  it('keeps the back against the wall', () => {
    expect(getLastObject(unwrapProject(resizeDepth(1.2))).y).toBeCloseTo(4.9 - 0.6);
  });

  it('keeps the center of an object whose side is against a wall', () => {
    const sideways = addTestObject(room, 'bed-single', [0.7, 2.5]);
    const resized = resizeObject(sideways, getLastObject(sideways).id, {
      dimension: 'depth',
      length: 1.8,
      keepsProportions: false,
    });
    expect(getLastObject(unwrapProject(resized)).y).toBe(2.5);
  });

  it('rejects a length of 0 with the range in meters', () => {
    expect(resizeDepth(0)).toMatchObject({
      error: { code: 'valueOutOfRange', min: expect.closeTo(itemSize.depth / 100, 5) },
    });
  });

  it('is reverted by resetObjectSize', () => {
    const reset = unwrapProject(resetObjectSize(unwrapProject(resizeDepth(1.2)), id));
    expect(getObjectSize(getLastObject(reset))).toEqual(itemSize);
  });
});

describe('duplicating a unit against a wall', () => {
  const duplicateUnit = (x) => {
    const project = addTestObject(room, 'kitchen-base', [x, 4.5], { snapTolerance: 0.3 });
    return getLastObject(unwrapProject(duplicateElements(project, [getObjectRef(project, 0)])));
  };

  it('continues the run without a gap', () => {
    expect(duplicateUnit(2).x).toBeCloseTo(2.6);
  });

  it('skips a side that a copy occupies', () => {
    const project = [2, 2.6].reduce(
      (next, x) => addTestObject(next, 'kitchen-base', [x, 4.5], { snapTolerance: 0.3 }),
      room,
    );
    expect(
      getLastObject(unwrapProject(duplicateElements(project, [getObjectRef(project, 0)]))).x,
    ).toBeCloseTo(1.4);
  });

  it('goes to the other side in a corner', () => {
    expect(duplicateUnit(5.6).x).toBeCloseTo(5);
  });
});

it('returns the same project for an update that changes nothing', () => {
  const project = buildLampOnTable();
  expect(unwrapProject(updateObject(project, project.objects[0].id, { x: 2, materialId: undefined }))).toBe(
    project,
  );
});

it('rejects an object on a floor that does not exist', () => {
  expect(addObject(room, { floorId: 'attic', catalogId: 'stool', x: 0, y: 0 })).toMatchObject({
    error: { code: 'elementNotFound' },
  });
});

describe('replaceObject', () => {
  const replaceFirstObject = (project, catalogId) =>
    unwrapProject(replaceObject(project, project.objects[0].id, catalogId)).objects;

  it('keeps the back of a deeper item against the wall', () => {
    const project = addTestObject(room, 'wardrobe', [3, 4.6], { snapTolerance: 0.3 });
    const [table] = replaceFirstObject(project, 'dining-table');
    expect(table.y + getItemSize('dining-table').depth / 2).toBeCloseTo(4.9);
  });

  it('lowers a lamp with the table that it stands on', () => {
    const [table, lamp] = replaceFirstObject(buildLampOnTable(), 'coffee-table');
    expect(lamp.z).toBeCloseTo(getTop(table));
  });

  it('does not stand a lamp on the table that it replaces', () => {
    const [lamp] = replaceFirstObject(addTestObject(room, 'dining-table', [2, 2]), 'table-lamp');
    expect(lamp.z).toBe(0);
  });
});
