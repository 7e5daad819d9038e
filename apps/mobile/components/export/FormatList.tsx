import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName, RadioRow, SectionHeading } from '@/components/ui';
import { type Audience, AUDIENCE_FORMATS } from '@/lib/export/audiences';
import { EXPORT_FORMATS, type ExportFormat } from '@/lib/export/exportOptions';

import { FormatOptions, type FormatOptionsProps } from './FormatOptions';

const NO_BREAK_SEPARATOR = '\u00a0·\u00a0';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'document-text-outline',
  dxf: 'layers-outline',
  png: 'image-outline',
  brochure: 'book-outline',
  glb: 'cube-outline',
  obj: 'shapes-outline',
  stl: { material: 'printer-3d' },
  json: 'code-slash-outline',
};

interface FormatListProps extends FormatOptionsProps {
  /** Its formats are listed first. */
  audience: Audience;
  /** The scale of the PDF's plans, once it is known. */
  scaleLabel?: string;
}

export function FormatList({ audience, scaleLabel, ...optionProps }: FormatListProps): ReactNode {
  const { t } = useTranslation('export');
  const { options, onChange } = optionProps;

  function getSubtitle(format: ExportFormat): string {
    const description = t(`formats.${format}.description`);
    if (format !== 'pdf') return description;
    const details = [t(`options.paperNames.${options.paperName}`), scaleLabel].filter(Boolean);
    return `${description} · ${details.join(NO_BREAK_SEPARATOR)}`;
  }

  function renderFormat(format: ExportFormat): ReactNode {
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
        {isSelected && <FormatOptions {...optionProps} />}
      </Fragment>
    );
  }

  const audienceFormats = AUDIENCE_FORMATS[audience];
  return (
    <>
      {audienceFormats.map(renderFormat)}
      <SectionHeading title={t('audiences.otherFormats')} />
      {EXPORT_FORMATS.filter((format) => !audienceFormats.includes(format)).map(renderFormat)}
    </>
  );
}
