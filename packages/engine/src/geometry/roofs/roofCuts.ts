import { resolveRoofOpeningStyle } from '@atrio/catalog';

import { doBoundsIntersect, getBounds } from '../../foundation/math/bounds';
import { intersectShapes, subtractShapes, toRegion } from '../../foundation/math/clipping';
import { groupItems } from '../../foundation/math/collections';
import type { Point, Region } from '../../foundation/math/point';
import { findLargestRegion, getRegionArea, getRegionDistance } from '../../foundation/math/polygon';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import type { RoofOpening, RoofOpeningShape } from '../../model/schemas/roofOpeningSchema';
import { createDormerShape, getDormerCells, type DormerCell } from './dormerShape';
import {
  canHoldOpening,
  getHolePolygons,
  getOpeningRectangle,
  getOpeningSite,
  type OpeningSite,
  type UncutRoof,
} from './openingSites';
import { doRegionsOverlap, mergeRegions, removeThinParts } from './regionCleanup';
import { getPlaneRise, type RoofPlane } from './roofPlanes';

/** A roof window or a dormer in its roof. */
export interface RoofCut<Opening extends RoofOpeningShape = RoofOpening> {
  opening: Opening;
  site: OpeningSite;
  /** The area in which the roof is open from below. */
  hole: Region;
  /** The roof of a dormer within its walls. Empty for a roof window. */
  dormerPlanes: RoofPlane[];
}

function mergePolygons(polygons: Point[][]): Region[] {
  return mergeRegions(polygons.map(toRegion));
}

export function mergeDormerCells(cells: DormerCell[]): RoofPlane[] {
  return [...groupItems(cells, ({ facet }) => facet)].flatMap(([facet, group]) =>
    mergePolygons(group.map(({ polygon }) => polygon)).map((region) => ({ ...facet, region })),
  );
}

/** Returns the cut of `opening` at its own position, or null if it does not fit `roof` there. */
export function createRoofCut<Opening extends RoofOpeningShape>(
  roof: UncutRoof,
  opening: Opening,
): RoofCut<Opening> | null {
  const style = resolveRoofOpeningStyle(opening.styleId);
  const plane = roof.uncutPlanes.find(
    ({ region }) => getRegionDistance(opening.position, region) < TOLERANCE,
  );
  if (!plane || !canHoldOpening(plane, style)) return null;
  const site = getOpeningSite(roof, plane);
  const hole = findLargestRegion(mergePolygons(getHolePolygons(site, opening)));
  if (!hole || removeThinParts(subtractShapes([hole], site.regions)).length > 0) return null;
  if (style.kind === 'roofWindow') return { opening, site, hole, dormerPlanes: [] };
  const shape = createDormerShape(opening, style, site.hosts);
  const cells = getDormerCells(shape, getOpeningRectangle(opening, plane), getPlaneRise);
  return { opening, site, hole, dormerPlanes: mergeDormerCells(cells) };
}

function doCutsOverlap(a: RoofCut, b: RoofCut): boolean {
  return (
    doBoundsIntersect(getBounds(a.hole.polygon), getBounds(b.hole.polygon)) &&
    doRegionsOverlap([a.hole], [b.hole])
  );
}

/** Returns the cuts of those `openings` that fit in `roof`. Of two that overlap, the first one is built. */
export function computeRoofCuts(roof: UncutRoof, openings: RoofOpening[]): RoofCut[] {
  const cuts: RoofCut[] = [];
  for (const opening of openings) {
    const cut = createRoofCut(roof, opening);
    if (cut && !cuts.some((other) => doCutsOverlap(cut, other))) cuts.push(cut);
  }
  return cuts;
}

/** Returns the parts of `plane` outside `holes`. */
export function cutRoofPlane(plane: RoofPlane, holes: Region[]): RoofPlane[] {
  const bounds = getBounds(plane.region.polygon);
  if (!holes.some(({ polygon }) => doBoundsIntersect(bounds, getBounds(polygon)))) return [plane];
  return removeThinParts(subtractShapes([plane.region], holes)).map((region) => ({ ...plane, region }));
}

/** Returns `planes` with the roof of each dormer among `cuts` in place of the area beneath it. */
export function insertDormerPlanes(planes: RoofPlane[], cuts: RoofCut[]): RoofPlane[] {
  const dormerPlanes = cuts.flatMap((cut) => cut.dormerPlanes);
  const footprints = mergeRegions(dormerPlanes.map(({ region }) => region));
  return [...planes.flatMap((plane) => cutRoofPlane(plane, footprints)), ...dormerPlanes];
}

/** Returns the plan area of the covering that `cut` replaces, for each pitch. */
export function getCutSurfaces({ site, hole, dormerPlanes }: RoofCut): { pitch: number; planArea: number }[] {
  const footprint = dormerPlanes.length > 0 ? dormerPlanes.map(({ region }) => region) : [hole];
  return site.hosts
    .map(({ pitch }) => {
      const regions = site.roof.uncutPlanes
        .filter((plane) => plane.pitch === pitch)
        .map(({ region }) => region);
      return { pitch, planArea: sumBy(intersectShapes(footprint, regions), getRegionArea) };
    })
    .filter(({ planArea }) => planArea > TOLERANCE);
}
