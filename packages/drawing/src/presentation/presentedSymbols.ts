import { type CatalogItem, findCatalogItem, type ItemTraits } from '@atrio/catalog';
import {
  doBoundsIntersect,
  findEntity,
  findRoomAt,
  getBounds,
  getFloorEntities,
  getObjectBounds,
  isArchitecturePiece,
  isServicePoint,
  type PlacedObject,
  type Project,
} from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';

const FURNITURE_CATEGORIES: CatalogItem['category'][] = ['living', 'dining', 'bedroom', 'children', 'office'];
/** The colors of furniture whose material the user has not chosen. */
const SURFACE_MATERIAL_IDS: Partial<Record<ItemTraits['primarySurface'], string>> = {
  textile: 'linen-sage',
  furniture: 'ash-boards',
};

const FIXED_SECTION_IDS = new Set([
  'fitted-kitchens',
  'kitchen-base-units',
  'kitchen-upper-units',
  'kitchen-appliances',
  'showers-and-bathtubs',
  'basins-and-toilets',
  'fireplaces',
]);

function isFixed(object: PlacedObject): boolean {
  return (
    isArchitecturePiece(object) || FIXED_SECTION_IDS.has(findCatalogItem(object.catalogId)?.sectionId ?? '')
  );
}

/** Returns `project` without sockets and, around the rooms of a floor, without the site. Fixtures always stay. */
export function selectPresentedElements(
  project: Project,
  floorId: string,
  includesFurniture: boolean,
): Project {
  const objects = getFloorEntities(project.objects, floorId).filter(
    (object) => !isServicePoint(object) && (includesFurniture || isFixed(object)),
  );
  const rooms = getFloorEntities(project.rooms, floorId);
  if (rooms.length === 0) return { ...project, objects };
  const roomBounds = getBounds(rooms.flatMap(({ polygon }) => polygon));
  const isInHome = (object: PlacedObject): boolean =>
    isArchitecturePiece(object)
      ? doBoundsIntersect(getObjectBounds(object), roomBounds)
      : Boolean(findRoomAt(project, floorId, [object.x, object.y]));
  return { ...project, terrainFeatures: [], plots: [], objects: objects.filter(isInHome) };
}

/** Returns true for the outlines of eaves, lamps and whatever else is above the plan's cut. */
export function isOverhead(primitive: Primitive): boolean {
  if (primitive.layer === 'objects') return 'isDashed' in primitive && primitive.isDashed === true;
  return primitive.type !== 'text' && ['roofs', 'drainage'].includes(primitive.layer);
}

/** Fills the blank silhouette of a piece of furniture with a color that suits its surface. */
export function colorFurniture(project: Project, primitive: Primitive): Primitive {
  if (primitive.type !== 'polygon' || primitive.fill !== 'background' || !primitive.elementId)
    return primitive;
  const object = findEntity(project, 'objects', primitive.elementId);
  const item = object && findCatalogItem(object.catalogId);
  const materialId =
    item && FURNITURE_CATEGORIES.includes(item.category) && SURFACE_MATERIAL_IDS[item.traits.primarySurface];
  return materialId ? { ...primitive, fill: { materialId } } : primitive;
}

/** A stair's "15 × 0.18 m" would read as the size of a room. */
export function isRiserText({ type, layer }: Primitive): boolean {
  return type === 'text' && layer === 'stairs';
}
