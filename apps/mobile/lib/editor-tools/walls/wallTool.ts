import type { Primitive } from '@atrio/drawing';
import {
  addCurvedWall,
  addDivider,
  addWall,
  type Command,
  createArc,
  createWall,
  DEFAULT_SWEEP,
  type ElementKind,
  findWallAt,
  getBounds,
  getBoundsCenter,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getFloorEntities,
  getFloorGeometry,
  getSegmentDistance,
  getUnitVector,
  getVectorAngle,
  getWallDirection,
  getWallLength,
  getWallSegment,
  MIN_WALL_LENGTH,
  offsetPoint,
  type Point,
  roundToStep,
  type Segment,
  subtractVectors,
  TOLERANCE,
  toWallCoordinates,
  type WallInput,
} from '@atrio/engine';

import type {
  EditorContext,
  EditorTextKey,
  EditorTool,
  PointerSnap,
  ToolContext,
  ToolPreview,
  ToolTransition,
} from '../editorTool';
import { findDimensionEdit } from '../lengthEdits';
import { createLengthLabel, createPolarLabel } from '../previewShapes';
import { handleSegmentEvent, NO_SEGMENT, type SegmentState } from '../segmentInput';
import { snapPointer } from '../snapPointer';
import { createCurvePreview } from './curvePreview';
import { createDividerPreview, createWallPreview } from './wallPreview';
import { DEFAULT_WALL_SIZE, type WallMode, type WallToolOptions } from './wallToolOptions';

interface WallToolState extends SegmentState {
  /** The exact length of the next segment of the chain. */
  typedLength: number | null;
}

type WallToolContext = ToolContext<WallToolOptions>;

interface ModeBehavior {
  startHint: EditorTextKey;
  releaseHint: EditorTextKey;
  createPreview: (segment: Segment, context: WallToolContext) => Primitive;
  createCommand: (segment: Segment, context: WallToolContext) => Command;
  /** Selects the new element, so that its handle and sheet can finish its shape. */
  createdKind?: ElementKind;
}

const INITIAL_STATE: WallToolState = { ...NO_SEGMENT, typedLength: null };
const RIGHT_ANGLE_MARK_POINTS = 18;
const TYPED_ANGLE_STEP = 15;

function isTooShort(start: Point, end: Point): boolean {
  return getDistance(start, end) < MIN_WALL_LENGTH - TOLERANCE;
}

/** Returns the square that marks a right angle between a new wall and the wall that it starts on. */
function drawRightAngleMark(
  start: Point,
  end: Point,
  { project, floorId, metersPerPoint }: EditorContext,
): Primitive[] {
  const wall = findWallAt(project, floorId, start, TOLERANCE);
  const direction = getDirection(start, end);
  if (!wall || Math.abs(getDotProduct(getWallDirection(wall), direction)) > TOLERANCE) return [];
  const size = RIGHT_ANGLE_MARK_POINTS * metersPerPoint;
  const isNearWallEnd = toWallCoordinates(wall, start)[0] > getWallLength(wall) / 2;
  const wallPoint = offsetPoint(start, getWallDirection(wall), isNearWallEnd ? -size : size);
  const points = [wallPoint, offsetPoint(wallPoint, direction, size), offsetPoint(start, direction, size)];
  return [{ type: 'polyline', layer: 'annotations', points, lineWeight: 'thin' }];
}

function createWallInput([start, end]: Segment, { floorId, options }: WallToolContext): WallInput {
  const { thickness, height } = options;
  return { floorId, start, end, thickness, ...(height !== null && { height }) };
}

/** Returns the sweep with which a new curve bulges away from the middle of the floor's walls. */
function getOutwardSweep(segment: Segment, { project, floorId }: EditorContext): number {
  const corners = getFloorGeometry(project, floorId).wallRegions.flatMap(({ polygon }) => polygon);
  if (corners.length === 0) return -DEFAULT_SWEEP;
  const centerOffset = subtractVectors(getBoundsCenter(getBounds(corners)), segment[0]);
  return getCrossProduct(getDirection(...segment), centerOffset) > 0 ? DEFAULT_SWEEP : -DEFAULT_SWEEP;
}

