import { ATTIC_ROOF } from '../../../commands/floors/atticCommands';
import { addRoof, type RoofInput } from '../../../commands/roofs/roofCommands';
import { findMinimum } from '../../../foundation/math/collections';
import type { Point } from '../../../foundation/math/point';
import { getPolygonDistance, isPointInRegion } from '../../../foundation/math/polygon';
import { getUncoveredFootprint } from '../../../geometry/roofs/uncoveredFootprint';
import { getFloorEntities } from '../../../model/queries/entities';
import { getFloor, isAttic } from '../../../model/queries/floorQueries';
import type { Project } from '../../../model/schemas/projectSchema';
import type { ReviewIssue } from '../reviewIssue';
import type { ReviewFix } from './reviewFix';

type RoofStyle = Omit<RoofInput, 'floorId' | 'outline'>;

/** Returns the style of the nearest roof and then a flat one, which clears upper windows. An attic needs a steep roof. */
function getRoofStyles(project: Project, floorId: string, position: Point): RoofStyle[] {
  const isAtticFloor = isAttic(getFloor(project, floorId));
  const roofs = isAtticFloor ? getFloorEntities(project.roofs, floorId) : project.roofs;
  const nearestRoof = findMinimum(roofs, ({ outline }) => getPolygonDistance(position, outline));
  if (!nearestRoof) return isAtticFloor ? [ATTIC_ROOF] : [ATTIC_ROOF, { type: 'flat' }];
  const { type, pitch, overhang, materialId, gutters } = nearestRoof;
  return [
    { type, pitch, materialId, overhang, gutters },
    { type: 'flat', overhang, gutters },
  ];
}

/** Covers the reported area with a roof that follows the walls. */
export function* generateRoofFixes(
  project: Project,
  { floorId, position }: ReviewIssue,
): Generator<ReviewFix, void> {
  const region = getUncoveredFootprint(project, floorId, getFloorEntities(project.roofs, floorId)).find(
    (candidate) => isPointInRegion(position, candidate),
  );
  if (!region) return;

  const coverage = { floorId, outline: region.polygon, holes: region.holes, followsWalls: true };
  for (const style of getRoofStyles(project, floorId, position)) {
    const result = addRoof(project, { ...coverage, ...style });
    if (result.ok) yield { project: result.project, action: { type: 'addRoof' } };
  }
}
