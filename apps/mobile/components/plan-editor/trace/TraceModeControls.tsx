import {
  type CommandResult,
  formatLength,
  MIN_TRACE_OPACITY,
  type TraceImage,
  updateTraceImage,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, FieldErrorGroup, IconButton, NumberField, Slider } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { TraceOptions } from '@/lib/editor-tools/trace/traceTool';
import { useApplyCommand, useDisplayFormat } from '@/lib/hooks';

import type { ToolOptionsProps } from '../editorProps';

interface TraceModeControlsProps extends ToolOptionsProps<TraceOptions> {
  traceImage: TraceImage;
}

const QUARTER_TURN = 90;
const OPACITY_STEP = 0.05;

/** The angle controls, the opacity slider, or the picture's size, according to the mode. */
export function TraceModeControls({
  floorId,
  traceImage,
  options: { mode },
  onOptionsChange,
}: TraceModeControlsProps): ReactNode {
  const { t } = useTranslation('importer');
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const { width, height, rotation, isCalibrated } = traceImage;

  function changePicture(changes: Partial<TraceImage>): CommandResult {
    return applyCommand((project) => updateTraceImage(project, floorId, changes));
  }

  function commitOpacity(opacity: number): void {
    changePicture({ opacity });
    onOptionsChange({ mode });
  }

  if (mode === 'rotate') {
    return (
      <FieldErrorGroup>
        <View style={styles.row}>
          <NumberField
            label={t('trace.angle')}
            isSigned
            suffix="°"
            fractionDigits={1}
            value={rotation}
            onCommit={(angle) => changePicture({ rotation: angle })}
            containerStyle={styles.field}
          />
          <IconButton
            icon={{ material: 'rotate-left' }}
            label={t('trace.rotateLeft')}
            isRepeatable
            onPress={() => changePicture({ rotation: rotation + QUARTER_TURN })}
          />
          <IconButton
            icon={{ material: 'rotate-right' }}
            label={t('trace.rotateRight')}
            isRepeatable
            onPress={() => changePicture({ rotation: rotation - QUARTER_TURN })}
          />
        </View>
      </FieldErrorGroup>
    );
  }
  if (mode === 'fade') {
    return (
      <>
        <AppText aria-hidden variant="caption" color="textSecondary">
          {t('trace.opacity')}
        </AppText>
        <Slider
          label={t('trace.opacity')}
          value={traceImage.opacity}
          min={MIN_TRACE_OPACITY}
          max={1}
          step={OPACITY_STEP}
          onChange={(previewOpacity) => onOptionsChange({ mode, previewOpacity })}
          onCommit={commitOpacity}
        />
      </>
    );
  }
  return (
    <>
      <AppText variant="bodyStrong" color={isCalibrated ? 'success' : 'warning'}>
        {t(isCalibrated ? 'trace.calibrated' : 'trace.notCalibrated')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {isCalibrated
          ? t('trace.size', {
              width: formatLength(width, displayFormat),
              height: formatLength(height, displayFormat),
            })
          : t('trace.accuracyAdvice')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  field: { flex: 1 },
});
