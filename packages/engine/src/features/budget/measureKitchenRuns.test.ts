import { addTestKitchen, buildKitchenRoom, L_KITCHEN_PATH } from '@test/builders/kitchens';

import { computeBom } from './computeBom';

function getQuantities(project) {
  const lines = computeBom(project).filter(({ groupId }) => groupId === 'kitchen');
  return Object.fromEntries(lines.map(({ itemId, quantity }) => [itemId, quantity]));
}

it('measures the units, worktop, splashback and appliances of a straight run', () => {
  const project = addTestKitchen(
    buildKitchenRoom(),
    [
      [4.3, 1],
      [4.3, 2.8],
    ],
    [['hobAndOven', [4, 1.9]]],
  );
  expect(getQuantities(project)).toEqual({
    'kitchen-run-base': 1.8,
    'kitchen-run-wall': 1.2,
    'kitchen-run-worktop': 1.8,
    'marble-carrara': 1.12,
    'subway-white': 1.41,
    'kitchen-run-hob': 1,
    'kitchen-run-oven': 1,
    'kitchen-run-hood': 1,
  });
});

it('counts the corner of an L once', () => {
  expect(getQuantities(addTestKitchen(buildKitchenRoom(), L_KITCHEN_PATH))['kitchen-run-base']).toBeCloseTo(
    2.7 + 4.2 - 0.62,
  );
});
