import { CAMERA_MODES } from '@atrio/scene';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, IconButton, SegmentedControl } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useProjectStore } from '@/lib/hooks';
import { navigateBack, navigateToProject } from '@/lib/navigation';

import { useViewerState } from '../viewerContext';
import { useFloatingStyles } from '../useFloatingStyles';

const MAX_MODE_SWITCH_WIDTH = 224;

/** While a video is recorded, only the camera mode can be changed. */
export function ViewerTopBar({ isRecording }: { isRecording: boolean }): ReactNode {
  const floatingStyles = useFloatingStyles();
  const { t } = useTranslation(['viewer', 'common']);
  const projectId = useProjectStore((state) => state.project.id);
  const mode = useViewerState((state) => state.mode);
  const selectMode = useViewerState((state) => state.selectMode);
  return (
    <View style={styles.bar}>
      {!isRecording && (
        <IconButton isFloating icon="chevron-back" label={t('common:actions.back')} onPress={navigateBack} />
      )}
      <SegmentedControl
        isFloating
        accessibilityLabel={t('modes.label')}
        options={CAMERA_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
        style={styles.modes}
      />
      {!isRecording && (
        <AppPressable
          role="button"
          aria-label={t('ar.accessibilityLabel')}
          onPress={() => navigateToProject(projectId, 'ar')}
          style={({ pressed }) => [
            floatingStyles.surface,
            styles.arButton,
            pressed && floatingStyles.pressed,
          ]}
        >
          <AppText variant="bodyStrong">{t('ar.label')}</AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  modes: { flex: 1, maxWidth: MAX_MODE_SWITCH_WIDTH, marginHorizontal: 'auto' },
  arButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
