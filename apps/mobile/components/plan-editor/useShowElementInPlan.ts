import { type ElementRef, getElementFloorId, getGroundFloor } from '@atrio/engine';
import { useCallback } from 'react';

import { useProjectStoreApi, useReturnToPlan } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

/** Returns a function that opens the plan editor on an element's floor, centered on the selected element. */
export function useShowElementInPlan(): (element: ElementRef) => void {
  const projectStore = useProjectStoreApi();
  const returnToPlan = useReturnToPlan();
  return useCallback(
    (element) => {
      const { project } = projectStore.getState();
      useEditorStore
        .getState()
        .focusElement(element, getElementFloorId(project, element) ?? getGroundFloor(project).id);
      returnToPlan();
    },
    [projectStore, returnToPlan],
  );
}
