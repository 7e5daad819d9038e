import { doBoundsIntersect, getBounds } from '../../foundation/math/bounds';
import type { Bounds, Point } from '../../foundation/math/point';
import { roundCoordinate, sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { createTranslation } from '../../foundation/math/transform';
import { getDistance } from '../../foundation/math/vector';
import { getElementOutline, getFloorElements } from '../../geometry/elements/elementQueries';
import { getBaseHeight } from '../../geometry/object-placement/baseHeight';
import { ELEMENT_COLLECTIONS, toElementRefs, type ElementRef } from '../../model/queries/elementRef';
import { findEntity, getFloorEntities, type Entity } from '../../model/queries/entities';
import { getFloor, getGroundFloor } from '../../model/queries/floorQueries';
import { mapEntityIds, type IdMap } from '../../model/relations/idMap';
import { removeEntities } from '../../model/relations/removeEntities';
import { createId } from '../../model/schemas/ids';
import type { Project } from '../../model/schemas/projectSchema';
import { copyCustomMaterials } from '../custom-materials/customMaterialCommands';
import { chainCommands, rejectCommand, type Edit } from '../entities/editResult';
import { transformEntity, type ElementCollectionName } from '../entities/entityTransforms';
import { insertEntities } from '../entities/entityWriters';
import { getRoomDividers, mergeDividers } from '../rooms/roomDividers';
import { getStructureFragments } from '../rooms/roomLayoutCommands';
import { defineCommand } from '../synchronization/defineCommand';
import { mergeFragments } from '../walls/wallFragments';
import { collectElementSet, getElementBounds } from './elementCommands';
import type { ElementSet } from './elementSet';

/** Copied `elements`, with the `project` as it was then and the floor that the editor displayed. */
export interface ElementClipboard {
  project: Project;
  floorId: string;
  elements: readonly ElementRef[];
}

/** Clear distance in meters between pasted elements and those that occupy their position. */
const PASTE_GAP = 1;

/** Maps each floor of `clipboard` to the floor of `project` that is as many levels away from `floorId`, if any. */
function mapFloorIds(project: Project, clipboard: ElementClipboard, floorId: string): IdMap {
  const indexOffset = getFloor(project, floorId).index - getFloor(clipboard.project, clipboard.floorId).index;
  return new Map(
    clipboard.project.floors.flatMap((source) =>
      project.floors
        .filter(({ index }) => index === source.index + indexOffset)
        .map(({ id }) => [source.id, id] as const),
    ),
  );
}

/** Returns the entities of `clipboard` whose floors are in `floorIdMap`. Terrain stays on the ground floor. */
function getPastedSet(
  targetProject: Project,
  { project, elements }: ElementClipboard,
  floorIdMap: IdMap,
): ElementSet {
  const missingFloors = project.floors.filter(({ id }) => !floorIdMap.has(id));
  const isOnGround = floorIdMap.get(getGroundFloor(project).id) === getGroundFloor(targetProject).id;
  const set = collectElementSet(project, elements);
  return removeEntities({ ...project, ...set }, [
    ...missingFloors,
    ...set.openings,
    ...(isOnGround ? [] : [...set.terrainFeatures, ...set.plots]),
  ]);
}

/** Counts what `pasteElements` omits: the elements of a floor that `project` lacks, and openings without their wall. */
export function countOmittedElements(project: Project, clipboard: ElementClipboard, floorId: string): number {
  const countEntities = (set: ElementSet): number =>
    sumBy(Object.values(ELEMENT_COLLECTIONS), (name) => set[name].length);
  return (
    countEntities(collectElementSet(clipboard.project, clipboard.elements)) -
    countEntities(getPastedSet(project, clipboard, mapFloorIds(project, clipboard, floorId)))
  );
}

/** Returns true if a floor has rooms within `bounds`, other than the one unnamed room inside its outer walls. */
function hasRoomsWithin(project: Project, floorId: string, bounds: Bounds): boolean {
  const rooms = getFloorEntities(project.rooms, floorId);
  return rooms.some(
    ({ name, templateType, polygon }) =>
      (rooms.length > 1 || name || templateType) && doBoundsIntersect(getBounds(polygon), bounds),
  );
}

/** Returns the eastward distance from the copied position at which the copy cuts no room and hides no equal element. */
function findPasteDistance(
  project: Project,
  clipboard: ElementClipboard,
  floorId: string,
  structureFloorIds: string[],
): number {
  const bounds = getElementBounds(clipboard.project, clipboard.elements);
  if (structureFloorIds.some((id) => hasRoomsWithin(project, id, bounds))) {
    const structure = [...toElementRefs('wall', project.walls), ...toElementRefs('room', project.rooms)];
    return Math.ceil(getElementBounds(project, structure).maxX + PASTE_GAP - bounds.minX);
  }
  const [element] = clipboard.elements;
  const [x, y] = getElementOutline(clipboard.project, element)[0];
  const occupiedPoints = getFloorElements(project, floorId)
    .filter(({ kind }) => kind === element.kind && kind !== 'room')
    .map((other): Point => getElementOutline(project, other)[0]);
  const hasRooms = clipboard.elements.some(({ kind }) => kind === 'room');
  let distance = 0;
  while (!hasRooms && occupiedPoints.some((point) => getDistance(point, [x + distance, y]) < TOLERANCE))
    distance += Math.floor(bounds.maxX - bounds.minX + PASTE_GAP);
  return distance;
}

/**
 * Adds the elements of `clipboard` to `floorId` and the floors around it: at their own plan position if that is free,
 * and otherwise east of it. A copy is new construction, also if the original is existing.
 */
export const pasteElements = defineCommand(
  (project: Project, clipboard: ElementClipboard, floorId: string) => {
    if (clipboard.elements.length === 0 || !findEntity(project, 'floors', floorId))
      return rejectCommand('elementNotFound');
    const floorIdMap = mapFloorIds(project, clipboard, floorId);
    const set = getPastedSet(project, clipboard, floorIdMap);
    const structureFloorIds = new Set(
      [...set.walls, ...set.rooms].flatMap((entity) => floorIdMap.get(entity.floorId) ?? []),
    );
    const transform = createTranslation([
      findPasteDistance(project, clipboard, floorId, [...structureFloorIds]),
      0,
    ]);

    function createCopies<Name extends ElementCollectionName>(
      name: Name,
      entities: Entity<Name>[],
    ): Entity<Name>[] {
      return entities.map((entity) => ({
        ...mapEntityIds(name, transformEntity(name, entity, transform), floorIdMap),
        id: createId(),
      }));
    }

    const fragments = getStructureFragments(clipboard.project, set, transform).map(({ wall, openings }) => ({
      wall: { ...mapEntityIds('walls', wall, floorIdMap), id: createId(), isExisting: false },
      openings: openings.map((opening) => ({ ...opening, id: createId(), isExisting: false })),
    }));
    // An elevator that already passes through the floor is not built twice.
    const elevators = createCopies('elevators', set.elevators).filter(
      (copy) => !project.elevators.some(({ x, y }) => getDistance([x, y], [copy.x, copy.y]) < TOLERANCE),
    );
    const terrainFeatures = createCopies('terrainFeatures', set.terrainFeatures).map((feature) => ({
      ...feature,
      projectId: project.id,
    }));
    const objects = createCopies('objects', set.objects);
    return chainCommands(
      mergeFragments(project, fragments),
      (next) =>
        copyCustomMaterials(next, clipboard.project, [
          fragments,
          ...Object.values(ELEMENT_COLLECTIONS).map((name) => set[name]),
        ]),
      (next) =>
        mergeDividers(
          next,
          createCopies('dividers', [...set.dividers, ...getRoomDividers(clipboard.project, set)]),
        ),
      ...(
        [
          'rooms',
          'stairs',
          'ramps',
          'kitchenRuns',
          'roofs',
          'roofOpenings',
          'plots',
          'notes',
          'dimensions',
        ] as const
      ).map(
        (name): Edit =>
          (next) =>
            insertEntities(next, name, createCopies(name, set[name])),
      ),
      (next) => insertEntities(next, 'elevators', elevators),
      (next) => insertEntities(next, 'terrainFeatures', terrainFeatures),
      (next) =>
        insertEntities(
          next,
          'objects',
          objects.map((copy, index) => ({
            ...copy,
            isOwned: undefined,
            z: roundCoordinate(
              copy.z - getBaseHeight(clipboard.project, set.objects[index]) + getBaseHeight(next, copy),
            ),
          })),
        ),
    );
  },
);
