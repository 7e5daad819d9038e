import { findCatalogItem } from '@atrio/catalog';
import {
  type Bounds,
  doBoundsIntersect,
  getBounds,
  getFloor,
  getFloorEntities,
  getFloorGeometry,
  getHeightAboveFloor,
  getItemSize,
  getObjectBounds,
  getObjectOutline,
  getObjectSize,
  groupItems,
  intersectShapes,
  isArchitecturePiece,
  isFloorCovering,
  isPointInAnyRegion,
  memoizeByReference,
  type PlacedObject,
  type Project,
  type Region,
} from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';
import { drawObject, roundToPowerOfTwo } from './itemSymbol';

type RoofTest = (object: PlacedObject) => boolean;

/** Height in meters above the floor up to which an architecture piece counts as under it. */
const MAX_PLINTH_HEIGHT = 0.05;
/** Detail lines smaller than this fraction of the text size are omitted. */
const MIN_DETAIL_RATIO = 0.45;
const PLACEHOLDER_TEXT_RATIO = 0.8;
const MAX_PLACEHOLDER_TEXT_LENGTH = 40;

/** These cover what is under them at any `z`, so a filled symbol would hide stands, columns and furniture. */
const ROOF_KINDS = new Set(['stadium-canopy', 'pagoda-roof', 'entablature', 'pediment']);

const drawCachedObject = memoizeByReference(drawObject);
const getCachedBounds = memoizeByReference(getObjectBounds);

function isRoofPiece(catalogId: string): boolean {
  return ROOF_KINDS.has(findCatalogItem(catalogId)?.kind ?? '');
}

/** Returns the height by which symbols are stacked. An object on a worktop is above it, whatever its faucet's height. */
const getStackingHeight = memoizeByReference((object: PlacedObject): number => {
  const item = findCatalogItem(object.catalogId);
  const itemHeight =
    item?.walkableSurfaces?.[0]?.height ?? item?.surfaceHeight ?? getItemSize(object.catalogId).height;
  return getHeightAboveFloor(object, itemHeight);
});

function getPaintingLevel(object: PlacedObject): 'plinth' | 'covering' | 'raised' {
  if (object.z < 0 && isArchitecturePiece(object) && getStackingHeight(object) < MAX_PLINTH_HEIGHT)
    return 'plinth';
  return object.z <= 0 && isFloorCovering(object.catalogId) ? 'covering' : 'raised';
}

const getPaintingOrder = memoizeByReference((objects: PlacedObject[]) => {
  const sorted = objects
    .map((object) => ({ object, height: getStackingHeight(object) }))
    .sort((a, b) => a.height - b.height)
    .map(({ object }) => object);
  const levels = groupItems(sorted, getPaintingLevel);
  return {
    plinths: levels.get('plinth') ?? [],
    coverings: levels.get('covering') ?? [],
    raisedObjects: levels.get('raised') ?? [],
  };
});

function drawSymbols(
  objects: PlacedObject[],
  { textSize }: SymbolOptions,
  isOnRoof: RoofTest = () => false,
): Primitive[] {
  const minDetailSize = roundToPowerOfTwo(MIN_DETAIL_RATIO * textSize);
  const unknownObjects = objects.filter(({ catalogId }) => !findCatalogItem(catalogId));
  return objects
    .flatMap((object) => drawCachedObject(object, minDetailSize, isOnRoof(object)))
    .concat(unknownObjects.map((object) => drawPlaceholderLabel(object, textSize)));
}

function drawPlaceholderLabel(object: PlacedObject, textSize: number): Primitive {
  const { width, depth } = getObjectSize(object);
  const size = PLACEHOLDER_TEXT_RATIO * textSize;
  return {
    type: 'text',
    layer: 'objects',
    elementId: object.id,
    text: object.catalogId.replace(/\s+/g, ' ').slice(0, MAX_PLACEHOLDER_TEXT_LENGTH),
    position: [object.x, object.y - Math.max(width, depth) / 2 - size],
    size,
    rotation: 0,
    alignment: 'center',
    emphasis: 'muted',
  };
}

function isOverFootprint(object: PlacedObject, footprint: Region[]): boolean {
  if (isPointInAnyRegion([object.x, object.y], footprint)) return true;
  const bounds = getObjectBounds(object);
  const nearRegions = footprint.filter(({ polygon }) => doBoundsIntersect(getBounds(polygon), bounds));
  return nearRegions.length > 0 && intersectShapes([getObjectOutline(object)], nearRegions).length > 0;
}

/** Returns the architecture pieces that a floor stands on, which lie under its rooms. */
export function drawPlinths(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  return drawSymbols(getPaintingOrder(getFloorEntities(project.objects, floorId)).plinths, options);
}

/** Returns the rugs and paving of a floor, which lie under every other symbol. */
export function drawFloorCoverings(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  return drawSymbols(getPaintingOrder(getFloorEntities(project.objects, floorId)).coverings, options);
}

/** Returns the objects other than floor coverings, from the lowest to the highest. Those above the rooms are dashed. */
export function drawRaisedObjects(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  const { raisedObjects } = getPaintingOrder(getFloorEntities(project.objects, floorId));
  const { height } = getFloor(project, floorId);
  const { footprint } = getFloorGeometry(project, floorId);
  const isOnRoof: RoofTest = (object) =>
    isRoofPiece(object.catalogId) || (object.z >= height && isOverFootprint(object, footprint));
  return drawSymbols(raisedObjects, options, isOnRoof);
}

/** Returns the bounds of the raised objects below the ceiling. They keep their identity until their object changes. */
export function getFurnitureBounds(project: Project, floorId: string): Bounds[] {
  const { raisedObjects } = getPaintingOrder(getFloorEntities(project.objects, floorId));
  const { height } = getFloor(project, floorId);
  return raisedObjects
    .filter(({ catalogId, z }) => z < height && !isRoofPiece(catalogId))
    .map((object) => getCachedBounds(object));
}

export function getCoveringBounds(project: Project, floorId: string): Bounds[] {
  return getPaintingOrder(getFloorEntities(project.objects, floorId)).coverings.map((object) =>
    getCachedBounds(object),
  );
}

/** Returns all objects of a floor as seen from above its roof. */
export function drawObjects(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  const { plinths, coverings, raisedObjects } = getPaintingOrder(getFloorEntities(project.objects, floorId));
  return drawSymbols([...plinths, ...coverings, ...raisedObjects], options);
}
