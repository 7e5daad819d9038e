import { TRAITS, type ModelFamily } from '../../../kit';
import { addOvenUnit } from '../parts/kitchenUnits';

export const ovenCabinets: ModelFamily = {
  kind: 'oven-cabinet',
  category: 'kitchen',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Oven', es: 'Horno' },
  snapsToWall: true,
  variants: [
    {
      id: 'kitchen-oven',
      name: { en: 'Built-under oven', es: 'Horno bajo encimera' },
      price: 720,
      build: (model) => addOvenUnit(model, { hasHob: false }),
    },
  ],
};
