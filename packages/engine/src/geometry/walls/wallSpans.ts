import { getIntervalLength, subtractIntervals, type Interval } from '../../foundation/math/interval';
import { getRegionRings, isPointInPolygon } from '../../foundation/math/polygon';
import { interpolateValue, TOLERANCE } from '../../foundation/math/scalar';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { WallBand } from '../../model/schemas/finishSchemas';
import { DEFAULT_WALL_PAINT_ID, type Room } from '../../model/schemas/roomSchema';
import { EXPOSED_FINISH_ID, type Wall } from '../../model/schemas/wallSchema';
import { getWallUnion } from './detectRooms';
import { findFaceFinish } from './faceFinishes';
import { getPiers, hasPiers } from './piers';
import {
  getSideSign,
  getWallPoint,
  getWallSegment,
  getWallStart,
  toWallCoordinates,
  type WallSide,
} from './wallAxis';
import { projectOnAxis } from './dividerGeometry';
import { findFaceContacts } from './wallFaces';
import { searchWallBodies, type WallBody, type WallGraph } from './wallGraph';
import { getOutlineBetween } from './wallOutline';

/** The part of a wall side that faces one room or no room. The spans of a side cover its center line. */
export interface WallSpan {
  /** Distance from the wall's start. */
  start: number;
  end: number;
  roomId: string | null;
  /** The parts of the span at which its room touches the face. */
  roomIntervals: Interval[];
  /** True if the span faces the outside, an outdoor room or a room that is open to the outside. */
  isExterior: boolean;
  /** The level of the room's floor, at which the wainscot and the skirting start. */
  floorLevel: number;
  /** The paint or cladding, or null where the wall's own material is exposed. */
  finishId: string | null;
  /** True if the boards or tiles of the finish and of the wainscot are turned by 90°. */
  isRotated: boolean;
  wainscot: WallBand | null;
  skirting: WallBand | null;
}

interface RoomContact {
  side: WallSide;
  start: number;
  end: number;
  room: Room;
  isExterior: boolean;
}

/** A shorter part of a side that touches no room belongs to the adjacent spans. */
export const MIN_EXTERIOR_SPAN_LENGTH = 0.25 - TOLERANCE / 3;
/** A shaft is an enclosure that is too small to be a room. */
const MAX_SHAFT_LENGTH = 1.5 - TOLERANCE / 3;
const COVERAGE_SAMPLE_RATIOS = [0.1, 0.5, 0.9];
const COVERAGE_SAMPLE_OFFSET = 0.005;

/** Returns the parts of each wall's faces that lie on the edges of `rooms`. */
export function findRoomContacts(
  graph: WallGraph,
  rooms: readonly Room[],
  unenclosedRooms: readonly Room[],
): Map<WallBody, RoomContact[]> {
  const contactsByBody = new Map<WallBody, RoomContact[]>();
  graph.bodies.forEach((body) => contactsByBody.set(body, []));
  rooms.forEach((room) => {
    const isExterior = room.isOutdoor || unenclosedRooms.includes(room);
    getRegionRings(room).forEach((ring) =>
      findFaceContacts(graph, ring).forEach(({ body, side, start, end }) =>
        contactsByBody.get(body)?.push({ side, start, end, room, isExterior }),
      ),
    );
  });
  return contactsByBody;
}

/** A face takes its own finish, or else that of the wall's side, or else that of its room. A void takes none. */
function createSpan(
  wall: Wall,
  side: WallSide,
  start: number,
  end: number,
  contact: RoomContact | null,
): WallSpan {
  const room = contact?.room;
  const roomIntervals = contact ? [{ start: contact.start, end: contact.end }] : [];
  const face = room?.faceFinishes && findFaceFinish(room.faceFinishes, { ...roomIntervals[0], wall, side });
  const sideFinishId = side === 'left' ? wall.leftFinishId : wall.rightFinishId;
  const finishId = face?.finishId ?? sideFinishId ?? room?.wallPaintId ?? DEFAULT_WALL_PAINT_ID;
  const wainscot = face?.wainscot === undefined ? room?.wainscot : face.wainscot;
  const isVoid = room?.isVoid === true;
  const hasFlooring = !isVoid && !room?.isOpenToBelow;
  return {
    start,
    end,
    roomId: room?.id ?? null,
    roomIntervals,
    isExterior: contact?.isExterior ?? true,
    finishId: isVoid || finishId === EXPOSED_FINISH_ID ? null : finishId,
    isRotated: face?.isRotated ?? room?.isWallFinishRotated ?? false,
    floorLevel: getRoomLevel(room),
    wainscot: hasFlooring ? (wainscot ?? null) : null,
    skirting: hasFlooring ? (room?.skirting ?? null) : null,
  };
}

