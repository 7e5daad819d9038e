import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { clampValue, roundCoordinate } from '../../foundation/math/scalar';
import { createTranslation } from '../../foundation/math/transform';
import { offsetPoint, roundPoint, subtractVectors } from '../../foundation/math/vector';
import { getElementOutline, getFloorElements } from '../../geometry/elements/elementQueries';
import { areFloorsStacked, type PlanScaling } from '../../geometry/floors/floorStacking';
import { getFrontDirection, getObjectSize } from '../../geometry/objects/objectGeometry';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import { getWallLength, mapWallAxis } from '../../geometry/walls/wallAxis';
import { getWallFaceDistance } from '../../geometry/walls/wallQueries';
import {
  ELEMENT_COLLECTIONS,
  type ElementKind,
  type ElementRef,
  findElement,
} from '../../model/queries/elementRef';
import { type CollectionName, type Entity, findEntity, getFloorEntities } from '../../model/queries/entities';
import { findFloorAbove, findFloorBelow } from '../../model/queries/floorQueries';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Dimension } from '../../model/schemas/annotationSchemas';
import type { KitchenRun } from '../../model/schemas/kitchenRunSchema';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { TraceImage } from '../../model/schemas/traceImageSchema';
import { MAX_WALL_THICKNESS, MIN_WALL_THICKNESS, type Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, type Edit, rejectCommand } from '../entities/editResult';
import { transformEntity } from '../entities/entityTransforms';
import { updateEntities, updateEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';
import { isTooShort } from '../walls/wallMoveCommands';

/** In meters. A corner this near to a wall is against it. */
const WALL_CONTACT_DISTANCE = 0.05;

/** These are scaled, or belong to the site. */
const UNTRANSLATED_KINDS: ElementKind[] = [
  'wall',
  'opening',
  'divider',
  'room',
  'kitchenRun',
  'roof',
  'dimension',
  'terrainFeature',
];

function scalePoint(point: Point, { factor, offset }: PlanScaling): Point {
  return roundPoint(offsetPoint(offset, point, factor));
}

function scaleWall(wall: Wall, scaling: PlanScaling): Wall {
  const thickness = clampValue(
    roundCoordinate(wall.thickness * scaling.factor),
    MIN_WALL_THICKNESS,
    MAX_WALL_THICKNESS,
  );
  return { ...mapWallAxis(wall, (point) => scalePoint(point, scaling)), thickness };
}

function scaleOpening(opening: Opening, scaledWall: Wall, { factor }: PlanScaling): Opening {
  const offset = roundCoordinate(opening.offset * factor);
  const end = Math.min(roundCoordinate((opening.offset + opening.width) * factor), getWallLength(scaledWall));
  return { ...opening, offset, width: end - offset };
}

function scaleRoom(room: Room, scaling: PlanScaling): Room {
  const [polygon, ...holes] = [room.polygon, ...room.holes].map((ring) =>
    ring.map((point) => scalePoint(point, scaling)),
  );
  const faceFinishes = room.faceFinishes?.map((face) => ({
    ...face,
    start: scalePoint(face.start, scaling),
    end: scalePoint(face.end, scaling),
  }));
  return { ...room, polygon, holes, faceFinishes, lockedEdgeIndices: [], lockedSpanLengths: [] };
}

function scaleKitchenRun(run: KitchenRun, scaling: PlanScaling): KitchenRun {
  return {
    ...run,
    path: run.path.map((point) => scalePoint(point, scaling)),
    chosenUnits: run.chosenUnits.map((unit) => ({
      ...unit,
      distance: roundCoordinate(unit.distance * scaling.factor),
    })),
  };
}

function scaleTraceImage(traceImage: TraceImage, scaling: PlanScaling): TraceImage {
  const [x, y] = scalePoint([traceImage.x, traceImage.y], scaling);
  const { factor } = scaling;
  return { ...traceImage, x, y, width: traceImage.width * factor, height: traceImage.height * factor };
}

function scaleRoof(roof: Roof, scaling: PlanScaling): Roof {
  const scaleRing = (ring: Point[]): Point[] => ring.map((point) => scalePoint(point, scaling));
  return {
    ...roof,
    outline: scaleRing(roof.outline),
    ...(roof.holes && { holes: roof.holes.map(scaleRing) }),
  };
}

function scaleDimension(dimension: Dimension, scaling: PlanScaling): Dimension {
  return {
    ...dimension,
    start: scalePoint(dimension.start, scaling),
    end: scalePoint(dimension.end, scaling),
  };
}

/** An object is held at its back, and any other element at the corner that touches the most walls. */
function getAnchorPoint(project: Project, floorId: string, element: ElementRef): Point {
  const object = element.kind === 'object' ? findEntity(project, 'objects', element.id) : undefined;
  if (object)
    return offsetPoint([object.x, object.y], getFrontDirection(object), -getObjectSize(object).depth / 2);
  const outline = getElementOutline(project, element);
  const center = getBoundsCenter(getBounds(outline));
  const countWalls = (point: Point): number =>
    getFloorEntities(project.walls, floorId).filter(
      (wall) => getWallFaceDistance(wall, point) < WALL_CONTACT_DISTANCE,
    ).length;
  return findMinimum([center, ...outline], (point) => -countWalls(point)) ?? center;
}

function replaceEntities<Name extends CollectionName>(name: Name, entities: Entity<Name>[]): Edit {
  return (project) => updateEntities(project, name, new Map(entities.map((entity) => [entity.id, entity])));
}

/** Returns the edits that move the elements of a fixed size, such as objects and stairs, that are only on `floorIds`. */
function getTranslationEdits(project: Project, floorIds: string[], scaling: PlanScaling): Edit[] {
  return floorIds.flatMap((floorId) =>
    getFloorElements(project, floorId).flatMap((element) => {
      const entity = findElement(project, element);
      if (!entity || UNTRANSLATED_KINDS.includes(element.kind)) return [];
      const isOnScaledFloors =
        'floorIds' in entity
          ? entity.floorIds.every((id) => floorIds.includes(id))
          : 'floorId' in entity && entity.floorId === floorId;
      if (!isOnScaledFloors) return [];
      const name = ELEMENT_COLLECTIONS[element.kind];
      const anchor = getAnchorPoint(project, floorId, element);
      const translation = createTranslation(subtractVectors(scalePoint(anchor, scaling), anchor));
      return replaceEntities(name, [transformEntity(name, entity, translation)]);
    }),
  );
}

/**
 * Returns `floorId` and the floors that share its scale: those stacked on it, directly or through others, whose walls
 * come from a picture. A floor whose scale is set does not follow an estimated one.
 */
export function getScaleGroup(project: Project, floorId: string): string[] {
  const isMeasured = findEntity(project, 'floors', floorId)?.hasEstimatedScale === false;
  const floorIds = new Set([floorId]);
  for (const id of floorIds) {
    for (const floor of [findFloorBelow(project, id), findFloorAbove(project, id)]) {
      if (floor?.hasEstimatedScale === undefined) continue;
      if ((floor.hasEstimatedScale || isMeasured) && areFloorsStacked(project, id, floor.id))
        floorIds.add(floor.id);
    }
  }
  return [...floorIds];
}

/**
 * Scales the plans of `floorIds` and their pictures, and releases their locks. Heights stay, thicknesses stay within
 * their limits, and a wall that becomes shorter than MIN_WALL_LENGTH is removed.
 */
export const scaleFloorElements = defineCommand(
  (project: Project, floorIds: string[], scaling: PlanScaling) => {
    if (!(scaling.factor > 0)) return rejectCommand('valueOutOfRange', { field: 'factor', min: 0 });
    const scaleEntities = <Item extends { floorId: string }>(
      entities: Item[],
      scaleEntity: (entity: Item, scaling: PlanScaling) => Item,
    ): Item[] =>
      entities
        .filter(({ floorId }) => floorIds.includes(floorId))
        .map((entity) => scaleEntity(entity, scaling));
    const walls = scaleEntities(project.walls, scaleWall);
    const keptWalls = walls.filter((wall) => !isTooShort(wall));
    const openings = keptWalls.flatMap((wall) =>
      getWallOpenings(project, wall.id).map((opening) => scaleOpening(opening, wall, scaling)),
    );
    const dividers = scaleEntities(project.dividers, (divider) =>
      mapWallAxis(divider, (point) => scalePoint(point, scaling)),
    );
    const picturedFloors = project.floors.flatMap((floor) =>
      floor.traceImage && floorIds.includes(floor.id)
        ? { ...floor, traceImage: scaleTraceImage(floor.traceImage, scaling) }
        : [],
    );
    return chainCommands(
      acceptEdit(removeEntities(project, walls.filter(isTooShort))),
      replaceEntities('walls', keptWalls),
      replaceEntities('openings', openings),
      replaceEntities('dividers', dividers),
      replaceEntities('rooms', scaleEntities(project.rooms, scaleRoom)),
      replaceEntities('detachedRooms', scaleEntities(project.detachedRooms, scaleRoom)),
      replaceEntities('kitchenRuns', scaleEntities(project.kitchenRuns, scaleKitchenRun)),
      replaceEntities('roofs', scaleEntities(project.roofs, scaleRoof)),
      replaceEntities('dimensions', scaleEntities(project.dimensions, scaleDimension)),
      replaceEntities('floors', picturedFloors),
      ...getTranslationEdits(project, floorIds, scaling),
    );
  },
);

/** Marks the sizes of a floor and of its picture as estimated or as measured. */
export const setScaleEstimated = defineCommand((project: Project, floorId: string, isEstimated: boolean) => {
  const traceImage = findEntity(project, 'floors', floorId)?.traceImage;
  return updateEntity(project, 'floors', floorId, {
    hasEstimatedScale: isEstimated,
    ...(traceImage && { traceImage: { ...traceImage, isCalibrated: !isEstimated } }),
  });
});
