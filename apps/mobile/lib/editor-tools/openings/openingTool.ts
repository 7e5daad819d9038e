import { getDefaultOpeningStyle, type OpeningKind, resolveOpeningStyle } from '@atrio/catalog';
import {
  addOpening,
  findOpeningPlacement,
  findWallAt,
  findWallGeometry,
  getWallOpenings,
  type Opening,
  type Point,
  rejectCommand,
  toWallCoordinates,
  type Wall,
} from '@atrio/engine';

import type { EditorTool, ToolContext } from '../editorTool';
import { getSnapStep } from '../grid';
import { getTouchRadius } from '../touchTarget';
import { getOpeningPreview } from './openingPreview';

export interface OpeningToolOptions {
  kind: OpeningKind;
  styleId: string;
}

interface OpeningDraft {
  opening: Omit<Opening, 'id'>;
  wall: Wall;
  fits: boolean;
}

const INNER_SIDES = { left: 'right', right: 'left' } as const;

function findDraft(point: Point, context: ToolContext<OpeningToolOptions>): OpeningDraft | null {
  const { project, floorId, options } = context;
  const placement = findOpeningPlacement(project, floorId, point, {
    ...resolveOpeningStyle(options).defaultSize,
    tolerance: getTouchRadius(context),
    step: getSnapStep(project.unit, context.metersPerPoint),
    allowsShrinking: true,
  });
  if (!placement) return null;
  const { wall, position, fits, pointerSide } = placement;
  const exteriorSide = findWallGeometry(project, wall.id)?.exteriorSide;
  const swingSide = exteriorSide ? INNER_SIDES[exteriorSide] : pointerSide;
  return {
    opening: { ...options, ...position, hingeSide: 'start', swingSide, isExisting: false },
    wall,
    fits,
  };
}

/** Returns the opening of the tool's kind that spans `point` on the wall there. */
function findTappedOpening(point: Point, context: ToolContext<OpeningToolOptions>): Opening | undefined {
  const { project, floorId, options } = context;
  const wall = findWallAt(project, floorId, point, getTouchRadius(context));
  if (!wall) return undefined;
  const [distance] = toWallCoordinates(wall, point);
  return getWallOpenings(project, wall.id).find(
    ({ kind, offset, width }) => kind === options.kind && distance >= offset && distance <= offset + width,
  );
}

/** Returns the tool that adds an opening of `kind` to the wall under the finger, and stays active for the next. */
export function createOpeningTool(kind: OpeningKind): EditorTool<OpeningDraft | null, OpeningToolOptions> {
  return {
    initialState: null,
    defaultOptions: { kind, styleId: getDefaultOpeningStyle(kind).id },

    handleEvent(_state, event, context) {
      if (event.type === 'cancel' || event.type === 'finish') return { state: null };
      const draft = findDraft(event.point, context);
      if (event.type !== 'pointerUp' || !draft) return { state: draft };
      const tappedOpening = event.isTap && findTappedOpening(event.point, context);
      if (tappedOpening)
        return { state: null, selection: { kind: 'opening', id: tappedOpening.id }, activatesSelect: true };
      return {
        state: null,
        command: (project) =>
          draft.fits ? addOpening(project, draft.opening) : rejectCommand('openingDoesNotFit'),
      };
    },

    getFeedback(draft, context) {
      if (!draft) return { hint: `editor:hints.${kind}Start` };
      return {
        hint: draft.fits ? `editor:hints.${kind}Release` : 'editor:hints.openingNoSpace',
        preview: {
          ...getOpeningPreview({ ...draft.opening, id: 'draft' }, draft.wall, context),
          isInvalid: !draft.fits,
        },
      };
    },
  };
}
