import type { CommandError, ElementRef, Point, Project } from '@atrio/engine';

import type {
  EditorContext,
  EditorTool,
  LengthEdit,
  ToolContext,
  ToolFeedback,
  ToolInput,
} from '@/lib/editor-tools/editorTool';
import { getToolTransition } from '@/lib/editor-tools/toolTransition';

/** 50 screen points for one meter. */
const DEFAULT_METERS_PER_POINT = 0.02;

export function createEditorContext(project: Project, overrides: Partial<EditorContext> = {}): EditorContext {
  return {
    project,
    floorId: project.floors[0].id,
    selection: null,
    displayFormat: { unitSystem: project.unit, language: 'en' },
    metersPerPoint: DEFAULT_METERS_PER_POINT,
    dimensions: [],
    roomLabels: [],
    ...overrides,
  };
}

/** Sends pointer events to a tool and applies its commands, as the editor does. */
export class ToolDriver<State, Options> {
  context: ToolContext<Options>;
  state: State;
  /** Number of commands that changed the project, which equals the number of undo steps. */
  editCount = 0;
  lastError: CommandError | null = null;
  lengthEdit: LengthEdit | undefined;
  selectedElements: ElementRef[] | undefined;
  private downPoint: Point = [0, 0];
  private pointerPoint: Point = [0, 0];

  constructor(
    private readonly tool: EditorTool<State, Options>,
    project: Project,
    overrides: Partial<ToolContext<Options>> = {},
  ) {
    this.state = tool.initialState;
    this.context = { ...createEditorContext(project), options: tool.defaultOptions, ...overrides };
  }

  get project(): Project {
    return this.context.project;
  }

  get selection(): ElementRef | null {
    return this.context.selection;
  }

  get feedback(): ToolFeedback {
    return this.tool.getFeedback(this.state, this.context);
  }

  pressPointer(point: Point): this {
    this.downPoint = point;
    this.pointerPoint = point;
    return this.sendEvent({ type: 'pointerDown', point });
  }

  holdPointer(): this {
    return this.sendEvent({ type: 'longPress', point: this.downPoint });
  }

  movePointer(point: Point): this {
    this.pointerPoint = point;
    return this.sendEvent({ type: 'pointerMove', point, downPoint: this.downPoint });
  }

  releasePointer(): this {
    const { downPoint, pointerPoint: point } = this;
    return this.sendEvent({ type: 'pointerUp', point, downPoint, isTap: point === downPoint });
  }

  tapPoint(point: Point): this {
    return this.pressPointer(point).releasePointer();
  }

  dragPointer(start: Point, end: Point): this {
    return this.pressPointer(start).movePointer(end).releasePointer();
  }

  cancelGesture(): this {
    return this.sendEvent({ type: 'cancel' });
  }

  pressDone(): this {
    return this.sendEvent({ type: 'finish' });
  }

  typeLength(length: number, direction?: Point): this {
    return this.sendEvent({ type: 'length', length, direction });
  }

  private sendEvent(event: ToolInput): this {
    const { state, command, createdKind, floorId, selection, selectedElements, lengthEdit } =
      getToolTransition(this.tool, this.state, event, this.context);
    this.state = state;
    this.lengthEdit = lengthEdit;
    this.selectedElements = selectedElements;
    if (floorId) this.context = { ...this.context, floorId };
    if (selection !== undefined) this.context = { ...this.context, selection };
    const result = command?.(this.project);
    if (!result) return this;
    if (!result.ok) {
      this.lastError = result.error;
      this.state = this.tool.initialState;
      return this;
    }
    if (result.project !== this.project) this.editCount += 1;
    const createdElement =
      createdKind && result.createdId ? { kind: createdKind, id: result.createdId } : null;
    this.context = { ...this.context, project: result.project, selection: createdElement ?? this.selection };
    return this;
  }
}
