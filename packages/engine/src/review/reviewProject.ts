import { getSortedFloors } from '../floors/floorQueries';
import { groupItems } from '../math/collections';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import { checkAccess } from './checks/checkAccess';
import { checkObjects } from './checks/checkObjects';
import { checkOpenings } from './checks/checkOpenings';
import { checkRoofCoverage } from './checks/checkRoofCoverage';
import { checkRoofOutlines } from './checks/checkRoofOutlines';
import { checkStairs } from './checks/checkStairs';
import { checkWallGaps } from './checks/checkWallGaps';
import { checkWallOverlaps } from './checks/checkWallOverlaps';
import { checkWindows } from './checks/checkWindows';
import type { ReviewIssue } from './reviewIssue';

const FLOOR_CHECKS = [
  checkWallOverlaps,
  checkWallGaps,
  checkOpenings,
  checkStairs,
  checkWindows,
  checkRoofOutlines,
  checkRoofCoverage,
  checkObjects,
];

const SEVERITY_RANKS = { error: 0, warning: 1 };

/** Returns the design faults of `project` from the lowest floor to the highest, with a floor's errors first. */
export const reviewProject = memoizeByReference((project: Project): ReviewIssue[] => {
  const accessIssuesByFloorId = groupItems(checkAccess(project), (issue) => issue.floorId);
  return getSortedFloors(project).flatMap(({ id }) =>
    (accessIssuesByFloorId.get(id) ?? [])
      .concat(FLOOR_CHECKS.flatMap((checkFloor) => checkFloor(project, id)))
      .sort((a, b) => SEVERITY_RANKS[a.severity] - SEVERITY_RANKS[b.severity]),
  );
});
