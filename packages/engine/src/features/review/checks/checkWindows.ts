import type { Region } from '../../../foundation/math/point';
import { groupItems } from '../../../foundation/math/collections';
import { getIntervalLength, intersectIntervals } from '../../../foundation/math/interval';
import { getFloorGeometry, type RoomGeometry } from '../../../geometry/floors/floorGeometry';
import { isGlazedDoor } from '../../../geometry/openings/glazedDoor';
import {
  getOpeningCenter,
  getOpeningInterval,
  getWallOpenings,
} from '../../../geometry/openings/openingQueries';
import { getLitRooms } from '../../../geometry/roof-openings/roofOpeningQueries';
import { getRoofCuts } from '../../../geometry/roofs/placedRoof';
import { doRegionsOverlap } from '../../../geometry/roofs/regionCleanup';
import { findEnclosure, getFloorEnclosures } from '../../../geometry/walls/enclosures';
import { getWallPoint } from '../../../geometry/walls/wallAxis';
import type { WallGeometry } from '../../../geometry/walls/wallGeometry';
import type { WallSpan } from '../../../geometry/walls/wallSpans';
import { getFloorEntities } from '../../../model/queries/entities';
import { findFloorAbove } from '../../../model/queries/floorQueries';
import { isHabitable } from '../../../model/queries/roomUsage';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import type { Wall } from '../../../model/schemas/wallSchema';
import { findBuriedSide } from '../buriedDoors';
import { createIssue, type ReviewIssue } from '../reviewIssue';

interface Glazing {
  opening: Opening;
  wall: Wall;
  spans: WallSpan[];
  isBuried: boolean;
}

/** A window that spans a partition lights each room that has this much of its width. */
const MIN_GLAZED_WIDTH = 0.3;

/** Returns the spans on both sides of a window or a glazed door. */
function getGlazedSpans({ left, right }: WallGeometry, opening: Opening): WallSpan[] {
  return [...left, ...right].filter(
    (span) =>
      getIntervalLength(intersectIntervals(span, getOpeningInterval(opening))) >=
      Math.min(MIN_GLAZED_WIDTH, opening.width / 2),
  );
}

function hasExteriorWall(walls: readonly WallGeometry[], { room }: RoomGeometry): boolean {
  return walls.some(
    ({ isExterior, left, right }) =>
      isExterior && [...left, ...right].some((span) => span.roomId === room.id),
  );
}

function getGlazings(project: Project, floorId: string): Glazing[] {
  return getFloorGeometry(project, floorId).walls.flatMap((geometry) =>
    getWallOpenings(project, geometry.wall.id)
      .filter((opening) => opening.kind === 'window' || isGlazedDoor(opening))
      .map((opening) => ({
        opening,
        wall: geometry.wall,
        spans: getGlazedSpans(geometry, opening),
        isBuried: geometry.isExterior && findBuriedSide(project, opening, opening.height) !== undefined,
      })),
  );
}

/** Returns the rooms on the floor above that are open to below and have daylight. */
function getLitVoidsAbove(project: Project, floorId: string): Room[] {
  const floorAbove = findFloorAbove(project, floorId);
  if (!floorAbove) return [];
  const openRooms = getFloorEntities(project.rooms, floorAbove.id).filter((room) => room.isOpenToBelow);
  if (openRooms.length === 0) return [];
  const litEnclosures = getLitEnclosures(project, floorAbove.id, getGlazings(project, floorAbove.id));
  return openRooms.filter((room) => litEnclosures.has(findEnclosure(project, room)));
}

function getLitEnclosures(project: Project, floorId: string, glazings: Glazing[]): Set<Region | undefined> {
  const litVoids = getLitVoidsAbove(project, floorId);
  const { enclosuresByRoomId } = getFloorEnclosures(project, floorId);
  const daylightRoomIds = [
    ...glazings
      .filter(({ spans, isBuried }) => spans.some((span) => span.isExterior) && !isBuried)
      .flatMap(({ spans }) => spans.map((span) => span.roomId)),
    ...getRoofCuts(project, floorId).flatMap((cut) => getLitRooms(project, cut).map(({ id }) => id)),
    ...getFloorEntities(project.rooms, floorId)
      .filter((room) => room.isOutdoor || litVoids.some((litVoid) => doRegionsOverlap([room], [litVoid])))
      .map(({ id }) => id),
  ];
  return new Set(daylightRoomIds.map((roomId) => enclosuresByRoomId.get(roomId)));
}

/**
 * Reports the habitable rooms that have no window or glazed door to the open air, once for each open plan,
 * and the windows of other rooms that are wholly below the ground.
 */
export function checkWindows(project: Project, floorId: string): ReviewIssue[] {
  const { walls, rooms } = getFloorGeometry(project, floorId);
  const glazings = getGlazings(project, floorId);
  const { enclosuresByRoomId } = getFloorEnclosures(project, floorId);
  const litEnclosures = getLitEnclosures(project, floorId, glazings);
  const roomIdsWithWindows = new Set(
    glazings
      .filter(({ opening }) => opening.kind === 'window')
      .flatMap(({ spans }) => spans.map((span) => span.roomId)),
  );
  const darkRooms = rooms.filter(({ room }) => {
    const enclosure = enclosuresByRoomId.get(room.id);
    return enclosure && !litEnclosures.has(enclosure) && isHabitable(room);
  });
  const darkRoomIds = new Set<string | null>(darkRooms.map(({ room }) => room.id));
  const windowIssues = glazings
    .filter(
      ({ opening, spans, isBuried }) =>
        isBuried && opening.kind === 'window' && !spans.some(({ roomId }) => darkRoomIds.has(roomId)),
    )
    .map(({ opening, wall }) =>
      createIssue('buriedWindow', {
        elementId: opening.id,
        floorId,
        position: getWallPoint(wall, getOpeningCenter(opening)),
      }),
    );
  const roomIssues = [...groupItems(darkRooms, ({ room }) => enclosuresByRoomId.get(room.id)).values()]
    .map((group) => group.find((room) => group.length === 1 || hasExteriorWall(walls, room)) ?? group[0])
    .map(({ room, labelPosition: position }) =>
      createIssue('missingWindow', {
        elementId: room.id,
        floorId,
        position,
        messageKey: roomIdsWithWindows.has(room.id) ? 'roomWithoutDaylight' : 'missingWindow',
      }),
    );
  return [...roomIssues, ...windowIssues];
}
