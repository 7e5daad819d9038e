import { getIntervalLength, getValueRange } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import type { PlanTransform } from '../../foundation/math/transform';
import { getDirection, getDotProduct, getLeftNormal, scaleVector } from '../../foundation/math/vector';
import { getElementOutline } from '../../geometry/elements/elementQueries';
import { getWorktopObjects } from '../../geometry/object-placement/carriedObjects';
import { findRoofOpeningCopyOffset } from '../../geometry/roof-openings/roofOpeningFit';
import { getWallDirection, getWallStart, toWallCoordinates } from '../../geometry/walls/wallAxis';
import { getWallRun } from '../../geometry/walls/wallCurves';
import {
  toElementRefs,
  type ElementEntity,
  type ElementKind,
  type ElementRef,
} from '../../model/queries/elementRef';
import type { Entity } from '../../model/queries/entities';
import { mapEntityIds, type IdMap } from '../../model/relations/idMap';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, type Edit, type EditResult } from '../entities/editResult';
import { transformEntity } from '../entities/entityTransforms';
import { insertEntities, updateEntities } from '../entities/entityWriters';
import { rearrangeObjects } from '../objects/objectCommands';
import { copyObjects, findObjectCopyOffset, transformObjects } from '../objects/objectSetEdits';
import { duplicateOpening, slideOpening } from '../openings/openingCommands';
import { getRoofContents } from '../roofs/roofContents';
import { getRoomContents } from '../rooms/roomContents';
import { copyRoomDividers, transformRoomDividers } from '../rooms/roomDividers';
import {
  copyStructure,
  findRoomCopyOffset,
  removeRoom,
  transformStructure,
} from '../rooms/roomLayoutCommands';
import { getBendBase } from '../walls/curveCommands';
import { removeStretch } from '../walls/stretchCommands';
import { transformWalls } from '../walls/wallMoveCommands';
import { resolveElementSet, type ElementSet } from './elementSet';

/** Clear distance between a wall and its duplicate. */
const DUPLICATE_WALL_GAP = 0.8;
/** Leaves an aisle between a kitchen run and its copy. */
const DUPLICATE_KITCHEN_DISTANCE = 1.7;
const DUPLICATE_ANNOTATION_DISTANCE = 0.8;

/** How the commands for elements treat one kind. Each function of a set handles the entities of its own kind. */
interface ElementEdits<Item> {
  transformSet: (project: Project, set: ElementSet, transform: PlanTransform) => EditResult;
  /** Null for a kind that another kind's function copies. */
  copySet: ((project: Project, set: ElementSet, transform: PlanTransform, idMap: IdMap) => EditResult) | null;
  /** Returns the other elements that are moved and copied with `entity`. */
  getContents: ((project: Project, entity: Item) => ElementRef[]) | null;
  /** Returns the offset of a single duplicate. Null puts it east of the original. */
  findCopyOffset: ((project: Project, entity: Item) => Point) | null;
  /** Null removes the entity with whatever the relations make depend on it. */
  removeEntity: ((project: Project, entity: Item, element: ElementRef) => EditResult) | null;
}

/** Returns the edits of a kind whose entities move without affecting others. */
function createIndependentEdits<Name extends keyof ElementSet>(
  collectionName: Name,
): ElementEdits<Entity<Name>> {
  const getEntities = (set: ElementSet): Entity<Name>[] => set[collectionName];
  return {
    transformSet: (project, set, transform) =>
      updateEntities(
        project,
        collectionName,
        new Map(
          getEntities(set).map((entity) => [entity.id, transformEntity(collectionName, entity, transform)]),
        ),
      ),
    copySet: (project, set, transform, idMap) =>
      insertEntities(
        project,
        collectionName,
        getEntities(set).map((entity) =>
          transformEntity(collectionName, mapEntityIds(collectionName, entity, idMap), transform),
        ),
      ),
    getContents: null,
    findCopyOffset: null,
    removeEntity: null,
  };
}

/** Slides the leading opening first, so that it leaves space for the others. An opening does not rotate. */
function transformOpenings(
  project: Project,
  { openings }: ElementSet,
  { degrees, translation }: PlanTransform,
): EditResult {
  if (degrees !== 0) return acceptEdit(project);
  const getLead = ({ id }: Opening): number =>
    getDotProduct(getElementOutline(project, { kind: 'opening', id })[0], translation);
  const edits = [...openings]
    .sort((a, b) => getLead(b) - getLead(a))
    .map(
      (opening): Edit =>
        (next) =>
          slideOpening(next, opening, translation),
    );
  return chainCommands(acceptEdit(project), ...edits);
}