const MODE_BEHAVIORS: Record<WallMode, ModeBehavior> = {
  straight: {
    startHint: 'editor:hints.wallStart',
    releaseHint: 'editor:hints.wallRelease',
    createPreview: (segment, context) =>
      createWallPreview(createWall(context.project, createWallInput(segment, context))),
    createCommand: (segment, context) => (project) => addWall(project, createWallInput(segment, context)),
  },
  curved: {
    startHint: 'editor:hints.wallStart',
    releaseHint: 'editor:hints.wallRelease',
    createPreview: (segment, context) =>
      createCurvePreview(
        createWall(context.project, createWallInput(segment, context)),
        createArc(...segment, getOutwardSweep(segment, context)),
      ),
    createCommand: (segment, context) => (project) =>
      addCurvedWall(project, createWallInput(segment, context), getOutwardSweep(segment, context)),
    createdKind: 'wall',
  },
  divider: {
    startHint: 'walls:hints.dividerStart',
    releaseHint: 'walls:hints.dividerRelease',
    createPreview: createDividerPreview,
    createCommand:
      ([start, end], { floorId }) =>
      (project) =>
        addDivider(project, { floorId, start, end }),
  },
};

function getSegmentPreview(start: Point | null, cursor: PointerSnap, context: WallToolContext): ToolPreview {
  const end = cursor.point;
  if (!start || getDistance(start, end) < TOLERANCE) return { snap: cursor };
  const isOblique = getDirection(start, end).every((component) => Math.abs(component) > TOLERANCE);
  const { createPreview } = MODE_BEHAVIORS[context.options.mode];
  return {
    primitives: [createPreview([start, end], context), ...drawRightAngleMark(start, end, context)],
    labels: [(isOblique ? createPolarLabel : createLengthLabel)(start, end, context.displayFormat)],
    snap: cursor,
  };
}

function isOnWallOrDivider(point: Point, { project, floorId }: EditorContext): boolean {
  return (
    findWallAt(project, floorId, point, TOLERANCE) !== undefined ||
    getFloorEntities(project.dividers, floorId).some(
      (divider) => getSegmentDistance(point, ...getWallSegment(divider)) <= TOLERANCE,
    )
  );
}

function addSegment(
  segment: Segment,
  isChain: boolean,
  context: WallToolContext,
): ToolTransition<WallToolState> {
  const [, end] = segment;
  return {
    state: { ...INITIAL_STATE, anchor: isChain && !isOnWallOrDivider(end, context) ? end : null },
    command: MODE_BEHAVIORS[context.options.mode].createCommand(segment, context),
    createdKind: MODE_BEHAVIORS[context.options.mode].createdKind,
  };
}

/** With a typed length, the pointer chooses only the direction from `origin`. */
function snapCorner(
  point: Point,
  origin: Point | undefined,
  typedLength: number | null,
  context: EditorContext,
): PointerSnap {
  if (!origin || typedLength === null) return snapPointer(point, context, { origin });
  const angle = roundToStep(getVectorAngle(subtractVectors(point, origin)), TYPED_ANGLE_STEP);
  return { point: offsetPoint(origin, getUnitVector(angle), typedLength), guides: [], key: `angle:${angle}` };
}

function getHint({ anchor, gesture, typedLength }: WallToolState, mode: WallMode): EditorTextKey {
  const { startHint, releaseHint } = MODE_BEHAVIORS[mode];
  if (gesture?.isDrag)
    return gesture.start && isTooShort(gesture.start, gesture.cursor.point)
      ? 'editor:hints.wallTooShort'
      : releaseHint;
  if (!anchor) return startHint;
  return typedLength === null ? 'editor:hints.wallNext' : 'walls:hints.direction';
}

/** Draws one wall or divider for each drag, or a chain of them tap by tap that ends where it meets another. */
export const wallTool: EditorTool<WallToolState, WallToolOptions> = {
  initialState: INITIAL_STATE,
  defaultOptions: { mode: 'straight', ...DEFAULT_WALL_SIZE },

  handleEvent(previousState, event, context) {
    const { anchor, typedLength } = previousState;
    const isFirstTap = event.type === 'pointerUp' && event.isTap && !anchor;
    const lengthEdit = isFirstTap ? findDimensionEdit(event.point, context) : undefined;
    if (lengthEdit) return { state: INITIAL_STATE, lengthEdit };

    const { state, completedSegment } = handleSegmentEvent(previousState, event, context, (point, origin) =>
      snapCorner(point, origin, typedLength, context),
    );
    return completedSegment && !isTooShort(...completedSegment)
      ? addSegment(completedSegment, anchor !== null, context)
      : { state: { ...state, typedLength: state.anchor ? typedLength : null } };
  },

  handleLengthInput(state, { length, direction }, context) {
    const { anchor } = state;
    if (!anchor) return { state };
    if (!direction) return { state: { ...state, typedLength: length } };
    return addSegment([anchor, offsetPoint(anchor, direction, length)], true, context);
  },

  getFeedback(state, context) {
    const { anchor, gesture, typedLength } = state;
    return {
      hint: getHint(state, context.options.mode),
      canFinish: anchor !== null,
      typedLength,
      preview: gesture
        ? getSegmentPreview(gesture.start, gesture.cursor, context)
        : { vertices: anchor ? [anchor] : [] },
    };
  },
};
