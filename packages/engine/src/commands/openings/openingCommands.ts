import { findOpeningStyle, getDefaultOpeningStyle } from '@atrio/catalog';

import type { Point } from '../../foundation/math/point';
import { getDotProduct } from '../../foundation/math/vector';
import { doesOpeningFit } from '../../geometry/openings/openingFit';
import { getOpeningHost } from '../../geometry/openings/openingHost';
import { placeOpening } from '../../geometry/openings/openingPlacement';
import { getOpeningCenter, getWallOpenings } from '../../geometry/openings/openingQueries';
import { getWallDirection } from '../../geometry/walls/wallAxis';
import { findWallCurve } from '../../geometry/walls/wallCurves';
import { findEntity, type EntityChanges } from '../../model/queries/entities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { rejectCommand, type EditResult } from '../entities/editResult';
import { addEntity, insertEntities, updateEntity } from '../entities/entityWriters';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';

export type OpeningChanges = EntityChanges<'openings'>;
type OpeningInput = Pick<Opening, 'wallId' | 'kind' | 'offset'> & OpeningChanges;

const POSITION_FIELDS = ['wallId', 'offset', 'width', 'sill', 'height'] as const;
const DUPLICATE_GAP = 0.3;

/** Returns `result`, or a rejection if the opening with `openingId` does not fit its wall there. */
function validateFit(result: EditResult, openingId?: string): EditResult {
  if (!result.ok) return result;
  const { project, createdId = '' } = result;
  const opening = findEntity(project, 'openings', openingId ?? createdId);
  const wall = opening && findEntity(project, 'walls', opening.wallId);
  if (!wall) return rejectCommand('elementNotFound');
  // On a curve, `syncCurves` makes a chord of the opening's width or rejects the command.
  if (findWallCurve(project, wall.id))
    return doesOpeningFit({ ...opening, offset: 0, width: 0 }, wall, [])
      ? result
      : rejectCommand('openingDoesNotFit');
  const otherOpenings = getWallOpenings(project, wall.id).filter((other) => other !== opening);
  return doesOpeningFit(opening, getOpeningHost(project, opening, wall), otherOpenings)
    ? result
    : rejectCommand('openingDoesNotFit');
}

/** Adds an opening. Its size defaults to that of its style. */
export const addOpening = defineCommand((project: Project, input: OpeningInput) => {
  const style = findOpeningStyle(input.styleId ?? '') ?? getDefaultOpeningStyle(input.kind);
  return validateFit(addEntity(project, 'openings', { styleId: style.id, ...style.defaultSize, ...input }));
});

/** Changes an opening. A change of its position or size is rejected unless the result fits the wall. */
export const updateOpening = defineCommand((project: Project, openingId: string, changes: OpeningChanges) => {
  const opening = findEntity(project, 'openings', openingId);
  const result = updateEntity(project, 'openings', openingId, changes);
  const isRepositioned = POSITION_FIELDS.some(
    (field) => field in changes && changes[field] !== opening?.[field],
  );
  return isRepositioned ? validateFit(result, openingId) : result;
});

/** Sets the style. An opening that has the default size of its previous style gets the new default, if that fits. */
export function setOpeningStyle(project: Project, openingId: string, styleId: string): CommandResult {
  const opening = findEntity(project, 'openings', openingId);
  const style = findOpeningStyle(styleId);
  if (!opening || !style) return rejectCommand('elementNotFound');
  const previousSize = findOpeningStyle(opening.styleId)?.defaultSize;
  const takesDefaultSize =
    styleId !== opening.styleId &&
    opening.width === previousSize?.width &&
    opening.height === previousSize.height;
  const placement = takesDefaultSize
    ? placeOpening(project, opening.wallId, getOpeningCenter(opening), {
        ...style.defaultSize,
        openingId,
      })
    : null;
  return updateOpening(project, openingId, {
    styleId,
    kind: style.kind,
    ...(placement?.fits && placement.position),
  });
}

/** Adds `opening`, a copy with its own id, at the nearest free position on its wall. */
export function duplicateOpening(project: Project, opening: Opening): EditResult {
  const placement = placeOpening(
    project,
    opening.wallId,
    opening.offset + 1.5 * opening.width + DUPLICATE_GAP,
    opening,
  );
  return validateFit(
    insertEntities(project, 'openings', [{ ...opening, ...placement?.position, isExisting: false }]),
  );
}

/** Slides `opening` by the component of `delta` along its wall, to the nearest free position. */
export function slideOpening(project: Project, opening: Opening, delta: Point): EditResult {
  const wall = findEntity(project, 'walls', opening.wallId);
  if (!wall) return rejectCommand('elementNotFound');
  const centerDistance = getOpeningCenter(opening) + getDotProduct(delta, getWallDirection(wall));
  const placement = placeOpening(project, wall.id, centerDistance, { ...opening, openingId: opening.id });
  return validateFit(updateEntity(project, 'openings', opening.id, { ...placement?.position }), opening.id);
}
