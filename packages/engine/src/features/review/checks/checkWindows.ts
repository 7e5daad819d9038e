import { groupItems } from '../../../foundation/math/collections';
import { getIntervalLength, intersectIntervals } from '../../../foundation/math/interval';
import { getFloorGeometry, type RoomGeometry } from '../../../geometry/floors/floorGeometry';
import { isGlazedDoor } from '../../../geometry/openings/glazedDoor';
import { getOpeningInterval, getWallOpenings } from '../../../geometry/openings/openingQueries';
import { getFloorEnclosures } from '../../../geometry/walls/enclosures';
import type { WallGeometry } from '../../../geometry/walls/wallGeometry';
import type { WallSpan } from '../../../geometry/walls/wallSpans';
import { isHabitable } from '../../../model/queries/roomUsage';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import { findBuriedSide } from '../buriedDoors';
import { createIssue, type ReviewIssue } from '../reviewIssue';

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

/** Reports the habitable rooms that have no window or glazed door to the open air, once for each open plan. */
export function checkWindows(project: Project, floorId: string): ReviewIssue[] {
  const { walls, rooms } = getFloorGeometry(project, floorId);
  const glazings = walls.flatMap((geometry) =>
    getWallOpenings(project, geometry.wall.id)
      .filter((opening) => opening.kind === 'window' || isGlazedDoor(opening))
      .map((opening) => ({ opening, spans: getGlazedSpans(geometry, opening) })),
  );
  const { enclosuresByRoomId } = getFloorEnclosures(project, floorId);
  const daylightRoomIds = [
    ...glazings
      .filter(
        ({ opening, spans }) =>
          spans.some((span) => span.isExterior) && !findBuriedSide(project, opening, opening.height),
      )
      .flatMap(({ spans }) => spans.map((span) => span.roomId)),
    ...rooms.filter(({ room }) => room.isOutdoor).map(({ room }) => room.id),
  ];
  const litEnclosures = new Set(daylightRoomIds.map((roomId) => enclosuresByRoomId.get(roomId)));
  const roomIdsWithWindows = new Set(
    glazings
      .filter(({ opening }) => opening.kind === 'window')
      .flatMap(({ spans }) => spans.map((span) => span.roomId)),
  );
  const darkRooms = rooms.filter(({ room }) => {
    const enclosure = enclosuresByRoomId.get(room.id);
    return enclosure && !litEnclosures.has(enclosure) && isHabitable(room);
  });
  return [...groupItems(darkRooms, ({ room }) => enclosuresByRoomId.get(room.id)).values()]
    .map((group) => group.find((room) => hasExteriorWall(walls, room)) ?? group[0])
    .map(({ room, labelPosition: position }) =>
      createIssue('missingWindow', {
        elementId: room.id,
        floorId,
        position,
        messageKey: roomIdsWithWindows.has(room.id) ? 'roomWithoutDaylight' : 'missingWindow',
      }),
    );
}
