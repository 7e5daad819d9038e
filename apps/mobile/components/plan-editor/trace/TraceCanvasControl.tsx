import type { TraceImage } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, NoticeBanner } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useEditorStore } from '@/lib/stores/editorStore';

import { startCalibration } from './startCalibration';

interface TraceCanvasControlProps {
  traceImage: TraceImage;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The floating button that opens a picture's controls, or a notice if the picture cannot be traced yet. */
export function TraceCanvasControl({ traceImage, hasFailed, onRetry }: TraceCanvasControlProps): ReactNode {
  const { t } = useTranslation(['importer', 'common']);
  const isTraceToolActive = useEditorStore((state) => state.toolId === 'trace');
  const activateTool = useEditorStore((state) => state.activateTool);

  if (hasFailed) {
    const action = { label: t('common:actions.retry'), onPress: onRetry };
    return (
      <NoticeBanner tone="danger" message={t('trace.loadFailed')} action={action} style={styles.notice} />
    );
  }
  if (isTraceToolActive) return null;
  if (traceImage.isVisible && !traceImage.isCalibrated) {
    const action = { label: t('trace.setScale'), onPress: startCalibration };
    return (
      <NoticeBanner tone="warning" message={t('trace.notCalibrated')} action={action} style={styles.notice} />
    );
  }
  return (
    <IconButton
      icon="image-outline"
      label={t('trace.adjust')}
      isFloating
      onPress={() => activateTool('trace')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md },
  button: { alignSelf: 'flex-end', marginRight: spacing.md },
});
