import { expandBounds, getBounds } from '../../../foundation/math/bounds';
import {
  getIntervalLength,
  intersectIntervals,
  subtractIntervals,
  type Interval,
} from '../../../foundation/math/interval';
import { roundToStep, TOLERANCE } from '../../../foundation/math/scalar';
import { getOpeningInterval, getWallOpenings } from '../../../geometry/openings/openingQueries';
import { getOppositeSide, WALL_SIDES, type WallSide } from '../../../geometry/walls/wallAxis';
import { getFloorWalls, type WallGeometry } from '../../../geometry/walls/wallGeometry';
import { getFloorWallGraph, type WallBody } from '../../../geometry/walls/wallGraph';
import { getJoinIntervals } from '../../../geometry/walls/wallQueries';
import { findEntity } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';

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
    ...getWallOpenings(project, body.wall.id).map(getOpeningInterval),
  ];
  return WALL_SIDES.flatMap((roomSide) => {
    const oppositeSide = getOppositeSide(roomSide);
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
