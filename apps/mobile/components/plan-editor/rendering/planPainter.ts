import {
  ALIGNMENT_RATIOS,
  type ArcPrimitive,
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
import { type Layer, type Point, sumBy } from '@atrio/engine';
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
const DASH_INTERVALS = [5, 4];
const CAP_HEIGHT_EMS = 0.73;
/** A halo keeps a label legible over furniture. */
const HALO_WIDTH = 3.5;
const HALO_OPACITY = 0.85;
const MISSING_GLYPH_ID = 0;

/** `drawText` has no font fallback, so an emoji in a room's name would be drawn as a box. */
function omitMissingGlyphs(text: string, font: SkFont): string {
  const glyphIds = font.getGlyphIDs(text);
  return [...text]
    .filter((_, index) => glyphIds[index] !== MISSING_GLYPH_ID)
    .join('')
    .trim();
}

/** Paints primitives on a Skia canvas whose units are screen points, with the plan origin at (0, 0). */
export class PlanPainter {
  private readonly pathBuilder = Skia.PathBuilder.Make();
  private readonly fillPaint = Skia.Paint();
  private readonly strokePaint = Skia.Paint();
  private readonly dashEffect = Skia.PathEffect.MakeDash(DASH_INTERVALS);
  private readonly colorCache = new Map<string, SkColor>();
  /** Style of the lines in `pathBuilder`. Consecutive lines of one style share a draw call. */
  private pendingStroke: Stroke | null = null;

  constructor(
    readonly canvas: SkCanvas,
    readonly options: PaintOptions,
  ) {
    this.strokePaint.setStyle(PaintStyle.Stroke);
    this.strokePaint.setStrokeJoin(StrokeJoin.Round);
    this.strokePaint.setStrokeCap(StrokeCap.Butt);
  }

  paintPrimitives(primitives: Primitive[]): void {
    for (const primitive of primitives) this.paintPrimitive(primitive);
    this.flushLines();
  }

  toCanvasPoint([x, y]: Point): Point {
    return [x * this.options.scale, -y * this.options.scale];
  }

  /** Returns a shared paint, which is valid until the next call. */
  getFillPaint(color: string): SkPaint {
    this.fillPaint.setColor(this.getColor(color));
    return this.fillPaint;
  }

  paintText(
    { text, position, size, rotation, alignment, emphasis }: TextPrimitive,
    color: string,
    haloColor?: string,
  ): void {
    const typeface = this.options.typefaces?.[emphasis === 'strong' ? 'strong' : 'regular'];
    if (!typeface) return;
    const fontSize = size * this.options.scale;
    const font = Skia.Font(typeface, fontSize);
    font.setLinearMetrics(true);
    const label = omitMissingGlyphs(text, font);
    const width = sumBy(font.getGlyphWidths(font.getGlyphIDs(label)), (advance) => advance);
    this.canvas.save();
    this.canvas.translate(...this.toCanvasPoint(position));
    this.canvas.rotate(-rotation, 0, 0);
    const baseline = (fontSize * CAP_HEIGHT_EMS) / 2;
    const left = -width * ALIGNMENT_RATIOS[alignment];
    if (haloColor) this.canvas.drawText(label, left, baseline, this.getHaloPaint(haloColor), font);
    this.canvas.drawText(label, left, baseline, this.getFillPaint(color), font);
    this.canvas.restore();
    font.dispose();
  }

  dispose(): void {
    for (const resource of [this.pathBuilder, this.fillPaint, this.strokePaint, this.dashEffect])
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
        this.flushLines();
        return this.paintText(
          primitive,
          getTextColor(primitive, this.options.palette),
          this.options.palette.background,
        );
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
    const { points, holes = [], layer, lineWeight, isDashed } = polygon;
    this.flushLines();
    for (const ring of [points, ...holes]) {
      this.appendPoints(ring);
      this.pathBuilder.close();
    }
    this.pathBuilder.setFillType(FillType.EvenOdd);
    const path = this.pathBuilder.detach();
    const fillColor = getFillColor(polygon, this.options.palette);
    if (fillColor) this.canvas.drawPath(path, this.getFillPaint(fillColor));
    if (lineWeight) this.strokePath(path, { layer, lineWeight, isDashed });
    path.dispose();
  }

  private strokePath(path: SkPath, { layer, lineWeight, isDashed }: Stroke): void {
    this.strokePaint.setColor(this.getColor(this.options.palette.layerColors[layer]));
    this.strokePaint.setStrokeWidth(STROKE_WIDTHS[lineWeight]);
    this.strokePaint.setPathEffect(isDashed ? this.dashEffect : null);
    this.canvas.drawPath(path, this.strokePaint);
  }

  private getHaloPaint(color: string): SkPaint {
    this.strokePaint.setColor(this.getColor(color));
    this.strokePaint.setAlphaf(HALO_OPACITY);
    this.strokePaint.setStrokeWidth(HALO_WIDTH);
    this.strokePaint.setPathEffect(null);
    return this.strokePaint;
  }

  private getColor(color: string): SkColor {
    const parsedColor = this.colorCache.get(color) ?? Skia.Color(color);
    this.colorCache.set(color, parsedColor);
    return parsedColor;
  }
}
