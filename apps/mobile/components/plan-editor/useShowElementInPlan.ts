import { type ElementRef, getDesignProject, getElementFloorId, getGroundFloor } from '@atrio/engine';
import { useCallback } from 'react';

import { useProjectStoreApi, useReturnToPlan } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

/**
 * Returns a function that opens the plan editor on an element's floor, centered on the selected element. One that a
 * renovation removes is displayed by its mark.
 */
export function useShowElementInPlan(): (element: ElementRef) => void {
  const projectStore = useProjectStoreApi();
  const returnToPlan = useReturnToPlan();
  return useCallback(
    (element) => {
      const { project } = projectStore.getState();
      const editor = useEditorStore.getState();
      const floorId = getElementFloorId(project, element);
      if (floorId) editor.focusElement(element, floorId);
      else {
        const existingFloorId = getElementFloorId(getDesignProject(project, 'existing'), element);
        editor.activateFloor(existingFloorId ?? getGroundFloor(project).id);
        editor.setShowsChanges(true);
      }
      returnToPlan();
    },
    [projectStore, returnToPlan],
  );
}
