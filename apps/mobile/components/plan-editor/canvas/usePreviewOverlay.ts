import { getLabelBounds, type Primitive, type TextPrimitive } from '@atrio/drawing';
import { Skia, type SkPath, type SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import type { ToolPreview } from '@/lib/editor-tools/editorTool';
import { placeLabels } from '@/lib/editor-tools/labelPlacement';
import { findCoveredTexts, getCoveredBounds } from '@/lib/editor-tools/previewCoverage';
import { createLinePreview } from '@/lib/editor-tools/previewShapes';
import { type CanvasRect, getVisibleBounds } from '@/lib/editor-tools/viewport';
import { useEditorStore } from '@/lib/stores/editorStore';
import { useTheme } from '@/lib/theme';

import type { PlanTypefaces } from '../rendering/planTypefaces';
import { recordPreviewPicture } from './recordPreviewPicture';
import { type ToolFeedbackState, useToolFeedbackStore } from './toolFeedbackStore';
import type { ViewportController } from './useViewport';

interface PreviewOverlay {
  picture: SharedValue<SkPicture>;
  /** The outlines of the plan's texts that `picture` would cover. The canvas clips them away. */
  coveredTextPath: SharedValue<SkPath>;
}

function createTextPath(texts: TextPrimitive[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const { minX, minY, maxX, maxY } of texts.map(getLabelBounds))
    builder.addRect({ x: minX, y: minY, width: maxX - minX, height: maxY - minY });
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Returns the active tool's preview over `planLabels`, in values that update without a React render. */
export function usePreviewOverlay(
  planLabels: Primitive[],
  { viewport: { scale }, liveViewport }: ViewportController,
  visibleRect: CanvasRect,
  typefaces: PlanTypefaces | null,
): PreviewOverlay {
  const theme = useTheme();
  const picture = useSharedValue(() => recordPreviewPicture({}, [], theme, { scale, typefaces }));
  const coveredTextPath = useSharedValue(() => createTextPath([]));
  const editedSegment = useEditorStore((state) => state.lengthEdit?.segment);

  useEffect(() => {
    const editPreview: ToolPreview | undefined = editedSegment && {
      primitives: [createLinePreview([...editedSegment])],
      vertices: [...editedSegment],
    };
    let previousTexts: TextPrimitive[] | null = null;

    function updateOverlay({ feedback, pointerPoint }: ToolFeedbackState): void {
      const preview = editPreview ?? feedback.preview ?? {};
      const placedLabels = placeLabels(preview.labels ?? [], 1 / scale, {
        pointerPoint: preview.isStatic ? null : pointerPoint,
        visibleBounds: getVisibleBounds(visibleRect, liveViewport.get()),
      });
      picture.set(recordPreviewPicture(preview, placedLabels, theme, { scale, typefaces }));
      const texts = findCoveredTexts(planLabels, getCoveredBounds(preview, placedLabels, 1 / scale));
      if (!shallow(texts, previousTexts)) coveredTextPath.set(createTextPath(texts));
      previousTexts = texts;
    }

    updateOverlay(useToolFeedbackStore.getState());
    return useToolFeedbackStore.subscribe(updateOverlay);
  }, [
    coveredTextPath,
    editedSegment,
    liveViewport,
    picture,
    planLabels,
    scale,
    theme,
    typefaces,
    visibleRect,
  ]);

  return { picture, coveredTextPath };
}
