import { resolveRoofOpeningStyle } from '@atrio/catalog';

import { offsetShapes, subtractShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import { moveIntoRegions } from '../../foundation/math/containment';
import type { Point } from '../../foundation/math/point';
import { getRegionDistance } from '../../foundation/math/polygon';
import { roundCoordinate } from '../../foundation/math/scalar';
import { addVectors, getDistance, getLeftNormal, scaleVector } from '../../foundation/math/vector';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import {
  MIN_ROOF_OPENING_SIZE,
  type RoofOpening,
  type RoofOpeningShape,
} from '../../model/schemas/roofOpeningSchema';
import { canHoldOpening, getHolePolygons, getOpeningSite, type OpeningSite } from '../roofs/openingSites';
import { createRoofCut, type RoofCut } from '../roofs/roofCuts';
import { findRoofSlopeAt, getRoofSlopes } from '../roofs/roofLookup';
import { getRoofCuts } from '../roofs/placedRoof';

interface FitOptions {
  /** The opening that is being changed, which is no obstacle to itself. */
  openingId?: string;
  /** Reduces the height of an opening that is too deep for its slope. */
  allowsShrinking?: boolean;
}

/** Clear distance between two holes, which leaves room for the eaves of two dormers. */
const MIN_OPENING_GAP = 0.3;
const COPY_GAP = 0.8;
const SHRINK_STEP = 0.1;

/** Returns the slope nearest to `opening` that suits its style, on the roof that is over it or nearest to it. */
export function findOpeningSite(
  project: Project,
  { floorId, styleId, position }: RoofOpeningShape,
): OpeningSite | undefined {
  const roofs = getFloorEntities(project.roofs, floorId);
  const { roof } =
    findRoofSlopeAt(project, roofs, position) ??
    findMinimum(getRoofSlopes(project, roofs), ({ plane }) => getRegionDistance(position, plane.region)) ??
    {};
  const plane = findMinimum(
    roof?.uncutPlanes.filter((candidate) => canHoldOpening(candidate, resolveRoofOpeningStyle(styleId))) ??
      [],
    ({ region }) => getRegionDistance(position, region),
  );
  return roof && plane && getOpeningSite(roof, plane);
}

/** Returns the cut of `opening` after sliding it clear of the edges of its slope and of other openings, or null. */
export function fitRoofOpening(
  project: Project,
  opening: RoofOpeningShape,
  { openingId, allowsShrinking = false }: FitOptions = {},
): RoofCut<RoofOpeningShape> | null {
  const site = findOpeningSite(project, opening);
  if (!site) return null;
  const otherHoles = getRoofCuts(project, opening.floorId)
    .filter((cut) => cut.opening.id !== openingId)
    .map(({ hole }) => hole);
  const freeRegions = subtractShapes(site.regions, offsetShapes(otherHoles, MIN_OPENING_GAP));
  const minHeight = allowsShrinking ? MIN_ROOF_OPENING_SIZE : opening.height;
  for (let { height } = opening; height >= minHeight; height = roundCoordinate(height - SHRINK_STEP)) {
    const position = moveIntoRegions(opening.position, freeRegions, (origin) =>
      getHolePolygons(site, { ...opening, position: origin, height }),
    );
    const cut = position && createRoofCut(site.roof, { ...opening, position, height });
    if (cut) return cut;
  }
  return null;
}

/** Returns the offset along the eave at which a copy of `opening` fits, to its right if both sides are free. */
export function findRoofOpeningCopyOffset(project: Project, opening: RoofOpening): Point {
  const left = getLeftNormal(findOpeningSite(project, opening)?.hosts[0].uphill ?? [0, 1]);
  const offsets = [-1, 1, -2, 2].map((factor) => scaleVector(left, factor * (opening.width + COPY_GAP)));
  const getSlideDistance = (offset: Point): number => {
    const position = addVectors(opening.position, offset);
    const cut = fitRoofOpening(project, { ...opening, position });
    return cut ? getDistance(position, cut.opening.position) : Infinity;
  };
  return findMinimum(offsets, getSlideDistance) ?? offsets[0];
}
