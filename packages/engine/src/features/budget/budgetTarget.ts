import type { BomGroupId } from './bomGroups';
import type { Measurement } from './measurement';

/** The whole project, a floor, or one room of a floor. */
export interface BudgetLocation {
  floorId?: string;
  /** Null selects the work on the floor that belongs to no room. */
  roomId?: string | null;
}

/** All work, a group or one line of a group, within a location. */
export interface BudgetTarget extends BudgetLocation {
  groupId?: BomGroupId;
  itemId?: string;
}

function getLocationSegments({ floorId, roomId }: BudgetLocation): string[] {
  if (roomId) return ['room', roomId];
  return floorId === undefined ? [] : [roomId === null ? 'shared' : 'floor', floorId];
}

/** Returns the key of `target` in `Project.excludedBomKeys`, such as "roof" or "room:r1:floors:oak-boards". */
export function getTargetKey(target: BudgetTarget): string {
  return [...getLocationSegments(target), target.groupId, target.itemId]
    .filter((segment) => segment !== undefined)
    .join(':');
}

export function getMeasurementTarget({ floorId, roomId, groupId, item }: Measurement): BudgetTarget {
  return { floorId, roomId: roomId ?? null, groupId, itemId: item.itemId };
}

/** Returns the targets that contain `target`, from the widest to `target` itself, without the whole budget. */
export function getEnclosingTargets({ floorId, roomId, groupId, itemId }: BudgetTarget): BudgetTarget[] {
  return [{}, { floorId }, { floorId, roomId }]
    .flatMap((location): BudgetTarget[] => [
      location,
      { ...location, groupId },
      { ...location, groupId, itemId },
    ])
    .filter((target) => target.floorId !== undefined || target.groupId !== undefined);
}

export function containsTarget(outer: BudgetTarget, inner: BudgetTarget): boolean {
  return (['floorId', 'roomId', 'groupId', 'itemId'] as const).every(
    (field) => outer[field] === undefined || outer[field] === inner[field],
  );
}
