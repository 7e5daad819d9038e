import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { useViewer, useViewerState } from '../viewerContext';
import { ElevatorPanel } from './ElevatorPanel';
import { Joystick } from './Joystick';
import { LiftButton } from './LiftButton';

/** The on-screen controls of the active camera mode. */
export function CameraControls(): ReactNode {
  const { t } = useTranslation('viewer');
  const { runtime } = useViewer();
  const mode = useViewerState((state) => state.mode);

  if (mode === 'orbit') {
    return (
      <IconButton
        isFloating
        icon="scan-outline"
        label={t('resetView')}
        onPress={() => runtime.resetView()}
        style={styles.reset}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Joystick />
      <ElevatorPanel />
      {mode === 'fly' && (
        <View style={styles.liftButtons}>
          <LiftButton direction="rise" />
          <LiftButton direction="descend" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reset: { alignSelf: 'flex-end' },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    pointerEvents: 'box-none',
  },
  liftButtons: { gap: spacing.md },
});
