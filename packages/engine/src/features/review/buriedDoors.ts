import { getOpeningCenter } from '../../geometry/openings/openingQueries';
import { getTerrainHeight } from '../../geometry/terrain/terrainHeight';
import { MAX_STEP_HEIGHT } from '../../geometry/walkable-surfaces/stepHeight';
import { WALL_SIDES, type WallSide } from '../../geometry/walls/wallAxis';
import { findWallGeometry } from '../../geometry/walls/wallGeometry';
import { getSpanAt } from '../../geometry/walls/wallSpans';
import { getFloor, hasGround } from '../../model/queries/floorQueries';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getFacePoint } from './zones';

/** The distance from a wall's face at which the ground is sampled. */
export const GROUND_SAMPLE_DISTANCE = 0.3;

export function getSillElevation(project: Project, wall: Wall, { sill }: Opening): number {
  return getFloor(project, wall.floorId).elevation + sill;
}

/** Returns the outer side of `opening` on which the ground is more than `maxDepth` above its sill, if there is one. */
export function findBuriedSide(
  project: Project,
  opening: Opening,
  maxDepth: number = MAX_STEP_HEIGHT,
): WallSide | undefined {
  const geometry = findWallGeometry(project, opening.wallId);
  if (!geometry?.isExterior || !hasGround(project)) return undefined;
  const distance = getOpeningCenter(opening);
  const maxGroundElevation = getSillElevation(project, geometry.wall, opening) + maxDepth;
  return WALL_SIDES.find((side) => {
    const { roomId, isExterior } = getSpanAt(geometry[side], distance);
    if (roomId !== null || !isExterior) return false;
    const point = getFacePoint(geometry.wall, side, distance, GROUND_SAMPLE_DISTANCE);
    return getTerrainHeight(project, point) > maxGroundElevation;
  });
}
