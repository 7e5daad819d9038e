import { findMaterial } from '@atrio/catalog';

import { BUILDING_SYSTEM_DEFAULTS } from '../../geometry/building-systems/buildingSystemDefaults';
import {
  type FaceSpan,
  getFaceSpans,
  getSideSpans,
  getWallSpans,
  type WallFaceRef,
} from '../../geometry/walls/faceSpans';
import { WALL_SIDES, type WallSide } from '../../geometry/walls/wallAxis';
import { getWallRunIds } from '../../geometry/walls/wallCurves';
import { findWallGeometry, type WallGeometry } from '../../geometry/walls/wallGeometry';
import { getFloorEntities } from '../../model/queries/entities';
import type { FaceFinishChanges } from '../../model/schemas/finishSchemas';
import type { Project } from '../../model/schemas/projectSchema';
import { EXPOSED_FINISH_ID, type BuildingSystem } from '../../model/schemas/wallSchema';
import { chainCommands, rejectCommand } from '../entities/editResult';
import { type CommandResult, defineCommand } from '../synchronization/defineCommand';
import { editFaceSpans, type FaceSpanEdit, isGlass } from './faceFinishEdits';
import { updateWalls, type WallProperties } from './wallCommands';

/** One wall, or all the walls of a floor. */
export type WallScope = { wallId: string } | { floorId: string };

interface WallChange {
  properties?: Partial<WallProperties>;
  /** The spans that take `finishId`. Null stands for the finish of their rooms. */
  spans: FaceSpan[];
  finishId: string | null;
}

const updateFaceSpans = defineCommand(editFaceSpans);

/** Returns the sides whose own finish changes. A material for only some indoor spans is stored in their rooms. */
function getChangedSides({ spans, finishId }: WallChange): WallSide[] {
  return WALL_SIDES.filter((side) => {
    const sideSpans = spans.filter((faceSpan) => faceSpan.side === side);
    return sideSpans.some(
      ({ geometry, span }) =>
        finishId === null || span.isExterior || geometry[side].length === sideSpans.length,
    );
  });
}

function getWallProperties(change: WallChange): Partial<WallProperties> {
  const sides = getChangedSides(change);
  return {
    ...change.properties,
    ...(sides.includes('left') && { leftFinishId: change.finishId }),
    ...(sides.includes('right') && { rightFinishId: change.finishId }),
  };
}

/** Returns the edits with which the spans of `change` show its finish, and the other spans what they show now. */
function getFaceEdits(geometry: WallGeometry, change: WallChange): FaceSpanEdit[] {
  const changedSides = getChangedSides(change);
  return getWallSpans(geometry).flatMap((faceSpan) => {
    const isSideChanged = changedSides.includes(faceSpan.side);
    if (change.spans.some(({ span }) => span === faceSpan.span))
      return {
        ...faceSpan,
        changes: { finishId: isSideChanged ? undefined : (change.finishId ?? undefined) },
      };
    return isSideChanged
      ? { ...faceSpan, changes: { finishId: faceSpan.span.finishId ?? EXPOSED_FINISH_ID } }
      : [];
  });
}

function updateScope(
  project: Project,
  scope: WallScope,
  getChange: (geometry: WallGeometry) => WallChange,
): CommandResult {
  const wallIds =
    'wallId' in scope
      ? getWallRunIds(project, scope.wallId)
      : getFloorEntities(project.walls, scope.floorId).map(({ id }) => id);
  const geometries = wallIds.flatMap((wallId) => findWallGeometry(project, wallId) ?? []);
  if (geometries.length < wallIds.length) return rejectCommand('elementNotFound');
  const changes = geometries.map(getChange);
  const faceEdits = changes.flatMap((change, index) => getFaceEdits(geometries[index], change));
  const propertiesById = new Map(changes.map((change, index) => [wallIds[index], getWallProperties(change)]));
  return chainCommands(updateFaceSpans(project, faceEdits), (next) => updateWalls(next, propertiesById));
}

/** Returns the spans of `side`, without the indoor ones if the side continues outdoors. */
function getOuterSpans(geometry: WallGeometry, side: WallSide | null): FaceSpan[] {
  const spans = side ? getSideSpans(geometry, side) : [];
  const exteriorSpans = spans.filter(({ span }) => span.isExterior);
  return exteriorSpans.length > 0 ? exteriorSpans : spans;
}

