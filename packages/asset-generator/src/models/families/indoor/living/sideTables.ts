import {
  addTube,
  asPrimary,
  createCircle,
  createRectangle,
  FINISHES,
  mirrorX,
  setSurfaceHeight,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addBookStack, addOpenCylinder } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addPedestal, addRadialLegs } from '../parts/legs';
import { createBentPath, createSidePath } from '../parts/outlines';
import { addRail } from '../parts/panels';
import { addRack, addTableTop } from '../parts/tables';

const HEIGHT = 0.55;

function buildTrayTable(model: Model): void {
  const trayBottom = HEIGHT - 0.04;
  addRadialLegs(model, {
    count: 3,
    height: trayBottom,
    topRadius: 0.12,
    footRadius: 0.22,
    thickness: 0.032,
    material: FINISHES.oak,
  });
  addOpenCylinder(model, {
    radius: 0.23,
    topRadius: 0.24,
    height: 0.04,
    segments: 24,
    position: [0, 0, trayBottom],
    material: asPrimary(FINISHES.sage),
  });
  setSurfaceHeight(model, trayBottom + 0.012);
}

function buildPedestalTable(model: Model): void {
  addPedestal(model, { radius: 0.16, height: HEIGHT - 0.02, stemRadius: 0.016, material: FINISHES.brass });
  addTableTop(model, {
    outline: createCircle({ radius: 0.22 }),
    height: HEIGHT,
    thickness: 0.025,
    material: asPrimary(INDOOR_FINISHES.forest),
  });
}

function buildCantileverTable(model: Model): void {
  const width = 0.32;
  const reach = 0.2;
  const height = 0.62;
  const tubeRadius = 0.011;
  const frame: Vec2[] = [
    [-reach, tubeRadius],
    [reach, tubeRadius],
    [reach, height - 0.035],
    [-reach, height - 0.035],
  ];
  mirrorX(model, () =>
    addTube(model, {
      path: createBentPath(createSidePath(frame, width / 2 - 0.02), 0.03),
      radius: tubeRadius,
      material: FINISHES.blackMetal,
    }),
  );
  addRail(model, {
    length: width - 0.02,
    radius: tubeRadius,
    position: [0, -reach, tubeRadius],
    material: FINISHES.blackMetal,
  });
  addTableTop(model, {
    outline: createRectangle({ size: [width, 2 * reach + 0.04] }),
    height,
    material: asPrimary(FINISHES.teak),
  });
}

function buildTwoTierTable(model: Model): void {
  const shelfHeight = 0.17;
  addRack(model, {
    size: [0.45, 0.45, HEIGHT - 0.004],
    shelfHeights: [shelfHeight, HEIGHT],
    material: asPrimary(FINISHES.walnut),
    postMaterial: FINISHES.brass,
  });
  addBookStack(model, { count: 3, position: [0, -0.03, shelfHeight] });
  setSurfaceHeight(model, HEIGHT);
}

export const sideTables: ModelFamily = {
  kind: 'side-table',
  category: 'living',
  traits: TRAITS.solidObject,
  name: { en: 'Side table', es: 'Mesa auxiliar' },
  keywords: ['end table', 'mesita', 'velador'],
  variants: [
    {
      id: 'side-table-tray',
      name: { en: 'Tray side table', es: 'Mesa auxiliar con bandeja' },
      price: 60,
      build: buildTrayTable,
    },
    {
      id: 'side-table-pedestal',
      name: { en: 'Pedestal side table', es: 'Velador' },
      price: 140,
      build: buildPedestalTable,
    },
    {
      id: 'side-table-cantilever',
      name: { en: 'C-shaped side table', es: 'Mesa auxiliar en C' },
      price: 75,
      build: buildCantileverTable,
    },
    {
      id: 'side-table-two-tier',
      name: { en: 'Two-tier side table', es: 'Mesa auxiliar con balda' },
      price: 120,
      build: buildTwoTierTable,
    },
  ],
};
