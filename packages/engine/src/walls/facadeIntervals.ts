import type { Interval } from '../math/interval';
import type { Project } from '../project/projectSchema';
import { alignToJoins } from './wallFragments';
import type { WallGeometry } from './wallGeometry';
import { findWallBody, getFloorWallGraph } from './wallGraph';

/**
 * Returns the parts of a facade that face the outside, up to the center lines of the rooms built against it.
 * Returns null if no room is built against it.
 */
export function findExposedIntervals(project: Project, geometry: WallGeometry): Interval[] | null {
  const { wall, exteriorSide } = geometry;
  const spans = exteriorSide ? geometry[exteriorSide] : [];
  const body = spans.some((span) => !span.isExterior) && findWallBody(project, wall.id);
  if (!body) return null;
  const graph = getFloorWallGraph(project, wall.floorId);
  return spans.filter((span) => span.isExterior).map((span) => alignToJoins(graph, body, span));
}
