import { FIXTURE_APPEARANCES, getAppearance, openingStyles } from '@atrio/catalog';
import fc from 'fast-check';

import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import { buildDoor, buildRectangleProject, buildWindow, GROUND_FLOOR_ID } from '@test/builders/projects';

import { getBounds } from '../../foundation/math/bounds';
import { getPolygonArea } from '../../foundation/math/polygon';
import { rotatePoint } from '../../foundation/math/vector';
import { getOpeningProfile } from './openingProfile';
import { getOpeningSolids } from './openingSolids';

// The openings are in the south wall, which runs from (0, 0) to (8, 0) and has the room on its left.
const room = buildRectangleProject({ width: 8, depth: 3 });
const buildSolids = (opening) => getOpeningSolids({ ...room, openings: [opening] }, GROUND_FLOOR_ID);
const getMaterialIds = (solids) => solids.map((solid) => solid.faces[0].materialId);

describe('getOpeningProfile', () => {
  it.each([
    { styleId: 'window-casement', area: 2 },
    { styleId: 'window-arched', area: 1.5 + Math.PI / 8 },
    { styleId: 'window-round', area: Math.PI / 2 },
    { styleId: 'unknown', area: 2 },
  ])('gives a 1 × 2 m $styleId the area of its shape', ({ styleId, area }) => {
    expect(getPolygonArea(getOpeningProfile(buildWindow({ styleId, width: 1, height: 2 })))).toBeCloseTo(
      area,
      1,
    );
  });

  it('is fitted to the part inside the wall', () => {
    const profile = getOpeningProfile(buildWindow({ offset: 7, width: 3, sill: 2 }), room.walls[0]);
    expect(getBounds(profile)).toEqual({ minX: 7, maxX: 8, minY: 2, maxY: 2.7 });
  });
});

describe.each(openingStyles)('$id', ({ id, kind, defaultSize }) => {
  const solids = buildSolids(buildDoor({ kind, styleId: id, ...defaultSize }));

  it('consists of closed solids', () => {
    expect(solids).not.toEqual([]);
    expect(findSolidDefects(solids)).toEqual([]);
  });

  it('uses only defined materials', () => {
    expect(getMaterialIds(solids).map((materialId) => getAppearance(materialId).id)).toEqual(
      getMaterialIds(solids),
    );
  });
});

describe('getOpeningSolids', () => {
  it.each([
    { hingeSide: 'start', swingSide: 'left', hingeX: 1.03, tipY: 0.94 },
    { hingeSide: 'end', swingSide: 'left', hingeX: 1.87, tipY: 0.94 },
    { hingeSide: 'start', swingSide: 'right', hingeX: 1.03, tipY: -0.94 },
    { hingeSide: 'end', swingSide: 'right', hingeX: 1.87, tipY: -0.94 },
  ])('swings a leaf hinged at the $hingeSide to the $swingSide', ({ hingeX, tipY, ...fields }) => {
    const leaf = buildSolids(buildDoor(fields)).find((solid) => solid.motion);
    const { degrees, pivot } = leaf.motion;
    const openBounds = getBounds(
      getSolidVertices([leaf]).map((vertex) => rotatePoint(vertex, degrees, pivot)),
    );
    expect(pivot[0]).toBeCloseTo(hingeX);
    expect(tipY > 0 ? openBounds.maxY : openBounds.minY).toBeCloseTo(tipY);
  });

  it.each([
    { styleId: 'door-doorway', motionCount: 0 },
    { styleId: 'door-sliding-glazed', motionCount: 1 },
    { styleId: 'door-french', motionCount: 2 },
  ])('gives $styleId $motionCount moving leaves', ({ styleId, motionCount }) => {
    const motions = buildSolids(buildDoor({ styleId, width: 1.6 })).flatMap((solid) => solid.motion ?? []);
    expect(new Set(motions).size).toBe(motionCount);
  });

  it.each([
    { width: 0.8, paneCount: 1 },
    { width: 1.8, paneCount: 2 },
    { width: 3.2, paneCount: 4 },
  ])('divides a $width m casement window into $paneCount panes', ({ width, paneCount }) => {
    const materialIds = getMaterialIds(buildSolids(buildWindow({ width })));
    expect(materialIds.filter((id) => id === FIXTURE_APPEARANCES.glass.id)).toHaveLength(paneCount);
  });

  it.each(['left', 'right'])('hangs shutters outdoors when swingSide is %s', (swingSide) => {
    const solids = buildSolids(buildWindow({ styleId: 'window-shuttered', swingSide }));
    const shutters = solids.filter((solid) => solid.faces[0].materialId === 'paint-forest');
    expect(getBounds(getSolidVertices(shutters)).minY).toBeCloseTo(-0.14);
  });

  it('marks an opening in an exterior wall as part of the facade', () => {
    expect(new Set(buildSolids(buildDoor()).map((solid) => solid.isFacade))).toEqual(new Set([true]));
  });

  it('has no solids for an opening beyond the end of its wall', () => {
    expect(buildSolids(buildDoor({ offset: 9 }))).toEqual([]);
  });

  it('reuses the solids of an opening when another one is added', () => {
    const door = buildDoor();
    const project = { ...room, openings: [door, buildWindow({ offset: 4 })] };
    expect(getOpeningSolids(project, GROUND_FLOOR_ID)[0]).toBe(buildSolids(door)[0]);
  });

  it('gives closed solids for any style, size and orientation', () => {
    const lengths = fc
      .oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 60, max: 400 }))
      .map((centimeters) => centimeters / 100);
    const openingFields = fc.record({
      width: lengths,
      height: lengths,
      hingeSide: fc.constantFrom('start', 'end'),
      swingSide: fc.constantFrom('left', 'right'),
    });
    const property = fc.property(fc.constantFrom(...openingStyles), openingFields, ({ id, kind }, fields) => {
      expect(findSolidDefects(buildSolids(buildDoor({ kind, styleId: id, ...fields })))).toEqual([]);
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});
