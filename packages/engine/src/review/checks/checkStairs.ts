import { findMinimum } from '../../math/collections';
import { roundCoordinate } from '../../math/scalar';
import { toPlanPoint } from '../../math/vector3';
import { getFloorEntities } from '../../project/entities';
import type { Project } from '../../project/projectSchema';
import { MIN_HEADROOM } from '../../railings/railing';
import { findBlockedStairEnd } from '../../stairs/blockedStairEnd';
import { getStairCenter, getStairGeometry, MAX_COMFORTABLE_RISER } from '../../stairs/stairGeometry';
import type { Stair } from '../../stairs/stairSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { type HeadroomSample, measureOverheadClearance, measureWallClearance } from './stairHeadroom';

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
      checkHeadroom(stair, samples),
      checkBlockage(project, stair, samples),
    ];
    return issues.filter((issue) => issue !== null);
  });
}
