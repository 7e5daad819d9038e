import { createMonochromePalette, type Palette, PALETTES } from '@atrio/drawing';
import { getBoundsCenter, offsetPoint, type Point } from '@atrio/engine';
import { Skia, type SkPicture } from '@shopify/react-native-skia';

import type { Theme } from '@/constants/theme';
import type { ToolPreview } from '@/lib/editor-tools/editorTool';
import {
  getPillPoint,
  LABEL_FONT_SIZE,
  LABEL_LOCK_WIDTH,
  type PlacedLabel,
} from '@/lib/editor-tools/labelPlacement';
import { HANDLE_RADII, VERTEX_RADIUS } from '@/lib/editor-tools/previewCoverage';

import type { PaintOptions, PlanPainter } from '../rendering/planPainter';
import { recordPlanPicture } from '../rendering/recordPlanPicture';

// Sizes are in screen points.
const HANDLE_BORDER_WIDTH = 2.5;
const CURSOR_HALO_RADIUS = 24;
const ROTATION_ICON_RADIUS = 6;
const ROTATION_ARROW_SIZE = 3.5;
/** SVG path data around the center of a handle. */
const SHAPE_ICON_PATHS = {
  bay: 'M-8.5 2H-5V-5H5V2H8.5V4H3V-3H-3V4H-8.5Z',
  bend: 'M-8 3.5A8 8 0 0 1 8 3.5H6A6 6 0 0 0 -6 3.5Z',
};
const LOCK_INSET = 14;
const LOCK_BODY = { width: 10, height: 7, top: -1.5, cornerRadius: 1.5 };
const LOCK_SHACKLE = { centerY: -2.6, outerRadius: 3.6, innerRadius: 2.2 };

/** The palette's `background` fills the inside of handles and the text of labels. */
function createPreviewPalette({ isInvalid }: ToolPreview, { colors, previewColors }: Theme): Palette {
  const { stroke, fill } = previewColors[isInvalid ? 'invalid' : 'valid'];
  return { ...createMonochromePalette(PALETTES.standard, stroke), mask: fill, background: colors.textOnFill };
}

function getStrokeColor(painter: PlanPainter): string {
  return painter.options.palette.layerColors.annotations;
}

function paintDisc(painter: PlanPainter, position: Point, radius: number, color: string): void {
  painter.canvas.drawCircle(...painter.toCanvasPoint(position), radius, painter.getFillPaint(color));
}

function paintRing(painter: PlanPainter, position: Point, radius: number): void {
  paintDisc(painter, position, radius, getStrokeColor(painter));
  paintDisc(painter, position, radius - HANDLE_BORDER_WIDTH, painter.options.palette.background);
}

/** Paints a disc with the shape of the wall that dragging it makes. */
function paintShapeHandle(painter: PlanPainter, position: Point, type: keyof typeof SHAPE_ICON_PATHS): void {
  const { canvas } = painter;
  const icon = Skia.Path.MakeFromSVGString(SHAPE_ICON_PATHS[type]);
  paintDisc(painter, position, HANDLE_RADII[type], getStrokeColor(painter));
  canvas.save();
  canvas.translate(...painter.toCanvasPoint(position));
  if (icon) canvas.drawPath(icon, painter.getFillPaint(painter.options.palette.background));
  canvas.restore();
}

/** Paints a circular arrow on a disc. */
function paintRotationHandle(painter: PlanPainter, position: Point): void {
  const color = getStrokeColor(painter);
  const [x, y] = painter.toCanvasPoint(position);
  paintDisc(painter, position, HANDLE_RADII.rotation, color);
  paintDisc(painter, position, ROTATION_ICON_RADIUS + 1, painter.options.palette.background);
  paintDisc(painter, position, ROTATION_ICON_RADIUS - 1, color);
  const gap = { x, y, width: ROTATION_ICON_RADIUS + ROTATION_ARROW_SIZE, height: ROTATION_ARROW_SIZE };
  painter.canvas.drawRect(gap, painter.getFillPaint(color));
  const tipX = x + ROTATION_ICON_RADIUS;
  const arrowHead = Skia.PathBuilder.Make()
    .moveTo(tipX - ROTATION_ARROW_SIZE, y - ROTATION_ARROW_SIZE / 2)
    .lineTo(tipX + ROTATION_ARROW_SIZE, y - ROTATION_ARROW_SIZE / 2)
    .lineTo(tipX, y + ROTATION_ARROW_SIZE / 2)
    .detach();
  painter.canvas.drawPath(arrowHead, painter.getFillPaint(painter.options.palette.background));
}

