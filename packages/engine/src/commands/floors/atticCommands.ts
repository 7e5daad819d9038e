import { intersectShapes } from '../../foundation/math/clipping';
import type { Region } from '../../foundation/math/point';
import { getRegionArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { getCenterLineFootprint } from '../../geometry/floors/centerLineFootprint';
import { getOutlineRegion } from '../../geometry/roofs/roofCoverage';
import { getUncoveredFootprint } from '../../geometry/roofs/uncoveredFootprint';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { findFloorBelow, getSortedFloors, isAttic } from '../../model/queries/floorQueries';
import { removeEntities } from '../../model/relations/removeEntities';
import { DEFAULT_KNEE_WALL_HEIGHT, type Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import { chainCommands, rejectCommand } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { coverFloor } from '../roofs/roofCommands';
import { type CommandResult, acceptCommand, defineCommand } from '../synchronization/defineCommand';
import { addFloor } from './floorCommands';
import { applyKneeWallHeight } from './kneeWalls';

export const ATTIC_ROOF = { type: 'gable', pitch: 40 } as const;

function isMostlyOver(roof: Roof, footprint: Region[]): boolean {
  const outline = getOutlineRegion(roof);
  return sumBy(intersectShapes([outline], footprint), getRegionArea) > getRegionArea(outline) / 2;
}

/** Makes the pitched roofs over an attic's rooms follow its walls, which merges them, and removes the flat ones. */
const takeOverRoofs = defineCommand((project: Project, floorId: string) => {
  const floorIds = [floorId, findFloorBelow(project, floorId)?.id];
  const footprint = getCenterLineFootprint(project, floorId);
  const roofs = project.roofs.filter(
    (roof) => floorIds.includes(roof.floorId) && isMostlyOver(roof, footprint),
  );
  const changes = roofs
    .filter(({ type }) => type !== 'flat')
    .map(({ id }) => [id, { floorId, baseHeight: undefined, followsWalls: true }] as const);
  return updateEntities(
    removeEntities(
      project,
      roofs.filter(({ type }) => type === 'flat'),
    ),
    'roofs',
    new Map(changes),
  );
});

function coverAttic(project: Project, floorId: string): CommandResult {
  const openRegions = getUncoveredFootprint(project, floorId, getFloorEntities(project.roofs, floorId));
  return openRegions.length > 0 ? coverFloor(project, { floorId, ...ATTIC_ROOF }) : acceptCommand(project);
}

/** Changes the knee walls of an attic. `undefined` makes it a full storey. */
export const setKneeWallHeight = defineCommand(
  (project: Project, floorId: string, kneeWallHeight: number | undefined) => {
    const floor = findEntity(project, 'floors', floorId);
    return floor ? applyKneeWallHeight(project, floor, kneeWallHeight) : rejectCommand('elementNotFound');
  },
);

/** Lowers the outer walls of a floor to `kneeWallHeight` and puts a pitched roof on them. */
export function convertToAttic(
  project: Project,
  floorId: string,
  kneeWallHeight: number = DEFAULT_KNEE_WALL_HEIGHT,
): CommandResult {
  return chainCommands(
    setKneeWallHeight(project, floorId, kneeWallHeight),
    (next) => takeOverRoofs(next, floorId),
    (next) => coverAttic(next, floorId),
  );
}

function getTopFloor(project: Project): Floor {
  const floors = getSortedFloors(project);
  return floors[floors.length - 1];
}

/** An attic needs indoor rooms under it, and cannot stand on another attic. */
export function canAddAttic(project: Project): boolean {
  const topFloor = getTopFloor(project);
  return !isAttic(topFloor) && getCenterLineFootprint(project, topFloor.id).length > 0;
}

/** Adds an attic above the highest floor, with that floor's outer walls as knee walls and its roof or a new one. */
export function addAttic(project: Project, kneeWallHeight?: number): CommandResult {
  if (!canAddAttic(project)) return rejectCommand('noUncoveredFootprint');
  // A roof that follows the walls rises onto the new floor together with its windows and dormers.
  const added = chainCommands(takeOverRoofs(project, getTopFloor(project).id), (next) =>
    addFloor(next, { position: 'above', copiesOuterWalls: true }),
  );
  if (!added.ok) return added;
  const { createdId: floorId = '' } = added;
  return chainCommands(added, (next) => convertToAttic(next, floorId, kneeWallHeight));
}
