import {
  addCylinder,
  addLathe,
  asPrimary,
  FINISHES,
  repeatRadially,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { getCyclicFinish } from '../parts/indoorFinishes';

function buildDartboard(model: Model): void {
  const thickness = 0.035;
  const sectorCount = 20;
  const rings = [
    { outer: 0.17, inner: 0.155, isScoring: true },
    { outer: 0.155, inner: 0.108, isScoring: false },
    { outer: 0.108, inner: 0.093, isScoring: true },
    { outer: 0.093, inner: 0.016, isScoring: false },
  ];
  withTransform(model, { rotation: [90, 0, 0] }, () => {
    addCylinder(model, {
      radius: 0.225,
      height: thickness,
      bevel: 0.005,
      segments: 28,
      creaseAngle: 30,
      material: asPrimary(FINISHES.black),
    });
    addCylinder(model, {
      radius: 0.018,
      height: 0.004,
      segments: 10,
      position: [0, 0, thickness],
      material: FINISHES.red,
    });
    repeatRadially(model, sectorCount, (index) => {
      for (const { outer, inner, isScoring } of rings) {
        const material = getCyclicFinish(
          isScoring ? [FINISHES.red, FINISHES.green] : [FINISHES.charcoal, FINISHES.cream],
          index,
        );
        addLathe(model, {
          profile: [
            [outer, 0],
            [inner, 0],
          ],
          endAngle: 360 / sectorCount,
          segments: 1,
          position: [0, 0, thickness + 0.002],
          material,
        });
      }
    });
  });
}

export const dartboards: ModelFamily = {
  kind: 'dartboard',
  category: 'decor',
  traits: TRAITS.solidObject,
  name: { en: 'Dartboard', es: 'Diana' },
  keywords: ['darts', 'game', 'dardos', 'juego'],
  mounting: { type: 'wall', elevation: 1.5 },
  variants: [
    {
      id: 'dartboard',
      name: { en: 'Dartboard', es: 'Diana' },
      price: 45,
      build: buildDartboard,
    },
  ],
};
