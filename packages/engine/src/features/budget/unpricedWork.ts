import type { ConstructionItemId, LocalizedText } from '@atrio/catalog';

import { memoizeByFloor } from '../../foundation/caches/referenceCache';
import { sumBy } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';
import { needsStructuralCheck } from '../renovation/changeMarks';
import { computeRenovationChanges } from '../renovation/computeRenovationChanges';
import { evaluateMeasurement, type Measurement } from './measurement';
import { measureProject } from './measureProject';

/** A smaller decrease, in the item's unit, results from shifted wall faces and takes no work of its own. */
const MIN_DECREASE = 0.5;

const SUPPORTS_NAME: LocalizedText = { en: 'beams and props', es: 'vigas y apeos' };

/** The work that has no line when a design has less of `itemIds` than the existing home. */
const UNPRICED_REMOVALS: { itemIds: ConstructionItemId[]; name: LocalizedText }[] = [
  { itemIds: ['ground-slab', 'floor-slab'], name: { en: 'removing slabs', es: 'demolición de losas' } },
  { itemIds: ['foundations'], name: { en: 'removing foundations', es: 'demolición de cimientos' } },
  {
    itemIds: ['handrail-balusters', 'handrail-glass'],
    name: { en: 'removing railings', es: 'desmontaje de barandillas' },
  },
  { itemIds: ['level-step'], name: { en: 'removing steps', es: 'demolición de peldaños' } },
  { itemIds: ['earthwork-cut'], name: { en: 'filling pits', es: 'relleno de excavaciones' } },
  { itemIds: ['earthwork-fill'], name: { en: 'removing earth', es: 'retirada de tierras' } },
];

function sumQuantity(measurements: Measurement[], itemIds: string[]): number {
  return sumBy(measurements, (measurement) =>
    itemIds.includes(measurement.item.itemId) ? evaluateMeasurement(measurement) : 0,
  );
}

function findUnpricedWork(project: Project): LocalizedText[] {
  const changes = computeRenovationChanges(project);
  if (!changes) return [];
  const [existing, design] = [changes.existingProject, project].map(measureProject);
  const removals = UNPRICED_REMOVALS.filter(
    ({ itemIds }) => sumQuantity(existing, itemIds) - sumQuantity(design, itemIds) >= MIN_DECREASE,
  );
  return [...(needsStructuralCheck(project) ? [SUPPORTS_NAME] : []), ...removals.map(({ name }) => name)];
}

/** Names the work that the renovation in a project needs and that its budget has no line for. */
export const getUnpricedWork = memoizeByFloor(findUnpricedWork, () => undefined);
