import { findFloorAbove } from '../floors/floorQueries';
import type { Floor } from '../floors/floorSchema';
import { type Entity, getFloorEntities } from '../project/entities';
import type { Project } from '../project/projectSchema';

/**
 * Returns the floors of `project` whose ceilings and roofs an edit to `previousProject` can have reshaped:
 * those with changed walls, rooms or roofs, and the floors directly below them.
 */
export function getAffectedFloors(previousProject: Project, project: Project): Floor[] {
  if (project.floors !== previousProject.floors) return project.floors;
  const hasChanged = (floor: Floor | undefined): boolean =>
    floor !== undefined &&
    (['walls', 'rooms', 'roofs'] as const).some(
      (name) =>
        getFloorEntities<Entity<typeof name>>(project[name], floor.id) !==
        getFloorEntities<Entity<typeof name>>(previousProject[name], floor.id),
    );
  return project.floors.filter((floor) => hasChanged(floor) || hasChanged(findFloorAbove(project, floor.id)));
}
