import { type Railing, toPlanPoint } from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';

export function drawRailing({ elementId, segments }: Railing): Primitive[] {
  return segments.map(({ start, end }) => ({
    type: 'polyline',
    layer: 'railings',
    elementId,
    points: [toPlanPoint(start), toPlanPoint(end)],
    lineWeight: 'thin',
  }));
}
