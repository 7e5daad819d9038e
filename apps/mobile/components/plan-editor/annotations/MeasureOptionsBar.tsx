import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { MEASURE_MODES, type MeasureOptions } from '@/lib/editor-tools/measure/measureTool';

import type { ToolOptionsProps } from '../editorProps';

export function MeasureOptionsBar({ options, onOptionsChange }: ToolOptionsProps<MeasureOptions>): ReactNode {
  const { t } = useTranslation('annotations');
  return (
    <SegmentedControl
      accessibilityLabel={t('mode')}
      options={MEASURE_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
      value={options.mode}
      onChange={(mode) => onOptionsChange({ mode, noteText: t('note.initialText') })}
    />
  );
}
