import type { Point } from '../../../foundation/math/point';
import { getTerrainModel } from '../../../geometry/terrain/terrainModel';
import type { Project } from '../../../model/schemas/projectSchema';

/** Returns the elevation of the lawn, excavation or access ramp at `point`, ignoring foundations and pools. */
export function getGroundElevation(project: Project, point: Point): number {
  if (project.terrainFeatures.length === 0) return 0;
  const { findCutAt, getGroundHeight } = getTerrainModel(project);
  const cut = findCutAt(point);
  return cut?.source.type === 'feature' ? cut.getHeight(point) : getGroundHeight(point);
}
