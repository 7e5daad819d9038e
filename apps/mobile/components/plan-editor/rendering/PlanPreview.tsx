import { getPrimitiveBounds, type Primitive } from '@atrio/drawing';
import type { Bounds, PaletteName } from '@atrio/engine';
import { type ReactElement, useMemo } from 'react';
import { Image, PixelRatio, View } from 'react-native';

import { usePlanTypefaces } from './planTypefaces';
import { renderPlanImage } from './renderPlanImage';
import { usePlanPalette } from './usePlanPalette';

interface PlanPreviewProps {
  /** Memoize this array: each new reference renders the image again. */
  primitives: Primitive[];
  width: number;
  height: number;
  /** The area to show. Defaults to the bounds of `primitives`. */
  bounds?: Bounds;
  padding?: number;
  paletteName?: PaletteName;
}

const DEFAULT_PADDING = 4;

/** A static picture of `primitives` on a transparent background. It holds no GPU surface, so lists can show many. */
export function PlanPreview({
  primitives,
  width,
  height,
  bounds,
  padding = DEFAULT_PADDING,
  paletteName = 'standard',
}: PlanPreviewProps): ReactElement {
  const palette = usePlanPalette(paletteName);
  const typefaces = usePlanTypefaces();
  const uri = useMemo(() => {
    const visibleBounds = bounds ?? getPrimitiveBounds(primitives);
    if (!typefaces || !visibleBounds || width <= 0 || height <= 0) return null;
    return renderPlanImage(primitives, {
      bounds: visibleBounds,
      width,
      height,
      padding,
      pixelRatio: PixelRatio.get(),
      palette,
      typefaces,
    });
  }, [primitives, bounds, width, height, padding, palette, typefaces]);

  const size = { width, height };
  return uri ? <Image source={{ uri }} style={size} fadeDuration={0} /> : <View style={size} />;
}
