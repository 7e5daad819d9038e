import type { Bounds, Point, TraceImage } from '@atrio/engine';
import { Canvas, Group, Picture, type SkPicture, type Transforms3d } from '@shopify/react-native-skia';
import { type ReactNode, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { useCanvasGesture } from '@/components/plan-editor/canvas/useCanvasGesture';
import { TraceImageLayer } from '@/components/plan-editor/trace/TraceImageLayer';
import { pictureColors } from '@/constants/theme';
import type { ToolEvent } from '@/lib/editor-tools/editorTool';
import type { Zoom } from '@/lib/editor-tools/touchTarget';
import { type CanvasRect, getPlanTransform, type Viewport } from '@/lib/editor-tools/viewport';
import { createThemedStyles } from '@/lib/theme';
import { runGuarded } from '@/lib/workletGuard';
import { decodeBitmap } from '@/lib/picture-plan/pictureBitmaps';

import { useFramedViewport } from './useFramedViewport';

export interface PictureCanvasProps {
  base64?: string;
  placement?: TraceImage;
  accessibilityLabel?: string;
  /** The canvas zooms to these bounds whenever their values change. */
  framedBounds: Bounds;
  /** Extra space above `framedBounds` for `children`, in points. */
  topInset?: number;
  /** Returns what is painted over the picture at `scale` points for one plan unit. */
  recordOverlays: (scale: number) => SkPicture[];
  /** Returns true if a drag from `point` belongs to `onPointerEvent`. Any other drag pans. */
  isDraggable?: (point: Point, zoom: Zoom) => boolean;
  onPointerEvent?: (event: ToolEvent, zoom: Zoom) => void;
  renderMarkers?: (liveViewport: SharedValue<Viewport>) => ReactNode;
  /** Controls that float over the canvas. */
  children?: ReactNode;
}

function MeasuredCanvas({
  canvasRect,
  ...props
}: PictureCanvasProps & { canvasRect: CanvasRect }): ReactNode {
  const { base64, placement, framedBounds, topInset = 0, recordOverlays, renderMarkers } = props;
  const { t } = useTranslation('picturePlan');
  const { liveViewport, viewport, isAnimating, setViewport } = useFramedViewport(
    framedBounds,
    canvasRect,
    topInset,
  );
  const allowsPan = useSharedValue(false);
  // The gesture must outlast the renders that its own events cause.
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  const onToolEvent = useCallback(
    (event: ToolEvent) => {
      const { isDraggable, onPointerEvent } = propsRef.current;
      const zoom = { metersPerPoint: 1 / liveViewport.get().scale };
      if (event.type === 'pointerDown') allowsPan.set(!isDraggable?.(event.point, zoom));
      onPointerEvent?.(event, zoom);
    },
    [allowsPan, liveViewport],
  );
  const gesture = useCanvasGesture({
    liveViewport,
    allowsPan,
    visibleRect: canvasRect,
    onToolEvent,
    onViewportChange: setViewport,
  });

  const bitmap = useMemo(() => (base64 ? decodeBitmap(base64) : null), [base64]);
  const transform = useDerivedValue(() =>
    runGuarded((): Transforms3d => getPlanTransform(liveViewport.get())),
  );
  const layers = useMemo(
    () => (
      <Group transform={transform}>
        {bitmap && placement && <TraceImageLayer traceImage={placement} image={bitmap} isInverted={false} />}
        {recordOverlays(viewport.scale).map((picture, index) => (
          <Picture key={index} picture={picture} />
        ))}
      </Group>
    ),
    [bitmap, placement, recordOverlays, transform, viewport.scale],
  );

  return (
    <>
      <Canvas style={StyleSheet.absoluteFill}>{layers}</Canvas>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={props.accessibilityLabel ?? t('canvas')}
          aria-busy={isAnimating}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {renderMarkers?.(liveViewport)}
    </>
  );
}

/** A picture with overlays, which two fingers pan and zoom. */
export function PictureCanvas({ children, ...props }: PictureCanvasProps): ReactNode {
  const styles = useStyles();
  const [canvasRect, setCanvasRect] = useState<CanvasRect | null>(null);
  return (
    <View
      style={[styles.container, !props.base64 && styles.blank]}
      onLayout={({ nativeEvent: { layout } }) =>
        setCanvasRect({ x: 0, y: 0, width: layout.width, height: layout.height })
      }
    >
      {canvasRect && <MeasuredCanvas {...props} canvasRect={canvasRect} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.border },
  blank: { backgroundColor: pictureColors.paper },
}));
