import { findMaterial } from '@atrio/catalog';

import { BUILDING_SYSTEM_DEFAULTS } from '../../geometry/building-systems/buildingSystemDefaults';
import { WALL_SIDES, type WallSide } from '../../geometry/walls/wallAxis';
import { getWallRunIds } from '../../geometry/walls/wallCurves';
import { findWallGeometry, type WallGeometry } from '../../geometry/walls/wallGeometry';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { EXPOSED_FINISH_ID, type BuildingSystem } from '../../model/schemas/wallSchema';
import { rejectCommand } from '../entities/editResult';
import type { CommandResult } from '../synchronization/defineCommand';
import { updateWall, updateWalls, type WallProperties } from './wallCommands';

/** One wall, or all the walls of a floor. */
export type WallScope = { wallId: string } | { floorId: string };

function createFinishChanges(sides: WallSide[], finishId: string | null): Partial<WallProperties> {
  return {
    ...(sides.includes('left') && { leftFinishId: finishId }),
    ...(sides.includes('right') && { rightFinishId: finishId }),
  };
}

function updateScope(
  project: Project,
  scope: WallScope,
  getChanges: (geometry: WallGeometry) => Partial<WallProperties>,
): CommandResult {
  const wallIds =
    'wallId' in scope
      ? getWallRunIds(project, scope.wallId)
      : getFloorEntities(project.walls, scope.floorId).map(({ id }) => id);
  const geometries = wallIds.flatMap((wallId) => findWallGeometry(project, wallId) ?? []);
  if (geometries.length < wallIds.length) return rejectCommand('elementNotFound');
  return updateWalls(
    project,
    new Map(geometries.map((geometry) => [geometry.wall.id, getChanges(geometry)])),
  );
}

function isGlass(materialId: string): boolean {
  return findMaterial(materialId)?.category === 'glass';
}

/** Returns the outer side of a facade, and both sides of a partition unless `scope` is a whole floor. */
function getDefaultExposedSides({ exteriorSide }: WallGeometry, scope: WallScope): WallSide[] {
  if (exteriorSide) return [exteriorSide];
  return 'wallId' in scope ? WALL_SIDES : [];
}

/** Returns whether a room sees tiles or another finish than paint on `side`. */
function hasIndoorCladding(geometry: WallGeometry, side: WallSide): boolean {
  return geometry[side].some(
    ({ isExterior, finishId }) =>
      !isExterior && finishId !== null && findMaterial(finishId)?.category !== 'paint',
  );
}

/** Returns the sides whose finish a change of `scope` may replace. A whole floor keeps its indoor cladding. */
function getReplaceableSides(geometry: WallGeometry, scope: WallScope): WallSide[] {
  return WALL_SIDES.filter((side) => 'wallId' in scope || !hasIndoorCladding(geometry, side));
}

/**
 * Sets the material and exposes it on `side`, or else on the sides of `getDefaultExposedSides`.
 * Glass is exposed on both sides, until another material replaces it.
 */
export function setWallMaterial(
  project: Project,
  scope: WallScope,
  materialId: string,
  side?: WallSide,
): CommandResult {
  return updateScope(project, scope, (geometry) => {
    const { wall } = geometry;
    const exposedSides = side ? [side] : getDefaultExposedSides(geometry, scope);
    const wasExposedGlass =
      isGlass(wall.materialId) &&
      [wall.leftFinishId, wall.rightFinishId].every((id) => id === EXPOSED_FINISH_ID);
    return {
      materialId,
      ...(wasExposedGlass && createFinishChanges(WALL_SIDES, null)),
      ...createFinishChanges(
        isGlass(materialId) ? getReplaceableSides(geometry, scope) : exposedSides,
        EXPOSED_FINISH_ID,
      ),
    };
  });
}

/** Sets the finish of one side: a material id, `EXPOSED_FINISH_ID`, or null for the finish of the adjacent rooms. */
export function setWallFinish(
  project: Project,
  wallId: string,
  side: WallSide,
  finishId: string | null,
): CommandResult {
  return updateWall(project, wallId, createFinishChanges([side], finishId));
}

/** Sets the finish of the outer side of every facade of a floor. */
export function setFacadeFinish(project: Project, floorId: string, finishId: string | null): CommandResult {
  return updateScope(project, { floorId }, ({ exteriorSide }) =>
    createFinishChanges(exteriorSide ? [exteriorSide] : [], finishId),
  );
}

/** Sets the system with its usual material, exposed unless it is conventional. A thickness that the user set is kept. */
export function setBuildingSystem(
  project: Project,
  scope: WallScope,
  buildingSystem: BuildingSystem,
): CommandResult {
  const { materialId, thickness } = BUILDING_SYSTEM_DEFAULTS[buildingSystem];
  return updateScope(project, scope, (geometry) => {
    const { wall } = geometry;
    if (wall.buildingSystem === buildingSystem) return {};
    const hasDefaultThickness = wall.thickness === BUILDING_SYSTEM_DEFAULTS[wall.buildingSystem].thickness;
    return {
      buildingSystem,
      materialId,
      thickness: hasDefaultThickness ? thickness : wall.thickness,
      ...createFinishChanges(
        getReplaceableSides(geometry, scope),
        buildingSystem === 'conventional' ? null : EXPOSED_FINISH_ID,
      ),
    };
  });
}
