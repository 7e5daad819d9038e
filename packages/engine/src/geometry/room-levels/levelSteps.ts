import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { intersectShapes, toRegion } from '../../foundation/math/clipping';
import { getIntervalLength, type Interval } from '../../foundation/math/interval';
import type { Region } from '../../foundation/math/point';
import { createOutwardStrip, removeSlivers } from '../../foundation/math/regionEdges';
import { TOLERANCE } from '../../foundation/math/scalar';
import type { Segment } from '../../foundation/math/segment';
import { getFloorEntities } from '../../model/queries/entities';
import { getGroundFloor } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import { SLAB_THICKNESS } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getLeveledRooms } from '../rooms/roomLevels';
import { getRoomPassages } from './roomPassages';

const MAX_RISER = 0.18;
const TREAD_DEPTH = 0.28;

/** A level surface over an area of the plan. `level` is above the storey's elevation. */
export interface LevelSurface {
  region: Region;
  level: number;
  /** Distance to its underside. */
  thickness: number;
}

/** The steps from a lower floor up to a doorway or a divider. */
export interface StepFlight {
  /** The room that they stand in, or that they lead to from outside. */
  room: Room;
  /** The flooring of the upper room, unless they lead between indoors and outdoors. */
  materialId: string;
  /** The top edge. The steps are to its left. */
  segment: Segment;
  riserCount: number;
  /** One fewer than the risers. Each is the whole area of its step, including the part under the higher ones. */
  treads: LevelSurface[];
}

function createSteps(
  segment: Segment,
  levels: Interval,
  lowerRoom?: Room,
): Pick<StepFlight, 'segment' | 'riserCount' | 'treads'> {
  const rise = getIntervalLength(levels);
  const riserCount = Math.ceil((rise - TOLERANCE) / MAX_RISER);
  const riser = rise / riserCount;
  const treads = Array.from({ length: riserCount - 1 }, (_, index) => {
    const strip = createOutwardStrip(segment, -(index + 1) * TREAD_DEPTH);
    const regions = lowerRoom ? removeSlivers(intersectShapes([strip], [lowerRoom])) : [toRegion(strip)];
    return regions.map((region) => ({ region, level: levels.end - (index + 1) * riser, thickness: riser }));
  });
  return { segment, riserCount, treads: treads.flat() };
}

function getRoomFlights(project: Project, room: Room): StepFlight[] {
  const roomLevel = getRoomLevel(room);
  const isOnGround = room.floorId === getGroundFloor(project).id;
  return getRoomPassages(project, room).flatMap(({ segment, depth, level, neighbor }) => {
    if (level > roomLevel + TOLERANCE)
      return {
        room,
        materialId: (neighbor?.isOutdoor === room.isOutdoor ? neighbor : room).floorMaterialId,
        ...createSteps(segment, { start: roomLevel, end: level }, room),
      };
    if (neighbor || !isOnGround || level <= TOLERANCE) return [];
    const [, outerStart, outerEnd] = createOutwardStrip(segment, depth);
    return {
      room,
      materialId: room.floorMaterialId,
      ...createSteps([outerEnd, outerStart], { start: 0, end: level }),
    };
  });
}

/** Returns the steps at the doors and dividers between the levels of a floor. */
export const getStepFlights = memoizeByReference((project: Project, floorId: string): StepFlight[] =>
  getLeveledRooms(project, floorId).length === 0
    ? []
    : getFloorEntities(project.rooms, floorId)
        .filter((room) => !room.isOpenToBelow)
        .flatMap((room) => getRoomFlights(project, room)),
);

/** Returns the floor in each doorway that is level with `room`. Of two rooms at one level, the first by id has it. */
export function getLeveledThresholds(project: Project, room: Room): LevelSurface[] {
  return getRoomPassages(project, room)
    .filter(({ depth, level }) => depth > 0 && level === getRoomLevel(room))
    .filter(({ level, neighbor }) => !neighbor || getRoomLevel(neighbor) < level || room.id < neighbor.id)
    .map(({ segment, depth, level }) => ({
      region: toRegion(createOutwardStrip(segment, depth)),
      level,
      thickness: SLAB_THICKNESS,
    }));
}
