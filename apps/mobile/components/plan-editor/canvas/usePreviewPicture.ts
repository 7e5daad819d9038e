import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { createLinePreview } from '@/lib/editor-tools/previewShapes';
import { type CanvasRect, getVisibleBounds, type Viewport } from '@/lib/editor-tools/viewport';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { PlanTypefaces } from '../rendering/planTypefaces';
import { recordPreviewPicture } from './recordPreviewPicture';
import { type ToolFeedbackState, useToolFeedbackStore } from './toolFeedbackStore';

/** Returns the active tool's preview as a picture that updates without a React render. */
export function usePreviewPicture(
  viewport: Viewport,
  visibleRect: CanvasRect,
  typefaces: PlanTypefaces | null,
): SharedValue<SkPicture> {
  const picture = useSharedValue(() =>
    recordPreviewPicture({}, { scale: viewport.scale, typefaces, pointer: null }),
  );
  const editedSegment = useEditorStore((state) => state.lengthEdit?.segment);

  useEffect(() => {
    const editPreview = editedSegment && {
      primitives: [createLinePreview([...editedSegment])],
      vertices: [...editedSegment],
    };
    const visibleBounds = getVisibleBounds(visibleRect, viewport);
    function updatePicture({ feedback, pointerPoint }: ToolFeedbackState): void {
      const pointer = pointerPoint && { point: pointerPoint, visibleBounds };
      picture.set(
        recordPreviewPicture(editPreview ?? feedback.preview ?? {}, {
          scale: viewport.scale,
          typefaces,
          pointer,
        }),
      );
    }
    updatePicture(useToolFeedbackStore.getState());
    return useToolFeedbackStore.subscribe(updatePicture);
  }, [editedSegment, picture, typefaces, viewport, visibleRect]);

  return picture;
}
