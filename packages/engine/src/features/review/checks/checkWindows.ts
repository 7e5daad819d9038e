import { getIntervalLength, intersectIntervals } from '../../../foundation/math/interval';
import { getFloorGeometry } from '../../../geometry/floors/floorGeometry';
import { isGlazedDoor } from '../../../geometry/openings/glazedDoor';
import { getOpeningInterval, getWallOpenings } from '../../../geometry/openings/openingQueries';
import { getFloorEnclosures } from '../../../geometry/walls/enclosures';
import type { WallGeometry } from '../../../geometry/walls/wallGeometry';
import type { WallSpan } from '../../../geometry/walls/wallSpans';
import { isHabitable } from '../../../model/queries/roomUsage';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

/** A window that spans a partition lights each room that has this much of its width. */
const MIN_GLAZED_WIDTH = 0.3;

/** Returns the spans on both sides of a window or of a glazed door to the outside. */
function getGlazedSpans({ left, right }: WallGeometry, opening: Opening): WallSpan[] {
  const { kind, width } = opening;
  const spans = [...left, ...right].filter(
    (span) =>
      getIntervalLength(intersectIntervals(span, getOpeningInterval(opening))) >=
      Math.min(MIN_GLAZED_WIDTH, width / 2),
  );
  return kind === 'window' || (isGlazedDoor(opening) && spans.some((span) => span.isExterior)) ? spans : [];
}

export function checkWindows(project: Project, floorId: string): ReviewIssue[] {
  const { walls, rooms } = getFloorGeometry(project, floorId);
  const glazedSpans = walls.flatMap((geometry) =>
    getWallOpenings(project, geometry.wall.id).flatMap((opening) => getGlazedSpans(geometry, opening)),
  );
  const { enclosuresByRoomId } = getFloorEnclosures(project, floorId);
  const daylightRoomIds = [
    ...glazedSpans.map((span) => span.roomId),
    ...rooms.filter(({ room }) => room.isOutdoor).map(({ room }) => room.id),
  ];
  const litEnclosures = new Set(daylightRoomIds.map((roomId) => enclosuresByRoomId.get(roomId)));
  return rooms
    .filter(({ room }) => {
      const enclosure = enclosuresByRoomId.get(room.id);
      return enclosure && !litEnclosures.has(enclosure) && isHabitable(room);
    })
    .map(({ room, labelPosition: position }) =>
      createIssue('missingWindow', { elementId: room.id, floorId, position }),
    );
}
