import { createFloorPlan, type Primitive } from '@atrio/drawing';
import type { ElementRef } from '@atrio/engine';
import { useMemo } from 'react';

import type { EditorContext } from '@/lib/editor-tools/editorTool';
import { placeLabels } from '@/lib/editor-tools/labelPlacement';
import { useDisplayFormat, useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { findElementEditor } from './features/editorFeatures';
import { useRoomName } from './useElementNames';

const PLAN_FONT_SIZE = 12;

/** Returns the plan of a floor with its labels laid out for the zoom, and the context that tools see it in. */
export function useFloorPlan(
  floorId: string,
  selection: ElementRef | null,
  metersPerPoint: number,
): { primitives: Primitive[]; context: EditorContext } {
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const getRoomName = useRoomName();
  const showsRoofPlan = useEditorStore((state) => state.toolId === 'roof') || selection?.kind === 'roof';

  return useMemo(() => {
    const context: EditorContext = {
      project,
      floorId,
      selection,
      displayFormat,
      metersPerPoint,
      dimensions: [],
      roomLabels: [],
    };
    const selectionLabels =
      selection && findElementEditor(selection.kind)?.getLabels?.(selection.id, context);
    const primitives = createFloorPlan(project, floorId, {
      displayFormat,
      getRoomName,
      textSize: PLAN_FONT_SIZE * metersPerPoint,
      dimensionMode: 'walls',
      showsRoofPlan,
      reservedBounds: placeLabels(selectionLabels ?? [], metersPerPoint).map(({ bounds }) => bounds),
    });
    const dimensions = primitives.filter((primitive) => primitive.type === 'dimension');
    const roomLabels = primitives
      .filter((primitive) => primitive.type === 'text')
      .filter(({ layer }) => layer === 'rooms');
    return { primitives, context: { ...context, dimensions, roomLabels } };
  }, [displayFormat, floorId, getRoomName, metersPerPoint, project, selection, showsRoofPlan]);
}
