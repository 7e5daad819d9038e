import { findCatalogItem, type CatalogCategory } from '@atrio/catalog';

import { getPanelCount } from '../../geometry/objects/objectGeometry';
import type { Project } from '../../model/schemas/projectSchema';
import type { BomGroupId } from './bomGroups';
import { getBudgetItem, type BudgetItem } from './budgetItems';
import { measureCustomFinishes } from './measureCustomFinishes';
import { createTerms, type Measurement } from './measurement';

const CATEGORY_GROUP_IDS: Record<CatalogCategory, BomGroupId> = {
  living: 'furniture',
  dining: 'furniture',
  bedroom: 'furniture',
  children: 'furniture',
  office: 'furniture',
  lighting: 'furniture',
  services: 'services',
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

/** Objects with one name share a line. Only the user knows its price. */
function createNamedItem(catalogId: string, name: string): BudgetItem {
  return {
    itemId: `${catalogId}/${name}`,
    itemKind: 'namedBox',
    name: { en: name, es: name },
    unit: 'unit',
    basePrice: null,
  };
}

export function measureObjects(project: Project): Measurement[] {
  return project.objects
    .filter(({ isOwned }) => !isOwned)
    .flatMap((object) => {
      const { id, floorId, catalogId, name, materialId } = object;
      const category = findCatalogItem(catalogId)?.category;
      const measurement: Measurement = {
        groupId: category ? CATEGORY_GROUP_IDS[category] : 'furniture',
        item: name ? createNamedItem(catalogId, name) : getBudgetItem('object', catalogId),
        element: { kind: 'object', id },
        floorId,
        terms: createTerms(getPanelCount(object)),
      };
      return [measurement, ...measureCustomFinishes(project, measurement, [materialId])];
    });
}
