import {
  addBox,
  addCylinder,
  addRod,
  asPrimary,
  FINISHES,
  getCellCenters,
  repeatRadially,
  setLightPosition,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type PartOptions,
} from '../../../kit';
import { addMetalShade } from '../parts/lamps';

function addSpotHead(model: Model, options: PartOptions): void {
  const stemLength = 0.07;
  withTransform(model, options, () => {
    addRod(model, {
      start: [0, 0, 0],
      end: [0, 0, -stemLength - 0.02],
      radius: 0.008,
      material: FINISHES.brass,
    });
    addMetalShade(model, {
      shape: 'cylinder',
      radius: 0.04,
      height: 0.12,
      position: [0, 0.02, 0.01 - stemLength],
      rotation: [-38, 0, 0],
      material: options.material,
    });
  });
}

function buildTrackLight(model: Model): void {
  const length = 1;
  addBox(model, {
    size: [length, 0.04, 0.025],
    position: [0, 0, -0.025],
    bevel: 0.004,
    material: asPrimary(FINISHES.blackMetal),
  });
  for (const x of getCellCenters(4, length))
    addSpotHead(model, {
      position: [x, 0, -0.02],
      rotation: [0, 0, 110 * x],
      material: asPrimary(FINISHES.blackMetal),
    });
  setLightPosition(model, [0, 0, -0.17]);
}

function buildSpotPlate(model: Model): void {
  addCylinder(model, {
    radius: 0.14,
    height: 0.025,
    bevel: 0.005,
    segments: 20,
    position: [0, 0, -0.025],
    material: FINISHES.oak,
  });
  repeatRadially(model, 3, () =>
    addSpotHead(model, { position: [0, -0.09, -0.02], material: asPrimary(FINISHES.charcoal) }),
  );
  setLightPosition(model, [0, 0, -0.17]);
}

export const spotlights: ModelFamily = {
  kind: 'spotlight',
  category: 'lighting',
  traits: TRAITS.solidObject,
  name: { en: 'Spotlight', es: 'Foco' },
  keywords: ['light', 'lamp', 'ceiling', 'luz', 'techo'],
  mounting: { type: 'ceiling' },
  variants: [
    {
      id: 'track-light',
      name: { en: 'Track light', es: 'Carril de focos' },
      price: 120,
      build: buildTrackLight,
    },
    {
      id: 'spotlight-plate',
      name: { en: 'Triple spotlight', es: 'Plafón de tres focos' },
      price: 70,
      build: buildSpotPlate,
    },
  ],
};
