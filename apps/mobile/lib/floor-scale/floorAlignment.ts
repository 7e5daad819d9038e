import {
  findFloorAbove,
  findFloorBelow,
  findStackedScaling,
  findStackingFactor,
  getBounds,
  getBoundsCenter,
  getFloorEntities,
  getScaleGroup,
  getWallSegment,
  offsetPoint,
  type PlanScaling,
  type Point,
  type Project,
} from '@atrio/engine';

export function getWallCorners(project: Project, floorId: string): Point[] {
  return getFloorEntities(project.walls, floorId).flatMap(getWallSegment);
}

/** Returns the floor below and the floor above, if they have walls. */
function getAdjacentFloorIds(project: Project, floorId: string): string[] {
  return [findFloorBelow(project, floorId), findFloorAbove(project, floorId)].flatMap((floor) =>
    floor && getFloorEntities(project.walls, floor.id).length > 0 ? floor.id : [],
  );
}

/** Stacks the floor on `targetId`, or else keeps its center. */
function getScaling(
  project: Project,
  floorId: string,
  targetId: string | undefined,
  factor: number,
): PlanScaling {
  const center = getBoundsCenter(getBounds(getWallCorners(project, floorId)));
  const stackedScaling = targetId ? findStackedScaling(project, floorId, targetId, factor) : undefined;
  return stackedScaling ?? { factor, offset: offsetPoint(center, center, -factor) };
}

/** Returns the scaling by `factor` that stacks a floor on an adjacent one that `scaleFloor` leaves unchanged. */
export function getAlignedScaling(project: Project, floorId: string, factor: number): PlanScaling {
  const scaledIds = getScaleGroup(project, floorId);
  const targetId = getAdjacentFloorIds(project, floorId).find((id) => !scaledIds.includes(id));
  return getScaling(project, floorId, targetId, factor);
}

/** Returns the scaling that stacks a new floor on an adjacent one, at that floor's scale if their walls match. */
export function getInitialScaling(project: Project, floorId: string): PlanScaling {
  const targetId = getAdjacentFloorIds(project, floorId).at(0);
  const factor = targetId ? findStackingFactor(project, floorId, targetId) : undefined;
  return getScaling(project, floorId, targetId, factor ?? 1);
}
