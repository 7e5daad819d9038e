import {
  addVectors,
  type ElementKind,
  type ElementRef,
  findMinimum,
  getBounds,
  getBoundsCenter,
  getDistance,
  getElementOutline,
  getPolygonDistance,
  type Point,
  subtractVectors,
} from '@atrio/engine';

import type { EditorContext, EditorTool, ToolPreview, ToolTransition } from '../editorTool';
import type { DragResult, ElementHandle, ElementManipulator } from '../elementHandle';
import { findDimensionEdit, findLabelEdit, findLockRelease } from '../lengthEdits';
import { createOutlinePreview } from '../previewShapes';
import { getTouchRadius } from '../touchTarget';
import { chooseTapCandidate, findDraggedElement, getTapCandidates } from './elementPicking';
import { getTranslationResult } from './translation';

/** Computes a drag's result from the pointer's offset since `pointerDown`. */
type DragFunction = (offset: Point) => DragResult;

interface SelectState {
  /** `null` while no finger is down, `pan` on empty space. */
  drag: DragFunction | 'pan' | null;
  result: DragResult | null;
  /** The first candidate of the previous gesture, if that was a tap. */
  previousCandidate: ElementRef | null;
  /** The elements that lifting the finger selects after a long press. A drag discards them. */
  heldElements?: ElementRef[];
}

type ManipulatorLookup = (kind: ElementKind) => ElementManipulator | undefined;

const IDLE_STATE: SelectState = { drag: null, result: null, previousCandidate: null };

/** Selects elements by tap, and moves them or their handles by drag. */
export function createSelectTool(findManipulator: ManipulatorLookup): EditorTool<SelectState> {
  function getHandles(element: ElementRef, context: EditorContext): ElementHandle[] {
    return findManipulator(element.kind)?.getHandles?.(element.id, context) ?? [];
  }

  function getSelectionPreview(context: EditorContext): ToolPreview {
    const { project, selection } = context;
    if (!selection) return {};
    const manipulator = findManipulator(selection.kind);
    return {
      primitives: manipulator?.getHighlight?.(selection.id, context) ?? [
        createOutlinePreview(getElementOutline(project, selection)),
      ],
      handles: getHandles(selection, context),
      labels: manipulator?.getLabels?.(selection.id, context),
      isStatic: true,
    };
  }

  function findHandle(point: Point, context: EditorContext): ElementHandle | undefined {
    const { project, selection } = context;
    if (!selection) return undefined;
    // The center of a small element stays draggable even though its handles are within reach.
    const outline = getElementOutline(project, selection);
    const center = getBoundsCenter(getBounds(outline));
    const centerDistance = Math.max(getDistance(point, center), getPolygonDistance(point, outline));
    return findMinimum(
      getHandles(selection, context),
      (handle) => getDistance(handle.position, point),
      Math.min(getTouchRadius(context), centerDistance),
    );
  }

  function startDrag(point: Point, context: EditorContext): DragFunction | 'pan' {
    const handle = findHandle(point, context);
    if (handle) return (offset) => handle.getDragResult(addVectors(handle.position, offset));
    const element = findDraggedElement(point, context);
    if (!element) return 'pan';
    const manipulator = findManipulator(element.kind);
    return (offset) =>
      manipulator?.getMoveResult?.(element.id, offset, context) ??
      getTranslationResult(element, offset, context);
  }

  function handleTap(state: SelectState, point: Point, context: EditorContext): ToolTransition<SelectState> {
    if (state.heldElements) return { state: IDLE_STATE, selectedElements: state.heldElements };
    const { labels = [] } = getSelectionPreview(context);
    const command = findLockRelease(labels, point, context);
    if (command) return { state: IDLE_STATE, command };
    const lengthEdit = findLabelEdit(labels, point, context) ?? findDimensionEdit(point, context);
    if (lengthEdit) return { state: IDLE_STATE, lengthEdit };
    const candidates = getTapCandidates(point, context);
    return {
      state: { ...IDLE_STATE, previousCandidate: candidates[0] ?? null },
      selection: chooseTapCandidate(candidates, context.selection, state.previousCandidate),
    };
  }

  return {
    initialState: IDLE_STATE,
    defaultOptions: null,

    handleEvent(state, event, context) {
      const { drag } = state;
      if (event.type === 'cancel' || event.type === 'finish') return { state: IDLE_STATE };
      if (event.type === 'pointerDown')
        return { state: { ...state, drag: startDrag(event.point, context), result: null } };
      if (event.type === 'pointerUp' && event.isTap) return handleTap(state, event.point, context);
      const result = typeof drag === 'function' ? drag(subtractVectors(event.point, event.downPoint)) : null;
      return event.type === 'pointerMove'
        ? { state: { ...IDLE_STATE, drag, result } }
        : { state: IDLE_STATE, command: result?.command };
    },

    handleLongPress(state, point, context) {
      const heldElements = getTapCandidates(point, context)
        .slice(0, 1)
        .map(({ kind, id }) => ({ kind, id }));
      return { state: { ...state, heldElements } };
    },

    getFeedback({ drag, result, heldElements }, context) {
      if (heldElements) {
        const primitives = heldElements.map((element) =>
          createOutlinePreview(getElementOutline(context.project, element)),
        );
        return {
          hint: 'editor:hints.multiSelectRelease',
          preview: { primitives },
          allowsPan: drag === 'pan',
        };
      }
      if (result) return { hint: 'editor:hints.moveRelease', preview: result.preview };
      return {
        hint: context.selection || context.project.walls.length === 0 ? null : 'editor:hints.select',
        preview: getSelectionPreview(context),
        allowsPan: drag === 'pan',
      };
    },
  };
}
