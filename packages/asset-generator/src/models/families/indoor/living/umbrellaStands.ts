import {
  addLoft,
  addTube,
  asPrimary,
  createArc,
  FINISHES,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addOpenCylinder } from '../parts/contents';
import { createFrontPath, createLobedOutline, createScaledSections } from '../parts/outlines';

function buildUmbrellaStand(model: Model): void {
  const shaftLength = 0.82;
  const hookRadius = 0.04;
  const folds = createLobedOutline({ radius: 0.04, amplitude: 0.012, lobeCount: 6 });
  const hook = createArc({
    radius: hookRadius,
    center: [hookRadius, shaftLength],
    startAngle: 180,
    endAngle: -20,
    segments: 6,
  });
  addOpenCylinder(model, {
    radius: 0.1,
    topRadius: 0.115,
    height: 0.44,
    material: asPrimary(FINISHES.charcoal),
  });
  [FINISHES.red, FINISHES.navy].forEach((material, index) =>
    withTransform(model, { position: [0, 0, 0.012], rotation: [0, 9, 180 * index] }, () => {
      addLoft(model, {
        sections: createScaledSections(folds, [
          [0.15, 0.05],
          [1, 0.62],
          [0.2, 0.68],
        ]),
        creaseAngle: 20,
        material,
      });
      addTube(model, { path: createFrontPath([[0, 0], ...hook]), radius: 0.009, material: FINISHES.teak });
    }),
  );
}

export const umbrellaStands: ModelFamily = {
  kind: 'umbrella-stand',
  category: 'living',
  traits: TRAITS.solidObject,
  name: { en: 'Umbrella stand', es: 'Paragüero' },
  keywords: ['entryway', 'paraguas', 'recibidor'],
  variants: [
    {
      id: 'umbrella-stand',
      name: { en: 'Umbrella stand', es: 'Paragüero' },
      price: 40,
      build: buildUmbrellaStand,
    },
  ],
};
