import { findCatalogItem, type CatalogCategory } from '@atrio/catalog';

import type { Project } from '../../model/schemas/projectSchema';
import type { BomGroupId } from './bomGroups';
import { getBudgetItem } from './budgetItems';
import { createTerms, type Measurement } from './measurement';

const CATEGORY_GROUP_IDS: Record<CatalogCategory, BomGroupId> = {
  living: 'furniture',
  dining: 'furniture',
  bedroom: 'furniture',
  children: 'furniture',
  office: 'furniture',
  lighting: 'furniture',
  decor: 'furniture',
  kitchen: 'kitchen',
  appliances: 'kitchen',
  bathroom: 'bathroom',
  vegetation: 'outdoor',
  sports: 'outdoor',
  pools: 'outdoor',
  decks: 'outdoor',
  pergolas: 'outdoor',
  garden: 'outdoor',
  vehicles: 'vehicles',
  architecture: 'architecture',
};

export function measureObjects(project: Project): Measurement[] {
  return project.objects.map(({ id, floorId, catalogId }) => {
    const category = findCatalogItem(catalogId)?.category;
    return {
      groupId: category ? CATEGORY_GROUP_IDS[category] : 'furniture',
      item: getBudgetItem('object', catalogId),
      element: { kind: 'object', id },
      floorId,
      terms: createTerms(1),
    };
  });
}
