import { MAX_VIDEO_SECONDS } from '@atrio/scene';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';

import { AppText, Button, ProgressBar } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useBackHandler } from '@/lib/hooks';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { createThemedStyles } from '@/lib/theme';
import { formatDuration } from '@/lib/viewer/calendar';

import { useFloatingStyles } from '../useFloatingStyles';

const TIMER_INTERVAL_MS = 200;

/** Shows the recording time. Calls `onStop` at the time limit and when the app leaves the foreground. */
export function RecordingBar({ onStop }: { onStop: () => void }): ReactNode {
  const styles = useStyles();
  const floatingStyles = useFloatingStyles();
  const { t } = useTranslation('viewer');
  const { isLandscape } = useWindowLayout();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isAtLimit = elapsedSeconds >= MAX_VIDEO_SECONDS;
  const stopRecording = useEffectEvent(onStop);
  useBackHandler(onStop);

  useEffect(() => {
    const startTime = performance.now();
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((performance.now() - startTime) / 1000)),
      TIMER_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    if (isAtLimit) stopRecording();
  }, [isAtLimit]);

  // Only a change counts, because the app may still be inactive from the permission dialog at the start.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') stopRecording();
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={[floatingStyles.surface, floatingStyles.bar, styles.bar, isLandscape && styles.cornerBar]}>
      <View style={styles.status}>
        <View role="timer" style={styles.time}>
          <View style={styles.dot} />
          <AppText variant="rowTitle">{formatDuration(elapsedSeconds)}</AppText>
          <AppText color="textSecondary">/ {formatDuration(MAX_VIDEO_SECONDS)}</AppText>
        </View>
        <ProgressBar label={t('capture.recording')} progress={elapsedSeconds / MAX_VIDEO_SECONDS} />
      </View>
      <Button variant="danger" icon="stop" label={t('capture.stop')} onPress={onStop} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.sheet,
  },
  cornerBar: { width: 300, alignSelf: 'flex-end' },
  status: { flex: 1, gap: spacing.sm },
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: {
    width: spacing.md,
    height: spacing.md,
    marginRight: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.danger,
  },
}));
