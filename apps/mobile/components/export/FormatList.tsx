import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type IconName, ListRow, SegmentedControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ExportFormat } from '@/lib/export/exportOptions';

import { FormatOptions, type FormatOptionsProps } from './FormatOptions';

const FORMATS: ExportFormat[] = ['pdf', 'dxf', 'glb', 'obj', 'stl', 'json'];

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'document-text-outline',
  dxf: 'layers-outline',
  glb: 'cube-outline',
  obj: 'shapes-outline',
  stl: { material: 'printer-3d' },
  json: 'code-slash-outline',
};

interface FormatListProps extends FormatOptionsProps {
  /** The scale of the PDF's plans, once it is known. */
  scaleLabel?: string;
}

/** The formats in one row, above the description and the options of the selected one. */
export function FormatList({ options, onChange, scaleLabel }: FormatListProps): ReactNode {
  const { t } = useTranslation('export');
  const { format } = options;
  const details = format === 'pdf' ? [t(`options.paperNames.${options.paperName}`), scaleLabel] : [];

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('format')}
        options={FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
        value={format}
        onChange={(value) => onChange({ format: value })}
        style={styles.formats}
      />
      <ListRow
        icon={FORMAT_ICONS[format]}
        title={t(`formats.${format}.title`)}
        subtitle={[t(`formats.${format}.description`), ...details].filter(Boolean).join(' · ')}
        hasDivider={false}
      />
      <FormatOptions options={options} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({ formats: { marginTop: spacing.md } });
