import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { ElementSet } from './elementSet';

/**
 * Returns the roofs of `set`. One keeps following the walls only if `set` has every wall of its floor, and its porch
 * only if `set` has that porch or those walls.
 */
export function detachRoofs(project: Project, { roofs, rooms, walls }: ElementSet): Roof[] {
  const hasAllWalls = (floorId: string): boolean =>
    walls.length > 0 &&
    getFloorEntities(walls, floorId).length === getFloorEntities(project.walls, floorId).length;
  return roofs.map((roof) => {
    const { porchId, ...independentRoof } = roof;
    return hasAllWalls(roof.floorId) || rooms.some(({ id }) => id === porchId)
      ? roof
      : { ...independentRoof, followsWalls: false };
  });
}
