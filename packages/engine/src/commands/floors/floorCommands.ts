import { getValueRange, subtractIntervals } from '../../foundation/math/interval';
import { roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { getFloorWalls } from '../../geometry/walls/wallGeometry';
import { getFloorWallGraph } from '../../geometry/walls/wallGraph';
import { alignToJoins } from '../../geometry/walls/wallQueries';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { findFloorBelow, getFloor, getGroundFloor, getSortedFloors } from '../../model/queries/floorQueries';
import { removeEntities } from '../../model/relations/removeEntities';
import { MIN_FLOOR_HEIGHT, type Floor } from '../../model/schemas/floorSchema';
import { MAX_HEIGHT } from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import {
  acceptEdit,
  chainCommands,
  rejectCommand,
  type EditResult,
  type Rejection,
} from '../entities/editResult';
import { addEntities, addEntity, updateEntities, updateEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';
import { sliceFragment } from '../walls/wallFragments';
import { applyKneeWallHeight } from './kneeWalls';
import { lowerRoofs } from './lowerRoofs';

export interface FloorInput {
  /** Above the highest floor or below the lowest one. */
  position: 'above' | 'basement';
  /** Copies the facades of the adjacent floor, without their openings. */
  copiesOuterWalls?: boolean;
  name?: string;
  /** Defaults to the height of the adjacent floor. */
  height?: number;
}

export type FloorChanges = Partial<Pick<Floor, 'name' | 'height' | 'elevation'>>;

function rejectInvalidHeight(height: number | undefined): Rejection | null {
  const isValid = height === undefined || (height >= MIN_FLOOR_HEIGHT && height <= MAX_HEIGHT);
  return isValid
    ? null
    : rejectCommand('valueOutOfRange', { field: 'height', min: MIN_FLOOR_HEIGHT, max: MAX_HEIGHT });
}

/** Returns the parts of a floor's walls that are facades, or all of its walls if they enclose no room. */
function getOuterWalls(project: Project, floorId: string): readonly Wall[] {
  const graph = getFloorWallGraph(project, floorId);
  const facades = getFloorWalls(project, floorId).walls.flatMap((geometry, index) => {
    const { wall, length, exteriorSide } = geometry;
    if (!exteriorSide) return [];
    const indoorSpans = geometry[exteriorSide].filter((span) => !span.isExterior);
    return subtractIntervals({ start: 0, end: length }, indoorSpans).map(
      (interval) =>
        sliceFragment({ wall, openings: [] }, alignToJoins(graph, graph.bodies[index], interval)).wall,
    );
  });
  return facades.length > 0 ? facades : graph.walls;
}

/** Adds a floor. The elevators that stop on the adjacent floor stop on it too, and an attic under it becomes a full storey. */
export const addFloor = defineCommand((project: Project, input: FloorInput) => {
  const floors = getSortedFloors(project);
  const isAbove = input.position === 'above';
  const adjacentFloor = isAbove ? floors[floors.length - 1] : floors[0];
  const { name = '', height = adjacentFloor.height } = input;
  const { hasEstimatedScale } = adjacentFloor;
  const added =
    rejectInvalidHeight(input.height) ??
    addEntity(project, 'floors', {
      projectId: project.id,
      index: adjacentFloor.index + (isAbove ? 1 : -1),
      elevation: roundCoordinate(adjacentFloor.elevation + (isAbove ? adjacentFloor.height : -height)),
      height,
      name: name.trim(),
      ...(input.copiesOuterWalls && hasEstimatedScale !== undefined && { hasEstimatedScale }),
    });
  if (!added.ok) return added;
  const { createdId: floorId = '' } = added;
  const outerWalls = input.copiesOuterWalls ? getOuterWalls(project, adjacentFloor.id) : [];
  const walls = outerWalls.map((wall) => ({ ...wall, floorId, height, isExisting: false }));
  const elevatorChanges = project.elevators
    .filter(({ floorIds }) => floorIds.includes(adjacentFloor.id))
    .map(
      ({ id, floorIds }) =>
        [id, { floorIds: isAbove ? floorIds.concat(floorId) : [floorId].concat(floorIds) }] as const,
    );
  return chainCommands(
    added,
    (next) => (isAbove ? applyKneeWallHeight(next, adjacentFloor, undefined) : acceptEdit(next)),
    (next) => addEntities(next, 'walls', walls),
    (next) => updateEntities(next, 'elevators', new Map(elevatorChanges)),
  );
});

function shiftFloors(
  project: Project,
  floors: Floor[],
  elevationChange: number,
  indexChange: number = 0,
): EditResult {
  if (elevationChange === 0) return acceptEdit(project);
  const changes = floors.map(
    ({ id, index, elevation }) =>
      [id, { index: index + indexChange, elevation: roundCoordinate(elevation + elevationChange) }] as const,
  );
  return updateEntities(project, 'floors', new Map(changes));
}

/**
 * Applies `height` to a floor and to the walls that had its previous height, and moves the floors above.
 * A basement grows downwards instead, so that the ground floor stays in place.
 */
function setFloorHeight(project: Project, floor: Floor, height: number): EditResult {
  const heightChange = height - floor.height;
  if (heightChange === 0) return acceptEdit(project);
  const wallChanges = getFloorEntities(project.walls, floor.id)
    .filter((wall) => Math.abs(wall.height - floor.height) < TOLERANCE)
    .map((wall) => [wall.id, { height }] as const);
  const isBasement = floor.index < 0;
  const movedFloors = project.floors.filter(({ index }) =>
    isBasement ? index <= floor.index : index > floor.index,
  );
  return chainCommands(
    updateEntity(project, 'floors', floor.id, { height }),
    (next) => updateEntities(next, 'walls', new Map(wallChanges)),
    (next) => shiftFloors(next, movedFloors, isBasement ? -heightChange : heightChange),
  );
}

/**
 * The ground floor moves with all floors. Any other floor leaves the ground floor in place: an upper floor changes the
 * height of the floor below it, and a basement its own.
 */
function setFloorElevation(project: Project, floor: Floor, elevation: number): EditResult {
  const elevationChange = elevation - floor.elevation;
  if (elevationChange === 0 || floor === getGroundFloor(project))
    return shiftFloors(project, project.floors, elevationChange);

  const floorBelow = floor.index > 0 ? findFloorBelow(project, floor.id) : undefined;
  const resizedFloor = floorBelow ?? floor;
  const heightSign = floorBelow ? 1 : -1;
  const { start: min, end: max } = getValueRange(
    [MIN_FLOOR_HEIGHT, MAX_HEIGHT].map((height) =>
      roundCoordinate(floor.elevation + heightSign * (height - resizedFloor.height)),
    ),
  );
  return elevation >= min && elevation <= max
    ? setFloorHeight(
        project,
        resizedFloor,
        roundCoordinate(resizedFloor.height + heightSign * elevationChange),
      )
    : rejectCommand('valueOutOfRange', { field: 'elevation', min, max });
}

export const updateFloor = defineCommand((project: Project, floorId: string, changes: FloorChanges) => {
  const floor = findEntity(project, 'floors', floorId);
  if (!floor) return rejectCommand('elementNotFound');
  const { name, height = floor.height, elevation } = changes;
  return chainCommands(
    rejectInvalidHeight(changes.height) ?? setFloorHeight(project, floor, height),
    (next) => updateEntity(next, 'floors', floorId, { name: name?.trim() ?? floor.name }),
    (next) =>
      elevation === undefined
        ? acceptEdit(next)
        : setFloorElevation(next, getFloor(next, floorId), elevation),
  );
});

/** Deletes a floor with its contents, except the roofs that the floor below needs. The floors farther from the ground close the gap. */
export const deleteFloor = defineCommand((project: Project, floorId: string) => {
  const floor = findEntity(project, 'floors', floorId);
  if (!floor) return rejectCommand('elementNotFound');
  if (project.floors.length === 1) return rejectCommand('lastFloor');
  const indexChange = floor.index < 0 ? 1 : -1;
  const outerFloors = project.floors.filter(({ index }) => Math.sign(floor.index - index) === indexChange);
  return chainCommands(lowerRoofs(project, floor), (next) =>
    shiftFloors(removeEntities(next, [floor]), outerFloors, indexChange * floor.height, indexChange),
  );
});
