import { addParallelWall, findWallGeometry, parseLength } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FieldRow, LengthField, SegmentedControl, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getParallelPlacement, type ParallelToolOptions } from '@/lib/editor-tools/walls/parallelWallTool';
import { useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { ToolOptionsProps } from '../editorProps';
import { SubmitButton } from '../properties/SubmitButton';
import { useRunCommand } from '../useRunCommand';
import { useSelection } from '../useSelection';

export function ParallelWallSheet({
  options,
  onOptionsChange,
}: ToolOptionsProps<ParallelToolOptions>): ReactNode {
  const { t } = useTranslation('editor');
  const project = useProject();
  const runCommand = useRunCommand();
  const selection = useSelection();
  const { selectElement, setSelection } = useEditorStore.getState();

  const source = selection && findWallGeometry(project, selection.id);
  if (!source) return null;
  const { wall } = source;
  const placement = getParallelPlacement(source, options, project.unit);
  const range = { ...LENGTH_RANGES.distance, min: options.isClearDistance ? 0 : wall.thickness };

  function previewDraft(text: string): void {
    const distance = parseLength(text, project.unit);
    if (distance !== null && distance >= range.min && distance <= range.max)
      onOptionsChange({ ...options, distance });
  }

  function addWall(): void {
    const result = runCommand((currentProject) => addParallelWall(currentProject, wall.id, placement));
    if (result.ok && result.createdId) selectElement({ kind: 'wall', id: result.createdId });
  }

  return (
    <Sheet title={t('tools.parallelWall')} isModal={false} onClose={() => setSelection(null)}>
      <View style={styles.row}>
        <LengthField
          label={t('fields.distance')}
          value={placement.distance}
          onChange={(event) => previewDraft(event.nativeEvent.text)}
          range={range}
          onCommit={(distance) => onOptionsChange({ ...options, distance })}
          containerStyle={styles.distance}
        />
        <SegmentedControl
          accessibilityLabel={t('parallelWall.measuredBetween')}
          options={[
            { value: 'centerLines', label: t('parallelWall.centerLines') },
            { value: 'clear', label: t('parallelWall.clear') },
          ]}
          value={options.isClearDistance ? 'clear' : 'centerLines'}
          onChange={(value) => onOptionsChange({ ...options, isClearDistance: value === 'clear' })}
          style={styles.reference}
        />
      </View>
      <FieldRow>
        <Button
          variant="secondary"
          icon="swap-vertical-outline"
          label={t('parallelWall.flip')}
          onPress={() => onOptionsChange({ ...options, isFlipped: !options.isFlipped })}
        />
        <SubmitButton label={t('parallelWall.add')} onSubmit={addWall} />
      </FieldRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, marginBottom: spacing.sm },
  distance: { flex: 1 },
  reference: { flex: 2, marginTop: spacing.xl },
});
