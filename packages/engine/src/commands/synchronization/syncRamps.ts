import { TOLERANCE } from '../../foundation/math/scalar';
import { getRampGeometry, getRiseToFloor } from '../../geometry/ramps/rampGeometry';
import { findEntity } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Ramp } from '../../model/schemas/rampSchema';
import { acceptEdit, chainCommands, type Edit, type EditResult } from '../entities/editResult';
import { updateEntity } from '../entities/entityWriters';

function syncRamp(previousProject: Project, project: Project, ramp: Ramp): EditResult {
  const { toFloor, rise, length } = getRampGeometry(previousProject, ramp);
  if (!toFloor) return acceptEdit(project);
  if (!findEntity(project, 'floors', toFloor.id)) return acceptEdit(removeEntities(project, [ramp]));
  const riseChange =
    getRiseToFloor(project, ramp, toFloor.id) - getRiseToFloor(previousProject, ramp, toFloor.id);
  return Math.abs(riseChange) < TOLERANCE
    ? acceptEdit(project)
    : updateEntity(project, 'ramps', ramp.id, { slope: (100 * (rise + riseChange)) / length });
}

/** Changes the slope of each ramp that ends on another floor so that it still does, or deletes it with that floor. */
export function syncRamps(previousProject: Project, project: Project): EditResult {
  if (project.floors === previousProject.floors && project.rooms === previousProject.rooms)
    return acceptEdit(project);
  const edits = project.ramps
    .filter((ramp) => findEntity(previousProject, 'ramps', ramp.id) === ramp)
    .map(
      (ramp): Edit =>
        (next) =>
          syncRamp(previousProject, next, ramp),
    );
  return chainCommands(acceptEdit(project), ...edits);
}
