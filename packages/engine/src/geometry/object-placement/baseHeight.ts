import { findCatalogItem } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { isPointInAnyRegion } from '../../foundation/math/polygon';
import { getGroundFloor, showsSite } from '../../model/queries/floorQueries';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getFloorExtent } from '../floors/floorExtent';
import { getLevelAt } from '../rooms/roomLevels';
import type { HeightField } from '../terrain/relief';
import { createTerrainHeightField } from '../terrain/terrainHeight';
import { sampleGround } from './groundSamples';

/** An object, or only its position. */
type ObjectFields = Omit<PlacedObject, 'id'> | Pick<PlacedObject, 'floorId' | 'x' | 'y'>;

/** A raised object is sunk this far into the highest ground under it. */
const RAISED_OBJECT_DEPTH = 0.1;

const getBuiltRegions = memoizeByReference((project: Project) =>
  project.floors.filter(({ id }) => showsSite(project, id)).flatMap(({ id }) => getFloorExtent(project, id)),
);

/** Returns true if `object` is on the ground floor and outside the buildings. */
export function isOnGround(project: Project, { floorId, x, y }: ObjectFields): boolean {
  return floorId === getGroundFloor(project).id && !isPointInAnyRegion([x, y], getBuiltRegions(project));
}

/** Returns true for an item that stands level at the highest ground under it. */
export function isRaisedItem(catalogId: string): boolean {
  const fit = findCatalogItem(catalogId)?.traits.groundFit;
  return fit === 'raised' || fit === 'plinth';
}

function getTerrainBaseHeight(project: Project, object: ObjectFields, centerHeight: number): number {
  if (!('catalogId' in object) || !isRaisedItem(object.catalogId)) return centerHeight;
  return Math.max(centerHeight, Math.max(...sampleGround(project, object).flat()) - RAISED_OBJECT_DEPTH);
}

/** Returns `getBaseHeight` for many objects of one project. */
export const getBaseHeightField = memoizeByReference((project: Project) => {
  const floor = getGroundFloor(project);
  const getGroundHeight: HeightField =
    project.terrainFeatures.length === 0 ? () => 0 : createTerrainHeightField(project, { ignoresPits: true });
  return (object: ObjectFields): number => {
    if (!isOnGround(project, object)) return getLevelAt(project, object.floorId, [object.x, object.y]);
    return getTerrainBaseHeight(project, object, getGroundHeight([object.x, object.y]) - floor.elevation);
  };
});

/** Returns the height of the slab or terrain under `object`, above the elevation of its floor. */
export function getBaseHeight(project: Project, object: ObjectFields): number {
  return getBaseHeightField(project)(object);
}