/** Returns true if a part of a face that touches no room is neither inside other walls nor in a shaft. */
function isOutdoors(graph: WallGraph, body: WallBody, side: WallSide, start: number, end: number): boolean {
  const leftOffset = (body.halfThickness + COVERAGE_SAMPLE_OFFSET) * getSideSign(side);
  return COVERAGE_SAMPLE_RATIOS.some((ratio) => {
    const point = getWallPoint(body.wall, interpolateValue(start, end, ratio), leftOffset);
    const coveringPolygons =
      end - start < MAX_SHAFT_LENGTH
        ? getWallUnion(graph.walls).footprint.map((region) => region.polygon)
        : searchWallBodies(graph, point, 0).map((other) => getOutlineBetween(other.endpoints));
    return !coveringPolygons.some((polygon) => isPointInPolygon(point, polygon));
  });
}

function isExteriorGap(
  graph: WallGraph,
  body: WallBody,
  side: WallSide,
  start: number,
  end: number,
): boolean {
  return end - start >= MIN_EXTERIOR_SPAN_LENGTH && isOutdoors(graph, body, side, start, end);
}

/** Returns the middle of the `gap` between two rooms along a face, without the piers in their corners. */
function getPartitionCenter(graph: WallGraph, body: WallBody, side: WallSide, gap: Interval): number {
  const pierIntervals = (hasPiers(graph) ? getPiers(graph, body) : [])
    .filter((pier) => toWallCoordinates(body.wall, getWallStart(pier))[1] * getSideSign(side) > 0)
    .map((pier) => projectOnAxis(body.wall, getWallSegment(pier)));
  const { start, end } =
    subtractIntervals(gap, pierIntervals).find((part) => getIntervalLength(part) > TOLERANCE) ?? gap;
  return (start + end) / 2;
}

/** Divides one side of `body` among the rooms in `contacts`. Two rooms meet at the middle of their partition. */
export function createSideSpans(
  graph: WallGraph,
  body: WallBody,
  side: WallSide,
  contacts: RoomContact[],
): WallSpan[] {
  const { wall, length } = body;
  const sideContacts = contacts.filter((contact) => contact.side === side);
  if (sideContacts.length === 0) {
    return [
      { ...createSpan(wall, side, 0, length, null), isExterior: isOutdoors(graph, body, side, 0, length) },
    ];
  }

  const spans: WallSpan[] = [];
  let previousEnd = 0;
  sideContacts
    .sort((a, b) => a.start - b.start)
    .forEach((contact) => {
      const { start, end, room } = contact;
      const previousSpan: WallSpan | undefined = spans[spans.length - 1];
      if (isExteriorGap(graph, body, side, previousEnd, start)) {
        spans.push(
          createSpan(wall, side, previousEnd, start, null),
          createSpan(wall, side, start, end, contact),
        );
      } else if (!previousSpan) {
        spans.push(createSpan(wall, side, 0, end, contact));
      } else if (previousSpan.roomId === room.id) {
        // The longest contact decides the finish.
        const { roomIntervals } = previousSpan;
        const isLongest = roomIntervals.every(
          (interval) => getIntervalLength(interval) < end - start - TOLERANCE,
        );
        spans[spans.length - 1] = {
          ...(isLongest ? createSpan(wall, side, previousSpan.start, end, contact) : previousSpan),
          end,
          roomIntervals: [...roomIntervals, { start, end }],
        };
      } else {
        previousSpan.end = getPartitionCenter(graph, body, side, { start: previousEnd, end: start });
        spans.push(createSpan(wall, side, previousSpan.end, end, contact));
      }
      previousEnd = end;
    });
  if (isExteriorGap(graph, body, side, previousEnd, length))
    spans.push(createSpan(wall, side, previousEnd, length, null));
  spans[spans.length - 1].end = length;
  return spans;
}

/** Returns the span at `distance` from the wall's start, or the nearest one beyond the wall's ends. */
export function getSpanAt(spans: readonly WallSpan[], distance: number): WallSpan {
  return spans.find((span) => distance < span.end) ?? spans[spans.length - 1];
}
