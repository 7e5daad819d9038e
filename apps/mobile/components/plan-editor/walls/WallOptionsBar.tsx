import { formatLength } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { WALL_MODES, type WallToolOptions } from '@/lib/editor-tools/walls/wallToolOptions';
import { useDisplayFormat } from '@/lib/hooks';
import { useHasLargeText } from '@/lib/hooks/useFontScale';

import { useToolFeedbackStore } from '../canvas/toolFeedbackStore';
import type { OptionsBarProps } from '../editorProps';
import { WallLengthInput } from './WallLengthInput';
import { WallSizeSheet } from './WallSizeSheet';

/** One row: what to draw and at which size, or the length of the next segment once a chain has started. */
export function WallOptionsBar({
  floorId,
  options,
  onOptionsChange,
  onLengthInput,
}: OptionsBarProps<WallToolOptions>): ReactNode {
  const { t } = useTranslation('walls');
  const displayFormat = useDisplayFormat();
  const hasLargeText = useHasLargeText();
  const isDrawingChain = useToolFeedbackStore((state) => state.feedback.canFinish ?? false);
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);
  if (isDrawingChain) return <WallLengthInput onLengthInput={onLengthInput} />;

  const sizeText = [options.thickness, options.height]
    .flatMap((length) => (length === null ? [] : formatLength(length, displayFormat)))
    .join(' × ');

  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <SegmentedControl
        accessibilityLabel={t('mode')}
        options={WALL_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={options.mode}
        onChange={(mode) => onOptionsChange({ ...options, mode })}
        isCompact
        style={!hasLargeText && styles.modes}
      />
      {options.mode !== 'divider' && (
        <Chip
          icon={options.height === null ? 'options-outline' : { material: 'arrow-expand-vertical' }}
          label={formatLength(options.height ?? options.thickness, displayFormat)}
          accessibilityLabel={t('size.open', { size: sizeText })}
          onPress={() => setIsSizeSheetOpen(true)}
        />
      )}
      {isSizeSheetOpen && (
        <WallSizeSheet
          floorId={floorId}
          size={options}
          onChange={(changes) => onOptionsChange({ ...options, ...changes })}
          onClose={() => setIsSizeSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.xs },
  modes: { flex: 1 },
});
