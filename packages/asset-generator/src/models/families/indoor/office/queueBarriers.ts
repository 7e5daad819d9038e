import {
  addSphere,
  addTube,
  asPrimary,
  FINISHES,
  mirrorX,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addPedestal } from '../parts/legs';

function buildRopeBarrier(model: Model): void {
  const span = 1.4;
  const height = 0.92;
  const sag = 0.3;
  mirrorX(model, () => {
    addPedestal(model, {
      radius: 0.16,
      height,
      stemRadius: 0.022,
      position: [span / 2, 0, 0],
      material: FINISHES.brass,
    });
    addSphere(model, {
      radius: 0.045,
      segments: 10,
      position: [span / 2, 0, height + 0.035],
      material: FINISHES.brass,
    });
  });
  addTube(model, {
    path: spaceEvenly(11, -1, 1).map((ratio) => [
      (ratio * span) / 2,
      0,
      height - 0.05 - sag * (1 - ratio ** 2),
    ]),
    radius: 0.02,
    material: asPrimary(FINISHES.red),
  });
}

export const queueBarriers: ModelFamily = {
  kind: 'queue-barrier',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Queue barrier', es: 'Poste separador' },
  keywords: ['stanchion', 'rope', 'catenaria', 'cordón'],
  variants: [
    {
      id: 'rope-barrier',
      name: { en: 'Rope barrier', es: 'Postes con cordón' },
      price: 130,
      build: buildRopeBarrier,
    },
  ],
};
