import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import { memoizeByValue } from '../../foundation/caches/valueCache';
import { offsetShapes, subtractShapes, toRegion } from '../../foundation/math/clipping';
import { groupItems } from '../../foundation/math/collections';
import { createOutwardStrip, getRegionEdges } from '../../foundation/math/regionEdges';
import { TOLERANCE } from '../../foundation/math/scalar';
import { findFloorBelow, getFloor } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { EXPOSED_FINISH_ID, MAX_WALL_THICKNESS } from '../../model/schemas/wallSchema';
import { getSunkenRooms } from '../rooms/roomLevels';
import { createPrism } from '../solids/primitives';
import type { Solid } from '../solids/solid';
import { subtractSegments } from '../walls/dividerGeometry';
import { getLeveledThresholds, getStepFlights, type LevelSurface } from './levelSteps';
import { getRoomPassages } from './roomPassages';

/** The sides of a sunken room stand inside it, so that they are not coplanar with the walls of the floor below. */
const LINING_THICKNESS = 0.004;
const RISER_MATERIAL_ID = FIXTURE_APPEARANCES.whiteTrim.id;

interface LevelPart extends LevelSurface {
  materialId: string;
  topMaterialId?: string;
}

/** Returns the sides of a sunken room: up to the storey's elevation along its walls, and to the threshold of each passage. */
function getLining(project: Project, room: Room): LevelPart[] {
  const passages = getRoomPassages(project, room).map((passage) => ({
    ...passage,
    materialId: RISER_MATERIAL_ID,
  }));
  const finishId = room.wallPaintId === EXPOSED_FINISH_ID ? FIXTURE_APPEARANCES.slab.id : room.wallPaintId;
  const wallFaces = getRegionEdges(room)
    .flatMap((edge) =>
      subtractSegments(
        edge,
        passages.map(({ segment }) => segment),
      ),
    )
    .map((segment) => ({ segment, level: 0, materialId: finishId }));
  return [...wallFaces, ...passages]
    .map(({ segment, level, materialId }) => ({
      materialId,
      region: toRegion(createOutwardStrip(segment, -LINING_THICKNESS)),
      level,
      thickness: level - getRoomLevel(room),
    }))
    .filter(({ thickness }) => thickness > TOLERANCE);
}

/** Returns the wall that holds the ground around a sunken room, below the slabs and walls beside it. */
function getRetainingWall(room: Room, sunkenRooms: Room[]): LevelSurface[] {
  const thickness = -getRoomLevel(room);
  const otherAreas = offsetShapes(
    sunkenRooms.filter((other) => other !== room),
    MAX_WALL_THICKNESS / 2,
  );
  return subtractShapes(offsetShapes([room], SLAB_THICKNESS), [room, ...otherAreas]).map((region) => ({
    region,
    level: -SLAB_THICKNESS,
    thickness,
  }));
}

const buildParts = memoizeByValue(
  (room: Room, { parts, elevation }: { parts: LevelPart[]; elevation: number }): Solid[] =>
    parts.map(({ region, level, thickness, materialId, topMaterialId }) => ({
      elementId: room.id,
      layer: 'slabs',
      faces: createPrism({
        outline: region,
        bottom: elevation + level - thickness,
        top: elevation + level,
        materialId,
        topMaterialId,
      }),
    })),
);

/** Builds and yields the steps between the levels of a floor, and the sides and thresholds of its sunken rooms. */
export function* generateLevelSolids(project: Project, floorId: string): Generator<Solid[]> {
  const { elevation } = getFloor(project, floorId);
  const flightsByRoom = groupItems(getStepFlights(project, floorId), ({ room }) => room);
  const sunkenRooms = getSunkenRooms(project, floorId);
  const isLowestFloor = !findFloorBelow(project, floorId);
  const createParts = (surfaces: LevelSurface[], topMaterialId: string): LevelPart[] =>
    surfaces.map((surface) => ({ ...surface, materialId: RISER_MATERIAL_ID, topMaterialId }));
  for (const room of new Set([...flightsByRoom.keys(), ...sunkenRooms])) {
    const parts = (flightsByRoom.get(room) ?? []).flatMap(({ treads, materialId }) =>
      createParts(treads, materialId),
    );
    if (sunkenRooms.includes(room)) {
      parts.push(
        ...getLining(project, room),
        ...createParts(isLowestFloor ? getRetainingWall(room, sunkenRooms) : [], RISER_MATERIAL_ID),
        ...createParts(getLeveledThresholds(project, room), room.floorMaterialId),
      );
    }
    yield buildParts(room, { parts, elevation });
  }
}
