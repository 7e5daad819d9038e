import type { Floor } from '../schemas/floorSchema';
import type { Project } from '../schemas/projectSchema';
import { getFloorEntities, type Entity } from './entities';
import { findFloorAbove } from './floorQueries';

/**
 * Returns the floors of `project` whose ceilings and roofs an edit to `previousProject` can have reshaped:
 * those with changed walls, rooms, roofs or dormers, and the floors directly below them.
 */
export function getAffectedFloors(previousProject: Project, project: Project): Floor[] {
  if (project.floors !== previousProject.floors) return project.floors;
  const hasChanged = (floor: Floor | undefined): boolean =>
    floor !== undefined &&
    (['walls', 'rooms', 'roofs', 'roofOpenings'] as const).some(
      (name) =>
        getFloorEntities<Entity<typeof name>>(project[name], floor.id) !==
        getFloorEntities<Entity<typeof name>>(previousProject[name], floor.id),
    );
  return project.floors.filter((floor) => hasChanged(floor) || hasChanged(findFloorAbove(project, floor.id)));
}
