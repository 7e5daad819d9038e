import { groupItems } from '../../foundation/math/collections';
import { runTask, type Task } from '../../foundation/tasks/task';
import { preparePlanGeometry } from '../../geometry/building/prepareGeometry';
import { getSortedFloors } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { checkAccess } from './checks/checkAccess';
import { checkCirculationObstacles } from './checks/checkCirculationObstacles';
import { checkElevators } from './checks/checkElevators';
import { checkFloatingObjects } from './checks/checkFloatingObjects';
import { checkHeadroom } from './checks/checkHeadroom';
import { checkObjectOverlaps } from './checks/checkObjectOverlaps';
import { checkObjects } from './checks/checkObjects';
import { checkOpenings } from './checks/checkOpenings';
import { checkOpenRooms } from './checks/checkOpenRooms';
import { checkOpenSides } from './checks/checkOpenSides';
import { checkRamps } from './checks/checkRamps';
import { checkRoofCoverage } from './checks/checkRoofCoverage';
import { checkRoofOpenings } from './checks/checkRoofOpenings';
import { checkRoofOutlines } from './checks/checkRoofOutlines';
import { checkSetbacks } from './checks/checkSetbacks';
import { checkStairs } from './checks/checkStairs';
import { checkWallGaps } from './checks/checkWallGaps';
import { checkWallOverlaps } from './checks/checkWallOverlaps';
import { checkWindowObstructions } from './checks/checkWindowObstructions';
import { checkWindows } from './checks/checkWindows';
import { getReviewIssueKey, type ReviewIssue } from './reviewIssue';

const FLOOR_CHECKS = [
  checkWallOverlaps,
  checkWallGaps,
  checkSetbacks,
  checkFloatingObjects,
  checkOpenings,
  checkStairs,
  checkRamps,
  checkWindows,
  checkWindowObstructions,
  checkRoofOutlines,
  checkRoofCoverage,
  checkRoofOpenings,
  checkCirculationObstacles,
  checkObjects,
  checkObjectOverlaps,
  checkHeadroom,
  checkOpenRooms,
  checkOpenSides,
];

const SEVERITY_RANKS = { error: 0, warning: 1 };

const issuesByProject = new WeakMap<Project, ReviewIssue[]>();

/** Keeps the first issue of each key. A misplaced object or kitchen run is one cause, whatever it collides with. */
function deduplicateIssues(issues: ReviewIssue[]): ReviewIssue[] {
  const issuesByCause = groupItems(issues, (issue) =>
    issue.elementKind === 'object' || issue.elementKind === 'kitchenRun'
      ? issue.elementId
      : getReviewIssueKey(issue),
  );
  return [...issuesByCause.values()].map(([firstIssue]) => firstIssue);
}

/** Like `reviewProject`, with one step for each check of each floor. */
export function* reviewProjectInSteps(project: Project): Task<ReviewIssue[]> {
  const cachedIssues = issuesByProject.get(project);
  if (cachedIssues) return cachedIssues;
  yield* preparePlanGeometry(project);
  const accessIssues = [...(yield* checkAccess(project)), ...checkElevators(project)];
  const accessIssuesByFloorId = groupItems(accessIssues, (issue) => issue.floorId);
  const issuesByFloor: ReviewIssue[][] = [];
  for (const { id } of getSortedFloors(project)) {
    let floorIssues = accessIssuesByFloorId.get(id) ?? [];
    for (const checkFloor of FLOOR_CHECKS) {
      yield issuesByFloor.length / project.floors.length;
      floorIssues = floorIssues.concat(checkFloor(project, id));
    }
    issuesByFloor.push(floorIssues.sort((a, b) => SEVERITY_RANKS[a.severity] - SEVERITY_RANKS[b.severity]));
  }
  const issues = deduplicateIssues(issuesByFloor.flat());
  issuesByProject.set(project, issues);
  return issues;
}

/** Returns the design faults of `project` from the lowest floor to the highest, with a floor's errors first. */
export function reviewProject(project: Project): ReviewIssue[] {
  return runTask(reviewProjectInSteps(project));
}
