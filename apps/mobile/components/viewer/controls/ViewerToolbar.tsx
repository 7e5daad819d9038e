import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToolButton } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { createSection } from '@/lib/viewer/sectionSettings';

import { useViewer, useViewerState } from '../viewerContext';
import { useFloatingStyles } from '../useFloatingStyles';

interface ViewerToolbarProps {
  isVertical: boolean;
  isCaptureBusy: boolean;
  onTakePhoto: () => void;
  onRecordVideo: () => void;
}

export function ViewerToolbar({
  isVertical,
  isCaptureBusy,
  onTakePhoto,
  onRecordVideo,
}: ViewerToolbarProps): ReactNode {
  const floatingStyles = useFloatingStyles();
  const { t } = useTranslation('viewer');
  const project = useProject();
  const { store, runtime } = useViewer();
  const isXray = useViewerState((state) => state.isXray);
  const hasSection = useViewerState((state) => state.section !== null);
  const openSheet = useViewerState((state) => state.openSheet);

  function toggleXray(): void {
    store.setState({ isXray: !isXray });
  }

  function openSection(): void {
    if (!hasSection)
      store.setState({
        section: createSection('horizontal', project, runtime.getCameraHeading(), store.getState().floorId),
      });
    openSheet({ type: 'section' });
  }

  const tools: ComponentProps<typeof ToolButton>[] = [
    { icon: 'eye-outline', label: t('tools.xray'), isSelected: isXray, onPress: toggleXray },
    { icon: 'cut-outline', label: t('tools.section'), isSelected: hasSection, onPress: openSection },
    {
      icon: 'partly-sunny-outline',
      label: t('tools.sun'),
      onPress: () => openSheet({ type: 'environment' }),
    },
    { icon: 'camera-outline', label: t('tools.photo'), isDisabled: isCaptureBusy, onPress: onTakePhoto },
    { icon: 'videocam-outline', label: t('tools.video'), isDisabled: isCaptureBusy, onPress: onRecordVideo },
  ];
  return (
    <View
      role="toolbar"
      style={[floatingStyles.surface, styles.toolbar, isVertical ? styles.vertical : floatingStyles.bar]}
    >
      {tools.map((tool) => (
        <ToolButton key={tool.label} {...tool} style={styles.tool} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs / 2, padding: spacing.xs, borderRadius: radius.sheet },
  vertical: { minWidth: 64 },
  tool: { flexGrow: 1, flexShrink: 1 },
});
