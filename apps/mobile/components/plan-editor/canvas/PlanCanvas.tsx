import { createMonochromePalette, drawWalls, type Primitive } from '@atrio/drawing';
import { findFloorBelow, findVisibleTraceImage, formatLength } from '@atrio/engine';
import { Canvas, Group, Picture, type SkPicture, type Transforms3d } from '@shopify/react-native-skia';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { ToolEvent } from '@/lib/editor-tools/editorTool';
import { GRID_LEVELS } from '@/lib/editor-tools/grid';
import { type CanvasRect, getPlanTransform, getRectCenter, toPlanPoint } from '@/lib/editor-tools/viewport';
import { useDisplayFormat, useProject } from '@/lib/hooks';
import { runGuarded } from '@/lib/workletGuard';

import type { PaintOptions } from '../rendering/planPainter';
import { usePlanTypefaces } from '../rendering/planTypefaces';
import { recordPlanPicture } from '../rendering/recordPlanPicture';
import { usePlanPalette } from '../rendering/usePlanPalette';
import { GridLines } from './GridLines';
import { useToolFeedbackStore } from './toolFeedbackStore';
import { useCanvasGesture } from './useCanvasGesture';
import { useDrawnPrimitives } from './useDrawnPrimitives';
import { usePreviewOverlay } from './usePreviewOverlay';
import type { ViewportController } from './useViewport';

interface PlanCanvasProps {
  floorId: string;
  primitives: Primitive[];
  canvasRect: CanvasRect;
  /** The part of the canvas that no control covers. */
  visibleRect: CanvasRect;
  viewportController: ViewportController;
  onToolEvent: (event: ToolEvent) => void;
  /** Skia nodes in plan coordinates, drawn between the grid and the plan. */
  children: ReactNode;
}

const NO_PRIMITIVES: Primitive[] = [];

function isFlooring({ type, layer }: Primitive): boolean {
  return type === 'polygon' && layer === 'rooms';
}

function isLabel({ type }: Primitive): boolean {
  return type === 'text' || type === 'dimension';
}

function usePlanPicture(primitives: Primitive[], { palette, scale, typefaces }: PaintOptions): SkPicture {
  return useMemo(
    () => recordPlanPicture({ palette, scale, typefaces }, (painter) => painter.paintPrimitives(primitives)),
    [palette, primitives, scale, typefaces],
  );
}

export function PlanCanvas({
  floorId,
  primitives,
  canvasRect,
  visibleRect,
  viewportController,
  onToolEvent,
  children,
}: PlanCanvasProps): ReactNode {
  const { t } = useTranslation('editor');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const typefaces = usePlanTypefaces();
  const { liveViewport, viewport, isAnimating, setViewport } = viewportController;
  const { scale } = viewport;
  const palette = usePlanPalette(project.palette);

  const allowsPan = useSharedValue(false);
  useEffect(
    () => useToolFeedbackStore.subscribe(({ feedback }) => allowsPan.set(feedback.allowsPan ?? false)),
    [allowsPan],
  );
  const gesture = useCanvasGesture({
    liveViewport,
    allowsPan,
    visibleRect,
    onToolEvent,
    onViewportChange: setViewport,
  });

  const floorBelow = findFloorBelow(project, floorId);
  const floorBelowPalette = useMemo(() => createMonochromePalette(palette, palette.floorBelow), [palette]);
  const floorBelowPicture = usePlanPicture(floorBelow ? drawWalls(project, floorBelow.id) : NO_PRIMITIVES, {
    palette: floorBelowPalette,
    scale,
    typefaces: null,
  });
  const isTracing = findVisibleTraceImage(project, floorId) !== undefined;
  const drawnPrimitives = useDrawnPrimitives(primitives, canvasRect, viewportController);
  const labels = useMemo(() => drawnPrimitives.filter(isLabel), [drawnPrimitives]);
  const symbols = useMemo(
    // Flooring would cover the part of the picture that is still to be traced.
    () => drawnPrimitives.filter((primitive) => !isLabel(primitive) && !(isTracing && isFlooring(primitive))),
    [drawnPrimitives, isTracing],
  );
  const symbolPicture = usePlanPicture(symbols, { palette, scale, typefaces });
  const labelPicture = usePlanPicture(labels, { palette, scale, typefaces });
  const preview = usePreviewOverlay(labels, viewportController, visibleRect, typefaces);
  const planTransform = useDerivedValue(() =>
    runGuarded((): Transforms3d => getPlanTransform(liveViewport.get())),
  );

  const [centerX, centerY] = toPlanPoint(getRectCenter(canvasRect), viewport);
  const description = t('canvas.description', {
    width: formatLength(canvasRect.width / scale, displayFormat),
    x: formatLength(centerX, displayFormat),
    y: formatLength(centerY, displayFormat),
  });
  const gridProps = {
    levels: GRID_LEVELS[project.unit],
    canvasExtent: Math.max(canvasRect.width, canvasRect.height),
    liveViewport,
  };

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}>
      <Canvas style={styles.canvas}>
        <GridLines {...gridProps} lineKind="minor" color={palette.minorGrid} />
        <GridLines {...gridProps} lineKind="major" color={palette.majorGrid} />
        <Group transform={planTransform}>
          {children}
          <Picture picture={symbolPicture} />
          <Picture picture={floorBelowPicture} />
          <Group clip={preview.coveredTextPath} invertClip>
            <Picture picture={labelPicture} />
          </Group>
          <Picture picture={preview.picture} />
        </Group>
      </Canvas>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={description}
          aria-busy={isAnimating}
          testID="plan-canvas"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
