import { asPrimary, FINISHES, TRAITS, type ModelFamily } from '../../../kit';
import { addShowerColumn } from '../parts/showerFittings';

export const showerColumns: ModelFamily = {
  kind: 'shower-column',
  category: 'bathroom',
  traits: TRAITS.solidObject,
  name: { en: 'Shower fitting', es: 'Grifería de ducha' },
  keywords: ['shower head', 'rociador', 'regadera'],
  mounting: { type: 'wall', elevation: 0.77 },
  variants: [
    {
      id: 'shower-column',
      name: { en: 'Shower column', es: 'Columna de ducha' },
      price: 260,
      build: (model) => addShowerColumn(model, { bottom: 1.05, material: asPrimary(FINISHES.blackMetal) }),
    },
  ],
};
