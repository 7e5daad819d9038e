import { findCatalogItem } from '@atrio/catalog';
import {
  type Bounds,
  doBoundsIntersect,
  getBounds,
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
  isServicePoint,
  memoizeByReference,
  type PlacedObject,
  type Project,
  type Region,
  isAboveRooms,
} from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';
import { drawObject, roundToPowerOfTwo } from './itemSymbol';
import { drawObjectName } from './objectNames';

const PAINTING_LEVELS = ['plinth', 'covering', 'raised'] as const;
type PaintingLevel = (typeof PAINTING_LEVELS)[number];

/** An object with what every plan of its floor needs to know about it. */
interface PlanObject {
  object: PlacedObject;
  bounds: Bounds;
  stackingHeight: number;
  level: PaintingLevel;
  isInCatalog: boolean;
  isRoofPiece: boolean;
}

type RoofTest = (planObject: PlanObject) => boolean;

/** Height in meters above the floor up to which an architecture piece counts as under it. */
const MAX_PLINTH_HEIGHT = 0.05;
/** Detail lines smaller than this fraction of the text size are omitted. */
const MIN_DETAIL_RATIO = 0.45;
const PLACEHOLDER_TEXT_RATIO = 0.8;
const MAX_PLACEHOLDER_TEXT_LENGTH = 40;

const drawCachedObject = memoizeByReference(drawObject);

/** Returns the height by which symbols are stacked. An object on a worktop is above it, whatever its faucet's height. */
function getStackingHeight(object: PlacedObject): number {
  if (isServicePoint(object)) return Number.MAX_SAFE_INTEGER;
  const item = findCatalogItem(object.catalogId);
  const itemHeight =
    item?.walkableSurfaces?.[0]?.height ?? item?.surfaceHeight ?? getItemSize(object.catalogId).height;
  return getHeightAboveFloor(object, itemHeight);
}

function getPaintingLevel(object: PlacedObject): PaintingLevel {
  if (object.z < 0 && isArchitecturePiece(object) && getStackingHeight(object) < MAX_PLINTH_HEIGHT)
    return 'plinth';
  return object.z <= 0 && isFloorCovering(object.catalogId) ? 'covering' : 'raised';
}

const toPlanObject = memoizeByReference((object: PlacedObject): PlanObject => {
  const item = findCatalogItem(object.catalogId);
  return {
    object,
    bounds: getObjectBounds(object),
    stackingHeight: getStackingHeight(object),
    level: getPaintingLevel(object),
    isInCatalog: item !== undefined,
    isRoofPiece: item?.traits.planStyle === 'overhead',
  };
});

const sortIntoLevels = memoizeByReference((objects: PlacedObject[]) =>
  groupItems(
    objects.map((object) => toPlanObject(object)).sort((a, b) => a.stackingHeight - b.stackingHeight),
    ({ level }) => level,
  ),
);

/** Returns the objects of a floor at `level`, from the lowest to the highest. */
function getLevelObjects(project: Project, floorId: string, level: PaintingLevel): PlanObject[] {
  return sortIntoLevels(getFloorEntities(project.objects, floorId)).get(level) ?? [];
}

function drawSymbols(
  planObjects: PlanObject[],
  { textSize }: SymbolOptions,
  isOnRoof: RoofTest = () => false,
): Primitive[] {
  const minDetailSize = roundToPowerOfTwo(MIN_DETAIL_RATIO * textSize);
  const unknownObjects = planObjects.filter(({ isInCatalog }) => !isInCatalog);
  return planObjects
    .flatMap((planObject) => drawCachedObject(planObject.object, minDetailSize, isOnRoof(planObject)))
    .concat(unknownObjects.map(({ object }) => drawPlaceholderLabel(object, textSize)))
    .concat(planObjects.flatMap(({ object }) => drawObjectName(object, textSize)));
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

function isOverFootprint({ object, bounds }: PlanObject, footprint: Region[]): boolean {
  if (isPointInAnyRegion([object.x, object.y], footprint)) return true;
  const nearRegions = footprint.filter(({ polygon }) => doBoundsIntersect(getBounds(polygon), bounds));
  return nearRegions.length > 0 && intersectShapes([getObjectOutline(object)], nearRegions).length > 0;
}

/** Returns the architecture pieces that a floor stands on, which lie under its rooms. */
export function drawPlinths(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  return drawSymbols(getLevelObjects(project, floorId, 'plinth'), options);
}

/** Returns the rugs and paving of a floor, which lie under every other symbol. */
export function drawFloorCoverings(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  return drawSymbols(getLevelObjects(project, floorId, 'covering'), options);
}

/** Returns the objects other than floor coverings, from the lowest to the highest. Those above the rooms are dashed. */
export function drawRaisedObjects(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  const { footprint } = getFloorGeometry(project, floorId);
  const isOnRoof: RoofTest = (planObject) =>
    planObject.isRoofPiece ||
    (isAboveRooms(project, planObject.object) && isOverFootprint(planObject, footprint));
  return drawSymbols(getLevelObjects(project, floorId, 'raised'), options, isOnRoof);
}

/** Returns the bounds of the raised objects below the ceiling. They keep their identity until their object changes. */
export function getFurnitureBounds(project: Project, floorId: string): Bounds[] {
  return getLevelObjects(project, floorId, 'raised')
    .filter(({ object, isRoofPiece }) => !isRoofPiece && !isAboveRooms(project, object))
    .map(({ bounds }) => bounds);
}

export function getCoveringBounds(project: Project, floorId: string): Bounds[] {
  return getLevelObjects(project, floorId, 'covering').map(({ bounds }) => bounds);
}

/** Returns all objects of a floor as seen from above its roof. */
export function drawObjects(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  return drawSymbols(
    PAINTING_LEVELS.flatMap((level) => getLevelObjects(project, floorId, level)),
    options,
  );
}
