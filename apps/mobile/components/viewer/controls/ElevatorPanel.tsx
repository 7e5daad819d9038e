import { getElevatorGeometry } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFloorName } from '@/components/plan-editor/useElementNames';
import { AppText, Chip, Icon } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';

import { useViewer, useViewerState } from '../viewerContext';
import { useFloatingStyles } from '../useFloatingStyles';

/** The half row indicates that the list scrolls. */
const MAX_VISIBLE_FLOOR_COUNT = 4.5;

/** The floor buttons of the elevator that the walker stands in. */
export function ElevatorPanel(): ReactNode {
  const floatingStyles = useFloatingStyles();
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
      <ScrollView aria-label={t('movement.elevator')} style={styles.floors}>
        {[...servedFloors].reverse().map((floor) => (
          <Chip
            key={floor.id}
            label={getFloorName(floor)}
            isSelected={floor.id === location.floor.id}
            onPress={() => runtime.controlCamera((rig) => rig.rideElevator(floor))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  floors: { maxHeight: MAX_VISIBLE_FLOOR_COUNT * sizes.touchTarget },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
