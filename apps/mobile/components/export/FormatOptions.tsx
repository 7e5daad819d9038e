import { getPresentedFloors, PAPER_NAMES, PLAN_STYLES } from '@atrio/drawing';
import { hasGround } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFloorName } from '@/components/plan-editor/useElementNames';
import { ChipRow, SegmentedControl, SwitchRow } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { type ExportFormat, type ExportOptions, PRINT_SCALES } from '@/lib/export/exportOptions';
import { getImageFloor } from '@/lib/export/presentationPages';

import { DrawingSettingRows, type DrawingSettingRowsProps } from './DrawingSettingRows';

const SWITCH_NAMES = {
  pdf: ['includesFurniture'],
  dxf: ['includesFurniture'],
  png: ['includesFurniture'],
  brochure: [],
  glb: ['includesFurniture', 'includesTerrain'],
  obj: ['includesFurniture', 'includesTerrain'],
  stl: ['includesFurniture', 'includesTerrain'],
  json: [],
} satisfies Record<ExportFormat, (keyof ExportOptions)[]>;

export interface FormatOptionsProps extends DrawingSettingRowsProps {
  onChange: (changes: Partial<ExportOptions>) => void;
}

/** The options of the selected format, indented to the title of its row. */
export function FormatOptions({ source, options, sheetCount, onChange }: FormatOptionsProps): ReactNode {
  const { t } = useTranslation('export');
  const getFloorName = useFloorName();
  const { project } = source;
  const floors = getPresentedFloors(project);
  const switchNames = SWITCH_NAMES[options.format].filter(
    (name) => name !== 'includesTerrain' || hasGround(project),
  );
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
      {options.format === 'png' && (
        <View style={styles.choices}>
          {floors.length > 1 && (
            <ChipRow
              accessibilityLabel={t('options.floor')}
              options={floors.map((floor) => ({ value: floor.id, label: getFloorName(floor) }))}
              value={getImageFloor(project, options.floorId).id}
              onChange={(floorId) => onChange({ floorId })}
            />
          )}
          <SegmentedControl
            accessibilityLabel={t('options.planStyle')}
            options={PLAN_STYLES.map((value) => ({ value, label: t(`options.planStyles.${value}`) }))}
            value={options.planStyle}
            onChange={(planStyle) => onChange({ planStyle })}
          />
        </View>
      )}
      {switchNames.map((name) => (
        <SwitchRow
          key={name}
          title={t(options.format === 'png' ? 'options.looseFurniture' : `options.${name}`)}
          value={options[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
      <DrawingSettingRows source={source} options={options} sheetCount={sheetCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginLeft: sizes.icon + spacing.md },
  choices: { gap: spacing.sm },
});
