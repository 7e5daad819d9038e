import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { frameBounds, getBuildingBounds, getSiteBounds } from '@/lib/editor-tools/planFraming';
import { type CanvasRect, getRectCenter, getVisibleBounds, toPlanPoint } from '@/lib/editor-tools/viewport';
import { useProject, useProjectStore } from '@/lib/hooks';
import { useIsKeyboardVisible } from '@/lib/hooks/useKeyboardHeight';
import { useToastClearance } from '@/lib/hooks/useToastClearance';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { SheetInsets } from '@/lib/layout/sheetPlacement';
import { CONTROL_ROW_HEIGHT, getControlInsets, getOptionsWidth } from '@/lib/layout/toolOptionsLayout';
import type { Size } from '@/lib/layout/windowLayout';
import { useEditorStore } from '@/lib/stores/editorStore';
import { useTheme } from '@/lib/theme';

import { PlanCanvas } from './canvas/PlanCanvas';
import { useAutoFraming } from './canvas/useAutoFraming';
import { useToolSession } from './canvas/useToolSession';
import { useViewport } from './canvas/useViewport';
import { useVisibleRect } from './canvas/useVisibleRect';
import { useHasDesignChoice } from './designs/useHasDesignChoice';
import { EmptyFloorCard } from './floors/EmptyFloorCard';
import { NorthArrow } from './site/NorthArrow';
import { CanvasControls } from './toolbar/CanvasControls';
import { ToolHint } from './toolbar/ToolHint';
import { ToolOptionsBar } from './toolbar/ToolOptionsBar';
import { CanvasChips } from './top-bar/CanvasChips';
import { TraceCanvasControl } from './trace/TraceCanvasControl';
import { TraceImageLayer } from './trace/TraceImageLayer';
import { useNoticeFraming } from './trace/useNoticeFraming';
import { useTraceBitmap } from './trace/useTraceBitmap';
import { useTraceFraming } from './trace/useTraceFraming';
import { useActiveFloor } from './useActiveFloor';
import { useActiveTool } from './useActiveTool';
import { useFloorPlan } from './useFloorPlan';
import { useSelection } from './useSelection';

export interface WorkspaceLayout extends Size {
  /** Changes when a rotation or the split view resizes the canvas. */
  layoutKey: string;
}

interface EditorWorkspaceProps {
  layout: WorkspaceLayout;
  /** The part of the canvas that a sheet, the keyboard or the system covers. */
  coveredInsets: SheetInsets;
  hasSheet: boolean;
  /** The distance from the bottom of the window to the controls. */
  bottomOffset: number;
}

/** In a narrower canvas, a template's notice or the design's chip takes its own row. */
const MIN_SINGLE_ROW_WIDTH = 640;

