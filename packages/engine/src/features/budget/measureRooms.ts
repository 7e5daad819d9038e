import { isOpenToBelow } from '../../geometry/slabs/slabRegions';
import { getSlabVoids } from '../../geometry/slabs/slabVoids';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getMaterialItem } from './budgetItems';
import { createNetRegionTerms, type Measurement } from './measurement';

export function measureFlooring(
  project: Project,
  { id, floorId, floorMaterialId, polygon, holes }: Room,
): Measurement {
  return {
    groupId: 'floors',
    item: getMaterialItem(project, floorMaterialId),
    element: { kind: 'room', id },
    floorId,
    terms: createNetRegionTerms({ polygon, holes }, getSlabVoids(project, floorId)),
  };
}

/** Measures the flooring of all rooms that have a slab, without stairwells and other holes in it. */
export function measureRooms(project: Project): Measurement[] {
  const rooms = project.rooms.filter((room) => !room.isVoid && !isOpenToBelow(project, room));
  return rooms.map((room) => measureFlooring(project, room));
}
