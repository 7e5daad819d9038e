import type { ReviewCoverage } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, EmptyState, Icon } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

interface ChecklistProps {
  title: string;
  labels: string[];
  isPassed: boolean;
}

function Checklist({ title, labels, isPassed }: ChecklistProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <AppText variant="caption" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      <View role="list" aria-label={title}>
        {labels.map((label) => (
          <View key={label} role="listitem" style={styles.check}>
            <Icon
              name={isPassed ? 'checkmark-circle' : 'remove-circle-outline'}
              size={sizes.smallIcon}
              color={isPassed ? 'success' : 'textSecondary'}
            />
            <AppText style={styles.label}>{label}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function ReviewSuccess({ coverage }: { coverage: ReviewCoverage }): ReactNode {
  const { t } = useTranslation('review');
  const { checkedTopics, skippedRoomCount, skipsRoofs } = coverage;
  const skippedLabels = [
    ...(skippedRoomCount > 0 ? [t('skippedChecks.windows', { count: skippedRoomCount })] : []),
    ...(skipsRoofs ? [t('skippedChecks.roofs')] : []),
  ];
  const hasSkippedChecks = skippedLabels.length > 0;
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      tone="success"
      title={t(hasSkippedChecks ? 'success.partialTitle' : 'success.title')}
      message={t(hasSkippedChecks ? 'success.partialMessage' : 'success.message')}
    >
      <Checklist
        title={t('success.checklist')}
        labels={checkedTopics.map((topic) => t(`checks.${topic}`))}
        isPassed
      />
      {hasSkippedChecks && (
        <Checklist title={t('success.skippedList')} labels={skippedLabels} isPassed={false} />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('success.disclaimer')}
      </AppText>
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { marginBottom: spacing.sm },
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  label: { flex: 1 },
}));
