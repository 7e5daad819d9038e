import {
  addVectors,
  findEntity,
  findOpeningPlacement,
  getWallPoint,
  rejectCommand,
  updateOpening,
} from '@atrio/engine';

import type { ElementManipulator } from '../elementHandle';
import { getSnapStep } from '../grid';
import { getTouchRadius } from '../touchTarget';
import { createCornerLabels, getOpeningPreview } from './openingPreview';

export const openingManipulator: ElementManipulator = {
  getLabels(openingId, context) {
    const opening = findEntity(context.project, 'openings', openingId);
    const wall = opening && findEntity(context.project, 'walls', opening.wallId);
    return opening && wall ? createCornerLabels(opening, wall, context) : [];
  },

  getMoveResult(openingId, offset, context) {
    const opening = findEntity(context.project, 'openings', openingId);
    const wall = opening && findEntity(context.project, 'walls', opening.wallId);
    if (!opening || !wall) return null;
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
};
