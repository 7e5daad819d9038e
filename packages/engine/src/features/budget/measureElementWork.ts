import { findCatalogItem, type LocalizedText, RENOVATION_ITEMS, type RenovationItemId } from '@atrio/catalog';

import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { ComparedKind, ElementChange } from '../renovation/renovationChanges';
import { getBudgetItem } from './budgetItems';
import { createTerms, type Measurement } from './measurement';
import { createRenovationMeasurement } from './renovationMeasurement';

/** The item for each action on an existing element. A replacement takes the one for `remove`. */
type ActionItems = Partial<Record<ElementChange['action'], RenovationItemId>>;

function getObjectItems(existing: Project, id: string): ActionItems {
  const category = findCatalogItem(findEntity(existing, 'objects', id)?.catalogId ?? '')?.category;
  return category === 'services' || category === 'lighting'
    ? { remove: 'service-point-removal', move: 'service-point-relocation' }
    : { remove: 'fixture-removal', move: 'fixture-relocation' };
}

const ACTION_ITEMS: Record<ComparedKind, (existing: Project, id: string) => ActionItems> = {
  opening: (existing, id) => ({
    remove: findEntity(existing, 'openings', id)?.kind === 'door' ? 'door-removal' : 'window-removal',
    move: 'opening-relocation',
  }),
  roofOpening: () => ({ remove: 'window-removal' }),
  stair: () => ({ remove: 'stair-demolition' }),
  ramp: () => ({ remove: 'paving-demolition' }),
  elevator: () => ({ remove: 'elevator-removal' }),
  roof: () => ({ remove: 'roof-demolition' }),
  terrainFeature: () => ({ remove: 'paving-demolition' }),
  kitchenRun: () => ({ remove: 'kitchen-removal', alter: 'kitchen-refitting' }),
  object: getObjectItems,
};

function findItemId(design: Project, existing: Project, change: ElementChange): RenovationItemId | undefined {
  const { action, kind, existingId = '', designId = '' } = change;
  const isRecovered =
    findEntity(existing, 'roofs', existingId)?.materialId !==
    findEntity(design, 'roofs', designId)?.materialId;
  if (action === 'alter' && isRecovered) return 'roofing-removal';
  return ACTION_ITEMS[kind](existing, existingId)[action === 'replace' ? 'remove' : action];
}

function findProductName(existing: Project, id: string): LocalizedText | undefined {
  const opening = findEntity(existing, 'openings', id) ?? findEntity(existing, 'roofOpenings', id);
  if (opening) return getBudgetItem('opening', opening.styleId).name;
  const object = findEntity(existing, 'objects', id);
  if (object?.name) return { en: object.name, es: object.name };
  return object && getBudgetItem('object', object.catalogId).name;
}

/** Measures taking out or moving an existing element. A length or an area is the one that it would be built with. */
export function measureElementWork(
  design: Project,
  existing: Project,
  change: ElementChange,
  existingMeasurements: Measurement[],
): Measurement[] {
  const { kind, existingId: id, isLoose } = change;
  const itemId = findItemId(design, existing, change);
  if (!id || !itemId || isLoose) return [];
  const { unit } = RENOVATION_ITEMS[itemId];
  const terms =
    unit === 'unit'
      ? createTerms(1)
      : (existingMeasurements.find(({ element, item }) => element?.id === id && item.unit === unit)?.terms ??
        []);
  const subject = findProductName(existing, id);
  return [createRenovationMeasurement(itemId, { ...change, element: { kind, id }, terms, subject })];
}
