import { findCatalogItem, type ItemTraits, type LocalizedText, type Mounting } from '@atrio/catalog';

import type { Bounds, Point } from '../../foundation/math/point';
import { createRectangle } from '../../foundation/math/polygon';
import { getUnitVector, offsetPoint } from '../../foundation/math/vector';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';

export type ObjectPose = Pick<PlacedObject, 'x' | 'y' | 'rotation'>;
type ScaledItem = Pick<PlacedObject, 'catalogId' | 'scale' | 'axisScale' | 'isMirrored'>;

export interface ObjectSize {
  width: number;
  depth: number;
  height: number;
}

/** The size of an object whose catalog id is unknown, in meters. */
export const PLACEHOLDER_FOOTPRINT = { w: 0.6, d: 0.6, h: 0.6 };
/** The smallest size of a service point's plan symbol, in meters. */
export const SERVICE_SYMBOL_SIZE = 0.26;
const MAX_FLOOR_COVERING_HEIGHT = 0.05;

/** The solid fraction of an item's width and depth. */
export const SOLID_RATIOS: Record<ItemTraits['obstacle'], number> = {
  body: 1,
  shaft: 0.6,
  stem: 0.4,
  trunk: 0.06,
  none: 0,
};

export function getItemSize(catalogId: string): ObjectSize {
  const { w, d, h } = findCatalogItem(catalogId)?.footprint ?? PLACEHOLDER_FOOTPRINT;
  return { width: w, depth: d, height: h };
}

/** Returns the name that the user gave `object`, or else that of its catalog item, or else its catalog id. */
export function getObjectName({ name, catalogId }: PlacedObject, language: keyof LocalizedText): string {
  return name || (findCatalogItem(catalogId)?.name[language] ?? catalogId);
}

export function getMountingType(catalogId: string): Mounting['type'] {
  return findCatalogItem(catalogId)?.mounting.type ?? 'floor';
}

/** Returns true for a rug or another item that is thin enough to lie under furniture. */
export function isFloorCovering(catalogId: string): boolean {
  return getMountingType(catalogId) === 'floor' && getItemSize(catalogId).height <= MAX_FLOOR_COVERING_HEIGHT;
}

export function isArchitecturePiece({ catalogId }: PlacedObject): boolean {
  return findCatalogItem(catalogId)?.category === 'architecture';
}

/** Returns true if `object` always hangs on a wall, which decides its rotation. */
export function isWallFixture(object: PlacedObject): boolean {
  return getMountingType(object.catalogId) === 'wall' && !isArchitecturePiece(object);
}

/** Returns true for a socket, a switch, or a data or water point. */
export function isServicePoint({ catalogId }: Pick<PlacedObject, 'catalogId'>): boolean {
  return findCatalogItem(catalogId)?.traits.serviceSymbol !== undefined;
}

export function getObjectSize({ catalogId, scale, axisScale }: ScaledItem): ObjectSize {
  const { width, depth, height } = getItemSize(catalogId);
  return {
    width: width * scale * axisScale[0],
    depth: depth * scale * axisScale[1],
    height: height * scale * axisScale[2],
  };
}

/** Returns the `axisScale` that gives `object` the dimensions in `size` and keeps its other dimensions. */
export function getAxisScale(object: ScaledItem, size: Partial<ObjectSize>): PlacedObject['axisScale'] {
  const baseSize = getObjectSize({ ...object, axisScale: [1, 1, 1] });
  const getFactor = (dimension: keyof ObjectSize, axisIndex: number): number =>
    size[dimension] === undefined ? object.axisScale[axisIndex] : size[dimension] / baseSize[dimension];
  return [getFactor('width', 0), getFactor('depth', 1), getFactor('height', 2)];
}

export function getFrontDirection({ rotation }: ObjectPose): Point {
  return getUnitVector(rotation - 90);
}

export function getObjectOutline(object: ScaledItem & ObjectPose): Point[] {
  const { width, depth } = getObjectSize(object);
  return createRectangle([object.x, object.y], width, depth, object.rotation);
}

/** Returns the area that selects `object`: its outline, or that of its plan symbol for a service point. */
export function getObjectHitOutline(object: PlacedObject): Point[] {
  if (!isServicePoint(object)) return getObjectOutline(object);
  const center = offsetPoint([object.x, object.y], getFrontDirection(object), SERVICE_SYMBOL_SIZE / 2);
  return createRectangle(center, SERVICE_SYMBOL_SIZE, SERVICE_SYMBOL_SIZE, object.rotation);
}

/** Returns the bounds of `getObjectOutline`. */
export function getObjectBounds(object: ScaledItem & ObjectPose): Bounds {
  const { x, y } = object;
  const { width, depth } = getObjectSize(object);
  const axis = getUnitVector(object.rotation);
  const reachX = (Math.abs(axis[0]) * width + Math.abs(axis[1]) * depth) / 2;
  const reachY = (Math.abs(axis[1]) * width + Math.abs(axis[0]) * depth) / 2;
  return { minX: x - reachX, minY: y - reachY, maxX: x + reachX, maxY: y + reachY };
}

/** Returns a function that converts a point in the frame of the catalog item of `object` to plan coordinates. */
export function createItemTransform(object: ScaledItem & ObjectPose): (point: Point) => Point {
  const { x, y, rotation, scale, axisScale, isMirrored } = object;
  const [cosine, sine] = getUnitVector(rotation);
  const widthScale = (isMirrored ? -scale : scale) * axisScale[0];
  const depthScale = scale * axisScale[1];
  return (point) => {
    const right = point[0] * widthScale;
    const back = point[1] * depthScale;
    return [x + right * cosine - back * sine, y + right * sine + back * cosine];
  };
}

/** Converts a height in the frame of the catalog item of `object` to a height above the object's floor. */
export function getHeightAboveFloor({ z, scale, axisScale }: PlacedObject, itemHeight: number): number {
  return z + itemHeight * scale * axisScale[2];
}

/** Returns the plan polygon of each surface of `object` that a person can stand on, with its height above the floor. */
export function getObjectPlatforms(object: PlacedObject): { polygon: Point[]; height: number }[] {
  return (findCatalogItem(object.catalogId)?.walkableSurfaces ?? []).map(({ outline, height }) => ({
    polygon: outline.map(createItemTransform(object)),
    height: getHeightAboveFloor(object, height),
  }));
}

/** Returns how many panels make up a fence that is stretched to a multiple of its width, and 1 for any other object. */
export function getPanelCount({ catalogId, axisScale }: PlacedObject): number {
  return findCatalogItem(catalogId)?.traits.groundFit === 'stepped'
    ? Math.max(1, Math.round(axisScale[0]))
    : 1;
}
