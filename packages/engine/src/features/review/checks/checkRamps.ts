import type { Point } from '../../../foundation/math/point';
import { toPlanPoint } from '../../../foundation/math/vector3';
import { getRampGeometry } from '../../../geometry/ramps/rampGeometry';
import { isApproachBlocked } from '../../../geometry/walkable-surfaces/blockedStairEnd';
import { getFloorEntities } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Ramp } from '../../../model/schemas/rampSchema';
import { getRampFlight } from '../flights';
import { findEndWithoutFooting } from '../footing';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { findLowHeadroom } from './flightHeadroom';

/** Returns the end of `ramp` at which a wall without a door leaves no room to stand, if it has one. */
function findBlockedEnd(project: Project, ramp: Ramp): Point | undefined {
  const { walkLine } = getRampFlight(project, ramp);
  const floorIds = [ramp.floorId, getRampGeometry(project, ramp).toFloor?.id ?? ramp.floorId];
  return [walkLine.slice(0, 2), walkLine.slice(-2).reverse()]
    .map((approach) => approach.map(toPlanPoint))
    .find((approach, index) => isApproachBlocked(project, floorIds[index], approach))?.[0];
}

function checkRamp(project: Project, ramp: Ramp): ReviewIssue | null {
  const element = { elementId: ramp.id, floorId: ramp.floorId };
  const flight = getRampFlight(project, ramp);
  const lowPoint = findLowHeadroom(project, flight);
  const blockedPosition = lowPoint?.headroom === 0 ? lowPoint.position : findBlockedEnd(project, ramp);
  if (blockedPosition) return createIssue('blockedRamp', { ...element, position: blockedPosition });
  if (lowPoint)
    return createIssue('insufficientRampHeadroom', {
      ...element,
      position: lowPoint.position,
      measurement: lowPoint.headroom,
    });
  const position = findEndWithoutFooting(project, flight, ramp.id);
  return position ? createIssue('rampWithoutLanding', { ...element, position }) : null;
}

export function checkRamps(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.ramps, floorId).flatMap((ramp) => checkRamp(project, ramp) ?? []);
}
