import type { Project } from '../../../model/schemas/projectSchema';
import { getReviewIssueKey, type ReviewIssue } from '../reviewIssue';
import { reviewProject } from '../reviewProject';

/** Returns the issues of `project` that `previousProject` does not have. */
export function findAddedIssues(previousProject: Project, project: Project): ReviewIssue[] {
  const previousKeys = new Set(reviewProject(previousProject).map(getReviewIssueKey));
  return reviewProject(project).filter((issue) => !previousKeys.has(getReviewIssueKey(issue)));
}
