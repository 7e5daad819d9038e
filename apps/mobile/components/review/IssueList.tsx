import { getFloor, getReviewIssueKey, groupItems, type ReviewIssue } from '@atrio/engine';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { LoadingView } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ReviewEntry, ReviewReport } from '@/lib/review/reviewReport';

import { FloorMap } from './FloorMap';
import { IssueRow } from './IssueRow';
import { IssueSummary } from './IssueSummary';

/** Lets the last row scroll clear of the Undo toast. */
const TOAST_CLEARANCE = 176;

type ListItem =
  | { type: 'floor'; floorId: string; issues: ReviewIssue[]; firstIssueNumber: number }
  | { type: 'issue'; entry: ReviewEntry; issueNumber: number };

function createListItems(entries: ReviewEntry[]): ListItem[] {
  const issueItems = entries.map((entry, index) => ({
    type: 'issue' as const,
    entry,
    issueNumber: index + 1,
  }));
  return [...groupItems(issueItems, ({ entry }) => entry.issue.floorId)].flatMap(
    ([floorId, items]): ListItem[] => [
      {
        type: 'floor',
        floorId,
        issues: items.map(({ entry }) => entry.issue),
        firstIssueNumber: items[0].issueNumber,
      },
      ...items,
    ],
  );
}

interface IssueListProps {
  report: ReviewReport;
  onLoadMore: () => void;
}

export function IssueList({ report, onLoadMore }: IssueListProps): ReactNode {
  const { project, issues, entries } = report;
  const items = useMemo(() => createListItems(entries), [entries]);
  const hasMore = entries.length < issues.length;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) =>
        item.type === 'floor' ? `floor:${item.floorId}` : getReviewIssueKey(item.entry.issue)
      }
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'floor' ? (
          <FloorMap
            project={project}
            floor={getFloor(project, item.floorId)}
            issues={item.issues}
            firstIssueNumber={item.firstIssueNumber}
          />
        ) : (
          <IssueRow project={project} entry={item.entry} issueNumber={item.issueNumber} />
        )
      }
      ListHeaderComponent={<IssueSummary report={report} />}
      ListFooterComponent={hasMore ? <LoadingView /> : null}
      onEndReached={hasMore ? onLoadMore : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: TOAST_CLEARANCE },
});
