import { findSolidDefects } from '@test/assertions/solids';
import {
  addDividerPath,
  addPorch,
  buildOpenPlan,
  EAST_POINT,
  getRoomAt,
  PORCH_POINT,
  WEST_POINT,
} from '@test/builders/openPlans';
import { GROUND_FLOOR_ID, unwrapProject, UPPER_FLOOR_ID } from '@test/builders/projects';
import { updateRoomAt } from '@test/builders/reviewCases';

import { updateWall } from '../../commands/walls/wallCommands';
import { getRegionArea, isPointInAnyRegion } from '../../foundation/math/polygon';
import { getCenterLineFootprint } from '../floors/centerLineFootprint';
import { getCeilingHeightAt } from '../object-placement/ceilingHeight';
import { getOpenEdges } from '../rooms/openEdges';
import { getSlabRegions } from '../slabs/slabRegions';
import { generateSlabSolids } from '../slabs/slabSolids';
import { snapPoint } from '../snapping/snapPoint';
import { findWallGeometry } from './wallGeometry';

const floorId = GROUND_FLOOR_ID;
const project = addPorch(buildOpenPlan());

describe('a floor with dividers', () => {
  it('changes the paint of a wall at a divider', () => {
    const painted = updateRoomAt(project, WEST_POINT, { wallPaintId: 'paint-sage' });
    expect(findWallGeometry(painted, 'wall-0')?.left).toMatchObject([
      { start: 0, end: 3, finishId: 'paint-sage' },
      { start: 3, end: 8, finishId: 'paint-white' },
    ]);
  });

  it('keeps the facade behind an indoor porch', () => {
    const covered = updateRoomAt(project, PORCH_POINT, { isOutdoor: false });
    expect(findWallGeometry(covered, 'wall-0')?.right.map((span) => span.isExterior)).toEqual([
      true,
      true,
      true,
    ]);
  });

  it.each([
    { name: 'an indoor porch', point: PORCH_POINT, isOutdoor: false },
    { name: 'an outdoor part of an open plan', point: WEST_POINT, isOutdoor: true },
  ])('has a roof outline along its walls despite $name', ({ point, isOutdoor }) => {
    expect(
      getCenterLineFootprint(updateRoomAt(project, point, { isOutdoor }), floorId).map(getRegionArea),
    ).toEqual([48]);
  });

  it('has one ceiling height on both sides of a divider', () => {
    const lowered = unwrapProject(updateWall(project, 'wall-3', { height: 2.4 }));
    expect(getCeilingHeightAt(lowered, floorId, EAST_POINT)).toBe(
      getCeilingHeightAt(lowered, floorId, WEST_POINT),
    );
  });

  it('has closed slabs', () => {
    expect(findSolidDefects([...generateSlabSolids(project, floorId)].flat())).toEqual([]);
  });

  it('has one walkable slab that includes a balcony above a porch', () => {
    const regions = getSlabRegions(addPorch(addPorch(buildOpenPlan(2)), UPPER_FLOOR_ID), UPPER_FLOOR_ID);
    expect(regions).toHaveLength(1);
    expect(isPointInAnyRegion(PORCH_POINT, regions)).toBe(true);
  });

  it('has one open edge for each room behind a divider', () => {
    const divided = addDividerPath(project, floorId, [3, 2], [8, 2]);
    expect(getOpenEdges(divided, getRoomAt(divided, WEST_POINT)).map(({ neighbor }) => neighbor)).toEqual([
      getRoomAt(divided, [7, 1]),
      getRoomAt(divided, [7, 5]),
    ]);
  });

  it('snaps a point to the corner of two dividers', () => {
    expect(snapPoint(project, floorId, [4.08, -2.07])).toMatchObject({ kind: 'endpoint', point: [4, -2] });
  });
});
