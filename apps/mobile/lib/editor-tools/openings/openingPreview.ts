import { drawOpening } from '@atrio/drawing';
import {
  findWallGeometry,
  getCornerDistances,
  getLeftNormal,
  getOpeningOutline,
  getWallDirection,
  getWallPoint,
  type Opening,
  scaleVector,
  TOLERANCE,
  updateOpening,
  type Wall,
} from '@atrio/engine';

import type { EditorContext, PreviewLabel, ToolPreview } from '../editorTool';
import { createLengthLabel, createOutlinePreview } from '../previewShapes';

/** Returns the distances from `opening` to the corners on both sides, opposite its swing. Typing one slides the opening. */
export function createCornerLabels(opening: Opening, wall: Wall, context: EditorContext): PreviewLabel[] {
  const { id, offset, width } = opening;
  const corners = getCornerDistances(context.project, wall, offset + width / 2);
  const gaps = [
    { start: corners.start, end: offset, getOffset: (length: number) => corners.start + length },
    { start: offset + width, end: corners.end, getOffset: (length: number) => corners.end - length - width },
  ];
  const direction = scaleVector(getLeftNormal(getWallDirection(wall)), opening.swingSide === 'left' ? -1 : 1);
  return gaps
    .filter(({ start, end }) => end - start > -TOLERANCE)
    .map(({ start, end, getOffset }) => ({
      ...createLengthLabel(getWallPoint(wall, start), getWallPoint(wall, end), context.displayFormat),
      direction,
      lengthEdit: {
        title: 'editor:lengthDialog.corner',
        segment: [getWallPoint(wall, start), getWallPoint(wall, end)],
        createCommand: (length) => (project) => updateOpening(project, id, { offset: getOffset(length) }),
      },
    }));
}

export function getOpeningPreview(opening: Opening, wall: Wall, context: EditorContext): ToolPreview {
  const exteriorSide = findWallGeometry(context.project, wall.id)?.exteriorSide ?? null;
  return {
    primitives: [
      createOutlinePreview(getOpeningOutline(opening, wall)),
      ...drawOpening(opening, wall, exteriorSide),
    ],
    labels: createCornerLabels(opening, wall, context),
  };
}
