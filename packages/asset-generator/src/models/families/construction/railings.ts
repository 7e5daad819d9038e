import { getDistance } from '@atrio/engine';
import {
  addBeam,
  addBox,
  addLathe,
  addRod,
  FINISHES,
  getCellCenters,
  mirrorX,
  spaceEvenly,
  withTransform,
} from '../../kit';
import type { Finish, Model, PartOptions, Vec2 } from '../../kit';
import { repeatAlongEdges } from './shapes';

const POST_SPACING = 1.6;

interface Panel {
  length: number;
  height: number;
  material: Finish;
}

function addRail(
  model: Model,
  { length, material }: Panel,
  rail: { top: number; width: number; thickness?: number },
): void {
  const { top, width, thickness = width / 2 } = rail;
  addBox(model, { size: [length, width, thickness], position: [0, 0, top - thickness], material });
}

function addBarPanel(model: Model, panel: Panel): void {
  const { length, height, material } = panel;
  const bottomRail = 0.12;
  for (const top of [bottomRail, height]) addRail(model, panel, { top, width: 0.06 });
  for (const x of getCellCenters(Math.round(length / 0.13), length)) {
    addRod(model, {
      start: [x, 0, bottomRail],
      end: [x, 0, height - 0.02],
      radius: 0.014,
      segments: 4,
      capped: false,
      creaseAngle: 180,
      material,
    });
  }
}

function addBalustradePanel(model: Model, panel: Panel): void {
  const { length, height, material } = panel;
  const railThickness = 0.1;
  const balusterProfile: Vec2[] = [
    [0.06, 0],
    [0.035, 0.1],
    [0.08, 0.3],
    [0.03, 0.78],
    [0.06, 1],
  ];
  for (const top of [railThickness, height])
    addRail(model, panel, { top, width: 0.2, thickness: railThickness });
  for (const x of getCellCenters(Math.max(1, Math.round(length / 0.24)), length)) {
    addLathe(model, {
      profile: balusterProfile,
      position: [x, 0, railThickness],
      scale: [1, 1, height - 2 * railThickness],
      segments: 6,
      creaseAngle: 90,
      material,
    });
  }
}

function addGlassPanel(model: Model, panel: Panel): void {
  addRail(model, panel, { top: panel.height, width: 0.045, thickness: 0.04 });
  addBox(model, {
    size: [panel.length, 0.015, panel.height - 0.18],
    position: [0, 0, 0.08],
    material: FINISHES.glass,
  });
}

function addCablePanel(model: Model, panel: Panel): void {
  addRail(model, { ...panel, material: FINISHES.teak }, { top: panel.height + 0.03, width: 0.09 });
  for (const top of spaceEvenly(7, 0.12, panel.height - 0.14))
    addRail(model, panel, { top, width: 0.012, thickness: 0.012 });
}

function addCrossPanel(model: Model, panel: Panel): void {
  const { length, height, material } = panel;
  const bottomRail = 0.14;
  for (const top of [bottomRail, height]) addRail(model, panel, { top, width: 0.08, thickness: 0.06 });
  mirrorX(model, () =>
    addBeam(model, {
      start: [-length / 2, 0, bottomRail],
      end: [length / 2, 0, height - 0.06],
      width: 0.05,
      material,
    }),
  );
}

const RAILING_STYLES = {
  bars: { addPanel: addBarPanel, postWidth: 0.07 },
  balustrade: { addPanel: addBalustradePanel, postWidth: 0.24 },
  glass: { addPanel: addGlassPanel, postWidth: 0.05 },
  cable: { addPanel: addCablePanel, postWidth: 0.05 },
  cross: { addPanel: addCrossPanel, postWidth: 0.1 },
};

export interface RailingOptions extends PartOptions {
  path: readonly Vec2[];
  style: keyof typeof RAILING_STYLES;
  height?: number;
}

export function addRailing(model: Model, options: RailingOptions): void {
  const { path, height = 1, material } = options;
  const { addPanel, postWidth } = RAILING_STYLES[options.style];
  const addPost = (x: number): void =>
    addBox(model, { size: [postWidth, postWidth, height + postWidth * 0.4], position: [x, 0, 0], material });
  const isClosed = getDistance(path[0], path[path.length - 1]) === 0;
  withTransform(model, options, () =>
    repeatAlongEdges(model, path, (edgeLength, edgeIndex) => {
      const panelCount = Math.ceil(edgeLength / POST_SPACING);
      const bayLength = edgeLength / panelCount;
      if (edgeIndex === 0 && !isClosed) addPost(-edgeLength / 2);
      for (const x of getCellCenters(panelCount, edgeLength)) {
        withTransform(model, { position: [x, 0, 0] }, () =>
          addPanel(model, { length: bayLength - postWidth, height, material }),
        );
        addPost(x + bayLength / 2);
      }
    }),
  );
}
