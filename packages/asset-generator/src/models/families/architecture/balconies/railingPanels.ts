import { asPrimary, FINISHES } from '../../../kit';
import { TRAITS, type ModelFamily, type Vec2 } from '../../../kit';
import { addRailing } from '../../construction/railings';

const PATH: Vec2[] = [
  [0, 0],
  [3, 0],
];

export const railingPanels: ModelFamily = {
  kind: 'railing',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Railings', es: 'Barandillas' },
  keywords: ['guardrail', 'handrail', 'baranda', 'barandal', 'pasamanos'],
  variants: [
    {
      id: 'railing-balustrade',
      name: { en: 'Stone balustrade', es: 'Balaustrada de piedra' },
      price: 1100,
      build: (model) =>
        addRailing(model, { path: PATH, style: 'balustrade', material: asPrimary(FINISHES.limestone) }),
    },
    {
      id: 'railing-iron',
      name: { en: 'Iron railing', es: 'Barandilla de hierro' },
      price: 420,
      build: (model) => addRailing(model, { path: PATH, style: 'bars', material: asPrimary(FINISHES.black) }),
    },
    {
      id: 'railing-glass',
      name: { en: 'Glass railing', es: 'Barandilla de vidrio' },
      price: 890,
      build: (model) => addRailing(model, { path: PATH, style: 'glass', material: asPrimary(FINISHES.gray) }),
    },
    {
      id: 'railing-cable',
      name: { en: 'Cable railing', es: 'Barandilla de cables' },
      price: 610,
      build: (model) =>
        addRailing(model, { path: PATH, style: 'cable', material: asPrimary(FINISHES.charcoal) }),
    },
    {
      id: 'railing-timber',
      name: { en: 'Timber cross railing', es: 'Barandilla de madera en aspa' },
      price: 280,
      build: (model) => addRailing(model, { path: PATH, style: 'cross', material: asPrimary(FINISHES.teak) }),
    },
  ],
};
