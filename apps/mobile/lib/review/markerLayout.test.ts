import { getDistance, type Point } from '@atrio/engine';

import { spreadMarkers } from './markerLayout';

const ORIGIN: Point = [0, 0];

it('leaves separate markers at their positions', () => {
  const points: Point[] = [ORIGIN, [30, 0]];
  expect(spreadMarkers(points, 20)).toEqual(points);
});

it('separates two markers that share a position', () => {
  const [first, second] = spreadMarkers([ORIGIN, ORIGIN], 20);
  expect(getDistance(first, second)).toBeCloseTo(20);
});
