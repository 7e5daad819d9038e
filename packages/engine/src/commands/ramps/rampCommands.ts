import { getCrossProduct, getDirection, getDotProduct, subtractVectors } from '../../foundation/math/vector';
import { getRampGeometry, getRiseToFloor } from '../../geometry/ramps/rampGeometry';
import { getRampSections, type RampPlan } from '../../geometry/ramps/rampSections';
import { findEntity, type EntityChanges, type EntityInput } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_RAMP_SIZE, type Ramp } from '../../model/schemas/rampSchema';
import { rejectCommand, type EditResult } from '../entities/editResult';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';

export type RampInput = Pick<Ramp, 'floorId' | 'path'> & Partial<Omit<EntityInput<'ramps'>, 'path'>>;

const MIN_RAMP_LENGTH = 0.3;

/** Returns true if a bend is too tight for the width, so that an edge runs backwards or crosses the other edge. */
export function isRampFolded(ramp: RampPlan): boolean {
  const sections = getRampSections(ramp);
  return sections.slice(1).some((end, index) => {
    const start = sections[index];
    const direction = getDirection(start.center, end.center);
    return (
      getCrossProduct(direction, subtractVectors(start.left, start.right)) < ramp.width / 2 ||
      getDotProduct(direction, subtractVectors(end.left, start.left)) <= 0 ||
      getDotProduct(direction, subtractVectors(end.right, start.right)) <= 0
    );
  });
}

function validateRampPath(result: EditResult, rampId?: string): EditResult {
  const ramp = result.ok && result.project.ramps.find(({ id }) => id === (rampId ?? result.createdId));
  if (!ramp) return result;
  if (getRampGeometry(result.project, ramp).length < MIN_RAMP_LENGTH) return rejectCommand('outlineTooSmall');
  return isRampFolded(ramp) ? rejectCommand('selfIntersectingOutline') : result;
}

export const addRamp = defineCommand((project: Project, input: RampInput) => {
  return validateRampPath(addEntity(project, 'ramps', { ...DEFAULT_RAMP_SIZE, ...input }));
});

export const updateRamp = defineCommand(
  (project: Project, rampId: string, changes: EntityChanges<'ramps'>) => {
    const result = updateEntity(project, 'ramps', rampId, changes);
    return 'path' in changes || 'width' in changes ? validateRampPath(result, rampId) : result;
  },
);

/** Sets the slope at which a ramp ends exactly on the floor with `toFloorId`. */
export function fitRampToFloor(project: Project, rampId: string, toFloorId: string): CommandResult {
  const ramp = findEntity(project, 'ramps', rampId);
  const toFloor = findEntity(project, 'floors', toFloorId);
  if (!ramp || !toFloor) return rejectCommand('elementNotFound');
  const rise = getRiseToFloor(project, ramp, toFloorId);
  return updateRamp(project, rampId, { slope: (100 * rise) / getRampGeometry(project, ramp).length });
}