/** Paints a padlock on a pill: a ring for the shackle, whose lower half the body covers. */
function paintLock(painter: PlanPainter, position: Point): void {
  const { background } = painter.options.palette;
  const [x, y] = painter.toCanvasPoint(position);
  const { width, height, top, cornerRadius } = LOCK_BODY;
  const shackleY = y + LOCK_SHACKLE.centerY;
  painter.canvas.drawCircle(x, shackleY, LOCK_SHACKLE.outerRadius, painter.getFillPaint(background));
  painter.canvas.drawCircle(
    x,
    shackleY,
    LOCK_SHACKLE.innerRadius,
    painter.getFillPaint(getStrokeColor(painter)),
  );
  painter.canvas.drawRRect(
    { rect: { x: x - width / 2, y: y + top, width, height }, rx: cornerRadius, ry: cornerRadius },
    painter.getFillPaint(background),
  );
}

function paintLabel(painter: PlanPainter, placedLabel: PlacedLabel): void {
  const { label, bounds, isVertical } = placedLabel;
  const { scale } = painter.options;
  const isLocked = label.lengthEdit?.releaseLock !== undefined;
  const textShift = isLocked ? LABEL_LOCK_WIDTH / 2 / scale : 0;
  const [left, top] = painter.toCanvasPoint([bounds.minX, bounds.maxY]);
  const [right, bottom] = painter.toCanvasPoint([bounds.maxX, bounds.minY]);
  const cornerRadius = Math.min(right - left, bottom - top) / 2;
  const rect = { x: left, y: top, width: right - left, height: bottom - top };
  painter.canvas.drawRRect(
    { rect, rx: cornerRadius, ry: cornerRadius },
    painter.getFillPaint(getStrokeColor(painter)),
  );
  if (isLocked) paintLock(painter, getPillPoint(placedLabel, LOCK_INSET / scale));
  painter.paintText(
    {
      type: 'text',
      layer: 'annotations',
      text: label.text,
      position: offsetPoint(getBoundsCenter(bounds), isVertical ? [0, 1] : [1, 0], textShift),
      size: LABEL_FONT_SIZE / scale,
      rotation: isVertical ? 90 : 0,
      alignment: 'center',
      emphasis: 'strong',
    },
    painter.options.palette.background,
  );
}

export function recordPreviewPicture(
  preview: ToolPreview,
  placedLabels: PlacedLabel[],
  theme: Theme,
  options: Omit<PaintOptions, 'palette'>,
): SkPicture {
  const { primitives = [], vertices = [], handles = [], snap } = preview;
  const palette = createPreviewPalette(preview, theme);

  return recordPlanPicture({ ...options, palette }, (painter) => {
    painter.paintPrimitives(
      (snap?.guides ?? []).map((guide) => ({
        type: 'polyline',
        layer: 'annotations',
        points: [...guide],
        lineWeight: 'thin',
        isDashed: true,
      })),
    );
    painter.paintPrimitives(primitives);
    for (const vertex of vertices) paintRing(painter, vertex, VERTEX_RADIUS);
    for (const { type, position } of handles) {
      if (type === 'rotation') paintRotationHandle(painter, position);
      else if (type === 'bay' || type === 'bend') paintShapeHandle(painter, position, type);
      else paintRing(painter, position, HANDLE_RADII[type]);
    }
    if (snap) {
      paintDisc(painter, snap.point, CURSOR_HALO_RADIUS, palette.mask);
      paintRing(painter, snap.point, HANDLE_RADII.vertex);
    }
    for (const placedLabel of placedLabels) paintLabel(painter, placedLabel);
  });
}
