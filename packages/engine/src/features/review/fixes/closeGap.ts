import { moveCorner } from '../../../commands/walls/wallMoveCommands';
import { findMinimum } from '../../../foundation/math/collections';
import type { Point } from '../../../foundation/math/point';
import { getClosestSegmentPoint, intersectLines } from '../../../foundation/math/segment';
import { getDistance } from '../../../foundation/math/vector';
import { getWallSegment } from '../../../geometry/walls/wallAxis';
import { findWallBody, type Endpoint } from '../../../geometry/walls/wallGraph';
import { isFreeEnd } from '../../../geometry/walls/wallMotion';
import { getWallFaceDistance } from '../../../geometry/walls/wallQueries';
import type { Project } from '../../../model/schemas/projectSchema';
import { findWallGap, type WallGap } from '../checks/checkWallGaps';
import type { ReviewIssue } from '../reviewIssue';
import { generateDoorFixes } from './addDoor';
import { findAddedIssues } from './addedIssues';
import type { ReviewFix } from './reviewFix';

/** A wall is extended by at most this distance to meet the center line of another. */
const MAX_EXTENSION = 1;
/** A free end that is this close to the new join moves to it, which makes a corner. */
const MAX_CORNER_DISTANCE = 0.4;

function moveEndpoint(project: Project, endpoint: Endpoint, target: Point): Project {
  const { wall, endpoints } = endpoint.body;
  const result = moveCorner(project, wall.id, endpoint === endpoints[0] ? 'start' : 'end', target);
  return result.ok ? result.project : project;
}

/** Joins two walls where their center lines cross, which keeps their directions, or else at the nearest point. */
function closeGap(project: Project, { endpoint, target }: WallGap): Project {
  const crossing = intersectLines(
    endpoint.point,
    endpoint.direction,
    target.endpoints[0].point,
    target.direction,
  );
  if (crossing && getDistance(crossing, endpoint.point) <= MAX_EXTENSION) {
    const freeEnds = target.endpoints.filter(isFreeEnd);
    const cornerEnd = findMinimum(freeEnds, ({ point }) => getDistance(point, crossing), MAX_CORNER_DISTANCE);
    if (cornerEnd) return moveEndpoint(moveEndpoint(project, cornerEnd, crossing), endpoint, crossing);
    if (getWallFaceDistance(target.wall, crossing) <= 0) return moveEndpoint(project, endpoint, crossing);
  }
  return moveEndpoint(
    project,
    endpoint,
    getClosestSegmentPoint(endpoint.point, ...getWallSegment(target.wall)),
  );
}

/** Closes the gaps at both ends of the wall that `issue` reports. */
export function closeWallGaps(project: Project, { elementId }: ReviewIssue): Project {
  return [0, 1].reduce((current, endpointIndex) => {
    const endpoint = findWallBody(current, elementId)?.endpoints[endpointIndex];
    const gap = endpoint && findWallGap(current, endpoint);
    return gap ? closeGap(current, gap) : current;
  }, project);
}

/** Closes a wall's gaps, and adds a door to each room that this encloses or cuts off. */
export function* generateGapFixes(project: Project, issue: ReviewIssue): Generator<ReviewFix, void> {
  const closedProject = closeWallGaps(project, issue);
  const fixedProject = addMissingDoors(project, closedProject);
  yield { project: fixedProject, action: { type: 'closeGap', addsDoor: fixedProject !== closedProject } };
}

function addMissingDoors(previousProject: Project, project: Project): Project {
  for (const issue of findAddedIssues(previousProject, project)) {
    const [fix] = issue.code === 'roomWithoutAccess' ? generateDoorFixes(project, issue) : [];
    if (fix) return addMissingDoors(previousProject, fix.project);
  }
  return project;
}
