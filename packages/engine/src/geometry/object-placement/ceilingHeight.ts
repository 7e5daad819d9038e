import { memoizeByFloor, memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBounds } from '../../foundation/math/bounds';
import type { Point, Region } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { isPointInAnyRegion, isPointInRegion } from '../../foundation/math/polygon';
import { findFloorAbove, getFloor } from '../../model/queries/floorQueries';
import { SLAB_THICKNESS, type Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getFloorFootprint, getFloorGeometry, type FloorGeometry } from '../floors/floorGeometry';
import { getWallPoint } from '../walls/wallAxis';
import type { WallGeometry } from '../walls/wallGeometry';

interface RoomCeiling {
  room: Room;
  elevation: number;
}

/** Lower walls, such as counters, parapets and an attic's knee walls, carry no ceiling. */
const MIN_BEARING_WALL_HEIGHT = 2;
/** Keeps a ceiling clear of a flat roof's underside in a 16-bit depth buffer. */
const CEILING_DROP = 0.03;

const NO_REGIONS: Region[] = [];

function getBearingHeightsByRoomId(walls: WallGeometry[]): Map<string | null, number> {
  const heightsByRoomId = new Map<string | null, number>();
  for (const { wall, left, right } of walls) {
    if (wall.height < MIN_BEARING_WALL_HEIGHT) continue;
    for (const { roomId } of left.concat(right)) {
      heightsByRoomId.set(roomId, Math.min(wall.height, heightsByRoomId.get(roomId) ?? Infinity));
    }
  }
  return heightsByRoomId;
}

function getSlabRegionsAbove(project: Project, floorId: string): Region[] {
  const floorAbove = findFloorAbove(project, floorId);
  return floorAbove ? getFloorFootprint(project, floorAbove.id) : NO_REGIONS;
}

const computeRoomCeilings = memoizeByReference(
  ({ walls, rooms }: FloorGeometry, floor: Floor, slabRegions: Region[]): RoomCeiling[] => {
    const isUnderSlab = ({ wall, length }: WallGeometry): boolean =>
      slabRegions.some((region) => isPointInRegion(getWallPoint(wall, length / 2), region));
    const uncoveredWallHeights = getBearingHeightsByRoomId(walls.filter((wall) => !isUnderSlab(wall)));
    const wallHeights = getBearingHeightsByRoomId(walls);
    return rooms.flatMap(({ room }) => {
      const height = uncoveredWallHeights.get(room.id) ?? wallHeights.get(room.id);
      return room.isOutdoor || height === undefined
        ? []
        : [{ room, elevation: floor.elevation + height - CEILING_DROP }];
    });
  },
);

/**
 * Returns the ceiling of each indoor room, which rests on the room's lowest bearing wall. A wall under the floor
 * above, such as the front of a mezzanine, counts only if the room has no other.
 */
export function getRoomCeilings(project: Project, floor: Floor): RoomCeiling[] {
  return computeRoomCeilings(
    getFloorGeometry(project, floor.id),
    floor,
    getSlabRegionsAbove(project, floor.id),
  );
}

/** Collects once what `getCeilingHeightAt` needs, because an edit to a wall queries it for every lamp. */
const getOverheadSurfaces = memoizeByFloor(
  (project: Project, floorId: string) => {
    const floor = getFloor(project, floorId);
    return {
      floor,
      floorAbove: findFloorAbove(project, floorId),
      slabRegions: getSlabRegionsAbove(project, floorId),
      findCeilingsNear: createPointLookup(getRoomCeilings(project, floor), ({ room }) =>
        getBounds(room.polygon),
      ),
    };
  },
  (_, floorId) => floorId,
);

/** Returns the height above a floor of the slab or ceiling over `point`, or the floor's height if there is none. */
export function getCeilingHeightAt(project: Project, floorId: string, point: Point): number {
  const { floor, floorAbove, slabRegions, findCeilingsNear } = getOverheadSurfaces(project, floorId);
  if (floorAbove && isPointInAnyRegion(point, slabRegions))
    return floorAbove.elevation - SLAB_THICKNESS - floor.elevation;
  const ceiling = findCeilingsNear(point).find(({ room }) => isPointInRegion(point, room));
  return ceiling ? ceiling.elevation - floor.elevation : floor.height;
}
