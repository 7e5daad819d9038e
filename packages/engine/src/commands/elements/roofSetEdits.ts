import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { ElementSet } from './elementSet';

/** Returns the roofs of `set`. One keeps following the walls only if `set` has every wall of its floor. */
export function detachRoofs(project: Project, { roofs, walls }: ElementSet): Roof[] {
  return roofs.map((roof) =>
    getFloorEntities(walls, roof.floorId).length === getFloorEntities(project.walls, roof.floorId).length &&
    walls.length > 0
      ? roof
      : { ...roof, followsWalls: false },
  );
}
