import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { frameBounds, getBuildingBounds, getSiteBounds } from '@/lib/editor-tools/planFraming';
import { type CanvasRect, getRectCenter, toPlanPoint } from '@/lib/editor-tools/viewport';
import { useProject, useProjectStore } from '@/lib/hooks';
import { useIsKeyboardVisible, useKeyboardHeight } from '@/lib/hooks/useKeyboardHeight';
import { useToastClearance } from '@/lib/hooks/useToastClearance';
import { useEditorStore } from '@/lib/stores/editorStore';

import { PlanCanvas } from './canvas/PlanCanvas';
import { useAutoFraming } from './canvas/useAutoFraming';
import { useToolSession } from './canvas/useToolSession';
import { useViewport } from './canvas/useViewport';
import { EmptyFloorCard } from './floors/EmptyFloorCard';
import { CanvasControls } from './toolbar/CanvasControls';
import { ToolOptionsBar } from './toolbar/ToolOptionsBar';
import { CanvasChips } from './top-bar/CanvasChips';
import { TraceCanvasControl } from './trace/TraceCanvasControl';
import { TraceImageLayer } from './trace/TraceImageLayer';
import { useTraceBitmap } from './trace/useTraceBitmap';
import { useTraceFraming } from './trace/useTraceFraming';
import { useActiveFloor } from './useActiveFloor';
import { useActiveTool } from './useActiveTool';
import { useFloorPlan } from './useFloorPlan';
import { useSelection } from './useSelection';

interface EditorWorkspaceProps {
  width: number;
  height: number;
  /** Height of the tool bar below the workspace, which a sheet or the keyboard covers first. */
  toolbarHeight: number;
}

const CONTROL_ROW_HEIGHT = sizes.touchTarget + spacing.sm;
const MIN_VISIBLE_HEIGHT = 3 * sizes.touchTarget;

/** The canvas and the controls that float over it. */
export function EditorWorkspace({ width, height, toolbarHeight }: EditorWorkspaceProps): ReactNode {
  const project = useProject();
  const isTemplate = useProjectStore((state) => state.isTemplate);
  const { id: floorId, traceImage } = useActiveFloor();
  const traceBitmap = useTraceBitmap(traceImage?.isVisible ? traceImage.imageId : undefined);
  const selection = useSelection();
  const { definition, options } = useActiveTool();

  const sheetHeight = useEditorStore((state) => state.sheetHeight);
  const coveredHeight = Math.max(sheetHeight, useKeyboardHeight(), toolbarHeight) - toolbarHeight;
  // Above a keyboard, the plan needs all the height that remains.
  const hasSpaceForControls = !useIsKeyboardVisible();
  const [controlsHeight, setControlsHeight] = useState(CONTROL_ROW_HEIGHT);
  useToastClearance(toolbarHeight + controlsHeight);
  const chipsHeight = CONTROL_ROW_HEIGHT + (isTemplate ? sizes.touchTarget : 0);
  const visibleTop = sheetHeight > 0 ? 0 : chipsHeight;
  const visibleHeight = Math.max(height - visibleTop - coveredHeight - controlsHeight, MIN_VISIBLE_HEIGHT);
  const canvasRect = useMemo((): CanvasRect => ({ x: 0, y: 0, width, height }), [width, height]);
  const visibleRect = useMemo(
    (): CanvasRect => ({ x: 0, y: visibleTop, width, height: visibleHeight }),
    [visibleHeight, visibleTop, width],
  );

  const viewportController = useViewport(() => frameBounds(getBuildingBounds(project, floorId), visibleRect));
  const { viewport, animateViewport } = viewportController;
  const isCanvasCovered = sheetHeight > 0 || definition.OptionsBar !== undefined;
  // A view that followed a dragged picture would appear to undo the drag.
  const isAdjustingPicture = useEditorStore((state) => state.toolId === 'trace');
  const subject = selection ?? (isCanvasCovered && !isAdjustingPicture ? 'building' : null);
  useAutoFraming(
    { floorId, subject, margin: definition.groundMargin ?? 0, canvasRect, visibleRect },
    viewportController,
  );
  useTraceFraming(traceImage, visibleRect, viewportController);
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
          <TraceImageLayer traceImage={traceImage} image={traceBitmap.image} />
        )}
      </PlanCanvas>
      {primitives.length === 0 && !traceImage?.isVisible && <EmptyFloorCard floorId={floorId} />}
      {sheetHeight === 0 && (
        <View style={styles.topControls}>
          <CanvasChips isTemplate={isTemplate} />
          {traceImage && (
            <TraceCanvasControl
              traceImage={traceImage}
              hasFailed={traceBitmap.hasFailed}
              onRetry={traceBitmap.reload}
            />
          )}
        </View>
      )}
      <View
        style={[styles.bottomControls, { bottom: coveredHeight }]}
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
      >
        {hasSpaceForControls && (
          <CanvasControls onFinish={() => sendToolEvent({ type: 'finish' })} onFitToView={fitToView} />
        )}
        <ToolOptionsBar />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topControls: { position: 'absolute', top: spacing.sm, left: 0, right: 0, pointerEvents: 'box-none' },
  bottomControls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
