import { getUnitVector, type Project } from '@atrio/engine';

import { type Box, type BuildingModel, mergeBoxes, turnBox } from '../projections/buildingModel';
import { createBuildingPlane } from '../projections/projectBuilding';
import { findSectionDepth } from '../projections/sectionDepth';
import type { Section } from './sectionMarks';

/** What the plans and the projections of a project agree on. */
export interface Building {
  model: BuildingModel;
  box: Box;
  /** Equal to `box` for a building without walls. */
  wallBox: Box;
  sections: Section[];
}

const SECTION_LETTERS = ['A', 'B'];

/** Returns null for a model without solids. */
export function createBuilding(project: Project, model: BuildingModel): Building | null {
  if (model.solids.length === 0) return null;
  const box = mergeBoxes(model.solids);
  const wallSolids = model.solids.filter(({ solid }) => solid.layer === 'walls');
  const wallBox = wallSolids.length > 0 ? mergeBoxes(wallSolids) : box;
  const sections = SECTION_LETTERS.map((letter, turnCount) => {
    const { minY: start, maxY: end } = turnBox(wallBox, turnCount);
    const depth = findSectionDepth(project, getUnitVector(model.angle + turnCount * 90), { start, end });
    return { letter, plane: createBuildingPlane(project, model, box, { turnCount, depth }) };
  });
  return { model, box, wallBox, sections };
}
