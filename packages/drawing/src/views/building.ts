import { getUnitVector, type Layer, type Project } from '@atrio/engine';

import { type Box, type BuildingModel, mergeBoxes, turnBox } from '../projections/buildingModel';
import { createBuildingPlane } from '../projections/projectBuilding';
import { findSectionDepth } from '../projections/sectionDepth';
import type { Section } from './sectionMarks';

/** The model, boxes and section planes that the plans and projections of a project share. */
export interface Building {
  model: BuildingModel;
  box: Box;
  wallBox: Box;
  /** The box of the walls and the architecture pieces, without eaves or outside stairs. */
  bodyBox: Box;
  sections: Section[];
}

const SECTION_LETTERS = ['A', 'B'];

/** Returns the box of the solids on `layers`, or of all solids if those layers have none. */
function getLayerBox({ solids }: BuildingModel, layers: Layer[]): Box {
  const layerSolids = solids.filter(({ solid }) => layers.includes(solid.layer));
  return mergeBoxes(layerSolids.length > 0 ? layerSolids : solids);
}

/** Returns null for a model without solids. */
export function createBuilding(project: Project, model: BuildingModel): Building | null {
  if (model.solids.length === 0) return null;
  const box = mergeBoxes(model.solids);
  const bodyBox = getLayerBox(model, ['walls', 'objects']);
  const sections = SECTION_LETTERS.map((letter, turnCount) => {
    const depth = findSectionDepth(
      project,
      getUnitVector(model.angle + turnCount * 90),
      turnBox(bodyBox, turnCount),
    );
    return { letter, plane: createBuildingPlane(project, model, box, { turnCount, depth }) };
  });
  return { model, box, wallBox: getLayerBox(model, ['walls']), bodyBox, sections };
}
