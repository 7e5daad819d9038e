import { canMoveToFloor, type ElementRef, getElementOutline, isElementOnFloor } from '@atrio/engine';

import { useProjectStore } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useActiveFloor } from './useActiveFloor';

/** Returns the selected element, or `null` once an edit or an undo has removed it or moved it to another floor. */
export function useSelection(): ElementRef | null {
  const selection = useEditorStore((state) => state.selection);
  const floorId = useActiveFloor().id;
  return useProjectStore(({ project }) => {
    if (!selection || getElementOutline(project, selection).length === 0) return null;
    return canMoveToFloor(selection) && !isElementOnFloor(project, selection, floorId) ? null : selection;
  });
}
