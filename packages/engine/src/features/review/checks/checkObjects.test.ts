import { buildPlacedObject } from '@test/builders/objects';
import { buildRectangleProject, buildWindow } from '@test/builders/projects';
import { getIssues } from '@test/builders/reviewCases';

const house = buildRectangleProject({ width: 8, depth: 6 });

it.each([
  ['a sofa halfway through a wall', buildPlacedObject('sofa-three-seat', { x: 4, y: 0 })],
  ['the corner of a rotated wardrobe', buildPlacedObject('wardrobe', { x: 4, y: 0.5, rotation: 45 })],
  ['a tree trunk', buildPlacedObject('tree-oak', { x: 4, y: 0 })],
  ['a picture across a wall', buildPlacedObject('picture-landscape', { x: 4, y: 0, z: 1, rotation: 90 })],
])('reports %s', (_, object) => {
  expect(getIssues({ ...house, objects: [object] }, 'objectThroughWall')).toMatchObject([
    { elementId: object.id, relatedElementId: 'wall-0' },
  ]);
});

it.each([
  ['a sofa against a wall', buildPlacedObject('sofa-three-seat', { x: 4, y: 0.55, rotation: 180 })],
  ['a picture sunk into a wall', buildPlacedObject('picture-landscape', { x: 4, y: 0.05, z: 1 })],
  ['a rug under a wall', buildPlacedObject('rug-medallion', { x: 4, y: 0 })],
  ['a tree crown over a wall', buildPlacedObject('tree-oak', { x: 4, y: -2 })],
  ['an engaged column', buildPlacedObject('column-doric', { x: 4, y: 0 })],
  ['a fence that ends in a wall', buildPlacedObject('fence-picket', { x: 4, y: -1.2, rotation: 90 })],
  ['an object above a wall', buildPlacedObject('wardrobe', { x: 4, y: 0, z: 2.7 })],
  ['an unknown item, whose size is unknown', buildPlacedObject('unknown-item', { x: 4, y: 0 })],
])('does not report %s', (_, object) => {
  expect(getIssues({ ...house, objects: [object] }, 'objectThroughWall')).toEqual([]);
});

it('does not report a plant on a window sill', () => {
  const objects = [buildPlacedObject('plant-succulent', { x: 1.5, y: 0.05, z: 0.9 })];
  expect(getIssues({ ...house, openings: [buildWindow()], objects }, 'objectThroughWall')).toEqual([]);
});
