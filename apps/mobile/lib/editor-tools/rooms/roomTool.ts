import {
  addRoomTemplate,
  type Bounds,
  DEFAULT_WALL_THICKNESS,
  getBounds,
  getBoundsCorners,
  getRoomPresetOutline,
  isRoomType,
  offsetRingEdges,
  type Point,
  type RoomPreset,
  roundToStep,
} from '@atrio/engine';

import type { EditorTool, PointerSnap, ToolContext } from '../editorTool';
import { getSnapStep } from '../grid';
import { createLengthLabel, createOutlinePreview } from '../previewShapes';
import { getPointerGridSize, snapPointer } from '../snapPointer';
import { getCenterLineBounds, getInsideBounds } from './roomBounds';

/** The room under the finger. */
interface RoomDraft {
  /** The center lines of its walls. */
  outline: Point[];
  insideBounds: Bounds;
  cursor?: PointerSnap;
}

/** Stretches `outline` to `bounds`. Its inner corners stay a multiple of `step` from the lower bounds. */
function resizeOutline(outline: Point[], bounds: Bounds, step: number): Point[] {
  const { minX, minY, maxX, maxY } = getBounds(outline);
  const getCoordinate = (ratio: number, min: number, max: number): number =>
    ratio === 1 ? max : min + roundToStep((max - min) * ratio, step);
  return outline.map(([x, y]) => [
    getCoordinate((x - minX) / (maxX - minX), bounds.minX, bounds.maxX),
    getCoordinate((y - minY) / (maxY - minY), bounds.minY, bounds.maxY),
  ]);
}

function createDraft(point: Point, dragStart: Point | null, context: ToolContext<RoomPreset>): RoomDraft {
  const { project, floorId, options: preset } = context;
  const step = getSnapStep(project.unit, context.metersPerPoint);
  const presetOutline = getRoomPresetOutline(project, floorId, preset, point, step);
  if (!dragStart)
    return { outline: presetOutline, insideBounds: getInsideBounds(getBounds(presetOutline), context) };
  const cursor = snapPointer(point, context);
  const draggedBounds = getBounds([snapPointer(dragStart, context).point, cursor.point]);
  const bounds = getCenterLineBounds(draggedBounds, getPointerGridSize(context), context);
  return {
    outline: resizeOutline(presetOutline, bounds, step),
    insideBounds: getInsideBounds(bounds, context),
    cursor,
  };
}

/** A tap places the preset at its usual size. A drag makes the dragged rectangle its inside. */
export const roomTool: EditorTool<RoomDraft | null, RoomPreset> = {
  initialState: null,
  defaultOptions: 'rectangle',

  handleEvent(_state, event, context) {
    if (event.type === 'cancel' || event.type === 'finish') return { state: null };
    if (event.type === 'pointerDown') return { state: createDraft(event.point, null, context) };
    if (event.type === 'pointerMove') return { state: createDraft(event.point, event.downPoint, context) };
    const { outline } = createDraft(event.point, event.isTap ? null : event.downPoint, context);
    const { floorId, options: preset } = context;
    const roomType = isRoomType(preset) ? preset : undefined;
    return {
      state: null,
      command: (project) => addRoomTemplate(project, { floorId, outline, roomType }),
      createdKind: 'room',
    };
  },

  getFeedback(draft, { displayFormat }) {
    if (!draft) return { hint: 'editor:hints.roomStart' };
    const [outerFaces, innerFaces] = [1, -1].map((sign) =>
      offsetRingEdges(draft.outline, () => (sign * DEFAULT_WALL_THICKNESS) / 2),
    );
    const [bottomLeft, , topRight, topLeft] = getBoundsCorners(draft.insideBounds);
    return {
      hint: 'editor:hints.roomRelease',
      preview: {
        primitives: [createOutlinePreview(outerFaces, [innerFaces])],
        labels: [
          createLengthLabel(topLeft, topRight, displayFormat),
          createLengthLabel(bottomLeft, topLeft, displayFormat),
        ],
        snap: draft.cursor,
      },
    };
  },
};
