import { findCatalogItem } from '@atrio/catalog';
import {
  expandBounds,
  findCarrier,
  findFloorAbove,
  findMinimum,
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

/** The wall or ceiling that an object hangs on. */
type ObjectMount = { type: 'wall'; wallId: string } | { type: 'ceiling'; isUnderSlab: boolean };

/** In meters. A curtain may hang this far in front of its wall, to clear a radiator. */
const MAX_WALL_GAP = 0.3;

function findWallMount(project: Project, object: PlacedObject): ObjectMount | undefined {
  const { depth } = getObjectSize(object);
  const backCenter = offsetPoint([object.x, object.y], getFrontDirection(object), -depth / 2);
  const wall = findMinimum(
    searchWalls(project, object.floorId, expandBounds(getBounds([backCenter]), MAX_WALL_GAP)),
    (candidate) => getSegmentDistance(backCenter, ...getWallSegment(candidate)) - candidate.thickness / 2,
    MAX_WALL_GAP,
  );
  return wall && { type: 'wall', wallId: wall.id };
}

function isUnderSlab(project: Project, { floorId, x, y }: PlacedObject): boolean {
  const floorAbove = findFloorAbove(project, floorId);
  return Boolean(floorAbove && isInsideBuilding(project, floorAbove.id, [x, y]));
}

/** Returns the mount of `object` or of the object that carries it, or undefined if it stands on the floor. */
export function findObjectMount(project: Project, object: PlacedObject): ObjectMount | undefined {
  const item = findCatalogItem(object.catalogId);
  switch (item?.mounting.type) {
    case 'wall':
      // A balcony continues a slab.
      return item.walkableSurfaces ? undefined : findWallMount(project, object);
    case 'ceiling':
      return { type: 'ceiling', isUnderSlab: isUnderSlab(project, object) };
    case 'surface': {
      const carrier = findCarrier(project, object);
      return carrier && findObjectMount(project, carrier);
    }
    default:
      return undefined;
  }
}
