import { addOpening } from '../../../commands/openings/openingCommands';
import { expandBounds, getBounds } from '../../../foundation/math/bounds';
import { groupItems } from '../../../foundation/math/collections';
import {
  getIntervalLength,
  intersectIntervals,
  subtractIntervals,
  type Interval,
} from '../../../foundation/math/interval';
import { roundToStep, TOLERANCE } from '../../../foundation/math/scalar';
import { placeOpening } from '../../../geometry/openings/openingPlacement';
import { getOpeningInterval, getWallOpenings } from '../../../geometry/openings/openingQueries';
import { getOppositeSide, WALL_SIDES, type WallSide } from '../../../geometry/walls/wallAxis';
import { findWallCurve } from '../../../geometry/walls/wallCurves';
import { getFloorWalls, type WallGeometry } from '../../../geometry/walls/wallGeometry';
import { getFloorWallGraph, type WallBody } from '../../../geometry/walls/wallGraph';
import { getJoinIntervals } from '../../../geometry/walls/wallQueries';
import { findEntity } from '../../../model/queries/entities';
import { removeEntities } from '../../../model/relations/removeEntities';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import type { Wall } from '../../../model/schemas/wallSchema';

/** A part of a room's wall that is free of joins and openings, with one room or the outside behind it. */
export interface WallSlot extends Interval {
  geometry: WallGeometry;
  room: Room;
  roomSide: WallSide;
  oppositeRoom: Room | undefined;
  oppositeSide: WallSide;
}

/** A position for an opening. On a curve, `project` has the chord that the opening needs, and `slot` is on that chord. */
export interface OpeningSite {
  project: Project;
  slot: WallSlot;
  offset: number;
}

/** Length of wall that remains between a new opening and a corner or another opening. */
const JAMB_MARGIN = 0.1;
const OFFSET_STEP = 0.1;
const MAX_OFFSET_STEP_COUNT = 100;
/** The positions to try along a room's part of a curve. Each costs a command. */
const CURVE_SAMPLE_RATIOS = [0.5, 0.25, 0.75];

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

function searchSlots(project: Project, room: Room): WallSlot[] {
  const { wallsById } = getFloorWalls(project, room.floorId);
  return getFloorWallGraph(project, room.floorId)
    .index.search(expandBounds(getBounds(room.polygon), JAMB_MARGIN))
    .flatMap((body) => {
      const geometry = wallsById.get(body.wall.id);
      return geometry ? getWallSlots(project, room, body, geometry) : [];
    });
}

/** Returns a few of the `slots` on the `chords` of a curve for each room behind it. */
function sampleCurveSlots(chords: Wall[], slots: WallSlot[]): WallSlot[] {
  const orderedSlots = chords.flatMap(({ id }) => slots.filter(({ geometry }) => geometry.wall.id === id));
  return [...groupItems(orderedSlots, ({ oppositeRoom }) => oppositeRoom).values()].flatMap((group) =>
    CURVE_SAMPLE_RATIOS.map((ratio) => group[Math.floor(ratio * group.length)]),
  );
}

/** Returns the slots around `room`: those of straight walls, the longest one first, and then those of curves. */
export function getRoomSlots(project: Project, room: Room): WallSlot[] {
  const slotsByCurve = groupItems(searchSlots(project, room), ({ geometry }) =>
    findWallCurve(project, geometry.wall.id),
  );
  return [
    ...(slotsByCurve.get(undefined) ?? []).sort((a, b) => getIntervalLength(b) - getIntervalLength(a)),
    ...[...slotsByCurve].flatMap(([curve, slots]) => (curve ? sampleCurveSlots(curve.chords, slots) : [])),
  ];
}

/** Returns the offsets at which an opening of `width` fits `slot`, by increasing distance from its middle. */
function getSlotOffsets(slot: WallSlot, width: number): number[] {
  const slack = getIntervalLength(slot) - width;
  if (slack < -TOLERANCE) return [];
  const stepCount = Math.min(Math.ceil(slack / 2 / OFFSET_STEP), MAX_OFFSET_STEP_COUNT);
  const shifts = Array.from({ length: stepCount }, (_, index) => (slack * (index + 1)) / (2 * stepCount));
  return [0, ...shifts.flatMap((shift) => [-shift, shift])].map((shift) =>
    roundToStep(slot.start + slack / 2 + shift, TOLERANCE),
  );
}

/** Makes a chord for an opening of `width` near `slot`, by adding such an opening and removing it without a command. */
function getCurveSites(project: Project, slot: WallSlot, width: number): OpeningSite[] {
  const { wall, length } = slot.geometry;
  const placement = placeOpening(project, wall.id, length / 2, { width, height: wall.height, sill: 0 });
  const result = placement?.fits ? addOpening(project, { kind: 'window', ...placement.position }) : null;
  if (!result?.ok) return [];
  const opening = findEntity(result.project, 'openings', result.createdId ?? '');
  const room = findEntity(result.project, 'rooms', slot.room.id);
  if (!opening || !room) return [];
  const siteProject = removeEntities(result.project, [opening]);
  return searchSlots(siteProject, room)
    .filter(
      ({ geometry, oppositeRoom }) =>
        geometry.wall.id === opening.wallId && oppositeRoom?.id === slot.oppositeRoom?.id,
    )
    .map((chordSlot) => ({ project: siteProject, slot: chordSlot, offset: opening.offset }));
}

/** Returns the positions for an opening of `width` in `slot`, by increasing distance from its middle. */
export function getOpeningSites(project: Project, slot: WallSlot, width: number): OpeningSite[] {
  return findWallCurve(project, slot.geometry.wall.id)
    ? getCurveSites(project, slot, width)
    : getSlotOffsets(slot, width).map((offset) => ({ project, slot, offset }));
}
