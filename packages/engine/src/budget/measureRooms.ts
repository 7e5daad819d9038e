import type { Project } from '../project/projectSchema';
import { getBudgetItem } from './budgetItems';
import { createAreaTerm, type Measurement } from './measurement';

/** Measures the flooring of all rooms. */
export function measureRooms(project: Project): Measurement[] {
  return project.rooms.map(({ id, floorId, floorMaterialId, polygon, holes }) => ({
    groupId: 'floors',
    item: getBudgetItem('material', floorMaterialId),
    element: { kind: 'room', id },
    floorId,
    terms: [
      createAreaTerm(polygon),
      ...holes.map((hole) => ({ ...createAreaTerm(hole), isSubtracted: true })),
    ],
  }));
}
