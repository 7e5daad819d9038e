import type { LockConflict } from '../../geometry/rooms/edgeLocks';
import type { ProjectLimitCode } from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';

type CommandErrorCode =
  | 'elementNotFound'
  | 'valueOutOfRange'
  | 'coordinateOutOfRange'
  | 'countLimitExceeded'
  | ProjectLimitCode
  | 'invalidName'
  | 'wallTooShort'
  | 'dividerTooShort'
  | 'blockedByWalls'
  | 'objectDoesNotFit'
  | 'kitchenUnitDoesNotFit'
  | 'noWallForKitchen'
  | 'blockedByRooms'
  | 'roomHasCirculation'
  | 'lockConflict'
  | 'blockedByOpening'
  | 'blockedByPier'
  | 'curveEnclosesRoom'
  | 'pierDoesNotFit'
  | 'openingDoesNotFit'
  | 'selfIntersectingOutline'
  | 'selfIntersectingCurve'
  | 'curveTooTight'
  | 'radiusTooSmall'
  | 'radiusTooLarge'
  | 'outlineTooSmall'
  | 'sidesDoNotMeet'
  | 'noFacade'
  | 'noFloorAbove'
  | 'noUncoveredFootprint'
  | 'roofOpeningDoesNotFit'
  | 'roofTooFlat'
  | 'lastFloor';

export interface CommandError {
  code: CommandErrorCode;
  /** The rejected schema field, with its inclusive range in stored units. */
  field?: string;
  min?: number;
  max?: number;
  /** The locks in the way of a `lockConflict`. */
  conflicts?: LockConflict[];
}

export interface Rejection {
  ok: false;
  error: CommandError;
}

export interface AcceptedEdit {
  ok: true;
  project: Project;
  /** The ids of the entities that the user asked to add. */
  createdIds: string[];
  /** The first of `createdIds`. */
  createdId?: string;
}

/** The result of a step inside a command. Its rooms, roofs and objects may not match its walls yet. */
export type EditResult = AcceptedEdit | Rejection;

/** A pure step inside a command. It returns the same `project` object when nothing changes. */
export type Edit = (project: Project) => EditResult;

export function acceptEdit(project: Project, createdIds: string[] = []): AcceptedEdit {
  return { ok: true, project, createdIds, createdId: createdIds[0] };
}

export function rejectCommand(code: CommandErrorCode, details?: Omit<CommandError, 'code'>): Rejection {
  return { ok: false, error: { code, ...details } };
}

/** Runs commands or edits on the project of `result` until one is rejected. The first `createdIds` are kept. */
export function chainCommands<Accepted extends AcceptedEdit>(
  result: Accepted | Rejection,
  ...steps: ((project: Project) => NoInfer<Accepted> | Rejection)[]
): Accepted | Rejection {
  return steps.reduce<Accepted | Rejection>((previous, runStep) => {
    if (!previous.ok) return previous;
    const { project, createdIds, createdId } = previous;
    const next = runStep(project);
    return next.ok && createdId ? { ...next, createdIds, createdId } : next;
  }, result);
}
