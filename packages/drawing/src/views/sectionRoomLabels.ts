import {
  findMinimum,
  getFloor,
  getRegionEdges,
  type Interval,
  getIntervalLength,
  type Room,
  toPoint3,
} from '@atrio/engine';

import type { LabelLayout } from '../plan/labelLayout';
import { measureText } from '../primitives/measureText';
import type { Primitive } from '../primitives/primitive';
import { interpolateViewPoint } from '../projections/facet';
import { toViewPoint, type ViewPlane } from '../projections/viewPlane';
import { createText, createTextMask, toSingleLine } from './annotations';
import type { DrawingInput } from './view';

/** Heights at which a label is tried, as fractions of the floor's height. The first is above most doors. */
const HEIGHT_RATIOS = [0.85, 0.6, 0.15];

/** Returns the widest range of the drawing's x in which `plane` cuts `room`. */
function findCutSpan(room: Room, { right, depth }: ViewPlane): Interval | undefined {
  const crossings = getRegionEdges(room)
    .flatMap((edge) => {
      const [start, end] = edge.map((point) => toViewPoint(toPoint3(point, 0), right));
      if (start[2] < depth === end[2] < depth) return [];
      return interpolateViewPoint(start, end, (depth - start[2]) / (end[2] - start[2]))[0];
    })
    .sort((a, b) => a - b);
  const spans = crossings.flatMap((start, index) =>
    index % 2 === 0 ? { start, end: crossings[index + 1] } : [],
  );
  return findMinimum(spans, (span) => -getIntervalLength(span));
}

/** Returns the name of each room that `plane` cuts, where it fits. */
export function drawSectionRoomLabels(
  { project, labels }: DrawingInput,
  plane: ViewPlane,
  layout: LabelLayout,
  textSize: number,
): Primitive[] {
  return project.rooms.flatMap((room) => {
    const span = findCutSpan(room, plane);
    if (!span) return [];
    const name = toSingleLine(labels.getRoomName(room));
    if (measureText(name, textSize) > getIntervalLength(span)) return [];
    const { elevation, height } = getFloor(project, room.floorId);
    const label = HEIGHT_RATIOS.map((ratio) =>
      createText(name, [(span.start + span.end) / 2, elevation + height * ratio], textSize, {
        layer: 'rooms',
        emphasis: 'strong',
      }),
    ).find((text) => layout.reserveText(text));
    return label ? [createTextMask(label), label] : [];
  });
}
