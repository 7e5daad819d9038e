import { addCylinder, asPrimary, FINISHES, mirrorX, mirrorY } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addLadder } from '../../construction/carpentry';
import { addGeodesicStruts, createGeodesicTriangles } from '../../construction/geodesic';

function buildClimbingDome(model: Model): void {
  const triangles = createGeodesicTriangles({ radius: 1.5, ringCount: 3 });
  addGeodesicStruts(model, triangles, { radius: 0.025, material: asPrimary(FINISHES.red) });
}

function buildMonkeyBars(model: Model): void {
  const length = 2.8;
  const height = 2.1;
  mirrorX(model, () => {
    addLadder(model, {
      height,
      run: 0,
      width: 0.6,
      position: [length / 2, 0, 0],
      rotation: [0, 0, 90],
      material: FINISHES.mustard,
    });
    mirrorY(model, () =>
      addCylinder(model, {
        radius: 0.05,
        height: height + 0.1,
        position: [length / 2, 0.3, 0],
        segments: 8,
        material: asPrimary(FINISHES.blue),
      }),
    );
  });
  addLadder(model, {
    height: length,
    run: 0,
    width: 0.6,
    position: [length / 2, 0, height],
    rotation: [-90, 0, 90],
    material: FINISHES.red,
  });
}

export const climbingFrames: ModelFamily = {
  kind: 'climbing-frame',
  category: 'sports',
  traits: TRAITS.solidObject,
  name: { en: 'Climbing frames', es: 'Trepadores' },
  keywords: ['playground', 'jungle gym', 'parque', 'escalar'],
  variants: [
    {
      id: 'climbing-dome',
      name: { en: 'Climbing dome', es: 'Cúpula de escalada' },
      price: 320,
      build: buildClimbingDome,
    },
    {
      id: 'monkey-bars',
      name: { en: 'Monkey bars', es: 'Escalera horizontal' },
      price: 540,
      build: buildMonkeyBars,
    },
  ],
};
