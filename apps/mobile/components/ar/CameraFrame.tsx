import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui';
import { SceneOverlay } from '@/components/viewer/controls/SceneOverlay';
import { sizes, spacing } from '@/constants/theme';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { navigateBack } from '@/lib/navigation';
import { createThemedStyles, useTheme } from '@/lib/theme';

interface CameraFrameProps {
  /** Fills the screen under the controls. */
  background?: ReactNode;
  /** Controls beside the exit button. */
  topControls?: ReactNode;
  /** Controls at the bottom edge. */
  children: ReactNode;
}

/** The full-screen layout of the states that show the camera image. */
export function CameraFrame({ background, topControls, children }: CameraFrameProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { t } = useTranslation('ar');
  const insets = useSafeAreaInsets();
  const isShort = useWindowLayout().windowClass === 'short';
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {background}
      <LinearGradient
        colors={[colors.backdrop, colors.transparent]}
        style={[styles.statusBarShade, { height: insets.top + sizes.header }]}
      />
      <SceneOverlay>
        <View style={styles.topBar}>
          <IconButton isFloating icon="close" label={t('exit')} onPress={navigateBack} />
          {topControls}
        </View>
        <View style={[styles.bottomControls, isShort && styles.cornerControls]}>{children}</View>
      </SceneOverlay>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.inverseSurface },
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  topBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  bottomControls: {
    width: '100%',
    maxWidth: sizes.floatingBar,
    alignSelf: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // The center of a short window belongs to the reticle.
  cornerControls: { maxWidth: 360, alignSelf: 'flex-end' },
}));
