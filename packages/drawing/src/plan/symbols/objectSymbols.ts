import { type CatalogCategory, findCatalogItem, getPlanSymbol, type PlanSymbol } from '@atrio/catalog';
import {
  type Bounds,
  createItemTransform,
  createRectangle,
  doBoundsIntersect,
  getBounds,
  getFloor,
  getFloorEntities,
  getFloorGeometry,
  getHeightAboveFloor,
  getItemSize,
  getMountingType,
  getObjectBounds,
  getObjectOutline,
  getObjectSize,
  intersectShapes,
  isFloorCovering,
  isPointInAnyRegion,
  memoizeByReference,
  type PlacedObject,
  type Point,
  type Project,
  type Region,
} from '@atrio/engine';

import type { Fill, Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';

type RoofTest = (object: PlacedObject) => boolean;

/** Height in meters at which a plan cuts the building. Wall items above it are dashed. */
const CUT_HEIGHT = 1.3;
/** Detail lines smaller than this fraction of the text size are omitted. */
const MIN_DETAIL_RATIO = 0.45;
const RUG_BORDER_RATIO = 0.9;
const PLACEHOLDER_TEXT_RATIO = 0.8;
const MAX_PLACEHOLDER_TEXT_LENGTH = 40;

/** These cover what is under them at any `z`, so a filled symbol would hide stands, columns and furniture. */
const ROOF_KINDS = new Set(['stadium-canopy', 'pagoda-roof', 'entablature', 'pediment']);
const HOUSEPLANT_KINDS = new Set(['floor-plant', 'small-plant']);

const CATEGORY_FILLS: Partial<Record<CatalogCategory, Fill>> = {
  pools: { materialId: 'mosaic-blue' },
  decks: { materialId: 'deck-boards' },
};
const FOLIAGE_FILL: Fill = { materialId: 'grass' };
const RUG_FILL: Fill = { materialId: 'carpet-oatmeal' };

function createPlaceholderSymbol(catalogId: string): PlanSymbol {
  const { width, depth } = getItemSize(catalogId);
  const corners = createRectangle([0, 0], width, depth);
  const diagonals = [0, 1].map((index) => [corners[index], corners[index + 2]]);
  return { regions: [{ polygon: corners, holes: [] }], detailLines: diagonals };
}

const getVisibleLines = memoizeByReference(({ detailLines }: PlanSymbol, minSize: number): Point[][] =>
  detailLines.filter((line) => {
    const { minX, minY, maxX, maxY } = getBounds(line);
    return Math.hypot(maxX - minX, maxY - minY) >= minSize;
  }),
);

/** A border replaces the pattern of a rug, whose lines would obscure the furniture and the label on it. */
function getRugBorders({ regions }: PlanSymbol): Point[][] {
  return regions.map(({ polygon }) =>
    [...polygon, polygon[0]].map(([x, y]) => [x * RUG_BORDER_RATIO, y * RUG_BORDER_RATIO]),
  );
}

function isRug(catalogId: string): boolean {
  return findCatalogItem(catalogId)?.kind === 'rug';
}

function isRoofPiece(catalogId: string): boolean {
  return ROOF_KINDS.has(findCatalogItem(catalogId)?.kind ?? '');
}

function isOverhead({ catalogId, z }: PlacedObject): boolean {
  const mountingType = getMountingType(catalogId);
  return mountingType === 'ceiling' || (mountingType === 'wall' && z > CUT_HEIGHT);
}

function getFill({ catalogId, materialId }: PlacedObject): Fill {
  const item = findCatalogItem(catalogId);
  // The `materialId` of a plant is that of its pot, which the leaves hide.
  if (item && (item.category === 'vegetation' || HOUSEPLANT_KINDS.has(item.kind))) return FOLIAGE_FILL;
  if (materialId) return { materialId };
  if (isRug(catalogId)) return RUG_FILL;
  return (item && CATEGORY_FILLS[item.category]) ?? 'background';
}

/** Returns the symbol of `object` without the detail lines that are smaller than `minDetailSize` meters. */
export function drawObject(
  object: PlacedObject,
  minDetailSize: number,
  isOnRoof: boolean = false,
): Primitive[] {
  const { id: elementId, catalogId, scale } = object;
  const symbol = getPlanSymbol(catalogId) ?? createPlaceholderSymbol(catalogId);
  const transformPoint = createItemTransform(object);
  const silhouette = symbol.regions.map(({ polygon, holes }) => ({
    type: 'polygon' as const,
    layer: isOnRoof ? ('roofs' as const) : ('objects' as const),
    elementId,
    points: polygon.map(transformPoint),
    holes: isOnRoof ? [] : holes.map((hole) => hole.map(transformPoint)),
  }));
  if (isOnRoof || isOverhead(object))
    return silhouette.map((region) => ({ ...region, lineWeight: 'hairline', isDashed: true }));

  const lineWeight =
    isFloorCovering(catalogId) || getMountingType(catalogId) === 'surface' ? 'hairline' : 'thin';
  const detailLines = isRug(catalogId)
    ? getRugBorders(symbol)
    : getVisibleLines(symbol, roundToPowerOfTwo(minDetailSize / scale));
  return [
    ...silhouette.map((region): Primitive => ({ ...region, lineWeight, fill: getFill(object) })),
    ...detailLines.map((line): Primitive => ({
      type: 'polyline',
      layer: 'objects',
      elementId,
      points: line.map(transformPoint),
      lineWeight: 'hairline',
    })),
  ];
}

const drawCachedObject = memoizeByReference(drawObject);
const getCachedBounds = memoizeByReference(getObjectBounds);

/** Limits the number of detail levels that the caches hold. */
function roundToPowerOfTwo(value: number): number {
  return 2 ** Math.round(Math.log2(value));
}

/** Returns the height by which symbols are stacked. An object on a worktop is above it, whatever its faucet's height. */
const getStackingHeight = memoizeByReference((object: PlacedObject): number => {
  const item = findCatalogItem(object.catalogId);
  const itemHeight =
    item?.walkableSurfaces?.[0]?.height ?? item?.surfaceHeight ?? getItemSize(object.catalogId).height;
  return getHeightAboveFloor(object, itemHeight);
});

const getPaintingOrder = memoizeByReference((objects: PlacedObject[]) => {
  const sorted = objects
    .map((object) => ({ object, height: getStackingHeight(object) }))
    .sort((a, b) => a.height - b.height)
    .map(({ object }) => object);
  const isOnFloor = ({ catalogId, z }: PlacedObject): boolean => z <= 0 && isFloorCovering(catalogId);
  return {
    coverings: sorted.filter(isOnFloor),
    raisedObjects: sorted.filter((object) => !isOnFloor(object)),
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

/** Returns all objects of a floor as seen from above its roof. */
export function drawObjects(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  const { coverings, raisedObjects } = getPaintingOrder(getFloorEntities(project.objects, floorId));
  return drawSymbols([...coverings, ...raisedObjects], options);
}
