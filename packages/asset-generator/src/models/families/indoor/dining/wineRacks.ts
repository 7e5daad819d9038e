import {
  addBox,
  asPrimary,
  FINISHES,
  getCellCenters,
  setSurfaceHeight,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addBottle } from '../parts/contents';
import { addFrontDisc } from '../parts/panels';
import { addRack } from '../parts/tables';

function buildWineRack(model: Model): void {
  const width = 0.52;
  const depth = 0.26;
  const height = 0.84;
  const shelfHeights = spaceEvenly(5, 0.08, height);
  addRack(model, {
    size: [width, depth, height - 0.004],
    shelfHeights,
    material: asPrimary(FINISHES.pine),
    postMaterial: asPrimary(FINISHES.pine),
  });
  for (const z of shelfHeights.slice(0, -1)) {
    for (const x of getCellCenters(4, width - 0.08))
      addBottle(model, { position: [x, 0.1, z + 0.036], rotation: [90, 0, 0] });
  }
  setSurfaceHeight(model, height);
}

function buildWallWineRack(model: Model): void {
  const height = 0.85;
  addBox(model, { size: [0.24, 0.025, height], bevel: 0.006, material: asPrimary(FINISHES.teak) });
  for (const z of getCellCenters(6, height - 0.06)) {
    addBottle(model, { position: [-0.13, -0.052, height / 2 + z + 0.01], rotation: [0, 90, 0] });
    for (const x of [-0.09, 0.04])
      addFrontDisc(model, {
        radius: 0.006,
        depth: 0.1,
        position: [x, 0, height / 2 + z - 0.03],
        material: FINISHES.blackMetal,
      });
  }
}

export const wineRacks: ModelFamily = {
  kind: 'wine-rack',
  category: 'dining',
  traits: TRAITS.solidObject,
  name: { en: 'Wine rack', es: 'Botellero' },
  keywords: ['bottles', 'cellar', 'vino', 'botellas', 'bodega'],
  snapsToWall: true,
  variants: [
    {
      id: 'wine-rack',
      name: { en: 'Wine rack', es: 'Botellero' },
      price: 75,
      build: buildWineRack,
    },
    {
      id: 'wine-rack-wall',
      name: { en: 'Wall wine rack', es: 'Botellero de pared' },
      price: 50,
      mounting: { type: 'wall', elevation: 1.1 },
      build: buildWallWineRack,
    },
  ],
};
