import { findCatalogItem } from '@atrio/catalog';

import { roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { floorSchema, SLAB_THICKNESS } from '../schemas/floorSchema';
import { type PlacedObject, placedObjectSchema } from '../schemas/placedObjectSchema';

/** The items that the automatic furnishing of version 1 stretched to fit, so their size is not the user's. */
const FITTED_ITEM_ID_PATTERN = /^(rug-|curtains|kitchen-|hood-|shower-)/;
/** Version 1 drew a ceiling without a slab this many meters below the top of its walls. */
const VERSION_1_CEILING_DROP = 0.03;

const floorHeightsSchema = floorSchema.pick({ id: true, height: true }).array();

function isResizedByUser({ catalogId, scale, axisScale }: PlacedObject): boolean {
  return scale !== 1 || (axisScale.some((factor) => factor !== 1) && !FITTED_ITEM_ID_PATTERN.test(catalogId));
}

/** Returns `z`, lowered to the floor's ceiling height if `object` hangs from the higher ceiling of version 1. */
function getMigratedHeight({ catalogId, z, scale, axisScale }: PlacedObject, floorHeight: number): number {
  const item = findCatalogItem(catalogId);
  if (item?.mounting.type !== 'ceiling') return z;
  const gap = floorHeight - z - item.footprint.h * scale * axisScale[2];
  const isAboveCeiling = gap > VERSION_1_CEILING_DROP / 2 && gap < SLAB_THICKNESS - TOLERANCE;
  return isAboveCeiling ? roundCoordinate(z + gap - SLAB_THICKNESS) : z;
}

/** Converts the unvalidated `objects` of a version 1 document. A malformed value is returned as it is. */
export function migrateObjects(objects: unknown, floors: unknown): unknown {
  const floorHeights = floorHeightsSchema.safeParse(floors).data;
  if (!floorHeights || !Array.isArray(objects)) return objects;
  return objects.map((rawObject) => {
    const object = placedObjectSchema.safeParse(rawObject).data;
    const floor = floorHeights.find(({ id }) => id === object?.floorId);
    if (!object || !floor) return rawObject;
    return {
      ...rawObject,
      z: getMigratedHeight(object, floor.height),
      ...(isResizedByUser(object) && { isCustomized: true }),
    };
  });
}
