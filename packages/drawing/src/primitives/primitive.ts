import type { Layer, Point } from '@atrio/engine';

/** Stroke hierarchy. Each renderer maps it to a width in screen points or paper millimeters. */
export type LineWeight = 'hairline' | 'thin' | 'medium' | 'heavy';

/** `layer` is the layer's color, `background` masks what lies beneath, and `materialId` gives a pale tint. */
export type Fill = 'layer' | 'background' | { materialId: string };

interface PrimitiveBase {
  layer: Layer;
  elementId?: string;
}

interface StrokeStyle {
  lineWeight: LineWeight;
  isDashed?: boolean;
}

export interface PolylinePrimitive extends PrimitiveBase, StrokeStyle {
  type: 'polyline';
  points: Point[];
}

/** A closed shape. It has no stroke without a `lineWeight`. */
export interface PolygonPrimitive extends PrimitiveBase, Partial<StrokeStyle> {
  type: 'polygon';
  points: Point[];
  holes?: Point[][];
  fill?: Fill;
}

/** A counter-clockwise arc from `startAngle` to `endAngle`, in degrees. 0 to 360 is a circle. */
export interface ArcPrimitive extends PrimitiveBase, StrokeStyle {
  type: 'arc';
  center: Point;
  radius: number;
  startAngle: number;
  endAngle: number;
}

/** One line of text, vertically centered on `position`. */
export interface TextPrimitive extends PrimitiveBase {
  type: 'text';
  text: string;
  position: Point;
  /** Font size in drawing units. */
  size: number;
  rotation: number;
  alignment: 'left' | 'center' | 'right';
  emphasis: 'strong' | 'regular' | 'muted';
  /** The surface that the text is written on. A patch of it hides the lines beneath the text. */
  backing?: Fill;
}

// The height of a text's backing, and its extension past each end of the text, are multiples of the font size.
export const BACKING_HEIGHT = 1.2;
export const BACKING_PADDING = 0.15;

/** An aligned dimension between `start` and `end`. */
export interface DimensionPrimitive extends PrimitiveBase {
  type: 'dimension';
  start: Point;
  end: Point;
  /** Signed distance of the dimension line to the left of `start` → `end`. */
  offset: number;
  text: string;
  textSize: number;
  /** Position of the text, from 0 at `start` to 1 at `end`. Defaults to 0.5. */
  textPositionRatio?: number;
  /** Signed distance of the text to the left of the dimension line, as a multiple of `textSize`. */
  textOffset?: number;
  textBacking?: Fill;
}

/** Coordinates are in meters with y up. Primitives are painted in array order. */
export type Primitive =
  PolylinePrimitive | PolygonPrimitive | ArcPrimitive | TextPrimitive | DimensionPrimitive;
