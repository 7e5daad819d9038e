import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProjectScaleNotice } from '@/components/plan-editor/trace/ProjectScaleNotice';
import { ReviewContent } from '@/components/review/ReviewContent';
import { Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation('review');
  const { isLandscape } = useWindowLayout();
  return (
    <Screen title={t('title')} isScrollable={false} isFullWidth={isLandscape}>
      <ProjectScaleNotice style={styles.notice} />
      <ReviewContent />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
