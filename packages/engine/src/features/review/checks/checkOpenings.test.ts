import { buildPlacedObject } from '@test/builders/objects';
import { buildDoor, buildRectangleProject, buildWall, buildWindow } from '@test/builders/projects';
import { appendWalls, getIssues } from '@test/builders/reviewCases';
import { BASEMENT_FLOOR_ID, buildBasementHouse } from '@test/builders/sites';

import { getWallPoint } from '../../../geometry/walls/wallAxis';

const house = { ...buildRectangleProject({ width: 6, depth: 6 }), openings: [buildDoor()] };

describe('opening fit', () => {
  it.each([
    ['openingExceedsWallLength', buildWindow({ wallId: 'wall-1', offset: 0, width: 6.5 })],
    ['openingExceedsWallLength', buildWindow({ offset: 5.5 })],
    ['openingExceedsWallHeight', buildWindow({ offset: 3, sill: 2 })],
    ['overlappingOpenings', buildWindow({ offset: 1.5 })],
  ])('reports %s', (messageKey, window) => {
    expect(
      getIssues({ ...house, openings: [buildDoor(), window] }, 'openingExceedsWallLength'),
    ).toMatchObject([{ severity: 'error', elementId: 'window', messageKey }]);
  });

  it('accepts a window above a door', () => {
    const openings = [buildDoor(), buildWindow({ sill: 2.2, height: 0.4 })];
    expect(getIssues({ ...house, openings }, 'openingExceedsWallLength')).toEqual([]);
  });
});

describe('blocked doors', () => {
  it.each([
    ['ends in the doorway', buildWall([1.45, 0], [1.45, 3])],
    ['stands in front of the door', buildWall([0, -0.4], [3, -0.4])],
    ['stops the leaf', buildWall([0.5, 0.7], [3, 0.7])],
  ])('reports a wall that %s', (_, wall) => {
    expect(getIssues(appendWalls(house, wall), 'blockedDoor')).toMatchObject([
      { elementId: 'door', relatedElementId: wall.id },
    ]);
  });

  it('does not report a wall at the hinge jamb', () => {
    expect(getIssues(appendWalls(house, buildWall([0.9, 0], [0.9, 3])), 'blockedDoor')).toEqual([]);
  });

  it.each([
    ['a wardrobe in front of the door', buildPlacedObject('wardrobe', { x: 1.45, y: -0.5 })],
    ['a wardrobe in the swing', buildPlacedObject('wardrobe', { x: 1.45, y: 1 })],
    ['a tree trunk', buildPlacedObject('tree-oak', { x: 1.45, y: -0.6 })],
  ])('reports %s', (_, object) => {
    expect(getIssues({ ...house, objects: [object] }, 'blockedDoor')).toMatchObject([
      { messageKey: 'doorBlockedByObject', elementKind: 'object', elementId: object.id },
    ]);
  });

  it.each([
    ['a rug', buildPlacedObject('rug-medallion', { x: 1.45, y: 0.5 })],
    ['curtains', buildPlacedObject('curtains', { x: 1.45, y: 0.16 })],
    ['a picture above the door', buildPlacedObject('picture-landscape', { x: 1.45, y: 0.13, z: 2.1 })],
    ['a tree crown', buildPlacedObject('tree-oak', { x: 1.45, y: -3 })],
    ['a deck', buildPlacedObject('deck-with-benches', { x: 1.45, y: -2 })],
    ['a wardrobe beside the door', buildPlacedObject('wardrobe', { x: 2.4, y: 0.43 })],
  ])('does not report %s', (_, object) => {
    expect(getIssues({ ...house, objects: [object] }, 'blockedDoor')).toEqual([]);
  });

  it('does not report a car behind a garage door', () => {
    const openings = [buildDoor({ styleId: 'door-garage', width: 2.6 })];
    const objects = [buildPlacedObject('car-sedan', { x: 2.3, y: 2.7 })];
    expect(getIssues({ ...house, openings, objects }, 'blockedDoor')).toEqual([]);
  });

  it('does not report furniture that leaves a passage through a wide sliding door', () => {
    const openings = [buildDoor({ styleId: 'door-sliding-glazed', width: 2.4 })];
    const objects = [buildPlacedObject('wardrobe', { x: 1.5, y: 0.5 })];
    expect(getIssues({ ...house, openings, objects }, 'blockedDoor')).toEqual([]);
  });
});

it('reports a buried door, also if an object stands in front of it', () => {
  const house = buildBasementHouse();
  const wall = house.walls.find(({ floorId }) => floorId === BASEMENT_FLOOR_ID);
  const [x, y] = getWallPoint(wall, 1.45, 0.2);
  const objects = [buildPlacedObject('wardrobe', { floorId: BASEMENT_FLOOR_ID, x, y })];
  expect(
    getIssues({ ...house, objects, openings: [buildDoor({ wallId: wall.id })] }, 'blockedDoor'),
  ).toMatchObject([{ messageKey: 'doorBlockedByGround' }]);
});
