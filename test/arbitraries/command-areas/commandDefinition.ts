import fc from 'fast-check';

import * as engine from '@atrio/engine';
import type { CommandResult, ElementKind, ElementRef, Point, Project } from '@atrio/engine';

const gridCoordinate = fc.integer({ min: -4, max: 24 }).map((value) => value / 2);
const offGridCoordinate = fc.integer({ min: -2000, max: 12_000 }).map((value) => value / 1000);
const coordinate = fc.oneof({ arbitrary: gridCoordinate, weight: 3 }, offGridCoordinate);
const point: fc.Arbitrary<Point> = fc.tuple(coordinate, coordinate);

/** The random values of one command. The indices select among the entities that exist when it runs. */
export const commandInput = fc.record({
  index: fc.noBias(fc.nat(1000)),
  floorIndex: fc.noBias(fc.nat(1000)),
  kindIndex: fc.noBias(fc.nat(1000)),
  start: point,
  end: point,
  delta: point.map(([x, y]): Point => [(x - 5) / 2, (y - 5) / 2]),
  length: fc.integer({ min: 0, max: 120 }).map((value) => value / 20),
  degrees: fc.constantFrom(90, 180, 15, -33.3),
  flag: fc.boolean(),
});
export type CommandInput = typeof commandInput extends fc.Arbitrary<infer Input> ? Input : never;

export interface CommandContext extends CommandInput {
  project: Project;
  floorId: string;
  wallId: string;
  roomId: string;
  openingId: string;
  element: ElementRef;
  /** Every third element of the floor. */
  elements: ElementRef[];
  selectItem: <Item>(items: readonly Item[]) => Item;
}

export function createContext(project: Project, input: CommandInput): CommandContext {
  const selectItem = <Item>(items: readonly Item[]) => items[input.index % items.length];
  const selectId = (entities: { id: string }[]) => selectItem(entities)?.id ?? 'missing';
  const floorId = project.floors[input.floorIndex % project.floors.length].id;
  const floorElements = engine.getFloorElements(project, floorId);
  const elementGroups = [...engine.groupItems(floorElements, ({ kind }) => kind).values()];
  return {
    ...input,
    project,
    floorId,
    wallId: selectId(project.walls),
    roomId: selectId(project.rooms),
    openingId: selectId(project.openings),
    element: selectItem(
      elementGroups[input.kindIndex % elementGroups.length] ?? [{ kind: 'wall', id: 'missing' }],
    ),
    elements: floorElements.filter((_, index) => (index + input.index) % 3 === 0),
    selectItem,
  };
}

/** A command with random arguments, and the intent against which the edit invariants check its result. */
export interface CommandDefinition {
  run: (context: CommandContext) => CommandResult;
  /** Only the listed kinds among openings, objects and named rooms may grow in number. */
  addedKinds?: readonly ElementKind[];
  /** Returns the elements that the command is told to delete. */
  getDeletedElements?: (context: CommandContext) => ElementRef[];
  /** Returns the elements that the command is told to move. */
  getMovedElements?: (context: CommandContext) => ElementRef[];
  /** True if it moves walls by a typed value. Dragging a wall releases the locks that it changes. */
  keepsLockedLengths?: boolean;
  /** True if it moves the whole house as one piece. */
  keepsQuantities?: boolean;
  /** Returns the length that the command locks. */
  getTypedLength?: (context: CommandContext) => { roomId: string; edgeIndex: number; length: number };
}

export type CommandDefinitions = Record<string, CommandDefinition>;