/** Returns the offset to the right of a wall that leaves a gap between it and its copy, also if it is curved. */
function findWallCopyOffset(project: Project, wall: Wall): Point {
  const base = getBendBase(project, wall);
  const leftOffsets = getWallRun(project, wall).map(
    (chord) => toWallCoordinates(base, getWallStart(chord))[1],
  );
  const bulge = getIntervalLength(getValueRange(leftOffsets));
  return scaleVector(getLeftNormal(getWallDirection(base)), -(DUPLICATE_WALL_GAP + wall.thickness + bulge));
}

function removeRoof(project: Project, roof: Roof): EditResult {
  const { roofOpenings } = resolveElementSet(project, getRoofContents(project, roof));
  return acceptEdit(removeEntities(project, [roof, ...roofOpenings]));
}

/** Returns true if the walls of `set` move as one structure, without stretching the walls that they are joined to. */
function isRigid({ rooms }: ElementSet, { isMirrored = false }: PlanTransform): boolean {
  return rooms.length > 0 || isMirrored;
}

export const ELEMENT_EDITS: { [Kind in ElementKind]: ElementEdits<ElementEntity<Kind>> } = {
  wall: {
    transformSet: (project, set, transform) =>
      transformWalls(project, isRigid(set, transform) ? [] : set.walls, transform),
    copySet: null,
    getContents: (project, wall) => toElementRefs('wall', getWallRun(project, wall)),
    findCopyOffset: findWallCopyOffset,
    removeEntity: removeStretch,
  },
  divider: {
    ...createIndependentEdits('dividers'),
    findCopyOffset: (_, divider) =>
      scaleVector(getLeftNormal(getWallDirection(divider)), -DUPLICATE_WALL_GAP),
  },
  room: {
    transformSet: (project, set, transform) =>
      !isRigid(set, transform)
        ? acceptEdit(project)
        : chainCommands(transformRoomDividers(project, set, transform), (next) =>
            transformStructure(next, set, transform),
          ),
    copySet: (project, set, transform, idMap) =>
      chainCommands(copyRoomDividers(project, set, transform), (next) =>
        copyStructure(next, set, transform, idMap),
      ),
    getContents: getRoomContents,
    findCopyOffset: findRoomCopyOffset,
    removeEntity: removeRoom,
  },
  opening: {
    transformSet: transformOpenings,
    copySet: (project, { openings }, _, idMap) =>
      chainCommands(
        acceptEdit(project),
        ...openings.map(
          (opening): Edit =>
            (next) =>
              duplicateOpening(next, mapEntityIds('openings', opening, idMap)),
        ),
      ),
    getContents: null,
    findCopyOffset: null,
    removeEntity: null,
  },
  stair: createIndependentEdits('stairs'),
  ramp: createIndependentEdits('ramps'),
  elevator: createIndependentEdits('elevators'),
  roof: { ...createIndependentEdits('roofs'), getContents: getRoofContents, removeEntity: removeRoof },
  roofOpening: { ...createIndependentEdits('roofOpenings'), findCopyOffset: findRoofOpeningCopyOffset },
  terrainFeature: createIndependentEdits('terrainFeatures'),
  plot: createIndependentEdits('plots'),
  kitchenRun: {
    ...createIndependentEdits('kitchenRuns'),
    getContents: (project, run) => toElementRefs('object', getWorktopObjects(project, run)),
    findCopyOffset: (_, { path }) =>
      scaleVector(getLeftNormal(getDirection(path[0], path[path.length - 1])), DUPLICATE_KITCHEN_DISTANCE),
  },
  object: {
    transformSet: (project, set, transform) =>
      Object.values(set).flat().length === set.objects.length
        ? rearrangeObjects(project, set.objects, transform)
        : transformObjects(project, set.objects, transform),
    copySet: (project, { objects }, transform, idMap) => copyObjects(project, objects, transform, idMap),
    getContents: null,
    findCopyOffset: findObjectCopyOffset,
    removeEntity: null,
  },
  note: {
    ...createIndependentEdits('notes'),
    findCopyOffset: () => [0, -DUPLICATE_ANNOTATION_DISTANCE],
  },
  dimension: {
    ...createIndependentEdits('dimensions'),
    findCopyOffset: (_, { start, end }) =>
      scaleVector(getLeftNormal(getDirection(start, end)), DUPLICATE_ANNOTATION_DISTANCE),
  },
};
