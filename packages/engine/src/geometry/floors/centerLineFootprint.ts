import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { applyOffsets, unionShapes } from '../../foundation/math/clipping';
import type { Point, Region } from '../../foundation/math/point';
import { getPolygonArea, removeCollinearPoints } from '../../foundation/math/polygon';
import { offsetRingEdges } from '../../foundation/math/ringOffset';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getFloorEnclosures, type FloorEnclosures } from '../walls/enclosures';
import { findEdgeWalls } from '../walls/wallFaces';
import { getWallGraph, type WallGraph } from '../walls/wallGraph';

/**
 * Gaps up to twice this width, such as the one between two walls that stand side by side, are filled. The value is off the
 * grid, so that rounding never decides a comparison with it.
 */
const CLOSING_RADIUS = 0.2012;
/** A smaller hole, in m², is a shaft or a column. */
const MIN_COURTYARD_AREA = 1;
const COLLINEAR_TOLERANCE = 0.005;

export function expandToCenterLines(graph: WallGraph, ring: Point[]): Point[] {
  const walls = findEdgeWalls(graph, ring);
  return offsetRingEdges(ring, (edgeIndex) => walls[edgeIndex]?.halfThickness ?? 0);
}

function simplifyRing(ring: Point[]): Point[] {
  return removeCollinearPoints(ring, COLLINEAR_TOLERANCE);
}

const computeCenterLineFootprint = memoizeByReference((walls: Wall[], regions: Region[]): Region[] => {
  const graph = getWallGraph(walls);
  const expandedRegions = regions.map(({ polygon, holes }) => ({
    polygon: expandToCenterLines(graph, polygon),
    holes: holes.map((hole) => expandToCenterLines(graph, hole)),
  }));
  return applyOffsets(unionShapes(expandedRegions), [CLOSING_RADIUS, -CLOSING_RADIUS])
    .map(({ polygon, holes }) => ({
      polygon: simplifyRing(polygon),
      holes: holes.map(simplifyRing).filter((hole) => getPolygonArea(hole) >= MIN_COURTYARD_AREA),
    }))
    .filter(({ polygon }) => polygon.length >= 3);
});

const selectRegions = memoizeByReference(
  (
    { enclosuresByRoomId, unenclosedRooms }: FloorEnclosures,
    rooms: Room[],
    includesOutdoorRooms: boolean,
  ): Region[] => {
    const enclosures = rooms
      .filter((room) => includesOutdoorRooms || !room.isOutdoor)
      .flatMap((room) => enclosuresByRoomId.get(room.id) ?? []);
    return internArray([...new Set(enclosures), ...(includesOutdoorRooms ? unenclosedRooms : [])]);
  },
);

/** Returns the enclosures of a floor's indoor rooms, up to the center lines of the walls around them. */
export function getCenterLineFootprint(
  project: Project,
  floorId: string,
  { includesOutdoorRooms = false }: { includesOutdoorRooms?: boolean } = {},
): Region[] {
  const rooms = getFloorEntities(project.rooms, floorId);
  return computeCenterLineFootprint(
    getFloorEntities(project.walls, floorId),
    selectRegions(getFloorEnclosures(project, floorId), rooms, includesOutdoorRooms),
  );
}
