import { buildPlacedObject } from '@test/builders/objects';
import { UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildHallwayHouse, getIssues } from '@test/builders/reviewCases';
import { buildElevator, buildHall, buildRamp } from '@test/builders/structures';

it.each([
  ['a sofa inside the steps', buildPlacedObject('sofa-three-seat', { x: 4.6, y: 3.2, rotation: 90 })],
  ['an armchair before the first step', buildPlacedObject('armchair', { x: 5.1, y: 1.75 })],
  [
    'a wardrobe after the last step',
    buildPlacedObject('wardrobe', { floorId: UPPER_FLOOR_ID, x: 4.8, y: 6.7 }),
  ],
])('reports %s', (_, object) => {
  expect(getIssues(buildHallwayHouse({ objects: [object] }), 'objectOnStair')).toMatchObject([
    { elementId: object.id, relatedElementId: 'stair' },
  ]);
});

it.each([
  ['an armchair under the high steps', buildPlacedObject('armchair', { x: 4.6, y: 5.5 })],
  ['an armchair beside the steps', buildPlacedObject('armchair', { x: 5.6, y: 3 })],
  [
    'a picture above the steps',
    buildPlacedObject('picture-landscape', { x: 4.13, y: 3, z: 1.6, rotation: 90 }),
  ],
])('does not report %s', (_, object) => {
  expect(getIssues(buildHallwayHouse({ objects: [object] }), 'objectOnStair')).toEqual([]);
});

it('reports a sofa that stands in a ramp', () => {
  const objects = [buildPlacedObject('sofa-three-seat', { x: 7, y: 5 })];
  expect(getIssues(buildHall({ ramps: [buildRamp()], objects }), 'objectOnRamp')).toHaveLength(1);
});

it.each([
  ['inside an elevator', 10],
  ['in front of an elevator', 8.7],
])('reports an armchair %s', (_, y) => {
  const objects = [buildPlacedObject('armchair', { x: 10, y })];
  expect(getIssues(buildHall({ elevators: [buildElevator()], objects }), 'objectInElevator')).toHaveLength(1);
});
