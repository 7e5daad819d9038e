import { formatLength, getFloor, TOLERANCE } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow, LengthField, RadioRow, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import {
  PRESET_SIZES,
  WALL_PRESETS,
  type WallPreset,
  type WallSize,
} from '@/lib/editor-tools/walls/wallToolOptions';
import { useDisplayFormat, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import type { FloorProps } from '../editorProps';

interface WallSizeSheetProps extends FloorProps {
  size: WallSize;
  onChange: (changes: Partial<WallSize>) => void;
  onClose: () => void;
}

/** Chooses the thickness and height of the walls that are drawn next. */
export function WallSizeSheet({ floorId, size, onChange, onClose }: WallSizeSheetProps): ReactNode {
  const { t } = useTranslation(['walls', 'editor']);
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const floorHeight = getFloor(project, floorId).height;
  const currentHeight = size.height ?? floorHeight;

  function renderPreset(preset: WallPreset): ReactNode {
    const { thickness, height } = PRESET_SIZES[project.unit][preset];
    const differences = [thickness - size.thickness, (height ?? floorHeight) - currentHeight];
    return (
      <RadioRow
        key={preset}
        title={t(`size.presets.${preset}`)}
        subtitle={t(height === null ? 'size.fullHeight' : 'size.partialHeight', {
          thickness: formatLength(thickness, displayFormat),
          height: formatLength(height ?? floorHeight, displayFormat),
        })}
        isSelected={differences.every((difference) => Math.abs(difference) < TOLERANCE)}
        onPress={() => {
          onChange({ thickness, height });
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet title={t('size.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('size.title')} style={styles.presets}>
        {WALL_PRESETS.map(renderPreset)}
      </View>
      <FieldRow>
        <LengthField
          label={t('editor:fields.thickness')}
          imperialUnit="inches"
          value={size.thickness}
          range={LENGTH_RANGES.wallThickness}
          onCommit={(thickness) => onChange({ thickness })}
        />
        <LengthField
          label={t('editor:fields.height')}
          value={currentHeight}
          range={LENGTH_RANGES.wallHeight}
          onCommit={(height) =>
            onChange({ height: Math.abs(height - floorHeight) < TOLERANCE ? null : height })
          }
        />
      </FieldRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ presets: { marginBottom: spacing.sm } });
