import { PAPER_NAMES } from '@atrio/drawing';
import { hasGround } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, SwitchRow } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { type ExportFormat, type ExportOptions, PRINT_SCALES } from '@/lib/export/exportOptions';
import { useProject } from '@/lib/hooks';

const SWITCH_NAMES = {
  pdf: ['includesFurniture', 'includesElevations', 'includesBudget'],
  dxf: ['includesFurniture', 'includesElevations'],
  glb: ['includesFurniture', 'includesTerrain'],
  obj: ['includesFurniture', 'includesTerrain'],
  stl: ['includesFurniture', 'includesTerrain'],
  json: [],
} satisfies Record<ExportFormat, (keyof ExportOptions)[]>;

export interface FormatOptionsProps {
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
}

/** The options of the selected format, indented to the title of its row. */
export function FormatOptions({ options, onChange }: FormatOptionsProps): ReactNode {
  const { t } = useTranslation('export');
  const project = useProject();
  const switchNames = SWITCH_NAMES[options.format]
    .filter((name) => name !== 'includesElevations' || project.isPartOfBuilding)
    .filter((name) => name !== 'includesTerrain' || hasGround(project));
  return (
    <View style={styles.options}>
      {options.format === 'pdf' && (
        <SegmentedControl
          accessibilityLabel={t('options.paper')}
          options={PAPER_NAMES.map((value) => ({ value, label: t(`options.paperNames.${value}`) }))}
          value={options.paperName}
          onChange={(paperName) => onChange({ paperName })}
        />
      )}
      {options.format === 'stl' && (
        <SegmentedControl
          accessibilityLabel={t('options.printScale')}
          options={PRINT_SCALES[project.unit].map((value) => ({ value, label: `1:${value}` }))}
          value={options.printScale}
          onChange={(printScale) => onChange({ printScale })}
        />
      )}
      {switchNames.map((name) => (
        <SwitchRow
          key={name}
          title={t(`options.${name}`)}
          value={options[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginLeft: sizes.icon + spacing.md },
});
