import { buildRectangleOutline, OUTLINES } from '@test/builders/outlines';
import vectors from '@test/vectors/roofs.json';

import { getTotalLength } from '../../foundation/math/regionEdges';
import { toRadians } from '../../foundation/math/scalar';
import { NO_OBSTACLES } from './roofCoverage';
import { computeRoofGeometry } from './roofGeometry';

const TAN_30 = Math.tan(toRadians(30));
const COS_30 = Math.cos(toRadians(30));

function computeGeometry(fields, obstacles = {}) {
  const roof = { type: 'hip', outline: OUTLINES.rectangle, pitch: 30, overhang: 0, ...fields };
  return computeRoofGeometry(roof, { ...NO_OBSTACLES, ...obstacles });
}

function countLines(geometry, kind) {
  return geometry.lines.filter((line) => line.kind === kind).length;
}

describe('computeRoofGeometry', () => {
  it.each(vectors)('matches the test vector "$name"', ({ roof, expected }) => {
    const geometry = computeRoofGeometry(roof);

    for (const [field, expectedValue] of Object.entries(expected)) {
      expect(Math.abs(geometry[field] - expectedValue)).toBeLessThanOrEqual(0.02);
    }
  });

  it.each([
    ['L', 2],
    ['T', 3],
    ['U', 2],
    ['H', 4],
    ['cross', 4],
  ])('gives a gable roof on the %s outline %i vertical ends with two verges each', (name, endCount) => {
    expect(countLines(computeGeometry({ type: 'gable', outline: OUTLINES[name] }), 'verge')).toBe(
      2 * endCount,
    );
  });

  it('runs a gable ridge across `direction`', () => {
    expect(computeGeometry({ type: 'gable', direction: 0 })).toMatchObject({
      gutterLength: expect.closeTo(2 * 7),
      ridgeRise: expect.closeTo(6 * TAN_30),
    });
  });

  it('gives a gable roof two planes on an outline without wings', () => {
    expect(computeGeometry({ type: 'gable', outline: OUTLINES.tower }).planes).toHaveLength(2);
  });

  it('raises a mansard at 70° for 0.8 m and then at its pitch', () => {
    const upperPlanArea = 10.4 * 5.4;

    expect(computeGeometry({ type: 'mansard' })).toMatchObject({
      area: expect.closeTo((84 - upperPlanArea) / Math.cos(toRadians(70)) + upperPlanArea / COS_30),
      ridgeRise: expect.closeTo(0.8 * Math.tan(toRadians(70)) + 2.7 * TAN_30),
    });
  });

  it.each([
    ['modern', undefined, 12],
    ['modern', 180, 7],
    ['flat', undefined, 38],
    ['mansard', undefined, 38],
  ])('gives a 12 × 7 m %s roof with direction %s a gutter of %i m', (type, direction, expectedLength) => {
    expect(computeGeometry({ type, direction }).gutterLength).toBeCloseTo(expectedLength);
  });

  it('has one valley at the inner corner of an L', () => {
    expect(countLines(computeGeometry({ outline: OUTLINES.L }), 'valley')).toBe(1);
  });

  it('drains into a courtyard and leaves it open', () => {
    const outline = buildRectangleOutline(0, 0, 14, 14);
    const holes = [buildRectangleOutline(4, 4, 10, 10)];

    expect(computeGeometry({ outline, holes, overhang: 0.5 })).toMatchObject({
      area: expect.closeTo((15 * 15 - 5 * 5) / COS_30),
      gutterLength: expect.closeTo(4 * 15 + 4 * 5),
    });
  });

  it('has no planes for an outline without area', () => {
    expect(computeGeometry({ outline: buildRectangleOutline(0, 0, 5, 0) }).planes).toEqual([]);
  });

  it.each(['gable', 'hip', 'mansard'])('runs the eave of a 6 m %s wing up to an 8 m wall', (type) => {
    const upperRegions = [{ polygon: buildRectangleOutline(-8, 0, 0, 8), holes: [] }];
    const fields = { type, outline: buildRectangleOutline(0, 0, 5, 6), overhang: 0.5 };

    const northEaves = computeGeometry(fields, { upperRegions }).eaves.filter(
      ({ plane }) => plane.uphill[1] < -0.5,
    );

    expect(getTotalLength(northEaves.map(({ segment }) => segment))).toBeCloseTo(5.5);
  });

  describe.each([
    ['an upper floor', { upperRegions: [{ polygon: buildRectangleOutline(-8, 0, 0, 7), holes: [] }] }],
    [
      'a higher wall',
      {
        higherWalls: [
          [
            [0, 0],
            [0, 7],
          ],
        ],
      },
    ],
  ])('against %s', (_, obstacles) => {
    it('has no overhang on that edge', () => {
      expect(computeGeometry({ overhang: 0.5 }, obstacles).area).toBeCloseTo((12.5 * 8) / COS_30);
    });

    it('has no gutter on that edge', () => {
      expect(computeGeometry({ overhang: 0.5 }, obstacles).gutterLength).toBeCloseTo(2 * 12.5 + 8);
    });

    it('has no plane that drains towards that edge', () => {
      expect(computeGeometry({ overhang: 0.5 }, obstacles).planes).toHaveLength(3);
    });

    it('runs the ridge of a short gable wing into that edge', () => {
      const outline = buildRectangleOutline(0, 0, 5, 7);

      expect(computeGeometry({ type: 'gable', outline }, obstacles).gutterLength).toBeCloseTo(2 * 5);
    });

    it('slopes a modern roof away from that edge', () => {
      expect(computeGeometry({ type: 'modern' }, obstacles).planes[0].uphill[0]).toBeCloseTo(-1);
    });
  });
});