/** The canvas and the controls that float over it. */
export function EditorWorkspace({
  layout,
  coveredInsets,
  hasSheet,
  bottomOffset,
}: EditorWorkspaceProps): ReactNode {
  const project = useProject();
  const theme = useTheme();
  const isTemplate = useProjectStore((state) => state.isTemplate);
  const { id: floorId, traceImage } = useActiveFloor();
  const traceBitmap = useTraceBitmap(traceImage?.isVisible ? traceImage.imageId : undefined);
  const selection = useSelection();
  const toolId = useEditorStore((state) => state.toolId);
  const { definition, options } = useActiveTool();

  const { width, height, layoutKey } = layout;
  const window = useWindowLayout();
  const { windowClass } = window;
  // Beside a sheet or above a keyboard, the plan needs all the space that remains on a phone.
  const hasChips = !hasSheet || windowClass === 'tablet';
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasSpaceForControls = !isKeyboardVisible || windowClass === 'tablet';
  const hasDesignChoice = useHasDesignChoice();
  const hasSecondRow = (isTemplate || hasDesignChoice) && width - coveredInsets.right < MIN_SINGLE_ROW_WIDTH;
  const chipsHeight = CONTROL_ROW_HEIGHT + (hasSecondRow ? sizes.touchTarget : 0);
  const chipsInset = windowClass === 'short' ? CONTROL_ROW_HEIGHT : chipsHeight;
  const [noticeHeight, setNoticeHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(CONTROL_ROW_HEIGHT);
  const optionsKind = definition.OptionsBar && (definition.optionsKind ?? 'form');
  const hasOptionsOnTop = windowClass === 'short' && optionsKind === 'row';
  const controlInsets = getControlInsets(window, {
    optionsKind,
    controlsHeight,
    hasSheet,
    isKeyboardVisible,
  });
  useToastClearance(bottomOffset + Math.max(controlInsets.bottom, CONTROL_ROW_HEIGHT));
  const canvasRect = useMemo((): CanvasRect => ({ x: 0, y: 0, width, height }), [width, height]);
  const visibleRect = useVisibleRect(canvasRect, {
    top: hasChips ? chipsInset + noticeHeight : 0,
    right: coveredInsets.right + controlInsets.right,
    bottom: coveredInsets.bottom + controlInsets.bottom,
  });

  const viewportController = useViewport(() => frameBounds(getBuildingBounds(project, floorId), visibleRect));
  const { viewport, animateViewport } = viewportController;
  const isCanvasCovered =
    hasSheet || (definition.keepsView ? isKeyboardVisible : definition.OptionsBar !== undefined);
  // A view that followed a dragged picture would appear to undo the drag.
  const subject =
    selection ??
    definition.getFramingSubject?.(options) ??
    (isCanvasCovered && toolId !== 'trace' ? 'building' : null);
  useAutoFraming(
    { floorId, subject, margin: definition.groundMargin ?? 0, layoutKey, canvasRect, visibleRect },
    viewportController,
  );
  useTraceFraming(traceImage, visibleRect, viewportController);
  useNoticeFraming(noticeHeight, canvasRect, visibleRect, viewportController);
  useEffect(() => {
    useEditorStore.getState().setCanvasCenter(toPlanPoint(getRectCenter(canvasRect), viewport));
  }, [canvasRect, viewport]);

  const { primitives, context } = useFloorPlan(floorId, selection, 1 / viewport.scale);
  const toolContext = useMemo(() => ({ ...context, options }), [context, options]);
  const sendToolEvent = useToolSession(definition.tool, toolContext);

  /** Frames the building, or the whole site if the building is framed already. */
  function fitToView(): void {
    const buildingViewport = frameBounds(getBuildingBounds(project, floorId), visibleRect);
    const isFramed =
      buildingViewport.originX === viewport.originX && buildingViewport.originY === viewport.originY;
    animateViewport(isFramed ? frameBounds(getSiteBounds(project, floorId), visibleRect) : buildingViewport);
  }

  return (
    <>
      <PlanCanvas
        floorId={floorId}
        primitives={primitives}
        canvasRect={canvasRect}
        visibleRect={visibleRect}
        viewportController={viewportController}
        onToolEvent={sendToolEvent}
      >
        {traceImage && traceBitmap.image && (
          <TraceImageLayer
            traceImage={traceImage}
            image={traceBitmap.image}
            isInverted={theme.name === 'dark' && project.palette === 'standard'}
          />
        )}
      </PlanCanvas>
      {primitives.length === 0 && !traceImage?.isVisible && (
        <EmptyFloorCard floorId={floorId} coveredInsets={coveredInsets} />
      )}
      <View style={[styles.topControls, { right: coveredInsets.right }]}>
        {hasChips && (
          <CanvasChips
            isTemplate={isTemplate}
            hasSecondRow={hasSecondRow}
            optionsWidth={hasOptionsOnTop ? getOptionsWidth(window, optionsKind) : 0}
          />
        )}
        {hasChips && (
          <TraceCanvasControl
            floorId={floorId}
            hasFailed={traceBitmap.hasFailed}
            onRetry={traceBitmap.reload}
            onNoticeHeightChange={setNoticeHeight}
          />
        )}
        {(project.plots.length > 0 || toolId === 'terrain') && !hasOptionsOnTop && (
          <NorthArrow northAngle={project.northAngle} />
        )}
      </View>
      <View
        style={[styles.bottomControls, styles[hasOptionsOnTop ? 'optionsOnTop' : windowClass], coveredInsets]}
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
      >
        {hasSpaceForControls && (
          <CanvasControls
            visibleBounds={getVisibleBounds(visibleRect, viewport)}
            onFinish={() => sendToolEvent({ type: 'finish' })}
            onFitToView={fitToView}
          >
            {windowClass !== 'short' && <ToolHint isFloating />}
          </CanvasControls>
        )}
        <ToolOptionsBar
          key={toolId}
          maxPaletteHeight={height - coveredInsets.bottom - chipsHeight - spacing.md}
          onLengthInput={sendToolEvent}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topControls: { position: 'absolute', top: spacing.sm, left: 0, pointerEvents: 'box-none' },
  bottomControls: { position: 'absolute', left: 0, pointerEvents: 'box-none' },
  narrow: { flexDirection: 'column' },
  short: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
  tablet: { flexDirection: 'column-reverse' },
  optionsOnTop: { top: spacing.xs, flexDirection: 'column-reverse', justifyContent: 'flex-end' },
});
