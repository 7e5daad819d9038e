import { catalogItems, findMaterial } from '@atrio/catalog';
import { doBoundsIntersect } from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { drawSheet, getTexts } from '@test/exports/drawings';
import { buildDecoratedHouse, COLUMN_ITEM, SOFA_ITEM } from '@test/exports/modelFiles';

import { getPrimitiveBounds } from '../primitives/primitiveBounds';

function buildHouseWithArch() {
  const archItem = catalogItems.find(({ kind }) => kind === 'arch');
  const objects = [buildPlacedObject(archItem.id, { x: 5, y: -archItem.footprint.w / 2, rotation: 90 })];
  return { ...buildGardenHouse(), objects };
}

it.each(['Floor plan', 'site plan', 'South elevation'])(
  'draws an architecture piece on the "%s" sheet without furniture',
  async (title) => {
    const primitives = await drawSheet(buildDecoratedHouse(), title, { includesFurniture: false });
    expect(primitives.some(({ layer }) => layer === 'objects')).toBe(true);
  },
);

it.each([
  [true, [COLUMN_ITEM.id, SOFA_ITEM.id]],
  [false, [COLUMN_ITEM.id]],
])('with includesFurniture %s, draws %j in the floor plan', async (includesFurniture, expectedIds) => {
  const primitives = await drawSheet(buildDecoratedHouse(), 'Floor plan', { includesFurniture });
  const ids = primitives.filter(({ layer }) => layer === 'objects').map(({ elementId }) => elementId);
  expect(new Set(ids)).toEqual(new Set(expectedIds));
});

it.each([
  ['Floor plan', false],
  ['site plan', true],
])('on the "%s" sheet, the presence of a chimney on the roof is %s', async (title, isExpected) => {
  const objects = [buildPlacedObject('chimney-brick', { x: 3, y: 4, z: 4 })];
  const primitives = await drawSheet({ ...buildGardenHouse(), objects }, title);
  expect(primitives.some(({ layer }) => layer === 'objects')).toBe(isExpected);
});

it('marks the top of the roof beneath a higher chimney', async () => {
  const objects = [buildPlacedObject('chimney-brick', { x: 3, y: 4, z: 4 })];
  expect(getTexts(await drawSheet({ ...buildGardenHouse(), objects }, 'South elevation'))).toEqual(
    expect.arrayContaining(['Top of roof', 'Highest point']),
  );
});

it('tints an architecture piece with its material in an elevation', async () => {
  const primitives = await drawSheet(buildDecoratedHouse(), 'South elevation');
  expect(primitives.map(({ fill }) => fill?.materialId)).toContain('marble-carrara');
});

it('tints a piece without a chosen material with one color for all of its bricks', async () => {
  const objects = [buildPlacedObject('pillar-brick')];
  const primitives = await drawSheet({ ...buildEmptyProject(), objects }, 'South elevation');
  const materialIds = new Set(primitives.map(({ fill }) => fill?.materialId));
  expect([...materialIds].filter((id) => findMaterial(id)?.category === 'brick')).toHaveLength(1);
});

it('cuts through both piers of an arch in the floor plan', async () => {
  const primitives = await drawSheet(buildHouseWithArch(), 'Floor plan');
  expect(primitives.filter(({ layer, fill }) => layer === 'objects' && fill)).toHaveLength(2);
});

it('moves the dimension chains past an arch that projects from the facade', async () => {
  const primitives = await drawSheet(buildHouseWithArch(), 'Floor plan');
  const archBounds = getPrimitiveBounds(primitives.filter(({ layer }) => layer === 'objects'));
  const dimensions = primitives.filter(({ type }) => type === 'dimension');
  expect(
    dimensions.filter((dimension) => doBoundsIntersect(getPrimitiveBounds([dimension]), archBounds)),
  ).toEqual([]);
});
