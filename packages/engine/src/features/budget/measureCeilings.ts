import { toDegrees } from '../../foundation/math/scalar';
import { getVectorLength } from '../../foundation/math/vector';
import { getCeilingParts } from '../../geometry/ceilings/ceilingFinishes';
import { getLowestRoofBase } from '../../geometry/headroom/roofUndersides';
import { getRoofCuts } from '../../geometry/roofs/placedRoof';
import { getSlabVoids } from '../../geometry/slabs/slabVoids';
import { getFloorEntities } from '../../model/queries/entities';
import { findFloorAbove, isAttic } from '../../model/queries/floorQueries';
import { type Floor, SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_WALL_PAINT_ID, type Room } from '../../model/schemas/roomSchema';
import { getFinishItem } from './budgetItems';
import { createNetRegionTerms, createRegionTerms, type Measurement, type Term } from './measurement';

function getSlopedCeilingTerms(project: Project, room: Room): Term[] {
  return getCeilingParts(project, room).flatMap(({ region, plane }) => {
    const pitch = toDegrees(Math.atan(getVectorLength(plane.gradient)));
    return createRegionTerms(region).map((term) => ({ ...term, pitch }));
  });
}

export function measureRoomCeilings(project: Project, floor: Floor, rooms: Room[]): Measurement[] {
  const floorAbove = findFloorAbove(project, floor.id);
  const voids = floorAbove
    ? [
        ...getSlabVoids(project, floorAbove.id),
        ...getFloorEntities(project.rooms, floorAbove.id).flatMap((room) =>
          room.isOpenToBelow ? [room.polygon] : [],
        ),
      ]
    : [];
  const isRoofVisible =
    isAttic(floor) ||
    getLowestRoofBase(project, floor.id) < floor.height - SLAB_THICKNESS ||
    getRoofCuts(project, floor.id).length > 0;
  return rooms
    .filter((room) => !room.isVoid && (!room.isOutdoor || room.ceilingMaterialId))
    .map((room) => ({
      groupId: 'ceilings',
      item: getFinishItem(project, room.ceilingMaterialId ?? DEFAULT_WALL_PAINT_ID),
      element: { kind: 'room', id: room.id },
      floorId: floor.id,
      terms:
        isRoofVisible || room.isOutdoor
          ? getSlopedCeilingTerms(project, room)
          : createNetRegionTerms(room, voids),
    }));
}

/** Measures ceilings along their slope. An indoor ceiling without a chosen finish takes white paint. */
export function measureCeilings(project: Project): Measurement[] {
  return project.floors.flatMap((floor) =>
    measureRoomCeilings(project, floor, getFloorEntities(project.rooms, floor.id)),
  );
}
