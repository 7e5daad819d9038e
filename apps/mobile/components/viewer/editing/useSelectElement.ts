import { type ElementRef, getElementFloorId, isElementOnFloor } from '@atrio/engine';
import { useCallback } from 'react';

import { useActiveFloor } from '@/components/plan-editor/useActiveFloor';
import { useProjectStoreApi } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

/** Returns a function that selects an element for the plan and 3D, and takes the plan to its floor. */
export function useSelectElement(): (element: ElementRef | null) => void {
  const projectStore = useProjectStoreApi();
  const activeFloorId = useActiveFloor().id;
  return useCallback(
    (element) => {
      const { project } = projectStore.getState();
      const editor = useEditorStore.getState();
      if (!element) return editor.setSelection(null);
      if (!isElementOnFloor(project, element, activeFloorId))
        editor.activateFloor(getElementFloorId(project, element) ?? activeFloorId);
      editor.selectElement(element);
    },
    [activeFloorId, projectStore],
  );
}
