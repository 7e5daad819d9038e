import { getElementOutline } from '../elements/elementOutline';
import { getFloorElements } from '../elements/elementQueries';
import { getBounds } from '../math/bounds';
import type { Bounds } from '../math/point';
import type { Project } from '../project/projectSchema';

/** Returns the plan bounds of the elements of one floor or of all floors, or null if there are none. */
export function getProjectBounds(project: Project, floorId?: string): Bounds | null {
  const points = (floorId === undefined ? project.floors.map((floor) => floor.id) : [floorId])
    .flatMap((id) => getFloorElements(project, id))
    .flatMap((element) => getElementOutline(project, element));
  return points.length === 0 ? null : getBounds(points);
}
