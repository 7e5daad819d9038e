import { getSortedFloors } from '../floors/floorQueries';
import type { CommandResult } from '../project/commandResult';
import type { EntityChanges, EntityInput } from '../project/entities';
import { addEntity, updateEntity } from '../project/entityCommands';
import type { Project } from '../project/projectSchema';
import type { Elevator } from './elevatorSchema';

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
