import { drawStair } from '@atrio/drawing';
import {
  addFloor,
  addStair,
  type Command,
  DEFAULT_STAIR_SIZE,
  findFloorAbove,
  findFloorBelow,
  getFloor,
  getStairOutline,
  memoizeByReference,
  type Point,
  type Project,
  type Stair,
  stairSchema,
  type StairShape,
} from '@atrio/engine';

import type { EditorTool, ToolContext } from '../editorTool';
import { getPlacedPosition, getPlacementState, type PlacementState } from './placementInput';

export type VerticalDirection = 'up' | 'down';

export interface StairToolOptions {
  shape: StairShape;
  /** On the lowest floor a stair always goes up. */
  direction: VerticalDirection;
  /** The floor that the user agreed to add together with the stair. */
  newFloor: { aboveFloorId: string; copiesOuterWalls: boolean } | null;
}

type StairToolContext = ToolContext<StairToolOptions>;

/** A stair that is not added yet, with a project that has both of its floors. */
interface StairDraft {
  project: Project;
  stair: Stair;
}

const DRAFT_ID = 'draft';

function getLowerFloorId(project: Project, floorId: string, direction: VerticalDirection): string {
  return direction === 'down' ? (findFloorBelow(project, floorId)?.id ?? floorId) : floorId;
}

export function requiresNewFloor(project: Project, floorId: string, direction: VerticalDirection): boolean {
  return !findFloorAbove(project, getLowerFloorId(project, floorId, direction));
}

const getDraftAtOrigin = memoizeByReference(
  (project: Project, floorId: string, shape: StairShape): StairDraft => {
    const floor = getFloor(project, floorId);
    const upperFloor = findFloorAbove(project, floorId) ?? {
      ...floor,
      id: DRAFT_ID,
      index: floor.index + 1,
      elevation: floor.elevation + floor.height,
    };
    return {
      project: { ...project, floors: [floor, upperFloor] },
      stair: stairSchema.parse({
        ...DEFAULT_STAIR_SIZE,
        id: DRAFT_ID,
        floorId,
        toFloorId: upperFloor.id,
        shape,
        x: 0,
        y: 0,
        rotation: 0,
      }),
    };
  },
);

function getDraft(pointer: Point, context: StairToolContext): StairDraft {
  const { direction, shape } = context.options;
  const { project, stair } = getDraftAtOrigin(
    context.project,
    getLowerFloorId(context.project, context.floorId, direction),
    shape,
  );
  return {
    project,
    stair: { ...stair, ...getPlacedPosition(getStairOutline(project, stair), pointer, context) },
  };
}

function createAddCommand({ floorId, shape, x, y }: Stair, { newFloor }: StairToolOptions): Command {
  const input = { floorId, shape, x, y };
  return (project) => {
    if (findFloorAbove(project, floorId) || newFloor?.aboveFloorId !== floorId)
      return addStair(project, input);
    const result = addFloor(project, { position: 'above', copiesOuterWalls: newFloor.copiesOuterWalls });
    return result.ok ? addStair(result.project, input) : result;
  };
}

export const stairTool: EditorTool<PlacementState, StairToolOptions> = {
  initialState: null,
  defaultOptions: { shape: 'straight', direction: 'up', newFloor: null },

  handleEvent(_pointer, event, context) {
    if (event.type !== 'pointerUp') return { state: getPlacementState(event) };
    const { stair } = getDraft(event.point, context);
    return { state: null, command: createAddCommand(stair, context.options), createdKind: 'stair' };
  },

  getFeedback(pointer, context) {
    if (!pointer) {
      const addsFloor = requiresNewFloor(context.project, context.floorId, context.options.direction);
      return { hint: addsFloor ? 'structures:hints.placeStairAndFloor' : 'structures:hints.placeStair' };
    }
    const { project, stair } = getDraft(pointer, context);
    return {
      hint: 'structures:hints.liftToPlace',
      preview: { primitives: drawStair(project, context.floorId, stair) },
    };
  },
};
