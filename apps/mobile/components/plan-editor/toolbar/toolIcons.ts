import type { IconName } from '@/components/ui';
import type { ToolbarToolId } from '@/lib/editor-tools/toolId';

export const TOOL_ICONS: Record<ToolbarToolId, IconName> = {
  select: { material: 'cursor-default-outline' },
  wall: { material: 'wall' },
  parallelWall: { material: 'equal' },
  room: { material: 'floor-plan' },
  door: { material: 'door' },
  window: { material: 'window-closed-variant' },
  stair: { material: 'stairs' },
  ramp: { material: 'slope-uphill' },
  elevator: { material: 'elevator-passenger-outline' },
  roof: { material: 'home-roof' },
  terrain: { material: 'image-filter-hdr-outline' },
  object: { material: 'sofa-outline' },
  measure: { material: 'tape-measure' },
};
