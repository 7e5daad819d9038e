import { getDirection, getDistance, getLeftNormal, type Layer, offsetPoint, type Point } from '@atrio/engine';

import { getDimensionText } from '../primitives/expandDimension';
import type {
  ArcPrimitive,
  DimensionPrimitive,
  PolygonPrimitive,
  TextPrimitive,
} from '../primitives/primitive';
import { getArcSweep } from '../primitives/primitiveBounds';
import { CAP_HEIGHT } from '../svg/printStyle';
import { toSingleLine } from '../primitives/annotations';
import { CODES, createPointTags, type Tag } from './dxfTags';

export const DASHED_LINE_TYPE = 'DASHED';
export const STYLE_NAME = 'Standard';

export interface Block {
  name: string;
  recordHandle: string;
  content: string;
}

export interface Entity {
  type: string;
  /** The tags that follow those common to all entities. */
  tags: Tag[];
}

const HORIZONTAL_ALIGNMENTS: Record<TextPrimitive['alignment'], number> = { left: 0, center: 1, right: 2 };
const MIDDLE_ALIGNMENT = 2;
/** An aligned dimension (1) that alone refers to its block (32) and keeps the position of its text (128). */
const ALIGNED_DIMENSION_FLAGS = 161;
const MIDDLE_CENTER_ATTACHMENT = 5;
const POLYLINE_BOUNDARY = 2;

export function getLayerName(layer: Layer): string {
  return layer.toUpperCase();
}

/** Keeps `text` on one line, and escapes what CAD programs read as control codes: `\`, `^` and `%%`. */
function escapeText(text: string): string {
  return toSingleLine(text)
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C')
    .replace(/\^/g, '^ ')
    .replace(/%{2,}/g, (signs) => '%%%'.repeat(signs.length));
}

export function createPolyline(points: Point[], isClosed: boolean): Entity {
  if (points.length === 2) {
    const ends = [...createPointTags(points[0]), ...createPointTags(points[1], CODES.secondPoint)];
    return { type: 'LINE', tags: [[CODES.subclass, 'AcDbLine'], ...ends] };
  }
  const codes = { vertexCount: 90 };
  const tags: Tag[] = [
    [CODES.subclass, 'AcDbPolyline'],
    [codes.vertexCount, points.length],
    [CODES.flags, isClosed ? 1 : 0],
  ];
  return { type: 'LWPOLYLINE', tags: tags.concat(points.flatMap((point) => createPointTags(point))) };
}

function createSolidHatch(rings: Point[][]): Entity {
  const codes = {
    elevation: 30,
    normal: 210,
    normalZ: 230,
    isAssociative: 71,
    hasBulges: 72,
    isClosed: 73,
    style: 75,
    patternType: 76,
    pathCount: 91,
    pathType: 92,
    vertexCount: 93,
    sourceCount: 97,
    seedCount: 98,
  };
  const paths = rings.flatMap((ring): Tag[] => [
    [codes.pathType, POLYLINE_BOUNDARY],
    [codes.hasBulges, 0],
    [codes.isClosed, 1],
    [codes.vertexCount, ring.length],
    ...ring.flatMap((point) => createPointTags(point)),
    [codes.sourceCount, 0],
  ]);
  const tags: Tag[] = [
    [CODES.subclass, 'AcDbHatch'],
    ...createPointTags([0, 0]),
    [codes.elevation, 0],
    ...createPointTags([0, 0], codes.normal),
    [codes.normalZ, 1],
    [CODES.name, 'SOLID'],
    [CODES.flags, 1],
    [codes.isAssociative, 0],
    [codes.pathCount, rings.length],
    ...paths,
    [codes.style, 0],
    [codes.patternType, 1],
    [codes.seedCount, 0],
  ];
  return { type: 'HATCH', tags };
}

/** Tints and masks have no entity, but a room keeps its outline so that CAD programs can measure it. */
export function createPolygonEntities({
  points,
  holes = [],
  fill,
  lineWeight,
  layer,
  elementId,
}: PolygonPrimitive): Entity[] {
  const rings = [points, ...holes];
  const hasOutline = lineWeight !== undefined || (layer === 'rooms' && elementId !== undefined);
  return [
    ...(fill === 'layer' ? [createSolidHatch(rings)] : []),
    ...(hasOutline ? rings.map((ring) => createPolyline(ring, true)) : []),
  ];
}

export function createArc(arc: ArcPrimitive): Entity {
  const codes = { radius: 40, startAngle: 50, endAngle: 51 };
  const tags: Tag[] = [
    [CODES.subclass, 'AcDbCircle'],
    ...createPointTags(arc.center),
    [codes.radius, arc.radius],
  ];
  if (getArcSweep(arc) === 360) return { type: 'CIRCLE', tags };
  tags.push([CODES.subclass, 'AcDbArc'], [codes.startAngle, arc.startAngle], [codes.endAngle, arc.endAngle]);
  return { type: 'ARC', tags };
}

export function createTextEntity({ text, position, size, rotation, alignment }: TextPrimitive): Entity {
  const codes = { height: 40, rotation: 50, horizontalAlignment: 72, verticalAlignment: 73 };
  const tags: Tag[] = [
    [CODES.subclass, 'AcDbText'],
    ...createPointTags(position),
    [codes.height, size * CAP_HEIGHT],
    [CODES.text, escapeText(text)],
    [codes.rotation, rotation],
    [codes.horizontalAlignment, HORIZONTAL_ALIGNMENTS[alignment]],
    ...createPointTags(position, CODES.secondPoint),
    [CODES.subclass, 'AcDbText'],
    [codes.verticalAlignment, MIDDLE_ALIGNMENT],
  ];
  return { type: 'TEXT', tags };
}

/** The entity has no text override, so a CAD program updates the value when the dimension is stretched. */
export function createDimension(dimension: DimensionPrimitive, blockName: string): Entity {
  const { start, end, offset } = dimension;
  const codes = { style: 3, start: 13, end: 14, measurement: 42, attachment: 71 };
  const tags: Tag[] = [
    [CODES.subclass, 'AcDbDimension'],
    [CODES.name, blockName],
    ...createPointTags(offsetPoint(end, getLeftNormal(getDirection(start, end)), offset)),
    ...createPointTags(getDimensionText(dimension).position, CODES.secondPoint),
    [CODES.flags, ALIGNED_DIMENSION_FLAGS],
    [codes.attachment, MIDDLE_CENTER_ATTACHMENT],
    [codes.measurement, getDistance(start, end)],
    [codes.style, STYLE_NAME],
    [CODES.subclass, 'AcDbAlignedDimension'],
    ...createPointTags(start, codes.start),
    ...createPointTags(end, codes.end),
  ];
  return { type: 'DIMENSION', tags };
}
