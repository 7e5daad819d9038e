import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { AddButton } from '../editing/AddButton';
import { SceneHistoryButtons } from '../editing/SceneHistoryButtons';
import { useViewer, useViewerState } from '../viewerContext';
import { ElevatorPanel } from './ElevatorPanel';
import { Joystick } from './Joystick';
import { LiftButton } from './LiftButton';

/** The on-screen controls of the active camera mode, with the editing buttons in the space that they leave. */
export function CameraControls({ canEdit }: { canEdit: boolean }): ReactNode {
  const { t } = useTranslation('viewer');
  const { runtime } = useViewer();
  const mode = useViewerState((state) => state.mode);
  const isInElevator = useViewerState((state) => Boolean(state.walkLocation?.elevator));

  if (mode === 'orbit') {
    return (
      <View style={styles.orbitRow}>
        {canEdit && <SceneHistoryButtons />}
        <IconButton
          isFloating
          icon="scan-outline"
          label={t('resetView')}
          onPress={() => runtime.resetView()}
          style={styles.reset}
        />
        {canEdit && <AddButton />}
      </View>
    );
  }
  return (
    <View style={[styles.row, isInElevator && styles.elevatorRow]}>
      <Joystick />
      <ElevatorPanel />
      {!isInElevator && (
        <View style={styles.buttons}>
          {mode === 'fly' && <LiftButton direction="rise" />}
          {mode === 'fly' && <LiftButton direction="descend" />}
          {canEdit && <AddButton />}
          {canEdit && <SceneHistoryButtons />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  orbitRow: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  reset: { marginLeft: 'auto' },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    pointerEvents: 'box-none',
  },
  elevatorRow: { flexShrink: 1 },
  buttons: { alignItems: 'flex-end', gap: spacing.md, pointerEvents: 'box-none' },
});
