import type { ElementRef, PlanTransform, Project } from '@atrio/engine';

import type { CommandContext, CommandDefinition } from '../arbitraries/command-areas/commandDefinition';

/** An accepted command with its input. `project` is the project before it. */
export interface AppliedEdit extends CommandContext {
  commandName: string;
  command: CommandDefinition;
  editedProject: Project;
  movedElements: ElementRef[];
  deletedElements: ElementRef[];
  /** Another position and rotation for the whole house, which is the same for all edits of a sequence. */
  siteTransform: PlanTransform;
}

/** Each function returns a description of each violation. */
export type EditInvariants = Record<string, (edit: AppliedEdit) => string[]>;

/** Room detection finds a corner to within 2 mm, at each end of an edge. */
export const LENGTH_TOLERANCE = 0.005;

/** Returns the versions before and after an edit of the entities that exist in both. */
export function pairEntities<Item extends { id: string }>(
  items: Item[],
  editedItems: Item[],
): [Item, Item][] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return editedItems.flatMap((editedItem): [Item, Item][] => {
    const item = itemsById.get(editedItem.id);
    return item ? [[item, editedItem]] : [];
  });
}

export function includesId(entities: readonly { id: string }[], id: string | null | undefined): boolean {
  return entities.some((entity) => entity.id === id);
}
