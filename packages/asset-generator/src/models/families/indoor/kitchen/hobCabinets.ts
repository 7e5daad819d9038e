import {
  addBox,
  addCylinder,
  FINISHES,
  getCellCenters,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addGasBurners } from '../parts/cooking';
import { addBaseUnit, addOvenUnit, WORKTOP_HEIGHT } from '../parts/kitchenUnits';

function buildGasHobUnit(model: Model): void {
  const hobWidth = 0.8;
  addBaseUnit(model, {
    width: 0.9,
    columns: [['drawer', { type: 'drawer', weight: 1.75 }, { type: 'drawer', weight: 1.75 }]],
  });
  addBox(model, {
    size: [hobWidth, 0.53, 0.01],
    position: [0, -0.015, WORKTOP_HEIGHT],
    bevel: 0.004,
    material: FINISHES.steel,
  });
  addGasBurners(model, {
    width: hobWidth - 0.04,
    columnCount: 3,
    position: [0, 0.02, WORKTOP_HEIGHT + 0.01],
  });
  for (const x of getCellCenters(6, 0.42))
    addCylinder(model, {
      radius: 0.016,
      height: 0.022,
      segments: 8,
      position: [x, -0.245, WORKTOP_HEIGHT + 0.01],
      material: FINISHES.black,
    });
}

export const hobCabinets: ModelFamily = {
  kind: 'hob-cabinet',
  category: 'kitchen',
  traits: TRAITS.openPlanFixture,
  name: { en: 'Cooktop', es: 'Placa de cocina' },
  keywords: ['hob', 'stove', 'cooker', 'vitrocerámica', 'fogón', 'estufa'],
  snapsToWall: true,
  variants: [
    {
      id: 'kitchen-hob-oven',
      name: { en: 'Cooktop with oven', es: 'Placa de inducción con horno' },
      price: 1250,
      keywords: ['induction'],
      build: (model) => addOvenUnit(model, {}),
    },
    {
      id: 'kitchen-hob-gas',
      name: { en: 'Gas cooktop', es: 'Placa de gas' },
      price: 820,
      build: buildGasHobUnit,
    },
  ],
};
