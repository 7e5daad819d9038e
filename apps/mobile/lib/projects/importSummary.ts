import { groupItems, type Project } from '@atrio/engine';
import type { ReportedItem } from '@atrio/importers';

export interface ReasonGroup<Reason> {
  reason: Reason;
  count: number;
  /** The distinct items, the most frequent first. */
  entries: (ReportedItem<Reason> & { count: number })[];
}

export const IMPORTED_KINDS = [
  'floors',
  'rooms',
  'walls',
  'doors',
  'windows',
  'stairs',
  'objects',
  'notes',
  'dimensions',
] as const;

export function countImportedElements(project: Project): Record<(typeof IMPORTED_KINDS)[number], number> {
  const doorCount = project.openings.filter(({ kind }) => kind === 'door').length;
  return {
    floors: project.floors.length,
    rooms: project.rooms.filter(({ isVoid }) => !isVoid).length,
    walls: new Set(project.walls.map(({ id, arcId }) => arcId ?? id)).size,
    doors: doorCount,
    windows: project.openings.length - doorCount,
    stairs: project.stairs.length,
    objects: project.objects.length,
    notes: project.notes.length,
    dimensions: project.dimensions.length,
  };
}

export function groupByReason<Reason>(items: ReportedItem<Reason>[]): ReasonGroup<Reason>[] {
  return [...groupItems(items, (item) => item.reason)].map(([reason, group]) => ({
    reason,
    count: group.length,
    entries: [
      ...groupItems(group, ({ kind, catalogId, area, name }) =>
        [kind, catalogId, area, name].join(),
      ).values(),
    ]
      .map((equalItems) => ({ ...equalItems[0], count: equalItems.length }))
      .sort((a, b) => b.count - a.count),
  }));
}
