import { isDeepEqual } from '../../foundation/caches/equality';
import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import type { Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getFloorEnclosures } from './enclosures';
import type { WallSide } from './wallAxis';
import { getWallGraph, type EndCut, type Endpoint, type WallBody } from './wallGraph';
import { getOutlineBetween } from './wallOutline';
import { createSideSpans, findRoomContacts, MIN_EXTERIOR_SPAN_LENGTH, type WallSpan } from './wallSpans';

export type JoinType = 'free' | 'straight' | 'corner' | 'abutment';

/** The distances from a wall's start at which its left face, center line and right face begin or end. */
export interface WallCut extends EndCut {
  joinType: JoinType;
}

/** The derived geometry of one wall. It keeps its identity through edits that do not affect it. */
export interface WallGeometry {
  wall: Wall;
  length: number;
  direction: Point;
  /** The counter-clockwise plan polygon with joined ends. */
  outline: Point[];
  startCut: WallCut;
  endCut: WallCut;
  left: WallSpan[];
  right: WallSpan[];
  /** True if any span is exterior. */
  isExterior: boolean;
  /** The outer side of a facade; null for a partition or a freestanding wall. */
  exteriorSide: WallSide | null;
}

export interface FloorWalls {
  /** In the order of the project's walls and of the wall graph's bodies. */
  walls: WallGeometry[];
  wallsById: Map<string, WallGeometry>;
}

function getJoinType({ continuation, abuttedBody, junction, hosts }: Endpoint): JoinType {
  if (continuation) return 'straight';
  if (abuttedBody || hosts.length > 0) return 'abutment';
  return junction.length > 1 ? 'corner' : 'free';
}

function getExteriorLength(spans: WallSpan[]): number {
  return sumBy(spans, (span) => (span.isExterior ? span.end - span.start : 0));
}

function createWallGeometry(body: WallBody, left: WallSpan[], right: WallSpan[]): WallGeometry {
  const { wall, length, direction, endpoints } = body;
  const start = endpoints[0];
  const end = endpoints[1];
  const leftLength = getExteriorLength(left);
  const rightLength = getExteriorLength(right);
  const outerSide = leftLength > rightLength ? 'left' : 'right';
  const isFacade =
    Math.abs(leftLength - rightLength) > Math.min(MIN_EXTERIOR_SPAN_LENGTH, length / 2) + TOLERANCE;
  return {
    wall,
    length,
    direction,
    outline: getOutlineBetween(endpoints),
    startCut: { left: start.left, center: start.center, right: start.right, joinType: getJoinType(start) },
    endCut: {
      left: length - end.right,
      center: length - end.center,
      right: length - end.left,
      joinType: getJoinType(end),
    },
    left,
    right,
    isExterior: leftLength + rightLength > 0,
    exteriorSide: isFacade ? outerSide : null,
  };
}

function areCutsEqual(a: WallCut, b: WallCut): boolean {
  return a.left === b.left && a.center === b.center && a.right === b.right && a.joinType === b.joinType;
}

function areIntervalsEqual(a: Interval[], b: Interval[]): boolean {
  return (
    a.length === b.length &&
    a.every(({ start, end }, index) => start === b[index].start && end === b[index].end)
  );
}

function areSpansEqual(a: WallSpan[], b: WallSpan[]): boolean {
  return (
    a.length === b.length &&
    a.every(
      (
        { end, roomId, roomIntervals, isExterior, finishId, isRotated, floorLevel, wainscot, skirting },
        index,
      ) => {
        const other = b[index];
        return (
          end === other.end &&
          roomId === other.roomId &&
          isExterior === other.isExterior &&
          finishId === other.finishId &&
          isRotated === other.isRotated &&
          floorLevel === other.floorLevel &&
          areIntervalsEqual(roomIntervals, other.roomIntervals) &&
          isDeepEqual(wainscot, other.wainscot) &&
          isDeepEqual(skirting, other.skirting)
        );
      },
    )
  );
}

const latestGeometries = new WeakMap<Wall, WallGeometry>();

/** Returns the previous geometry of the same wall if it is equal, so that caches keyed by it stay valid. */
function internGeometry(geometry: WallGeometry): WallGeometry {
  const previous = latestGeometries.get(geometry.wall);
  const isUnchanged =
    previous &&
    areCutsEqual(previous.startCut, geometry.startCut) &&
    areCutsEqual(previous.endCut, geometry.endCut) &&
    areSpansEqual(previous.left, geometry.left) &&
    areSpansEqual(previous.right, geometry.right);
  if (isUnchanged) return previous;
  latestGeometries.set(geometry.wall, geometry);
  return geometry;
}

const computeFloorWalls = memoizeByFloor(
  (floorWalls: Wall[], rooms: Room[], unenclosedRooms: Room[]): FloorWalls => {
    const graph = getWallGraph(floorWalls);
    const contactsByBody = findRoomContacts(graph, rooms, unenclosedRooms);
    const wallsById = new Map<string, WallGeometry>();
    const walls = graph.bodies.map((body) => {
      const contacts = contactsByBody.get(body) ?? [];
      const left = createSideSpans(graph, body, 'left', contacts);
      const right = createSideSpans(graph, body, 'right', contacts);
      return internGeometry(createWallGeometry(body, left, right));
    });
    walls.forEach((geometry) => wallsById.set(geometry.wall.id, geometry));
    return { walls, wallsById };
  },
  (walls) => walls[0]?.floorId,
);

export function getFloorWalls(project: Project, floorId: string): FloorWalls {
  return computeFloorWalls(
    getFloorEntities(project.walls, floorId),
    getFloorEntities(project.rooms, floorId),
    getFloorEnclosures(project, floorId).unenclosedRooms,
  );
}

export function findWallGeometry(project: Project, wallId: string): WallGeometry | undefined {
  const wall = findEntity(project, 'walls', wallId);
  return wall && getFloorWalls(project, wall.floorId).wallsById.get(wallId);
}
