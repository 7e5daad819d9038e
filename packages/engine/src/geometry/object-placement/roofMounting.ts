import { findCatalogItem } from '@atrio/catalog';

import type { Point } from '../../foundation/math/point';
import { isPointInRegion } from '../../foundation/math/polygon';
import { getFloor } from '../../model/queries/floorQueries';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getMountingType, getObjectOutline } from '../objects/objectGeometry';
import { getOutlineRegion } from '../roofs/roofCoverage';
import { findRoofSlopeAt, getRoofsAbove, type RoofSlope } from '../roofs/roofLookup';
import { getSurfaceElevation } from '../roofs/roofPlacement';

type ObjectFields = Omit<PlacedObject, 'id'>;

/** The slope under the center of an object. */
export interface RoofMount extends RoofSlope {
  /** The `z` at which the object rests on the roof. An upright one sinks in until no corner is above the surface. */
  height: number;
  /** Returns the `z` of the roof at `point`. A tilted object rests on one plane, which continues past its edges. */
  getSurfaceHeight: (point: Point) => number;
}

/** Returns undefined for an item without `roof` mounting, and under an overhang or the open sky. */
export function findRoofMount(project: Project, object: ObjectFields): RoofMount | undefined {
  if (getMountingType(object.catalogId) !== 'roof') return undefined;
  const center: Point = [object.x, object.y];
  const roofs = getRoofsAbove(project, object.floorId).filter((roof) =>
    isPointInRegion(center, getOutlineRegion(roof)),
  );
  const slope = findRoofSlopeAt(project, roofs, center);
  if (!slope) return undefined;
  const isTilted = findCatalogItem(object.catalogId)?.traits.groundFit === 'tilted';
  const getSurfaceHeight = (point: Point): number => {
    const { roof, plane } = isTilted ? slope : (findRoofSlopeAt(project, roofs, point) ?? slope);
    return getSurfaceElevation(roof, plane, point) - getFloor(project, object.floorId).elevation;
  };
  const contactPoints = [center, ...(isTilted ? [] : getObjectOutline(object))];
  return { ...slope, height: Math.min(...contactPoints.map(getSurfaceHeight)), getSurfaceHeight };
}

/** Like `findRoofMount`, but only for an object that is nearer to the roof than to its floor. */
export function findCarryingRoof(project: Project, object: ObjectFields): RoofMount | undefined {
  const mount = findRoofMount(project, object);
  return mount && object.z > mount.height / 2 ? mount : undefined;
}
