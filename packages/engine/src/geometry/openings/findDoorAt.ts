import type { Point } from '../../foundation/math/point';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { toWallCoordinates } from '../walls/wallAxis';
import { getWallOpenings } from './openingQueries';

/** Returns the door of `wall` that contains the projection of `point` on its center line. */
export function findDoorAt(project: Project, wall: Wall, point: Point): Opening | undefined {
  const [distance] = toWallCoordinates(wall, point);
  return getWallOpenings(project, wall.id).find(
    ({ kind, offset, width }) => kind === 'door' && distance > offset && distance < offset + width,
  );
}
