import {
  addRoomTemplate,
  type Bounds,
  DEFAULT_WALL_THICKNESS,
  getAttachedOutline,
  getBounds,
  getBoundsCorners,
  getPolygonEdges,
  getRoomPresetOutline,
  isOutdoorType,
  isRoomType,
  offsetRingEdges,
  type Point,
  rejectCommand,
  type RoomPreset,
  roundToStep,
  type Segment,
} from '@atrio/engine';

import type { EditorTool, PointerSnap, ToolContext } from '../editorTool';
import { getSnapStep } from '../grid';
import { createLengthLabel, createOutlinePreview } from '../previewShapes';
import { getPointerGridSize, snapPointer } from '../snapPointer';
import { getCenterLineBounds, getInsideBounds } from './roomBounds';

/** The room under the finger. */
interface RoomDraft {
  /** The center lines of its walls, or the edges of a porch or balcony. */
  outline: Point[];
  /** The two sides that show their lengths. */
  labeledEdges: Segment[];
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

function getLabeledEdges(centerLineBounds: Bounds, context: ToolContext<RoomPreset>): Segment[] {
  const [bottomLeft, , topRight, topLeft] = getBoundsCorners(getInsideBounds(centerLineBounds, context));
  return [
    [topLeft, topRight],
    [bottomLeft, topLeft],
  ];
}

function isAttachedPreset(preset: RoomPreset): preset is 'porch' | 'balcony' {
  return isRoomType(preset) && isOutdoorType(preset);
}

/** Returns null for a porch or balcony that is near no facade. */
function createDraft(
  point: Point,
  dragStart: Point | null,
  context: ToolContext<RoomPreset>,
): RoomDraft | null {
  const { project, floorId, options: preset } = context;
  const step = getSnapStep(project.unit, context.metersPerPoint);
  if (isAttachedPreset(preset)) {
    const points = dragStart ? [dragStart, point] : [point];
    const outline = getAttachedOutline(project, { floorId, roomType: preset, points, gridSize: step });
    return outline && { outline, labeledEdges: getPolygonEdges(outline).slice(0, 2) };
  }
  const presetOutline = getRoomPresetOutline(project, floorId, preset, point, step);
  if (!dragStart)
    return { outline: presetOutline, labeledEdges: getLabeledEdges(getBounds(presetOutline), context) };
  const cursor = snapPointer(point, context);
  const draggedBounds = getBounds([snapPointer(dragStart, context).point, cursor.point]);
  const bounds = getCenterLineBounds(draggedBounds, getPointerGridSize(context), context);
  return {
    outline: resizeOutline(presetOutline, bounds, step),
    labeledEdges: getLabeledEdges(bounds, context),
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
    const draft = createDraft(event.point, event.isTap ? null : event.downPoint, context);
    if (!draft) return { state: null, command: () => rejectCommand('noFacade') };
    const { outline } = draft;
    const { floorId, options: preset } = context;
    const roomType = isRoomType(preset) ? preset : undefined;
    return {
      state: null,
      command: (project) => addRoomTemplate(project, { floorId, outline, roomType }),
      createdKind: 'room',
    };
  },

  getFeedback(draft, { displayFormat, options: preset }) {
    const isAttached = isAttachedPreset(preset);
    if (!draft) return { hint: isAttached ? 'editor:hints.attachedRoomStart' : 'editor:hints.roomStart' };
    const [outerFaces, innerFaces] = [1, -1].map((sign) =>
      offsetRingEdges(draft.outline, () => (sign * DEFAULT_WALL_THICKNESS) / 2),
    );
    return {
      hint: 'editor:hints.roomRelease',
      preview: {
        primitives: [
          isAttached ? createOutlinePreview(draft.outline) : createOutlinePreview(outerFaces, [innerFaces]),
        ],
        labels: draft.labeledEdges.map((edge) => createLengthLabel(...edge, displayFormat)),
        snap: draft.cursor,
      },
    };
  },
};
