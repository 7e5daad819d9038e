import {
  formatStepLength,
  getDirection,
  getElementRailings,
  getLeftNormal,
  getStairGeometry,
  getUnitVector,
  interpolatePoint,
  isPointInPolygon,
  offsetPoint,
  type Point,
  type Project,
  SPIRAL_COLUMN_RADIUS,
  type Stair,
  type StairGeometry,
  type StairTread,
} from '@atrio/engine';

import { getReadableAngle } from '../../primitives/expandDimension';
import { measureText } from '../../primitives/measureText';
import type { Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';
import { drawArrow } from './arrow';
import { drawRailing } from './railingSymbols';

interface StairTag {
  layer: 'stairs';
  elementId: string;
}

/** On its lower floor a stair is broken off at this fraction of its steps, so that the landing stays visible. */
const BREAK_RATIO = 0.65;
const ARROWHEAD_LENGTH = 0.22;
const START_MARK_RADIUS = 0.045;
/** Vertices of the break line, as [fraction of its length, sideways offset in meters]. */
const BREAK_LINE: Point[] = [
  [-0.06, 0],
  [0.42, 0],
  [0.46, 0.1],
  [0.54, -0.1],
  [0.58, 0],
  [1.06, 0],
];
const LABEL_SIZE_RATIO = 0.8;
const MAX_LABEL_WIDTH_RATIO = 1.3;

function drawCircle(center: Point, radius: number, tag: StairTag): Primitive {
  return { type: 'arc', center, radius, startAngle: 0, endAngle: 360, lineWeight: 'thin', ...tag };
}

function drawTreads(treads: StairTread[], tag: StairTag): Primitive[] {
  return treads.map(({ polygon }) => ({
    type: 'polygon',
    points: polygon,
    fill: 'background',
    lineWeight: 'thin',
    ...tag,
  }));
}

/** The arrow points up the stair on every floor. */
function drawWalkLine(treads: StairTread[], tag: StairTag): Primitive[] {
  const start = interpolatePoint(treads[0].innerEdge[0], treads[0].outerEdge[0], 0.5);
  const path = [start, ...treads.flatMap((tread) => tread.walkPoints)];
  return [drawCircle(start, START_MARK_RADIUS, tag), ...drawArrow(path, ARROWHEAD_LENGTH, tag)];
}

/** Returns the lower half of a tread, and the break line along its diagonal. */
function drawBrokenTread({ innerEdge, outerEdge }: StairTread, tag: StairTag): Primitive[] {
  const [start, end] = [innerEdge[0], outerEdge[outerEdge.length - 1]];
  const normal = getLeftNormal(getDirection(start, end));
  const points = BREAK_LINE.map(([ratio, offset]) =>
    offsetPoint(interpolatePoint(start, end, ratio), normal, offset),
  );
  return [
    { type: 'polygon', points: [start, ...outerEdge], fill: 'background', ...tag },
    { type: 'polyline', points: [start, ...outerEdge], lineWeight: 'thin', ...tag },
    { type: 'polyline', points, lineWeight: 'medium', ...tag },
  ];
}

function drawFromBelow({ treads, outline }: StairGeometry, tag: StairTag): Primitive[] {
  const breakIndex = Math.floor(treads.length * BREAK_RATIO);
  const overhead = { lineWeight: 'hairline', isDashed: true, ...tag } as const;
  return [
    { type: 'polygon', points: outline, ...overhead },
    ...treads.slice(breakIndex + 1).map((tread): Primitive => ({
      type: 'polyline',
      points: [tread.innerEdge[0], tread.outerEdge[0]],
      ...overhead,
    })),
    ...drawTreads(treads.slice(0, breakIndex), tag),
    ...drawBrokenTread(treads[breakIndex], tag),
    ...drawWalkLine(treads, tag),
  ];
}

function drawFromAbove({ treads }: StairGeometry, voidPolygon: Point[], tag: StairTag): Primitive[] {
  const visibleTreads = treads.filter((tread) => isPointInPolygon(tread.walkPoints[0], voidPolygon));
  return [
    { type: 'polygon', points: voidPolygon, fill: 'background', lineWeight: 'thin', ...tag },
    ...drawTreads(visibleTreads, tag),
    ...drawWalkLine(visibleTreads, tag),
  ];
}

/** Returns the treads and arrow of `stair` as seen on a floor. `stair` need not be part of `project`. */
export function drawStair(project: Project, floorId: string, stair: Stair): Primitive[] {
  const geometry = getStairGeometry(project, stair);
  const slabVoid = geometry.voids.find(({ floor }) => floor.id === floorId);
  if (!slabVoid && geometry.lowerFloor.id !== floorId) return [];
  const tag: StairTag = { layer: 'stairs', elementId: stair.id };
  return [
    ...(slabVoid ? drawFromAbove(geometry, slabVoid.polygon, tag) : drawFromBelow(geometry, tag)),
    ...(geometry.well ? [drawCircle(geometry.well.center, SPIRAL_COLUMN_RADIUS, tag)] : []),
  ];
}

/** Returns the count and height of the risers in front of the first step, if the text fits the stair's width. */
function drawRiserLabel(
  stair: Stair,
  geometry: StairGeometry,
  { displayFormat, textSize }: SymbolOptions,
): Primitive[] {
  const text = `${geometry.treads.length} × ${formatStepLength(geometry.builtRiser, displayFormat)}`;
  const size = textSize * LABEL_SIZE_RATIO;
  if (geometry.well || measureText(text, size) > stair.width * MAX_LABEL_WIDTH_RATIO) return [];
  const riserDirection = getUnitVector(stair.rotation);
  const position = offsetPoint([stair.x, stair.y], getLeftNormal(riserDirection), -size);
  const rotation = getReadableAngle(riserDirection);
  return [
    {
      type: 'text',
      layer: 'stairs',
      elementId: stair.id,
      text,
      position,
      size,
      rotation,
      alignment: 'center',
      emphasis: 'muted',
    },
  ];
}

export function drawStairs(project: Project, floorId: string, options: SymbolOptions): Primitive[] {
  return project.stairs.flatMap((stair) => {
    const geometry = getStairGeometry(project, stair);
    const details =
      geometry.lowerFloor.id === floorId
        ? drawRiserLabel(stair, geometry, options)
        : getElementRailings(project, floorId, stair, geometry).flatMap(drawRailing);
    return [...drawStair(project, floorId, stair), ...details];
  });
}
