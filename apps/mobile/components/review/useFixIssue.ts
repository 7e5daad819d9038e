import { acceptCommand, findReviewFix, type ReviewIssue } from '@atrio/engine';

import { useProjectStoreApi, useUndoToast } from '@/lib/hooks';
import { describeFix } from '@/lib/review/issueTexts';

import { useReviewLocale } from './useReviewLocale';

/** Returns a function that fixes an issue as one undo step. It ignores an issue that an earlier tap resolved. */
export function useFixIssue(): (issue: ReviewIssue) => void {
  const projectStore = useProjectStoreApi();
  const showUndoToast = useUndoToast();
  const locale = useReviewLocale();

  return (issue) => {
    const { project, applyCommand } = projectStore.getState();
    const fix = findReviewFix(project, issue);
    if (!fix) return;
    applyCommand(() => acceptCommand(fix.project));
    showUndoToast(describeFix(locale, project, issue, fix.action).result);
  };
}
