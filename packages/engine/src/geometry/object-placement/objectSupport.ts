import { findCatalogItem } from '@atrio/catalog';

import { memoizeByFloor, memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBounds, isPointInBounds } from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import type { Bounds, Point } from '../../foundation/math/point';
import { createPointLookup, type PointLookup } from '../../foundation/math/pointLookup';
import { isPointInPolygon } from '../../foundation/math/polygon';
import { clampValue, roundCoordinate } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import {
  getHeightAboveFloor,
  getObjectOutline,
  getObjectSize,
  getObjectPlatforms,
} from '../objects/objectGeometry';
import { getBaseHeight } from './baseHeight';
import { getCeilingHeightAt } from './ceilingHeight';

/** An object that is not necessarily part of a project. */
export type ObjectDraft = Omit<PlacedObject, 'id'>;

/** A horizontal face of an object that other objects can stand on. */
interface SupportSurface {
  objectId: string;
  footprintArea: number;
  polygon: Point[];
  bounds: Bounds;
  /** Above the floor's elevation. */
  height: number;
  /** False for a tabletop, which supports only items with `surface` mounting. */
  isWalkable: boolean;
}

/** An object within this many meters of a surface rests on it. */
export const RESTING_TOLERANCE = 0.005;

function getFootprintArea(object: ObjectDraft): number {
  const { width, depth } = getObjectSize(object);
  return width * depth;
}

const getObjectSurfaces = memoizeByReference((object: PlacedObject): SupportSurface[] => {
  const surfaceHeight = findCatalogItem(object.catalogId)?.surfaceHeight;
  const createSurface = (polygon: Point[], height: number, isWalkable: boolean): SupportSurface => ({
    objectId: object.id,
    footprintArea: getFootprintArea(object),
    polygon,
    bounds: getBounds(polygon),
    height,
    isWalkable,
  });
  const surfaces = getObjectPlatforms(object).map(({ polygon, height }) =>
    createSurface(polygon, height, true),
  );
  return surfaceHeight
    ? [
        ...surfaces,
        createSurface(getObjectOutline(object), getHeightAboveFloor(object, surfaceHeight), false),
      ]
    : surfaces;
});

function hasSurfaces({ catalogId }: PlacedObject): boolean {
  const item = findCatalogItem(catalogId);
  return Boolean(item?.surfaceHeight || item?.walkableSurfaces);
}

function createSurfaceLookup(objects: PlacedObject[]): PointLookup<SupportSurface> {
  const surfaces = objects.filter(hasSurfaces).flatMap((object) => getObjectSurfaces(object));
  return createPointLookup(surfaces, (surface) => surface.bounds);
}

const getSurfaceLookup = memoizeByFloor(createSurfaceLookup, (objects) => objects[0]?.floorId);

/** Returns the `objects` whose centers are within the bounds of a surface of `baseObjects`, at any height. */
export function findObjectsOver(objects: PlacedObject[], baseObjects: PlacedObject[]): PlacedObject[] {
  if (!baseObjects.some(hasSurfaces)) return [];
  const findSurfacesNear = createSurfaceLookup(baseObjects);
  return objects.filter((object) => {
    const center: Point = [object.x, object.y];
    return findSurfacesNear(center).some(({ bounds }) => isPointInBounds(center, bounds));
  });
}

/** Returns the highest surface under the center of `object`. Only a larger object supports it, which prevents cycles. */
export function findSupportSurface(project: Project, object: ObjectDraft): SupportSurface | undefined {
  const { mounting, groundCut } = findCatalogItem(object.catalogId) ?? {};
  if (groundCut || mounting?.type === 'wall' || mounting?.type === 'ceiling') return undefined;
  const center: Point = [object.x, object.y];
  const findSurfacesNear = getSurfaceLookup(getFloorEntities(project.objects, object.floorId));
  const supports = findSurfacesNear(center).filter(
    ({ isWalkable, footprintArea, polygon }) =>
      (isWalkable || mounting?.type === 'surface') &&
      isPointInPolygon(center, polygon) &&
      footprintArea > getFootprintArea(object),
  );
  return findMinimum(supports, ({ height }) => -height);
}

/** Returns the `z` at which `object` stands on what is under it, or hangs on its wall or ceiling. */
export function getRestingHeight(project: Project, object: ObjectDraft): number {
  const mounting = findCatalogItem(object.catalogId)?.mounting;
  const baseHeight = getBaseHeight(project, object);
  if (mounting?.type !== 'wall' && mounting?.type !== 'ceiling')
    return roundCoordinate(Math.max(baseHeight, findSupportSurface(project, object)?.height ?? -Infinity));

  const ceilingHeight = getCeilingHeightAt(project, object.floorId, [object.x, object.y]);
  const maxHeight = Math.max(0, ceilingHeight - getObjectSize(object).height);
  return roundCoordinate(
    baseHeight + (mounting.type === 'wall' ? clampValue(mounting.elevation, 0, maxHeight) : maxHeight),
  );
}
