import { findCatalogItem } from '@atrio/catalog';
import { buildRectangleProject, GROUND_FLOOR_ID } from '@test/builders/projects';

import type { PlacedObject } from '../schemas/placedObjectSchema';
import { restoreDocument } from './restoreDocument';

const LAMP_HEIGHT = findCatalogItem('ceiling-light')!.footprint.h;

function restoreObject(catalogId: string, fields: Partial<PlacedObject>): PlacedObject {
  const object = {
    id: 'object',
    floorId: GROUND_FLOOR_ID,
    catalogId,
    x: 2,
    y: 1.5,
    z: 0,
    rotation: 0,
    scale: 1,
  };
  return restoreDocument({
    ...buildRectangleProject(),
    schemaVersion: 1,
    objects: [{ ...object, ...fields }],
  }).objects[0];
}

it.each<Partial<PlacedObject>>([{ axisScale: [0.8, 1, 1] }, { scale: 1.1 }])(
  'marks a sofa with %j as customized',
  (fields) => {
    expect(restoreObject('sofa-three-seat', fields).isCustomized).toBe(true);
  },
);

it('does not mark a sofa of the catalog size', () => {
  expect(restoreObject('sofa-three-seat', {}).isCustomized).toBeUndefined();
});

it.each(['rug-berber', 'curtains', 'kitchen-base'])('does not mark a stretched %s', (catalogId) => {
  expect(restoreObject(catalogId, { axisScale: [0.8, 1, 1] }).isCustomized).toBeUndefined();
});

it.each([
  ['the ceiling of a top floor', 2.67, 2.5],
  ['a slab', 2.5, 2.5],
  ['a height of the user', 2.2, 2.2],
  ['a double-height ceiling', 5.37, 5.37],
])('hangs a lamp from %s at %d m at %d m', (_, top, expectedTop) => {
  expect(restoreObject('ceiling-light', { z: top - LAMP_HEIGHT }).z + LAMP_HEIGHT).toBeCloseTo(expectedTop);
});
