import {
  flatMapInSteps,
  getCrossProduct,
  getUnitVector,
  type Layer,
  runSubtask,
  type Task,
} from '@atrio/engine';

import { type Box, type BuildingModel, mergeBoxes, rotateBox } from '../projections/buildingModel';
import { createSectionPlane } from '../projections/projectBuilding';
import { findSectionDepth, VERTEX_OFFSET } from '../projections/sectionDepth';
import { type ChainSide, createChainSides } from './chainSides';
import type { Section } from './sectionMarks';
import { type DrawingInput, SECTION_LETTERS } from './view';

/** The model, boxes and section planes that the plans and projections of a project share. */
export interface Building {
  model: BuildingModel;
  box: Box;
  /** The box of the walls and the architecture pieces, without eaves or outside stairs. */
  bodyBox: Box;
  chainSides: ChainSide[];
  sections: Section[];
}

/** Returns the box of the solids on `layers`, or of all solids if those layers have none. */
function getLayerBox({ solids }: BuildingModel, layers: Layer[]): Box {
  const layerSolids = solids.filter(({ solid }) => layers.includes(solid.layer));
  return mergeBoxes(layerSolids.length > 0 ? layerSolids : solids);
}

/** Returns null for a model without solids. */
export function* createBuilding(
  { project, sectionPoints }: DrawingInput,
  model: BuildingModel,
): Task<Building | null> {
  if (model.solids.length === 0) return null;
  const box = mergeBoxes(model.solids);
  yield 0;
  const bodyBox = getLayerBox(model, ['walls', 'objects']);
  yield 0;
  const chainSides: ChainSide[] = [];
  for (const { id } of project.floors)
    chainSides.push(...(yield* runSubtask(createChainSides(project, id), 0, 0)));
  const sections = yield* flatMapInSteps([...SECTION_LETTERS.entries()], ([turnCount, letter]) => {
    const right = getUnitVector(model.angle + turnCount * 90);
    const point = sectionPoints?.[letter];
    const bounds = rotateBox(bodyBox, turnCount);
    const chosenDepth = point && getCrossProduct(right, point) + VERTEX_OFFSET;
    // The building can have moved away from a stored point.
    const cutsBuilding = chosenDepth !== undefined && chosenDepth > bounds.minY && chosenDepth < bounds.maxY;
    const depth = cutsBuilding ? chosenDepth : findSectionDepth(project, right, bounds);
    return [{ letter, plane: createSectionPlane(project, model, box, { turnCount, depth }) }];
  });
  return { model, box, bodyBox, chainSides, sections };
}
