import { offsetArc } from '../../foundation/math/arc';
import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { roundCoordinate } from '../../foundation/math/scalar';
import { solveLengthLocks } from '../../geometry/length-locks/solveLengthLocks';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import {
  createWallAxis,
  getSideSign,
  getWallEnd,
  getWallLength,
  getWallPoint,
  getWallStart,
  type WallAxis,
  type WallSide,
} from '../../geometry/walls/wallAxis';
import { findWallCurve, getWallRunIds } from '../../geometry/walls/wallCurves';
import { findWallBody, type WallBody } from '../../geometry/walls/wallGraph';
import { computeThicknessChange } from '../../geometry/walls/wallMotion';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { DEFAULT_FLOOR_HEIGHT } from '../../model/schemas/floorSchema';
import { createId } from '../../model/schemas/ids';
import { MAX_COORDINATE } from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';
import {
  DEFAULT_WALL_MATERIAL_ID,
  DEFAULT_WALL_THICKNESS,
  MIN_WALL_LENGTH,
  type Wall,
} from '../../model/schemas/wallSchema';
import { chainCommands, rejectCommand, type Edit } from '../entities/editResult';
import { addEntities, addEntity, updateEntities, updateEntity } from '../entities/entityWriters';
import { insertCurve } from '../synchronization/curveWriters';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';
import { applyLockSolution } from './applyLockSolution';
import { moveDividerEnds } from './moveDividerEnds';
import { applyWallAxes, isTooShort, rejectShortWall } from './wallMoveCommands';

export type WallProperties = Omit<Wall, 'id' | 'floorId' | keyof WallAxis>;

export interface WallInput extends Partial<WallProperties> {
  floorId: string;
  start: Point;
  end: Point;
}

export interface ParallelWallOptions {
  distance: number;
  side: WallSide;
  /** True if `distance` is between the facing sides instead of the center lines. */
  isClearDistance?: boolean;
}

/** Returns an unvalidated wall that is in no project. It defaults to painted brick at the height of its floor. */
export function createWall(project: Project, { start, end, ...properties }: WallInput): Wall {
  return {
    id: createId(),
    thickness: DEFAULT_WALL_THICKNESS,
    height: findEntity(project, 'floors', properties.floorId)?.height ?? DEFAULT_FLOOR_HEIGHT,
    materialId: DEFAULT_WALL_MATERIAL_ID,
    buildingSystem: 'conventional',
    leftFinishId: null,
    rightFinishId: null,
    isExisting: false,
    ...properties,
    ...createWallAxis(start, end),
  };
}

export const addWalls = defineCommand((project: Project, inputs: readonly WallInput[]) => {
  const walls = inputs.map((input) => createWall(project, input));
  return walls.some(isTooShort) ? rejectShortWall() : addEntities(project, 'walls', walls);
});

export function addWall(project: Project, input: WallInput): CommandResult {
  return addWalls(project, [input]);
}

/** Returns the edits that restore the locked lengths of `project` after `changes`, one for each floor. */
function getLockEdits(project: Project, changes: { body: WallBody; thickness: number }[]): Edit[] {
  const thicknesses = new Map(changes.map(({ body, thickness }) => [body.wall.id, thickness]));
  return [...new Set(changes.map(({ body }) => body.wall.floorId))]
    .filter((floorId) =>
      getFloorEntities(project.rooms, floorId).some(
        (room) => room.lockedEdgeIndices.length + room.lockedSpanLengths.length > 0,
      ),
    )
    .map((floorId) => (next) => applyLockSolution(next, solveLengthLocks(project, floorId, { thicknesses })));
}

/**
 * Changes walls. The walls that end on the face of one that becomes thinner are extended to reach it, and walls move
 * so that a new thickness keeps the locked lengths.
 */
