import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName, RadioRow, SectionHeading } from '@/components/ui';
import type { ExportFormat } from '@/lib/export/exportOptions';

import { FormatOptions, type FormatOptionsProps } from './FormatOptions';

const NO_BREAK_SEPARATOR = '\u00a0·\u00a0';

const FORMAT_GROUPS = [
  { name: 'drawings', formats: ['pdf', 'dxf'] },
  { name: 'model', formats: ['glb', 'obj', 'stl'] },
  { name: 'project', formats: ['json'] },
] as const;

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

export function FormatList({ options, onChange, scaleLabel }: FormatListProps): ReactNode {
  const { t } = useTranslation('export');

  function getSubtitle(format: ExportFormat): string {
    const description = t(`formats.${format}.description`);
    if (format !== 'pdf') return description;
    const details = [t(`options.paperNames.${options.paperName}`), scaleLabel].filter(Boolean);
    return `${description} · ${details.join(NO_BREAK_SEPARATOR)}`;
  }

  return FORMAT_GROUPS.map(({ name, formats }) => (
    <Fragment key={name}>
      <SectionHeading title={t(`groups.${name}`)} />
      {formats.map((format) => {
        const isSelected = format === options.format;
        return (
          <Fragment key={format}>
            <RadioRow
              title={t(`formats.${format}.title`)}
              subtitle={getSubtitle(format)}
              leading={<Icon name={FORMAT_ICONS[format]} color={isSelected ? 'accent' : 'primary'} />}
              isSelected={isSelected}
              hasDivider={!isSelected || format === 'json'}
              onPress={() => onChange({ format })}
            />
            {isSelected && <FormatOptions options={options} onChange={onChange} />}
          </Fragment>
        );
      })}
    </Fragment>
  ));
}
