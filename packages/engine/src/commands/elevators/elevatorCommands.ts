import type { EntityChanges, EntityInput } from '../../model/queries/entities';
import { getSortedFloors } from '../../model/queries/floorQueries';
import type { Elevator } from '../../model/schemas/elevatorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { CommandResult } from '../entities/commandResult';
import { addEntity, updateEntity } from '../entities/entityCommands';

/** `floorIds` defaults to all floors. */
export type ElevatorInput = Pick<Elevator, 'x' | 'y'> & Partial<EntityInput<'elevators'>>;

export function addElevator(project: Project, input: ElevatorInput): CommandResult {
  return addEntity(project, 'elevators', {
    floorIds: getSortedFloors(project).map(({ id }) => id),
    ...input,
  });
}

export function updateElevator(
  project: Project,
  elevatorId: string,
  changes: EntityChanges<'elevators'>,
): CommandResult {
  return updateEntity(project, 'elevators', elevatorId, changes);
}
