import { addOpening } from '../../../commands/openings/openingCommands';
import { normalizeDegrees } from '../../../foundation/math/scalar';
import { getVectorAngle } from '../../../foundation/math/vector';
import type { OpeningRectangle } from '../../../geometry/openings/openingFit';
import { getRoofElevation } from '../../../geometry/roofs/roofElevation';
import { findEntity } from '../../../model/queries/entities';
import { getFloor } from '../../../model/queries/floorQueries';
import type { Project } from '../../../model/schemas/projectSchema';
import { getGroundElevation } from '../access/groundElevation';
import { getApproachZones } from '../doorClearance';
import { searchBlockingWalls, searchObstacles } from '../obstacles';
import type { ReviewIssue } from '../reviewIssue';
import { getFacePoint } from '../zones';
import type { ReviewFix } from './reviewFix';
import { getOpeningSites, getRoomSlots, type OpeningSite } from './wallSlots';

/** In order of preference. The higher sills clear a worktop or the ground beside a semi-basement. */
const WINDOW_VARIANTS = [
  { styleId: 'window-casement', width: 1.2, height: 1.2, sill: 0.9 },
  { styleId: 'window-casement', width: 1.2, height: 1, sill: 1.1 },
  { styleId: 'window-casement', width: 0.6, height: 1.2, sill: 0.9 },
  { styleId: 'window-awning', width: 0.8, height: 0.6, sill: 1.5 },
];
const CLEARANCE_DEPTH = 0.3;

/** Returns true if no furniture, wall, ground or lower roof covers a window of `size`. */
function isWindowClear(
  { project, slot, offset }: OpeningSite,
  size: Omit<OpeningRectangle, 'offset'>,
): boolean {
  const { wall } = slot.geometry;
  const { width, sill, height } = size;
  const sillElevation = getFloor(project, wall.floorId).elevation + sill;
  const isAboveSurroundings = [offset, offset + width / 2, offset + width].every((distance) => {
    const point = getFacePoint(wall, slot.oppositeSide, distance, CLEARANCE_DEPTH);
    const roofElevation = getRoofElevation(project, point, sillElevation + height) ?? -Infinity;
    return Math.max(getGroundElevation(project, point), roofElevation) <= sillElevation;
  });
  return (
    isAboveSurroundings &&
    getApproachZones(wall, { ...size, offset }, { depth: CLEARANCE_DEPTH }).every((zone) => {
      const volume = { floorId: wall.floorId, zone, heights: { start: sill, end: sill + height } };
      return (
        searchObstacles(project, volume).length === 0 &&
        searchBlockingWalls(project, wall.floorId, [zone], volume.heights).length === 0
      );
    })
  );
}

/** Adds a window near the middle of the longest free part of the room's outside walls. */
export function* generateWindowFixes(project: Project, issue: ReviewIssue): Generator<ReviewFix, void> {
  const room = findEntity(project, 'rooms', issue.elementId);
  if (!room) return;
  const exteriorSlots = getRoomSlots(project, room).filter(
    ({ oppositeRoom }) => !oppositeRoom || oppositeRoom.isOutdoor,
  );
  for (const variant of WINDOW_VARIANTS) {
    for (const slot of exteriorSlots) {
      const site = getOpeningSites(project, slot, variant.width).find((candidate) =>
        isWindowClear(candidate, variant),
      );
      if (!site) continue;
      const { geometry, oppositeSide } = site.slot;
      const result = addOpening(site.project, {
        ...variant,
        kind: 'window',
        wallId: geometry.wall.id,
        offset: site.offset,
      });
      if (!result.ok) continue;
      const direction = getVectorAngle(geometry.direction) + (oppositeSide === 'left' ? 90 : -90);
      yield {
        project: result.project,
        action: { type: 'addWindow', direction: normalizeDegrees(direction) },
      };
    }
  }
}
