import { findSolidDefects } from '@test/assertions/solids';
import { buildEmptyProject, unwrapProject } from '@test/builders/projects';
import { buildElevator } from '@test/builders/structures';

import { addElevator, updateElevator } from '../../commands/elevators/elevatorCommands';
import { getPolygonDistance } from '../../foundation/math/polygon';
import { interpolatePoint } from '../../foundation/math/vector';
import { generateElevatorSolids } from '../circulation-solids/elevatorSolids';
import { getSlabVoids } from '../slabs/slabVoids';
import { getElevatorGeometry } from './elevatorGeometry';

const project = {
  ...buildEmptyProject(4),
  elevators: [buildElevator({ floorIds: ['floor-2', 'floor-0'], rotation: 90 })],
};
const solidsByFloor = project.floors.map((floor) => [...generateElevatorSolids(project, floor.id)].flat());

it('cuts the slabs above its lowest stop, up to its highest', () => {
  expect(project.floors.map((floor) => getSlabVoids(project, floor.id).length)).toEqual([0, 1, 1, 0]);
});

it('has a shaft on every floor between its stops', () => {
  expect(solidsByFloor.map((solids) => solids.length > 0)).toEqual([true, true, true, false]);
});

it('has two door leaves on served floors only', () => {
  expect(solidsByFloor.map((solids) => solids.filter((solid) => solid.motion).length)).toEqual([2, 0, 2, 0]);
});

it('consists of closed solids', () => {
  expect(findSolidDefects(solidsByFloor.flat())).toEqual([]);
});

it('faces east at a rotation of 90°', () => {
  expect(getElevatorGeometry(project, project.elevators[0]).entry).toEqual([
    expect.closeTo(11.4),
    expect.closeTo(10),
  ]);
});

it('has a doorway that a person with a radius of 0.25 m can pass', () => {
  const { door, walls } = getElevatorGeometry(project, project.elevators[0]);
  expect(getPolygonDistance(interpolatePoint(door.start, door.end, 0.5), walls[0])).toBeGreaterThan(0.25);
});

it('serves every floor when it is added', () => {
  expect(unwrapProject(addElevator(buildEmptyProject(2), { x: 1, y: 1 })).elevators[0].floorIds).toEqual([
    'floor-0',
    'floor-1',
  ]);
});

it('rejects the removal of its last stop', () => {
  expect(updateElevator(project, 'elevator', { floorIds: [] }).error.field).toBe('floorIds');
});
