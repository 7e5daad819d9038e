import { findCatalogItem } from '@atrio/catalog';
import {
  expandBounds,
  findCarrier,
  findFloorAbove,
  findMinimum,
  findWallGeometry,
  getBounds,
  getFrontDirection,
  getObjectSize,
  getSegmentDistance,
  getWallSegment,
  offsetPoint,
  type PlacedObject,
  type Project,
  searchWalls,
} from '@atrio/engine';

import { isInsideBuilding } from '../meshes/footprint';

/** In meters. A curtain may hang this far in front of its wall, to clear a radiator. */
const MAX_WALL_GAP = 0.3;

function isOnFacade(project: Project, object: PlacedObject): boolean {
  const { depth } = getObjectSize(object);
  const backCenter = offsetPoint([object.x, object.y], getFrontDirection(object), -depth / 2);
  const wall = findMinimum(
    searchWalls(project, object.floorId, expandBounds(getBounds([backCenter]), MAX_WALL_GAP)),
    (candidate) => getSegmentDistance(backCenter, ...getWallSegment(candidate)) - candidate.thickness / 2,
    MAX_WALL_GAP,
  );
  return Boolean(wall && findWallGeometry(project, wall.id)?.exteriorSide);
}

function isUnderSlab(project: Project, { floorId, x, y }: PlacedObject): boolean {
  const floorAbove = findFloorAbove(project, floorId);
  return Boolean(floorAbove && isInsideBuilding(project, floorAbove.id, [x, y]));
}

/** Returns true if X-ray hides the facade, ceiling or object that supports `object`. */
export function isObjectHiddenInXray(project: Project, object: PlacedObject): boolean {
  const item = findCatalogItem(object.catalogId);
  switch (item?.mounting.type) {
    case 'wall':
      // A balcony continues a slab, which stays visible.
      return !item.walkableSurfaces && isOnFacade(project, object);
    case 'ceiling':
      return !isUnderSlab(project, object);
    case 'surface': {
      const carrier = findCarrier(project, object);
      return carrier !== undefined && isObjectHiddenInXray(project, carrier);
    }
    default:
      return false;
  }
}
