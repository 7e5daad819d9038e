import { findTraceImage } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, NoticeBanner } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { isScaleEstimated } from '@/lib/picture-plan/scaleReferences';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { FloorProps } from '../editorProps';
import { EstimatedScaleNotice } from './EstimatedScaleNotice';
import { startCalibration } from './startCalibration';

interface TraceCanvasControlProps extends FloorProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** The floating button that opens a picture's controls, or a notice if the picture or the floor has no scale. */
export function TraceCanvasControl({ floorId, hasFailed, onRetry }: TraceCanvasControlProps): ReactNode {
  const { t } = useTranslation(['importer', 'common']);
  const project = useProject();
  const traceImage = findTraceImage(project, floorId);
  const isTraceToolActive = useEditorStore((state) => state.toolId === 'trace');
  const activateTool = useEditorStore((state) => state.activateTool);

  if (hasFailed) {
    const action = { label: t('common:actions.retry'), onPress: onRetry };
    return (
      <NoticeBanner tone="danger" message={t('trace.loadFailed')} action={action} style={styles.notice} />
    );
  }
  if (isTraceToolActive) return null;
  const isEstimated = isScaleEstimated(project, floorId);
  if (!isEstimated && traceImage?.isVisible && !traceImage.isCalibrated) {
    const action = { label: t('trace.setScale'), onPress: startCalibration };
    return (
      <NoticeBanner tone="warning" message={t('trace.notCalibrated')} action={action} style={styles.notice} />
    );
  }
  return (
    <>
      {isEstimated && <EstimatedScaleNotice floorId={floorId} style={styles.notice} />}
      {traceImage && (
        <IconButton
          icon="image-outline"
          label={t('trace.adjust')}
          isFloating
          onPress={() => activateTool('trace')}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { maxWidth: sizes.floatingBar, marginHorizontal: spacing.md, marginBottom: spacing.sm },
  button: { alignSelf: 'flex-end', marginRight: spacing.md },
});
