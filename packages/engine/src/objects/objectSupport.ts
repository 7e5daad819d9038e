import { findCatalogItem } from '@atrio/catalog';
import RBush from 'rbush';

import { getFloorGeometry } from '../building/floorGeometry';
import { getGroundFloor } from '../floors/floorQueries';
import { getBounds } from '../math/bounds';
import { findMinimum } from '../math/collections';
import type { Bounds, Point } from '../math/point';
import { isPointInAnyRegion, isPointInPolygon } from '../math/polygon';
import { clampValue, roundCoordinate } from '../math/scalar';
import { getFloorEntities } from '../project/entities';
import type { Project } from '../project/projectSchema';
import { memoizeByFloor, memoizeByReference } from '../project/referenceCache';
import { getTerrainHeight } from '../terrain/terrainHeight';
import { getCeilingHeightAt } from './ceilingHeight';
import { getHeightAboveFloor, getObjectOutline, getObjectSize, getWalkableSurfaces } from './objectGeometry';
import type { PlacedObject } from './placedObjectSchema';

/** An object that is not necessarily part of a project. */
export type ObjectDraft = Omit<PlacedObject, 'id'>;

/** A horizontal face of an object that other objects can stand on. */
interface SupportSurface extends Bounds {
  objectId: string;
  footprintArea: number;
  polygon: Point[];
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
    ...getBounds(polygon),
    height,
    isWalkable,
  });
  const surfaces = getWalkableSurfaces(object).map(({ polygon, height }) =>
    createSurface(polygon, height, true),
  );
  return surfaceHeight
    ? [
        ...surfaces,
        createSurface(getObjectOutline(object), getHeightAboveFloor(object, surfaceHeight), false),
      ]
    : surfaces;
});

const getSurfaceIndex = memoizeByFloor(
  (objects: PlacedObject[]) =>
    new RBush<SupportSurface>().load(objects.flatMap((object) => getObjectSurfaces(object))),
  (objects) => objects[0]?.floorId,
);

/** Returns the highest surface under the center of `object`. Only a larger object supports it, which prevents cycles. */
export function findSupportSurface(project: Project, object: ObjectDraft): SupportSurface | undefined {
  const { mounting, groundCut } = findCatalogItem(object.catalogId) ?? {};
  if (groundCut || mounting?.type === 'wall' || mounting?.type === 'ceiling') return undefined;
  const center: Point = [object.x, object.y];
  const supports = getSurfaceIndex(getFloorEntities(project.objects, object.floorId))
    .search(getBounds([center]))
    .filter(
      ({ isWalkable, footprintArea, polygon }) =>
        (isWalkable || mounting?.type === 'surface') &&
        footprintArea > getFootprintArea(object) &&
        isPointInPolygon(center, polygon),
    );
  return findMinimum(supports, ({ height }) => -height);
}

const getGroundLevel = memoizeByReference((project: Project) => {
  const floor = getGroundFloor(project);
  const builtRegions = project.floors
    .filter(({ index }) => index <= floor.index)
    .flatMap(({ id }) => getFloorGeometry(project, id).footprint);
  return { floor, builtRegions };
});

/** Returns the height of the slab or terrain under `object`, above the elevation of its floor. */
export function getBaseHeight(project: Project, { floorId, x, y }: ObjectDraft): number {
  const { floor, builtRegions } = getGroundLevel(project);
  if (floorId !== floor.id || isPointInAnyRegion([x, y], builtRegions)) return 0;
  const isFlat = project.terrainFeatures.length === 0;
  return (isFlat ? 0 : getTerrainHeight(project, [x, y], { ignoresPits: true })) - floor.elevation;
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
