import { type ElementRef, findVisibleTraceImage } from '@atrio/engine';
import { useMemo } from 'react';

import { createEditorPlan, type EditorPlan } from '@/lib/editor-tools/editorPlan';
import { useDisplayFormat, useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { ELEMENT_EDITORS } from './elementEditors';
import { useTracingGuides } from './trace/useTracingGuides';
import { useRoomName } from './useElementNames';

/** Returns the plan of a floor at the current zoom, with its labels clear of the selection's labels and handles. */
export function useFloorPlan(
  floorId: string,
  selection: ElementRef | null,
  metersPerPoint: number,
): EditorPlan {
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const getRoomName = useRoomName();
  const tracingGuides = useTracingGuides(findVisibleTraceImage(project, floorId));
  const showsRoofPlan = useEditorStore((state) => state.toolId === 'roof') || selection?.kind === 'roof';
  const showsChanges = useEditorStore((state) => state.showsChanges);
  const isSelectActive = useEditorStore((state) => state.toolId === 'select');
  const manipulator = isSelectActive && selection ? ELEMENT_EDITORS[selection.kind].manipulator : undefined;

  return useMemo(
    () =>
      createEditorPlan(
        { project, floorId, selection, displayFormat, metersPerPoint, tracingGuides },
        { getRoomName, showsRoofPlan, showsChanges, manipulator },
      ),
    [
      displayFormat,
      floorId,
      getRoomName,
      manipulator,
      metersPerPoint,
      project,
      selection,
      showsChanges,
      showsRoofPlan,
      tracingGuides,
    ],
  );
}
