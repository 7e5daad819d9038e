import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import { getHiddenRoofParts, type HiddenRoofPart } from './hiddenRoofParts';
import { createRoofGeometry, type RoofGeometry } from './roofGeometry';
import { getRoofPlacement, getRoofPlacements, type RoofPlacement } from './roofPlacement';
import type { Roof } from './roofSchema';

/** A roof on its building, trimmed where it runs into the other roofs of its floor. */
export interface PlacedRoof extends RoofPlacement {
  geometry: RoofGeometry;
}

const trimRoof = memoizeByReference(
  (placement: RoofPlacement, hiddenParts: HiddenRoofPart[]): PlacedRoof => ({
    ...placement,
    geometry: createRoofGeometry(placement.roof, placement.surface, hiddenParts),
  }),
);

/** Returns the same object for as long as `roof` and the walls and roofs that it touches are unchanged. */
export const getPlacedRoof = memoizeByReference((project: Project, roof: Roof): PlacedRoof => {
  const placement = getRoofPlacement(project, roof);
  return trimRoof(placement, getHiddenRoofParts(placement, getRoofPlacements(project, roof.floorId)));
});

/** Returns the geometry of `roof`, which has no overhang or gutter where it meets a higher wall or another roof. */
export function getRoofGeometry(project: Project, roof: Roof): RoofGeometry {
  return getPlacedRoof(project, roof).geometry;
}

/** An automatic count follows the gutter, whatever `downpipeCount` a file holds. */
export function getDownpipeCount(project: Project, roof: Roof): number {
  return roof.hasAutomaticDownpipes
    ? getRoofGeometry(project, roof).defaultDownpipeCount
    : roof.downpipeCount;
}
