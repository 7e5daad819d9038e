import type { EntityChanges, EntityInput } from '../../model/queries/entities';
import { getSortedFloors } from '../../model/queries/floorQueries';
import type { Elevator } from '../../model/schemas/elevatorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';

/** `floorIds` defaults to all floors. */
export type ElevatorInput = Pick<Elevator, 'x' | 'y'> & Partial<EntityInput<'elevators'>>;

export const addElevator = defineCommand((project: Project, input: ElevatorInput) => {
  return addEntity(project, 'elevators', {
    floorIds: getSortedFloors(project).map(({ id }) => id),
    ...input,
  });
});

export const updateElevator = defineCommand(
  (project: Project, elevatorId: string, changes: EntityChanges<'elevators'>) => {
    return updateEntity(project, 'elevators', elevatorId, changes);
  },
);
