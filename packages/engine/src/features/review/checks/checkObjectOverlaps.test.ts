import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject } from '@test/builders/projects';
import { getIssues } from '@test/builders/reviewCases';

function getOverlapIssues(firstCatalogId, secondCatalogId, secondPose) {
  const objects = [
    buildPlacedObject(firstCatalogId, { id: 'first', x: 0, y: 0 }),
    buildPlacedObject(secondCatalogId, { id: 'second', x: 0, y: 0, ...secondPose }),
  ];
  return getIssues({ ...buildEmptyProject(), objects }, 'overlappingObjects');
}

it.each([
  ['a wardrobe inside a bed', 'bed-double', 'wardrobe', {}],
  ['a table inside a sofa', 'sofa-three-seat', 'dining-table', {}],
  ['a table inside another', 'dining-table', 'dining-table', { x: 0.3 }],
  ['a cabinet inside another', 'kitchen-base', 'kitchen-base', { x: 0.2 }],
  ['a floor lamp in the middle of a bed', 'bed-double', 'floor-lamp-uplighter', {}],
])('reports %s', (_, firstCatalogId, secondCatalogId, pose) => {
  expect(getOverlapIssues(firstCatalogId, secondCatalogId, pose)).toMatchObject([
    { elementId: 'second', relatedElementId: 'first' },
  ]);
});

it('selects the smaller object of a pair', () => {
  expect(getOverlapIssues('wardrobe', 'bed-double', {})).toMatchObject([{ elementId: 'first' }]);
});

it('reports an object that covers several others once', () => {
  const chairs = [-0.5, 0.5].map((x) =>
    buildPlacedObject('chair-ladder-back', { id: `chair-${x}`, x, y: 0 }),
  );
  const objects = [...chairs, buildPlacedObject('sofa-three-seat', { x: 0, y: 0 })];
  expect(getIssues({ ...buildEmptyProject(), objects }, 'overlappingObjects')).toMatchObject([
    { elementId: 'sofa-three-seat' },
  ]);
});

it.each([
  ['a chair under a table', 'dining-table', 'chair-ladder-back', { y: 0.3 }],
  ['a chair at a piano', 'piano-digital', 'chair-ladder-back', { y: -0.3 }],
  ['a shower over a bathtub', 'bathtub', 'shower-square', {}],
  ['two cabinets that form a corner', 'kitchen-base-double', 'kitchen-base-double', { rotation: 90 }],
  ['a cabinet on another', 'kitchen-base', 'kitchen-base', { z: 0.9 }],
  [
    'a floor lamp at the corner of a corner sofa',
    'sofa-corner',
    'floor-lamp-uplighter',
    { x: -1.03, y: 1.03 },
  ],
])('does not report %s', (_, firstCatalogId, secondCatalogId, pose) => {
  expect(getOverlapIssues(firstCatalogId, secondCatalogId, pose)).toEqual([]);
});
