import { getReviewCoverage } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorState, LoadingView } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { useReviewReport } from '@/lib/hooks/useReviewReport';

import { IssueList } from './IssueList';
import { ReviewSuccess } from './ReviewSuccess';

const PAGE_SIZE = 20;

export function ReviewContent(): ReactNode {
  const { t } = useTranslation('review');
  const [maxEntryCount, setMaxEntryCount] = useState(PAGE_SIZE);
  const report = useReviewReport({ maxEntryCount });

  if (report.status === 'loading') return <LoadingView message={t('loading')} />;
  if (report.status === 'failed')
    return <ErrorState title={t('failure.title')} message={t('failure.message')} onRetry={report.reload} />;

  const { project, issues, entries } = report.value;
  if (issues.length > 0)
    return (
      <IssueList report={report.value} onLoadMore={() => setMaxEntryCount(entries.length + PAGE_SIZE)} />
    );
  const coverage = getReviewCoverage(project);
  if (coverage.checkedTopics.length > 0) return <ReviewSuccess coverage={coverage} />;
  return (
    <EmptyState icon="shield-outline" title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('empty.action')} onPress={navigateBack} />
    </EmptyState>
  );
}
