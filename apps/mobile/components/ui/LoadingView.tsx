import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { ProgressIndicator } from './ProgressIndicator';

interface LoadingViewProps {
  message?: string;
  /** From 0 to 1. Without it, a spinner is displayed. */
  progress?: number;
}

export function LoadingView({ message, progress }: LoadingViewProps): ReactNode {
  const { t } = useTranslation();
  const label = message ?? t('loading');
  return (
    <View style={styles.container}>
      <ProgressIndicator label={label} progress={progress} />
      <AppText color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: 240,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
  },
});
