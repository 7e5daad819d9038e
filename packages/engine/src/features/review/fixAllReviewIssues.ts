import type { Task } from '../../foundation/tasks/task';
import { findEntity } from '../../model/queries/entities';
import { getPassageCost } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import type { ReviewFix } from './fixes/reviewFix';
import { findReviewFix } from './fixReviewIssue';
import type { ReviewCode, ReviewIssue } from './reviewIssue';
import { reviewProject } from './reviewProject';

/** A stage changes what the later ones work on: walls enclose rooms, and a ramp removes the ground before a wall. */
const FIX_STAGES: ReviewCode[][] = [
  ['overlappingWalls', 'wallGap', 'openingExceedsWallLength', 'riserExceedsLimit', 'blockedDoor'],
  ['blockedWindow'],
  ['floorWithoutAccess'],
  ['roomWithoutAccess'],
  ['uncoveredRoom'],
  ['missingWindow'],
];

function addsOutsideDoor({ project, action }: ReviewFix): boolean {
  if (action.type !== 'addDoor') return false;
  return action.fromRoomId === null || findEntity(project, 'rooms', action.fromRoomId)?.isOutdoor === true;
}

/** Returns the issues with one of `codes`. Those of halls and living rooms come first. */
function getStageIssues(project: Project, codes: ReviewCode[]): ReviewIssue[] {
  const getCost = ({ elementId }: ReviewIssue): number =>
    getPassageCost(findEntity(project, 'rooms', elementId));
  return reviewProject(project)
    .filter(({ code }) => codes.includes(code))
    .sort((a, b) => getCost(a) - getCost(b));
}

/** Applies the fixes of one stage. It adds an outside door only if no other fix applies, and then only one. */
function* applyStageFixes(project: Project, codes: ReviewCode[]): Task<Project> {
  let fixedProject = project;
  let outsideDoorFix: ReviewFix | undefined;
  for (const issue of getStageIssues(project, codes)) {
    yield 0;
    const fix = findReviewFix(fixedProject, issue);
    if (fix && addsOutsideDoor(fix)) outsideDoorFix ??= fix;
    else if (fix) fixedProject = fix.project;
  }
  return fixedProject === project && outsideDoorFix ? outsideDoorFix.project : fixedProject;
}

/** Applies fixes until no issue has one. Returns `project` if none applies. It reports no progress. */
export function* fixAllReviewIssues(project: Project): Task<Project> {
  let currentProject = project;
  let stageIndex = 0;
  while (stageIndex < FIX_STAGES.length) {
    const nextProject = yield* applyStageFixes(currentProject, FIX_STAGES[stageIndex]);
    stageIndex = nextProject === currentProject ? stageIndex + 1 : 0;
    currentProject = nextProject;
  }
  return currentProject;
}
