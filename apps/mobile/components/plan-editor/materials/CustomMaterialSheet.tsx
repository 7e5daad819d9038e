import {
  addCustomMaterial,
  type CustomMaterialInput,
  deleteCustomMaterial,
  updateCustomMaterial,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Sheet } from '@/components/ui';

import { SubmitButton } from '../properties/SubmitButton';
import { useRunCommand } from '../useRunCommand';
import { useRunUndoableCommand } from '../useRunUndoableCommand';

export interface CustomMaterialSheetProps {
  /** Undefined for a new material. */
  materialId?: string;
  onCreate: (materialId: string) => void;
  onClose: () => void;
}

interface FrameProps extends CustomMaterialSheetProps {
  kind: 'color' | 'photo';
  /** Returns null if a field is invalid. */
  readInput: () => CustomMaterialInput | null;
  children: ReactNode;
}

/** The frame of the sheets that add, change and delete a color or a photo. */
export function CustomMaterialSheet({
  kind,
  materialId,
  readInput,
  onCreate,
  onClose,
  children,
}: FrameProps): ReactNode {
  const { t } = useTranslation(['finishes', 'common']);
  const runCommand = useRunCommand();
  const runUndoableCommand = useRunUndoableCommand();

  function saveMaterial(): void {
    const input = readInput();
    if (!input) return;
    const result = runCommand((project) =>
      materialId ? updateCustomMaterial(project, materialId, input) : addCustomMaterial(project, input),
    );
    if (!result.ok) return;
    onClose();
    if (result.createdId) onCreate(result.createdId);
  }

  function deleteMaterial(id: string): void {
    onClose();
    runUndoableCommand((project) => deleteCustomMaterial(project, id), t(`${kind}.deleted`));
  }

  return (
    <Sheet
      title={t(materialId ? `${kind}.edit` : `${kind}.add`)}
      subtitle={materialId && t('custom.editDescription')}
      onClose={onClose}
      headerActions={
        materialId !== undefined && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common:actions.delete')}
            onPress={() => deleteMaterial(materialId)}
          />
        )
      }
      footer={
        <SubmitButton label={t(materialId ? 'common:actions.save' : `${kind}.use`)} onSubmit={saveMaterial} />
      }
    >
      {children}
    </Sheet>
  );
}
