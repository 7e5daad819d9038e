import {
  addBox,
  addPrism,
  asPrimary,
  createRectangle,
  FINISHES,
  mirrorY,
  offsetOutline,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addBottleRow, addDishes } from '../parts/contents';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { addFrontRing } from '../parts/panels';
import { addRack } from '../parts/tables';

const CASTER_HEIGHT = 0.08;

function buildRectangularCart(model: Model): void {
  const width = 0.72;
  const depth = 0.42;
  const lowerShelf = 0.12;
  const upperShelf = 0.66;
  addLegs(model, {
    shape: 'caster',
    span: [width - 0.03, depth - 0.03],
    height: CASTER_HEIGHT,
    material: FINISHES.brass,
  });
  withTransform(model, { position: [0, 0, CASTER_HEIGHT] }, () => {
    addRack(model, {
      size: [width, depth, 0.73],
      shelfHeights: [lowerShelf, upperShelf],
      material: asPrimary(FINISHES.walnut),
      postMaterial: FINISHES.brass,
    });
    const rim = createRectangle({ size: [width, depth] });
    addPrism(model, {
      outline: rim,
      holes: [offsetOutline(rim, -0.015)],
      height: 0.012,
      position: [0, 0, 0.73],
      material: FINISHES.brass,
    });
    addBottleRow(model, { size: [0.36, depth, 0.33], position: [-0.1, 0.04, upperShelf] });
    addDishes(model, { size: [0.5, depth, 0.3], position: [0, 0, lowerShelf] });
  });
}

function buildRoundCart(model: Model): void {
  const radius = 0.4;
  const depth = 0.36;
  const shelfOffset = 0.22;
  const centerHeight = radius + 0.03;
  addLegs(model, {
    shape: 'caster',
    span: [0.4, depth],
    height: CASTER_HEIGHT + 0.005,
    material: FINISHES.brass,
  });
  mirrorY(model, () =>
    addFrontRing(model, {
      radius,
      tubeRadius: 0.012,
      segments: 28,
      position: [0, depth / 2, centerHeight],
      material: FINISHES.brass,
    }),
  );
  for (const z of [centerHeight - shelfOffset, centerHeight + shelfOffset]) {
    addBox(model, {
      size: [2 * Math.sqrt(radius ** 2 - shelfOffset ** 2), depth, 0.02],
      position: [0, 0, z - 0.01],
      bevel: 0.004,
      material: asPrimary(INDOOR_FINISHES.forest),
    });
    addBottleRow(model, { size: [0.38, depth, 0.3], position: [0, 0, z + 0.01] });
  }
}

export const barCarts: ModelFamily = {
  kind: 'bar-cart',
  category: 'dining',
  hasShelves: true,
  traits: TRAITS.solidObject,
  name: { en: 'Bar cart', es: 'Carrito de bebidas' },
  keywords: ['camarera', 'drinks trolley', 'carrito de bebidas'],
  variants: [
    {
      id: 'bar-cart',
      name: { en: 'Bar cart', es: 'Carrito de bebidas' },
      price: 190,
      build: buildRectangularCart,
    },
    {
      id: 'bar-cart-round',
      name: { en: 'Round bar cart', es: 'Carrito de bebidas redondo' },
      price: 230,
      build: buildRoundCart,
    },
  ],
};
