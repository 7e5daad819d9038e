import { FINISHES, TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addLeverFaucet } from '../parts/plumbing';
import { addSanitaryBowl } from './toilets';

function buildBidet(model: Model): void {
  addSanitaryBowl(model, { hasFoot: true });
  addLeverFaucet(model, { position: [0, 0.25, 0.4], material: FINISHES.steel });
}

export const bidets: ModelFamily = {
  kind: 'bidet',
  category: 'bathroom',
  traits: TRAITS.solidObject,
  name: { en: 'Bidet', es: 'Bidé' },
  keywords: ['sanitary', 'sanitario'],
  snapsToWall: true,
  variants: [
    {
      id: 'bidet',
      name: { en: 'Bidet', es: 'Bidé' },
      price: 220,
      build: buildBidet,
    },
  ],
};
