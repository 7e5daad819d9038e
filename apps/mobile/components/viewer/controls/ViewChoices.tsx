import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Chip } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useProjectStore } from '@/lib/hooks';
import { getViewableRooms } from '@/lib/viewer/viewRows';

import { useViewerState } from '../viewerContext';
import { FloorChips } from './FloorChips';
import { WalkCaption } from './WalkCaption';

/** The floor chips or the walker's location, and the Views button. */
export function ViewChoices({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('sceneEditing');
  const mode = useViewerState((state) => state.mode);
  const openSheet = useViewerState((state) => state.openSheet);
  const hasRooms = useProjectStore(({ project }) => getViewableRooms(project).length > 0);
  return (
    <View style={[styles.row, style]}>
      {mode === 'orbit' ? (
        <View style={styles.floors}>
          <FloorChips />
        </View>
      ) : (
        <View style={styles.location}>
          <WalkCaption />
        </View>
      )}
      {hasRooms && (
        <View>
          <Chip icon="images-outline" label={t('views.title')} onPress={() => openSheet({ type: 'views' })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // The row of chips extends over this padding.
  floors: { flexShrink: 1, paddingRight: spacing.lg },
  location: { flexShrink: 1, pointerEvents: 'none' },
});
