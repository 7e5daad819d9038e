import type { Sh3dImport } from '@atrio/importers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SectionHeading, Sheet } from '@/components/ui';
import { useLanguage } from '@/lib/hooks';
import { navigateToProject } from '@/lib/navigation';
import { groupByReason } from '@/lib/projects/importSummary';

import { ImportedElements } from './ImportedElements';
import { ReasonRow } from './ReasonRow';

interface ImportSummarySheetProps {
  result: Sh3dImport;
  onClose: () => void;
}

const MAX_HEIGHT_RATIO = 0.9;

export function ImportSummarySheet({ result, onClose }: ImportSummarySheetProps): ReactNode {
  const { t } = useTranslation('importer');
  const { project, adjustedItems, skippedItems } = result;
  const displayFormat = { unitSystem: project.unit, language: useLanguage() };

  function openProject(): void {
    onClose();
    navigateToProject(project.id);
  }

  return (
    <Sheet
      title={project.name}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onClose={onClose}
      footer={<Button label={t('summary.open')} onPress={openProject} />}
    >
      <SectionHeading title={t('summary.imported')} />
      <ImportedElements project={project} />
      {skippedItems.length > 0 && <SectionHeading title={t('summary.skipped')} />}
      {groupByReason(skippedItems).map((group) => (
        <ReasonRow
          key={group.reason}
          title={t(`skipReasons.${group.reason}`)}
          group={group}
          tone="warning"
          displayFormat={displayFormat}
        />
      ))}
      {adjustedItems.length > 0 && <SectionHeading title={t('summary.adjusted')} />}
      {groupByReason(adjustedItems).map((group) => (
        <ReasonRow
          key={group.reason}
          title={t(`adjustmentReasons.${group.reason}`)}
          group={group}
          tone="info"
          displayFormat={displayFormat}
        />
      ))}
    </Sheet>
  );
}
