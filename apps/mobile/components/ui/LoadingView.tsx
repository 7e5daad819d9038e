import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

import { DELAYED_FADE_IN } from './animations';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface LoadingViewProps {
  message?: string;
  /** From 0 to 1. Without it, a spinner is displayed. */
  progress?: number;
}

export function LoadingView({ message, progress }: LoadingViewProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const label = message ?? t('loading');
  return (
    <Animated.View style={{ ...styles.container, ...DELAYED_FADE_IN }}>
      {progress === undefined ? (
        <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
      ) : (
        <ProgressBar label={label} progress={progress} />
      )}
      <AppText color="textSecondary" align="center">
        {label}
      </AppText>
    </Animated.View>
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
