import { findCatalogItem } from '@atrio/catalog';
import { getObjectSize } from '@atrio/engine';

import {
  buildElement,
  buildHomeStair,
  buildLevel,
  buildPiece,
  importHomeElements,
} from '@test/builders/sweetHomes';

import { PREFERRED_ITEMS } from './catalogTerms';

const BOX = { name: 'Box', catalogId: 'eTeks#texturableBox' };

function importObjects(...elements: string[]) {
  return importHomeElements(...elements).project.objects;
}

describe('furniture', () => {
  it('keeps the original size', () => {
    expect(getObjectSize(importObjects(buildPiece())[0])).toEqual({
      width: expect.closeTo(1.5),
      depth: expect.closeTo(2),
      height: expect.closeTo(0.7),
    });
  });

  it.each([
    [75, 0.74],
    [90, 0.9],
  ])('puts a vase at %d cm over a table of 74 cm at %d m', (elevation, expectedZ) => {
    const [, vase] = importObjects(
      buildPiece({ name: 'Table', width: 120, depth: 70, height: 74 }),
      buildPiece({ name: 'Flowers', width: 20, depth: 20, height: 40, elevation }),
    );
    expect(vase.z).toBeCloseTo(expectedZ, 3);
  });

  it('converts a clockwise angle and a position with y down', () => {
    expect(importObjects(buildPiece({ angle: 1.5707964, elevation: 10 }))).toMatchObject([
      { x: 2, y: -1.5, z: 0.1, rotation: 270 },
    ]);
  });

  it.each([
    [{ name: 'Bed' }, 'bed-double'],
    [{ name: 'Bed', width: 90 }, 'bed-single'],
    [{ name: 'Łóżko', catalogId: 'eTeks#bed140x190' }, 'bed-double'],
    [{ name: 'Bunk bed', width: 100, height: 160 }, 'bunk-bed'],
    [{ name: 'Lavavajillas', width: 60, depth: 60, height: 85 }, 'dishwasher'],
    [{ name: 'Desk with lamp', width: 140, depth: 70 }, 'desk'],
  ])('maps %j to %s', (attributes, catalogId) => {
    expect(importObjects(buildPiece(attributes))).toMatchObject([{ catalogId }]);
  });

  it.each([
    ['Bed', true, true],
    ['Bed', false, undefined],
    ['Corner sofa', false, true],
    ['Corner sofa', true, undefined],
  ])('gives a %s with modelMirrored %s isMirrored %s', (name, modelMirrored, isMirrored) => {
    expect(importObjects(buildPiece({ name, width: 230, modelMirrored }))[0].isMirrored).toBe(isMirrored);
  });

  it('prefers only items that the catalog has', () => {
    expect(PREFERRED_ITEMS.flatMap(([, ids]) => ids).filter((id) => !findCatalogItem(id))).toEqual([]);
  });

  it.each([
    [BOX, 'noCatalogMatch'],
    [{ name: 'Halogen light source', width: 20, depth: 20, height: 20 }, 'noCatalogMatch'],
    [{ visible: false }, 'hidden'],
    [{ width: -1 }, 'invalidValues'],
  ])('skips %j as %s', (attributes, reason) => {
    expect(importHomeElements(buildPiece(attributes)).skippedItems).toMatchObject([
      { kind: 'furniture', reason },
    ]);
  });

  it('imports the members of nested groups', () => {
    const group = buildElement(
      'furnitureGroup',
      {},
      buildPiece(),
      buildElement('furnitureGroup', {}, buildPiece()),
    );

    expect(importObjects(group)).toHaveLength(2);
  });

  it('imports a named group of boxes as one object', () => {
    const attributes = { name: 'Railing', x: 0, y: 0, width: 200, depth: 6, height: 90 };

    expect(
      importObjects(buildElement('furnitureGroup', attributes, buildPiece(BOX), buildPiece(BOX))),
    ).toMatchObject([{ catalogId: 'railing-iron' }]);
  });

  it('turns a tilted box named Roof into a roof that falls towards its front', () => {
    const box = buildPiece({ ...BOX, name: 'Roof', height: 5, pitch: (11 * Math.PI) / 6, elevation: 250 });

    expect(importHomeElements(box).project.roofs).toMatchObject([
      { pitch: 30, direction: 270, baseHeight: 2.5 },
    ]);
  });
});

describe('stairs', () => {
  const levels = buildLevel('Ground', 0) + buildLevel('Upper', 280);

  it('climbs from the front to the back of the piece', () => {
    const { project } = importHomeElements(levels, buildHomeStair());

    expect(project.stairs).toMatchObject([
      {
        shape: 'straight',
        toFloorId: project.floors[1].id,
        x: 2,
        y: -2.9,
        rotation: 0,
        width: 0.9,
        tread: 0.2,
      },
    ]);
  });

  it.each([
    [{ name: 'Escalera de caracol', width: 160, depth: 160 }, 'spiral'],
    [{ name: 'Quarter landing staircase', width: 220 }, 'L'],
    [{ width: 200 }, 'U'],
  ])('gives %j the shape %s', (attributes, shape) => {
    expect(importHomeElements(levels, buildHomeStair(attributes)).project.stairs).toMatchObject([{ shape }]);
  });

  it('skips a stair without a floor above', () => {
    expect(importHomeElements(buildHomeStair()).skippedItems).toMatchObject([
      { kind: 'stair', reason: 'noFloorAbove' },
    ]);
  });
});
