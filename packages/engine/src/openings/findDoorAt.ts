import type { Point } from '../math/point';
import type { Project } from '../project/projectSchema';
import { toWallCoordinates } from '../walls/wallAxis';
import type { Wall } from '../walls/wallSchema';
import { getWallOpenings } from './openingQueries';
import type { Opening } from './openingSchema';

/** Returns the door of `wall` that contains the projection of `point` on its center line. */
export function findDoorAt(project: Project, wall: Wall, point: Point): Opening | undefined {
  const [distance] = toWallCoordinates(wall, point);
  return getWallOpenings(project, wall.id).find(
    ({ kind, offset, width }) => kind === 'door' && distance > offset && distance < offset + width,
  );
}
