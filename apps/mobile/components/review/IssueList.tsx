import { getFloor, getReviewIssueKey, groupItems } from '@atrio/engine';
import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingView } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { ContentWidthContext, useContentWidth } from '@/lib/hooks/useContentWidth';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { ReviewEntry, ReviewReport } from '@/lib/review/reviewReport';

import { FloorMap } from './FloorMap';
import { IssueRow } from './IssueRow';
import { IssueSummary } from './IssueSummary';

/** Lets the last row scroll clear of the Undo toast. */
const TOAST_CLEARANCE = 176;
const MAP_COLUMN_RATIO = 0.44;

interface IssueItem {
  type: 'issue';
  entry: ReviewEntry;
  issueNumber: number;
}

interface FloorItem {
  type: 'floor';
  floorId: string;
  issueItems: IssueItem[];
}

function createFloorItems(entries: ReviewEntry[]): FloorItem[] {
  const allItems = entries.map((entry, index): IssueItem => ({
    type: 'issue',
    entry,
    issueNumber: index + 1,
  }));
  return [...groupItems(allItems, ({ entry }) => entry.issue.floorId)].map(([floorId, issueItems]) => ({
    type: 'floor',
    floorId,
    issueItems,
  }));
}

interface IssueListProps {
  report: ReviewReport;
  onLoadMore: () => void;
}

export function IssueList({ report, onLoadMore }: IssueListProps): ReactNode {
  const { project, issues, entries } = report;
  const { isLandscape } = useWindowLayout();
  const mapColumnWidth = Math.round(useContentWidth() * MAP_COLUMN_RATIO);
  // In landscape, a floor's item holds its issues, beside the map.
  const items = useMemo(
    () => createFloorItems(entries).flatMap((item) => (isLandscape ? [item] : [item, ...item.issueItems])),
    [entries, isLandscape],
  );
  const hasMore = entries.length < issues.length;

  function renderIssue({ entry, issueNumber }: IssueItem): ReactElement {
    return <IssueRow project={project} entry={entry} issueNumber={issueNumber} />;
  }

  function renderFloor({ floorId, issueItems }: FloorItem): ReactElement {
    const map = (
      <FloorMap
        project={project}
        floor={getFloor(project, floorId)}
        issues={issueItems.map(({ entry }) => entry.issue)}
        firstIssueNumber={issueItems[0].issueNumber}
      />
    );
    if (!isLandscape) return map;
    return (
      <View style={styles.columns}>
        <View style={{ width: mapColumnWidth - 2 * spacing.lg }}>
          <ContentWidthContext value={mapColumnWidth}>{map}</ContentWidthContext>
        </View>
        <View style={styles.issues}>
          {issueItems.map((item) => (
            <Fragment key={getReviewIssueKey(item.entry.issue)}>{renderIssue(item)}</Fragment>
          ))}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) =>
        item.type === 'floor' ? `floor:${item.floorId}` : getReviewIssueKey(item.entry.issue)
      }
      getItemType={(item) => item.type}
      renderItem={({ item }) => (item.type === 'floor' ? renderFloor(item) : renderIssue(item))}
      ListHeaderComponent={<IssueSummary report={report} />}
      ListFooterComponent={hasMore ? <LoadingView /> : null}
      onEndReached={hasMore ? onLoadMore : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xxl },
  issues: { flex: 1, paddingTop: spacing.xxl },
  content: { paddingHorizontal: spacing.lg, paddingBottom: TOAST_CLEARANCE },
});
