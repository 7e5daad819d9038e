import {
  addVectors,
  findEntity,
  findOpeningPlacement,
  getWallPoint,
  type Opening,
  type Project,
  rejectCommand,
  updateOpening,
  type Wall,
} from '@atrio/engine';

import type { ElementManipulator } from '../elementHandle';
import { getSnapStep } from '../grid';
import { getTouchRadius } from '../touchTarget';
import { createCornerLabels, createOpeningHighlight, getOpeningPreview } from './openingPreview';

function findOpeningAndWall(project: Project, openingId: string): [Opening, Wall] | undefined {
  const opening = findEntity(project, 'openings', openingId);
  const wall = opening && findEntity(project, 'walls', opening.wallId);
  return opening && wall && [opening, wall];
}

export const openingManipulator: ElementManipulator = {
  getHighlight(openingId, context) {
    const entities = findOpeningAndWall(context.project, openingId);
    return entities ? createOpeningHighlight(...entities, context) : [];
  },

  getLabels(openingId, context) {
    const entities = findOpeningAndWall(context.project, openingId);
    return entities ? createCornerLabels(...entities, context) : [];
  },

  getMoveResult(openingId, offset, context) {
    const entities = findOpeningAndWall(context.project, openingId);
    if (!entities) return null;
    const [opening, wall] = entities;
    const { width, height, sill } = opening;
    const target = addVectors(getWallPoint(wall, opening.offset + width / 2), offset);
    const placement = findOpeningPlacement(context.project, context.floorId, target, {
      width,
      height,
      sill,
      openingId,
      currentWallId: wall.id,
      tolerance: getTouchRadius(context),
      step: getSnapStep(context.project.unit, context.metersPerPoint),
    });
    if (!placement) return null;
    const { position, fits } = placement;
    return {
      command: (project) =>
        fits ? updateOpening(project, openingId, position) : rejectCommand('openingDoesNotFit'),
      preview: {
        ...getOpeningPreview({ ...opening, ...position }, placement.wall, context),
        isInvalid: !fits,
      },
    };
  },
  getHandles: null,
};
