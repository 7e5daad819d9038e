import { getElevatorGeometry, getElevatorOutline } from '../../elevators/elevatorGeometry';
import { expandBounds, getBounds } from '../../math/bounds';
import { getIntervalLength, intersectIntervals, type Interval, subtractIntervals } from '../../math/interval';
import type { Point } from '../../math/point';
import { roundToStep, TOLERANCE } from '../../math/scalar';
import { getWallOpenings } from '../../openings/openingQueries';
import { findEntity, getFloorEntities } from '../../project/entities';
import type { Project } from '../../project/projectSchema';
import { getRampOutline } from '../../ramps/rampGeometry';
import type { Room } from '../../rooms/roomSchema';
import { getSlabVoids } from '../../stairs/slabVoids';
import { getStairGeometry } from '../../stairs/stairGeometry';
import type { WallSide } from '../../walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../../walls/wallGeometry';
import { getFloorWallGraph, type WallBody } from '../../walls/wallGraph';
import { getJoinIntervals } from '../../walls/wallQueries';
import { WALL_SIDES } from '../zones';

/** A part of a room's wall that is free of joins and openings, with one room or the outside behind it. */
export interface WallSlot extends Interval {
  geometry: WallGeometry;
  room: Room;
  roomSide: WallSide;
  oppositeRoom: Room | undefined;
  oppositeSide: WallSide;
}

/** Length of wall that remains between a new opening and a corner or another opening. */
const JAMB_MARGIN = 0.1;
const OFFSET_STEP = 0.1;
const MAX_OFFSET_STEP_COUNT = 100;

function getWallSlots(project: Project, room: Room, body: WallBody, geometry: WallGeometry): WallSlot[] {
  const occupiedIntervals = [
    ...getJoinIntervals(getFloorWallGraph(project, room.floorId), body),
    ...getWallOpenings(project, body.wall.id).map(({ offset, width }) => ({
      start: offset,
      end: offset + width,
    })),
  ];
  return WALL_SIDES.flatMap((roomSide) => {
    const oppositeSide = roomSide === 'left' ? 'right' : 'left';
    const roomSpans = geometry[roomSide].filter((span) => span.roomId === room.id);
    const openSpans = geometry[oppositeSide].filter((span) => span.isExterior || span.roomId !== null);
    return openSpans.flatMap((openSpan) =>
      roomSpans
        .flatMap((roomSpan) => subtractIntervals(intersectIntervals(roomSpan, openSpan), occupiedIntervals))
        .map(({ start, end }): WallSlot => ({
          start: start + JAMB_MARGIN,
          end: end - JAMB_MARGIN,
          geometry,
          room,
          roomSide,
          oppositeRoom: findEntity(project, 'rooms', openSpan.roomId ?? ''),
          oppositeSide,
        })),
    );
  });
}

/** Returns the slots around `room`, the longest one first. */
export function getRoomSlots(project: Project, room: Room): WallSlot[] {
  const { wallsById } = getFloorWalls(project, room.floorId);
  return getFloorWallGraph(project, room.floorId)
    .index.search(expandBounds(getBounds(room.polygon), JAMB_MARGIN))
    .flatMap((body) => {
      const geometry = wallsById.get(body.wall.id);
      return geometry ? getWallSlots(project, room, body, geometry) : [];
    })
    .sort((a, b) => getIntervalLength(b) - getIntervalLength(a));
}

/** Returns the offsets at which an opening of `width` fits `slot`, by increasing distance from its middle. */
export function getSlotOffsets(slot: WallSlot, width: number): number[] {
  const slack = getIntervalLength(slot) - width;
  if (slack < -TOLERANCE) return [];
  const stepCount = Math.min(Math.ceil(slack / 2 / OFFSET_STEP), MAX_OFFSET_STEP_COUNT);
  const shifts = Array.from({ length: stepCount }, (_, index) => (slack * (index + 1)) / (2 * stepCount));
  return [0, ...shifts.flatMap((shift) => [-shift, shift])].map((shift) =>
    roundToStep(slot.start + slack / 2 + shift, TOLERANCE),
  );
}

/** Returns the outlines of the stairs, ramps, elevators and slab voids that take up the area of a floor. */
export function getCirculationOutlines(project: Project, floorId: string): Point[][] {
  return [
    ...project.stairs
      .map((stair) => getStairGeometry(project, stair))
      .filter(({ lowerFloor }) => lowerFloor.id === floorId)
      .map(({ outline }) => outline),
    ...getFloorEntities(project.ramps, floorId).map(getRampOutline),
    ...project.elevators
      .filter((elevator) =>
        getElevatorGeometry(project, elevator).crossedFloors.some(({ id }) => id === floorId),
      )
      .map(getElevatorOutline),
    ...getSlabVoids(project, floorId),
  ];
}
