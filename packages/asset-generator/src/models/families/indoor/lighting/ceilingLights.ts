import {
  addBox,
  addCylinder,
  addLathe,
  addPrism,
  addRod,
  addSphere,
  addTorus,
  asPrimary,
  createArc,
  createCircle,
  FINISHES,
  mirrorX,
  mirrorY,
  repeatRadially,
  setLightPosition,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addRail } from '../parts/panels';

function buildDomeLight(model: Model): void {
  const radius = 0.18;
  const rimHeight = 0.03;
  addCylinder(model, {
    radius: radius + 0.015,
    height: rimHeight,
    bevel: 0.006,
    segments: 24,
    position: [0, 0, -rimHeight],
    material: asPrimary(FINISHES.brass),
  });
  addLathe(model, {
    profile: createArc({ radius, startAngle: -90, endAngle: 0, segments: 4 }),
    segments: 24,
    scale: [1, 1, 0.55],
    position: [0, 0, -rimHeight],
    material: INDOOR_FINISHES.bulb,
  });
  addSphere(model, {
    radius: 0.014,
    segments: 6,
    position: [0, 0, -rimHeight - 0.55 * radius - 0.008],
    material: asPrimary(FINISHES.brass),
  });
  setLightPosition(model, [0, 0, -0.1]);
}

function buildHaloLight(model: Model): void {
  const rings = [
    { radius: 0.32, z: -0.16 },
    { radius: 0.2, z: -0.27 },
  ];
  // Canopy
  addCylinder(model, {
    radius: 0.08,
    height: 0.03,
    position: [0, 0, -0.03],
    material: asPrimary(FINISHES.blackMetal),
  });
  for (const { radius, z } of rings) {
    // Ring and its diffuser
    addPrism(model, {
      outline: createCircle({ radius: radius + 0.016 }),
      holes: [createCircle({ radius: radius - 0.016 })],
      height: 0.025,
      position: [0, 0, z],
      material: asPrimary(FINISHES.blackMetal),
    });
    addTorus(model, {
      radius,
      tubeRadius: 0.014,
      segments: 24,
      tubeSegments: 4,
      position: [0, 0, z],
      material: INDOOR_FINISHES.bulb,
    });
    // Wires
    repeatRadially(model, 3, () =>
      addRod(model, {
        start: [0.05, 0, -0.02],
        end: [radius, 0, z + 0.02],
        radius: 0.003,
        segments: 3,
        material: asPrimary(FINISHES.blackMetal),
      }),
    );
  }
  setLightPosition(model, [0, 0, -0.25]);
}

function buildTubeLight(model: Model): void {
  const length = 1.2;
  addBox(model, {
    size: [length, 0.17, 0.04],
    position: [0, 0, -0.04],
    bevel: 0.008,
    material: asPrimary(FINISHES.gray),
  });
  mirrorX(model, () =>
    addBox(model, {
      size: [0.03, 0.15, 0.05],
      position: [length / 2 - 0.02, 0, -0.088],
      bevel: 0.008,
      material: asPrimary(FINISHES.gray),
    }),
  );
  mirrorY(model, () =>
    addRail(model, {
      length: length - 0.06,
      radius: 0.018,
      position: [0, 0.042, -0.066],
      material: INDOOR_FINISHES.bulb,
    }),
  );
  setLightPosition(model, [0, 0, -0.08]);
}

export const ceilingLights: ModelFamily = {
  kind: 'ceiling-light',
  category: 'lighting',
  traits: TRAITS.solidObject,
  planMarks: 'lamp',
  name: { en: 'Ceiling light', es: 'Plafón' },
  keywords: ['lamp', 'flush mount', 'lámpara de techo', 'luz'],
  mounting: { type: 'ceiling' },
  variants: [
    {
      id: 'ceiling-light',
      name: { en: 'Dome ceiling light', es: 'Plafón de cúpula' },
      price: 55,
      build: buildDomeLight,
    },
    {
      id: 'ceiling-light-halo',
      name: { en: 'Halo ceiling light', es: 'Lámpara de aros led' },
      price: 210,
      build: buildHaloLight,
    },
    {
      id: 'ceiling-light-tube',
      name: { en: 'Tube light', es: 'Regleta de tubos' },
      price: 45,
      keywords: ['fluorescent', 'garage', 'fluorescente', 'garaje'],
      build: buildTubeLight,
    },
  ],
};
