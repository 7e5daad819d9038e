import { needsStructuralCheck } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';

export function StructuralNotice(): ReactNode {
  const { t } = useTranslation('designs');
  if (!needsStructuralCheck(useProject())) return null;
  return <NoticeBanner tone="warning" message={t('structuralCheck')} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md },
});
