import { getIntervalLength } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { clampValue, roundCoordinate } from '../../foundation/math/scalar';
import { getUnitWidthRange, type KitchenUnit } from '../../geometry/kitchen-runs/baseUnits';
import { getKitchenLayout } from '../../geometry/kitchen-runs/kitchenLayout';
import { getPathChanges } from '../../geometry/kitchen-runs/kitchenPath';
import { findKitchenUnit } from '../../geometry/kitchen-runs/kitchenQueries';
import { findEntity, getFloorEntities, type EntityChanges } from '../../model/queries/entities';
import type { ChosenUnit, KitchenRun, KitchenUnitKind } from '../../model/schemas/kitchenRunSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { chainCommands, rejectCommand, type EditResult } from '../entities/editResult';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';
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

/** Stores `choices` at the distances that the layout gives them. All of them must find room. */
function storeChoices(project: Project, run: KitchenRun, choices: ChosenUnit[]): EditResult {
  const { units } = getKitchenLayout(project, { ...run, chosenUnits: choices });
  const chosenUnits = units.flatMap((unit) =>
    unit.choice ? [{ ...unit.choice, distance: getUnitCenter(unit) }] : [],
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
