import { type Interval, type Point3, subtractIntervals, TOLERANCE } from '@atrio/engine';

import { getCoveredInterval, getSideProduct, OUTLINE_TOLERANCE } from './convexPolygon';
import { type Facet, getPlaneDistance } from './facet';
import type { Edge } from './facetEdges';
import { crossesPlane, isSameSurface, recedesFromPlane } from './facetRelations';
import { getProjectedDistance } from './viewPlane';

/** A part of an edge that a facet covers in the drawing, in meters from the edge's start. */
interface Overlap extends Interval {
  /** The facet, if its plane contains the edge. Otherwise the part is hidden behind it. */
  touchingFacet: Facet | null;
}

/** Returns true if `neighbor`, whose plane contains an edge of `facet`, covers `facet` or continues its surface. */
function hidesTouchingEdge(start: Point3, end: Point3, facet: Facet, neighbor: Facet): boolean {
  const margin = OUTLINE_TOLERANCE * getProjectedDistance(start, end);
  let extendsInward = false;
  let extendsOutward = false;
  for (let index = 0; index < neighbor.points.length; index++) {
    const side = getSideProduct(start, end, neighbor.points[index]);
    extendsInward ||= side > margin;
    extendsOutward ||= side < -margin;
  }
  if (extendsOutward && isSameSurface(facet, neighbor)) return true;
  return extendsInward && recedesFromPlane(facet, neighbor);
}

/** Returns the parts of `edge` that lie behind or on its neighbors, or null if all of it lies behind one. */
function findOverlaps({ start, end, twin, neighbors }: Edge, length: number): Overlap[] | null {
  const minX = Math.min(start[0], end[0]) - TOLERANCE;
  const maxX = Math.max(start[0], end[0]) + TOLERANCE;
  const minY = Math.min(start[1], end[1]) - TOLERANCE;
  const maxY = Math.max(start[1], end[1]) + TOLERANCE;
  const overlaps: Overlap[] = [];
  for (let index = 0; index < neighbors.length; index++) {
    const neighbor = neighbors[index];
    if (neighbor.minY > maxY || neighbor.maxY < minY || neighbor.minX > maxX || neighbor.maxX < minX)
      continue;
    if (neighbor === twin || neighbor.isCovered) continue;
    const covered = getCoveredInterval(start, end, neighbor.halfPlanes);
    if (!covered || covered.end * length < TOLERANCE || (1 - covered.start) * length < TOLERANCE) continue;

    const startDistance = getPlaneDistance(start, neighbor);
    const endDistance = getPlaneDistance(end, neighbor);
    const isBehind = startDistance < -TOLERANCE || endDistance < -TOLERANCE;
    if (startDistance > TOLERANCE || endDistance > TOLERANCE) {
      if (!isBehind) continue;
      const crossing = startDistance / (startDistance - endDistance);
      if (startDistance < 0) covered.end = Math.min(covered.end, crossing);
      else covered.start = Math.max(covered.start, crossing);
    }
    if (isBehind && covered.start === 0 && covered.end === 1) return null;
    if (covered.start >= covered.end) continue;
    const touchingFacet = isBehind ? null : neighbor;
    overlaps.push({ start: covered.start * length, end: covered.end * length, touchingFacet });
  }
  return overlaps;
}

/** Returns `overlap` without the parts where another facet passes through the edge and hides its `touchingFacet`. */
function removeHiddenContact(overlap: Overlap, overlaps: Overlap[]): Overlap[] {
  const { touchingFacet } = overlap;
  if (!touchingFacet) return [overlap];
  const cuts = overlaps.filter(
    ({ start, end, touchingFacet: other }) =>
      other &&
      other !== touchingFacet &&
      start < overlap.end &&
      end > overlap.start &&
      crossesPlane(other, touchingFacet) &&
      recedesFromPlane(touchingFacet, other) &&
      !isSameSurface(other, touchingFacet),
  );
  return cuts.length > 0
    ? subtractIntervals(overlap, cuts).map((part) => ({ ...part, touchingFacet }))
    : [overlap];
}

/** Returns the visible parts of `edge`, in meters from its start in the drawing. They may overlap. */
export function findVisibleParts(edge: Edge): Interval[] {
  const { start, end, facet, twin } = edge;
  if (twin && isSameSurface(facet, twin)) return [];
  const span = { start: 0, end: getProjectedDistance(start, end) };
  const overlaps = span.end > TOLERANCE && findOverlaps(edge, span.end);
  if (!overlaps) return [];
  if (overlaps.length === 0) return [span];

  const exposedOverlaps = overlaps.flatMap((overlap) => removeHiddenContact(overlap, overlaps));
  const findHiddenParts = (sideStart: Point3, sideEnd: Point3, sideFacet: Facet): Overlap[] =>
    exposedOverlaps.filter(
      ({ touchingFacet }) =>
        !touchingFacet || hidesTouchingEdge(sideStart, sideEnd, sideFacet, touchingFacet),
    );
  const hiddenParts = findHiddenParts(start, end, facet);
  const parts = subtractIntervals(span, hiddenParts);
  // A touching facet can hide the side of `facet` and leave that of `twin` visible.
  return twin && hiddenParts.some((part) => part.touchingFacet)
    ? parts.concat(subtractIntervals(span, findHiddenParts(end, start, twin)))
    : parts;
}
