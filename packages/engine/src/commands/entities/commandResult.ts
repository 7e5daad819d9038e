import type { Project } from '../../model/schemas/projectSchema';

type CommandErrorCode =
  | 'elementNotFound'
  | 'valueOutOfRange'
  | 'coordinateOutOfRange'
  | 'countLimitExceeded'
  | 'invalidName'
  | 'wallTooShort'
  | 'blockedByWalls'
  | 'blockedByRooms'
  | 'openingDoesNotFit'
  | 'selfIntersectingOutline'
  | 'outlineTooSmall'
  | 'noFloorAbove'
  | 'noUncoveredFootprint'
  | 'lastFloor';

export interface CommandError {
  code: CommandErrorCode;
  /** The rejected schema field, with its inclusive range in stored units. */
  field?: string;
  min?: number;
  max?: number;
}

export type CommandResult =
  | { ok: true; project: Project; /** Id of the entity that the command added. */ createdId?: string }
  | { ok: false; error: CommandError };

/** A pure edit. It returns the same `project` object when nothing changes. */
export type Command = (project: Project) => CommandResult;

export function acceptCommand(project: Project, createdId?: string): CommandResult {
  return { ok: true, project, createdId };
}

export function rejectCommand(code: CommandErrorCode, details?: Omit<CommandError, 'code'>): CommandResult {
  return { ok: false, error: { code, ...details } };
}

/** Runs `commands` on the project of `result` until one is rejected. The first `createdId` is kept. */
export function chainCommands(result: CommandResult, ...commands: Command[]): CommandResult {
  return commands.reduce((previous, command) => {
    if (!previous.ok) return previous;
    const next = command(previous.project);
    return next.ok ? acceptCommand(next.project, previous.createdId ?? next.createdId) : next;
  }, result);
}
