import { useMemo } from 'react';

import { sizes } from '@/constants/theme';
import type { CanvasRect } from '@/lib/editor-tools/viewport';

const MIN_VISIBLE_SIZE = 3 * sizes.touchTarget;

/** Returns the part of `canvasRect` inside the insets. It keeps its identity while its values do. */
export function useVisibleRect(
  canvasRect: CanvasRect,
  { top, right, bottom }: { top: number; right: number; bottom: number },
): CanvasRect {
  const width = Math.max(canvasRect.width - right, MIN_VISIBLE_SIZE);
  const height = Math.max(canvasRect.height - top - bottom, MIN_VISIBLE_SIZE);
  return useMemo(() => ({ x: 0, y: top, width, height }), [top, width, height]);
}
