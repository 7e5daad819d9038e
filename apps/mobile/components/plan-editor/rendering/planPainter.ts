import {
  ALIGNMENT_RATIOS,
  type ArcPrimitive,
  BACKING_HEIGHT,
  BACKING_PADDING,
  expandDimension,
  getArcSweep,
  getFillColor,
  getTextColor,
  type LineWeight,
  type Palette,
  type PolygonPrimitive,
  type PolylinePrimitive,
  type Primitive,
  type TextPrimitive,
} from '@atrio/drawing';
import { clampValue, type Layer, type Point, sumBy } from '@atrio/engine';
import {
  FillType,
  PaintStyle,
  type SkCanvas,
  type SkColor,
  type SkFont,
  Skia,
  type SkPaint,
  type SkPath,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import type { PlanTypefaces } from './planTypefaces';

export interface PaintOptions {
  palette: Palette;
  /** Screen points for one meter. */
  scale: number;
  /** Text is omitted without typefaces. */
  typefaces: PlanTypefaces | null;
}

interface Stroke {
  layer: Layer;
  lineWeight: LineWeight;
  isDashed?: boolean;
}

const STROKE_WIDTHS: Record<LineWeight, number> = { hairline: 0.7, thin: 1, medium: 1.3, heavy: 2 };
/** Layers of small symbols, whose lines would merge at a distant zoom and whose outlines are shorter than a dash. */
const DETAIL_LAYERS = new Set<Layer>(['objects', 'windows', 'stairs']);
/** Below this many points for one meter, the lines of `DETAIL_LAYERS` get thinner. */
const FULL_DETAIL_SCALE = 32;
const MIN_DETAIL_WIDTH_RATIO = 0.6;
const DASH_INTERVALS = [5, 4];
const DETAIL_DASH_INTERVALS = [2.5, 1.5];
const CAP_HEIGHT_EMS = 0.73;
const BACKING_RADIUS_EMS = 0.3;
const BACKING_OPACITY = 0.92;
const MISSING_GLYPH_ID = 0;
const REPLACEMENT_CHARACTER = '□';
/** Joiners, direction marks, variation selectors and skin tones, which only modify their neighbors. */
const MODIFIER_PATTERN = /[\u200b-\u200f]|[\ufe00-\ufe0f]|[\u{1f3fb}-\u{1f3ff}]/gu;

/** `drawText` has no font fallback, and Skia's font manager exposes no search by character. */
function replaceMissingGlyphs(text: string, font: SkFont): string {
  const visibleText = text.replace(MODIFIER_PATTERN, '').replace(/\s/g, ' ');
  const glyphIds = font.getGlyphIDs(visibleText);
  return [...visibleText]
    .map((character, index) => (glyphIds[index] === MISSING_GLYPH_ID ? REPLACEMENT_CHARACTER : character))
    .join('');
}

/** Paints primitives on a Skia canvas whose units are screen points, with the plan origin at (0, 0). */
export class PlanPainter {
  private readonly pathBuilder = Skia.PathBuilder.Make();
  private readonly fillPaint = Skia.Paint();
  private readonly strokePaint = Skia.Paint();
  private readonly dashEffect = Skia.PathEffect.MakeDash(DASH_INTERVALS);
  private readonly detailDashEffect = Skia.PathEffect.MakeDash(DETAIL_DASH_INTERVALS);
  private readonly colorCache = new Map<string, SkColor>();
  /** Style of the lines in `pathBuilder`. Consecutive lines of one style share a draw call. */
  private pendingStroke: Stroke | null = null;
  private readonly pendingTexts: TextPrimitive[] = [];

  constructor(
    readonly canvas: SkCanvas,
    readonly options: PaintOptions,
  ) {
    this.strokePaint.setStyle(PaintStyle.Stroke);
    this.strokePaint.setStrokeJoin(StrokeJoin.Round);
    this.strokePaint.setStrokeCap(StrokeCap.Butt);
  }

  /** Paints texts last, so that no line crosses one. */
  paintPrimitives(primitives: Primitive[]): void {
    for (const primitive of primitives) this.paintPrimitive(primitive);
    this.flushLines();
    const { palette } = this.options;
    for (const text of this.pendingTexts.splice(0)) {
      const backingColor = getFillColor({ fill: text.backing, layer: text.layer }, palette);
      this.paintText(text, getTextColor(text, palette), backingColor ?? palette.background);
    }
  }

  toCanvasPoint([x, y]: Point): Point {
    return [x * this.options.scale, -y * this.options.scale];
  }

  /** Returns a shared paint, which is valid until the next call. */
  getFillPaint(color: string): SkPaint {
    this.fillPaint.setColor(this.getColor(color));
    return this.fillPaint;
  }

  /** The caller disposes the path. */
  createPath({ points, holes = [] }: PolygonPrimitive): SkPath {
    for (const ring of [points, ...holes]) {
      this.appendPoints(ring);
      this.pathBuilder.close();
    }
    this.pathBuilder.setFillType(FillType.EvenOdd);
    return this.pathBuilder.detach();
  }

  paintText(
    { text, position, size, rotation, alignment, emphasis }: TextPrimitive,
    color: string,
    backingColor?: string,
  ): void {
    const typeface = this.options.typefaces?.[emphasis === 'strong' ? 'strong' : 'regular'];
    if (!typeface) return;
    const fontSize = size * this.options.scale;
    const font = Skia.Font(typeface, fontSize);
    font.setLinearMetrics(true);
    const label = replaceMissingGlyphs(text, font);
    const width = sumBy(font.getGlyphWidths(font.getGlyphIDs(label)), (advance) => advance);
    this.canvas.save();
    this.canvas.translate(...this.toCanvasPoint(position));
    this.canvas.rotate(-rotation, 0, 0);
    const baseline = (fontSize * CAP_HEIGHT_EMS) / 2;
    const left = -width * ALIGNMENT_RATIOS[alignment];
    if (backingColor) this.paintBacking(left, width, fontSize, backingColor);
    this.canvas.drawText(label, left, baseline, this.getFillPaint(color), font);
    this.canvas.restore();
    font.dispose();
  }

  dispose(): void {
    const { pathBuilder, fillPaint, strokePaint, dashEffect, detailDashEffect } = this;
    for (const resource of [pathBuilder, fillPaint, strokePaint, dashEffect, detailDashEffect])
      resource.dispose();
  }

  private paintPrimitive(primitive: Primitive): void {
    switch (primitive.type) {
      case 'polyline':
      case 'arc':
        return this.appendLine(primitive);
      case 'polygon':
        return this.paintPolygon(primitive);
      case 'text':
        this.pendingTexts.push(primitive);
        return;
      case 'dimension':
        return expandDimension(primitive).forEach((part) => this.paintPrimitive(part));
    }
  }

  private appendLine(line: PolylinePrimitive | ArcPrimitive): void {
    const stroke = this.pendingStroke;
    if (
      stroke?.layer !== line.layer ||
      stroke.lineWeight !== line.lineWeight ||
      stroke.isDashed !== line.isDashed
    ) {
      this.flushLines();
    }
    this.pendingStroke = line;
    if (line.type === 'polyline') return this.appendPoints(line.points);
    const [x, y] = this.toCanvasPoint(line.center);
    const radius = line.radius * this.options.scale;
    const oval = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
    this.pathBuilder.addArc(oval, -line.startAngle, -getArcSweep(line));
  }

  private appendPoints(points: Point[]): void {
    const { scale } = this.options;
    points.forEach((point, index) => {
      if (index === 0) this.pathBuilder.moveTo(point[0] * scale, -point[1] * scale);
      else this.pathBuilder.lineTo(point[0] * scale, -point[1] * scale);
    });
  }

  private flushLines(): void {
    if (!this.pendingStroke) return;
    const path = this.pathBuilder.detach();
    this.strokePath(path, this.pendingStroke);
    path.dispose();
    this.pendingStroke = null;
  }

  private paintPolygon(polygon: PolygonPrimitive): void {
    const { layer, lineWeight, isDashed } = polygon;
    this.flushLines();
    const path = this.createPath(polygon);
    const fillColor = getFillColor(polygon, this.options.palette);
    if (fillColor) this.canvas.drawPath(path, this.getFillPaint(fillColor));
    if (lineWeight) this.strokePath(path, { layer, lineWeight, isDashed });
    path.dispose();
  }

  private strokePath(path: SkPath, { layer, lineWeight, isDashed }: Stroke): void {
    this.strokePaint.setColor(this.getColor(this.options.palette.layerColors[layer]));
    const isDetail = DETAIL_LAYERS.has(layer);
    const widthRatio = isDetail
      ? clampValue(this.options.scale / FULL_DETAIL_SCALE, MIN_DETAIL_WIDTH_RATIO, 1)
      : 1;
    const dashEffect = isDetail ? this.detailDashEffect : this.dashEffect;
    this.strokePaint.setStrokeWidth(widthRatio * STROKE_WIDTHS[lineWeight]);
    this.strokePaint.setPathEffect(isDashed ? dashEffect : null);
    this.canvas.drawPath(path, this.strokePaint);
  }

  /** Paints a rounded patch that hides the lines behind a text. */
  private paintBacking(left: number, textWidth: number, fontSize: number, color: string): void {
    const padding = BACKING_PADDING * fontSize;
    const height = BACKING_HEIGHT * fontSize;
    const radius = BACKING_RADIUS_EMS * fontSize;
    const rect = { x: left - padding, y: -height / 2, width: textWidth + 2 * padding, height };
    const paint = this.getFillPaint(color);
    paint.setAlphaf(BACKING_OPACITY);
    this.canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
  }

  private getColor(color: string): SkColor {
    const parsedColor = this.colorCache.get(color) ?? Skia.Color(color);
    this.colorCache.set(color, parsedColor);
    return parsedColor;
  }
}
