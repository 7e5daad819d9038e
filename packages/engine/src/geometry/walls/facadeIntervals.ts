import type { Interval } from '../../foundation/math/interval';
import type { Project } from '../../model/schemas/projectSchema';
import type { WallGeometry } from './wallGeometry';
import { findWallBody, getFloorWallGraph } from './wallGraph';
import { alignToJoins } from './wallQueries';

/**
 * Returns the parts of a facade that face the outside, up to the center lines of the rooms built against it.
 * A balcony is such a room, unless the facade faces no open ground. Returns null if there is none.
 */
export function findExposedIntervals(project: Project, geometry: WallGeometry): Interval[] | null {
  const { wall, exteriorSide } = geometry;
  const spans = exteriorSide ? geometry[exteriorSide] : [];
  const openSpans = spans.filter((span) => span.isExterior && span.roomId === null);
  const exposedSpans = openSpans.length > 0 ? openSpans : spans.filter((span) => span.isExterior);
  const body = exposedSpans.length < spans.length && findWallBody(project, wall.id);
  if (!body) return null;
  const graph = getFloorWallGraph(project, wall.floorId);
  return exposedSpans.map((span) => alignToJoins(graph, body, span));
}
