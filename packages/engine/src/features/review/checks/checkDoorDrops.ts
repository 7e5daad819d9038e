import { getClampedOpeningCenter } from '../../../geometry/openings/openingQueries';
import { MAX_STEP_HEIGHT } from '../../../geometry/walkable-surfaces/stepHeight';
import { getWallPoint, WALL_SIDES } from '../../../geometry/walls/wallAxis';
import { findWallGeometry } from '../../../geometry/walls/wallGeometry';
import { getSpanAt } from '../../../geometry/walls/wallSpans';
import type { Opening } from '../../../model/schemas/openingSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { AccessGraph } from '../access/accessGraph';
import { getGroundElevation } from '../access/groundElevation';
import { getSillElevation, GROUND_SAMPLE_DISTANCE } from '../buriedDoors';
import { createIssue, type ReviewIssue } from '../reviewIssue';
import { getFacePoint } from '../zones';

function checkDoorDrop(project: Project, graph: AccessGraph, door: Opening): ReviewIssue[] {
  const geometry = findWallGeometry(project, door.wallId);
  if (!geometry?.isExterior || !graph.isReachable(door)) return [];
  const { wall } = geometry;
  const distance = getClampedOpeningCenter(door, wall);
  return WALL_SIDES.filter(
    (side) =>
      getSpanAt(geometry[side], distance).isExterior &&
      graph.findAdjacentNodes({ geometry, distance, sill: door.sill }, side).length === 0,
  )
    .map((side) => getGroundElevation(project, getFacePoint(wall, side, distance, GROUND_SAMPLE_DISTANCE)))
    .map((groundElevation) => getSillElevation(project, wall, door) - groundElevation)
    .filter((dropHeight) => dropHeight > MAX_STEP_HEIGHT)
    .map((dropHeight) =>
      createIssue('doorAboveDrop', {
        elementId: door.id,
        floorId: wall.floorId,
        position: getWallPoint(wall, distance),
        measurement: dropHeight,
      }),
    );
}

/** Reports the reachable doors with nothing to step onto outside. An unreachable one is part of its room's issue. */
export function checkDoorDrops(project: Project, graph: AccessGraph): ReviewIssue[] {
  return project.openings
    .filter(({ kind }) => kind === 'door')
    .flatMap((door) => checkDoorDrop(project, graph, door));
}
