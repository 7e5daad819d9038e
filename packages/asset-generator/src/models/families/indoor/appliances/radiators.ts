import {
  addBox,
  addCylinder,
  addTube,
  asPrimary,
  createRectangle,
  FINISHES,
  getCellCenters,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec3,
} from '../../../kit';
import { addLegs } from '../parts/legs';
import { createBentPath, createFrontPath, createSidePath } from '../parts/outlines';
import { addRail, addUprights } from '../parts/panels';

function addValve(model: Model, position: Vec3): void {
  withTransform(model, { position }, () => {
    addTube(model, {
      path: createBentPath(
        createFrontPath([
          [-0.02, 0],
          [0.05, 0],
          [0.05, -0.12],
        ]),
        0.02,
      ),
      radius: 0.01,
      material: FINISHES.copper,
    });
    addCylinder(model, {
      radius: 0.021,
      height: 0.07,
      segments: 10,
      position: [0.05, 0, 0],
      material: FINISHES.gray,
    });
  });
}

function buildPanelRadiator(model: Model): void {
  const width = 0.96;
  const height = 0.58;
  const sectionCount = 12;
  addBox(model, {
    size: [width - 0.02, 0.06, height - 0.04],
    position: [0, 0.02, 0.02],
    material: FINISHES.gray,
  });
  for (const x of getCellCenters(sectionCount, width))
    addBox(model, {
      size: [width / sectionCount - 0.014, 0.05, height],
      position: [x, -0.015, 0],
      bevel: 0.012,
      material: asPrimary(FINISHES.white),
    });
  addValve(model, [width / 2, 0, 0.06]);
}

function buildColumnRadiator(model: Model): void {
  const width = 0.66;
  const height = 0.66;
  const footHeight = 0.09;
  const loop = createSidePath(
    createRectangle({
      size: [0.11, height],
      center: [0, footHeight + height / 2],
      radius: 0.045,
      segments: 2,
    }),
  );
  for (const x of getCellCenters(9, width))
    addTube(model, {
      path: loop,
      closed: true,
      radius: 0.025,
      segments: 5,
      position: [x, 0, 0],
      material: asPrimary(FINISHES.slate),
    });
  for (const z of [footHeight + 0.03, footHeight + height - 0.03])
    addRail(model, {
      length: width,
      radius: 0.024,
      position: [0, 0, z],
      material: asPrimary(FINISHES.slate),
    });
  addLegs(model, {
    shape: 'tapered',
    span: [width - 0.07, 0.1],
    height: footHeight + 0.03,
    material: asPrimary(FINISHES.slate),
  });
  addValve(model, [width / 2, 0, footHeight + 0.03]);
}

function buildVerticalRadiator(model: Model): void {
  const width = 0.42;
  const height = 1.7;
  addUprights(model, { count: 7, width, height, radius: 0.024, material: asPrimary(FINISHES.charcoal) });
  for (const z of [0.06, height - 0.1])
    addBox(model, {
      size: [width, 0.06, 0.04],
      position: [0, 0.04, z],
      material: asPrimary(FINISHES.charcoal),
    });
  addValve(model, [width / 2 + 0.02, 0, 0.08]);
}

export const radiators: ModelFamily = {
  kind: 'radiator',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Radiator', es: 'Radiador' },
  keywords: ['heater', 'heating', 'calefacción'],
  snapsToWall: true,
  variants: [
    {
      id: 'radiator',
      name: { en: 'Panel radiator', es: 'Radiador de aluminio' },
      price: 150,
      mounting: { type: 'wall', elevation: 0.1 },
      build: buildPanelRadiator,
    },
    {
      id: 'radiator-cast-iron',
      name: { en: 'Cast iron radiator', es: 'Radiador de hierro fundido' },
      price: 480,
      build: buildColumnRadiator,
    },
    {
      id: 'radiator-vertical',
      name: { en: 'Vertical radiator', es: 'Radiador vertical' },
      price: 340,
      mounting: { type: 'wall', elevation: 0.12 },
      build: buildVerticalRadiator,
    },
  ],
};
