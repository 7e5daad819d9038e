import { getFloorGeometry } from '../../building/floorGeometry';
import { getIntervalLength, intersectIntervals } from '../../math/interval';
import { isGlazedDoor } from '../../openings/glazedDoor';
import { getOpeningInterval, getWallOpenings } from '../../openings/openingQueries';
import type { Opening } from '../../openings/openingSchema';
import type { Project } from '../../project/projectSchema';
import { isHabitable } from '../../rooms/roomUsage';
import type { WallGeometry } from '../../walls/wallGeometry';
import type { WallSpan } from '../../walls/wallSpans';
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
  const glazedRoomIds = new Set(glazedSpans.map((span) => span.roomId));
  return rooms
    .filter(({ room }) => !glazedRoomIds.has(room.id) && isHabitable(room))
    .map(({ room, labelPosition: position }) =>
      createIssue('missingWindow', { elementId: room.id, floorId, position }),
    );
}