/** Returns the face of `scope`, the outer side of a facade, or both sides of a partition unless `scope` is a floor. */
function getExposedSpans(geometry: WallGeometry, scope: WallScope | WallFaceRef): FaceSpan[] {
  if ('side' in scope) {
    return scope.roomId === null
      ? getOuterSpans(geometry, scope.side)
      : getSideSpans(geometry, scope.side).filter(({ span }) => span.roomId === scope.roomId);
  }
  if (geometry.exteriorSide) return getOuterSpans(geometry, geometry.exteriorSide);
  return 'wallId' in scope ? getWallSpans(geometry) : [];
}

/** Returns whether a room sees tiles or another finish than paint. */
function hasIndoorCladding({ span: { isExterior, finishId } }: FaceSpan): boolean {
  return !isExterior && finishId !== null && findMaterial(finishId)?.category !== 'paint';
}

/** Returns the spans whose finish a change of `scope` may replace. A whole floor keeps its indoor cladding. */
function getReplaceableSpans(geometry: WallGeometry, scope: WallScope): FaceSpan[] {
  return getWallSpans(geometry).filter((faceSpan) => 'wallId' in scope || !hasIndoorCladding(faceSpan));
}

/**
 * Sets the material and exposes it on the spans of `getExposedSpans`.
 * Glass is exposed on both sides, until another material replaces it.
 */
export function setWallMaterial(
  project: Project,
  scope: WallScope | WallFaceRef,
  materialId: string,
): CommandResult {
  return updateScope(project, scope, (geometry) => {
    const { wall } = geometry;
    const wasExposedGlass =
      isGlass(wall.materialId) &&
      [wall.leftFinishId, wall.rightFinishId].every((id) => id === EXPOSED_FINISH_ID);
    return {
      properties: { materialId, ...(wasExposedGlass && { leftFinishId: null, rightFinishId: null }) },
      spans: isGlass(materialId) ? getReplaceableSpans(geometry, scope) : getExposedSpans(geometry, scope),
      finishId: EXPOSED_FINISH_ID,
    };
  });
}

/**
 * Sets the finish of one side: a material id, `EXPOSED_FINISH_ID`, or null for the finish of the adjacent rooms.
 * A side that is partly outdoors changes only there.
 */
export function setWallFinish(
  project: Project,
  wallId: string,
  side: WallSide,
  finishId: string | null,
): CommandResult {
  return updateScope(project, { wallId }, (geometry) => ({ spans: getOuterSpans(geometry, side), finishId }));
}

/** Changes what one room sees of a wall. The outside takes only a `finishId`. */
export function setFaceFinish(
  project: Project,
  face: WallFaceRef,
  changes: FaceFinishChanges,
): CommandResult {
  const spans = getFaceSpans(project, face);
  if (spans.length === 0) return rejectCommand('elementNotFound');
  if (face.roomId === null) return setWallFinish(project, face.wallId, face.side, changes.finishId ?? null);
  const { span, geometry } = spans[0];
  const isHiddenByWainscot =
    changes.finishId && span.wainscot && span.wainscot.height >= geometry.wall.height;
  const visibleChanges = isHiddenByWainscot ? { wainscot: null, ...changes } : changes;
  return updateFaceSpans(
    project,
    spans.map((faceSpan) => ({ ...faceSpan, changes: visibleChanges })),
  );
}

/** Sets the finish of the outer side of every facade of a floor. */
export function setFacadeFinish(project: Project, floorId: string, finishId: string | null): CommandResult {
  return updateScope(project, { floorId }, (geometry) => ({
    spans: getOuterSpans(geometry, geometry.exteriorSide),
    finishId,
  }));
}

/** Sets the system with its usual material, exposed unless it is conventional. A thickness that the user set is kept. */
export function setBuildingSystem(
  project: Project,
  scope: WallScope,
  buildingSystem: BuildingSystem,
): CommandResult {
  const { materialId, thickness } = BUILDING_SYSTEM_DEFAULTS[buildingSystem];
  const finishId = buildingSystem === 'conventional' ? null : EXPOSED_FINISH_ID;
  return updateScope(project, scope, (geometry) => {
    const { wall } = geometry;
    if (wall.buildingSystem === buildingSystem) return { spans: [], finishId };
    const hasDefaultThickness = wall.thickness === BUILDING_SYSTEM_DEFAULTS[wall.buildingSystem].thickness;
    return {
      properties: { buildingSystem, materialId, thickness: hasDefaultThickness ? thickness : wall.thickness },
      spans: getReplaceableSpans(geometry, scope),
      finishId,
    };
  });
}
