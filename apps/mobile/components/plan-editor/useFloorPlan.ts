import { createFloorPlan, type Primitive } from '@atrio/drawing';
import { type Bounds, type ElementRef, expandBounds, getBounds } from '@atrio/engine';
import { useMemo } from 'react';

import type { EditorContext } from '@/lib/editor-tools/editorTool';
import { placeLabels } from '@/lib/editor-tools/labelPlacement';
import { useDisplayFormat, useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { HANDLE_RADII } from './canvas/recordPreviewPicture';
import { findElementEditor } from './features/editorFeatures';
import { useRoomName } from './useElementNames';

const PLAN_FONT_SIZE = 12;

/** Returns the areas that the labels and the rotation handle of `selection` cover. */
function getCoveredBounds({ kind, id }: ElementRef, context: EditorContext): Bounds[] {
  const elementEditor = findElementEditor(kind);
  const labels = elementEditor?.getLabels?.(id, context) ?? [];
  const handles = elementEditor?.getHandles?.(id, context) ?? [];
  return [
    ...placeLabels(labels, context.metersPerPoint).map(({ bounds }) => bounds),
    ...handles
      .filter(({ type }) => type === 'rotation')
      .map(({ position }) =>
        expandBounds(getBounds([position]), HANDLE_RADII.rotation * context.metersPerPoint),
      ),
  ];
}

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
    const primitives = createFloorPlan(project, floorId, {
      displayFormat,
      getRoomName,
      textSize: PLAN_FONT_SIZE * metersPerPoint,
      dimensionMode: 'walls',
      showsRoofPlan,
      reservedBounds: selection ? getCoveredBounds(selection, context) : [],
    });
    const dimensions = primitives.filter((primitive) => primitive.type === 'dimension');
    const roomLabels = primitives
      .filter((primitive) => primitive.type === 'text')
      .filter(({ layer }) => layer === 'rooms');
    return { primitives, context: { ...context, dimensions, roomLabels } };
  }, [displayFormat, floorId, getRoomName, metersPerPoint, project, selection, showsRoofPlan]);
}
