import { normalizeDegrees } from '@atrio/engine';
import { buildDoor, buildRectangleProject } from '@test/builders/projects';
import { buildElevator } from '@test/builders/structures';

import { getEntrances, getFacadeHeading } from './entrances';

it('ranks a solid double door before a narrower French door', () => {
  const openings = [
    buildDoor({ id: 'balcony-door', wallId: 'wall-0', styleId: 'door-french', width: 1.3 }),
    buildDoor({ id: 'front-door', wallId: 'wall-2', styleId: 'door-double', width: 1.5 }),
  ];

  expect(getEntrances({ ...buildRectangleProject(), openings }).map(({ width }) => width)).toEqual([
    1.5, 1.3,
  ]);
});

it.each([
  { building: 'a house with a basement', elevation: 0, expected: 90 },
  { building: 'an upper apartment', elevation: 9, expected: 270 },
])(
  'faces $building that has an elevator and a south door with heading $expected',
  ({ elevation, expected }) => {
    const project = buildRectangleProject();
    const floors = [
      { ...project.floors[0], id: 'lower', index: -1, elevation: elevation - 3 },
      { ...project.floors[0], elevation },
    ];
    const elevators = [buildElevator({ floorIds: floors.map(({ id }) => id) })];

    expect(
      normalizeDegrees(getFacadeHeading({ ...project, floors, elevators, openings: [buildDoor()] })),
    ).toBe(expected);
  },
);
