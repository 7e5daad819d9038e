import {
  findReviewFix,
  memoizeByReference,
  type Project,
  type ReviewFixAction,
  type ReviewIssue,
  reviewProjectInSteps,
  runSubtask,
  type Task,
} from '@atrio/engine';

export interface ReviewEntry {
  issue: ReviewIssue;
  /** Null if no automatic fix is safe. */
  fixAction: ReviewFixAction | null;
}

export interface ReviewReport {
  /** The revision that was reviewed, which lags behind the open project while the next report is computed. */
  project: Project;
  issues: ReviewIssue[];
  /** One for each of the first `issues`. */
  entries: ReviewEntry[];
}

const getReviewEntry = memoizeByReference((project: Project, issue: ReviewIssue): ReviewEntry => ({
  issue,
  fixAction: findReviewFix(project, issue)?.action ?? null,
}));

/** Verifying a fix takes one more review, so only `maxEntryCount` issues get one. */
export function* createReviewReport(project: Project, maxEntryCount: number): Task<ReviewReport> {
  const issues = yield* runSubtask(reviewProjectInSteps(project), 0, 0);
  const entries: ReviewEntry[] = [];
  for (const issue of issues.slice(0, maxEntryCount)) {
    yield entries.length / Math.min(issues.length, maxEntryCount);
    entries.push(getReviewEntry(project, issue));
  }
  return { project, issues, entries };
}
