import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { createLinePreview } from '@/lib/editor-tools/previewShapes';
import { type CanvasRect, getVisibleBounds } from '@/lib/editor-tools/viewport';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { PlanTypefaces } from '../rendering/planTypefaces';
import { recordPreviewPicture } from './recordPreviewPicture';
import { type ToolFeedbackState, useToolFeedbackStore } from './toolFeedbackStore';
import type { ViewportController } from './useViewport';

/** Returns the active tool's preview as a picture that updates without a React render. */
export function usePreviewPicture(
  { viewport: { scale }, liveViewport }: ViewportController,
  visibleRect: CanvasRect,
  typefaces: PlanTypefaces | null,
): SharedValue<SkPicture> {
  const picture = useSharedValue(() => recordPreviewPicture({}, { scale, typefaces, view: null }));
  const editedSegment = useEditorStore((state) => state.lengthEdit?.segment);

  useEffect(() => {
    const editPreview = editedSegment && {
      primitives: [createLinePreview([...editedSegment])],
      vertices: [...editedSegment],
    };
    function updatePicture({ feedback, pointerPoint }: ToolFeedbackState): void {
      const view = { pointerPoint, visibleBounds: getVisibleBounds(visibleRect, liveViewport.get()) };
      picture.set(recordPreviewPicture(editPreview ?? feedback.preview ?? {}, { scale, typefaces, view }));
    }
    updatePicture(useToolFeedbackStore.getState());
    return useToolFeedbackStore.subscribe(updatePicture);
  }, [editedSegment, liveViewport, picture, scale, typefaces, visibleRect]);

  return picture;
}
