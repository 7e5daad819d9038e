import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, expandBounds, isPointInBounds } from '../../foundation/math/bounds';
import { sumBy, toRadians } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { RoofOpening } from '../../model/schemas/roofOpeningSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import { getHiddenRoofParts, type HiddenRoofPart } from './hiddenRoofParts';
import type { UncutRoof } from './openingSites';
import { computeRoofCuts, getCutSurfaces, insertDormerPlanes, type RoofCut } from './roofCuts';
import { createRoofDrainage, createRoofGeometry, type RoofGeometry } from './roofGeometry';
import { getRoofPlacement, getRoofPlacements, type RoofPlacement } from './roofPlacement';
import { EDGE_TOLERANCE } from './segmentOverlap';
import { removeSharedEaves } from './sharedGutters';

/** A roof on its building, trimmed where it runs into the other roofs of its floor. */
export interface PlacedRoof extends UncutRoof {
  /** Its `planes` include the roofs of the dormers, and continue across the roof windows. */
  geometry: RoofGeometry;
  cuts: RoofCut[];
}

const trimRoof = memoizeByReference((placement: RoofPlacement, hiddenParts: HiddenRoofPart[]): PlacedRoof => {
  const geometry = createRoofGeometry(placement.roof, placement.surface, hiddenParts);
  return { ...placement, uncutPlanes: geometry.planes, geometry, cuts: [] };
});

const getTrimmedRoof = memoizeByReference(
  (floorPlacements: RoofPlacement[], placement: RoofPlacement): PlacedRoof =>
    trimRoof(placement, getHiddenRoofParts(placement, floorPlacements)),
);

const cutOpenings = memoizeByReference((roof: PlacedRoof, openings: RoofOpening[]): PlacedRoof => {
  const cuts = computeRoofCuts(roof, openings);
  if (cuts.length === 0) return roof;
  const cutArea = sumBy(
    cuts.flatMap(getCutSurfaces),
    ({ planArea, pitch }) => planArea / Math.cos(toRadians(pitch)),
  );
  const { geometry } = roof;
  return {
    ...roof,
    cuts,
    geometry: {
      ...geometry,
      planes: insertDormerPlanes(geometry.planes, cuts),
      area: geometry.area - cutArea,
    },
  };
});

const shareGutters = memoizeByReference((roofs: PlacedRoof[], index: number): PlacedRoof => ({
  ...roofs[index],
  geometry: { ...roofs[index].geometry, ...createRoofDrainage(removeSharedEaves(roofs, index)) },
}));

/** Returns `roof` as it is without its openings. */
export const getUncutRoof = memoizeByReference((project: Project, roof: Roof): PlacedRoof => {
  const placement = getRoofPlacement(project, roof);
  const floorPlacements = getRoofPlacements(project, roof.floorId);
  const bounds = expandBounds(placement.surface.bounds, EDGE_TOLERANCE);
  const gutteredPlacements = floorPlacements.filter(
    (other) => other.roof.gutters && doBoundsIntersect(bounds, other.surface.bounds),
  );
  const index = gutteredPlacements.findIndex((other) => other.roof === roof);
  if (index < 0) return getTrimmedRoof(floorPlacements, placement);
  const gutteredRoofs = gutteredPlacements.map((other) => getTrimmedRoof(floorPlacements, other));
  return shareGutters(internArray(gutteredRoofs), index);
});

/** Returns the same object for as long as `roof` and the walls, roofs and openings that it touches are unchanged. */
export const getPlacedRoof = memoizeByReference((project: Project, roof: Roof): PlacedRoof => {
  const uncutRoof = getUncutRoof(project, roof);
  const openings = getFloorEntities(project.roofOpenings, roof.floorId).filter(({ position }) =>
    isPointInBounds(position, uncutRoof.surface.bounds),
  );
  return cutOpenings(uncutRoof, internArray(openings));
});

/** Returns the geometry of `roof`, which has no overhang or gutter where it meets a higher wall or another roof. */
export function getRoofGeometry(project: Project, roof: Roof): RoofGeometry {
  return getPlacedRoof(project, roof).geometry;
}

/** Returns the roof windows and dormers of a floor that fit their roofs. */
export function getRoofCuts(project: Project, floorId: string): RoofCut[] {
  if (project.roofOpenings.length === 0) return [];
  return getFloorEntities(project.roofs, floorId).flatMap((roof) => getPlacedRoof(project, roof).cuts);
}

/** An automatic count follows the gutter, whatever `downpipeCount` a file holds. */
export function getDownpipeCount(project: Project, roof: Roof): number {
  return roof.hasAutomaticDownpipes
    ? getRoofGeometry(project, roof).defaultDownpipeCount
    : roof.downpipeCount;
}
