import type { DimensionPrimitive, Primitive, TextPrimitive } from '@atrio/drawing';
import type {
  Command,
  DisplayFormat,
  ElementKind,
  ElementRef,
  Point,
  Project,
  Segment,
  TraceImage,
} from '@atrio/engine';
import type { TracingGuides } from '@atrio/importers';
import type { ParseKeys } from 'i18next';

export const EDITOR_NAMESPACES = [
  'editor',
  'structures',
  'site',
  'plot',
  'objects',
  'kitchen',
  'importer',
  'walls',
  'wallShapes',
] as const;

/** A translation key with its namespace, such as `editor:hints.wallStart`. */
export type EditorTextKey = ParseKeys<typeof EDITOR_NAMESPACES>;

export interface EditorContext {
  project: Project;
  floorId: string;
  selection: ElementRef | null;
  displayFormat: DisplayFormat;
  /** Plan distance that one screen point covers at the current zoom. */
  metersPerPoint: number;
  /** The dimensions that the plan displays. */
  dimensions: DimensionPrimitive[];
  /** The lines of the room names and areas that the plan displays. */
  roomLabels: TextPrimitive[];
  /** The walls and texts of the floor's visible picture in plan coordinates, once it is analyzed. */
  tracingGuides?: TracingGuides;
}

export interface ToolContext<Options = null> extends EditorContext {
  options: Options;
}

/** Points are in plan coordinates. */
export type ToolEvent =
  | { type: 'pointerDown'; point: Point }
  /** Sent only after the pointer has moved too far for a tap. */
  | { type: 'pointerMove'; point: Point; downPoint: Point }
  | { type: 'pointerUp'; point: Point; downPoint: Point; isTap: boolean }
  /** A second finger or the system interrupted the gesture. The tool restores its state from before `pointerDown`. */
  | { type: 'cancel' }
  /** The user pressed Done. */
  | { type: 'finish' };

/** A length from the tool's options bar, with the unit vector of the arrow that the user pressed, if any. */
export interface LengthInput {
  type: 'length';
  length: number;
  direction?: Point;
}

/** The finger has stayed at the point of its `pointerDown`, and is still down. */
interface LongPressInput {
  type: 'longPress';
  point: Point;
}

export type ToolInput = ToolEvent | LengthInput | LongPressInput;

export interface PointerSnap {
  point: Point;
  guides: Segment[];
  /** Identifies the snap target; `null` for the grid. A new key triggers one haptic tick. */
  key: string | null;
}

/** A displayed length that the user can replace by typing. */
export interface LengthEdit {
  title: EditorTextKey;
  /** The ends of the measured length. */
  segment: Segment;
  createCommand: (length: number) => Command;
  /** Present while the length is locked. */
  releaseLock?: Command;
  /** The lengths of a room, which Next steps through. `position` starts at 1. */
  sequence?: {
    position: number;
    totalCount: number;
    findNextEdit: (project: Project) => LengthEdit | undefined;
  };
}

/** A measurement in a pill beside `position`. */
export interface PreviewLabel {
  text: string;
  position: Point;
  /** Unit vector from `position` towards the pill. Defaults to +y. */
  direction?: Point;
  lengthEdit?: LengthEdit;
}

export interface HandleMarker {
  type: 'vertex' | 'midpoint' | 'rotation' | 'size' | 'bay' | 'bend';
  position: Point;
}

/** Temporary graphics over the plan, drawn in the accent color. */
export interface ToolPreview {
  primitives?: Primitive[];
  vertices?: Point[];
  handles?: HandleMarker[];
  labels?: PreviewLabel[];
  snap?: PointerSnap | null;
  /** The preview does not follow the finger, so its labels stay where they are when they are touched. */
  isStatic?: boolean;
  /** Draws the preview in the danger color. */
  isInvalid?: boolean;
  /** Replaces the placement of the floor's picture. */
  traceImage?: TraceImage;
}

export interface ToolFeedback {
  hint: EditorTextKey | null;
  preview?: ToolPreview;
  /** Shows the Done button, which sends `finish`. */
  canFinish?: boolean;
  /** Lets the finger that is down pan the canvas. The tool receives `cancel` when the pan starts. */
  allowsPan?: boolean;
  /** The length of a `LengthInput` that waits for its direction. */
  typedLength?: number | null;
  /** Present while the tool's options bar asks for a length. */
  createLengthCommand?: (length: number) => Command;
}

export interface ToolTransition<State> {
  state: State;
  /** Applied as one undo step. A rejection is shown in a toast. */
  command?: Command;
  /** Selects the element that `command` creates and activates the Select tool. */
  createdKind?: ElementKind;
  /** Displays this floor, for an element that is not on the active one. */
  floorId?: string;
  /** Replaces the selection; `null` clears it. */
  selection?: ElementRef | null;
  /** Activates the tool for several elements with these. */
  selectedElements?: ElementRef[];
  /** Activates the Select tool, with `selection` if there is one. */
  activatesSelect?: boolean;
  /** Asks the user to type a length. */
  lengthEdit?: LengthEdit;
}

/** A pure state machine. Activating the tool or changing the floor resets it to `initialState`. */
export interface EditorTool<State, Options = null> {
  initialState: State;
  defaultOptions: Options;
  handleEvent(state: State, event: ToolEvent, context: ToolContext<Options>): ToolTransition<State>;
  handleLengthInput?(state: State, input: LengthInput, context: ToolContext<Options>): ToolTransition<State>;
  handleLongPress?(state: State, point: Point, context: ToolContext<Options>): ToolTransition<State>;
  /** Runs after every event, so it must not apply commands or iterate over the whole floor. */
  getFeedback(state: State, context: ToolContext<Options>): ToolFeedback;
}
