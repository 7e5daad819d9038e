import { addKitchenRun, type KitchenUnitKind, type Point, type Project, setKitchenUnit } from '@atrio/engine';

import { buildDoor, buildRectangleProject, buildWindow, GROUND_FLOOR_ID, unwrapProject } from './projects';

/** Along the east and north walls of `buildKitchenRoom`. */
export const L_KITCHEN_PATH: Point[] = [
  [4.3, 1],
  [4.3, 3.7],
  [0.1, 3.7],
];

/** Returns a room of 4.2 × 3.6 m inside, with a south door and a north window from x = 1.6 to 2.8. */
export function buildKitchenRoom(): Project {
  return {
    ...buildRectangleProject({ width: 4.4, depth: 3.8 }),
    openings: [
      buildDoor({ offset: 0.9, width: 0.9 }),
      buildWindow({ wallId: 'wall-2', offset: 1.6, width: 1.2, sill: 1.05, height: 1.1 }),
    ],
  };
}

export function addTestKitchen(
  project: Project,
  path: Point[],
  units: [KitchenUnitKind, Point][] = [],
): Project {
  return units.reduce(
    (next, [kind, position]) =>
      unwrapProject(setKitchenUnit(next, next.kitchenRuns[0].id, position, { kind })),
    unwrapProject(addKitchenRun(project, GROUND_FLOOR_ID, path)),
  );
}

/** Returns an L kitchen with a hob and an oven on the east wall, and a sink under the window. */
export function buildFittedKitchen(): Project {
  return addTestKitchen(buildKitchenRoom(), L_KITCHEN_PATH, [
    ['hobAndOven', [4, 1.9]],
    ['drawers', [4, 1.3]],
    ['sink', [2.1, 3.4]],
    ['dishwasher', [1.4, 3.4]],
  ]);
}
