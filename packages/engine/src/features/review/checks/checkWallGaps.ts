import { findMinimum } from '../../../foundation/math/collections';
import { getPolygonDistance, getPolygonEdges } from '../../../foundation/math/polygon';
import { TOLERANCE } from '../../../foundation/math/scalar';
import { getSegmentDistance, intersectSegments, type Segment } from '../../../foundation/math/segment';
import { getLeftNormal, offsetPoint } from '../../../foundation/math/vector';
import { getWallSegment } from '../../../geometry/walls/wallAxis';
import {
  getFloorWallGraph,
  hasVolume,
  searchWallBodies,
  type Endpoint,
  type WallBody,
} from '../../../geometry/walls/wallGraph';
import { getOutlineBetween } from '../../../geometry/walls/wallOutline';
import { getFloorEntities } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

export interface WallGap {
  endpoint: Endpoint;
  target: WallBody;
  /** Clear distance between the two bodies. */
  width: number;
}

/** A wider gap is taken to be deliberate. */
const MAX_GAP_WIDTH = 0.25;
const PROBE_DISTANCE = 0.01;

/** Returns the distance to `body` from the end face at `endpoint`, after shortening its wall by `setback`. */
function getEndDistance(endpoint: Endpoint, body: WallBody, setback: number = 0): number {
  const center = offsetPoint(endpoint.point, endpoint.direction, setback);
  const normal = getLeftNormal(endpoint.direction);
  const { halfThickness } = endpoint.body;
  const endFace: Segment = [
    offsetPoint(center, normal, halfThickness),
    offsetPoint(center, normal, -halfThickness),
  ];
  const outline = getOutlineBetween(body.endpoints);
  if (getPolygonEdges(outline).some((edge) => intersectSegments(...edge, ...endFace))) return 0;
  return Math.min(
    ...endFace.map((corner) => getPolygonDistance(corner, outline)),
    ...outline.map((corner) => getSegmentDistance(corner, ...endFace)),
  );
}

function hasDividerAt(project: Project, { body, point }: Endpoint): boolean {
  return getFloorEntities(project.dividers, body.wall.floorId).some(
    (divider) => getSegmentDistance(point, ...getWallSegment(divider)) <= body.halfThickness + TOLERANCE,
  );
}

/** Returns the gap between a free wall end and the nearest wall ahead of it. */
export function findWallGap(project: Project, endpoint: Endpoint): WallGap | undefined {
  const { body, point, junction, hosts } = endpoint;
  if (junction.length > 1 || hosts.length > 0 || !hasVolume(body) || hasDividerAt(project, endpoint))
    return undefined;
  const graph = getFloorWallGraph(project, body.wall.floorId);
  const gaps = searchWallBodies(graph, point, body.halfThickness + MAX_GAP_WIDTH)
    .filter((target) => target !== body)
    .map((target) => ({ endpoint, target, width: getEndDistance(endpoint, target) }));
  if (gaps.some(({ width }) => width <= TOLERANCE)) return undefined;
  const gapsAhead = gaps.filter(
    ({ target, width }) => getEndDistance(endpoint, target, PROBE_DISTANCE) > width + TOLERANCE,
  );
  return findMinimum(gapsAhead, ({ width }) => width, MAX_GAP_WIDTH);
}

/** Reports one of two walls that miss each other. */
export function checkWallGaps(project: Project, floorId: string): ReviewIssue[] {
  const graph = getFloorWallGraph(project, floorId);
  const reportedTargets = new Map<WallBody, WallBody>();
  return graph.bodies.flatMap((body) => {
    const gap = body.endpoints
      .map((endpoint) => findWallGap(project, endpoint))
      .find((candidate) => candidate && reportedTargets.get(candidate.target) !== body);
    if (!gap) return [];
    reportedTargets.set(body, gap.target);
    return createIssue('wallGap', {
      elementId: body.wall.id,
      floorId,
      position: gap.endpoint.point,
      relatedElementId: gap.target.wall.id,
      measurement: gap.width,
    });
  });
}
