import {
  addCylinder,
  addPrism,
  addRod,
  asPrimary,
  createRectangle,
  FINISHES,
  repeatRadially,
  smoothOutline,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addBulb } from '../parts/lamps';

function addCeilingFan(
  model: Model,
  {
    bladeCount,
    bladeOutline,
    bladeMaterial,
    motorMaterial,
  }: { bladeCount: number; bladeOutline: Vec2[]; bladeMaterial: Finish; motorMaterial: Finish },
): void {
  const motorBottom = -0.27;
  const motorHeight = 0.11;
  // Canopy and downrod
  addCylinder(model, {
    radius: 0.03,
    topRadius: 0.07,
    height: 0.06,
    segments: 12,
    position: [0, 0, -0.06],
    material: motorMaterial,
  });
  addRod(model, {
    start: [0, 0, -0.05],
    end: [0, 0, motorBottom + motorHeight],
    radius: 0.014,
    material: motorMaterial,
  });
  // Motor
  addCylinder(model, {
    radius: 0.11,
    height: motorHeight,
    bevel: 0.025,
    position: [0, 0, motorBottom],
    material: motorMaterial,
  });
  // Blades
  repeatRadially(model, bladeCount, () =>
    addPrism(model, {
      outline: bladeOutline,
      height: 0.01,
      position: [0, 0, motorBottom + 0.05],
      rotation: [10, 0, 0],
      material: bladeMaterial,
    }),
  );
  withTransform(model, { position: [0, 0, motorBottom], scale: [1, 1, 0.65] }, () =>
    addBulb(model, { radius: 0.09, position: [0, 0, 0] }),
  );
}

const PADDLE_BLADE = createRectangle({ size: [0.54, 0.14], center: [0.36, 0], radius: 0.06 });
const SWEPT_BLADE = smoothOutline(
  [
    [0.08, -0.04],
    [0.3, -0.1],
    [0.66, 0],
    [0.62, 0.05],
    [0.3, 0.06],
    [0.08, 0.04],
  ],
  3,
  true,
);

export const ceilingFans: ModelFamily = {
  kind: 'ceiling-fan',
  category: 'lighting',
  traits: TRAITS.solidObject,
  name: { en: 'Ceiling fan', es: 'Ventilador de techo' },
  keywords: ['light', 'luz'],
  mounting: { type: 'ceiling' },
  variants: [
    {
      id: 'ceiling-fan',
      name: { en: '5-blade ceiling fan', es: 'Ventilador de techo de 5 aspas' },
      price: 180,
      build: (model) =>
        addCeilingFan(model, {
          bladeCount: 5,
          bladeOutline: PADDLE_BLADE,
          bladeMaterial: asPrimary(FINISHES.teak),
          motorMaterial: FINISHES.brass,
        }),
    },
    {
      id: 'ceiling-fan-modern',
      name: { en: '3-blade ceiling fan', es: 'Ventilador de techo de 3 aspas' },
      price: 260,
      build: (model) =>
        addCeilingFan(model, {
          bladeCount: 3,
          bladeOutline: SWEPT_BLADE,
          bladeMaterial: asPrimary(FINISHES.oak),
          motorMaterial: FINISHES.blackMetal,
        }),
    },
  ],
};
