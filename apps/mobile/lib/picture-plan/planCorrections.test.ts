import { deleteElement, findEntity } from '@atrio/engine';
import { GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { buildApartment } from '@test/plan-pictures/homes';

import { findWallPart, switchOpeningKind } from './planCorrections';

const apartment = buildApartment();

it('finds the window beside a tap', () => {
  expect(findWallPart(apartment, GROUND_FLOOR_ID, [2, 0.4], 0.4)).toEqual({
    kind: 'opening',
    id: 'window-0',
  });
});

it('finds nothing in the middle of a room', () => {
  expect(findWallPart(apartment, GROUND_FLOOR_ID, [3, 2], 0.4)).toBeUndefined();
});

it('limits a wall to the stretch between its junctions', () => {
  const part = findWallPart(apartment, GROUND_FLOOR_ID, [6, 6], 0.4)!;

  expect(unwrapProject(deleteElement(apartment, part)).rooms).toHaveLength(3);
});

it.each([
  ['door-0', { kind: 'window', styleId: 'window-casement', offset: 4, width: 0.8 }],
  ['window-1', { kind: 'door', styleId: 'door-hinged', sill: 0, width: 0.8 }],
  ['window-0', { kind: 'door', styleId: 'door-french', sill: 0, width: 1.8 }],
])('switches %s to %j', (id, expectedFields) => {
  const project = unwrapProject(switchOpeningKind(apartment, findEntity(apartment, 'openings', id)!));

  expect(findEntity(project, 'openings', id)).toMatchObject(expectedFields);
});
