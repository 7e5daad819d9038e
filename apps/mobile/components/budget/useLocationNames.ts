import type { LocationNames } from '@atrio/engine';

import { useFloorName, useRoomName } from '@/components/plan-editor/useElementNames';

export function useLocationNames(): LocationNames {
  return { getFloorName: useFloorName(), getRoomName: useRoomName() };
}
