import RBush from 'rbush';

import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import { getBounds } from '../../foundation/math/bounds';
import { unionShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import type { Bounds, Point, Region } from '../../foundation/math/point';
import {
  getPolygonArea,
  getRegionArea,
  getRegionRings,
  isPointInPolygon,
  removeCollinearPoints,
} from '../../foundation/math/polygon';
import { offsetRingEdges } from '../../foundation/math/ringOffset';
import { roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { roundPoint } from '../../foundation/math/vector';
import type { Wall } from '../../model/schemas/wallSchema';
import { findOutsideRegions, splitRegion } from './dividerGeometry';
import { COLLINEAR_TOLERANCE, connectEdges, getLongEdges } from './ringCorners';
import type { WallAxis } from './wallAxis';
import { getWallGraph } from './wallGraph';
import { getMergedOutlines } from './wallOutline';

interface DetectedRoom extends Region {
  area: number;
}

export interface WallUnion {
  /** The joined bodies of the walls, without gaps for openings. */
  wallRegions: Region[];
  rooms: DetectedRoom[];
  /** The outer faces of each group of walls that encloses a room. */
  footprint: Region[];
}

/** Just under 0.25 m², so that rounding does not decide on a square of 0.5 m. */
const MIN_ROOM_AREA = 0.2497;
/** Outlines grow by this distance before the union, so that bodies within TOLERANCE of each other overlap. */
const OVERLAP_MARGIN = 0.6 * TOLERANCE;

/** Replaces each run of very short edges with the intersection of the edges around it. */
function collapseShortEdges(ring: Point[]): Point[] {
  const edges = getLongEdges(ring);
  return edges.length === ring.length ? ring : connectEdges(edges);
}

function removeMargin(ring: Point[]): Point[] {
  const corners = removeCollinearPoints(ring, COLLINEAR_TOLERANCE);
  if (corners.length < 3) return [];
  return collapseShortEdges(offsetRingEdges(corners, () => -OVERLAP_MARGIN)).map(roundPoint);
}

/** Reverses `ring` and starts it at its south-west vertex, so that equal rooms have equal arrays. */
function toRoomRing(ring: Point[]): Point[] {
  const startIndex = ring.indexOf(findMinimum(ring, (point) => point[0] + point[1]) ?? ring[0]);
  return ring.map((_, index) => ring[(startIndex - index + ring.length) % ring.length]);
}

function unionWallBodies(walls: readonly Wall[]): Region[] {
  const outlines = getMergedOutlines(getWallGraph(walls).bodies);
  return unionShapes(outlines.map((outline) => offsetRingEdges(outline, () => OVERLAP_MARGIN)))
    .map(({ polygon, holes }) => ({
      polygon: removeMargin(polygon),
      holes: holes.map(removeMargin).filter((hole) => hole.length >= 3),
    }))
    .filter(({ polygon }) => polygon.length >= 3);
}

/** Cuts each of the `wallRegions` out of the innermost enclosure around it. Returns those in no enclosure. */
function subtractNestedRegions(enclosures: DetectedRoom[], wallRegions: Region[]): Region[] {
  if (wallRegions.length === 1) return wallRegions;
  const index = new RBush<Bounds & { enclosure: DetectedRoom; grossArea: number }>().load(
    enclosures.map((enclosure) => ({
      ...getBounds(enclosure.polygon),
      enclosure,
      grossArea: enclosure.area,
    })),
  );
  return wallRegions.filter(({ polygon }) => {
    const area = getPolygonArea(polygon);
    const candidates = index
      .search(getBounds([polygon[0]]))
      .filter(
        ({ enclosure, grossArea }) => grossArea > area && isPointInPolygon(polygon[0], enclosure.polygon),
      );
    const parent = findMinimum(candidates, ({ grossArea }) => grossArea)?.enclosure;
    if (!parent) return true;
    parent.holes.push(toRoomRing(polygon));
    parent.area = roundCoordinate(parent.area - area);
    return false;
  });
}

export const getWallUnion = memoizeByFloor(
  (walls: readonly Wall[]): WallUnion => {
    const wallRegions = unionWallBodies(walls);
    const enclosures = wallRegions
      .flatMap((region) => region.holes)
      .map((hole): DetectedRoom => ({
        polygon: toRoomRing(hole),
        holes: [],
        area: roundCoordinate(getPolygonArea(hole)),
      }));
    const footprint = subtractNestedRegions(enclosures, wallRegions)
      .filter(({ holes }) => holes.some((hole) => getPolygonArea(hole) >= MIN_ROOM_AREA))
      .map(({ polygon }) => ({ polygon, holes: [] }));
    return { wallRegions, rooms: enclosures.filter(({ area }) => area >= MIN_ROOM_AREA), footprint };
  },
  (walls) => walls[0]?.floorId,
);

function toDetectedRoom(region: Region): DetectedRoom {
  const [polygon, ...holes] = getRegionRings(region).map((ring) => toRoomRing([...ring].reverse()));
  return { polygon, holes, area: roundCoordinate(getRegionArea(region)) };
}

/** Returns the regions that the `walls` and `dividers` of one floor enclose, along the inner faces of the walls. */
export function detectRooms(walls: readonly Wall[], dividers: readonly WallAxis[] = []): DetectedRoom[] {
  const { rooms, wallRegions } = getWallUnion(walls);
  if (dividers.length === 0) return rooms;
  return [
    ...rooms.flatMap((room) => splitRegion(room, dividers)?.map(toDetectedRoom) ?? room),
    ...findOutsideRegions(wallRegions, dividers).map(toDetectedRoom),
  ].filter(({ area }) => area >= MIN_ROOM_AREA);
}
