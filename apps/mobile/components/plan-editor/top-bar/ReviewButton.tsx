import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components/ui';
import { useReviewReport } from '@/lib/hooks/useReviewReport';

type ReviewButtonProps = Pick<ComponentProps<typeof ToolButton>, 'onPress' | 'style'>;

export function ReviewButton(props: ReviewButtonProps): ReactNode {
  const { t } = useTranslation(['editor', 'review']);
  const report = useReviewReport({ maxEntryCount: 0 });
  const issues = report.status === 'loaded' ? report.value.issues : [];
  const label = t('topBar.review');
  return (
    <ToolButton
      icon="shield-checkmark-outline"
      label={label}
      accessibilityLabel={
        issues.length > 0 ? `${label}, ${t('review:issueCount', { count: issues.length })}` : label
      }
      badgeCount={issues.length}
      badgeColor={issues.some(({ severity }) => severity === 'error') ? 'danger' : 'warning'}
      {...props}
    />
  );
}
