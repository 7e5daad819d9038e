import {
  addBox,
  addRoundedBox,
  asPrimary,
  createCircle,
  createRectangle,
  FINISHES,
  getCellCenters,
  mirrorX,
  TRAITS,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addBentwoodChair, addChairRing } from '../parts/chairs';
import { addCup } from '../parts/contents';
import { addPedestal } from '../parts/legs';
import { addTableTop } from '../parts/tables';

const TABLE_HEIGHT = 0.74;

function buildCafeSet(model: Model): void {
  const tableRadius = 0.33;
  addPedestal(model, {
    radius: 0.21,
    height: TABLE_HEIGHT - 0.03,
    stemRadius: 0.022,
    material: FINISHES.blackMetal,
  });
  addTableTop(model, {
    outline: createCircle({ radius: tableRadius }),
    height: TABLE_HEIGHT,
    material: asPrimary(FINISHES.marble),
  });
  addChairRing(model, { tableRadius: tableRadius + 0.06, count: 2 }, () =>
    addBentwoodChair(model, FINISHES.walnut),
  );
  mirrorX(model, () => addCup(model, { position: [0.16, 0, TABLE_HEIGHT], material: FINISHES.teal }));
}

function buildBooth(model: Model): void {
  const length = 1.2;
  const benchOffset = 0.68;
  const channelCount = 5;
  mirrorX(model, () => {
    // Base
    addBox(model, {
      size: [0.56, length, 0.32],
      position: [benchOffset + 0.03, 0, 0],
      bevel: 0.008,
      material: FINISHES.walnut,
    });
    // Seat
    addRoundedBox(model, {
      size: [0.52, length, 0.14],
      position: [benchOffset - 0.03, 0, 0.32],
      radius: 0.045,
      material: asPrimary(FINISHES.red),
    });
    // Back panel
    addBox(model, {
      size: [0.04, length, 0.76],
      position: [benchOffset + 0.29, 0, 0.32],
      bevel: 0.008,
      material: FINISHES.walnut,
    });
    // Back cushions
    for (const y of getCellCenters(channelCount, length))
      addRoundedBox(model, {
        size: [0.12, length / channelCount + 0.01, 0.62],
        position: [benchOffset + 0.18, y, 0.44],
        rotation: [0, 4, 0],
        radius: 0.045,
        material: asPrimary(FINISHES.red),
      });
  });
  addPedestal(model, {
    radius: 0.25,
    height: TABLE_HEIGHT - 0.04,
    stemRadius: 0.04,
    material: FINISHES.steel,
  });
  addTableTop(model, {
    outline: createRectangle({ size: [0.72, length], radius: 0.06 }),
    height: TABLE_HEIGHT,
    thickness: 0.04,
    material: FINISHES.cream,
  });
}

export const cafeSeating: ModelFamily = {
  kind: 'cafe-seating',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Café table', es: 'Mesa de cafetería' },
  keywords: ['restaurant', 'bistro', 'bar', 'restaurante'],
  variants: [
    {
      id: 'cafe-table-set',
      name: { en: 'Café table with chairs', es: 'Mesa de cafetería con sillas' },
      price: 480,
      build: buildCafeSet,
    },
    {
      id: 'restaurant-booth',
      name: { en: 'Restaurant booth', es: 'Mesa con bancos corridos' },
      price: 1600,
      snapsToWall: true,
      build: buildBooth,
    },
  ],
};
