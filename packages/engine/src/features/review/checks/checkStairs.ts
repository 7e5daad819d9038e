import { roundCoordinate } from '../../../foundation/math/scalar';
import { toPlanPoint } from '../../../foundation/math/vector3';
import { findRoomAt } from '../../../geometry/rooms/roomQueries';
import {
  getStairCenter,
  getStairGeometry,
  MAX_COMFORTABLE_RISER,
} from '../../../geometry/stairs/stairGeometry';
import { findBlockedStairEnd } from '../../../geometry/walkable-surfaces/blockedStairEnd';
import { getFloorEntities } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Stair } from '../../../model/schemas/stairSchema';
import { findEndWithoutFooting } from '../footing';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { findLowHeadroom } from './flightHeadroom';

function checkRiser(project: Project, stair: Stair): ReviewIssue | null {
  const { builtRiser } = getStairGeometry(project, stair);
  if (roundCoordinate(builtRiser) <= MAX_COMFORTABLE_RISER) return null;
  return createIssue('riserExceedsLimit', {
    elementId: stair.id,
    floorId: stair.floorId,
    position: getStairCenter(project, stair),
    measurement: builtRiser,
  });
}

function checkPassage(project: Project, stair: Stair): ReviewIssue | null {
  const element = { elementId: stair.id, floorId: stair.floorId };
  const geometry = getStairGeometry(project, stair);
  const lowPoint = findLowHeadroom(project, geometry);
  if (lowPoint?.headroom === 0)
    return createIssue('blockedStair', { ...element, position: lowPoint.position });

  const blockedEnd = findBlockedStairEnd(project, stair);
  if (blockedEnd) {
    const { walkLine } = geometry;
    return createIssue('blockedStair', {
      ...element,
      position: toPlanPoint(walkLine[blockedEnd === 'bottom' ? 0 : walkLine.length - 1]),
      messageKey: blockedEnd === 'bottom' ? 'blockedStairBottom' : 'blockedStairTop',
    });
  }
  if (lowPoint)
    return createIssue('insufficientHeadroom', {
      ...element,
      position: lowPoint.position,
      measurement: lowPoint.headroom,
    });
  const position = findEndWithoutFooting(project, geometry, stair.id);
  if (!position) return null;
  const isInVoid = findRoomAt(project, geometry.upperFloor.id, position)?.isOpenToBelow;
  return createIssue('stairWithoutLanding', {
    ...element,
    position,
    messageKey: isInVoid ? 'stairEndsInVoid' : 'stairWithoutLanding',
  });
}

export function checkStairs(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.stairs, floorId)
    .flatMap((stair) => [checkRiser(project, stair), checkPassage(project, stair)])
    .filter((issue) => issue !== null);
}
