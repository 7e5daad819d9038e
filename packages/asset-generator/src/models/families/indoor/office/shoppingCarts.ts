import { interpolateValue } from '@atrio/engine';
import {
  addRod,
  addTube,
  asPrimary,
  createRectangle,
  FINISHES,
  liftOutline,
  mirrorY,
  spaceEvenly,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { addLegs } from '../parts/legs';
import { createBentPath, createFrontPath } from '../parts/outlines';
import { addFrontDisc } from '../parts/panels';

function buildShoppingCart(model: Model): void {
  const halfWidth = 0.25;
  const casterHeight = 0.11;
  const basketBottom = 0.5;
  const basketTop = 0.92;
  const createRim = (ratio: number): Vec3[] =>
    liftOutline(
      createRectangle({
        size: [0.62 + 0.2 * ratio, 2 * halfWidth],
        center: [-0.04 * ratio, 0],
        radius: 0.03,
        segments: 1,
      }),
      interpolateValue(basketBottom, basketTop, ratio),
    );
  const frame: Vec2[] = [
    [-0.38, casterHeight],
    [0.38, casterHeight],
    [0.3, basketBottom],
    [0.38, basketTop],
    [0.48, 1.02],
  ];
  addLegs(model, {
    shape: 'caster',
    span: [0.68, 2 * halfWidth],
    height: casterHeight,
    material: FINISHES.steel,
  });
  // Basket
  for (const ratio of spaceEvenly(5, 0, 1))
    addTube(model, {
      path: createRim(ratio),
      closed: true,
      radius: ratio === 1 ? 0.011 : 0.005,
      segments: 4,
      material: FINISHES.gray,
    });
  for (const ratio of spaceEvenly(8, -0.9, 0.9)) {
    const topX = 0.41 * ratio - 0.04;
    const bottomX = 0.31 * ratio;
    addTube(model, {
      path: [
        [topX, -halfWidth, basketTop],
        [bottomX, -halfWidth, basketBottom],
        [bottomX, halfWidth, basketBottom],
        [topX, halfWidth, basketTop],
      ],
      radius: 0.005,
      segments: 4,
      material: FINISHES.gray,
    });
  }
  // Frame
  mirrorY(model, () =>
    addTube(model, {
      path: createBentPath(createFrontPath(frame), 0.04),
      radius: 0.013,
      position: [0, halfWidth, 0],
      material: FINISHES.gray,
    }),
  );
  addRod(model, {
    start: [-0.37, -halfWidth, casterHeight],
    end: [-0.37, halfWidth, casterHeight],
    radius: 0.012,
    material: FINISHES.gray,
  });
  // Handle
  addFrontDisc(model, {
    radius: 0.022,
    depth: 2 * halfWidth + 0.05,
    position: [0.48, halfWidth + 0.025, 1.02],
    material: asPrimary(FINISHES.red),
  });
}

export const shoppingCarts: ModelFamily = {
  kind: 'shopping-cart',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Shopping cart', es: 'Carrito de la compra' },
  keywords: ['trolley', 'supermarket', 'supermercado'],
  variants: [
    {
      id: 'shopping-cart',
      name: { en: 'Shopping cart', es: 'Carrito de la compra' },
      price: 150,
      build: buildShoppingCart,
    },
  ],
};
