import { toRadians } from '@atrio/engine';
import {
  addBox,
  asPrimary,
  FINISHES,
  getCellCenters,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFrame, createArchedOutline } from '../parts/panels';

function buildFoldingScreen(model: Model): void {
  const panelWidth = 0.46;
  const height = 1.75;
  const foldAngle = 24;
  const panelCount = 4;
  getCellCenters(panelCount, panelCount * panelWidth * Math.cos(toRadians(foldAngle))).forEach((x, index) =>
    withTransform(
      model,
      { position: [x, 0, 0], rotation: [0, 0, index % 2 === 0 ? foldAngle : -foldAngle] },
      () => {
        addFrame(model, {
          outline: createArchedOutline({ width: panelWidth, height }),
          border: 0.04,
          depth: 0.03,
          material: asPrimary(FINISHES.walnut),
          panelMaterial: INDOOR_FINISHES.cane,
        });
        addBox(model, {
          size: [panelWidth - 0.04, 0.026, 0.04],
          position: [0, 0, 0.55],
          material: asPrimary(FINISHES.walnut),
        });
      },
    ),
  );
}

function buildSlattedDivider(model: Model): void {
  const width = 1.2;
  const height = 2.3;
  const depth = 0.1;
  const railHeight = 0.04;
  for (const z of [0, height - railHeight])
    addBox(model, {
      size: [width, depth, railHeight],
      position: [0, 0, z],
      bevel: 0.005,
      material: asPrimary(FINISHES.oak),
    });
  for (const x of getCellCenters(10, width))
    addBox(model, {
      size: [0.03, depth - 0.02, height - 2 * railHeight],
      position: [x, 0, railHeight],
      bevel: 0.004,
      material: asPrimary(FINISHES.oak),
    });
}

export const roomDividers: ModelFamily = {
  kind: 'room-divider',
  category: 'bedroom',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Room divider', es: 'Separador de ambientes' },
  keywords: ['partition', 'screen', 'biombo'],
  variants: [
    {
      id: 'folding-screen',
      name: { en: 'Folding screen', es: 'Biombo' },
      price: 220,
      build: buildFoldingScreen,
    },
    {
      id: 'slatted-divider',
      name: { en: 'Slatted room divider', es: 'Separador de listones' },
      price: 340,
      build: buildSlattedDivider,
    },
  ],
};
