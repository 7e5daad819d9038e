import { findCatalogItem } from '@atrio/catalog';

import { updateEntities } from '../../commands/entities/entityWriters';
import type { ObjectChanges } from '../../commands/objects/objectCommands';
import { defineCommand } from '../../commands/synchronization/defineCommand';
import { findMinimum } from '../../foundation/math/collections';
import { getAxisScale, getMountingType, getObjectSize } from '../../geometry/objects/objectGeometry';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';

/** A model that must stretch by a larger factor to fill a footprint looks distorted. */
const MAX_STRETCH_FACTOR = 1.3;

function getStretchFactor(object: PlacedObject, sample: PlacedObject): number {
  const [size, sampleSize] = [object, sample].map(getObjectSize);
  const ratios = [size.width / sampleSize.width, size.depth / sampleSize.depth];
  return Math.max(...ratios.flatMap((ratio) => [ratio, 1 / ratio]));
}

export function getObjectKind({ catalogId }: PlacedObject): string | undefined {
  return findCatalogItem(catalogId)?.kind;
}

function getStyleChanges(object: PlacedObject, samples: PlacedObject[]): ObjectChanges {
  const counterparts = samples.filter(
    (sample) =>
      getObjectKind(sample) === getObjectKind(object) &&
      getMountingType(sample.catalogId) === getMountingType(object.catalogId),
  );
  const sample =
    counterparts.find(({ catalogId }) => catalogId === object.catalogId) ??
    findMinimum(counterparts, (counterpart) => getStretchFactor(object, counterpart));
  if (!sample) return {};
  const { catalogId, materialId } = sample;
  if (catalogId === object.catalogId || getStretchFactor(object, sample) > MAX_STRETCH_FACTOR)
    return { materialId };
  const { width, depth } = getObjectSize(object);
  return { catalogId, materialId, scale: sample.scale, axisScale: getAxisScale(sample, { width, depth }) };
}

/** Gives each of `objects` the model and material of the most similar of `samples`, in its own position and footprint. */
export const restyleFurniture = defineCommand(
  (project: Project, objects: PlacedObject[], samples: PlacedObject[]) =>
    updateEntities(
      project,
      'objects',
      new Map(objects.map((object) => [object.id, getStyleChanges(object, samples)])),
    ),
);
