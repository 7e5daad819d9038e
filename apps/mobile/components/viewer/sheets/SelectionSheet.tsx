import { findEntity } from '@atrio/engine';
import type { ReactNode } from 'react';

import { ELEMENT_EDITORS } from '@/components/plan-editor/elementEditors';
import { ObjectMaterialPicker } from '@/components/plan-editor/objects/ObjectMaterialPicker';
import { ReplaceObjectSheet } from '@/components/plan-editor/objects/ReplaceObjectSheet';
import { useObjectName } from '@/components/plan-editor/objects/useObjectName';
import { SceneHostContext } from '@/components/plan-editor/properties/ElementSheet';
import { useActiveFloor } from '@/components/plan-editor/useActiveFloor';
import { useProject } from '@/lib/hooks';
import type { SelectionSheetType } from '@/lib/viewer/viewerStore';

import { useViewerState } from '../viewerContext';
import { SceneSheet, SceneSheetHost } from './SceneSheet';

/** One of the plan's sheets for the selected element. */
export function SelectionSheet({ type }: { type: SelectionSheetType }): ReactNode {
  const project = useProject();
  const floorId = useActiveFloor().id;
  const getObjectName = useObjectName();
  const selection = useViewerState((state) => state.selection);
  const closeSheet = useViewerState((state) => state.closeSheet);
  if (!selection) return null;

  if (type === 'properties') {
    const { Properties } = ELEMENT_EDITORS[selection.kind];
    return (
      <SceneSheetHost>
        <SceneHostContext value={{ closeSheet }}>
          <Properties elementId={selection.id} floorId={floorId} />
        </SceneHostContext>
      </SceneSheetHost>
    );
  }
  const object = findEntity(project, 'objects', selection.id);
  if (!object) return null;
  if (type === 'replacement') return <ReplaceObjectSheet object={object} onClose={closeSheet} />;
  return (
    <SceneSheet title={getObjectName(object)}>
      <ObjectMaterialPicker object={object} />
    </SceneSheet>
  );
}
