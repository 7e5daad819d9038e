import { findTraceImage } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { SheetInsets } from '@/lib/layout/sheetPlacement';
import { useEditorStore } from '@/lib/stores/editorStore';
import { createThemedStyles } from '@/lib/theme';

import type { FloorProps } from '../editorProps';
import { TracePictureButton } from '../trace/TracePictureButton';
import { useStartFromPicture } from '../trace/useStartFromPicture';
import { TOOL_ICONS } from '../toolbar/toolIcons';

interface EmptyFloorCardProps extends FloorProps {
  coveredInsets: SheetInsets;
}

/** Offers the ways to start a floor, until the user picks a tool. */
export function EmptyFloorCard({ floorId, coveredInsets }: EmptyFloorCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['editor', 'picturePlan']);
  const hasPicture = findTraceImage(useProject(), floorId) !== undefined;
  const { chooseImage, isBusy } = useStartFromPicture(floorId);
  const isSelectActive = useEditorStore((state) => state.toolId === 'select');
  const activateTool = useEditorStore((state) => state.activateTool);
  const isRow = useWindowLayout().windowClass === 'short';
  const textAlign = isRow ? 'left' : 'center';
  if (!isSelectActive) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.container, coveredInsets]}>
      <View style={[styles.card, isRow && styles.rowCard]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, isRow && styles.rowContent]}
        >
          <View style={[styles.group, isRow && styles.column]}>
            <AppText role="heading" variant="sheetTitle" align={textAlign}>
              {t('emptyFloor.title')}
            </AppText>
            <AppText color="textSecondary" align={textAlign}>
              {t('emptyFloor.message')}
            </AppText>
          </View>
          <View style={[styles.group, isRow && styles.column]}>
            <Button
              icon={TOOL_ICONS.wall}
              label={t('emptyFloor.drawWalls')}
              onPress={() => activateTool('wall')}
            />
            <Button
              variant="secondary"
              icon={TOOL_ICONS.room}
              label={t('emptyFloor.addRoom')}
              onPress={() => activateTool('room')}
            />
            {hasPicture ? (
              <TracePictureButton floorId={floorId} />
            ) : (
              <Button
                variant="secondary"
                icon="image-outline"
                label={t('picturePlan:start')}
                isBusy={isBusy}
                onPress={chooseImage}
              />
            )}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    // Clears the floor chips above and the undo buttons below.
    paddingVertical: sizes.touchTarget + spacing.md,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  rowCard: { maxWidth: 560 },
  content: { gap: spacing.lg, padding: spacing.xl },
  rowContent: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  group: { gap: spacing.sm },
  column: { flex: 1 },
}));
