import {
  addVectors,
  createTranslation,
  type ElementRef,
  getBounds,
  getBoundsCorners,
  getElementOutline,
  getFloorElements,
  getPolygonDistance,
  type Point,
  snapToGrid,
  subtractVectors,
  transformElements,
} from '@atrio/engine';

import type { EditorTool, ToolContext, ToolPreview, ToolTransition } from '../editorTool';
import { getSnapStep } from '../grid';
import { createLengthLabel, createLinePreview, createOutlinePreview } from '../previewShapes';
import { getTouchRadius } from '../touchTarget';
import { getEnclosedElements, getExistingElements } from './elementGroups';
import { getTapCandidates } from './elementPicking';

export interface MultiSelectOptions {
  /** May include elements of other floors, and elements that an undo has removed. */
  elements: ElementRef[];
  isSheetOpen?: boolean;
}

type Context = ToolContext<MultiSelectOptions>;

interface Drag {
  mode: 'move' | 'box';
  start: Point;
  end: Point;
  /** The outlines of the selection at `pointerDown`. */
  outlines: Point[][];
}

function getOutlines({ project, floorId, options }: Context): Point[][] {
  const selectedIds = new Set(options.elements.map(({ id }) => id));
  return getFloorElements(project, floorId)
    .filter(({ id }) => selectedIds.has(id))
    .map((element) => getElementOutline(project, element));
}

function getMoveOffset({ start, end }: Drag, { project, metersPerPoint }: Context): Point {
  return snapToGrid(subtractVectors(end, start), getSnapStep(project.unit, metersPerPoint));
}

function toggleElementAt(point: Point, elements: ElementRef[], context: Context): ElementRef[] {
  const [tappedElement] = getTapCandidates(point, context);
  if (!tappedElement) return elements;
  const { kind, id } = tappedElement;
  const otherElements = elements.filter((element) => element.id !== id);
  return otherElements.length < elements.length ? otherElements : [...elements, { kind, id }];
}

function finishGesture(drag: Drag, isTap: boolean, context: Context): ToolTransition<null> {
  const elements = getExistingElements(context.project, context.options.elements);
  if (isTap) return { state: null, selectedElements: toggleElementAt(drag.start, elements, context) };
  if (drag.mode === 'move') {
    const translation = createTranslation(getMoveOffset(drag, context));
    return { state: null, command: (project) => transformElements(project, elements, translation) };
  }
  const selectedIds = new Set(elements.map(({ id }) => id));
  const enclosedElements = getEnclosedElements(
    context.project,
    context.floorId,
    getBounds([drag.start, drag.end]),
  );
  return {
    state: null,
    selectedElements: [...elements, ...enclosedElements.filter(({ id }) => !selectedIds.has(id))],
  };
}

function getDragPreview(drag: Drag, context: Context): ToolPreview {
  const { mode, start, end, outlines } = drag;
  const offset: Point = mode === 'move' ? getMoveOffset(drag, context) : [0, 0];
  const primitives = outlines.map((outline) =>
    createOutlinePreview(outline.map((point) => addVectors(point, offset))),
  );
  if (start === end) return { primitives };
  if (mode === 'move')
    return {
      primitives,
      labels: [createLengthLabel(start, addVectors(start, offset), context.displayFormat)],
    };
  const corners = getBoundsCorners(getBounds([start, end]));
  return { primitives: [...primitives, createLinePreview([...corners, corners[0]])] };
}

/** A tap adds or removes an element. A drag moves the selection if it starts on it, and otherwise selects by box. */
export const multiSelectTool: EditorTool<Drag | null, MultiSelectOptions> = {
  initialState: null,
  defaultOptions: { elements: [] },

  handleEvent(drag, event, context) {
    if (event.type === 'finish') return { state: null, activatesSelect: true };
    if (event.type === 'pointerDown') {
      const { point } = event;
      const outlines = getOutlines(context);
      const isOnSelection = outlines.some(
        (outline) => getPolygonDistance(point, outline) <= getTouchRadius(context),
      );
      return { state: { mode: isOnSelection ? 'move' : 'box', start: point, end: point, outlines } };
    }
    if (event.type === 'cancel' || !drag) return { state: null };
    const state = { ...drag, end: event.point };
    return event.type === 'pointerMove' ? { state } : finishGesture(state, event.isTap, context);
  },

  getFeedback(drag, context) {
    return {
      hint: 'editor:hints.multiSelect',
      preview: drag
        ? getDragPreview(drag, context)
        : { primitives: getOutlines(context).map((outline) => createOutlinePreview(outline)) },
      canFinish: true,
    };
  },
};
