import { findCatalogItem, getPlanSymbol, type ItemTraits, type PlanSymbol } from '@atrio/catalog';
import {
  clampValue,
  createItemTransform,
  createRectangle,
  getBounds,
  getItemSize,
  getMountingType,
  isFloorCovering,
  memoizeByReference,
  type PlacedObject,
  type Point,
  SERVICE_SYMBOL_SIZE,
} from '@atrio/engine';

import type { Fill, Primitive } from '../../primitives/primitive';
import { PLAN_CUT_HEIGHT } from '../planOptions';
import { drawServiceSymbol } from './serviceSymbols';

const BORDER_RATIO = 0.9;
/** A service symbol grows with the smallest visible detail, up to this size in meters. */
const MAX_SERVICE_SYMBOL_SIZE = 0.45;
const SERVICE_SYMBOL_DETAIL_RATIO = 3;

const PLAN_FILLS: Record<ItemTraits['planFill'], Fill> = {
  background: 'background',
  foliage: { materialId: 'grass' },
  water: { materialId: 'mosaic-blue' },
  decking: { materialId: 'deck-boards' },
  paving: { materialId: 'concrete' },
  carpet: { materialId: 'carpet-oatmeal' },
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

function getBorderLines({ regions }: PlanSymbol): Point[][] {
  return regions.map(({ polygon }) =>
    [...polygon, polygon[0]].map(([x, y]) => [x * BORDER_RATIO, y * BORDER_RATIO]),
  );
}

function isBordered(catalogId: string): boolean {
  return findCatalogItem(catalogId)?.traits.planStyle === 'bordered';
}

function isOverhead({ catalogId, z }: PlacedObject): boolean {
  const mountingType = getMountingType(catalogId);
  return mountingType === 'ceiling' || (mountingType === 'wall' && z > PLAN_CUT_HEIGHT);
}

function getFill({ catalogId, materialId }: PlacedObject): Fill {
  const planFill = findCatalogItem(catalogId)?.traits.planFill ?? 'background';
  // The `materialId` of a plant is that of its pot, which the leaves hide.
  return materialId && planFill !== 'foliage' ? { materialId } : PLAN_FILLS[planFill];
}

/** Returns the symbol of `object` without the detail lines that are smaller than `minDetailSize` meters. */
export function drawObject(
  object: PlacedObject,
  minDetailSize: number,
  isOnRoof: boolean = false,
): Primitive[] {
  const { id: elementId, catalogId, scale } = object;
  const serviceSymbol = findCatalogItem(catalogId)?.traits.serviceSymbol;
  if (serviceSymbol) {
    const size = clampValue(
      SERVICE_SYMBOL_DETAIL_RATIO * minDetailSize,
      SERVICE_SYMBOL_SIZE,
      MAX_SERVICE_SYMBOL_SIZE,
    );
    return drawServiceSymbol(object, serviceSymbol, size);
  }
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
  const detailLines = isBordered(catalogId)
    ? getBorderLines(symbol)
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
