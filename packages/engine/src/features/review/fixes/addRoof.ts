import { addRoof, type RoofInput } from '../../../commands/roofs/roofCommands';
import { findMinimum } from '../../../foundation/math/collections';
import { getPolygonDistance, isPointInRegion } from '../../../foundation/math/polygon';
import { getUncoveredFootprint } from '../../../geometry/roofs/uncoveredFootprint';
import { getFloorEntities } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import type { ReviewIssue } from '../reviewIssue';
import type { ReviewFix } from './reviewFix';

/** Covers the reported area in the style of the nearest roof, or with a flat roof, which clears upper windows. */
export function* generateRoofFixes(
  project: Project,
  { floorId, position }: ReviewIssue,
): Generator<ReviewFix, void> {
  const region = getUncoveredFootprint(project, floorId, getFloorEntities(project.roofs, floorId)).find(
    (candidate) => isPointInRegion(position, candidate),
  );
  const nearestRoof = findMinimum(project.roofs, ({ outline }) => getPolygonDistance(position, outline));
  if (!region || !nearestRoof) return;

  const { type, pitch, overhang, materialId, gutters } = nearestRoof;
  const coverage = {
    floorId,
    outline: region.polygon,
    holes: region.holes,
    followsWalls: true,
    overhang,
    gutters,
  };
  const inputs: RoofInput[] = [
    { ...coverage, type, pitch, materialId },
    { ...coverage, type: 'flat' },
  ];
  for (const input of inputs) {
    const result = addRoof(project, input);
    if (result.ok) yield { project: result.project, action: { type: 'addRoof' } };
  }
}
