export { fixAllReviewIssues } from './fixAllReviewIssues';
export type { ReviewFixAction } from './fixes/reviewFix';
export { findReviewFix, fixReviewIssue } from './fixReviewIssue';
export { getReviewIssueKey, type ReviewCode, type ReviewIssue, type ReviewSeverity } from './reviewIssue';
export { reviewProject, reviewProjectInSteps } from './reviewProject';
