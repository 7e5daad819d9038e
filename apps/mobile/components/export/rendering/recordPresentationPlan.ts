import { getAppearance } from '@atrio/catalog';
import { getTextColor, type PolygonPrimitive, type PresentationPlan, type Primitive } from '@atrio/drawing';
import { createTaskScheduler, expandBounds, findEntity, toRadians } from '@atrio/engine';
import {
  BlurStyle,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPicture,
  TileMode,
} from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';

import type { PlanPainter } from '@/components/plan-editor/rendering/planPainter';
import { pictureColors } from '@/constants/theme';
import type { ExportSource } from '@/lib/export/sheetInput';
import { decodeBitmap } from '@/lib/picture-plan/pictureBitmaps';

import { POINTS_PER_MILLIMETER, recordPage, toCanvasRect } from './pagePictures';

interface FloorTexture {
  image: SkImage;
  /** The width of `image` in meters. */
  tileSize: number;
}

/** Lengths are in meters. */
interface Shadow {
  offset: number;
  blur: number;
  opacity: number;
}

const WALL_SHADOW: Shadow = { offset: 0.04, blur: 0.1, opacity: 0.5 };
const FURNITURE_SHADOW: Shadow = { offset: 0.025, blur: 0.035, opacity: 0.35 };
/** The paper shows through a texture, which keeps lines legible on a dark floor. */
const TEXTURE_OPACITY = 0.72;
/** Lengths are in millimeters of the page. */
const LABEL_CARD = { padding: 0.45, radius: 1, opacity: 0.86 };

function getFloorMaterialId(primitive: Primitive): string | undefined {
  const isFloor = primitive.type === 'polygon' && primitive.layer === 'rooms';
  return isFloor && typeof primitive.fill === 'object' ? primitive.fill.materialId : undefined;
}

function getShadow({ layer, fill, lineWeight }: PolygonPrimitive): Shadow | null {
  if (!fill) return null;
  if (layer === 'walls') return WALL_SHADOW;
  // Rugs and the things on a table have hairlines.
  return layer === 'objects' && lineWeight === 'thin' ? FURNITURE_SHADOW : null;
}

async function loadTexture({ loaders }: ExportSource, materialId: string): Promise<FloorTexture | null> {
  const { id, texture } = getAppearance(materialId);
  const file = texture && (await loaders.loadTextureImage(id));
  const image = file && decodeBitmap(fromByteArray(new Uint8Array(file)));
  return texture && image && { image, tileSize: texture.tileSize };
}

function paintFloor(
  painter: PlanPainter,
  polygon: PolygonPrimitive,
  { image, tileSize }: FloorTexture,
  angle: number,
  pointsPerMeter: number,
): void {
  const factor = (tileSize * pointsPerMeter) / image.width();
  const matrix = Skia.Matrix().rotate(-toRadians(angle)).scale(factor, factor);
  const shader = image.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    // Linear filtering doubles the time of a large image, and the mipmap already smooths the texture.
    FilterMode.Nearest,
    MipmapMode.Nearest,
    matrix,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setAlphaf(TEXTURE_OPACITY);
  const path = painter.createPath(polygon);
  painter.canvas.drawPath(path, painter.getFillPaint(pictureColors.paper));
  painter.canvas.drawPath(path, paint);
  for (const resource of [path, paint, shader]) resource.dispose();
}

function paintShadow(
  painter: PlanPainter,
  polygon: PolygonPrimitive,
  { offset, blur, opacity }: Shadow,
  pointsPerMeter: number,
): void {
  const { canvas } = painter;
  const filter = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur * pointsPerMeter, true);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(pictureColors.edge));
  paint.setAlphaf(opacity);
  paint.setMaskFilter(filter);
  const path = painter.createPath(polygon);
  canvas.save();
  canvas.translate(offset * pointsPerMeter, offset * pointsPerMeter);
  canvas.drawPath(path, paint);
  canvas.restore();
  // On a phone, a mask filter has no `dispose`, although its type declares one.
  for (const resource of [path, paint]) resource.dispose();
}

function paintTexts(painter: PlanPainter, { primitives, labelBounds, palette }: PresentationPlan): void {
  const radius = LABEL_CARD.radius * POINTS_PER_MILLIMETER;
  for (const bounds of labelBounds) {
    const paint = painter.getFillPaint(pictureColors.paper);
    paint.setAlphaf(LABEL_CARD.opacity);
    const rect = toCanvasRect(painter, expandBounds(bounds, LABEL_CARD.padding));
    painter.canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
  }
  for (const primitive of primitives)
    if (primitive.type === 'text') painter.paintText(primitive, getTextColor(primitive, palette));
}

/** Records `plan`. In color, its floors have their textures, and its walls and furniture cast shadows. */
export async function recordPresentationPlan(
  source: ExportSource,
  plan: PresentationPlan,
  signal?: AbortSignal,
): Promise<SkPicture> {
  const completeStep = createTaskScheduler({ signal });
  const hasColor = plan.style === 'color';
  const pointsPerMeter = plan.millimetersPerMeter * POINTS_PER_MILLIMETER;
  const materialIds = new Set(
    hasColor ? plan.primitives.flatMap((primitive) => getFloorMaterialId(primitive) ?? []) : [],
  );
  const textures = new Map<string | undefined, FloorTexture | null>();

  function paintPolygon(painter: PlanPainter, polygon: PolygonPrimitive): void {
    const texture = textures.get(getFloorMaterialId(polygon));
    if (texture) {
      const room = findEntity(source.project, 'rooms', polygon.elementId ?? '');
      return paintFloor(painter, polygon, texture, room?.floorAngle ?? 0, pointsPerMeter);
    }
    const shadow = hasColor && getShadow(polygon);
    if (shadow) paintShadow(painter, polygon, shadow, pointsPerMeter);
    painter.paintPrimitives([polygon]);
  }

  try {
    for (const materialId of materialIds) {
      textures.set(materialId, await loadTexture(source, materialId));
      await completeStep(textures.size / materialIds.size);
    }
    return await recordPage(plan.palette, (painter) => {
      for (const primitive of plan.primitives) {
        if (primitive.type === 'polygon') paintPolygon(painter, primitive);
        else if (primitive.type !== 'text') painter.paintPrimitives([primitive]);
      }
      paintTexts(painter, plan);
    });
  } finally {
    textures.forEach((texture) => texture?.image.dispose());
  }
}
