import { resolveRoofOpeningStyle } from '@atrio/catalog';

import { findOpeningSite, fitRoofOpening } from '../../geometry/roof-openings/roofOpeningFit';
import { findEntity, type EntityChanges } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { roofOpeningSchema, type RoofOpeningShape } from '../../model/schemas/roofOpeningSchema';
import { rejectCommand, type EditResult } from '../entities/editResult';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { rejectInvalidField } from '../entities/validation';
import { defineCommand } from '../synchronization/defineCommand';

export type RoofOpeningChanges = Omit<EntityChanges<'roofOpenings'>, 'floorId'>;
type RoofOpeningInput = Pick<RoofOpeningShape, 'floorId' | 'styleId' | 'position'> & RoofOpeningChanges;

const shapeSchema = roofOpeningSchema.omit({ id: true });

/** Calls `writeOpening` with `opening` at the nearest position that fits. Only a height that was not given may shrink. */
function writeFittedOpening(
  project: Project,
  opening: RoofOpeningShape & { id?: string },
  { height }: RoofOpeningChanges,
  writeOpening: (fittedOpening: RoofOpeningShape) => EditResult,
): EditResult {
  const { error } = shapeSchema.safeParse(opening);
  if (error) return rejectInvalidField(shapeSchema, error);
  const cut = fitRoofOpening(project, opening, {
    openingId: opening.id,
    allowsShrinking: height === undefined,
  });
  if (cut) return writeOpening(cut.opening);
  const needsSlope =
    resolveRoofOpeningStyle(opening.styleId).kind === 'dormer' && !findOpeningSite(project, opening);
  return rejectCommand(needsSlope ? 'roofTooFlat' : 'roofOpeningDoesNotFit');
}

export const addRoofOpening = defineCommand((project: Project, input: RoofOpeningInput) => {
  const opening = { ...resolveRoofOpeningStyle(input.styleId).defaultSize, ...input };
  return writeFittedOpening(project, opening, input, (fitted) => addEntity(project, 'roofOpenings', fitted));
});

/** A new style brings its own size, unless the user has changed the width and the kind stays the same. */
function getStyleSize({ styleId, width }: RoofOpeningShape, nextStyleId: string): RoofOpeningChanges {
  const [style, nextStyle] = [styleId, nextStyleId].map(resolveRoofOpeningStyle);
  const keepsSize =
    style === nextStyle || (style.kind === nextStyle.kind && width !== style.defaultSize.width);
  return keepsSize ? {} : nextStyle.defaultSize;
}

export const updateRoofOpening = defineCommand(
  (project: Project, openingId: string, changes: RoofOpeningChanges) => {
    const storedOpening = findEntity(project, 'roofOpenings', openingId);
    if (!storedOpening) return rejectCommand('elementNotFound');
    const opening = {
      ...storedOpening,
      ...getStyleSize(storedOpening, changes.styleId ?? storedOpening.styleId),
      ...changes,
    };
    return writeFittedOpening(project, opening, changes, (fitted) =>
      updateEntity(project, 'roofOpenings', openingId, fitted),
    );
  },
);
