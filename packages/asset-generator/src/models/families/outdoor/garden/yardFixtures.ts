import {
  addBeam,
  addBox,
  addCylinder,
  addFrontProfile,
  addLoft,
  addPrism,
  addRod,
  addSideProfile,
  addSurface,
  addTube,
  asPrimary,
  createFinish,
  createRectangle,
  FINISHES,
  getCellCenters,
  liftOutline,
  mirrorX,
  offsetOutline,
  spaceEvenly,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { createArchCurve } from '../../construction/archCurves';
import { addGrille } from '../../construction/carpentry';
import { addWheel } from '../vehicles/parts/wheels';

function buildMailbox(model: Model): void {
  const postHeight = 1;
  const box = createArchCurve({ shape: 'round', span: 0.22, springHeight: 0.14 });
  addBox(model, {
    size: [0.09, 0.09, postHeight],
    position: [0, 0.1, 0],
    bevel: 0.01,
    material: FINISHES.oak,
  });
  addBeam(model, { start: [0, 0.1, 0.7], end: [0, -0.16, postHeight], width: 0.05, material: FINISHES.oak });
  withTransform(model, { position: [0, 0, postHeight] }, () => {
    addFrontProfile(model, { outline: box, depth: 0.5, material: asPrimary(FINISHES.navy) });
    addFrontProfile(model, {
      outline: offsetOutline(box, 0.008),
      depth: 0.02,
      position: [0, -0.25, 0],
      material: FINISHES.steel,
    });
    addSideProfile(model, {
      outline: [
        [-0.12, 0.08],
        [-0.095, 0.08],
        [-0.095, 0.29],
        [0.02, 0.29],
        [0.02, 0.37],
        [-0.12, 0.37],
      ],
      width: 0.01,
      position: [0.115, 0, 0],
      material: FINISHES.red,
    });
  });
}

function buildWheelieBin(model: Model): void {
  const height = 0.98;
  const rim = createRectangle({ size: [0.56, 0.66], radius: 0.08 });
  addLoft(model, {
    sections: [liftOutline(offsetOutline(rim, -0.07), 0), liftOutline(rim, height)],
    material: asPrimary(FINISHES.green),
  });
  addPrism(model, {
    outline: offsetOutline(rim, 0.025),
    height: 0.07,
    position: [0, 0, height],
    bevel: 0.02,
    material: FINISHES.mustard,
  });
  addTube(model, {
    path: [
      [-0.2, 0.32, height],
      [-0.2, 0.42, height],
      [0.2, 0.42, height],
      [0.2, 0.32, height],
    ],
    radius: 0.018,
    material: FINISHES.black,
  });
  mirrorX(model, () =>
    addWheel(model, { radius: 0.12, width: 0.05, position: [0.26, 0.26, 0], rim: FINISHES.gray }),
  );
}

function buildClothesline(model: Model): void {
  const halfLength = 1.5;
  const height = 1.8;
  const laundry = [
    { x: -0.8, width: 0.9, drop: 1, material: FINISHES.blue },
    { x: 0.1, width: 0.55, drop: 0.7, material: FINISHES.blush },
    { x: 0.85, width: 0.6, drop: 0.85, material: FINISHES.mustard },
  ];
  mirrorX(model, () => {
    addCylinder(model, {
      radius: 0.035,
      height,
      position: [halfLength, 0, 0],
      segments: 8,
      material: asPrimary(FINISHES.gray),
    });
    addRod(model, {
      start: [halfLength, -0.42, height],
      end: [halfLength, 0.42, height],
      radius: 0.028,
      material: asPrimary(FINISHES.gray),
    });
  });
  spaceEvenly(laundry.length, -0.35, 0.35).forEach((y, index) => {
    const { x, width, drop, material } = laundry[index];
    addRod(model, {
      start: [-halfLength, y, height],
      end: [halfLength, y, height],
      radius: 0.007,
      segments: 3,
      material: FINISHES.charcoal,
    });
    addSurface(model, {
      segments: [6, 3],
      getPoint: (u, v) => [x + (u - 0.5) * width, y + 0.06 * v * Math.sin(9 * u), height - v * drop],
      material,
    });
  });
}

/** Adds three panels on two rails. Their lower edge is at `height`, and `pitch` is their angle from the horizontal. */
function addSolarPanels(model: Model, height: number, pitch: number): void {
  const panelCount = 3;
  const panelWidth = 1.05;
  const panelLength = 1.75;
  withTransform(model, { position: [0, 0, height], rotation: [pitch - 90, 0, 0] }, () => {
    for (const z of [0.3, 1.4])
      addBox(model, {
        size: [panelCount * panelWidth, 0.04, 0.05],
        position: [0, 0.04, z],
        material: FINISHES.steel,
      });
    for (const x of getCellCenters(panelCount, panelCount * (panelWidth + 0.04))) {
      addBox(model, {
        size: [panelWidth, 0.04, panelLength],
        position: [x, 0, 0],
        material: createFinish('#1F3A6E', 'gloss'),
      });
      addGrille(model, {
        size: [panelWidth, panelLength],
        position: [x, -0.022, 0],
        spacing: 0.26,
        radius: 0.008,
        material: FINISHES.chrome,
      });
    }
  });
}

function buildSolarArray(model: Model): void {
  addSolarPanels(model, 0.3, 32);
  mirrorX(model, () =>
    addTube(model, {
      path: [
        [1.1, 0.1, 0],
        [1.1, 0.1, 0.3],
        [1.1, 1.3, 1.05],
        [1.1, 1.3, 0],
      ],
      radius: 0.03,
      segments: 4,
      material: asPrimary(FINISHES.gray),
    }),
  );
}

function buildRoofSolarArray(model: Model): void {
  addSolarPanels(model, 0.1, 0);
  mirrorX(model, () =>
    addBox(model, { size: [0.06, 1.8, 0.05], position: [1.1, 0.875, 0], material: asPrimary(FINISHES.gray) }),
  );
}

export const yardFixtures: ModelFamily = {
  kind: 'yard-fixture',
  category: 'garden',
  traits: TRAITS.solidObject,
  name: { en: 'Yard fixtures', es: 'Equipamiento exterior' },
  keywords: ['outdoor', 'yard', 'exterior', 'patio'],
  variants: [
    { id: 'mailbox', name: { en: 'Mailbox', es: 'Buzón' }, price: 85, build: buildMailbox },
    {
      id: 'wheelie-bin',
      name: { en: 'Wheelie bin', es: 'Contenedor de basura' },
      price: 75,
      keywords: ['trash', 'garbage'],
      build: buildWheelieBin,
    },
    {
      id: 'clothesline',
      name: { en: 'Clothesline', es: 'Tendedero de jardín' },
      price: 110,
      build: buildClothesline,
    },
    {
      id: 'solar-panels',
      name: { en: 'Solar panels on a stand', es: 'Paneles solares con soporte' },
      price: 1500,
      keywords: ['photovoltaic', 'placas'],
      mounting: { type: 'roof', facesDownhill: false },
      traits: { groundFit: 'tilted' },
      build: buildSolarArray,
    },
    {
      id: 'solar-panels-roof',
      name: { en: 'Roof solar panels', es: 'Paneles solares de tejado' },
      price: 1400,
      keywords: ['photovoltaic', 'placas', 'cubierta'],
      mounting: { type: 'roof', facesDownhill: true },
      traits: { groundFit: 'tilted' },
      build: buildRoofSolarArray,
    },
  ],
};
