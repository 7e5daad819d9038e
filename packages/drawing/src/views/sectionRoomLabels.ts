import {
  findMinimum,
  getBounds,
  getFloor,
  getIntervalLength,
  getRegionEdges,
  getRoomLevel,
  type Interval,
  isPointInRegion,
  type Point,
  type Room,
  SLAB_THICKNESS,
  toPoint3,
  type Project,
  getLeftNormal,
  getRoofHeightAt,
  offsetPoint,
  scaleVector,
} from '@atrio/engine';
import RBush from 'rbush';

import type { LabelLayout } from '../plan/labelLayout';
import { createText, toSingleLine } from '../primitives/annotations';
import { getTextBounds, measureText } from '../primitives/measureText';
import type { Fill, Primitive, TextPrimitive } from '../primitives/primitive';
import type { Projection } from '../projections/projectBuilding';
import { interpolateViewPoint, toViewPoint, type ViewPlane } from '../projections/viewPlane';
import type { DrawingInput } from './view';

// Offsets from a room's center at which a label is tried, as fractions of the free space.
const VERTICAL_OFFSETS = { indoor: [0.42, 0, -0.35], outdoor: [0, -0.35] };
const HORIZONTAL_OFFSETS = [0, -0.2, 0.2, -0.4, 0.4];
const LABEL_STYLE = { layer: 'rooms', emphasis: 'strong' } as const;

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

function findTint(surfaces: Primitive[], point: Point): Fill {
  const tint = surfaces
    .filter((surface) => surface.type === 'polygon')
    .findLast(({ points, holes = [] }) => isPointInRegion(point, { polygon: points, holes }));
  return tint?.fill ?? 'background';
}

function isUnderRoof(
  project: Project,
  { floorId }: Room,
  { right, depth }: ViewPlane,
  text: TextPrimitive,
): boolean {
  const { minX, maxX, maxY } = getTextBounds(text);
  const origin = scaleVector(getLeftNormal(right), depth);
  const height = maxY - getFloor(project, floorId).elevation;
  return [minX, maxX].every((x) => getRoofHeightAt(project, floorId, offsetPoint(origin, right, x)) > height);
}

/** Returns the name of each room that `plane` cuts, where it fits, preferably against a plain wall. */
export function drawSectionRoomLabels(
  { project, labels }: DrawingInput,
  plane: ViewPlane,
  { surfaces, edges, depthBuffer }: Projection,
  layout: LabelLayout,
  textSize: number,
): Primitive[] {
  const edgeIndex = new RBush().load(edges.map(({ points }) => getBounds(points)));
  const hasPlainBackground = (text: TextPrimitive): boolean =>
    depthBuffer.getDepth(text.position) > plane.depth && !edgeIndex.collides(getTextBounds(text));

  return project.rooms.flatMap((room) => {
    const span = findCutSpan(room, plane);
    if (!span) return [];
    const name = toSingleLine(labels.getRoomName(room));
    const floor = getFloor(project, room.floorId);
    const elevation = floor.elevation + getRoomLevel(room);
    const height = floor.height - getRoomLevel(room);
    const freeWidth = getIntervalLength(span) - measureText(name, textSize);
    const freeHeight = height - SLAB_THICKNESS - textSize;
    if (freeWidth < 0 || freeHeight < 0) return [];

    const centerX = (span.start + span.end) / 2;
    const centerY = elevation + (height - SLAB_THICKNESS) / 2;
    const candidates = VERTICAL_OFFSETS[room.isOutdoor ? 'outdoor' : 'indoor']
      .flatMap((y) =>
        HORIZONTAL_OFFSETS.map((x) =>
          createText(name, [centerX + x * freeWidth, centerY + y * freeHeight], textSize, LABEL_STYLE),
        ),
      )
      .filter((text) => isUnderRoof(project, room, plane, text));
    const plainCandidates = candidates.filter(hasPlainBackground);
    const label = [...plainCandidates, ...candidates].find((text) => layout.reserveText(text));
    return label ? { ...label, backing: findTint(surfaces, label.position) } : [];
  });
}
