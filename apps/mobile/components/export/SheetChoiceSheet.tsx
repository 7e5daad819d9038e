import { findSheetKinds, type SheetKind } from '@atrio/drawing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingView, Sheet, SwitchRow } from '@/components/ui';
import type { ExportOptions } from '@/lib/export/exportOptions';
import { type ExportSource, getChosenSheetKinds } from '@/lib/export/sheetInput';

import { PreviewFailure } from './PreviewFailure';
import { useDrawingSettings } from './useDrawingSettings';
import { useSheetQuery } from './useSheetQuery';

/** A DXF file has no tables. */
const TABLE_KINDS: SheetKind[] = ['schedules', 'budget'];

interface SheetChoiceSheetProps {
  source: ExportSource;
  options: ExportOptions;
  onClose: () => void;
}

/** A switch for each kind of sheet that the project has content for. */
export function SheetChoiceSheet({ source, options, onClose }: SheetChoiceSheetProps): ReactNode {
  const { t } = useTranslation('export');
  const { settings, updateSettings } = useDrawingSettings();
  const kinds = useSheetQuery(source, options, findSheetKinds);
  const chosenKinds = getChosenSheetKinds(source.project);
  return (
    <Sheet title={t('sheetChoice.title')} onClose={onClose}>
      {kinds.status === 'loading' && <LoadingView message={t('stages.preparing')} />}
      {kinds.status === 'failed' && <PreviewFailure onRetry={kinds.reload} />}
      {kinds.status === 'loaded' &&
        kinds.value
          .filter((kind) => options.format === 'pdf' || !TABLE_KINDS.includes(kind))
          .map((kind) => (
            <SwitchRow
              key={kind}
              title={t(`sheetChoice.kinds.${kind}`)}
              value={chosenKinds.includes(kind)}
              onChange={(value) =>
                updateSettings({ sheetChoices: { ...settings.sheetChoices, [kind]: value } })
              }
            />
          ))}
    </Sheet>
  );
}
