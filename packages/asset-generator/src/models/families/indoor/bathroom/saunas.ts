import {
  addBox,
  addCylinder,
  addPrism,
  addSphere,
  asPrimary,
  FINISHES,
  getCellCenters,
  repeatRadially,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addBarHandle } from '../parts/cabinetFronts';
import { addFrame, createUprightRectangle } from '../parts/panels';
import { addRack } from '../parts/tables';

function buildSauna(model: Model): void {
  const width = 1.9;
  const depth = 1.6;
  const height = 2.05;
  const boardCount = 12;
  const glazedWidth = 1.3;
  const wallThickness = 0.06;
  const right = width / 2;
  const back = depth / 2;
  const jambX = right - glazedWidth;
  const outerFace: Vec2[] = [
    [right, -back],
    [right, back],
    [-right, back],
    [-right, -back],
    [jambX, -back],
  ];
  const innerFace = outerFace.map(([x, y], index): Vec2 => [
    x === jambX ? x : x - Math.sign(x) * wallThickness,
    index === 0 ? y : y - Math.sign(y) * wallThickness,
  ]);
  // Walls
  for (let board = 0; board < boardCount; board++) {
    addPrism(model, {
      outline: [...outerFace, ...[...innerFace].reverse()],
      height: height / boardCount,
      position: [0, 0, (board * height) / boardCount],
      material: asPrimary({ ...FINISHES.oak, partVariation: 0.16 }),
    });
  }
  // Roof
  addBox(model, {
    size: [width + 0.04, depth + 0.04, 0.05],
    position: [0, 0, height],
    bevel: 0.008,
    material: FINISHES.teak,
  });
  // Glazed front
  for (const x of getCellCenters(2, glazedWidth - wallThickness))
    addFrame(model, {
      outline: createUprightRectangle((glazedWidth - wallThickness) / 2, height),
      border: 0.025,
      depth: 0.03,
      position: [x + (jambX + right - wallThickness) / 2, 0.03 - back, 0],
      material: FINISHES.charcoal,
      panelMaterial: FINISHES.glass,
    });
  addBarHandle(model, {
    length: 0.45,
    radius: 0.014,
    isVertical: true,
    position: [0.34, 0.03 - back, 1.05],
    material: FINISHES.teak,
  });
  for (const { y, top } of [
    { y: 0, top: 0.45 },
    { y: 0.48, top: 0.88 },
  ]) {
    addRack(model, {
      size: [width - 0.14, 0.48, top - 0.004],
      shelfHeights: [top],
      position: [0, y, 0],
      material: FINISHES.teak,
      postMaterial: FINISHES.teak,
    });
  }
  // Heater and its stones
  addCylinder(model, {
    radius: 0.17,
    height: 0.6,
    segments: 10,
    position: [-0.25, -0.48, 0],
    material: FINISHES.charcoal,
  });
  withTransform(model, { position: [-0.25, -0.48, 0.63] }, () =>
    repeatRadially(model, 5, () =>
      addSphere(model, { radius: 0.06, segments: 5, position: [0.09, 0, 0], material: FINISHES.granite }),
    ),
  );
}

export const saunas: ModelFamily = {
  kind: 'sauna',
  category: 'bathroom',
  traits: TRAITS.solidObject,
  name: { en: 'Sauna', es: 'Sauna' },
  keywords: ['spa', 'steam', 'wellness', 'vapor'],
  snapsToWall: true,
  variants: [
    {
      id: 'sauna',
      name: { en: 'Sauna cabin', es: 'Cabina de sauna' },
      price: 5200,
      build: buildSauna,
    },
  ],
};
