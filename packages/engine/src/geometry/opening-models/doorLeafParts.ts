import { FIXTURE_APPEARANCES, type DoorLeafDesign } from '@atrio/catalog';

import { interpolateValue } from '../../foundation/math/scalar';
import { createGlassPart, createGlazingBars } from './glazingParts';
import { createDepthRange, type DepthRange, type OpeningPart } from './openingPart';
import { getSpringHeight } from './openingProfile';
import {
  countDivisions,
  createPanelPart,
  cropPanel,
  insetPanel,
  splitIntoColumns,
  splitIntoRows,
  type Panel,
} from './panel';

export interface LeafBody {
  panel: Panel;
  centerDepth: number;
  materialId: string;
}

export const LEAF_THICKNESS = 0.044;
const { darkFrame, darkSteel, frostedGlass, slab } = FIXTURE_APPEARANCES;
const CORE_THICKNESS = 0.012;
const RAISED_PANEL = { stileWidth: 0.11, margin: 0.035, thickness: 0.034, lockRailRatio: 0.4 };
const GLAZED_STILE_WIDTH = 0.06;
const KICK_RAIL_HEIGHT = 0.2;
const GROOVE_HALF_WIDTH = 0.005;
const MAX_PLANK_WIDTH = 0.17;
const MAX_SECTION_HEIGHT = 0.56;
const SECTION_WINDOW = { maxPitch: 0.7, margin: 0.13 };
const VISION_SLIT = { margin: 0.2, width: 0.11 };
const STRAP = { halfWidth: 0.03, thickness: 0.064, heightRatios: [0.16, 0.92] };

function getDepth({ centerDepth }: LeafBody, thickness: number = LEAF_THICKNESS): DepthRange {
  return createDepthRange(centerDepth, thickness);
}

function createBoard(leaf: LeafBody, panel: Panel, holes?: Panel[]): OpeningPart {
  return createPanelPart(panel, getDepth(leaf), leaf.materialId, holes);
}

function createPaneledLeaf(leaf: LeafBody): OpeningPart[] {
  const { stileWidth, margin, thickness, lockRailRatio } = RAISED_PANEL;
  const field = insetPanel(leaf.panel, stileWidth);
  const lockRailY = interpolateValue(field.bounds.minY, field.bounds.maxY, lockRailRatio);
  const recesses = [
    cropPanel(field, { maxY: lockRailY - stileWidth / 2 }),
    cropPanel(field, { minY: lockRailY + stileWidth / 2 }),
  ];
  return [
    createBoard(leaf, leaf.panel, recesses),
    // A darker core stands in for the shadow in the molding, which the renderer does not compute.
    createPanelPart(field, getDepth(leaf, CORE_THICKNESS), FIXTURE_APPEARANCES.sillStone.id),
    ...recesses.map((recess) =>
      createPanelPart(insetPanel(recess, margin), getDepth(leaf, thickness), leaf.materialId),
    ),
  ];
}

function createGlazedLeaf(leaf: LeafBody): OpeningPart[] {
  const pane = insetPanel(leaf.panel, GLAZED_STILE_WIDTH);
  return [createBoard(leaf, leaf.panel, [pane]), createGlassPart(pane, leaf.centerDepth)];
}

function createGriddedLeaf(leaf: LeafBody): OpeningPart[] {
  const pane = cropPanel(insetPanel(leaf.panel, GLAZED_STILE_WIDTH), { minY: KICK_RAIL_HEIGHT });
  return [
    createBoard(leaf, leaf.panel, [pane]),
    createGlassPart(pane, leaf.centerDepth),
    ...createGlazingBars(pane, leaf.centerDepth, leaf.materialId),
  ];
}

function createEntranceLeaf(leaf: LeafBody): OpeningPart[] {
  const field = insetPanel(leaf.panel, VISION_SLIT.margin);
  const slit = cropPanel(field, { maxX: Math.min(field.bounds.minX + VISION_SLIT.width, field.bounds.maxX) });
  return [
    createBoard(leaf, leaf.panel, [slit]),
    createPanelPart(slit, getDepth(leaf, CORE_THICKNESS), frostedGlass.id),
  ];
}

function createSectionalLeaf(leaf: LeafBody): OpeningPart[] {
  const { minX, minY, maxX, maxY } = leaf.panel.bounds;
  const sections = splitIntoRows(leaf.panel, countDivisions(maxY - minY, MAX_SECTION_HEIGHT));
  const topSection = sections[sections.length - 1];
  const windows = splitIntoColumns(topSection, countDivisions(maxX - minX, SECTION_WINDOW.maxPitch)).map(
    (bay) => insetPanel(bay, SECTION_WINDOW.margin),
  );
  return [
    createPanelPart(leaf.panel, getDepth(leaf, CORE_THICKNESS), slab.id, windows),
    ...sections.map((section) =>
      createBoard(
        leaf,
        insetPanel(section, 2 * GROOVE_HALF_WIDTH),
        section === topSection ? windows : undefined,
      ),
    ),
    ...windows.map((window) => createGlassPart(window, leaf.centerDepth)),
  ];
}

function createPlankedLeaf(leaf: LeafBody): OpeningPart[] {
  const { panel } = leaf;
  const planks = splitIntoColumns(
    panel,
    countDivisions(panel.bounds.maxX - panel.bounds.minX, MAX_PLANK_WIDTH),
  );
  const straps = STRAP.heightRatios.map((ratio) => {
    const y = ratio * getSpringHeight(panel.shape, panel.shapeBounds);
    return cropPanel(insetPanel(panel, STRAP.halfWidth), {
      minY: y - STRAP.halfWidth,
      maxY: y + STRAP.halfWidth,
    });
  });
  return [
    createPanelPart(panel, getDepth(leaf, CORE_THICKNESS), darkFrame.id),
    ...planks.map((plank) => createBoard(leaf, insetPanel(plank, GROOVE_HALF_WIDTH))),
    ...straps.map((strap) => createPanelPart(strap, getDepth(leaf, STRAP.thickness), darkSteel.id)),
  ];
}

export const LEAF_BUILDERS: Record<DoorLeafDesign, (leaf: LeafBody) => OpeningPart[]> = {
  flush: (leaf) => [createBoard(leaf, leaf.panel)],
  paneled: createPaneledLeaf,
  glazed: createGlazedLeaf,
  gridded: createGriddedLeaf,
  entrance: createEntranceLeaf,
  sectional: createSectionalLeaf,
  planked: createPlankedLeaf,
};
