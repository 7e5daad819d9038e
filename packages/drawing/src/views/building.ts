import {
  type Bounds,
  doBoundsIntersect,
  expandBounds,
  flatMapInSteps,
  getBounds,
  getObjectOutline,
  getStairGeometry,
  getUnitVector,
  isArchitecturePiece,
  isPointInBounds,
  type Layer,
  type Project,
  rotatePoint,
  type Task,
} from '@atrio/engine';

import { type Box, type BuildingModel, mergeBoxes, rotateBox } from '../projections/buildingModel';
import { createBuildingPlane } from '../projections/projectBuilding';
import { findSectionDepth } from '../projections/sectionDepth';
import type { Section } from './sectionMarks';

/** A porch, a balcony or a stair near the walls, which the dimension chains must clear. */
interface Attachment {
  floorId: string;
  /** In the frame of the model's boxes. */
  bounds: Bounds;
}

/** The model, boxes and section planes that the plans and projections of a project share. */
export interface Building {
  model: BuildingModel;
  box: Box;
  wallBox: Box;
  /** The box of the walls and the architecture pieces, without eaves or outside stairs. */
  bodyBox: Box;
  attachments: Attachment[];
  sections: Section[];
}

const SECTION_LETTERS = ['A', 'B'];
/** Distances in meters from the box of the walls, within which an attachment starts and ends. */
const ATTACHMENT_RANGE = { start: 3, end: 5 };

/** Returns the box of the solids on `layers`, or of all solids if those layers have none. */
function getLayerBox({ solids }: BuildingModel, layers: Layer[]): Box {
  const layerSolids = solids.filter(({ solid }) => layers.includes(solid.layer));
  return mergeBoxes(layerSolids.length > 0 ? layerSolids : solids);
}

function findAttachments(project: Project, { angle }: BuildingModel, wallBox: Box): Attachment[] {
  const pieces = project.objects
    .filter(isArchitecturePiece)
    .map((piece) => ({ floorId: piece.floorId, points: getObjectOutline(piece) }));
  const stairs = project.stairs.map((stair) => ({
    floorId: stair.floorId,
    points: getStairGeometry(project, stair).treads.flatMap(({ polygon }) => polygon),
  }));
  const startBounds = expandBounds(wallBox, ATTACHMENT_RANGE.start);
  const endBounds = expandBounds(wallBox, ATTACHMENT_RANGE.end);
  return [...pieces, ...stairs].flatMap(({ floorId, points }) => {
    const corners = points.map((point) => rotatePoint(point, -angle));
    const bounds = getBounds(corners);
    const isAttached =
      doBoundsIntersect(bounds, startBounds) && corners.every((corner) => isPointInBounds(corner, endBounds));
    return isAttached ? { floorId, bounds } : [];
  });
}

/** Returns null for a model without solids. */
export function* createBuilding(project: Project, model: BuildingModel): Task<Building | null> {
  if (model.solids.length === 0) return null;
  const box = mergeBoxes(model.solids);
  yield 0;
  const wallBox = getLayerBox(model, ['walls']);
  const bodyBox = getLayerBox(model, ['walls', 'objects']);
  yield 0;
  const sections = yield* flatMapInSteps([...SECTION_LETTERS.entries()], ([turnCount, letter]) => {
    const right = getUnitVector(model.angle + turnCount * 90);
    const depth = findSectionDepth(project, right, rotateBox(bodyBox, turnCount));
    return [{ letter, plane: createBuildingPlane(project, model, box, { turnCount, depth }) }];
  });
  return { model, box, wallBox, bodyBox, attachments: findAttachments(project, model, wallBox), sections };
}
