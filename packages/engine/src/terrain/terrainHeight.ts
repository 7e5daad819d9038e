import type { Point } from '../math/point';
import type { Project } from '../project/projectSchema';

export function getTerrainHeight(_project: Project, _point: Point): number {
  return 0;
}
