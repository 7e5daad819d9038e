import {
  doIntervalsOverlap,
  getDirection,
  getDistance,
  getDotProduct,
  getFloorEnclosures,
  getFloorEntities,
  getFloorGeometry,
  getLeftNormal,
  getObjectOutline,
  getRampOutline,
  getStairGeometry,
  getValueRange,
  type Interval,
  isArchitecturePiece,
  type Point,
  type Project,
  type Segment,
  subtractVectors,
  type Task,
} from '@atrio/engine';

import { createExteriorSides, type ExteriorSide } from '../dimensions/exteriorChains';

/** A side of a floor that has dimension chains. */
export interface ChainSide extends ExteriorSide {
  floorId: string;
  /** Distances from `baseline` that garden walls, terraces, stairs and architecture pieces occupy. */
  obstacles: Interval[];
}

function getObstacleOutlines(project: Project, floorId: string): Point[][] {
  return [
    ...getFloorGeometry(project, floorId)
      .walls.filter(({ isExterior }) => isExterior)
      .map(({ outline }) => outline),
    ...getFloorEnclosures(project, floorId).unenclosedRooms.map(({ polygon }) => polygon),
    ...getFloorEntities(project.stairs, floorId).map((stair) => getStairGeometry(project, stair).outline),
    ...getFloorEntities(project.ramps, floorId).map((ramp) => getRampOutline(ramp)),
    ...getFloorEntities(project.objects, floorId)
      .filter(isArchitecturePiece)
      .map((piece) => getObjectOutline(piece)),
  ];
}

/** Returns the distances from `baseline` that those of `outlines` occupy which lie in front of it. */
export function getObstacleIntervals(baseline: Segment, outlines: Point[][]): Interval[] {
  const direction = getDirection(...baseline);
  const span = { start: 0, end: getDistance(...baseline) };
  const projectOutline = (outline: Point[], axis: Point): Interval =>
    getValueRange(outline.map((point) => getDotProduct(subtractVectors(point, baseline[0]), axis)));
  return outlines
    .filter((outline) => doIntervalsOverlap(projectOutline(outline, direction), span))
    .map((outline) => projectOutline(outline, getLeftNormal(direction)))
    .filter(({ end }) => end > 0);
}

export function* createChainSides(project: Project, floorId: string): Task<ChainSide[]> {
  const outlines = getObstacleOutlines(project, floorId);
  return (yield* createExteriorSides(project, floorId)).map((side) => ({
    ...side,
    floorId,
    obstacles: getObstacleIntervals(side.baseline, outlines),
  }));
}
