import { findEntity, type Floor, getGroundFloor } from '@atrio/engine';

import { useProjectStore } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

export function useActiveFloor(): Floor {
  const floorId = useEditorStore((state) => state.floorId);
  return useProjectStore(
    ({ project }) =>
      (floorId ? findEntity(project, 'floors', floorId) : undefined) ?? getGroundFloor(project),
  );
}
