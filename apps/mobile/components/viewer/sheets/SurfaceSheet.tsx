import { findEntity, updateRoof } from '@atrio/engine';
import type { EditableSurface } from '@atrio/scene';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialPicker } from '@/components/plan-editor/materials/MaterialPicker';
import { IconButton } from '@/components/ui';
import { useApplyCommand, useProject, useProjectStore } from '@/lib/hooks';

import { useViewer } from '../viewerContext';
import { RoomSurfaceSheet } from './RoomSurfaceSheet';
import { SceneSheet } from './SceneSheet';
import { WallSurfaceSheet } from './WallSurfaceSheet';

const EDITED_COLLECTIONS = ['walls', 'rooms', 'roofs', 'objects', 'customMaterials'] as const;

/** Changes the material of the wall, floor, ceiling or roof that was tapped. */
export function SurfaceSheet({ surface }: { surface: EditableSurface }): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  const project = useProject();
  const applyCommand = useApplyCommand();
  const { initialProject } = useViewer();
  // Undo stops at the edits that were made in the plan.
  const canUndo = EDITED_COLLECTIONS.some((name) => project[name] !== initialProject[name]);
  const undo = useProjectStore((state) => state.undo);
  const undoButton = (
    <IconButton
      icon="arrow-undo-outline"
      isRepeatable
      label={t('common:actions.undo')}
      isDisabled={!canUndo}
      onPress={undo}
    />
  );

  if (surface.kind === 'wall') return <WallSurfaceSheet surface={surface} headerActions={undoButton} />;
  if (surface.kind === 'roof') {
    const roof = findEntity(project, 'roofs', surface.id);
    return (
      <SceneSheet title={t('material.roof')} headerActions={undoButton}>
        {roof && (
          <MaterialPicker
            label={t('material.material')}
            usage="roof"
            materialId={roof.materialId}
            onSelect={(materialId) => applyCommand((current) => updateRoof(current, roof.id, { materialId }))}
          />
        )}
      </SceneSheet>
    );
  }
  return (
    <RoomSurfaceSheet
      key={surface.kind}
      roomId={surface.id}
      initialTab={surface.kind === 'ceiling' ? 'ceiling' : 'floor'}
      headerActions={undoButton}
    />
  );
}
