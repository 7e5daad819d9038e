import {
  flatMapInSteps,
  getUnitVector,
  type Layer,
  type Project,
  runSubtask,
  type Task,
} from '@atrio/engine';

import { type Box, type BuildingModel, mergeBoxes, rotateBox } from '../projections/buildingModel';
import { createBuildingPlane } from '../projections/projectBuilding';
import { findSectionDepth } from '../projections/sectionDepth';
import { type ChainSide, getChainSides } from './chainSides';
import type { Section } from './sectionMarks';

/** The model, boxes and section planes that the plans and projections of a project share. */
export interface Building {
  model: BuildingModel;
  box: Box;
  /** The box of the walls and the architecture pieces, without eaves or outside stairs. */
  bodyBox: Box;
  chainSides: ChainSide[];
  sections: Section[];
}

const SECTION_LETTERS = ['A', 'B'];

/** Returns the box of the solids on `layers`, or of all solids if those layers have none. */
function getLayerBox({ solids }: BuildingModel, layers: Layer[]): Box {
  const layerSolids = solids.filter(({ solid }) => layers.includes(solid.layer));
  return mergeBoxes(layerSolids.length > 0 ? layerSolids : solids);
}

/** Returns null for a model without solids. */
export function* createBuilding(project: Project, model: BuildingModel): Task<Building | null> {
  if (model.solids.length === 0) return null;
  const box = mergeBoxes(model.solids);
  yield 0;
  const bodyBox = getLayerBox(model, ['walls', 'objects']);
  yield 0;
  const sideTask = flatMapInSteps(project.floors, ({ id }) => getChainSides(project, id));
  const chainSides = yield* runSubtask(sideTask, 0, 0);
  const sections = yield* flatMapInSteps([...SECTION_LETTERS.entries()], ([turnCount, letter]) => {
    const right = getUnitVector(model.angle + turnCount * 90);
    const depth = findSectionDepth(project, right, rotateBox(bodyBox, turnCount));
    return [{ letter, plane: createBuildingPlane(project, model, box, { turnCount, depth }) }];
  });
  return { model, box, bodyBox, chainSides, sections };
}
