import { catalogItems } from '@atrio/catalog';
import { getBounds, getObjectOutline } from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import { buildRectangleProject, GROUND_FLOOR_ID } from '@test/builders/projects';

import { getPrimitiveBounds } from '../../primitives/primitiveBounds';
import { drawObjects, drawRaisedObjects } from './objectSymbols';

const OPTIONS = { displayFormat: { unitSystem: 'metric', language: 'en' }, textSize: 0.2 } as const;
const room = buildRectangleProject({ width: 6, depth: 5 });

const drawSymbols = (objects, options = {}) =>
  drawObjects({ ...room, objects }, GROUND_FLOOR_ID, { ...OPTIONS, ...options });

it('has a silhouette for every catalog item but the service points', () => {
  expect(
    catalogItems.filter(
      ({ id, traits }) =>
        !traits.serviceSymbol && drawSymbols([buildPlacedObject(id)])[0]?.type !== 'polygon',
    ),
  ).toEqual([]);
});

it('fits the symbol to a moved, rotated and stretched object', () => {
  const bed = buildPlacedObject('bed-double', { x: 3, y: 2, rotation: 90, axisScale: [1.5, 1, 1] });
  const { minX, maxY } = getBounds(getObjectOutline(bed));
  expect(getPrimitiveBounds(drawSymbols([bed]))).toMatchObject({
    minX: expect.closeTo(minX, 1),
    maxY: expect.closeTo(maxY, 1),
  });
});

it('paints a rug, a table and a lamp from the lowest to the highest', () => {
  const objects = [
    buildPlacedObject('table-lamp', { z: 0.75 }),
    buildPlacedObject('dining-table'),
    buildPlacedObject('rug-round'),
  ];
  expect([...new Set(drawSymbols(objects).map(({ elementId }) => elementId))]).toEqual([
    'rug-round',
    'dining-table',
    'table-lamp',
  ]);
});

it.each([
  ['deck-rectangular', { materialId: 'deck-boards' }],
  ['street-section', { materialId: 'concrete' }],
  ['lifeguard-chair', 'background'],
])('fills a %s with %j', (catalogId, expected) => {
  expect(drawSymbols([buildPlacedObject(catalogId)])[0].fill).toEqual(expected);
});

it.each(['kitchen-wall', 'pendant-dome'])('draws an overhead %s dashed and unfilled', (catalogId) => {
  const [symbol] = drawSymbols([buildPlacedObject(catalogId, { z: 1.45 })]);
  expect(symbol).toMatchObject({ isDashed: true });
  expect(symbol).not.toHaveProperty('fill');
});

it.each([
  { position: 'above a room', x: 3, expected: { layer: 'roofs', isDashed: true } },
  { position: 'partly above a room', x: 6.3, expected: { layer: 'roofs', isDashed: true } },
  { position: 'on a hill beside the house', x: 12, expected: { layer: 'objects', fill: 'background' } },
])('draws an object $position on the $expected.layer layer', ({ x, expected }) => {
  const objects = [buildPlacedObject('heat-pump', { x, y: 2, z: 3 })];
  expect(drawRaisedObjects({ ...room, objects }, GROUND_FLOOR_ID, OPTIONS)[0]).toMatchObject(expected);
});

it.each(['canopy-cantilever', 'roof-pagoda-tier', 'entablature-doric', 'pediment-greek'])(
  'draws a %s dashed although its base is below the ceiling',
  (catalogId) => {
    const objects = [buildPlacedObject(catalogId)];
    expect(drawRaisedObjects({ ...room, objects }, GROUND_FLOOR_ID, OPTIONS)[0]).toMatchObject({
      isDashed: true,
    });
  },
);

it('omits small details at a distant zoom', () => {
  const objects = [buildPlacedObject('kitchen-hob-gas')];
  expect(drawSymbols(objects, { textSize: 2 }).length).toBeLessThan(
    drawSymbols(objects, { textSize: 0.05 }).length,
  );
});

it.each(['old-piano', '__proto__'])('labels a placeholder with the unknown id %s', (catalogId) => {
  expect(drawSymbols([buildPlacedObject(catalogId)])).toMatchObject([
    { type: 'polygon' },
    { type: 'polyline' },
    { type: 'polyline' },
    { text: catalogId },
  ]);
});

it('reuses the primitives of an unchanged object', () => {
  const stool = buildPlacedObject('stool');
  expect(drawSymbols([stool, buildPlacedObject('wardrobe')])[0]).toBe(drawSymbols([stool])[0]);
});

it('keeps the foliage tint of a plant whose pot has another material', () => {
  const [symbol] = drawSymbols([buildPlacedObject('topiary-ball', { materialId: 'corten' })]);
  expect(symbol.fill).toEqual({ materialId: 'grass' });
});

it('mirrors the symbol of a mirrored object', () => {
  const [original, mirrored] = [false, true].map(
    (isMirrored) => drawSymbols([buildPlacedObject('sofa-chaise', { isMirrored })])[0],
  );
  expect(mirrored.points).toEqual(original.points.map(([x, y]) => [expect.closeTo(-x), expect.closeTo(y)]));
});

it('writes the whole name of a box inside it', () => {
  const box = buildPlacedObject('plain-box', { name: "Grandma's <old> sewing table", axisScale: [2, 1, 1] });
  const texts = drawSymbols([box]).filter(({ type }) => type === 'text');
  expect(texts.map(({ text }) => text).join(' ')).toBe(box.name);
  expect(getPrimitiveBounds(texts).maxX).toBeLessThan(0.6);
});

describe('the symbol of a service point', () => {
  it('reaches into the room by at least the text size', () => {
    expect(getPrimitiveBounds(drawSymbols([buildPlacedObject('socket-single')])).minY).toBeLessThan(
      -OPTIONS.textSize,
    );
  });

  it('is painted over the wardrobe in front of it', () => {
    const symbols = drawSymbols([
      buildPlacedObject('socket-single', { z: 0.3 }),
      buildPlacedObject('wardrobe'),
    ]);
    expect(symbols.at(-1).elementId).toBe('socket-single');
  });
});
