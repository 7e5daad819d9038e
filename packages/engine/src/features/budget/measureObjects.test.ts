import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject } from '@test/builders/projects';

import { computeBom } from './computeBom';

function computeLines(...objects) {
  return computeBom({ ...buildEmptyProject(), objects }).filter(({ unit }) => unit === 'unit');
}

it('counts sockets in a group of their own', () => {
  expect(
    computeLines(buildPlacedObject('socket-double'), buildPlacedObject('socket-double', { id: 'second' })),
  ).toMatchObject([{ groupId: 'services', quantity: 2, total: 110 }]);
});

it('gives each name of a box a line without a price', () => {
  const boxes = ['Loom', '=Kiln'].map((name) => buildPlacedObject('plain-box', { id: name, name }));
  expect(computeLines(...boxes)).toMatchObject([
    { name: { en: 'Loom', es: 'Loom' }, displayPrice: null },
    { name: { en: '=Kiln', es: '=Kiln' }, displayPrice: null },
  ]);
});

it('counts each panel of a fence that is stretched to ten times its width', () => {
  expect(computeLines(buildPlacedObject('fence-picket', { axisScale: [9.96, 1, 1] }))).toMatchObject([
    { quantity: 10 },
  ]);
});
