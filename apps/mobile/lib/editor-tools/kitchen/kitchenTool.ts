import {
  addKitchenRun,
  type Command,
  findWallTrack,
  fitKitchenToWall,
  getFloorEntities,
  getTrackDistance,
  kitchenRunSchema,
  type Point,
  snapTrackDistance,
  traceKitchenPath,
  type WallTrack,
} from '@atrio/engine';

import type { EditorContext, EditorTool, ToolTransition } from '../editorTool';
import { getSnapStep } from '../grid';
import { createKitchenPreview } from './kitchenPreview';

/** `origin` and `target` are the distances along `track` at which the finger went down and is now. */
interface KitchenDrag {
  track: WallTrack;
  origin: number;
  target: number;
}

function getDraggedPath({ track, origin, target }: KitchenDrag, context: EditorContext): Point[] {
  const step = getSnapStep(context.displayFormat.unitSystem, context.metersPerPoint);
  return traceKitchenPath(
    track,
    snapTrackDistance(track, origin, step),
    snapTrackDistance(track, target, step),
  );
}

function moveDrag(drag: KitchenDrag, point: Point): KitchenDrag {
  return { ...drag, target: getTrackDistance(drag.track, point, drag.target) };
}

function createRun(command: Command): ToolTransition<null> {
  return { state: null, command, createdKind: 'kitchenRun' };
}

/** A drag lays a run along the walls that the finger passes, and a tap fills one wall. */
export const kitchenTool: EditorTool<KitchenDrag | null> = {
  initialState: null,
  defaultOptions: null,

  handleEvent(drag, event, context) {
    if (event.type === 'pointerDown') {
      const track = findWallTrack(context.project, context.floorId, event.point);
      if (!track) return { state: null };
      const origin = getTrackDistance(track, event.point);
      return { state: { track, origin, target: origin } };
    }
    if (drag && event.type === 'pointerMove') return { state: moveDrag(drag, event.point) };
    if (event.type !== 'pointerUp') return { state: null };
    if (event.isTap) return createRun((project) => fitKitchenToWall(project, context.floorId, event.point));
    const path = drag ? getDraggedPath(moveDrag(drag, event.point), context) : [];
    return path.length > 0
      ? createRun((project) => addKitchenRun(project, context.floorId, path))
      : { state: null };
  },

  getFeedback(drag, context) {
    const { project, floorId } = context;
    const hint =
      getFloorEntities(project.rooms, floorId).length > 0 ? 'kitchen:hints.drag' : 'kitchen:hints.noRoom';
    const path = drag ? getDraggedPath(drag, context) : [];
    if (path.length === 0) return { hint };
    return {
      hint,
      preview: createKitchenPreview(kitchenRunSchema.parse({ id: 'preview', floorId, path }), context),
    };
  },
};
