import type { Project } from '../../model/schemas/projectSchema';
import { generateAccessRampFixes } from './fixes/addAccessRamp';
import { generateDoorFixes } from './fixes/addDoor';
import { findAddedIssues } from './fixes/addedIssues';
import { generateRoofFixes } from './fixes/addRoof';
import { generateStairFixes } from './fixes/addStair';
import { generateWindowFixes } from './fixes/addWindow';
import { generateGapFixes } from './fixes/closeGap';
import { generateOpeningFixes } from './fixes/fitOpening';
import { generateRiserFixes } from './fixes/lowerRiser';
import { generateMergeFixes } from './fixes/mergeWalls';
import type { FixGenerator, ReviewFix } from './fixes/reviewFix';
import { getReviewIssueKey, type ReviewCode, type ReviewIssue } from './reviewIssue';
import { reviewProject } from './reviewProject';

const FIX_GENERATORS: Partial<Record<ReviewCode, FixGenerator>> = {
  floorWithoutAccess: generateStairFixes,
  roomWithoutAccess: generateDoorFixes,
  missingWindow: generateWindowFixes,
  overlappingWalls: generateMergeFixes,
  openingExceedsWallLength: generateOpeningFixes,
  riserExceedsLimit: generateRiserFixes,
  wallGap: generateGapFixes,
  blockedDoor: generateAccessRampFixes,
  blockedWindow: generateOpeningFixes,
  uncoveredRoom: generateRoofFixes,
};

/** The checks that apply to a room only once its walls are closed. */
const ROOM_WARNING_CODES: ReviewCode[] = ['missingWindow', 'uncoveredRoom'];

function findCurrentIssue(project: Project, issue: ReviewIssue): ReviewIssue | undefined {
  const key = getReviewIssueKey(issue);
  return reviewProject(project).find((other) => getReviewIssueKey(other) === key);
}

/** A safe fix removes `issue` and loses no room. It adds no error, and a warning only in exchange for an error. */
function isFixSafe(project: Project, issue: ReviewIssue, fixedProject: Project): boolean {
  const isTolerated = ({ severity, code }: ReviewIssue): boolean =>
    severity === 'warning' && (issue.severity === 'error' || ROOM_WARNING_CODES.includes(code));
  return (
    fixedProject.rooms.length >= project.rooms.length &&
    !findCurrentIssue(fixedProject, issue) &&
    findAddedIssues(project, fixedProject).every(isTolerated)
  );
}

/** Returns the first safe fix for `issue`, or null if there is none or `project` no longer has the issue. */
export function findReviewFix(project: Project, issue: ReviewIssue): ReviewFix | null {
  const generateFixes = FIX_GENERATORS[issue.code];
  const currentIssue = generateFixes && findCurrentIssue(project, issue);
  if (!currentIssue) return null;
  for (const fix of generateFixes(project, currentIssue)) {
    if (isFixSafe(project, currentIssue, fix.project)) return fix;
  }
  return null;
}

export function fixReviewIssue(project: Project, issue: ReviewIssue): Project | null {
  return findReviewFix(project, issue)?.project ?? null;
}
