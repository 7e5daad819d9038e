import { getDistance } from '../../foundation/math/vector';
import { getRoofGeometry } from '../../geometry/roofs/placedRoof';
import { getRoofQuantities } from '../../geometry/roofs/roofQuantities';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import { getBudgetItem, getConstructionItem } from './budgetItems';
import { createTerms, type Measurement } from './measurement';

function measureRoof(project: Project, roof: Roof): Measurement[] {
  const { surfaces, downpipeCount, gableWalls } = getRoofQuantities(project, roof);
  const source = { groupId: 'roof', element: { kind: 'roof', id: roof.id }, floorId: roof.floorId } as const;
  const surfaceTerms = surfaces.map(({ planArea, pitch }) => ({ operands: [planArea], pitch }));
  const eaves = roof.gutters ? getRoofGeometry(project, roof).eaves : [];
  const eaveLengths = eaves.map(({ segment }) => getDistance(...segment));
  const newGableWalls = gableWalls.filter(({ wallId }) => !findEntity(project, 'walls', wallId)?.isExisting);
  return [
    { ...source, item: getBudgetItem('material', roof.materialId), terms: surfaceTerms },
    { ...source, item: getConstructionItem('gutter'), terms: createTerms(...eaveLengths) },
    { ...source, item: getConstructionItem('downpipe'), terms: createTerms(downpipeCount) },
    ...newGableWalls.map(({ wallId, area }): Measurement => ({
      groupId: 'walls',
      item: getConstructionItem('gable-walls'),
      element: { kind: 'wall', id: wallId },
      floorId: roof.floorId,
      terms: createTerms(area),
    })),
  ];
}

/** Measures the covering, drainage and gable walls of all roofs. */
export function measureRoofs(project: Project): Measurement[] {
  return project.roofs.flatMap((roof) => measureRoof(project, roof));
}
