import { getUnitVector, offsetPoint, type Point } from '@atrio/engine';

import { getFillColor, getTextColor } from '../palettes/palettes';
import { expandDimension } from '../primitives/expandDimension';
import type {
  ArcPrimitive,
  PolygonPrimitive,
  PolylinePrimitive,
  Primitive,
  TextPrimitive,
} from '../primitives/primitive';
import { getArcSweep } from '../primitives/primitiveBounds';
import { createTextBacking, toSingleLine } from '../primitives/annotations';
import { CAP_HEIGHT, PEN_WIDTHS, PRINT_PALETTE } from './printStyle';

const ROUNDING_FACTOR = 100;
const DASH_ARRAY = '1.6 1.2';
const TEXT_ANCHORS: Record<TextPrimitive['alignment'], string> = {
  left: 'start',
  center: 'middle',
  right: 'end',
};
const MARKUP_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** Returns `text` as the content of an element, on one line. */
export function escapeMarkup(text: string): string {
  return toSingleLine(text).replace(/[&<>]/g, (character) => MARKUP_ENTITIES[character]);
}

function roundLength(millimeters: number): number {
  return Math.round(millimeters * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

function formatPoint(point: Point): string {
  return `${roundLength(point[0])} ${roundLength(-point[1])}`;
}

function formatPolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Draws two halves, because one SVG arc cannot be a whole circle. */
function formatArc(arc: ArcPrimitive): string {
  const [start, middle, end] = [0, 0.5, 1].map((ratio) =>
    formatPoint(
      offsetPoint(arc.center, getUnitVector(arc.startAngle + ratio * getArcSweep(arc)), arc.radius),
    ),
  );
  const command = `A${roundLength(arc.radius)} ${roundLength(arc.radius)} 0 0 0 `;
  return `M${start}${command}${middle}${command}${end}`;
}

function formatStroke({
  layer,
  lineWeight,
  isDashed,
}: PolylinePrimitive | ArcPrimitive | PolygonPrimitive): string {
  if (!lineWeight) return '';
  const dashArray = isDashed ? ` stroke-dasharray="${DASH_ARRAY}"` : '';
  return ` stroke="${PRINT_PALETTE.layerColors[layer]}" stroke-width="${PEN_WIDTHS[lineWeight]}"${dashArray}`;
}

function formatText(primitive: TextPrimitive): string {
  const { text, position, size, rotation, alignment, emphasis, backing } = primitive;
  const attributes = [
    `transform="translate(${formatPoint(position)}) rotate(${roundLength(-rotation)})"`,
    `y="${roundLength((size * CAP_HEIGHT) / 2)}"`,
    `font-size="${roundLength(size)}"`,
    `font-weight="${emphasis === 'strong' ? 'bold' : 'normal'}"`,
    `text-anchor="${TEXT_ANCHORS[alignment]}"`,
    `fill="${getTextColor(primitive, PRINT_PALETTE)}"`,
  ];
  const backingElement = backing ? formatSvgElements(createTextBacking(primitive, backing)) : '';
  return `${backingElement}<text ${attributes.join(' ')}>${escapeMarkup(text)}</text>`;
}

/** Returns the SVG elements of `primitive`, whose unit is the millimeter. SVG's y is the negative of its y. */
export function formatSvgElements(primitive: Primitive): string {
  switch (primitive.type) {
    case 'polyline':
      return `<path d="${formatPolyline(primitive.points)}"${formatStroke(primitive)}/>`;
    case 'arc':
      return `<path d="${formatArc(primitive)}"${formatStroke(primitive)}/>`;
    case 'polygon': {
      const path = [primitive.points, ...(primitive.holes ?? [])]
        .map((ring) => `${formatPolyline(ring)}Z`)
        .join('');
      return `<path d="${path}" fill="${getFillColor(primitive, PRINT_PALETTE) ?? 'none'}"${formatStroke(primitive)}/>`;
    }
    case 'text':
      return formatText(primitive);
    case 'dimension':
      return expandDimension(primitive).map(formatSvgElements).join('');
  }
}
