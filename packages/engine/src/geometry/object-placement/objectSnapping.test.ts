import { addTestObject, buildPlacedObject } from '@test/builders/objects';
import { buildProjectWithWalls, buildRectangleProject, buildWall } from '@test/builders/projects';

import { getItemSize } from '../objects/objectGeometry';
import { snapObjectToWall } from './objectSnapping';

const room = buildRectangleProject({ width: 6, depth: 5 });
const SNAP_TOLERANCE = 0.3;
const { width, depth } = getItemSize('sofa-three-seat');
/** From a wall's center line to the center of a sofa against it. */
const SOFA_OFFSET = 0.1 + depth / 2;

const getSnappedPose = (project, catalogId, fields) =>
  snapObjectToWall(project, buildPlacedObject(catalogId, fields), SNAP_TOLERANCE)?.pose;

it.each([
  { face: 'north', from: { x: 3, y: 4.3 }, x: 3, y: 5 - SOFA_OFFSET, rotation: 0 },
  { face: 'west', from: { x: 0.7, y: 2.5 }, x: SOFA_OFFSET, y: 2.5, rotation: 90 },
  { face: 'south', from: { x: 3, y: 0.2 }, x: 3, y: SOFA_OFFSET, rotation: 180 },
  { face: 'outer south', from: { x: 3, y: -0.7 }, x: 3, y: -SOFA_OFFSET, rotation: 0 },
])('turns the back of a sofa to the $face face', ({ from, x, y, rotation }) => {
  expect(getSnappedPose(room, 'sofa-three-seat', from)).toEqual({
    x: expect.closeTo(x, 4),
    y: expect.closeTo(y, 4),
    rotation,
  });
});

it('follows a diagonal wall', () => {
  const project = buildProjectWithWalls([buildWall([0, 0], [6, 6])]);
  expect(getSnappedPose(project, 'sofa-three-seat', { x: 3.4, y: 2.6 }).rotation).toBe(45);
});

it('leaves an object that is beyond the tolerance', () => {
  expect(getSnappedPose(room, 'sofa-three-seat', { x: 3, y: 2.5 })).toBeUndefined();
});

it('leaves an item that does not snap to walls', () => {
  expect(getSnappedPose(room, 'rug-round', { x: 3, y: 4.2 })).toBeUndefined();
});

it('slides a sofa out of the side wall of a corner', () => {
  expect(getSnappedPose(room, 'sofa-three-seat', { x: 5.3, y: 4.4 })).toMatchObject({
    x: expect.closeTo(5.9 - width / 2, 4),
    rotation: 0,
  });
});

describe('beside a base unit', () => {
  const kitchen = addTestObject(room, 'kitchen-base', [2, 4.5], { snapTolerance: SNAP_TOLERANCE });

  it('closes a small gap to it', () => {
    expect(getSnappedPose(kitchen, 'kitchen-sink', { x: 2.7, y: 4.5 }).x).toBeCloseTo(2.6);
  });

  it('ignores it for a unit at another height', () => {
    expect(getSnappedPose(kitchen, 'kitchen-wall', { x: 2.7, y: 4.6, z: 1.45 }).x).toBeCloseTo(2.7);
  });
});
