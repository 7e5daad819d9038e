import {
  captureExistingState,
  chainCommands,
  findVisibleTraceImage,
  getFloorEntities,
  removeTraceImage,
  updateTraceImage,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type IconName, ToolButton } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { TRACE_MODES, type TraceOptions } from '@/lib/editor-tools/trace/traceTool';
import { useProject, useUndoToast } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useToolFeedbackStore } from '../canvas/toolFeedbackStore';
import type { ToolOptionsProps } from '../editorProps';
import { useRunCommand } from '../useRunCommand';
import { CalibrationField } from './CalibrationField';
import { TraceModeControls } from './TraceModeControls';
import { TracePictureButton } from './TracePictureButton';

const MODE_ICONS: Record<TraceOptions['mode'], IconName> = {
  scale: { material: 'ruler' },
  move: 'move-outline',
  rotate: 'refresh-outline',
  fade: 'contrast-outline',
};

export function TraceOptionsBar(props: ToolOptionsProps<TraceOptions>): ReactNode {
  const { floorId, options, onOptionsChange } = props;
  const { t } = useTranslation(['importer', 'common', 'designs']);
  const currentProject = useProject();
  const traceImage = findVisibleTraceImage(currentProject, floorId);
  const isDistanceRequested = useToolFeedbackStore(
    (state) => state.feedback.createLengthCommand !== undefined,
  );
  const activateTool = useEditorStore((state) => state.activateTool);
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();
  const isReadyToTrace =
    traceImage?.isCalibrated && getFloorEntities(currentProject.walls, floorId).length === 0;

  const isTraced = traceImage?.isCalibrated && getFloorEntities(currentProject.rooms, floorId).length > 0;

  function finishAsExistingHome(): void {
    const result = runCommand((project) =>
      chainCommands(updateTraceImage(project, floorId, { isVisible: false }), captureExistingState),
    );
    if (!result.ok) return;
    activateTool('select');
    showUndoToast(t('designs:renovation.started'));
  }

  function hidePicture(): void {
    runCommand((project) => updateTraceImage(project, floorId, { isVisible: false }));
  }

  function removePicture(): void {
    runCommand((project) => removeTraceImage(project, floorId));
    activateTool('select');
    showUndoToast(t('trace.removed'));
  }

  return (
    <>
      <View style={styles.modeRow}>
        {isDistanceRequested ? (
          <CalibrationField />
        ) : (
          <>
            <View style={styles.modeControls}>
              {traceImage ? (
                <TraceModeControls {...props} traceImage={traceImage} />
              ) : (
                <TracePictureButton floorId={floorId} />
              )}
            </View>
            <Button
              label={t('common:actions.done')}
              onPress={() => activateTool(isReadyToTrace ? 'wall' : 'select')}
            />
          </>
        )}
      </View>
      {traceImage && (
        <View style={styles.actionRow}>
          {TRACE_MODES.map((mode) => (
            <ToolButton
              key={mode}
              icon={MODE_ICONS[mode]}
              label={t(`trace.modes.${mode}`)}
              isSelected={mode === options.mode}
              onPress={() => onOptionsChange({ mode })}
              style={styles.action}
            />
          ))}
          <ToolButton
            icon="eye-off-outline"
            label={t('trace.hide')}
            onPress={hidePicture}
            style={styles.action}
          />
          <ToolButton
            icon="trash-outline"
            label={t('trace.remove')}
            onPress={removePicture}
            style={styles.action}
          />
        </View>
      )}
      {isTraced && !isDistanceRequested && !currentProject.existingState && (
        <Button
          variant="link"
          isCompact
          icon="home-outline"
          label={t('designs:renovation.confirm')}
          onPress={finishAsExistingHome}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  modeRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  modeControls: { flex: 1, minHeight: sizes.button, justifyContent: 'center' },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
  action: { flexGrow: 1, paddingHorizontal: spacing.xs / 2 },
});
