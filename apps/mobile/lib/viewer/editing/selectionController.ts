import {
  type Command,
  type CommandResult,
  findEntity,
  isDeepEqual,
  type PlacedObject,
  type Point,
} from '@atrio/engine';
import { type ProjectScene, projectSegment } from '@atrio/scene';
import { createStore } from 'zustand';

import { type DragSettings, type ObjectMove, startObjectDrag } from './objectDrag';
import { getWallDistances } from './wallDistances';

/** A distance of the selected object, between the view points `start` at the object and `end`. */
export interface DistanceMark {
  start: Point;
  end: Point;
  length: number;
}

/** Drags and measures the selected object of a scene. The project changes only when a drag is finished. */
export class SelectionController {
  readonly markStore = createStore<{ marks: DistanceMark[] }>(() => ({ marks: [] }));
  /** Null unless a finger holds the object. */
  private getMove: ReturnType<typeof startObjectDrag> = null;
  /** After the drag, it stays on display until the scene has the edited project. */
  private move: ObjectMove | null = null;

  constructor(
    private readonly getScene: () => ProjectScene | null,
    private readonly getSelectedId: () => string | null,
    private readonly invalidateScreen: () => void,
  ) {}

  isDragging(): boolean {
    return this.getMove !== null;
  }

  /** Does nothing unless `downPoint` is on the selected object. */
  startDrag(downPoint: Point, settings: DragSettings): void {
    const scene = this.getScene();
    const object = this.findSelectedObject();
    this.getMove = scene && object ? startObjectDrag(scene, object, downPoint, settings) : null;
  }

  /** Returns true if the object has snapped to a new target. */
  continueDrag(viewPoint: Point): boolean {
    const move = this.getMove?.(viewPoint);
    if (!move || isDeepEqual(move.objects[0], this.move?.objects[0])) return false;
    const hasNewSnap = move.snapKey !== null && move.snapKey !== this.move?.snapKey;
    this.displayMove(move);
    return hasNewSnap;
  }

  /** Applies the drag as one command. The object returns if `runCommand` leaves it where it was. */
  finishDrag(runCommand: (command: Command) => CommandResult): void {
    const object = this.findSelectedObject();
    if (!this.getMove || !object) return;
    this.getMove = null;
    const hasMoved = this.move !== null && !isDeepEqual(this.move.objects[0], object);
    const result = this.move && hasMoved ? runCommand(this.move.command) : null;
    if (!result?.ok || isDeepEqual(findEntity(result.project, 'objects', object.id), object))
      this.cancelDrag();
  }

  cancelDrag(): void {
    this.getMove = null;
    if (this.move) this.displayMove(null);
  }

  /** Projects the distances of the selected object with the camera of the last frame. */
  updateMarks(): void {
    const scene = this.getScene();
    const object = this.move?.objects[0] ?? this.findSelectedObject();
    const marks =
      scene && object
        ? getWallDistances(scene.contents.project, object).flatMap(({ start, end, length }) => {
            const segment = projectSegment(scene.camera, start, end);
            return segment ? [{ start: segment[0], end: segment[1], length }] : [];
          })
        : [];
    if (!isDeepEqual(marks, this.markStore.getState().marks)) this.markStore.setState({ marks });
  }

  private findSelectedObject(): PlacedObject | undefined {
    const scene = this.getScene();
    const selectedId = this.getSelectedId();
    return scene && selectedId !== null
      ? findEntity(scene.contents.project, 'objects', selectedId)
      : undefined;
  }

  private displayMove(move: ObjectMove | null): void {
    this.move = move;
    this.getScene()?.previewObjects(move?.objects ?? []);
    this.invalidateScreen();
  }
}
