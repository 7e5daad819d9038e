import {
  groupItems,
  memoizeByReference,
  type Point3,
  type Region,
  type Shape,
  splitIntoBatches,
  subtractShapes,
  type Task,
  TOLERANCE,
  toPlanPoint,
  unionShapes,
} from '@atrio/engine';

import { arePointsBeyondSide, clipPolygon } from './convexPolygon';
import { getPlaneDistance } from './facet';
import type { LinkedFacet } from './linkFacets';

/** Clipper's time grows faster than its input, so each call gets a limited number of shapes. */
const SUBJECTS_PER_STEP = 80;
const CLIPS_PER_STEP = 50;

/** Returns the part of `neighbor` in front of the plane of `facet`, or null if that part does not overlap `facet`. */
function findOccludingOutline(facet: LinkedFacet, neighbor: LinkedFacet): Point3[] | null {
  const outline = clipPolygon(neighbor.points, (point) => getPlaneDistance(point, facet) - TOLERANCE);
  const isDisjoint =
    outline.length < 3 ||
    arePointsBeyondSide(outline, facet.halfPlanes) ||
    arePointsBeyondSide(facet.points, neighbor.halfPlanes);
  return isDisjoint ? null : outline;
}

function getOutline({ points }: LinkedFacet): Shape {
  return points.map(toPlanPoint);
}

/** Returns the neighbors of the coplanar `facets` that hide a part of them, each with the outline that does. */
function findOccluders(
  facets: LinkedFacet[],
  canOcclude: (facet: LinkedFacet) => boolean,
): Map<LinkedFacet, Point3[]> {
  const occluders = new Map<LinkedFacet, Point3[]>();
  for (const facet of facets) {
    facet.neighbors.forEach((neighbor) => {
      if (neighbor.isCovered || !canOcclude(neighbor) || occluders.has(neighbor)) return;
      const outline = findOccludingOutline(facet, neighbor);
      if (outline) occluders.set(neighbor, outline);
    });
  }
  return occluders;
}

function* subtractInSteps(subjects: Shape[], clips: Shape[], progress: number): Task<Region[]> {
  let regions: Region[] | null = null;
  for (const batch of splitIntoBatches(clips, CLIPS_PER_STEP)) {
    if (regions?.length === 0) break;
    regions = subtractShapes(regions ?? subjects, batch);
    yield progress;
  }
  return regions ?? unionShapes(subjects);
}

/** Returns the area of `facets` that no neighbor hides, of those that satisfy `canOcclude`. The regions may overlap. */
export function* findVisibleRegions(
  facets: LinkedFacet[],
  canOcclude: (facet: LinkedFacet) => boolean,
): Task<Region[]> {
  const facetSet = new Set(facets);
  // An occluder that none of `facets` hides is subtracted from many faces at once.
  const isForeground = memoizeByReference(
    (occluder: LinkedFacet) =>
      !occluder.neighbors.some(
        (neighbor) => facetSet.has(neighbor) && findOccludingOutline(occluder, neighbor),
      ),
  );
  const faceGroups = [...groupItems(facets, ({ face }) => face).values()];
  const regions: Region[] = [];
  const pendingShapes: Shape[] = [];
  const foreground = new Set<LinkedFacet>();
  for (const [index, faceFacets] of faceGroups.entries()) {
    const clips: Shape[] = [];
    findOccluders(faceFacets, canOcclude).forEach((outline, occluder) => {
      if (isForeground(occluder)) foreground.add(occluder);
      else clips.push(outline.map(toPlanPoint));
    });
    const outlines = faceFacets.map(getOutline);
    const progress = index / faceGroups.length;
    pendingShapes.push(...(clips.length > 0 ? yield* subtractInSteps(outlines, clips, progress) : outlines));
    if (pendingShapes.length < SUBJECTS_PER_STEP && index < faceGroups.length - 1) continue;
    yield progress;
    regions.push(
      ...(yield* subtractInSteps(pendingShapes.splice(0), [...foreground].map(getOutline), progress)),
    );
    foreground.clear();
  }
  return regions;
}
