import type { Sh3dImport } from '@atrio/importers';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PartOfBuildingRow } from '@/components/settings/PartOfBuildingRow';
import { Button, SectionHeading, Sheet } from '@/components/ui';
import { useLanguage } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { navigateToProject } from '@/lib/navigation';
import { groupByReason } from '@/lib/projects/importSummary';

import { showToast } from '@/lib/stores/toastStore';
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
  const library = useProjectLibrary();
  const [isPartOfBuilding, setIsPartOfBuilding] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  function changePartOfBuilding(value: boolean): void {
    setIsSaving(true);
    library
      .setPartOfBuilding(project.id, value)
      .then(() => setIsPartOfBuilding(value))
      .catch(() => showToast({ message: t('summary.notSaved'), tone: 'danger' }))
      .finally(() => setIsSaving(false));
  }

  function openProject(): void {
    onClose();
    navigateToProject(project.id);
  }

  return (
    <Sheet
      title={project.name}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onClose={onClose}
      footer={<Button label={t('summary.open')} isDisabled={isSaving} onPress={openProject} />}
    >
      <SectionHeading title={t('summary.imported')} />
      <ImportedElements project={project} />
      {project.roofs.length === 0 && (
        <PartOfBuildingRow value={isPartOfBuilding} onChange={changePartOfBuilding} />
      )}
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
