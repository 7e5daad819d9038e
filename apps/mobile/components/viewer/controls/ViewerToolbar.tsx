import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToolButton } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { createSection } from '@/lib/viewer/sectionSettings';

import { useViewer, useViewerState } from '../viewerContext';
import { floatingStyles } from './floatingStyles';

interface ViewerToolbarProps {
  isCaptureBusy: boolean;
  onTakePhoto: () => void;
  onRecordVideo: () => void;
}

export function ViewerToolbar({ isCaptureBusy, onTakePhoto, onRecordVideo }: ViewerToolbarProps): ReactNode {
  const { t } = useTranslation('viewer');
  const project = useProject();
  const { store, runtime } = useViewer();
  const isXray = useViewerState((state) => state.isXray);
  const hasSection = useViewerState((state) => state.section !== null);
  const openSheet = useViewerState((state) => state.openSheet);

  function openSection(): void {
    if (!hasSection)
      store.setState({
        section: createSection('horizontal', project, runtime.getCameraHeading(), store.getState().floorId),
      });
    openSheet({ type: 'section' });
  }

  return (
    <View role="toolbar" style={[floatingStyles.surface, styles.toolbar]}>
      <ToolButton
        icon="eye-outline"
        label={t('tools.xray')}
        isSelected={isXray}
        onPress={() => store.setState({ isXray: !isXray })}
        style={styles.tool}
      />
      <ToolButton
        icon="cut-outline"
        label={t('tools.section')}
        isSelected={hasSection}
        onPress={openSection}
        style={styles.tool}
      />
      <ToolButton
        icon="partly-sunny-outline"
        label={t('tools.sun')}
        onPress={() => openSheet({ type: 'environment' })}
        style={styles.tool}
      />
      <ToolButton
        icon="camera-outline"
        label={t('tools.photo')}
        isDisabled={isCaptureBusy}
        onPress={onTakePhoto}
        style={styles.tool}
      />
      <ToolButton
        icon="videocam-outline"
        label={t('tools.video')}
        isDisabled={isCaptureBusy}
        onPress={onRecordVideo}
        style={styles.tool}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs / 2, padding: spacing.xs, borderRadius: radius.sheet },
  tool: { flex: 1 },
});
