import { catalogItems } from '@atrio/catalog';

import { getSolidVolume } from '@test/assertions/solids';
import { buildGalleryHouse, getAtticId, getAtticRoom, getAtticWall } from '@test/builders/attics';
import { GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { deleteFloor } from '../../commands/floors/floorCommands';
import { addObject } from '../../commands/objects/objectCommands';
import { updateRoom } from '../../commands/rooms/roomCommands';
import { addStair } from '../../commands/stairs/stairCommands';
import { moveWall } from '../../commands/walls/wallMoveCommands';
import { computeBom } from '../../features/budget/computeBom';
import { isPointInRegion } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import { getFloorSolids } from '../building/floorSolids';
import { getObjectSize } from '../objects/objectGeometry';
import { getPlanLength } from '../railings/railingSegments';
import { getFloorSurfaces } from '../slabs/slabRegions';
import { getRoomRailings } from './roomRailings';

describe('a room that is open to below', () => {
  const house = buildGalleryHouse();
  const floorId = getAtticId(house);
  const room = getAtticRoom(house);
  const getRailingLength = (project: Project): number =>
    sumBy(
      getRoomRailings(project, floorId).flatMap(({ segments }) => segments),
      getPlanLength,
    );
  const findQuantity = (itemId: string): number | undefined =>
    computeBom(house).find(({ key }) => key.includes(itemId))?.quantity;

  it('has no slab', () => {
    expect(
      getFloorSolids(house, floorId).filter(
        ({ elementId, layer }) => elementId === room.id && layer === 'slabs',
      ),
    ).toEqual([]);
  });

  it('has no surface to stand on', () => {
    expect(getFloorSurfaces(house, floorId).filter(({ region }) => isPointInRegion([2, 4], region))).toEqual(
      [],
    );
  });

  it('keeps a slab where it overhangs the floor below', () => {
    const project = unwrapProject(moveWall(house, getAtticWall(house, [0, 4]).id, [-1, 0]));
    const slabs = getFloorSolids(project, floorId).filter(
      ({ elementId, layer }) => elementId === room.id && layer === 'slabs',
    );
    expect(sumBy(slabs, getSolidVolume)).toBeCloseTo(0.8 * 7.8 * 0.2, 6);
  });

  it('has no flooring', () => {
    expect(findQuantity('oak-boards')).toBeCloseTo((9.8 + 3.9) * 7.8, 2);
  });

  it('has a priced guard along its divider only', () => {
    expect(findQuantity('handrail-balusters')).toBeCloseTo(7.8, 2);
  });

  it('has no guard if its railing is none', () => {
    expect(getRailingLength(unwrapProject(updateRoom(house, room.id, { railing: 'none' })))).toBe(0);
  });

  it.each([1.8, 2.5])('leaves the guard open for a stair that starts at x = %d', (x) => {
    const project = unwrapProject(
      addStair(house, {
        floorId: GROUND_FLOOR_ID,
        shape: 'straight',
        x,
        y: 4,
        width: 1,
        tread: 0.28,
        rotation: -90,
      }),
    );
    expect(getRailingLength(project)).toBeCloseTo(6.8, 1);
  });

  it('lets a lamp of the room below hang from the roof', () => {
    const { id: catalogId } = catalogItems.find(({ mounting }) => mounting.type === 'ceiling')!;
    const [lamp] = unwrapProject(
      addObject(house, { floorId: GROUND_FLOOR_ID, catalogId, x: 2, y: 3 }),
    ).objects;
    expect(lamp.z + getObjectSize(lamp).height).toBeCloseTo(2.7 + 4, 3);
  });

  it('gets its slab back when the floor below is deleted', () => {
    expect(getAtticRoom(unwrapProject(deleteFloor(house, GROUND_FLOOR_ID))).isOpenToBelow).toBe(false);
  });
});
