import { toDegrees } from '../../foundation/math/scalar';
import { getVectorLength } from '../../foundation/math/vector';
import { getCeilingParts, getFinishedCeilings } from '../../geometry/ceilings/ceilingFinishes';
import type { Project } from '../../model/schemas/projectSchema';
import { getFinishItem } from './budgetItems';
import { createRegionTerms, type Measurement } from './measurement';

/** Measures the ceilings that have a finish, along their slope. */
export function measureCeilings(project: Project): Measurement[] {
  return getFinishedCeilings(project.rooms).map(({ room, materialId }) => ({
    groupId: 'finishes',
    item: getFinishItem(project, materialId),
    element: { kind: 'room', id: room.id },
    floorId: room.floorId,
    terms: getCeilingParts(project, room).flatMap(({ region, plane }) => {
      const pitch = toDegrees(Math.atan(getVectorLength(plane.gradient)));
      return createRegionTerms(region).map((term) => ({ ...term, pitch }));
    }),
  }));
}
