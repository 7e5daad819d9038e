import { isDeepEqual } from '../../foundation/caches/equality';
import type { Floor } from '../schemas/floorSchema';
import type { Project } from '../schemas/projectSchema';
import type { Room } from '../schemas/roomSchema';
import type { Wall } from '../schemas/wallSchema';
import { getFloorEntities, type Entity } from './entities';
import { findFloorAbove } from './floorQueries';
import { omitFinishes } from './omitFinishes';

function isReshaped(previousEntities: (Wall | Room)[], entities: (Wall | Room)[]): boolean {
  if (entities === previousEntities) return false;
  return (
    entities.length !== previousEntities.length ||
    entities.some(
      (entity, index) =>
        entity !== previousEntities[index] &&
        !isDeepEqual(omitFinishes(entity), omitFinishes(previousEntities[index])),
    )
  );
}

/**
 * Returns the floors of `project` whose ceilings and roofs an edit to `previousProject` can have reshaped:
 * those with walls, rooms, roofs or dormers that changed in more than a finish, and the floors directly below them.
 */
export function getAffectedFloors(previousProject: Project, project: Project): Floor[] {
  if (project.floors !== previousProject.floors) return project.floors;
  const hasChanged = (floor: Floor | undefined): boolean =>
    floor !== undefined &&
    ((['roofs', 'roofOpenings'] as const).some(
      (name) =>
        getFloorEntities<Entity<typeof name>>(project[name], floor.id) !==
        getFloorEntities<Entity<typeof name>>(previousProject[name], floor.id),
    ) ||
      (['walls', 'rooms'] as const).some((name) =>
        isReshaped(
          getFloorEntities<Wall | Room>(previousProject[name], floor.id),
          getFloorEntities<Wall | Room>(project[name], floor.id),
        ),
      ));
  return project.floors.filter((floor) => hasChanged(floor) || hasChanged(findFloorAbove(project, floor.id)));
}
