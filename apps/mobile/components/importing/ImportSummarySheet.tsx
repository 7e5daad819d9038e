import { captureExistingState, deleteDesign } from '@atrio/engine';
import type { Sh3dImport } from '@atrio/importers';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PartOfBuildingRow } from '@/components/settings/PartOfBuildingRow';
import { Button, SectionHeading, Sheet, SwitchRow } from '@/components/ui';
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
  const { t } = useTranslation(['importer', 'designs']);
  const { project, adjustedItems, skippedItems } = result;
  const displayFormat = { unitSystem: project.unit, language: useLanguage() };
  const library = useProjectLibrary();
  const [isPartOfBuilding, setIsPartOfBuilding] = useState(false);
  const [isExistingHome, setIsExistingHome] = useState(false);
  const [pendingSaveCount, setPendingSaveCount] = useState(0);
  const lastSave = useRef(Promise.resolve(true));

  /** Queues `saveChoice`, which rewrites the whole project. It resolves to false if the project cannot hold the choice. */
  async function runSave(saveChoice: () => Promise<boolean>): Promise<void> {
    setPendingSaveCount((count) => count + 1);
    lastSave.current = lastSave.current.then(saveChoice).catch(() => false);
    if (!(await lastSave.current)) showToast({ message: t('summary.notSaved'), tone: 'danger' });
    setPendingSaveCount((count) => count - 1);
  }

  async function savePartOfBuilding(value: boolean): Promise<boolean> {
    await library.setPartOfBuilding(project.id, value);
    setIsPartOfBuilding(value);
    return true;
  }

  async function saveExistingHome(value: boolean): Promise<boolean> {
    const { ok } = await library.applyCommand(project.id, (current) =>
      value ? captureExistingState(current) : deleteDesign(current, 'existing'),
    );
    if (ok) setIsExistingHome(value);
    return ok;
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
      footer={<Button label={t('summary.open')} isDisabled={pendingSaveCount > 0} onPress={openProject} />}
    >
      <SectionHeading title={t('summary.imported')} />
      <ImportedElements project={project} />
      <SwitchRow
        title={t('designs:renovation.confirm')}
        subtitle={t('designs:renovation.confirmDescription')}
        value={isExistingHome}
        onChange={(value) => runSave(() => saveExistingHome(value))}
      />
      {project.roofs.length === 0 && (
        <PartOfBuildingRow
          value={isPartOfBuilding}
          onChange={(value) => runSave(() => savePartOfBuilding(value))}
        />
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
