import {
  addBox,
  addCylinder,
  addPolygon,
  addTorus,
  addTube,
  asPrimary,
  createEllipse,
  FINISHES,
  liftOutline,
  repeatRadially,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type PartOptions,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLampStand } from '../parts/lamps';
import { addPedestal } from '../parts/legs';
import { createFrontPath } from '../parts/outlines';
import { addFrontDisc } from '../parts/panels';

/** Adds three blades behind a wire guard that faces the front, centered on `position`. */
export function addFanRotor(
  model: Model,
  options: PartOptions & { radius: number; guardMaterial: Finish },
): void {
  const { radius, material, guardMaterial } = options;
  const guardDepth = 0.22 * radius;
  withTransform(model, { ...options, rotation: [90, 0, 0] }, () => {
    // Blades
    repeatRadially(model, 3, () =>
      addPolygon(model, {
        points: liftOutline(
          createEllipse({ size: [0.85 * radius, 0.62 * radius], center: [0.48 * radius, 0], segments: 10 }),
          0,
        ),
        rotation: [10, 0, 0],
        material,
      }),
    );
    // Hub
    addCylinder(model, {
      radius: 0.18 * radius,
      height: guardDepth + 0.006,
      segments: 10,
      material: guardMaterial,
    });
    // Guard
    addTorus(model, { radius, tubeRadius: 0.008, segments: 24, tubeSegments: 4, material: guardMaterial });
    repeatRadially(model, 16, () =>
      addTube(model, {
        path: createFrontPath([
          [0, guardDepth],
          [0.75 * radius, guardDepth],
          [radius, 0],
        ]),
        radius: 0.0025,
        segments: 3,
        capped: false,
        material: guardMaterial,
      }),
    );
  });
}

function addStandingFan(
  model: Model,
  {
    radius,
    hubHeight,
    material,
    bladeMaterial,
  }: { radius: number; hubHeight: number; material: Finish; bladeMaterial: Finish },
): void {
  addFrontDisc(model, {
    radius: 0.3 * radius,
    depth: 0.13,
    bevel: 0.015,
    segments: 12,
    position: [0, 0.06, hubHeight],
    material,
  });
  addFanRotor(model, {
    radius,
    position: [0, -0.07, hubHeight],
    material: bladeMaterial,
    guardMaterial: material,
  });
}

function buildPedestalFan(model: Model): void {
  const hubHeight = 1.08;
  addLampStand(model, { radius: 0.19, height: hubHeight, material: asPrimary(FINISHES.charcoal) });
  addBox(model, {
    size: [0.05, 0.05, 0.18],
    position: [0, 0, 0.62],
    bevel: 0.012,
    material: asPrimary(FINISHES.charcoal),
  });
  addStandingFan(model, {
    radius: 0.22,
    hubHeight,
    material: asPrimary(FINISHES.charcoal),
    bladeMaterial: INDOOR_FINISHES.sky,
  });
}

function buildDeskFan(model: Model): void {
  const hubHeight = 0.25;
  addPedestal(model, {
    radius: 0.1,
    height: hubHeight - 0.02,
    stemRadius: 0.016,
    material: asPrimary(FINISHES.teal),
  });
  addStandingFan(model, {
    radius: 0.15,
    hubHeight,
    material: asPrimary(FINISHES.teal),
    bladeMaterial: FINISHES.brass,
  });
}

export const fans: ModelFamily = {
  kind: 'fan',
  category: 'appliances',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Fan', es: 'Ventilador' },
  keywords: ['cooling', 'aire'],
  variants: [
    {
      id: 'fan-pedestal',
      name: { en: 'Pedestal fan', es: 'Ventilador de pie' },
      price: 60,
      build: buildPedestalFan,
    },
    {
      id: 'fan-desk',
      name: { en: 'Desk fan', es: 'Ventilador de mesa' },
      price: 45,
      mounting: { type: 'surface' },
      build: buildDeskFan,
    },
  ],
};
