import { findTraceImage } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, NoticeBanner } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useProject } from '@/lib/hooks';
import { isScaleEstimated } from '@/lib/floor-scale/scaleReferences';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { FloorProps } from '../editorProps';
import { EstimatedScaleNotice } from './EstimatedScaleNotice';
import { startCalibration } from './startCalibration';

interface TraceCanvasControlProps extends FloorProps {
  hasFailed: boolean;
  onRetry: () => void;
  onNoticeHeightChange: (height: number) => void;
}

/** The floating button that opens a picture's controls, or a notice if the picture or the floor has no scale. */
export function TraceCanvasControl({
  floorId,
  hasFailed,
  onRetry,
  onNoticeHeightChange,
}: TraceCanvasControlProps): ReactNode {
  const { t } = useTranslation(['importer', 'common']);
  const project = useProject();
  const traceImage = findTraceImage(project, floorId);
  const isTraceToolActive = useEditorStore((state) => state.toolId === 'trace');
  const activateTool = useEditorStore((state) => state.activateTool);
  const isEstimated = isScaleEstimated(project, floorId);
  const lacksScale = !isEstimated && traceImage?.isVisible && !traceImage.isCalibrated;

  function renderNotice(): ReactNode {
    if (hasFailed) {
      const action = { label: t('common:actions.retry'), onPress: onRetry };
      return <NoticeBanner tone="danger" message={t('trace.loadFailed')} action={action} />;
    }
    if (isTraceToolActive) return null;
    if (isEstimated) return <EstimatedScaleNotice floorId={floorId} />;
    const action = { label: t('trace.setScale'), onPress: startCalibration };
    return lacksScale && <NoticeBanner tone="warning" message={t('trace.notCalibrated')} action={action} />;
  }

  return (
    <>
      <View style={styles.notice} onLayout={(event) => onNoticeHeightChange(event.nativeEvent.layout.height)}>
        {renderNotice()}
      </View>
      {traceImage && !hasFailed && !isTraceToolActive && !lacksScale && (
        <IconButton
          icon="image-outline"
          label={t('trace.adjust')}
          isFloating
          onPress={() => activateTool('trace')}
          style={[styles.button, isEstimated && styles.belowNotice]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { maxWidth: sizes.floatingBar, marginHorizontal: spacing.md },
  button: { alignSelf: 'flex-end', marginRight: spacing.md },
  belowNotice: { marginTop: spacing.sm },
});
