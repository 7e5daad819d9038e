import {
  doBoundsIntersect,
  flatMapInSteps,
  type Layer,
  runSubtask,
  type Solid,
  splitIntoBatches,
  type Task,
} from '@atrio/engine';

import type { BoxedSolid } from './buildingModel';
import { DepthBuffer } from './depthBuffer';
import { createFacets, type Facet } from './facet';
import { type LinkedFacet, linkFacets } from './linkFacets';
import type { ViewPlane } from './viewPlane';

export interface VisibleFacets {
  /** Every facet that is at least partly visible, and some hidden ones. */
  facets: LinkedFacet[];
  depthBuffer: DepthBuffer;
}

/** Geometry is culled only this far behind a surface, in meters, so a groove between two samples stays closed. */
const CULLING_DEPTH = 0.05;
/** These stay out of the depth buffer: they hide little, and a wall's corner beside one is still a silhouette. */
const SLENDER_LAYERS: ReadonlySet<Layer> = new Set(['drainage', 'railings']);
const FACES_PER_STEP = 200;

/** Projects `solids`, whose boxes are in the frame of `plane`, from front to back behind the faces of `cap`. */
export function* findVisibleFacets(
  solids: BoxedSolid[],
  terrain: Solid,
  cap: Solid,
  plane: ViewPlane,
): Task<VisibleFacets> {
  const depthBuffer = new DepthBuffer(plane.bounds);
  const isExposed = (facet: Facet): boolean =>
    doBoundsIntersect(facet, plane.bounds) && !depthBuffer.isHidden(facet, facet.minDepth - CULLING_DEPTH);
  const candidates: Facet[] = [];

  function* addSolid(solid: Solid, progress: number): Task<void> {
    for (const faces of splitIntoBatches(solid.faces, FACES_PER_STEP)) {
      for (const facet of createFacets(faces, solid, plane).filter(isExposed)) {
        if (!SLENDER_LAYERS.has(solid.layer)) depthBuffer.addFacet(facet);
        candidates.push(facet);
      }
      yield progress;
    }
  }

  const capFacets = createFacets(cap.faces, cap, { ...plane, depth: -Infinity });
  capFacets.forEach((facet) => depthBuffer.addFacet(facet));
  const sortedSolids = solids
    .filter(({ box }) => box.maxY > plane.depth)
    .sort((a, b) => a.box.minY - b.box.minY);
  for (let index = 0; index < sortedSolids.length; index++) {
    const { solid, box } = sortedSolids[index];
    const area = { minX: box.minX, maxX: box.maxX, minY: box.minElevation, maxY: box.maxElevation };
    if (depthBuffer.isHidden(area, box.minY - CULLING_DEPTH)) yield index / sortedSolids.length;
    else yield* addSolid(solid, index / sortedSolids.length);
  }
  yield* addSolid(terrain, 1);

  const cullingTask = flatMapInSteps(splitIntoBatches(candidates, FACES_PER_STEP), (batch) =>
    batch.filter(isExposed),
  );
  const exposedFacets = yield* runSubtask(cullingTask, 1, 1);
  const facets = yield* runSubtask(linkFacets(capFacets.concat(exposedFacets)), 1, 1);
  return { facets: facets.filter((facet) => facet.solid !== cap), depthBuffer };
}
