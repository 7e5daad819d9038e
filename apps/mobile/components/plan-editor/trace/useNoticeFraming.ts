import { useEffect, useEffectEvent } from 'react';

import { spacing } from '@/constants/theme';
import { getBuildingBounds, isOnCanvas } from '@/lib/editor-tools/planFraming';
import { type CanvasRect, insetRect, revealBounds } from '@/lib/editor-tools/viewport';
import { useProject } from '@/lib/hooks';

import type { ViewportController } from '../canvas/useViewport';
import { useActiveFloor } from '../useActiveFloor';

/** Moves the building and its picture out from under a notice that appears, unless the user has zoomed in. */
export function useNoticeFraming(
  noticeHeight: number,
  canvasRect: CanvasRect,
  visibleRect: CanvasRect,
  { viewport, animateViewport }: ViewportController,
): void {
  const project = useProject();
  const floorId = useActiveFloor().id;
  const revealBuilding = useEffectEvent(() => {
    const bounds = getBuildingBounds(project, floorId);
    if (isOnCanvas(bounds, canvasRect, viewport))
      animateViewport(revealBounds(bounds, insetRect(visibleRect, spacing.xl), viewport));
  });
  useEffect(() => {
    if (noticeHeight > 0) revealBuilding();
  }, [noticeHeight]);
}
