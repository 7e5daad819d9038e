import { type CatalogCategory, findCatalogItem, getPlanSymbol, type PlanSymbol } from '@atrio/catalog';
import {
  createItemTransform,
  createRectangle,
  getBounds,
  getItemSize,
  getMountingType,
  isFloorCovering,
  memoizeByReference,
  type PlacedObject,
  type Point,
} from '@atrio/engine';

import type { Fill, Primitive } from '../../primitives/primitive';

/** Height in meters at which a plan cuts the building. Wall items above it are dashed. */
const CUT_HEIGHT = 1.3;
const RUG_BORDER_RATIO = 0.9;

const HOUSEPLANT_KINDS = new Set(['floor-plant', 'small-plant']);

const CATEGORY_FILLS: Partial<Record<CatalogCategory, Fill>> = {
  pools: { materialId: 'mosaic-blue' },
  decks: { materialId: 'deck-boards' },
};
const FOLIAGE_FILL: Fill = { materialId: 'grass' };
const PAVING_FILL: Fill = { materialId: 'concrete' };
/** These take precedence over `CATEGORY_FILLS`. */
const KIND_FILLS: Partial<Record<string, Fill>> = {
  rug: { materialId: 'carpet-oatmeal' },
  driveway: PAVING_FILL,
  patio: PAVING_FILL,
  'garden-path': PAVING_FILL,
  'garden-steps': PAVING_FILL,
  'pool-accessory': 'background',
};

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

function isOverhead({ catalogId, z }: PlacedObject): boolean {
  const mountingType = getMountingType(catalogId);
  return mountingType === 'ceiling' || (mountingType === 'wall' && z > CUT_HEIGHT);
}

function getFill({ catalogId, materialId }: PlacedObject): Fill {
  const item = findCatalogItem(catalogId);
  // The `materialId` of a plant is that of its pot, which the leaves hide.
  if (item && (item.category === 'vegetation' || HOUSEPLANT_KINDS.has(item.kind))) return FOLIAGE_FILL;
  if (materialId) return { materialId };
  return (item && (KIND_FILLS[item.kind] ?? CATEGORY_FILLS[item.category])) ?? 'background';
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

/** Limits the number of detail levels that the caches hold. */
export function roundToPowerOfTwo(value: number): number {
  return 2 ** Math.round(Math.log2(value));
}
