import { isArchitecturePiece } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { ExportFormat, ExportOptions } from '@/lib/export/exportOptions';
import { type ExportSource, getChosenSheetKinds } from '@/lib/export/sheetInput';

import { ContactSheet } from './ContactSheet';
import { SectionLineEditor } from './SectionLineEditor';
import { SheetChoiceSheet } from './SheetChoiceSheet';

const SHEET_FORMATS: ExportFormat[] = ['pdf', 'dxf'];
const CONTACT_FORMATS: ExportFormat[] = ['pdf', 'png', 'brochure'];

export interface DrawingSettingRowsProps {
  source: ExportSource;
  options: ExportOptions;
  /** The number of the PDF's sheets, once it is known. */
  sheetCount?: number;
}

/** The settings of the selected format that are saved with the project. Each row opens its editor. */
export function DrawingSettingRows({ source, options, sheetCount }: DrawingSettingRowsProps): ReactNode {
  const { t } = useTranslation('export');
  const [openEditor, setOpenEditor] = useState<'sheets' | 'sections' | 'contact' | null>(null);
  const { project } = source;
  const { sectionPoints, contactName, address } = project.drawingSettings ?? {};
  const hasSheets = SHEET_FORMATS.includes(options.format);
  const hasSections =
    getChosenSheetKinds(project).includes('sections') &&
    (project.walls.length > 0 || project.objects.some(isArchitecturePiece));
  const editorProps = { source, options, onClose: () => setOpenEditor(null) };
  return (
    <>
      {hasSheets && (
        <ListRow
          title={t('sheetChoice.title')}
          value={
            options.format === 'pdf' && sheetCount !== undefined
              ? t('sheetChoice.count', { count: sheetCount })
              : undefined
          }
          onPress={() => setOpenEditor('sheets')}
        />
      )}
      {hasSheets && hasSections && (
        <ListRow
          title={t('sectionLines.title')}
          value={t(sectionPoints ? 'sectionLines.moved' : 'sectionLines.automatic')}
          onPress={() => setOpenEditor('sections')}
        />
      )}
      {CONTACT_FORMATS.includes(options.format) && (
        <ListRow
          title={t('contact.title')}
          subtitle={[contactName, address].filter(Boolean).join(' · ') || undefined}
          onPress={() => setOpenEditor('contact')}
        />
      )}
      {openEditor === 'sheets' && <SheetChoiceSheet {...editorProps} />}
      {openEditor === 'sections' && <SectionLineEditor {...editorProps} />}
      {openEditor === 'contact' && <ContactSheet onClose={editorProps.onClose} />}
    </>
  );
}
