import { type ElementRef, getElementOutline } from '@atrio/engine';

import { useProjectStore } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

/** Returns the selected element, or `null` once an edit or an undo has removed it. */
export function useSelection(): ElementRef | null {
  const selection = useEditorStore((state) => state.selection);
  return useProjectStore(({ project }) =>
    selection && getElementOutline(project, selection).length > 0 ? selection : null,
  );
}
