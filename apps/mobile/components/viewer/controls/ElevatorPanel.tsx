import { getElevatorGeometry, getFloor } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFloorName } from '@/components/plan-editor/useElementNames';
import { AppText, ChipRow, Icon } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';

import { useViewer, useViewerState } from '../viewerContext';
import { floatingStyles } from './floatingStyles';

/** The floor buttons of the elevator that the walker stands in. */
export function ElevatorPanel(): ReactNode {
  const { t } = useTranslation('viewer');
  const project = useProject();
  const getFloorName = useFloorName();
  const { runtime } = useViewer();
  const location = useViewerState((state) => state.walkLocation);
  if (!location?.elevator) return null;

  const { servedFloors } = getElevatorGeometry(project, location.elevator);
  return (
    <View style={[floatingStyles.surface, styles.panel]}>
      <View style={styles.title}>
        <Icon
          name={{ material: 'elevator-passenger-outline' }}
          size={sizes.smallIcon}
          color="textSecondary"
        />
        <AppText variant="captionStrong" color="textSecondary">
          {t('movement.elevator')}
        </AppText>
      </View>
      <ChipRow
        accessibilityLabel={t('movement.elevator')}
        options={servedFloors.map((floor) => ({ value: floor.id, label: getFloorName(floor) }))}
        value={location.floor.id}
        onChange={(floorId) => runtime.controlCamera((rig) => rig.rideElevator(getFloor(project, floorId)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
