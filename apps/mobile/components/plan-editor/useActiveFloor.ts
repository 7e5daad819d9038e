import type { Floor } from '@atrio/engine';

import { useProjectStore } from '@/lib/hooks';
import { getActiveFloor } from '@/lib/stores/activeFloor';
import { useEditorStore } from '@/lib/stores/editorStore';

export function useActiveFloor(): Floor {
  const floorId = useEditorStore((state) => state.floorId);
  return useProjectStore(({ project }) => getActiveFloor(project, floorId));
}
