import {
  addParallelWall,
  findWallAt,
  findWallCurve,
  findWallGeometry,
  getArcMidpoint,
  getDistance,
  getElementOutline,
  getParallelOffset,
  getParallelWall,
  getWallPoint,
  METERS_PER_FOOT,
  offsetArc,
  type ParallelWallOptions,
  type Point,
  roundToStep,
  toWallCoordinates,
  type UnitSystem,
  type WallGeometry,
} from '@atrio/engine';

import type { EditorContext, EditorTool, ToolContext, ToolPreview } from '../editorTool';
import { getSnapStep } from '../grid';
import { createLengthLabel, createOutlinePreview } from '../previewShapes';
import { getTouchRadius } from '../touchTarget';
import { createCurvePreview } from './curvePreview';
import { createWallPreview } from './wallPreview';

export interface ParallelToolOptions {
  /** `null` until the user types a distance. */
  distance: number | null;
  isClearDistance: boolean;
  /** Places the copy outside a facade, or to the right of another wall. */
  isFlipped: boolean;
}

/** The placement under the finger, during a drag. */
type ParallelState = ParallelWallOptions | null;

const DEFAULT_DISTANCES: Record<UnitSystem, number> = { metric: 1, imperial: 3 * METERS_PER_FOOT };

export function getParallelPlacement(
  { exteriorSide }: WallGeometry,
  options: ParallelToolOptions,
  unitSystem: UnitSystem,
): ParallelWallOptions {
  return {
    distance: options.distance ?? DEFAULT_DISTANCES[unitSystem],
    isClearDistance: options.isClearDistance,
    side: (exteriorSide === 'left') === options.isFlipped ? 'left' : 'right',
  };
}

function findSelectedWall({ project, selection }: EditorContext): WallGeometry | undefined {
  return selection?.kind === 'wall' ? findWallGeometry(project, selection.id) : undefined;
}

function getDraggedPlacement(
  { wall }: WallGeometry,
  point: Point,
  context: ToolContext<ParallelToolOptions>,
): ParallelWallOptions {
  const { isClearDistance } = context.options;
  const arc = findWallCurve(context.project, wall.id)?.arc;
  const leftOffset = arc
    ? Math.sign(arc.sweep) * (arc.radius - getDistance(arc.center, point))
    : toWallCoordinates(wall, point)[1];
  const step = getSnapStep(context.project.unit, context.metersPerPoint);
  const centerDistance = Math.max(Math.abs(leftOffset), wall.thickness + step);
  return {
    distance: roundToStep(centerDistance - (isClearDistance ? wall.thickness : 0), step),
    isClearDistance,
    side: leftOffset >= 0 ? 'left' : 'right',
  };
}

function getPlacementPreview(
  { wall, length }: WallGeometry,
  placement: ParallelWallOptions,
  context: EditorContext,
): ToolPreview {
  const side = placement.side === 'left' ? 1 : -1;
  const startOffset = placement.isClearDistance ? wall.thickness / 2 : 0;
  const arc = findWallCurve(context.project, wall.id)?.arc;
  const [start, end] = [startOffset, startOffset + placement.distance].map((offset) =>
    arc ? getArcMidpoint(arc, side * offset) : getWallPoint(wall, length / 2, side * offset),
  );
  return {
    primitives: [
      createOutlinePreview(getElementOutline(context.project, { kind: 'wall', id: wall.id })),
      arc
        ? createCurvePreview(wall, offsetArc(arc, getParallelOffset(wall, placement)))
        : createWallPreview(getParallelWall(wall, placement)),
      { type: 'polyline', layer: 'annotations', points: [start, end], lineWeight: 'medium', isDashed: true },
    ],
    labels: [createLengthLabel(start, end, context.displayFormat)],
  };
}

/** A tap selects the wall to copy. A drag places the copy; the tool's sheet places it at a typed distance. */
export const parallelWallTool: EditorTool<ParallelState, ParallelToolOptions> = {
  initialState: null,
  defaultOptions: { distance: null, isClearDistance: false, isFlipped: false },

  handleEvent(_state, event, context) {
    if (event.type !== 'pointerMove' && event.type !== 'pointerUp') return { state: null };
    if (event.type === 'pointerUp' && event.isTap) {
      const wall = findWallAt(context.project, context.floorId, event.point, getTouchRadius(context));
      return { state: null, selection: wall ? { kind: 'wall', id: wall.id } : undefined };
    }
    const source = findSelectedWall(context);
    if (!source) return { state: null };
    const placement = getDraggedPlacement(source, event.point, context);
    if (event.type === 'pointerMove') return { state: placement };
    return {
      state: null,
      command: (project) => addParallelWall(project, source.wall.id, placement),
      createdKind: 'wall',
    };
  },

  getFeedback(draggedPlacement, context) {
    const source = findSelectedWall(context);
    if (!source) return { hint: 'editor:hints.parallelSelect', allowsPan: true };
    const placement = draggedPlacement ?? getParallelPlacement(source, context.options, context.project.unit);
    return {
      hint: draggedPlacement ? 'editor:hints.wallRelease' : 'editor:hints.parallelPlace',
      preview: getPlacementPreview(source, placement, context),
    };
  },
};
