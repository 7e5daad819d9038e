import { buildDoor, buildRectangleProject } from '@test/builders/projects';

import { getEntrances } from './entrances';

it('ranks a solid double door before a narrower French door', () => {
  const openings = [
    buildDoor({ id: 'balcony-door', wallId: 'wall-0', styleId: 'door-french', width: 1.3 }),
    buildDoor({ id: 'front-door', wallId: 'wall-2', styleId: 'door-double', width: 1.5 }),
  ];

  expect(getEntrances({ ...buildRectangleProject(), openings }).map(({ width }) => width)).toEqual([
    1.5, 1.3,
  ]);
});