export const updateWalls = defineCommand(
  (project: Project, changesById: ReadonlyMap<string, Partial<WallProperties>>) => {
    const thicknessChanges = [...changesById].flatMap(([wallId, { thickness }]) => {
      if (thickness === undefined) return [];
      const body = findWallBody(project, wallId);
      return body && thickness !== body.wall.thickness ? { body, thickness } : [];
    });
    const thinnerWalls = thicknessChanges.filter(({ body, thickness }) => thickness < body.wall.thickness);
    return chainCommands(
      updateEntities(project, 'walls', changesById),
      (next) => moveDividerEnds(project, next),
      (next) => applyWallAxes(next, computeThicknessChange(thinnerWalls)),
      ...getLockEdits(project, thicknessChanges),
    );
  },
);

/** Changes a wall, or every chord of its curve. */
export function updateWall(
  project: Project,
  wallId: string,
  changes: Partial<WallProperties>,
): CommandResult {
  return updateWalls(project, new Map(getWallRunIds(project, wallId).map((id) => [id, changes])));
}

/** Splits a wall at `distance` from its start, or beside the opening there. `createdId` is the second part. */
export const splitWall = defineCommand((project: Project, wallId: string, distance?: number) => {
  const wall = findEntity(project, 'walls', wallId);
  if (!wall) return rejectCommand('elementNotFound');
  const length = getWallLength(wall);
  const preferredDistance = distance ?? length / 2;
  const isAwayFromEnds = (candidate: number): boolean =>
    roundCoordinate(Math.min(candidate, length - candidate)) >= MIN_WALL_LENGTH;
  if (!isAwayFromEnds(preferredDistance)) return rejectShortWall();

  const openings = getWallOpenings(project, wallId);
  const candidates = [preferredDistance, ...openings.flatMap(({ offset, width }) => [offset, offset + width])]
    .filter(isAwayFromEnds)
    .filter(
      (candidate) => !openings.some(({ offset, width }) => candidate > offset && candidate < offset + width),
    );
  const splitDistance = findMinimum(candidates, (candidate) => Math.abs(candidate - preferredDistance));
  if (splitDistance === undefined) return rejectCommand('openingDoesNotFit');

  const splitPoint = getWallPoint(wall, splitDistance);
  const added = addEntity(project, 'walls', { ...wall, ...createWallAxis(splitPoint, getWallEnd(wall)) });
  if (!added.ok) return added;
  const openingChanges = openings
    .filter(({ offset }) => offset >= splitDistance)
    .map(
      ({ id, offset }) =>
        [id, { wallId: added.createdId, offset: roundCoordinate(offset - splitDistance) }] as const,
    );
  return chainCommands(
    added,
    (next) => updateEntity(next, 'walls', wallId, createWallAxis(getWallStart(wall), splitPoint)),
    (next) => updateEntities(next, 'openings', new Map(openingChanges)),
  );
});

export function getParallelOffset(
  wall: Wall,
  { distance, side, isClearDistance }: ParallelWallOptions,
): number {
  return (distance + (isClearDistance ? wall.thickness : 0)) * getSideSign(side);
}

/** Returns a copy of the straight `wall`, with the same id, at the position that `addParallelWall` would use. */
export function getParallelWall(wall: Wall, options: ParallelWallOptions): Wall {
  const leftOffset = getParallelOffset(wall, options);
  return {
    ...wall,
    ...createWallAxis(getWallPoint(wall, 0, leftOffset), getWallPoint(wall, getWallLength(wall), leftOffset)),
  };
}

export const addParallelWall = defineCommand(
  (project: Project, wallId: string, options: ParallelWallOptions) => {
    const wall = findEntity(project, 'walls', wallId);
    if (!wall) return rejectCommand('elementNotFound');
    const min = options.isClearDistance ? 0 : wall.thickness;
    if (options.distance < min)
      return rejectCommand('valueOutOfRange', { field: 'distance', min, max: MAX_COORDINATE });
    const arc = findWallCurve(project, wallId)?.arc;
    if (!arc) return addEntity(project, 'walls', { ...getParallelWall(wall, options), isExisting: false });
    const leftOffset = getParallelOffset(wall, options);
    if (leftOffset * Math.sign(arc.sweep) >= arc.radius) return rejectCommand('selfIntersectingCurve');
    return insertCurve(project, { ...wall, id: createId(), isExisting: false }, offsetArc(arc, leftOffset));
  },
);
