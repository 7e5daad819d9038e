import { findMinimum } from '../../../foundation/math/collections';
import { roundCoordinate } from '../../../foundation/math/scalar';
import { toPlanPoint } from '../../../foundation/math/vector3';
import { MIN_HEADROOM } from '../../../geometry/railings/railing';
import {
  getStairCenter,
  getStairGeometry,
  MAX_COMFORTABLE_RISER,
} from '../../../geometry/stairs/stairGeometry';
import { findBlockedStairEnd } from '../../../geometry/walkable-surfaces/blockedStairEnd';
import { getFloorEntities } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Stair } from '../../../model/schemas/stairSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { measureOverheadClearance, measureWallClearance, type HeadroomSample } from './stairHeadroom';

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

function checkHeadroom({ id: elementId, floorId }: Stair, samples: HeadroomSample[]): ReviewIssue | null {
  const lowSamples = samples.filter(
    ({ headroom }) => headroom > 0 && roundCoordinate(headroom) < MIN_HEADROOM,
  );
  const lowestSample = findMinimum(lowSamples, ({ headroom }) => headroom);
  if (!lowestSample) return null;
  const { position, headroom } = lowestSample;
  return createIssue('insufficientHeadroom', { elementId, floorId, position, measurement: headroom });
}

function checkBlockage(project: Project, stair: Stair, samples: HeadroomSample[]): ReviewIssue | null {
  const element = { elementId: stair.id, floorId: stair.floorId };
  const crossing = samples.find(({ headroom }) => headroom === 0);
  if (crossing) return createIssue('blockedStair', { ...element, position: crossing.position });

  const blockedEnd = findBlockedStairEnd(project, stair);
  if (!blockedEnd) return null;
  const { walkLine } = getStairGeometry(project, stair);
  return createIssue('blockedStair', {
    ...element,
    position: toPlanPoint(walkLine[blockedEnd === 'bottom' ? 0 : walkLine.length - 1]),
    messageKey: blockedEnd === 'bottom' ? 'blockedStairBottom' : 'blockedStairTop',
  });
}

export function checkStairs(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.stairs, floorId).flatMap((stair) => {
    const geometry = getStairGeometry(project, stair);
    const samples = [
      ...measureOverheadClearance(project, geometry),
      ...measureWallClearance(project, geometry),
    ];
    const issues = [
      checkRiser(project, stair),
      checkBlockage(project, stair, samples) ?? checkHeadroom(stair, samples),
    ];
    return issues.filter((issue) => issue !== null);
  });
}
