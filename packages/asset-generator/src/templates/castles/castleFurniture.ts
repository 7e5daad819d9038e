import type { Point } from '@atrio/engine';

import type { FloorBuilder } from '../kit';

/** Adds a south-facing throne with its guards and banners. The point is on the face of the wall behind it. */
export function addThrone(floor: FloorBuilder, [x, y]: Point): void {
  floor.addObjects('rug-runner', { x, y: y - 4, rotation: 90, scale: 1.9 });
  floor.addObjects('throne', { x, y: y - 0.8, scale: 1.2 });
  floor.addObjects('coat-of-arms', { x, y: y - 0.1, z: 2.6 });
  floor.addObjects('wall-banner', { x: [x - 1.4, x + 1.4], y: y - 0.1, z: 1.9 });
  floor.addObjects('suit-of-armor', { x: [x - 2.5, x + 2.5], y: y - 0.6 });
  floor.addObjects('chandelier-classic', { x, y: y - 4, scale: 2 });
}

/** Adds a row of tables from south to north around the given center, with benches and candles. */
export function addBanquetTable(floor: FloorBuilder, [x, y]: Point): void {
  const tableLength = 2;
  const tableYs = [y - tableLength, y, y + tableLength];
  floor.addObjects('dining-table-farmhouse', { x, y: tableYs, rotation: 90 });
  floor.addObjects('dining-bench', { x: [x - 0.8, x + 0.8], y: tableYs, rotation: 90 });
  floor.addObjects('candelabra', { x, y: tableYs, rotation: 90 });
}
