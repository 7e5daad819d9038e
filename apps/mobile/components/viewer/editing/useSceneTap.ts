import type { SceneHit } from '@atrio/scene';
import { useCallback } from 'react';

import { useViewer } from '../viewerContext';
import { useSelectElement } from './useSelectElement';

/** While one of these sheets is open, a tap chooses what to edit next. It closes any other. */
const EDITING_SHEET_TYPES = ['material', 'objectMaterial', 'properties'];

/** Returns the handler of a tap on the 3D screen. */
export function useSceneTap(): (hit: SceneHit | null) => void {
  const { store } = useViewer();
  const selectElement = useSelectElement();
  return useCallback(
    (hit) => {
      const { sheet, selection, openSheet, closeSheet } = store.getState();
      if (sheet && !EDITING_SHEET_TYPES.includes(sheet.type)) return closeSheet();
      // With a selection, a tap beside it only clears it.
      if (hit?.surface && !selection) return openSheet({ type: 'material', surface: hit.surface });

      const element = hit?.element ?? null;
      selectElement(element);
      // An object has its bar, and opens its sheet at the second tap.
      const opensProperties = element && (element.kind !== 'object' || element.id === selection?.id);
      if (opensProperties) openSheet({ type: 'properties' });
      else closeSheet();
    },
    [selectElement, store],
  );
}
