import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { subtractShapes } from '../../foundation/math/clipping';
import type { Region } from '../../foundation/math/point';
import { getOutlineDistance, getRegionArea, getRegionRings } from '../../foundation/math/polygon';
import { getRegionEdges, removeSlivers } from '../../foundation/math/regionEdges';
import { sumBy } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import { interpolatePoint } from '../../foundation/math/vector';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { MIN_HEADROOM } from '../railings/railing';
import { getLowestRoofBase, getRegionsBelowHeight, getRoofUndersides } from './roofUndersides';

/** Floor area counts as usable where the roof is at least this high. */
export const MIN_USABLE_HEADROOM = 1.5;
const HEADROOM_LINE_HEIGHTS = [MIN_USABLE_HEADROOM, MIN_HEADROOM];
const MIN_REGION_WIDTH = 0.01;

/** A line in a room along which the roof is `headroom` above its floor. The higher side is to the left. */
export interface HeadroomLine {
  headroom: number;
  segment: Segment;
}

const subtractLowRegions = memoizeByReference((room: Room, lowRegions: Region[]): Region[] =>
  removeSlivers(subtractShapes([room], lowRegions), MIN_REGION_WIDTH),
);

/** Returns the parts of `room` over which no roof is lower than `height` above the floor's elevation. */
export function getRegionsClearOfRoof(project: Project, room: Room, height: number): Region[] {
  if (height <= getLowestRoofBase(project, room.floorId)) return [room];
  return subtractLowRegions(room, getRegionsBelowHeight(getRoofUndersides(project, room.floorId), height));
}

/** Returns the area of `room` in m² that has at least `headroom` under the roof. */
export function getHeadroomArea(
  project: Project,
  room: Room,
  headroom: number = MIN_USABLE_HEADROOM,
): number {
  return sumBy(getRegionsClearOfRoof(project, room, getRoomLevel(room) + headroom), getRegionArea);
}

/** Returns true if a part of `room` has less than `MIN_USABLE_HEADROOM`. */
export function hasLowHeadroom(project: Project, room: Room): boolean {
  return getRegionArea(room) - getHeadroomArea(project, room) > MIN_REGION_WIDTH;
}

export function getHeadroomLines(project: Project, room: Room): HeadroomLine[] {
  const isInterior = (segment: Segment): boolean =>
    getRegionRings(room).every(
      (ring) => getOutlineDistance(interpolatePoint(...segment, 0.5), ring) > MIN_REGION_WIDTH,
    );
  return HEADROOM_LINE_HEIGHTS.flatMap((headroom) =>
    getRegionsClearOfRoof(project, room, getRoomLevel(room) + headroom)
      .filter((region) => region !== room)
      .flatMap(getRegionEdges)
      .filter(isInterior)
      .map((segment) => ({ headroom, segment })),
  );
}
