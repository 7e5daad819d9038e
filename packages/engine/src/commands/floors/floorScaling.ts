import { getBounds, getBoundsCenter } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import { clampValue, roundCoordinate } from '../../foundation/math/scalar';
import { createTranslation } from '../../foundation/math/transform';
import { offsetPoint, roundPoint, subtractVectors } from '../../foundation/math/vector';
import { getElementOutline, getFloorElements } from '../../geometry/elements/elementQueries';
import { getFrontDirection, getObjectSize } from '../../geometry/objects/objectGeometry';
import { getWallOpenings } from '../../geometry/openings/openingQueries';
import { getWallLength, mapWallAxis } from '../../geometry/walls/wallAxis';
import {
  ELEMENT_COLLECTIONS,
  type ElementKind,
  type ElementRef,
  findElement,
} from '../../model/queries/elementRef';
import { type CollectionName, type Entity, findEntity, getFloorEntities } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import type { KitchenRun } from '../../model/schemas/kitchenRunSchema';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { TraceImage } from '../../model/schemas/traceImageSchema';
import { MAX_WALL_THICKNESS, MIN_WALL_THICKNESS, type Wall } from '../../model/schemas/wallSchema';
import { acceptEdit, chainCommands, type Edit, rejectCommand } from '../entities/editResult';
import { transformEntity } from '../entities/entityTransforms';
import { updateEntities, updateEntity } from '../entities/entityWriters';
import { defineCommand } from '../synchronization/defineCommand';
import { isTooShort } from '../walls/wallMoveCommands';

/** Maps a plan point to `offset` + `factor` × point. */
export interface PlanScaling {
  factor: number;
  offset: Point;
}

/** These are scaled, follow the walls through synchronization, or do not belong to one floor. */
const UNTRANSLATED_KINDS: ElementKind[] = [
  'wall',
  'opening',
  'divider',
  'room',
  'kitchenRun',
  'roof',
  'dimension',
  'elevator',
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

/** An object is held at its back, so that it stays against its wall. */
function getAnchorPoint(project: Project, element: ElementRef): Point {
  const object = element.kind === 'object' ? findEntity(project, 'objects', element.id) : undefined;
  return object
    ? offsetPoint([object.x, object.y], getFrontDirection(object), -getObjectSize(object).depth / 2)
    : getBoundsCenter(getBounds(getElementOutline(project, element)));
}

function replaceEntities<Name extends CollectionName>(name: Name, entities: Entity<Name>[]): Edit {
  return (project) => updateEntities(project, name, new Map(entities.map((entity) => [entity.id, entity])));
}

/** Returns the edits that move the floor's elements of a fixed size, such as objects and stairs. */
function getTranslationEdits(project: Project, floorId: string, scaling: PlanScaling): Edit[] {
  return getFloorElements(project, floorId).flatMap((element) => {
    const entity = findElement(project, element);
    const isOnFloor = entity && 'floorId' in entity && entity.floorId === floorId;
    if (!isOnFloor || UNTRANSLATED_KINDS.includes(element.kind)) return [];
    const name = ELEMENT_COLLECTIONS[element.kind];
    const anchor = getAnchorPoint(project, element);
    const translation = createTranslation(subtractVectors(scalePoint(anchor, scaling), anchor));
    return replaceEntities(name, [transformEntity(name, entity, translation)]);
  });
}

/**
 * Scales a floor's plan and its picture, and releases its locks. Heights stay, thicknesses stay within their limits,
 * and a wall that becomes shorter than MIN_WALL_LENGTH is removed.
 */
export const scaleFloorElements = defineCommand((project: Project, floorId: string, scaling: PlanScaling) => {
  const floor = findEntity(project, 'floors', floorId);
  if (!floor) return rejectCommand('elementNotFound');
  if (!(scaling.factor > 0)) return rejectCommand('valueOutOfRange', { field: 'factor', min: 0 });
  const walls = getFloorEntities(project.walls, floorId).map((wall) => scaleWall(wall, scaling));
  const keptWalls = walls.filter((wall) => !isTooShort(wall));
  const openings = keptWalls.flatMap((wall) =>
    getWallOpenings(project, wall.id).map((opening) => scaleOpening(opening, wall, scaling)),
  );
  const dividers = getFloorEntities(project.dividers, floorId).map((divider) =>
    mapWallAxis(divider, (point) => scalePoint(point, scaling)),
  );
  const scaleRooms = (rooms: Room[]): Room[] =>
    getFloorEntities(rooms, floorId).map((room) => scaleRoom(room, scaling));
  const kitchenRuns = getFloorEntities(project.kitchenRuns, floorId).map((run) =>
    scaleKitchenRun(run, scaling),
  );
  const floors = floor.traceImage
    ? [{ ...floor, traceImage: scaleTraceImage(floor.traceImage, scaling) }]
    : [];
  return chainCommands(
    acceptEdit(removeEntities(project, walls.filter(isTooShort))),
    replaceEntities('walls', keptWalls),
    replaceEntities('openings', openings),
    replaceEntities('dividers', dividers),
    replaceEntities('rooms', scaleRooms(project.rooms)),
    replaceEntities('detachedRooms', scaleRooms(project.detachedRooms)),
    replaceEntities('kitchenRuns', kitchenRuns),
    replaceEntities('floors', floors),
    ...getTranslationEdits(project, floorId, scaling),
  );
});

/** Marks the sizes of a floor and of its picture as estimated or as measured. */
export const setScaleEstimated = defineCommand((project: Project, floorId: string, isEstimated: boolean) => {
  const traceImage = findEntity(project, 'floors', floorId)?.traceImage;
  return updateEntity(project, 'floors', floorId, {
    hasEstimatedScale: isEstimated,
    ...(traceImage && { traceImage: { ...traceImage, isCalibrated: !isEstimated } }),
  });
});
