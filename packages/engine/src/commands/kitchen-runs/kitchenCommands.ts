import { findMinimum } from '../../foundation/math/collections';
import { getIntervalLength, subtractIntervals } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { clampValue, roundCoordinate } from '../../foundation/math/scalar';
import { getDistance, roundPoint } from '../../foundation/math/vector';
import {
  getUnitWidthRange,
  WORKTOP_DEPTH,
  WORKTOP_HEIGHT,
  type KitchenUnit,
} from '../../geometry/kitchen-runs/baseUnits';
import { getKitchenLayout } from '../../geometry/kitchen-runs/kitchenLayout';
import {
  findWallTrack,
  getPathChanges,
  getTrackDistance,
  traceWholeFace,
} from '../../geometry/kitchen-runs/kitchenPath';
import {
  findKitchenUnit,
  getBaseUnitVolumes,
  getFloorKitchenLayouts,
} from '../../geometry/kitchen-runs/kitchenQueries';
import { getKitchenLegs } from '../../geometry/kitchen-runs/kitchenSpans';
import { getBlockedIntervals, MAX_FACE_GAP } from '../../geometry/kitchen-runs/legSurroundings';
import { getWallLength, getWallPoint, getWallSegment } from '../../geometry/walls/wallAxis';
import { findEntity, getFloorEntities, type EntityChanges } from '../../model/queries/entities';
import {
  KITCHEN_UNIT_WIDTHS,
  type ChosenUnit,
  type KitchenRun,
  type KitchenUnitKind,
} from '../../model/schemas/kitchenRunSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { chainCommands, rejectCommand, type EditResult } from '../entities/editResult';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { acceptCommand, defineCommand, type CommandResult } from '../synchronization/defineCommand';
import { clearKitchenSpace } from './clearKitchenSpace';

export type KitchenRunChanges = Omit<EntityChanges<'kitchenRuns'>, 'chosenUnits'>;

interface UnitChanges {
  kind: KitchenUnitKind;
  /** Defaults to the present width, as far as `kind` allows. */
  width?: number;
}

/** Adds a run of cupboards, in the finishes of the floor's previous run if it has one. */
export const addKitchenRun = defineCommand((project: Project, floorId: string, path: Point[]) => {
  const previousRun = getFloorEntities(project.kitchenRuns, floorId).at(-1);
  return chainCommands(
    addEntity(project, 'kitchenRuns', { ...previousRun, floorId, path, chosenUnits: [] }),
    (next) => clearKitchenSpace(next, floorId),
  );
});

/** Fills the free part of the wall face nearest to `point`. A run that ends in one of its corners continues along it. */
export function fitKitchenToWall(project: Project, floorId: string, point: Point): CommandResult {
  const track = findWallTrack(project, floorId, point);
  const [leg] = getKitchenLegs(track ? traceWholeFace(track, getTrackDistance(track, point)) : []);
  if (!leg) return rejectCommand('noWallForKitchen');
  const otherUnits = getFloorKitchenLayouts(project, floorId).flatMap(getBaseUnitVolumes);
  const occupiedIntervals = getBlockedIntervals(leg, otherUnits, WORKTOP_DEPTH, {
    start: 0,
    end: WORKTOP_HEIGHT,
  });
  const interval = findMinimum(
    subtractIntervals({ start: 0, end: getWallLength(leg) }, occupiedIntervals),
    (candidate) => -getIntervalLength(candidate),
    -KITCHEN_UNIT_WIDTHS.min,
  );
  if (!interval) return rejectCommand('noWallForKitchen');

  const [start, end] = getWallSegment(leg);
  const runs = occupiedIntervals.length === 1 ? getFloorEntities(project.kitchenRuns, floorId) : [];
  const previousRun = runs.find(({ path }) => getDistance(path[path.length - 1], start) < MAX_FACE_GAP);
  if (previousRun) return extendKitchenRun(project, previousRun.id, [...previousRun.path, end]);
  const nextRun = runs.find(({ path }) => getDistance(path[0], end) < MAX_FACE_GAP);
  if (nextRun) return extendKitchenRun(project, nextRun.id, [start, ...nextRun.path]);
  return addKitchenRun(
    project,
    floorId,
    [interval.start, interval.end].map((distance) => roundPoint(getWallPoint(leg, distance))),
  );
}

function extendKitchenRun(project: Project, runId: string, path: Point[]): CommandResult {
  const result = updateKitchenRun(project, runId, { path });
  return result.ok ? acceptCommand(result.project, [runId]) : result;
}

export const updateKitchenRun = defineCommand(
  (project: Project, runId: string, changes: KitchenRunChanges) => {
    const run = findEntity(project, 'kitchenRuns', runId);
    if (!run || !changes.path) return updateEntity(project, 'kitchenRuns', runId, changes);
    return chainCommands(
      updateEntity(project, 'kitchenRuns', runId, { ...changes, ...getPathChanges(run, changes.path) }),
      (next) => clearKitchenSpace(next, run.floorId),
    );
  },
);

function getUnitCenter({ start, end }: KitchenUnit): number {
  return roundCoordinate((start + end) / 2);
}

/** Stores `choices` at the distances that the layout gives them. All of them must find room in their own spans. */
function storeChoices(project: Project, run: KitchenRun, choices: ChosenUnit[]): EditResult {
  const { units } = getKitchenLayout(project, { ...run, chosenUnits: choices });
  const chosenUnits = units.flatMap((unit) =>
    unit.choice && choices.includes(unit.choice) ? [{ ...unit.choice, distance: getUnitCenter(unit) }] : [],
  );
  if (chosenUnits.length < choices.length) return rejectCommand('kitchenUnitDoesNotFit');
  return updateEntity(project, 'kitchenRuns', run.id, { chosenUnits });
}

/** Changes the unit of a run that is nearest to `position`. The cupboards around it adjust their widths. */
export const setKitchenUnit = defineCommand(
  (project: Project, runId: string, position: Point, { kind, width }: UnitChanges) => {
    const run = findEntity(project, 'kitchenRuns', runId);
    const unit = run && findKitchenUnit(project, run, position);
    if (!unit) return rejectCommand('elementNotFound');
    if (unit.kind === 'corner') return rejectCommand('kitchenUnitDoesNotFit');
    const { min, max } = getUnitWidthRange(kind);
    if (width !== undefined && (width < min || width > max))
      return rejectCommand('valueOutOfRange', { field: 'width', min, max });

    const otherChoices = getKitchenLayout(project, run).units.flatMap(
      (other) => (other !== unit && other.choice) || [],
    );
    if (kind === 'cupboard' && width === undefined) return storeChoices(project, run, otherChoices);
    const choice: ChosenUnit = {
      kind,
      legIndex: unit.legIndex,
      distance: getUnitCenter(unit),
      width: width ?? roundCoordinate(clampValue(getIntervalLength(unit), min, max)),
    };
    return storeChoices(project, run, [...otherChoices, choice]);
  },
);
