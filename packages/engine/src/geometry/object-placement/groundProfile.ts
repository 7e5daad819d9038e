import { findCatalogItem, type GroundFit } from '@atrio/catalog';

import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { getIntervalLength, getValueRange } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { clampValue, interpolateValue, roundToStep, TOLERANCE } from '../../foundation/math/scalar';
import { addVectors, rotatePoint, subtractVectors } from '../../foundation/math/vector';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getObjectSize } from '../objects/objectGeometry';
import { getBaseHeight, isOnGround, isRaisedItem } from './baseHeight';
import { sampleGround } from './groundSamples';
import { findCarryingRoof, type RoofMount } from './roofMounting';

/** The uneven ground or the roof under an object that adapts to it. */
export interface GroundProfile {
  fit: GroundFit;
  width: number;
  depth: number;
  /** Heights of the ground above the object's base, in rows from its front to its back, each from left to right. */
  rises: number[][];
}

/** Smaller differences, such as the edge of paving, count as level ground. */
const MIN_UNEVENNESS = 0.03;
/** An object that is farther above or below the ground does not rest on it. */
const MAX_GROUND_GAP = 0.25;

function createRoofProfile(
  fit: GroundFit,
  object: PlacedObject,
  { getSurfaceHeight, height }: RoofMount,
): GroundProfile {
  const { width, depth } = getObjectSize(object);
  const getRise = (offset: Point): number =>
    getSurfaceHeight(addVectors([object.x, object.y], rotatePoint(offset, object.rotation))) - height;
  const rises = [-0.5, 0.5].map((back) => [-0.5, 0.5].map((right) => getRise([right * width, back * depth])));
  return { fit, width, depth, rises };
}

/** Returns undefined on level ground, and for an object that does not adapt to the ground or does not rest on it. */
export const findGroundProfile = memoizeByReference(
  (project: Project, object: PlacedObject): GroundProfile | undefined => {
    const fit = findCatalogItem(object.catalogId)?.traits.groundFit;
    const roofMount = fit && findCarryingRoof(project, object);
    if (roofMount) return createRoofProfile(fit, object, roofMount);
    if (!fit || project.terrainFeatures.length === 0 || !isOnGround(project, object)) return undefined;
    const baseHeight = isRaisedItem(object.catalogId) ? object.z : getBaseHeight(project, object);
    if (Math.abs(object.z - baseHeight) > MAX_GROUND_GAP) return undefined;
    const rises = sampleGround(project, object).map((row) =>
      row.map((height) => roundToStep(height - baseHeight, TOLERANCE)),
    );
    if (getIntervalLength(getValueRange(rises.flat())) < MIN_UNEVENNESS) return undefined;
    const { width, depth } = getObjectSize(object);
    return { fit, width, depth, rises };
  },
);

/** `right` and `back` are the meters from the center of the object. */
export function getProfileRise({ width, depth, rises }: GroundProfile, right: number, back: number): number {
  const row = clampValue(back / depth + 0.5, 0, 1) * (rises.length - 1);
  const column = clampValue(right / width + 0.5, 0, 1) * (rises[0].length - 1);
  const getRowRise = (values: number[]): number =>
    interpolateValue(values[Math.floor(column)], values[Math.ceil(column)], column % 1);
  return interpolateValue(getRowRise(rises[Math.floor(row)]), getRowRise(rises[Math.ceil(row)]), row % 1);
}

/** Returns how far the ground lifts the part of a draped `object` that is at the plan position `point`. */
export function getDrapeRise(project: Project, object: PlacedObject, point: Point): number {
  const profile = findGroundProfile(project, object);
  if (profile?.fit !== 'draped') return 0;
  return getProfileRise(
    profile,
    ...rotatePoint(subtractVectors(point, [object.x, object.y]), -object.rotation),
  );
}
