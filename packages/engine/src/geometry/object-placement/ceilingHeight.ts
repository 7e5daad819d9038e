import { memoizeByFloor, memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBounds } from '../../foundation/math/bounds';
import type { Point, Region } from '../../foundation/math/point';
import { createPointLookup } from '../../foundation/math/pointLookup';
import { isPointInAnyRegion, isPointInRegion } from '../../foundation/math/polygon';
import { findFloorAbove, getFloor, isAttic } from '../../model/queries/floorQueries';
import { type Floor, SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getFloorExtent } from '../floors/floorExtent';
import { getFloorGeometry, type FloorGeometry } from '../floors/floorGeometry';
import { getLowestRoofBase, getRoofHeightAt } from '../headroom/roofUndersides';
import { getLevelAt, getSlabBottom } from '../rooms/roomLevels';
import { findRoomAt } from '../rooms/roomQueries';
import { getFloorEnclosures, type FloorEnclosures } from '../walls/enclosures';
import { getWallPoint } from '../walls/wallAxis';
import type { WallGeometry } from '../walls/wallGeometry';
import { getRoofCuts } from '../roofs/placedRoof';
import { findCarryingRoof } from './roofMounting';

interface RoomCeiling {
  room: Room;
  elevation: number;
}

/** Lower walls, such as counters, parapets and an attic's knee walls, carry no ceiling. */
const MIN_BEARING_WALL_HEIGHT = 2;
/** Keeps a ceiling clear of a flat roof's underside in a 16-bit depth buffer. */
const CEILING_DROP = 0.03;

const NO_REGIONS: Region[] = [];

/** Identifies one continuous ceiling: that of an enclosure, or that of a room in none. */
type CeilingKey = Region | string | null;

function getCeilingKey({ enclosuresByRoomId }: FloorEnclosures, roomId: string | null): CeilingKey {
  return enclosuresByRoomId.get(roomId) ?? roomId;
}

function getBearingHeights(walls: WallGeometry[], enclosures: FloorEnclosures): Map<CeilingKey, number> {
  const heights = new Map<CeilingKey, number>();
  for (const { wall, left, right } of walls) {
    if (wall.height < MIN_BEARING_WALL_HEIGHT) continue;
    for (const { roomId } of left.concat(right)) {
      const key = getCeilingKey(enclosures, roomId);
      heights.set(key, Math.min(wall.height, heights.get(key) ?? Infinity));
    }
  }
  return heights;
}

function getSlabRegionsAbove(project: Project, floorId: string): Region[] {
  const floorAbove = findFloorAbove(project, floorId);
  return floorAbove ? getFloorExtent(project, floorAbove.id) : NO_REGIONS;
}

/** A room of one story has at most the ceiling height that its floor states, with or without a slab above. */
function getLevelCeilingHeight(floor: Floor, wallHeight: number): number {
  const height = wallHeight - CEILING_DROP;
  return height > floor.height ? height : Math.min(height, floor.height - SLAB_THICKNESS);
}

const computeRoomCeilings = memoizeByReference(
  (
    { walls, rooms }: FloorGeometry,
    enclosures: FloorEnclosures,
    floor: Floor,
    slabRegions: Region[],
  ): RoomCeiling[] => {
    const isUnderSlab = ({ wall, length }: WallGeometry): boolean =>
      slabRegions.some((region) => isPointInRegion(getWallPoint(wall, length / 2), region));
    const uncoveredWalls = walls.filter((wall) => !isUnderSlab(wall));
    const uncoveredWallHeights = getBearingHeights(uncoveredWalls, enclosures);
    const wallHeights = getBearingHeights(walls, enclosures);
    return rooms.flatMap(({ room }) => {
      const key = getCeilingKey(enclosures, room.id);
      const height = uncoveredWallHeights.get(key) ?? wallHeights.get(key);
      return room.isOutdoor || height === undefined
        ? []
        : [{ room, elevation: floor.elevation + getLevelCeilingHeight(floor, height) }];
    });
  },
);

/**
 * Returns the ceiling of each indoor room, which rests on the lowest bearing wall of its enclosure. A wall under
 * the floor above, such as the front of a mezzanine, counts only if the room has no other. An attic has none.
 */
export function getRoomCeilings(project: Project, floor: Floor): RoomCeiling[] {
  if (isAttic(floor)) return [];
  return computeRoomCeilings(
    getFloorGeometry(project, floor.id),
    getFloorEnclosures(project, floor.id),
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
      roofHoles: getRoofCuts(project, floorId).map(({ hole }) => hole),
      findCeilingsNear: createPointLookup(getRoomCeilings(project, floor), ({ room }) =>
        getBounds(room.polygon),
      ),
    };
  },
  (_, floorId) => floorId,
);

/** Returns the height above a floor of the slab, ceiling or roof over `point`, or the floor's height if there is none. */
function getOverheadHeight(project: Project, floorId: string, point: Point): number {
  const { floor, floorAbove, slabRegions, roofHoles, findCeilingsNear } = getOverheadSurfaces(
    project,
    floorId,
  );
  if (floorAbove && isPointInAnyRegion(point, slabRegions)) {
    const roomAbove = findRoomAt(project, floorAbove.id, point);
    const height = roomAbove?.isOpenToBelow
      ? getOverheadHeight(project, floorAbove.id, point)
      : getSlabBottom(roomAbove);
    return floorAbove.elevation + height - floor.elevation;
  }
  if (isPointInAnyRegion(point, roofHoles)) return getRoofHeightAt(project, floorId, point);
  const ceiling = findCeilingsNear(point).find(({ room }) => isPointInRegion(point, room));
  const levelHeight = ceiling ? ceiling.elevation - floor.elevation : floor.height;
  if (!isAttic(floor) && levelHeight <= getLowestRoofBase(project, floorId)) return levelHeight;
  const roofHeight = getRoofHeightAt(project, floorId, point);
  return isAttic(floor) && Number.isFinite(roofHeight) ? roofHeight : Math.min(levelHeight, roofHeight);
}

/** Returns the clear height at `point`, from the floor of the room there to the slab, ceiling or roof over it. */
export function getCeilingHeightAt(project: Project, floorId: string, point: Point): number {
  return getOverheadHeight(project, floorId, point) - getLevelAt(project, floorId, point);
}

/** Returns true if `object` is above the rooms of its floor, as a chimney is. */
export function isAboveRooms(project: Project, object: PlacedObject): boolean {
  if (findCarryingRoof(project, object)) return true;
  const { floorId, x, y, z } = object;
  const floor = getFloor(project, floorId);
  return z >= (isAttic(floor) ? 0 : floor.height) && z >= getOverheadHeight(project, floorId, [x, y]);
}
