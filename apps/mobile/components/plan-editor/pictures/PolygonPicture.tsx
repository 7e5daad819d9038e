import { getBounds, type Point } from '@atrio/engine';
import { FillType, PaintStyle, type SkCanvas, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';

import { pictureColors } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

import { renderImage } from '../rendering/renderImage';

export interface ColoredPolygon {
  outline: Point[];
  holes?: Point[][];
  color: string;
}

interface PolygonPictureProps {
  /** Identifies the picture, which is rendered once for each run of the app. */
  pictureKey: string;
  /** Returns the polygons from back to front, with y up. */
  createPolygons: () => ColoredPolygon[];
}

const FRAME = { width: 84, height: 70, padding: 6 };
const EDGE_WIDTH = 0.5;
const EDGE_OPACITY = 0.4;

const urisByKey = new Map<string, string>();

function paintPolygons(canvas: SkCanvas, polygons: ColoredPolygon[], scale: number): void {
  const fillPaint = Skia.Paint();
  const edgePaint = Skia.Paint();
  edgePaint.setStyle(PaintStyle.Stroke);
  edgePaint.setStrokeWidth(EDGE_WIDTH);
  edgePaint.setColor(Skia.Color(pictureColors.edge));
  edgePaint.setAlphaf(EDGE_OPACITY);
  for (const { outline, holes = [], color } of polygons) {
    const builder = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd);
    for (const ring of [outline, ...holes]) {
      builder.addPoly(
        ring.map(([x, y]) => ({ x: x * scale, y: -y * scale })),
        true,
      );
    }
    const path = builder.detach();
    fillPaint.setColor(Skia.Color(color));
    canvas.drawPath(path, fillPaint);
    canvas.drawPath(path, edgePaint);
  }
}

function getPictureUri({ pictureKey, createPolygons }: PolygonPictureProps): string {
  const cachedUri = urisByKey.get(pictureKey);
  if (cachedUri) return cachedUri;
  const polygons = createPolygons();
  const bounds = getBounds(polygons.flatMap(({ outline }) => outline));
  const uri = renderImage({ ...FRAME, bounds, pixelRatio: PixelRatio.get() }, (canvas, scale) =>
    paintPolygons(canvas, polygons, scale),
  );
  urisByKey.set(pictureKey, uri);
  return uri;
}

/** An illustration that fills its parent, such as a `PictureTile`. */
export function PolygonPicture(props: PolygonPictureProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Image
      source={{ uri: getPictureUri(props) }}
      resizeMode="contain"
      fadeDuration={0}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.objectBackground }]}
    />
  );
}
