import { subtractIntervals } from '../../foundation/math/interval';
import { roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { getFloorWalls } from '../../geometry/walls/wallGeometry';
import { getFloorWallGraph } from '../../geometry/walls/wallGraph';
import { alignToJoins } from '../../geometry/walls/wallQueries';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { getSortedFloors } from '../../model/queries/floorQueries';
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

export const addFloor = defineCommand((project: Project, input: FloorInput) => {
  const floors = getSortedFloors(project);
  const isAbove = input.position === 'above';
  const adjacentFloor = isAbove ? floors[floors.length - 1] : floors[0];
  const { name = '', height = adjacentFloor.height } = input;
  const added =
    rejectInvalidHeight(input.height) ??
    addEntity(project, 'floors', {
      projectId: project.id,
      index: adjacentFloor.index + (isAbove ? 1 : -1),
      elevation: roundCoordinate(adjacentFloor.elevation + (isAbove ? adjacentFloor.height : -height)),
      height,
      name: name.trim(),
    });
  if (!added.ok) return added;
  const { createdId: floorId = '' } = added;
  const outerWalls = input.copiesOuterWalls ? getOuterWalls(project, adjacentFloor.id) : [];
  const walls = outerWalls.map((wall) => ({ ...wall, floorId, height, isExisting: false }));
  return chainCommands(added, (next) => addEntities(next, 'walls', walls));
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
 * Changes a floor. A new `height` applies to the walls that had the previous one and moves the floors above;
 * a basement grows downwards instead, so that the ground floor stays in place. A new `elevation` moves all floors.
 */
export const updateFloor = defineCommand((project: Project, floorId: string, changes: FloorChanges) => {
  const floor = findEntity(project, 'floors', floorId);
  if (!floor) return rejectCommand('elementNotFound');
  const { height = floor.height, elevation = floor.elevation } = changes;
  const heightChange = height - floor.height;
  const wallChanges = getFloorEntities(project.walls, floorId)
    .filter((wall) => heightChange !== 0 && Math.abs(wall.height - floor.height) < TOLERANCE)
    .map((wall) => [wall.id, { height }] as const);
  return chainCommands(
    rejectInvalidHeight(changes.height) ??
      updateEntity(project, 'floors', floorId, { name: changes.name?.trim() ?? floor.name, height }),
    (next) => updateEntities(next, 'walls', new Map(wallChanges)),
    (next) =>
      floor.index < 0
        ? shiftFloors(
            next,
            next.floors.filter(({ index }) => index <= floor.index),
            -heightChange,
          )
        : shiftFloors(
            next,
            next.floors.filter(({ index }) => index > floor.index),
            heightChange,
          ),
    (next) => shiftFloors(next, next.floors, elevation - floor.elevation),
  );
});

/** Deletes a floor with its contents. The floors farther from the ground close the gap. */
export const deleteFloor = defineCommand((project: Project, floorId: string) => {
  const floor = findEntity(project, 'floors', floorId);
  if (!floor) return rejectCommand('elementNotFound');
  if (project.floors.length === 1) return rejectCommand('lastFloor');
  const indexChange = floor.index < 0 ? 1 : -1;
  const outerFloors = project.floors.filter(({ index }) => Math.sign(floor.index - index) === indexChange);
  return shiftFloors(removeEntities(project, [floor]), outerFloors, indexChange * floor.height, indexChange);
});
