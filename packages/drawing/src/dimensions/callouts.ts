import {
  clampValue,
  createRectangle,
  formatAngle,
  getDirection,
  getUnitVector,
  getVectorAngle,
  normalizeDegrees,
  offsetPoint,
  type Point,
} from '@atrio/engine';

import type { SymbolOptions } from '../plan/planOptions';
import { drawArrow } from '../plan/symbols/arrow';
import { createLine, createParagraph, LINE_HEIGHT } from '../primitives/annotations';
import { measureText } from '../primitives/measureText';
import type { Primitive } from '../primitives/primitive';
import { formatFigure } from './chain';
import type { CurveRadius } from './curveChains';
import { INSIDE_FIGURE_RATIO } from './drawInsideChains';
import { type FigureLayout, OBSTACLE_COSTS } from './figureLayout';
import type { CornerAngle } from './slantedFaces';

/** Horizontal text about the point `target`. */
interface Callout {
  lines: string[];
  target: Point;
  /** The text stays outside a symbol of this radius around `target`. */
  targetRadius?: number;
  /** The direction from `target` in which the text is preferred, in degrees. */
  angle: number;
}

// Lengths are multiples of the size of a figure.
const ANGLE_RADIUS = 2.6;
const RADIUS_ARROW = { length: 3.5, headLength: 0.9 };
const TEXT_PADDING = 0.4;
/** Between the target and the text. At the first there is no leader. */
const GAPS = [0.2, 1.5, 3, 5, 8, 12];
const TURNS = [0, 30, -30, 60, -60, 90, -90, 135, -135, 180];
const PENALTIES = { gap: 0.5, degree: 0.02 };
const POSITIONS = GAPS.flatMap((gap) =>
  TURNS.map((turn) => ({ gap, turn, penalty: PENALTIES.gap * gap + PENALTIES.degree * Math.abs(turn) })),
).sort((a, b) => a.penalty - b.penalty);

/** Draws `callout` at the nearest position that `layout` has free, with a leader if that is not next to its target. */
export function drawCallout(
  { lines, target, targetRadius = 0, angle }: Callout,
  layout: FigureLayout,
  textSize: number,
): Primitive[] {
  const size = INSIDE_FIGURE_RATIO * textSize;
  const width = Math.max(...lines.map((line) => measureText(line, size))) + TEXT_PADDING * size;
  const height = lines.length * LINE_HEIGHT * size;
  function getCenter({ gap, turn }: (typeof POSITIONS)[number]): Point {
    const direction = getUnitVector(angle + turn);
    const edgeDistance = Math.min(width / Math.abs(direction[0]), height / Math.abs(direction[1])) / 2;
    return offsetPoint(target, direction, targetRadius + edgeDistance + gap * size);
  }

  const position = layout.placeBest(POSITIONS, (candidate) =>
    createRectangle(getCenter(candidate), width, height),
  );
  if (!position) return [];
  const [x, y] = getCenter(position);
  const texts = createParagraph(lines, [x, y + (height - LINE_HEIGHT * size) / 2], size, {
    layer: 'dimensions',
  });
  if (position.gap === GAPS[0]) return texts;
  const textEdge: Point = [
    clampValue(target[0], x - width / 2, x + width / 2),
    clampValue(target[1], y - height / 2, y + height / 2),
  ];
  const leader = [offsetPoint(target, getDirection(target, textEdge), targetRadius), textEdge];
  layout.addObstacle(leader, OBSTACLE_COSTS.line);
  return [{ ...createLine(leader, 'hairline'), layer: 'dimensions' }, ...texts];
}

/** Returns an arc between the two faces of a corner, and their angle. */
export function drawCornerAngle(
  { corner, startAngle, sweep }: CornerAngle,
  layout: FigureLayout,
  { displayFormat, textSize }: SymbolOptions,
): Primitive[] {
  const radius = ANGLE_RADIUS * INSIDE_FIGURE_RATIO * textSize;
  const angle = startAngle + sweep / 2;
  const target = offsetPoint(corner, getUnitVector(angle), radius);
  const endAngle = normalizeDegrees(startAngle + sweep);
  return [
    {
      type: 'arc',
      layer: 'dimensions',
      center: corner,
      radius,
      startAngle,
      endAngle,
      lineWeight: 'hairline',
    },
    ...drawCallout({ lines: [formatAngle(sweep, displayFormat.language)], target, angle }, layout, textSize),
  ];
}

/** Returns an arrow along a radius to the face that it measures, and its length. */
export function drawCurveRadius(
  { radius, point, center }: CurveRadius,
  layout: FigureLayout,
  { displayFormat, textSize }: SymbolOptions,
): Primitive[] {
  const size = INSIDE_FIGURE_RATIO * textSize;
  const inward = getDirection(point, center);
  const target = offsetPoint(point, inward, RADIUS_ARROW.length * size);
  const lines = [`R ${formatFigure(radius, displayFormat)}`];
  layout.addObstacle([target, point], OBSTACLE_COSTS.line);
  return [
    ...drawArrow([target, point], RADIUS_ARROW.headLength * size, { layer: 'dimensions' }),
    ...drawCallout({ lines, target, angle: getVectorAngle(inward) }, layout, textSize),
  ];
}
