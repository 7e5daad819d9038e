import { findExceededLimit } from '../../geometry/building/projectLimits';
import type { Project } from '../../model/schemas/projectSchema';
import {
  acceptEdit,
  chainCommands,
  rejectCommand,
  type AcceptedEdit,
  type Edit,
  type EditResult,
  type Rejection,
} from '../entities/editResult';
import { rejectInvalidChanges } from '../entities/validation';
import { syncBalconyLevels } from './syncBalconyLevels';
import { syncCarriedObjects } from './syncCarriedObjects';
import { syncColumns } from './syncColumns';
import { syncCurves } from './syncCurves';
import { syncDimensions } from './syncDimensions';
import { syncFaceFinishes } from './syncFaceFinishes';
import { syncKitchenRuns } from './syncKitchenRuns';
import { syncKneeWalls } from './syncKneeWalls';
import { syncMountedObjects } from './syncMountedObjects';
import { syncObjectHeights } from './syncObjectHeights';
import { moveObjectsWithWalls } from './syncObjectPositions';
import { syncOpenRooms } from './syncOpenRooms';
import { syncPiers } from './syncPiers';
import { syncRamps } from './syncRamps';
import { syncRoofObjects } from './syncRoofObjects';
import { syncRoofOpenings } from './syncRoofOpenings';
import { syncRoofs } from './syncRoofs';
import { syncRooms } from './syncRooms';

/** `isSynchronized` keeps the result of a bare edit from being used as that of a command. */
export type CommandResult = (AcceptedEdit & { isSynchronized: true }) | Rejection;

/** A pure, complete change of a project. It returns the same `project` object when nothing changes. */
export type Command = (project: Project) => CommandResult;

/** Returns the result for a `project` that is unchanged, or that other commands produced. */
export function acceptCommand(project: Project, createdIds?: string[]): CommandResult {
  return { ...acceptEdit(project, createdIds), isSynchronized: true };
}

/** Updates the dependent elements after an edit of `previousProject`. Each step may read the results of earlier ones. */
function syncProject(previousProject: Project, editedProject: Project): EditResult {
  const acceptWithinLimits: Edit = (project) => {
    const limitCode = findExceededLimit(project, previousProject);
    return limitCode ? rejectCommand(limitCode) : acceptEdit(project);
  };
  return chainCommands(
    acceptWithinLimits(editedProject),
    (next) => syncCurves(previousProject, next),
    (next) => syncPiers(previousProject, next),
    (next) => acceptEdit(syncKneeWalls(syncRooms(next, previousProject), previousProject)),
    (next) => acceptEdit(syncOpenRooms(next)),
    (next) => acceptEdit(syncBalconyLevels(previousProject, next)),
    (next) => syncRamps(previousProject, next),
    (next) => acceptWithinLimits(syncRoofs(next, previousProject)),
    (next) => acceptEdit(syncFaceFinishes(previousProject, next)),
    (next) => syncKitchenRuns(previousProject, next),
    (next) => syncRoofOpenings(previousProject, next),
    (next) => syncMountedObjects(previousProject, next),
    (next) => moveObjectsWithWalls(previousProject, next),
    (next) => syncRoofObjects(previousProject, next),
    (next) => syncCarriedObjects(previousProject, next),
    (next) => acceptEdit(syncObjectHeights(previousProject, next)),
    (next) => acceptEdit(syncColumns(previousProject, next)),
    (next) => syncDimensions(previousProject, next),
  );
}

/**
 * Turns an edit into a command, which synchronizes everything that depends on the edited entities. The command is
 * rejected if its project could not be opened again.
 */
export function defineCommand<Arguments extends unknown[]>(
  editProject: (project: Project, ...args: Arguments) => EditResult,
): (project: Project, ...args: Arguments) => CommandResult {
  return (project, ...args) => {
    const result = chainCommands(editProject(project, ...args), (next) =>
      next === project ? acceptEdit(project) : syncProject(project, next),
    );
    if (!result.ok) return result;
    return rejectInvalidChanges(project, result.project) ?? acceptCommand(result.project, result.createdIds);
  };
}
