import { buildAtticHouse, getAtticRoom } from '@test/builders/attics';
import { buildRectangleProject } from '@test/builders/projects';

import { measureHomeAreas } from './homeAreas';

const NO_AREAS = { livingArea: 0, garageArea: 0, lowHeadroomArea: 0, outdoorArea: 0 };

it.each([
  [{ templateType: 'garage' }, 'garageArea'],
  [{ name: 'Double garage' }, 'garageArea'],
  [{ name: 'Cochera' }, 'garageArea'],
  [{ name: 'Bedroom over the garage' }, 'livingArea'],
  [{ isOutdoor: true }, 'outdoorArea'],
])('counts a room with %j only as %s', (fields, expectedName) => {
  const project = buildRectangleProject();
  expect(measureHomeAreas(project, [{ ...project.rooms[0], ...fields }])).toEqual({
    ...NO_AREAS,
    [expectedName]: expect.closeTo(3.8 * 2.8),
  });
});

it('excludes the strips of an attic that are lower than 1.5 m from the living area', () => {
  const project = buildAtticHouse();
  expect(measureHomeAreas(project, [getAtticRoom(project)])).toEqual({
    ...NO_AREAS,
    livingArea: expect.closeTo(9.8 * 7),
    lowHeadroomArea: expect.closeTo(9.8 * 0.8),
  });
});
