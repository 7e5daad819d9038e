import { findCatalogItem } from '@atrio/catalog';

import { memoizeByFloor, memoizeByReference } from '../../foundation/caches/referenceCache';
import { getBounds, isPointInBounds } from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import type { Bounds, Point } from '../../foundation/math/point';
import { createPointLookup, type PointLookup } from '../../foundation/math/pointLookup';
import { isPointInPolygon } from '../../foundation/math/polygon';
import { clampValue, roundCoordinate } from '../../foundation/math/scalar';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { WORKTOP_HEIGHT } from '../kitchen-runs/baseUnits';
import { getKitchenLayout } from '../kitchen-runs/kitchenLayout';
import { getWorktopRegions } from '../kitchen-runs/kitchenQueries';
import {
  getHeightAboveFloor,
  getObjectOutline,
  getObjectPlatforms,
  getObjectSize,
} from '../objects/objectGeometry';
import { findBalconyHeight } from './balconyHeight';
import { getBaseHeight } from './baseHeight';
import { getCeilingHeightAt } from './ceilingHeight';
import { getDrapeRise } from './groundProfile';
import { findRoofMount } from './roofMounting';

/** An object that is not necessarily part of a project. */
export type ObjectDraft = Omit<PlacedObject, 'id'> & { id?: string };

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
  /** The free height above a shelf. Undefined for any other surface. */
  headroom?: number;
}

/** An object within this many meters of a surface rests on it. */
export const RESTING_TOLERANCE = 0.005;

/** An object takes the shelf nearest to this height in meters. */
const PREFERRED_SHELF_HEIGHT = 1.1;

function getFootprintArea(object: ObjectDraft): number {
  const { width, depth } = getObjectSize(object);
  return width * depth;
}

const getObjectSurfaces = memoizeByReference((object: PlacedObject): SupportSurface[] => {
  const { surfaceHeight, shelfHeights = [] } = findCatalogItem(object.catalogId) ?? {};
  const createSurface = (polygon: Point[], height: number, isWalkable: boolean): SupportSurface => ({
    objectId: object.id,
    footprintArea: getFootprintArea(object),
    polygon,
    bounds: getBounds(polygon),
    height,
    isWalkable,
  });
  const outline = getObjectOutline(object);
  const shelves = shelfHeights.map((height) =>
    createSurface(outline, getHeightAboveFloor(object, height), false),
  );
  return [
    ...getObjectPlatforms(object).map(({ polygon, height }) => createSurface(polygon, height, true)),
    ...(surfaceHeight ? [createSurface(outline, getHeightAboveFloor(object, surfaceHeight), false)] : []),
    ...shelves.map((shelf, index) => ({
      ...shelf,
      headroom: (shelves[index + 1]?.height ?? Infinity) - shelf.height,
    })),
  ];
});

function hasSurfaces({ catalogId }: PlacedObject): boolean {
  const item = findCatalogItem(catalogId);
  return Boolean(item?.surfaceHeight || item?.shelfHeights || item?.walkableSurfaces);
}

export function canSupport(base: PlacedObject, object: ObjectDraft): boolean {
  return hasSurfaces(base) && getFootprintArea(base) > getFootprintArea(object);
}

function createSurfaceLookup(objects: PlacedObject[]): PointLookup<SupportSurface> {
  const surfaces = objects.filter(hasSurfaces).flatMap((object) => getObjectSurfaces(object));
  return createPointLookup(surfaces, (surface) => surface.bounds);
}

/** Returns `surface` with the height that it has at `point`. */
function applyDrapeRise(project: Project, surface: SupportSurface, point: Point): SupportSurface {
  const owner = surface.isWalkable && findEntity(project, 'objects', surface.objectId);
  return owner ? { ...surface, height: surface.height + getDrapeRise(project, owner, point) } : surface;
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

/** Returns the worktops of the kitchen runs on the floor of `object`, at the level of the floor under it. */
function getWorktopSurfaces(project: Project, object: ObjectDraft): SupportSurface[] {
  return getFloorEntities(project.kitchenRuns, object.floorId).flatMap((run) =>
    getWorktopRegions(getKitchenLayout(project, run)).map(({ polygon }) => ({
      objectId: run.id,
      footprintArea: Infinity,
      polygon,
      bounds: getBounds(polygon),
      height: getBaseHeight(project, object) + WORKTOP_HEIGHT,
      isWalkable: false,
    })),
  );
}

/**
 * Returns the surface under the center of `object`: the shelf that it is on, the highest tabletop, a shelf with enough
 * headroom, or the highest platform. Only a larger object supports it, which prevents cycles.
 */
export function findSupportSurface(project: Project, object: ObjectDraft): SupportSurface | undefined {
  const { mounting, groundCut } = findCatalogItem(object.catalogId) ?? {};
  if (groundCut || mounting?.type === 'wall' || mounting?.type === 'ceiling') return undefined;
  const center: Point = [object.x, object.y];
  const findSurfacesNear = getSurfaceLookup(getFloorEntities(project.objects, object.floorId));
  const supports = [...findSurfacesNear(center), ...getWorktopSurfaces(project, object)]
    .filter(
      ({ isWalkable, footprintArea, polygon }) =>
        (isWalkable || mounting?.type === 'surface') &&
        isPointInPolygon(center, polygon) &&
        footprintArea > getFootprintArea(object),
    )
    .map((surface) => applyDrapeRise(project, surface, center));
  const shelves = supports.filter(({ headroom = 0 }) => headroom > getObjectSize(object).height);
  const top = findMinimum(
    supports.filter(({ headroom }) => headroom === undefined),
    ({ height }) => -height,
  );
  const currentShelf = shelves.find(({ height }) => Math.abs(height - object.z) < RESTING_TOLERANCE);
  if (currentShelf) return currentShelf;
  if (top && !top.isWalkable) return top;
  return findMinimum(shelves, ({ height }) => Math.abs(height - PREFERRED_SHELF_HEIGHT)) ?? top;
}

/** Returns the `z` at which `object` stands on what is under it, or hangs on its wall or ceiling. */
export function getRestingHeight(project: Project, object: ObjectDraft): number {
  const roofMount = findRoofMount(project, object);
  if (roofMount) return roundCoordinate(roofMount.height);
  const balconyHeight = findBalconyHeight(project, object);
  if (balconyHeight !== undefined) return roundCoordinate(balconyHeight);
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
