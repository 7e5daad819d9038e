import type { Project } from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import { buildDoor, buildRectangleProject } from '@test/builders/projects';
import { buildRamp } from '@test/builders/structures';
import { Box3 } from 'three';

import { getWalkStart } from './walkStart';
import { WalkWorld } from './walkWorld';

function getStartPosition(fields: Partial<Project>) {
  const house = buildRectangleProject();
  const project = {
    ...house,
    floors: [{ ...house.floors[0], elevation: 1.1 }],
    openings: [buildDoor()],
    ...fields,
  };
  return getWalkStart(new WalkWorld(project), new Box3()).position;
}

const deck = buildPlacedObject('deck-rectangular', { x: 2, y: -1.6, z: -0.18 });

it('starts on the ground when the entrance is on a deck with a ramp', () => {
  const ramp = buildRamp({
    path: [
      [3.5, -1.6],
      [14.5, -1.6],
    ],
    slope: -10,
  });
  expect(getStartPosition({ objects: [deck], ramps: [ramp] })[2]).toBe(0);
});

it('starts on a deck that cannot be reached from the ground', () => {
  expect(getStartPosition({ objects: [deck] })[2]).toBeCloseTo(1.1, 1);
});

it('starts on a landing that an elevator links to the ground', () => {
  const [floor] = buildRectangleProject().floors;
  const floors = [
    { ...floor, id: 'street', index: -1, height: 9 },
    { ...floor, elevation: 9 },
  ];
  const floorIds = floors.map(({ id }) => id);
  const elevator = { id: 'elevator', x: 4.8, y: -1.6, rotation: 270, floorIds, materialId: 'concrete' };

  expect(getStartPosition({ floors, objects: [deck], elevators: [elevator] })[2]).toBeCloseTo(9);
});

it('starts between the entrance and a car that is parked in front of it', () => {
  const car = buildPlacedObject('car-hatchback', { x: 1.5, y: -5.5 });

  const [, y] = getStartPosition({ floors: buildRectangleProject().floors, objects: [car] });

  expect(y).toBeCloseTo(-3.1, 0);
});
