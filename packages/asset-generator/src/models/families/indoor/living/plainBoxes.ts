import { addBox, asPrimary, FINISHES, TRAITS, type ModelFamily } from '../../../kit';

export const plainBoxes: ModelFamily = {
  kind: 'plain-box',
  category: 'living',
  traits: { ...TRAITS.solidObject, role: 'plainBox' },
  hasShelves: true,
  snapsToWall: true,
  name: { en: 'Plain box', es: 'Caja a medida' },
  keywords: ['custom', 'block', 'generic', 'placeholder', 'bloque', 'volumen', 'personalizado'],
  variants: [
    {
      id: 'plain-box',
      name: { en: 'Plain box', es: 'Caja a medida' },
      price: 50,
      build: (model) => addBox(model, { size: [0.6, 0.6, 0.6], material: asPrimary(FINISHES.linen) }),
    },
  ],
};
